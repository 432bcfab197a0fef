package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"time"

	"bluebonnetbenefits.org/server/internal/httpapi"
	"bluebonnetbenefits.org/server/internal/outbox"
)

const shutdownTimeout = 20 * time.Second

// Serve serves the API on listener until ctx ends, then waits for running requests.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	server, err := httpapi.NewServer(&a.Services, a.Config.TrustedProxies)
	if err != nil {
		return err
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	slog.InfoContext(ctx, "listening", "address", listener.Addr().String())
	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
	}
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	return server.Shutdown(shutdownContext)
}

// ServeMetrics serves GET /metrics on METRICS_ADDRESS until ctx ends. Without that setting, it returns at once.
func (a *App) ServeMetrics(ctx context.Context) error {
	if a.Config.MetricsAddress == "" {
		return nil
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", a.Config.MetricsAddress)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	return a.Metrics.Serve(ctx, listener)
}

// RunWorker runs outbox and periodic jobs until ctx ends.
func (a *App) RunWorker(ctx context.Context) error {
	return a.Outbox.RunWorker(ctx, outbox.WorkerOptions{Redis: a.Redis, Namespace: a.Config.RedisNamespace, DatabasePoolSize: a.Config.DatabasePoolSize})
}
