// Package migrations embeds the schema migrations.
package migrations

import "embed"

// Files holds the up and down migrations in golang-migrate's naming scheme.
//
//go:embed *.sql
var Files embed.FS
