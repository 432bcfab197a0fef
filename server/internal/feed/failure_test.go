package feed_test

import (
	"bytes"
	"context"
	"errors"
	"log/slog"
	"math"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/testenv"
)

func TestFeed_MakesReadsStaleUntilTheAgencyRecovers(t *testing.T) {
	t.Parallel()
	for _, availability := range []string{"slow", "down"} {
		t.Run(availability, func(t *testing.T) {
			t.Parallel()
			env := testenv.New(t)
			holder, _ := createFollowedHolder(env)

			env.SetAgencyAvailability(availability)
			env.PollFeed()
			assert.True(t, holder.ListCases().Stale)

			env.SetAgencyAvailability("up")
			env.PollFeed()
			assert.False(t, holder.ListCases().Stale)
		})
	}
}

func TestFeed_RepeatsAPageWhoseLookupFailed(t *testing.T) {
	t.Parallel()
	env, proxy := testenv.NewWithAgencyProxy(t)
	holder, caseNumber := createFollowedHolder(env)
	changeAmount(env, caseNumber)
	proxy.SetResponse("/cases/lookup", http.StatusServiceUnavailable, nil)
	env.PollFeed()
	require.Equal(t, initialAmountCents, getAmountCents(holder))

	proxy.RestorePath("/cases/lookup")
	env.PollFeed()

	assert.Equal(t, changedAmountCents, getAmountCents(holder))
}

func TestFeed_ResumesAResyncAfterAnOutage(t *testing.T) {
	t.Parallel()
	env, proxy := testenv.NewWithAgencyProxy(t)
	holder, caseNumber := createFollowedHolder(env)
	changeAmount(env, caseNumber)
	setCursor(env, "expired")
	proxy.SetResponse("/cases/lookup", http.StatusServiceUnavailable, nil)
	env.PollFeed()

	proxy.RestorePath("/cases/lookup")
	env.PollFeed()

	assert.Equal(t, changedAmountCents, getAmountCents(holder))
}

// The test is serial, because it replaces the process's logger.
func TestFeed_LogsAnOutageOnce(t *testing.T) {
	env := testenv.New(t)
	var logOutput bytes.Buffer
	defer slog.SetDefault(slog.Default())
	slog.SetDefault(slog.New(slog.NewTextHandler(&logOutput, &slog.HandlerOptions{Level: slog.LevelWarn})))
	env.SetAgencyAvailability("down")

	for range 5 {
		env.PollFeed()
	}

	assert.Equal(t, 1, strings.Count(logOutput.String(), "\n"), logOutput.String())
}

func TestFeed_SkipsMalformedEvents(t *testing.T) {
	t.Parallel()
	env, proxy := testenv.NewWithAgencyProxy(t)
	holder, caseNumber := createFollowedHolder(env)
	changeAmount(env, caseNumber)
	setEvents(proxy,
		nil, "text", testenv.JSON{"type": "case"}, testenv.JSON{"type": "case", "caseNumber": 7},
		testenv.JSON{"type": "case", "caseNumber": "\x00"}, testenv.JSON{"type": "submission", "submissionId": "\x00"},
		testenv.JSON{"id": "1", "type": "case", "caseNumber": caseNumber},
	)

	env.PollFeed()

	assert.Equal(t, changedAmountCents, getAmountCents(holder))
	assert.Equal(t, "next", getCursor(env))
}

func TestFeed_MakesOnlyTheCaseThatCannotBeStoredStale(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	affectedHolder, affectedNumber := createFollowedHolder(env)
	otherHolder, otherNumber := createFollowedHolder(env)
	env.PatchCase(affectedNumber, testenv.JSON{"benefitAmountCents": math.MaxInt64})
	changeAmount(env, otherNumber)

	env.PollFeed()

	assert.True(t, affectedHolder.ListCases().Stale)
	assert.False(t, otherHolder.ListCases().Stale)
	assert.Equal(t, changedAmountCents, getAmountCents(otherHolder))
}

func TestFeed_RetriesACaseThatCouldNotBeStored(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, caseNumber := createFollowedHolder(env)
	require.NoError(t, env.App.DB.Exec("ALTER TABLE cases ADD CONSTRAINT reject_writes CHECK (benefit_amount_cents = 61200)").Error)
	changeAmount(env, caseNumber)
	env.PollFeed()
	require.Equal(t, initialAmountCents, getAmountCents(holder))

	require.NoError(t, env.App.DB.Exec("ALTER TABLE cases DROP CONSTRAINT reject_writes").Error)
	env.Clock.Advance(time.Minute)
	env.RunJobs()

	assert.Equal(t, changedAmountCents, getAmountCents(holder))
}

func TestFeed_RetriesOnlyTheSubmissionThatCouldNotBeStored(t *testing.T) {
	t.Parallel()
	env, proxy := testenv.NewWithAgencyProxy(t)
	env.PollFeed()
	failingID, otherID := uuid.NewString(), uuid.NewString()
	isFailing := true
	var syncedIDs []string
	replaceSubmissionSync(env, func(_ context.Context, submissionIDs []string) error {
		if isFailing && slices.Contains(submissionIDs, failingID) {
			return errors.New("store submission")
		}
		syncedIDs = append(syncedIDs, submissionIDs...)
		return nil
	}, nil)
	setEvents(proxy, testenv.JSON{"type": "submission", "submissionId": failingID}, testenv.JSON{"type": "submission", "submissionId": otherID})
	env.PollFeed()

	isFailing = false
	env.Clock.Advance(time.Minute)
	env.RunJobs()

	assert.Equal(t, []string{otherID, failingID}, syncedIDs)
}
