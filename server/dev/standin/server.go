// Package standin plays the agency, the SMS and push gateways and an SMTP server, in memory,
// for development and tests. Routes under /dev control it.
package standin

import (
	"crypto/rand"
	"io"
	"net"
	"sync"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/gofiber/fiber/v2"
	"github.com/jonboulle/clockwork"
)

const (
	maxBodyBytes = 32 << 20
	// slowDelay exceeds the server's deadlines for a read and for a feed poll.
	slowDelay = 5 * time.Second
)

// Server is the stand-in. Every handler runs under mutex.
type Server struct {
	app        *fiber.App
	smtpServer *smtp.Server
	clock      clockwork.Clock
	messageLog io.Writer

	mutex        sync.Mutex
	availability string
	cases        map[string]*storedCase
	challenges   map[string]Person
	messages     []Message
	events       []event
	// feedEpoch prefixes cursors, so that those of an earlier process are refused.
	feedEpoch string
	submissionStore
}

// NewServer returns a Server that prints each message to messageLog.
func NewServer(clock clockwork.Clock, messageLog io.Writer) *Server {
	s := &Server{
		app:   fiber.New(fiber.Config{Immutable: true, DisableStartupMessage: true, BodyLimit: maxBodyBytes}),
		clock: clock, messageLog: messageLog, availability: "up", feedEpoch: rand.Text(),
		cases: map[string]*storedCase{}, challenges: map[string]Person{},
	}
	s.smtpServer = newSMTPServer(s)
	s.app.Use("/agency", s.applyAvailability)
	s.app.Use(s.lockState)
	s.app.Put("/dev/agency/availability", s.setAvailability)
	s.registerHouseholdRoutes()
	s.registerCaseRoutes()
	s.registerIdentityRoutes()
	s.registerFeedRoutes()
	s.registerMessageRoutes()
	s.registerLetterRoutes()
	s.registerSubmissionRoutes()
	return s
}

// Serve accepts connections until either listener fails or is closed.
func (s *Server) Serve(httpListener, smtpListener net.Listener) error {
	serveErrors := make(chan error, 2)
	go func() { serveErrors <- s.app.Listener(httpListener) }()
	go func() { serveErrors <- s.smtpServer.Serve(smtpListener) }()
	return <-serveErrors
}

func (s *Server) lockState(c *fiber.Ctx) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return c.Next()
}

func (s *Server) applyAvailability(c *fiber.Ctx) error {
	s.mutex.Lock()
	availability := s.availability
	s.mutex.Unlock()
	switch availability {
	case "down":
		return fiber.ErrServiceUnavailable
	case "slow":
		time.Sleep(slowDelay)
	}
	return c.Next()
}

func (s *Server) setAvailability(c *fiber.Ctx) error {
	var body struct{ Availability string }
	if err := c.BodyParser(&body); err != nil || (body.Availability != "up" && body.Availability != "slow" && body.Availability != "down") {
		return fiber.NewError(fiber.StatusBadRequest, "availability must be up, slow or down")
	}
	s.availability = body.Availability
	return c.SendStatus(fiber.StatusNoContent)
}
