-- +goose Up
ALTER TABLE offices ADD COLUMN spanish_hours text NOT NULL DEFAULT '';

-- +goose Down
ALTER TABLE offices DROP COLUMN spanish_hours;
