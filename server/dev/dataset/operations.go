package dataset

import (
	"cmp"
	"fmt"
	"slices"

	"github.com/getkin/kin-openapi/openapi3"

	"brewerycheck.org/server/api"
)

// Operation is one operation of the OpenAPI document with its sample request.
type Operation struct {
	*openapi3.Operation
	Sample
	Method string
	Path   string
	// Role is "admin", "staff", or "visitor" when any caller will do.
	Role string
}

// ListOperations returns every operation by ID. It fails when one that takes input has no sample.
func ListOperations() ([]Operation, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		return nil, err
	}
	var operations []Operation
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			sample, hasSample := samples[definition.OperationID]
			if !hasSample && (definition.RequestBody != nil || pathParameterPattern.MatchString(path)) {
				return nil, fmt.Errorf("operation_id=%s has no entry in dataset/samples.go", definition.OperationID)
			}
			role := "visitor"
			if roles, hasRoles := definition.Extensions["x-roles"].([]any); hasRoles {
				role = fmt.Sprint(roles[0])
			}
			operations = append(operations, Operation{Operation: definition, Sample: sample, Method: method, Path: path, Role: role})
		}
	}
	slices.SortFunc(operations, func(first, second Operation) int { return cmp.Compare(first.OperationID, second.OperationID) })
	return operations, nil
}

// FindOperation panics when operations lacks operationID.
func FindOperation(operations []Operation, operationID string) Operation {
	return operations[slices.IndexFunc(operations, func(operation Operation) bool { return operation.OperationID == operationID })]
}
