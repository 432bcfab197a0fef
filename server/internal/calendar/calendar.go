// Package calendar provides dates without a time of day, in the agency's time zone.
package calendar

import (
	"database/sql/driver"
	"fmt"
	"time"
	_ "time/tzdata" // The static binary must not depend on the host's zone files.
)

// Central is the time zone of every deadline.
var Central = mustLoadLocation("America/Chicago")

func mustLoadLocation(name string) *time.Location {
	location, err := time.LoadLocation(name)
	if err != nil {
		panic(err)
	}
	return location
}

// Date is a valid date in the form YYYY-MM-DD, so dates compare as strings.
type Date string

// ParseDate validates text as YYYY-MM-DD. The error omits text, which may be a date of birth.
func ParseDate(text string) (Date, error) {
	if _, err := time.Parse(time.DateOnly, text); err != nil {
		return "", fmt.Errorf("parse date: expected layout %s", time.DateOnly)
	}
	return Date(text), nil
}

// GetDate returns the date of instant in Central time.
func GetDate(instant time.Time) Date {
	return Date(instant.In(Central).Format(time.DateOnly))
}

// ToUTCMidnight returns the start of the date in UTC, for formatting and arithmetic.
func (d Date) ToUTCMidnight() time.Time {
	midnight, _ := time.Parse(time.DateOnly, string(d))
	return midnight
}

// AddDays returns the date dayCount days later.
func (d Date) AddDays(dayCount int) Date {
	return Date(d.ToUTCMidnight().AddDate(0, 0, dayCount).Format(time.DateOnly))
}

// CountDaysUntil returns the number of days from d to end; negative when end is earlier.
func (d Date) CountDaysUntil(end Date) int {
	return int(end.ToUTCMidnight().Sub(d.ToUTCMidnight()) / (24 * time.Hour))
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *Date) UnmarshalText(text []byte) (err error) {
	*d, err = ParseDate(string(text))
	return err
}

// Scan implements sql.Scanner.
func (d *Date) Scan(source any) error {
	midnight, ok := source.(time.Time)
	if !ok {
		return fmt.Errorf("scan date: unsupported source type %T", source)
	}
	*d = Date(midnight.Format(time.DateOnly))
	return nil
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) { return string(d), nil }
