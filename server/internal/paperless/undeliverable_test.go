package paperless_test

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"bluebonnetbenefits.org/server/internal/jsonclient"
	"bluebonnetbenefits.org/server/internal/testenv"
)

func (f fixture) setSMSGatewayStatus(status int) {
	gateway := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(status) }))
	f.T.Cleanup(gateway.Close)
	f.App.Notifications.SMSGateway = jsonclient.New(gateway.URL, "")
}

func (f fixture) addMobileNumber(number string) {
	f.holder.Post("/me/phones/code", testenv.JSON{"number": number, "password": testenv.Password}).RequireStatus(http.StatusAccepted)
	body := testenv.JSON{"number": number, "type": "mobile", "smsOptIn": true, "password": testenv.Password, "code": f.GetLatestCode(number)}
	f.holder.Post("/me/phones", body).RequireStatus(http.StatusCreated)
}

func (f fixture) syncNewLetter() {
	f.SendLetter(f.caseNumber, "Notice")
	f.RefreshCases(f.caseNumber)
}

func TestLetterNotice_RejectedAtEveryAddressRestoresPaperMail(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addMobileNumber("+15125550143")
	f.setSMSGatewayStatus(http.StatusUnprocessableEntity)

	f.syncNewLetter()

	f.assertPaperMailRestored()
}

func TestLetterNotice_RejectedAtOneOfTwoAddressesKeepsPaperless(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.holder.MarkEmailVerified()
	f.setSMSGatewayStatus(http.StatusUnprocessableEntity)

	f.syncNewLetter()

	assert.True(t, isPaperlessAtAgency(f.Env, f.caseNumber))
}

func TestLetterNotice_ExpiredAtItsOnlyAddressRestoresPaperMail(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setSMSGatewayStatus(http.StatusBadGateway)
	f.syncNewLetter()

	f.Clock.Advance(8 * 24 * time.Hour)
	f.holder.Login()

	f.assertPaperMailRestored()
}
