package task

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"

	"bluebonnetbenefits.org/server/internal/calendar"
	"bluebonnetbenefits.org/server/internal/cases"
)

// The types of Task.
const (
	DocumentType  = "document"
	InterviewType = "interview"
	RenewalType   = "renewal"
)

// The states of Task. A document task that is not open has the status of its upload.
const (
	OpenState = "open"
	SentState = "sent"
)

// Task is one deadline of a verified case. Request and Interview are set for their type only.
type Task struct {
	ID        string
	Type      string
	DueDate   calendar.Date
	State     string
	Link      cases.LinkedCase
	Request   *DocumentRequest
	Interview *Interview
}

// List is every task of a user, earliest first.
type List struct {
	cases.Freshness
	Tasks []Task
}

// ListTasks returns the tasks of the cases on which userID is verified.
func (s *Service) ListTasks(ctx context.Context, userID uuid.UUID) (List, error) {
	overview, err := s.Cases.GetOverview(ctx, userID)
	if err != nil {
		return List{}, err
	}
	links := slices.DeleteFunc(overview.Links, func(link cases.LinkedCase) bool { return link.Case == nil })
	caseNumbers := make([]string, len(links))
	for index, link := range links {
		caseNumbers[index] = link.CaseNumber
	}
	deadlinesByCase, err := FindDeadlines(s.DB.WithContext(ctx), caseNumbers)
	if err != nil {
		return List{}, err
	}
	var tasks []Task
	for _, link := range links {
		tasks = append(tasks, buildTasks(link, deadlinesByCase[link.CaseNumber], overview.Today)...)
	}
	slices.SortFunc(tasks, func(left, right Task) int {
		return cmp.Or(cmp.Compare(left.DueDate, right.DueDate), cmp.Compare(left.ID, right.ID))
	})
	return List{Freshness: overview.Freshness, Tasks: tasks}, nil
}

func buildTasks(link cases.LinkedCase, deadlines Deadlines, today calendar.Date) []Task {
	var tasks []Task
	for _, request := range deadlines.Requests {
		tasks = append(tasks, Task{
			ID: DocumentType + "-" + link.CaseNumber + "-" + request.ID, Type: DocumentType, Link: link,
			DueDate: request.DueDate, State: cmp.Or(request.UploadStatus, OpenState), Request: &request,
		})
	}
	// The record does not say whether a past interview took place, so it is never shown as overdue.
	if interview := deadlines.Interview; interview != nil && calendar.GetDate(interview.StartsAt) >= today {
		tasks = append(tasks, Task{
			ID: InterviewType + "-" + link.CaseNumber, Type: InterviewType, Link: link,
			DueDate: calendar.GetDate(interview.StartsAt), State: OpenState, Interview: interview,
		})
	}
	if status := link.Case.ComputeRenewalStatus(today); status != cases.RenewalNotDue {
		renewal := Task{ID: RenewalType + "-" + link.CaseNumber, Type: RenewalType, Link: link, DueDate: GetRenewalDeadline(*link.Case), State: OpenState}
		if status == cases.RenewalSubmitted {
			renewal.State = SentState
		}
		tasks = append(tasks, renewal)
	}
	return tasks
}
