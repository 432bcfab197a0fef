-- +goose Up
ALTER TABLE outbox_jobs ADD COLUMN is_urgent boolean NOT NULL DEFAULT false;
DROP INDEX outbox_jobs_dispatch_at;
CREATE INDEX outbox_jobs_dispatch_at ON outbox_jobs (is_urgent, dispatch_at, id);

-- At most one row, which identifies the SECRET_KEY of the first process that used this database.
CREATE TABLE secret_key_check (
    id     boolean PRIMARY KEY DEFAULT true CHECK (id),
    digest bytea NOT NULL
);

-- +goose Down
DROP TABLE secret_key_check;
ALTER TABLE outbox_jobs DROP COLUMN is_urgent;
CREATE INDEX outbox_jobs_dispatch_at ON outbox_jobs (dispatch_at);
