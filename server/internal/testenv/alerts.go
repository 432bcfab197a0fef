package testenv

import (
	"net/http"
	"strings"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/alert"
	"bluebonnetbenefits.org/server/internal/httpapi"
)

const socketReadTimeout = 20 * time.Second

// ListAlerts returns GET /alerts.
func (c *Client) ListAlerts() httpapi.AlertList {
	c.Env.T.Helper()
	return Decode[httpapi.AlertList](c.Get("/alerts"), http.StatusOK)
}

// CreateAlerts stores drafts for the user and runs no job.
func (c *Client) CreateAlerts(drafts ...alert.Draft) {
	c.Env.T.Helper()
	for index := range drafts {
		drafts[index].UserID = c.User.ID
	}
	require.NoError(c.Env.T, c.Env.App.Alerts.CreateAlerts(c.Env.App.DB, drafts))
}

// NewReceiptDraft returns a draft that any user may see.
func NewReceiptDraft(dedupeKey string) alert.Draft {
	return alert.Draft{
		Type: alert.UploadReceived, DedupeKey: dedupeKey, CaseNumber: "104382917", IsAboutOwnSubmission: true,
		Parameters: alert.Parameters{DocType: "pay_stub", ConfirmationNo: dedupeKey},
	}
}

// SetAlertPreference sets the channels of one alert type.
func (c *Client) SetAlertPreference(preference httpapi.AlertPreference) httpapi.AlertPreferenceList {
	c.Env.T.Helper()
	return Decode[httpapi.AlertPreferenceList](c.SendJSON(http.MethodPut, "/alert-preferences", preference), http.StatusOK)
}

// MarkEmailVerified verifies the user's email without sending a message.
func (c *Client) MarkEmailVerified() {
	c.Env.T.Helper()
	require.NoError(c.Env.T, c.Env.App.DB.Exec("UPDATE users SET email_verified = true WHERE id = ?", c.User.ID).Error)
}

// ListAlertMessages runs the due jobs and returns the bodies of the messages to recipient that hold no code, newest first.
func (e *Env) ListAlertMessages(recipient string) []string {
	e.T.Helper()
	var bodies []string
	for _, message := range e.ListMessages(recipient) {
		if !codePattern.MatchString(message.Body) {
			bodies = append(bodies, message.Body)
		}
	}
	return bodies
}

// Socket is a client's connection to GET /events.
type Socket struct {
	*websocket.Conn
	env *Env
}

// DialSocket connects to the instance at apiURL and sends nothing.
func (e *Env) DialSocket(apiURL string) Socket {
	e.T.Helper()
	connection, response, err := websocket.DefaultDialer.DialContext(e.T.Context(), strings.Replace(apiURL, "http", "ws", 1)+"/events", nil)
	require.NoError(e.T, err)
	require.NoError(e.T, response.Body.Close())
	e.T.Cleanup(func() { _ = connection.Close() })
	return Socket{Conn: connection, env: e}
}

// OpenSocket returns an authenticated Socket.
func (c *Client) OpenSocket() Socket {
	c.Env.T.Helper()
	return c.OpenSocketAt(c.Env.APIURL)
}

// OpenSocketAt is OpenSocket for the instance at apiURL.
func (c *Client) OpenSocketAt(apiURL string) Socket {
	c.Env.T.Helper()
	socket := c.Env.DialSocket(apiURL)
	require.NoError(c.Env.T, socket.WriteJSON(JSON{"token": c.Token}))
	require.Equal(c.Env.T, JSON{"type": "ready"}, socket.ReadEvent())
	return socket
}

// ReadEvent returns the next message.
func (s Socket) ReadEvent() JSON {
	s.env.T.Helper()
	var event JSON
	require.NoError(s.env.T, s.SetReadDeadline(time.Now().Add(socketReadTimeout)))
	require.NoError(s.env.T, s.ReadJSON(&event))
	return event
}

// ReadCloseCode requires that the server closes the Socket before any further message.
func (s Socket) ReadCloseCode() int {
	s.env.T.Helper()
	require.NoError(s.env.T, s.SetReadDeadline(time.Now().Add(socketReadTimeout)))
	_, _, err := s.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(s.env.T, err, &closeError)
	return closeError.Code
}
