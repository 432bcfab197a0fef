package account

import (
	"context"

	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/audit"
	"bluebonnetbenefits.org/server/internal/session"
)

// DeleteAccount runs the BeforeDelete hooks and deletes the user. Foreign keys delete or anonymize the user's rows.
func (s *Service) DeleteAccount(ctx context.Context, principal session.Principal, password string) error {
	user, err := s.confirmPassword(ctx, principal.UserID, "password", password)
	if err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := runHooks(tx, s.LockBeforeDelete, user.ID); err != nil {
			return err
		}
		user, err := s.beginAccountChange(tx, principal, user.Username)
		if err != nil {
			return err
		}
		// The cascade would deadlock with a device sign-in, which locks its credential before the user.
		if err := revokeDeviceCredentials(tx, user.ID); err != nil {
			return err
		}
		if err := runHooks(tx, s.BeforeDelete, user.ID); err != nil {
			return err
		}
		if err := s.enqueueNotice(tx, user, accountDeletedNotice); err != nil {
			return err
		}
		if err := audit.Record(tx, user.ID, audit.AccountDeleted, ""); err != nil {
			return err
		}
		return tx.Exec("DELETE FROM users WHERE id = ?", user.ID).Error
	})
}
