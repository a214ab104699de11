package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/internal/database/sqlcgen"
)

const (
	defaultMaxBodyBytes = 64 << 10
	minTimestampYear    = 1900
	maxTimestampYear    = 2999
)

// operation holds what the OpenAPI document declares about one method and path.
type operation struct {
	route         *routers.Route
	acceptsToken  bool
	requiresToken bool
	// bodySchema is nil unless the operation takes JSON.
	bodySchema *openapi3.Schema

	Roles        []sqlcgen.UserRole `json:"x-roles"`
	RateLimit    int                `json:"x-rate-limit"`
	MaxBodyBytes int64              `json:"x-max-body-bytes"`
}

// loadOperations returns the operations by "METHOD /path/{parameter}".
var loadOperations = sync.OnceValues(func() (map[string]*operation, error) {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(validateID))
	openapi3.DefineStringFormatValidator("date-time", openapi3.NewCallbackValidator(validateTimestamp))
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	operations := map[string]*operation{}
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			route := &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: definition}
			if operations[method+" "+path], err = parseOperation(route); err != nil {
				return nil, fmt.Errorf("parse extensions of operation_id=%s: %w", definition.OperationID, err)
			}
			definition.Security = nil
		}
	}
	// operationGuard enforces security. The validator would buffer every body to check it again.
	document.Security = nil
	return operations, nil
})

func parseOperation(route *routers.Route) (*operation, error) {
	security := route.Spec.Security
	if route.Operation.Security != nil {
		security = *route.Operation.Security
	}
	isAnonymous := func(requirement openapi3.SecurityRequirement) bool { return len(requirement) == 0 }
	parsed := &operation{
		route:         route,
		acceptsToken:  len(security) > 0,
		requiresToken: len(security) > 0 && !slices.ContainsFunc(security, isAnonymous),
		MaxBodyBytes:  defaultMaxBodyBytes,
	}
	if body := route.Operation.RequestBody; body != nil && body.Value.Content["application/json"] != nil {
		parsed.bodySchema = body.Value.Content["application/json"].Schema.Value
	}
	extensions, err := json.Marshal(route.Operation.Extensions)
	if err != nil {
		return nil, err
	}
	return parsed, json.Unmarshal(extensions, parsed)
}

// validateTimestamp refuses a year that could not be encoded again after a time zone conversion.
func validateTimestamp(text string) error {
	timestamp, err := time.Parse(time.RFC3339, text)
	if err != nil {
		return err
	}
	if year := timestamp.UTC().Year(); year < minTimestampYear || year > maxTimestampYear {
		return fmt.Errorf("year=%d is outside %d..%d", year, minTimestampYear, maxTimestampYear)
	}
	return nil
}

// validateID refuses the nil UUID, which the server uses to mean "none".
func validateID(text string) error {
	id, err := uuid.Parse(text)
	if err == nil && id == uuid.Nil {
		return errors.New("the nil UUID is not an ID")
	}
	return err
}
