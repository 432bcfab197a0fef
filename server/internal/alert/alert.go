// Package alert stores alerts, renders them in the reader's language and delivers them by push, SMS and email.
package alert

import (
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/calendar"
	"bluebonnetbenefits.org/server/internal/live"
	"bluebonnetbenefits.org/server/internal/notification"
	"bluebonnetbenefits.org/server/internal/outbox"
)

// Type is the kind of event that an alert reports.
type Type string

// The types of Alert.
const (
	Renewal          Type = "renewal"
	DocumentNeeded   Type = "document_needed"
	StatusChange     Type = "status_change"
	NewLetter        Type = "new_letter"
	UploadReceived   Type = "upload_received"
	SubmissionFailed Type = "submission_failed"
	Interview        Type = "interview"
)

var allTypes = []Type{Renewal, DocumentNeeded, Interview, StatusChange, NewLetter, UploadReceived, SubmissionFailed}

// Parameters are the values from which an alert's text is rendered. Each type uses a few.
type Parameters struct {
	Program        string         `json:"program,omitempty"`
	CaseStatus     string         `json:"caseStatus,omitempty"`
	DocType        string         `json:"docType,omitempty"`
	Category       string         `json:"category,omitempty"`
	ConfirmationNo string         `json:"confirmationNo,omitempty"`
	FailureCode    string         `json:"failureCode,omitempty"`
	LetterID       string         `json:"letterId,omitempty"`
	LetterTitle    string         `json:"letterTitle,omitempty"`
	FormNumber     string         `json:"formNumber,omitempty"`
	RequestID      string         `json:"requestId,omitempty"`
	UploadID       *uuid.UUID     `json:"uploadId,omitempty"`
	ReportID       *uuid.UUID     `json:"reportId,omitempty"`
	DueDate        *calendar.Date `json:"dueDate,omitempty"`
	InterviewAt    *time.Time     `json:"interviewAt,omitempty"`
	// IsReminder marks a follow-up close to a deadline. A Renewal's DueDate is then the
	// agency's due date; otherwise it is the end of the certification period.
	IsReminder bool `json:"isReminder,omitempty"`
}

// Draft is an alert to create. The JSON names are the columns of insertAlertsSQL.
type Draft struct {
	UserID uuid.UUID `json:"user_id"`
	Type   Type      `json:"type"`
	// DedupeKey identifies the cause among all alerts of UserID.
	DedupeKey  string `json:"dedupe_key"`
	CaseNumber string `json:"case_number"`
	// IsAboutOwnSubmission makes the alert visible without a verified link to CaseNumber.
	IsAboutOwnSubmission bool       `json:"is_about_own_submission"`
	Parameters           Parameters `json:"parameters"`
}

// Alert is a stored alert.
type Alert struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	Type       Type
	CaseNumber string
	Parameters Parameters `gorm:"serializer:json"`
	Read       bool
	CreatedAt  time.Time
}

// isVisibleSQL is the condition under which a row of alerts is created, listed, counted and delivered.
const isVisibleSQL = `(alerts.is_about_own_submission OR EXISTS (
	SELECT FROM case_links
	WHERE case_links.user_id = alerts.user_id AND case_links.case_number = alerts.case_number AND case_links.verified))`

// Service manages alerts.
type Service struct {
	DB            *gorm.DB
	Clock         clockwork.Clock
	Outbox        *outbox.Outbox
	Live          *live.Publisher
	Notifications *notification.Service
	// Push is nil without a push gateway.
	Push notification.PushService

	// AfterPreferenceChange runs inside the transaction that changes a user's preferences.
	AfterPreferenceChange func(tx *gorm.DB, userID uuid.UUID) error
	// AfterLetterNoticeRejected runs when a NewLetter alert was rejected or has expired at each of a user's SMS and email addresses.
	AfterLetterNoticeRejected func(tx *gorm.DB, userID uuid.UUID) error
}
