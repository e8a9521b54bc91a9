package modelfile_test

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/api"
	"dogear/server/internal/apptest"
	"dogear/server/internal/modelfile"
	"dogear/server/internal/storage/storagetest"
)

const modelContent = modelfile.Magic + "0123456789"

func startWithBalancedModel(t *testing.T) *apptest.Client {
	t.Helper()
	server := apptest.Start(t)
	_, err := modelfile.Publish(t.Context(), server.Store, api.DownloadableQualityBalanced, strings.NewReader(modelContent))
	require.NoError(t, err)
	return server.NewGuest()
}

func TestPublishedModelIsListedWithSizeAndDigest(t *testing.T) {
	list := apptest.Decode[api.ModelList](startWithBalancedModel(t).Get("/models"))

	assert.Equal(t, []api.ModelFile{{
		Quality: api.DownloadableQualityBalanced,
		Bytes:   int64(len(modelContent)),
		Sha256:  fmt.Sprintf("%x", sha256.Sum256([]byte(modelContent))),
	}}, list.Models)
}

func TestModelDownloadResumesWithRange(t *testing.T) {
	client := startWithBalancedModel(t)
	client.Header.Set("Range", "bytes=9-")

	response := client.Get("/models/balanced")

	response.RequireStatus(http.StatusPartialContent)
	assert.Equal(t, modelContent[9:], string(response.Body))
}

func TestResumingReplacedModelStartsOver(t *testing.T) {
	client := startWithBalancedModel(t)
	client.Header.Set("Range", "bytes=9-")
	client.Header.Set("If-Range", `"an earlier file"`)

	response := client.Get("/models/balanced")

	response.RequireStatus(http.StatusOK)
	assert.Equal(t, modelContent, string(response.Body))
}

func TestUnpublishedModelIsNotFound(t *testing.T) {
	startWithBalancedModel(t).Get("/models/accurate").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestPublishRefusesUnconvertedCheckpoint(t *testing.T) {
	_, err := modelfile.Publish(t.Context(), storagetest.NewStore(t), api.DownloadableQualityBalanced, strings.NewReader("PK\x03\x04"))

	assert.ErrorContains(t, err, "not a ggml model")
}

func TestPublishRefusesBundledQuality(t *testing.T) {
	_, err := modelfile.Publish(t.Context(), storagetest.NewStore(t), "fast", strings.NewReader(modelContent))

	assert.ErrorContains(t, err, `quality "fast"`)
}
