package app_test

import (
	"context"
	"crypto/rand"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/testenv"
)

const (
	waitTimeout  = time.Minute
	waitInterval = 10 * time.Millisecond
)

func TestVerifyDatabase_AcceptsTheFirstSecretKeyAgain(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	require.NoError(t, env.App.VerifyDatabase(t.Context()))

	assert.NoError(t, env.App.VerifyDatabase(t.Context()))
}

func TestVerifyDatabase_RejectsAnotherSecretKey(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	require.NoError(t, env.App.VerifyDatabase(t.Context()))
	settings := env.App.Config
	settings.SecretKey = rand.Text() + rand.Text()
	otherApp, _ := env.StartInstance(settings)

	assert.ErrorContains(t, otherApp.VerifyDatabase(t.Context()), "SECRET_KEY differs")
}

func TestServe_FinishesARunningRequestAfterShutdownBegins(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	env.APIURL = "http://" + listener.Addr().String()
	ctx, beginShutdown := context.WithCancel(t.Context())
	defer beginShutdown()
	serveErrors, statuses := make(chan error, 1), make(chan int, 1)
	go func() { serveErrors <- env.App.Serve(ctx, listener) }()
	tx := env.App.DB.Begin()
	defer tx.Rollback()
	require.NoError(t, tx.Exec("LOCK TABLE alerts").Error)
	go func() { statuses <- client.Get("/alerts").Status }()
	require.Eventually(t, func() bool {
		return env.CountRows("pg_stat_activity", "datname = current_database() AND wait_event_type = 'Lock'") > 0
	}, waitTimeout, waitInterval)

	beginShutdown()
	require.Eventually(t, func() bool { return listener.(*net.TCPListener).SetDeadline(time.Time{}) != nil }, waitTimeout, waitInterval, "listener stays open")
	require.Empty(t, serveErrors, "Serve returned during a request")
	require.NoError(t, tx.Commit().Error)

	assert.Equal(t, http.StatusOK, <-statuses)
	assert.NoError(t, <-serveErrors)
}

func TestDatabaseOutage_Answers503ExceptForHealth(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()

	env.DisconnectDatabase()

	assert.Equal(t, "database_unavailable", client.Get("/cases").RequireError(http.StatusServiceUnavailable).Code)
	env.Anonymous.Post("/auth/login", testenv.JSON{"username": client.User.Username, "password": testenv.Password}).RequireStatus(http.StatusServiceUnavailable)
	env.Anonymous.Get("/readyz").RequireStatus(http.StatusServiceUnavailable)
	env.Anonymous.Get("/healthz").RequireStatus(http.StatusOK)
}

func TestCleanup_DeletesOnlyExpiredChallenges(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	household := env.CreateHousehold()
	env.CreateLimitedUser().StartUpgrade(household.Holder, household.CaseNumbers[0]).RequireStatus(http.StatusOK)
	env.Clock.Advance(24 * time.Hour)
	recentUser := env.CreateLimitedUser()
	recentUser.StartUpgrade(household.Holder, household.CaseNumbers[0]).RequireStatus(http.StatusOK)

	env.RunPeriodicJob("cleanup.challenges")

	assert.Zero(t, env.CountRows("identity_challenges", "user_id <> ?", recentUser.User.ID))
	assert.Equal(t, 1, env.CountRows("identity_challenges", "user_id = ?", recentUser.User.ID))
}
