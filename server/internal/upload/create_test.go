package upload_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/httpapi"
	"bluebonnetbenefits.org/server/internal/testenv"
)

var strangerRequest = testenv.UploadRequest{CaseNumber: testenv.UnknownCaseNumber}

// buildPaddedPage returns a valid JPEG of byteCount bytes. Decoders ignore data after the end marker.
func buildPaddedPage(t *testing.T, byteCount int) []byte {
	page := testenv.EncodeJPEG(t, 16, 16)
	return append(page, make([]byte, byteCount-len(page))...)
}

func buildKeyedRequest(t *testing.T, caseNumber string) testenv.UploadRequest {
	return testenv.UploadRequest{IdempotencyKey: "key", CaseNumber: caseNumber, Pages: [][]byte{testenv.EncodeJPEG(t, 64, 64), testenv.EncodeJPEG(t, 32, 32)}}
}

func TestCreateUpload_AcceptsTenPagesAtTheSizeLimit(t *testing.T) {
	t.Parallel()
	user := testenv.New(t).CreateLimitedUser()
	upload := user.SubmitUpload(testenv.UploadRequest{CaseNumber: "900 000 001", Pages: slices.Repeat([][]byte{buildPaddedPage(t, 2<<20)}, 10)})
	assert.Equal(t, "900000001", upload.CaseNumber)
	assert.EqualValues(t, "sent", upload.Status)
	assert.Len(t, *upload.BlobKeys, 10)
	assert.Regexp(t, `^[2-9A-HJKMNP-TV-Z]{4}-[2-9A-HJKMNP-TV-Z]{4}$`, *upload.ConfirmationNo)
}

func TestCreateUpload_RefusesInvalidPagesAndStoresNothing(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	user := env.CreateLimitedUser()
	page := testenv.EncodeJPEG(t, 200, 200)
	var screenshot bytes.Buffer
	require.NoError(t, png.Encode(&screenshot, image.NewGray(image.Rect(0, 0, 8, 8))))
	for _, row := range []struct {
		pages          [][]byte
		expectedStatus int
		expectedCode   string
	}{
		{[][]byte{}, 422, "required"},
		{slices.Repeat([][]byte{buildPaddedPage(t, 1_900_000)}, 11), 422, "too_many_pages"},
		{[][]byte{page, buildPaddedPage(t, 2<<20+1), buildPaddedPage(t, 2<<20)}, 413, "page_too_large"},
		{[][]byte{page, screenshot.Bytes()}, 422, "not_jpeg"},
		{[][]byte{page, page[:len(page)/2]}, 422, "corrupt_jpeg"},
		{[][]byte{page[:len(page)-2]}, 422, "corrupt_jpeg"},
		{[][]byte{page[:20]}, 422, "corrupt_jpeg"},
		{[][]byte{page, {}}, 422, "empty_page"},
		{[][]byte{testenv.EncodeJPEG(t, 8, 2001)}, 422, "page_dimensions_too_large"},
	} {
		refusal := user.PostUpload(testenv.UploadRequest{CaseNumber: testenv.UnknownCaseNumber, Pages: row.pages}).RequireError(row.expectedStatus)
		assert.Equal(t, map[string]string{"pages": row.expectedCode}, refusal.Fields)
	}
	assert.Zero(t, env.CountRows("uploads", "true"))
	assert.Empty(t, env.ListBlobFiles())
}

func TestCreateUpload_NamesInvalidTextFields(t *testing.T) {
	t.Parallel()
	response := testenv.New(t).CreateLimitedUser().PostUpload(testenv.UploadRequest{CaseNumber: "T12345", Fields: map[string]string{"docType": "\x00\xff"}})
	assert.Equal(t, map[string]string{"caseNumber": "not_edg_number", "docType": "invalid"}, response.RequireError(422).Fields)
}

func TestCreateUpload_RepeatReturnsOriginalResponse(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()
	request := buildKeyedRequest(t, household.CaseNumbers[0])
	request.Fields = map[string]string{"savedAt": "2027-01-12T08:00:00.123456789-06:00"}
	original := holder.SubmitUpload(request)
	env.SetSubmissionStatus(*original.ConfirmationNo, "received")
	assert.Equal(t, original, holder.SubmitUpload(request))
}

func TestCreateUpload_ConcurrentRepeatsCreateOneRecord(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	user, request := env.CreateLimitedUser(), buildKeyedRequest(t, testenv.UnknownCaseNumber)
	confirmationNos := make([]string, 20)
	testenv.CountStatuses(20, func(index int) testenv.Response {
		response := user.PostUpload(request)
		confirmationNos[index] = *testenv.Decode[httpapi.Upload](response, 201).ConfirmationNo
		return response
	})
	env.RunJobs()
	assert.Len(t, slices.Compact(confirmationNos), 1)
	assert.Equal(t, 1, env.CountRows("uploads", "true"))
	assert.Len(t, env.ListAgencySubmissions(testenv.UnknownCaseNumber), 1)
}

func TestCreateUpload_ReusedKeyWithOtherPagesConflicts(t *testing.T) {
	t.Parallel()
	user := testenv.New(t).CreateLimitedUser()
	user.SubmitUpload(buildKeyedRequest(t, testenv.UnknownCaseNumber))
	assert.Equal(t, "idempotency_conflict", user.PostUpload(buildKeyedRequest(t, testenv.UnknownCaseNumber)).RequireError(409).Code)
}

func TestCreateUpload_KeysAreScopedToTheUser(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	request := buildKeyedRequest(t, testenv.UnknownCaseNumber)
	assert.NotEqual(t, env.CreateLimitedUser().SubmitUpload(request).ID, env.CreateLimitedUser().SubmitUpload(request).ID)
}

func TestCreateUpload_DailyLimitHoldsUnderConcurrency(t *testing.T) {
	t.Parallel()
	user := testenv.New(t).CreateLimitedUser()
	assert.Equal(t, map[int]int{201: 20, 429: 5}, testenv.CountStatuses(25, func(int) testenv.Response { return user.PostUpload(strangerRequest) }))
}

func TestCreateUpload_RepeatsDoNotCountAgainstTheDailyLimit(t *testing.T) {
	t.Parallel()
	user, request := testenv.New(t).CreateLimitedUser(), buildKeyedRequest(t, testenv.UnknownCaseNumber)
	for range 19 {
		user.PostUpload(request).RequireStatus(201)
		user.PostUpload(strangerRequest).RequireStatus(201)
	}
	user.PostUpload(request).RequireStatus(201)
	assert.Equal(t, "86400", user.PostUpload(strangerRequest).RequireStatus(429).Header.Get("Retry-After"))
}

func TestCreateUpload_EncryptsPagesAtRest(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	page := testenv.EncodeJPEG(t, 64, 64)
	env.CreateLimitedUser().SubmitUpload(testenv.UploadRequest{CaseNumber: testenv.UnknownCaseNumber, Pages: [][]byte{page}})
	stored, err := os.ReadFile(env.ListBlobFiles()[0])
	require.NoError(t, err)
	assert.False(t, bytes.Contains(stored, page[:16]))
}

func TestCreateUpload_StoresNoRecordWhenTheBlobStoreFails(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	env.DisableBlobStore()
	assert.Equal(t, "storage_unavailable", env.CreateLimitedUser().PostUpload(strangerRequest).RequireError(http.StatusServiceUnavailable).Code)
	assert.Zero(t, env.CountRows("uploads", "true"))
}

func TestOrphanRemoval_DeletesOnlyPagesWithoutARecord(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	user := env.CreateLimitedUser()
	user.SubmitUpload(strangerRequest)
	expectedFiles := env.ListBlobFiles()
	// This is the state that a crash between the blob write and the commit leaves.
	require.NoError(t, env.App.DB.Exec("DELETE FROM uploads WHERE id = ?", user.SubmitUpload(strangerRequest).ID).Error)
	env.Clock.Advance(time.Hour)
	env.RunJobs()
	assert.Equal(t, expectedFiles, env.ListBlobFiles())
}
