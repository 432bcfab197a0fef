package feed_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/httpapi"
	"bluebonnetbenefits.org/server/internal/testenv"
)

// publishStatus changes a status at the agency and polls the feed.
func publishStatus(env *testenv.Env, confirmationNo *string, status string) {
	env.CallStandin(http.MethodPatch, "/dev/submissions/"+*confirmationNo, testenv.JSON{"status": status})
	env.PollFeed()
}

func getUploadStatus(user *testenv.Client, upload httpapi.Upload) string {
	return string(testenv.Decode[httpapi.Upload](user.Get("/uploads/"+upload.ID.String()), http.StatusOK).Status)
}

func listAlertTypes(user *testenv.Client) []string {
	var alertTypes []string
	for _, item := range user.ListAlerts().Items {
		alertTypes = append(alertTypes, string(item.Type))
	}
	return alertTypes
}

func TestFeed_StoresUploadStatusAndAlertsSender(t *testing.T) {
	t.Parallel()
	for _, test := range []struct{ agencyStatus, expectedStatus, expectedAlertType string }{
		{"received", "received", "upload_received"},
		{"processed", "received", "upload_received"},
		{"rejected", "failed", "submission_failed"},
	} {
		t.Run(test.agencyStatus, func(t *testing.T) {
			t.Parallel()
			env := testenv.New(t)
			holder, caseNumber := createFollowedHolder(env)
			upload := holder.SubmitUpload(testenv.UploadRequest{CaseNumber: caseNumber})

			publishStatus(env, upload.ConfirmationNo, test.agencyStatus)

			assert.Equal(t, test.expectedStatus, getUploadStatus(holder, upload))
			require.Equal(t, []string{test.expectedAlertType}, listAlertTypes(holder))
			assert.Equal(t, &upload.ID, holder.ListAlerts().Items[0].UploadID)
			assert.Len(t, env.ListAlertMessages(holder.User.Phones[0].Number), 1)
		})
	}
}

func TestFeed_StoresReportStatusAndAlertsOnRejection(t *testing.T) {
	t.Parallel()
	for _, test := range []struct {
		agencyStatus, expectedStatus string
		expectedAlertTypes           []string
	}{
		{"received", "received", nil},
		{"processed", "processed", nil},
		{"rejected", "failed", []string{"submission_failed"}},
	} {
		t.Run(test.agencyStatus, func(t *testing.T) {
			t.Parallel()
			env := testenv.New(t)
			holder, caseNumber := createFollowedHolder(env)
			report := holder.SubmitPhoneReport(caseNumber)

			publishStatus(env, report.ConfirmationNo, test.agencyStatus)

			stored := testenv.Decode[httpapi.ChangeReport](holder.Get("/reports/"+report.ID.String()), http.StatusOK)
			assert.EqualValues(t, test.expectedStatus, stored.Status)
			assert.Equal(t, test.expectedAlertTypes, listAlertTypes(holder))
		})
	}
}

func TestFeed_AlertsOnlyTheLimitedSenderOfARejection(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, caseNumber := createFollowedHolder(env)
	sender := env.CreateLimitedUser()
	upload := sender.SubmitUpload(testenv.UploadRequest{CaseNumber: caseNumber})

	publishStatus(env, upload.ConfirmationNo, "rejected")

	assert.Equal(t, []string{"submission_failed"}, listAlertTypes(sender))
	assert.Empty(t, listAlertTypes(holder))
}

func TestFeed_AlertsAgainWhenAResendIsRejected(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, caseNumber := createFollowedHolder(env)
	upload := holder.SubmitUpload(testenv.UploadRequest{CaseNumber: testenv.UnknownCaseNumber})
	holder.Post("/uploads/"+upload.ID.String()+"/resend", testenv.JSON{"caseNumber": caseNumber}).RequireStatus(http.StatusOK)
	env.RunJobs()

	publishStatus(env, upload.ConfirmationNo, "rejected")

	assert.Equal(t, []string{"submission_failed", "submission_failed"}, listAlertTypes(holder))
}

func TestFeed_ContinuesAfterAnEventOfADeletedAccount(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, caseNumber := createFollowedHolder(env)
	sender := env.CreateLimitedUser()
	upload := sender.SubmitUpload(testenv.UploadRequest{CaseNumber: caseNumber})
	sender.Post("/me/delete", testenv.JSON{"password": testenv.Password}).RequireStatus(http.StatusNoContent)

	publishStatus(env, upload.ConfirmationNo, "rejected")

	assert.False(t, holder.ListCases().Stale)
	assert.Zero(t, env.CountRows("outbox_jobs", "attempt_count > 0"))
}
