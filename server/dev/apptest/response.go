package apptest

import (
	"encoding/json"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
)

// Response is a fully read HTTP response.
type Response struct {
	t      testing.TB
	Status int
	Header http.Header
	Body   []byte
}

// Decode requires a 2xx status and returns the JSON body.
func Decode[Body any](response *Response) Body {
	response.t.Helper()
	response.RequireSuccess()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// DecodeItems returns the items of a list response.
func DecodeItems[Item any](response *Response) []Item {
	response.t.Helper()
	return Decode[struct{ Items []Item }](response).Items
}

// RequireSuccess stops the test unless the status is 2xx.
func (r *Response) RequireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "body: %s", r.Body)
}

// DecodeError requires a 4xx or 5xx status and returns the error.
func (r *Response) DecodeError() api.ErrorBody {
	r.t.Helper()
	require.GreaterOrEqual(r.t, r.Status, http.StatusBadRequest, "body: %s", r.Body)
	var body api.ErrorBody
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	return body
}

// GetOutcome returns "ok" for a status below 400, and otherwise the error code.
func (r *Response) GetOutcome() string {
	r.t.Helper()
	if r.Status < http.StatusBadRequest {
		return "ok"
	}
	return string(r.DecodeError().Code)
}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(document)
})

// assertMatchesContract ignores the paths outside the OpenAPI document.
func assertMatchesContract(t testing.TB, request *http.Request, response *Response) {
	t.Helper()
	router, err := loadContractRouter()
	require.NoError(t, err)
	route, pathParameters, err := router.FindRoute(request)
	if err != nil {
		return
	}
	isPlainJSON := strings.HasPrefix(response.Header.Get("Content-Type"), "application/json") && response.Header.Get("Content-Encoding") == ""
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{ExcludeResponseBody: !isPlainJSON},
	}
	assert.NoError(t, openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body)))
}
