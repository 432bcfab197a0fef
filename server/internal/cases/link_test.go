package cases_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"bluebonnetbenefits.org/server/internal/httpapi"
	"bluebonnetbenefits.org/server/internal/testenv"
)

func linkWithWrongDate(client *testenv.Client, caseNumber string) testenv.Response {
	return client.Post("/cases/link", testenv.JSON{"caseNumber": caseNumber, "dateOfBirth": "1901-01-01", "role": "self"})
}

func failLinkAttempts(client *testenv.Client, caseNumber string, attemptCount int) {
	for range attemptCount {
		linkWithWrongDate(client, caseNumber).RequireStatus(http.StatusUnprocessableEntity)
	}
}

func TestLink_AcceptsSeparatorsInTheCaseNumber(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	household := env.CreateHousehold()
	caseNumber := household.CaseNumbers[0]

	response := env.CreateLimitedUser().Post("/cases/link", testenv.JSON{
		"caseNumber": caseNumber[:3] + " " + caseNumber[3:6] + "-" + caseNumber[6:], "dateOfBirth": household.Holder.DateOfBirth, "role": "self",
	})

	assert.Equal(t, caseNumber, testenv.Decode[httpapi.Case](response, http.StatusCreated).CaseNumber)
}

func TestLink_ReportsEachInvalidField(t *testing.T) {
	t.Parallel()
	client := testenv.New(t).CreateLimitedUser()

	response := client.Post("/cases/link", testenv.JSON{"caseNumber": "1043829170", "dateOfBirth": "1985-02-30", "role": "self"})

	assert.Equal(t, map[string]string{"caseNumber": "not_edg_number", "dateOfBirth": "invalid_date"}, response.RequireError(http.StatusUnprocessableEntity).Fields)
}

func TestLink_AnswersAWrongDateAndAnUnknownCaseIdentically(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client, _ := env.CreateCaseHolder()

	wrongDate := linkWithWrongDate(client, env.CreateHousehold().CaseNumbers[0]).RequireError(http.StatusUnprocessableEntity)
	unknownCase := linkWithWrongDate(client, "100000000").RequireError(http.StatusUnprocessableEntity)

	assert.Equal(t, "case_mismatch", wrongDate.Code)
	assert.Equal(t, wrongDate, unknownCase)
}

func TestLink_BlocksAnAccountForADayAfterFiveFailures(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client, household := env.CreateLimitedUser(), env.CreateHousehold()
	failLinkAttempts(client, "100000000", 5)

	assert.Equal(t, "too_many_link_attempts", client.LinkCase(household, 0, "self").RequireError(http.StatusTooManyRequests).Code)

	env.Clock.Advance(24 * time.Hour)
	client.Login()
	client.LinkCase(household, 0, "self").RequireStatus(http.StatusCreated)
}

func TestLink_EvaluatesOnlyFiveOfManyConcurrentGuesses(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client, caseNumber := env.CreateLimitedUser(), env.CreateHousehold().CaseNumbers[0]

	statusCounts := testenv.CountStatuses(20, func(int) testenv.Response { return linkWithWrongDate(client, caseNumber) })

	assert.Equal(t, map[int]int{http.StatusUnprocessableEntity: 5, http.StatusTooManyRequests: 15}, statusCounts)
}

func TestLink_BlocksOnlyUnlistedUsersAfterTenFailuresOnACase(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	household := createHouseholdWithTwoCases(env)
	holder := env.CreateFullAccessUser(household.Holder, household.CaseNumbers[0])
	stranger, _ := env.CreateCaseHolder()

	failLinkAttempts(env.CreateLimitedUser(), household.CaseNumbers[1], 5)
	failLinkAttempts(env.CreateLimitedUser(), household.CaseNumbers[1], 5)

	stranger.LinkCase(household, 1, "self").RequireStatus(http.StatusTooManyRequests)
	holder.LinkCase(household, 1, "self").RequireStatus(http.StatusCreated)
}

func TestLink_DoesNotCountSuccesses(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()

	for range 6 {
		client.LinkCase(env.CreateHousehold(), 0, "self").RequireStatus(http.StatusCreated)
	}
}

func TestLink_DoesNotCountAnOutage(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client, household := env.CreateLimitedUser(), env.CreateHousehold()
	env.SetAgencyAvailability("down")
	for range 11 {
		assert.Equal(t, "agency_unavailable", client.LinkCase(household, 0, "self").RequireError(http.StatusServiceUnavailable).Code)
	}

	env.SetAgencyAvailability("up")

	client.LinkCase(household, 0, "self").RequireStatus(http.StatusCreated)
}
