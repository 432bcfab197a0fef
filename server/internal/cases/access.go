package cases

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/audit"
	"bluebonnetbenefits.org/server/internal/session"
)

// SelectVerifiedCaseNumbers returns a subquery of the cases that userID may see.
// AuthorizeCaseAccess and every list of case data filter by it.
func SelectVerifiedCaseNumbers(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Table("case_links").Select("case_number").Where("user_id = ? AND verified", userID)
}

// AuthorizeCaseAccess returns nil if principal may see and act on the case. A limited user gets
// apperror.ErrUpgradeRequired and anyone else apperror.ErrNotFound, whether or not the case exists.
func (s *Service) AuthorizeCaseAccess(ctx context.Context, principal session.Principal, caseNumber string) error {
	db := s.DB.WithContext(ctx)
	var isVerified bool
	err := db.Raw("SELECT ? IN (?)", caseNumber, SelectVerifiedCaseNumbers(db, principal.UserID)).Scan(&isVerified).Error
	if err != nil || isVerified {
		return err
	}
	return s.DenyAccess(ctx, principal)
}

// DenyAccess audits a request for case data that principal may not see, and returns its error.
func (s *Service) DenyAccess(ctx context.Context, principal session.Principal) error {
	denial := apperror.ErrUpgradeRequired
	if principal.HasFullAccess() {
		denial = apperror.ErrNotFound
	}
	return errors.Join(denial, audit.Record(s.DB.WithContext(ctx), principal.UserID, audit.AccessDenied, denial.Code))
}

// FindVerifiedLinks returns the links of everyone who may see any of caseNumbers.
func FindVerifiedLinks(tx *gorm.DB, caseNumbers []string) ([]CaseLink, error) {
	var links []CaseLink
	err := tx.Where("case_number IN ? AND verified", caseNumbers).Find(&links).Error
	return links, err
}

// A link is verified when the user has full access and the agency lists that person in the link's role.
const reevaluateLinksSQL = `
	UPDATE case_links SET verified = NOT verified
	FROM users, cases
	WHERE case_links.case_number IN ? AND users.id = case_links.user_id AND cases.case_number = case_links.case_number
		AND verified <> (users.access_level = 'full' AND jsonb_exists(
			CASE role WHEN 'self' THEN cases.self_person_ids ELSE cases.representative_ids END, users.person_id))
	RETURNING case_links.*`

func reevaluateLinks(tx *gorm.DB, caseNumbers []string) (gainedLinks, lostLinks []CaseLink, err error) {
	var changedLinks []CaseLink
	err = tx.Raw(reevaluateLinksSQL, caseNumbers).Scan(&changedLinks).Error
	for _, link := range changedLinks {
		if link.Verified {
			gainedLinks = append(gainedLinks, link)
		} else {
			lostLinks = append(lostLinks, link)
		}
	}
	return gainedLinks, lostLinks, err
}
