package standin

import (
	"cmp"
	"crypto/rand"
	"fmt"
	mathrand "math/rand/v2"

	"github.com/gofiber/fiber/v2"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/calendar"
)

// Person is someone who can verify their identity.
type Person struct {
	PersonID    string            `json:"personId"`
	FirstName   string            `json:"firstName"`
	LastInitial string            `json:"lastInitial"`
	DateOfBirth calendar.Date     `json:"dateOfBirth"`
	SSNLast4    string            `json:"ssnLast4"`
	Answers     map[string]string `json:"answers"`
}

// HouseholdRequest describes a household. Each case needs only a program and a status; the rest is generated when absent.
type HouseholdRequest struct {
	Cases          []agency.CaseRecord `json:"cases"`
	Holder         *Person             `json:"holder,omitempty"`
	Spouse         *Person             `json:"spouse,omitempty"`
	Representative *Person             `json:"representative,omitempty"`
	// IsFixed makes the household's submissions become received after a minute.
	IsFixed bool `json:"isFixed,omitempty"`
}

// Household is a created household.
type Household struct {
	CaseNumbers    []string `json:"caseNumbers"`
	Holder         Person   `json:"holder"`
	Spouse         Person   `json:"spouse"`
	Representative Person   `json:"representative"`
	isFixed        bool
}

func (s *Server) registerHouseholdRoutes() {
	s.app.Post("/dev/households", s.createHousehold)
}

func (s *Server) createHousehold(c *fiber.Ctx) error {
	var request HouseholdRequest
	if err := c.BodyParser(&request); err != nil {
		return fiber.NewError(fiber.StatusBadRequest, err.Error())
	}
	household := &Household{
		CaseNumbers:    []string{},
		Holder:         *cmp.Or(request.Holder, generatePerson("Marisol", "P", 1985)),
		Spouse:         *cmp.Or(request.Spouse, generatePerson("Andrés", "P", 1983)),
		Representative: *cmp.Or(request.Representative, generatePerson("Lucía", "G", 1960)),
		isFixed:        request.IsFixed,
	}
	for _, record := range request.Cases {
		s.completeRecord(&record, household)
		stored := &storedCase{record: record, household: household}
		s.cases[record.CaseNumber] = stored
		s.publishChange(stored, "case")
		household.CaseNumbers = append(household.CaseNumbers, record.CaseNumber)
	}
	return c.Status(fiber.StatusCreated).JSON(household)
}

func generatePerson(firstName, lastInitial string, birthYear int) *Person {
	answers := map[string]string{}
	for _, question := range identityQuestions {
		answers[question.id] = question.choices[mathrand.IntN(len(question.choices))].ID
	}
	return &Person{
		PersonID: rand.Text(), FirstName: firstName, LastInitial: lastInitial, Answers: answers,
		DateOfBirth: calendar.Date(fmt.Sprintf("%d-01-01", birthYear)).AddDays(mathrand.IntN(365)),
		SSNLast4:    fmt.Sprintf("%04d", 1+mathrand.IntN(9999)),
	}
}

func (s *Server) completeRecord(record *agency.CaseRecord, household *Household) {
	if record.CaseNumber == "" {
		record.CaseNumber = s.generateCaseNumber()
	}
	if record.Period == "" {
		record.Period = "none"
		if record.Program == "SNAP" || record.Program == "TANF" {
			record.Period = "monthly"
		}
	}
	if record.Members == nil {
		coversAdults := record.Program != "CHIP"
		record.Members = []agency.Member{
			buildAdultMember(household.Holder, agency.HolderRelationship, coversAdults),
			buildAdultMember(household.Spouse, "spouse", coversAdults),
			{PersonID: household.Holder.PersonID + "-child", FirstName: "Diego", LastInitial: household.Holder.LastInitial, Relationship: "child", OnCase: true},
		}
	}
	if record.RepresentativeIDs == nil {
		record.RepresentativeIDs = []string{household.Representative.PersonID}
	}
	for index := range record.Letters {
		letter := &record.Letters[index]
		letter.ID, letter.SentAt = cmp.Or(letter.ID, rand.Text()), cmp.Or(letter.SentAt, s.clock.Now())
	}
	if record.StatusChanges == nil {
		record.StatusChanges = []agency.StatusChange{{Status: record.Status, ChangedAt: s.clock.Now()}}
	}
}

func buildAdultMember(person Person, relationship string, isOnCase bool) agency.Member {
	return agency.Member{PersonID: person.PersonID, FirstName: person.FirstName, LastInitial: person.LastInitial, Relationship: relationship, IsAdult: true, OnCase: isOnCase}
}

func (s *Server) generateCaseNumber() string {
	for {
		if caseNumber := fmt.Sprintf("5%08d", mathrand.IntN(100_000_000)); s.cases[caseNumber] == nil {
			return caseNumber
		}
	}
}
