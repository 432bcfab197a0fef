package alert_test

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/alert"
	"bluebonnetbenefits.org/server/internal/httpapi"
	"bluebonnetbenefits.org/server/internal/testenv"
)

func newLetterDraft(caseNumber string) alert.Draft {
	return alert.Draft{
		Type: alert.NewLetter, DedupeKey: "letter", CaseNumber: caseNumber,
		Parameters: alert.Parameters{LetterID: "L1", LetterTitle: "Request for information"},
	}
}

func createReceiptAlerts(user *testenv.Client, alertCount int) {
	drafts := make([]alert.Draft, alertCount)
	for index := range drafts {
		drafts[index] = testenv.NewReceiptDraft(strconv.Itoa(index))
	}
	user.CreateAlerts(drafts...)
}

func createRepresentative(env *testenv.Env) (representative *testenv.Client, caseNumber string) {
	household := env.CreateHousehold()
	return env.CreateFullAccessUser(household.Representative, household.CaseNumbers[0]), household.CaseNumbers[0]
}

func revokeRepresentative(t *testing.T, env *testenv.Env, caseNumber string) {
	env.PatchCase(caseNumber, testenv.JSON{"representativeAuthorized": false})
	require.NoError(t, env.App.Cases.RefreshCases(t.Context(), []string{caseNumber}))
}

func TestCreateAlerts_IgnoresRepeatedDedupeKey(t *testing.T) {
	t.Parallel()
	user := testenv.New(t).CreateLimitedUser()

	user.CreateAlerts(testenv.NewReceiptDraft("A"), testenv.NewReceiptDraft("A"))
	user.CreateAlerts(testenv.NewReceiptDraft("A"))

	assert.Len(t, user.ListAlerts().Items, 1)
}

func TestCreateAlerts_IgnoresCaseAlertOfUnverifiedLink(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	user, household := env.CreateLimitedUser(), env.CreateHousehold()
	user.LinkCase(household, 0, "self").RequireStatus(http.StatusCreated)

	user.CreateAlerts(newLetterDraft(household.CaseNumbers[0]))

	assert.Zero(t, env.CountRows("alerts", "user_id = ?", user.User.ID))
}

func TestCreateAlerts_StoresEveryBatch(t *testing.T) {
	t.Parallel()
	user := testenv.New(t).CreateLimitedUser()

	createReceiptAlerts(user, 1001)

	assert.Equal(t, 1001, user.ListAlerts().UnreadCount)
}

func TestListAlerts_PagesNewestFirst(t *testing.T) {
	t.Parallel()
	user := testenv.New(t).CreateLimitedUser()
	createReceiptAlerts(user, 51)

	firstPage := user.ListAlerts()
	secondPage := testenv.Decode[httpapi.AlertList](user.Get("/alerts?cursor="+*firstPage.NextCursor), http.StatusOK)

	assert.Equal(t, "Confirmation number 50", firstPage.Items[0].Body)
	require.Len(t, secondPage.Items, 1)
	assert.Equal(t, "Confirmation number 0", secondPage.Items[0].Body)
}

func TestListAlerts_UsesCurrentLanguage(t *testing.T) {
	t.Parallel()
	user := testenv.New(t).CreateLimitedUser()
	createReceiptAlerts(user, 1)

	user.SendJSON(http.MethodPatch, "/me", testenv.JSON{"language": "es"}).RequireStatus(http.StatusOK)

	assert.Equal(t, "La agencia recibió su talón de pago", user.ListAlerts().Items[0].Title)
}

func TestListAlerts_HidesCaseAlertWhileLinkIsUnverified(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()
	holder.CreateAlerts(newLetterDraft(household.CaseNumbers[0]))

	require.NoError(t, env.App.DB.Exec("UPDATE case_links SET verified = false").Error)

	assert.Equal(t, httpapi.AlertList{Items: []httpapi.Alert{}}, holder.ListAlerts())
}

func TestMarkAlertRead_RemovesAlertFromUnreadList(t *testing.T) {
	t.Parallel()
	user := testenv.New(t).CreateLimitedUser()
	createReceiptAlerts(user, 2)
	alerts := user.ListAlerts().Items

	user.Post("/alerts/"+alerts[0].ID.String()+"/read", nil).RequireStatus(http.StatusNoContent)

	unread := testenv.Decode[httpapi.AlertList](user.Get("/alerts?unread=true"), http.StatusOK)
	assert.Equal(t, httpapi.AlertList{Items: alerts[1:], UnreadCount: 1}, unread)
}

func TestMarkAllAlertsRead_LeavesNewerAlertUnread(t *testing.T) {
	t.Parallel()
	user := testenv.New(t).CreateLimitedUser()
	createReceiptAlerts(user, 3)

	user.Post("/alerts/read", testenv.JSON{"throughId": user.ListAlerts().Items[1].ID}).RequireStatus(http.StatusNoContent)

	alerts := user.ListAlerts().Items
	assert.Equal(t, []bool{false, true, true}, []bool{alerts[0].Read, alerts[1].Read, alerts[2].Read})
}

func TestCaseChange_CreatesOneAlertForNewStatus(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()

	env.PatchCase(household.CaseNumbers[0], testenv.JSON{"status": "closed"})
	env.RefreshCases(household.CaseNumbers...)
	env.RefreshCases(household.CaseNumbers...)

	alerts := holder.ListAlerts().Items
	require.Len(t, alerts, 1)
	assert.Equal(t, "Your SNAP case was closed", alerts[0].Title)
}

func TestCaseChange_CreatesNoAlertWithoutNewStatus(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()

	env.PatchCase(household.CaseNumbers[0], testenv.JSON{"benefitAmountCents": 100})
	env.RefreshCases(household.CaseNumbers...)

	assert.Empty(t, holder.ListAlerts().Items)
}

func TestAccessLost_DeletesCaseAlertsExceptOwnSubmissions(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	representative, caseNumber := createRepresentative(env)
	receipt := testenv.NewReceiptDraft("A")
	receipt.CaseNumber = caseNumber
	representative.CreateAlerts(newLetterDraft(caseNumber), receipt)

	revokeRepresentative(t, env, caseNumber)

	assert.Zero(t, env.CountRows("alerts", "type = ?", alert.NewLetter))
	assert.Len(t, representative.ListAlerts().Items, 1)
}

func TestAlertPreferences_AreAllOnByDefault(t *testing.T) {
	t.Parallel()
	user := testenv.New(t).CreateLimitedUser()

	preferences := testenv.Decode[httpapi.AlertPreferenceList](user.Get("/alert-preferences"), http.StatusOK).Items

	require.Len(t, preferences, 7)
	for _, preference := range preferences {
		assert.Equal(t, httpapi.AlertPreference{Type: preference.Type, Push: true, Sms: true, Email: true}, preference)
	}
}

func TestUpdateAlertPreference_ReplacesChannelsOfType(t *testing.T) {
	t.Parallel()
	user := testenv.New(t).CreateLimitedUser()
	user.SetAlertPreference(httpapi.AlertPreference{Type: "renewal", Push: true})
	expected := httpapi.AlertPreference{Type: "renewal", Sms: true}

	assert.Contains(t, user.SetAlertPreference(expected).Items, expected)
}
