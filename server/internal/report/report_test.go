package report_test

import (
	"crypto/rand"
	"encoding/json"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/dev/standin"
	"bluebonnetbenefits.org/server/internal/calendar"
	"bluebonnetbenefits.org/server/internal/httpapi"
	"bluebonnetbenefits.org/server/internal/testenv"
)

type fixture struct {
	*testenv.Env
	holder     *testenv.Client
	household  standin.Household
	caseNumber string
}

func newFixture(t *testing.T) fixture {
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()
	return fixture{Env: env, holder: holder, household: household, caseNumber: household.CaseNumbers[0]}
}

func (f fixture) postPayload(category string, payload any) testenv.Response {
	return f.holder.PostReport(rand.Text(), testenv.JSON{"caseNumber": f.caseNumber, "category": category, "payload": payload})
}

func (f fixture) buildJobReport(effectiveDate calendar.Date, savedAt time.Time) testenv.JSON {
	return testenv.JSON{"caseNumber": f.caseNumber, "category": "job", "savedAt": savedAt, "payload": testenv.JSON{
		"action": "start", "employer": "Peña Roofing", "effectiveDate": effectiveDate, "hoursPerWeek": 40, "payAmountCents": 1500, "payFrequency": "daily",
	}}
}

func (f fixture) advanceClock(duration time.Duration) {
	f.Clock.Advance(duration)
	f.holder.Login()
}

func getReport(client *testenv.Client, report httpapi.ChangeReport) httpapi.ChangeReport {
	return testenv.Decode[httpapi.ChangeReport](client.Get("/reports/"+report.ID.String()), 200)
}

func TestCreateReport_MatchesSharedVectors(t *testing.T) {
	t.Parallel()
	content, err := os.ReadFile("../../testdata/vectors/report.json")
	require.NoError(t, err)
	var vectors []struct {
		Description, Category string
		Today                 calendar.Date
		Payload               json.RawMessage
		ExpectedFields        map[string]string
	}
	require.NoError(t, json.Unmarshal(content, &vectors))
	f := newFixture(t)
	for _, vector := range vectors {
		if dayCount := f.GetDate(0).CountDaysUntil(vector.Today); dayCount != 0 {
			f.advanceClock(time.Duration(dayCount) * 24 * time.Hour)
		}
		response := f.postPayload(vector.Category, vector.Payload)
		if len(vector.ExpectedFields) == 0 {
			assert.Equal(t, 201, response.Status, "%s: %s", vector.Description, response.Body)
		} else {
			assert.Equal(t, vector.ExpectedFields, response.RequireError(422).Fields, vector.Description)
		}
	}
}

func TestCreateReport_RejectsValuesOfTheWrongType(t *testing.T) {
	t.Parallel()
	response := newFixture(t).postPayload("housing", testenv.JSON{"costType": 1, "amountCents": "5", "utilities": []any{testenv.JSON{}}})
	assert.Equal(t, map[string]string{"costType": "invalid", "amountCents": "invalid", "utilities": "invalid"}, response.RequireError(422).Fields)
}

func TestCreateReport_StoresTheNormalizedPayload(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	home := testenv.JSON{"street": " 1 Peña St ", "unit": "", "city": "Austin", "state": "tx", "zip": "78711-3247"}
	report := testenv.Decode[httpapi.ChangeReport](f.postPayload("address", testenv.JSON{"home": home, "mailingSameAsHome": true, "mailing": home, "extra": 1}), 201)
	expected := `{"home": {"street": "1 Peña St", "city": "Austin", "state": "TX", "zip": "78711"}, "mailingSameAsHome": true}`
	assert.JSONEq(t, expected, string(*getReport(f.holder, report).Payload))
}

func TestCreateReport_EncryptsThePayloadAtRest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.holder.SubmitPhoneReport(f.caseNumber)
	assert.Equal(t, 1, f.CountRows("change_reports", "position('5125550142' IN sealed_payload) = 0"))
}

func TestCreateReport_ValidatesDatesAgainstSavedAtUpToThirtyDaysBack(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for queuedDayCount, expectedStatus := range map[int]int{30: 201, 31: 422, -1: 201} {
		savedAt := f.Clock.Now().AddDate(0, 0, -queuedDayCount)
		response := f.holder.PostReport(rand.Text(), f.buildJobReport(calendar.GetDate(savedAt.AddDate(-1, 0, 0)), savedAt))
		assert.Equal(t, expectedStatus, response.Status, "queuedDayCount %d", queuedDayCount)
	}
}

func TestCreateReport_RepeatSucceedsAfterItsDateHasExpired(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	body := f.buildJobReport("2026-01-12", f.Clock.Now())
	original := f.holder.PostReport("key", body).RequireStatus(201)
	f.advanceClock(40 * 24 * time.Hour)
	assert.JSONEq(t, string(original.Body), string(f.holder.PostReport("key", body).RequireStatus(201).Body))
}

func TestCreateReport_ReusedKeyWithAnotherPayloadConflicts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.holder.PostReport("key", f.buildJobReport("2027-01-04", f.Clock.Now())).RequireStatus(201)
	assert.Equal(t, "idempotency_conflict", f.holder.PostReport("key", f.buildJobReport("2027-01-05", f.Clock.Now())).RequireError(409).Code)
}

func TestCreateReport_ConcurrentRepeatsCreateOneRecord(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	statuses := testenv.CountStatuses(20, func(int) testenv.Response { return f.holder.PostReport("key", testenv.BuildPhoneReport(f.caseNumber)) })
	f.RunJobs()
	assert.Equal(t, map[int]int{201: 20}, statuses)
	assert.Equal(t, 1, f.CountRows("change_reports", "true"))
	assert.Len(t, f.ListAgencySubmissions(f.caseNumber), 1)
}

func TestListReports_GivesThePayloadOnlyToTheSender(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.holder.SubmitPhoneReport(f.caseNumber)
	expected.IsSender, expected.Payload, expected.ConfirmationNo = false, nil, nil
	spouse := f.CreateFullAccessUser(f.household.Spouse, f.caseNumber)
	assert.Equal(t, []httpapi.ChangeReport{expected}, testenv.Decode[httpapi.ChangeReportList](spouse.Get("/reports"), 200).Items)
}

func TestStatus_FollowsTheAgency(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	report := f.holder.SubmitPhoneReport(f.caseNumber)
	assert.EqualValues(t, "submitted", getReport(f.holder, report).Status)
	for _, status := range []string{"received", "processed"} {
		f.SetSubmissionStatus(*report.ConfirmationNo, status)
		assert.EqualValues(t, status, getReport(f.holder, report).Status)
	}
}

func TestStatus_RejectionAlertsTheSender(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetSubmissionStatus(*f.holder.SubmitPhoneReport(f.caseNumber).ConfirmationNo, "rejected")
	assert.Equal(t, 1, f.CountRows("alerts", "user_id = ? AND type = 'submission_failed'", f.holder.User.ID))
}

func TestResendReport_NeedsAVerifiedLinkToTheNewNumber(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	report := f.holder.SubmitPhoneReport(f.caseNumber)
	f.SetSubmissionStatus(*report.ConfirmationNo, "rejected")
	f.holder.Post("/reports/"+report.ID.String()+"/resend", testenv.JSON{"caseNumber": f.CreateHousehold().CaseNumbers[0]}).RequireStatus(404)
}

func TestGetReportReceipt_ShowsTheTimeline(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	report := f.holder.SubmitPhoneReport(f.caseNumber)
	for _, status := range []string{"received", "processed"} {
		f.Clock.Advance(time.Minute)
		f.SetSubmissionStatus(*report.ConfirmationNo, status)
	}
	text := testenv.ExtractReceiptText(t, f.holder.Get("/reports/"+report.ID.String()+"/receipt").RequireStatus(200).Body)
	assert.Contains(t, text, "Received by the agency\nJanuary 12, 2027, 10:01 AM\nProcessed by the agency\nJanuary 12, 2027, 10:02 AM")
}

func TestDeleteAccount_RemovesDeliveredReports(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.holder.SubmitPhoneReport(f.caseNumber)
	f.holder.Post("/me/delete", testenv.JSON{"password": testenv.Password}).RequireStatus(204)
	assert.Zero(t, f.CountRows("change_reports", "true"))
}
