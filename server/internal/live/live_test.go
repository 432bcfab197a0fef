package live_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/testenv"
)

const (
	closeNoSession = 4401
	closeReplaced  = 4409
)

var refreshEvent = testenv.JSON{"type": "refresh"}

func publishRefresh(t *testing.T, user *testenv.Client) {
	require.NoError(t, user.Env.App.Alerts.PublishRefresh(user.Env.App.DB, []uuid.UUID{user.User.ID}))
	user.Env.RunJobs()
}

func TestSocket_ReceivesAlertIDOnAnotherInstance(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	user := env.CreateLimitedUser()
	_, otherURL := env.StartInstance(env.App.Config)
	socket := user.OpenSocketAt(otherURL)
	env.StartWorker()

	user.CreateAlerts(testenv.NewReceiptDraft("A"))

	assert.Equal(t, testenv.JSON{"type": "alert", "id": user.ListAlerts().Items[0].ID.String()}, socket.ReadEvent())
}

func TestSocket_ReceivesNoEventOfAnotherUser(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	user, otherUser := env.CreateLimitedUser(), env.CreateLimitedUser()
	socket := user.OpenSocket()

	otherUser.CreateAlerts(testenv.NewReceiptDraft("A"))
	user.CreateAlerts(testenv.NewReceiptDraft("B"))
	env.RunJobs()

	assert.Equal(t, user.ListAlerts().Items[0].ID.String(), socket.ReadEvent()["id"])
}

func TestSocket_ReceivesRefreshWhenCaseChanges(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()
	socket := holder.OpenSocket()

	env.PatchCase(household.CaseNumbers[0], testenv.JSON{"benefitAmountCents": 100})
	env.RefreshCases(household.CaseNumbers...)

	assert.Equal(t, refreshEvent, socket.ReadEvent())
}

func TestSocket_ReceivesRefreshWhenAccessIsLost(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	household := env.CreateHousehold()
	socket := env.CreateFullAccessUser(household.Representative, household.CaseNumbers[0]).OpenSocket()

	env.PatchCase(household.CaseNumbers[0], testenv.JSON{"representativeAuthorized": false, "status": "closed"})
	env.RefreshCases(household.CaseNumbers...)

	assert.Equal(t, refreshEvent, socket.ReadEvent())
}

func TestSocket_ReceivesRefreshAfterRedisReconnects(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	settings := env.App.Config
	redisURL, err := url.Parse(settings.RedisURL)
	require.NoError(t, err)
	query := redisURL.Query()
	query.Set("client_name", settings.RedisNamespace)
	redisURL.RawQuery = query.Encode()
	settings.RedisURL = redisURL.String()
	_, otherURL := env.StartInstance(settings)
	socket := env.CreateLimitedUser().OpenSocketAt(otherURL)

	disconnectRedisClient(t, env, settings.RedisNamespace)

	assert.Equal(t, refreshEvent, socket.ReadEvent())
}

// disconnectRedisClient closes only the connections named clientName, because other tests share the server.
func disconnectRedisClient(t *testing.T, env *testenv.Env, clientName string) {
	clientList, err := env.App.Redis.ClientList(t.Context()).Result()
	require.NoError(t, err)
	for line := range strings.Lines(clientList) {
		if strings.Contains(line, " name="+clientName+" ") {
			clientID := strings.TrimPrefix(strings.Fields(line)[0], "id=")
			require.NoError(t, env.App.Redis.ClientKillByFilter(t.Context(), "ID", clientID).Err())
		}
	}
}

func TestSocket_ClosesOnInvalidFirstMessage(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	for _, message := range []string{`{"token":"invalid"}`, `{}`, `not JSON`} {
		socket := env.DialSocket(env.APIURL)

		require.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte(message)))

		assert.Equal(t, closeNoSession, socket.ReadCloseCode(), message)
	}
}

func TestSocket_ClosesOnOversizedMessage(t *testing.T) {
	t.Parallel()
	socket := testenv.New(t).CreateLimitedUser().OpenSocket()

	require.NoError(t, socket.WriteMessage(websocket.TextMessage, make([]byte, 2049)))

	assert.Equal(t, websocket.CloseMessageTooBig, socket.ReadCloseCode())
}

func TestSocket_ClosesAfterLogout(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	user := env.CreateLimitedUser()
	socket := user.OpenSocket()

	user.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)
	env.Clock.Advance(3 * time.Second)

	assert.Equal(t, closeNoSession, socket.ReadCloseCode())
}

func TestSocket_IsNotSessionActivity(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	user := env.CreateLimitedUser()
	env.Clock.Advance(15*time.Minute - time.Second)
	socket := user.OpenSocket()

	env.Clock.Advance(3 * time.Second)

	assert.Equal(t, closeNoSession, socket.ReadCloseCode())
}

func TestSocket_ClosesWhenPingIsUnanswered(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	socket := env.CreateLimitedUser().OpenSocket()
	socket.SetPingHandler(func(string) error {
		env.Clock.Advance(30 * time.Second)
		return nil
	})

	env.Clock.Advance(30 * time.Second)

	assert.Equal(t, websocket.CloseGoingAway, socket.ReadCloseCode())
}

func TestSocket_EleventhReplacesOldest(t *testing.T) {
	t.Parallel()
	user := testenv.New(t).CreateLimitedUser()
	sockets := make([]testenv.Socket, 11)

	for index := range sockets {
		sockets[index] = user.OpenSocket()
	}
	assert.Equal(t, closeReplaced, sockets[0].ReadCloseCode())

	publishRefresh(t, user)
	assert.Equal(t, refreshEvent, sockets[1].ReadEvent())
}

func TestHubClose_ClosesEverySocket(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	anonymousSocket, userSocket := env.DialSocket(env.APIURL), env.CreateLimitedUser().OpenSocket()

	require.NoError(t, env.App.LiveHub.Close())

	assert.Equal(t, websocket.CloseGoingAway, anonymousSocket.ReadCloseCode())
	assert.Equal(t, websocket.CloseGoingAway, userSocket.ReadCloseCode())
}
