package testenv

import (
	"bytes"
	"crypto/rand"
	"image"
	"image/jpeg"
	"io/fs"
	"mime/multipart"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/dev/standin"
	"bluebonnetbenefits.org/server/internal/httpapi"
)

// UnknownCaseNumber is well-formed, and the stand-in never generates it.
const UnknownCaseNumber = "900000001"

// UploadRequest is a POST /uploads. By default it has a new key, docType pay_stub and one small page.
type UploadRequest struct {
	IdempotencyKey string
	CaseNumber     string
	// Fields adds or overrides text fields.
	Fields map[string]string
	Pages  [][]byte
}

// EncodeJPEG returns a JPEG of random pixels, so that no two are equal.
func EncodeJPEG(t testing.TB, width, height int) []byte {
	t.Helper()
	picture := image.NewGray(image.Rect(0, 0, width, height))
	_, _ = rand.Read(picture.Pix)
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, picture, nil))
	return encoded.Bytes()
}

// Encode returns the header and the multipart body of the request.
func (r UploadRequest) Encode(t testing.TB) (http.Header, []byte) {
	t.Helper()
	fields := map[string]string{"caseNumber": r.CaseNumber, "docType": "pay_stub"}
	for name, value := range r.Fields {
		fields[name] = value
	}
	if r.Pages == nil {
		r.Pages = [][]byte{EncodeJPEG(t, 16, 16)}
	}
	if r.IdempotencyKey == "" {
		r.IdempotencyKey = rand.Text()
	}
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, value := range fields {
		require.NoError(t, form.WriteField(name, value))
	}
	for _, page := range r.Pages {
		part, err := form.CreateFormFile("pages", "page.jpg")
		require.NoError(t, err)
		_, err = part.Write(page)
		require.NoError(t, err)
	}
	require.NoError(t, form.Close())
	return http.Header{"Content-Type": {form.FormDataContentType()}, "Idempotency-Key": {r.IdempotencyKey}}, body.Bytes()
}

// PostUpload sends POST /uploads.
func (c *Client) PostUpload(request UploadRequest) Response {
	c.Env.T.Helper()
	header, body := request.Encode(c.Env.T)
	return c.Send(http.MethodPost, "/uploads", header, body)
}

// SubmitUpload creates an upload and runs its delivery.
func (c *Client) SubmitUpload(request UploadRequest) httpapi.Upload {
	c.Env.T.Helper()
	upload := Decode[httpapi.Upload](c.PostUpload(request), http.StatusCreated)
	c.Env.RunJobs()
	return upload
}

// PostReport sends POST /reports.
func (c *Client) PostReport(idempotencyKey string, body JSON) Response {
	c.Env.T.Helper()
	return c.Send(http.MethodPost, "/reports", http.Header{"Content-Type": {"application/json"}, "Idempotency-Key": {idempotencyKey}}, EncodeJSON(c.Env.T, body))
}

// BuildPhoneReport returns a valid body for POST /reports.
func BuildPhoneReport(caseNumber string) JSON {
	return JSON{"caseNumber": caseNumber, "category": "phone", "payload": JSON{"number": "(512) 555-0142"}}
}

// SubmitPhoneReport creates a change report and runs its delivery.
func (c *Client) SubmitPhoneReport(caseNumber string) httpapi.ChangeReport {
	c.Env.T.Helper()
	report := Decode[httpapi.ChangeReport](c.PostReport(rand.Text(), BuildPhoneReport(caseNumber)), http.StatusCreated)
	c.Env.RunJobs()
	return report
}

// ListAgencySubmissions returns what the agency has recorded for caseNumber, oldest first.
func (e *Env) ListAgencySubmissions(caseNumber string) []standin.Submission {
	e.T.Helper()
	response := e.CallStandin(http.MethodGet, "/dev/cases/"+caseNumber+"/submissions", nil)
	return Decode[struct{ Items []standin.Submission }](response, http.StatusOK).Items
}

// SetSubmissionStatus changes a status at the agency, stores it as the feed does, and runs the resulting jobs.
func (e *Env) SetSubmissionStatus(confirmationNo, status string) {
	e.T.Helper()
	submission := Decode[standin.Submission](e.CallStandin(http.MethodPatch, "/dev/submissions/"+confirmationNo, JSON{"status": status}), http.StatusOK)
	require.NoError(e.T, e.App.Submissions.SyncSubmissions(e.T.Context(), []string{submission.SubmissionID}))
	e.RunJobs()
}

// DisableBlobStore makes every read and write of a blob fail, by replacing the blob directory with a file.
func (e *Env) DisableBlobStore() {
	e.T.Helper()
	require.NoError(e.T, os.RemoveAll(e.getBlobDirectory()))
	require.NoError(e.T, os.WriteFile(e.getBlobDirectory(), nil, 0o600))
}

func (e *Env) getBlobDirectory() string {
	return strings.TrimPrefix(e.App.Config.BlobURL, "file://")
}

// ListBlobFiles returns the path of every file in the blob directory.
func (e *Env) ListBlobFiles() []string {
	e.T.Helper()
	var paths []string
	require.NoError(e.T, filepath.WalkDir(e.getBlobDirectory(), func(path string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			paths = append(paths, path)
		}
		return err
	}))
	return paths
}
