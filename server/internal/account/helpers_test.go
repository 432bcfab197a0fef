package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/httpapi"
	"bluebonnetbenefits.org/server/internal/testenv"
)

const (
	newPassword   = "Armadillo#2"
	wrongPassword = "Mockingbird#3"
	// wrongCode has too few digits to ever be correct.
	wrongCode       = "12345"
	unknownUsername = "nobody"
	newMobileNumber = "+17372000001"
	homeNumber      = "+15125550100"
	newEmail        = "new@example.org"
)

func postLogin(env *testenv.Env, username, password string) testenv.Response {
	return env.Anonymous.Post("/auth/login", testenv.JSON{"username": username, "password": password})
}

func failLogins(env *testenv.Env, username string, attemptCount int) {
	for range attemptCount {
		postLogin(env, username, wrongPassword).RequireStatus(http.StatusUnauthorized)
	}
}

func getMobileNumber(client *testenv.Client) string { return client.User.Phones[0].Number }

func getUser(client *testenv.Client) httpapi.User {
	return testenv.Decode[httpapi.User](client.Get("/me"), http.StatusOK)
}

func assertFieldError(t *testing.T, response testenv.Response, field, expectedCode string) {
	t.Helper()
	assert.Equal(t, map[string]string{field: expectedCode}, response.RequireError(http.StatusUnprocessableEntity).Fields)
}

func requestResetCode(env *testenv.Env, username string) testenv.Response {
	return env.Anonymous.Post("/auth/recover/password", testenv.JSON{"username": username})
}

// prepareReset requests a code by SMS and returns a body for confirmReset.
func prepareReset(client *testenv.Client) testenv.JSON {
	requestResetCode(client.Env, client.User.Username).RequireStatus(http.StatusAccepted)
	return testenv.JSON{"username": client.User.Username, "code": client.Env.GetLatestCode(getMobileNumber(client)), "newPassword": newPassword}
}

func confirmReset(env *testenv.Env, body testenv.JSON) testenv.Response {
	return env.Anonymous.Post("/auth/recover/password/confirm", body)
}

func changePassword(client *testenv.Client, currentPassword, password string) testenv.Response {
	return client.Post("/auth/password", testenv.JSON{"currentPassword": currentPassword, "newPassword": password})
}

func setVerifiedEmail(client *testenv.Client, email string) {
	body := testenv.JSON{"email": email, "password": testenv.Password}
	client.Post("/me/email/code", body).RequireStatus(http.StatusAccepted)
	body["code"] = client.Env.GetLatestCode(email)
	client.SendJSON(http.MethodPut, "/me/email", body).RequireStatus(http.StatusOK)
}

// prepareMobilePhone requests a code and returns a body that adds number or changes a phone to it.
func prepareMobilePhone(client *testenv.Client, number string) testenv.JSON {
	client.Post("/me/phones/code", testenv.JSON{"number": number, "password": testenv.Password}).RequireStatus(http.StatusAccepted)
	return testenv.JSON{"number": number, "type": "mobile", "password": testenv.Password, "code": client.Env.GetLatestCode(number)}
}

func addHomePhone(client *testenv.Client, number string) testenv.Response {
	return client.Post("/me/phones", testenv.JSON{"number": number, "type": "home", "password": testenv.Password})
}

func addMobilePhone(client *testenv.Client, number string) httpapi.User {
	return testenv.Decode[httpapi.User](client.Post("/me/phones", prepareMobilePhone(client, number)), http.StatusCreated)
}

func updatePhone(client *testenv.Client, phone httpapi.PhoneNumber, body testenv.JSON) testenv.Response {
	return client.SendJSON(http.MethodPut, "/me/phones/"+phone.ID.String(), body)
}

func deletePhone(client *testenv.Client, phone httpapi.PhoneNumber) testenv.Response {
	return client.Post("/me/phones/"+phone.ID.String()+"/delete", testenv.JSON{"password": testenv.Password})
}

func createDeviceCredential(client *testenv.Client) httpapi.DeviceCredential {
	return testenv.Decode[httpapi.DeviceCredential](client.Post("/me/device-credentials", nil), http.StatusCreated)
}

func deleteAccount(client *testenv.Client) testenv.Response {
	return client.Post("/me/delete", testenv.JSON{"password": testenv.Password})
}

func getLatestBody(env *testenv.Env, recipient string) string {
	env.T.Helper()
	messages := env.ListMessages(recipient)
	require.NotEmpty(env.T, messages)
	return messages[0].Body
}
