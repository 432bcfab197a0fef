package testenv

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"net/http/httputil"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// AgencyProxy forwards the server's agency requests to the stand-in, except for overridden paths.
type AgencyProxy struct {
	t         testing.TB
	overrides sync.Map
	// Standin forwards a request unchanged.
	Standin http.Handler
}

// NewWithAgencyProxy starts an Env whose agency can be made to break its contract.
func NewWithAgencyProxy(t testing.TB) (*Env, *AgencyProxy) {
	t.Helper()
	proxy := &AgencyProxy{t: t}
	server := httptest.NewServer(http.HandlerFunc(proxy.routeRequest))
	t.Cleanup(server.Close)
	env := New(t, map[string]string{"AGENCY_URL": server.URL})
	target, err := url.Parse(env.StandinURL + "/agency")
	require.NoError(t, err)
	proxy.Standin = httputil.NewSingleHostReverseProxy(target)
	return env, proxy
}

func (p *AgencyProxy) routeRequest(writer http.ResponseWriter, request *http.Request) {
	if handle, ok := p.overrides.Load(request.URL.Path); ok {
		handle.(http.HandlerFunc)(writer, request)
		return
	}
	p.Standin.ServeHTTP(writer, request)
}

// OverridePath answers path, such as /events, with handle.
func (p *AgencyProxy) OverridePath(path string, handle http.HandlerFunc) {
	p.overrides.Store(path, handle)
}

// SetResponse answers path with a fixed status and JSON body.
func (p *AgencyProxy) SetResponse(path string, status int, body any) {
	p.OverridePath(path, func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		assert.NoError(p.t, json.NewEncoder(writer).Encode(body))
	})
}

// RestorePath forwards path to the stand-in again.
func (p *AgencyProxy) RestorePath(path string) {
	p.overrides.Delete(path)
}
