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

// Errors of ConsumeCode.
var (
	ErrWrongCode   = apperror.NewInvalidField("code", "wrong_code")
	ErrExpiredCode = apperror.NewInvalidField("code", "expired_code")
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

// ReserveSend counts one message against the hourly limits of destination, of clientIP and of the whole service.
func (s *Service) ReserveSend(ctx context.Context, destination, clientIP string) error {
	ipRule := ratelimit.Rule{Name: "code-send-ip", MaxCount: s.SendsPerIPHour, Window: time.Hour, Kind: apperror.RateLimited, ErrorCode: "too_many_codes"}
	totalRule := ratelimit.Rule{Name: "code-send-total", MaxCount: s.SendsPerHour, Window: time.Hour, Kind: apperror.RateLimited, ErrorCode: "too_many_codes"}
	_, err := s.Limiter.Reserve(ctx,
		ratelimit.Counter{Rule: sendRule, Subject: destination},
		ratelimit.Counter{Rule: ipRule, Subject: clientIP},
		ratelimit.Counter{Rule: totalRule},
	)
	return err
}

// SendCode applies the send limits, replaces the code of target and sends the new one.
func (s *Service) SendCode(ctx context.Context, target Target, recipient Recipient, clientIP string) error {
	if err := s.ReserveSend(ctx, recipient.To, clientIP); err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return s.IssueCode(tx, target, recipient)
	})
}

// IssueCode replaces the code of target and enqueues it for recipients. The caller applies the send limits.
func (s *Service) IssueCode(tx *gorm.DB, target Target, recipients ...Recipient) error {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return err
	}
	code := fmt.Sprintf("%06d", number)
	row := verificationCode{TargetDigest: s.computeTargetDigest(target), CodeDigest: s.computeCodeDigest(target, code), ExpiresAt: s.Clock.Now().Add(codeLifetime)}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return err
	}
	messages := make([]notification.Message, len(recipients))
	for index, recipient := range recipients {
		messages[index] = notification.Message{
			Channel: recipient.Channel, To: recipient.To, ExpiresAt: row.ExpiresAt,
			Subject: codeSubject.Render(recipient.Language), Body: codeBody.Render(recipient.Language, code),
		}
	}
	return s.Notifications.Enqueue(tx, messages...)
}

// ConsumeCode counts a guess. If code is correct, it deletes the code and calls commit in the same
// transaction. If commit fails, the code stays valid and the guess stays counted.
func (s *Service) ConsumeCode(ctx context.Context, target Target, code string, commit func(tx *gorm.DB) error) error {
	reservation, err := s.Limiter.Reserve(ctx, ratelimit.Counter{Rule: dailyGuessRule, Subject: target.Purpose + ":" + target.Subject})
	if err != nil {
		return err
	}
	db := s.DB.WithContext(ctx)
	var row verificationCode
	result := db.Raw(`
		UPDATE verification_codes SET guess_count = guess_count + 1
		WHERE target_digest = ? AND expires_at > ? AND guess_count < ? RETURNING *`,
		s.computeTargetDigest(target), s.Clock.Now(), maxGuessesPerCode).Scan(&row)
	if result.Error != nil {
		return result.Error
	}
	if result.RowsAffected == 0 {
		return errors.Join(ErrExpiredCode, s.Limiter.Release(ctx, reservation))
	}
	if !hmac.Equal(row.CodeDigest, s.computeCodeDigest(target, input.RemoveSeparators(code))) {
		return ErrWrongCode
	}
	return db.Transaction(func(tx *gorm.DB) error {
		result := tx.Exec("DELETE FROM verification_codes WHERE target_digest = ? AND code_digest = ?", row.TargetDigest, row.CodeDigest)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return ErrExpiredCode
		}
		return commit(tx)
	})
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
