package session_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/testenv"
)

func keepSessionAlive(client *testenv.Client) testenv.Response {
	return client.Post("/auth/keepalive", nil)
}

func TestSession_EndsAfterFifteenIdleMinutes(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()

	env.Clock.Advance(15 * time.Minute)

	assert.Equal(t, "no_session", keepSessionAlive(client).RequireError(http.StatusUnauthorized).Code)
}

func TestSession_EndsAfterTwelveHoursDespiteActivity(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	for range 71 {
		env.Clock.Advance(10 * time.Minute)
		keepSessionAlive(client).RequireStatus(http.StatusNoContent)
	}

	env.Clock.Advance(10 * time.Minute)

	keepSessionAlive(client).RequireStatus(http.StatusUnauthorized)
}

func TestSession_WritesActivityAtMostEveryThirtySeconds(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()

	env.Clock.Advance(29 * time.Second)
	keepSessionAlive(client).RequireStatus(http.StatusNoContent)
	assert.Equal(t, 1, env.CountRows("sessions", "last_active_at = ?", testenv.StartTime))

	env.Clock.Advance(time.Second)
	keepSessionAlive(client).RequireStatus(http.StatusNoContent)
	assert.Equal(t, 1, env.CountRows("sessions", "last_active_at = ?", env.Clock.Now()))
}

func TestFindPrincipal_RecordsNoActivity(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	env.Clock.Advance(10 * time.Minute)

	_, err := env.App.Sessions.FindPrincipal(t.Context(), client.Token)

	require.NoError(t, err)
	assert.Equal(t, 1, env.CountRows("sessions", "last_active_at = ?", testenv.StartTime))
}

func TestLogout_RevokesOnlyItsOwnSession(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	otherSession := *client
	otherSession.Login()

	client.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	keepSessionAlive(client).RequireStatus(http.StatusUnauthorized)
	keepSessionAlive(&otherSession).RequireStatus(http.StatusNoContent)
}

func TestSession_RejectsTokenWithoutServerSignature(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(client.Token, claims)
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{jwt.SigningMethodHS256: []byte("another key"), jwt.SigningMethodNone: jwt.UnsafeAllowNoneSignatureType} {
		client.Token, err = jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		keepSessionAlive(client).RequireStatus(http.StatusUnauthorized)
	}
}

func TestSessionCleanup_DeletesOnlyIdleSessions(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	env.Clock.Advance(15 * time.Minute)
	client.Login()

	env.RunPeriodicJob("cleanup.sessions")

	assert.Equal(t, 1, env.CountRows("sessions", "true"))
	keepSessionAlive(client).RequireStatus(http.StatusNoContent)
}
