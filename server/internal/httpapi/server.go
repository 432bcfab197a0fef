// Package httpapi serves the API in api/openapi.yaml. It is the only package of the product that imports Fiber.
package httpapi

import (
	"context"
	"fmt"
	"net"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/recover"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/account"
	"bluebonnetbenefits.org/server/internal/alert"
	"bluebonnetbenefits.org/server/internal/cases"
	"bluebonnetbenefits.org/server/internal/history"
	"bluebonnetbenefits.org/server/internal/identity"
	"bluebonnetbenefits.org/server/internal/letter"
	"bluebonnetbenefits.org/server/internal/live"
	"bluebonnetbenefits.org/server/internal/metrics"
	"bluebonnetbenefits.org/server/internal/office"
	"bluebonnetbenefits.org/server/internal/paperless"
	"bluebonnetbenefits.org/server/internal/report"
	"bluebonnetbenefits.org/server/internal/session"
	"bluebonnetbenefits.org/server/internal/task"
	"bluebonnetbenefits.org/server/internal/upload"
)

const (
	maxJSONBodyBytes = 64 << 10
	readTimeout      = 30 * time.Second
	writeTimeout     = 5 * time.Minute
	idleTimeout      = 75 * time.Second
)

// Services are the feature packages behind the routes.
type Services struct {
	DB        *gorm.DB
	Clock     clockwork.Clock
	Metrics   *metrics.Registry
	Sessions  *session.Service
	Accounts  *account.Service
	Cases     *cases.Service
	Identity  *identity.Service
	Uploads   *upload.Service
	Reports   *report.Service
	Alerts    *alert.Service
	LiveHub   *live.Hub
	Paperless *paperless.Service
	Letters   *letter.Service
	Tasks     *task.Service
	Histories *history.Service
	Offices   *office.Service
}

// handlers implements StrictServerInterface, one file per resource.
type handlers struct {
	*Services
}

// Server is the HTTP server.
type Server struct {
	app *fiber.App
}

// NewServer returns a Server. Only trustedProxies may supply the client's address, in X-Real-IP.
func NewServer(services *Services, trustedProxies []string) (*Server, error) {
	app := fiber.New(fiber.Config{
		Immutable:                    true,
		CaseSensitive:                true,
		StrictRouting:                true,
		BodyLimit:                    maxJSONBodyBytes,
		ReadTimeout:                  readTimeout,
		WriteTimeout:                 writeTimeout,
		IdleTimeout:                  idleTimeout,
		DisablePreParseMultipartForm: true,
		DisableStartupMessage:        true,
		ProxyHeader:                  "X-Real-IP",
		EnableTrustedProxyCheck:      true,
		TrustedProxies:               trustedProxies,
		EnableIPValidation:           true,
		ErrorHandler:                 newErrorHandler(services.Clock),
	})
	app.Server().CloseOnShutdown = true
	app.Use(newRequestRecorder(services.Metrics), logRequest, recover.New(), setRequestContext, encodeJSONResponse)
	configureUploads(app, services)
	if err := registerGuards(app, services.Sessions); err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	registerEventStream(app, services)
	RegisterHandlers(app, NewStrictHandler(handlers{Services: services}, nil))
	return &Server{app: app}, nil
}

// Serve accepts connections until Shutdown.
func (s *Server) Serve(listener net.Listener) error {
	return s.app.Listener(listener)
}

// Shutdown stops accepting connections and waits for running requests until ctx ends.
func (s *Server) Shutdown(ctx context.Context) error {
	return s.app.ShutdownWithContext(ctx)
}
