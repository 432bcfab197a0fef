package app

import (
	"bluebonnetbenefits.org/server/internal/blob"
	"bluebonnetbenefits.org/server/internal/report"
	"bluebonnetbenefits.org/server/internal/submission"
	"bluebonnetbenefits.org/server/internal/upload"
)

func (a *App) wireSubmissions() error {
	blobs, err := blob.Open(a.Config.BlobURL, a.Keys)
	if err != nil {
		return err
	}
	dependencies := submission.Dependencies{
		DB: a.DB, Clock: a.Clock, Keys: a.Keys, Agency: a.Agency, Outbox: a.Outbox, Limiter: a.Limiter, Cases: a.Cases, Alerts: a.Alerts,
	}
	a.Uploads = upload.NewService(dependencies, blobs)
	a.Reports = report.NewService(dependencies)

	synchronizer := submission.Synchronizer{Agency: a.Agency, Stores: []submission.StateStore{a.Uploads, a.Reports}}
	a.SyncSubmissions, a.SyncOpenSubmissions = synchronizer.SyncSubmissions, synchronizer.SyncOpenSubmissions
	a.Cases.AfterChange = append(a.Cases.AfterChange, upload.StoreWebUploads)
	a.Accounts.BeforeDelete = append(a.Accounts.BeforeDelete, a.Uploads.DetachUser, a.Reports.DetachUser)
	return nil
}
