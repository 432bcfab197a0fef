package jsonclient_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"

	"bluebonnetbenefits.org/server/internal/jsonclient"
)

func TestSendJSON_FailsOnARedirect(t *testing.T) {
	t.Parallel()
	mux := http.NewServeMux()
	mux.Handle("/messages", http.RedirectHandler("/sign-in", http.StatusFound))
	mux.HandleFunc("/sign-in", func(http.ResponseWriter, *http.Request) {})
	server := httptest.NewServer(mux)
	defer server.Close()

	err := jsonclient.New(server.URL, "").SendJSON(t.Context(), http.MethodPost, "/messages", "body", nil)

	assert.True(t, jsonclient.HasStatus(err, http.StatusFound), "error: %v", err)
}
