package testenv

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/dev/localstore"
	"bluebonnetbenefits.org/server/internal/config"
	"bluebonnetbenefits.org/server/internal/database"
	"bluebonnetbenefits.org/server/migrations"
)

// Tests use the servers of these URLs, never the database that DATABASE_URL names.
var (
	postgresURL = cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///postgres")
	redisURL    = cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379")
)

var getTemplateName = sync.OnceValues(createTemplate)

// CreateDatabase returns the URL of a migrated database that is dropped after the test.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	templateName, err := getTemplateName()
	require.NoError(t, err)
	name := "bluebonnet_test_" + strings.ToLower(rand.Text())
	require.NoError(t, runAsAdmin(func(ctx context.Context, admin *pgx.Conn) error {
		_, err := localstore.CreateDatabase(ctx, admin, name, templateName)
		return err
	}))
	t.Cleanup(func() {
		require.NoError(t, runAsAdmin(func(ctx context.Context, admin *pgx.Conn) error { return localstore.DropDatabase(ctx, admin, name) }))
	})
	databaseURL, err := localstore.ReplaceDatabaseName(postgresURL, name)
	require.NoError(t, err)
	return databaseURL
}

func runAsAdmin(run func(context.Context, *pgx.Conn) error) error {
	ctx := context.Background()
	admin, err := localstore.ConnectAsAdmin(ctx, postgresURL)
	if err != nil {
		return err
	}
	return errors.Join(run(ctx, admin), admin.Close(ctx))
}

// createTemplate migrates a database that is named after the migrations, so that test processes share it.
func createTemplate() (string, error) {
	digest, err := computeMigrationsDigest()
	if err != nil {
		return "", err
	}
	name := fmt.Sprintf("bluebonnet_template_%x", digest[:8])
	return name, runAsAdmin(func(ctx context.Context, admin *pgx.Conn) error {
		if _, err := admin.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
			return err
		}
		isNew, err := localstore.CreateDatabase(ctx, admin, name, "template0")
		if err != nil || !isNew {
			return err
		}
		if err := migrateDatabase(ctx, name); err != nil {
			return errors.Join(err, localstore.DropDatabase(ctx, admin, name))
		}
		return nil
	})
}

func migrateDatabase(ctx context.Context, name string) error {
	databaseURL, err := localstore.ReplaceDatabaseName(postgresURL, name)
	if err != nil {
		return err
	}
	db, err := database.Open(config.Database{DatabaseURL: databaseURL, DatabasePoolSize: 2})
	if err != nil {
		return err
	}
	return errors.Join(database.Migrate(ctx, db), database.Close(db))
}

func computeMigrationsDigest() ([]byte, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	digest := sha256.New()
	for _, fileName := range fileNames {
		content, readErr := migrations.Files.ReadFile(fileName)
		err = errors.Join(err, readErr)
		digest.Write(content)
	}
	return digest.Sum(nil), err
}
