-- +goose Up
-- case_number has no foreign key, because a user may type any number. user_id is NULL for a web
-- upload, and for a deleted account's submission until the agency has it.
CREATE TABLE uploads (
    id                   uuid PRIMARY KEY,
    user_id              uuid REFERENCES users ON DELETE SET NULL,
    case_number          text NOT NULL,
    doc_type             text NOT NULL,
    page_count           integer NOT NULL,
    channel              text NOT NULL CHECK (channel IN ('app', 'web')),
    status               text NOT NULL CHECK (status IN ('sent', 'received', 'failed')),
    request_id           text NOT NULL DEFAULT '',
    is_shared            boolean NOT NULL DEFAULT false,
    confirmation_no      text NOT NULL DEFAULT '',
    idempotency_key      text NOT NULL DEFAULT '',
    content_digest       bytea,
    agency_submission_id text NOT NULL DEFAULT '',
    agency_status        text NOT NULL DEFAULT '',
    agency_updated_at    timestamptz,
    failure_code         text NOT NULL DEFAULT '',
    resend_count         integer NOT NULL DEFAULT 0,
    saved_at             timestamptz,
    created_at           timestamptz NOT NULL,
    received_at          timestamptz,
    processed_at         timestamptz,
    -- A web upload is a cached copy, which is deleted with its case.
    cached_case_number   text GENERATED ALWAYS AS (CASE WHEN channel = 'web' THEN case_number END) STORED
        REFERENCES cases ON DELETE CASCADE
);
CREATE INDEX uploads_user_id ON uploads (user_id, created_at);
CREATE INDEX uploads_case_number ON uploads (case_number, created_at);
CREATE INDEX uploads_cached_case_number ON uploads (cached_case_number) WHERE cached_case_number IS NOT NULL;
CREATE INDEX uploads_agency_submission_id ON uploads (agency_submission_id);
CREATE INDEX uploads_open ON uploads (agency_submission_id) WHERE agency_status IN ('pending', 'received');
CREATE UNIQUE INDEX uploads_idempotency_key ON uploads (user_id, idempotency_key) WHERE idempotency_key <> '';
CREATE UNIQUE INDEX uploads_confirmation_no ON uploads (confirmation_no) WHERE confirmation_no <> '';

CREATE TABLE change_reports (
    id                   uuid PRIMARY KEY,
    user_id              uuid REFERENCES users ON DELETE SET NULL,
    case_number          text NOT NULL,
    category             text NOT NULL,
    sealed_payload       bytea,
    status               text NOT NULL CHECK (status IN ('submitted', 'received', 'processed', 'failed')),
    is_shared            boolean NOT NULL DEFAULT true,
    confirmation_no      text NOT NULL DEFAULT '',
    idempotency_key      text NOT NULL DEFAULT '',
    content_digest       bytea,
    agency_submission_id text NOT NULL DEFAULT '',
    agency_status        text NOT NULL DEFAULT '',
    agency_updated_at    timestamptz,
    failure_code         text NOT NULL DEFAULT '',
    resend_count         integer NOT NULL DEFAULT 0,
    saved_at             timestamptz,
    submitted_at         timestamptz NOT NULL,
    received_at          timestamptz,
    processed_at         timestamptz
);
CREATE INDEX change_reports_user_id ON change_reports (user_id, submitted_at);
CREATE INDEX change_reports_case_number ON change_reports (case_number, submitted_at);
CREATE INDEX change_reports_agency_submission_id ON change_reports (agency_submission_id);
CREATE INDEX change_reports_open ON change_reports (agency_submission_id) WHERE agency_status IN ('pending', 'received');
CREATE UNIQUE INDEX change_reports_idempotency_key ON change_reports (user_id, idempotency_key) WHERE idempotency_key <> '';
CREATE UNIQUE INDEX change_reports_confirmation_no ON change_reports (confirmation_no) WHERE confirmation_no <> '';

-- +goose Down
DROP TABLE change_reports, uploads;
