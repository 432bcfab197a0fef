package cases_test

import (
	"context"
	"net/http"
	"slices"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm/logger"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/testenv"
)

const outdatedCacheAge = 5*time.Minute + time.Second

// queryCounter is a GORM logger, which sees every executed statement.
type queryCounter struct {
	logger.Interface
	queryCount atomic.Int64
}

func (c *queryCounter) Trace(context.Context, time.Time, func() (string, int64), error) {
	c.queryCount.Add(1)
}

func TestListCases_MakesAtMostThreeQueriesForManyCases(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	counter := &queryCounter{Interface: logger.Discard}
	env.App.DB.Logger = counter
	household := env.CreateHousehold(slices.Repeat([]agency.CaseRecord{{Program: "SNAP", Status: "active"}}, 20)...)
	holder := env.CreateFullAccessUser(household.Holder, household.CaseNumbers[0])
	for caseIndex := 1; caseIndex < 20; caseIndex++ {
		holder.LinkCase(household, caseIndex, "self").RequireStatus(http.StatusCreated)
	}
	// The session's activity is then due to be written, which is the third query.
	env.Clock.Advance(time.Minute)
	counter.queryCount.Store(0)

	require.Len(t, holder.ListCases().Items, 20)

	assert.EqualValues(t, 3, counter.queryCount.Load())
}

func TestListCases_RefreshesOnlyAfterFiveMinutes(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()
	env.PatchCase(household.CaseNumbers[0], testenv.JSON{"benefitAmountCents": 30600})

	env.Clock.Advance(5 * time.Minute)
	assert.Equal(t, new(61200), holder.ListCases().Items[0].BenefitAmountCents)

	env.Clock.Advance(time.Second)
	assert.Equal(t, new(30600), holder.ListCases().Items[0].BenefitAmountCents)
}

// The slow stand-in would return the new amount, so the old one shows that the read did not wait for it.
func TestListCases_ReturnsTheCacheAsStaleWhenTheAgencyFails(t *testing.T) {
	t.Parallel()
	for _, availability := range []string{"slow", "down"} {
		t.Run(availability, func(t *testing.T) {
			t.Parallel()
			env := testenv.New(t)
			holder, household := env.CreateCaseHolder()
			env.PatchCase(household.CaseNumbers[0], testenv.JSON{"benefitAmountCents": 30600})
			env.SetAgencyAvailability(availability)
			env.Clock.Advance(outdatedCacheAge)

			list := holder.ListCases()

			assert.True(t, list.Stale)
			assert.Equal(t, new(61200), list.Items[0].BenefitAmountCents)
			assert.WithinDuration(t, testenv.StartTime, *list.SyncedAt, 0)
		})
	}
}

func TestListCases_IsStaleUntilAMalformedRecordIsCorrected(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()
	caseNumber := household.CaseNumbers[0]

	env.PatchCase(caseNumber, testenv.JSON{"status": "unknown"})
	env.RefreshCases(caseNumber)
	assert.True(t, holder.ListCases().Stale)

	env.PatchCase(caseNumber, testenv.JSON{"status": "closed"})
	env.RefreshCases(caseNumber)
	assert.False(t, holder.ListCases().Stale)
}

func TestRefreshCases_IgnoresAnOlderVersion(t *testing.T) {
	t.Parallel()
	env, proxy := testenv.NewWithAgencyProxy(t)
	holder, household := env.CreateCaseHolder()
	olderRecord := agency.CaseRecord{CaseNumber: household.CaseNumbers[0], Version: 1, Program: "SNAP", Status: "pending", Period: "monthly"}
	proxy.SetResponse("/cases/lookup", http.StatusOK, testenv.JSON{"items": []agency.CaseRecord{olderRecord}})

	env.RefreshCases(olderRecord.CaseNumber)

	assert.Equal(t, new(61200), holder.ListCases().Items[0].BenefitAmountCents)
}

// BenchmarkListCases_SlowAgency measures the time to a stale response, which must stay under a second.
func BenchmarkListCases_SlowAgency(b *testing.B) {
	env := testenv.New(b)
	holder, _ := env.CreateCaseHolder()
	env.SetAgencyAvailability("slow")
	env.Clock.Advance(outdatedCacheAge)

	for b.Loop() {
		require.True(b, holder.ListCases().Stale)
	}
}

func TestRefreshCases_AppliesARevocationInAMalformedRecord(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	household := env.CreateHousehold()
	caseNumber := household.CaseNumbers[0]
	representative := env.CreateFullAccessUser(household.Representative, caseNumber)

	env.PatchCase(caseNumber, testenv.JSON{"status": "unknown", "representativeAuthorized": false})
	env.RefreshCases(caseNumber)

	assert.False(t, representative.ListCases().Items[0].Verified)
}

func TestRefreshCases_KeepsARevocationInAMalformedRecordWhenAnOlderRecordArrives(t *testing.T) {
	t.Parallel()
	env, proxy := testenv.NewWithAgencyProxy(t)
	household := env.CreateHousehold()
	caseNumber := household.CaseNumbers[0]
	representative := env.CreateFullAccessUser(household.Representative, caseNumber)
	env.PatchCase(caseNumber, testenv.JSON{"status": "pending"})
	olderRecords, err := env.App.Cases.Agency.LookupCases(t.Context(), []string{caseNumber})
	require.NoError(t, err)
	env.PatchCase(caseNumber, testenv.JSON{"status": "unknown", "representativeAuthorized": false})
	env.RefreshCases(caseNumber)
	proxy.SetResponse("/cases/lookup", http.StatusOK, testenv.JSON{"items": olderRecords})

	env.RefreshCases(caseNumber)

	assert.False(t, representative.ListCases().Items[0].Verified)
}
