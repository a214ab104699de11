package httpapi_test

import (
	"bytes"
	"encoding/json"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
)

func TestJSONCodec_EncodesAsTheStandardLibraryDoes(t *testing.T) {
	values := map[string]any{
		"markup and control characters": api.Brewery{Name: "<b>\"Ñu\" & \\</b>\x01\t\n\u2028🍺"},
		"invalid UTF-8":                 api.Brewery{Name: "a\xffb"},
		"coordinates":                   api.Brewery{Lat: 30.267153000000004, Lng: -1e-9},
		"absent and empty fields":       api.Brewery{Phone: new(""), Hours: &api.WeeklyHours{}},
		"UUID and timestamp":            api.Badge{ID: uuid.Max, EarnedAt: new(time.Date(2027, 1, 9, 1, 2, 3, 456000, time.UTC))},
		"empty list":                    api.Passport{Stamps: []api.Stamp{}},
	}
	for name, value := range values {
		t.Run(name, func(t *testing.T) {
			expected, err := json.Marshal(value)
			require.NoError(t, err)
			var actual bytes.Buffer

			require.NoError(t, runtime.JSONMarshalWrite(&actual, value))

			assert.JSONEq(t, string(expected), actual.String())
		})
	}
}
