package account

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/audit"
	"bluebonnetbenefits.org/server/internal/ratelimit"
)

var lockoutRule = ratelimit.Rule{Name: "login", MaxCount: 5, Window: 15 * time.Minute, RestartsWindow: true, Kind: apperror.Locked, ErrorCode: "account_locked"}

func normalizeUsername(username string) string {
	return strings.ToLower(strings.TrimSpace(username))
}

// getLockoutCounter counts per user name, so that unknown names lock like known ones.
func getLockoutCounter(username string) ratelimit.Counter {
	return ratelimit.Counter{Rule: lockoutRule, Subject: normalizeUsername(username)}
}

func (s *Service) getFailedLoginCounter(clientIP string) ratelimit.Counter {
	rule := ratelimit.Rule{Name: "login-ip", MaxCount: s.FailedLoginsPerIPHour, Window: time.Hour, Kind: apperror.RateLimited, ErrorCode: "too_many_attempts"}
	return ratelimit.Counter{Rule: rule, Subject: clientIP}
}

// findUserByUsername returns the zero User for an unknown name.
func findUserByUsername(tx *gorm.DB, username string) (User, error) {
	var user User
	err := tx.Where("lower(username) = ?", normalizeUsername(username)).Find(&user).Error
	return user, err
}

func newWrongCredentialsError(lockedUntil *time.Time) error {
	return &apperror.Error{Kind: apperror.Unauthenticated, Code: "wrong_credentials", Message: "username or password is wrong", LockedUntil: lockedUntil}
}

// LoginWithPassword starts a session. Known and unknown user names fail identically.
func (s *Service) LoginWithPassword(ctx context.Context, username, password, clientIP string) (Login, error) {
	// The lockout counter is last, because releasing it would not undo the restart of its window.
	reservation, err := s.Limiter.Reserve(ctx, s.getFailedLoginCounter(clientIP), getLockoutCounter(username))
	if err != nil {
		return Login{}, err
	}
	db := s.DB.WithContext(ctx)
	user, err := findUserByUsername(db, username)
	if err != nil {
		return Login{}, errors.Join(err, s.Limiter.Release(ctx, reservation))
	}
	isMatch, err := s.Passwords.ComparePassword(ctx, user.PasswordHash, password)
	if err != nil {
		return Login{}, errors.Join(err, s.Limiter.Release(ctx, reservation))
	}
	if !isMatch {
		return Login{}, errors.Join(newWrongCredentialsError(reservation.ExhaustedUntil), audit.Record(db, user.ID, audit.LoginFailed, "password"))
	}
	if err := s.Limiter.Release(ctx, reservation); err != nil {
		return Login{}, err
	}

	var login Login
	err = db.Transaction(func(tx *gorm.DB) error {
		// The lock orders this session after a concurrent password change, which must revoke or reject it.
		result := tx.Clauses(clause.Locking{Strength: "SHARE"}).Where("id = ? AND password_hash = ?", user.ID, user.PasswordHash).Find(&User{})
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return newWrongCredentialsError(nil)
		}
		if err := s.Limiter.Reset(tx, getLockoutCounter(username)); err != nil {
			return err
		}
		login, err = s.startSession(tx, user.ID, "password")
		return err
	})
	return login, err
}

// startSession creates a session for userID. method is recorded in the audit table.
func (s *Service) startSession(tx *gorm.DB, userID uuid.UUID, method string) (Login, error) {
	token, err := s.Sessions.CreateSession(tx, userID)
	if err != nil {
		return Login{}, err
	}
	user, err := FindUser(tx, userID)
	if err != nil {
		return Login{}, err
	}
	return Login{Token: token, User: user}, audit.Record(tx, userID, audit.LoginSucceeded, method)
}
