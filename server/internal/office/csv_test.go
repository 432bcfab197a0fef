package office_test

import (
	"math"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/office"
)

const (
	headerLine = "name,kind,address,zip,hours,phone,lat,lng\n"
	officeLine = "Peña Center,partner,1 Main St,78702,Mon–Fri,512-555-0142,30.25,-97.7\n"
)

// fileVariants all describe the office of officeLine.
var fileVariants = map[string]string{
	"BOM and CRLF":            "\uFEFF" + strings.ReplaceAll(headerLine+officeLine, "\n", "\r\n"),
	"CR":                      strings.ReplaceAll(headerLine+officeLine, "\n", "\r"),
	"semicolons":              strings.NewReplacer(",", ";", ".", ",").Replace(headerLine + officeLine),
	"tabs":                    strings.ReplaceAll(headerLine+officeLine, ",", "\t"),
	"header case and spacing": " Office Name ,KIND,Street_Address,ZIP Code,Hours,Phone #,Latitude,Longitude\n" + officeLine,
	"title rows":              "Offices in \"Texas\", 2027\n,,,,,,,\n" + headerLine + officeLine,
	"empty rows":              headerLine + "\n,,,,,,,\n" + officeLine + " , ,\n\n",
	"trailing delimiter":      headerLine + strings.Replace(officeLine, "\n", ",,\n", 1),
	"unknown column":          "notes," + headerLine + "closed in 2020," + officeLine,
	"ZIP+4":                   headerLine + strings.Replace(officeLine, "78702", "78702-1234", 1),
	"kind label":              headerLine + strings.Replace(officeLine, "partner", "Community Partner", 1),
	"line break in a cell":    headerLine + strings.Replace(officeLine, "1 Main St", "\"1 Main\nSt \"", 1),
}

func parseText(text string) ([]office.Office, error) {
	return office.ParseFile(strings.NewReader(text))
}

func parseOneOffice(t *testing.T, text string) office.Office {
	t.Helper()
	offices, err := parseText(text)
	require.NoError(t, err)
	require.Len(t, offices, 1)
	return offices[0]
}

func TestParseFile_ReadsSpreadsheetVariants(t *testing.T) {
	t.Parallel()
	expected := office.Office{
		ID: parseOneOffice(t, headerLine+officeLine).ID, Name: "Peña Center", Kind: "partner", Address: "1 Main St", ZIP: "78702",
		Hours: "Mon–Fri", Phone: "+15125550142", Position: office.Position{Lat: 30.25, Lng: -97.7},
	}
	for name, text := range fileVariants {
		t.Run(name, func(t *testing.T) { assert.Equal(t, expected, parseOneOffice(t, text)) })
	}
}

func TestParseFile_ReadsSpanishHours(t *testing.T) {
	t.Parallel()
	for _, label := range []string{"spanish_hours", "Hours (Spanish)", "Horario"} {
		assert.Equal(t, "Lun a vie", parseOneOffice(t, label+","+headerLine+"Lun a vie,"+officeLine).SpanishHours, label)
	}
}

func TestParseFile_NormalizesPhoneFormats(t *testing.T) {
	t.Parallel()
	for _, phone := range []string{"(512) 555-0142", "+1 512.555.0142", "15125550142", "512/555-0142", "512-555-0142 ext. 12"} {
		assert.Equal(t, "+15125550142", parseOneOffice(t, headerLine+strings.Replace(officeLine, "512-555-0142", phone, 1)).Phone, phone)
	}
}

func TestParseFile_LocatesRowWithoutCoordinatesByZIP(t *testing.T) {
	t.Parallel()
	position := parseOneOffice(t, "name,kind,address,zip\nWest,agency,1 Main St,79901\n").Position

	assert.Less(t, computeHaversineMiles(office.Position{Lat: 31.76, Lng: -106.48}, position), 1.0)
}

func TestParseFile_ReportsEveryProblemByLineAndColumn(t *testing.T) {
	t.Parallel()
	offices, err := parseText("Title\n" + headerLine + officeLine +
		",library,1 Main St,78702\n" +
		"\n" +
		"A,agency,1 Main St,00000,,555-0142\n" +
		"B,agency,1 Main St,78702,,,north,\n" +
		"C,agency,1 Main St,78702,,,30.25,97.7\n" +
		"D,agency,1 Main St,75059\n" +
		"Pe\xf1a,agency,1 Main St,78702\n" +
		"E,agency,1 Main St,Suite 2,78702,,,30.25,-97.7\n" +
		officeLine +
		"\"F,agency,1 Main St,78702\n")

	assert.Empty(t, offices)
	assert.EqualError(t, err, `line 4, column name: value is required
line 4, column kind: "library" must be agency or partner
line 6, column phone: "555-0142" must be a 10-digit US phone number
line 6, column zip: "00000" must be an existing 5-digit ZIP or ZIP+4
line 7, column lat: "north" must be decimal degrees from -90 to 90
line 7, column lng: value is required
line 8, column lat: position 30.25, 97.7 is 8135 miles from ZIP 78702; check lat, lng and zip
line 9, column zip: "75059" is not in the ZIP table; correct it or add lat and lng
line 10, column name: "Pe`+"\uFFFD"+`a" is not valid UTF-8; save the file as CSV UTF-8
line 11: 9 fields, but the header has 8; quote values that contain the delimiter
line 12: duplicate of the office on line 3
parse error on line 13, column 27: extraneous or missing " in quoted-field`)
}

func TestParseFile_RejectsUnusableFile(t *testing.T) {
	t.Parallel()
	for expectedMessage, text := range map[string]string{
		"missing columns name, kind, address, zip": "",
		"missing columns kind;":                    "name,address,zip\nA,1 Main St,78702\n",
		"fields 4 and 5 both name column zip":      "name,kind,address,zip,postal code\n",
		"file has no office rows":                  headerLine,
		"file exceeds":                             strings.Repeat("\n", 33<<20),
	} {
		_, err := parseText(text)
		assert.ErrorContains(t, err, expectedMessage)
	}
}

func FuzzParseFile(f *testing.F) {
	for _, text := range fileVariants {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		offices, err := parseText(text)
		require.Equal(t, err != nil, len(offices) == 0, "expected either offices or an error")
		for _, parsed := range offices {
			storedText := parsed.ID + parsed.Name + parsed.Address + parsed.Hours
			assert.True(t, utf8.ValidString(storedText) && !strings.ContainsRune(storedText, 0), "PostgreSQL cannot store %q", storedText)
			assert.Regexp(t, `^(agency|partner) \d{5} (\+1\d{10})?$`, parsed.Kind+" "+parsed.ZIP+" "+parsed.Phone)
			assert.True(t, math.Abs(parsed.Lat) <= 90 && math.Abs(parsed.Lng) <= 180, "position %v is out of range", parsed.Position)
		}
	})
}
