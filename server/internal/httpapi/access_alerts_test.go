package httpapi_test

import (
	"net/http"

	"bluebonnetbenefits.org/server/internal/alert"
	"bluebonnetbenefits.org/server/internal/testenv"
)

var alertAccessRows = map[string]accessRow{
	"listAlerts":           {expectForAnyUser(200), newGetSender("/alerts")},
	"listAlertPreferences": {expectForAnyUser(200), newGetSender("/alert-preferences")},
	"updateAlertPreference": {
		expectForAnyUser(200),
		newJSONSender(http.MethodPut, "/alert-preferences", testenv.JSON{"type": "renewal", "push": true, "sms": false, "email": true}),
	},
	"registerPushToken":   {expectForAnyUser(204), newJSONSender(http.MethodPut, "/me/push-token", testenv.JSON{"token": "device", "platform": "ios"})},
	"unregisterPushToken": {expectForAnyUser(204), newJSONSender(http.MethodDelete, "/me/push-token", nil)},
	// The socket authenticates after the handshake, which this request lacks.
	"streamEvents": {expectForEveryone(426), newGetSender("/events")},
	"markAlertRead": {expectForOwner(204), func(f accessFixture, caller *testenv.Client) testenv.Response {
		return caller.Post("/alerts/"+createHolderAlert(f)+"/read", nil)
	}},
	"markAllAlertsRead": {expectForOwner(204), func(f accessFixture, caller *testenv.Client) testenv.Response {
		return caller.Post("/alerts/read", testenv.JSON{"throughId": createHolderAlert(f)})
	}},
}

func createHolderAlert(f accessFixture) string {
	f.holder.CreateAlerts(alert.Draft{Type: alert.NewLetter, DedupeKey: "letter", CaseNumber: f.caseNumber})
	return f.holder.ListAlerts().Items[0].ID.String()
}
