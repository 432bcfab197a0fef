// Package letter stores the agency's letters, their PDFs and each user's read flags.
package letter

import (
	"context"
	"errors"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/alert"
	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/blob"
	"bluebonnetbenefits.org/server/internal/cases"
	"bluebonnetbenefits.org/server/internal/outbox"
	"bluebonnetbenefits.org/server/internal/pagination"
	"bluebonnetbenefits.org/server/internal/session"
)

// Letter is a stored letter as one user sees it.
type Letter struct {
	ID         string
	CaseNumber string
	Program    string
	Title      string
	FormNumber string
	RequestID  string
	SentAt     time.Time
	IsRead     bool
}

// List is a page of letters and the freshness of their cases.
type List struct {
	pagination.Page[Letter]
	cases.Freshness
}

// Service manages letters.
type Service struct {
	DB     *gorm.DB
	Clock  clockwork.Clock
	Agency *agency.Client
	Blobs  *blob.Store
	Outbox *outbox.Outbox
	Cases  *cases.Service
	Alerts *alert.Service
}

// ListLetters returns the letters of the user's verified cases, or of caseNumber alone if it is not empty.
func (s *Service) ListLetters(ctx context.Context, principal session.Principal, caseNumber string, cursor *string) (List, error) {
	if !principal.HasFullAccess() {
		return List{}, apperror.ErrUpgradeRequired
	}
	overview, err := s.Cases.GetOverview(ctx, principal.UserID)
	if err != nil {
		return List{}, err
	}
	query := s.selectVisibleLetters(ctx, principal)
	if caseNumber != "" {
		if err := s.Cases.AuthorizeCaseAccess(ctx, principal, caseNumber); err != nil {
			return List{}, err
		}
		query = query.Where("case_number = ?", caseNumber)
	}
	page, err := pagination.FindPage(query, pagination.Columns{Time: "sent_at", ID: "letters.id"}, cursor, func(letter Letter) pagination.Key {
		return pagination.Key{Time: letter.SentAt, ID: letter.ID}
	})
	return List{Page: page, Freshness: overview.Freshness}, err
}

// GetLetter returns a letter of one of the user's verified cases.
func (s *Service) GetLetter(ctx context.Context, principal session.Principal, letterID string) (Letter, error) {
	var letter Letter
	err := s.selectVisibleLetters(ctx, principal).Where("letters.id = ?", letterID).Take(&letter).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Letter{}, s.Cases.DenyAccess(ctx, principal)
	}
	return letter, err
}

// MarkRead sets the user's own read flag.
func (s *Service) MarkRead(ctx context.Context, principal session.Principal, letterID string) error {
	if _, err := s.GetLetter(ctx, principal, letterID); err != nil {
		return err
	}
	// The lock keeps a concurrent deletion of the letter from violating the foreign key.
	return s.DB.WithContext(ctx).Exec(`
		INSERT INTO letter_reads (user_id, letter_id) SELECT ?, id FROM letters WHERE id = ? FOR KEY SHARE
		ON CONFLICT DO NOTHING`, principal.UserID, letterID).Error
}

func (s *Service) selectVisibleLetters(ctx context.Context, principal session.Principal) *gorm.DB {
	db := s.DB.WithContext(ctx)
	return db.Table("letters").
		Select("letters.*, program, letters.id IN (SELECT letter_id FROM letter_reads WHERE user_id = ?) AS is_read", principal.UserID).
		Joins("JOIN cases USING (case_number)").
		Where("case_number IN (?)", cases.SelectVerifiedCaseNumbers(db, principal.UserID))
}
