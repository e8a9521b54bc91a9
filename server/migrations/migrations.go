// Package migrations embeds the schema's SQL files. They run in file name order and are append-only.
package migrations

import "embed"

// Files holds one SQL file for each migration.
//
//go:embed *.sql
var Files embed.FS
