package main

import (
	"fmt"
	"net/http/httptest"
	"path/filepath"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"

	"dogear/server/internal/storage"
)

// startStorage runs an S3 server on loopback that keeps its objects under dataDirectory.
func startStorage(dataDirectory string) (config storage.Config, stop func(), err error) {
	files, err := s3afero.FsPath(filepath.Join(dataDirectory, "s3"), s3afero.FsPathCreateAll)
	if err != nil {
		return storage.Config{}, nil, fmt.Errorf("create DEV_DATA_DIRECTORY: %w", err)
	}
	backend, err := s3afero.MultiBucket(files)
	if err != nil {
		return storage.Config{}, nil, fmt.Errorf("open DEV_DATA_DIRECTORY: %w", err)
	}
	server := httptest.NewServer(gofakes3.New(backend).Server())
	return storage.Config{Endpoint: server.URL, Bucket: "dogear-dev", AccessKeyID: "dev", SecretAccessKey: "dev"}, server.Close, nil
}
