package history_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/httpapi"
	"bluebonnetbenefits.org/server/internal/testenv"
)

func getHistory(user *testenv.Client, caseNumber, query string) httpapi.CaseHistory {
	user.Env.T.Helper()
	return testenv.Decode[httpapi.CaseHistory](user.Get("/cases/"+caseNumber+"/history"+query), http.StatusOK)
}

func TestGetCaseHistory_MergesEventsNewestFirst(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, caseNumber := env.CreateHolderOfCase(agency.CaseRecord{Program: "SNAP", Status: "pending"})
	for _, createEvent := range []func(){
		func() { env.SendLetter(caseNumber, "Request for information") },
		func() { holder.SubmitUpload(testenv.UploadRequest{CaseNumber: caseNumber}) },
		func() { env.SyncCasePatch(caseNumber, testenv.JSON{"status": "active"}) },
		func() { holder.SubmitPhoneReport(caseNumber) },
	} {
		env.Clock.Advance(time.Minute)
		createEvent()
	}

	history := getHistory(holder, caseNumber, "")

	for index := range history.Items {
		history.Items[index].ID, history.Items[index].OccurredAt = "", time.Time{}
	}
	assert.Equal(t, httpapi.CaseHistory{UploadCount: 1, ReportCount: 1, Items: []httpapi.HistoryEntry{
		{Type: "report", Category: new(httpapi.ReportCategory("phone")), ReportStatus: new(httpapi.ReportStatus("submitted"))},
		{Type: "status_change", CaseStatus: new(httpapi.CaseStatus("active"))},
		{Type: "upload", DocType: new(httpapi.DocType("pay_stub")), UploadStatus: new(httpapi.UploadStatus("sent"))},
		{Type: "letter", Title: new("Request for information")},
		{Type: "status_change", CaseStatus: new(httpapi.CaseStatus("pending"))},
	}}, history)
}

func TestGetCaseHistory_OmitsUnsharedAndOtherCasesUploads(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, caseNumber := env.CreateHolderOfCase(agency.CaseRecord{Program: "SNAP", Status: "active"})
	env.CreateLimitedUser().SubmitUpload(testenv.UploadRequest{CaseNumber: caseNumber})
	holder.SubmitUpload(testenv.UploadRequest{CaseNumber: env.CreateHousehold().CaseNumbers[0]})

	history := getHistory(holder, caseNumber, "")

	assert.Len(t, history.Items, 1)
	assert.Zero(t, history.UploadCount)
}

func TestGetCaseHistory_PagesThroughSimultaneousEntries(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	record := agency.CaseRecord{Program: "SNAP", Status: "active"}
	for index := range 60 {
		changedAt := testenv.StartTime.AddDate(0, 0, -index/3)
		record.StatusChanges = append(record.StatusChanges, agency.StatusChange{Status: []string{"pending", "active", "closed"}[index%3], ChangedAt: changedAt})
	}
	holder, caseNumber := env.CreateHolderOfCase(record)

	firstPage := getHistory(holder, caseNumber, "")
	require.NotNil(t, firstPage.NextCursor)
	secondPage := getHistory(holder, caseNumber, "?cursor="+*firstPage.NextCursor)

	isListedByID := map[string]bool{}
	for _, entry := range append(firstPage.Items, secondPage.Items...) {
		isListedByID[entry.ID] = true
	}
	assert.Len(t, secondPage.Items, 10)
	assert.Len(t, isListedByID, 60)
}

func TestGetCaseHistory_CountsSubmissionsOfEarlierPages(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	record := agency.CaseRecord{Program: "SNAP", Status: "active"}
	for index := range 60 {
		record.StatusChanges = append(record.StatusChanges, agency.StatusChange{Status: "active", ChangedAt: testenv.StartTime.AddDate(0, 0, -1-index)})
	}
	holder, caseNumber := env.CreateHolderOfCase(record)
	holder.SubmitUpload(testenv.UploadRequest{CaseNumber: caseNumber})
	firstPage := getHistory(holder, caseNumber, "")
	require.NotNil(t, firstPage.NextCursor)

	secondPage := getHistory(holder, caseNumber, "?cursor="+*firstPage.NextCursor)

	assert.Equal(t, 1, secondPage.UploadCount)
}
