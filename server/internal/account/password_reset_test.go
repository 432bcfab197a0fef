package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"bluebonnetbenefits.org/server/internal/testenv"
)

func TestResetPassword_ReplacesPassword(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()

	confirmReset(env, prepareReset(client)).RequireStatus(http.StatusNoContent)

	postLogin(env, client.User.Username, testenv.Password).RequireStatus(http.StatusUnauthorized)
	postLogin(env, client.User.Username, newPassword).RequireStatus(http.StatusOK)
}

func TestResetPassword_ClearsLockout(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	failLogins(env, client.User.Username, 5)

	confirmReset(env, prepareReset(client)).RequireStatus(http.StatusNoContent)

	postLogin(env, client.User.Username, newPassword).RequireStatus(http.StatusOK)
}

func TestResetPassword_RevokesSessionsAndDeviceCredentials(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	credential := createDeviceCredential(client)

	confirmReset(env, prepareReset(client)).RequireStatus(http.StatusNoContent)

	client.Get("/me").RequireStatus(http.StatusUnauthorized)
	env.Anonymous.Post("/auth/device", credential).RequireStatus(http.StatusUnauthorized)
}

func TestResetPassword_RejectsCurrentOrWeakPassword(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	body := prepareReset(client)

	for password, expectedCode := range map[string]string{testenv.Password: "same_password", "short": "weak_password"} {
		body["newPassword"] = password
		assertFieldError(t, confirmReset(env, body), "newPassword", expectedCode)
	}
}

func TestResetPassword_DoesNotCountMissingDateOfBirthAsGuess(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client, household := env.CreateCaseHolder()
	body := prepareReset(client)
	for range 21 {
		assertFieldError(t, confirmReset(env, body), "dateOfBirth", "required")
	}

	body["dateOfBirth"] = household.Holder.DateOfBirth

	confirmReset(env, body).RequireStatus(http.StatusNoContent)
}

func TestResetPassword_CountsWrongDateOfBirthAsGuess(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client, household := env.CreateCaseHolder()
	body := prepareReset(client)
	body["dateOfBirth"] = "1900-01-02"
	for range 5 {
		assertFieldError(t, confirmReset(env, body), "dateOfBirth", "wrong_date_of_birth")
	}

	body["dateOfBirth"] = household.Holder.DateOfBirth

	assertFieldError(t, confirmReset(env, body), "code", "expired_code")
}

func TestResetPassword_RejectsCodeSentToSinceDeletedPhone(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	addMobilePhone(client, newMobileNumber)
	env.RunJobs()
	body := prepareReset(client)

	deletePhone(client, client.User.Phones[0]).RequireStatus(http.StatusOK)

	assertFieldError(t, confirmReset(env, body), "code", "expired_code")
}

func TestResetPassword_RejectsCodeOfUsernamesPreviousOwner(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	body := prepareReset(client)
	deleteAccount(client).RequireStatus(http.StatusNoContent)
	registration := env.PrepareRegistration()
	registration["username"] = client.User.Username
	env.Anonymous.Post("/auth/register", registration).RequireStatus(http.StatusCreated)

	assertFieldError(t, confirmReset(env, body), "code", "expired_code")
}

func TestSendPasswordResetCode_ReachesEveryVerifiedMobileNumber(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	addMobilePhone(client, newMobileNumber)

	body := prepareReset(client)

	assert.Equal(t, body["code"], env.GetLatestCode(newMobileNumber))
}

func TestSendPasswordResetCode_ReachesVerifiedEmail(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	setVerifiedEmail(client, client.User.Email)

	env.Anonymous.Post("/auth/recover/password", testenv.JSON{"username": client.User.Username, "channel": "email"}).RequireStatus(http.StatusAccepted)

	body := testenv.JSON{"username": client.User.Username, "code": env.GetLatestCode(client.User.Email), "newPassword": newPassword}
	confirmReset(env, body).RequireStatus(http.StatusNoContent)
}

func TestSendPasswordResetCode_SendsNothingToUnverifiedEmail(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()

	env.Anonymous.Post("/auth/recover/password", testenv.JSON{"username": client.User.Username, "channel": "email"}).RequireStatus(http.StatusAccepted)

	assert.Empty(t, env.ListMessages(client.User.Email))
}

func TestSendPasswordResetCode_WritesInAccountLanguage(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	client.SendJSON(http.MethodPatch, "/me", testenv.JSON{"language": "es"}).RequireStatus(http.StatusOK)

	requestResetCode(env, client.User.Username).RequireStatus(http.StatusAccepted)

	assert.Contains(t, getLatestBody(env, getMobileNumber(client)), "para cambiar su contraseña")
}

func TestSendPasswordResetCode_RefusesFourthSendInAnHour(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	for range 3 {
		requestResetCode(env, unknownUsername).RequireStatus(http.StatusAccepted)
	}

	assert.Equal(t, "too_many_codes", requestResetCode(env, strings.ToUpper(unknownUsername)).RequireError(http.StatusTooManyRequests).Code)
}

func TestSendPasswordResetCode_LimitsOneNumberAcrossAccounts(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	var usernames []string
	for range 4 {
		client := env.CreateLimitedUser()
		addMobilePhone(client, newMobileNumber)
		usernames = append(usernames, client.User.Username)
		env.Clock.Advance(time.Hour)
	}
	previousCount := len(env.ListMessages(newMobileNumber))

	for index := range 12 {
		requestResetCode(env, usernames[index%4]).RequireStatus(http.StatusAccepted)
	}

	assert.Len(t, env.ListMessages(newMobileNumber), previousCount+9)
}
