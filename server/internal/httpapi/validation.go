package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/go-chi/chi/v5"

	"brewerycheck.org/server/internal/apperror"
)

var (
	// nulEscapePattern matches \u0000 unless its backslash is itself escaped.
	nulEscapePattern = regexp.MustCompile(`[^\\](\\\\)*\\u0000`)

	errUnstorableText = apperror.ErrValidationFailed.WithMessage("That text has a character we can’t save")
)

// validateRequest checks the parameters and a JSON body. A multipart body is left to its handler,
// so that it is not buffered.
func validateRequest(r *http.Request, operation *operation) error {
	if err := rejectUnstorableText(r, operation); err != nil {
		return err
	}
	urlParameters := chi.RouteContext(r.Context()).URLParams
	pathParameters := make(map[string]string, len(urlParameters.Keys))
	for index, name := range urlParameters.Keys {
		pathParameters[name] = urlParameters.Values[index]
	}
	err := openapi3filter.ValidateRequest(r.Context(), &openapi3filter.RequestValidationInput{
		Request:    r,
		PathParams: pathParameters,
		Route:      operation.route,
		Options:    &openapi3filter.Options{ExcludeRequestBody: !operation.hasJSONBody, SkipSettingDefaults: true},
	})
	if err != nil {
		return toValidationError(err)
	}
	return nil
}

// rejectUnstorableText refuses NUL and invalid UTF-8, which PostgreSQL's text type cannot hold.
func rejectUnstorableText(r *http.Request, operation *operation) error {
	query, err := url.QueryUnescape(r.URL.RawQuery)
	if urlText := r.URL.Path + query; err != nil || strings.ContainsRune(urlText, 0) || !utf8.ValidString(urlText) {
		return errUnstorableText
	}
	if !operation.hasJSONBody {
		return nil
	}
	body, err := io.ReadAll(r.Body)
	if err != nil {
		return fmt.Errorf("%w: %w", apperror.ErrBodyIncomplete, err)
	}
	r.Body = io.NopCloser(bytes.NewReader(body))
	if !utf8.Valid(body) || (bytes.Contains(body, []byte(`\u0000`)) && nulEscapePattern.Match(body)) {
		return errUnstorableText
	}
	return nil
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
		return apperror.ErrValidationFailed.WithMessage("We couldn’t read that request")
	}
	return apperror.NewFieldError(strings.Join(fieldPath, "."), message)
}

func describeSchemaError(schemaError *openapi3.SchemaError, fallbackMessage string) string {
	schema := schemaError.Schema
	switch schemaError.SchemaField {
	case "required":
		return "This field is required"
	case "minLength":
		if schema.MinLength == 1 {
			return "This field is required"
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
