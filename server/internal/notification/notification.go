// Package notification sends SMS and email through the outbox.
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

// The channels of a Message.
const (
	SMS   Channel = "sms"
	Email Channel = "email"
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

// errRecipientRejected marks a permanent refusal, which a retry cannot fix.
var errRecipientRejected = errors.New("recipient rejected")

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

// Send delivers message now. Only job handlers call it. An error means that a retry may succeed.
func (s *Service) Send(ctx context.Context, message Message) error {
	if !message.ExpiresAt.IsZero() && s.Clock.Now().After(message.ExpiresAt) {
		return nil
	}
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	send := s.sendSMS
	if message.Channel == Email {
		send = s.Mailer.sendEmail
	}
	err := send(ctx, message)
	if errors.Is(err, errRecipientRejected) {
		slog.WarnContext(ctx, "message discarded", "channel", message.Channel, "error", err)
		return nil
	}
	return err
}

func (s *Service) sendSMS(ctx context.Context, message Message) error {
	err := s.SMSGateway.SendJSON(ctx, http.MethodPost, "/messages", map[string]string{"to": message.To, "body": message.Body}, nil)
	if jsonclient.HasStatus(err, http.StatusUnprocessableEntity) {
		return errRecipientRejected
	}
	return err
}
