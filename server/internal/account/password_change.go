package account

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/audit"
	"bluebonnetbenefits.org/server/internal/session"
)

var errSamePassword = apperror.NewInvalidField("newPassword", "same_password")

// ChangePassword replaces the password, and revokes the other sessions and every device credential.
func (s *Service) ChangePassword(ctx context.Context, principal session.Principal, currentPassword, newPassword string) error {
	if err := ValidatePassword(newPassword); err != nil {
		return apperror.NewInvalidField("newPassword", err.Error())
	}
	user, err := s.confirmPassword(ctx, principal.UserID, "currentPassword", currentPassword)
	if err != nil {
		return err
	}
	hash, err := s.hashNewPassword(ctx, user, newPassword)
	if err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := s.beginAccountChange(tx, principal, user.Username)
		if err != nil {
			return err
		}
		if err := s.replacePassword(tx, user, hash, principal.SessionID); err != nil {
			return err
		}
		return audit.Record(tx, user.ID, audit.PasswordChanged, "")
	})
}

// hashNewPassword rejects a newPassword that equals the current password of user.
func (s *Service) hashNewPassword(ctx context.Context, user User, newPassword string) ([]byte, error) {
	isSame, err := s.Passwords.ComparePassword(ctx, user.PasswordHash, newPassword)
	if err != nil {
		return nil, err
	}
	if isSame {
		return nil, errSamePassword
	}
	return s.Passwords.HashPassword(ctx, newPassword)
}

func (s *Service) replacePassword(tx *gorm.DB, user User, hash []byte, keptSessionID uuid.UUID) error {
	if err := tx.Exec("UPDATE users SET password_hash = ? WHERE id = ?", hash, user.ID).Error; err != nil {
		return err
	}
	// Credentials go first: the deletion waits for a running device sign-in, whose session is then revoked too.
	if err := revokeDeviceCredentials(tx, user.ID); err != nil {
		return err
	}
	if err := s.Sessions.RevokeOtherSessions(tx, user.ID, keptSessionID); err != nil {
		return err
	}
	return s.enqueueNotice(tx, user, passwordChangedNotice)
}
