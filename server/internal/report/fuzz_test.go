package report

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/apperror"
)

func parseEncodedPayload(category string, encodedPayload []byte) ([]byte, error) {
	var payload map[string]any
	if json.Unmarshal(encodedPayload, &payload) != nil {
		return nil, apperror.NewInvalidField("payload", "invalid")
	}
	normalizedPayload, err := parsePayload(category, payload, "2027-01-12")
	if err != nil {
		return nil, err
	}
	return json.Marshal(normalizedPayload)
}

// A payload is either refused with field errors or normalized to one that parses to itself.
func FuzzParsePayload(f *testing.F) {
	encodedSeeds, err := os.ReadFile("../../testdata/vectors/report.json")
	require.NoError(f, err)
	var seeds []struct {
		Category string
		Payload  json.RawMessage
	}
	require.NoError(f, json.Unmarshal(encodedSeeds, &seeds))
	for _, seed := range seeds {
		f.Add(seed.Category, []byte(seed.Payload))
	}
	f.Fuzz(func(t *testing.T, category string, encodedPayload []byte) {
		normalized, err := parseEncodedPayload(category, encodedPayload)
		if err != nil {
			assert.True(t, apperror.HasKind(err, apperror.Invalid), "error: %v", err)
			return
		}
		renormalized, err := parseEncodedPayload(category, normalized)
		require.NoError(t, err)
		assert.JSONEq(t, string(normalized), string(renormalized))
	})
}
