package input_test

import (
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/input"
)

// fuzzParser requires that an accepted text yields a value of the expected form, which parses to itself.
func fuzzParser[T ~string](f *testing.F, parse func(string) (T, error), expectedPattern string, seeds ...string) {
	pattern := regexp.MustCompile(expectedPattern)
	for _, seed := range append(seeds, "", "\x00", "\xff", "١٢٣٤٥٦٧٨٩") {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		value, err := parse(text)
		if err != nil {
			return
		}
		assert.Regexp(t, pattern, string(value))
		reparsed, err := parse(string(value))
		require.NoError(t, err)
		assert.Equal(t, value, reparsed)
	})
}

func FuzzParsePhone(f *testing.F) {
	fuzzParser(f, input.ParsePhone, `^\+1[0-9]{10}$`, "(512) 555-0142", "+1 512.555.0142", "512\u2011555\u00a00142", "+52 55 1234 5678")
}

func FuzzParseSMSPhone(f *testing.F) {
	fuzzParser(f, input.ParseSMSPhone, `^\+1[0-9]{10}$`, "(512) 555-0142", "876 555 0142")
}

func FuzzParseEmail(f *testing.F) {
	fuzzParser(f, input.ParseEmail, `^[^\x00-\x20@]+@[^\x00-\x20@]+$`, " Ana@Example.org ", "a@b.c\r\nBcc: d@e.f", `"a b"@example.org`, "Ana <a@example.org>", "ñ@example.org")
}

func FuzzParseCaseNumber(f *testing.F) {
	fuzzParser(f, input.ParseCaseNumber, `^[0-9]{9}$`, "104-382-917", "1043829170", "T123")
}

func FuzzParseDate(f *testing.F) {
	fuzzParser(f, input.ParseDate, `^[0-9]{4}-[0-9]{2}-[0-9]{2}$`, "2028-02-29", "2027-02-29", "0000-01-01", "2027-1-2")
}
