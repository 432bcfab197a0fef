// Package app constructs, starts and stops the server.
package app

import (
	"errors"
	"fmt"
	"slices"

	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/blob"
	"bluebonnetbenefits.org/server/internal/config"
	"bluebonnetbenefits.org/server/internal/database"
	"bluebonnetbenefits.org/server/internal/httpapi"
	"bluebonnetbenefits.org/server/internal/metrics"
	"bluebonnetbenefits.org/server/internal/notification"
	"bluebonnetbenefits.org/server/internal/office"
	"bluebonnetbenefits.org/server/internal/outbox"
	"bluebonnetbenefits.org/server/internal/ratelimit"
	"bluebonnetbenefits.org/server/internal/secret"
	"bluebonnetbenefits.org/server/internal/submission"
)

// App holds every service. serve and worker construct the same App.
type App struct {
	httpapi.Services
	Config        config.Config
	Keys          secret.Keyring
	Redis         *redis.Client
	Outbox        *outbox.Outbox
	Limiter       *ratelimit.Limiter
	Agency        *agency.Client
	Blobs         *blob.Store
	Notifications *notification.Service
	Submissions   submission.Synchronizer

	closers []func() error
}

// New connects to PostgreSQL and constructs the services.
func New(settings config.Config, clock clockwork.Clock) (*App, error) {
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return nil, errors.New("REDIS_URL must be a redis://, rediss:// or unix:// URL")
	}
	db, err := database.Open(settings.Database)
	if err != nil {
		return nil, err
	}
	keys := secret.NewKeyring(settings.SecretKey)
	app := &App{
		Services: httpapi.Services{DB: db, Clock: clock},
		Config:   settings,
		Keys:     keys,
		Redis:    redis.NewClient(redisOptions),
		Outbox:   outbox.New(db, clock, keys),
		Limiter:  &ratelimit.Limiter{DB: db, Clock: clock, Keys: keys},
		Agency:   agency.NewClient(settings.AgencyURL, settings.AgencyToken),
	}
	app.closers = []func() error{func() error { return database.Close(db) }, app.Redis.Close}

	if err := app.wireServices(); err != nil {
		return nil, errors.Join(fmt.Errorf("construct services: %w", err), app.Close())
	}
	return app, nil
}

// wireServices runs steps that each may use the services of the steps before it.
func (a *App) wireServices() (err error) {
	if a.Blobs, err = blob.Open(a.Config.BlobURL, a.Keys); err != nil {
		return err
	}
	if err := a.wireAccounts(); err != nil {
		return err
	}
	a.wireCases()
	a.wireAlerts()
	a.wireSubmissions()
	a.wireLetters()
	a.wireTasks()
	a.wireSync()
	a.Offices = &office.Service{DB: a.DB}
	return a.wireOperations()
}

func (a *App) wireOperations() (err error) {
	if a.Metrics, err = metrics.NewRegistry(a.DB, a.Outbox, a.Clock); err != nil {
		return err
	}
	// A user is waiting for each of these: a code, a username or an update of the open app.
	return a.Outbox.SetUrgentKinds("notification.send", "account.send_reset_code", "account.send_usernames", "live.publish")
}

// Close releases the App's resources in reverse order of creation.
func (a *App) Close() error {
	var err error
	for _, closeResource := range slices.Backward(a.closers) {
		err = errors.Join(err, closeResource())
	}
	return err
}
