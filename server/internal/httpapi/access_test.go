package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/dev/standin"
	"bluebonnetbenefits.org/server/internal/testenv"
)

// accessStatuses holds the expected status of an operation for each kind of caller.
type accessStatuses struct {
	anonymous, limited, unrelated, holder, representative, revoked int
}

// accessFixture is a case and its callers. The limited and the unrelated user have unverified links to it.
type accessFixture struct {
	*testenv.Env
	household  standin.Household
	caseNumber string
	holder     *testenv.Client
}

// accessRow describes one operation. send may create the resources that it needs as fixture.holder.
type accessRow struct {
	expected accessStatuses
	send     func(fixture accessFixture, caller *testenv.Client) testenv.Response
}

// findAccessRow returns the row of an operationId. Each access_*_test.go file holds the rows of one feature.
func findAccessRow(operationID string) (accessRow, bool) {
	for _, rows := range []map[string]accessRow{
		accountAccessRows, alertAccessRows, caseAccessRows, letterAccessRows, officeAccessRows, submissionAccessRows, taskAccessRows,
	} {
		if row, ok := rows[operationID]; ok {
			return row, true
		}
	}
	return accessRow{}, false
}

func expectForEveryone(status int) accessStatuses {
	return accessStatuses{status, status, status, status, status, status}
}

func expectForAnyUser(status int) accessStatuses {
	return accessStatuses{http.StatusUnauthorized, status, status, status, status, status}
}

func expectForVerifiedLink(status int) accessStatuses {
	return accessStatuses{
		anonymous: http.StatusUnauthorized, limited: http.StatusForbidden, unrelated: http.StatusNotFound,
		holder: status, representative: status, revoked: http.StatusNotFound,
	}
}

// expectForOwner is for a resource that belongs to the holder's account rather than to the case.
func expectForOwner(status int) accessStatuses {
	statuses := expectForAnyUser(http.StatusNotFound)
	statuses.holder = status
	return statuses
}

func TestAccess_EveryOperationHasExpectedStatusPerCaller(t *testing.T) {
	t.Parallel()
	document, err := testenv.LoadOpenAPI()
	require.NoError(t, err)
	for _, pathItem := range document.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			t.Run(operation.OperationID, func(t *testing.T) {
				t.Parallel()
				row, ok := findAccessRow(operation.OperationID)
				require.True(t, ok, "operation has no accessRow")
				assert.Equal(t, row.expected, collectAccessStatuses(t, row))
			})
		}
	}
}

func collectAccessStatuses(t *testing.T, row accessRow) (statuses accessStatuses) {
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()
	caseNumber := household.CaseNumbers[0]
	fixture := accessFixture{Env: env, household: household, caseNumber: caseNumber, holder: holder}

	limited := env.CreateLimitedUser()
	limited.LinkCase(household, 0, "self").RequireStatus(http.StatusCreated)
	unrelated, _ := env.CreateCaseHolder()
	unrelated.LinkCase(household, 0, "self").RequireStatus(http.StatusCreated)
	representative := env.CreateFullAccessUser(household.Representative, caseNumber)
	revoked := env.CreateFullAccessUser(household.Representative, caseNumber)

	statuses.anonymous = row.send(fixture, env.Anonymous).Status
	statuses.limited = row.send(fixture, limited).Status
	statuses.unrelated = row.send(fixture, unrelated).Status
	statuses.representative = row.send(fixture, representative).Status
	env.PatchCase(caseNumber, testenv.JSON{"representativeAuthorized": false})
	env.RefreshCases(caseNumber)
	statuses.revoked = row.send(fixture, revoked).Status
	// The holder is last, because some operations delete the holder's resources.
	statuses.holder = row.send(fixture, holder).Status
	return statuses
}

func newGetSender(path string) func(accessFixture, *testenv.Client) testenv.Response {
	return newJSONSender(http.MethodGet, path, nil)
}

func newJSONSender(method, path string, body any) func(accessFixture, *testenv.Client) testenv.Response {
	return func(_ accessFixture, caller *testenv.Client) testenv.Response {
		return caller.SendJSON(method, path, body)
	}
}
