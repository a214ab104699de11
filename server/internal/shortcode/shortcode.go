// Package shortcode generates and normalizes the codes that people read aloud and type.
package shortcode

import (
	"crypto/rand"
	"strings"
	"unicode"
)

// Alphabet omits 0, O, 1, I and L, which are easily confused.
const Alphabet = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"

// Generate returns a uniformly random code of the given length.
func Generate(length int) string {
	code := make([]byte, 0, length)
	var randomByte [1]byte
	for len(code) < length {
		rand.Read(randomByte[:])
		// Rejection sampling: a modulus of 31 would favor the first characters.
		if index := int(randomByte[0] % 32); index < len(Alphabet) {
			code = append(code, Alphabet[index])
		}
	}
	return string(code)
}

// Normalize upper-cases a typed code and removes its spaces and hyphens.
func Normalize(typedCode string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || unicode.Is(unicode.Dash, character) {
			return -1
		}
		return unicode.ToUpper(character)
	}, typedCode)
}
