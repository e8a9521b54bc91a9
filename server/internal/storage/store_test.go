package storage_test

import (
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/storage"
	"dogear/server/internal/storage/storagetest"
)

func putText(t *testing.T, store *storage.Store, key, text string) {
	t.Helper()
	require.NoError(t, store.Put(t.Context(), key, strings.NewReader(text), storage.Attributes{ContentType: "text/plain"}))
}

func TestStatReturnsSizeAndAttributes(t *testing.T) {
	store := storagetest.NewStore(t)
	attributes := storage.Attributes{ContentType: "audio/mp4", Metadata: map[string]string{"sha256": "abc"}}
	require.NoError(t, store.Put(t.Context(), "a", strings.NewReader("12345"), attributes))

	info, err := store.Stat(t.Context(), "a")

	require.NoError(t, err)
	assert.Equal(t, int64(5), info.Size)
	assert.Equal(t, attributes, info.Attributes)
}

func TestObjectReadsFromSeekOffset(t *testing.T) {
	store := storagetest.NewStore(t)
	putText(t, store, "digits", "0123456789")
	object, err := store.Open(t.Context(), "digits")
	require.NoError(t, err)
	_, err = io.ReadFull(object, make([]byte, 2))
	require.NoError(t, err)

	_, err = object.Seek(-3, io.SeekEnd)
	require.NoError(t, err)
	content, err := io.ReadAll(object)

	require.NoError(t, err)
	assert.Equal(t, "789", string(content))
	assert.NoError(t, object.Close())
}

func TestOpenReportsMissingKey(t *testing.T) {
	_, err := storagetest.NewStore(t).Open(t.Context(), "missing")

	assert.ErrorIs(t, err, storage.ErrNotFound)
}

func TestDeletePrefixKeepsOtherKeys(t *testing.T) {
	store := storagetest.NewStore(t)
	for _, key := range []string{"items/1/audio", "items/1/thumbnail", "items/10/audio"} {
		putText(t, store, key, "content")
	}

	require.NoError(t, store.DeletePrefix(t.Context(), "items/1/"))

	keys, err := store.ListKeys(t.Context(), "")
	require.NoError(t, err)
	assert.Equal(t, []string{"items/10/audio"}, keys)
}

func TestPingFailsWithoutBucket(t *testing.T) {
	config := storagetest.CreateBucket(t)
	require.NoError(t, storage.New(config).Ping(t.Context()))
	config.Bucket += "-missing"

	assert.ErrorContains(t, storage.New(config).Ping(t.Context()), config.Bucket)
}

func TestOpenEndsWhenTheServerHangs(t *testing.T) {
	server := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		<-request.Context().Done()
	}))
	defer server.Close()
	store := storage.New(storage.Config{Endpoint: server.URL, Region: "us-east-1", Bucket: "test", AccessKeyID: "test", SecretAccessKey: "test"})

	_, err := store.Open(t.Context(), "audio.m4a")

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}
