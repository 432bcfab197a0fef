package upload_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"bluebonnetbenefits.org/server/internal/testenv"
)

func postUploads(user *testenv.Client, uploadCount int) {
	for range uploadCount {
		user.PostUpload(strangerRequest).RequireStatus(http.StatusCreated)
	}
}

func TestCreateUpload_LimitsAFullAccessUserToOneHundredADay(t *testing.T) {
	t.Parallel()
	holder, _ := testenv.New(t).CreateCaseHolder()

	postUploads(holder, 100)

	assert.Equal(t, "daily_limit_reached", holder.PostUpload(strangerRequest).RequireError(http.StatusTooManyRequests).Code)
}

func TestCreateUpload_DailyLimitEndsAfter24Hours(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	user := env.CreateLimitedUser()
	postUploads(user, 20)

	env.Clock.Advance(24 * time.Hour)
	user.Login()

	user.PostUpload(strangerRequest).RequireStatus(http.StatusCreated)
}
