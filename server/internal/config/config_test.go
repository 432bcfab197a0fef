package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/config"
)

var requiredVariables = map[string]string{
	"DATABASE_URL": "postgres:///bluebonnet", "REDIS_URL": "redis://localhost", "SECRET_KEY": strings.Repeat("k", 32), "BLOB_URL": "file:///blobs",
	"AGENCY_URL": "https://agency.example.org", "SMTP_URL": "smtp://mail.example.org:587", "MAIL_FROM": "a@example.org", "SMS_GATEWAY_URL": "https://sms.example.org",
}

func setRequiredVariables(t *testing.T) {
	for name, value := range requiredVariables {
		t.Setenv(name, value)
	}
}

func TestLoad_NeedsOnlyTheRequiredVariables(t *testing.T) {
	setRequiredVariables(t)

	settings, err := config.Load()

	require.NoError(t, err)
	assert.Equal(t, requiredVariables["DATABASE_URL"], settings.DatabaseURL)
}

func TestLoad_NamesEveryMissingVariable(t *testing.T) {
	for name := range requiredVariables {
		t.Setenv(name, "")
	}

	_, err := config.Load()

	for name := range requiredVariables {
		assert.ErrorContains(t, err, name)
	}
}

func TestLoad_NamesAnInvalidVariableWithoutEchoingASecret(t *testing.T) {
	for name, value := range map[string]string{
		"SECRET_KEY": "hunter2", "BCRYPT_COST": "9", "DATABASE_POOL_SIZE": "many", "CODE_SENDS_PER_HOUR": "0",
		"AGENCY_URL": "user:hunter2@agency.example.org", "PUSH_GATEWAY_URL": "ftp://push.example.org", "TRUSTED_PROXIES": "10.0.0.0/8,proxy",
	} {
		t.Run(name, func(t *testing.T) {
			setRequiredVariables(t)
			t.Setenv(name, value)

			_, err := config.Load()

			require.ErrorContains(t, err, name)
			assert.NotContains(t, err.Error(), "hunter2")
		})
	}
}

func TestLoadDatabase_NeedsNoSecretKey(t *testing.T) {
	t.Setenv("DATABASE_URL", "postgres:///bluebonnet")
	t.Setenv("SECRET_KEY", "")

	_, err := config.LoadDatabase()

	assert.NoError(t, err)
}
