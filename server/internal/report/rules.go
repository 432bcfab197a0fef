package report

import (
	"errors"
	"slices"
	"strings"
	"time"

	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/calendar"
	"bluebonnetbenefits.org/server/internal/input"
)

const maxHoursPerWeek = 168

// The text of each error is a field error code.
var (
	errInvalid        = errors.New("invalid")
	errTooLong        = errors.New("too_long")
	errInvalidState   = errors.New("invalid_state")
	errDateOutOfRange = errors.New("date_out_of_range")
)

// stateCodes lists the states, the District of Columbia, the territories and the military codes.
var stateCodes = strings.Fields(`AL AK AZ AR CA CO CT DE FL GA HI ID IL IN IA KS KY LA ME MD MA MI MN MS MO MT NE NV NH NJ NM NY
	NC ND OH OK OR PA RI SC SD TN TX UT VT VA WA WV WI WY DC AS GU MP PR VI AA AE AP`)

// parsePayload returns the normalized payload, without unknown fields. testdata/vectors/report.json specifies the rules.
func parsePayload(category string, payload map[string]any, today calendar.Date) (map[string]any, error) {
	parser := objectParser{input: payload, output: map[string]any{}, fieldErrors: apperror.Fields{}}
	switch category {
	case "phone":
		parsePhoneChange(parser)
	case "address":
		parseAddressChange(parser)
	case "household":
		parseHouseholdChange(parser, today)
	case "housing":
		parseHousingChange(parser)
	case "job":
		parseJobChange(parser, today)
	default:
		parser.addError("category", "invalid")
	}
	return parser.output, parser.fieldErrors.Err()
}

func parsePhoneChange(parser objectParser) {
	parser.parseString("number", input.ParsePhone)
	if parser.hasValue("type") {
		parser.parseChoice("type", "mobile", "home", "work")
	}
}

func parseAddressChange(parser objectParser) {
	parser.parseObject("home", parseAddress)
	isSameAsHome, ok := readValue[bool](parser, "mailingSameAsHome")
	parser.output["mailingSameAsHome"] = isSameAsHome
	if ok && !isSameAsHome {
		parser.parseObject("mailing", parseAddress)
	}
}

func parseAddress(parser objectParser) {
	parser.parseText("street")
	if parser.hasValue("unit") {
		parser.parseText("unit")
	}
	parser.parseText("city")
	parser.parseString("state", parseState)
	parser.parseString("zip", input.ParseZIP)
}

func parseHouseholdChange(parser objectParser, today calendar.Date) {
	parser.parseChoice("action", "add", "remove")
	parser.parseText("firstName")
	parser.parseText("lastName")
	parser.parseString("dateOfBirth", func(text string) (string, error) {
		date, err := input.ParseDateOfBirth(text, today)
		return string(date), err
	})
	parser.parseChoice("relationship", "spouse", "child", "stepchild", "parent", "sibling", "grandchild", "grandparent", "other_relative", "unrelated")
	parser.parseString("moveDate", newChangeDateParser(today))
}

func parseHousingChange(parser objectParser) {
	parser.parseChoice("costType", "rent", "mortgage")
	parser.parseCents("amountCents")
	parser.parseChoiceList("utilities", "electricity", "gas", "water", "trash", "phone")
}

func parseJobChange(parser objectParser, today calendar.Date) {
	parser.parseChoice("action", "start", "end")
	parser.parseText("employer")
	parser.parseString("effectiveDate", newChangeDateParser(today))
	parser.parseNumber("hoursPerWeek", "invalid_hours", func(hours float64) bool { return hours >= 0 && hours <= maxHoursPerWeek })
	parser.parseCents("payAmountCents")
	parser.parseChoice("payFrequency", "daily", "weekly", "biweekly", "semimonthly", "monthly", "other")
}

func parseState(text string) (string, error) {
	code := strings.ToUpper(text)
	if !slices.Contains(stateCodes, code) {
		return "", errInvalidState
	}
	return code, nil
}

// newChangeDateParser accepts the dates within one year of today.
func newChangeDateParser(today calendar.Date) func(string) (string, error) {
	return func(text string) (string, error) {
		date, err := input.ParseDate(text)
		if err == nil && (date < addYears(today, -1) || date > addYears(today, 1)) {
			return "", errDateOutOfRange
		}
		return string(date), err
	}
}

// addYears maps February 29 to February 28, as the app's date library does; AddDate would give March 1.
func addYears(date calendar.Date, yearCount int) calendar.Date {
	midnight := date.ToUTCMidnight()
	if midnight.Month() == time.February && midnight.Day() == 29 {
		midnight = midnight.AddDate(0, 0, -1)
	}
	return calendar.Date(midnight.AddDate(yearCount, 0, 0).Format(time.DateOnly))
}
