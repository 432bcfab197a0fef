package reminder_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/alert"
	"bluebonnetbenefits.org/server/internal/calendar"
	"bluebonnetbenefits.org/server/internal/httpapi"
	"bluebonnetbenefits.org/server/internal/reminder"
	"bluebonnetbenefits.org/server/internal/testenv"
)

// advanceToDay moves the clock to hour:00 Central, dayCount days later.
func advanceToDay(env *testenv.Env, dayCount, hour int) {
	year, month, day := env.Clock.Now().In(calendar.Central).Date()
	env.Clock.Advance(env.Clock.Until(time.Date(year, month, day+dayCount, hour, 0, 0, 0, calendar.Central)))
}

// runDays runs the job on each of the next dayCount days.
func runDays(env *testenv.Env, dayCount int) {
	for range dayCount {
		advanceToDay(env, 1, 8)
		env.RunPeriodicJob(reminder.JobName)
	}
}

func buildActiveCase(certEndDate *calendar.Date) agency.CaseRecord {
	return agency.CaseRecord{Program: "SNAP", Status: "active", CertEndDate: certEndDate}
}

// listLeadDays returns, for each of the user's alerts of alertType, how many days before deadline it was created.
func listLeadDays(user *testenv.Client, alertType alert.Type, deadline calendar.Date) []int {
	var leadDays []int
	for _, stored := range user.FindStoredAlerts(alertType) {
		leadDays = append(leadDays, calendar.GetDate(stored.CreatedAt).CountDaysUntil(deadline))
	}
	return leadDays
}

func TestRenewal_GivesExpectedAlertsAndStatusesAcrossDSTChange(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	// Daylight saving time starts on March 14, between the 30-day and the 7-day reminder.
	certEndDate := calendar.Date("2027-03-31")
	advanceToDay(env, env.GetDate(0).CountDaysUntil(certEndDate)-62, 8)
	holder, _ := env.CreateHolderOfCase(buildActiveCase(&certEndDate))

	dayCountByStatus := map[httpapi.RenewalStatus]int{}
	for range 63 {
		runDays(env, 1)
		holder.Login()
		dayCountByStatus[*holder.ListCases().Items[0].RenewalStatus]++
	}

	assert.Equal(t, []int{60, 30, 7}, listLeadDays(holder, alert.Renewal, certEndDate))
	assert.Equal(t, map[httpapi.RenewalStatus]int{"not_due": 1, "due": 61, "overdue": 1}, dayCountByStatus)
}

func TestRenewal_CaseFirstSeenInWindowGetsOneAlertAtOnce(t *testing.T) {
	t.Parallel()
	for _, dayCount := range []int{45, 20, 0} {
		env := testenv.New(t)
		certEndDate := env.GetDate(dayCount)
		holder, _ := env.CreateHolderOfCase(buildActiveCase(certEndDate))

		runDays(env, 2)

		assert.Equal(t, []int{dayCount}, listLeadDays(holder, alert.Renewal, *certEndDate))
	}
}

func TestRenewal_RemindsLinkThatBecomesVerifiedLater(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	household := env.CreateHousehold(buildActiveCase(env.GetDate(45)))
	holder := env.CreateFullAccessUser(household.Holder, household.CaseNumbers[0])

	representative := env.CreateFullAccessUser(household.Representative, household.CaseNumbers[0])

	assert.Len(t, representative.FindStoredAlerts(alert.Renewal), 1)
	assert.Len(t, holder.FindStoredAlerts(alert.Renewal), 1)
}

func TestRenewal_RemindsBeforeEarlierAgencyDueDate(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	record := buildActiveCase(env.GetDate(31))
	record.RenewalDueDate = env.GetDate(15)
	holder, _ := env.CreateHolderOfCase(record)

	runDays(env, 32)

	assert.Equal(t, []int{31, 30, 23, 17, 7}, listLeadDays(holder, alert.Renewal, *record.CertEndDate))
	assert.Equal(t, alert.Parameters{Program: "SNAP", DueDate: record.RenewalDueDate, IsReminder: true}, holder.FindStoredAlerts(alert.Renewal)[2].Parameters)
}

func TestRenewal_StopsWhenSubmittedClosedOrDenied(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	var holders []*testenv.Client
	for _, fields := range []testenv.JSON{{"renewalSubmitted": true}, {"status": "closed"}, {"status": "denied"}} {
		holder, caseNumber := env.CreateHolderOfCase(buildActiveCase(env.GetDate(61)))
		env.SyncCasePatch(caseNumber, fields)
		holders = append(holders, holder)
	}

	runDays(env, 2)

	for _, holder := range holders {
		assert.Empty(t, holder.FindStoredAlerts(alert.Renewal))
	}
}

func TestRenewal_RestartsInNextCertificationPeriod(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, caseNumber := env.CreateHolderOfCase(buildActiveCase(env.GetDate(45)))
	nextEndDate := env.GetDate(62)
	env.SyncCasePatch(caseNumber, testenv.JSON{"certEndDate": nextEndDate})

	runDays(env, 3)

	assert.Equal(t, []int{62, 60}, listLeadDays(holder, alert.Renewal, *nextEndDate))
}

func TestRenewal_IsNotRepeatedByUnrelatedChange(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, caseNumber := env.CreateHolderOfCase(buildActiveCase(env.GetDate(45)))
	runDays(env, 1)

	env.SyncCasePatch(caseNumber, testenv.JSON{"benefitAmountCents": 30600})

	assert.Len(t, holder.FindStoredAlerts(alert.Renewal), 1)
}

func TestSendDueReminders_CatchesUpAfterDowntime(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	certEndDate := env.GetDate(61)
	holder, _ := env.CreateHolderOfCase(buildActiveCase(certEndDate))
	advanceToDay(env, 1, 8)

	runDays(env, 3)

	assert.Equal(t, []int{59}, listLeadDays(holder, alert.Renewal, *certEndDate))
}

func TestSendDueReminders_SendsNothingBefore8AM(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, _ := env.CreateHolderOfCase(buildActiveCase(env.GetDate(61)))
	advanceToDay(env, 1, 7)

	env.RunPeriodicJob(reminder.JobName)

	assert.Empty(t, holder.FindStoredAlerts(alert.Renewal))
}

func TestSendDueReminders_AlertsOncePerCaseWithConcurrentWorkers(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	seedCases(env, 1200)
	require.NoError(t, env.App.DB.Exec("UPDATE cases SET cert_end_date = ?, next_reminder_date = ?", env.GetDate(30), env.GetDate(0)).Error)
	reminders := &reminder.Service{DB: env.App.DB, Clock: env.Clock, Alerts: env.App.Alerts}

	var workers sync.WaitGroup
	for range 2 {
		workers.Go(func() { assert.NoError(t, reminders.SendDueReminders(t.Context())) })
	}
	workers.Wait()

	assert.Equal(t, 1200, env.CountRows("alerts", "type = 'renewal'"))
}

func TestDocument_RemindsThreeDaysAndOneDayBefore(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, caseNumber := env.CreateHolderOfCase(buildActiveCase(nil))
	request := env.SyncDocumentRequest(caseNumber, 5)

	runDays(env, 7)

	assert.Equal(t, []int{5, 3, 1}, listLeadDays(holder, alert.DocumentNeeded, request.DueDate))
	assert.True(t, holder.FindStoredAlerts(alert.DocumentNeeded)[1].Parameters.IsReminder)
}

func TestDocument_ShortNoticeAlertReplacesPassedReminder(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, caseNumber := env.CreateHolderOfCase(buildActiveCase(nil))
	request := env.SyncDocumentRequest(caseNumber, 2)

	runDays(env, 3)

	assert.Equal(t, []int{2, 1}, listLeadDays(holder, alert.DocumentNeeded, request.DueDate))
}

func TestDocument_StopsOnceSent(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, caseNumber := env.CreateHolderOfCase(buildActiveCase(nil))
	request := env.SyncDocumentRequest(caseNumber, 5)
	holder.AnswerDocumentRequest(caseNumber, request.ID)

	runDays(env, 6)

	assert.Equal(t, []int{5}, listLeadDays(holder, alert.DocumentNeeded, request.DueDate))
}

func TestDocument_ResumesAfterUploadFails(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, caseNumber := env.CreateHolderOfCase(buildActiveCase(nil))
	request := env.SyncDocumentRequest(caseNumber, 5)
	sent := holder.AnswerDocumentRequest(caseNumber, request.ID)
	runDays(env, 3)
	env.SetSubmissionStatus(*sent.ConfirmationNo, "rejected")

	runDays(env, 3)

	assert.Equal(t, []int{5, 1}, listLeadDays(holder, alert.DocumentNeeded, request.DueDate))
}

func TestInterview_RemindsOnPreviousCentralDay(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, caseNumber := env.CreateHolderOfCase(buildActiveCase(nil))
	// 7 PM Central is the next day in UTC.
	env.SyncInterview(caseNumber, time.Date(2027, time.January, 15, 19, 0, 0, 0, calendar.Central).UTC())

	runDays(env, 5)

	assert.Equal(t, []int{3, 1}, listLeadDays(holder, alert.Interview, "2027-01-15"))
}

func TestInterview_IsNotRemindedAfterItStarts(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, caseNumber := env.CreateHolderOfCase(buildActiveCase(nil))
	env.SyncInterview(caseNumber, testenv.StartTime.AddDate(0, 0, 3))
	advanceToDay(env, 3, 11)

	env.RunPeriodicJob(reminder.JobName)

	assert.Len(t, holder.FindStoredAlerts(alert.Interview), 1)
}
