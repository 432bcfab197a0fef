-- +goose Up
CREATE TABLE letters (
    id          text PRIMARY KEY,
    case_number text NOT NULL REFERENCES cases ON DELETE CASCADE,
    title       text NOT NULL,
    form_number text NOT NULL DEFAULT '',
    request_id  text NOT NULL DEFAULT '',
    sent_at     timestamptz NOT NULL
);
CREATE INDEX letters_case_number_sent_at ON letters (case_number, sent_at DESC, id DESC);

CREATE TABLE letter_reads (
    user_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    letter_id text NOT NULL REFERENCES letters ON DELETE CASCADE,
    PRIMARY KEY (user_id, letter_id)
);
CREATE INDEX letter_reads_letter_id ON letter_reads (letter_id);

-- A row precedes its blob and outlives its letter, so a NULL letter_id marks a blob to delete.
CREATE TABLE letter_pdfs (
    blob_key   text PRIMARY KEY,
    letter_id  text UNIQUE REFERENCES letters ON DELETE SET NULL,
    created_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE letter_pdfs, letter_reads, letters;
