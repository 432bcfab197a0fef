// Package live sends events to open apps over WebSocket. Redis pub/sub carries them between instances.
package live

import (
	"context"
	"encoding/json"
	"slices"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/outbox"
)

const publishBatchSize = 500

const publishJob outbox.Kind[[]Event] = "live.publish"

// Event tells the open apps of a user about a new alert or, without AlertID, to refetch.
type Event struct {
	UserID  uuid.UUID `json:"userId"`
	AlertID uuid.UUID `json:"alertId,omitzero"`
}

// Publisher publishes events to every instance.
type Publisher struct {
	Outbox    *outbox.Outbox
	Redis     *redis.Client
	Namespace string
}

func getChannelName(namespace string) string { return namespace + ":live" }

// RegisterJobs registers the package's job handlers.
func (p *Publisher) RegisterJobs() {
	publishJob.RegisterHandler(p.Outbox, func(ctx context.Context, events []Event) error {
		payload, err := json.Marshal(events)
		if err != nil {
			return err
		}
		return p.Redis.Publish(ctx, getChannelName(p.Namespace), payload).Err()
	})
}

// EnqueueEvents publishes events after tx commits.
func (p *Publisher) EnqueueEvents(tx *gorm.DB, events []Event) error {
	return publishJob.Enqueue(p.Outbox, tx, slices.Collect(slices.Chunk(events, publishBatchSize))...)
}
