package app

import (
	"bytes"
	"context"
	"errors"
	"fmt"

	"bluebonnetbenefits.org/server/internal/database"
)

var errWrongSecretKey = errors.New("SECRET_KEY differs from the key that this database was first used with; set the original key")

// VerifyDatabase fails if a migration is pending or the database belongs to another SECRET_KEY.
// With another key, no password would match and new data would be unreadable with the original one.
func (a *App) VerifyDatabase(ctx context.Context) error {
	if err := database.RequireMigrated(ctx, a.DB); err != nil {
		return err
	}
	digest := a.Keys.ComputeDigest("secret-key-check")
	var stored struct{ Digest []byte }
	// The update changes nothing; it makes RETURNING yield the existing row.
	err := a.DB.WithContext(ctx).Raw(`
		INSERT INTO secret_key_check (digest) SELECT ?::bytea
		ON CONFLICT (id) DO UPDATE SET id = true RETURNING digest`, digest).Scan(&stored).Error
	if err != nil {
		return fmt.Errorf("read secret_key_check: %w", err)
	}
	if !bytes.Equal(stored.Digest, digest) {
		return errWrongSecretKey
	}
	return nil
}
