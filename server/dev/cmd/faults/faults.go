package main

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"os"
	"time"

	"golang.org/x/sync/errgroup"

	"bluebonnetbenefits.org/server/internal/agency"
)

const (
	// submissionsPerRound × userCount × the number of faults is 1,000.
	submissionsPerRound = 5
	outageDuration      = 3 * time.Second
	flushCount          = 10
)

type fault struct {
	name string
	// inject returns once everything runs again.
	inject func(context.Context) error
}

// component is a process or a proxy.
type component interface {
	start(context.Context) error
	kill()
}

func (c *cluster) listFaults() []fault {
	return []fault{
		{"kill one server", newOutage(c.servers[0])},
		{"kill one worker", newOutage(c.workers[0])},
		{"take SMTP down", newOutage(c.smtp)},
		{"take the agency down", newOutage(c.agency)},
		{"crash PostgreSQL", newOutage(c.postgres)},
		{"make the blob store fail", c.failBlobStore},
		{"flush Redis repeatedly", c.flushRedis},
		{"kill both servers and both workers", newOutage(c.servers[0], c.servers[1], c.workers[0], c.workers[1])},
		{"kill Redis", newOutage(c.redis)},
		{"stop PostgreSQL, Redis, the agency, SMTP, a server and a worker together", newOutage(c.postgres, c.redis, c.agency, c.smtp, c.servers[1], c.workers[1])},
	}
}

// newOutage kills components, and starts them in the same order after outageDuration.
func newOutage(components ...component) func(context.Context) error {
	return func(ctx context.Context) error {
		for _, target := range components {
			target.kill()
		}
		if err := sleep(ctx, outageDuration); err != nil {
			return err
		}
		for _, target := range components {
			if err := target.start(ctx); err != nil {
				return err
			}
		}
		return nil
	}
}

func (c *cluster) failBlobStore(ctx context.Context) error {
	return errors.Join(c.blobs.setLinkTarget(os.DevNull), sleep(ctx, outageDuration), c.blobs.start(ctx))
}

func (c *cluster) flushRedis(ctx context.Context) error {
	for range flushCount {
		if err := errors.Join(c.redis.client.FlushAll(ctx).Err(), sleep(ctx, pollInterval)); err != nil {
			return err
		}
	}
	return nil
}

// runFaults runs one round of load per fault. It never waits for the workers, so each fault also meets the backlog of the last.
func runFaults(ctx context.Context, c *cluster, users []*user) error {
	for _, current := range c.listFaults() {
		previousRetryCount := retryCount.Load()
		if err := runRound(ctx, c, users, current); err != nil {
			return fmt.Errorf("%s: %w", current.name, err)
		}
		fmt.Printf("%s: %d submissions so far, %d client retries\n", current.name, submissionCount.Load(), retryCount.Load()-previousRetryCount)
	}
	return nil
}

// runRound injects the fault when the first user is halfway through, so that requests and jobs are in flight.
func runRound(ctx context.Context, c *cluster, users []*user, current fault) error {
	isHalfway := make(chan struct{})
	round, roundContext := errgroup.WithContext(ctx)
	round.Go(func() error {
		return runForEachUser(roundContext, users, func(ctx context.Context, userIndex int, u *user) error {
			if err := u.receiveLetter(ctx, c); err != nil {
				return err
			}
			for index := range submissionsPerRound {
				if userIndex == 0 && index == submissionsPerRound/2 {
					close(isHalfway)
				}
				if err := errors.Join(u.sendSubmission(ctx, c), u.confirmPendingSubmissions(ctx, c)); err != nil {
					return err
				}
			}
			return nil
		})
	})
	round.Go(func() error {
		select {
		case <-isHalfway:
			// A restarted proxy must outlive roundContext.
			return current.inject(ctx)
		case <-roundContext.Done():
			return nil
		}
	})
	return round.Wait()
}

func runForEachUser(ctx context.Context, users []*user, run func(ctx context.Context, index int, u *user) error) error {
	group, ctx := errgroup.WithContext(ctx)
	for index, u := range users {
		group.Go(func() error { return run(ctx, index, u) })
	}
	return group.Wait()
}

// receiveLetter makes the agency send a letter, which must cause one alert.
func (u *user) receiveLetter(ctx context.Context, c *cluster) error {
	var letter agency.Letter
	err := c.standin.SendJSON(ctx, http.MethodPost, "/dev/cases/"+u.caseNumber+"/letters", jsonObject{"title": "Notice of Case Action"}, &letter)
	u.letterIDs = append(u.letterIDs, letter.ID)
	return err
}

// confirmPendingSubmissions makes the agency confirm what it holds, which must cause one alert per upload.
func (u *user) confirmPendingSubmissions(ctx context.Context, c *cluster) error {
	records, err := c.listAgencySubmissions(ctx, u)
	for _, record := range records {
		if record.Status == agency.PendingSubmission {
			path := "/dev/submissions/" + record.ConfirmationNo
			err = errors.Join(err, c.standin.SendJSON(ctx, http.MethodPatch, path, jsonObject{"status": agency.ReceivedSubmission}, nil))
		}
	}
	return err
}
