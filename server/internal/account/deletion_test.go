package account_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/account"
	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/testenv"
)

func TestDeleteAccount_RemovesAccountData(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client, _ := env.CreateCaseHolder()
	createDeviceCredential(client)

	deleteAccount(client).RequireStatus(http.StatusNoContent)

	for _, table := range []string{"users", "phone_numbers", "sessions", "device_credentials", "case_links", "cases"} {
		assert.Zero(t, env.CountRows(table, "true"), table)
	}
}

func TestDeleteAccount_KeepsCaseOfOtherUsers(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client, household := env.CreateCaseHolder()
	representative := env.CreateFullAccessUser(household.Representative, household.CaseNumbers[0])

	deleteAccount(client).RequireStatus(http.StatusNoContent)

	assert.NotNil(t, representative.ListCases().Items[0].Program)
}

func TestDeleteAccount_KeepsAccountWhenHookFails(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	env.App.Accounts.BeforeDelete = []account.Hook{func(*gorm.DB, uuid.UUID) error { return apperror.ErrAgencyUnavailable }}

	deleteAccount(client).RequireStatus(http.StatusServiceUnavailable)

	client.Get("/me").RequireStatus(http.StatusOK)
}

func TestDeleteAccount_SaysThatBenefitsDoNotChange(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()

	deleteAccount(client).RequireStatus(http.StatusNoContent)

	assert.Contains(t, getLatestBody(env, getMobileNumber(client)), "Your benefits do not change.")
}
