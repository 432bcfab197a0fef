package alert_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"bluebonnetbenefits.org/server/internal/testenv"
)

func TestLogout_DeletesPushToken(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	user := addAllChannels(env.CreateLimitedUser())

	user.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	assert.Zero(t, env.CountRows("push_tokens", "true"))
}

func TestLogout_KeepsPushTokenOnRequest(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	user := addAllChannels(env.CreateLimitedUser())

	user.Post("/auth/logout?keepPushToken=true", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, env.CountRows("push_tokens", "true"))
}

func TestChangePassword_DeletesPushTokensOfOtherDevices(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	user := addAllChannels(env.CreateLimitedUser())
	user.Login()
	registerPushToken(user, "current-device")

	user.Post("/auth/password", testenv.JSON{"currentPassword": testenv.Password, "newPassword": "Paintbrush#2"}).RequireStatus(http.StatusNoContent)

	assert.Zero(t, env.CountRows("push_tokens", "token = ?", deviceToken))
	assert.Equal(t, 1, env.CountRows("push_tokens", "true"))
}
