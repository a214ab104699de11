package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/go-chi/chi/v5"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/optional"
)

var (
	errUnreadableRequest = apperror.ErrValidationFailed.WithMessage("We couldn’t read that request")
	errUnstorableText    = apperror.ErrValidationFailed.WithMessage("That text has a character we can’t save")
)

// validateRequest checks the parameters and a JSON body. A multipart body is left to its handler,
// so that it is not buffered.
func validateRequest(r *http.Request, operation *operation) error {
	if err := validateParameters(r, operation); err != nil || operation.bodySchema == nil {
		return err
	}
	body, err := io.ReadAll(r.Body)
	if err != nil {
		return fmt.Errorf("%w: %w", apperror.ErrBodyIncomplete, err)
	}
	if len(body) == 0 && !operation.route.Operation.RequestBody.Value.Required {
		body = []byte("{}")
	}
	body, err = validateBody(body, operation.bodySchema)
	r.Body = io.NopCloser(bytes.NewReader(body))
	return err
}

func validateParameters(r *http.Request, operation *operation) error {
	// PostgreSQL's text type holds neither NUL nor invalid UTF-8.
	query, err := url.QueryUnescape(r.URL.RawQuery)
	if urlText := r.URL.Path + query; err != nil || strings.ContainsRune(urlText, 0) || !utf8.ValidString(urlText) {
		return errUnstorableText
	}
	urlParameters := chi.RouteContext(r.Context()).URLParams
	pathParameters := make(map[string]string, len(urlParameters.Keys))
	for index, name := range urlParameters.Keys {
		pathParameters[name] = urlParameters.Values[index]
	}
	err = openapi3filter.ValidateRequest(r.Context(), &openapi3filter.RequestValidationInput{
		Request:    r,
		PathParams: pathParameters,
		Route:      operation.route,
		Options:    &openapi3filter.Options{ExcludeRequestBody: true, SkipSettingDefaults: true},
	})
	if err != nil {
		return toValidationError(err)
	}
	return nil
}

// validateBody returns the validated value, encoded again. The handler must not decode the original:
// encoding/json merges repeated keys and ignores their case, so "NOTE" would bypass the limits of "note".
func validateBody(body []byte, schema *openapi3.Schema) ([]byte, error) {
	var value any
	if err := json.Unmarshal(body, &value); err != nil {
		return nil, errUnreadableRequest
	}
	if !utf8.Valid(body) {
		return nil, errUnstorableText
	}
	if err := sanitizeValue(value, schema); err != nil {
		return nil, err
	}
	if err := schema.VisitJSON(value); err != nil {
		return nil, toValidationError(err)
	}
	return json.Marshal(value)
}

// sanitizeValue deletes the properties that are null or that schema does not declare, and refuses NUL.
func sanitizeValue(value any, schema *openapi3.Schema) error {
	var errs []error
	switch typed := value.(type) {
	case string:
		if strings.ContainsRune(typed, 0) {
			return errUnstorableText
		}
	case []any:
		for _, item := range typed {
			if schema.Items != nil {
				errs = append(errs, sanitizeValue(item, schema.Items.Value))
			}
		}
	case map[string]any:
		for name, property := range typed {
			if declared := schema.Properties[name]; declared != nil && property != nil {
				errs = append(errs, sanitizeValue(property, declared.Value))
			} else if optional.GetOr(schema.AdditionalProperties.Has, true) || property == nil {
				delete(typed, name)
			}
		}
	}
	return errors.Join(errs...)
}

// toValidationError names the field of a schema or decoding error.
func toValidationError(err error) error {
	var fieldPath []string
	message := "This value isn’t valid"
	if requestError, isRequestError := errors.AsType[*openapi3filter.RequestError](err); isRequestError && requestError.Parameter != nil {
		fieldPath = append(fieldPath, requestError.Parameter.Name)
	}
	if schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err); isSchemaError {
		fieldPath = append(fieldPath, schemaError.JSONPointer()...)
		message = describeSchemaError(schemaError, message)
	}
	if typeError, isTypeError := errors.AsType[*json.UnmarshalTypeError](err); isTypeError {
		fieldPath = append(fieldPath, typeError.Field)
	}
	if len(fieldPath) == 0 {
		return errUnreadableRequest
	}
	return apperror.NewFieldError(strings.Join(fieldPath, "."), message)
}

func describeSchemaError(schemaError *openapi3.SchemaError, fallbackMessage string) string {
	schema := schemaError.Schema
	switch schemaError.SchemaField {
	case "required":
		return apperror.RequiredFieldMessage
	case "minLength":
		if schema.MinLength == 1 {
			return apperror.RequiredFieldMessage
		}
		return fmt.Sprintf("Use at least %d characters", schema.MinLength)
	case "maxLength":
		return fmt.Sprintf("Use at most %d characters", *schema.MaxLength)
	case "minimum":
		return fmt.Sprintf("Enter %.0f or more", *schema.Min)
	case "maximum":
		return fmt.Sprintf("Enter %.0f or less", *schema.Max)
	}
	if message, hasMessage := schema.Extensions["x-error-message"].(string); hasMessage {
		return message
	}
	return fallbackMessage
}
