// Package storagetest gives a test its own S3 bucket.
package storagetest

import (
	"context"
	"net/http/httptest"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/storage"
)

// CreateBucket creates an empty bucket on TEST_S3_ENDPOINT, or on an in-memory server when that is unset.
func CreateBucket(t testing.TB) storage.Config {
	t.Helper()
	config := storage.Config{
		Endpoint:        os.Getenv("TEST_S3_ENDPOINT"),
		Region:          "us-east-1",
		Bucket:          "dogear-test-" + uuid.NewString(),
		AccessKeyID:     os.Getenv("TEST_S3_ACCESS_KEY_ID"),
		SecretAccessKey: os.Getenv("TEST_S3_SECRET_ACCESS_KEY"),
	}
	if config.Endpoint == "" {
		server := httptest.NewServer(gofakes3.New(s3mem.New()).Server())
		t.Cleanup(server.Close)
		config.Endpoint, config.AccessKeyID, config.SecretAccessKey = server.URL, "test", "test"
	}
	store := storage.New(config)
	require.NoError(t, store.EnsureBucket(t.Context()))
	t.Cleanup(func() { assert.NoError(t, store.DeletePrefix(context.Background(), "")) })
	return config
}

// NewStore returns a Store on a bucket from CreateBucket.
func NewStore(t testing.TB) *storage.Store {
	t.Helper()
	return storage.New(CreateBucket(t))
}
