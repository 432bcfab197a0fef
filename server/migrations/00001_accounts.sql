-- +goose Up
CREATE TABLE users (
    id                   uuid PRIMARY KEY,
    username             text NOT NULL,
    password_hash        bytea NOT NULL,
    email                text NOT NULL,
    email_verified       boolean NOT NULL,
    access_level         text NOT NULL CHECK (access_level IN ('limited', 'full')),
    person_id            text NOT NULL,
    first_name           text NOT NULL,
    date_of_birth_digest bytea,
    paperless            boolean NOT NULL,
    language             text NOT NULL CHECK (language IN ('en', 'es')),
    created_at           timestamptz NOT NULL,
    CHECK ((access_level = 'full') = (person_id <> ''))
);
CREATE UNIQUE INDEX users_username ON users (lower(username));
CREATE INDEX users_email ON users (lower(email));

CREATE TABLE phone_numbers (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    number     text NOT NULL,
    type       text NOT NULL CHECK (type IN ('mobile', 'home', 'work')),
    is_primary boolean NOT NULL,
    sms_opt_in boolean NOT NULL,
    verified   boolean NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (user_id, number)
);
CREATE INDEX phone_numbers_number ON phone_numbers (number);
CREATE UNIQUE INDEX phone_numbers_primary ON phone_numbers (user_id) WHERE is_primary;

CREATE TABLE sessions (
    id             uuid PRIMARY KEY,
    user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    last_active_at timestamptz NOT NULL,
    expires_at     timestamptz NOT NULL
);
CREATE INDEX sessions_user_id ON sessions (user_id);

CREATE TABLE verification_codes (
    target_digest bytea PRIMARY KEY,
    code_digest   bytea NOT NULL,
    guess_count   integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE attempt_counters (
    key_digest    bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE audit_events (
    id         bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    user_id    uuid REFERENCES users ON DELETE SET NULL,
    action     text NOT NULL,
    detail     text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX audit_events_user_id ON audit_events (user_id);

CREATE TABLE outbox_jobs (
    id             uuid PRIMARY KEY,
    kind           text NOT NULL,
    sealed_payload bytea NOT NULL,
    attempt_count  integer NOT NULL,
    run_at         timestamptz NOT NULL,
    dispatch_at    timestamptz NOT NULL,
    created_at     timestamptz NOT NULL
);
CREATE INDEX outbox_jobs_dispatch_at ON outbox_jobs (dispatch_at);

-- +goose Down
DROP TABLE outbox_jobs, audit_events, attempt_counters, verification_codes, sessions, phone_numbers, users;
