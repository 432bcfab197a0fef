package metrics_test

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/testenv"
)

func scrapeMetrics(t *testing.T, env *testenv.Env) string {
	recorder := httptest.NewRecorder()
	env.App.Metrics.Handler().ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/metrics", nil))
	require.Equal(t, http.StatusOK, recorder.Code)
	return recorder.Body.String()
}

func TestMetrics_RecordRequestsByRoutePattern(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)

	env.Anonymous.Get("/cases/104382917")
	env.Anonymous.Get("/cases/104382918")
	env.Anonymous.Get("/unknown/104382917")

	output := scrapeMetrics(t, env)
	assert.Contains(t, output, `bluebonnet_http_requests_total{method="GET",route="/cases/:caseNumber",status="401"} 2`)
	assert.Contains(t, output, `bluebonnet_http_request_duration_seconds_count{method="GET",route="/cases/:caseNumber"} 2`)
	assert.NotContains(t, output, "/104382917")
}

func TestMetrics_ReportOutboxAge(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	env.Anonymous.Post("/auth/register/code", testenv.JSON{"phone": "5125550142"}).RequireStatus(http.StatusAccepted)

	env.Clock.Advance(90 * time.Second)

	assert.Contains(t, scrapeMetrics(t, env), "\nbluebonnet_outbox_age_seconds 90\n")
}

func TestMetrics_ReportSyncLag(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	env.PollFeed()

	env.Clock.Advance(45 * time.Second)

	assert.Contains(t, scrapeMetrics(t, env), "\nbluebonnet_sync_lag_seconds 45\n")
}

func TestMetrics_ReportADatabaseOutage(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)

	env.DisconnectDatabase()

	assert.Contains(t, scrapeMetrics(t, env), "\nbluebonnet_database_up 0\n")
}

func TestMetrics_AreAbsentFromTheAPIPort(t *testing.T) {
	t.Parallel()
	testenv.New(t).Anonymous.Get("/metrics").RequireStatus(http.StatusNotFound)
}
