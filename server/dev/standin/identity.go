package standin

import (
	"crypto/rand"
	"maps"
	"slices"

	"github.com/gofiber/fiber/v2"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/locale"
)

var identityQuestions = []struct {
	id      string
	text    locale.Text
	choices []agency.Choice
}{
	{
		id:      "street",
		text:    locale.Text{English: "Which of these streets have you lived on?", Spanish: "¿En cuál de estas calles ha vivido?"},
		choices: []agency.Choice{{ID: "pecan", Text: "Pecan Street"}, {ID: "mesquite", Text: "Mesquite Lane"}, {ID: "alamo", Text: "Alamo Drive"}, {ID: "cedar", Text: "Cedar Avenue"}},
	},
	{
		id:      "county",
		text:    locale.Text{English: "In which county did you first apply?", Spanish: "¿En qué condado solicitó beneficios por primera vez?"},
		choices: []agency.Choice{{ID: "travis", Text: "Travis"}, {ID: "bexar", Text: "Bexar"}, {ID: "harris", Text: "Harris"}, {ID: "hidalgo", Text: "Hidalgo"}},
	},
}

func (s *Server) registerIdentityRoutes() {
	s.app.Post("/agency/identity/challenges", s.createChallenge)
	s.app.Post("/agency/identity/verifications", s.verifyAnswers)
}

func (s *Server) createChallenge(c *fiber.Ctx) error {
	var claim agency.IdentityClaim
	if err := c.BodyParser(&claim); err != nil {
		return fiber.ErrBadRequest
	}
	stored := s.cases[claim.CaseNumber]
	if stored == nil {
		return fiber.ErrNotFound
	}
	listedIDs := slices.Concat(stored.record.ListSelfPersonIDs(), stored.record.RepresentativeIDs)
	for _, person := range []Person{stored.household.Holder, stored.household.Spouse, stored.household.Representative} {
		if person.DateOfBirth != claim.DateOfBirth || person.SSNLast4 != claim.SSNLast4 || !slices.Contains(listedIDs, person.PersonID) {
			continue
		}
		challenge := agency.Challenge{ChallengeID: rand.Text()}
		for _, question := range identityQuestions {
			challenge.Questions = append(challenge.Questions, agency.Question{ID: question.id, Text: question.text.Render(claim.Language), Choices: question.choices})
		}
		s.challenges[challenge.ChallengeID] = person
		return c.JSON(challenge)
	}
	return fiber.ErrNotFound
}

func (s *Server) verifyAnswers(c *fiber.Ctx) error {
	var body struct {
		ChallengeID string
		Answers     map[string]string
	}
	if err := c.BodyParser(&body); err != nil {
		return fiber.ErrBadRequest
	}
	person, ok := s.challenges[body.ChallengeID]
	if !ok || !maps.Equal(person.Answers, body.Answers) {
		return fiber.ErrNotFound
	}
	return c.JSON(agency.Person{PersonID: person.PersonID, FirstName: person.FirstName})
}
