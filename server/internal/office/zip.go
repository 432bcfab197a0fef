package office

import (
	_ "embed" // for zipTableCSV
	"errors"
	"fmt"
	"strings"
	"sync"

	"bluebonnetbenefits.org/server/internal/input"
)

const zipPrefixLength = 3

// The text of errUnknownZIP is a field error code.
var errUnknownZIP = errors.New("unknown_zip")

// zipTableCSV has the unquoted columns ZIP or prefix, latitude, longitude, city and state.
// scripts/generate-zip-table.js writes it; zip_table.LICENSE credits its sources.
//
//go:embed zip_table.csv
var zipTableCSV string

var loadZIPTable = sync.OnceValue(func() map[string]Origin {
	table := map[string]Origin{}
	for line := range strings.Lines(zipTableCSV) {
		columns := strings.Split(strings.TrimSpace(line), ",")
		lat, latErr := parseDegrees(columns[1], maxLatitude)
		lng, lngErr := parseDegrees(columns[2], maxLongitude)
		if err := errors.Join(latErr, lngErr); err != nil {
			panic(fmt.Errorf("parse zip_table.csv line %q: %w", line, err))
		}
		table[columns[0]] = Origin{Position: Position{Lat: lat, Lng: lng}, ZIP: columns[0], City: columns[3], State: columns[4]}
	}
	return table
})

// Origin is the point from which distances are measured. ZIP, City and State are empty when unknown.
type Origin struct {
	Position
	ZIP   string
	City  string
	State string
	// IsApproximate is true when Position is the center of the three-digit prefix of ZIP.
	IsApproximate bool
}

// locateZIP returns the position of a ZIP or ZIP+4, as typed.
func locateZIP(text string) (Origin, error) {
	zip, err := input.ParseZIP(text)
	if err != nil {
		return Origin{}, err
	}
	table := loadZIPTable()
	if origin, ok := table[zip]; ok {
		return origin, nil
	}
	if prefixCenter, ok := table[zip[:zipPrefixLength]]; ok {
		return Origin{Position: prefixCenter.Position, ZIP: zip, IsApproximate: true}, nil
	}
	return Origin{}, errUnknownZIP
}
