package app

import (
	"bluebonnetbenefits.org/server/internal/report"
	"bluebonnetbenefits.org/server/internal/submission"
	"bluebonnetbenefits.org/server/internal/upload"
)

func (a *App) wireSubmissions() {
	dependencies := submission.Dependencies{
		DB: a.DB, Clock: a.Clock, Keys: a.Keys, Agency: a.Agency, Outbox: a.Outbox, Limiter: a.Limiter, Cases: a.Cases, Alerts: a.Alerts,
	}
	a.Uploads = upload.NewService(dependencies, a.Blobs)
	a.Reports = report.NewService(dependencies)

	a.Submissions = submission.Synchronizer{Agency: a.Agency, Stores: []submission.StateStore{a.Uploads, a.Reports}}

	a.Cases.AfterChange = append(a.Cases.AfterChange, upload.StoreWebUploads)
	a.Accounts.BeforeDelete = append(a.Accounts.BeforeDelete, a.Uploads.DetachUser, a.Reports.DetachUser)
}
