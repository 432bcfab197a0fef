package office

import (
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/nyaruka/phonenumbers"

	"bluebonnetbenefits.org/server/internal/input"
)

const (
	// maxCellBytes keeps an id within the length limit of a cursor.
	maxCellBytes   = 250
	derivedIDBytes = 8
	// maxZIPDistanceMiles detects swapped coordinates and a missing minus sign.
	maxZIPDistanceMiles = 150
)

var (
	kindsByLabel = map[string]string{
		"agency": AgencyKind, "agencyoffice": AgencyKind,
		"partner": PartnerKind, "communitypartner": PartnerKind,
	}
	// A coordinate has no thousands separator, so a comma is a decimal separator.
	coordinateReplacer = strings.NewReplacer(",", ".", "−", "-", "°", "")
)

// row converts one record and collects the first problem of each column.
type row struct {
	line           int
	columns        header
	record         []string
	problems       []error
	invalidColumns []string
}

func parseRow(line int, columns header, record []string) (Office, error) {
	if len(record) > len(columns) && !isBlank(record[len(columns):]) {
		return Office{}, fmt.Errorf("line %d: %d fields, but the header has %d; quote values that contain the delimiter", line, len(record), len(columns))
	}
	r := &row{line: line, columns: columns, record: record}
	office := Office{
		ID: r.getText("id"), Name: r.requireText("name"), Kind: r.parseKind(),
		Address: r.parseAddress(), Hours: r.getText("hours"), SpanishHours: r.getText("spanish_hours"), Phone: r.parsePhone(),
	}
	office.ZIP, office.Position = r.parseLocation()
	if office.ID == "" {
		digest := sha256.Sum256([]byte(strings.Join([]string{office.Name, office.Kind, office.Address, office.ZIP}, "\n")))
		office.ID = hex.EncodeToString(digest[:derivedIDBytes])
	}
	return office, errors.Join(r.problems...)
}

func (r *row) addProblem(column, format string, arguments ...any) {
	if !slices.Contains(r.invalidColumns, column) {
		r.invalidColumns = append(r.invalidColumns, column)
		r.problems = append(r.problems, fmt.Errorf("line %d, column %s: %s", r.line, column, fmt.Sprintf(format, arguments...)))
	}
}

// getText returns the cell with its whitespace collapsed, or "" if the column is absent.
func (r *row) getText(column string) string {
	index := slices.Index(r.columns, column)
	if index < 0 || index >= len(r.record) {
		return ""
	}
	text := strings.Join(strings.Fields(r.record[index]), " ")
	switch {
	case len(text) > maxCellBytes:
		r.addProblem(column, "value exceeds %d bytes", maxCellBytes)
	case strings.ContainsRune(text, utf8.RuneError):
		r.addProblem(column, "%q is not valid UTF-8; save the file as CSV UTF-8", text)
	case strings.ContainsFunc(text, unicode.IsControl):
		r.addProblem(column, "%q contains a control character", text)
	}
	return text
}

func (r *row) requireText(column string) string {
	text := r.getText(column)
	if text == "" {
		r.addProblem(column, "value is required")
	}
	return text
}

func (r *row) parseKind() string {
	text := r.requireText("kind")
	kind, ok := kindsByLabel[normalizeLabel(text)]
	if !ok {
		r.addProblem("kind", "%q must be %s or %s", text, AgencyKind, PartnerKind)
	}
	return kind
}

func (r *row) parseAddress() string {
	parts := []string{r.requireText("address"), r.getText("city"), r.getText("state")}
	return strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), ", ")
}

// parsePhone returns the E.164 form, which has no extension.
func (r *row) parsePhone() string {
	text := r.getText("phone")
	if text == "" {
		return ""
	}
	if number, err := phonenumbers.Parse(text, "US"); err == nil && number.GetCountryCode() == 1 {
		if phone, err := input.ParsePhone(phonenumbers.Format(number, phonenumbers.E164)); err == nil {
			return phone
		}
	}
	r.addProblem("phone", "%q must be a 10-digit US phone number", text)
	return ""
}

// parseLocation returns the row's ZIP and its coordinates, which default to those of the ZIP.
func (r *row) parseLocation() (string, Position) {
	zipText := r.requireText("zip")
	origin, err := locateZIP(zipText)
	if err != nil {
		r.addProblem("zip", "%q must be an existing 5-digit ZIP or ZIP+4", zipText)
	}
	if r.getText("lat") == "" && r.getText("lng") == "" {
		if origin.IsApproximate {
			r.addProblem("zip", "%q is not in the ZIP table; correct it or add lat and lng", zipText)
		}
		return origin.ZIP, origin.Position
	}
	position := Position{Lat: r.parseCoordinate("lat", maxLatitude), Lng: r.parseCoordinate("lng", maxLongitude)}
	isComparable := err == nil && !slices.Contains(r.invalidColumns, "lat") && !slices.Contains(r.invalidColumns, "lng")
	if distanceMiles := position.computeDistanceMiles(origin.Position); isComparable && distanceMiles > maxZIPDistanceMiles {
		r.addProblem("lat", "position %v, %v is %.0f miles from ZIP %s; check lat, lng and zip", position.Lat, position.Lng, distanceMiles, origin.ZIP)
	}
	return origin.ZIP, position
}

func (r *row) parseCoordinate(column string, limit float64) float64 {
	text := r.requireText(column)
	degrees, err := parseDegrees(coordinateReplacer.Replace(text), limit)
	if err != nil {
		r.addProblem(column, "%q must be decimal degrees from %v to %v", text, -limit, limit)
	}
	return degrees
}
