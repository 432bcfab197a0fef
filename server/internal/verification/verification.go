// Package verification issues and checks single-use 6-digit codes.
package verification

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/input"
	"bluebonnetbenefits.org/server/internal/locale"
	"bluebonnetbenefits.org/server/internal/notification"
	"bluebonnetbenefits.org/server/internal/ratelimit"
	"bluebonnetbenefits.org/server/internal/secret"
)

const (
	codeLifetime      = 10 * time.Minute
	maxGuessesPerCode = 5
)

var (
	sendRule       = ratelimit.Rule{Name: "code-send", MaxCount: 3, Window: time.Hour, RestartsWindow: true, Kind: apperror.RateLimited, ErrorCode: "too_many_codes"}
	dailyGuessRule = ratelimit.Rule{Name: "code-guess", MaxCount: 20, Window: 24 * time.Hour, Kind: apperror.RateLimited, ErrorCode: "too_many_guesses"}
)

// WrongGuessError marks Cause as a failure that counts against the guess limits.
type WrongGuessError struct {
	Cause error
}

func (e WrongGuessError) Error() string { return e.Cause.Error() }
func (e WrongGuessError) Unwrap() error { return e.Cause }

// Errors of ConsumeCode.
var (
	ErrCodeRequired = apperror.NewInvalidField("code", input.ErrRequired.Error())
	ErrWrongCode    = WrongGuessError{Cause: apperror.NewInvalidField("code", "wrong_code")}
	ErrExpiredCode  = apperror.NewInvalidField("code", "expired_code")
)

var (
	codeSubject = locale.Text{English: "Your Bluebonnet Benefits code", Spanish: "Su código de Bluebonnet Benefits"}
	codeBody    = locale.Text{
		English: "%s is your Bluebonnet Benefits code. It works for 10 minutes. Do not share it. We will never call to ask for it.",
		Spanish: "%s es su código de Bluebonnet Benefits. Sirve por 10 minutos. No lo comparta. Nunca le llamaremos para pedirlo.",
	}
)

// Target is what a code is valid for, such as the registration of one phone number.
type Target struct {
	Purpose string
	Subject string
}

// Recipient is where a code goes.
type Recipient struct {
	Channel  notification.Channel
	To       string
	Language locale.Language
}

// Code is a new code in clear text.
type Code struct {
	Digits    string    `json:"digits"`
	ExpiresAt time.Time `json:"expiresAt"`
}

type verificationCode struct {
	TargetDigest []byte `gorm:"primaryKey"`
	CodeDigest   []byte
	GuessCount   int
	ExpiresAt    time.Time
}

// Service issues and checks codes.
type Service struct {
	DB             *gorm.DB
	Clock          clockwork.Clock
	Keys           secret.Keyring
	Limiter        *ratelimit.Limiter
	Notifications  *notification.Service
	SendsPerIPHour int
	SendsPerHour   int
}

// ReserveSend counts one message against the hourly limits of subject, of clientIP and of the whole service.
func (s *Service) ReserveSend(ctx context.Context, subject, clientIP string) error {
	ipRule := ratelimit.Rule{Name: "code-send-ip", MaxCount: s.SendsPerIPHour, Window: time.Hour, Kind: apperror.RateLimited, ErrorCode: "too_many_codes"}
	totalRule := ratelimit.Rule{Name: "code-send-total", MaxCount: s.SendsPerHour, Window: time.Hour, Kind: apperror.RateLimited, ErrorCode: "too_many_codes"}
	// sendRule is last, because releasing its counter would not undo the restart of its window.
	_, err := s.Limiter.Reserve(ctx,
		ratelimit.Counter{Rule: ipRule, Subject: clientIP},
		ratelimit.Counter{Rule: totalRule},
		ratelimit.Counter{Rule: sendRule, Subject: subject},
	)
	return err
}

// SendCode applies the send limits, replaces the code of target and sends the new one.
func (s *Service) SendCode(ctx context.Context, target Target, recipient Recipient, clientIP string) error {
	if err := s.ReserveSend(ctx, recipient.To, clientIP); err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		code, err := s.CreateCode(tx, target)
		if err != nil {
			return err
		}
		return s.Notifications.Enqueue(tx, notification.Message{
			Channel: recipient.Channel, To: recipient.To, ExpiresAt: code.ExpiresAt,
			Subject: codeSubject.Render(recipient.Language), Body: codeBody.Render(recipient.Language, code.Digits),
		})
	})
}

// CreateCode replaces the code of target. The caller applies the send limits and delivers the code.
func (s *Service) CreateCode(tx *gorm.DB, target Target) (Code, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return Code{}, err
	}
	code := Code{Digits: fmt.Sprintf("%06d", number), ExpiresAt: s.Clock.Now().Add(codeLifetime)}
	row := verificationCode{TargetDigest: s.computeTargetDigest(target), CodeDigest: s.computeCodeDigest(target, code.Digits), ExpiresAt: code.ExpiresAt}
	return code, tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error
}

// RevokeCode deletes the code of target, if there is one.
func (s *Service) RevokeCode(tx *gorm.DB, target Target) error {
	return tx.Exec("DELETE FROM verification_codes WHERE target_digest = ?", s.computeTargetDigest(target)).Error
}

// ConsumeCode calls commit if code is correct, and deletes the code in the same transaction.
// If commit fails, the code stays valid. Only a wrong code or a WrongGuessError from commit counts as a guess.
func (s *Service) ConsumeCode(ctx context.Context, target Target, code string, commit func(tx *gorm.DB) error) error {
	digits := input.RemoveSeparators(code)
	if digits == "" {
		return ErrCodeRequired
	}
	reservation, err := s.Limiter.Reserve(ctx, ratelimit.Counter{Rule: dailyGuessRule, Subject: target.Purpose + ":" + target.Subject})
	if err != nil {
		return err
	}
	var wrongGuess error
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := s.evaluateGuess(tx, target, digits, commit)
		if _, isWrongGuess := errors.AsType[WrongGuessError](err); !isWrongGuess {
			return err
		}
		wrongGuess = err
		return tx.Exec("UPDATE verification_codes SET guess_count = guess_count + 1 WHERE target_digest = ?", s.computeTargetDigest(target)).Error
	})
	if err == nil && wrongGuess != nil {
		return wrongGuess
	}
	return errors.Join(err, s.Limiter.Release(ctx, reservation))
}

// evaluateGuess locks the code's row until tx ends, which serializes concurrent guesses.
func (s *Service) evaluateGuess(tx *gorm.DB, target Target, digits string, commit func(tx *gorm.DB) error) error {
	var row verificationCode
	result := tx.Clauses(clause.Locking{Strength: "UPDATE"}).
		Where("target_digest = ? AND expires_at > ? AND guess_count < ?", s.computeTargetDigest(target), s.Clock.Now(), maxGuessesPerCode).Find(&row)
	if result.Error != nil {
		return result.Error
	}
	if result.RowsAffected == 0 {
		return ErrExpiredCode
	}
	if !hmac.Equal(row.CodeDigest, s.computeCodeDigest(target, digits)) {
		return ErrWrongCode
	}
	// The nested transaction is a savepoint: a failed commit is undone while the guess can still be counted.
	if err := tx.Transaction(commit); err != nil {
		return err
	}
	return s.RevokeCode(tx, target)
}

// DeleteExpired deletes the codes that are past their lifetime.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.DB.WithContext(ctx).Exec("DELETE FROM verification_codes WHERE expires_at <= ?", s.Clock.Now()).Error
}

func (s *Service) computeTargetDigest(target Target) []byte {
	return s.Keys.ComputeDigest("code-target", target.Purpose, target.Subject)
}

func (s *Service) computeCodeDigest(target Target, code string) []byte {
	return s.Keys.ComputeDigest("code", target.Purpose, target.Subject, code)
}
