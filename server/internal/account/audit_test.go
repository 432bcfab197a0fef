package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/testenv"
)

func listAuditEvents(env *testenv.Env) (events []string) {
	require.NoError(env.T, env.App.DB.Raw("SELECT trim(action || ' ' || detail) FROM audit_events ORDER BY id").Scan(&events).Error)
	return events
}

func TestAudit_RecordsAccountEventsInOrder(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()

	failLogins(env, client.User.Username, 1)
	client.Login()
	env.Anonymous.Post("/auth/device", createDeviceCredential(client)).RequireStatus(http.StatusOK)
	addHomePhone(client, homeNumber).RequireStatus(http.StatusCreated)
	setVerifiedEmail(client, newEmail)
	changePassword(client, testenv.Password, "Longhorn#4").RequireStatus(http.StatusNoContent)
	confirmReset(env, prepareReset(client)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{
		"account_created", "login_failed password", "login_succeeded password", "device_unlock_changed enabled", "login_succeeded device",
		"contact_changed phone_added", "contact_changed email_changed", "password_changed", "password_reset",
	}, listAuditEvents(env))
	assert.Zero(t, env.CountRows("audit_events", "user_id IS DISTINCT FROM ?", client.User.ID))
}

func TestAudit_KeepsEventsOfDeletedAccountWithoutUser(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()

	deleteAccount(client).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"account_created", "account_deleted"}, listAuditEvents(env))
	assert.Zero(t, env.CountRows("audit_events", "user_id IS NOT NULL"))
}
