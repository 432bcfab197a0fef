// Package audit records security-relevant events.
package audit

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Action names an audited event.
type Action string

// The audited actions.
const (
	AccountCreated      Action = "account_created"
	AccountDeleted      Action = "account_deleted"
	LoginSucceeded      Action = "login_succeeded"
	LoginFailed         Action = "login_failed"
	PasswordChanged     Action = "password_changed"
	PasswordReset       Action = "password_reset"
	ContactChanged      Action = "contact_changed"
	DeviceUnlockChanged Action = "device_unlock_changed"
	CaseLinked          Action = "case_linked"
	CaseLinkFailed      Action = "case_link_failed"
	CaseUnlinked        Action = "case_unlinked"
	UpgradeSucceeded    Action = "upgrade_succeeded"
	UpgradeFailed       Action = "upgrade_failed"
	AccessDenied        Action = "access_denied"
)

// Record stores an event; detail holds no personal data. The event has no user when userID is
// uuid.Nil or the account was deleted meanwhile.
func Record(tx *gorm.DB, userID uuid.UUID, action Action, detail string) error {
	return tx.Exec(`
		INSERT INTO audit_events (user_id, action, detail)
		VALUES ((SELECT id FROM users WHERE id = ? FOR KEY SHARE), ?, ?)`, userID, action, detail).Error
}
