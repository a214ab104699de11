package httpapi_test

import (
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
	"brewerycheck.org/server/dev/dataset"
	"brewerycheck.org/server/internal/optional"
)

// bodyField is a property of a request body or of an object inside it.
type bodyField struct {
	path       []string
	schema     *openapi3.Schema
	isRequired bool
}

func listBodyFields(operation dataset.Operation) []bodyField {
	if operation.Body == "" {
		return nil
	}
	return listFields(nil, operation.RequestBody.Value.Content["application/json"].Schema.Value)
}

func listFields(parentPath []string, parent *openapi3.Schema) []bodyField {
	var fields []bodyField
	for name, property := range parent.Properties {
		field := bodyField{path: append(slices.Clone(parentPath), name), schema: property.Value, isRequired: slices.Contains(parent.Required, name)}
		fields = append(append(fields, field), listFields(field.path, field.schema)...)
	}
	return fields
}

// listInvalidValues returns values that the field must refuse. Nil leaves the field out.
func (field bodyField) listInvalidValues() []any {
	var values []any
	switch {
	case field.schema.Type.Is("string"):
		values = []any{7, "a\x00b", strings.Repeat("a", 20_000)}
	case field.schema.Type.Is("integer"):
		values = []any{"7", 1.5, 1 << 40, -1 << 40}
	case field.schema.Type.Is("number"):
		values = []any{"7", 1e300, -1e300}
	case field.schema.Type.Is("array"):
		values = []any{"7", []any{7}, []any{nil}, []any{"a\x00b"}, slices.Repeat([]any{uuid.NewString()}, 1000)}
	default:
		values = []any{"7"}
	}
	if field.isRequired {
		values = append(values, nil)
	}
	if name := field.path[len(field.path)-1]; strings.HasSuffix(name, "Id") {
		values = append(values, uuid.NewString())
	} else if strings.HasSuffix(name, "Ids") {
		values = append(values, []any{uuid.NewString()})
	}
	return values
}

// listExtremeValues returns values that the field may accept or refuse.
func (field bodyField) listExtremeValues() []any {
	schema := field.schema
	switch {
	case schema.Format == "date-time":
		return []any{nil, "1900-01-01T00:00:00+14:00", "2999-12-31T23:59:59.999999999-12:00", "2098-01-01T18:00:00.0000001Z"}
	case schema.Format == "uuid":
		// The second is the ID of another user, and of their trail, order and support request.
		return []any{nil, uuid.Nil, dataset.BuildID("user", 0)}
	case schema.Enum != nil:
		return append([]any{nil}, schema.Enum...)
	case schema.Type.Is("string"):
		return []any{nil, "", " \u00a0\t ", `'"\%_<b>`, strings.Repeat("İ", int(optional.GetOr(schema.MaxLength, 1)))}
	case schema.Type.Is("array"):
		return []any{nil, []any{}, []any{" "}, []any{dataset.BuildID("brewery", 0), dataset.BuildID("brewery", 0)}}
	default:
		return []any{nil, 0, schema.Min, schema.Max}
	}
}

func (f contractFixture) sendWithField(operation dataset.Operation, field bodyField, value any) *apptest.Response {
	request := f.buildRequest(operation)
	var body apptest.JSON
	require.NoError(f.T, json.Unmarshal(request.Body, &body))
	parent := body
	for _, name := range field.path[:len(field.path)-1] {
		parent = parent[name].(apptest.JSON)
	}
	parent[field.path[len(field.path)-1]] = value
	var err error
	request.Body, err = json.Marshal(body)
	require.NoError(f.T, err)
	return f.sendRequest(request)
}

// assertRefused relies on the client, which checks every response against the error schema.
func assertRefused(t *testing.T, response *apptest.Response, operation dataset.Operation, input ...any) {
	t.Helper()
	assert.Equal(t, 4, response.Status/100, "%s with %.40v: %d %.200s", operation.OperationID, input, response.Status, response.Body)
}

func TestEveryOperation_RefusesAnInvalidField(t *testing.T) {
	fixture := startContractFixture(t)
	for _, operation := range fixture.operations {
		for _, field := range listBodyFields(operation) {
			for _, value := range field.listInvalidValues() {
				assertRefused(t, fixture.sendWithField(operation, field, value), operation, field.path, value)
			}
		}
	}
}

func TestEveryOperation_NeverFailsOnAnExtremeField(t *testing.T) {
	fixture := startContractFixture(t)
	for _, operation := range fixture.operations {
		for _, field := range listBodyFields(operation) {
			for _, value := range field.listExtremeValues() {
				response := fixture.sendWithField(operation, field, value)

				assert.Less(t, response.Status, 500, "%s with %v = %.40v", operation.OperationID, field.path, value)
			}
		}
	}
}

func TestEveryOperation_RefusesAMalformedBody(t *testing.T) {
	fixture := startContractFixture(t)
	for _, operation := range fixture.operations {
		if operation.RequestBody == nil {
			continue
		}
		for _, body := range []string{"{", "[]", "null", "{\"a\": \"\xff\"}", strings.Repeat("[", 20_000), "{}" + strings.Repeat(" ", 70_000)} {
			request := fixture.buildRequest(operation)
			request.Body = []byte(body)

			assertRefused(t, fixture.sendRequest(request), operation, body)
		}
	}
}

func TestEveryOperation_RefusesAnUnknownOrMalformedPathValue(t *testing.T) {
	fixture := startContractFixture(t)
	for _, operation := range fixture.operations {
		if operation.PathValue == "" {
			continue
		}
		for _, operation.PathValue = range []string{uuid.NewString(), "7", "%00", "%ff"} {
			assertRefused(t, fixture.sendRequest(fixture.buildRequest(operation)), operation, operation.PathValue)
		}
	}
}

func TestEveryOperation_RefusesAnInvalidQueryValue(t *testing.T) {
	fixture := startContractFixture(t)
	for _, operation := range fixture.operations {
		for _, parameter := range operation.Parameters {
			if parameter.Value.In != "query" {
				continue
			}
			for _, value := range []string{"a%00b", "%ff", strings.Repeat("a", 5000)} {
				operation.Query = "?" + parameter.Value.Name + "=" + value

				assertRefused(t, fixture.sendRequest(fixture.buildRequest(operation)), operation, operation.Query)
			}
		}
	}
}

func TestEveryOperation_HidesAnotherUsersRecord(t *testing.T) {
	fixture := startContractFixture(t)
	otherVisitor := fixture.CreateVisitor()
	for _, operation := range fixture.operations {
		if !operation.IsOwned {
			continue
		}
		request := fixture.buildRequest(operation)
		request.Headers["Authorization"] = "Bearer " + otherVisitor.AccessToken

		assert.Equal(t, http.StatusNotFound, fixture.sendRequest(request).Status, operation.OperationID)
	}
}

func TestValidation_IgnoresAFieldInAnotherCase(t *testing.T) {
	visitor := apptest.Start(t).CreateVisitor()

	user := apptest.Decode[api.User](visitor.Patch("/me", apptest.JSON{"DISPLAYNAME": strings.Repeat("a", 31)}))

	assert.Equal(t, "Rosa", user.DisplayName)
}
