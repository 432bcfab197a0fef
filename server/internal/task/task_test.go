package task_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/alert"
	"bluebonnetbenefits.org/server/internal/calendar"
	"bluebonnetbenefits.org/server/internal/httpapi"
	"bluebonnetbenefits.org/server/internal/testenv"
)

var interviewTime = testenv.StartTime.AddDate(0, 0, 4)

func startWithHolder(t *testing.T) (*testenv.Env, *testenv.Client, string) {
	t.Helper()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()
	return env, holder, household.CaseNumbers[0]
}

func requireOneTask(t *testing.T, user *testenv.Client) httpapi.Task {
	t.Helper()
	tasks := user.ListTasks()
	require.Len(t, tasks, 1)
	return tasks[0]
}

func TestListTasks_DescribesRequestedDocument(t *testing.T) {
	t.Parallel()
	env, holder, caseNumber := startWithHolder(t)
	request := env.SyncDocumentRequest(caseNumber, 10)

	assert.Equal(t, httpapi.Task{
		ID: "document-" + caseNumber + "-" + request.ID, Type: "document", State: "open", DueDate: "2027-01-22", CaseNumber: caseNumber,
		Program: "SNAP", Role: "self", HolderName: "Marisol P.", RequestID: &request.ID, DocType: new(httpapi.DocType("pay_stub")),
	}, requireOneTask(t, holder))
}

func TestListTasks_OrdersOwnAndRepresentedCasesByDueDate(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	user, ownNumber := env.CreateHolderOfCase(agency.CaseRecord{Program: "CHIP", Status: "active", CertEndDate: env.GetDate(8)})
	var personID string
	require.NoError(t, env.App.DB.Raw("SELECT person_id FROM users WHERE id = ?", user.User.ID).Scan(&personID).Error)
	represented := env.CreateHousehold(agency.CaseRecord{Program: "TANF", Status: "pending", RepresentativeIDs: []string{personID}})
	user.LinkCase(represented, 0, "representative").RequireStatus(http.StatusCreated)
	env.SyncDocumentRequest(ownNumber, -1)
	env.SyncDocumentRequest(represented.CaseNumbers[0], 10)
	env.SyncInterview(represented.CaseNumbers[0], interviewTime)

	var summaries []string
	for _, item := range user.ListTasks() {
		summaries = append(summaries, string(item.Role)+" "+string(item.Type))
	}

	assert.Equal(t, []string{"self document", "representative interview", "self renewal", "representative document"}, summaries)
}

func TestListTasks_DocumentStateFollowsUpload(t *testing.T) {
	t.Parallel()
	for agencyStatus, expectedState := range map[string]httpapi.TaskState{"": "sent", "received": "received", "processed": "received", "rejected": "open"} {
		t.Run(string(expectedState), func(t *testing.T) {
			t.Parallel()
			env, holder, caseNumber := startWithHolder(t)
			sent := holder.AnswerDocumentRequest(caseNumber, env.SyncDocumentRequest(caseNumber, 10).ID)
			if agencyStatus != "" {
				env.SetSubmissionStatus(*sent.ConfirmationNo, agencyStatus)
			}

			assert.Equal(t, expectedState, requireOneTask(t, holder).State)
		})
	}
}

func TestListTasks_ShowsHolderTheRepresentativesUpload(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()
	caseNumber := household.CaseNumbers[0]
	representative := env.CreateFullAccessUser(household.Representative, caseNumber)

	sent := representative.AnswerDocumentRequest(caseNumber, env.SyncDocumentRequest(caseNumber, 10).ID)

	assert.Equal(t, &sent.ID, requireOneTask(t, holder).UploadID)
}

func TestListTasks_IgnoresUploadOfUnverifiedUser(t *testing.T) {
	t.Parallel()
	env, holder, caseNumber := startWithHolder(t)
	request := env.SyncDocumentRequest(caseNumber, 10)

	sent := env.CreateLimitedUser().AnswerDocumentRequest(caseNumber, request.ID)
	env.SetSubmissionStatus(*sent.ConfirmationNo, "received")

	assert.EqualValues(t, "open", requireOneTask(t, holder).State)
}

func TestListTasks_OmitsWhatAgencyWithdrew(t *testing.T) {
	t.Parallel()
	env, holder, caseNumber := startWithHolder(t)
	env.SyncDocumentRequest(caseNumber, 5)
	remaining := env.SyncDocumentRequest(caseNumber, 10)
	env.SyncInterview(caseNumber, interviewTime)

	env.SyncCasePatch(caseNumber, testenv.JSON{"requests": []agency.DocumentRequest{remaining}, "interview": nil})

	assert.Equal(t, &remaining.ID, requireOneTask(t, holder).RequestID)
}

func TestListTasks_KeepsInterviewThroughItsDayOnly(t *testing.T) {
	t.Parallel()
	env, holder, caseNumber := startWithHolder(t)

	env.SyncInterview(caseNumber, testenv.StartTime.Add(-time.Hour))
	assert.Equal(t, new("+15125550142"), requireOneTask(t, holder).InterviewPhone)

	env.SyncInterview(caseNumber, testenv.StartTime.AddDate(0, 0, -1))
	assert.Empty(t, holder.ListTasks())
}

func TestListTasks_DerivesRenewal(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	for name, row := range map[string]struct {
		record          agency.CaseRecord
		expectedState   httpapi.TaskState
		expectedDueDate *calendar.Date
	}{
		"due":              {agency.CaseRecord{CertEndDate: env.GetDate(60)}, "open", env.GetDate(60)},
		"overdue":          {agency.CaseRecord{CertEndDate: env.GetDate(-1)}, "open", env.GetDate(-1)},
		"submitted":        {agency.CaseRecord{CertEndDate: env.GetDate(20), RenewalSubmitted: true}, "sent", env.GetDate(20)},
		"earlier due date": {agency.CaseRecord{CertEndDate: env.GetDate(45), RenewalDueDate: env.GetDate(30)}, "open", env.GetDate(30)},
		"later due date":   {agency.CaseRecord{CertEndDate: env.GetDate(45), RenewalDueDate: env.GetDate(50)}, "open", env.GetDate(45)},
	} {
		row.record.Program, row.record.Status = "SNAP", "active"
		holder, _ := env.CreateHolderOfCase(row.record)

		renewal := requireOneTask(t, holder)

		assert.Equal(t, row.expectedState, renewal.State, name)
		assert.Equal(t, *row.expectedDueDate, renewal.DueDate, name)
	}
}

func TestListTasks_IsEmptyWithoutVerifiedLink(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	_, household := env.CreateCaseHolder()
	caseNumber := household.CaseNumbers[0]
	limited := env.CreateLimitedUser()
	limited.LinkCase(household, 0, "self").RequireStatus(http.StatusCreated)
	revoked := env.CreateFullAccessUser(household.Representative, caseNumber)
	env.SyncDocumentRequest(caseNumber, 10)

	env.SyncCasePatch(caseNumber, testenv.JSON{"representativeAuthorized": false})

	assert.Empty(t, limited.ListTasks())
	assert.Empty(t, revoked.ListTasks())
}

func TestListTasks_ReturnsStaleCacheWhileAgencyIsDown(t *testing.T) {
	t.Parallel()
	env, holder, caseNumber := startWithHolder(t)
	env.SyncDocumentRequest(caseNumber, 10)
	env.SetAgencyAvailability("down")
	env.Clock.Advance(6 * time.Minute)

	list := testenv.Decode[httpapi.TaskList](holder.Get("/tasks"), http.StatusOK)

	assert.Len(t, list.Items, 1)
	assert.True(t, list.Stale)
	assert.WithinDuration(t, testenv.StartTime, *list.SyncedAt, 0)
}

func TestStoreChanges_CreatesNoAlertAtFirstSync(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)

	holder, _ := env.CreateHolderOfCase(agency.CaseRecord{
		Program: "SNAP", Status: "pending", Interview: &agency.Interview{ID: "1", StartsAt: testenv.StartTime.AddDate(0, 0, 1)},
		Requests: []agency.DocumentRequest{{ID: "1", DocType: "id", DueDate: *env.GetDate(2)}},
	})

	assert.Len(t, holder.ListTasks(), 2)
	assert.Zero(t, env.CountRows("alerts", "true"))
}

func TestStoreChanges_AlertsOncePerNewRequest(t *testing.T) {
	t.Parallel()
	env, holder, caseNumber := startWithHolder(t)
	request := env.SyncDocumentRequest(caseNumber, 10)

	env.SyncCasePatch(caseNumber, testenv.JSON{"benefitAmountCents": 30600})

	alerts := holder.FindStoredAlerts(alert.DocumentNeeded)
	require.Len(t, alerts, 1)
	assert.Equal(t, alert.Parameters{Program: "SNAP", DocType: "pay_stub", RequestID: request.ID, DueDate: &request.DueDate}, alerts[0].Parameters)
}

func TestStoreChanges_AlertsWhenDueDateMoves(t *testing.T) {
	t.Parallel()
	env, holder, caseNumber := startWithHolder(t)
	request := env.SyncDocumentRequest(caseNumber, 10)
	request.DueDate = *env.GetDate(2)

	env.SyncCasePatch(caseNumber, testenv.JSON{"requests": []agency.DocumentRequest{request}})

	assert.Len(t, holder.FindStoredAlerts(alert.DocumentNeeded), 2)
	assert.Equal(t, request.DueDate, requireOneTask(t, holder).DueDate)
}

func TestStoreChanges_AlertsForEachInterviewMove(t *testing.T) {
	t.Parallel()
	env, holder, caseNumber := startWithHolder(t)
	firstTime := interviewTime.Add(time.Nanosecond)

	for _, startsAt := range []time.Time{firstTime, firstTime, firstTime.Add(time.Hour), firstTime} {
		env.SyncInterview(caseNumber, startsAt)
	}

	assert.Len(t, holder.FindStoredAlerts(alert.Interview), 3)
}

func TestStoreChanges_UpdatesInterviewPhoneWithoutAlert(t *testing.T) {
	t.Parallel()
	env, holder, caseNumber := startWithHolder(t)
	env.SyncInterview(caseNumber, interviewTime)

	env.SyncCasePatch(caseNumber, testenv.JSON{"interview": testenv.JSON{"phone": "+15125550199"}})

	assert.Equal(t, new("+15125550199"), requireOneTask(t, holder).InterviewPhone)
	assert.Len(t, holder.FindStoredAlerts(alert.Interview), 1)
}

func TestStoreChanges_ToleratesMalformedRequests(t *testing.T) {
	t.Parallel()
	env, holder, caseNumber := startWithHolder(t)
	request := agency.DocumentRequest{ID: "1", DocType: "passport", DueDate: *env.GetDate(5)}

	env.SyncCasePatch(caseNumber, testenv.JSON{"requests": []agency.DocumentRequest{request, request, {ID: "2", DocType: "id", DueDate: "0000-01-01"}}})

	assert.EqualValues(t, "other", *requireOneTask(t, holder).DocType)
}
