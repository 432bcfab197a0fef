package submission

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/database"
	"bluebonnetbenefits.org/server/internal/ratelimit"
)

var (
	errNotFailed = apperror.New(apperror.Conflict, "not_failed", "status must be failed")
	// Each rejection reveals that a case number is unused, so resends are limited too.
	resendRule = ratelimit.Rule{Name: "resend", MaxCount: 20, Window: 24 * time.Hour, Kind: apperror.RateLimited, ErrorCode: "too_many_resends"}
	lockRows   = clause.Locking{Strength: "UPDATE"}
)

func (s *Store[M]) enqueueDelivery(tx *gorm.DB, record Record) error {
	if err := s.deliveryJob.Enqueue(s.Outbox, tx, record.ID); err != nil {
		return err
	}
	return s.publishRefresh(tx, record)
}

// deliverRecord may send a record more than once; the agency deduplicates by AgencySubmissionID.
func (s *Store[M]) deliverRecord(ctx context.Context, id uuid.UUID) error {
	model, err := takeModel[M](s.DB.WithContext(ctx).Where("id = ? AND agency_status = ''", id))
	if apperror.HasKind(err, apperror.NotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	record := model.GetRecord()
	state, err := s.kind.Deliver(ctx, model, agency.Delivery{
		SubmissionID: record.AgencySubmissionID, ConfirmationNo: record.ConfirmationNo, CaseNumber: record.CaseNumber, SubmittedAt: model.GetSubmittedAt(),
	})
	if err != nil {
		return err
	}
	return s.ApplyStates(ctx, []agency.SubmissionState{state})
}

// Resend delivers a failed record of userID again, to caseNumber. prepare adjusts the locked
// model before it is reset. A retry of a resend that succeeded changes nothing.
func (s *Store[M]) Resend(ctx context.Context, userID, id uuid.UUID, caseNumber string, prepare func(model M)) (M, error) {
	var model M
	reservation, err := s.Limiter.Reserve(ctx, ratelimit.Counter{Rule: resendRule, Subject: userID.String()})
	if err != nil {
		return model, err
	}
	isResent := false
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if model, err = takeModel[M](tx.Clauses(lockRows).Where("id = ? AND user_id = ?", id, userID)); err != nil {
			return err
		}
		record := model.GetRecord()
		if record.Status != FailedStatus {
			if record.ResendCount > 0 && record.CaseNumber == caseNumber {
				return nil
			}
			return errNotFailed
		}
		prepare(model)
		s.resetRecord(record, caseNumber)
		record.AgencySubmissionID = database.NewID().String()
		record.ResendCount++
		if err := tx.Save(model).Error; err != nil {
			return err
		}
		isResent = true
		return s.enqueueDelivery(tx, *record)
	})
	if err != nil || !isResent {
		err = errors.Join(err, s.Limiter.Release(ctx, reservation))
	}
	return model, err
}
