package paperless_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/dev/standin"
	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/alert"
	"bluebonnetbenefits.org/server/internal/httpapi"
	"bluebonnetbenefits.org/server/internal/jsonclient"
	"bluebonnetbenefits.org/server/internal/testenv"
)

func setPaperless(user *testenv.Client, isEnabled bool) testenv.Response {
	return user.SendJSON(http.MethodPatch, "/me", testenv.JSON{"paperless": isEnabled})
}

func isPaperlessUser(user *testenv.Client) bool {
	return testenv.Decode[httpapi.User](user.Get("/me"), http.StatusOK).Paperless
}

func isPaperlessAtAgency(env *testenv.Env, caseNumber string) bool {
	env.RunJobs()
	return testenv.Decode[struct{ Enabled bool }](env.CallStandin(http.MethodGet, "/dev/cases/"+caseNumber+"/paperless", nil), http.StatusOK).Enabled
}

// fixture is a paperless holder who has linked caseNumber, the first of the household's two cases.
type fixture struct {
	*testenv.Env
	holder     *testenv.Client
	household  standin.Household
	caseNumber string
}

func newFixture(t *testing.T) fixture {
	env := testenv.New(t)
	household := env.CreateHousehold(agency.CaseRecord{Program: "SNAP", Status: "active"}, agency.CaseRecord{Program: "CHIP", Status: "active"})
	caseNumber := household.CaseNumbers[0]
	holder := env.CreateFullAccessUser(household.Holder, caseNumber)
	setPaperless(holder, true).RequireStatus(http.StatusOK)
	require.True(t, isPaperlessAtAgency(env, caseNumber))
	return fixture{Env: env, holder: holder, household: household, caseNumber: caseNumber}
}

func (f fixture) unlinkCase() {
	f.holder.SendJSON(http.MethodDelete, "/cases/"+f.caseNumber, nil).RequireStatus(http.StatusNoContent)
}

func (f fixture) assertPaperMailRestored() {
	f.T.Helper()
	assert.False(f.T, isPaperlessAtAgency(f.Env, f.caseNumber))
	assert.False(f.T, isPaperlessUser(f.holder))
}

func TestSetPaperless_OptOutRestoresPaperMail(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	setPaperless(f.holder, false).RequireStatus(http.StatusOK)

	f.assertPaperMailRestored()
}

func TestSetPaperless_RequiresFullAccess(t *testing.T) {
	t.Parallel()
	user := testenv.New(t).CreateLimitedUser()

	assert.Equal(t, "upgrade_required", setPaperless(user, true).RequireError(http.StatusForbidden).Code)
}

func TestSetPaperless_RequiresSMSOrEmail(t *testing.T) {
	t.Parallel()
	holder, _ := testenv.New(t).CreateCaseHolder()
	holder.SendJSON(http.MethodPut, "/me/push-token", testenv.JSON{"token": "device", "platform": "ios"}).RequireStatus(http.StatusNoContent)
	holder.SetAlertPreference(httpapi.AlertPreference{Type: "new_letter", Push: true, Email: true})

	assert.Equal(t, "paperless_channel_required", setPaperless(holder, true).RequireError(http.StatusUnprocessableEntity).Code)
}

func TestSetPaperless_SkipsRepresentedCase(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	household := env.CreateHousehold()
	representative := env.CreateFullAccessUser(household.Representative, household.CaseNumbers[0])

	setPaperless(representative, true).RequireStatus(http.StatusOK)

	assert.False(t, isPaperlessAtAgency(env, household.CaseNumbers[0]))
}

func TestSetPaperless_SendsCurrentStateAfterAgencyOutage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetAgencyAvailability("down")
	setPaperless(f.holder, false).RequireStatus(http.StatusOK)
	f.RunJobs()
	f.SetAgencyAvailability("up")
	setPaperless(f.holder, true).RequireStatus(http.StatusOK)
	f.RunJobs()

	f.Clock.Advance(time.Minute)

	assert.True(t, isPaperlessAtAgency(f.Env, f.caseNumber))
}

func TestLinkCase_FollowsPaperlessSetting(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.holder.LinkCase(f.household, 1, "self").RequireStatus(http.StatusCreated)

	assert.True(t, isPaperlessAtAgency(f.Env, f.household.CaseNumbers[1]))
}

func TestUpdateAlertPreference_RestoresPaperMailWithoutChannel(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	preferences := f.holder.SetAlertPreference(httpapi.AlertPreference{Type: "new_letter", Push: true})

	assert.False(t, preferences.Paperless)
	f.assertPaperMailRestored()
}

func TestUpdateAlertPreference_KeepsPaperlessWithVerifiedEmail(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.holder.MarkEmailVerified()

	assert.True(t, f.holder.SetAlertPreference(httpapi.AlertPreference{Type: "new_letter", Email: true}).Paperless)
}

func TestUpdateAlertPreference_TellsUserThatPaperlessIsOff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.holder.SetAlertPreference(httpapi.AlertPreference{Type: "new_letter"})

	assert.Contains(t, f.ListAlertMessages(f.holder.User.Phones[0].Number)[0], "Paperless is off.")
}

func TestUnlinkCase_OfLastOwnCaseTurnsPaperlessOff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.unlinkCase()

	f.assertPaperMailRestored()
}

func TestUnlinkCase_RestoresPaperMailOfThatCaseOnly(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.holder.LinkCase(f.household, 1, "self").RequireStatus(http.StatusCreated)

	f.unlinkCase()

	assert.False(t, isPaperlessAtAgency(f.Env, f.caseNumber))
	assert.True(t, isPaperlessAtAgency(f.Env, f.household.CaseNumbers[1]))
}

func TestUnlinkCase_KeepsCasePaperlessForAnotherUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	setPaperless(f.CreateFullAccessUser(f.household.Holder, f.caseNumber), true).RequireStatus(http.StatusOK)

	f.unlinkCase()

	assert.True(t, isPaperlessAtAgency(f.Env, f.caseNumber))
}

func TestAccessLost_RestoresPaperMail(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	require.NoError(t, f.App.DB.Exec("UPDATE users SET person_id = 'unlisted'").Error)

	f.RefreshCases(f.caseNumber)

	f.assertPaperMailRestored()
}

func TestRejectedLetterNotice_RestoresPaperMail(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	gateway := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(http.StatusUnprocessableEntity)
	}))
	t.Cleanup(gateway.Close)
	f.App.Notifications.SMSGateway = jsonclient.New(gateway.URL, "")

	f.holder.CreateAlerts(alert.Draft{Type: alert.NewLetter, DedupeKey: "letter", CaseNumber: f.caseNumber})

	f.assertPaperMailRestored()
}

func TestUpdatePhone_WithoutSMSConsentRestoresPaperMail(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	phone := f.holder.User.Phones[0]

	body := testenv.JSON{"number": phone.Number, "type": "mobile", "smsOptIn": false, "password": testenv.Password}
	f.holder.SendJSON(http.MethodPut, "/me/phones/"+phone.ID.String(), body).RequireStatus(http.StatusOK)

	f.assertPaperMailRestored()
}

func TestDeleteAccount_RestoresPaperMailAndTellsUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.holder.Post("/me/delete", testenv.JSON{"password": testenv.Password}).RequireStatus(http.StatusNoContent)

	assert.False(t, isPaperlessAtAgency(f.Env, f.caseNumber))
	assert.Contains(t, strings.Join(f.ListAlertMessages(f.holder.User.Phones[0].Number), "\n"), "Your letters will come by mail.")
}
