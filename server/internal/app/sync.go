package app

import "bluebonnetbenefits.org/server/internal/feed"

func (a *App) wireSync() {
	follower := &feed.Follower{
		DB: a.DB, Clock: a.Clock, Agency: a.Agency, Outbox: a.Outbox, Cases: a.Cases,
		SyncSubmissions: a.Submissions.SyncSubmissions, SyncOpenSubmissions: a.Submissions.SyncOpenSubmissions,
	}
	follower.RegisterJobs()
}
