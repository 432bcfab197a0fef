package outbox

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	pollInterval      = 100 * time.Millisecond
	failedPollDelay   = time.Second
	dispatchBatchSize = 200
	// maxPendingTaskCount pauses dispatch to a queue, so that a backlog stays in PostgreSQL.
	maxPendingTaskCount = 1000
	// periodicUniqueTTL limits the backlog of a slow periodic job, and how long a killed worker can delay it.
	periodicUniqueTTL = 10 * time.Second
)

// dispatcher puts job ids and the names of periodic jobs into asynq queues.
type dispatcher struct {
	outbox    *Outbox
	redis     redis.UniversalClient
	namespace string
}

func (d dispatcher) dispatchDueJobs(ctx context.Context, queue string, isUrgent bool) error {
	for {
		if isFull, err := d.isQueueFull(queue); err != nil || isFull {
			return err
		}
		jobIDs, err := d.outbox.claimDueJobs(ctx, isUrgent, dispatchBatchSize)
		if err != nil {
			return err
		}
		// A client registers a queue only once, and isQueueFull needs that registration after Redis has lost its data.
		client := asynq.NewClientFromRedisClient(d.redis)
		for _, jobID := range jobIDs {
			task := asynq.NewTask(jobTaskType, []byte(jobID.String()))
			if _, err := client.EnqueueContext(ctx, task, asynq.Queue(d.namespace+queue), asynq.MaxRetry(0)); err != nil {
				return err
			}
		}
		if len(jobIDs) < dispatchBatchSize {
			return nil
		}
	}
}

// isQueueFull looks for the pending task at position maxPendingTaskCount.
func (d dispatcher) isQueueFull(queue string) (bool, error) {
	tasks, err := asynq.NewInspectorFromRedisClient(d.redis).ListPendingTasks(d.namespace+queue, asynq.PageSize(1), asynq.Page(maxPendingTaskCount))
	if errors.Is(err, asynq.ErrQueueNotFound) {
		return false, nil
	}
	return len(tasks) > 0, err
}

func (d dispatcher) dispatchPeriodicJob(ctx context.Context, queue, name string) error {
	task := asynq.NewTask(periodicTaskType, []byte(name), asynq.Queue(d.namespace+queue), asynq.MaxRetry(0), asynq.Unique(periodicUniqueTTL))
	_, err := asynq.NewClientFromRedisClient(d.redis).EnqueueContext(ctx, task)
	if errors.Is(err, asynq.ErrDuplicateTask) {
		return nil
	}
	return err
}

func repeatUntilDone(ctx context.Context, interval time.Duration, dispatch func() error) {
	for ctx.Err() == nil {
		delay := interval
		if err := dispatch(); err != nil && ctx.Err() == nil {
			slog.WarnContext(ctx, "dispatch failed", "error", err)
			delay = failedPollDelay
		}
		select {
		case <-ctx.Done():
		case <-time.After(delay):
		}
	}
}
