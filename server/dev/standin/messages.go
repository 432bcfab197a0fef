package standin

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"
)

// Message is an SMS, email or push notification that the stand-in received.
type Message struct {
	Channel string    `json:"channel"`
	To      string    `json:"to"`
	Subject string    `json:"subject,omitempty"`
	Body    string    `json:"body"`
	SentAt  time.Time `json:"sentAt"`
}

func (s *Server) registerMessageRoutes() {
	s.app.Post("/sms/messages", s.newGatewayHandler("sms"))
	s.app.Post("/push/messages", s.newGatewayHandler("push"))
	s.app.Get("/dev/messages", s.listMessages)
}

func (s *Server) newGatewayHandler(channel string) fiber.Handler {
	return func(c *fiber.Ctx) error {
		message := Message{Channel: channel}
		if err := c.BodyParser(&message); err != nil || message.To == "" {
			return fiber.ErrUnprocessableEntity
		}
		s.recordMessage(message)
		return c.SendStatus(fiber.StatusAccepted)
	}
}

func (s *Server) recordMessage(message Message) {
	message.SentAt = s.clock.Now()
	s.messages = append(s.messages, message)
	_, _ = fmt.Fprintf(s.messageLog, "%s to %s: %s\n", message.Channel, message.To, message.Body)
}

func (s *Server) listMessages(c *fiber.Ctx) error {
	// An unescaped + in a phone number arrives as a space.
	recipient := strings.ReplaceAll(c.Query("to"), " ", "+")
	messages := []Message{}
	for _, message := range slices.Backward(s.messages) {
		if recipient == "" || strings.EqualFold(message.To, recipient) {
			messages = append(messages, message)
		}
	}
	return c.JSON(fiber.Map{"items": messages})
}
