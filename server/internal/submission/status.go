package submission

import (
	"cmp"
	"context"
	"encoding/json"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/alert"
)

// statusUpdate holds the columns that the agency's state determines.
type statusUpdate struct {
	ID              uuid.UUID  `json:"id"`
	Status          string     `json:"status"`
	IsShared        bool       `json:"is_shared"`
	AgencyStatus    string     `json:"agency_status"`
	AgencyUpdatedAt *time.Time `json:"agency_updated_at"`
	FailureCode     string     `json:"failure_code"`
	ReceivedAt      *time.Time `json:"received_at"`
	ProcessedAt     *time.Time `json:"processed_at"`
}

// ApplyStates stores up to agency.MaxLookupSize states and alerts the senders. It ignores the
// states of other kinds, of replaced submission ids, and those older than the stored state.
func (s *Store[M]) ApplyStates(ctx context.Context, states []agency.SubmissionState) error {
	statesByID := make(map[string]agency.SubmissionState, len(states))
	for _, state := range states {
		statesByID[state.SubmissionID] = state
	}
	// Web uploads have an empty submission id.
	delete(statesByID, "")
	if len(statesByID) == 0 {
		return nil
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var models []M
		if err := tx.Clauses(lockRows).Where("agency_submission_id IN ?", slices.Collect(maps.Keys(statesByID))).Order("id").Find(&models).Error; err != nil {
			return err
		}
		return s.applyLockedStates(tx, models, statesByID)
	})
}

func (s *Store[M]) applyLockedStates(tx *gorm.DB, models []M, statesByID map[string]agency.SubmissionState) error {
	var detachedModels []M
	var updatedRecords, visiblyChangedRecords []Record
	var drafts []alert.Draft
	for _, model := range models {
		record := model.GetRecord()
		state, previousStatus := statesByID[record.AgencySubmissionID], record.Status
		if record.UserID == nil {
			detachedModels = append(detachedModels, model)
			continue
		}
		if !isNewState(*record, state) {
			continue
		}
		s.applyState(record, state)
		updatedRecords = append(updatedRecords, *record)
		if record.Status != previousStatus {
			visiblyChangedRecords = append(visiblyChangedRecords, *record)
			drafts = append(drafts, s.buildAlerts(model)...)
		}
	}
	if err := s.deleteModels(tx, detachedModels); err != nil {
		return err
	}
	if err := s.updateStatuses(tx, updatedRecords); err != nil || len(visiblyChangedRecords) == 0 {
		return err
	}
	if err := s.Alerts.CreateAlerts(tx, drafts); err != nil {
		return err
	}
	return s.publishRefresh(tx, visiblyChangedRecords...)
}

// isNewState is false for a repeated state, and for one that a later state has overtaken.
func isNewState(record Record, state agency.SubmissionState) bool {
	if record.AgencyUpdatedAt == nil {
		return true
	}
	return state.Status != record.AgencyStatus && state.Status != agency.PendingSubmission && !state.UpdatedAt.Before(*record.AgencyUpdatedAt)
}

func (s *Store[M]) applyState(record *Record, state agency.SubmissionState) {
	updatedAt := new(state.UpdatedAt.Truncate(time.Microsecond))
	record.AgencyStatus, record.AgencyUpdatedAt, record.FailureCode = state.Status, updatedAt, ""
	switch state.Status {
	case agency.ReceivedSubmission:
		record.Status, record.IsShared = ReceivedStatus, true
		record.ReceivedAt, record.ProcessedAt = cmp.Or(record.ReceivedAt, updatedAt), nil
	case agency.ProcessedSubmission:
		record.Status, record.IsShared = s.kind.ProcessedStatus, true
		record.ReceivedAt, record.ProcessedAt = cmp.Or(record.ReceivedAt, updatedAt), updatedAt
	case agency.RejectedSubmission:
		record.Status, record.FailureCode = FailedStatus, agency.RejectedReason
		if state.Reason == agency.CaseNotFoundReason {
			record.FailureCode = agency.CaseNotFoundReason
		}
	}
}

// buildAlerts returns the alert, if any, for the new status of model.
func (s *Store[M]) buildAlerts(model M) []alert.Draft {
	record := model.GetRecord()
	alertType := s.kind.ReceivedAlertType
	if record.Status == FailedStatus {
		alertType = alert.SubmissionFailed
	}
	if alertType == "" {
		return nil
	}
	parameters := s.kind.BuildAlertParameters(model)
	parameters.ConfirmationNo, parameters.FailureCode = record.ConfirmationNo, record.FailureCode
	return []alert.Draft{{
		UserID: *record.UserID, Type: alertType, DedupeKey: string(alertType) + ":" + record.AgencySubmissionID,
		CaseNumber: record.CaseNumber, IsAboutOwnSubmission: true, Parameters: parameters,
	}}
}

func (s *Store[M]) updateStatuses(tx *gorm.DB, records []Record) error {
	if len(records) == 0 {
		return nil
	}
	updates := make([]statusUpdate, len(records))
	for index, record := range records {
		updates[index] = statusUpdate{
			ID: record.ID, Status: record.Status, IsShared: record.IsShared, AgencyStatus: record.AgencyStatus, AgencyUpdatedAt: record.AgencyUpdatedAt,
			FailureCode: record.FailureCode, ReceivedAt: record.ReceivedAt, ProcessedAt: record.ProcessedAt,
		}
	}
	encodedUpdates, err := json.Marshal(updates)
	if err != nil {
		return err
	}
	return tx.Exec(`
		UPDATE `+s.kind.Table+` AS stored SET
			status = updated.status, is_shared = updated.is_shared, agency_status = updated.agency_status,
			agency_updated_at = updated.agency_updated_at, failure_code = updated.failure_code,
			received_at = updated.received_at, processed_at = updated.processed_at
		FROM json_populate_recordset(NULL::`+s.kind.Table+`, ?::json) AS updated
		WHERE stored.id = updated.id`, string(encodedUpdates)).Error
}

// ListOpenSubmissionIDs returns, in order, up to agency.MaxLookupSize ids after afterID whose status the agency can still change.
func (s *Store[M]) ListOpenSubmissionIDs(ctx context.Context, afterID string) ([]string, error) {
	var submissionIDs []string
	err := s.DB.WithContext(ctx).Table(s.kind.Table).Where("agency_status IN ('pending', 'received') AND agency_submission_id > ?", afterID).
		Order("agency_submission_id").Limit(agency.MaxLookupSize).Pluck("agency_submission_id", &submissionIDs).Error
	return submissionIDs, err
}
