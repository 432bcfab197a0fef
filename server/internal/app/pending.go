//go:build pending

package app

// These imports keep the modules of unfinished features in go.mod.
import (
	_ "codeberg.org/go-pdf/fpdf"                                // receipts and sample letters
	_ "github.com/fasthttp/websocket"                           // live updates
	_ "github.com/gofiber/contrib/websocket"                    // live updates
	_ "github.com/minio/minio-go/v7"                            // S3 blob store
	_ "github.com/prometheus/client_golang/prometheus/promhttp" // metrics
	_ "golang.org/x/image/font/gofont/goregular"                // PDF font
	_ "pgregory.net/rapid"                                      // property tests
)
