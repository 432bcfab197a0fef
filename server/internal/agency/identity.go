package agency

import (
	"context"
	"errors"

	"bluebonnetbenefits.org/server/internal/calendar"
	"bluebonnetbenefits.org/server/internal/locale"
)

// IdentityClaim is what a user says about themselves.
type IdentityClaim struct {
	CaseNumber  string          `json:"caseNumber"`
	DateOfBirth calendar.Date   `json:"dateOfBirth"`
	SSNLast4    string          `json:"ssnLast4"`
	Language    locale.Language `json:"language"`
}

// Challenge holds the identity questions for a matched person.
type Challenge struct {
	ChallengeID string     `json:"challengeId"`
	Questions   []Question `json:"questions"`
}

// Question is a multiple-choice identity question.
type Question struct {
	ID      string   `json:"id"`
	Text    string   `json:"text"`
	Choices []Choice `json:"choices"`
}

// Choice is a possible answer to a Question.
type Choice struct {
	ID   string `json:"id"`
	Text string `json:"text"`
}

// Person is a verified identity.
type Person struct {
	PersonID  string `json:"personId"`
	FirstName string `json:"firstName"`
}

// CreateChallenge returns the questions for claim, or ErrNoMatch.
func (c *Client) CreateChallenge(ctx context.Context, claim IdentityClaim) (Challenge, error) {
	var challenge Challenge
	err := c.postMatch(ctx, "/identity/challenges", claim, &challenge)
	return challenge, err
}

// VerifyAnswers returns the person of a challenge, or ErrNoMatch.
func (c *Client) VerifyAnswers(ctx context.Context, challengeID string, answers map[string]string) (Person, error) {
	var person Person
	err := c.postMatch(ctx, "/identity/verifications", map[string]any{"challengeId": challengeID, "answers": answers}, &person)
	if err == nil && person.PersonID == "" {
		return person, wrapOutage(errors.New("verification response has an empty personId"))
	}
	return person, err
}
