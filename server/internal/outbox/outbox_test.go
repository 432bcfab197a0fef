package outbox_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/outbox"
	"bluebonnetbenefits.org/server/internal/testenv"
)

const testJob outbox.Kind[string] = "test.job"

var errHandlerFailed = errors.New("handler failed")

// recordPayloads registers a handler that returns result, and returns the payloads of its calls.
func recordPayloads(env *testenv.Env, result error) *[]string {
	var payloads []string
	testJob.RegisterHandler(env.App.Outbox, func(_ context.Context, payload string) error {
		payloads = append(payloads, payload)
		return result
	})
	return &payloads
}

func enqueueJobs(env *testenv.Env, payloads ...string) {
	require.NoError(env.T, testJob.Enqueue(env.App.Outbox, env.App.DB, payloads...))
}

func TestJob_RunsOnceAfterSuccess(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	payloads := recordPayloads(env, nil)
	enqueueJobs(env, "first", "second")

	env.RunJobs()
	env.Clock.Advance(time.Hour)
	env.RunJobs()

	assert.Equal(t, []string{"first", "second"}, *payloads)
}

func TestJob_IsRolledBackWithItsCause(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)

	require.ErrorIs(t, env.App.DB.Transaction(func(tx *gorm.DB) error {
		require.NoError(t, testJob.Enqueue(env.App.Outbox, tx, "payload"))
		return errHandlerFailed
	}), errHandlerFailed)

	assert.Zero(t, env.CountRows("outbox_jobs", "true"))
}

func TestJob_PayloadIsStoredEncrypted(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)

	enqueueJobs(env, "+15125550142")

	assert.Equal(t, 1, env.CountRows("outbox_jobs", "position('5125550142' IN sealed_payload) = 0"))
}

func TestJob_WaitsForItsRunTime(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	payloads := recordPayloads(env, nil)
	require.NoError(t, testJob.EnqueueAt(env.App.Outbox, env.App.DB, env.Clock.Now().Add(time.Hour), "payload"))

	env.RunJobs()
	require.Empty(t, *payloads)
	env.Clock.Advance(time.Hour)
	env.RunJobs()

	assert.Len(t, *payloads, 1)
}

func TestJob_RetryDelayDoublesUpToFiveMinutes(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	payloads := recordPayloads(env, errHandlerFailed)
	enqueueJobs(env, "payload")

	for index, seconds := range []time.Duration{1, 2, 4, 8, 16, 32, 64, 128, 256, 300, 300, 300} {
		env.RunJobs()
		env.Clock.Advance(seconds*time.Second - time.Millisecond)
		env.RunJobs()
		require.Len(t, *payloads, index+1)
		env.Clock.Advance(time.Millisecond)
	}
}

func TestJob_IsRetriedAfterAPanic(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	testJob.RegisterHandler(env.App.Outbox, func(context.Context, string) error { panic("handler bug") })
	enqueueJobs(env, "payload")

	env.RunJobs()

	assert.Equal(t, 1, env.CountRows("outbox_jobs", "attempt_count = 1"))
}

func TestJob_OfUnknownKindIsKeptForANewerWorker(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	enqueueJobs(env, "payload")

	env.RunJobs()

	assert.Equal(t, 1, env.CountRows("outbox_jobs", "attempt_count = 1"))
}

func TestJob_IsNotStartedAgainWhileItRuns(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	callCount := 0
	testJob.RegisterHandler(env.App.Outbox, func(ctx context.Context, _ string) error {
		callCount++
		env.Clock.Advance(time.Minute)
		return env.App.Outbox.RunDueJobs(ctx)
	})
	enqueueJobs(env, "payload")

	env.RunJobs()

	assert.Equal(t, 1, callCount)
}

func TestPeriodicJob_IsNotStartedAgainWhileItRuns(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	callCount := 0
	env.App.Outbox.RegisterPeriodicJob("test.periodic", time.Hour, func(ctx context.Context) error {
		callCount++
		return env.App.Outbox.RunPeriodicJob(ctx, "test.periodic")
	})

	env.RunPeriodicJob("test.periodic")

	assert.Equal(t, 1, callCount)
}

func TestMeasureBacklog_AgesAFailedJobFromItsCreation(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	recordPayloads(env, errHandlerFailed)
	enqueueJobs(env, "fails")
	require.NoError(t, testJob.EnqueueAt(env.App.Outbox, env.App.DB, env.Clock.Now().Add(time.Hour), "scheduled"))
	env.Clock.Advance(time.Minute)
	env.RunJobs()

	backlog, err := env.App.Outbox.MeasureBacklog(t.Context())

	require.NoError(t, err)
	assert.Equal(t, outbox.Backlog{JobCount: 1, FailedJobCount: 1, Age: time.Minute}, backlog)
}

func TestSetUrgentKinds_RejectsAKindWithoutHandler(t *testing.T) {
	t.Parallel()
	assert.ErrorContains(t, testenv.New(t).App.Outbox.SetUrgentKinds("test.absent"), "test.absent")
}
