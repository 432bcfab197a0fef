package account

import (
	"context"
	"crypto/hmac"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/audit"
	"bluebonnetbenefits.org/server/internal/calendar"
	"bluebonnetbenefits.org/server/internal/input"
	"bluebonnetbenefits.org/server/internal/notification"
	"bluebonnetbenefits.org/server/internal/outbox"
	"bluebonnetbenefits.org/server/internal/ratelimit"
	"bluebonnetbenefits.org/server/internal/verification"
)

const sendResetCodeJob outbox.Kind[resetCodeDelivery] = "account.send_reset_code"

var (
	// resetRecipientRule limits one recipient across the accounts that share it. It is separate from the
	// limit on other codes, so that anonymous registration requests cannot block a reset.
	resetRecipientRule = ratelimit.Rule{Name: "reset-recipient", MaxCount: 9, Window: time.Hour, Kind: apperror.RateLimited, ErrorCode: "too_many_codes"}

	errWrongDateOfBirth = verification.WrongGuessError{Cause: apperror.NewInvalidField("dateOfBirth", "wrong_date_of_birth")}
)

type resetCodeDelivery struct {
	Username string               `json:"username"`
	Channel  notification.Channel `json:"channel"`
	Code     verification.Code    `json:"code"`
}

// PasswordReset is a request to replace a forgotten password, as typed.
type PasswordReset struct {
	Username    string
	Code        string
	NewPassword string
	DateOfBirth string
}

func getResetTarget(username string) verification.Target {
	return verification.Target{Purpose: "password-reset", Subject: normalizeUsername(username)}
}

// SendPasswordResetCode stores a code for any user name and leaves the lookup to a job, so that
// neither this request nor the guesses that follow depend on whether the account exists.
func (s *Service) SendPasswordResetCode(ctx context.Context, username string, channel notification.Channel, clientIP string) error {
	target := getResetTarget(username)
	if target.Subject == "" {
		return apperror.NewInvalidField("username", input.ErrRequired.Error())
	}
	if err := s.Codes.ReserveSend(ctx, "password-reset:"+target.Subject, clientIP); err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		code, err := s.Codes.CreateCode(tx, target)
		if err != nil {
			return err
		}
		return sendResetCodeJob.Enqueue(s.Outbox, tx, resetCodeDelivery{Username: username, Channel: channel, Code: code})
	})
}

func (s *Service) deliverResetCode(ctx context.Context, delivery resetCodeDelivery) error {
	db := s.DB.WithContext(ctx)
	user, err := findUserByUsername(preloadPhones(db), delivery.Username)
	if err != nil {
		return err
	}
	var messages []notification.Message
	for _, recipient := range user.listVerifiedContacts(delivery.Channel) {
		_, err := s.Limiter.Reserve(ctx, ratelimit.Counter{Rule: resetRecipientRule, Subject: recipient})
		if apperror.HasKind(err, apperror.RateLimited) {
			continue
		}
		if err != nil {
			return err
		}
		messages = append(messages, notification.Message{
			Channel: delivery.Channel, To: recipient, ExpiresAt: delivery.Code.ExpiresAt,
			Subject: resetCodeSubject.Render(user.Language), Body: resetCodeBody.Render(user.Language, delivery.Code.Digits),
		})
	}
	return s.Notifications.Enqueue(db, messages...)
}

// ResetPassword replaces the password, revokes every session and device credential, and clears the lockout.
// It reads the account only after a correct code.
func (s *Service) ResetPassword(ctx context.Context, reset PasswordReset) error {
	if err := ValidatePassword(reset.NewPassword); err != nil {
		return apperror.NewInvalidField("newPassword", err.Error())
	}
	return s.Codes.ConsumeCode(ctx, getResetTarget(reset.Username), reset.Code, func(tx *gorm.DB) error {
		user, err := findUserByUsername(tx, reset.Username)
		if err != nil {
			return err
		}
		if user.ID == uuid.Nil {
			return verification.ErrWrongCode
		}
		if user, err = lockUser(tx, user.ID); err != nil {
			return err
		}
		if err := s.checkDateOfBirth(user, reset.DateOfBirth); err != nil {
			return err
		}
		hash, err := s.hashNewPassword(ctx, user, reset.NewPassword)
		if err != nil {
			return err
		}
		if err := s.replacePassword(tx, user, hash, uuid.Nil); err != nil {
			return err
		}
		if err := s.Limiter.Reset(tx, getLockoutCounter(user.Username)); err != nil {
			return err
		}
		return audit.Record(tx, user.ID, audit.PasswordReset, "")
	})
}

// checkDateOfBirth protects a full account from the next owner of a reassigned phone number.
func (s *Service) checkDateOfBirth(user User, typedDate string) error {
	if user.AccessLevel != FullAccess {
		return nil
	}
	dateOfBirth, err := input.ParseDateOfBirth(typedDate, calendar.GetDate(s.Clock.Now()))
	if err != nil {
		return apperror.NewInvalidField("dateOfBirth", err.Error())
	}
	if !hmac.Equal(user.DateOfBirthDigest, s.ComputeDateOfBirthDigest(user.ID, dateOfBirth)) {
		return errWrongDateOfBirth
	}
	return nil
}
