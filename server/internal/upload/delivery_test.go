package upload_test

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/dev/standin"
	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/httpapi"
	"bluebonnetbenefits.org/server/internal/testenv"
)

// fixture is a limited user and an existing case that they have not linked.
type fixture struct {
	*testenv.Env
	sender     *testenv.Client
	caseNumber string
}

func newFixture(t *testing.T) fixture {
	env := testenv.New(t)
	return fixture{Env: env, sender: env.CreateLimitedUser(), caseNumber: env.CreateHousehold().CaseNumbers[0]}
}

func (f fixture) submitUpload() httpapi.Upload {
	return f.sender.SubmitUpload(testenv.UploadRequest{CaseNumber: f.caseNumber})
}

func (f fixture) resendUpload(upload httpapi.Upload, caseNumber string) testenv.Response {
	defer f.RunJobs()
	return f.sender.Post("/uploads/"+upload.ID.String()+"/resend", testenv.JSON{"caseNumber": caseNumber})
}

func (f fixture) deleteAccount() {
	f.sender.Post("/me/delete", testenv.JSON{"password": testenv.Password}).RequireStatus(204)
	f.RunJobs()
}

func (f fixture) restoreAgency() {
	f.SetAgencyAvailability("up")
	f.Clock.Advance(time.Minute)
	f.RunJobs()
}

func getUpload(client *testenv.Client, upload httpapi.Upload) httpapi.Upload {
	return testenv.Decode[httpapi.Upload](client.Get("/uploads/"+upload.ID.String()), 200)
}

func TestDelivery_SendsThePagesUnchangedAfterAnOutage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetAgencyAvailability("down")
	request := buildKeyedRequest(t, f.caseNumber)
	upload := f.sender.SubmitUpload(request)
	f.restoreAgency()
	recorded := f.ListAgencySubmissions(f.caseNumber)
	require.Len(t, recorded, 1)
	assert.Equal(t, *upload.ConfirmationNo, recorded[0].ConfirmationNo)
	assert.Equal(t, fmt.Sprintf("%x", sha256.Sum256(slices.Concat(request.Pages...))), recorded[0].ContentDigest)
}

func TestDelivery_RetryAfterALostAcknowledgementRecordsOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	require.NoError(t, f.App.DB.Exec("ALTER TABLE uploads ADD CONSTRAINT fails_acknowledgement CHECK (agency_status = '')").Error)
	f.submitUpload()
	require.NoError(t, f.App.DB.Exec("ALTER TABLE uploads DROP CONSTRAINT fails_acknowledgement").Error)
	f.restoreAgency()
	recorded := f.ListAgencySubmissions(f.caseNumber)
	require.Len(t, recorded, 1)
	assert.Equal(t, 2, recorded[0].DeliveryCount)
}

func TestStatus_StaysSentUntilTheAgencyReceivesIt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	upload := f.submitUpload()
	assert.EqualValues(t, "sent", getUpload(f.sender, upload).Status)
	f.SetSubmissionStatus(*upload.ConfirmationNo, "received")
	assert.EqualValues(t, "received", getUpload(f.sender, upload).Status)
}

func TestStatus_ReceivedAlertsTheSenderOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	upload := f.submitUpload()
	for _, status := range []string{"received", "received", "processed"} {
		f.SetSubmissionStatus(*upload.ConfirmationNo, status)
	}
	assert.Equal(t, 1, f.CountRows("alerts", "user_id = ? AND type = 'upload_received'", f.sender.User.ID))
}

func TestStatus_IgnoresAnOlderState(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	upload := f.submitUpload()
	f.SetSubmissionStatus(*upload.ConfirmationNo, "rejected")
	olderState := agency.SubmissionState{SubmissionID: f.ListAgencySubmissions(f.caseNumber)[0].SubmissionID, Status: "received", UpdatedAt: f.Clock.Now().Add(-time.Second)}
	require.NoError(t, f.App.Uploads.ApplyStates(t.Context(), []agency.SubmissionState{olderState}))
	assert.EqualValues(t, "failed", getUpload(f.sender, upload).Status)
}

func TestStatus_FixedHouseholdIsReceivedAfterAMinute(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := standin.HouseholdRequest{IsFixed: true, Cases: []agency.CaseRecord{{Program: "SNAP", Status: "active"}}}
	f.caseNumber = testenv.Decode[standin.Household](f.CallStandin(http.MethodPost, "/dev/households", request), 201).CaseNumbers[0]
	f.submitUpload()
	f.Clock.Advance(time.Minute)
	assert.Eventually(t, func() bool { return f.ListAgencySubmissions(f.caseNumber)[0].Status == "received" }, 10*time.Second, 10*time.Millisecond)
}

func TestSyncOpenSubmissions_FindsAChangeThatTheFeedMissed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	upload := f.submitUpload()
	f.CallStandin(http.MethodPatch, "/dev/submissions/"+*upload.ConfirmationNo, testenv.JSON{"status": "received"})
	require.NoError(t, f.App.Submissions.SyncOpenSubmissions(t.Context()))
	assert.EqualValues(t, "received", getUpload(f.sender, upload).Status)
}

func TestStatus_UnknownCaseNumberFailsAndAlertsALimitedSender(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	upload := getUpload(f.sender, f.sender.SubmitUpload(strangerRequest))
	assert.EqualValues(t, "failed", upload.Status)
	assert.EqualValues(t, "case_not_found", *upload.FailureCode)
	assert.Equal(t, 1, f.CountRows("alerts", "user_id = ? AND type = 'submission_failed'", f.sender.User.ID))
}

func TestResend_DeliversOnceToTheCorrectedNumberEvenIfRetried(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	upload := f.sender.SubmitUpload(strangerRequest)
	f.resendUpload(upload, f.caseNumber).RequireStatus(200)
	resent := testenv.Decode[httpapi.Upload](f.resendUpload(upload, f.caseNumber), 200)
	assert.EqualValues(t, "sent", resent.Status)
	recorded := f.ListAgencySubmissions(f.caseNumber)
	require.Len(t, recorded, 1)
	assert.Equal(t, *upload.ConfirmationNo, recorded[0].ConfirmationNo)
}

func TestResend_IgnoresTheRejectionOfTheReplacedSubmission(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	upload := f.sender.SubmitUpload(strangerRequest)
	f.resendUpload(upload, f.caseNumber).RequireStatus(200)
	require.NoError(t, f.App.Submissions.SyncSubmissions(t.Context(), []string{f.ListAgencySubmissions(testenv.UnknownCaseNumber)[0].SubmissionID}))
	assert.EqualValues(t, "sent", getUpload(f.sender, upload).Status)
}

func TestResend_RefusesAnUploadThatHasNotFailed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	assert.Equal(t, "not_failed", f.resendUpload(f.submitUpload(), f.caseNumber).RequireError(409).Code)
}

func TestResend_IsLimitedToTwentyADay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	upload := f.sender.SubmitUpload(strangerRequest)
	for range 20 {
		f.resendUpload(upload, testenv.UnknownCaseNumber).RequireStatus(200)
	}
	assert.Equal(t, "too_many_resends", f.resendUpload(upload, testenv.UnknownCaseNumber).RequireError(429).Code)
}

func TestDeleteAccount_RemovesDeliveredUploadsAndTheirPages(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.submitUpload()
	f.deleteAccount()
	assert.Zero(t, f.CountRows("uploads", "true"))
	assert.Empty(t, f.ListBlobFiles())
}

func TestDeleteAccount_DeliversWaitingUploadsBeforeRemovingThem(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetAgencyAvailability("down")
	f.submitUpload()
	f.deleteAccount()
	f.restoreAgency()
	assert.Len(t, f.ListAgencySubmissions(f.caseNumber), 1)
	assert.Zero(t, f.CountRows("uploads", "true"))
	assert.Empty(t, f.ListBlobFiles())
}
