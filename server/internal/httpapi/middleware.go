package httpapi

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"log/slog"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/valyala/fasthttp"

	"bluebonnetbenefits.org/server/internal/session"
)

const (
	requestTimeout     = 30 * time.Second
	minCompressedBytes = 512
	etagDigestBytes    = 16
)

type (
	principalKey struct{}
	clientIPKey  struct{}
)

// getPrincipal returns the user of an authenticated operation.
func getPrincipal(ctx context.Context) session.Principal {
	return ctx.Value(principalKey{}).(session.Principal)
}

func getClientIP(ctx context.Context) string {
	return ctx.Value(clientIPKey{}).(string)
}

// logRequest logs the route pattern, never the URL, which may hold a case number or coordinates.
func logRequest(c *fiber.Ctx) error {
	startedAt, requestID := time.Now(), rand.Text()
	c.Set(fiber.HeaderXRequestID, requestID)
	if err := c.Next(); err != nil {
		if err := c.App().ErrorHandler(c, err); err != nil {
			return err
		}
	}
	slog.Info("request", "requestId", requestID, "method", c.Method(), "route", c.Route().Path,
		"status", c.Response().StatusCode(), "durationMs", time.Since(startedAt).Milliseconds())
	return nil
}

// setRequestContext adds the deadline that Fiber's UserContext lacks. It ends when the handler
// returns, which is before Fiber reads a streamed response body.
func setRequestContext(c *fiber.Ctx) error {
	ctx, cancel := context.WithTimeout(context.WithValue(context.Background(), clientIPKey{}, c.IP()), requestTimeout)
	defer cancel()
	c.SetUserContext(ctx)
	// The app keeps its own encrypted cache; the platform's HTTP cache is not encrypted.
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	return c.Next()
}

// encodeJSONResponse applies ETag and gzip to JSON reads. Fiber's own middleware would buffer streamed files too.
func encodeJSONResponse(c *fiber.Ctx) error {
	if err := c.Next(); err != nil {
		return err
	}
	response := c.Response()
	if c.Method() != fiber.MethodGet || response.StatusCode() != fiber.StatusOK || string(response.Header.ContentType()) != fiber.MIMEApplicationJSON {
		return nil
	}
	digest := sha256.Sum256(response.Body())
	etag := `W/"` + base64.RawURLEncoding.EncodeToString(digest[:etagDigestBytes]) + `"`
	c.Set(fiber.HeaderETag, etag)
	c.Set(fiber.HeaderVary, fiber.HeaderAcceptEncoding)
	if strings.Contains(c.Get(fiber.HeaderIfNoneMatch), etag) {
		response.ResetBody()
		response.SetStatusCode(fiber.StatusNotModified)
	} else if len(response.Body()) >= minCompressedBytes && c.Request().Header.HasAcceptEncoding("gzip") {
		response.SetBodyRaw(fasthttp.AppendGzipBytesLevel(nil, response.Body(), fasthttp.CompressBestSpeed))
		c.Set(fiber.HeaderContentEncoding, "gzip")
	}
	return nil
}
