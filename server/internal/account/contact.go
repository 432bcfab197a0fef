package account

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/audit"
	"bluebonnetbenefits.org/server/internal/notification"
)

var errLastVerifiedContact = apperror.New(apperror.Conflict, "last_verified_contact", "account must keep a verified mobile number or email")

func (u User) listVerifiedContacts(channel notification.Channel) []string {
	if channel == notification.Email {
		if !u.EmailVerified {
			return nil
		}
		return []string{u.Email}
	}
	var numbers []string
	for _, phone := range u.Phones {
		if phone.Verified {
			numbers = append(numbers, phone.Number)
		}
	}
	return numbers
}

// finishContactChange rejects a stored change that leaves no verified contact. Otherwise it runs
// the hooks and records auditDetail.
func (s *Service) finishContactChange(tx *gorm.DB, userID uuid.UUID, auditDetail string) error {
	user, err := FindUser(tx, userID)
	if err != nil {
		return err
	}
	if !user.EmailVerified && len(user.listVerifiedContacts(notification.SMS)) == 0 {
		return errLastVerifiedContact
	}
	if err := runHooks(tx, s.AfterContactChange, userID); err != nil {
		return err
	}
	return audit.Record(tx, userID, audit.ContactChanged, auditDetail)
}
