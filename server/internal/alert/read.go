package alert

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/database"
	"bluebonnetbenefits.org/server/internal/pagination"
)

var pageColumns = pagination.Columns{Time: "created_at", ID: "id"}

func (s *Service) selectVisibleAlerts(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return s.DB.WithContext(ctx).Model(&Alert{}).Where("user_id = ?", userID).Where(isVisibleSQL)
}

// ListAlerts returns one page of a user's alerts, newest first.
func (s *Service) ListAlerts(ctx context.Context, userID uuid.UUID, isUnreadOnly bool, cursor *string) (pagination.Page[Alert], error) {
	query := s.selectVisibleAlerts(ctx, userID)
	if isUnreadOnly {
		query = query.Where("NOT read")
	}
	return pagination.FindPage(query, pageColumns, cursor, func(alert Alert) pagination.Key {
		return pagination.Key{Time: alert.CreatedAt, ID: alert.ID.String()}
	})
}

// CountUnread returns the number of a user's unread alerts.
func (s *Service) CountUnread(ctx context.Context, userID uuid.UUID) (int, error) {
	var unreadCount int64
	err := s.selectVisibleAlerts(ctx, userID).Where("NOT read").Count(&unreadCount).Error
	return int(unreadCount), err
}

// MarkRead marks one alert read.
func (s *Service) MarkRead(ctx context.Context, userID, alertID uuid.UUID) error {
	result := s.selectVisibleAlerts(ctx, userID).Where("id = ?", alertID).Update("read", true)
	if result.Error == nil && result.RowsAffected == 0 {
		return apperror.ErrNotFound
	}
	return result.Error
}

// MarkReadThrough marks throughID and every older alert read. Newer ones, which the user has not seen, stay unread.
func (s *Service) MarkReadThrough(ctx context.Context, userID, throughID uuid.UUID) error {
	var newest Alert
	if err := s.selectVisibleAlerts(ctx, userID).Where("id = ?", throughID).Take(&newest).Error; err != nil {
		return database.MapNotFound(err)
	}
	return s.selectVisibleAlerts(ctx, userID).
		Where("NOT read AND (created_at, id) <= (?, ?)", newest.CreatedAt, newest.ID).Update("read", true).Error
}
