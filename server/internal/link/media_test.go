package link_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/api"
	"dogear/server/internal/apptest"
	"dogear/server/internal/storage"
)

func TestAudioDownloadResumesWithRange(t *testing.T) {
	f := startFixture(t)
	audioPath := apptest.GetItemPath(f.waitForAudio(f.importLink(f.addMP3())).ID) + "/audio"
	whole := f.client.Get(audioPath)
	whole.RequireStatus(http.StatusOK)

	f.client.Header.Set("Range", "bytes=1000-")
	f.client.Header.Set("If-Range", whole.Header.Get("ETag"))
	rest := f.client.Get(audioPath)

	rest.RequireStatus(http.StatusPartialContent)
	assert.Equal(t, "audio/mp4", rest.Header.Get("Content-Type"))
	assert.Equal(t, whole.Body[1000:], rest.Body)
}

func TestThumbnailIsJPEG(t *testing.T) {
	f := startFixture(t)
	itemID, _ := f.startPausedImport()

	thumbnail := f.client.Get(apptest.GetItemPath(itemID) + "/thumbnail")

	assert.Equal(t, "image/jpeg", http.DetectContentType(thumbnail.Body))
}

func TestMediaOfAnotherUserIsNotFound(t *testing.T) {
	f := startFixture(t)
	itemPath := apptest.GetItemPath(f.waitForAudio(f.importLink(f.addSubtitledPage(4))).ID)

	for _, name := range []string{"/audio", "/thumbnail"} {
		f.server.NewGuest().Get(itemPath+name).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestFileItemHasNoMedia(t *testing.T) {
	f := startFixture(t)
	itemPath := apptest.GetItemPath(f.client.CreateItem(apptest.NewTranscript()))

	for _, name := range []string{"/audio", "/thumbnail"} {
		f.client.Get(itemPath+name).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func (f *fixture) expireAudioAfter(duration time.Duration) {
	f.server.Clock.Advance(duration)
	require.NoError(f.t, f.server.Links.ExpireAudio(f.t.Context()))
}

func TestAudioIsDeletedWithinSevenDays(t *testing.T) {
	f := startFixture(t)
	itemID := f.waitForAudio(f.importLink(f.addSubtitledPage(4))).ID

	f.expireAudioAfter(6 * 24 * time.Hour)
	assert.Equal(t, []string{"audio.m4a", "thumbnail.jpg"}, f.listObjects(itemID))

	f.expireAudioAfter(23 * time.Hour)
	assert.Equal(t, []string{"thumbnail.jpg"}, f.listObjects(itemID))
	assert.Equal(t, api.ItemAudioStatusExpired, f.getItem(itemID).AudioStatus)
}

func TestExpiredAudioIsFetchedAgainAtNoCharge(t *testing.T) {
	f := startFixture(t)
	imported := f.waitForAudio(f.importLink(f.addSubtitledPage(4)))
	f.expireAudioAfter(7 * 24 * time.Hour)

	assert.Equal(t, api.ItemAudioStatusPending, f.postLink(imported.ID, *imported.SourceURL).AudioStatus)

	assert.Equal(t, imported, f.waitForAudio(imported.ID))
	f.client.Get(apptest.GetItemPath(imported.ID) + "/audio").RequireStatus(http.StatusOK)
	assert.Zero(t, f.client.GetUsage().MinutesUsed)
}

func TestAudioMissingFromBucketBecomesExpired(t *testing.T) {
	f := startFixture(t)
	itemID := f.waitForAudio(f.importLink(f.addMP3())).ID
	require.NoError(t, f.server.Store.DeletePrefix(t.Context(), storage.GetItemPrefix(itemID)))

	f.client.Get(apptest.GetItemPath(itemID)+"/audio").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)

	assert.Equal(t, api.ItemAudioStatusExpired, f.getItem(itemID).AudioStatus)
}
