package task

import "bluebonnetbenefits.org/server/internal/alert"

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
