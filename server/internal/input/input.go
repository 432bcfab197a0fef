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

// ErrRequired is the field error of an empty value.
var ErrRequired = errors.New("required")

var (
	errInvalidPhone       = errors.New("invalid_phone")
	errNotUSPhone         = errors.New("not_us_phone")
	errInvalidEmail       = errors.New("invalid_email")
	errInvalidCaseNumber  = errors.New("invalid_case_number")
	errNotEDGNumber       = errors.New("not_edg_number")
	errInvalidZIP         = errors.New("invalid_zip")
	errInvalidDate        = errors.New("invalid_date")
	errInvalidDateOfBirth = errors.New("invalid_date_of_birth")
)

var (
	separatorPattern       = regexp.MustCompile(`[\s\p{Zs}\p{Pd}\p{Cf}.()]`)
	phonePattern           = regexp.MustCompile(`^(?:\+?1)?([2-9]\d{2}[2-9]\d{6})$`)
	caseNumberPattern      = regexp.MustCompile(`^\d{9}$`)
	otherCaseNumberPattern = regexp.MustCompile(`^(\d{10}|[Tt]\d+)$`)
	zipPattern             = regexp.MustCompile(`^(\d{5})(?:\d{4})?$`)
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
		return "", errInvalidPhone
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
		return "", errNotUSPhone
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
		return "", errInvalidEmail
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
		return "", errNotEDGNumber
	default:
		return "", errInvalidCaseNumber
	}
}

// ParseZIP returns the first 5 digits of a ZIP or ZIP+4.
func ParseZIP(text string) (string, error) {
	match := zipPattern.FindStringSubmatch(RemoveSeparators(text))
	if match == nil {
		return "", errInvalidZIP
	}
	return match[1], nil
}

// ParseDate parses YYYY-MM-DD.
func ParseDate(text string) (calendar.Date, error) {
	if text == "" {
		return "", ErrRequired
	}
	date, err := calendar.ParseDate(text)
	if err != nil {
		return "", errInvalidDate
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
		return "", errInvalidDateOfBirth
	}
	return date, nil
}
