package cases

import (
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/outbox"
)

// caseLockClass is the first key of the advisory locks on case numbers.
const caseLockClass = 1

// refreshUserCasesJob closes the gap between reading a record for a new link and committing the
// link, during which the feed skips the case's events.
const refreshUserCasesJob outbox.Kind[uuid.UUID] = "cases.refresh_user"

// RegisterJobs registers the package's job handlers.
func (s *Service) RegisterJobs() {
	refreshUserCasesJob.RegisterHandler(s.Outbox, func(ctx context.Context, userID uuid.UUID) error {
		caseNumbers, err := listLinkedCaseNumbers(s.DB.WithContext(ctx), userID)
		if err != nil {
			return err
		}
		return s.RefreshCases(ctx, caseNumbers)
	})
}

func listLinkedCaseNumbers(tx *gorm.DB, userID uuid.UUID) ([]string, error) {
	var caseNumbers []string
	err := tx.Model(&CaseLink{}).Where("user_id = ?", userID).Pluck("case_number", &caseNumbers).Error
	return caseNumbers, err
}

// RefreshCases stores the agency's current records of up to agency.MaxLookupSize cases.
// It skips the cases that no full-access user has linked.
func (s *Service) RefreshCases(ctx context.Context, caseNumbers []string) error {
	db := s.DB.WithContext(ctx)
	var trackedNumbers []string
	err := db.Model(&CaseLink{}).Joins("JOIN users ON users.id = user_id").
		Where("case_number IN ? AND access_level = 'full'", caseNumbers).Distinct().Pluck("case_number", &trackedNumbers).Error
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
		return s.storeRecords(tx, trackedNumbers, records)
	})
}

// lockCases serializes changes to cases and their links. The fixed order prevents deadlocks.
func lockCases(tx *gorm.DB, caseNumbers []string) error {
	sortedNumbers := strings.Join(slices.Sorted(slices.Values(caseNumbers)), ",")
	return tx.Exec("SELECT pg_advisory_xact_lock(?, number) FROM unnest(string_to_array(?, ',')::int[]) AS number", caseLockClass, sortedNumbers).Error
}

// storeRecords stores the records that are newer than the cache, re-evaluates the links of
// caseNumbers and runs the hooks. The caller holds the locks of caseNumbers.
func (s *Service) storeRecords(tx *gorm.DB, caseNumbers []string, records []agency.CaseRecord) error {
	now := s.Clock.Now()
	var cachedCases []Case
	if err := tx.Raw("UPDATE cases SET synced_at = ? WHERE case_number IN ? RETURNING *", now, caseNumbers).Scan(&cachedCases).Error; err != nil {
		return err
	}
	changes := listChanges(cachedCases, records, now)
	if err := upsertCases(tx, changes); err != nil {
		return err
	}
	gainedLinks, lostLinks, err := reevaluateLinks(tx, caseNumbers)
	if err != nil {
		return err
	}
	if err := runHooks(tx, s.AfterAccessLost, lostLinks); err != nil {
		return err
	}
	if err := runHooks(tx, s.AfterChange, changes); err != nil {
		return err
	}
	return runHooks(tx, s.AfterAccessGained, gainedLinks)
}

func listChanges(cachedCases []Case, records []agency.CaseRecord, syncedAt time.Time) []Change {
	cachedByNumber := make(map[string]*Case, len(cachedCases))
	for index := range cachedCases {
		cachedByNumber[cachedCases[index].CaseNumber] = &cachedCases[index]
	}
	var changes []Change
	for _, record := range records {
		previous := cachedByNumber[record.CaseNumber]
		if previous == nil || record.Version > previous.Version {
			changes = append(changes, Change{Previous: previous, Current: buildCase(record, syncedAt), Record: record})
		}
	}
	return changes
}

func upsertCases(tx *gorm.DB, changes []Change) error {
	if len(changes) == 0 {
		return nil
	}
	rows := make([]Case, len(changes))
	for index, change := range changes {
		rows[index] = change.Current
	}
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&rows).Error
}

func buildCase(record agency.CaseRecord, syncedAt time.Time) Case {
	return Case{
		CaseNumber: record.CaseNumber, Version: record.Version, Program: record.Program, Status: record.Status,
		BenefitAmountCents: record.BenefitAmountCents, Period: record.Period, CertEndDate: record.CertEndDate,
		RenewalDueDate: record.RenewalDueDate, RenewalSubmitted: record.RenewalSubmitted, NextDepositDate: record.NextDepositDate,
		// The copies are never nil, which GORM would store as NULL.
		Members:           append([]agency.Member{}, record.Members...),
		RepresentativeIDs: append([]string{}, record.RepresentativeIDs...),
		SelfPersonIDs:     record.ListSelfPersonIDs(),
		SyncedAt:          syncedAt,
	}
}
