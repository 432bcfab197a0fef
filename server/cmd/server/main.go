// Command server runs the Bluebonnet Benefits API, its worker and its operator commands.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/jonboulle/clockwork"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/app"
	"bluebonnetbenefits.org/server/internal/config"
	"bluebonnetbenefits.org/server/internal/database"
	"bluebonnetbenefits.org/server/internal/logging"
)

var errUsage = errors.New("usage: server serve | worker | migrate | import-offices FILE.csv")

func main() {
	logging.Configure(os.Stdout)
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one ends the process at once.
	context.AfterFunc(ctx, stop)
	err := runSubcommand(ctx, os.Args[1:])
	stop()
	if err != nil {
		reportFailure(os.Args[1:], err)
		os.Exit(1)
	}
}

// reportFailure logs the error of a service, and prints that of an operator's command as plain text.
func reportFailure(arguments []string, err error) {
	if len(arguments) > 0 && (arguments[0] == "serve" || arguments[0] == "worker") {
		slog.Error("process failed", "error", err)
		return
	}
	fmt.Fprintln(os.Stderr, err)
}

func runSubcommand(ctx context.Context, arguments []string) error {
	if len(arguments) == 0 {
		return errUsage
	}
	switch arguments[0] {
	case "serve":
		return runService(ctx, serveAPI)
	case "worker":
		return runService(ctx, func(ctx context.Context, application *app.App) error { return application.RunWorker(ctx) })
	case "migrate":
		return runWithDatabase(func(db *gorm.DB) error { return database.Migrate(ctx, db) })
	case "import-offices":
		return importOffices(ctx, arguments[1:])
	default:
		return errUsage
	}
}

func serveAPI(ctx context.Context, application *app.App) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", application.Config.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	return application.Serve(ctx, listener)
}

// runService calls run beside the metrics server, until ctx ends or either fails.
func runService(ctx context.Context, run func(context.Context, *app.App) error) error {
	settings, err := config.Load()
	if err != nil {
		return err
	}
	application, err := app.New(settings, clockwork.NewRealClock())
	if err != nil {
		return err
	}
	if err := application.VerifyDatabase(ctx); err != nil {
		return errors.Join(err, application.Close())
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return application.ServeMetrics(ctx) })
	group.Go(func() error { return run(ctx, application) })
	return errors.Join(group.Wait(), application.Close())
}

func runWithDatabase(run func(*gorm.DB) error) error {
	settings, err := config.LoadDatabase()
	if err != nil {
		return err
	}
	db, err := database.Open(settings)
	if err != nil {
		return err
	}
	return errors.Join(run(db), database.Close(db))
}
