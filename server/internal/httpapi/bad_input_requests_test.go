package httpapi_test

import (
	"encoding/json"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/testenv"
)

// operationFixture builds requests that satisfy openapi.yaml except for one part, and sends them as a case holder.
type operationFixture struct {
	*openapi3.Operation
	method, pathPattern string
	caller              *testenv.Client
	caseNumber          string
}

// runForEachOperation runs test on a new server for each operation that isRelevant accepts.
func runForEachOperation(t *testing.T, isRelevant func(operationFixture) bool, test func(*testing.T, operationFixture)) {
	document, err := testenv.LoadOpenAPI()
	require.NoError(t, err)
	for pathPattern, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			fixture := operationFixture{Operation: operation, method: method, pathPattern: pathPattern}
			if !isRelevant(fixture) {
				continue
			}
			t.Run(operation.OperationID, func(t *testing.T) {
				t.Parallel()
				caller, household := testenv.New(t).CreateCaseHolder()
				fixture.caller, fixture.caseNumber = caller, household.CaseNumbers[0]
				test(t, fixture)
			})
		}
	}
}

func (f operationFixture) hasBody() bool       { return f.RequestBody != nil }
func (f operationFixture) hasParameters() bool { return len(f.Parameters) > 0 }
func (f operationFixture) hasJSONBody() bool {
	return f.hasBody() && f.RequestBody.Value.Content["application/json"] != nil
}

func (f operationFixture) getBodySchema() *openapi3.Schema {
	return f.RequestBody.Value.Content["application/json"].Schema.Value
}

// buildTarget returns the path with its query, and the header. parameters overrides or adds parameters.
func (f operationFixture) buildTarget(parameters map[string]string) (string, http.Header) {
	path, query, header := f.pathPattern, url.Values{}, http.Header{"Content-Type": {"application/json"}}
	for _, reference := range f.Parameters {
		parameter := reference.Value
		value, isOverridden := parameters[parameter.Name]
		if !isOverridden && !parameter.Required {
			continue
		}
		if !isOverridden {
			value = strings.Trim(string(testenv.EncodeJSON(f.caller.Env.T, f.buildSample(parameter.Schema.Value, f.caseNumber))), `"`)
		}
		switch parameter.In {
		case openapi3.ParameterInPath:
			path = strings.Replace(path, "{"+parameter.Name+"}", url.PathEscape(value), 1)
		case openapi3.ParameterInHeader:
			header.Set(parameter.Name, value)
		default:
			query.Set(parameter.Name, value)
		}
	}
	return path + "?" + query.Encode(), header
}

// buildSample returns a value that satisfies schema, with text in each unconstrained string.
func (f operationFixture) buildSample(schema *openapi3.Schema, text string) any {
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Format == "uuid":
		return uuid.NewString()
	case schema.Format == "date-time":
		return "2027-01-12T10:00:00Z"
	case schema.Type.Is(openapi3.TypeString):
		return text
	case schema.Type.Is(openapi3.TypeBoolean):
		return true
	case schema.Type.Is(openapi3.TypeArray):
		return []any{f.buildSample(schema.Items.Value, text)}
	case schema.Type.Is(openapi3.TypeObject):
		object := map[string]any{}
		for name, property := range schema.Properties {
			object[name] = f.buildSample(property.Value, text)
		}
		return object
	default:
		return 1.0
	}
}

// buildBody returns a body that satisfies the schema, or nil for an operation without one. For a form, it sets Content-Type in header.
func (f operationFixture) buildBody(header http.Header) []byte {
	t := f.caller.Env.T
	if f.hasJSONBody() {
		sample := f.buildSample(f.getBodySchema(), f.caseNumber)
		require.NoError(t, f.getBodySchema().VisitJSON(sample))
		return testenv.EncodeJSON(t, sample)
	}
	if !f.hasBody() {
		return nil
	}
	uploadHeader, body := testenv.UploadRequest{CaseNumber: f.caseNumber}.Encode(t)
	header.Set("Content-Type", uploadHeader.Get("Content-Type"))
	return body
}

// replaceProperty returns a JSON body in which the property name has the literal encodedValue.
func (f operationFixture) replaceProperty(name, encodedValue string) []byte {
	const placeholder = "replaced value"
	var body map[string]any
	require.NoError(f.caller.Env.T, json.Unmarshal(f.buildBody(nil), &body))
	body[name] = placeholder
	return []byte(strings.Replace(string(testenv.EncodeJSON(f.caller.Env.T, body)), `"`+placeholder+`"`, encodedValue, 1))
}

func (f operationFixture) sendBody(body []byte) testenv.Response {
	path, header := f.buildTarget(nil)
	return f.caller.Send(f.method, path, header, body)
}

func (f operationFixture) sendParameter(name, value string) testenv.Response {
	path, header := f.buildTarget(map[string]string{name: value})
	return f.caller.Send(f.method, path, header, f.buildBody(header))
}
