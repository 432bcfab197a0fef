package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"regexp"

	"github.com/google/uuid"

	"bluebonnetbenefits.org/server/dev/standin"
	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/httpapi"
	"bluebonnetbenefits.org/server/internal/jsonclient"
)

const (
	userCount = 20
	password  = "Bluebonnet#1"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

type jsonObject = map[string]any

// user is a full-access account with one case, and the record of what it must find after the run.
type user struct {
	id                                 uuid.UUID
	username, email, token, caseNumber string

	submissions []submission
	letterIDs   []string
}

func createUsers(ctx context.Context, c *cluster) ([]*user, error) {
	users := make([]*user, userCount)
	for index := range users {
		users[index] = &user{username: fmt.Sprint("faults", index), email: fmt.Sprintf("faults%d@example.org", index)}
	}
	err := runForEachUser(ctx, users, func(ctx context.Context, index int, u *user) error {
		if err := u.registerAccount(ctx, c, fmt.Sprintf("+1512%d", 2_000_000+index)); err != nil {
			return err
		}
		return u.linkNewCase(ctx, c)
	})
	if err != nil {
		return nil, err
	}
	// With a verified address, each alert is also an email.
	return users, c.db.WithContext(ctx).Exec("UPDATE users SET email_verified = true").Error
}

func (u *user) registerAccount(ctx context.Context, c *cluster, phone string) error {
	api := jsonclient.New(c.servers[0].apiURL, "")
	if err := api.SendJSON(ctx, http.MethodPost, "/auth/register/code", jsonObject{"phone": phone}, nil); err != nil {
		return err
	}
	var code string
	err := waitUntil(ctx, startTimeout, func(ctx context.Context) error {
		messages, err := c.listMessages(ctx, phone)
		if len(messages) == 0 {
			return errors.Join(errors.New("no code has arrived"), err)
		}
		code = codePattern.FindString(messages[0].Body)
		return nil
	})
	if err != nil {
		return err
	}
	var session httpapi.Session
	err = api.SendJSON(ctx, http.MethodPost, "/auth/register",
		jsonObject{"username": u.username, "password": password, "email": u.email, "phone": phone, "code": code}, &session)
	u.id, u.token = session.User.ID, session.Token
	return err
}

func (u *user) linkNewCase(ctx context.Context, c *cluster) error {
	var household standin.Household
	request := standin.HouseholdRequest{Cases: []agency.CaseRecord{{Program: "SNAP", Status: "active"}}}
	if err := c.standin.SendJSON(ctx, http.MethodPost, "/dev/households", request, &household); err != nil {
		return err
	}
	u.caseNumber = household.CaseNumbers[0]
	api, holder := jsonclient.New(c.servers[1].apiURL, u.token), household.Holder
	var challenge httpapi.IdentityChallenge
	identity := jsonObject{"caseNumber": u.caseNumber, "dateOfBirth": holder.DateOfBirth, "ssnLast4": holder.SSNLast4}
	if err := api.SendJSON(ctx, http.MethodPost, "/upgrade/questions", identity, &challenge); err != nil {
		return err
	}
	return api.SendJSON(ctx, http.MethodPost, "/upgrade", jsonObject{"challengeId": challenge.ChallengeID, "answers": holder.Answers}, nil)
}

func (c *cluster) listMessages(ctx context.Context, recipient string) ([]standin.Message, error) {
	var list struct{ Items []standin.Message }
	err := c.standin.SendJSON(ctx, http.MethodGet, "/dev/messages?to="+url.QueryEscape(recipient), nil, &list)
	return list.Items, err
}

func (c *cluster) listAgencySubmissions(ctx context.Context, u *user) ([]standin.Submission, error) {
	var list struct{ Items []standin.Submission }
	err := c.standin.SendJSON(ctx, http.MethodGet, "/dev/cases/"+u.caseNumber+"/submissions", nil, &list)
	return list.Items, err
}

// downloadBody returns the body of a successful GET. token may be empty.
func downloadBody(ctx context.Context, address, token string) ([]byte, error) {
	response, err := jsonclient.New(address, token).SendRequest(ctx, http.MethodGet, "", "", nil)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	return io.ReadAll(response.Body)
}
