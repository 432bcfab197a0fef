package account

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/audit"
	"bluebonnetbenefits.org/server/internal/input"
	"bluebonnetbenefits.org/server/internal/ratelimit"
	"bluebonnetbenefits.org/server/internal/session"
)

// confirmationRule bounds the bcrypt work and the notices that one signed-in user can cause.
var confirmationRule = ratelimit.Rule{Name: "password-confirmation", MaxCount: 30, Window: time.Hour, Kind: apperror.RateLimited, ErrorCode: "too_many_attempts"}

// confirmPassword checks a signed-in user's password under the sign-in lockout, and returns the user.
// A mismatch is an error of field rather than a 401, which would end the session in the app.
func (s *Service) confirmPassword(ctx context.Context, userID uuid.UUID, field, password string) (User, error) {
	if password == "" {
		return User{}, apperror.NewInvalidField(field, input.ErrRequired.Error())
	}
	user, err := s.GetUser(ctx, userID)
	if err != nil {
		return User{}, err
	}
	reservation, err := s.Limiter.Reserve(ctx, ratelimit.Counter{Rule: confirmationRule, Subject: userID.String()}, getLockoutCounter(user.Username))
	if err != nil {
		return User{}, err
	}
	isMatch, err := s.Passwords.ComparePassword(ctx, user.PasswordHash, password)
	if err != nil {
		return User{}, errors.Join(err, s.Limiter.Release(ctx, reservation))
	}
	db := s.DB.WithContext(ctx)
	if !isMatch {
		mismatch := &apperror.Error{
			Kind: apperror.Invalid, Code: "invalid_fields", Message: field + " is wrong",
			Fields: apperror.Fields{field: "wrong_password"}, LockedUntil: reservation.ExhaustedUntil,
		}
		return User{}, errors.Join(mismatch, audit.Record(db, userID, audit.LoginFailed, "confirmation"))
	}
	return user, s.Limiter.Reset(db, getLockoutCounter(user.Username))
}

// lockUser serializes the changes to one account, and returns its current state.
// The lock mode lets other transactions insert rows that reference the user.
func lockUser(tx *gorm.DB, userID uuid.UUID) (User, error) {
	if err := tx.Exec("SELECT FROM users WHERE id = ? FOR NO KEY UPDATE", userID).Error; err != nil {
		return User{}, err
	}
	return FindUser(tx, userID)
}

// lockSignedInUser is lockUser that also rejects a session which a concurrent password change has revoked.
func (s *Service) lockSignedInUser(tx *gorm.DB, principal session.Principal) (User, error) {
	user, err := lockUser(tx, principal.UserID)
	if err != nil {
		return User{}, err
	}
	return user, s.Sessions.RequireSession(tx, principal.SessionID)
}

// beginAccountChange is lockSignedInUser for a change of the password, the contacts or the account's existence.
// It revokes a pending reset code, whose recipient may be losing the account. It does so first, because
// ResetPassword also locks the code before the user.
func (s *Service) beginAccountChange(tx *gorm.DB, principal session.Principal, username string) (User, error) {
	if err := s.Codes.RevokeCode(tx, getResetTarget(username)); err != nil {
		return User{}, err
	}
	return s.lockSignedInUser(tx, principal)
}
