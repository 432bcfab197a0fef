package httpapi_test

import (
	"net/http"

	"bluebonnetbenefits.org/server/internal/httpapi"
	"bluebonnetbenefits.org/server/internal/testenv"
)

var passwordBody = testenv.JSON{"password": testenv.Password}

// createSpareUser gives each caller its own target, so that no call reaches a limit or ends a session of the fixture.
func createSpareUser(f accessFixture) httpapi.User { return f.CreateLimitedUser().User }

func addHolderPhone(f accessFixture) string {
	user := testenv.Decode[httpapi.User](f.holder.Get("/me"), http.StatusOK)
	if len(user.Phones) == 1 {
		user = testenv.Decode[httpapi.User](f.holder.Post("/me/phones", testenv.JSON{"number": "5125550100", "type": "home", "password": testenv.Password}), http.StatusCreated)
	}
	return "/me/phones/" + user.Phones[1].ID.String()
}

func createHolderCredential(f accessFixture) httpapi.DeviceCredential {
	return testenv.Decode[httpapi.DeviceCredential](f.holder.Post("/me/device-credentials", nil), http.StatusCreated)
}

var accountAccessRows = map[string]accessRow{
	"changePassword":         {expectForAnyUser(204), newJSONSender(http.MethodPost, "/auth/password", testenv.JSON{"currentPassword": testenv.Password, "newPassword": "Armadillo#2"})},
	"deleteAccount":          {expectForAnyUser(204), newJSONSender(http.MethodPost, "/me/delete", passwordBody)},
	"addPhone":               {expectForAnyUser(201), newJSONSender(http.MethodPost, "/me/phones", testenv.JSON{"number": "5125550100", "type": "home", "password": testenv.Password})},
	"createDeviceCredential": {expectForAnyUser(201), newJSONSender(http.MethodPost, "/me/device-credentials", nil)},
	"recoverUsername": {expectForEveryone(202), func(f accessFixture, caller *testenv.Client) testenv.Response {
		return caller.Post("/auth/recover/username", testenv.JSON{"email": createSpareUser(f).Email})
	}},
	"sendPasswordResetCode": {expectForEveryone(202), func(f accessFixture, caller *testenv.Client) testenv.Response {
		return caller.Post("/auth/recover/password", testenv.JSON{"username": createSpareUser(f).Username})
	}},
	"resetPassword": {expectForEveryone(204), func(f accessFixture, caller *testenv.Client) testenv.Response {
		user := createSpareUser(f)
		caller.Post("/auth/recover/password", testenv.JSON{"username": user.Username}).RequireStatus(http.StatusAccepted)
		return caller.Post("/auth/recover/password/confirm", testenv.JSON{"username": user.Username, "code": f.GetLatestCode(user.Phones[0].Number), "newPassword": "Armadillo#2"})
	}},
	"loginWithDevice": {expectForEveryone(200), func(f accessFixture, caller *testenv.Client) testenv.Response {
		return caller.Post("/auth/device", createHolderCredential(f))
	}},
	"deleteDeviceCredential": {expectForOwner(204), func(f accessFixture, caller *testenv.Client) testenv.Response {
		return caller.SendJSON(http.MethodDelete, "/me/device-credentials/"+createHolderCredential(f).ID.String(), nil)
	}},
	"sendPhoneCode": {expectForAnyUser(202), func(f accessFixture, caller *testenv.Client) testenv.Response {
		return caller.Post("/me/phones/code", testenv.JSON{"number": createSpareUser(f).Phones[0].Number, "password": testenv.Password})
	}},
	"updatePhone": {expectForOwner(200), func(f accessFixture, caller *testenv.Client) testenv.Response {
		return caller.SendJSON(http.MethodPut, addHolderPhone(f), testenv.JSON{"number": "5125550101", "type": "work", "password": testenv.Password})
	}},
	"deletePhone": {expectForOwner(200), func(f accessFixture, caller *testenv.Client) testenv.Response {
		return caller.Post(addHolderPhone(f)+"/delete", passwordBody)
	}},
	"sendEmailCode": {expectForAnyUser(202), func(_ accessFixture, caller *testenv.Client) testenv.Response {
		return caller.Post("/me/email/code", testenv.JSON{"email": caller.User.Email})
	}},
	"confirmEmail": {expectForAnyUser(200), func(f accessFixture, caller *testenv.Client) testenv.Response {
		body := testenv.JSON{"email": caller.User.Email, "code": "000000"}
		if caller.Post("/me/email/code", body).Status == http.StatusAccepted {
			body["code"] = f.GetLatestCode(caller.User.Email)
		}
		return caller.SendJSON(http.MethodPut, "/me/email", body)
	}},
}
