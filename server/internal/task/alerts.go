package task

import (
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/alert"
	"bluebonnetbenefits.org/server/internal/cases"
)

// BuildDraft returns the request's alert, without a user.
func (r DocumentRequest) BuildDraft(program, dedupeKey string) alert.Draft {
	return alert.Draft{
		Type: alert.DocumentNeeded, DedupeKey: dedupeKey, CaseNumber: r.CaseNumber,
		Parameters: alert.Parameters{Program: program, DocType: r.DocType, RequestID: r.ID, DueDate: &r.DueDate},
	}
}

// BuildDraft returns the interview's alert, without a user.
func (i Interview) BuildDraft(program, dedupeKey string) alert.Draft {
	return alert.Draft{
		Type: alert.Interview, DedupeKey: dedupeKey, CaseNumber: i.CaseNumber,
		Parameters: alert.Parameters{Program: program, InterviewAt: &i.StartsAt},
	}
}

// CreateCaseAlerts creates each of drafts for every user who is verified on its case.
func (s *Service) CreateCaseAlerts(tx *gorm.DB, drafts []alert.Draft) error {
	if len(drafts) == 0 {
		return nil
	}
	var caseNumbers []string
	draftsByCase := map[string][]alert.Draft{}
	for _, draft := range drafts {
		if draftsByCase[draft.CaseNumber] == nil {
			caseNumbers = append(caseNumbers, draft.CaseNumber)
		}
		draftsByCase[draft.CaseNumber] = append(draftsByCase[draft.CaseNumber], draft)
	}
	links, err := cases.FindVerifiedLinks(tx, caseNumbers)
	if err != nil {
		return err
	}
	var userDrafts []alert.Draft
	for _, link := range links {
		for _, draft := range draftsByCase[link.CaseNumber] {
			draft.UserID = link.UserID
			userDrafts = append(userDrafts, draft)
		}
	}
	return s.Alerts.CreateAlerts(tx, userDrafts)
}
