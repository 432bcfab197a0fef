// Package metrics exposes the process's Prometheus metrics.
package metrics

import (
	"context"
	"net"
	"net/http"
	"strconv"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/outbox"
)

const readHeaderTimeout = 10 * time.Second

// Registry holds the metrics of one process.
type Registry struct {
	registry         *prometheus.Registry
	requestCounts    *prometheus.CounterVec
	requestDurations *prometheus.HistogramVec
}

// NewRegistry returns a Registry that reads db at each scrape.
func NewRegistry(db *gorm.DB, jobs *outbox.Outbox, clock clockwork.Clock) (*Registry, error) {
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	r := &Registry{
		registry: prometheus.NewRegistry(),
		requestCounts: prometheus.NewCounterVec(prometheus.CounterOpts{
			Name: "bluebonnet_http_requests_total", Help: "Finished requests.",
		}, []string{"method", "route", "status"}),
		requestDurations: prometheus.NewHistogramVec(prometheus.HistogramOpts{
			Name: "bluebonnet_http_request_duration_seconds", Help: "Time from the request header to the end of the handler.",
		}, []string{"method", "route"}),
	}
	r.registry.MustRegister(
		r.requestCounts, r.requestDurations, stateCollector{db: db, jobs: jobs, clock: clock},
		collectors.NewDBStatsCollector(pool, "bluebonnet"), collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
	)
	return r, nil
}

// RecordRequest counts a request. route must be a pattern, because a URL may hold a case number.
func (r *Registry) RecordRequest(method, route string, status int, duration time.Duration) {
	r.requestCounts.WithLabelValues(method, route, strconv.Itoa(status)).Inc()
	r.requestDurations.WithLabelValues(method, route).Observe(duration.Seconds())
}

// Handler serves GET /metrics.
func (r *Registry) Handler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(r.registry, promhttp.HandlerOpts{}))
	return mux
}

// Serve serves Handler on listener until ctx ends.
func (r *Registry) Serve(ctx context.Context, listener net.Listener) error {
	server := &http.Server{Handler: r.Handler(), ReadHeaderTimeout: readHeaderTimeout}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
		return server.Close()
	}
}
