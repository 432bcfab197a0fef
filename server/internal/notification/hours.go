package notification

import (
	"math/rand/v2"
	"time"

	"bluebonnetbenefits.org/server/internal/calendar"
)

const (
	smsStartHour = 9
	smsEndHour   = 20
	// morningSpread keeps a night's messages from delaying verification codes at smsStartHour.
	morningSpread = 30 * time.Minute
)

// ComputeSendTime returns when a message that the user did not request may be sent: earliest
// itself, or the next morning for an SMS outside 9:00 to 20:00 Central time.
func ComputeSendTime(channel Channel, earliest time.Time) time.Time {
	local := earliest.In(calendar.Central)
	if channel != SMS || (local.Hour() >= smsStartHour && local.Hour() < smsEndHour) {
		return earliest
	}
	year, month, day := local.Date()
	if local.Hour() >= smsEndHour {
		day++
	}
	return time.Date(year, month, day, smsStartHour, 0, 0, 0, calendar.Central).Add(rand.N(morningSpread))
}
