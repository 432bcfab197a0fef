package httpapi

import (
	"time"

	"github.com/gofiber/fiber/v2"

	"bluebonnetbenefits.org/server/internal/metrics"
)

// newRequestRecorder must precede logRequest, which turns an error into the response's status.
func newRequestRecorder(registry *metrics.Registry) fiber.Handler {
	return func(c *fiber.Ctx) error {
		startedAt := time.Now()
		err := c.Next()
		registry.RecordRequest(c.Method(), c.Route().Path, c.Response().StatusCode(), time.Since(startedAt))
		return err
	}
}
