package standin

import (
	"crypto/rand"
	"errors"

	"github.com/gofiber/fiber/v2"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/calendar"
)

type storedCase struct {
	record      agency.CaseRecord
	household   *Household
	isPaperless bool
}

func (s *Server) registerCaseRoutes() {
	s.app.Post("/agency/cases/lookup", s.lookupCases)
	s.app.Post("/agency/cases/match", s.matchCase)
	s.app.Post("/agency/cases/paperless", s.setPaperless)
	s.app.Patch("/dev/cases/:caseNumber", s.resolveCase(s.patchCase))
	s.app.Get("/dev/cases/:caseNumber/paperless", s.resolveCase(getPaperless))
	s.app.Post("/dev/cases/:caseNumber/requests", s.resolveCase(s.requestDocument))
}

// resolveCase passes the case in the path to handle, or responds 404.
func (s *Server) resolveCase(handle func(*fiber.Ctx, *storedCase) error) fiber.Handler {
	return func(c *fiber.Ctx) error {
		stored := s.cases[c.Params("caseNumber")]
		if stored == nil {
			return fiber.ErrNotFound
		}
		return handle(c, stored)
	}
}

func (s *Server) lookupCases(c *fiber.Ctx) error {
	var body struct{ CaseNumbers []string }
	if err := c.BodyParser(&body); err != nil || len(body.CaseNumbers) > agency.MaxLookupSize {
		return fiber.ErrBadRequest
	}
	records := []agency.CaseRecord{}
	for _, caseNumber := range body.CaseNumbers {
		if stored := s.cases[caseNumber]; stored != nil {
			records = append(records, stored.record)
		}
	}
	return c.JSON(fiber.Map{"items": records})
}

func (s *Server) matchCase(c *fiber.Ctx) error {
	var body struct {
		CaseNumber  string
		DateOfBirth calendar.Date
	}
	if err := c.BodyParser(&body); err != nil {
		return fiber.ErrBadRequest
	}
	if stored := s.cases[body.CaseNumber]; stored == nil || stored.household.Holder.DateOfBirth != body.DateOfBirth {
		return fiber.ErrNotFound
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func (s *Server) setPaperless(c *fiber.Ctx) error {
	var body struct {
		CaseNumber string
		Enabled    bool
	}
	if err := c.BodyParser(&body); err != nil {
		return fiber.ErrBadRequest
	}
	stored := s.cases[body.CaseNumber]
	if stored == nil {
		return fiber.ErrNotFound
	}
	stored.isPaperless = body.Enabled
	return c.SendStatus(fiber.StatusNoContent)
}

func getPaperless(c *fiber.Ctx, stored *storedCase) error {
	return c.JSON(fiber.Map{"enabled": stored.isPaperless})
}

// patchCase overwrites the record's fields that the body names.
func (s *Server) patchCase(c *fiber.Ctx, stored *storedCase) error {
	var derivedFields struct {
		RepresentativeAuthorized *bool
		RenewalStatus            *string
	}
	record := &stored.record
	previousStatus := record.Status
	if err := errors.Join(c.BodyParser(&derivedFields), c.BodyParser(record)); err != nil {
		return fiber.NewError(fiber.StatusBadRequest, err.Error())
	}
	if isAuthorized := derivedFields.RepresentativeAuthorized; isAuthorized != nil {
		record.RepresentativeIDs = []string{}
		if *isAuthorized {
			record.RepresentativeIDs = []string{stored.household.Representative.PersonID}
		}
	}
	if derivedFields.RenewalStatus != nil {
		record.RenewalSubmitted = *derivedFields.RenewalStatus == "submitted"
	}
	if record.Status != previousStatus {
		record.StatusChanges = append(record.StatusChanges, agency.StatusChange{Status: record.Status, ChangedAt: s.clock.Now()})
	}
	s.publishChange(stored, "case")
	return c.JSON(record)
}

func (s *Server) requestDocument(c *fiber.Ctx, stored *storedCase) error {
	request := agency.DocumentRequest{ID: rand.Text()}
	if err := c.BodyParser(&request); err != nil || request.DocType == "" || request.DueDate == "" {
		return fiber.NewError(fiber.StatusBadRequest, "docType and dueDate are required")
	}
	stored.record.Requests = append(stored.record.Requests, request)
	s.publishChange(stored, "request")
	return c.Status(fiber.StatusCreated).JSON(request)
}
