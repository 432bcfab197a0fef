package outbox

import (
	"context"

	"github.com/redis/go-redis/v9"
)

// DispatchRegularJobs runs one poll of the dispatcher, without a consumer.
func (o *Outbox) DispatchRegularJobs(ctx context.Context, client redis.UniversalClient, namespace string) error {
	return dispatcher{outbox: o, redis: client, namespace: namespace}.dispatchDueJobs(ctx, regularQueue, false)
}
