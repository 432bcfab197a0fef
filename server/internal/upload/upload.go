// Package upload validates, stores and delivers photographed documents.
package upload

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/submission"
)

const tableName = "uploads"

// SentStatus means that the server has stored the upload. The other statuses are in package submission.
const SentStatus = "sent"

// The channels of an Upload.
const (
	AppChannel = "app"
	WebChannel = "web"
)

// Upload is a document sent through the app or the agency's website.
type Upload struct {
	submission.Record
	DocType   string
	PageCount int
	Channel   string
	// RequestID names the document request that the upload answers. It is empty unless the sender's link was verified.
	RequestID string
	CreatedAt time.Time
}

// GetSubmittedAt implements submission.Model.
func (u *Upload) GetSubmittedAt() time.Time { return u.CreatedAt }

// ListBlobKeys returns the key of each stored page, in order. A web upload has none.
func (u *Upload) ListBlobKeys() []string {
	if u.Channel != AppChannel {
		return nil
	}
	keys := make([]string, u.PageCount)
	for index := range keys {
		keys[index] = fmt.Sprintf("%s-%d", u.ID, index+1)
	}
	return keys
}

// ScopeVisibleTo selects the uploads that userID may list.
func ScopeVisibleTo(userID uuid.UUID) func(*gorm.DB) *gorm.DB {
	return submission.ScopeVisibleTo(tableName, userID)
}
