package httpapi

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"net/url"
	"strings"
	"sync"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v2"

	"bluebonnetbenefits.org/server/api"
	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/session"
)

var (
	errMalformedJSON   = apperror.New(apperror.Malformed, "malformed_request", "body must be an application/json object in UTF-8, without NUL")
	errContentEncoding = apperror.New(apperror.Malformed, "malformed_request", "Content-Encoding is not supported")

	routePatternReplacer = strings.NewReplacer("{", ":", "}", "")

	loadOpenAPI = sync.OnceValues(func() (*openapi3.T, error) { return openapi3.NewLoader().LoadFromData(api.OpenAPI) })
)

// registerGuards adds, ahead of each generated route, the authentication and validation that openapi.yaml declares.
func registerGuards(app *fiber.App, sessions *session.Service) error {
	document, err := loadOpenAPI()
	if err != nil {
		return err
	}
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			guard := newGuard(operation, sessions)
			app.Add(method, routePatternReplacer.Replace(path), guard)
			if method == fiber.MethodGet {
				// Fiber's Get also routes HEAD to the generated handler.
				app.Head(routePatternReplacer.Replace(path), guard)
			}
		}
	}
	return nil
}

func newGuard(operation *openapi3.Operation, sessions *session.Service) fiber.Handler {
	isPublic := operation.Security != nil && len(*operation.Security) == 0
	return func(c *fiber.Ctx) error {
		// Fiber would decompress the body without a size limit.
		if c.Get(fiber.HeaderContentEncoding) != "" {
			return errContentEncoding
		}
		if !isPublic {
			principal, err := sessions.Authenticate(c.UserContext(), getBearerToken(c))
			if err != nil {
				return err
			}
			c.SetUserContext(context.WithValue(c.UserContext(), principalKey{}, principal))
		}
		if err := validateParameters(c, operation.Parameters); err != nil {
			return err
		}
		if err := validateJSONBody(c, operation.RequestBody); err != nil {
			return err
		}
		return c.Next()
	}
}

func getBearerToken(c *fiber.Ctx) string {
	return strings.TrimPrefix(c.Get(fiber.HeaderAuthorization), "Bearer ")
}

// validateParameters checks string parameters. The generated code parses the other types.
func validateParameters(c *fiber.Ctx, parameters openapi3.Parameters) error {
	for _, reference := range parameters {
		parameter := reference.Value
		value, err := getParameterValue(c, parameter)
		if err != nil {
			return apperror.ErrNotFound
		}
		if value == "" && parameter.Required {
			return apperror.NewInvalidField(parameter.Name, "required")
		}
		if value == "" || !parameter.Schema.Value.Type.Is(openapi3.TypeString) {
			continue
		}
		if utf8.ValidString(value) && !strings.ContainsRune(value, 0) && parameter.Schema.Value.VisitJSON(value) == nil {
			continue
		}
		if parameter.In == openapi3.ParameterInPath {
			return apperror.ErrNotFound
		}
		return apperror.NewInvalidField(parameter.Name, "invalid")
	}
	return nil
}

// getParameterValue returns the value that the handler will see: the generated code unescapes a path parameter.
func getParameterValue(c *fiber.Ctx, parameter *openapi3.Parameter) (string, error) {
	switch parameter.In {
	case openapi3.ParameterInPath:
		return url.PathUnescape(c.Params(parameter.Name))
	case openapi3.ParameterInHeader:
		return c.Get(parameter.Name), nil
	default:
		return c.Query(parameter.Name), nil
	}
}

func validateJSONBody(c *fiber.Ctx, requestBody *openapi3.RequestBodyRef) error {
	if requestBody == nil || requestBody.Value.Content[fiber.MIMEApplicationJSON] == nil {
		return nil
	}
	var body map[string]any
	if !c.Is("json") || !utf8.Valid(c.Body()) || containsEscapedNUL(c.Body()) || json.Unmarshal(c.Body(), &body) != nil || body == nil {
		return errMalformedJSON
	}
	err := requestBody.Value.Content[fiber.MIMEApplicationJSON].Schema.Value.VisitJSON(body, openapi3.MultiErrors())
	if err != nil {
		fields := apperror.Fields{}
		collectFieldErrors(err, fields)
		return fields.Err()
	}
	c.Locals(validatedBodyLocalsKey, body)
	return nil
}

// containsEscapedNUL finds the one JSON character that PostgreSQL cannot store.
func containsEscapedNUL(body []byte) bool {
	return bytes.Contains(bytes.ReplaceAll(body, []byte(`\\`), nil), []byte(`\u0000`))
}

// collectFieldErrors keeps only field names and codes, because a schema error's text echoes the value.
func collectFieldErrors(err error, fields apperror.Fields) {
	if causes, ok := errors.AsType[openapi3.MultiError](err); ok {
		for _, cause := range causes {
			collectFieldErrors(cause, fields)
		}
		return
	}
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	switch {
	case !ok || len(schemaError.JSONPointer()) == 0:
		fields["body"] = "invalid"
	case schemaError.SchemaField == "required":
		fields[schemaError.JSONPointer()[0]] = "required"
	case schemaError.SchemaField == "maxLength":
		fields[schemaError.JSONPointer()[0]] = "too_long"
	default:
		fields[schemaError.JSONPointer()[0]] = "invalid"
	}
}
