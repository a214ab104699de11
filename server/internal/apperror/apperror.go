// Package apperror defines the error type whose code and message reach the client.
package apperror

import (
	"maps"
	"time"
)

// Kind classifies an Error. The HTTP layer maps each kind to one status.
type Kind int

const (
	KindInternal Kind = iota
	KindInvalid
	KindUnauthenticated
	KindForbidden
	KindNotFound
	KindMethodNotAllowed
	KindConflict
	KindTooLarge
	// KindRefused is a well-formed request that a rule of the programme rejects.
	KindRefused
	KindRateLimited
	KindUnavailable
)

// RequiredFieldMessage is the field error of a missing or blank value.
const RequiredFieldMessage = "This field is required"

// Error is a refusal or failure that the client can act on.
type Error struct {
	Kind Kind
	// Code is a value of the ErrorCode schema in the OpenAPI document.
	Code string
	// Message is shown to the user.
	Message string
	// Fields holds messages by JSON field name.
	Fields map[string]string
	// Details holds further properties of the ErrorBody schema.
	Details    map[string]any
	RetryAfter time.Duration
}

var (
	ErrValidationFailed   = New(KindInvalid, "validation_failed", "Check what you entered and try again")
	ErrInvalidAccessToken = New(KindUnauthenticated, "invalid_access_token", "Sign in to continue")
	ErrForbidden          = New(KindForbidden, "forbidden", "Your account can’t do that")
	ErrNotFound           = New(KindNotFound, "not_found", "We couldn’t find that")
	ErrMethodNotAllowed   = New(KindMethodNotAllowed, "method_not_allowed", "That action isn’t available")
	ErrBodyTooLarge       = New(KindTooLarge, "body_too_large", "That’s too large to send")
	ErrBodyIncomplete     = New(KindInvalid, "body_incomplete", "The connection dropped while sending. Try again")
	ErrRateLimited        = New(KindRateLimited, "rate_limited", "Too many tries. Wait a few minutes and try again")
	ErrUnavailable        = New(KindUnavailable, "service_unavailable", "Brewery Check is briefly unavailable. Try again in a moment")
	ErrInternal           = New(KindInternal, "internal_error", "Something went wrong on our side. Try again")
	// ErrIDTaken refuses a client-chosen ID that belongs to another user's record.
	ErrIDTaken = NewFieldError("id", "That didn’t go through. Start again")
)

// New returns an Error without fields or details.
func New(kind Kind, code, message string) *Error {
	return &Error{Kind: kind, Code: code, Message: message}
}

// NewFieldError returns a validation_failed error for one field.
func NewFieldError(field, message string) *Error {
	return &Error{Kind: KindInvalid, Code: ErrValidationFailed.Code, Message: message, Fields: map[string]string{field: message}}
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Message
}

// Is makes errors.Is compare by code, so a copy from a With method matches its original.
func (e *Error) Is(target error) bool {
	other, isAppError := target.(*Error)
	return isAppError && other.Code == e.Code
}

// WithMessage returns a copy of e with another message.
func (e *Error) WithMessage(message string) *Error {
	result := *e
	result.Message = message
	return &result
}

// WithDetail returns a copy of e with one more ErrorBody property.
func (e *Error) WithDetail(name string, value any) *Error {
	result := *e
	result.Details = map[string]any{}
	maps.Copy(result.Details, e.Details)
	result.Details[name] = value
	return &result
}

// WithRetryAfter returns a copy of e that sets the Retry-After header.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	result := *e
	result.RetryAfter = delay
	return &result
}
