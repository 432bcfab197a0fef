package submission

import (
	"bytes"
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/database"
)

const dailyLimitWindow = 24 * time.Hour

var errIdempotencyConflict = apperror.New(apperror.Conflict, "idempotency_conflict", "Idempotency-Key was used with different content")

// Request identifies an attempt to create a record.
type Request struct {
	UserID         uuid.UUID
	IdempotencyKey string
	// ContentDigest distinguishes a repeat from a reused IdempotencyKey.
	ContentDigest []byte
	CaseNumber    string
	// SavedAt is when the phone queued the submission, by the phone's clock.
	SavedAt    *time.Time
	DailyLimit int
}

// BuildRecord returns the Record to pass to Create.
func (s *Store[M]) BuildRecord(request Request, isShared bool) Record {
	return Record{
		ID: database.NewID(), UserID: &request.UserID, CaseNumber: request.CaseNumber, Status: s.kind.StoredStatus, IsShared: isShared,
		IdempotencyKey: request.IdempotencyKey, ContentDigest: request.ContentDigest, AgencySubmissionID: database.NewID().String(),
		SavedAt: normalizeSavedAt(request.SavedAt, s.GetCurrentTime()),
	}
}

// normalizeSavedAt drops a time that only a wrong clock can produce.
func normalizeSavedAt(savedAt *time.Time, now time.Time) *time.Time {
	if savedAt == nil || savedAt.After(now) || savedAt.Before(now.AddDate(-1, 0, 0)) {
		return nil
	}
	return new(savedAt.Truncate(time.Microsecond))
}

// FindRepeat returns the record that an earlier request with the same key created, as it was
// created. Without one, it returns an error if the user has reached the daily limit.
func (s *Store[M]) FindRepeat(ctx context.Context, request Request) (original M, isRepeat bool, err error) {
	return s.findRepeat(s.DB.WithContext(ctx), request)
}

func (s *Store[M]) findRepeat(tx *gorm.DB, request Request) (original M, isRepeat bool, err error) {
	// The limit is read first: a concurrent repeat that uses up the limit is then found below.
	limitErr := s.checkDailyLimit(tx, request)
	original, err = takeModel[M](tx.Where("user_id = ? AND idempotency_key = ? AND idempotency_key <> ''", request.UserID, request.IdempotencyKey))
	if apperror.HasKind(err, apperror.NotFound) {
		return original, false, limitErr
	}
	if err != nil {
		return original, false, err
	}
	record := original.GetRecord()
	if !bytes.Equal(record.ContentDigest, request.ContentDigest) {
		return original, false, errIdempotencyConflict
	}
	s.resetRecord(record, request.CaseNumber)
	return original, true, nil
}

// resetRecord removes everything that the agency has reported.
func (s *Store[M]) resetRecord(record *Record, caseNumber string) {
	record.CaseNumber, record.Status, record.FailureCode, record.AgencyStatus = caseNumber, s.kind.StoredStatus, "", ""
	record.AgencyUpdatedAt, record.ReceivedAt, record.ProcessedAt = nil, nil, nil
}

func (s *Store[M]) checkDailyLimit(tx *gorm.DB, request Request) error {
	var submittedTimes []time.Time
	err := tx.Table(s.kind.Table).Where("user_id = ? AND "+s.kind.TimeColumn+" > ?", request.UserID, s.Clock.Now().Add(-dailyLimitWindow)).
		Order(s.kind.TimeColumn+" DESC").Offset(request.DailyLimit-1).Limit(1).Pluck(s.kind.TimeColumn, &submittedTimes).Error
	if err != nil || len(submittedTimes) == 0 {
		return err
	}
	return apperror.NewRateLimited("daily_limit_reached", submittedTimes[0].Add(dailyLimitWindow))
}

// Create stores model with a confirmation number and a delivery job, and returns it. If a
// concurrent request has used the key, it stores nothing and returns that request's record.
func (s *Store[M]) Create(ctx context.Context, request Request, model M) (M, error) {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock serializes one user's requests, for the key and for the daily limit.
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", s.kind.Table+request.UserID.String()).Error; err != nil {
			return err
		}
		original, isRepeat, err := s.findRepeat(tx, request)
		if err != nil || isRepeat {
			model = original
			return err
		}
		record := model.GetRecord()
		if record.ConfirmationNo, err = findUnusedConfirmationNo(tx); err != nil {
			return err
		}
		if err := tx.Create(model).Error; err != nil {
			return err
		}
		return s.enqueueDelivery(tx, *record)
	})
	return model, err
}
