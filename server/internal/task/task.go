// Package task stores the agency's document requests and interviews, and lists them with renewals as tasks.
package task

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/alert"
	"bluebonnetbenefits.org/server/internal/calendar"
	"bluebonnetbenefits.org/server/internal/cases"
)

// Service manages document requests and interviews.
type Service struct {
	DB     *gorm.DB
	Cases  *cases.Service
	Alerts *alert.Service
}

// DocumentRequest is an open request for a document.
type DocumentRequest struct {
	CaseNumber string `gorm:"primaryKey"`
	ID         string `gorm:"primaryKey"`
	DocType    string
	DueDate    calendar.Date
	// AnnouncedDate is the day on which DueDate was first stored.
	AnnouncedDate calendar.Date

	// UploadID and UploadStatus describe the upload that answers the request, if any.
	UploadID     *uuid.UUID `gorm:"->"`
	UploadStatus string     `gorm:"->"`
}

// Interview is the scheduled phone interview of a case.
type Interview struct {
	CaseNumber string `gorm:"primaryKey"`
	StartsAt   time.Time
	Phone      string
	// AnnouncedDate is the day on which StartsAt was first stored.
	AnnouncedDate calendar.Date
}

// Deadlines are the document requests and the interview of one case. Its renewal dates are in cases.Case.
type Deadlines struct {
	Requests  []DocumentRequest
	Interview *Interview
}

// An upload has a request_id only if its sender was verified on the case. A failed upload answers nothing.
const requestsSQL = `
	SELECT document_requests.*, answer.id AS upload_id, answer.status AS upload_status
	FROM document_requests
	LEFT JOIN LATERAL (
		SELECT id, status FROM uploads
		WHERE case_number = document_requests.case_number AND request_id = document_requests.id AND is_shared AND status <> 'failed'
		ORDER BY status = 'received' DESC, created_at DESC, id DESC LIMIT 1
	) AS answer ON true
	WHERE document_requests.case_number IN ?`

// FindDeadlines returns the deadlines of caseNumbers, by case number. The caller checks access.
func FindDeadlines(tx *gorm.DB, caseNumbers []string) (map[string]Deadlines, error) {
	deadlinesByCase := map[string]Deadlines{}
	if len(caseNumbers) == 0 {
		return deadlinesByCase, nil
	}
	var requests []DocumentRequest
	if err := tx.Raw(requestsSQL, caseNumbers).Scan(&requests).Error; err != nil {
		return nil, err
	}
	var interviews []Interview
	if err := tx.Where("case_number IN ?", caseNumbers).Find(&interviews).Error; err != nil {
		return nil, err
	}
	for _, interview := range interviews {
		deadlinesByCase[interview.CaseNumber] = Deadlines{Interview: &interview}
	}
	for _, request := range requests {
		deadlines := deadlinesByCase[request.CaseNumber]
		deadlines.Requests = append(deadlines.Requests, request)
		deadlinesByCase[request.CaseNumber] = deadlines
	}
	return deadlinesByCase, nil
}

// GetRenewalDeadline returns the agency's due date if it precedes the end of the certification
// period, and otherwise that end. cached.CertEndDate must not be nil.
func GetRenewalDeadline(cached cases.Case) calendar.Date {
	if cached.RenewalDueDate != nil {
		return min(*cached.RenewalDueDate, *cached.CertEndDate)
	}
	return *cached.CertEndDate
}
