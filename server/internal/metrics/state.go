package metrics

import (
	"context"
	"log/slog"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/outbox"
)

const queryTimeout = 3 * time.Second

var (
	databaseUp     = prometheus.NewDesc("bluebonnet_database_up", "1 if this scrape could read PostgreSQL, otherwise 0.", nil, nil)
	outboxJobs     = prometheus.NewDesc("bluebonnet_outbox_jobs", "Jobs that are due or await a retry.", nil, nil)
	outboxFailures = prometheus.NewDesc("bluebonnet_outbox_failed_jobs", "Jobs that await a retry.", nil, nil)
	outboxAge      = prometheus.NewDesc("bluebonnet_outbox_age_seconds", "Age of the oldest job that is due or awaits a retry.", nil, nil)
	syncLag        = prometheus.NewDesc("bluebonnet_sync_lag_seconds", "Time since the agency feed was last read to its end.", nil, nil)
)

// stateCollector reports the state that all processes share in PostgreSQL.
type stateCollector struct {
	db    *gorm.DB
	jobs  *outbox.Outbox
	clock clockwork.Clock
}

func (stateCollector) Describe(descriptions chan<- *prometheus.Desc) {
	for _, description := range []*prometheus.Desc{databaseUp, outboxJobs, outboxFailures, outboxAge, syncLag} {
		descriptions <- description
	}
}

func (c stateCollector) Collect(metrics chan<- prometheus.Metric) {
	ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
	defer cancel()
	values, err := c.readValues(ctx)
	if err != nil {
		slog.WarnContext(ctx, "metrics query failed", "error", err)
		values = map[*prometheus.Desc]float64{databaseUp: 0}
	}
	for description, value := range values {
		metrics <- prometheus.MustNewConstMetric(description, prometheus.GaugeValue, value)
	}
}

func (c stateCollector) readValues(ctx context.Context) (map[*prometheus.Desc]float64, error) {
	backlog, err := c.jobs.MeasureBacklog(ctx)
	if err != nil {
		return nil, err
	}
	var caughtUpAt time.Time
	if err := c.db.WithContext(ctx).Raw("SELECT caught_up_at FROM feed_state").Scan(&caughtUpAt).Error; err != nil {
		return nil, err
	}
	return map[*prometheus.Desc]float64{
		databaseUp: 1, outboxJobs: float64(backlog.JobCount), outboxFailures: float64(backlog.FailedJobCount),
		outboxAge: backlog.Age.Seconds(), syncLag: c.clock.Since(caughtUpAt).Seconds(),
	}, nil
}
