package notification_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"bluebonnetbenefits.org/server/internal/calendar"
	"bluebonnetbenefits.org/server/internal/notification"
)

// Daylight saving time starts on March 14, 2027.
func getMarchTime(day, hour, minute int) time.Time {
	return time.Date(2027, time.March, day, hour, minute, 0, 0, calendar.Central).UTC()
}

func TestComputeSendTime_KeepsDaytimeSMS(t *testing.T) {
	t.Parallel()
	for _, earliest := range []time.Time{getMarchTime(13, 9, 0), getMarchTime(13, 19, 59)} {
		assert.Equal(t, earliest, notification.ComputeSendTime(notification.SMS, earliest))
	}
}

func TestComputeSendTime_MovesNightSMSToMorningAcrossDSTChange(t *testing.T) {
	t.Parallel()
	for _, earliest := range []time.Time{getMarchTime(13, 20, 0), getMarchTime(14, 0, 0), getMarchTime(14, 8, 59)} {
		assert.WithinRange(t, notification.ComputeSendTime(notification.SMS, earliest), getMarchTime(14, 9, 0), getMarchTime(14, 9, 30))
	}
}
