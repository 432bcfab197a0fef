package app

import "bluebonnetbenefits.org/server/internal/letter"

func (a *App) wireLetters() {
	a.Letters = &letter.Service{DB: a.DB, Clock: a.Clock, Agency: a.Agency, Blobs: a.Blobs, Outbox: a.Outbox, Cases: a.Cases, Alerts: a.Alerts}

	a.Cases.AfterChange = append(a.Cases.AfterChange, a.Letters.StoreLetters)
	a.Letters.RegisterJobs()
	a.Outbox.RegisterPeriodicJob("cleanup.letter_pdfs", cleanupInterval, a.Letters.DeleteOrphanedPDFs)
}
