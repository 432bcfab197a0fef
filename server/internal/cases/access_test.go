package cases_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/dev/standin"
	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/httpapi"
	"bluebonnetbenefits.org/server/internal/testenv"
)

func createHouseholdWithTwoCases(env *testenv.Env) standin.Household {
	return env.CreateHousehold(agency.CaseRecord{Program: "SNAP", Status: "active"}, agency.CaseRecord{Program: "CHIP", Status: "active"})
}

func getCase(client *testenv.Client, caseNumber string) httpapi.Case {
	return testenv.Decode[httpapi.Case](client.Get("/cases/"+caseNumber), http.StatusOK)
}

// assertNoCaseData compares the whole body, so that any additional field fails.
func assertNoCaseData(t *testing.T, response testenv.Response, caseNumber, role string) {
	t.Helper()
	assert.JSONEq(t, fmt.Sprintf(`{"caseNumber": %q, "role": %q, "verified": false}`, caseNumber, role), string(response.Body))
}

func TestLink_IsVerifiedOnlyInTheRoleThatTheAgencyLists(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	// The adults are not covered by the CHIP case, which they link.
	household := createHouseholdWithTwoCases(env)
	for _, row := range []struct {
		name, role string
		person     standin.Person
		isVerified bool
	}{
		{"holder", "self", household.Holder, true},
		{"holder", "representative", household.Holder, false},
		{"adult member", "self", household.Spouse, true},
		{"representative", "representative", household.Representative, true},
		{"representative", "self", household.Representative, false},
	} {
		client := env.CreateFullAccessUser(row.person, household.CaseNumbers[0])

		linked := testenv.Decode[httpapi.Case](client.LinkCase(household, 1, row.role), http.StatusCreated)

		assert.Equal(t, row.isVerified, linked.Verified, "%s as %s", row.name, row.role)
	}
}

func TestLink_IsNotVerifiedForAMinorMember(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client, ownHousehold := env.CreateCaseHolder()
	minor := agency.Member{PersonID: ownHousehold.Holder.PersonID, Relationship: "child", OnCase: true}
	household := env.CreateHousehold(agency.CaseRecord{Program: "CHIP", Status: "active", Members: []agency.Member{minor}})

	assertNoCaseData(t, client.LinkCase(household, 0, "self"), household.CaseNumbers[0], "self")
}

func TestLink_GivesAFullAccessStrangerNoCaseData(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	_, household := env.CreateCaseHolder()
	caseNumber := household.CaseNumbers[0]
	for _, role := range []string{"self", "representative"} {
		stranger, _ := env.CreateCaseHolder()

		assertNoCaseData(t, stranger.LinkCase(household, 0, role), caseNumber, role)
		env.RefreshCases(caseNumber)

		assertNoCaseData(t, stranger.Get("/cases/"+caseNumber), caseNumber, role)
		assert.Equal(t, httpapi.Case{CaseNumber: caseNumber, Role: httpapi.Role(role)}, stranger.ListCases().Items[1])
	}
}

func TestLink_GivesALimitedUserNoCaseData(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	_, household := env.CreateCaseHolder()
	caseNumber := household.CaseNumbers[0]
	limited := env.CreateLimitedUser()

	assertNoCaseData(t, limited.LinkCase(household, 0, "self"), caseNumber, "self")

	assertNoCaseData(t, limited.Get("/cases/"+caseNumber), caseNumber, "self")
	assert.Equal(t, httpapi.CaseList{Items: []httpapi.Case{{CaseNumber: caseNumber, Role: "self"}}}, limited.ListCases())
}

func TestLink_ByALimitedUserKeepsTheHoldersCaseFresh(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()

	env.CreateLimitedUser().LinkCase(household, 0, "self").RequireStatus(http.StatusCreated)

	assert.False(t, holder.ListCases().Stale)
}

func TestLink_CorrectsTheRoleOfAnUnverifiedLink(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	household := createHouseholdWithTwoCases(env)
	client := env.CreateFullAccessUser(household.Representative, household.CaseNumbers[0])
	client.LinkCase(household, 1, "self").RequireStatus(http.StatusCreated)

	client.LinkCase(household, 1, "representative").RequireStatus(http.StatusCreated)

	assert.True(t, getCase(client, household.CaseNumbers[1]).Verified)
}

func TestLink_RejectsAVerifiedCaseAsAlreadyLinked(t *testing.T) {
	t.Parallel()
	holder, household := testenv.New(t).CreateCaseHolder()

	assert.Equal(t, "already_linked", holder.LinkCase(household, 0, "representative").RequireError(http.StatusConflict).Code)
}

func TestSync_RemovesAccessOfARevokedRepresentative(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	household := env.CreateHousehold()
	caseNumber := household.CaseNumbers[0]
	representative := env.CreateFullAccessUser(household.Representative, caseNumber)
	require.True(t, getCase(representative, caseNumber).Verified)

	env.PatchCase(caseNumber, testenv.JSON{"representativeAuthorized": false})
	env.RefreshCases(caseNumber)

	assertNoCaseData(t, representative.Get("/cases/"+caseNumber), caseNumber, "representative")
}

func TestSync_VerifiesANewlyAuthorizedRepresentative(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client, ownHousehold := env.CreateCaseHolder()
	household := env.CreateHousehold()
	caseNumber := household.CaseNumbers[0]
	client.LinkCase(household, 0, "representative").RequireStatus(http.StatusCreated)

	env.PatchCase(caseNumber, testenv.JSON{"representativeIds": []string{ownHousehold.Holder.PersonID}})
	env.RefreshCases(caseNumber)

	assert.True(t, getCase(client, caseNumber).Verified)
}

func TestUnlink_RemovesTheCaseForThatUserOnly(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()
	caseNumber := household.CaseNumbers[0]
	spouse := env.CreateFullAccessUser(household.Spouse, caseNumber)

	holder.SendJSON(http.MethodDelete, "/cases/"+caseNumber, nil).RequireStatus(http.StatusNoContent)

	holder.Get("/cases/" + caseNumber).RequireStatus(http.StatusNotFound)
	assert.Equal(t, new(61200), getCase(spouse, caseNumber).BenefitAmountCents)
}

func TestUnlink_DeletesTheCachedCaseWithItsLastLink(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()

	holder.SendJSON(http.MethodDelete, "/cases/"+household.CaseNumbers[0], nil).RequireStatus(http.StatusNoContent)

	assert.Zero(t, env.CountRows("cases", "true"))
}

func TestUnlink_DuringARefreshLeavesNoCachedCase(t *testing.T) {
	t.Parallel()
	env, proxy := testenv.NewWithAgencyProxy(t)
	holder, household := env.CreateCaseHolder()
	proxy.OverridePath("/cases/lookup", func(writer http.ResponseWriter, request *http.Request) {
		assert.Equal(t, http.StatusNoContent, holder.SendJSON(http.MethodDelete, "/cases/"+household.CaseNumbers[0], nil).Status)
		proxy.Standin.ServeHTTP(writer, request)
	})

	env.RefreshCases(household.CaseNumbers[0])

	assert.Zero(t, env.CountRows("cases", "true"))
}

func TestUnlink_ReturnsNotFoundForAnotherUsersCase(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	_, household := env.CreateCaseHolder()

	env.CreateLimitedUser().SendJSON(http.MethodDelete, "/cases/"+household.CaseNumbers[0], nil).RequireStatus(http.StatusNotFound)
}
