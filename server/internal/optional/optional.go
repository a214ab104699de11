// Package optional converts between values and the pointers that represent optional fields.
package optional

import "strings"

// GetOr returns *pointer, or fallback when pointer is nil.
func GetOr[T any](pointer *T, fallback T) T {
	if pointer == nil {
		return fallback
	}
	return *pointer
}

// TrimText returns the trimmed text, or nil when text is nil or blank.
func TrimText(text *string) *string {
	trimmed := strings.TrimSpace(GetOr(text, ""))
	if trimmed == "" {
		return nil
	}
	return &trimmed
}
