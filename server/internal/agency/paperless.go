package agency

import "context"

// SetPaperless stops or restores paper mail for a case. It returns ErrNoMatch for an unknown case.
func (c *Client) SetPaperless(ctx context.Context, caseNumber string, isEnabled bool) error {
	return c.postMatch(ctx, "/cases/paperless", map[string]any{"caseNumber": caseNumber, "enabled": isEnabled}, nil)
}
