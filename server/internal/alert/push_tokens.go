package alert

import (
	"context"
	"crypto/sha256"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bluebonnetbenefits.org/server/internal/account"
	"bluebonnetbenefits.org/server/internal/database"
	"bluebonnetbenefits.org/server/internal/session"
)

// maxPushTokenCount is the number of tokens kept per user; the least recently registered are deleted.
const maxPushTokenCount = 10

type pushToken struct {
	ID           uuid.UUID
	UserID       uuid.UUID
	SessionID    uuid.UUID
	TokenDigest  []byte
	Token        string
	Platform     string
	RegisteredAt time.Time
}

// RegisterPushToken replaces the token of principal's session. A token belongs to the account that registered it last.
func (s *Service) RegisterPushToken(ctx context.Context, principal session.Principal, token, platform string) error {
	digest := sha256.Sum256([]byte(token))
	row := pushToken{
		ID: database.NewID(), UserID: principal.UserID, SessionID: principal.SessionID,
		TokenDigest: digest[:], Token: token, Platform: platform, RegisteredAt: s.Clock.Now(),
	}
	onConflict := clause.OnConflict{
		Columns:   []clause.Column{{Name: "token_digest"}},
		DoUpdates: clause.AssignmentColumns([]string{"user_id", "session_id", "platform", "registered_at"}),
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := account.LockUsers(tx, row.UserID); err != nil {
			return err
		}
		if err := tx.Clauses(onConflict).Create(&row).Error; err != nil {
			return err
		}
		newestIDs := tx.Model(&pushToken{}).Select("id").Where("user_id = ?", row.UserID).Order("registered_at DESC, id DESC").Limit(maxPushTokenCount)
		return tx.Where("user_id = ? AND token <> ? AND (session_id = ? OR id NOT IN (?))", row.UserID, token, row.SessionID, newestIDs).
			Delete(&pushToken{}).Error
	})
}

// UnregisterPushToken deletes the token that principal's session registered.
func (s *Service) UnregisterPushToken(ctx context.Context, principal session.Principal) error {
	return s.DB.WithContext(ctx).Where("user_id = ? AND session_id = ?", principal.UserID, principal.SessionID).Delete(&pushToken{}).Error
}
