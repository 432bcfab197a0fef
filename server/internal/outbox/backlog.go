package outbox

import (
	"context"
	"time"
)

// Backlog describes the jobs that are due or have failed. It excludes those scheduled for later.
type Backlog struct {
	JobCount       int
	FailedJobCount int
	// Age is how long the oldest has been due or, if it has failed, stored. It is 0 without jobs.
	Age time.Duration
}

// MeasureBacklog returns the current Backlog.
func (o *Outbox) MeasureBacklog(ctx context.Context) (Backlog, error) {
	var backlog Backlog
	var oldestAt time.Time
	now := o.clock.Now()
	err := o.db.WithContext(ctx).Raw(`
		SELECT count(*), count(*) FILTER (WHERE attempt_count > 0),
			coalesce(min(CASE WHEN attempt_count > 0 THEN created_at ELSE run_at END), ?)
		FROM outbox_jobs WHERE run_at <= ? OR attempt_count > 0`, now, now).Row().Scan(&backlog.JobCount, &backlog.FailedJobCount, &oldestAt)
	backlog.Age = now.Sub(oldestAt).Truncate(time.Millisecond)
	return backlog, err
}
