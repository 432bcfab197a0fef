package live_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/testenv"
)

// publishCaseActivity causes every kind of event that a verified link to caseNumber receives.
func publishCaseActivity(holder *testenv.Client, caseNumber string) {
	env := holder.Env
	env.SendLetter(caseNumber, "Notice")
	env.PatchCase(caseNumber, testenv.JSON{"status": "renewal_due", "certEndDate": env.GetDate(20)})
	env.CallStandin(http.MethodPost, "/dev/cases/"+caseNumber+"/requests", testenv.JSON{"docType": "id", "dueDate": env.GetDate(10)})
	upload := holder.SubmitUpload(testenv.UploadRequest{CaseNumber: caseNumber})
	env.CallStandin(http.MethodPatch, "/dev/submissions/"+*upload.ConfirmationNo, testenv.JSON{"status": "received"})
	env.PollFeed()
	require.Len(env.T, holder.ListAlerts().Items, 5)
}

// assertNoEarlierEvent sends user two alerts in turn. A socket does not order a refresh against an
// alert that is queued with it, so an earlier event precedes at least the second alert.
func assertNoEarlierEvent(user *testenv.Client, socket testenv.Socket) {
	for _, dedupeKey := range []string{"first", "second"} {
		user.CreateAlerts(testenv.NewReceiptDraft(dedupeKey))
		user.Env.RunJobs()
		assert.Equal(user.Env.T, testenv.JSON{"type": "alert", "id": user.ListAlerts().Items[0].ID.String()}, socket.ReadEvent())
	}
}

func TestSocket_ReceivesNoCaseEventAsLimitedUser(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()
	user := env.CreateLimitedUser()
	user.LinkCase(household, 0, "self").RequireStatus(http.StatusCreated)
	env.PollFeed()
	socket := user.OpenSocket()

	publishCaseActivity(holder, household.CaseNumbers[0])

	assertNoEarlierEvent(user, socket)
}

func TestSocket_ReceivesNoCaseEventAfterRevocation(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()
	representative := env.CreateFullAccessUser(household.Representative, household.CaseNumbers[0])
	env.PollFeed()
	socket := representative.OpenSocket()
	env.PatchCase(household.CaseNumbers[0], testenv.JSON{"representativeAuthorized": false})
	env.PollFeed()
	// This refresh reports the revocation itself.
	require.Equal(t, refreshEvent, socket.ReadEvent())

	publishCaseActivity(holder, household.CaseNumbers[0])

	assertNoEarlierEvent(representative, socket)
}
