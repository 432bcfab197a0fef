package app

import (
	"bluebonnetbenefits.org/server/internal/history"
	"bluebonnetbenefits.org/server/internal/reminder"
	"bluebonnetbenefits.org/server/internal/task"
)

func (a *App) wireTasks() {
	a.Tasks = &task.Service{DB: a.DB, Cases: a.Cases, Alerts: a.Alerts}
	a.Histories = &history.Service{DB: a.DB, Cases: a.Cases}
	reminders := &reminder.Service{DB: a.DB, Clock: a.Clock, Alerts: a.Alerts}

	a.Cases.AfterChange = append(a.Cases.AfterChange, history.StoreStatusChanges, a.Tasks.StoreChanges, reminders.RescheduleChangedCases)
	a.Cases.AfterAccessGained = append(a.Cases.AfterAccessGained, reminders.RemindNewLinks)
	a.Outbox.RegisterPeriodicJob(reminder.JobName, reminder.JobInterval, reminders.SendDueReminders)
}
