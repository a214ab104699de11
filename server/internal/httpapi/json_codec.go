package httpapi

import (
	"encoding/json"
	"io"

	"github.com/oapi-codegen/runtime"
	segmentjson "github.com/segmentio/encoding/json"
)

// The codec is process-wide and unsynchronized, so it is set before any handler can run.
func init() {
	runtime.SetJSONCodec(jsonCodec{})
}

// jsonCodec writes response bodies with a faster encoder. Untrusted input stays with encoding/json.
type jsonCodec struct {
	runtime.StdJSONCodec
}

func (jsonCodec) MarshalWrite(w io.Writer, value any) error {
	return segmentjson.NewEncoder(w).Encode(value)
}

func (jsonCodec) UnmarshalRead(r io.Reader, value any) error {
	return json.NewDecoder(r).Decode(value)
}
