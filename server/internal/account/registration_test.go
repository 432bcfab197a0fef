package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/testenv"
)

func TestRegister_CreatesLimitedAccountWithVerifiedPrimaryPhone(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()

	user := getUser(client)

	assert.EqualValues(t, "limited", user.AccessLevel)
	require.Len(t, user.Phones, 1)
	assert.True(t, user.Phones[0].Verified)
	assert.True(t, user.Phones[0].IsPrimary)
}

func TestRegister_ReportsEveryInvalidField(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)

	response := env.Anonymous.Post("/auth/register", testenv.JSON{"username": "a b", "password": "short", "email": "a@", "phone": "12", "code": wrongCode})

	expected := map[string]string{"username": "invalid_username", "password": "weak_password", "email": "invalid_email", "phone": "invalid_phone"}
	assert.Equal(t, expected, response.RequireError(http.StatusUnprocessableEntity).Fields)
}

func TestRegister_RejectsCodeOfAnotherPhone(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	body := env.PrepareRegistration()
	body["phone"] = newMobileNumber

	assertFieldError(t, env.Anonymous.Post("/auth/register", body), "code", "expired_code")
}

func TestRegister_RejectsTakenUsernameInAnyCase(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	body := env.PrepareRegistration()
	body["username"] = strings.ToUpper(client.User.Username)

	assert.Equal(t, "username_taken", env.Anonymous.Post("/auth/register", body).RequireError(http.StatusConflict).Code)
}

func TestRegister_HidesTakenUsernameWithoutCorrectCode(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	body := env.PrepareRegistration()
	body["username"], body["code"] = client.User.Username, wrongCode

	assertFieldError(t, env.Anonymous.Post("/auth/register", body), "code", "wrong_code")
}

func TestRegister_DoesNotCountTakenUsernameAsGuess(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	body := env.PrepareRegistration()
	body["username"] = client.User.Username
	for range 6 {
		env.Anonymous.Post("/auth/register", body).RequireStatus(http.StatusConflict)
	}

	body["username"] = "available"

	env.Anonymous.Post("/auth/register", body).RequireStatus(http.StatusCreated)
}

func TestRegister_LimitsTakenUsernamesPerPhone(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	body := env.PrepareRegistration()
	body["username"] = client.User.Username
	for range 20 {
		env.Anonymous.Post("/auth/register", body).RequireStatus(http.StatusConflict)
	}

	assert.Equal(t, "too_many_attempts", env.Anonymous.Post("/auth/register", body).RequireError(http.StatusTooManyRequests).Code)
}

func TestSendRegistrationCode_RejectsCanadianNumber(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)

	assertFieldError(t, env.Anonymous.Post("/auth/register/code", testenv.JSON{"phone": "4162000001"}), "phone", "not_us_phone")
}

func TestSendRegistrationCode_WritesInRequestedLanguage(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)

	env.Anonymous.Post("/auth/register/code", testenv.JSON{"phone": newMobileNumber, "language": "es"}).RequireStatus(http.StatusAccepted)

	assert.Contains(t, getLatestBody(env, newMobileNumber), "es su código")
}
