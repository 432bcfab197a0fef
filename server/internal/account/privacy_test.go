package account_test

import (
	"bytes"
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/testenv"
)

// outputRecorder collects log records, Redis commands and error bodies.
type outputRecorder struct {
	mutex  sync.Mutex
	output bytes.Buffer
}

func (r *outputRecorder) Write(text []byte) (int, error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.output.Write(text)
}

func (r *outputRecorder) String() string {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.output.String()
}

func (r *outputRecorder) DialHook(next redis.DialHook) redis.DialHook { return next }

func (r *outputRecorder) ProcessPipelineHook(next redis.ProcessPipelineHook) redis.ProcessPipelineHook {
	return next
}

func (r *outputRecorder) ProcessHook(next redis.ProcessHook) redis.ProcessHook {
	return func(ctx context.Context, command redis.Cmder) error {
		fmt.Fprintf(r, "redis %s\n", command.Args())
		return next(ctx, command)
	}
}

// This test is serial, because it replaces the process's logger.
func TestAccountFlows_KeepPersonalDataOutOfLogsRedisAndErrors(t *testing.T) {
	env := testenv.New(t)
	recorder, previousLogger := &outputRecorder{}, slog.Default()
	slog.SetDefault(slog.New(slog.NewTextHandler(recorder, &slog.HandlerOptions{Level: slog.LevelDebug})))
	t.Cleanup(func() { slog.SetDefault(previousLogger) })
	env.App.Redis.AddHook(recorder)

	client, household := env.CreateCaseHolder()
	reset := prepareReset(client)
	reset["dateOfBirth"] = "1900-01-02"
	for _, response := range []testenv.Response{
		postLogin(env, client.User.Username, wrongPassword),
		changePassword(client, wrongPassword, newPassword),
		confirmReset(env, reset),
		addHomePhone(client, getMobileNumber(client)),
		client.StartUpgrade(household.Holder, household.CaseNumbers[0]),
		client.Post("/me/email/code", testenv.JSON{"email": client.User.Email + "@"}),
	} {
		require.GreaterOrEqual(t, response.Status, http.StatusBadRequest)
		fmt.Fprintf(recorder, "%s\n", response.Body)
	}
	env.Anonymous.Post("/auth/recover/username", testenv.JSON{"email": client.User.Email}).RequireStatus(http.StatusAccepted)
	requestResetCode(env, client.User.Username).RequireStatus(http.StatusAccepted)
	env.StartWorker()
	require.Eventually(t, func() bool { return env.CountRows("outbox_jobs", "true") == 0 }, time.Minute, 20*time.Millisecond)

	output := recorder.String()
	require.Contains(t, output, "/auth/login")
	require.Contains(t, output, "redis [")
	for _, value := range []string{
		testenv.Password, wrongPassword, newPassword, client.User.Email, strings.TrimPrefix(getMobileNumber(client), "+1"),
		string(household.Holder.DateOfBirth), "1900-01-02", household.CaseNumbers[0],
	} {
		assert.NotContains(t, output, value)
	}
	// Codes are short enough to occur by chance inside an id or a timestamp.
	for _, code := range []any{reset["code"], env.GetLatestCode(getMobileNumber(client))} {
		assert.NotRegexp(t, fmt.Sprintf(`\b%s\b`, code), output)
	}
}
