// Package feed follows the agency's change feed and keeps cases and submissions current.
//
// An event only names what changed and the current state is then read, so repeated and reordered
// events are harmless. The cursor is stored after its page, so a crash repeats a page and loses none.
package feed

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/cases"
	"bluebonnetbenefits.org/server/internal/outbox"
)

const (
	// JobName is the name of the periodic job.
	JobName      = "agency.feed"
	pollInterval = 500 * time.Millisecond

	// The limits of one run let new events and a long resynchronization take turns.
	maxPagesPerRun         = 20
	maxResyncBatchesPerRun = 4
)

// feedState is the row of feed_state.
type feedState struct {
	Cursor      string
	ResyncAfter *string
	CaughtUpAt  time.Time
	IsFailing   bool
}

// Follower polls the feed and stores the changes that it names.
type Follower struct {
	DB     *gorm.DB
	Clock  clockwork.Clock
	Agency *agency.Client
	Outbox *outbox.Outbox
	Cases  *cases.Service

	SyncSubmissions     func(ctx context.Context, submissionIDs []string) error
	SyncOpenSubmissions func(ctx context.Context) error
}

// RegisterJobs registers the periodic job and the retry jobs.
func (f *Follower) RegisterJobs() {
	f.Outbox.RegisterPeriodicJob(JobName, pollInterval, f.pollFeed)
	f.registerRetryJobs()
}

// pollFeed records a failure in feed_state instead of returning it, and logs only the start and the end of an outage.
func (f *Follower) pollFeed(ctx context.Context) error {
	var current feedState
	if err := f.DB.WithContext(ctx).Table("feed_state").Take(&current).Error; err != nil {
		return err
	}
	err := f.processPendingEvents(ctx, &current)
	if ctx.Err() != nil {
		return ctx.Err()
	}
	if err != nil && !current.IsFailing {
		slog.WarnContext(ctx, "agency feed is failing", "error", err)
	} else if err == nil && current.IsFailing {
		slog.InfoContext(ctx, "agency feed recovered")
	}
	current.IsFailing = err != nil
	return f.saveState(ctx, current)
}

func (f *Follower) processPendingEvents(ctx context.Context, current *feedState) error {
	startedAt := f.Clock.Now()
	hasMore, err := f.applyPages(ctx, current)
	if err != nil {
		return err
	}
	if err := f.continueResync(ctx, current); err != nil {
		return err
	}
	if !hasMore && current.ResyncAfter == nil {
		current.CaughtUpAt = startedAt
	}
	return nil
}

func (f *Follower) applyPages(ctx context.Context, current *feedState) (hasMore bool, err error) {
	for range maxPagesPerRun {
		page, err := f.readPage(ctx, current)
		if err != nil {
			return false, err
		}
		if err := f.applyPage(ctx, page); err != nil {
			return false, err
		}
		current.Cursor = page.NextCursor
		if !page.HasMore {
			return false, nil
		}
		if err := f.saveState(ctx, *current); err != nil {
			return false, err
		}
	}
	return true, nil
}

// readPage starts a resynchronization when the cursor is absent or refused. The newest cursor is
// read before any record, so the feed reports every change that the resynchronization misses.
func (f *Follower) readPage(ctx context.Context, current *feedState) (agency.FeedPage, error) {
	if current.Cursor != "" {
		page, err := f.Agency.ReadFeed(ctx, current.Cursor)
		if !errors.Is(err, agency.ErrCursorRefused) {
			return page, err
		}
	}
	page, err := f.Agency.ReadFeed(ctx, "")
	if err == nil {
		slog.InfoContext(ctx, "resynchronization started")
		current.ResyncAfter = new("")
	}
	return page, err
}

func (f *Follower) applyPage(ctx context.Context, page agency.FeedPage) error {
	if err := f.refreshCases(ctx, page.CaseNumbers); err != nil {
		return err
	}
	if err := f.syncSubmissions(ctx, page.SubmissionIDs); err != nil {
		return err
	}
	if page.MalformedEventCount > 0 {
		slog.WarnContext(ctx, "malformed feed events skipped", "eventCount", page.MalformedEventCount)
	}
	return nil
}

// continueResync refreshes the next batches of cases, and the open submissions after the last one.
func (f *Follower) continueResync(ctx context.Context, current *feedState) error {
	if current.ResyncAfter == nil {
		return nil
	}
	for range maxResyncBatchesPerRun {
		caseNumbers, err := f.Cases.ListCaseNumbersAfter(ctx, *current.ResyncAfter)
		if err != nil {
			return err
		}
		if len(caseNumbers) == 0 {
			return f.finishResync(ctx, current)
		}
		if err := f.refreshCases(ctx, caseNumbers); err != nil {
			return err
		}
		current.ResyncAfter = new(caseNumbers[len(caseNumbers)-1])
	}
	return nil
}

func (f *Follower) finishResync(ctx context.Context, current *feedState) error {
	if err := f.syncOpenSubmissions(ctx); err != nil {
		return err
	}
	slog.InfoContext(ctx, "resynchronization finished")
	current.ResyncAfter = nil
	return nil
}

func (f *Follower) saveState(ctx context.Context, current feedState) error {
	return f.DB.WithContext(ctx).Exec("UPDATE feed_state SET cursor = ?, resync_after = ?, caught_up_at = ?, is_failing = ?",
		current.Cursor, current.ResyncAfter, current.CaughtUpAt, current.IsFailing).Error
}
