package paperless

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/account"
	"bluebonnetbenefits.org/server/internal/cases"
	"bluebonnetbenefits.org/server/internal/locale"
)

var (
	disabledNotice = locale.Text{
		English: "Paperless is off. Your letters will come by mail.",
		Spanish: "Desactivamos las cartas sin papel. Sus cartas vuelven a llegar por correo postal.",
	}
	caseRemovedNotice = locale.Text{
		English: "A case is no longer in your account. Its letters will come by mail.",
		Spanish: "Un caso ya no aparece en su cuenta. Las cartas de ese caso vuelven a llegar por correo postal.",
	}
)

// DisableIfUnreachable restores paper mail when NewLetter alerts no longer reach userID by SMS or email.
func (s *Service) DisableIfUnreachable(tx *gorm.DB, userID uuid.UUID) error {
	hasChannel, err := lockAndCheckChannel(tx, userID)
	if err != nil || hasChannel {
		return err
	}
	return s.DisableWithNotice(tx, userID)
}

// DisableWithNotice turns the setting of userID off and, if it was on, tells them.
func (s *Service) DisableWithNotice(tx *gorm.DB, userID uuid.UUID) error {
	isChanged, err := s.storeSetting(tx, userID, false)
	if err != nil || !isChanged {
		return err
	}
	return s.Alerts.EnqueueNotice(tx, userID, disabledNotice)
}

// ApplyToGainedLinks stops paper mail for the newly verified own cases of paperless users.
func (s *Service) ApplyToGainedLinks(tx *gorm.DB, links []cases.CaseLink) error {
	_, err := s.enqueueAffectedCases(tx, links)
	return err
}

// RestoreForLostLinks restores paper mail for the own cases that paperless users can no longer see.
// A user without any own case left has the setting turned off.
func (s *Service) RestoreForLostLinks(tx *gorm.DB, links []cases.CaseLink) error {
	userIDs, err := s.enqueueAffectedCases(tx, links)
	if err != nil {
		return err
	}
	for _, userID := range userIDs {
		if err := s.reportLostCase(tx, userID); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) reportLostCase(tx *gorm.DB, userID uuid.UUID) error {
	remainingCaseNumbers, err := listOwnCaseNumbers(tx, userID)
	if err != nil {
		return err
	}
	if len(remainingCaseNumbers) == 0 {
		return s.DisableWithNotice(tx, userID)
	}
	return s.Alerts.EnqueueNotice(tx, userID, caseRemovedNotice)
}

// enqueueAffectedCases enqueues the state of each own case in links whose user is paperless, and returns those users.
func (s *Service) enqueueAffectedCases(tx *gorm.DB, links []cases.CaseLink) ([]uuid.UUID, error) {
	var userIDs []uuid.UUID
	caseNumbersByUserID := map[uuid.UUID][]string{}
	for _, link := range links {
		if link.Role == cases.SelfRole {
			userIDs = append(userIDs, link.UserID)
			caseNumbersByUserID[link.UserID] = append(caseNumbersByUserID[link.UserID], link.CaseNumber)
		}
	}
	if len(userIDs) == 0 {
		return nil, nil
	}
	if err := account.LockUsers(tx, userIDs...); err != nil {
		return nil, err
	}
	var paperlessUserIDs []uuid.UUID
	if err := tx.Model(&account.User{}).Where("id IN ? AND paperless", userIDs).Pluck("id", &paperlessUserIDs).Error; err != nil {
		return nil, err
	}
	var caseNumbers []string
	for _, userID := range paperlessUserIDs {
		caseNumbers = append(caseNumbers, caseNumbersByUserID[userID]...)
	}
	return paperlessUserIDs, sendStateJob.Enqueue(s.Outbox, tx, caseNumbers...)
}
