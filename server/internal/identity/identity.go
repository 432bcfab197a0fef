// Package identity upgrades a limited account after the agency has verified the person.
package identity

import (
	"context"
	"errors"
	"regexp"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/account"
	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/audit"
	"bluebonnetbenefits.org/server/internal/calendar"
	"bluebonnetbenefits.org/server/internal/cases"
	"bluebonnetbenefits.org/server/internal/database"
	"bluebonnetbenefits.org/server/internal/input"
	"bluebonnetbenefits.org/server/internal/ratelimit"
	"bluebonnetbenefits.org/server/internal/session"
)

const challengeLifetime = 15 * time.Minute

var (
	accountRule = ratelimit.Rule{Name: "upgrade-account", MaxCount: 3, Window: 24 * time.Hour, RestartsWindow: true, Kind: apperror.Locked, ErrorCode: "upgrade_locked"}
	caseRule    = ratelimit.Rule{Name: "upgrade-case", MaxCount: 10, Window: 24 * time.Hour, Kind: apperror.Locked, ErrorCode: "upgrade_locked"}

	ssnLast4Pattern = regexp.MustCompile(`^\d{4}$`)

	errAlreadyFull      = apperror.New(apperror.Conflict, "already_upgraded", "accessLevel is already full")
	errChallengeExpired = apperror.New(apperror.NotFound, "challenge_expired", "challengeId is unknown, used or expired")
)

// Claim is what the user typed in the first step.
type Claim struct {
	CaseNumber  string
	DateOfBirth string
	SSNLast4    string
}

type identityChallenge struct {
	ID                uuid.UUID
	UserID            uuid.UUID
	CaseNumber        string
	AgencyChallengeID string
	DateOfBirthDigest []byte
	ExpiresAt         time.Time
}

// Service runs the two steps of an upgrade. It stores neither SSN digits nor answers.
type Service struct {
	DB       *gorm.DB
	Clock    clockwork.Clock
	Agency   *agency.Client
	Limiter  *ratelimit.Limiter
	Accounts *account.Service
	Cases    *cases.Service
}

// StartUpgrade matches claim and returns a challenge id with the agency's questions.
func (s *Service) StartUpgrade(ctx context.Context, principal session.Principal, claim Claim) (uuid.UUID, []agency.Question, error) {
	if principal.HasFullAccess() {
		return uuid.Nil, nil, errAlreadyFull
	}
	agencyClaim, err := parseClaim(claim, s.Cases.GetToday())
	if err != nil {
		return uuid.Nil, nil, err
	}
	agencyClaim.Language = principal.Language
	var challenge agency.Challenge
	err = s.runAttempt(ctx, principal.UserID, agencyClaim.CaseNumber, func() (err error) {
		challenge, err = s.Agency.CreateChallenge(ctx, agencyClaim)
		return err
	})
	if err != nil {
		return uuid.Nil, nil, err
	}
	row := identityChallenge{
		ID: database.NewID(), UserID: principal.UserID, CaseNumber: agencyClaim.CaseNumber, AgencyChallengeID: challenge.ChallengeID,
		DateOfBirthDigest: s.Accounts.ComputeDateOfBirthDigest(principal.UserID, agencyClaim.DateOfBirth),
		ExpiresAt:         s.Clock.Now().Add(challengeLifetime),
	}
	return row.ID, challenge.Questions, s.DB.WithContext(ctx).Create(&row).Error
}

func parseClaim(claim Claim, today calendar.Date) (agency.IdentityClaim, error) {
	fields := apperror.Fields{}
	caseNumber, err := input.ParseCaseNumber(claim.CaseNumber)
	fields.Add("caseNumber", err)
	dateOfBirth, err := input.ParseDateOfBirth(claim.DateOfBirth, today)
	fields.Add("dateOfBirth", err)
	ssnLast4 := input.RemoveSeparators(claim.SSNLast4)
	if !ssnLast4Pattern.MatchString(ssnLast4) {
		fields["ssnLast4"] = "invalid_ssn_last4"
	}
	return agency.IdentityClaim{CaseNumber: caseNumber, DateOfBirth: dateOfBirth, SSNLast4: ssnLast4}, fields.Err()
}

// CompleteUpgrade checks answers, grants full access and links the case. Wrong answers end the challenge.
func (s *Service) CompleteUpgrade(ctx context.Context, principal session.Principal, challengeID uuid.UUID, answers map[string]string) error {
	if principal.HasFullAccess() {
		return errAlreadyFull
	}
	db := s.DB.WithContext(ctx)
	var challenge identityChallenge
	err := db.Where("id = ? AND user_id = ? AND expires_at > ?", challengeID, principal.UserID, s.Clock.Now()).Take(&challenge).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return errChallengeExpired
	} else if err != nil {
		return err
	}
	var person agency.Person
	err = s.runAttempt(ctx, principal.UserID, challenge.CaseNumber, func() (err error) {
		person, err = s.Agency.VerifyAnswers(ctx, challenge.AgencyChallengeID, answers)
		return err
	})
	if apperror.HasKind(err, apperror.Invalid) {
		return errors.Join(err, db.Delete(&challenge).Error)
	} else if err != nil {
		return err
	}
	return s.Cases.LinkIdentifiedCase(ctx, principal.UserID, person.PersonID, challenge.CaseNumber, func(tx *gorm.DB) error {
		return grantFullAccess(tx, challenge, person)
	})
}

func grantFullAccess(tx *gorm.DB, challenge identityChallenge, person agency.Person) error {
	result := tx.Model(&account.User{}).Where("id = ? AND access_level = ?", challenge.UserID, account.LimitedAccess).Updates(map[string]any{
		"access_level": account.FullAccess, "person_id": person.PersonID, "first_name": person.FirstName, "date_of_birth_digest": challenge.DateOfBirthDigest,
	})
	if result.Error != nil {
		return result.Error
	}
	if result.RowsAffected == 0 {
		return errAlreadyFull
	}
	if err := tx.Where("user_id = ?", challenge.UserID).Delete(&identityChallenge{}).Error; err != nil {
		return err
	}
	return audit.Record(tx, challenge.UserID, audit.UpgradeSucceeded, "")
}

// runAttempt calls match under the failure limits. Only a mismatch counts; an outage does not.
func (s *Service) runAttempt(ctx context.Context, userID uuid.UUID, caseNumber string, match func() error) error {
	reservation, err := s.Limiter.Reserve(ctx,
		ratelimit.Counter{Rule: accountRule, Subject: userID.String()},
		ratelimit.Counter{Rule: caseRule, Subject: caseNumber},
	)
	if err != nil {
		return err
	}
	if err := match(); !errors.Is(err, agency.ErrNoMatch) {
		return errors.Join(err, s.Limiter.Release(ctx, reservation))
	}
	mismatch := &apperror.Error{Kind: apperror.Invalid, Code: "identity_mismatch", Message: "identity details match no person", LockedUntil: reservation.ExhaustedUntil}
	return errors.Join(mismatch, audit.Record(s.DB.WithContext(ctx), userID, audit.UpgradeFailed, ""))
}

// DeleteExpired deletes the challenges that are past their lifetime.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.DB.WithContext(ctx).Where("expires_at <= ?", s.Clock.Now()).Delete(&identityChallenge{}).Error
}
