-- +goose Up
-- announced_date is the day on which the row's current deadline was first stored.
CREATE TABLE document_requests (
    case_number    text NOT NULL REFERENCES cases ON DELETE CASCADE,
    id             text NOT NULL,
    doc_type       text NOT NULL,
    due_date       date NOT NULL,
    announced_date date NOT NULL,
    PRIMARY KEY (case_number, id)
);

CREATE TABLE interviews (
    case_number    text PRIMARY KEY REFERENCES cases ON DELETE CASCADE,
    starts_at      timestamptz NOT NULL,
    phone          text NOT NULL,
    announced_date date NOT NULL
);

CREATE TABLE status_changes (
    case_number text NOT NULL REFERENCES cases ON DELETE CASCADE,
    changed_at  timestamptz NOT NULL,
    status      text NOT NULL,
    PRIMARY KEY (case_number, changed_at, status)
);

-- Package reminder owns this column. It is in cases so that one row lock orders a reminder and a sync.
ALTER TABLE cases ADD COLUMN next_reminder_date date;
CREATE INDEX cases_next_reminder_date ON cases (next_reminder_date) WHERE next_reminder_date IS NOT NULL;

-- +goose Down
ALTER TABLE cases DROP COLUMN next_reminder_date;
DROP TABLE status_changes, interviews, document_requests;
