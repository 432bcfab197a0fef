// Package agency is the client of the API in api/agency.yaml.
package agency

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/jsonclient"
)

const requestTimeout = 10 * time.Second

// ErrNoMatch reports that the agency knows no such case, person or answer.
var ErrNoMatch = errors.New("agency reported no match")

// Client calls the agency. An outage is an error that wraps apperror.ErrAgencyUnavailable.
type Client struct {
	api *jsonclient.Client
}

// NewClient returns a Client.
func NewClient(baseURL, bearerToken string) *Client {
	return &Client{api: jsonclient.New(baseURL, bearerToken)}
}

// sendJSON treats every failure as an outage. The cause stays available to jsonclient.HasStatus.
func (c *Client) sendJSON(ctx context.Context, method, path string, requestBody, responseBody any) error {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	return wrapOutage(c.api.SendJSON(ctx, method, path, requestBody, responseBody))
}

// postMatch calls an operation whose 404 means ErrNoMatch.
func (c *Client) postMatch(ctx context.Context, path string, requestBody, responseBody any) error {
	err := c.sendJSON(ctx, http.MethodPost, path, requestBody, responseBody)
	if jsonclient.HasStatus(err, http.StatusNotFound) {
		return ErrNoMatch
	}
	return err
}

func wrapOutage(err error) error {
	if err == nil {
		return nil
	}
	return fmt.Errorf("%w: %w", apperror.ErrAgencyUnavailable, err)
}
