// Package cases caches the agency's cases and decides who may see them.
package cases

import (
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/calendar"
	"bluebonnetbenefits.org/server/internal/outbox"
	"bluebonnetbenefits.org/server/internal/ratelimit"
)

// The roles of a CaseLink.
const (
	SelfRole           = "self"
	RepresentativeRole = "representative"
)

// Case is the cached state of a case that a full-access user has linked.
type Case struct {
	CaseNumber         string `gorm:"primaryKey"`
	Version            int64
	Program            string
	Status             string
	BenefitAmountCents *int
	Period             string
	CertEndDate        *calendar.Date
	RenewalDueDate     *calendar.Date
	RenewalSubmitted   bool
	NextDepositDate    *calendar.Date
	Members            []agency.Member `gorm:"serializer:json"`
	SelfPersonIDs      []string        `gorm:"serializer:json;column:self_person_ids"`
	RepresentativeIDs  []string        `gorm:"serializer:json;column:representative_ids"`
	SyncedAt           time.Time
	// HasSyncFailed is set while the agency's latest record is missing, malformed or not storable.
	HasSyncFailed bool
}

// GetHolderName returns the holder's first name and last initial.
func (c Case) GetHolderName() string {
	for _, member := range c.Members {
		if member.Relationship != agency.HolderRelationship {
			continue
		}
		if member.LastInitial == "" {
			return member.FirstName
		}
		return member.FirstName + " " + member.LastInitial + "."
	}
	return ""
}

// CaseLink connects a user to a case number. Only a verified link grants access to the case.
type CaseLink struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	CaseNumber string
	Role       string
	Verified   bool
	LinkedAt   time.Time
}

// Change is a new version of a case. Previous is nil at the first sync, which must create no alerts for history.
type Change struct {
	Previous *Case
	Current  Case
	Record   agency.CaseRecord
}

// Service manages cases and links. Its hooks run inside the transaction of the change, in this order.
type Service struct {
	DB      *gorm.DB
	Clock   clockwork.Clock
	Agency  *agency.Client
	Limiter *ratelimit.Limiter
	Outbox  *outbox.Outbox

	// AfterAccessLost receives links that were verified and are now unverified or deleted.
	AfterAccessLost []func(tx *gorm.DB, links []CaseLink) error
	// AfterChange receives stored changes. Links have been re-evaluated by then.
	AfterChange []func(tx *gorm.DB, changes []Change) error
	// AfterAccessGained receives links that became verified.
	AfterAccessGained []func(tx *gorm.DB, links []CaseLink) error
}

// GetToday returns the current date in Central time.
func (s *Service) GetToday() calendar.Date {
	return calendar.GetDate(s.Clock.Now())
}

func runHooks[T any](tx *gorm.DB, hooks []func(*gorm.DB, []T) error, items []T) error {
	if len(items) == 0 {
		return nil
	}
	for _, hook := range hooks {
		if err := hook(tx, items); err != nil {
			return err
		}
	}
	return nil
}
