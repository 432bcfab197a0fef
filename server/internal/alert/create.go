package alert

import (
	"encoding/json"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/cases"
	"bluebonnetbenefits.org/server/internal/database"
	"bluebonnetbenefits.org/server/internal/live"
)

const createBatchSize = 500

// The fixed order prevents deadlocks between transactions that insert the same keys.
const insertAlertsSQL = `
	INSERT INTO alerts (id, user_id, type, dedupe_key, case_number, is_about_own_submission, parameters, created_at)
	SELECT id, user_id, type, dedupe_key, case_number, is_about_own_submission, parameters, ?
	FROM jsonb_to_recordset(?::jsonb) AS alerts (
		id uuid, user_id uuid, type text, dedupe_key text, case_number text, is_about_own_submission boolean, parameters jsonb)
	WHERE ` + isVisibleSQL + `
	ORDER BY user_id, dedupe_key
	ON CONFLICT (user_id, dedupe_key) DO NOTHING
	RETURNING id AS alert_id, user_id`

type identifiedDraft struct {
	ID uuid.UUID `json:"id"`
	Draft
}

// CreateAlerts stores drafts and enqueues their delivery and live events. It ignores a draft whose
// UserID and DedupeKey already exist, or whose user may not see it.
func (s *Service) CreateAlerts(tx *gorm.DB, drafts []Draft) error {
	for batch := range slices.Chunk(drafts, createBatchSize) {
		if err := s.createBatch(tx, batch); err != nil {
			return err
		}
	}
	return nil
}

// CreateCaseAlerts creates each of drafts for every user who is verified on its case.
func (s *Service) CreateCaseAlerts(tx *gorm.DB, drafts []Draft) error {
	if len(drafts) == 0 {
		return nil
	}
	var caseNumbers []string
	draftsByCase := map[string][]Draft{}
	for _, draft := range drafts {
		if draftsByCase[draft.CaseNumber] == nil {
			caseNumbers = append(caseNumbers, draft.CaseNumber)
		}
		draftsByCase[draft.CaseNumber] = append(draftsByCase[draft.CaseNumber], draft)
	}
	links, err := cases.FindVerifiedLinks(tx, caseNumbers)
	if err != nil {
		return err
	}
	var userDrafts []Draft
	for _, link := range links {
		for _, draft := range draftsByCase[link.CaseNumber] {
			draft.UserID = link.UserID
			userDrafts = append(userDrafts, draft)
		}
	}
	return s.CreateAlerts(tx, userDrafts)
}

func (s *Service) createBatch(tx *gorm.DB, drafts []Draft) error {
	rows := make([]identifiedDraft, len(drafts))
	for index, draft := range drafts {
		rows[index] = identifiedDraft{ID: database.NewID(), Draft: draft}
	}
	encodedRows, err := json.Marshal(rows)
	if err != nil {
		return err
	}
	var events []live.Event
	if err := tx.Raw(insertAlertsSQL, s.Clock.Now(), string(encodedRows)).Scan(&events).Error; err != nil || len(events) == 0 {
		return err
	}
	if err := s.Live.EnqueueEvents(tx, events); err != nil {
		return err
	}
	alertIDs := make([]uuid.UUID, len(events))
	for index, event := range events {
		alertIDs[index] = event.AlertID
	}
	return scheduleDeliveriesJob.Enqueue(s.Outbox, tx, alertIDs)
}

// PublishRefresh tells the open apps of userIDs to refetch after tx commits.
func (s *Service) PublishRefresh(tx *gorm.DB, userIDs []uuid.UUID) error {
	var events []live.Event
	isIncluded := make(map[uuid.UUID]bool, len(userIDs))
	for _, userID := range userIDs {
		if !isIncluded[userID] {
			isIncluded[userID] = true
			events = append(events, live.Event{UserID: userID})
		}
	}
	return s.Live.EnqueueEvents(tx, events)
}
