package httpapi_test

import (
	"net/http"

	"bluebonnetbenefits.org/server/internal/testenv"
)

var letterAccessRows = map[string]accessRow{
	"listLetters": {expectForVerifiedLink(200), func(f accessFixture, caller *testenv.Client) testenv.Response {
		return caller.Get("/letters?caseNumber=" + f.caseNumber)
	}},
	"getLetter":      {expectForVerifiedLink(200), newLetterSender(http.MethodGet, "")},
	"getLetterPdf":   {expectForVerifiedLink(200), newLetterSender(http.MethodGet, "/pdf")},
	"markLetterRead": {expectForVerifiedLink(204), newLetterSender(http.MethodPost, "/read")},
}

func newLetterSender(method, pathSuffix string) func(accessFixture, *testenv.Client) testenv.Response {
	return func(f accessFixture, caller *testenv.Client) testenv.Response {
		letter := f.SendLetter(f.caseNumber, "Notice of case action")
		f.RefreshCases(f.caseNumber)
		return caller.SendJSON(method, "/letters/"+letter.ID+pathSuffix, nil)
	}
}
