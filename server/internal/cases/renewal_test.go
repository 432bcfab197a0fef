package cases_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/calendar"
	"bluebonnetbenefits.org/server/internal/cases"
	"bluebonnetbenefits.org/server/internal/testenv"
)

// Daylight saving time starts on March 14, 2027, inside the renewal window.
func TestRenewalStatus_ChangesAtCentralMidnightAcrossDST(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	household := env.CreateHousehold(agency.CaseRecord{Program: "SNAP", Status: "active", CertEndDate: new(calendar.Date("2027-03-31"))})
	holder := env.CreateFullAccessUser(household.Holder, household.CaseNumbers[0])
	getStatusAt := func(dayOffset, hour, minute int) string {
		env.Clock.Advance(env.Clock.Until(time.Date(2027, time.March, 31+dayOffset, hour, minute, 0, 0, calendar.Central)))
		holder.Login()
		return string(*holder.ListCases().Items[0].RenewalStatus)
	}

	var firstMinuteStatuses, lastMinuteStatuses []string
	for dayOffset := -61; dayOffset <= 1; dayOffset++ {
		firstMinuteStatuses = append(firstMinuteStatuses, getStatusAt(dayOffset, 0, 0))
		lastMinuteStatuses = append(lastMinuteStatuses, getStatusAt(dayOffset, 23, 59))
	}

	expected := slices.Concat([]string{"not_due"}, slices.Repeat([]string{"due"}, 61), []string{"overdue"})
	assert.Equal(t, expected, firstMinuteStatuses)
	assert.Equal(t, expected, lastMinuteStatuses)
}

func TestComputeRenewalStatus_IsNotOverdueWithoutAnOpenRenewal(t *testing.T) {
	t.Parallel()
	pastDate := new(calendar.Date("2027-01-01"))
	for name, row := range map[string]struct {
		cached   cases.Case
		expected string
	}{
		"submitted":   {cases.Case{Status: "active", CertEndDate: pastDate, RenewalSubmitted: true}, "submitted"},
		"closed":      {cases.Case{Status: "closed", CertEndDate: pastDate}, "not_due"},
		"denied":      {cases.Case{Status: "denied", CertEndDate: pastDate}, "not_due"},
		"no end date": {cases.Case{Status: "pending"}, "not_due"},
	} {
		assert.Equal(t, row.expected, row.cached.ComputeRenewalStatus("2027-02-01"), name)
	}
}
