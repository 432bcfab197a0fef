// Package testenv runs the whole server for one test: its own database, Redis namespace, stand-in and clock.
package testenv

import (
	"context"
	"crypto/rand"
	"io"
	"log/slog"
	"net"
	"os"
	"sync"
	"testing"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/dev/localstore"
	"bluebonnetbenefits.org/server/dev/standin"
	"bluebonnetbenefits.org/server/internal/app"
	"bluebonnetbenefits.org/server/internal/calendar"
	"bluebonnetbenefits.org/server/internal/config"
)

// StartTime is the clock's initial value: a Tuesday morning in Central time.
var StartTime = time.Date(2027, time.January, 12, 10, 0, 0, 0, calendar.Central)

var configureLogging = sync.OnceFunc(func() {
	// A test fails on any 500; this shows its cause.
	slog.SetDefault(slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelError})))
})

// Env is a running server. Jobs run only when the test calls RunJobs, RunPeriodicJob or StartWorker.
type Env struct {
	T          testing.TB
	App        *app.App
	Clock      *clockwork.FakeClock
	APIURL     string
	StandinURL string
	// Anonymous has no session.
	Anonymous *Client
}

// New starts an Env that stops after the test. Each of variables overrides environment variables of the server.
func New(t testing.TB, variables ...map[string]string) *Env {
	t.Helper()
	configureLogging()
	clock := clockwork.NewFakeClockAt(StartTime)
	standinListener, smtpListener := listenOnLoopback(t), listenOnLoopback(t)
	go func() { _ = standin.NewServer(clock, io.Discard).Serve(standinListener, smtpListener) }()

	e := &Env{T: t, Clock: clock, StandinURL: "http://" + standinListener.Addr().String()}
	environment := map[string]string{
		"DATABASE_URL": CreateDatabase(t), "DATABASE_POOL_SIZE": "6",
		"REDIS_URL": redisURL, "REDIS_NAMESPACE": createRedisNamespace(t),
		"SECRET_KEY": rand.Text() + rand.Text(), "BLOB_URL": "file://" + t.TempDir(), "BCRYPT_COST": "4",
		"AGENCY_URL": e.StandinURL + "/agency", "SMS_GATEWAY_URL": e.StandinURL + "/sms", "PUSH_GATEWAY_URL": e.StandinURL + "/push",
		"SMTP_URL": "smtp+insecure://" + smtpListener.Addr().String(), "MAIL_FROM": "test@example.org",
	}
	for _, overrides := range variables {
		for name, value := range overrides {
			environment[name] = value
		}
	}
	settings, err := env.ParseAsWithOptions[config.Config](env.Options{Environment: environment})
	require.NoError(t, err)
	e.App, e.APIURL = e.StartInstance(settings)
	e.Anonymous = &Client{Env: e}
	return e
}

// StartInstance starts another server process's App and returns it with its URL.
func (e *Env) StartInstance(settings config.Config) (*app.App, string) {
	e.T.Helper()
	application, err := app.New(settings, e.Clock)
	require.NoError(e.T, err)
	e.T.Cleanup(func() { assert.NoError(e.T, application.Close()) })
	listener := listenOnLoopback(e.T)
	e.runUntilCleanup(func(ctx context.Context) error { return application.Serve(ctx, listener) })
	return application, "http://" + listener.Addr().String()
}

// StartWorker runs the asynq worker until the test ends.
func (e *Env) StartWorker() {
	e.runUntilCleanup(e.App.RunWorker)
}

func (e *Env) runUntilCleanup(run func(context.Context) error) {
	var running sync.WaitGroup
	ctx := e.T.Context()
	running.Go(func() { assert.NoError(e.T, run(ctx)) })
	e.T.Cleanup(running.Wait)
}

// RunJobs runs outbox jobs until none is due.
func (e *Env) RunJobs() {
	e.T.Helper()
	require.NoError(e.T, e.App.Outbox.RunDueJobs(e.T.Context()))
}

// RunPeriodicJob runs the named periodic job once, then the outbox jobs that are due.
func (e *Env) RunPeriodicJob(name string) {
	e.T.Helper()
	require.NoError(e.T, e.App.Outbox.RunPeriodicJob(e.T.Context(), name))
	e.RunJobs()
}

// GetDate returns the date dayOffset days after the clock's current date.
func (e *Env) GetDate(dayOffset int) *calendar.Date {
	return new(calendar.GetDate(e.Clock.Now()).AddDays(dayOffset))
}

// CountRows returns the number of rows of table that satisfy condition.
func (e *Env) CountRows(table, condition string, values ...any) int {
	e.T.Helper()
	var rowCount int64
	require.NoError(e.T, e.App.DB.Table(table).Where(condition, values...).Count(&rowCount).Error)
	return int(rowCount)
}

func listenOnLoopback(t testing.TB) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener
}

func createRedisNamespace(t testing.TB) string {
	t.Helper()
	client, err := localstore.ConnectToRedis(t.Context(), redisURL)
	require.NoError(t, err)
	namespace := "test-" + rand.Text()
	t.Cleanup(func() {
		assert.NoError(t, localstore.DeleteRedisNamespace(context.Background(), client, namespace))
		assert.NoError(t, client.Close())
	})
	return namespace
}
