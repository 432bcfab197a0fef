package httpapi

import (
	"context"
	"errors"
	"io"
	"mime/multipart"
	"net"
	"net/http"
	"os"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/valyala/fasthttp"

	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/session"
	"bluebonnetbenefits.org/server/internal/upload"
)

const (
	// uploadReadTimeout is shorter than a session's idle timeout.
	uploadReadTimeout = 14 * time.Minute
	// uploadStallTimeout ends an upload whose connection carries no data.
	uploadStallTimeout = time.Minute
	maxDiscardedBytes  = 3 * upload.MaxBodyBytes
)

var errMalformedForm = apperror.New(apperror.Malformed, "malformed_request", "body must be complete multipart/form-data")

type uploadFormKey struct{}

// configureUploads makes the server stream request bodies, so that an upload is authenticated and
// its memory reserved before it is read. Streaming turns Fiber's BodyLimit off; bufferBody replaces it.
//
// Server().HeaderReceived cannot hold a reservation: fasthttp calls no handler after some aborted reads.
func configureUploads(app *fiber.App, services *Services) {
	app.Server().StreamRequestBody = true
	receiver := uploadReceiver{sessions: services.Sessions, budget: upload.NewMemoryBudget(services.Clock)}
	app.Post("/uploads", receiver.receiveUpload)
	app.Use(bufferBody)
}

// bufferBody reads a body of up to maxJSONBodyBytes into memory.
func bufferBody(c *fiber.Ctx) error {
	request := c.Request()
	if !request.IsBodyStream() {
		return c.Next()
	}
	if request.Header.ContentLength() > maxJSONBodyBytes {
		return refuseUnreadBody(c, fiber.ErrRequestEntityTooLarge)
	}
	body, err := io.ReadAll(limitBody(request.BodyStream(), maxJSONBodyBytes))
	if err != nil {
		return refuseUnreadBody(c, mapReadError(err, fiber.ErrBadRequest))
	}
	request.SetBodyRaw(body)
	return callNextWithNewTimeout(c.UserContext(), c)
}

// callNextWithNewTimeout keeps the time spent reading the body out of requestTimeout.
func callNextWithNewTimeout(ctx context.Context, c *fiber.Ctx) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), requestTimeout)
	defer cancel()
	c.SetUserContext(ctx)
	return c.Next()
}

type uploadReceiver struct {
	sessions *session.Service
	budget   *upload.MemoryBudget
}

// receiveUpload reads the form from the connection and passes it to CreateUpload in the context.
func (r uploadReceiver) receiveUpload(c *fiber.Ctx) error {
	principal, err := r.sessions.Authenticate(c.UserContext(), getBearerToken(c))
	if err != nil {
		return refuseUnreadBody(c, err)
	}
	byteCount := c.Request().Header.ContentLength()
	if byteCount > upload.MaxBodyBytes {
		return refuseUnreadBody(c, fiber.ErrRequestEntityTooLarge)
	}
	if byteCount < 0 { // The body is chunked.
		byteCount = upload.MaxBodyBytes
	}
	release, err := r.budget.ReserveBytes(principal.UserID, byteCount)
	if err != nil {
		return refuseUnreadBody(c, err)
	}
	defer release()
	form, err := readUploadForm(c.Context())
	if err != nil {
		return refuseUnreadBody(c, mapReadError(err, errMalformedForm))
	}
	c.Request().ResetBody()
	// Fiber pools c, which would keep the pages alive after their reservation has ended.
	defer c.SetUserContext(c.UserContext())
	return callNextWithNewTimeout(context.WithValue(c.UserContext(), uploadFormKey{}, form), c)
}

func readUploadForm(request *fasthttp.RequestCtx) (upload.Form, error) {
	if !request.Request.IsBodyStream() {
		return upload.Form{}, errMalformedForm
	}
	body := limitBody(&deadlineReader{request: request, deadline: time.Now().Add(uploadReadTimeout)}, upload.MaxBodyBytes)
	// multipart.Reader takes io.EOF within a part's headers for the end of the form, which would drop the remaining pages.
	// The line break lets it recognize a final boundary that lacks one.
	body = io.MultiReader(body, strings.NewReader("\r\n"), unexpectedEOFReader{})
	return upload.ReadForm(multipart.NewReader(body, string(request.Request.Header.MultipartFormBoundary())))
}

type unexpectedEOFReader struct{}

func (unexpectedEOFReader) Read([]byte) (int, error) { return 0, io.ErrUnexpectedEOF }

// deadlineReader reads a request's body until deadline, or until no data arrives for uploadStallTimeout.
type deadlineReader struct {
	request  *fasthttp.RequestCtx
	deadline time.Time
}

func (r *deadlineReader) Read(buffer []byte) (int, error) {
	if err := r.request.SetReadDeadline(time.Now().Add(min(uploadStallTimeout, time.Until(r.deadline)))); err != nil {
		return 0, err
	}
	return r.request.RequestBodyStream().Read(buffer)
}

func limitBody(body io.Reader, maxBytes int64) io.Reader {
	return http.MaxBytesReader(nil, io.NopCloser(body), maxBytes)
}

func mapReadError(err, malformedError error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return fiber.ErrRequestEntityTooLarge
	}
	if errors.Is(err, os.ErrDeadlineExceeded) {
		return fiber.ErrRequestTimeout
	}
	if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		return err
	}
	return malformedError
}

// refuseUnreadBody responds at once, then discards input until the client closes the connection.
// Closing with unread input would reset the connection, and the client would never see the status.
func refuseUnreadBody(c *fiber.Ctx, refusal error) error {
	if err := c.App().ErrorHandler(c, refusal); err != nil {
		return err
	}
	c.Response().SetConnectionClose()
	response := c.Response().String()
	c.Context().HijackSetNoResponse(true)
	c.Context().Hijack(func(connection net.Conn) {
		// An error means that the client is gone, so nothing is left to do.
		_ = connection.SetDeadline(time.Now().Add(readTimeout))
		_, _ = io.WriteString(connection, response)
		_, _ = io.CopyN(io.Discard, connection, maxDiscardedBytes)
	})
	return nil
}
