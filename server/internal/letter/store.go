package letter

import (
	"encoding/json"
	"log/slog"
	"regexp"

	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/alert"
	"bluebonnetbenefits.org/server/internal/cases"
)

var letterIDPattern = regexp.MustCompile(`^[A-Za-z0-9_-]{1,128}$`)

// incomingLetter is a row of the recordset in replaceLettersSQL.
type incomingLetter struct {
	agency.Letter
	CaseNumber string `json:"caseNumber"`
}

// A record lists every letter of its case, so a letter that it omits has been withdrawn.
const replaceLettersSQL = `
	WITH incoming AS (
		SELECT * FROM jsonb_to_recordset(CAST(@letters AS jsonb))
		AS incoming (id text, "caseNumber" text, title text, "formNumber" text, "requestId" text, "sentAt" timestamptz)
	), withdrawn AS (
		DELETE FROM letters WHERE case_number IN @caseNumbers AND NOT EXISTS (
			SELECT FROM incoming WHERE incoming.id = letters.id AND "caseNumber" = case_number)
	)
	INSERT INTO letters (id, case_number, title, form_number, request_id, sent_at)
	SELECT id, "caseNumber", title, coalesce("formNumber", ''), coalesce("requestId", ''), "sentAt" FROM incoming
	ON CONFLICT (id) DO NOTHING
	RETURNING id, case_number, title, form_number`

// StoreLetters is a cases.Service AfterChange hook. For each new letter it schedules the PDF's download
// and, unless this is the case's first sync, alerts everyone who may see the case.
func (s *Service) StoreLetters(tx *gorm.DB, changes []cases.Change) error {
	newLetters, err := replaceLetters(tx, changes)
	if err != nil || len(newLetters) == 0 {
		return err
	}
	letterIDs := make([]string, len(newLetters))
	for index, letter := range newLetters {
		letterIDs[index] = letter.ID
	}
	if err := s.Alerts.CreateCaseAlerts(tx, buildDrafts(changes, newLetters)); err != nil {
		return err
	}
	return storePDFJob.Enqueue(s.Outbox, tx, letterIDs...)
}

// replaceLetters makes the stored letters match the records and returns the inserted ones.
func replaceLetters(tx *gorm.DB, changes []cases.Change) ([]Letter, error) {
	caseNumbers := make([]string, len(changes))
	incomingLetters := []incomingLetter{}
	for index, change := range changes {
		caseNumbers[index] = change.Current.CaseNumber
		for _, letter := range change.Record.Letters {
			if !letterIDPattern.MatchString(letter.ID) {
				slog.Warn("letter with a malformed id skipped")
				continue
			}
			incomingLetters = append(incomingLetters, incomingLetter{Letter: letter, CaseNumber: change.Current.CaseNumber})
		}
	}
	encodedLetters, err := json.Marshal(incomingLetters)
	if err != nil {
		return nil, err
	}
	var newLetters []Letter
	err = tx.Raw(replaceLettersSQL, map[string]any{"letters": string(encodedLetters), "caseNumbers": caseNumbers}).Scan(&newLetters).Error
	return newLetters, err
}

func buildDrafts(changes []cases.Change, newLetters []Letter) []alert.Draft {
	isFirstSync := make(map[string]bool, len(changes))
	for _, change := range changes {
		isFirstSync[change.Current.CaseNumber] = change.Previous == nil
	}
	var drafts []alert.Draft
	for _, letter := range newLetters {
		if !isFirstSync[letter.CaseNumber] {
			drafts = append(drafts, alert.Draft{
				Type: alert.NewLetter, DedupeKey: "letter:" + letter.ID, CaseNumber: letter.CaseNumber,
				Parameters: alert.Parameters{LetterID: letter.ID, LetterTitle: letter.Title, FormNumber: letter.FormNumber},
			})
		}
	}
	return drafts
}
