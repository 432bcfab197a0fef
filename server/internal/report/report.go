// Package report validates, stores and delivers change reports.
package report

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/submission"
)

const tableName = "change_reports"

// SubmittedStatus means that the server has stored the report. The other statuses are in package submission.
const SubmittedStatus = "submitted"

// ChangeReport is a reported change to a case.
type ChangeReport struct {
	submission.Record
	Category string
	// SealedPayload is encrypted, because it may hold an address or a date of birth.
	SealedPayload []byte
	SubmittedAt   time.Time
}

// GetSubmittedAt implements submission.Model.
func (r *ChangeReport) GetSubmittedAt() time.Time { return r.SubmittedAt }

// ScopeVisibleTo selects the change reports that userID may list.
func ScopeVisibleTo(userID uuid.UUID) func(*gorm.DB) *gorm.DB {
	return submission.ScopeVisibleTo(tableName, userID)
}
