package submission

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/alert"
	"bluebonnetbenefits.org/server/internal/cases"
	"bluebonnetbenefits.org/server/internal/database"
	"bluebonnetbenefits.org/server/internal/outbox"
	"bluebonnetbenefits.org/server/internal/pagination"
	"bluebonnetbenefits.org/server/internal/ratelimit"
	"bluebonnetbenefits.org/server/internal/secret"
)

// Model is a pointer to a GORM model that embeds Record.
type Model interface {
	GetRecord() *Record
	// GetSubmittedAt returns the value of Kind.TimeColumn.
	GetSubmittedAt() time.Time
}

// Kind holds what differs between uploads and change reports.
type Kind[M Model] struct {
	Table      string
	TimeColumn string
	// StoredStatus is the status until the agency acknowledges or rejects the record.
	StoredStatus string
	// ProcessedStatus is the status after the agency has processed the record.
	ProcessedStatus string
	// Deliver sends the record to the agency.
	Deliver func(ctx context.Context, model M, delivery agency.Delivery) (agency.SubmissionState, error)
	// BuildAlertParameters names the record in an alert.
	BuildAlertParameters func(model M) alert.Parameters
	// ReceivedAlertType, if set, is the alert that the sender gets when the agency receives the record.
	ReceivedAlertType alert.Type
	// AfterDelete, if set, runs in the transaction that deletes records.
	AfterDelete func(tx *gorm.DB, models []M) error
}

// Dependencies are the services that a Store uses.
type Dependencies struct {
	DB      *gorm.DB
	Clock   clockwork.Clock
	Keys    secret.Keyring
	Agency  *agency.Client
	Outbox  *outbox.Outbox
	Limiter *ratelimit.Limiter
	Cases   *cases.Service
	Alerts  *alert.Service
}

// Store manages the records of one Kind.
type Store[M Model] struct {
	Dependencies
	kind        Kind[M]
	deliveryJob outbox.Kind[uuid.UUID]
}

// NewStore returns a Store and registers its delivery job.
func NewStore[M Model](dependencies Dependencies, kind Kind[M]) *Store[M] {
	store := &Store[M]{Dependencies: dependencies, kind: kind, deliveryJob: outbox.Kind[uuid.UUID](kind.Table + ".deliver")}
	store.deliveryJob.RegisterHandler(dependencies.Outbox, store.deliverRecord)
	return store
}

// GetCurrentTime returns the time at PostgreSQL's precision, so that a stored value reads back unchanged.
func (s *Store[M]) GetCurrentTime() time.Time {
	return s.Clock.Now().Truncate(time.Microsecond)
}

// ListVisible returns a page of the records that userID may see. caseNumber and cursor are optional.
func (s *Store[M]) ListVisible(ctx context.Context, userID uuid.UUID, caseNumber, cursor *string) (pagination.Page[M], error) {
	query := s.DB.WithContext(ctx).Scopes(ScopeVisibleTo(s.kind.Table, userID))
	if caseNumber != nil && *caseNumber != "" {
		query = query.Where("case_number = ?", *caseNumber)
	}
	return pagination.FindPage(query, pagination.Columns{Time: s.kind.TimeColumn, ID: "id"}, cursor, func(model M) pagination.Key {
		return pagination.Key{Time: model.GetSubmittedAt(), ID: model.GetRecord().ID.String()}
	})
}

// GetVisible returns a record that userID may see, or apperror.ErrNotFound.
func (s *Store[M]) GetVisible(ctx context.Context, userID, id uuid.UUID) (M, error) {
	return takeModel[M](s.DB.WithContext(ctx).Scopes(ScopeVisibleTo(s.kind.Table, userID)).Where("id = ?", id))
}

// GetSent returns a record that userID sent, or apperror.ErrNotFound.
func (s *Store[M]) GetSent(ctx context.Context, userID, id uuid.UUID) (M, error) {
	return takeModel[M](s.DB.WithContext(ctx).Where("id = ? AND user_id = ?", id, userID))
}

func takeModel[M Model](query *gorm.DB) (M, error) {
	var model M
	err := query.Take(&model).Error
	return model, database.MapNotFound(err)
}

// publishRefresh tells the open apps of everyone who can see one of records to refetch.
func (s *Store[M]) publishRefresh(tx *gorm.DB, records ...Record) error {
	var userIDs []uuid.UUID
	var sharedCaseNumbers []string
	for _, record := range records {
		if record.UserID != nil {
			userIDs = append(userIDs, *record.UserID)
		}
		if record.IsShared {
			sharedCaseNumbers = append(sharedCaseNumbers, record.CaseNumber)
		}
	}
	links, err := cases.FindVerifiedLinks(tx, sharedCaseNumbers)
	if err != nil {
		return err
	}
	for _, link := range links {
		userIDs = append(userIDs, link.UserID)
	}
	return s.Alerts.PublishRefresh(tx, userIDs)
}
