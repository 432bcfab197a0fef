package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"bluebonnetbenefits.org/server/internal/httpapi"
	"bluebonnetbenefits.org/server/internal/testenv"
)

func TestConfirmEmail_VerifiesCurrentEmailWithoutPassword(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	email := client.User.Email
	client.Post("/me/email/code", testenv.JSON{"email": email}).RequireStatus(http.StatusAccepted)

	response := client.SendJSON(http.MethodPut, "/me/email", testenv.JSON{"email": email, "code": env.GetLatestCode(email)})

	assert.True(t, testenv.Decode[httpapi.User](response, http.StatusOK).EmailVerified)
}

func TestSendEmailCode_RequiresPasswordForNewEmail(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()

	assertFieldError(t, client.Post("/me/email/code", testenv.JSON{"email": newEmail}), "password", "required")
}

func TestConfirmEmail_ReplacesEmail(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()

	setVerifiedEmail(client, newEmail)

	user := getUser(client)
	assert.Equal(t, newEmail, user.Email)
	assert.True(t, user.EmailVerified)
}

func TestConfirmEmail_NotifiesPreviousEmail(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()

	setVerifiedEmail(client, newEmail)

	assert.Contains(t, getLatestBody(env, client.User.Email), "The email on your account was changed.")
}

func TestConfirmEmail_RejectsCodeOfAnotherAddress(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	client.Post("/me/email/code", testenv.JSON{"email": client.User.Email}).RequireStatus(http.StatusAccepted)

	response := client.SendJSON(http.MethodPut, "/me/email", testenv.JSON{"email": newEmail, "code": env.GetLatestCode(client.User.Email), "password": testenv.Password})

	assertFieldError(t, response, "code", "expired_code")
}
