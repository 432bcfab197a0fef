package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"bluebonnetbenefits.org/server/internal/testenv"
)

func TestChangePassword_ReplacesPassword(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()

	changePassword(client, testenv.Password, newPassword).RequireStatus(http.StatusNoContent)

	postLogin(env, client.User.Username, testenv.Password).RequireStatus(http.StatusUnauthorized)
	postLogin(env, client.User.Username, newPassword).RequireStatus(http.StatusOK)
}

func TestChangePassword_KeepsOnlyCurrentSession(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	otherSession := *client
	otherSession.Login()

	changePassword(client, testenv.Password, newPassword).RequireStatus(http.StatusNoContent)

	client.Get("/me").RequireStatus(http.StatusOK)
	otherSession.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestChangePassword_RevokesDeviceCredentials(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	credential := createDeviceCredential(client)

	changePassword(client, testenv.Password, newPassword).RequireStatus(http.StatusNoContent)

	env.Anonymous.Post("/auth/device", credential).RequireStatus(http.StatusUnauthorized)
}

func TestChangePassword_NotifiesContacts(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()

	changePassword(client, testenv.Password, newPassword).RequireStatus(http.StatusNoContent)

	assert.Contains(t, getLatestBody(env, getMobileNumber(client)), "Your password was changed.")
	assert.Contains(t, getLatestBody(env, client.User.Email), "Your password was changed.")
}

func TestChangePassword_RejectsCurrentOrWeakPassword(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()

	assertFieldError(t, changePassword(client, testenv.Password, testenv.Password), "newPassword", "same_password")
	assertFieldError(t, changePassword(client, testenv.Password, "short"), "newPassword", "weak_password")
}

func TestChangePassword_CountsWrongPasswordTowardLockout(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()

	for range 5 {
		assertFieldError(t, changePassword(client, wrongPassword, newPassword), "currentPassword", "wrong_password")
	}

	changePassword(client, testenv.Password, newPassword).RequireStatus(http.StatusLocked)
	postLogin(env, client.User.Username, testenv.Password).RequireStatus(http.StatusLocked)
}

func TestPasswordConfirmation_GuardsEveryContactChangeAndDeletion(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	phonePath := "/me/phones/" + client.User.Phones[0].ID.String()
	body := testenv.JSON{"number": newMobileNumber, "type": "home", "email": newEmail, "code": wrongCode, "password": wrongPassword}

	for path, method := range map[string]string{
		"/me/phones/code": http.MethodPost, "/me/phones": http.MethodPost, phonePath: http.MethodPut, phonePath + "/delete": http.MethodPost,
		"/me/email/code": http.MethodPost, "/me/email": http.MethodPut, "/me/delete": http.MethodPost,
	} {
		assertFieldError(t, client.SendJSON(method, path, body), "password", "wrong_password")
		client.Login()
	}
}

func TestPasswordConfirmation_IsLimitedToThirtyAnHour(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	for range 30 {
		deletePhone(client, client.User.Phones[0]).RequireStatus(http.StatusConflict)
	}

	assert.Equal(t, "too_many_attempts", deletePhone(client, client.User.Phones[0]).RequireError(http.StatusTooManyRequests).Code)
}
