package app

import (
	"bluebonnetbenefits.org/server/internal/alert"
	"bluebonnetbenefits.org/server/internal/live"
)

func (a *App) wireAlerts() error {
	publisher := &live.Publisher{Outbox: a.Outbox, Redis: a.Redis, Namespace: a.Config.RedisNamespace}
	publisher.RegisterJobs()
	a.Alerts = &alert.Service{DB: a.DB, Clock: a.Clock, Outbox: a.Outbox, Live: publisher}
	return nil
}
