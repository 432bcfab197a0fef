package database_test

import (
	"context"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/config"
	"bluebonnetbenefits.org/server/internal/database"
	"bluebonnetbenefits.org/server/internal/office"
	"bluebonnetbenefits.org/server/internal/testenv"
	"bluebonnetbenefits.org/server/migrations"
)

func openDatabase(t *testing.T, databaseURL string) *gorm.DB {
	db, err := database.Open(config.Database{DatabaseURL: databaseURL, DatabasePoolSize: 2})
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })
	return db
}

func TestMigrate_SucceedsInEveryConcurrentCall(t *testing.T) {
	t.Parallel()
	databaseURL := testenv.CreateUnmigratedDatabase(t)
	var calls errgroup.Group

	for range 4 {
		db := openDatabase(t, databaseURL)
		calls.Go(func() error { return database.Migrate(t.Context(), db) })
	}

	require.NoError(t, calls.Wait())
	assert.NoError(t, database.RequireMigrated(t.Context(), openDatabase(t, databaseURL)))
}

func TestMigrate_KeepsTheOfficesOfSchemaVersion9(t *testing.T) {
	t.Parallel()
	db := openDatabase(t, testenv.CreateUnmigratedDatabase(t))
	pool, err := db.DB()
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), 9)
	require.NoError(t, err)
	require.NoError(t, db.Exec("INSERT INTO offices VALUES ('1', 'East', 'agency', '1 Main St', '78702', 'Mon–Fri', '', 30, -97)").Error)

	require.NoError(t, database.Migrate(t.Context(), db))

	var offices []office.Office
	require.NoError(t, db.Find(&offices).Error)
	assert.Equal(t, []office.Office{{
		ID: "1", Name: "East", Kind: "agency", Address: "1 Main St", ZIP: "78702", Hours: "Mon–Fri", Position: office.Position{Lat: 30, Lng: -97},
	}}, offices)
}

func TestRequireMigrated_NamesTheCommandToRun(t *testing.T) {
	t.Parallel()
	db := openDatabase(t, testenv.CreateUnmigratedDatabase(t))

	assert.ErrorContains(t, database.RequireMigrated(t.Context(), db), "server migrate")
}

func TestOpen_NamesTheVariableWithoutEchoingThePassword(t *testing.T) {
	t.Parallel()
	_, err := database.Open(config.Database{DatabaseURL: "postgres://user:hunter2@/name?host=" + t.TempDir(), DatabasePoolSize: 2})

	require.ErrorContains(t, err, "DATABASE_URL")
	assert.NotContains(t, err.Error(), "hunter2")
}

func TestIsUnavailable_SeparatesOutagesFromBugs(t *testing.T) {
	t.Parallel()
	db := openDatabase(t, testenv.CreateDatabase(t))
	expiredContext, cancel := context.WithTimeout(t.Context(), 0)
	defer cancel()

	assert.True(t, database.IsUnavailable(db.WithContext(expiredContext).Exec("SELECT").Error))
	assert.True(t, database.IsUnavailable(db.Exec("SELECT pg_terminate_backend(pg_backend_pid())").Error))
	assert.False(t, database.IsUnavailable(db.Exec("SELECT FROM absent_table").Error))
	assert.False(t, database.IsUnavailable(gorm.ErrRecordNotFound))
}
