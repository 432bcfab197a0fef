package standin

import (
	"crypto/rand"
	"slices"

	"github.com/gofiber/fiber/v2"

	"bluebonnetbenefits.org/server/internal/agency"
)

func (s *Server) registerLetterRoutes() {
	s.app.Get("/agency/letters/:id/pdf", s.getLetterPDF)
	s.app.Post("/dev/cases/:caseNumber/letters", s.resolveCase(s.sendLetter))
}

func (s *Server) sendLetter(c *fiber.Ctx, stored *storedCase) error {
	letter := agency.Letter{ID: rand.Text(), SentAt: s.clock.Now()}
	if err := c.BodyParser(&letter); err != nil || letter.Title == "" {
		return fiber.NewError(fiber.StatusBadRequest, "title is required")
	}
	stored.record.Letters = append(stored.record.Letters, letter)
	s.publishChange(stored, "letter")
	return c.Status(fiber.StatusCreated).JSON(letter)
}

func (s *Server) getLetterPDF(c *fiber.Ctx) error {
	letterID := c.Params("id")
	for _, stored := range s.cases {
		index := slices.IndexFunc(stored.record.Letters, func(letter agency.Letter) bool { return letter.ID == letterID })
		if index >= 0 {
			c.Type("pdf")
			return writeNoticePDF(c, stored, stored.record.Letters[index])
		}
	}
	return fiber.ErrNotFound
}
