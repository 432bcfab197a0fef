-- +goose Up
-- case_number has no foreign key: an alert about a limited user's upload has no row in cases.
CREATE TABLE alerts (
    id                      uuid PRIMARY KEY,
    user_id                 uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    type                    text NOT NULL,
    dedupe_key              text NOT NULL,
    case_number             text NOT NULL,
    is_about_own_submission boolean NOT NULL,
    parameters              jsonb NOT NULL,
    read                    boolean NOT NULL DEFAULT false,
    is_delivery_scheduled   boolean NOT NULL DEFAULT false,
    -- The destination_id values of list_alert_destinations at which a new_letter alert was rejected or expired.
    failed_destination_ids  uuid[] NOT NULL DEFAULT '{}',
    created_at              timestamptz NOT NULL,
    UNIQUE (user_id, dedupe_key)
);
CREATE INDEX alerts_user_id_created_at ON alerts (user_id, created_at, id);

-- A row turns one channel off for one alert type, so every channel is on by default.
CREATE TABLE alert_opt_outs (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    type    text NOT NULL,
    channel text NOT NULL CHECK (channel IN ('push', 'sms', 'email')),
    PRIMARY KEY (user_id, type, channel)
);

-- session_id has no foreign key: a token outlives a session that ends by idle timeout.
-- token_digest is the unique key, because a token may exceed the size of a B-tree entry.
CREATE TABLE push_tokens (
    id            uuid PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    session_id    uuid NOT NULL,
    token_digest  bytea NOT NULL UNIQUE,
    token         text NOT NULL,
    platform      text NOT NULL,
    registered_at timestamptz NOT NULL
);
CREATE INDEX push_tokens_user_id ON push_tokens (user_id);

-- The addresses at which a user accepts alerts of one type. A NULL alert_type ignores the preferences.
-- +goose StatementBegin
CREATE FUNCTION list_alert_destinations(recipient_id uuid, alert_type text)
RETURNS TABLE (destination_id uuid, channel text, address text, platform text)
LANGUAGE sql STABLE AS $$
    SELECT * FROM (
        SELECT id, 'email' AS channel, email, '' FROM users WHERE id = recipient_id AND email_verified
        UNION ALL
        SELECT id, 'sms', number, '' FROM phone_numbers WHERE user_id = recipient_id AND verified AND sms_opt_in AND type = 'mobile'
        UNION ALL
        SELECT id, 'push', token, platform FROM push_tokens WHERE user_id = recipient_id
    ) AS destinations
    WHERE NOT EXISTS (
        SELECT FROM alert_opt_outs
        WHERE user_id = recipient_id AND type = alert_type AND alert_opt_outs.channel = destinations.channel)
$$;
-- +goose StatementEnd

-- +goose Down
DROP FUNCTION list_alert_destinations;
DROP TABLE push_tokens, alert_opt_outs, alerts;
