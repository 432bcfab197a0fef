package app

import (
	"bluebonnetbenefits.org/server/internal/cases"
	"bluebonnetbenefits.org/server/internal/identity"
)

func (a *App) wireCases() {
	a.Cases = &cases.Service{DB: a.DB, Clock: a.Clock, Agency: a.Agency, Limiter: a.Limiter, Outbox: a.Outbox}
	a.Identity = &identity.Service{DB: a.DB, Clock: a.Clock, Agency: a.Agency, Limiter: a.Limiter, Accounts: a.Accounts, Cases: a.Cases}

	a.Accounts.LockBeforeDelete = append(a.Accounts.LockBeforeDelete, cases.LockLinkedCases)
	a.Accounts.BeforeDelete = append(a.Accounts.BeforeDelete, a.Cases.UnlinkAllCases)
	a.Cases.RegisterJobs()
	a.Outbox.RegisterPeriodicJob("cleanup.challenges", cleanupInterval, a.Identity.DeleteExpired)
}
