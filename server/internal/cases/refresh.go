package cases

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/outbox"
)

const (
	// refreshUserCasesJob closes the gap between reading a record for a new link and committing the
	// link, during which the feed skips the case's events.
	refreshUserCasesJob outbox.Kind[uuid.UUID] = "cases.refresh_user"
	// refreshCaseJob retries a case whose record could not be stored. Its payload is the case number.
	refreshCaseJob outbox.Kind[string] = "cases.refresh_case"
)

// RegisterJobs registers the package's job handlers.
func (s *Service) RegisterJobs() {
	refreshUserCasesJob.RegisterHandler(s.Outbox, func(ctx context.Context, userID uuid.UUID) error {
		caseNumbers, err := listLinkedCaseNumbers(s.DB.WithContext(ctx), userID)
		if err != nil {
			return err
		}
		return s.RefreshCases(ctx, caseNumbers)
	})
	refreshCaseJob.RegisterHandler(s.Outbox, func(ctx context.Context, caseNumber string) error {
		return s.RefreshCases(ctx, []string{caseNumber})
	})
}

// RefreshCases stores the agency's current records of up to agency.MaxLookupSize cases.
// It skips the cases that no full-access user has linked.
func (s *Service) RefreshCases(ctx context.Context, caseNumbers []string) error {
	db := s.DB.WithContext(ctx)
	trackedNumbers, err := filterTrackedCaseNumbers(db, caseNumbers)
	if err != nil || len(trackedNumbers) == 0 {
		return err
	}
	records, err := s.Agency.LookupCases(ctx, trackedNumbers)
	if err != nil {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error {
		if err := lockCases(tx, trackedNumbers); err != nil {
			return err
		}
		// A case that was unlinked during the lookup must not return to the cache.
		remainingNumbers, err := filterTrackedCaseNumbers(tx, trackedNumbers)
		if err != nil {
			return err
		}
		records = slices.DeleteFunc(records, func(record agency.CaseRecord) bool { return !slices.Contains(remainingNumbers, record.CaseNumber) })
		return s.storeRecords(tx, remainingNumbers, records)
	})
}

// ScheduleRefresh makes reads of the case stale, and retries its refresh with backoff until it succeeds.
func (s *Service) ScheduleRefresh(ctx context.Context, caseNumber string) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("UPDATE cases SET has_sync_failed = true WHERE case_number = ?", caseNumber).Error; err != nil {
			return err
		}
		return refreshCaseJob.Enqueue(s.Outbox, tx, caseNumber)
	})
}

// ListCaseNumbersAfter returns, in ascending order, the next agency.MaxLookupSize linked case numbers.
func (s *Service) ListCaseNumbersAfter(ctx context.Context, lastCaseNumber string) ([]string, error) {
	var caseNumbers []string
	err := s.DB.WithContext(ctx).Model(&CaseLink{}).Where("case_number > ?", lastCaseNumber).
		Distinct().Order("case_number").Limit(agency.MaxLookupSize).Pluck("case_number", &caseNumbers).Error
	return caseNumbers, err
}

// filterTrackedCaseNumbers returns those of caseNumbers that a full-access user has linked.
func filterTrackedCaseNumbers(tx *gorm.DB, caseNumbers []string) ([]string, error) {
	var trackedNumbers []string
	err := tx.Model(&CaseLink{}).Joins("JOIN users ON users.id = user_id").
		Where("case_number IN ? AND access_level = 'full'", caseNumbers).Distinct().Pluck("case_number", &trackedNumbers).Error
	return trackedNumbers, err
}

func listLinkedCaseNumbers(tx *gorm.DB, userID uuid.UUID) ([]string, error) {
	var caseNumbers []string
	err := tx.Model(&CaseLink{}).Where("user_id = ?", userID).Pluck("case_number", &caseNumbers).Error
	return caseNumbers, err
}
