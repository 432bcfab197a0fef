// Package paperless stops a case's paper mail only while its user can be told about new letters.
package paperless

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/account"
	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/alert"
	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/cases"
	"bluebonnetbenefits.org/server/internal/outbox"
	"bluebonnetbenefits.org/server/internal/session"
)

// sendStateJob holds a case number and no state, so the order in which jobs run does not matter.
const sendStateJob outbox.Kind[string] = "paperless.send_state"

var errChannelRequired = &apperror.Error{
	Kind: apperror.Invalid, Code: "paperless_channel_required", Message: "paperless requires new_letter alerts by verified SMS or email",
	Fields: apperror.Fields{"paperless": "paperless_channel_required"},
}

// Service manages the paperless setting.
type Service struct {
	DB     *gorm.DB
	Outbox *outbox.Outbox
	Agency *agency.Client
	Alerts *alert.Service
}

// RegisterJobs registers the package's job handlers.
func (s *Service) RegisterJobs() {
	sendStateJob.RegisterHandler(s.Outbox, s.sendState)
}

// SetPaperless stores the user's choice and sends it to the agency for each of their own verified cases.
func (s *Service) SetPaperless(ctx context.Context, principal session.Principal, isEnabled bool) error {
	if isEnabled && !principal.HasFullAccess() {
		return apperror.ErrUpgradeRequired
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		hasChannel, err := lockAndCheckChannel(tx, principal.UserID)
		if err != nil {
			return err
		}
		if isEnabled && !hasChannel {
			return errChannelRequired
		}
		_, err = s.storeSetting(tx, principal.UserID, isEnabled)
		return err
	})
}

// lockAndCheckChannel locks userID and reports whether NewLetter alerts reach them by SMS or email.
func lockAndCheckChannel(tx *gorm.DB, userID uuid.UUID) (bool, error) {
	if err := account.LockUsers(tx, userID); err != nil {
		return false, err
	}
	addressCount, err := alert.CountLetterNoticeAddresses(tx, userID)
	return addressCount > 0, err
}

func (s *Service) storeSetting(tx *gorm.DB, userID uuid.UUID, isEnabled bool) (isChanged bool, err error) {
	result := tx.Model(&account.User{}).Where("id = ? AND paperless <> ?", userID, isEnabled).Update("paperless", isEnabled)
	if result.Error != nil || result.RowsAffected == 0 {
		return false, result.Error
	}
	caseNumbers, err := listOwnCaseNumbers(tx, userID)
	if err != nil {
		return false, err
	}
	if err := sendStateJob.Enqueue(s.Outbox, tx, caseNumbers...); err != nil {
		return false, err
	}
	return true, s.Alerts.PublishRefresh(tx, []uuid.UUID{userID})
}

func listOwnCaseNumbers(tx *gorm.DB, userID uuid.UUID) ([]string, error) {
	var caseNumbers []string
	err := cases.SelectVerifiedCaseNumbers(tx, userID).Where("role = ?", cases.SelfRole).Scan(&caseNumbers).Error
	return caseNumbers, err
}

// sendState tells the agency whether any user currently has the case as paperless. It holds a lock
// from the read to the response, so an older state cannot overwrite a newer one.
func (s *Service) sendState(ctx context.Context, caseNumber string) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", "paperless:"+caseNumber).Error; err != nil {
			return err
		}
		var userCount int64
		err := tx.Model(&cases.CaseLink{}).Joins("JOIN users ON users.id = user_id").
			Where("case_number = ? AND verified AND role = ? AND paperless", caseNumber, cases.SelfRole).Count(&userCount).Error
		if err != nil {
			return err
		}
		if err := s.Agency.SetPaperless(ctx, caseNumber, userCount > 0); !errors.Is(err, agency.ErrNoMatch) {
			return err
		}
		return nil
	})
}
