// Package input parses values as people type them. The text of each error is a field error code.
package input

import (
	"errors"
	"net/mail"
	"regexp"
	"strings"

	"github.com/nyaruka/phonenumbers"

	"bluebonnetbenefits.org/server/internal/calendar"
)

const (
	maxEmailLength      = 254
	earliestDateOfBirth = calendar.Date("1900-01-01")
)

// Field error codes.
var (
	ErrRequired           = errors.New("required")
	ErrInvalidPhone       = errors.New("invalid_phone")
	ErrNotUSPhone         = errors.New("not_us_phone")
	ErrInvalidEmail       = errors.New("invalid_email")
	ErrInvalidCaseNumber  = errors.New("invalid_case_number")
	ErrNotEDGNumber       = errors.New("not_edg_number")
	ErrInvalidDate        = errors.New("invalid_date")
	ErrInvalidDateOfBirth = errors.New("invalid_date_of_birth")
)

var (
	separatorPattern       = regexp.MustCompile(`[\s\p{Zs}\p{Pd}\p{Cf}.()]`)
	phonePattern           = regexp.MustCompile(`^(?:\+?1)?([2-9]\d{2}[2-9]\d{6})$`)
	caseNumberPattern      = regexp.MustCompile(`^\d{9}$`)
	otherCaseNumberPattern = regexp.MustCompile(`^(\d{10}|[Tt]\d+)$`)
	emailPattern           = regexp.MustCompile(`^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$`)
)

// RemoveSeparators removes the spaces, dashes, dots and parentheses that people type between digits.
func RemoveSeparators(text string) string {
	return separatorPattern.ReplaceAllString(text, "")
}

// ParsePhone returns a 10-digit North American number in E.164 form.
func ParsePhone(text string) (string, error) {
	digits := RemoveSeparators(text)
	if digits == "" {
		return "", ErrRequired
	}
	match := phonePattern.FindStringSubmatch(digits)
	if match == nil {
		return "", ErrInvalidPhone
	}
	return "+1" + match[1], nil
}

// ParseSMSPhone is ParsePhone restricted to the US, because +1 also covers other countries.
func ParseSMSPhone(text string) (string, error) {
	phone, err := ParsePhone(text)
	if err != nil {
		return "", err
	}
	number, err := phonenumbers.Parse(phone, "US")
	if err != nil || !phonenumbers.IsValidNumberForRegion(number, "US") {
		return "", ErrNotUSPhone
	}
	return phone, nil
}

// ParseEmail returns the address in lower case, without surrounding spaces.
func ParseEmail(text string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(text))
	if email == "" {
		return "", ErrRequired
	}
	address, err := mail.ParseAddress(email)
	if err != nil || address.Address != email || len(email) > maxEmailLength || !emailPattern.MatchString(email) {
		return "", ErrInvalidEmail
	}
	return email, nil
}

// ParseCaseNumber returns the 9 digits of a case number.
func ParseCaseNumber(text string) (string, error) {
	digits := RemoveSeparators(text)
	switch {
	case digits == "":
		return "", ErrRequired
	case caseNumberPattern.MatchString(digits):
		return digits, nil
	case otherCaseNumberPattern.MatchString(digits):
		return "", ErrNotEDGNumber
	default:
		return "", ErrInvalidCaseNumber
	}
}

// ParseDate parses YYYY-MM-DD.
func ParseDate(text string) (calendar.Date, error) {
	if text == "" {
		return "", ErrRequired
	}
	date, err := calendar.ParseDate(text)
	if err != nil {
		return "", ErrInvalidDate
	}
	return date, nil
}

// ParseDateOfBirth parses YYYY-MM-DD and rejects a date after today or before 1900.
func ParseDateOfBirth(text string, today calendar.Date) (calendar.Date, error) {
	date, err := ParseDate(text)
	if err != nil {
		return "", err
	}
	if date > today || date < earliestDateOfBirth {
		return "", ErrInvalidDateOfBirth
	}
	return date, nil
}
