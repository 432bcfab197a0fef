package live

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"

	"bluebonnetbenefits.org/server/internal/session"
)

const (
	authenticationTimeout = 10 * time.Second
	writeTimeout          = 5 * time.Second
	// closeTimeout is how long the peer has to answer a close frame.
	closeTimeout    = time.Second
	pingInterval    = 30 * time.Second
	maxMessageBytes = 2048
	alertQueueSize  = 16
)

// Close codes in the range that RFC 6455 reserves for applications.
const (
	closeNoSession = 4401
	closeReplaced  = 4409
)

// liveEvent is the LiveEvent schema of openapi.yaml.
type liveEvent struct {
	Type string    `json:"type"`
	ID   uuid.UUID `json:"id,omitzero"`
}

// socket holds what is still to be written to one connection. No method blocks, so a slow peer delays no other.
type socket struct {
	userID     uuid.UUID
	sessionID  uuid.UUID
	alertIDs   chan uuid.UUID
	refreshes  chan struct{}
	closeCodes chan int
	// isPongPending is true from a ping to its pong.
	isPongPending atomic.Bool
}

func newSocket(principal session.Principal) *socket {
	return &socket{
		userID: principal.UserID, sessionID: principal.SessionID,
		alertIDs: make(chan uuid.UUID, alertQueueSize), refreshes: make(chan struct{}, 1), closeCodes: make(chan int, 1),
	}
}

func trySend[T any](channel chan<- T, value T) bool {
	select {
	case channel <- value:
		return true
	default:
		return false
	}
}

func (s *socket) requestRefresh()       { trySend(s.refreshes, struct{}{}) }
func (s *socket) requestClose(code int) { trySend(s.closeCodes, code) }

// enqueueEvent replaces the alerts that overflow the queue with one refresh.
func (s *socket) enqueueEvent(event Event) {
	if event.AlertID == uuid.Nil || !trySend(s.alertIDs, event.AlertID) {
		s.requestRefresh()
	}
}

// ServeSocket authenticates connection and writes its user's events until the peer, the session or the Hub ends.
func (h *Hub) ServeSocket(connection *websocket.Conn) {
	if !h.registerConnection() {
		writeClose(connection, websocket.CloseGoingAway)
		return
	}
	defer h.running.Done()
	principal, err := h.authenticateConnection(connection)
	if err != nil {
		writeClose(connection, h.getCloseCode(err))
		return
	}
	h.waitForSubscription()
	open := newSocket(principal)
	h.addSocket(open)
	defer h.removeSocket(open)

	readerDone := make(chan struct{})
	go func() {
		defer close(readerDone)
		open.readUntilError(connection)
	}()
	writeClose(connection, h.writeEvents(connection, open))
	// fasthttp reuses the connection's buffers once the handler returns, so the reader must have stopped.
	_ = connection.NetConn().SetReadDeadline(time.Now().Add(closeTimeout))
	<-readerDone
}

// authenticateConnection reads the first message. It records no session activity.
func (h *Hub) authenticateConnection(connection *websocket.Conn) (session.Principal, error) {
	ctx, cancel := context.WithTimeout(h.ctx, authenticationTimeout)
	defer cancel()
	isInterrupted := make(chan struct{})
	stopInterrupt := context.AfterFunc(ctx, func() {
		_ = connection.NetConn().SetReadDeadline(time.Now())
		close(isInterrupted)
	})
	connection.SetReadLimit(maxMessageBytes)
	var message struct {
		Token string `json:"token"`
	}
	err := connection.ReadJSON(&message)
	if !stopInterrupt() {
		<-isInterrupted
		return session.Principal{}, ctx.Err()
	}
	if err != nil {
		return session.Principal{}, session.ErrNoSession
	}
	return h.sessions.FindPrincipal(ctx, message.Token)
}

// getCloseCode reserves closeNoSession for a refused token, because the app does not reconnect after it.
func (h *Hub) getCloseCode(authenticationError error) int {
	switch {
	case errors.Is(authenticationError, session.ErrNoSession):
		return closeNoSession
	case h.ctx.Err() != nil:
		return websocket.CloseGoingAway
	default:
		slog.Warn("socket authentication failed", "error", authenticationError)
		return websocket.CloseTryAgainLater
	}
}

// readUntilError processes control frames and discards messages.
func (s *socket) readUntilError(connection *websocket.Conn) {
	connection.SetPongHandler(func(string) error {
		s.isPongPending.Store(false)
		return nil
	})
	for {
		if _, _, err := connection.NextReader(); err != nil {
			s.requestClose(websocket.CloseNormalClosure)
			return
		}
	}
}

// writeEvents returns the code with which to close the connection.
func (h *Hub) writeEvents(connection *websocket.Conn, open *socket) int {
	pingTicker := h.clock.NewTicker(pingInterval)
	defer pingTicker.Stop()
	err := writeEvent(connection, liveEvent{Type: "ready"})
	for err == nil {
		select {
		case <-h.ctx.Done():
			return websocket.CloseGoingAway
		case code := <-open.closeCodes:
			return code
		case alertID := <-open.alertIDs:
			err = writeEvent(connection, liveEvent{Type: "alert", ID: alertID})
		case <-open.refreshes:
			err = writeEvent(connection, liveEvent{Type: "refresh"})
		case <-pingTicker.Chan():
			if open.isPongPending.Swap(true) {
				return websocket.CloseGoingAway
			}
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		}
	}
	return websocket.CloseGoingAway
}

func writeEvent(connection *websocket.Conn, event liveEvent) error {
	if err := connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return connection.WriteJSON(event)
}

// writeClose ignores a failure: the peer is then already gone.
func writeClose(connection *websocket.Conn, code int) {
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(writeTimeout))
}
