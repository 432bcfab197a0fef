package outbox_test

import (
	"context"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/dev/localstore"
	"bluebonnetbenefits.org/server/internal/outbox"
	"bluebonnetbenefits.org/server/internal/testenv"
)

func waitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, time.Minute, 20*time.Millisecond)
}

func waitUntilOutboxIsEmpty(t *testing.T, env *testenv.Env) {
	t.Helper()
	waitUntil(t, func() bool { return env.CountRows("outbox_jobs", "true") == 0 })
}

func dispatchJobs(env *testenv.Env) {
	require.NoError(env.T, env.App.Outbox.DispatchRegularJobs(env.T.Context(), env.App.Redis, env.App.Config.RedisNamespace))
}

// startBlockedWorker returns once a regular and a periodic job are blocked, with more of each waiting.
func startBlockedWorker(t *testing.T, env *testenv.Env) {
	var blockedCount atomic.Int64
	block := func(context.Context) error {
		blockedCount.Add(1)
		<-t.Context().Done()
		return t.Context().Err()
	}
	testJob.RegisterHandler(env.App.Outbox, func(ctx context.Context, _ string) error { return block(ctx) })
	env.App.Outbox.RegisterPeriodicJob("test.first", time.Hour, block)
	env.App.Outbox.RegisterPeriodicJob("test.second", time.Hour, block)
	enqueueJobs(env, make([]string, 20)...)
	env.StartWorker()
	waitUntil(t, func() bool { return blockedCount.Load() == 2 })
}

func TestWorker_RunsEachJobOnceWhenEveryHandlerNeedsAConnection(t *testing.T) {
	t.Parallel()
	env := testenv.New(t, map[string]string{"DATABASE_POOL_SIZE": "8"})
	var callCount atomic.Int64
	testJob.RegisterHandler(env.App.Outbox, func(ctx context.Context, _ string) error {
		callCount.Add(1)
		return env.App.DB.WithContext(ctx).Exec("SELECT").Error
	})
	enqueueJobs(env, make([]string, 250)...)

	env.StartWorker()

	waitUntilOutboxIsEmpty(t, env)
	assert.EqualValues(t, 250, callCount.Load())
}

func TestWorker_RunsAJobThatRedisLost(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	testJob.RegisterHandler(env.App.Outbox, func(context.Context, string) error { return nil })
	enqueueJobs(env, "payload")
	dispatchJobs(env)
	require.NoError(t, localstore.DeleteRedisNamespace(t.Context(), env.App.Redis, env.App.Config.RedisNamespace))

	env.Clock.Advance(30 * time.Second)
	env.StartWorker()

	waitUntilOutboxIsEmpty(t, env)
}

func TestWorker_SendsACodeWhileOtherJobsAreBlocked(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	startBlockedWorker(t, env)

	env.Anonymous.Post("/auth/register/code", testenv.JSON{"phone": "5125550142"}).RequireStatus(http.StatusAccepted)

	waitUntil(t, func() bool {
		return len(testenv.Decode[struct{ Items []any }](env.CallStandin(http.MethodGet, "/dev/messages", nil), http.StatusOK).Items) == 1
	})
}

func TestWorker_PollsTheFeedWhileOtherJobsAreBlocked(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	startBlockedWorker(t, env)

	env.Clock.Advance(time.Second)

	waitUntil(t, func() bool { return env.CountRows("feed_state", "caught_up_at = ?", env.Clock.Now()) == 1 })
}

func TestWorker_FinishesARunningJobAtShutdown(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	workerContext, beginShutdown := context.WithCancel(t.Context())
	defer beginShutdown()
	testJob.RegisterHandler(env.App.Outbox, func(ctx context.Context, _ string) error {
		beginShutdown()
		return env.App.DB.WithContext(ctx).Exec("SELECT").Error
	})
	enqueueJobs(env, "payload")

	require.NoError(t, env.App.RunWorker(workerContext))

	assert.Zero(t, env.CountRows("outbox_jobs", "true"))
}

func TestWorker_RefusesAPoolThatCouldDeadlock(t *testing.T) {
	t.Parallel()
	assert.ErrorContains(t, new(outbox.Outbox).RunWorker(t.Context(), outbox.WorkerOptions{DatabasePoolSize: 5}), "DATABASE_POOL_SIZE")
}

func TestDispatch_LeavesABacklogInPostgreSQL(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	enqueueJobs(env, make([]string, 1500)...)

	for range 3 {
		dispatchJobs(env)
		env.Clock.Advance(time.Minute)
	}

	queue, err := asynq.NewInspectorFromRedisClient(env.App.Redis).GetQueueInfo(env.App.Config.RedisNamespace + ":jobs")
	require.NoError(t, err)
	assert.Equal(t, 1000, queue.Pending)
}
