// Package apperror defines the coded errors that clients may see.
package apperror

import (
	"errors"
	"time"
)

// Kind selects the HTTP status of an Error.
type Kind int

// The kinds of Error.
const (
	Malformed Kind = iota
	Unauthenticated
	Forbidden
	NotFound
	Conflict
	TooLarge
	Invalid
	Locked
	RateLimited
	Unavailable
)

// Fields maps a request field name to an error code.
type Fields map[string]string

// Error is safe to send to a client: it never contains submitted values.
type Error struct {
	Kind        Kind
	Code        string
	Message     string
	Fields      Fields
	LockedUntil *time.Time
	RetryAt     *time.Time
}

func (e *Error) Error() string { return e.Code + ": " + e.Message }

// Errors that several packages return.
var (
	ErrNotFound           = New(NotFound, "not_found", "resource not found")
	ErrUpgradeRequired    = New(Forbidden, "upgrade_required", "accessLevel must be full")
	ErrAgencyUnavailable  = New(Unavailable, "agency_unavailable", "agency request failed")
	ErrStorageUnavailable = New(Unavailable, "storage_unavailable", "blob store request failed")
)

// New returns an Error without fields.
func New(kind Kind, code, message string) *Error {
	return &Error{Kind: kind, Code: code, Message: message}
}

// NewInvalidField returns an Invalid error for one field.
func NewInvalidField(field, code string) error {
	return Fields{field: code}.Err()
}

// NewLocked returns a Locked error.
func NewLocked(code string, lockedUntil time.Time) *Error {
	return &Error{Kind: Locked, Code: code, Message: "too many failed attempts; see lockedUntil", LockedUntil: &lockedUntil}
}

// NewRateLimited returns a RateLimited error.
func NewRateLimited(code string, retryAt time.Time) *Error {
	return &Error{Kind: RateLimited, Code: code, Message: "limit reached; see retryAt", RetryAt: &retryAt}
}

// Add records err as the error of field. The text of err is its code. A nil err is ignored.
func (f Fields) Add(field string, err error) {
	if err != nil {
		f[field] = err.Error()
	}
}

// Err returns an Invalid error, or nil when no field has an error.
func (f Fields) Err() error {
	if len(f) == 0 {
		return nil
	}
	return &Error{Kind: Invalid, Code: "invalid_fields", Message: "request has invalid fields", Fields: f}
}

// HasKind reports whether err is an Error of the given kind.
func HasKind(err error, kind Kind) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Kind == kind
}
