// Package api embeds the OpenAPI documents.
package api

import _ "embed"

// OpenAPI is the contract between the app and the server.
//
//go:embed openapi.yaml
var OpenAPI []byte
