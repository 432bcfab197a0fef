package account_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/testenv"
)

// assertSameResponses sends the same sequence for a known and an unknown account. The clock does not
// advance, so even the times in the bodies must match.
func assertSameResponses(t *testing.T, known, unknown string, sendSequence func(identifier string) []testenv.Response) {
	t.Helper()
	describeResponses := func(identifier string) (descriptions []string) {
		for _, response := range sendSequence(identifier) {
			descriptions = append(descriptions, fmt.Sprintf("%d %s %s", response.Status, response.Header.Get("Retry-After"), response.Body))
		}
		return descriptions
	}
	assert.Equal(t, describeResponses(known), describeResponses(unknown))
}

func TestLogin_AnswersKnownAndUnknownAccountsIdenticallyThroughLockout(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()

	assertSameResponses(t, client.User.Username, unknownUsername, func(username string) (responses []testenv.Response) {
		for range 7 {
			responses = append(responses, postLogin(env, username, wrongPassword))
		}
		return responses
	})
}

func TestRecoverUsername_AnswersKnownAndUnknownContactsIdentically(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	newSequence := func(field string) func(string) []testenv.Response {
		return func(address string) (responses []testenv.Response) {
			for range 4 {
				responses = append(responses, env.Anonymous.Post("/auth/recover/username", testenv.JSON{field: address}))
				env.RunJobs()
			}
			return responses
		}
	}

	assertSameResponses(t, client.User.Email, newEmail, newSequence("email"))
	assertSameResponses(t, getMobileNumber(client), newMobileNumber, newSequence("phone"))
}

func TestResetPassword_AnswersKnownAndUnknownAccountsIdenticallyThroughEveryLimit(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client, _ := env.CreateCaseHolder()
	sendRounds := func(username string) (responses []testenv.Response) {
		for range 4 {
			responses = append(responses, requestResetCode(env, username))
			env.RunJobs()
			for range 6 {
				responses = append(responses, confirmReset(env, testenv.JSON{"username": username, "code": wrongCode, "newPassword": newPassword}))
			}
		}
		return responses
	}

	assertSameResponses(t, client.User.Username, unknownUsername, sendRounds)
	// The second hour's codes reach the daily guess limit.
	env.Clock.Advance(time.Hour)
	assertSameResponses(t, client.User.Username, unknownUsername, sendRounds)
}

// A request that succeeds without the users table cannot take longer for an account that exists.
func TestRecovery_DoesNotReadAccountsDuringRequest(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	require.NoError(t, env.App.DB.Exec("ALTER TABLE users RENAME TO hidden_users").Error)

	env.Anonymous.Post("/auth/recover/username", testenv.JSON{"email": client.User.Email}).RequireStatus(http.StatusAccepted)
	requestResetCode(env, client.User.Username).RequireStatus(http.StatusAccepted)
	assertFieldError(t, confirmReset(env, testenv.JSON{"username": client.User.Username, "code": wrongCode, "newPassword": newPassword}), "code", "wrong_code")
}
