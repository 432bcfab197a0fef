package httpapi_test

import (
	"net/http"

	"github.com/google/uuid"

	"bluebonnetbenefits.org/server/internal/testenv"
)

var caseAccessRows = map[string]accessRow{
	"getHealth":        {expectForEveryone(200), newGetSender("/healthz")},
	"getReadiness":     {expectForEveryone(200), newGetSender("/readyz")},
	"keepSessionAlive": {expectForAnyUser(204), newJSONSender(http.MethodPost, "/auth/keepalive", nil)},
	"logout":           {expectForAnyUser(204), newJSONSender(http.MethodPost, "/auth/logout", nil)},
	"getUser":          {expectForAnyUser(200), newGetSender("/me")},
	"updateUser":       {expectForAnyUser(200), newJSONSender(http.MethodPatch, "/me", testenv.JSON{"language": "es"})},
	"listCases":        {expectForAnyUser(200), newGetSender("/cases")},
	"sendRegistrationCode": {expectForEveryone(202), func(f accessFixture, caller *testenv.Client) testenv.Response {
		return caller.Post("/auth/register/code", testenv.JSON{"phone": f.PrepareRegistration()["phone"]})
	}},
	"register": {expectForEveryone(201), func(f accessFixture, caller *testenv.Client) testenv.Response {
		return caller.Post("/auth/register", f.PrepareRegistration())
	}},
	"login": {expectForEveryone(200), func(f accessFixture, caller *testenv.Client) testenv.Response {
		return caller.Post("/auth/login", testenv.JSON{"username": f.holder.User.Username, "password": testenv.Password})
	}},
	"startUpgrade": {accessStatuses{401, 200, 409, 409, 409, 409}, func(f accessFixture, caller *testenv.Client) testenv.Response {
		return caller.StartUpgrade(f.household.Holder, f.caseNumber)
	}},
	"completeUpgrade": {
		accessStatuses{401, 404, 409, 409, 409, 409},
		newJSONSender(http.MethodPost, "/upgrade", testenv.JSON{"challengeId": uuid.New(), "answers": testenv.JSON{}}),
	},
	"linkCase": {expectForAnyUser(201), func(f accessFixture, caller *testenv.Client) testenv.Response {
		return caller.LinkCase(f.CreateHousehold(), 0, "self")
	}},
	// Every user has a link, so each gets 200; only a verified link includes the case.
	"getCase": {expectForAnyUser(200), func(f accessFixture, caller *testenv.Client) testenv.Response {
		return caller.Get("/cases/" + f.caseNumber)
	}},
	"unlinkCase": {expectForAnyUser(204), func(f accessFixture, caller *testenv.Client) testenv.Response {
		return caller.SendJSON(http.MethodDelete, "/cases/"+f.caseNumber, nil)
	}},
}
