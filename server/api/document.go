// Package api holds the OpenAPI contract and the types and handler interface generated from it.
package api

import _ "embed"

// Document is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Document []byte
