package office

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"regexp"
	"slices"
	"strings"

	"golang.org/x/text/encoding/unicode"
)

const (
	maxFileBytes = 32 << 20
	// maxHeaderRecordCount is how many leading records may be title rows.
	maxHeaderRecordCount = 20
)

var (
	delimiters      = []rune{',', ';', '\t'}
	requiredColumns = []string{"name", "kind", "address", "zip"}

	// columnsByHeader maps a normalized header to its column. Other headers are ignored.
	columnsByHeader = map[string]string{
		"id": "id", "officeid": "id",
		"name": "name", "officename": "name",
		"kind": "kind", "type": "kind", "officetype": "kind",
		"address": "address", "street": "address", "streetaddress": "address",
		"city": "city", "state": "state",
		"zip": "zip", "zipcode": "zip", "postalcode": "zip",
		"hours": "hours", "officehours": "hours",
		"spanishhours": "spanish_hours", "hoursspanish": "spanish_hours", "horario": "spanish_hours",
		"phone": "phone", "phonenumber": "phone", "telephone": "phone",
		"lat": "lat", "latitude": "lat",
		"lng": "lng", "lon": "lng", "long": "lng", "longitude": "lng",
	}
	nonAlphanumericPattern = regexp.MustCompile(`[^a-z0-9]`)
	// encoding/csv does not end a line at a bare CR, which "CSV (Macintosh)" uses.
	lineEndingReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

// header holds the column of each field, or "" for an ignored field.
type header []string

// ParseFile reads a CSV file of offices. If any row is invalid, it returns no offices and an error
// with one line per problem.
func ParseFile(file io.Reader) ([]Office, error) {
	content, err := io.ReadAll(io.LimitReader(file, maxFileBytes+1))
	if err != nil {
		return nil, err
	}
	if len(content) > maxFileBytes {
		return nil, fmt.Errorf("file exceeds %d bytes", maxFileBytes)
	}
	// The decoder removes a BOM and replaces invalid bytes with U+FFFD, which row.getText reports.
	if content, err = unicode.UTF8BOM.NewDecoder().Bytes(content); err != nil {
		return nil, err
	}
	reader, columns, err := findHeader(lineEndingReplacer.Replace(string(content)))
	if err != nil {
		return nil, err
	}
	return readOffices(reader, columns)
}

// findHeader returns a reader that is positioned after the header row. The delimiter is the one
// that splits some leading record into requiredColumns.
func findHeader(content string) (*csv.Reader, header, error) {
	fewestMissing := requiredColumns
	for _, delimiter := range delimiters {
		reader := csv.NewReader(strings.NewReader(content))
		// Trimming would also remove a tab that delimits an empty field.
		reader.Comma, reader.FieldsPerRecord, reader.TrimLeadingSpace = delimiter, -1, delimiter != '\t'
		for range maxHeaderRecordCount {
			// A title row need not be valid CSV; a failed read gives a record that is not the header.
			record, _ := reader.Read()
			columns := parseHeader(record)
			missing := slices.DeleteFunc(slices.Clone(requiredColumns), func(column string) bool { return slices.Contains(columns, column) })
			if len(missing) == 0 {
				return reader, columns, columns.checkUnique()
			}
			if len(missing) < len(fewestMissing) {
				fewestMissing = missing
			}
		}
	}
	return nil, nil, fmt.Errorf("no header row: missing columns %s; expected a CSV UTF-8 file", strings.Join(fewestMissing, ", "))
}

// normalizeLabel removes the case, spaces and punctuation of a header or a kind.
func normalizeLabel(label string) string {
	return nonAlphanumericPattern.ReplaceAllString(strings.ToLower(label), "")
}

func parseHeader(record []string) header {
	columns := make(header, len(record))
	for index, label := range record {
		columns[index] = columnsByHeader[normalizeLabel(label)]
	}
	return columns
}

func (h header) checkUnique() error {
	for index, column := range h {
		if firstIndex := slices.Index(h, column); column != "" && firstIndex != index {
			return fmt.Errorf("header row: fields %d and %d both name column %s", firstIndex+1, index+1, column)
		}
	}
	return nil
}

func isBlank(fields []string) bool {
	return strings.TrimSpace(strings.Join(fields, "")) == ""
}

func readOffices(reader *csv.Reader, columns header) ([]Office, error) {
	var offices []Office
	var problems []error
	lineByID := map[string]int{}
	for {
		record, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			problems = append(problems, err)
			continue
		}
		if isBlank(record) {
			continue
		}
		line, _ := reader.FieldPos(0)
		office, err := parseRow(line, columns, record)
		if err != nil {
			problems = append(problems, err)
			continue
		}
		if firstLine, isDuplicate := lineByID[office.ID]; isDuplicate {
			problems = append(problems, fmt.Errorf("line %d: duplicate of the office on line %d", line, firstLine))
			continue
		}
		lineByID[office.ID] = line
		offices = append(offices, office)
	}
	if len(problems) > 0 {
		return nil, errors.Join(problems...)
	}
	if len(offices) == 0 {
		return nil, errors.New("file has no office rows")
	}
	return offices, nil
}
