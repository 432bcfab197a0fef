package report

import (
	"context"
	"crypto/cipher"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/alert"
	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/calendar"
	"bluebonnetbenefits.org/server/internal/input"
	"bluebonnetbenefits.org/server/internal/session"
	"bluebonnetbenefits.org/server/internal/submission"
)

const (
	dailyLimit = 100
	// maxQueuedDays is how far back savedAt may move the day against which dates are validated.
	maxQueuedDays = 30
)

// Form is the body of POST /reports, as submitted.
type Form struct {
	CaseNumber string
	Category   string
	Payload    json.RawMessage
	SavedAt    *time.Time
}

// Service manages change reports.
type Service struct {
	*submission.Store[*ChangeReport]
	cipher cipher.AEAD
}

// NewService returns a Service and registers its jobs.
func NewService(dependencies submission.Dependencies) *Service {
	s := &Service{cipher: dependencies.Keys.NewCipher("report-payload")}
	s.Store = submission.NewStore(dependencies, submission.Kind[*ChangeReport]{
		Table: tableName, TimeColumn: "submitted_at", StoredStatus: SubmittedStatus, ProcessedStatus: submission.ProcessedStatus, Deliver: s.deliverReport,
		BuildAlertParameters: func(report *ChangeReport) alert.Parameters {
			return alert.Parameters{ReportID: &report.ID, Category: report.Category}
		},
	})
	return s
}

// CreateReport validates and stores a report. A repeat is answered first, because access and date limits may have changed since.
func (s *Service) CreateReport(ctx context.Context, principal session.Principal, idempotencyKey string, form Form) (*ChangeReport, error) {
	caseNumber, err := input.ParseCaseNumber(form.CaseNumber)
	if err != nil {
		return nil, apperror.NewInvalidField("caseNumber", err.Error())
	}
	var payload map[string]any
	if json.Unmarshal(form.Payload, &payload) != nil {
		return nil, apperror.NewInvalidField("payload", "invalid")
	}
	// Marshal sorts the keys, so their order does not affect the digest.
	canonicalPayload, err := json.Marshal(payload)
	if err != nil {
		return nil, err
	}
	request := submission.Request{
		UserID: principal.UserID, IdempotencyKey: idempotencyKey, CaseNumber: caseNumber, SavedAt: form.SavedAt, DailyLimit: dailyLimit,
		ContentDigest: s.Keys.ComputeDigest("report-content", caseNumber, form.Category, string(canonicalPayload)),
	}
	if original, isRepeat, err := s.FindRepeat(ctx, request); err != nil || isRepeat {
		return original, err
	}
	if err := s.Cases.AuthorizeCaseAccess(ctx, principal, caseNumber); err != nil {
		return nil, err
	}
	report, err := s.buildReport(request, form.Category, payload)
	if err != nil {
		return nil, err
	}
	return s.Create(ctx, request, report)
}

func (s *Service) buildReport(request submission.Request, category string, payload map[string]any) (*ChangeReport, error) {
	normalizedPayload, err := parsePayload(category, payload, s.getCompletionDate(request.SavedAt))
	if err != nil {
		return nil, err
	}
	encodedPayload, err := json.Marshal(normalizedPayload)
	if err != nil {
		return nil, err
	}
	report := &ChangeReport{Record: s.BuildRecord(request, true), Category: category, SubmittedAt: s.GetCurrentTime()}
	report.SealedPayload = s.cipher.Seal(nil, nil, encodedPayload, report.ID[:])
	return report, nil
}

func (s *Service) getCompletionDate(savedAt *time.Time) calendar.Date {
	now := s.Clock.Now()
	if savedAt == nil || savedAt.After(now) {
		return calendar.GetDate(now)
	}
	return max(calendar.GetDate(*savedAt), calendar.GetDate(now).AddDays(-maxQueuedDays))
}

// DecryptPayload returns the normalized payload of report.
func (s *Service) DecryptPayload(report *ChangeReport) (json.RawMessage, error) {
	payload, err := s.cipher.Open(nil, nil, report.SealedPayload, report.ID[:])
	if err != nil {
		return nil, fmt.Errorf("decrypt payload of report %s with SECRET_KEY: %w", report.ID, err)
	}
	return payload, nil
}

// ResendReport delivers a failed report to the typed case number, which needs a verified link.
func (s *Service) ResendReport(ctx context.Context, principal session.Principal, reportID uuid.UUID, typedCaseNumber string) (*ChangeReport, error) {
	if _, err := s.GetSent(ctx, principal.UserID, reportID); err != nil {
		return nil, err
	}
	caseNumber, err := input.ParseCaseNumber(typedCaseNumber)
	if err != nil {
		return nil, apperror.NewInvalidField("caseNumber", err.Error())
	}
	if err := s.Cases.AuthorizeCaseAccess(ctx, principal, caseNumber); err != nil {
		return nil, err
	}
	return s.Resend(ctx, principal.UserID, reportID, caseNumber, func(*ChangeReport) {})
}

func (s *Service) deliverReport(ctx context.Context, report *ChangeReport, delivery agency.Delivery) (agency.SubmissionState, error) {
	payload, err := s.DecryptPayload(report)
	if err != nil {
		return agency.SubmissionState{}, err
	}
	return s.Agency.DeliverReport(ctx, agency.ReportDelivery{Delivery: delivery, Category: report.Category, Payload: payload})
}
