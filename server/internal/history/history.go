// Package history lists the status changes, letters, uploads and change reports of a case in one timeline.
package history

import (
	"context"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/cases"
	"bluebonnetbenefits.org/server/internal/pagination"
	"bluebonnetbenefits.org/server/internal/report"
	"bluebonnetbenefits.org/server/internal/session"
	"bluebonnetbenefits.org/server/internal/upload"
)

const insertBatchSize = 1000

// Service reads case histories.
type Service struct {
	DB    *gorm.DB
	Cases *cases.Service
}

// Entry is one event of a case. The fields of other types are empty.
type Entry struct {
	ID           string
	Type         string
	OccurredAt   time.Time
	CaseStatus   string
	Title        string
	FormNumber   string
	DocType      string
	UploadStatus string
	Category     string
	ReportStatus string
	Counts
}

// Counts are the totals of all pages.
type Counts struct {
	UploadCount int
	ReportCount int
}

// History is one page of entries, newest first.
type History struct {
	pagination.Page[Entry]
	Counts
}

type statusChange struct {
	CaseNumber string
	ChangedAt  time.Time
	Status     string
}

const entriesSQL = `
	SELECT status || '-' || extract(epoch FROM changed_at) AS id, 'status_change' AS type, changed_at AS occurred_at,
		status AS case_status, '' AS title, '' AS form_number, '' AS doc_type, '' AS upload_status, '' AS category, '' AS report_status
	FROM status_changes WHERE case_number = ?
	UNION ALL
	SELECT id, 'letter', sent_at, '', title, form_number, '', '', '', '' FROM letters WHERE case_number = ?
	UNION ALL
	SELECT id::text, 'upload', created_at, '', '', '', doc_type, status, '', '' FROM (?) AS uploads
	UNION ALL
	SELECT id::text, 'report', submitted_at, '', '', '', '', '', category, status FROM (?) AS reports`

// The window covers every entry, because the cursor's condition applies outside this query.
const countedEntriesSQL = `
	SELECT *, count(*) FILTER (WHERE type = 'upload') OVER () AS upload_count, count(*) FILTER (WHERE type = 'report') OVER () AS report_count
	FROM (` + entriesSQL + `) AS uncounted`

// StoreStatusChanges stores the past statuses of changes. It is a cases.Service.AfterChange hook.
func StoreStatusChanges(tx *gorm.DB, changes []cases.Change) error {
	var rows []statusChange
	for _, change := range changes {
		for _, past := range change.Record.StatusChanges {
			if agency.IsCaseStatus(past.Status) && !past.ChangedAt.IsZero() {
				rows = append(rows, statusChange{CaseNumber: change.Current.CaseNumber, ChangedAt: past.ChangedAt, Status: past.Status})
			}
		}
	}
	if len(rows) == 0 {
		return nil
	}
	return tx.Clauses(clause.OnConflict{DoNothing: true}).CreateInBatches(rows, insertBatchSize).Error
}

// GetHistory returns the page after cursor. It includes only the submissions that principal may list.
func (s *Service) GetHistory(ctx context.Context, principal session.Principal, caseNumber string, cursor *string) (History, error) {
	if err := s.Cases.AuthorizeCaseAccess(ctx, principal, caseNumber); err != nil {
		return History{}, err
	}
	db := s.DB.WithContext(ctx)
	uploads := upload.ScopeVisibleTo(principal.UserID)(db.Table("uploads").Where("case_number = ?", caseNumber))
	reports := report.ScopeVisibleTo(principal.UserID)(db.Table("change_reports").Where("case_number = ?", caseNumber))

	entries := db.Table("(?) AS entries", gorm.Expr(countedEntriesSQL, caseNumber, caseNumber, uploads, reports))
	page, err := pagination.FindPage(entries, pagination.Columns{Time: "occurred_at", ID: "id"}, cursor, func(entry Entry) pagination.Key {
		return pagination.Key{Time: entry.OccurredAt, ID: entry.ID}
	})
	if err != nil || len(page.Items) == 0 {
		return History{}, err
	}
	return History{Page: page, Counts: page.Items[0].Counts}, nil
}
