package submission

import (
	"context"
	"slices"

	"bluebonnetbenefits.org/server/internal/agency"
)

// StateStore is the part of a Store that does not depend on its Model.
type StateStore interface {
	ApplyStates(ctx context.Context, states []agency.SubmissionState) error
	ListOpenSubmissionIDs(ctx context.Context, afterID string) ([]string, error)
}

// Synchronizer copies the agency's states into the stores of every kind.
type Synchronizer struct {
	Agency *agency.Client
	Stores []StateStore
}

// SyncSubmissions stores the agency's current states of submissionIDs.
func (s Synchronizer) SyncSubmissions(ctx context.Context, submissionIDs []string) error {
	for batch := range slices.Chunk(submissionIDs, agency.MaxLookupSize) {
		states, err := s.Agency.LookupSubmissions(ctx, batch)
		if err != nil {
			return err
		}
		for _, store := range s.Stores {
			if err := store.ApplyStates(ctx, states); err != nil {
				return err
			}
		}
	}
	return nil
}

// SyncOpenSubmissions does so for every submission whose status can still change.
func (s Synchronizer) SyncOpenSubmissions(ctx context.Context) error {
	for _, store := range s.Stores {
		if err := s.syncStore(ctx, store); err != nil {
			return err
		}
	}
	return nil
}

func (s Synchronizer) syncStore(ctx context.Context, store StateStore) error {
	afterID := ""
	for {
		submissionIDs, err := store.ListOpenSubmissionIDs(ctx, afterID)
		if err != nil || len(submissionIDs) == 0 {
			return err
		}
		if err := s.SyncSubmissions(ctx, submissionIDs); err != nil {
			return err
		}
		afterID = submissionIDs[len(submissionIDs)-1]
	}
}
