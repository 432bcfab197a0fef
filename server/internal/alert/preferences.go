package alert

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/account"
	"bluebonnetbenefits.org/server/internal/notification"
)

// Preference holds the channels on which a user accepts one type of alert.
type Preference struct {
	Type  Type
	Push  bool
	SMS   bool
	Email bool
}

type alertOptOut struct {
	UserID  uuid.UUID
	Type    Type
	Channel notification.Channel
}

// ListPreferences returns a user's preference for every type.
func (s *Service) ListPreferences(ctx context.Context, userID uuid.UUID) ([]Preference, error) {
	var optOuts []alertOptOut
	if err := s.DB.WithContext(ctx).Where("user_id = ?", userID).Find(&optOuts).Error; err != nil {
		return nil, err
	}
	preferences := make([]Preference, len(allTypes))
	for index, alertType := range allTypes {
		isEnabled := func(channel notification.Channel) bool {
			return !slices.Contains(optOuts, alertOptOut{UserID: userID, Type: alertType, Channel: channel})
		}
		preferences[index] = Preference{
			Type: alertType, Push: isEnabled(notification.Push), SMS: isEnabled(notification.SMS), Email: isEnabled(notification.Email),
		}
	}
	return preferences, nil
}

// SetPreference replaces a user's preference for one type.
func (s *Service) SetPreference(ctx context.Context, userID uuid.UUID, preference Preference) error {
	isEnabledByChannel := map[notification.Channel]bool{
		notification.Push: preference.Push, notification.SMS: preference.SMS, notification.Email: preference.Email,
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := account.LockUsers(tx, userID); err != nil {
			return err
		}
		if err := tx.Where("user_id = ? AND type = ?", userID, preference.Type).Delete(&alertOptOut{}).Error; err != nil {
			return err
		}
		for channel, isEnabled := range isEnabledByChannel {
			if isEnabled {
				continue
			}
			if err := tx.Create(&alertOptOut{UserID: userID, Type: preference.Type, Channel: channel}).Error; err != nil {
				return err
			}
		}
		return s.AfterPreferenceChange(tx, userID)
	})
}

// CountLetterNoticeAddresses returns the number of verified phones and emails at which userID accepts NewLetter alerts.
func CountLetterNoticeAddresses(tx *gorm.DB, userID uuid.UUID) (int, error) {
	var addressCount int
	err := tx.Raw("SELECT count(*) FROM list_alert_destinations(?, ?) WHERE channel <> ?", userID, NewLetter, notification.Push).Scan(&addressCount).Error
	return addressCount, err
}
