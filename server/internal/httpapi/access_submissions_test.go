package httpapi_test

import (
	"crypto/rand"

	"bluebonnetbenefits.org/server/internal/testenv"
)

// A submission's status is visible to the case's people; a limited user is told nothing about it.
var expectedForSharedSubmission = accessStatuses{anonymous: 401, limited: 404, unrelated: 404, holder: 200, representative: 200, revoked: 404}

var submissionAccessRows = map[string]accessRow{
	"createUpload": {expectForAnyUser(201), func(f accessFixture, caller *testenv.Client) testenv.Response {
		return caller.PostUpload(testenv.UploadRequest{CaseNumber: f.caseNumber})
	}},
	"listUploads":      {expectForAnyUser(200), newGetSender("/uploads")},
	"getUpload":        {expectedForSharedSubmission, newUploadReader("")},
	"getUploadPage":    {expectForOwner(200), newUploadReader("/pages/1")},
	"getUploadReceipt": {expectForOwner(200), newUploadReader("/receipt")},
	"resendUpload": {expectForOwner(200), func(f accessFixture, caller *testenv.Client) testenv.Response {
		upload := f.holder.SubmitUpload(testenv.UploadRequest{CaseNumber: f.caseNumber})
		f.SetSubmissionStatus(*upload.ConfirmationNo, "rejected")
		return caller.Post("/uploads/"+upload.ID.String()+"/resend", testenv.JSON{"caseNumber": f.caseNumber})
	}},
	"createReport": {expectForVerifiedLink(201), func(f accessFixture, caller *testenv.Client) testenv.Response {
		return caller.PostReport(rand.Text(), testenv.BuildPhoneReport(f.caseNumber))
	}},
	"listReports":      {expectForAnyUser(200), newGetSender("/reports")},
	"getReport":        {expectedForSharedSubmission, newReportReader("")},
	"getReportReceipt": {expectForOwner(200), newReportReader("/receipt")},
	"resendReport": {expectForOwner(200), func(f accessFixture, caller *testenv.Client) testenv.Response {
		report := f.holder.SubmitPhoneReport(f.caseNumber)
		f.SetSubmissionStatus(*report.ConfirmationNo, "rejected")
		return caller.Post("/reports/"+report.ID.String()+"/resend", testenv.JSON{"caseNumber": f.caseNumber})
	}},
}

func newUploadReader(pathSuffix string) func(accessFixture, *testenv.Client) testenv.Response {
	return func(f accessFixture, caller *testenv.Client) testenv.Response {
		return caller.Get("/uploads/" + f.holder.SubmitUpload(testenv.UploadRequest{CaseNumber: f.caseNumber}).ID.String() + pathSuffix)
	}
}

func newReportReader(pathSuffix string) func(accessFixture, *testenv.Client) testenv.Response {
	return func(f accessFixture, caller *testenv.Client) testenv.Response {
		return caller.Get("/reports/" + f.holder.SubmitPhoneReport(f.caseNumber).ID.String() + pathSuffix)
	}
}
