// Package outbox stores side effects in the transaction of their cause and runs them on asynq.
//
// PostgreSQL holds the jobs and their retry state. Redis carries job ids only, so losing it loses nothing.
package outbox

import (
	"context"
	"crypto/cipher"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bluebonnetbenefits.org/server/internal/database"
	"bluebonnetbenefits.org/server/internal/secret"
)

const (
	jobTimeout       = 2 * time.Minute
	maxRetryDelay    = 5 * time.Minute
	maxRetryExponent = 10
	insertBatchSize  = 1000
	// redispatchDelay is how long a dispatched job may stay unfinished before it is dispatched again.
	redispatchDelay = 30 * time.Second
)

// Kind names a job whose payload has type T. Stored jobs depend on the name and on T's JSON form.
type Kind[T any] string

type outboxJob struct {
	ID            uuid.UUID
	Kind          string
	SealedPayload []byte
	IsUrgent      bool
	AttemptCount  int
	RunAt         time.Time
	DispatchAt    time.Time
	CreatedAt     time.Time
}

// Outbox stores and runs jobs.
type Outbox struct {
	db           *gorm.DB
	clock        clockwork.Clock
	cipher       cipher.AEAD
	handlers     map[string]func(context.Context, []byte) error
	periodicJobs map[string]periodicJob
	urgentKinds  []string
}

// New returns an Outbox without handlers.
func New(db *gorm.DB, clock clockwork.Clock, keys secret.Keyring) *Outbox {
	return &Outbox{
		db: db, clock: clock, cipher: keys.NewCipher("outbox"),
		handlers:     map[string]func(context.Context, []byte) error{},
		periodicJobs: map[string]periodicJob{},
	}
}

// RegisterHandler sets the handler of kind. A job runs at least once, so handle must be
// idempotent. An error, which is logged, retries the job with backoff and without limit.
func (kind Kind[T]) RegisterHandler(outbox *Outbox, handle func(context.Context, T) error) {
	outbox.handlers[string(kind)] = func(ctx context.Context, encodedPayload []byte) error {
		var payload T
		if err := json.Unmarshal(encodedPayload, &payload); err != nil {
			return fmt.Errorf("decode payload: %w", err)
		}
		return handle(ctx, payload)
	}
}

// SetUrgentKinds names the kinds whose jobs have their own slots, and so never wait for a backlog of other jobs.
func (o *Outbox) SetUrgentKinds(kinds ...string) error {
	for _, kind := range kinds {
		if o.handlers[kind] == nil {
			return fmt.Errorf("no handler for urgent kind %q", kind)
		}
	}
	o.urgentKinds = kinds
	return nil
}

// Enqueue stores one job per payload in tx.
func (kind Kind[T]) Enqueue(outbox *Outbox, tx *gorm.DB, payloads ...T) error {
	return kind.EnqueueAt(outbox, tx, outbox.clock.Now(), payloads...)
}

// EnqueueAt is Enqueue for jobs that must not run before runAt.
func (kind Kind[T]) EnqueueAt(outbox *Outbox, tx *gorm.DB, runAt time.Time, payloads ...T) error {
	if len(payloads) == 0 {
		return nil
	}
	jobs := make([]outboxJob, len(payloads))
	for index, payload := range payloads {
		encodedPayload, err := json.Marshal(payload)
		if err != nil {
			return fmt.Errorf("encode %s payload: %w", kind, err)
		}
		jobs[index] = outboxJob{
			ID: database.NewID(), Kind: string(kind), RunAt: runAt, DispatchAt: runAt, CreatedAt: outbox.clock.Now(),
			SealedPayload: outbox.cipher.Seal(nil, nil, encodedPayload, nil), IsUrgent: slices.Contains(outbox.urgentKinds, string(kind)),
		}
	}
	return tx.CreateInBatches(jobs, insertBatchSize).Error
}

// RunDueJobs runs jobs one at a time, without Redis, until none is due.
func (o *Outbox) RunDueJobs(ctx context.Context) error {
	for {
		urgentJobIDs, urgentErr := o.claimDueJobs(ctx, true, dispatchBatchSize)
		regularJobIDs, regularErr := o.claimDueJobs(ctx, false, dispatchBatchSize)
		jobIDs := slices.Concat(urgentJobIDs, regularJobIDs)
		if err := errors.Join(urgentErr, regularErr); err != nil || len(jobIDs) == 0 {
			return err
		}
		for _, jobID := range jobIDs {
			if err := o.RunJob(ctx, jobID); err != nil {
				return err
			}
		}
	}
}

// claimDueJobs returns up to limit job ids to dispatch, and postpones their next dispatch.
func (o *Outbox) claimDueJobs(ctx context.Context, isUrgent bool, limit int) ([]uuid.UUID, error) {
	now := o.clock.Now()
	var jobIDs []uuid.UUID
	err := o.db.WithContext(ctx).Raw(`
		WITH due AS (
			SELECT id FROM outbox_jobs WHERE is_urgent = ? AND dispatch_at <= ? ORDER BY dispatch_at, id LIMIT ? FOR UPDATE SKIP LOCKED
		), claimed AS (
			UPDATE outbox_jobs SET dispatch_at = ? WHERE id IN (SELECT id FROM due) RETURNING id
		)
		SELECT id FROM claimed ORDER BY id`, isUrgent, now, limit, now.Add(redispatchDelay)).Scan(&jobIDs).Error
	return jobIDs, err
}

// RunJob runs a job under its row lock, then deletes it or schedules its retry.
// It does nothing when the job is finished, running elsewhere or not due.
func (o *Outbox) RunJob(ctx context.Context, jobID uuid.UUID) error {
	return o.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var job outboxJob
		result := tx.Clauses(clause.Locking{Strength: "UPDATE", Options: "SKIP LOCKED"}).
			Where("id = ? AND run_at <= ?", jobID, o.clock.Now()).Find(&job)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		err := o.callHandler(ctx, job)
		if err == nil {
			return tx.Delete(&job).Error
		}
		slog.WarnContext(ctx, "job failed", "kind", job.Kind, "jobId", job.ID, "attemptCount", job.AttemptCount+1, "error", err)
		retryAt := o.clock.Now().Add(min(time.Second<<min(job.AttemptCount, maxRetryExponent), maxRetryDelay))
		return tx.Model(&job).Updates(map[string]any{"attempt_count": job.AttemptCount + 1, "run_at": retryAt, "dispatch_at": retryAt}).Error
	})
}

// callHandler returns a panic as an error, so that the job is retried with backoff.
func (o *Outbox) callHandler(ctx context.Context, job outboxJob) (err error) {
	defer func() {
		if cause := recover(); cause != nil {
			err = fmt.Errorf("handler panicked: %v\n%s", cause, debug.Stack())
		}
	}()
	handle, ok := o.handlers[job.Kind]
	if !ok {
		return fmt.Errorf("no handler for kind %q", job.Kind)
	}
	payload, err := o.cipher.Open(nil, nil, job.SealedPayload, nil)
	if err != nil {
		return fmt.Errorf("decrypt payload with SECRET_KEY: %w", err)
	}
	ctx, cancel := context.WithTimeout(ctx, jobTimeout)
	defer cancel()
	return handle(ctx, payload)
}
