package feed

import (
	"context"
	"errors"
	"log/slog"
	"slices"

	"golang.org/x/sync/errgroup"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/outbox"
)

const (
	maxConcurrentCaseBatches = 4
	caseBatchSize            = agency.MaxLookupSize / maxConcurrentCaseBatches
)

// These jobs retry, with backoff, what the feed could not store.
const (
	syncSubmissionJob      outbox.Kind[string]   = "feed.sync_submission"
	syncOpenSubmissionsJob outbox.Kind[struct{}] = "feed.sync_open_submissions"
)

func (f *Follower) registerRetryJobs() {
	syncSubmissionJob.RegisterHandler(f.Outbox, func(ctx context.Context, submissionID string) error {
		return f.SyncSubmissions(ctx, []string{submissionID})
	})
	syncOpenSubmissionsJob.RegisterHandler(f.Outbox, func(ctx context.Context, _ struct{}) error {
		return f.SyncOpenSubmissions(ctx)
	})
}

// refreshCases stores batches concurrently, because one transaction uses only one PostgreSQL process.
func (f *Follower) refreshCases(ctx context.Context, caseNumbers []string) error {
	var group errgroup.Group
	group.SetLimit(maxConcurrentCaseBatches)
	for batch := range slices.Chunk(caseNumbers, caseBatchSize) {
		group.Go(func() error {
			return syncInBatches(ctx, batch, caseBatchSize, f.Cases.RefreshCases, f.Cases.ScheduleRefresh)
		})
	}
	return group.Wait()
}

func (f *Follower) syncSubmissions(ctx context.Context, submissionIDs []string) error {
	return syncInBatches(ctx, submissionIDs, agency.MaxLookupSize, f.SyncSubmissions, func(ctx context.Context, submissionID string) error {
		return syncSubmissionJob.Enqueue(f.Outbox, f.DB.WithContext(ctx), submissionID)
	})
}

func (f *Follower) syncOpenSubmissions(ctx context.Context) error {
	err := f.SyncOpenSubmissions(ctx)
	if !isStoreFailure(ctx, err) {
		return err
	}
	slog.WarnContext(ctx, "open submissions not stored; retry scheduled", "error", err)
	return syncOpenSubmissionsJob.Enqueue(f.Outbox, f.DB.WithContext(ctx), struct{}{})
}

// syncInBatches bisects a batch that cannot be stored and passes each failing id to scheduleRetry,
// so that one record does not block the others. An agency outage is returned.
func syncInBatches(
	ctx context.Context, ids []string, batchSize int,
	syncBatch func(context.Context, []string) error, scheduleRetry func(context.Context, string) error,
) error {
	for batch := range slices.Chunk(ids, batchSize) {
		err := syncBatch(ctx, batch)
		if isStoreFailure(ctx, err) {
			if len(batch) > 1 {
				err = syncInBatches(ctx, batch, (len(batch)+1)/2, syncBatch, scheduleRetry)
			} else {
				slog.WarnContext(ctx, "agency record not stored; retry scheduled", "error", err)
				err = scheduleRetry(ctx, batch[0])
			}
		}
		if err != nil {
			return err
		}
	}
	return nil
}

func isStoreFailure(ctx context.Context, err error) bool {
	return err != nil && ctx.Err() == nil && !errors.Is(err, apperror.ErrAgencyUnavailable)
}
