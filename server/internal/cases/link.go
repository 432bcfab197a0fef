package cases

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/audit"
	"bluebonnetbenefits.org/server/internal/calendar"
	"bluebonnetbenefits.org/server/internal/database"
	"bluebonnetbenefits.org/server/internal/input"
	"bluebonnetbenefits.org/server/internal/ratelimit"
	"bluebonnetbenefits.org/server/internal/session"
)

// maxLinkCount keeps a user's cases within one list page and one agency lookup.
const maxLinkCount = 50

var (
	accountLinkRule = ratelimit.Rule{Name: "link-account", MaxCount: 5, Window: 24 * time.Hour, Kind: apperror.RateLimited, ErrorCode: "too_many_link_attempts"}
	caseLinkRule    = ratelimit.Rule{Name: "link-case", MaxCount: 10, Window: 24 * time.Hour, Kind: apperror.RateLimited, ErrorCode: "too_many_link_attempts"}

	errCaseMismatch = &apperror.Error{
		Kind: apperror.Invalid, Code: "case_mismatch", Message: "caseNumber and dateOfBirth match no case",
		Fields: apperror.Fields{"caseNumber": "case_mismatch"},
	}
	errAlreadyLinked = &apperror.Error{
		Kind: apperror.Conflict, Code: "already_linked", Message: "caseNumber is already linked",
		Fields: apperror.Fields{"caseNumber": "already_linked"},
	}
	errTooManyLinks = apperror.New(apperror.Conflict, "too_many_links", "account has the maximum of 50 links")
)

// LinkRequest is a request to link a case, as typed. DateOfBirth is the case holder's.
type LinkRequest struct {
	CaseNumber  string
	DateOfBirth string
	Role        string
}

// LinkCase links a case and returns its number. Linking again corrects the role of an unverified link.
func (s *Service) LinkCase(ctx context.Context, principal session.Principal, request LinkRequest) (string, error) {
	fields := apperror.Fields{}
	caseNumber, err := input.ParseCaseNumber(request.CaseNumber)
	fields.Add("caseNumber", err)
	dateOfBirth, err := input.ParseDateOfBirth(request.DateOfBirth, s.GetToday())
	fields.Add("dateOfBirth", err)
	if err := fields.Err(); err != nil {
		return "", err
	}
	var records []agency.CaseRecord
	if principal.HasFullAccess() {
		if records, err = s.Agency.LookupCases(ctx, []string{caseNumber}); err != nil {
			return "", err
		}
	}
	isListed := len(records) == 1 && findRole(records[0], principal.PersonID) != ""
	if err := s.matchHolder(ctx, principal.UserID, caseNumber, dateOfBirth, isListed); err != nil {
		return "", err
	}
	return caseNumber, s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockCases(tx, []string{caseNumber}); err != nil {
			return err
		}
		if err := checkLinkAllowed(tx, principal.UserID, caseNumber, request.Role); err != nil {
			return err
		}
		if err := s.upsertLink(tx, principal.UserID, caseNumber, request.Role); err != nil {
			return err
		}
		// Without a lookup, storeRecords would flag the case as failed to sync for everyone who sees it.
		if !principal.HasFullAccess() {
			return nil
		}
		return s.storeRecords(tx, []string{caseNumber}, records)
	})
}

// matchHolder checks dateOfBirth under the failure limits. Strangers cannot lock out a listed person.
func (s *Service) matchHolder(ctx context.Context, userID uuid.UUID, caseNumber string, dateOfBirth calendar.Date, isListed bool) error {
	counters := []ratelimit.Counter{{Rule: accountLinkRule, Subject: userID.String()}}
	if !isListed {
		counters = append(counters, ratelimit.Counter{Rule: caseLinkRule, Subject: caseNumber})
	}
	reservation, err := s.Limiter.Reserve(ctx, counters...)
	if err != nil {
		return err
	}
	err = s.Agency.MatchCase(ctx, caseNumber, dateOfBirth)
	if errors.Is(err, agency.ErrNoMatch) {
		return errors.Join(errCaseMismatch, audit.Record(s.DB.WithContext(ctx), userID, audit.CaseLinkFailed, ""))
	}
	return errors.Join(err, s.Limiter.Release(ctx, reservation))
}

func checkLinkAllowed(tx *gorm.DB, userID uuid.UUID, caseNumber, role string) error {
	var links []CaseLink
	if err := tx.Where("user_id = ?", userID).Find(&links).Error; err != nil {
		return err
	}
	index := slices.IndexFunc(links, func(link CaseLink) bool { return link.CaseNumber == caseNumber })
	if index >= 0 && (links[index].Verified || links[index].Role == role) {
		return errAlreadyLinked
	}
	if index < 0 && len(links) >= maxLinkCount {
		return errTooManyLinks
	}
	return nil
}

func (s *Service) upsertLink(tx *gorm.DB, userID uuid.UUID, caseNumber, role string) error {
	link := CaseLink{ID: database.NewID(), UserID: userID, CaseNumber: caseNumber, Role: role, LinkedAt: s.Clock.Now()}
	onConflict := clause.OnConflict{Columns: []clause.Column{{Name: "user_id"}, {Name: "case_number"}}, DoUpdates: clause.AssignmentColumns([]string{"role"})}
	if err := tx.Clauses(onConflict).Create(&link).Error; err != nil {
		return err
	}
	if err := refreshUserCasesJob.Enqueue(s.Outbox, tx, userID); err != nil {
		return err
	}
	return audit.Record(tx, userID, audit.CaseLinked, link.ID.String())
}

// findRole returns the role in which the agency lists personID, or "".
func findRole(record agency.CaseRecord, personID string) string {
	switch {
	case slices.Contains(record.ListSelfPersonIDs(), personID):
		return SelfRole
	case slices.Contains(record.RepresentativeIDs, personID):
		return RepresentativeRole
	default:
		return ""
	}
}

// LinkIdentifiedCase runs grantAccess, links the case that identified personID, and re-evaluates
// every link of userID, all in one transaction.
func (s *Service) LinkIdentifiedCase(ctx context.Context, userID uuid.UUID, personID, caseNumber string, grantAccess func(tx *gorm.DB) error) error {
	db := s.DB.WithContext(ctx)
	caseNumbers, err := listLinkedCaseNumbers(db, userID)
	if err != nil {
		return err
	}
	if !slices.Contains(caseNumbers, caseNumber) {
		caseNumbers = append(caseNumbers, caseNumber)
	}
	records, err := s.Agency.LookupCases(ctx, caseNumbers)
	if err != nil {
		return err
	}
	role := SelfRole
	for _, record := range records {
		if record.CaseNumber == caseNumber && findRole(record, personID) == RepresentativeRole {
			role = RepresentativeRole
		}
	}
	return db.Transaction(func(tx *gorm.DB) error {
		if err := lockCases(tx, caseNumbers); err != nil {
			return err
		}
		if err := grantAccess(tx); err != nil {
			return err
		}
		if err := s.upsertLink(tx, userID, caseNumber, role); err != nil {
			return err
		}
		return s.storeRecords(tx, caseNumbers, records)
	})
}
