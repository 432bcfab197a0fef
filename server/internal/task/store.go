package task

import (
	"fmt"
	"log/slog"
	"slices"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/alert"
	"bluebonnetbenefits.org/server/internal/calendar"
	"bluebonnetbenefits.org/server/internal/cases"
)

const (
	writeBatchSize     = 1000
	maxRequestIDLength = 128
	earliestDueDate    = calendar.Date("1900-01-01")
)

// deadlineDiff collects the differences between the stored deadlines and the agency's records.
type deadlineDiff struct {
	now                    time.Time
	changedRequests        []DocumentRequest
	closedRequests         []DocumentRequest
	changedInterviews      []Interview
	canceledInterviewCases []string
	drafts                 []alert.Draft
}

// StoreChanges stores the requests and interviews of changes, and creates an alert for each new or
// moved deadline. It is a cases.Service.AfterChange hook.
func (s *Service) StoreChanges(tx *gorm.DB, changes []cases.Change) error {
	var cachedNumbers []string
	for _, change := range changes {
		if change.Previous != nil {
			cachedNumbers = append(cachedNumbers, change.Current.CaseNumber)
		}
	}
	storedByCase, err := FindDeadlines(tx, cachedNumbers)
	if err != nil {
		return err
	}
	diff := deadlineDiff{now: s.Cases.Clock.Now()}
	for _, change := range changes {
		stored := storedByCase[change.Current.CaseNumber]
		diff.compareRequests(change, stored.Requests)
		diff.compareInterview(change, stored.Interview)
	}
	if err := diff.writeRows(tx); err != nil {
		return err
	}
	return s.Alerts.CreateCaseAlerts(tx, diff.drafts)
}

// listValidRequests omits what cannot be stored, so that one malformed request does not stop the sync.
func listValidRequests(record agency.CaseRecord) []DocumentRequest {
	var requests []DocumentRequest
	for _, request := range record.Requests {
		if request.ID == "" || len(request.ID) > maxRequestIDLength || request.DueDate < earliestDueDate || findRequest(requests, request.ID) != nil {
			slog.Warn("skipped a document request with an invalid id or dueDate")
			continue
		}
		requests = append(requests, DocumentRequest{
			CaseNumber: record.CaseNumber, ID: request.ID, DocType: agency.NormalizeDocType(request.DocType), DueDate: request.DueDate,
		})
	}
	return requests
}

func findRequest(requests []DocumentRequest, requestID string) *DocumentRequest {
	index := slices.IndexFunc(requests, func(request DocumentRequest) bool { return request.ID == requestID })
	if index < 0 {
		return nil
	}
	return &requests[index]
}

func (d *deadlineDiff) compareRequests(change cases.Change, storedRequests []DocumentRequest) {
	requests := listValidRequests(change.Record)
	for _, stored := range storedRequests {
		if findRequest(requests, stored.ID) == nil {
			d.closedRequests = append(d.closedRequests, stored)
		}
	}
	for _, request := range requests {
		stored := findRequest(storedRequests, request.ID)
		if stored != nil && stored.DueDate == request.DueDate && stored.DocType == request.DocType {
			continue
		}
		request.AnnouncedDate = calendar.GetDate(d.now)
		d.changedRequests = append(d.changedRequests, request)
		isAnswered := stored != nil && stored.UploadID != nil
		if change.Previous != nil && !isAnswered {
			dedupeKey := fmt.Sprintf("request:%s:%s:%d", request.CaseNumber, request.ID, change.Current.Version)
			d.drafts = append(d.drafts, request.BuildDraft(change.Current.Program, dedupeKey))
		}
	}
}

func (d *deadlineDiff) compareInterview(change cases.Change, stored *Interview) {
	scheduled := change.Record.Interview
	if scheduled == nil || scheduled.StartsAt.IsZero() {
		if stored != nil {
			d.canceledInterviewCases = append(d.canceledInterviewCases, stored.CaseNumber)
		}
		return
	}
	// PostgreSQL drops nanoseconds, which would make an unchanged time compare as moved.
	interview := Interview{
		CaseNumber: change.Current.CaseNumber, StartsAt: scheduled.StartsAt.Truncate(time.Second),
		Phone: scheduled.Phone, AnnouncedDate: calendar.GetDate(d.now),
	}
	if stored != nil && stored.StartsAt.Equal(interview.StartsAt) {
		if stored.Phone != interview.Phone {
			interview.AnnouncedDate = stored.AnnouncedDate
			d.changedInterviews = append(d.changedInterviews, interview)
		}
		return
	}
	d.changedInterviews = append(d.changedInterviews, interview)
	if change.Previous != nil && interview.StartsAt.After(d.now) {
		dedupeKey := fmt.Sprintf("interview:%s:%d", interview.CaseNumber, change.Current.Version)
		d.drafts = append(d.drafts, interview.BuildDraft(change.Current.Program, dedupeKey))
	}
}

func (d *deadlineDiff) writeRows(tx *gorm.DB) error {
	for batch := range slices.Chunk(d.closedRequests, writeBatchSize) {
		if err := tx.Delete(&batch).Error; err != nil {
			return err
		}
	}
	if len(d.canceledInterviewCases) > 0 {
		if err := tx.Where("case_number IN ?", d.canceledInterviewCases).Delete(&Interview{}).Error; err != nil {
			return err
		}
	}
	if err := upsertRows(tx, d.changedRequests); err != nil {
		return err
	}
	return upsertRows(tx, d.changedInterviews)
}

func upsertRows[T any](tx *gorm.DB, rows []T) error {
	if len(rows) == 0 {
		return nil
	}
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(rows, writeBatchSize).Error
}
