package upload_test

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

func listUploads(client *testenv.Client, query string) httpapi.UploadList {
	return testenv.Decode[httpapi.UploadList](client.Get("/uploads"+query), 200)
}

func addWebUploads(env *testenv.Env, caseNumber string, uploadCount int) {
	webUploads := make([]agency.WebUpload, uploadCount)
	for index := range webUploads {
		webUploads[index] = agency.WebUpload{ID: string(rune('A' + index)), DocType: "id", PageCount: 2, CreatedAt: testenv.StartTime.Add(-time.Hour)}
	}
	env.PatchCase(caseNumber, testenv.JSON{"webUploads": webUploads})
	env.RefreshCases(caseNumber)
}

func TestListUploads_HidesAStrangersUploadUntilItIsReceived(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()
	upload := env.CreateLimitedUser().SubmitUpload(testenv.UploadRequest{CaseNumber: household.CaseNumbers[0]})
	assert.Empty(t, listUploads(holder, "").Items)
	env.SetSubmissionStatus(*upload.ConfirmationNo, "received")
	assert.Len(t, listUploads(holder, "").Items, 1)
}

func TestListUploads_GivesSenderFieldsOnlyToTheSender(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()
	expected := holder.SubmitUpload(testenv.UploadRequest{CaseNumber: household.CaseNumbers[0]})
	expected.IsSender, expected.ConfirmationNo, expected.BlobKeys = false, nil, nil
	assert.Equal(t, []httpapi.Upload{expected}, listUploads(env.CreateFullAccessUser(household.Spouse, household.CaseNumbers[0]), "").Items)
}

func TestListUploads_FiltersByCaseNumber(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sender.SubmitUpload(strangerRequest)
	expected := f.submitUpload()
	assert.Equal(t, []httpapi.Upload{expected}, listUploads(f.sender, "?caseNumber="+f.caseNumber).Items)
}

func TestListUploads_PagesThroughEachWebUploadOnce(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()
	addWebUploads(env, household.CaseNumbers[0], 30)
	addWebUploads(env, household.CaseNumbers[0], 52)
	firstPage := listUploads(holder, "")
	require.Len(t, firstPage.Items, 50)
	assert.EqualValues(t, "web", firstPage.Items[0].Channel)
	assert.Len(t, listUploads(holder, "?cursor="+*firstPage.NextCursor).Items, 2)
}

func TestWebUploads_AreDeletedWithTheCachedCase(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()
	addWebUploads(env, household.CaseNumbers[0], 1)
	holder.SubmitUpload(testenv.UploadRequest{CaseNumber: household.CaseNumbers[0]})
	holder.SendJSON(http.MethodDelete, "/cases/"+household.CaseNumbers[0], nil).RequireStatus(204)
	assert.Equal(t, 1, env.CountRows("uploads", "true"))
	assert.Zero(t, env.CountRows("uploads", "channel = 'web'"))
}

func TestRequestID_IsDeliveredOnlyFromAVerifiedLink(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()
	request := testenv.UploadRequest{CaseNumber: household.CaseNumbers[0], Fields: map[string]string{"requestId": "request-1"}}
	holder.SubmitUpload(request)
	env.CreateLimitedUser().SubmitUpload(request)
	recorded := env.ListAgencySubmissions(household.CaseNumbers[0])
	require.Len(t, recorded, 2)
	assert.Equal(t, []string{"request-1", ""}, []string{recorded[0].RequestID, recorded[1].RequestID})
}

func TestGetUploadPage_ReturnsTheNumberedPage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := buildKeyedRequest(t, f.caseNumber)
	path := "/uploads/" + f.sender.SubmitUpload(request).ID.String() + "/pages/"
	assert.Equal(t, request.Pages[1], f.sender.Get(path+"2").RequireStatus(200).Body)
	f.sender.Get(path + "0").RequireStatus(404)
	f.sender.Get(path + "3").RequireStatus(404)
}

func TestGetUploadReceipt_UsesTheSendersLanguage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	upload := f.submitUpload()
	f.sender.SendJSON(http.MethodPatch, "/me", testenv.JSON{"language": "es"}).RequireStatus(200)
	text := testenv.ExtractReceiptText(t, f.sender.Get("/uploads/"+upload.ID.String()+"/receipt").RequireStatus(200).Body)
	for _, expected := range []string{"Número de confirmación", *upload.ConfirmationNo, "Talón de pago", "12 de enero de 2027, 10:00 a. m.", "Todavía no"} {
		assert.Contains(t, text, expected)
	}
}
