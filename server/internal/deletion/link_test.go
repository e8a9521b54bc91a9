package deletion_test

import (
	"net/http"
	"net/http/httptest"
	"net/http/httputil"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/api"
	"dogear/server/internal/app"
	"dogear/server/internal/apptest"
	"dogear/server/internal/config"
	"dogear/server/internal/link/linktest"
)

// interceptAudioUpload routes S3 through a proxy that calls beforeUpload and afterUpload around an upload of audio.
func interceptAudioUpload(t *testing.T, beforeUpload, afterUpload func()) apptest.Option {
	return func(settings *config.Config, _ *app.Dependencies) {
		endpoint, err := url.Parse(settings.Storage.Endpoint)
		require.NoError(t, err)
		bucket := httputil.NewSingleHostReverseProxy(endpoint)
		proxy := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
			if request.Method == http.MethodPut && strings.HasSuffix(request.URL.Path, "audio.m4a") {
				beforeUpload()
				defer afterUpload()
			}
			bucket.ServeHTTP(writer, request)
		}))
		t.Cleanup(proxy.Close)
		settings.Storage.Endpoint = proxy.URL
	}
}

func TestLinkJobThatOutlivesItsAccountLeavesNothingBehind(t *testing.T) {
	site := linktest.StartSite(t)
	tempDirectory := t.TempDir()
	uploadStarted, accountDeleted, uploadEnded := make(chan struct{}), make(chan struct{}), make(chan struct{})
	server := apptest.Start(t,
		func(settings *config.Config, dependencies *app.Dependencies) {
			settings.Link.TempDirectory, dependencies.LinkPolicy = tempDirectory, site.GetPolicy()
		},
		interceptAudioUpload(t,
			sync.OnceFunc(func() { close(uploadStarted); waitForSignal(t, accountDeleted) }),
			sync.OnceFunc(func() { close(uploadEnded) })))
	server.StartWorker()
	guest := server.NewGuest()
	request := api.LinkItemRequest{ID: uuid.New(), URL: site.AddFile("/talk.mp3", linktest.GenerateMP3(t, 3))}
	guest.Post("/items/link", request).RequireStatus(http.StatusOK)
	waitForSignal(t, uploadStarted)

	guest.Delete("/me").RequireStatus(http.StatusNoContent)
	runCleanups(t, server)
	close(accountDeleted)
	waitForSignal(t, uploadEnded)

	assert.EventuallyWithT(t, func(t *assert.CollectT) {
		assert.Empty(t, listKeys(t, server))
		temporaryFiles, err := os.ReadDir(tempDirectory)
		assert.NoError(t, err)
		assert.Empty(t, temporaryFiles)
	}, waitTimeout, pollInterval)
	server.Clock.Advance(day)
	runCleanups(t, server)
	assert.Empty(t, server.DumpDatabase())
}

func waitForSignal(t *testing.T, signal <-chan struct{}) {
	select {
	case <-signal:
	case <-time.After(waitTimeout):
		t.Error("the signal did not arrive within waitTimeout")
	}
}
