package app

import (
	"time"

	"bluebonnetbenefits.org/server/internal/account"
	"bluebonnetbenefits.org/server/internal/jsonclient"
	"bluebonnetbenefits.org/server/internal/notification"
	"bluebonnetbenefits.org/server/internal/session"
	"bluebonnetbenefits.org/server/internal/verification"
)

const cleanupInterval = time.Hour

func (a *App) wireAccounts() error {
	mailer, err := notification.NewMailer(a.Config.SMTPURL, a.Config.MailFrom)
	if err != nil {
		return err
	}
	passwords, err := account.NewPasswordHasher(a.Keys, a.Config.BcryptCost)
	if err != nil {
		return err
	}
	a.Notifications = &notification.Service{
		Outbox: a.Outbox, Clock: a.Clock, Mailer: mailer, SMSGateway: jsonclient.New(a.Config.SMSGatewayURL, a.Config.SMSGatewayToken),
	}
	codes := &verification.Service{
		DB: a.DB, Clock: a.Clock, Keys: a.Keys, Limiter: a.Limiter, Notifications: a.Notifications,
		SendsPerIPHour: a.Config.CodeSendsPerIPHour, SendsPerHour: a.Config.CodeSendsPerHour,
	}
	a.Sessions = session.NewService(a.DB, a.Clock, a.Keys)
	a.Accounts = &account.Service{
		DB: a.DB, Clock: a.Clock, Keys: a.Keys, Limiter: a.Limiter, Outbox: a.Outbox, Sessions: a.Sessions, Codes: codes,
		Notifications: a.Notifications, Passwords: passwords, FailedLoginsPerIPHour: a.Config.FailedLoginsPerIPHour,
	}

	a.Notifications.RegisterJobs()
	a.Accounts.RegisterJobs()
	a.Outbox.RegisterPeriodicJob("cleanup.devices", cleanupInterval, a.Accounts.DeleteExpiredDeviceCredentials)
	a.Outbox.RegisterPeriodicJob("cleanup.sessions", cleanupInterval, a.Sessions.DeleteExpired)
	a.Outbox.RegisterPeriodicJob("cleanup.codes", cleanupInterval, codes.DeleteExpired)
	a.Outbox.RegisterPeriodicJob("cleanup.counters", cleanupInterval, a.Limiter.DeleteExpired)
	return nil
}
