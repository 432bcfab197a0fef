package account

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/audit"
	"bluebonnetbenefits.org/server/internal/input"
	"bluebonnetbenefits.org/server/internal/ratelimit"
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
