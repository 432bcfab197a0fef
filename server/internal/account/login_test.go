package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"bluebonnetbenefits.org/server/internal/httpapi"
	"bluebonnetbenefits.org/server/internal/testenv"
)

var accentedPassword = "1!" + strings.Repeat("\u00e9", 62)

func createUserWithAccentedPassword(env *testenv.Env) string {
	body := env.PrepareRegistration()
	body["password"] = accentedPassword
	return testenv.Decode[httpapi.Session](env.Anonymous.Post("/auth/register", body), http.StatusCreated).User.Username
}

func TestLogin_AcceptsAccentedPasswordComposedOrDecomposed(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	username := createUserWithAccentedPassword(env)

	postLogin(env, username, accentedPassword).RequireStatus(http.StatusOK)
	postLogin(env, username, "1!"+strings.Repeat("e\u0301", 62)).RequireStatus(http.StatusOK)
}

func TestLogin_RejectsAccentedPasswordWithAnotherLastCharacter(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	username := createUserWithAccentedPassword(env)

	postLogin(env, username, "1!"+strings.Repeat("\u00e9", 61)+"\u00e8").RequireStatus(http.StatusUnauthorized)
}

func TestLogin_IgnoresCaseAndSurroundingSpacesOfUsername(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()

	postLogin(env, " "+strings.ToUpper(client.User.Username)+" ", testenv.Password).RequireStatus(http.StatusOK)
}

func TestLogin_ReturnsLockedAfterFiveFailures(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	failLogins(env, client.User.Username, 5)

	failure := postLogin(env, client.User.Username, testenv.Password).RequireError(http.StatusLocked)

	assert.WithinDuration(t, testenv.StartTime.Add(15*time.Minute), *failure.LockedUntil, 0)
}

func TestLogin_ReportsUnlockTimeOnFifthFailure(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	failLogins(env, unknownUsername, 4)

	assert.NotNil(t, postLogin(env, unknownUsername, wrongPassword).RequireError(http.StatusUnauthorized).LockedUntil)
}

func TestLogin_AttemptDuringLockDoesNotExtendIt(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	failLogins(env, client.User.Username, 5)
	env.Clock.Advance(14 * time.Minute)
	postLogin(env, client.User.Username, wrongPassword).RequireStatus(http.StatusLocked)

	env.Clock.Advance(time.Minute)

	postLogin(env, client.User.Username, testenv.Password).RequireStatus(http.StatusOK)
}

func TestLogin_SuccessClearsFailures(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	failLogins(env, client.User.Username, 4)
	client.Login()

	failLogins(env, client.User.Username, 4)

	postLogin(env, client.User.Username, testenv.Password).RequireStatus(http.StatusOK)
}

func TestLogin_EvaluatesFiveOfFiftyConcurrentWrongPasswords(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()

	counts := testenv.CountStatuses(50, func(int) testenv.Response { return postLogin(env, client.User.Username, wrongPassword) })

	assert.Equal(t, map[int]int{http.StatusUnauthorized: 5, http.StatusLocked: 45}, counts)
}

func TestLogin_LimitsFailuresPerIP(t *testing.T) {
	t.Parallel()
	env := testenv.New(t, map[string]string{"FAILED_LOGINS_PER_IP_HOUR": "2"})
	failLogins(env, unknownUsername, 2)

	assert.Equal(t, "too_many_attempts", postLogin(env, "another", wrongPassword).RequireError(http.StatusTooManyRequests).Code)
}

func TestLogin_DoesNotCountSuccessAgainstIP(t *testing.T) {
	t.Parallel()
	env := testenv.New(t, map[string]string{"FAILED_LOGINS_PER_IP_HOUR": "1"})
	client := env.CreateLimitedUser()
	client.Login()

	postLogin(env, client.User.Username, testenv.Password).RequireStatus(http.StatusOK)
}
