package standin

import (
	"crypto/rand"
	"strconv"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"
)

const maxFeedPageSize = 500

type event struct {
	ID           string `json:"id"`
	Type         string `json:"type"`
	CaseNumber   string `json:"caseNumber,omitempty"`
	SubmissionID string `json:"submissionId,omitempty"`
}

func (s *Server) registerFeedRoutes() {
	s.app.Get("/agency/events", s.listEvents)
}

// publishChange gives the case a new version and announces it. Versions follow the wall clock,
// so that they keep increasing when the stand-in restarts against the same database.
func (s *Server) publishChange(stored *storedCase, eventType string) {
	stored.record.Version = max(stored.record.Version+1, time.Now().UnixMicro())
	s.events = append(s.events, event{ID: rand.Text(), Type: eventType, CaseNumber: stored.record.CaseNumber})
}

func (s *Server) listEvents(c *fiber.Ctx) error {
	start := len(s.events)
	if cursor := c.Query("cursor"); cursor != "" {
		offsetText, isCurrentEpoch := strings.CutPrefix(cursor, s.feedEpoch+"-")
		offset, err := strconv.Atoi(offsetText)
		if !isCurrentEpoch || err != nil || offset < 0 || offset > len(s.events) {
			return fiber.ErrGone
		}
		start = offset
	}
	end := min(len(s.events), start+min(max(1, c.QueryInt("limit", maxFeedPageSize)), maxFeedPageSize))
	return c.JSON(fiber.Map{
		"items": append([]event{}, s.events[start:end]...), "nextCursor": s.feedEpoch + "-" + strconv.Itoa(end), "hasMore": end < len(s.events),
	})
}
