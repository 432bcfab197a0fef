package agency

import (
	"context"
	"encoding/json"
	"log/slog"
	"net/http"

	"bluebonnetbenefits.org/server/internal/calendar"
)

// MaxLookupSize is the largest number of ids in one lookup.
const MaxLookupSize = 500

// LookupCases returns one record each for up to MaxLookupSize cases. It omits unknown cases. A malformed
// record is logged and returned as IsPartial, or omitted, so that it cannot block the others.
func (c *Client) LookupCases(ctx context.Context, caseNumbers []string) ([]CaseRecord, error) {
	var response struct {
		Items []json.RawMessage `json:"items"`
	}
	if err := c.sendJSON(ctx, http.MethodPost, "/cases/lookup", map[string]any{"caseNumbers": caseNumbers}, &response); err != nil {
		return nil, err
	}
	pendingNumbers := make(map[string]bool, len(caseNumbers))
	for _, caseNumber := range caseNumbers {
		pendingNumbers[caseNumber] = true
	}
	records := make([]CaseRecord, 0, len(response.Items))
	for _, item := range response.Items {
		record, err := decodeCaseRecord(item)
		if err != nil {
			slog.WarnContext(ctx, "malformed case record", "error", err)
			var hasPeople bool
			if record, hasPeople = decodePartialRecord(item); !hasPeople {
				continue
			}
		}
		if pendingNumbers[record.CaseNumber] {
			delete(pendingNumbers, record.CaseNumber)
			records = append(records, record)
		}
	}
	return records, nil
}

// MatchCase returns ErrNoMatch unless the case exists and its holder was born on dateOfBirth.
func (c *Client) MatchCase(ctx context.Context, caseNumber string, dateOfBirth calendar.Date) error {
	return c.postMatch(ctx, "/cases/match", map[string]any{"caseNumber": caseNumber, "dateOfBirth": dateOfBirth}, nil)
}
