package testenv

import (
	"net/http"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/feed"
)

// PollFeed runs the agency feed once, then the resulting jobs.
func (e *Env) PollFeed() {
	e.T.Helper()
	e.RunPeriodicJob(feed.JobName)
}

// SendLetter makes the agency send a letter. The server learns of it from PollFeed or RefreshCases.
func (e *Env) SendLetter(caseNumber, title string) agency.Letter {
	e.T.Helper()
	return Decode[agency.Letter](e.CallStandin(http.MethodPost, "/dev/cases/"+caseNumber+"/letters", JSON{"title": title}), http.StatusCreated)
}
