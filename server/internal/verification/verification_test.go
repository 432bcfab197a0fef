package verification_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/testenv"
)

const (
	phone = "+17372000001"
	// wrongCode has too few digits to ever be correct.
	wrongCode = "12345"
)

func requestCode(env *testenv.Env, number string) testenv.Response {
	return env.Anonymous.Post("/auth/register/code", testenv.JSON{"phone": number})
}

func obtainCode(env *testenv.Env) string {
	requestCode(env, phone).RequireStatus(http.StatusAccepted)
	return env.GetLatestCode(phone)
}

func submitCode(env *testenv.Env, code string) testenv.Response {
	return env.Anonymous.Post("/auth/register", testenv.JSON{"username": uuid.NewString(), "password": testenv.Password, "email": "a@example.org", "phone": phone, "code": code})
}

func getCodeError(response testenv.Response) string {
	return response.RequireError(http.StatusUnprocessableEntity).Fields["code"]
}

func TestCode_WorksUntilTenMinutes(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	code := obtainCode(env)

	env.Clock.Advance(10*time.Minute - time.Second)

	submitCode(env, code).RequireStatus(http.StatusCreated)
}

func TestCode_ExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	code := obtainCode(env)

	env.Clock.Advance(10 * time.Minute)

	assert.Equal(t, "expired_code", getCodeError(submitCode(env, code)))
}

func TestCode_AcceptsSeparators(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	code := obtainCode(env)

	submitCode(env, " "+code[:3]+"-"+code[3:]).RequireStatus(http.StatusCreated)
}

func TestCode_IsReplacedByNewCode(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	oldCode := obtainCode(env)
	for obtainCode(env) == oldCode {
		t.Log("the new code equals the old one by chance")
	}

	assert.Equal(t, "wrong_code", getCodeError(submitCode(env, oldCode)))
}

func TestCode_IsBoundToPurpose(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	code := obtainCode(env)

	response := env.Anonymous.Post("/auth/recover/password/confirm", testenv.JSON{"username": phone, "code": code, "newPassword": testenv.Password})

	assert.Equal(t, "expired_code", getCodeError(response))
}

func TestCode_SucceedsOnceUnderConcurrentUse(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	code := obtainCode(env)

	counts := testenv.CountStatuses(2, func(int) testenv.Response { return submitCode(env, code) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusUnprocessableEntity: 1}, counts)
}

func TestCode_EvaluatesFiveOfFiftyConcurrentGuesses(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	code := obtainCode(env)
	bodies := make([]string, 50)

	testenv.CountStatuses(len(bodies), func(index int) testenv.Response {
		response := submitCode(env, wrongCode)
		bodies[index] = string(response.Body)
		return response
	})

	assert.Equal(t, 5, strings.Count(strings.Join(bodies, ""), "wrong_code"))
	assert.Equal(t, "expired_code", getCodeError(submitCode(env, code)))
}

func TestCode_WorksOnFifthGuess(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	code := obtainCode(env)
	for range 4 {
		submitCode(env, wrongCode).RequireStatus(http.StatusUnprocessableEntity)
	}

	submitCode(env, code).RequireStatus(http.StatusCreated)
}

func TestCode_AllowsTwentyGuessesADay(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	for range 4 {
		obtainCode(env)
		for range 5 {
			require.Equal(t, "wrong_code", getCodeError(submitCode(env, wrongCode)))
		}
		env.Clock.Advance(time.Hour)
	}

	assert.Equal(t, "too_many_guesses", submitCode(env, obtainCode(env)).RequireError(http.StatusTooManyRequests).Code)
}

func TestSendCode_RefusesFourthSendUntilAnHourHasPassed(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	for range 3 {
		requestCode(env, phone).RequireStatus(http.StatusAccepted)
	}

	assert.Equal(t, "3600", requestCode(env, phone).RequireStatus(http.StatusTooManyRequests).Header.Get("Retry-After"))
	env.Clock.Advance(time.Hour)
	requestCode(env, phone).RequireStatus(http.StatusAccepted)
}

func TestSendCode_AppliesConfiguredLimitsAcrossNumbers(t *testing.T) {
	t.Parallel()
	for _, variable := range []string{"CODE_SENDS_PER_IP_HOUR", "CODE_SENDS_PER_HOUR"} {
		t.Run(variable, func(t *testing.T) {
			t.Parallel()
			env := testenv.New(t, map[string]string{variable: "1"})
			requestCode(env, phone).RequireStatus(http.StatusAccepted)

			requestCode(env, "+17372000002").RequireStatus(http.StatusTooManyRequests)
		})
	}
}

func TestSendCode_DiscardsMessageThatOutlivedItsCode(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	requestCode(env, phone).RequireStatus(http.StatusAccepted)

	env.Clock.Advance(11 * time.Minute)

	assert.Empty(t, env.ListMessages(phone))
}

func TestCodeCleanup_DeletesOnlyExpiredCodes(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	requestCode(env, "+17372000002").RequireStatus(http.StatusAccepted)
	env.Clock.Advance(10 * time.Minute)
	code := obtainCode(env)

	env.RunPeriodicJob("cleanup.codes")

	assert.Equal(t, 1, env.CountRows("verification_codes", "true"))
	submitCode(env, code).RequireStatus(http.StatusCreated)
}
