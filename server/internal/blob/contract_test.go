package blob_test

import (
	"crypto/rand"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/blob"
	"bluebonnetbenefits.org/server/internal/secret"
)

func openStore(t *testing.T, blobURL, secretKey string) *blob.Store {
	t.Helper()
	store, err := blob.Open(blobURL, secret.NewKeyring(secretKey))
	require.NoError(t, err)
	return store
}

// runStoreContract checks the behavior that every backend must have.
func runStoreContract(t *testing.T, blobURL string) {
	store := openStore(t, blobURL, "first key")
	content := make([]byte, 2<<20)
	_, _ = rand.Read(content)
	writeBlob := func(t *testing.T) string {
		key := rand.Text()
		require.NoError(t, store.WriteBlob(t.Context(), key, content))
		return key
	}

	t.Run("another instance reads what was written", func(t *testing.T) {
		stored, err := openStore(t, blobURL, "first key").ReadBlob(t.Context(), writeBlob(t))
		require.NoError(t, err)
		assert.Equal(t, content, stored)
	})
	t.Run("another SECRET_KEY cannot read it", func(t *testing.T) {
		_, err := openStore(t, blobURL, "second key").ReadBlob(t.Context(), writeBlob(t))
		assert.ErrorContains(t, err, "decrypt blob")
	})
	t.Run("a deleted blob is not found", func(t *testing.T) {
		key := writeBlob(t)
		require.NoError(t, store.DeleteBlobs(t.Context(), []string{key}))
		_, err := store.ReadBlob(t.Context(), key)
		assert.ErrorIs(t, err, blob.ErrNotFound)
	})
	t.Run("deleting an absent blob succeeds", func(t *testing.T) {
		assert.NoError(t, store.DeleteBlobs(t.Context(), []string{rand.Text()}))
	})
}

func TestDirectory_MeetsStoreContract(t *testing.T) {
	t.Parallel()
	runStoreContract(t, "file://"+t.TempDir()+"/blobs")
}

func TestOpen_RejectsInvalidURLWithoutEchoingIt(t *testing.T) {
	t.Parallel()
	for _, blobURL := range []string{"/var/hunter2", "file://relative/hunter2", "s3://key:hunter2@host", "ftp://key:hunter2@host/bucket", "s3://key:hunter2%@host/b"} {
		_, err := blob.Open(blobURL, secret.NewKeyring("key"))
		require.ErrorContains(t, err, "BLOB_URL")
		assert.NotContains(t, err.Error(), "hunter2")
	}
}
