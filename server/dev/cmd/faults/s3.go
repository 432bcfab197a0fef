package main

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"strings"
	"syscall"

	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"
)

const (
	bucketName = "faults"
	s3Identity = `{"identities": [{"name": "faults", "credentials": [{"accessKey": %q, "secretKey": %q}], "actions": ["Admin", "Read", "Write", "List"]}]}`
)

// verifyS3Contract runs the contract test of package blob against SeaweedFS.
func verifyS3Contract(ctx context.Context, processes *processGroup) error {
	blobURL, err := startSeaweedFS(ctx, processes)
	if err != nil {
		return err
	}
	test := exec.CommandContext(ctx, "go", "test", "-count=1", "-tags=s3", "bluebonnetbenefits.org/server/internal/blob")
	test.Env = append(os.Environ(), "BLOB_URL="+blobURL)
	return runCommand(test)
}

// startSeaweedFS returns the BLOB_URL of a bucket that accepts writes.
func startSeaweedFS(ctx context.Context, processes *processGroup) (string, error) {
	accessKey, secretKey, s3Port := rand.Text(), rand.Text(), processes.allocatePort(ctx)
	dataDirectory, configPath := processes.getPath("seaweedfs"), processes.getPath("s3.json")
	if err := errors.Join(os.Mkdir(dataDirectory, 0o700), os.WriteFile(configPath, fmt.Appendf(nil, s3Identity, accessKey, secretKey), 0o600)); err != nil {
		return "", err
	}
	arguments := []string{
		"weed", "server", "-dir=" + dataDirectory, "-ip=127.0.0.1", "-ip.bind=127.0.0.1", "-master.telemetry=false", "-master.volumeSizeLimitMB=64", "-volume.max=32",
		"-s3", "-s3.ip.bind=127.0.0.1", "-s3.port=" + s3Port, "-s3.port.iceberg=0", "-s3.config=" + configPath,
		"-s3.localSocket=" + processes.getPath("s3.sock"), "-filer.localSocket=" + processes.getPath("filer.sock"),
	}
	for _, flag := range []string{"master.port", "master.port.grpc", "volume.port", "volume.port.grpc", "filer.port", "filer.port.grpc", "s3.port.grpc"} {
		arguments = append(arguments, "-"+flag+"="+processes.allocatePort(ctx))
	}
	client, err := minio.New("127.0.0.1:"+s3Port, &minio.Options{Creds: credentials.NewStaticV4(accessKey, secretKey, "")})
	if err != nil {
		return "", err
	}
	err = processes.startProcess(ctx, &process{
		name: "seaweedfs", arguments: arguments, killSignal: syscall.SIGKILL,
		checkReady: func(ctx context.Context) error { return prepareBucket(ctx, client) },
	})
	return fmt.Sprintf("s3+insecure://%s:%s@127.0.0.1:%s/%s", accessKey, secretKey, s3Port, bucketName), err
}

// prepareBucket also writes an object, because the S3 port opens before the volume server is ready.
func prepareBucket(ctx context.Context, client *minio.Client) error {
	exists, err := client.BucketExists(ctx, bucketName)
	if err == nil && !exists {
		err = client.MakeBucket(ctx, bucketName, minio.MakeBucketOptions{})
	}
	if err != nil {
		return err
	}
	_, err = client.PutObject(ctx, bucketName, "probe", strings.NewReader("probe"), int64(len("probe")), minio.PutObjectOptions{})
	return err
}
