package testenv

import (
	"net/http"
	"time"

	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/alert"
	"bluebonnetbenefits.org/server/internal/httpapi"
)

// CreateHolderOfCase creates a case from record and its holder's full-access account, and returns the case number.
func (e *Env) CreateHolderOfCase(record agency.CaseRecord) (*Client, string) {
	e.T.Helper()
	household := e.CreateHousehold(record)
	return e.CreateFullAccessUser(household.Holder, household.CaseNumbers[0]), household.CaseNumbers[0]
}

// SyncCasePatch changes fields of a case at the agency and stores the result.
func (e *Env) SyncCasePatch(caseNumber string, fields JSON) {
	e.T.Helper()
	e.PatchCase(caseNumber, fields)
	e.RefreshCases(caseNumber)
}

// SyncDocumentRequest makes the agency request a pay stub, stores the request and returns it.
func (e *Env) SyncDocumentRequest(caseNumber string, dueDayOffset int) agency.DocumentRequest {
	e.T.Helper()
	response := e.CallStandin(http.MethodPost, "/dev/cases/"+caseNumber+"/requests", JSON{"docType": "pay_stub", "dueDate": e.GetDate(dueDayOffset)})
	e.RefreshCases(caseNumber)
	return Decode[agency.DocumentRequest](response, http.StatusCreated)
}

// SyncInterview makes the agency schedule the case's interview, and stores it.
func (e *Env) SyncInterview(caseNumber string, startsAt time.Time) {
	e.T.Helper()
	e.SyncCasePatch(caseNumber, JSON{"interview": agency.Interview{ID: "interview-1", StartsAt: startsAt, Phone: "+15125550142"}})
}

// AnswerDocumentRequest uploads a document for requestID.
func (c *Client) AnswerDocumentRequest(caseNumber, requestID string) httpapi.Upload {
	c.Env.T.Helper()
	return c.SubmitUpload(UploadRequest{CaseNumber: caseNumber, Fields: map[string]string{"requestId": requestID}})
}

// ListTasks returns the items of GET /tasks.
func (c *Client) ListTasks() []httpapi.Task {
	c.Env.T.Helper()
	return Decode[httpapi.TaskList](c.Get("/tasks"), http.StatusOK).Items
}

// FindStoredAlerts returns the user's alerts of one type, oldest first. It needs no session.
func (c *Client) FindStoredAlerts(alertType alert.Type) []alert.Alert {
	c.Env.T.Helper()
	var alerts []alert.Alert
	require.NoError(c.Env.T, c.Env.App.DB.Where("user_id = ? AND type = ?", c.User.ID, alertType).Order("created_at, id").Find(&alerts).Error)
	return alerts
}
