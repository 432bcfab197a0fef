// Package reminder creates the alerts that precede renewals, document due dates and interviews.
//
// Each case stores the date of its next reminder, so the periodic job reads only the cases that are due.
package reminder

import (
	"context"
	"encoding/json"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/alert"
	"bluebonnetbenefits.org/server/internal/calendar"
	"bluebonnetbenefits.org/server/internal/cases"
	"bluebonnetbenefits.org/server/internal/task"
)

// The periodic job that calls SendDueReminders.
const (
	JobName     = "reminders.send"
	JobInterval = time.Minute
)

const (
	batchSize = 500
	// firstSendHour, in Central time, keeps the day's reminders from arriving at midnight.
	firstSendHour = 8
)

// A case that a sync has locked is left to that sync or to the next run.
const claimDueCasesSQL = `
	SELECT case_number, program, status, cert_end_date, renewal_due_date, renewal_submitted
	FROM cases WHERE next_reminder_date <= ? ORDER BY next_reminder_date LIMIT ? FOR NO KEY UPDATE SKIP LOCKED`

const updateNextDatesSQL = `
	UPDATE cases SET next_reminder_date = next_dates.value::date
	FROM jsonb_each_text(?::jsonb) AS next_dates
	WHERE case_number = next_dates.key AND next_reminder_date IS DISTINCT FROM next_dates.value::date`

// Service creates reminders.
type Service struct {
	DB     *gorm.DB
	Clock  clockwork.Clock
	Alerts *alert.Service
}

// SendDueReminders processes every case whose next reminder is due, one batch per transaction.
// An interrupted run resumes at the next call, and concurrent calls share the cases.
func (s *Service) SendDueReminders(ctx context.Context) error {
	now := s.Clock.Now()
	if now.In(calendar.Central).Hour() < firstSendHour {
		return nil
	}
	for {
		var dueCases []cases.Case
		err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			if err := tx.Raw(claimDueCasesSQL, calendar.GetDate(now), batchSize).Scan(&dueCases).Error; err != nil {
				return err
			}
			return s.applySchedules(tx, dueCases)
		})
		if err != nil || len(dueCases) < batchSize {
			return err
		}
	}
}

// RescheduleChangedCases is a cases.Service.AfterChange hook. It must run after task.Service.StoreChanges.
func (s *Service) RescheduleChangedCases(tx *gorm.DB, changes []cases.Change) error {
	changedCases := make([]cases.Case, len(changes))
	for index, change := range changes {
		changedCases[index] = change.Current
	}
	return s.applySchedules(tx, changedCases)
}

// RemindNewLinks gives newly verified users the current reminders. It is a cases.Service.AfterAccessGained hook.
func (s *Service) RemindNewLinks(tx *gorm.DB, links []cases.CaseLink) error {
	caseNumbers := make([]string, len(links))
	for index, link := range links {
		caseNumbers[index] = link.CaseNumber
	}
	var linkedCases []cases.Case
	if err := tx.Where("case_number IN ?", caseNumbers).Find(&linkedCases).Error; err != nil {
		return err
	}
	return s.applySchedules(tx, linkedCases)
}

// applySchedules creates the current reminders of lockedCases and stores their next dates.
func (s *Service) applySchedules(tx *gorm.DB, lockedCases []cases.Case) error {
	if len(lockedCases) == 0 {
		return nil
	}
	caseNumbers := make([]string, len(lockedCases))
	for index, cached := range lockedCases {
		caseNumbers[index] = cached.CaseNumber
	}
	deadlinesByCase, err := task.FindDeadlines(tx, caseNumbers)
	if err != nil {
		return err
	}
	now := s.Clock.Now()
	var drafts []alert.Draft
	nextDateByCase := make(map[string]*calendar.Date, len(lockedCases))
	for _, cached := range lockedCases {
		caseSchedule := computeSchedule(cached, deadlinesByCase[cached.CaseNumber], now)
		drafts = append(drafts, caseSchedule.drafts...)
		nextDateByCase[cached.CaseNumber] = caseSchedule.nextDate
	}
	encodedNextDates, err := json.Marshal(nextDateByCase)
	if err != nil {
		return err
	}
	if err := tx.Exec(updateNextDatesSQL, string(encodedNextDates)).Error; err != nil {
		return err
	}
	return s.Alerts.CreateCaseAlerts(tx, drafts)
}
