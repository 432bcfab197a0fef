package ratelimit_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/ratelimit"
	"bluebonnetbenefits.org/server/internal/testenv"
)

func newCounter(subject string, kind apperror.Kind) ratelimit.Counter {
	return ratelimit.Counter{Subject: subject, Rule: ratelimit.Rule{Name: "test", MaxCount: 1, Window: time.Hour, Kind: kind, ErrorCode: "limit"}}
}

func reserveAttempt(env *testenv.Env, counters ...ratelimit.Counter) ratelimit.Reservation {
	env.T.Helper()
	reservation, err := env.App.Limiter.Reserve(env.T.Context(), counters...)
	require.NoError(env.T, err)
	return reservation
}

func TestReserve_CountsOnNoCounterWhenOneIsExhausted(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	available, exhausted := newCounter("a", apperror.RateLimited), newCounter("b", apperror.RateLimited)
	reserveAttempt(env, exhausted)

	_, err := env.App.Limiter.Reserve(t.Context(), available, exhausted)

	assert.True(t, apperror.HasKind(err, apperror.RateLimited))
	reserveAttempt(env, available)
}

func TestReserve_ReportsExhaustionOnlyForLocks(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)

	assert.NotNil(t, reserveAttempt(env, newCounter("a", apperror.Locked)).ExhaustedUntil)
	assert.Nil(t, reserveAttempt(env, newCounter("b", apperror.RateLimited)).ExhaustedUntil)
}

func TestCounterCleanup_DeletesOnlyEndedWindows(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	reserveAttempt(env, newCounter("a", apperror.Locked))
	env.Clock.Advance(time.Hour)
	reserveAttempt(env, newCounter("b", apperror.Locked))

	env.RunPeriodicJob("cleanup.counters")

	assert.Equal(t, 1, env.CountRows("attempt_counters", "true"))
}
