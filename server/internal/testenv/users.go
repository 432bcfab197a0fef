package testenv

import (
	"fmt"
	"net/http"
	"sync/atomic"

	"bluebonnetbenefits.org/server/dev/standin"
	"bluebonnetbenefits.org/server/internal/httpapi"
)

// Password is the password of every user that testenv creates.
const Password = "Bluebonnet#1"

var registrationCount atomic.Int64

// PrepareRegistration requests a code and returns a valid, unique body for POST /auth/register.
func (e *Env) PrepareRegistration() JSON {
	e.T.Helper()
	number := registrationCount.Add(1)
	phone := fmt.Sprintf("+1512%07d", 2_000_000+number)
	e.Anonymous.Post("/auth/register/code", JSON{"phone": phone}).RequireStatus(http.StatusAccepted)
	return JSON{
		"username": fmt.Sprintf("user%d", number), "password": Password, "email": fmt.Sprintf("user%d@example.org", number),
		"phone": phone, "code": e.GetLatestCode(phone), "smsOptIn": true,
	}
}

// CreateLimitedUser registers a user with a verified mobile number, SMS consent and an unverified email.
func (e *Env) CreateLimitedUser() *Client {
	e.T.Helper()
	session := Decode[httpapi.Session](e.Anonymous.Post("/auth/register", e.PrepareRegistration()), http.StatusCreated)
	return &Client{Env: e, Token: session.Token, User: session.User}
}

// CreateFullAccessUser registers a user and upgrades them as person, which links caseNumber.
func (e *Env) CreateFullAccessUser(person standin.Person, caseNumber string) *Client {
	e.T.Helper()
	client := e.CreateLimitedUser()
	client.Upgrade(person, caseNumber)
	return client
}

// CreateCaseHolder creates a household with one active SNAP case, and its holder's full-access account.
func (e *Env) CreateCaseHolder() (*Client, standin.Household) {
	e.T.Helper()
	household := e.CreateHousehold()
	return e.CreateFullAccessUser(household.Holder, household.CaseNumbers[0]), household
}

// StartUpgrade sends the first step of an upgrade.
func (c *Client) StartUpgrade(person standin.Person, caseNumber string) Response {
	c.Env.T.Helper()
	return c.Post("/upgrade/questions", JSON{"caseNumber": caseNumber, "dateOfBirth": person.DateOfBirth, "ssnLast4": person.SSNLast4})
}

// Upgrade completes both steps of an upgrade.
func (c *Client) Upgrade(person standin.Person, caseNumber string) {
	c.Env.T.Helper()
	challenge := Decode[httpapi.IdentityChallenge](c.StartUpgrade(person, caseNumber), http.StatusOK)
	c.User = Decode[httpapi.User](c.Post("/upgrade", JSON{"challengeId": challenge.ChallengeID, "answers": person.Answers}), http.StatusOK)
	c.Env.RunJobs()
}

// LinkCase links the household's case at caseIndex with the holder's date of birth.
func (c *Client) LinkCase(household standin.Household, caseIndex int, role string) Response {
	c.Env.T.Helper()
	return c.Post("/cases/link", JSON{"caseNumber": household.CaseNumbers[caseIndex], "dateOfBirth": household.Holder.DateOfBirth, "role": role})
}

// Login starts a new session, for use after the clock has passed the idle timeout.
func (c *Client) Login() {
	c.Env.T.Helper()
	response := c.Env.Anonymous.Post("/auth/login", JSON{"username": c.User.Username, "password": Password})
	c.Token = Decode[httpapi.Session](response, http.StatusOK).Token
}

// ListCases returns GET /cases.
func (c *Client) ListCases() httpapi.CaseList {
	c.Env.T.Helper()
	return Decode[httpapi.CaseList](c.Get("/cases"), http.StatusOK)
}
