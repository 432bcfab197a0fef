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
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/app"
	"bluebonnetbenefits.org/server/internal/config"
	"bluebonnetbenefits.org/server/internal/database"
)

var errUsage = errors.New("usage: server serve | worker | migrate | import-offices FILE.csv")

func main() {
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stdout, nil)))
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runSubcommand(ctx, os.Args[1:])
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runSubcommand(ctx context.Context, arguments []string) error {
	if len(arguments) == 0 {
		return errUsage
	}
	switch arguments[0] {
	case "serve":
		return runWithApp(func(application *app.App) error { return serveAPI(ctx, application) })
	case "worker":
		return runWithApp(func(application *app.App) error { return application.RunWorker(ctx) })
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

func runWithApp(run func(*app.App) error) error {
	settings, err := config.Load()
	if err != nil {
		return err
	}
	application, err := app.New(settings, clockwork.NewRealClock())
	if err != nil {
		return err
	}
	return errors.Join(run(application), application.Close())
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
