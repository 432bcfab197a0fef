package testenv

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/api"
	"bluebonnetbenefits.org/server/internal/httpapi"
)

// JSON is a request body.
type JSON = map[string]any

// Without keep-alive, a server shuts down without waiting for idle connections.
var httpClient = &http.Client{Timeout: time.Minute, Transport: &http.Transport{DisableKeepAlives: true}}

// LoadOpenAPI returns the parsed api/openapi.yaml.
var LoadOpenAPI = sync.OnceValues(func() (*openapi3.T, error) { return openapi3.NewLoader().LoadFromData(api.OpenAPI) })

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	openapi3filter.RegisterBodyDecoder("application/pdf", openapi3filter.FileBodyDecoder)
	openapi3filter.RegisterBodyDecoder("image/jpeg", openapi3filter.FileBodyDecoder)
	document, err := LoadOpenAPI()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(document)
})

// Client calls the API as one user. It fails the test on a 500 or a response that violates openapi.yaml.
type Client struct {
	Env   *Env
	Token string
	User  httpapi.User
}

// Response is a fully read HTTP response.
type Response struct {
	t      testing.TB
	Status int
	Header http.Header
	Body   []byte
}

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.SendJSON(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c *Client) Post(path string, body any) Response { return c.SendJSON(http.MethodPost, path, body) }

// SendJSON sends body, which may be nil, as JSON.
func (c *Client) SendJSON(method, path string, body any) Response {
	c.Env.T.Helper()
	return c.Send(method, path, http.Header{"Content-Type": {"application/json"}}, EncodeJSON(c.Env.T, body))
}

// Send sends a request with the given header and body.
func (c *Client) Send(method, path string, header http.Header, body []byte) Response {
	t := c.Env.T
	t.Helper()
	request := newRequest(t, method, c.Env.APIURL+path, header, body)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response := sendRequest(t, request)
	assert.NotEqual(t, http.StatusInternalServerError, response.Status, "%s %s", method, path)
	validateResponse(t, request, response)
	return response
}

// EncodeJSON returns nil for a nil value.
func EncodeJSON(t testing.TB, value any) []byte {
	t.Helper()
	if value == nil {
		return nil
	}
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	return encoded
}

func newRequest(t testing.TB, method, url string, header http.Header, body []byte) *http.Request {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, url, bytes.NewReader(body))
	require.NoError(t, err)
	if header != nil {
		request.Header = header.Clone()
	}
	return request
}

func sendRequest(t testing.TB, request *http.Request) Response {
	t.Helper()
	response, err := httpClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return Response{t: t, Status: response.StatusCode, Header: response.Header, Body: body}
}

func validateResponse(t testing.TB, request *http.Request, response Response) {
	t.Helper()
	router, err := loadRouter()
	require.NoError(t, err)
	route, pathParameters, err := router.FindRoute(request)
	if err != nil || response.Header.Get("Content-Encoding") != "" {
		return
	}
	assert.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route, PathParams: pathParameters},
		Status:                 response.Status, Header: response.Header, Body: io.NopCloser(bytes.NewReader(response.Body)),
	}))
}

// RequireStatus stops the test unless the response has the expected status.
func (r Response) RequireStatus(expected int) Response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "response body: %.500s", r.Body)
	return r
}

// RequireError requires the expected status and returns the error body.
func (r Response) RequireError(expectedStatus int) httpapi.Error {
	r.t.Helper()
	return Decode[httpapi.Error](r, expectedStatus)
}

// Decode requires the expected status and decodes the JSON body.
func Decode[T any](response Response, expectedStatus int) T {
	response.t.Helper()
	var value T
	require.NoError(response.t, json.Unmarshal(response.RequireStatus(expectedStatus).Body, &value))
	return value
}

// CountStatuses runs requestCount calls of send concurrently and counts the responses by status.
func CountStatuses(requestCount int, send func(index int) Response) map[int]int {
	statuses := make([]int, requestCount)
	var requests sync.WaitGroup
	for index := range requestCount {
		requests.Go(func() { statuses[index] = send(index).Status })
	}
	requests.Wait()
	counts := map[int]int{}
	for _, status := range statuses {
		counts[status]++
	}
	return counts
}
