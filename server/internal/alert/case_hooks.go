package alert

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/cases"
)

// PublishCaseChanges refreshes the apps of everyone verified on a changed case, and alerts them to a new status.
func (s *Service) PublishCaseChanges(tx *gorm.DB, changes []cases.Change) error {
	var caseNumbers []string
	changeByCaseNumber := make(map[string]cases.Change, len(changes))
	for _, change := range changes {
		if change.Previous != nil {
			caseNumbers = append(caseNumbers, change.Current.CaseNumber)
			changeByCaseNumber[change.Current.CaseNumber] = change
		}
	}
	if len(caseNumbers) == 0 {
		return nil
	}
	links, err := cases.FindVerifiedLinks(tx, caseNumbers)
	if err != nil {
		return err
	}
	var drafts []Draft
	for _, link := range links {
		change := changeByCaseNumber[link.CaseNumber]
		if current := change.Current; current.Status != change.Previous.Status {
			drafts = append(drafts, Draft{
				UserID: link.UserID, Type: StatusChange, CaseNumber: link.CaseNumber,
				DedupeKey:  fmt.Sprintf("status:%s:%d", link.CaseNumber, current.Version),
				Parameters: Parameters{Program: current.Program, CaseStatus: current.Status},
			})
		}
	}
	if err := s.CreateAlerts(tx, drafts); err != nil {
		return err
	}
	return s.RefreshLinkedUsers(tx, links)
}

// DeleteCaseAlerts deletes the alerts to which links gave access.
func (s *Service) DeleteCaseAlerts(tx *gorm.DB, links []cases.CaseLink) error {
	keys := make([][]any, len(links))
	for index, link := range links {
		keys[index] = []any{link.UserID, link.CaseNumber}
	}
	return tx.Where("(user_id, case_number) IN ? AND NOT is_about_own_submission", keys).Delete(&Alert{}).Error
}

// RefreshLinkedUsers tells the open apps of the users of links to refetch.
func (s *Service) RefreshLinkedUsers(tx *gorm.DB, links []cases.CaseLink) error {
	userIDs := make([]uuid.UUID, len(links))
	for index, link := range links {
		userIDs[index] = link.UserID
	}
	return s.PublishRefresh(tx, userIDs)
}
