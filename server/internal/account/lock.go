package account

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/session"
)

// LockUsers serializes the changes to the accounts of userIDs until tx ends. The fixed order prevents
// deadlocks, and the lock mode lets other transactions insert rows that reference the users.
func LockUsers(tx *gorm.DB, userIDs ...uuid.UUID) error {
	return tx.Exec("SELECT FROM users WHERE id IN ? ORDER BY id FOR NO KEY UPDATE", userIDs).Error
}

// lockUser locks one account and returns its current state.
func lockUser(tx *gorm.DB, userID uuid.UUID) (User, error) {
	if err := LockUsers(tx, userID); err != nil {
		return User{}, err
	}
	return FindUser(tx, userID)
}

// lockSignedInUser is lockUser that also rejects a session which a concurrent password change has revoked.
func (s *Service) lockSignedInUser(tx *gorm.DB, principal session.Principal) (User, error) {
	user, err := lockUser(tx, principal.UserID)
	if err != nil {
		return User{}, err
	}
	return user, s.Sessions.RequireSession(tx, principal.SessionID)
}

// beginAccountChange is lockSignedInUser for a change of the password, the contacts or the account's existence.
// It revokes a pending reset code, whose recipient may be losing the account. It does so first, because
// ResetPassword also locks the code before the user.
func (s *Service) beginAccountChange(tx *gorm.DB, principal session.Principal, username string) (User, error) {
	if err := s.Codes.RevokeCode(tx, getResetTarget(username)); err != nil {
		return User{}, err
	}
	return s.lockSignedInUser(tx, principal)
}
