package alert

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/account"
	"bluebonnetbenefits.org/server/internal/locale"
	"bluebonnetbenefits.org/server/internal/notification"
	"bluebonnetbenefits.org/server/internal/outbox"
)

const (
	// maxDeliveryAge ends the retries of a delivery.
	maxDeliveryAge = 7 * 24 * time.Hour
	// A batch of more than maxImmediateReminderCount reminders is sent over reminderSpread,
	// so that it does not delay verification codes and other jobs.
	maxImmediateReminderCount = 100
	reminderSpread            = 30 * time.Minute
	spreadStepCount           = 30
)

const (
	scheduleDeliveriesJob outbox.Kind[[]uuid.UUID] = "alert.schedule_deliveries"
	// deliverJob has one destination, so that a retry repeats no other message.
	deliverJob outbox.Kind[delivery] = "alert.deliver"
)

type delivery struct {
	AlertID       uuid.UUID            `json:"alertId"`
	Channel       notification.Channel `json:"channel"`
	DestinationID uuid.UUID            `json:"destinationId"`
}

// pendingMessage is the current state of a delivery's alert, user and destination.
type pendingMessage struct {
	UserID    uuid.UUID
	Type      Type
	CreatedAt time.Time
	Language  locale.Language
	Address   string
	Platform  string
}

// is_delivery_scheduled makes a repeated run of scheduleDeliveriesJob return no rows.
const claimDeliveriesSQL = `
	WITH claimed AS (
		UPDATE alerts SET is_delivery_scheduled = true WHERE id IN ? AND NOT is_delivery_scheduled
		RETURNING id, user_id, type, type = 'renewal' OR jsonb_exists(parameters, 'isReminder') AS is_reminder
	)
	SELECT id AS alert_id, channel, destination_id, is_reminder FROM claimed, list_alert_destinations(user_id, type)`

// A postponed message about a document request is dropped once an upload answers the request.
const selectPendingMessageSQL = `
	SELECT alerts.user_id, alerts.type, alerts.created_at, language, address, platform
	FROM alerts JOIN users ON users.id = alerts.user_id, list_alert_destinations(alerts.user_id, alerts.type)
	WHERE alerts.id = ? AND channel = ? AND destination_id = ? AND NOT EXISTS (
	SELECT FROM uploads
	WHERE uploads.case_number = alerts.case_number AND request_id = alerts.parameters ->> 'requestId' AND status <> 'failed'
) AND ` + isVisibleSQL

// RegisterJobs registers the package's job handlers.
func (s *Service) RegisterJobs() {
	scheduleDeliveriesJob.RegisterHandler(s.Outbox, func(ctx context.Context, alertIDs []uuid.UUID) error {
		return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return s.scheduleDeliveries(tx, alertIDs) })
	})
	deliverJob.RegisterHandler(s.Outbox, s.deliverAlert)
}

func (s *Service) scheduleDeliveries(tx *gorm.DB, alertIDs []uuid.UUID) error {
	var rows []struct {
		Delivery   delivery `gorm:"embedded"`
		IsReminder bool
	}
	if err := tx.Raw(claimDeliveriesSQL, alertIDs).Scan(&rows).Error; err != nil {
		return err
	}
	deliveriesByDelay := map[time.Duration][]delivery{}
	for index, row := range rows {
		var delay time.Duration
		if row.IsReminder && len(alertIDs) > maxImmediateReminderCount {
			delay = reminderSpread / spreadStepCount * time.Duration(index%spreadStepCount)
		}
		deliveriesByDelay[delay] = append(deliveriesByDelay[delay], row.Delivery)
	}
	for delay, deliveries := range deliveriesByDelay {
		if err := deliverJob.EnqueueAt(s.Outbox, tx, s.Clock.Now().Add(delay), deliveries...); err != nil {
			return err
		}
	}
	return nil
}

// deliverAlert checks access, preference, consent and the hour at every attempt.
func (s *Service) deliverAlert(ctx context.Context, job delivery) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	var message pendingMessage
	result := db.Raw(selectPendingMessageSQL, job.AlertID, job.Channel, job.DestinationID).Scan(&message)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	if now.Sub(message.CreatedAt) > maxDeliveryAge {
		slog.WarnContext(ctx, "alert delivery expired", "alertId", job.AlertID, "channel", job.Channel)
		return s.recordLetterNoticeFailure(db, job, message)
	}
	if sendAt := notification.ComputeSendTime(job.Channel, now); sendAt.After(now) {
		return deliverJob.EnqueueAt(s.Outbox, db, sendAt, job)
	}
	err := s.sendMessage(ctx, job, message)
	if !errors.Is(err, notification.ErrRecipientRejected) {
		return err
	}
	slog.WarnContext(ctx, "alert recipient rejected", "alertId", job.AlertID, "channel", job.Channel)
	if job.Channel == notification.Push {
		return db.Where("id = ?", job.DestinationID).Delete(&pushToken{}).Error
	}
	return s.recordLetterNoticeFailure(db, job, message)
}

func (s *Service) sendMessage(ctx context.Context, job delivery, message pendingMessage) error {
	summary := summaries[message.Type].Render(message.Language)
	if job.Channel != notification.Push {
		return s.Notifications.Deliver(ctx, composeMessage(job.Channel, message.Address, message.Language, summary))
	}
	if s.Push == nil {
		return nil
	}
	return s.Push.SendPush(ctx, notification.PushMessage{
		To: message.Address, Platform: message.Platform, Title: appName, Body: summary, AlertID: job.AlertID,
	})
}

// recordFailedDestinationSQL returns whether the alert has now failed at every SMS and email address.
const recordFailedDestinationSQL = `
UPDATE alerts SET failed_destination_ids = array_append(failed_destination_ids, ?::uuid) WHERE id = ?
RETURNING NOT EXISTS (
	SELECT FROM list_alert_destinations(user_id, type) WHERE channel <> 'push' AND destination_id <> ALL (failed_destination_ids))`

// recordLetterNoticeFailure records that an SMS or email of a NewLetter alert will never arrive. It ignores other deliveries.
func (s *Service) recordLetterNoticeFailure(db *gorm.DB, job delivery, message pendingMessage) error {
	if message.Type != NewLetter || job.Channel == notification.Push {
		return nil
	}
	return db.Transaction(func(tx *gorm.DB) error {
		// The user is locked before the alert, as in the hooks of a lost link.
		if err := account.LockUsers(tx, message.UserID); err != nil {
			return err
		}
		var isUndeliverable bool
		if err := tx.Raw(recordFailedDestinationSQL, job.DestinationID, job.AlertID).Scan(&isUndeliverable).Error; err != nil || !isUndeliverable {
			return err
		}
		return s.AfterLetterNoticeRejected(tx, message.UserID)
	})
}
