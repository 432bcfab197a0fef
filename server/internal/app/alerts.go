package app

import (
	"bluebonnetbenefits.org/server/internal/alert"
	"bluebonnetbenefits.org/server/internal/jsonclient"
	"bluebonnetbenefits.org/server/internal/live"
	"bluebonnetbenefits.org/server/internal/notification"
	"bluebonnetbenefits.org/server/internal/paperless"
)

func (a *App) wireAlerts() {
	publisher := &live.Publisher{Outbox: a.Outbox, Redis: a.Redis, Namespace: a.Config.RedisNamespace}
	a.LiveHub = live.NewHub(a.Redis, a.Config.RedisNamespace, a.Sessions, a.Clock)
	a.closers = append(a.closers, a.LiveHub.Close)

	a.Alerts = &alert.Service{DB: a.DB, Clock: a.Clock, Outbox: a.Outbox, Live: publisher, Notifications: a.Notifications}
	if a.Config.PushGatewayURL != "" {
		a.Alerts.Push = notification.PushGateway{Client: jsonclient.New(a.Config.PushGatewayURL, a.Config.PushGatewayToken)}
	}
	a.Paperless = &paperless.Service{DB: a.DB, Outbox: a.Outbox, Agency: a.Agency, Alerts: a.Alerts}

	a.Cases.AfterChange = append(a.Cases.AfterChange, a.Alerts.PublishCaseChanges)
	a.Cases.AfterAccessGained = append(a.Cases.AfterAccessGained, a.Paperless.ApplyToGainedLinks, a.Alerts.RefreshLinkedUsers)
	a.Cases.AfterAccessLost = append(a.Cases.AfterAccessLost, a.Paperless.RestoreForLostLinks, a.Alerts.DeleteCaseAlerts, a.Alerts.RefreshLinkedUsers)
	a.Accounts.AfterContactChange = append(a.Accounts.AfterContactChange, a.Paperless.DisableIfUnreachable)
	a.Alerts.AfterPreferenceChange = a.Paperless.DisableIfUnreachable
	a.Alerts.AfterLetterNoticeRejected = a.Paperless.DisableWithNotice

	publisher.RegisterJobs()
	a.Alerts.RegisterJobs()
	a.Paperless.RegisterJobs()
}
