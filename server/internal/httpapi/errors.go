package httpapi

import (
	"errors"
	"log/slog"
	"math"
	"net/http"
	"strconv"

	"github.com/gofiber/fiber/v2"
	"github.com/jonboulle/clockwork"

	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/database"
)

var statusByKind = map[apperror.Kind]int{
	apperror.Malformed:       fiber.StatusBadRequest,
	apperror.Unauthenticated: fiber.StatusUnauthorized,
	apperror.Forbidden:       fiber.StatusForbidden,
	apperror.NotFound:        fiber.StatusNotFound,
	apperror.Conflict:        fiber.StatusConflict,
	apperror.TooLarge:        fiber.StatusRequestEntityTooLarge,
	apperror.Invalid:         fiber.StatusUnprocessableEntity,
	apperror.Locked:          fiber.StatusLocked,
	apperror.RateLimited:     fiber.StatusTooManyRequests,
	apperror.Unavailable:     fiber.StatusServiceUnavailable,
}

var codeByFiberStatus = map[int]string{
	fiber.StatusNotFound:              "not_found",
	fiber.StatusRequestTimeout:        "request_timeout",
	fiber.StatusRequestEntityTooLarge: "too_large",
}

// newErrorHandler returns the only mapping from errors to HTTP responses.
func newErrorHandler(clock clockwork.Clock) fiber.ErrorHandler {
	return func(c *fiber.Ctx, err error) error {
		status, body := buildErrorResponse(err)
		if status >= fiber.StatusInternalServerError {
			slog.Error("request failed", "requestId", c.GetRespHeader(fiber.HeaderXRequestID), "error", err)
		}
		if body.RetryAt != nil {
			c.Set(fiber.HeaderRetryAfter, strconv.Itoa(max(1, int(math.Ceil(clock.Until(*body.RetryAt).Seconds())))))
		}
		return c.Status(status).JSON(body)
	}
}

func buildErrorResponse(err error) (int, Error) {
	body := Error{Code: "internal_error", Message: "unexpected error", Fields: map[string]string{}}
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		body.Code, body.Message, body.LockedUntil, body.RetryAt = appError.Code, appError.Message, appError.LockedUntil, appError.RetryAt
		if appError.Fields != nil {
			body.Fields = appError.Fields
		}
		return statusByKind[appError.Kind], body
	}
	if fiberError, ok := errors.AsType[*fiber.Error](err); ok && fiberError.Code < fiber.StatusInternalServerError {
		// Fiber's message may echo the URL or a submitted value.
		body.Code, body.Message = "malformed_request", http.StatusText(fiberError.Code)
		if code, ok := codeByFiberStatus[fiberError.Code]; ok {
			body.Code = code
		}
		return fiberError.Code, body
	}
	if database.IsUnavailable(err) {
		body.Code, body.Message = "database_unavailable", "database request failed or timed out"
		return fiber.StatusServiceUnavailable, body
	}
	return fiber.StatusInternalServerError, body
}
