package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/httpapi"
	"bluebonnetbenefits.org/server/internal/testenv"
)

const deviceIdleTimeout = 400 * 24 * time.Hour

func TestLoginWithDevice_StartsSessionOfOwner(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()

	session := testenv.Decode[httpapi.Session](env.Anonymous.Post("/auth/device", createDeviceCredential(client)), http.StatusOK)

	assert.Equal(t, client.User.ID, getUser(&testenv.Client{Env: env, Token: session.Token}).ID)
}

func TestLoginWithDevice_RejectsSecretOfAnotherCredential(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	credential := createDeviceCredential(client)
	credential.Secret = createDeviceCredential(client).Secret

	assert.Equal(t, "wrong_credentials", env.Anonymous.Post("/auth/device", credential).RequireError(http.StatusUnauthorized).Code)
}

func TestLoginWithDevice_WorksDuringPasswordLockout(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	credential := createDeviceCredential(client)
	failLogins(env, client.User.Username, 5)

	env.Anonymous.Post("/auth/device", credential).RequireStatus(http.StatusOK)
}

func TestLoginWithDevice_RejectsOnlyIdleCredential(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	idleCredential, usedCredential := createDeviceCredential(client), createDeviceCredential(client)
	env.Clock.Advance(time.Hour)
	env.Anonymous.Post("/auth/device", usedCredential).RequireStatus(http.StatusOK)

	env.Clock.Advance(deviceIdleTimeout - time.Hour)

	env.Anonymous.Post("/auth/device", idleCredential).RequireStatus(http.StatusUnauthorized)
	env.Anonymous.Post("/auth/device", usedCredential).RequireStatus(http.StatusOK)
}

func TestDeleteDeviceCredential_RevokesIt(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	credential := createDeviceCredential(client)

	client.SendJSON(http.MethodDelete, "/me/device-credentials/"+credential.ID.String(), nil).RequireStatus(http.StatusNoContent)

	env.Anonymous.Post("/auth/device", credential).RequireStatus(http.StatusUnauthorized)
}

func TestCreateDeviceCredential_EvictsLeastRecentlyUsedOfEleven(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	oldest := createDeviceCredential(client)

	for range 10 {
		createDeviceCredential(client)
	}

	env.Anonymous.Post("/auth/device", oldest).RequireStatus(http.StatusUnauthorized)
	assert.Equal(t, 10, env.CountRows("device_credentials", "true"))
}

func TestCreateDeviceCredential_RejectsSessionRevokedAfterAuthentication(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	principal, err := env.App.Sessions.Authenticate(t.Context(), client.Token)
	require.NoError(t, err)
	confirmReset(env, prepareReset(client)).RequireStatus(http.StatusNoContent)

	_, err = env.App.Accounts.CreateDeviceCredential(t.Context(), principal)

	assert.True(t, apperror.HasKind(err, apperror.Unauthenticated))
}

func TestDeviceCleanup_DeletesOnlyIdleCredentials(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	createDeviceCredential(client)
	env.Clock.Advance(time.Minute)
	createDeviceCredential(client)
	env.Clock.Advance(deviceIdleTimeout - time.Minute)

	env.RunPeriodicJob("cleanup.devices")

	assert.Equal(t, 1, env.CountRows("device_credentials", "true"))
}
