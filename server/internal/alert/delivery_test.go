package alert_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/alert"
	"bluebonnetbenefits.org/server/internal/httpapi"
	"bluebonnetbenefits.org/server/internal/outbox"
	"bluebonnetbenefits.org/server/internal/testenv"
)

const deviceToken = "device-token"

type messageCounts struct{ push, sms, email int }

func registerPushToken(user *testenv.Client, token string) {
	user.SendJSON(http.MethodPut, "/me/push-token", testenv.JSON{"token": token, "platform": "android"}).RequireStatus(http.StatusNoContent)
}

func addAllChannels(user *testenv.Client) *testenv.Client {
	user.MarkEmailVerified()
	registerPushToken(user, deviceToken)
	return user
}

func countMessages(user *testenv.Client) messageCounts {
	return messageCounts{
		push:  len(user.Env.ListAlertMessages(deviceToken)),
		sms:   len(user.Env.ListAlertMessages(user.User.Phones[0].Number)),
		email: len(user.Env.ListAlertMessages(user.User.Email)),
	}
}

// startWithPushStatus returns an Env whose push gateway always responds with status.
func startWithPushStatus(t *testing.T, status int) (env *testenv.Env, requestCount *atomic.Int32) {
	requestCount = new(atomic.Int32)
	gateway := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		requestCount.Add(1)
		writer.WriteHeader(status)
	}))
	t.Cleanup(gateway.Close)
	return testenv.New(t, map[string]string{"PUSH_GATEWAY_URL": gateway.URL}), requestCount
}

func TestDelivery_SendsOneMessagePerChannel(t *testing.T) {
	t.Parallel()
	user := addAllChannels(testenv.New(t).CreateLimitedUser())

	createReceiptAlerts(user, 1)

	assert.Equal(t, messageCounts{push: 1, sms: 1, email: 1}, countMessages(user))
}

func TestDelivery_SkipsChannelsTurnedOff(t *testing.T) {
	t.Parallel()
	user := addAllChannels(testenv.New(t).CreateLimitedUser())
	user.SetAlertPreference(httpapi.AlertPreference{Type: "upload_received", Email: true})

	createReceiptAlerts(user, 1)

	assert.Equal(t, messageCounts{email: 1}, countMessages(user))
}

func TestDelivery_SkipsContactWithoutVerificationOrConsent(t *testing.T) {
	t.Parallel()
	for _, assignment := range []string{"sms_opt_in = false", "verified = false"} {
		env := testenv.New(t)
		user := env.CreateLimitedUser()
		require.NoError(t, env.App.DB.Exec("UPDATE phone_numbers SET "+assignment).Error)

		createReceiptAlerts(user, 1)

		assert.Zero(t, countMessages(user), assignment)
	}
}

func TestDelivery_SkipsPushWithoutGateway(t *testing.T) {
	t.Parallel()
	user := addAllChannels(testenv.New(t, map[string]string{"PUSH_GATEWAY_URL": ""}).CreateLimitedUser())

	createReceiptAlerts(user, 1)

	assert.Equal(t, messageCounts{sms: 1, email: 1}, countMessages(user))
}

func TestDelivery_UsesUserLanguage(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()
	holder.SendJSON(http.MethodPatch, "/me", testenv.JSON{"language": "es"}).RequireStatus(http.StatusOK)

	holder.CreateAlerts(newLetterDraft(household.CaseNumbers[0]))

	assert.Contains(t, env.ListAlertMessages(holder.User.Phones[0].Number)[0], "Tiene una carta nueva.")
}

func TestDelivery_OmitsPrivateDetails(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()
	addAllChannels(holder)

	env.PatchCase(household.CaseNumbers[0], testenv.JSON{"status": "denied"})
	env.RefreshCases(household.CaseNumbers...)

	for _, recipient := range []string{deviceToken, holder.User.Phones[0].Number, holder.User.Email} {
		message := env.ListMessages(recipient)[0]
		assert.NotRegexp(t, `SNAP|denied|\d`, message.Subject+message.Body)
	}
}

func TestDelivery_PostponesOnlySMSAtNight(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	user := addAllChannels(env.CreateLimitedUser())
	env.Clock.Advance(10 * time.Hour)

	createReceiptAlerts(user, 1)

	assert.Equal(t, messageCounts{push: 1, email: 1}, countMessages(user), "20:00")
	env.Clock.Advance(13*time.Hour + 30*time.Minute)
	assert.Equal(t, messageCounts{push: 1, sms: 1, email: 1}, countMessages(user), "9:30")
}

func TestDelivery_DropsPostponedSMSAfterAccessIsLost(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	representative, caseNumber := createRepresentative(env)
	env.Clock.Advance(10 * time.Hour)
	representative.CreateAlerts(newLetterDraft(caseNumber))
	env.RunJobs()

	revokeRepresentative(t, env, caseNumber)
	env.Clock.Advance(14 * time.Hour)

	assert.Zero(t, countMessages(representative))
}

func TestDelivery_RetriesOnlyFailedChannel(t *testing.T) {
	t.Parallel()
	env, pushRequestCount := startWithPushStatus(t, http.StatusBadGateway)
	user := addAllChannels(env.CreateLimitedUser())
	createReceiptAlerts(user, 1)
	env.RunJobs()

	env.Clock.Advance(time.Minute)

	assert.Equal(t, messageCounts{sms: 1, email: 1}, countMessages(user))
	assert.EqualValues(t, 2, pushRequestCount.Load())
}

func TestDelivery_StopsRetryingAfterSevenDays(t *testing.T) {
	t.Parallel()
	env, _ := startWithPushStatus(t, http.StatusBadGateway)
	createReceiptAlerts(addAllChannels(env.CreateLimitedUser()), 1)
	env.RunJobs()

	env.Clock.Advance(8 * 24 * time.Hour)
	env.RunJobs()

	assert.Zero(t, env.CountRows("outbox_jobs", "kind = 'alert.deliver'"))
}

func TestDelivery_IgnoresRepeatedSchedulingJob(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	user := env.CreateLimitedUser()
	createReceiptAlerts(user, 1)

	alertIDs := []uuid.UUID{user.ListAlerts().Items[0].ID}
	require.NoError(t, outbox.Kind[[]uuid.UUID]("alert.schedule_deliveries").Enqueue(env.App.Outbox, env.App.DB, alertIDs))

	assert.Equal(t, messageCounts{sms: 1}, countMessages(user))
}

func TestDelivery_SpreadsLargeReminderBatchOverThirtyMinutes(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()
	drafts := make([]alert.Draft, 120)
	for index := range drafts {
		drafts[index] = alert.Draft{Type: alert.Renewal, DedupeKey: uuid.NewString(), CaseNumber: household.CaseNumbers[0]}
	}

	holder.CreateAlerts(drafts...)

	assert.Equal(t, 4, countMessages(holder).sms)
	env.Clock.Advance(30 * time.Minute)
	assert.Equal(t, 120, countMessages(holder).sms)
}

func TestPushToken_IsDeletedWhenGatewayRejectsIt(t *testing.T) {
	t.Parallel()
	env, _ := startWithPushStatus(t, http.StatusUnprocessableEntity)

	createReceiptAlerts(addAllChannels(env.CreateLimitedUser()), 1)
	env.RunJobs()

	assert.Zero(t, env.CountRows("push_tokens", "true"))
}

func TestPushToken_IsDeletedOnRequest(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	user := addAllChannels(env.CreateLimitedUser())

	user.SendJSON(http.MethodDelete, "/me/push-token", nil).RequireStatus(http.StatusNoContent)

	assert.Zero(t, env.CountRows("push_tokens", "true"))
}

func TestPushToken_OutlivesIdleSession(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	user := addAllChannels(env.CreateLimitedUser())
	env.Clock.Advance(time.Hour)
	env.RunPeriodicJob("cleanup.sessions")

	createReceiptAlerts(user, 1)

	assert.Equal(t, 1, countMessages(user).push)
}

func TestPushToken_MovesToAccountThatRegisteredItLast(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	firstUser, secondUser := addAllChannels(env.CreateLimitedUser()), addAllChannels(env.CreateLimitedUser())

	createReceiptAlerts(firstUser, 2)
	createReceiptAlerts(secondUser, 1)

	assert.Len(t, env.ListAlertMessages(deviceToken), 1)
}

func TestPushToken_ReplacesEarlierTokenOfSession(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	user := addAllChannels(env.CreateLimitedUser())

	registerPushToken(user, strings.Repeat("x", 4096))

	assert.Zero(t, env.CountRows("push_tokens", "token = ?", deviceToken))
	assert.Equal(t, 1, env.CountRows("push_tokens", "true"))
}

func TestPushToken_KeepsTenPerUser(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	user := env.CreateLimitedUser()

	for range 11 {
		user.Login()
		registerPushToken(user, uuid.NewString())
	}

	assert.Equal(t, 10, env.CountRows("push_tokens", "true"))
}
