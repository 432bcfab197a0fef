package notification

import (
	"context"

	"github.com/google/uuid"

	"bluebonnetbenefits.org/server/internal/jsonclient"
)

// PushMessage is a notification for one device. To is the device's push token.
type PushMessage struct {
	To       string    `json:"to"`
	Platform string    `json:"platform"`
	Title    string    `json:"title"`
	Body     string    `json:"body"`
	AlertID  uuid.UUID `json:"alertId"`
}

// PushService delivers notifications to devices.
type PushService interface {
	// SendPush returns ErrRecipientRejected when the token is no longer valid.
	SendPush(ctx context.Context, message PushMessage) error
}

// PushGateway is the PushService behind PUSH_GATEWAY_URL.
type PushGateway struct {
	Client *jsonclient.Client
}

// SendPush implements PushService.
func (g PushGateway) SendPush(ctx context.Context, message PushMessage) error {
	return postToGateway(ctx, g.Client, message)
}
