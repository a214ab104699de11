// Package whitespace normalizes the white space of typed text.
package whitespace

import "strings"

// Collapse trims text and replaces each run of Unicode white space with one space.
func Collapse(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
