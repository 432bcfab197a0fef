//go:build s3

package blob_test

import (
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestBucket_MeetsStoreContract(t *testing.T) {
	t.Parallel()
	blobURL := os.Getenv("BLOB_URL")
	require.True(t, strings.HasPrefix(blobURL, "s3"), "BLOB_URL must name an existing S3 bucket")
	runStoreContract(t, blobURL)
}
