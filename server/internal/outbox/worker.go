package outbox

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	jobTaskType      = "job"
	periodicTaskType = "periodic"

	pollInterval      = 100 * time.Millisecond
	failedPollDelay   = time.Second
	dispatchBatchSize = 200
	// periodicUniqueTTL limits the backlog of a slow periodic job, and how long a killed worker can delay it.
	periodicUniqueTTL = 10 * time.Second
)

// WorkerOptions configures RunWorker.
type WorkerOptions struct {
	Redis     redis.UniversalClient
	Namespace string
	// DatabasePoolSize bounds concurrency: a running job holds one connection and its handler uses another.
	DatabasePoolSize int
}

// RunWorker dispatches and runs jobs until ctx ends, then waits for the running ones.
func (o *Outbox) RunWorker(ctx context.Context, options WorkerOptions) error {
	jobQueue, periodicQueue := options.Namespace+":jobs", options.Namespace+":periodic"
	server := asynq.NewServerFromRedisClient(options.Redis, asynq.Config{
		Concurrency:       max(1, (options.DatabasePoolSize-1)/2),
		Queues:            map[string]int{jobQueue: 1, periodicQueue: 1},
		TaskCheckInterval: pollInterval,
		LogLevel:          asynq.WarnLevel,
	})
	if err := server.Start(asynq.HandlerFunc(o.processTask)); err != nil {
		return fmt.Errorf("start asynq server: %w", err)
	}
	defer server.Shutdown()

	client := asynq.NewClientFromRedisClient(options.Redis)
	var loops sync.WaitGroup
	loops.Go(func() {
		repeatUntilDone(ctx, pollInterval, func() error { return o.dispatchDueJobs(ctx, client, jobQueue) })
	})
	for name, job := range o.periodicJobs {
		loops.Go(func() {
			repeatUntilDone(ctx, job.interval, func() error { return dispatchPeriodicJob(ctx, client, periodicQueue, name) })
		})
	}
	loops.Wait()
	return nil
}

// processTask always returns nil: retries are scheduled in PostgreSQL, and asynq would store the error in Redis.
func (o *Outbox) processTask(ctx context.Context, task *asynq.Task) error {
	if err := o.runTask(ctx, task); err != nil {
		slog.ErrorContext(ctx, "task failed", "type", task.Type(), "id", string(task.Payload()), "error", err)
	}
	return nil
}

func (o *Outbox) runTask(ctx context.Context, task *asynq.Task) error {
	if task.Type() == periodicTaskType {
		return o.RunPeriodicJob(ctx, string(task.Payload()))
	}
	jobID, err := uuid.ParseBytes(task.Payload())
	if err != nil {
		return err
	}
	return o.RunJob(ctx, jobID)
}

func (o *Outbox) dispatchDueJobs(ctx context.Context, client *asynq.Client, queue string) error {
	for {
		jobIDs, err := o.ClaimDueJobs(ctx, dispatchBatchSize)
		if err != nil {
			return err
		}
		for _, jobID := range jobIDs {
			task := asynq.NewTask(jobTaskType, []byte(jobID.String()))
			if _, err := client.EnqueueContext(ctx, task, asynq.Queue(queue), asynq.MaxRetry(0)); err != nil {
				return err
			}
		}
		if len(jobIDs) < dispatchBatchSize {
			return nil
		}
	}
}

func dispatchPeriodicJob(ctx context.Context, client *asynq.Client, queue, name string) error {
	task := asynq.NewTask(periodicTaskType, []byte(name))
	_, err := client.EnqueueContext(ctx, task, asynq.Queue(queue), asynq.MaxRetry(0), asynq.Unique(periodicUniqueTTL))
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
