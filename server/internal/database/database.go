// Package database opens and migrates PostgreSQL.
package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/config"
	"bluebonnetbenefits.org/server/migrations"
)

// Migrate waits up to an hour for a concurrent call.
const (
	lockRetrySeconds  = 1
	maxLockRetryCount = 3600
)

// Open connects to PostgreSQL.
func Open(settings config.Database) (*gorm.DB, error) {
	db, err := gorm.Open(postgres.Open(settings.DatabaseURL), &gorm.Config{
		// GORM's logger prints bound values, which are personal data. Callers log the returned errors.
		Logger:                 logger.Discard,
		TranslateError:         true,
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err)
	}
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	pool.SetMaxOpenConns(settings.DatabasePoolSize)
	pool.SetMaxIdleConns(settings.DatabasePoolSize)
	return db, nil
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// Migrate applies the pending migrations. An advisory lock serializes concurrent calls.
func Migrate(ctx context.Context, db *gorm.DB) error {
	provider, err := newMigrationProvider(db)
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// RequireMigrated fails if a migration of this binary has not been applied. Newer migrations are allowed.
func RequireMigrated(ctx context.Context, db *gorm.DB) error {
	provider, err := newMigrationProvider(db)
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	hasPending, err := provider.HasPending(ctx)
	if err != nil {
		return fmt.Errorf("read applied migrations: %w", err)
	}
	if hasPending {
		return errors.New("the database at DATABASE_URL has pending migrations; run `server migrate`")
	}
	return nil
}

func newMigrationProvider(db *gorm.DB) (*goose.Provider, error) {
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(lockRetrySeconds, maxLockRetryCount))
	if err != nil {
		return nil, err
	}
	return goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
}

// NewID returns a time-ordered UUID, which keeps primary key inserts local in the index.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

// MapNotFound converts gorm.ErrRecordNotFound to apperror.ErrNotFound.
func MapNotFound(err error) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.ErrNotFound
	}
	return err
}
