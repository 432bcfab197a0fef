package httpapi

import (
	"context"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/identity"
)

func convertQuestion(question agency.Question) IdentityQuestion {
	choices := mapSlice(question.Choices, func(choice agency.Choice) IdentityChoice { return IdentityChoice(choice) })
	return IdentityQuestion{ID: question.ID, Text: question.Text, Choices: choices}
}

func (h handlers) StartUpgrade(ctx context.Context, request StartUpgradeRequestObject) (StartUpgradeResponseObject, error) {
	claim := identity.Claim{CaseNumber: request.Body.CaseNumber, DateOfBirth: request.Body.DateOfBirth, SSNLast4: request.Body.SsnLast4}
	challengeID, questions, err := h.Identity.StartUpgrade(ctx, getPrincipal(ctx), claim)
	return StartUpgrade200JSONResponse{ChallengeID: challengeID, Questions: mapSlice(questions, convertQuestion)}, err
}

func (h handlers) CompleteUpgrade(ctx context.Context, request CompleteUpgradeRequestObject) (CompleteUpgradeResponseObject, error) {
	if err := h.Identity.CompleteUpgrade(ctx, getPrincipal(ctx), request.Body.ChallengeID, request.Body.Answers); err != nil {
		return nil, err
	}
	user, err := h.getCurrentUser(ctx)
	return CompleteUpgrade200JSONResponse(user), err
}
