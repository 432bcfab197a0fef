package blob

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"net/url"
	"path"
	"strings"

	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"
)

type bucketBackend struct {
	client *minio.Client
	bucket string
	prefix string
}

// openBucket accepts s3://ACCESS_KEY:SECRET_KEY@host/bucket/prefix?region=name. Prefix and region are optional.
func openBucket(location *url.URL) (backend, error) {
	bucket, prefix, _ := strings.Cut(strings.TrimPrefix(location.Path, "/"), "/")
	if location.Host == "" || bucket == "" {
		return nil, errInvalidURL
	}
	secretKey, _ := location.User.Password()
	client, err := minio.New(location.Host, &minio.Options{
		Creds:  credentials.NewStaticV4(location.User.Username(), secretKey, ""),
		Secure: location.Scheme == "s3",
		Region: location.Query().Get("region"),
	})
	if err != nil {
		return nil, fmt.Errorf("create S3 client for BLOB_URL: %w", err)
	}
	return bucketBackend{client: client, bucket: bucket, prefix: prefix}, nil
}

func (b bucketBackend) write(ctx context.Context, key string, content []byte) error {
	_, err := b.client.PutObject(ctx, b.bucket, path.Join(b.prefix, key), bytes.NewReader(content), int64(len(content)), minio.PutObjectOptions{})
	return err
}

func (b bucketBackend) read(ctx context.Context, key string) ([]byte, error) {
	object, err := b.client.GetObject(ctx, b.bucket, path.Join(b.prefix, key), minio.GetObjectOptions{})
	if err != nil {
		return nil, err
	}
	defer object.Close()
	content, err := io.ReadAll(object)
	if minio.ToErrorResponse(err).Code == minio.NoSuchKey {
		return nil, ErrNotFound
	}
	return content, err
}

func (b bucketBackend) remove(ctx context.Context, key string) error {
	return b.client.RemoveObject(ctx, b.bucket, path.Join(b.prefix, key), minio.RemoveObjectOptions{})
}
