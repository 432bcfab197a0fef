package agency

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"net/http"
	"net/url"

	"bluebonnetbenefits.org/server/internal/jsonclient"
)

const maxLetterBytes = 20 << 20

// DownloadLetterPDF returns the PDF of a letter, or ErrNoMatch.
func (c *Client) DownloadLetterPDF(ctx context.Context, letterID string) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	response, err := c.api.SendRequest(ctx, http.MethodGet, "/letters/"+url.PathEscape(letterID)+"/pdf", "", nil)
	if jsonclient.HasStatus(err, http.StatusNotFound) {
		return nil, ErrNoMatch
	} else if err != nil {
		return nil, wrapOutage(err)
	}
	defer response.Body.Close()
	content, err := io.ReadAll(io.LimitReader(response.Body, maxLetterBytes+1))
	if err != nil {
		return nil, wrapOutage(err)
	}
	// The copy is permanent, so a proxy's error page with status 200 must not become the letter.
	if len(content) > maxLetterBytes || !bytes.HasPrefix(content, []byte("%PDF-")) {
		return nil, wrapOutage(fmt.Errorf("letter response is not a PDF of at most %d bytes", maxLetterBytes))
	}
	return content, nil
}
