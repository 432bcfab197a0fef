package standin

import (
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"io"
	"mime/multipart"
	"slices"
	"time"

	"github.com/gofiber/fiber/v2"

	"bluebonnetbenefits.org/server/internal/agency"
)

// fixedReceiptDelay is how long a fixed household's submission stays pending.
const fixedReceiptDelay = time.Minute

// Submission is what the agency has recorded of an upload or a change report.
type Submission struct {
	agency.SubmissionState
	// Kind is upload or report.
	Kind           string `json:"kind"`
	ConfirmationNo string `json:"confirmationNo"`
	CaseNumber     string `json:"caseNumber"`
	RequestID      string `json:"requestId,omitempty"`
	// ContentDigest is the hexadecimal SHA-256 of the concatenated pages, or of the payload's JSON.
	ContentDigest string `json:"contentDigest"`
	// DeliveryCount counts the requests that carried this submissionId.
	DeliveryCount int `json:"deliveryCount"`
}

type submissionStore struct {
	submissionsByID map[string]*Submission
	// latestByConfirmationNo holds the newest submission of each number, which a resend reuses.
	latestByConfirmationNo map[string]*Submission
	submissionsByCase      map[string][]*Submission
}

func (s *Server) registerSubmissionRoutes() {
	s.submissionStore = submissionStore{
		submissionsByID: map[string]*Submission{}, latestByConfirmationNo: map[string]*Submission{}, submissionsByCase: map[string][]*Submission{},
	}
	s.app.Post("/agency/uploads", s.recordUpload)
	s.app.Post("/agency/reports", s.recordReport)
	s.app.Post("/agency/submissions/lookup", s.lookupSubmissions)
	s.app.Get("/dev/cases/:caseNumber/submissions", s.listSubmissions)
	s.app.Patch("/dev/submissions/:confirmationNo", s.patchSubmission)
}

func (s *Server) recordUpload(c *fiber.Ctx) error {
	form, err := c.MultipartForm()
	if err != nil || len(form.File["pages"]) == 0 || c.FormValue("docType") == "" {
		return fiber.ErrBadRequest
	}
	digest := sha256.New()
	for _, page := range form.File["pages"] {
		if err := copyFormFile(digest, page); err != nil {
			return err
		}
	}
	return s.recordSubmission(c, &Submission{
		SubmissionState: agency.SubmissionState{SubmissionID: c.FormValue("submissionId")}, Kind: "upload", ConfirmationNo: c.FormValue("confirmationNo"),
		CaseNumber: c.FormValue("caseNumber"), RequestID: c.FormValue("requestId"), ContentDigest: hex.EncodeToString(digest.Sum(nil)),
	})
}

func copyFormFile(destination io.Writer, header *multipart.FileHeader) error {
	file, err := header.Open()
	if err != nil {
		return err
	}
	_, err = io.Copy(destination, file)
	return errors.Join(err, file.Close())
}

func (s *Server) recordReport(c *fiber.Ctx) error {
	var delivery agency.ReportDelivery
	if err := c.BodyParser(&delivery); err != nil || delivery.Category == "" {
		return fiber.ErrBadRequest
	}
	digest := sha256.Sum256(delivery.Payload)
	return s.recordSubmission(c, &Submission{
		SubmissionState: agency.SubmissionState{SubmissionID: delivery.SubmissionID}, Kind: "report", ConfirmationNo: delivery.ConfirmationNo,
		CaseNumber: delivery.CaseNumber, ContentDigest: hex.EncodeToString(digest[:]),
	})
}

func (s *Server) recordSubmission(c *fiber.Ctx, submission *Submission) error {
	if submission.SubmissionID == "" || submission.ConfirmationNo == "" {
		return fiber.ErrBadRequest
	}
	if original := s.submissionsByID[submission.SubmissionID]; original != nil {
		original.DeliveryCount++
		return c.JSON(original.SubmissionState)
	}
	submission.Status, submission.UpdatedAt, submission.DeliveryCount = agency.PendingSubmission, s.clock.Now(), 1
	s.submissionsByID[submission.SubmissionID] = submission
	s.latestByConfirmationNo[submission.ConfirmationNo] = submission
	s.submissionsByCase[submission.CaseNumber] = append(s.submissionsByCase[submission.CaseNumber], submission)
	if stored := s.cases[submission.CaseNumber]; stored == nil {
		s.setSubmissionStatus(submission, agency.RejectedSubmission, agency.CaseNotFoundReason)
	} else if stored.household.isFixed {
		s.clock.AfterFunc(fixedReceiptDelay, func() { s.receivePendingSubmission(submission) })
	}
	return c.JSON(submission.SubmissionState)
}

func (s *Server) receivePendingSubmission(submission *Submission) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if submission.Status == agency.PendingSubmission {
		s.setSubmissionStatus(submission, agency.ReceivedSubmission, "")
	}
}

func (s *Server) setSubmissionStatus(submission *Submission, status, reason string) {
	submission.Status, submission.Reason, submission.UpdatedAt = status, reason, s.clock.Now()
	s.events = append(s.events, event{ID: rand.Text(), Type: "submission", SubmissionID: submission.SubmissionID})
}

func (s *Server) lookupSubmissions(c *fiber.Ctx) error {
	var body struct{ SubmissionIDs []string }
	if err := c.BodyParser(&body); err != nil || len(body.SubmissionIDs) > agency.MaxLookupSize {
		return fiber.ErrBadRequest
	}
	states := []agency.SubmissionState{}
	for _, submissionID := range body.SubmissionIDs {
		if submission := s.submissionsByID[submissionID]; submission != nil {
			states = append(states, submission.SubmissionState)
		}
	}
	return c.JSON(fiber.Map{"items": states})
}

func (s *Server) listSubmissions(c *fiber.Ctx) error {
	return c.JSON(fiber.Map{"items": append([]*Submission{}, s.submissionsByCase[c.Params("caseNumber")]...)})
}

func (s *Server) patchSubmission(c *fiber.Ctx) error {
	submission := s.latestByConfirmationNo[c.Params("confirmationNo")]
	if submission == nil {
		return fiber.ErrNotFound
	}
	var body struct{ Status, Reason string }
	statuses := []string{agency.ReceivedSubmission, agency.ProcessedSubmission, agency.RejectedSubmission}
	if err := c.BodyParser(&body); err != nil || !slices.Contains(statuses, body.Status) {
		return fiber.NewError(fiber.StatusBadRequest, "status must be received, processed or rejected")
	}
	s.setSubmissionStatus(submission, body.Status, body.Reason)
	return c.JSON(submission)
}
