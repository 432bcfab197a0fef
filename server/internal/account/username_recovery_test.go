package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"bluebonnetbenefits.org/server/internal/testenv"
)

func TestRecoverUsername_MatchesEmailInAnyCase(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()

	env.Anonymous.Post("/auth/recover/username", testenv.JSON{"email": " " + strings.ToUpper(client.User.Email)}).RequireStatus(http.StatusAccepted)

	assert.Contains(t, getLatestBody(env, client.User.Email), client.User.Username)
}

func TestRecoverUsername_ListsEveryAccountOfSharedPhone(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	relative := env.CreateLimitedUser()
	addMobilePhone(relative, getMobileNumber(client))

	env.Anonymous.Post("/auth/recover/username", testenv.JSON{"phone": getMobileNumber(client)}).RequireStatus(http.StatusAccepted)

	assert.Contains(t, getLatestBody(env, getMobileNumber(client)), client.User.Username+"\n"+relative.User.Username)
}

func TestRecoverUsername_SendsNothingToUnverifiedPhone(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	addHomePhone(client, newMobileNumber).RequireStatus(http.StatusCreated)

	env.Anonymous.Post("/auth/recover/username", testenv.JSON{"phone": newMobileNumber}).RequireStatus(http.StatusAccepted)

	assert.Empty(t, env.ListMessages(newMobileNumber))
}

func TestRecoverUsername_RequiresExactlyOneContact(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)

	assertFieldError(t, env.Anonymous.Post("/auth/recover/username", testenv.JSON{}), "email", "required")
	assertFieldError(t, env.Anonymous.Post("/auth/recover/username", testenv.JSON{"email": newEmail, "phone": newMobileNumber}), "phone", "invalid")
}
