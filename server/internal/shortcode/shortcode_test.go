package shortcode_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"brewerycheck.org/server/internal/shortcode"
)

func TestGenerate_OmitsConfusableCharacters(t *testing.T) {
	assert.Regexp(t, `^[2-9A-HJKMNP-Z]{1000}$`, shortcode.Generate(1000))
}

func TestNormalize_IgnoresCaseSpacesAndHyphens(t *testing.T) {
	assert.Equal(t, "K7M4XP", shortcode.Normalize(" k7m-4x–p\n"))
}
