package feed_test

import (
	"context"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/feed"
	"bluebonnetbenefits.org/server/internal/testenv"
)

const initialAmountCents, changedAmountCents = 61200, 30600

// createTrackedCases links caseCount cases to one full-access user by SQL, bypassing the limit on links.
func createTrackedCases(env *testenv.Env, caseCount int) {
	holder, _ := env.CreateCaseHolder()
	env.PollFeed()
	record := agency.CaseRecord{Program: "TANF", Status: "active", BenefitAmountCents: new(initialAmountCents)}
	household := env.CreateHousehold(slices.Repeat([]agency.CaseRecord{record}, caseCount)...)
	require.NoError(env.T, env.App.DB.Exec(`
		INSERT INTO case_links (id, user_id, case_number, role, verified, linked_at)
		SELECT gen_random_uuid(), ?, jsonb_array_elements_text(?::jsonb), 'self', false, now()`,
		holder.User.ID, string(testenv.EncodeJSON(env.T, household.CaseNumbers))).Error)
}

// createFollowedHolder returns a holder whose case the feed has caught up with.
func createFollowedHolder(env *testenv.Env) (*testenv.Client, string) {
	holder, household := env.CreateCaseHolder()
	env.PollFeed()
	return holder, household.CaseNumbers[0]
}

func changeAmount(env *testenv.Env, caseNumber string) {
	env.PatchCase(caseNumber, testenv.JSON{"benefitAmountCents": changedAmountCents})
}

func getAmountCents(holder *testenv.Client) int {
	return *holder.ListCases().Items[0].BenefitAmountCents
}

func setCursor(env *testenv.Env, cursor string) {
	require.NoError(env.T, env.App.DB.Exec("UPDATE feed_state SET cursor = ?", cursor).Error)
}

func getCursor(env *testenv.Env) (cursor string) {
	require.NoError(env.T, env.App.DB.Raw("SELECT cursor FROM feed_state").Scan(&cursor).Error)
	return cursor
}

func setEvents(proxy *testenv.AgencyProxy, events ...any) {
	proxy.SetResponse("/events", http.StatusOK, testenv.JSON{"items": events, "nextCursor": "next", "hasMore": false})
}

// replaceSubmissionSync registers a follower whose submission functions are the given ones.
func replaceSubmissionSync(env *testenv.Env, syncSubmissions func(context.Context, []string) error, syncOpenSubmissions func(context.Context) error) {
	follower := &feed.Follower{
		DB: env.App.DB, Clock: env.Clock, Agency: env.App.Agency, Outbox: env.App.Outbox, Cases: env.App.Cases,
		SyncSubmissions: syncSubmissions, SyncOpenSubmissions: syncOpenSubmissions,
	}
	follower.RegisterJobs()
}

func TestFeed_AppliesAChangeThroughTheWorker(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	_, caseNumber := createFollowedHolder(env)
	env.StartWorker()

	changeAmount(env, caseNumber)

	assert.Eventually(t, func() bool {
		return env.CountRows("cases", "benefit_amount_cents = ?", changedAmountCents) == 1
	}, 30*time.Second, 20*time.Millisecond)
}

func TestFeed_ReadsEveryPage(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	createTrackedCases(env, 1200)

	env.PollFeed()

	assert.Equal(t, 1200, env.CountRows("cases", "program = 'TANF'"))
}

func TestFeed_StoresNoCaseThatOnlyALimitedUserLinks(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	env.PollFeed()
	env.CreateLimitedUser().LinkCase(env.CreateHousehold(), 0, "self").RequireStatus(http.StatusCreated)

	env.PollFeed()

	assert.Zero(t, env.CountRows("cases", "true"))
}

func TestFeed_CreatesNoSecondLetterOrAlertOnReplay(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	_, caseNumber := createFollowedHolder(env)
	earlierCursor := getCursor(env)
	env.SendLetter(caseNumber, "Notice of case action")
	env.PollFeed()

	for _, cursor := range []string{earlierCursor, ""} {
		setCursor(env, cursor)
		env.PollFeed()
	}

	assert.Equal(t, 1, env.CountRows("letters", "true"))
	assert.Equal(t, 1, env.CountRows("alerts", "type = 'new_letter'"))
}

func TestFeed_StoresTheLatestStateForRepeatedAndReorderedEvents(t *testing.T) {
	t.Parallel()
	env, proxy := testenv.NewWithAgencyProxy(t)
	holder, caseNumber := createFollowedHolder(env)
	env.PatchCase(caseNumber, testenv.JSON{"benefitAmountCents": 1})
	changeAmount(env, caseNumber)
	olderEvent := testenv.JSON{"id": "1", "type": "case", "caseNumber": caseNumber}
	setEvents(proxy, testenv.JSON{"id": "2", "type": "case", "caseNumber": caseNumber}, olderEvent, olderEvent)

	env.PollFeed()

	assert.Equal(t, changedAmountCents, getAmountCents(holder))
}

func TestFeed_ResynchronizesAfterARefusedCursor(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, caseNumber := createFollowedHolder(env)
	changeAmount(env, caseNumber)
	setCursor(env, "expired")

	env.PollFeed()

	assert.Equal(t, changedAmountCents, getAmountCents(holder))
}

func TestFeed_IsCaughtUpOnlyAfterALongResyncHasFinished(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	createTrackedCases(env, 2100)
	setCursor(env, "expired")
	env.Clock.Advance(time.Minute)

	env.PollFeed()
	assert.Zero(t, env.CountRows("feed_state", "caught_up_at = ?", env.Clock.Now()))

	env.PollFeed()
	assert.Equal(t, 1, env.CountRows("feed_state", "caught_up_at = ?", env.Clock.Now()))
	assert.Equal(t, 2100, env.CountRows("cases", "program = 'TANF'"))
}

func TestFeed_SyncsOpenSubmissionsOncePerResync(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	callCount := 0
	replaceSubmissionSync(env, nil, func(context.Context) error {
		callCount++
		return nil
	})

	env.PollFeed()
	env.PollFeed()

	assert.Equal(t, 1, callCount)
}

func TestFeed_SyncsEachSubmissionOfAPageOnce(t *testing.T) {
	t.Parallel()
	env, proxy := testenv.NewWithAgencyProxy(t)
	env.PollFeed()
	var syncedIDs []string
	replaceSubmissionSync(env, func(_ context.Context, submissionIDs []string) error {
		syncedIDs = append(syncedIDs, submissionIDs...)
		return nil
	}, nil)
	submissionID := uuid.NewString()
	event := testenv.JSON{"id": "1", "type": "submission", "submissionId": submissionID}
	setEvents(proxy, event, event)

	env.PollFeed()

	assert.Equal(t, []string{submissionID}, syncedIDs)
}

func TestFeed_KeepsAnUnchangedCaseFreshWithoutALookup(t *testing.T) {
	t.Parallel()
	env, proxy := testenv.NewWithAgencyProxy(t)
	holder, _ := createFollowedHolder(env)
	proxy.SetResponse("/cases/lookup", http.StatusServiceUnavailable, nil)
	env.Clock.Advance(10 * time.Minute)

	env.PollFeed()

	assert.False(t, holder.ListCases().Stale)
}
