-- +goose Up
-- The destination_id values of list_alert_destinations at which a new_letter alert was rejected or expired.
ALTER TABLE alerts ADD COLUMN failed_destination_ids uuid[] NOT NULL DEFAULT '{}';

-- +goose Down
ALTER TABLE alerts DROP COLUMN failed_destination_ids;
