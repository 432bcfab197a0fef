package: httpapi
output: internal/httpapi/api.gen.go
generate:
  fiber-server: true
  strict-server: true
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # The WebSocket handler takes over the connection, so it is registered by hand.
  exclude-operation-ids: [streamEvents]
