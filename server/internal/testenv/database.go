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
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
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

// snapshotSQL copies the migrated rows to schema snapshot. snapshot.restore_rows() puts them back,
// and raises an error if a test has changed the schema.
const snapshotSQL = `
	CREATE SCHEMA snapshot;
	CREATE VIEW snapshot.current_schema_digest AS
		SELECT md5(string_agg(name, ',' ORDER BY name)) AS digest FROM (
			SELECT relname || '.' || attname FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid WHERE relnamespace = 'public'::regnamespace
			UNION ALL SELECT conname FROM pg_constraint WHERE connamespace = 'public'::regnamespace
			UNION ALL SELECT tgname FROM pg_trigger WHERE NOT tgisinternal
		) AS objects (name);
	CREATE TABLE snapshot.schema_digest AS TABLE snapshot.current_schema_digest;
	CREATE VIEW snapshot.table_names AS
		SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'goose_db_version';
	DO $$ DECLARE table_name text; has_rows boolean; BEGIN
		FOR table_name IN TABLE snapshot.table_names LOOP
			EXECUTE format('SELECT EXISTS (TABLE public.%I)', table_name) INTO has_rows;
			IF has_rows THEN EXECUTE format('CREATE TABLE snapshot.%1$I AS TABLE public.%1$I', table_name); END IF;
		END LOOP;
	END $$;
	CREATE PROCEDURE snapshot.restore_rows() LANGUAGE plpgsql AS $$ DECLARE table_name text; BEGIN
		IF (TABLE snapshot.schema_digest) <> (TABLE snapshot.current_schema_digest) THEN RAISE 'schema has changed'; END IF;
		FOR table_name IN TABLE snapshot.table_names LOOP
			EXECUTE format('DELETE FROM public.%I', table_name);
			IF to_regclass('snapshot.' || table_name) IS NOT NULL THEN
				EXECUTE format('INSERT INTO public.%1$I TABLE snapshot.%1$I', table_name);
			END IF;
		END LOOP;
	END $$`

// CreateDatabase returns the URL of a migrated database without data, which no other test uses until this one ends.
//
// CREATE DATABASE and DROP DATABASE cost more than a typical test, so the databases
// bluebonnet_test_0, bluebonnet_test_1 and so on are kept, and leased through an advisory lock.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	admin := connectAsAdmin(t)
	name, err := leaseDatabaseName(t.Context(), admin)
	require.NoError(t, err)
	databaseURL, err := localstore.ReplaceDatabaseName(postgresURL, name)
	require.NoError(t, err)
	digest, err := computeMigrationsDigest()
	require.NoError(t, err)

	var isCurrent bool
	require.NoError(t, admin.QueryRow(t.Context(),
		"SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1 AND shobj_description(oid, 'pg_database') = $2)", name, digest).Scan(&isCurrent))
	if !isCurrent || executeSQL(t.Context(), databaseURL, "CALL snapshot.restore_rows()") != nil {
		recreateDatabase(t, admin, name, databaseURL)
		_, err := admin.Exec(t.Context(), fmt.Sprintf("COMMENT ON DATABASE %s IS '%s'", name, digest))
		require.NoError(t, err)
	}
	return databaseURL
}

// CreateUnmigratedDatabase returns the URL of a database without tables that is dropped after the test.
func CreateUnmigratedDatabase(t testing.TB) string {
	t.Helper()
	admin, name := connectAsAdmin(t), "bluebonnet_test_"+strings.ToLower(rand.Text())
	_, err := localstore.CreateDatabase(t.Context(), admin, name, "template0")
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, localstore.DropDatabase(context.Background(), admin, name)) })
	databaseURL, err := localstore.ReplaceDatabaseName(postgresURL, name)
	require.NoError(t, err)
	return databaseURL
}

// DisconnectDatabase ends the server's connections, and makes PostgreSQL refuse new ones until the test ends.
func (e *Env) DisconnectDatabase() {
	e.T.Helper()
	var name string
	require.NoError(e.T, e.App.DB.Raw("SELECT current_database()").Scan(&name).Error)
	admin := connectAsAdmin(e.T)
	allowConnections := func(isAllowed bool) {
		_, err := admin.Exec(context.Background(), fmt.Sprintf("ALTER DATABASE %s ALLOW_CONNECTIONS %t", name, isAllowed))
		require.NoError(e.T, err)
	}
	allowConnections(false)
	e.T.Cleanup(func() { allowConnections(true) })
	_, err := admin.Exec(e.T.Context(), "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = $1 AND usename = user", name)
	require.NoError(e.T, err)
}

func connectAsAdmin(t testing.TB) *pgx.Conn {
	t.Helper()
	admin, err := localstore.ConnectAsAdmin(t.Context(), postgresURL)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, admin.Close(context.Background())) })
	return admin
}

// leaseDatabaseName returns the first name that no other connection has locked. Closing admin ends the lease.
func leaseDatabaseName(ctx context.Context, admin *pgx.Conn) (string, error) {
	for index := 0; ; index++ {
		name := fmt.Sprintf("bluebonnet_test_%d", index)
		var isLeased bool
		if err := admin.QueryRow(ctx, "SELECT pg_try_advisory_lock(hashtextextended($1, 0))", name).Scan(&isLeased); err != nil || isLeased {
			return name, err
		}
	}
}

func recreateDatabase(t testing.TB, admin *pgx.Conn, name, databaseURL string) {
	t.Helper()
	require.NoError(t, localstore.DropDatabase(t.Context(), admin, name))
	_, err := localstore.CreateDatabase(t.Context(), admin, name, "template0")
	require.NoError(t, err)
	_, err = admin.Exec(t.Context(), "ALTER DATABASE "+name+" SET synchronous_commit = off")
	require.NoError(t, err)
	db, err := database.Open(config.Database{DatabaseURL: databaseURL, DatabasePoolSize: 2})
	require.NoError(t, err)
	require.NoError(t, errors.Join(database.Migrate(t.Context(), db), database.Close(db)))
	require.NoError(t, executeSQL(t.Context(), databaseURL, snapshotSQL))
}

func executeSQL(ctx context.Context, databaseURL, statements string) error {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, statements)
	return errors.Join(err, connection.Close(ctx))
}

func computeMigrationsDigest() (string, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	digest := sha256.New()
	for _, fileName := range fileNames {
		content, readErr := migrations.Files.ReadFile(fileName)
		err = errors.Join(err, readErr)
		digest.Write(content)
	}
	return fmt.Sprintf("%x", digest.Sum(nil)), err
}
