// Package submission implements what uploads and change reports share: idempotent creation,
// visibility, delivery to the agency and the statuses that the agency reports.
package submission

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/cases"
)

// The statuses that only the agency causes.
const (
	ReceivedStatus  = "received"
	ProcessedStatus = "processed"
	FailedStatus    = "failed"
)

// Record holds the columns that both tables have.
type Record struct {
	ID uuid.UUID
	// UserID is nil for a web upload and after the sender's account is deleted.
	UserID     *uuid.UUID
	CaseNumber string
	Status     string
	// IsShared lists the record for everyone verified on the case. It is true when the sender's
	// link was verified, or once the agency has received the record.
	IsShared       bool
	ConfirmationNo string
	IdempotencyKey string
	ContentDigest  []byte
	// AgencySubmissionID is the agency's idempotency key. A resend replaces it.
	AgencySubmissionID string
	// AgencyStatus is empty until the agency has the record.
	AgencyStatus    string
	AgencyUpdatedAt *time.Time
	FailureCode     string
	ResendCount     int
	SavedAt         *time.Time
	ReceivedAt      *time.Time
	ProcessedAt     *time.Time
}

// GetRecord returns the Record that a model embeds.
func (r *Record) GetRecord() *Record { return r }

// IsSentBy reports whether userID is the sender.
func (r *Record) IsSentBy(userID uuid.UUID) bool { return r.UserID != nil && *r.UserID == userID }

// ScopeVisibleTo selects the rows of table that userID sent, and the shared rows of their verified cases.
func ScopeVisibleTo(table string, userID uuid.UUID) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		caseNumbers := cases.SelectVerifiedCaseNumbers(query.Session(&gorm.Session{NewDB: true}), userID)
		// Unlike IN, = ANY (ARRAY(...)) lets PostgreSQL use an index for each side of the OR.
		condition := "(" + table + ".user_id = ? OR (" + table + ".is_shared AND " + table + ".case_number = ANY (ARRAY(?))))"
		return query.Where(condition, userID, caseNumbers)
	}
}
