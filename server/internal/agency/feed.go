package agency

import (
	"context"
	"encoding/json"
	"errors"
	"maps"
	"net/http"
	"net/url"
	"regexp"
	"slices"
	"strconv"
	"time"

	"bluebonnetbenefits.org/server/internal/jsonclient"
)

const pollTimeout = 3 * time.Second

// ErrCursorRefused reports that the agency no longer accepts a feed cursor.
var ErrCursorRefused = errors.New("agency refused the feed cursor")

var (
	caseNumberPattern   = regexp.MustCompile(`^\d{9}$`)
	submissionIDPattern = regexp.MustCompile(`^[[:graph:]]{1,128}$`)
)

// FeedPage names, once each, the cases and submissions that one page of events changed.
type FeedPage struct {
	CaseNumbers         []string
	SubmissionIDs       []string
	MalformedEventCount int
	NextCursor          string
	HasMore             bool
}

type feedEvent struct {
	Type         string `json:"type"`
	CaseNumber   string `json:"caseNumber"`
	SubmissionID string `json:"submissionId"`
}

// ReadFeed returns the page after cursor, or ErrCursorRefused. An empty cursor gives an empty
// page with the cursor of the newest event.
func (c *Client) ReadFeed(ctx context.Context, cursor string) (FeedPage, error) {
	ctx, cancel := context.WithTimeout(ctx, pollTimeout)
	defer cancel()
	query := url.Values{"limit": {strconv.Itoa(MaxLookupSize)}}
	if cursor != "" {
		query.Set("cursor", cursor)
	}
	var response struct {
		Items      []json.RawMessage `json:"items"`
		NextCursor string            `json:"nextCursor"`
		HasMore    bool              `json:"hasMore"`
	}
	err := c.sendJSON(ctx, http.MethodGet, "/events?"+query.Encode(), nil, &response)
	switch {
	case jsonclient.HasStatus(err, http.StatusGone):
		return FeedPage{}, ErrCursorRefused
	case err != nil:
		return FeedPage{}, err
	case response.NextCursor == "":
		return FeedPage{}, wrapOutage(errors.New("feed response has an empty nextCursor"))
	}
	page := decodeEvents(response.Items)
	page.NextCursor, page.HasMore = response.NextCursor, response.HasMore
	return page, nil
}

func decodeEvents(encodedEvents []json.RawMessage) FeedPage {
	var page FeedPage
	caseNumbers, submissionIDs := map[string]bool{}, map[string]bool{}
	for _, encodedEvent := range encodedEvents {
		var event feedEvent
		err := json.Unmarshal(encodedEvent, &event)
		switch {
		case err == nil && event.Type == "submission" && submissionIDPattern.MatchString(event.SubmissionID):
			submissionIDs[event.SubmissionID] = true
		case err == nil && event.Type != "submission" && caseNumberPattern.MatchString(event.CaseNumber):
			caseNumbers[event.CaseNumber] = true
		default:
			page.MalformedEventCount++
		}
	}
	page.CaseNumbers, page.SubmissionIDs = slices.Sorted(maps.Keys(caseNumbers)), slices.Sorted(maps.Keys(submissionIDs))
	return page
}
