package httpapi_test

import "bluebonnetbenefits.org/server/internal/testenv"

var taskAccessRows = map[string]accessRow{
	"listTasks": {expectForAnyUser(200), newGetSender("/tasks")},
	"getCaseHistory": {expectForVerifiedLink(200), func(f accessFixture, caller *testenv.Client) testenv.Response {
		return caller.Get("/cases/" + f.caseNumber + "/history")
	}},
}
