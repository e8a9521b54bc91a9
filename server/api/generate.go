// Package api holds the types and the strict Gin interface that are generated from openapi.yaml.
package api

//go:generate go tool -modfile=../tools/codegen/go.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml
