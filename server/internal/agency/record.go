package agency

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"time"

	"bluebonnetbenefits.org/server/internal/calendar"
)

// HolderRelationship marks the member who holds the case.
const HolderRelationship = "holder"

var (
	programs = []string{"SNAP", "MEDICAID", "CHIP", "TANF"}
	statuses = []string{"pending", "active", "denied", "closed", "renewal_due"}
	periods  = []string{"monthly", "none"}
	docTypes = []string{"pay_stub", "id", "residency", "medical", "expense", "other"}
)

// IsCaseStatus reports whether status is one that the API defines.
func IsCaseStatus(status string) bool { return slices.Contains(statuses, status) }

// IsDocType reports whether docType is one that the API defines.
func IsDocType(docType string) bool { return slices.Contains(docTypes, docType) }

// NormalizeDocType maps a docType that the API does not define to "other".
func NormalizeDocType(docType string) string {
	if !IsDocType(docType) {
		return "other"
	}
	return docType
}

// CaseRecord is the whole current state of a case.
type CaseRecord struct {
	CaseNumber         string            `json:"caseNumber"`
	Version            int64             `json:"version"`
	Program            string            `json:"program"`
	Status             string            `json:"status"`
	BenefitAmountCents *int              `json:"benefitAmountCents,omitempty"`
	Period             string            `json:"period"`
	CertEndDate        *calendar.Date    `json:"certEndDate,omitempty"`
	RenewalDueDate     *calendar.Date    `json:"renewalDueDate,omitempty"`
	RenewalSubmitted   bool              `json:"renewalSubmitted"`
	NextDepositDate    *calendar.Date    `json:"nextDepositDate,omitempty"`
	Members            []Member          `json:"members"`
	RepresentativeIDs  []string          `json:"representativeIds"`
	StatusChanges      []StatusChange    `json:"statusChanges"`
	Letters            []Letter          `json:"letters"`
	Requests           []DocumentRequest `json:"requests"`
	WebUploads         []WebUpload       `json:"webUploads"`
	Interview          *Interview        `json:"interview,omitempty"`
	// IsPartial marks a malformed record of which only CaseNumber, Version, Members and RepresentativeIDs were read.
	IsPartial bool `json:"-"`
}

// Member is a person in the household.
type Member struct {
	PersonID     string `json:"personId"`
	FirstName    string `json:"firstName"`
	LastInitial  string `json:"lastInitial"`
	Relationship string `json:"relationship"`
	IsAdult      bool   `json:"isAdult"`
	OnCase       bool   `json:"onCase"`
}

// StatusChange is a past status of a case.
type StatusChange struct {
	Status    string    `json:"status"`
	ChangedAt time.Time `json:"changedAt"`
}

// Letter is a notice that the agency sent.
type Letter struct {
	ID         string    `json:"id"`
	Title      string    `json:"title"`
	FormNumber string    `json:"formNumber,omitempty"`
	RequestID  string    `json:"requestId,omitempty"`
	SentAt     time.Time `json:"sentAt"`
}

// DocumentRequest is an open request for a document.
type DocumentRequest struct {
	ID      string        `json:"id"`
	DocType string        `json:"docType"`
	DueDate calendar.Date `json:"dueDate"`
}

// WebUpload is a document that was sent through the agency's website.
type WebUpload struct {
	ID        string    `json:"id"`
	DocType   string    `json:"docType"`
	PageCount int       `json:"pageCount"`
	CreatedAt time.Time `json:"createdAt"`
}

// Interview is a scheduled phone interview.
type Interview struct {
	ID       string    `json:"id"`
	StartsAt time.Time `json:"startsAt"`
	Phone    string    `json:"phone"`
}

// ListSelfPersonIDs returns the people who may link the case as their own: the holder and the adult members.
func (r CaseRecord) ListSelfPersonIDs() []string {
	personIDs := []string{}
	for _, member := range r.Members {
		if member.IsAdult || member.Relationship == HolderRelationship {
			personIDs = append(personIDs, member.PersonID)
		}
	}
	return personIDs
}

func decodeCaseRecord(encodedRecord []byte) (CaseRecord, error) {
	var record CaseRecord
	if bytes.Contains(encodedRecord, []byte(`\u0000`)) {
		return record, errors.New("record contains a NUL character, which PostgreSQL cannot store")
	}
	if err := json.Unmarshal(encodedRecord, &record); err != nil {
		return record, err
	}
	if !slices.Contains(programs, record.Program) || !IsCaseStatus(record.Status) || !slices.Contains(periods, record.Period) {
		return record, fmt.Errorf("unknown program %q, status %q or period %q", record.Program, record.Status, record.Period)
	}
	return record, nil
}

// decodePartialRecord reads the people of a malformed record, so that a bad date cannot delay a revocation.
func decodePartialRecord(encodedRecord []byte) (CaseRecord, bool) {
	var people struct {
		CaseNumber        string
		Version           int64
		Members           []Member
		RepresentativeIDs []string
	}
	if json.Unmarshal(encodedRecord, &people) != nil || people.Members == nil || people.RepresentativeIDs == nil {
		return CaseRecord{}, false
	}
	return CaseRecord{CaseNumber: people.CaseNumber, Version: people.Version, Members: people.Members, RepresentativeIDs: people.RepresentativeIDs, IsPartial: true}, true
}
