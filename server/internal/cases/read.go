package cases

import (
	"context"
	"errors"
	"log/slog"
	"slices"
	"time"

	"github.com/google/uuid"

	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/calendar"
)

const (
	maxCacheAge     = 5 * time.Minute
	refreshDeadline = 800 * time.Millisecond
)

// LinkedCase is a link and, only when the link is verified, its case.
type LinkedCase struct {
	CaseNumber string
	Role       string
	Case       *Case
}

// Freshness says whether cached agency data is known to be current.
type Freshness struct {
	IsStale bool
	// SyncedAt is nil without a verified case. It is constant while nothing changes, so ETags match.
	SyncedAt *time.Time
}

// Overview is everything that a user has linked.
type Overview struct {
	Freshness
	Links []LinkedCase
	Today calendar.Date
}

type linkedCaseRow struct {
	Case           `gorm:"embedded"`
	LinkCaseNumber string
	Role           string
	Verified       bool
	CaughtUpAt     time.Time
	IsFailing      bool
}

const linkedCasesSQL = `
	SELECT case_links.case_number AS link_case_number, role, verified, caught_up_at, is_failing,
		cases.case_number, program, status, benefit_amount_cents, period, cert_end_date, renewal_due_date,
		renewal_submitted, next_deposit_date, members, synced_at, has_sync_failed
	FROM case_links
	LEFT JOIN cases ON cases.case_number = case_links.case_number AND verified
	JOIN feed_state ON feed_state.id
	WHERE user_id = ?
	ORDER BY linked_at, case_links.id`

// GetOverview returns the links of userID in the order linked. It first refreshes outdated cases;
// if the agency misses refreshDeadline, it returns the cache as stale.
func (s *Service) GetOverview(ctx context.Context, userID uuid.UUID) (Overview, error) {
	rows, err := s.findLinkedCaseRows(ctx, userID)
	if err != nil {
		return Overview{}, err
	}
	outdatedNumbers := s.listOutdatedCaseNumbers(rows)
	if len(outdatedNumbers) == 0 {
		return s.buildOverview(rows, false), nil
	}
	refreshContext, cancel := context.WithTimeout(ctx, refreshDeadline)
	defer cancel()
	if err := s.RefreshCases(refreshContext, outdatedNumbers); err != nil {
		// The feed logs an outage once; logging it per read would flood the log.
		if !errors.Is(err, apperror.ErrAgencyUnavailable) {
			slog.WarnContext(ctx, "case refresh failed", "error", err)
		}
		return s.buildOverview(rows, true), nil
	}
	rows, err = s.findLinkedCaseRows(ctx, userID)
	return s.buildOverview(rows, false), err
}

// FindLink returns the link to caseNumber, or apperror.ErrNotFound.
func (o Overview) FindLink(caseNumber string) (LinkedCase, error) {
	for _, link := range o.Links {
		if link.CaseNumber == caseNumber {
			return link, nil
		}
	}
	return LinkedCase{}, apperror.ErrNotFound
}

func (s *Service) findLinkedCaseRows(ctx context.Context, userID uuid.UUID) ([]linkedCaseRow, error) {
	var rows []linkedCaseRow
	err := s.DB.WithContext(ctx).Raw(linkedCasesSQL, userID).Find(&rows).Error
	return rows, err
}

// getConfirmedAt returns when the case was last known to be current: a caught-up feed confirms
// every case whose sync has not failed.
func (row linkedCaseRow) getConfirmedAt() time.Time {
	if !row.HasSyncFailed && row.CaughtUpAt.After(row.SyncedAt) {
		return row.CaughtUpAt
	}
	return row.SyncedAt
}

func (s *Service) listOutdatedCaseNumbers(rows []linkedCaseRow) []string {
	var caseNumbers []string
	for _, row := range rows {
		if row.Verified && s.Clock.Since(row.getConfirmedAt()) > maxCacheAge {
			caseNumbers = append(caseNumbers, row.LinkCaseNumber)
		}
	}
	return caseNumbers
}

func (s *Service) buildOverview(rows []linkedCaseRow, hasRefreshFailed bool) Overview {
	overview := Overview{Links: make([]LinkedCase, len(rows)), Today: s.GetToday()}
	overview.IsStale = slices.ContainsFunc(rows, func(row linkedCaseRow) bool {
		return row.Verified && (hasRefreshFailed || row.IsFailing || row.HasSyncFailed)
	})
	for index, row := range rows {
		overview.Links[index] = LinkedCase{CaseNumber: row.LinkCaseNumber, Role: row.Role}
		if !row.Verified {
			continue
		}
		overview.Links[index].Case = &rows[index].Case
		syncedAt := row.SyncedAt
		if overview.IsStale {
			syncedAt = row.getConfirmedAt()
		}
		if overview.SyncedAt == nil || syncedAt.Before(*overview.SyncedAt) {
			overview.SyncedAt = &syncedAt
		}
	}
	return overview
}
