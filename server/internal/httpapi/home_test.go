package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/testenv"
)

var homePaths = []string{"/me", "/cases", "/tasks", "/alerts", "/letters"}

// createHolderOfFourCases gives each case a renewal, an interview, 11 requests and 13 letters, which fills a page of alerts and one of letters.
func createHolderOfFourCases(env *testenv.Env) *testenv.Client {
	var records []agency.CaseRecord
	for _, program := range []string{"SNAP", "TANF", "MEDICAID", "CHIP"} {
		records = append(records, agency.CaseRecord{Program: program, Status: "active", CertEndDate: env.GetDate(45)})
	}
	household := env.CreateHousehold(records...)
	holder := env.CreateFullAccessUser(household.Holder, household.CaseNumbers[0])
	for caseIndex, caseNumber := range household.CaseNumbers {
		if caseIndex > 0 {
			holder.LinkCase(household, caseIndex, "self").RequireStatus(http.StatusCreated)
		}
		env.SyncInterview(caseNumber, testenv.StartTime.AddDate(0, 0, 5+caseIndex))
		for dayOffset := range 11 {
			env.SyncDocumentRequest(caseNumber, 5+dayOffset)
		}
		for range 13 {
			env.SendLetter(caseNumber, "Notice of case action")
		}
		env.PollFeed()
	}
	return holder
}

func TestHome_TotalsUnder10KBCompressed(t *testing.T) {
	t.Parallel()
	holder := createHolderOfFourCases(testenv.New(t))

	byteCount := 0
	for _, path := range homePaths {
		byteCount += len(holder.Send(http.MethodGet, path, http.Header{"Accept-Encoding": {"gzip"}}, nil).RequireStatus(http.StatusOK).Body)
	}

	t.Logf("response bodies total %d bytes", byteCount)
	assert.Less(t, byteCount, 10_000)
}

func TestHome_UnchangedRefreshReturnsNotModified(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder := createHolderOfFourCases(env)
	env.PollFeed()
	etagByPath := map[string]string{}
	for _, path := range homePaths {
		etagByPath[path] = holder.Get(path).Header.Get("ETag")
	}

	env.Clock.Advance(10 * time.Minute)
	env.PollFeed()

	for path, etag := range etagByPath {
		assert.Equal(t, http.StatusNotModified, holder.Send(http.MethodGet, path, http.Header{"If-None-Match": {etag}}, nil).Status, path)
	}
}
