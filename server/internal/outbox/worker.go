package outbox

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"bluebonnetbenefits.org/server/internal/logging"
)

const (
	jobTaskType      = "job"
	periodicTaskType = "periodic"

	// Each queue has its own slots, so the tasks of one never wait for those of another.
	regularQueue  = ":jobs"
	urgentQueue   = ":urgent"
	pollQueue     = ":polls"
	periodicQueue = ":periodic"

	// minPoolSize gives each queue one slot and leaves two connections for the handlers.
	minPoolSize = 6
)

// WorkerOptions configures RunWorker.
type WorkerOptions struct {
	Redis     redis.UniversalClient
	Namespace string
	// DatabasePoolSize determines the number of slots.
	DatabasePoolSize int
}

// computeSlotCounts maps each queue to its concurrency. A running task holds one connection for its
// lock while its handler uses another, so the slots leave a quarter of the pool to the handlers.
func computeSlotCounts(poolSize int) map[string]int {
	slotCount, urgentSlotCount := poolSize*3/4, poolSize/6
	return map[string]int{pollQueue: 1, periodicQueue: 1, urgentQueue: urgentSlotCount, regularQueue: slotCount - urgentSlotCount - 2}
}

// RunWorker dispatches and runs jobs until ctx ends, then waits for the running ones.
func (o *Outbox) RunWorker(ctx context.Context, options WorkerOptions) error {
	if options.DatabasePoolSize < minPoolSize {
		return fmt.Errorf("DATABASE_POOL_SIZE is %d; the minimum for a worker is %d", options.DatabasePoolSize, minPoolSize)
	}
	var loops sync.WaitGroup
	defer loops.Wait()
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()

	for queue, slotCount := range computeSlotCounts(options.DatabasePoolSize) {
		server := asynq.NewServerFromRedisClient(options.Redis, asynq.Config{
			Concurrency: slotCount, Queues: map[string]int{options.Namespace + queue: 1}, TaskCheckInterval: pollInterval,
			Logger: logging.AsynqLogger{}, LogLevel: asynq.WarnLevel,
		})
		if err := server.Start(asynq.HandlerFunc(o.processTask)); err != nil {
			return fmt.Errorf("start asynq server: %w", err)
		}
		loops.Go(func() {
			<-ctx.Done()
			server.Shutdown()
		})
	}
	dispatcher := dispatcher{outbox: o, redis: options.Redis, namespace: options.Namespace}
	for queue, isUrgent := range map[string]bool{regularQueue: false, urgentQueue: true} {
		loops.Go(func() {
			repeatUntilDone(ctx, pollInterval, func() error { return dispatcher.dispatchDueJobs(ctx, queue, isUrgent) })
		})
	}
	for name, job := range o.periodicJobs {
		queue := periodicQueue
		if job.interval < time.Minute {
			queue = pollQueue
		}
		loops.Go(func() {
			repeatUntilDone(ctx, job.interval, func() error { return dispatcher.dispatchPeriodicJob(ctx, queue, name) })
		})
	}
	<-ctx.Done()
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
