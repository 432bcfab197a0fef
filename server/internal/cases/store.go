package cases

import (
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bluebonnetbenefits.org/server/internal/agency"
)

// caseLockClass is the first key of the advisory locks on case numbers.
const caseLockClass = 1

// lockCases serializes changes to cases and their links. The fixed order prevents deadlocks.
func lockCases(tx *gorm.DB, caseNumbers []string) error {
	sortedNumbers := strings.Join(slices.Sorted(slices.Values(caseNumbers)), ",")
	return tx.Exec("SELECT pg_advisory_xact_lock(?, number) FROM unnest(string_to_array(?, ',')::int[]) AS number", caseLockClass, sortedNumbers).Error
}

// storeRecords stores the records that are newer than the cache, re-evaluates the links of
// caseNumbers and runs the hooks. The caller holds the locks of caseNumbers.
func (s *Service) storeRecords(tx *gorm.DB, caseNumbers []string, records []agency.CaseRecord) error {
	now := s.Clock.Now()
	records, err := storePartialRecords(tx, records)
	if err != nil {
		return err
	}
	cachedCases, err := recordSyncResults(tx, caseNumbers, records, now)
	if err != nil {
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

// storePartialRecords stores who may see the cases of partial records, and returns the complete records.
func storePartialRecords(tx *gorm.DB, records []agency.CaseRecord) ([]agency.CaseRecord, error) {
	var completeRecords []agency.CaseRecord
	for _, record := range records {
		if !record.IsPartial {
			completeRecords = append(completeRecords, record)
			continue
		}
		// Version - 1 excludes every older record, which could undo a revocation, and admits a corrected one.
		people := Case{Version: record.Version - 1, SelfPersonIDs: record.ListSelfPersonIDs(), RepresentativeIDs: record.RepresentativeIDs}
		err := tx.Select("version", "self_person_ids", "representative_ids").Where("case_number = ? AND version < ?", record.CaseNumber, record.Version).Updates(&people).Error
		if err != nil {
			return nil, err
		}
	}
	return completeRecords, nil
}

// recordSyncResults confirms the cached cases that have a record, flags the others, and returns both.
func recordSyncResults(tx *gorm.DB, caseNumbers []string, records []agency.CaseRecord, now time.Time) ([]Case, error) {
	receivedNumbers := make([]string, len(records))
	for index, record := range records {
		receivedNumbers[index] = record.CaseNumber
	}
	var cachedCases []Case
	err := tx.Raw(`
		UPDATE cases SET
			has_sync_failed = (case_number IN @received) IS NOT TRUE,
			synced_at = CASE WHEN case_number IN @received THEN @now ELSE synced_at END
		WHERE case_number IN @requested RETURNING *`,
		map[string]any{"requested": caseNumbers, "received": receivedNumbers, "now": now}).Scan(&cachedCases).Error
	return cachedCases, err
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
