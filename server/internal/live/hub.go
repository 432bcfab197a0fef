package live

import (
	"context"
	"encoding/json"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"

	"bluebonnetbenefits.org/server/internal/session"
)

const (
	sessionCheckInterval  = 3 * time.Second
	sessionCheckBatchSize = 1000
	// maxSocketsPerUser applies per instance. One more socket closes the oldest.
	maxSocketsPerUser = 10
	// subscribeTimeout bounds how long a new socket waits for the instance's first subscription.
	subscribeTimeout = 2 * time.Second
)

// Hub holds the sockets of one instance. It subscribes to Redis when the first socket opens, so a worker never does.
type Hub struct {
	redis    *redis.Client
	channel  string
	sessions *session.Service
	clock    clockwork.Clock

	// ctx ends at Close.
	ctx        context.Context
	cancel     context.CancelFunc
	subscribed chan struct{}
	running    sync.WaitGroup

	mutex           sync.Mutex
	isStarted       bool
	socketsByUserID map[uuid.UUID][]*socket
}

// NewHub returns a Hub for the events of namespace.
func NewHub(redisClient *redis.Client, namespace string, sessions *session.Service, clock clockwork.Clock) *Hub {
	ctx, cancel := context.WithCancel(context.Background())
	return &Hub{
		redis: redisClient, channel: getChannelName(namespace), sessions: sessions, clock: clock,
		ctx: ctx, cancel: cancel, subscribed: make(chan struct{}), socketsByUserID: map[uuid.UUID][]*socket{},
	}
}

// Close closes every socket and the subscription, and waits for them.
func (h *Hub) Close() error {
	h.mutex.Lock()
	h.cancel()
	h.mutex.Unlock()
	h.running.Wait()
	return nil
}

// registerConnection counts a connection in running and starts the Hub's loops. It returns false after Close.
func (h *Hub) registerConnection() bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.ctx.Err() != nil {
		return false
	}
	h.running.Add(1)
	if !h.isStarted {
		h.isStarted = true
		ticker := h.clock.NewTicker(sessionCheckInterval)
		h.running.Go(func() { h.checkSessionsUntilClosed(ticker) })
		h.running.Go(h.receiveUntilClosed)
	}
	return true
}

// waitForSubscription gives up after subscribeTimeout; the socket then gets a refresh when Redis is back.
func (h *Hub) waitForSubscription() {
	select {
	case <-h.subscribed:
	case <-h.ctx.Done():
	case <-time.After(subscribeTimeout):
	}
}

func (h *Hub) addSocket(added *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	sockets := h.socketsByUserID[added.userID]
	sockets = append(sockets, added)
	if len(sockets) > maxSocketsPerUser {
		sockets[0].requestClose(closeReplaced)
		sockets = slices.Delete(sockets, 0, 1)
	}
	h.socketsByUserID[added.userID] = sockets
}

func (h *Hub) removeSocket(removed *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	sockets := slices.DeleteFunc(h.socketsByUserID[removed.userID], func(other *socket) bool { return other == removed })
	h.socketsByUserID[removed.userID] = sockets
	if len(sockets) == 0 {
		delete(h.socketsByUserID, removed.userID)
	}
}

func (h *Hub) listSockets() []*socket {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	var allSockets []*socket
	for _, sockets := range h.socketsByUserID {
		allSockets = append(allSockets, sockets...)
	}
	return allSockets
}

// receiveUntilClosed relies on go-redis, which pings the connection, reconnects and subscribes again.
func (h *Hub) receiveUntilClosed() {
	subscription := h.redis.Subscribe(h.ctx, h.channel)
	context.AfterFunc(h.ctx, func() { _ = subscription.Close() })
	markSubscribed := sync.OnceFunc(func() { close(h.subscribed) })
	for received := range subscription.ChannelWithSubscriptions() {
		switch received := received.(type) {
		case *redis.Subscription:
			// Redis does not replay what was published without a subscriber.
			for _, open := range h.listSockets() {
				open.requestRefresh()
			}
			markSubscribed()
		case *redis.Message:
			h.dispatchEvents(received.Payload)
		}
	}
}

func (h *Hub) dispatchEvents(payload string) {
	var events []Event
	if err := json.Unmarshal([]byte(payload), &events); err != nil {
		slog.Warn("malformed live events skipped", "error", err)
		return
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, event := range events {
		for _, open := range h.socketsByUserID[event.UserID] {
			open.enqueueEvent(event)
		}
	}
}

func (h *Hub) checkSessionsUntilClosed(ticker clockwork.Ticker) {
	defer ticker.Stop()
	for {
		select {
		case <-h.ctx.Done():
			return
		case <-ticker.Chan():
		}
		for sockets := range slices.Chunk(h.listSockets(), sessionCheckBatchSize) {
			if err := h.closeEndedSessions(sockets); err != nil && h.ctx.Err() == nil {
				slog.Warn("socket session check failed", "error", err)
			}
		}
	}
}

func (h *Hub) closeEndedSessions(sockets []*socket) error {
	sessionIDs := make([]uuid.UUID, len(sockets))
	for index, open := range sockets {
		sessionIDs[index] = open.sessionID
	}
	activeIDs, err := h.sessions.FilterActiveSessions(h.ctx, sessionIDs)
	if err != nil {
		return err
	}
	isActive := make(map[uuid.UUID]bool, len(activeIDs))
	for _, sessionID := range activeIDs {
		isActive[sessionID] = true
	}
	for _, open := range sockets {
		if !isActive[open.sessionID] {
			open.requestClose(closeNoSession)
		}
	}
	return nil
}
