package letter_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/blob"
	"bluebonnetbenefits.org/server/internal/testenv"
)

func getPDF(client *testenv.Client, letterID string) testenv.Response {
	return client.Get("/letters/" + letterID + "/pdf")
}

func assertCompletePDF(t *testing.T, response testenv.Response) {
	t.Helper()
	assert.Equal(t, "application/pdf", response.RequireStatus(http.StatusOK).Header.Get("Content-Type"))
	assert.Regexp(t, `(?s)^%PDF-.*%%EOF\s*$`, string(response.Body))
}

// receiveLetterWithoutPDF syncs a letter and leaves its download job pending.
func receiveLetterWithoutPDF(env *testenv.Env) (holder *testenv.Client, letterID string) {
	holder, household := env.CreateCaseHolder()
	letter := env.SendLetter(household.CaseNumbers[0], "Notice")
	require.NoError(env.T, env.App.Cases.RefreshCases(env.T.Context(), household.CaseNumbers))
	return holder, letter.ID
}

func getBlobKey(env *testenv.Env, letterID string) (blobKey string) {
	require.NoError(env.T, env.App.DB.Raw("SELECT blob_key FROM letter_pdfs WHERE letter_id = ?", letterID).Scan(&blobKey).Error)
	require.NotEmpty(env.T, blobKey)
	return blobKey
}

func TestGetPDF_OpensAnUnreadLetterDuringAnOutage(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()
	letterID := receiveLetter(env, household.CaseNumbers[0])

	env.SetAgencyAvailability("down")

	assertCompletePDF(t, getPDF(holder, letterID))
}

func TestGetPDF_StoresOneCopyOnConcurrentFirstReads(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, letterID := receiveLetterWithoutPDF(env)

	statusCounts := testenv.CountStatuses(5, func(int) testenv.Response { return getPDF(holder, letterID) })

	assert.Equal(t, map[int]int{http.StatusOK: 5}, statusCounts)
	assert.Equal(t, 1, env.CountRows("letter_pdfs", "letter_id = ?", letterID))
}

func TestGetPDF_ReportsAnOutageWithoutACopy(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, letterID := receiveLetterWithoutPDF(env)

	env.SetAgencyAvailability("down")

	assert.Equal(t, "agency_unavailable", getPDF(holder, letterID).RequireError(http.StatusServiceUnavailable).Code)
}

func TestGetPDF_DoesNotKeepAResponseThatIsNotAPDF(t *testing.T) {
	t.Parallel()
	env, proxy := testenv.NewWithAgencyProxy(t)
	holder, letterID := receiveLetterWithoutPDF(env)
	proxy.SetResponse("/letters/"+letterID+"/pdf", http.StatusOK, "maintenance")
	getPDF(holder, letterID).RequireStatus(http.StatusServiceUnavailable)

	proxy.RestorePath("/letters/" + letterID + "/pdf")

	assertCompletePDF(t, getPDF(holder, letterID))
}

func TestGetPDF_DownloadsALostBlobAgain(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()
	letterID := receiveLetter(env, household.CaseNumbers[0])

	require.NoError(t, env.App.Letters.Blobs.DeleteBlobs(t.Context(), []string{getBlobKey(env, letterID)}))

	assertCompletePDF(t, getPDF(holder, letterID))
}

func TestGetPDF_ReportsABlobStoreFailureAsUnavailable(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()
	letterID := receiveLetter(env, household.CaseNumbers[0])

	env.DisableBlobStore()

	assert.Equal(t, "storage_unavailable", getPDF(holder, letterID).RequireError(http.StatusServiceUnavailable).Code)
}

func TestGetPDF_ReturnsADownloadThatCouldNotBeStored(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, letterID := receiveLetterWithoutPDF(env)

	env.DisableBlobStore()

	assertCompletePDF(t, getPDF(holder, letterID))
}

func TestCleanup_DeletesOnlyThePDFsOfUnlinkedCases(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()
	_, otherHousehold := env.CreateCaseHolder()
	orphanedKey := getBlobKey(env, receiveLetter(env, household.CaseNumbers[0]))
	keptKey := getBlobKey(env, receiveLetter(env, otherHousehold.CaseNumbers[0]))
	holder.SendJSON(http.MethodDelete, "/cases/"+household.CaseNumbers[0], nil).RequireStatus(http.StatusNoContent)

	env.Clock.Advance(time.Hour)
	env.RunPeriodicJob("cleanup.letter_pdfs")

	_, err := env.App.Letters.Blobs.ReadBlob(t.Context(), orphanedKey)
	assert.ErrorIs(t, err, blob.ErrNotFound)
	_, err = env.App.Letters.Blobs.ReadBlob(t.Context(), keptKey)
	assert.NoError(t, err)
}
