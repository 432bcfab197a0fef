// Package ratelimit counts attempts in PostgreSQL, so limits hold across instances.
package ratelimit

import (
	"context"
	"errors"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/secret"
)

// Rule allows MaxCount attempts per Window.
type Rule struct {
	Name     string
	MaxCount int
	Window   time.Duration
	// RestartsWindow makes each counted attempt restart the window. Rejected attempts never do.
	RestartsWindow bool
	// Kind is apperror.Locked or apperror.RateLimited; with ErrorCode it forms the rejection.
	Kind      apperror.Kind
	ErrorCode string
}

// Counter applies a Rule to one subject, such as a user id. Only a digest of Subject is stored.
type Counter struct {
	Rule    Rule
	Subject string
}

// Reservation is a counted attempt.
type Reservation struct {
	counters []Counter
	// ExhaustedUntil is set when this was the last attempt that a counter of kind apperror.Locked allows.
	ExhaustedUntil *time.Time
}

type counterRow struct {
	AttemptCount int
	ExpiresAt    time.Time
}

// Limiter enforces rules.
type Limiter struct {
	DB    *gorm.DB
	Clock clockwork.Clock
	Keys  secret.Keyring
}

// key_digest is not first, because GORM expands a []byte that follows "(" into a list.
const incrementSQL = `
	INSERT INTO attempt_counters AS counter (attempt_count, key_digest, expires_at) VALUES (1, @key, @expiresAt)
	ON CONFLICT (key_digest) DO UPDATE SET
		attempt_count = CASE WHEN counter.expires_at <= @now THEN 1 ELSE counter.attempt_count + 1 END,
		expires_at = CASE WHEN counter.expires_at <= @now OR @restarts THEN excluded.expires_at ELSE counter.expires_at END
	WHERE counter.expires_at <= @now OR counter.attempt_count < @maxCount
	RETURNING attempt_count, expires_at`

// Reserve counts an attempt on every counter, or on none. Call it before evaluating the
// attempt, and outside any transaction, so that concurrent attempts cannot exceed a limit.
func (l *Limiter) Reserve(ctx context.Context, counters ...Counter) (Reservation, error) {
	var reservation Reservation
	for _, counter := range counters {
		row, err := l.incrementCounter(ctx, counter)
		if err != nil {
			return Reservation{}, errors.Join(err, l.Release(ctx, reservation))
		}
		reservation.counters = append(reservation.counters, counter)
		if counter.Rule.Kind == apperror.Locked && row.AttemptCount == counter.Rule.MaxCount {
			reservation.ExhaustedUntil = &row.ExpiresAt
		}
	}
	return reservation, nil
}

func (l *Limiter) incrementCounter(ctx context.Context, counter Counter) (counterRow, error) {
	db, now, key := l.DB.WithContext(ctx), l.Clock.Now(), l.computeKey(counter)
	var row counterRow
	result := db.Raw(incrementSQL, map[string]any{
		"key": key, "now": now, "expiresAt": now.Add(counter.Rule.Window),
		"restarts": counter.Rule.RestartsWindow, "maxCount": counter.Rule.MaxCount,
	}).Scan(&row)
	if result.Error != nil || result.RowsAffected == 1 {
		return row, result.Error
	}
	row.ExpiresAt = now // Stays if a concurrent Reset deleted the counter.
	if err := db.Raw("SELECT expires_at FROM attempt_counters WHERE key_digest = ?", key).Scan(&row).Error; err != nil {
		return row, err
	}
	if counter.Rule.Kind == apperror.Locked {
		return row, apperror.NewLocked(counter.Rule.ErrorCode, row.ExpiresAt)
	}
	return row, apperror.NewRateLimited(counter.Rule.ErrorCode, row.ExpiresAt)
}

// Release uncounts an attempt that succeeded or was never evaluated. It runs even after ctx has expired.
func (l *Limiter) Release(ctx context.Context, reservation Reservation) error {
	db := l.DB.WithContext(context.WithoutCancel(ctx))
	for _, counter := range reservation.counters {
		err := db.Exec("UPDATE attempt_counters SET attempt_count = greatest(attempt_count - 1, 0) WHERE key_digest = ?", l.computeKey(counter)).Error
		if err != nil {
			return err
		}
	}
	return nil
}

// Reset deletes counter.
func (l *Limiter) Reset(tx *gorm.DB, counter Counter) error {
	return tx.Exec("DELETE FROM attempt_counters WHERE key_digest = ?", l.computeKey(counter)).Error
}

// DeleteExpired deletes the counters whose window has ended.
func (l *Limiter) DeleteExpired(ctx context.Context) error {
	return l.DB.WithContext(ctx).Exec("DELETE FROM attempt_counters WHERE expires_at <= ?", l.Clock.Now()).Error
}

func (l *Limiter) computeKey(counter Counter) []byte {
	return l.Keys.ComputeDigest("attempt-counter", counter.Rule.Name, counter.Subject)
}
