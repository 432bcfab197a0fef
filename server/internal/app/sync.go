package app

import "bluebonnetbenefits.org/server/internal/feed"

func (a *App) wireSync() error {
	follower := &feed.Follower{
		DB: a.DB, Clock: a.Clock, Agency: a.Agency, Outbox: a.Outbox, Cases: a.Cases,
		SyncSubmissions: a.SyncSubmissions, SyncOpenSubmissions: a.SyncOpenSubmissions,
	}
	follower.RegisterJobs()
	return nil
}
