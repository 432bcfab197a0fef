package account_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/cases"
	"bluebonnetbenefits.org/server/internal/testenv"
)

func isWaitingForCaseLock(env *testenv.Env) bool {
	return env.CountRows("pg_stat_activity", "datname = current_database() AND wait_event = 'advisory'") > 0
}

func TestDeleteAccount_DoesNotDeadlockWithAChangeToItsCase(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	holder, household := env.CreateCaseHolder()
	deletionStatus := make(chan int, 1)
	// The hook runs while the unlink holds the lock of the case, before it locks the user.
	startDeletion := func(*gorm.DB, []cases.CaseLink) error {
		go func() { deletionStatus <- deleteAccount(holder).Status }()
		assert.Eventually(t, func() bool { return isWaitingForCaseLock(env) }, 20*time.Second, 10*time.Millisecond)
		return nil
	}
	env.App.Cases.AfterAccessLost = slices.Insert(env.App.Cases.AfterAccessLost, 0, startDeletion)

	unlinkStatus := holder.SendJSON(http.MethodDelete, "/cases/"+household.CaseNumbers[0], nil).Status

	assert.Equal(t, []int{http.StatusNoContent, http.StatusNoContent}, []int{unlinkStatus, <-deletionStatus})
}
