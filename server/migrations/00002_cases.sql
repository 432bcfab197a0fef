-- +goose Up
CREATE TABLE cases (
    case_number          text PRIMARY KEY,
    version              bigint NOT NULL,
    program              text NOT NULL,
    status               text NOT NULL,
    benefit_amount_cents integer,
    period               text NOT NULL,
    cert_end_date        date,
    renewal_due_date     date,
    renewal_submitted    boolean NOT NULL,
    next_deposit_date    date,
    members              jsonb NOT NULL,
    self_person_ids      jsonb NOT NULL,
    representative_ids   jsonb NOT NULL,
    synced_at            timestamptz NOT NULL,
    has_sync_failed      boolean NOT NULL DEFAULT false
);

-- case_number has no foreign key: a limited user's link has no row in cases.
CREATE TABLE case_links (
    id          uuid PRIMARY KEY,
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    case_number text NOT NULL,
    role        text NOT NULL CHECK (role IN ('self', 'representative')),
    verified    boolean NOT NULL,
    linked_at   timestamptz NOT NULL,
    UNIQUE (user_id, case_number)
);
CREATE INDEX case_links_case_number ON case_links (case_number);

-- One row: the position and health of the agency's change feed.
CREATE TABLE feed_state (
    id           boolean PRIMARY KEY DEFAULT true CHECK (id),
    cursor       text NOT NULL DEFAULT '',
    -- During a resynchronization, the last case number that it has refreshed; otherwise NULL.
    resync_after text,
    caught_up_at timestamptz NOT NULL DEFAULT 'epoch',
    is_failing   boolean NOT NULL DEFAULT false
);
INSERT INTO feed_state DEFAULT VALUES;

CREATE TABLE identity_challenges (
    id                   uuid PRIMARY KEY,
    user_id              uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    case_number          text NOT NULL,
    agency_challenge_id  text NOT NULL,
    date_of_birth_digest bytea NOT NULL,
    expires_at           timestamptz NOT NULL
);
CREATE INDEX identity_challenges_user_id ON identity_challenges (user_id);

-- +goose Down
DROP TABLE identity_challenges, feed_state, case_links, cases;
