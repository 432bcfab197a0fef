// Package jsonclient calls the HTTP APIs of the agency and the gateways.
package jsonclient

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"
)

const maxIdleConnections = 64

// StatusError reports a response whose status is not 2xx. It omits the body, which may echo personal data.
type StatusError struct {
	Status int
}

func (e *StatusError) Error() string { return fmt.Sprintf("unexpected HTTP status %d", e.Status) }

// HasStatus reports whether err is a StatusError with the given status.
func HasStatus(err error, status int) bool {
	statusError, ok := errors.AsType[*StatusError](err)
	return ok && statusError.Status == status
}

// Client calls one API. Callers bound each request through its context.
type Client struct {
	baseURL     string
	bearerToken string
	httpClient  *http.Client
}

// New returns a Client. An empty bearerToken sends no Authorization header.
func New(baseURL, bearerToken string) *Client {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConnsPerHost = maxIdleConnections
	httpClient := &http.Client{
		Transport: transport,
		// A followed redirect turns a POST into a GET, whose success would pass for a delivery.
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
	return &Client{baseURL: strings.TrimSuffix(baseURL, "/"), bearerToken: bearerToken, httpClient: httpClient}
}

// SendRequest returns a 2xx response, whose body the caller closes. path is logged on failure.
func (c *Client) SendRequest(ctx context.Context, method, path, contentType string, body io.Reader) (*http.Response, error) {
	request, err := http.NewRequestWithContext(ctx, method, c.baseURL+path, body)
	if err != nil {
		return nil, err
	}
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.bearerToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.bearerToken)
	}
	response, err := c.httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	if response.StatusCode/100 != 2 {
		_ = response.Body.Close()
		return nil, fmt.Errorf("%s %s: %w", method, path, &StatusError{Status: response.StatusCode})
	}
	return response, nil
}

// SendJSON sends requestBody and decodes the response into responseBody. Either may be nil.
func (c *Client) SendJSON(ctx context.Context, method, path string, requestBody, responseBody any) error {
	var encodedBody bytes.Buffer
	if requestBody != nil {
		if err := json.NewEncoder(&encodedBody).Encode(requestBody); err != nil {
			return err
		}
	}
	response, err := c.SendRequest(ctx, method, path, "application/json", &encodedBody)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if responseBody == nil {
		return nil
	}
	return json.NewDecoder(response.Body).Decode(responseBody)
}
