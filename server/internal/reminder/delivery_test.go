package reminder_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"bluebonnetbenefits.org/server/internal/testenv"
)

// startWithPostponedReminder returns at 8:00 Central, when the 3-day reminder exists and its SMS
// waits for 9:00. The holder has one SMS, which announced the request.
func startWithPostponedReminder(t *testing.T) (holder *testenv.Client, caseNumber, requestID string) {
	env := testenv.New(t)
	holder, caseNumber = env.CreateHolderOfCase(buildActiveCase(nil))
	request := env.SyncDocumentRequest(caseNumber, 4)
	runDays(env, 1)
	holder.Login()
	return holder, caseNumber, request.ID
}

func TestDocument_SendsPostponedSMSWhileTheRequestIsOpen(t *testing.T) {
	t.Parallel()
	holder, _, _ := startWithPostponedReminder(t)

	holder.Env.Clock.Advance(2 * time.Hour)

	assert.Len(t, holder.Env.ListAlertMessages(holder.User.Phones[0].Number), 2)
}

func TestDocument_DropsPostponedSMSOnceSent(t *testing.T) {
	t.Parallel()
	holder, caseNumber, requestID := startWithPostponedReminder(t)

	holder.AnswerDocumentRequest(caseNumber, requestID)
	holder.Env.Clock.Advance(2 * time.Hour)

	assert.Len(t, holder.Env.ListAlertMessages(holder.User.Phones[0].Number), 1)
}
