package account_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/account"
)

func runVectors(t *testing.T, fileName string, validate func(input string) error) {
	content, err := os.ReadFile("../../testdata/vectors/" + fileName)
	require.NoError(t, err)
	var vectors []struct {
		Description, Input string
		IsValid            bool
	}
	require.NoError(t, json.Unmarshal(content, &vectors))
	require.NotEmpty(t, vectors)
	for _, vector := range vectors {
		assert.Equal(t, vector.IsValid, validate(vector.Input) == nil, vector.Description)
	}
}

func TestValidatePassword_MatchesSharedVectors(t *testing.T) {
	t.Parallel()
	runVectors(t, "password.json", account.ValidatePassword)
}

func TestParseUsername_MatchesSharedVectors(t *testing.T) {
	t.Parallel()
	runVectors(t, "username.json", func(input string) error {
		_, err := account.ParseUsername(input)
		return err
	})
}
