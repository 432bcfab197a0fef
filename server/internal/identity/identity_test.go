package identity_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/dev/standin"
	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/httpapi"
	"bluebonnetbenefits.org/server/internal/testenv"
)

var wrongAnswers = map[string]string{"street": "none", "county": "none"}

// applicant is a limited user who holds a case.
type applicant struct {
	*testenv.Client
	person     standin.Person
	caseNumber string
}

func createApplicant(env *testenv.Env) applicant {
	household := env.CreateHousehold()
	return applicant{Client: env.CreateLimitedUser(), person: household.Holder, caseNumber: household.CaseNumbers[0]}
}

func (a applicant) sendCorrectClaim() testenv.Response {
	return a.StartUpgrade(a.person, a.caseNumber)
}

func (a applicant) sendWrongClaim() testenv.Response {
	return a.StartUpgrade(standin.Person{DateOfBirth: a.person.DateOfBirth, SSNLast4: "0000"}, a.caseNumber)
}

func (a applicant) failAttempts(attemptCount int) {
	for range attemptCount {
		a.sendWrongClaim().RequireStatus(http.StatusUnprocessableEntity)
	}
}

func (a applicant) createChallenge() uuid.UUID {
	return testenv.Decode[httpapi.IdentityChallenge](a.sendCorrectClaim(), http.StatusOK).ChallengeID
}

func (a applicant) sendAnswers(challengeID uuid.UUID, answers map[string]string) testenv.Response {
	return a.Post("/upgrade", testenv.JSON{"challengeId": challengeID, "answers": answers})
}

func TestUpgrade_LinksTheCaseInThePersonsRole(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	household := env.CreateHousehold()
	for _, row := range []struct {
		person standin.Person
		role   httpapi.Role
	}{{household.Holder, "self"}, {household.Spouse, "self"}, {household.Representative, "representative"}} {
		client := env.CreateFullAccessUser(row.person, household.CaseNumbers[0])

		linked := client.ListCases().Items[0]

		assert.EqualValues(t, "full", client.User.AccessLevel)
		assert.Equal(t, row.role, linked.Role)
		assert.True(t, linked.Verified)
	}
}

func TestUpgrade_VerifiesOnlyTheEarlierLinksThatListThePerson(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	household := env.CreateHousehold(agency.CaseRecord{Program: "SNAP", Status: "active"}, agency.CaseRecord{Program: "TANF", Status: "active"})
	otherHousehold := env.CreateHousehold()
	client := env.CreateLimitedUser()
	client.LinkCase(household, 1, "self").RequireStatus(http.StatusCreated)
	client.LinkCase(otherHousehold, 0, "self").RequireStatus(http.StatusCreated)

	client.Upgrade(household.Holder, household.CaseNumbers[0])

	links := client.ListCases().Items
	assert.True(t, links[0].Verified)
	assert.False(t, links[1].Verified)
}

func TestUpgrade_ReportsEachInvalidField(t *testing.T) {
	t.Parallel()
	client := testenv.New(t).CreateLimitedUser()

	failure := client.StartUpgrade(standin.Person{DateOfBirth: "2099-01-01", SSNLast4: "12"}, "123").RequireError(http.StatusUnprocessableEntity)

	assert.Equal(t, map[string]string{"caseNumber": "invalid_case_number", "dateOfBirth": "invalid_date_of_birth", "ssnLast4": "invalid_ssn_last4"}, failure.Fields)
}

func TestUpgrade_LocksForADayAfterThreeFailuresAcrossBothSteps(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	user := createApplicant(env)
	user.failAttempts(2)

	lastFailure := user.sendAnswers(user.createChallenge(), wrongAnswers).RequireError(http.StatusUnprocessableEntity)

	require.NotNil(t, lastFailure.LockedUntil)
	assert.WithinDuration(t, testenv.StartTime.Add(24*time.Hour), *lastFailure.LockedUntil, 0)
	assert.Equal(t, "upgrade_locked", user.sendCorrectClaim().RequireError(http.StatusLocked).Code)
}

func TestUpgrade_UnlocksAfterADayDespiteAttemptsDuringTheLock(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	user := createApplicant(env)
	user.failAttempts(3)
	env.Clock.Advance(24*time.Hour - time.Minute)
	user.Login()
	user.sendWrongClaim().RequireStatus(http.StatusLocked)

	env.Clock.Advance(time.Minute)

	user.sendCorrectClaim().RequireStatus(http.StatusOK)
}

func TestUpgrade_RefusesAnEarlierChallengeDuringTheLock(t *testing.T) {
	t.Parallel()
	user := createApplicant(testenv.New(t))
	challengeID := user.createChallenge()
	user.failAttempts(3)

	user.sendAnswers(challengeID, user.person.Answers).RequireStatus(http.StatusLocked)
}

func TestUpgrade_EvaluatesOnlyThreeOfManyConcurrentGuesses(t *testing.T) {
	t.Parallel()
	user := createApplicant(testenv.New(t))

	statusCounts := testenv.CountStatuses(20, func(int) testenv.Response { return user.sendWrongClaim() })

	assert.Equal(t, map[int]int{http.StatusUnprocessableEntity: 3, http.StatusLocked: 17}, statusCounts)
}

func TestUpgrade_EvaluatesOnlyTenGuessesPerCaseAcrossAccounts(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder := createApplicant(env)
	guessers := make([]applicant, 12)
	for index := range guessers {
		guessers[index] = applicant{Client: env.CreateLimitedUser(), person: holder.person, caseNumber: holder.caseNumber}
	}

	statusCounts := testenv.CountStatuses(len(guessers), func(index int) testenv.Response { return guessers[index].sendWrongClaim() })

	assert.Equal(t, map[int]int{http.StatusUnprocessableEntity: 10, http.StatusLocked: 2}, statusCounts)
}

func TestUpgrade_DoesNotCountAnOutageAtEitherStep(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	user := createApplicant(env)
	challengeID := user.createChallenge()
	env.SetAgencyAvailability("down")
	for range 3 {
		user.sendCorrectClaim().RequireStatus(http.StatusServiceUnavailable)
		user.sendAnswers(challengeID, user.person.Answers).RequireStatus(http.StatusServiceUnavailable)
	}

	env.SetAgencyAvailability("up")

	user.sendAnswers(challengeID, user.person.Answers).RequireStatus(http.StatusOK)
}

func TestUpgrade_EndsTheChallengeAfterWrongAnswers(t *testing.T) {
	t.Parallel()
	user := createApplicant(testenv.New(t))
	challengeID := user.createChallenge()

	user.sendAnswers(challengeID, wrongAnswers).RequireStatus(http.StatusUnprocessableEntity)

	assert.Equal(t, "challenge_expired", user.sendAnswers(challengeID, user.person.Answers).RequireError(http.StatusNotFound).Code)
}

func TestUpgrade_EndsTheChallengeAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	user := createApplicant(env)
	challengeID := user.createChallenge()

	env.Clock.Advance(15 * time.Minute)
	user.Login()

	user.sendAnswers(challengeID, user.person.Answers).RequireStatus(http.StatusNotFound)
}

func TestUpgrade_RefusesAnotherUsersChallenge(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	owner, other := createApplicant(env), createApplicant(env)

	other.sendAnswers(owner.createChallenge(), owner.person.Answers).RequireStatus(http.StatusNotFound)
}

func TestUpgrade_GrantsOneOfTwoConcurrentIdentities(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	identities := []applicant{createApplicant(env), createApplicant(env)}
	identities[1].Client = identities[0].Client
	challengeIDs := []uuid.UUID{identities[0].createChallenge(), identities[1].createChallenge()}

	statusCounts := testenv.CountStatuses(2, func(index int) testenv.Response {
		return identities[index].sendAnswers(challengeIDs[index], identities[index].person.Answers)
	})

	assert.Equal(t, 1, statusCounts[http.StatusOK])
	assert.Len(t, identities[0].ListCases().Items, 1)
}
