package letter_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/httpapi"
	"bluebonnetbenefits.org/server/internal/testenv"
)

func listLetters(client *testenv.Client, query string) httpapi.LetterList {
	return testenv.Decode[httpapi.LetterList](client.Get("/letters"+query), http.StatusOK)
}

// receiveLetter sends a letter, syncs it and returns its id.
func receiveLetter(env *testenv.Env, caseNumber string) string {
	letter := env.SendLetter(caseNumber, "Notice of case action")
	env.PollFeed()
	return letter.ID
}

func createHolderWithLetters(env *testenv.Env, letters ...agency.Letter) *testenv.Client {
	household := env.CreateHousehold(agency.CaseRecord{Program: "SNAP", Status: "active", Letters: letters})
	return env.CreateFullAccessUser(household.Holder, household.CaseNumbers[0])
}

func countLetterAlerts(client *testenv.Client) int {
	return client.Env.CountRows("alerts", "type = 'new_letter' AND user_id = ?", client.User.ID)
}

func TestListLetters_ReturnsTheAgencysFieldsWithTheCentralDate(t *testing.T) {
	t.Parallel()
	sentAt := time.Date(2027, time.January, 5, 3, 0, 0, 0, time.UTC)
	holder := createHolderWithLetters(testenv.New(t), agency.Letter{ID: "L-1", Title: "Peña's @proof?", FormNumber: "H1020", RequestID: "R-1", SentAt: sentAt})

	assert.Equal(t, []httpapi.Letter{{
		ID: "L-1", CaseNumber: holder.ListCases().Items[0].CaseNumber, Program: "SNAP", Title: "Peña's @proof?",
		NoticeType: "information_request", RequestID: new("R-1"), SentAt: "2027-01-04",
	}}, listLetters(holder, "").Items)
}

func TestGetLetter_DerivesTheNoticeTypeFromTheFormNumber(t *testing.T) {
	t.Parallel()
	expected := map[string]httpapi.NoticeType{
		"H1020": "information_request", "TF0001": "case_action", "H1830-R": "renewal", "H1830-I": "interview", "H1003": "other",
	}
	var letters []agency.Letter
	for formNumber := range expected {
		letters = append(letters, agency.Letter{ID: formNumber, Title: "Notice", FormNumber: formNumber})
	}
	holder := createHolderWithLetters(testenv.New(t), letters...)

	for formNumber, noticeType := range expected {
		assert.Equal(t, noticeType, testenv.Decode[httpapi.Letter](holder.Get("/letters/"+formNumber), http.StatusOK).NoticeType)
	}
}

func TestLetterTitle_IsSpanishOnlyForAStandardForm(t *testing.T) {
	t.Parallel()
	for formNumber, expectedTitle := range map[string]string{"H1020": "Solicitud de información", "H1003": "Notice"} {
		t.Run(formNumber, func(t *testing.T) {
			t.Parallel()
			env := testenv.New(t)
			holder, household := env.CreateCaseHolder()
			casePath := "/cases/" + household.CaseNumbers[0]
			holder.SendJSON(http.MethodPatch, "/me", testenv.JSON{"language": "es"}).RequireStatus(http.StatusOK)
			env.Clock.Advance(time.Minute)

			env.CallStandin(http.MethodPost, "/dev"+casePath+"/letters", testenv.JSON{"title": "Notice", "formNumber": formNumber}).RequireStatus(http.StatusCreated)
			env.PollFeed()

			assert.Equal(t, expectedTitle, listLetters(holder, "").Items[0].Title)
			assert.Equal(t, expectedTitle, testenv.Decode[httpapi.AlertList](holder.Get("/alerts"), http.StatusOK).Items[0].Body)
			assert.Equal(t, &expectedTitle, testenv.Decode[httpapi.CaseHistory](holder.Get(casePath+"/history"), http.StatusOK).Items[0].Title)
		})
	}
}

func TestListLetters_PagesNewestFirst(t *testing.T) {
	t.Parallel()
	letters, expectedIDs := make([]agency.Letter, 55), make([]string, 55)
	for index := range letters {
		expectedIDs[index] = fmt.Sprintf("L%02d", 99-index)
		// Groups of three share a time, and one group spans the page boundary.
		letters[index] = agency.Letter{ID: expectedIDs[index], Title: "Notice", SentAt: testenv.StartTime.AddDate(0, 0, -index/3)}
	}
	holder := createHolderWithLetters(testenv.New(t), letters...)

	firstPage := listLetters(holder, "")
	require.NotNil(t, firstPage.NextCursor)
	secondPage := listLetters(holder, "?cursor="+*firstPage.NextCursor)

	var listedIDs []string
	for _, letter := range append(firstPage.Items, secondPage.Items...) {
		listedIDs = append(listedIDs, letter.ID)
	}
	assert.Equal(t, expectedIDs, listedIDs)
}

func TestListLetters_FiltersByCase(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	household := env.CreateHousehold(agency.CaseRecord{Program: "SNAP", Status: "active"}, agency.CaseRecord{Program: "CHIP", Status: "active"})
	holder := env.CreateFullAccessUser(household.Holder, household.CaseNumbers[0])
	holder.LinkCase(household, 1, "self").RequireStatus(http.StatusCreated)
	receiveLetter(env, household.CaseNumbers[0])
	chipLetterID := receiveLetter(env, household.CaseNumbers[1])

	letters := listLetters(holder, "?caseNumber="+household.CaseNumbers[1]).Items

	require.Len(t, letters, 1)
	assert.Equal(t, chipLetterID, letters[0].ID)
}

func TestListLetters_RequiresAnUpgrade(t *testing.T) {
	t.Parallel()

	assert.Equal(t, "upgrade_required", testenv.New(t).CreateLimitedUser().Get("/letters").RequireError(http.StatusForbidden).Code)
}

func TestListLetters_IsEmptyForAStrangerAndARevokedRepresentative(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	_, household := env.CreateCaseHolder()
	caseNumber := household.CaseNumbers[0]
	representative := env.CreateFullAccessUser(household.Representative, caseNumber)
	stranger, _ := env.CreateCaseHolder()
	stranger.LinkCase(household, 0, "self").RequireStatus(http.StatusCreated)
	receiveLetter(env, caseNumber)
	require.Len(t, listLetters(representative, "").Items, 1)

	env.PatchCase(caseNumber, testenv.JSON{"representativeAuthorized": false})
	env.PollFeed()

	assert.Empty(t, listLetters(representative, "").Items)
	assert.Empty(t, listLetters(stranger, "").Items)
}

func TestListLetters_ReturnsTheCacheAsStaleDuringAnOutage(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder := createHolderWithLetters(env, agency.Letter{Title: "Notice"})
	env.SetAgencyAvailability("down")
	env.PollFeed()

	list := listLetters(holder, "")

	assert.Len(t, list.Items, 1)
	assert.True(t, list.Stale)
	assert.WithinDuration(t, testenv.StartTime, *list.SyncedAt, 0)
}

func TestMarkRead_SetsOnlyTheReadersFlag(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()
	representative := env.CreateFullAccessUser(household.Representative, household.CaseNumbers[0])
	letterID := receiveLetter(env, household.CaseNumbers[0])

	representative.Post("/letters/"+letterID+"/read", nil).RequireStatus(http.StatusNoContent)

	assert.True(t, listLetters(representative, "").Items[0].Read)
	assert.False(t, listLetters(holder, "").Items[0].Read)
}

func TestMarkRead_IsIdempotent(t *testing.T) {
	t.Parallel()
	holder := createHolderWithLetters(testenv.New(t), agency.Letter{ID: "L-1", Title: "Notice"})

	statusCounts := testenv.CountStatuses(4, func(int) testenv.Response { return holder.Post("/letters/L-1/read", nil) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 4}, statusCounts)
}

func TestSync_KeepsAReadFlagWhenTheCaseChanges(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()
	holder.Post("/letters/"+receiveLetter(env, household.CaseNumbers[0])+"/read", nil).RequireStatus(http.StatusNoContent)

	env.PatchCase(household.CaseNumbers[0], testenv.JSON{"status": "closed"})
	env.PollFeed()

	assert.True(t, listLetters(holder, "").Items[0].Read)
}

func TestSync_AlertsOnlyVerifiedUsersOfANewLetter(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()
	representative := env.CreateFullAccessUser(household.Representative, household.CaseNumbers[0])
	limited := env.CreateLimitedUser()
	limited.LinkCase(household, 0, "self").RequireStatus(http.StatusCreated)

	receiveLetter(env, household.CaseNumbers[0])

	assert.Equal(t, 1, countLetterAlerts(holder))
	assert.Equal(t, 1, countLetterAlerts(representative))
	assert.Zero(t, countLetterAlerts(limited))
}

func TestSync_CreatesNoAlertForTheLettersOfTheFirstSync(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder := createHolderWithLetters(env, agency.Letter{Title: "Notice"})

	env.PatchCase(holder.ListCases().Items[0].CaseNumber, testenv.JSON{"status": "closed"})
	env.PollFeed()

	assert.Len(t, listLetters(holder, "").Items, 1)
	assert.Zero(t, countLetterAlerts(holder))
}

func TestSync_DeletesAWithdrawnLetter(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()
	letterID := receiveLetter(env, household.CaseNumbers[0])

	env.PatchCase(household.CaseNumbers[0], testenv.JSON{"letters": []agency.Letter{}})
	env.PollFeed()

	holder.Get("/letters/" + letterID).RequireStatus(http.StatusNotFound)
}

func TestSync_SkipsMalformedAndRepeatedLetterIDs(t *testing.T) {
	t.Parallel()
	letter := agency.Letter{ID: "L-1", Title: "Notice"}

	holder := createHolderWithLetters(testenv.New(t), agency.Letter{ID: "not an id", Title: "Notice"}, letter, letter)

	assert.Len(t, listLetters(holder, "").Items, 1)
}

func TestGetLetter_AuditsADeniedRead(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	createHolderWithLetters(env, agency.Letter{ID: "letter", Title: "Notice", SentAt: env.Clock.Now()})
	stranger, _ := env.CreateCaseHolder()

	stranger.Get("/letters/letter").RequireStatus(http.StatusNotFound)

	assert.Equal(t, 1, env.CountRows("audit_events", "action = 'access_denied' AND user_id = ?", stranger.User.ID))
}
