package blob

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"path/filepath"
)

const (
	directoryMode = 0o700
	fileMode      = 0o600
)

type directoryBackend struct {
	rootPath string
}

func openDirectory(location *url.URL) (backend, error) {
	if location.Host != "" || !filepath.IsAbs(location.Path) {
		return nil, errInvalidURL
	}
	if err := os.MkdirAll(location.Path, directoryMode); err != nil {
		return nil, fmt.Errorf("create the directory of BLOB_URL: %w", err)
	}
	return directoryBackend{rootPath: location.Path}, nil
}

// getPath spreads the files over 256 subdirectories.
func (d directoryBackend) getPath(key string) string {
	digest := sha256.Sum256([]byte(key))
	return filepath.Join(d.rootPath, hex.EncodeToString(digest[:1]), key)
}

// write needs no temporary file: nothing refers to a key until write has returned.
func (d directoryBackend) write(_ context.Context, key string, content []byte) error {
	path := d.getPath(key)
	if err := os.MkdirAll(filepath.Dir(path), directoryMode); err != nil {
		return err
	}
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, fileMode)
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Sync(), file.Close(), syncDirectory(filepath.Dir(path)), syncDirectory(d.rootPath))
}

func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

func (d directoryBackend) read(_ context.Context, key string) ([]byte, error) {
	content, err := os.ReadFile(d.getPath(key))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, ErrNotFound
	}
	return content, err
}

func (d directoryBackend) remove(_ context.Context, key string) error {
	if err := os.Remove(d.getPath(key)); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}
