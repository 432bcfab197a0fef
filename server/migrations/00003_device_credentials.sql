-- +goose Up
CREATE TABLE device_credentials (
    id            uuid PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    secret_digest bytea NOT NULL,
    last_used_at  timestamptz NOT NULL
);
CREATE INDEX device_credentials_user_id ON device_credentials (user_id);
CREATE INDEX device_credentials_last_used_at ON device_credentials (last_used_at);

-- +goose Down
DROP TABLE device_credentials;
