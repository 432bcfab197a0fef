package upload

import (
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"bluebonnetbenefits.org/server/internal/apperror"
)

const (
	maxBytesInProgress = 4 * MaxBodyBytes
	// maxUserBytesInProgress keeps one account's slow connections from using the whole budget.
	maxUserBytesInProgress = 2 * MaxBodyBytes
	busyRetryDelay         = 5 * time.Second
)

// MemoryBudget bounds the bytes of upload bodies that one process holds.
type MemoryBudget struct {
	clock clockwork.Clock

	mutex       sync.Mutex
	totalBytes  int
	bytesByUser map[uuid.UUID]int
}

// NewMemoryBudget returns an unused MemoryBudget.
func NewMemoryBudget(clock clockwork.Clock) *MemoryBudget {
	return &MemoryBudget{clock: clock, bytesByUser: map[uuid.UUID]int{}}
}

func newServerBusyError(clock clockwork.Clock) error {
	return &apperror.Error{
		Kind: apperror.Unavailable, Code: "server_busy", Message: "upload capacity is in use; see retryAt", RetryAt: new(clock.Now().Add(busyRetryDelay)),
	}
}

// ReserveBytes takes byteCount from the budget until release is called, or returns an error that tells the client to retry.
func (b *MemoryBudget) ReserveBytes(userID uuid.UUID, byteCount int) (release func(), err error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if b.bytesByUser[userID]+byteCount > maxUserBytesInProgress {
		return nil, apperror.NewRateLimited("too_many_uploads_in_progress", b.clock.Now().Add(busyRetryDelay))
	}
	if b.totalBytes+byteCount > maxBytesInProgress {
		return nil, newServerBusyError(b.clock)
	}
	b.addBytes(userID, byteCount)
	return func() {
		b.mutex.Lock()
		defer b.mutex.Unlock()
		b.addBytes(userID, -byteCount)
	}, nil
}

func (b *MemoryBudget) addBytes(userID uuid.UUID, byteCount int) {
	b.totalBytes += byteCount
	b.bytesByUser[userID] += byteCount
	if b.bytesByUser[userID] == 0 {
		delete(b.bytesByUser, userID)
	}
}
