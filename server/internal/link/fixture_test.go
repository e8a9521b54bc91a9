package link_test

import (
	"os"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dogear/server/api"
	"dogear/server/internal/app"
	"dogear/server/internal/apptest"
	"dogear/server/internal/config"
	"dogear/server/internal/link/linktest"
	"dogear/server/internal/storage"
)

const (
	waitTimeout  = 2 * time.Minute
	pollInterval = 10 * time.Millisecond
)

// fixture is a server without a worker, one guest, and the one site that the server may connect to.
type fixture struct {
	t      testing.TB
	site   *linktest.Site
	server *apptest.Server
	client *apptest.Client
}

func newFixture(t testing.TB) *fixture {
	t.Helper()
	site, tempDirectory := linktest.StartSite(t), t.TempDir()
	server := apptest.Start(t, func(settings *config.Config, dependencies *app.Dependencies) {
		settings.Link.TempDirectory = tempDirectory
		settings.Link.DownloadConcurrency = 1
		dependencies.LinkPolicy = site.GetPolicy()
	})
	return &fixture{t: t, site: site, server: server, client: server.NewGuest()}
}

// startFixture is newFixture for a parallel test, with the worker running.
func startFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	f := newFixture(t)
	f.server.StartWorker()
	return f
}

func (f *fixture) addSubtitledPage(durationSec int) string {
	subtitles := map[string]string{"en": linktest.BuildSubtitles(linktest.EnglishText, durationSec)}
	return f.site.AddVideoPage("Coral", linktest.GenerateVideo(f.t, durationSec), subtitles)
}

func (f *fixture) addMP3() string {
	return f.site.AddFile("/talk.mp3", linktest.GenerateMP3(f.t, 5))
}

// startPausedImport returns a subtitled item once its audio download is in progress.
func (f *fixture) startPausedImport() (itemID uuid.UUID, resume func()) {
	preview := f.preview(f.addSubtitledPage(20))
	started, resume := f.site.AddPausedFile("/video.mp4", linktest.GenerateVideo(f.t, 20))
	itemID = f.importLink(preview.URL)
	select {
	case <-started:
	case <-time.After(waitTimeout):
		require.FailNow(f.t, "the download did not start")
	}
	return itemID, resume
}

func (f *fixture) preview(linkURL string) api.LinkPreview {
	f.t.Helper()
	return apptest.Decode[api.LinkPreview](f.client.Post("/links/preview", api.LinkPreviewRequest{URL: linkURL}))
}

func (f *fixture) postLink(itemID uuid.UUID, linkURL string) api.Item {
	f.t.Helper()
	return apptest.Decode[api.Item](f.client.Post("/items/link", api.LinkItemRequest{ID: itemID, URL: linkURL}))
}

func (f *fixture) importLink(linkURL string) uuid.UUID {
	f.t.Helper()
	return f.postLink(uuid.New(), linkURL).ID
}

func (f *fixture) getItem(itemID uuid.UUID) api.Item {
	f.t.Helper()
	return apptest.Decode[api.Item](f.client.Get(apptest.GetItemPath(itemID)))
}

func (f *fixture) waitUntil(description string, condition func() bool) {
	f.t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(pollInterval) {
		require.True(f.t, time.Now().Before(deadline), "timeout before %s", description)
	}
}

// waitForAudio returns the item once its audio is stored or has failed.
func (f *fixture) waitForAudio(itemID uuid.UUID) api.Item {
	f.t.Helper()
	f.waitUntil("the audio is not pending", func() bool { return f.getItem(itemID).AudioStatus != api.ItemAudioStatusPending })
	return f.getItem(itemID)
}

// listObjects returns the names of the item's objects in the bucket.
func (f *fixture) listObjects(itemID uuid.UUID) []string {
	f.t.Helper()
	keys, err := f.server.Store.ListKeys(f.t.Context(), storage.GetItemPrefix(itemID))
	require.NoError(f.t, err)
	for index, key := range keys {
		keys[index] = strings.TrimPrefix(key, storage.GetItemPrefix(itemID))
	}
	return keys
}

func (f *fixture) countTempFiles() int {
	f.t.Helper()
	entries, err := os.ReadDir(f.server.Config.Link.TempDirectory)
	require.NoError(f.t, err)
	return len(entries)
}
