package agency

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"mime/multipart"
	"net/http"
	"slices"
	"time"
)

// uploadTimeout allows for 20 MB, and is shorter than the timeout of an outbox job.
const uploadTimeout = 90 * time.Second

// The statuses of a SubmissionState.
const (
	PendingSubmission   = "pending"
	ReceivedSubmission  = "received"
	ProcessedSubmission = "processed"
	RejectedSubmission  = "rejected"
)

// The reasons of a rejected SubmissionState.
const (
	CaseNotFoundReason = "case_not_found"
	RejectedReason     = "rejected"
)

var submissionStatuses = []string{PendingSubmission, ReceivedSubmission, ProcessedSubmission, RejectedSubmission}

// SubmissionState is the agency's view of an upload or a change report.
type SubmissionState struct {
	SubmissionID string    `json:"submissionId"`
	Status       string    `json:"status"`
	Reason       string    `json:"reason,omitempty"`
	UpdatedAt    time.Time `json:"updatedAt"`
}

// Delivery holds the fields of every submission. The agency records each SubmissionID once.
type Delivery struct {
	SubmissionID   string    `json:"submissionId"`
	ConfirmationNo string    `json:"confirmationNo"`
	CaseNumber     string    `json:"caseNumber"`
	SubmittedAt    time.Time `json:"submittedAt"`
}

// UploadDelivery is a document with its JPEG pages.
type UploadDelivery struct {
	Delivery
	DocType   string
	RequestID string
	Pages     [][]byte
}

// ReportDelivery is a change report.
type ReportDelivery struct {
	Delivery
	Category string          `json:"category"`
	Payload  json.RawMessage `json:"payload"`
}

// DeliverUpload sends a document and returns its state.
func (c *Client) DeliverUpload(ctx context.Context, delivery UploadDelivery) (SubmissionState, error) {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	if err := writeUploadForm(form, delivery); err != nil {
		return SubmissionState{}, err
	}
	ctx, cancel := context.WithTimeout(ctx, uploadTimeout)
	defer cancel()
	response, err := c.api.SendRequest(ctx, http.MethodPost, "/uploads", form.FormDataContentType(), &body)
	if err != nil {
		return SubmissionState{}, wrapOutage(err)
	}
	defer response.Body.Close()
	var state SubmissionState
	if err := json.NewDecoder(response.Body).Decode(&state); err != nil {
		return SubmissionState{}, wrapOutage(err)
	}
	return state, checkDeliveryState(state, delivery.Delivery)
}

func writeUploadForm(form *multipart.Writer, delivery UploadDelivery) error {
	err := errors.Join(
		form.WriteField("submissionId", delivery.SubmissionID),
		form.WriteField("confirmationNo", delivery.ConfirmationNo),
		form.WriteField("caseNumber", delivery.CaseNumber),
		form.WriteField("submittedAt", delivery.SubmittedAt.Format(time.RFC3339)),
		form.WriteField("docType", delivery.DocType),
	)
	if delivery.RequestID != "" {
		err = errors.Join(err, form.WriteField("requestId", delivery.RequestID))
	}
	if err != nil {
		return err
	}
	for index, page := range delivery.Pages {
		part, err := form.CreatePart(map[string][]string{
			"Content-Disposition": {multipart.FileContentDisposition("pages", fmt.Sprintf("page-%d.jpg", index+1))},
			"Content-Type":        {"image/jpeg"},
		})
		if err != nil {
			return err
		}
		if _, err := part.Write(page); err != nil {
			return err
		}
	}
	return form.Close()
}

// DeliverReport sends a change report and returns its state.
func (c *Client) DeliverReport(ctx context.Context, delivery ReportDelivery) (SubmissionState, error) {
	var state SubmissionState
	if err := c.sendJSON(ctx, http.MethodPost, "/reports", delivery, &state); err != nil {
		return SubmissionState{}, err
	}
	return state, checkDeliveryState(state, delivery.Delivery)
}

// checkDeliveryState keeps a 200 that is no acknowledgement from ending the retries.
func checkDeliveryState(state SubmissionState, delivery Delivery) error {
	if state.SubmissionID != delivery.SubmissionID || !slices.Contains(submissionStatuses, state.Status) {
		return wrapOutage(fmt.Errorf("delivery of %s returned submissionId %q and status %q", delivery.SubmissionID, state.SubmissionID, state.Status))
	}
	return nil
}

// LookupSubmissions returns the states of up to MaxLookupSize submissions. It omits unknown ids,
// and logs and omits malformed states, so that one cannot block the others.
func (c *Client) LookupSubmissions(ctx context.Context, submissionIDs []string) ([]SubmissionState, error) {
	var response struct {
		Items []json.RawMessage `json:"items"`
	}
	if err := c.sendJSON(ctx, http.MethodPost, "/submissions/lookup", map[string]any{"submissionIds": submissionIDs}, &response); err != nil {
		return nil, err
	}
	var states []SubmissionState
	for _, item := range response.Items {
		var state SubmissionState
		if json.Unmarshal(item, &state) != nil || !slices.Contains(submissionStatuses, state.Status) {
			slog.WarnContext(ctx, "malformed submission state skipped", "submissionId", state.SubmissionID)
			continue
		}
		states = append(states, state)
	}
	return states, nil
}
