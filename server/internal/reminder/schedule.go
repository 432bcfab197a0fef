package reminder

import (
	"fmt"
	"slices"
	"time"

	"bluebonnetbenefits.org/server/internal/alert"
	"bluebonnetbenefits.org/server/internal/calendar"
	"bluebonnetbenefits.org/server/internal/cases"
	"bluebonnetbenefits.org/server/internal/task"
)

// The number of days before each kind of deadline on which a reminder is due.
var (
	certEndLeadDays    = []int{cases.RenewalWindowDays, 30, 7}
	renewalDueLeadDays = []int{7, 1}
	documentLeadDays   = []int{3, 1}
	interviewLeadDays  = []int{1}
)

// schedule holds the reminders of one case that are current today, and the next day on which that can change.
//
// A deadline's current reminder is the latest whose date has come. Its dedupe key contains that date,
// so recomputing a schedule never repeats an alert, and missed dates collapse into one alert.
type schedule struct {
	today    calendar.Date
	drafts   []alert.Draft
	nextDate *calendar.Date
}

func computeSchedule(cached cases.Case, deadlines task.Deadlines, now time.Time) schedule {
	result := schedule{today: calendar.GetDate(now)}
	result.addRenewal(cached)
	for _, request := range deadlines.Requests {
		result.addRequest(cached, request)
	}
	if interview := deadlines.Interview; interview != nil && interview.StartsAt.After(now) {
		result.addInterview(cached, *interview)
	}
	return result
}

func listReminderDates(deadline calendar.Date, leadDays []int) []calendar.Date {
	dates := make([]calendar.Date, len(leadDays))
	for index, dayCount := range leadDays {
		dates[index] = deadline.AddDays(-dayCount)
	}
	return dates
}

// addDates lowers nextDate to the first of dates after today. It returns the latest of the others,
// or the empty Date, which precedes every date.
func (s *schedule) addDates(dates []calendar.Date) (currentDate calendar.Date) {
	for _, date := range dates {
		if date <= s.today {
			currentDate = max(currentDate, date)
		} else if s.nextDate == nil || date < *s.nextDate {
			s.nextDate = &date
		}
	}
	return currentDate
}

func (s *schedule) addRenewal(cached cases.Case) {
	// A renewal that would not be due on the period's last day is submitted, or its case is closed or denied.
	if cached.CertEndDate == nil || s.today > *cached.CertEndDate || cached.ComputeRenewalStatus(*cached.CertEndDate) != cases.RenewalDue {
		return
	}
	certEndDate, deadline := *cached.CertEndDate, task.GetRenewalDeadline(cached)
	var dueDateReminders []calendar.Date
	if deadline < certEndDate {
		dueDateReminders = listReminderDates(deadline, renewalDueLeadDays)
	}
	currentDate := s.addDates(slices.Concat(listReminderDates(certEndDate, certEndLeadDays), dueDateReminders))
	if currentDate == "" {
		return
	}
	parameters := alert.Parameters{Program: cached.Program, DueDate: &certEndDate}
	if slices.Contains(dueDateReminders, currentDate) && s.today <= deadline {
		parameters.DueDate, parameters.IsReminder = &deadline, true
	}
	s.drafts = append(s.drafts, alert.Draft{
		Type: alert.Renewal, CaseNumber: cached.CaseNumber, Parameters: parameters,
		DedupeKey: fmt.Sprintf("renewal:%s:%s:%s", cached.CaseNumber, certEndDate, currentDate),
	})
}

// addRequest keeps the dates of an answered request, because its upload can still fail.
func (s *schedule) addRequest(cached cases.Case, request task.DocumentRequest) {
	currentDate := s.addDates(listReminderDates(request.DueDate, documentLeadDays))
	if currentDate > request.AnnouncedDate && s.today <= request.DueDate && request.UploadID == nil {
		dedupeKey := fmt.Sprintf("request-reminder:%s:%s:%s", cached.CaseNumber, request.ID, currentDate)
		s.addReminder(request.BuildDraft(cached.Program, dedupeKey))
	}
}

func (s *schedule) addInterview(cached cases.Case, interview task.Interview) {
	currentDate := s.addDates(listReminderDates(calendar.GetDate(interview.StartsAt), interviewLeadDays))
	if currentDate > interview.AnnouncedDate {
		s.addReminder(interview.BuildDraft(cached.Program, fmt.Sprintf("interview-reminder:%s:%s", cached.CaseNumber, currentDate)))
	}
}

func (s *schedule) addReminder(draft alert.Draft) {
	draft.Parameters.IsReminder = true
	s.drafts = append(s.drafts, draft)
}
