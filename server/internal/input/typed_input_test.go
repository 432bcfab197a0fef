package input_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/input"
)

func TestParse_MatchesSharedVectors(t *testing.T) {
	parsers := map[string]func(string) (string, error){"phone": input.ParsePhone, "caseNumber": input.ParseCaseNumber, "email": input.ParseEmail}
	content, err := os.ReadFile("../../testdata/vectors/typed_input.json")
	require.NoError(t, err)
	var vectors []struct{ Kind, Input, ExpectedValue, ExpectedError string }
	require.NoError(t, json.Unmarshal(content, &vectors))

	for _, vector := range vectors {
		t.Run(vector.Kind+" "+vector.Input, func(t *testing.T) {
			value, err := parsers[vector.Kind](vector.Input)
			if vector.ExpectedError != "" {
				assert.EqualError(t, err, vector.ExpectedError)
			} else {
				assert.Equal(t, vector.ExpectedValue, value)
			}
		})
	}
}
