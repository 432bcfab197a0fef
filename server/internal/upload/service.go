package upload

import (
	"context"
	"crypto/sha256"
	"regexp"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/alert"
	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/blob"
	"bluebonnetbenefits.org/server/internal/cases"
	"bluebonnetbenefits.org/server/internal/input"
	"bluebonnetbenefits.org/server/internal/session"
	"bluebonnetbenefits.org/server/internal/submission"
)

const (
	limitedDailyLimit = 20
	fullDailyLimit    = 100
)

var requestIDPattern = regexp.MustCompile(`^[[:print:]]{1,128}$`)

// Service manages uploads.
type Service struct {
	*submission.Store[*Upload]
	blobs       *blob.Store
	decodeSlots *semaphore.Weighted
}

// NewService returns a Service and registers its jobs.
func NewService(dependencies submission.Dependencies, blobs *blob.Store) *Service {
	s := &Service{blobs: blobs, decodeSlots: semaphore.NewWeighted(maxConcurrentDecodes)}
	s.Store = submission.NewStore(dependencies, submission.Kind[*Upload]{
		Table: tableName, TimeColumn: "created_at", StoredStatus: SentStatus, ProcessedStatus: submission.ReceivedStatus,
		Deliver: s.deliverUpload, AfterDelete: s.enqueuePageDeletion, ReceivedAlertType: alert.UploadReceived,
		BuildAlertParameters: func(upload *Upload) alert.Parameters {
			return alert.Parameters{UploadID: &upload.ID, DocType: upload.DocType}
		},
	})
	deleteOrphanedPagesJob.RegisterHandler(s.Outbox, s.deleteOrphanedPages)
	return s
}

// CreateUpload stores the pages durably, then the record. Nothing in the result depends on whether the case exists.
func (s *Service) CreateUpload(ctx context.Context, principal session.Principal, idempotencyKey string, form Form) (*Upload, error) {
	request, err := s.buildRequest(principal, idempotencyKey, form)
	if err != nil {
		return nil, err
	}
	if original, isRepeat, err := s.FindRepeat(ctx, request); err != nil || isRepeat {
		return original, err
	}
	if err := s.validatePages(ctx, form.Pages); err != nil {
		return nil, err
	}
	isVerified, err := s.hasVerifiedLink(ctx, principal.UserID, request.CaseNumber)
	if err != nil {
		return nil, err
	}
	upload := &Upload{
		Record: s.BuildRecord(request, isVerified), DocType: form.DocType, PageCount: len(form.Pages), Channel: AppChannel, CreatedAt: s.GetCurrentTime(),
	}
	if isVerified && requestIDPattern.MatchString(form.RequestID) {
		upload.RequestID = form.RequestID
	}
	if err := s.writePages(ctx, upload, form.Pages); err != nil {
		return nil, err
	}
	return s.Create(ctx, request, upload)
}

func (s *Service) buildRequest(principal session.Principal, idempotencyKey string, form Form) (submission.Request, error) {
	fields := apperror.Fields{}
	caseNumber, err := input.ParseCaseNumber(form.CaseNumber)
	fields.Add("caseNumber", err)
	if form.DocType == "" {
		fields.Add("docType", input.ErrRequired)
	} else if !agency.IsDocType(form.DocType) {
		fields["docType"] = "invalid"
	}
	if len(form.Pages) == 0 {
		fields.Add("pages", input.ErrRequired)
	}
	contentParts := []string{caseNumber, form.DocType, form.RequestID}
	for _, page := range form.Pages {
		pageDigest := sha256.Sum256(page)
		contentParts = append(contentParts, string(pageDigest[:]))
	}
	request := submission.Request{
		UserID: principal.UserID, IdempotencyKey: idempotencyKey, CaseNumber: caseNumber, DailyLimit: limitedDailyLimit,
		ContentDigest: s.Keys.ComputeDigest("upload-content", contentParts...),
	}
	if principal.HasFullAccess() {
		request.DailyLimit = fullDailyLimit
	}
	// savedAt only appears on the timeline, so an invalid value is no reason to refuse a document.
	if savedAt, err := time.Parse(time.RFC3339, form.SavedAt); err == nil {
		request.SavedAt = &savedAt
	}
	return request, fields.Err()
}

// hasVerifiedLink is not an authorization: anyone may upload to any case number.
func (s *Service) hasVerifiedLink(ctx context.Context, userID uuid.UUID, caseNumber string) (bool, error) {
	var linkCount int64
	err := cases.SelectVerifiedCaseNumbers(s.DB.WithContext(ctx), userID).Where("case_number = ?", caseNumber).Count(&linkCount).Error
	return linkCount > 0, err
}

// ResendUpload delivers the stored pages of a failed upload to the typed case number.
func (s *Service) ResendUpload(ctx context.Context, userID, uploadID uuid.UUID, typedCaseNumber string) (*Upload, error) {
	caseNumber, err := input.ParseCaseNumber(typedCaseNumber)
	if err != nil {
		return nil, apperror.NewInvalidField("caseNumber", err.Error())
	}
	isVerified, err := s.hasVerifiedLink(ctx, userID, caseNumber)
	if err != nil {
		return nil, err
	}
	return s.Resend(ctx, userID, uploadID, caseNumber, func(upload *Upload) {
		upload.IsShared = isVerified
		if !isVerified || upload.CaseNumber != caseNumber {
			upload.RequestID = ""
		}
	})
}

func (s *Service) deliverUpload(ctx context.Context, upload *Upload, delivery agency.Delivery) (agency.SubmissionState, error) {
	var pages [][]byte
	for _, key := range upload.ListBlobKeys() {
		page, err := s.blobs.ReadBlob(ctx, key)
		if err != nil {
			return agency.SubmissionState{}, err
		}
		pages = append(pages, page)
	}
	return s.Agency.DeliverUpload(ctx, agency.UploadDelivery{Delivery: delivery, DocType: upload.DocType, RequestID: upload.RequestID, Pages: pages})
}
