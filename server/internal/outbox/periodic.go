package outbox

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
)

type periodicJob struct {
	interval time.Duration
	run      func(context.Context) error
}

// RegisterPeriodicJob makes each worker request run at startup and then every interval.
// Runs never overlap, but several workers make them more frequent, so run must be idempotent.
// A job with an interval under a minute never waits for one with a longer interval.
func (o *Outbox) RegisterPeriodicJob(name string, interval time.Duration, run func(context.Context) error) {
	o.periodicJobs[name] = periodicJob{interval: interval, run: run}
}

// RunPeriodicJob runs the named job unless it is already running on any worker.
func (o *Outbox) RunPeriodicJob(ctx context.Context, name string) error {
	job, ok := o.periodicJobs[name]
	if !ok {
		return fmt.Errorf("no periodic job named %q", name)
	}
	return o.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var isLocked bool
		if err := tx.Raw("SELECT pg_try_advisory_xact_lock(hashtextextended(?, 0))", name).Scan(&isLocked).Error; err != nil || !isLocked {
			return err
		}
		return job.run(ctx)
	})
}
