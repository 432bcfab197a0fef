package cases

import "bluebonnetbenefits.org/server/internal/calendar"

// RenewalWindowDays is how long before certEndDate a renewal is due.
const RenewalWindowDays = 60

// The renewal statuses of a case.
const (
	RenewalNotDue    = "not_due"
	RenewalDue       = "due"
	RenewalSubmitted = "submitted"
	RenewalOverdue   = "overdue"
)

// ComputeRenewalStatus derives the renewal status on the given date. Closed and denied cases have no renewal.
func (c Case) ComputeRenewalStatus(today calendar.Date) string {
	switch {
	case c.CertEndDate == nil || c.Status == "closed" || c.Status == "denied":
		return RenewalNotDue
	case c.RenewalSubmitted:
		return RenewalSubmitted
	case today > *c.CertEndDate:
		return RenewalOverdue
	case today.CountDaysUntil(*c.CertEndDate) <= RenewalWindowDays:
		return RenewalDue
	default:
		return RenewalNotDue
	}
}
