// Package notification sends SMS, email and push notifications.
package notification

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/jsonclient"
	"bluebonnetbenefits.org/server/internal/outbox"
)

const sendTimeout = 20 * time.Second

// Channel is a way to reach a user.
type Channel string

// The channels. A Message uses SMS or Email; a PushMessage uses Push.
const (
	SMS   Channel = "sms"
	Email Channel = "email"
	Push  Channel = "push"
)

// Message is one SMS or email. SMS ignores Subject.
type Message struct {
	Channel Channel `json:"channel"`
	To      string  `json:"to"`
	Subject string  `json:"subject"`
	Body    string  `json:"body"`
	// ExpiresAt, when set, discards a message that could not be sent in time.
	ExpiresAt time.Time `json:"expiresAt,omitzero"`
}

// ErrRecipientRejected marks a permanent refusal, which a retry cannot fix.
var ErrRecipientRejected = errors.New("recipient rejected")

const sendJob outbox.Kind[Message] = "notification.send"

// Service queues and sends messages.
type Service struct {
	Outbox     *outbox.Outbox
	Clock      clockwork.Clock
	SMSGateway *jsonclient.Client
	Mailer     *Mailer
}

// RegisterJobs registers the package's job handlers.
func (s *Service) RegisterJobs() {
	sendJob.RegisterHandler(s.Outbox, s.Send)
}

// Enqueue stores messages in tx for the worker to send.
func (s *Service) Enqueue(tx *gorm.DB, messages ...Message) error {
	return sendJob.Enqueue(s.Outbox, tx, messages...)
}

// EnqueueAt is Enqueue for messages that must not be sent before sendAt.
func (s *Service) EnqueueAt(tx *gorm.DB, sendAt time.Time, messages ...Message) error {
	return sendJob.EnqueueAt(s.Outbox, tx, sendAt, messages...)
}

// Send is Deliver, except that it discards a message that has expired or whose recipient is rejected.
func (s *Service) Send(ctx context.Context, message Message) error {
	if !message.ExpiresAt.IsZero() && s.Clock.Now().After(message.ExpiresAt) {
		return nil
	}
	err := s.Deliver(ctx, message)
	if errors.Is(err, ErrRecipientRejected) {
		slog.WarnContext(ctx, "message discarded", "channel", message.Channel, "error", err)
		return nil
	}
	return err
}

// Deliver sends message now. Only job handlers call it. After any error but ErrRecipientRejected, a retry may succeed.
func (s *Service) Deliver(ctx context.Context, message Message) error {
	if message.Channel == SMS {
		return postToGateway(ctx, s.SMSGateway, map[string]string{"to": message.To, "body": message.Body})
	}
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	return s.Mailer.sendEmail(ctx, message)
}

func postToGateway(ctx context.Context, gateway *jsonclient.Client, requestBody any) error {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	err := gateway.SendJSON(ctx, http.MethodPost, "/messages", requestBody, nil)
	if jsonclient.HasStatus(err, http.StatusUnprocessableEntity) {
		return ErrRecipientRejected
	}
	return err
}
