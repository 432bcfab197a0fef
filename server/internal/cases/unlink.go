package cases

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/audit"
)

// UnlinkCase deletes the link of userID to caseNumber.
func (s *Service) UnlinkCase(ctx context.Context, userID uuid.UUID, caseNumber string) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		links, err := s.deleteLinks(tx, userID, []string{caseNumber})
		if err != nil {
			return err
		}
		if len(links) == 0 {
			return apperror.ErrNotFound
		}
		return audit.Record(tx, userID, audit.CaseUnlinked, links[0].ID.String())
	})
}

// LockLinkedCases locks the cases of userID until tx ends. Every transaction locks cases before users.
func LockLinkedCases(tx *gorm.DB, userID uuid.UUID) error {
	caseNumbers, err := listLinkedCaseNumbers(tx, userID)
	if err != nil {
		return err
	}
	return lockCases(tx, caseNumbers)
}

// UnlinkAllCases deletes every link of userID.
func (s *Service) UnlinkAllCases(tx *gorm.DB, userID uuid.UUID) error {
	caseNumbers, err := listLinkedCaseNumbers(tx, userID)
	if err != nil {
		return err
	}
	_, err = s.deleteLinks(tx, userID, caseNumbers)
	return err
}

// deleteLinks also deletes the cached cases that no full-access user links any more: the feed stops
// updating them, and their personal data has no reader.
func (s *Service) deleteLinks(tx *gorm.DB, userID uuid.UUID, caseNumbers []string) ([]CaseLink, error) {
	if err := lockCases(tx, caseNumbers); err != nil {
		return nil, err
	}
	var links []CaseLink
	if err := tx.Raw("DELETE FROM case_links WHERE user_id = ? AND case_number IN ? RETURNING *", userID, caseNumbers).Scan(&links).Error; err != nil {
		return nil, err
	}
	verifiedLinks := slices.DeleteFunc(slices.Clone(links), func(link CaseLink) bool { return !link.Verified })
	if err := runHooks(tx, s.AfterAccessLost, verifiedLinks); err != nil {
		return nil, err
	}
	return links, tx.Exec(`
		DELETE FROM cases WHERE case_number IN ? AND NOT EXISTS (
			SELECT FROM case_links JOIN users ON users.id = user_id
			WHERE case_links.case_number = cases.case_number AND access_level = 'full')`, caseNumbers).Error
}
