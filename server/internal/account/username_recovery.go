package account

import (
	"context"
	"strings"

	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/input"
	"bluebonnetbenefits.org/server/internal/notification"
	"bluebonnetbenefits.org/server/internal/outbox"
)

const sendUsernamesJob outbox.Kind[contact] = "account.send_usernames"

type contact struct {
	Channel notification.Channel `json:"channel"`
	Address string               `json:"address"`
}

// RecoverUsername sends the user names that match email or phone, exactly one of which is set.
// A job does the lookup, so the response does not depend on whether an account matches.
func (s *Service) RecoverUsername(ctx context.Context, email, phone, clientIP string) error {
	recipient, err := parseContact(email, phone)
	if err != nil {
		return err
	}
	if err := s.Codes.ReserveSend(ctx, "username-recovery:"+recipient.Address, clientIP); err != nil {
		return err
	}
	return sendUsernamesJob.Enqueue(s.Outbox, s.DB.WithContext(ctx), recipient)
}

func parseContact(email, phone string) (contact, error) {
	if email != "" && phone != "" {
		return contact{}, apperror.NewInvalidField("phone", "invalid")
	}
	fields := apperror.Fields{}
	if phone != "" {
		number, err := input.ParseSMSPhone(phone)
		fields.Add("phone", err)
		return contact{Channel: notification.SMS, Address: number}, fields.Err()
	}
	address, err := input.ParseEmail(email)
	fields.Add("email", err)
	return contact{Channel: notification.Email, Address: address}, fields.Err()
}

// deliverUsernames sends one message, in the language of the oldest matching account.
func (s *Service) deliverUsernames(ctx context.Context, recipient contact) error {
	condition := "lower(email) = lower(?)"
	if recipient.Channel == notification.SMS {
		condition = "id IN (SELECT user_id FROM phone_numbers WHERE number = ? AND verified)"
	}
	var users []User
	if err := s.DB.WithContext(ctx).Where(condition, recipient.Address).Order("created_at, id").Find(&users).Error; err != nil || len(users) == 0 {
		return err
	}
	usernames := make([]string, len(users))
	for index, user := range users {
		usernames[index] = user.Username
	}
	body, language := oneUsernameBody, users[0].Language
	if len(users) > 1 {
		body = severalUsernamesBody
	}
	return s.Notifications.Send(ctx, notification.Message{
		Channel: recipient.Channel, To: recipient.Address,
		Subject: usernameSubject.Render(language), Body: body.Render(language, strings.Join(usernames, "\n")),
	})
}
