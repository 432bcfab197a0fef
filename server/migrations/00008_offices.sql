-- +goose Up
CREATE TABLE offices (
    id      text PRIMARY KEY,
    name    text NOT NULL,
    kind    text NOT NULL CHECK (kind IN ('agency', 'partner')),
    address text NOT NULL,
    zip     text NOT NULL,
    hours   text NOT NULL,
    phone   text NOT NULL,
    lat     double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng     double precision NOT NULL CHECK (lng BETWEEN -180 AND 180)
);

-- One row. Each import increments revision, which makes every server reload its search index.
CREATE TABLE office_directory (
    id       boolean PRIMARY KEY DEFAULT true CHECK (id),
    revision bigint NOT NULL DEFAULT 0
);
INSERT INTO office_directory DEFAULT VALUES;

-- +goose Down
DROP TABLE office_directory, offices;
