package httpapi_test

import (
	"encoding/base64"
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"

	"bluebonnetbenefits.org/server/internal/httpapi"
	"bluebonnetbenefits.org/server/internal/testenv"
)

var (
	hugeText = strings.Repeat("a", 1<<20)
	// deepArray fits the body limit, so it reaches the JSON parser.
	deepArray = strings.Repeat("[", 30_000) + strings.Repeat("]", 30_000)

	// bodyRefusals excludes 401, 403 and 404, which would show that the body passed validation.
	bodyRefusals = []int{http.StatusBadRequest, http.StatusRequestEntityTooLarge, http.StatusUnprocessableEntity}
)

func TestBadInput_RefusesMalformedBodies(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, operationFixture.hasBody, func(t *testing.T, f operationFixture) {
		for _, body := range []string{"", "null", "[]", "1", `"text"`, "{", "{}{}", "\x00", "\xff\xfe", `{"\u0000":1}`, deepArray, `{"a":` + deepArray + `}`, hugeText} {
			assert.Contains(t, bodyRefusals, f.sendBody([]byte(body)).Status, "body %.20q", body)
		}
	})
}

func TestBadInput_RefusesInvalidProperties(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, operationFixture.hasJSONBody, func(t *testing.T, f operationFixture) {
		for name, property := range f.getBodySchema().Properties {
			for _, value := range listInvalidValues(property.Value) {
				assert.Contains(t, bodyRefusals, f.sendBody(f.replaceProperty(name, value)).Status, "%s = %.20q", name, value)
			}
		}
	})
}

// encoding/json matches property names regardless of case, while the schema does not.
func TestBadInput_DoesNotReadAPropertyThatTheSchemaDidNotCheck(t *testing.T) {
	t.Parallel()
	client := testenv.New(t).CreateLimitedUser()

	user := testenv.Decode[httpapi.User](client.SendJSON(http.MethodPatch, "/me", testenv.JSON{"LANGUAGE": "fr"}), http.StatusOK)

	assert.Equal(t, client.User.Language, user.Language)
}

// listInvalidValues returns JSON texts that violate schema or that no property may have.
func listInvalidValues(schema *openapi3.Schema) []string {
	values := []string{`"a\u0000b"`, "\"a\xffb\"", `"` + hugeText + `"`, deepArray, "1e999"}
	for schemaType, value := range map[string]string{"string": `"text"`, "number": "1.5", "boolean": "true", "array": "[1]", "object": `{"a":1}`} {
		if !schema.Type.Is(schemaType) {
			values = append(values, value)
		}
	}
	if !schema.Nullable {
		values = append(values, "null")
	}
	if schema.MaxLength != nil {
		values = append(values, `"`+strings.Repeat("a", int(*schema.MaxLength)+1)+`"`)
	}
	if schema.Format != "" || len(schema.Enum) > 0 {
		values = append(values, `"text"`)
	}
	return values
}

func TestBadInput_SurvivesUnusualTextThatTheSchemaAllows(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, operationFixture.hasJSONBody, func(t *testing.T, f operationFixture) {
		for _, text := range []string{"", " ", "'; --", `%_\`, "a\r\nb", "\u202e😀\ufffd", "-1", strings.Repeat("é", 320)} {
			body := testenv.EncodeJSON(t, f.buildSample(f.getBodySchema(), text))
			assert.Less(t, f.sendBody(body).Status, http.StatusInternalServerError, "text %.20q", text)
		}
	})
}

func TestBadInput_RefusesInvalidParameters(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, operationFixture.hasParameters, func(t *testing.T, f operationFixture) {
		for _, parameter := range f.Parameters {
			values := []string{"a\xffb", strings.Repeat("9", 2000)}
			// net/http refuses to send NUL in a header, where any other short text is valid.
			if parameter.Value.In != openapi3.ParameterInHeader {
				values = append(values, "a\x00b", "NaN", "-1e999", "../..", "%", "'; --", "%00")
			}
			for _, value := range values {
				assert.Equal(t, 4, f.sendParameter(parameter.Value.Name, value).Status/100, "%s = %.20q", parameter.Value.Name, value)
			}
		}
	})
}

func TestBadInput_SurvivesForgedCursors(t *testing.T) {
	t.Parallel()
	hasCursor := func(f operationFixture) bool {
		return f.Parameters.GetByInAndName(openapi3.ParameterInQuery, "cursor") != nil
	}
	runForEachOperation(t, hasCursor, func(t *testing.T, f operationFixture) {
		for _, content := range []string{
			"null", "{}", "[]", "-1", `{"t":1,"i":[]}`, `{"i":"\u0000"}`, "{\"i\":\"\xff\"}", `{"i":"'; --"}`,
			`{"t":"0000-01-01T00:00:00+23:59"}`, `{"t":"9999-12-31T23:59:59.999999999-23:59"}`,
		} {
			cursor := base64.RawURLEncoding.EncodeToString([]byte(content))
			assert.Less(t, f.sendParameter("cursor", cursor).Status, http.StatusInternalServerError, "cursor %q", content)
		}
	})
}

func TestBadInput_RefusesOversizedAndEncodedBodiesEverywhere(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, func(operationFixture) bool { return true }, func(t *testing.T, f operationFixture) {
		assert.Contains(t, bodyRefusals, f.sendBody([]byte(hugeText)).Status)

		path, header := f.buildTarget(nil)
		header.Set("Content-Encoding", "gzip")
		assert.Contains(t, bodyRefusals, f.caller.Send(f.method, path, header, f.buildBody(header)).Status)
	})
}

func TestBadInput_HeadHasTheStatusOfGet(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, func(f operationFixture) bool { return f.method == http.MethodGet }, func(t *testing.T, f operationFixture) {
		path, _ := f.buildTarget(nil)
		for _, caller := range []*testenv.Client{f.caller, f.caller.Env.Anonymous} {
			assert.Equal(t, caller.Get(path).Status, caller.SendJSON(http.MethodHead, path, nil).Status)
		}
	})
}

func TestBadInput_RefusesUnsupportedMethods(t *testing.T) {
	t.Parallel()
	client := testenv.New(t).CreateLimitedUser()
	for _, method := range []string{http.MethodHead, http.MethodOptions, http.MethodTrace, http.MethodDelete, "UNKNOWN"} {
		assert.Equal(t, 4, client.SendJSON(method, "/auth/login", nil).Status/100, method)
	}
}
