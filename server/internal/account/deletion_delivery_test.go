package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/testenv"
)

// deleteAccountAndEndOutage deletes the account while the agency is down, then runs the retries.
func deleteAccountAndEndOutage(client *testenv.Client) {
	deleteAccount(client).RequireStatus(http.StatusNoContent)
	client.Env.RunJobs()
	client.Env.Clock.Advance(2 * time.Hour) // Longer than the delay of the orphaned-page job.
	client.Env.RunJobs()
	client.Env.SetAgencyAvailability("up")
	client.Env.Clock.Advance(time.Minute)
	client.Env.RunJobs()
}

func TestDeleteAccount_DeliversUndeliveredReportBeforeRemovingIt(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()
	env.SetAgencyAvailability("down")
	report := holder.SubmitPhoneReport(household.CaseNumbers[0])

	deleteAccountAndEndOutage(holder)

	recorded := env.ListAgencySubmissions(household.CaseNumbers[0])
	require.Len(t, recorded, 1)
	assert.Equal(t, *report.ConfirmationNo, recorded[0].ConfirmationNo)
	assert.Zero(t, env.CountRows("change_reports", "true"))
}

func TestDeleteAccount_DeliversUndeliveredUploadWithItsRequestID(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()
	request := env.SyncDocumentRequest(household.CaseNumbers[0], 10)
	env.SetAgencyAvailability("down")
	holder.AnswerDocumentRequest(household.CaseNumbers[0], request.ID)

	deleteAccountAndEndOutage(holder)

	recorded := env.ListAgencySubmissions(household.CaseNumbers[0])
	require.Len(t, recorded, 1)
	assert.Equal(t, request.ID, recorded[0].RequestID)
}

func TestDeleteAccount_LeavesNoBlobAfterDeliveryAndCleanup(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()
	env.SendLetter(household.CaseNumbers[0], "Notice")
	env.RefreshCases(household.CaseNumbers...)
	env.SetAgencyAvailability("down")
	holder.SubmitUpload(testenv.UploadRequest{CaseNumber: household.CaseNumbers[0]})
	require.Len(t, env.ListBlobFiles(), 2)

	deleteAccountAndEndOutage(holder)
	env.RunPeriodicJob("cleanup.letter_pdfs")

	assert.Empty(t, env.ListBlobFiles())
}
