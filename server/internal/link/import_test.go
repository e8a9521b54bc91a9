package link_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/api"
	"dogear/server/internal/app"
	"dogear/server/internal/apptest"
	"dogear/server/internal/config"
	"dogear/server/internal/item"
	"dogear/server/internal/link/linktest"
)

func TestPreviewDescribesLinkAndCreatesNothing(t *testing.T) {
	f := startFixture(t)
	pageURL := f.addSubtitledPage(20)

	preview := f.preview("Watch this! " + pageURL + " via App")

	assert.Equal(t, pageURL, preview.URL)
	assert.Equal(t, "Coral", preview.Title)
	assert.Equal(t, 20, preview.DurationSec)
	assert.True(t, strings.HasPrefix(*preview.ThumbnailDataURL, "data:image/jpeg;base64,/9j/"))
	var itemCount int64
	require.NoError(t, f.server.DB.Model(&item.Item{}).Count(&itemCount).Error)
	assert.Zero(t, itemCount)
}

func TestPreviewNamesReason(t *testing.T) {
	f := startFixture(t)
	for linkURL, expected := range map[string]api.LinkFailureReason{
		"file:///tmp/talk.mp4":    api.LinkFailureReasonInvalidURL,
		f.site.URL + "/missing":   api.LinkFailureReasonNotFound,
		linktest.StartSite(t).URL: api.LinkFailureReasonBlockedAddress,
	} {
		response := f.client.Post("/links/preview", api.LinkPreviewRequest{URL: linkURL})

		assert.Equal(t, &expected, response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeLinkUnavailable).Reason)
	}
}

func TestPreviewRefusesMediaOverFourHours(t *testing.T) {
	f := startFixture(t)
	feedURL := f.site.AddFeed(linktest.Episode{Title: "Long", URL: f.addMP3(), DurationSec: 14401})

	f.client.Post("/links/preview", api.LinkPreviewRequest{URL: feedURL}).
		RequireError(http.StatusUnprocessableEntity, api.ErrorCodeMediaTooLong)
}

func TestSubtitlesAreReadableBeforeAudio(t *testing.T) {
	f := startFixture(t)
	itemID, _ := f.startPausedImport()
	f.client.Charge(itemID, 1).RequireStatus(http.StatusOK)

	imported := f.getItem(itemID)
	transcript := apptest.Decode[api.Transcript](f.client.Get(apptest.GetItemPath(itemID) + "/transcript"))

	assert.Equal(t, api.ItemStatusTranscribing, imported.Status)
	assert.Equal(t, api.ItemAudioStatusPending, imported.AudioStatus)
	assert.True(t, imported.HasSubtitles)
	assert.Equal(t, "en", transcript.SourceLang)
	assert.Equal(t, api.Segment{StartMs: 0, EndMs: 2000, Text: "1. " + linktest.EnglishText}, transcript.Segments[0])
}

func TestSubtitlesDoNotWaitForAnotherItemsDownload(t *testing.T) {
	f := startFixture(t)
	downloadingID, _ := f.startPausedImport()

	itemID := f.importLink(*f.getItem(downloadingID).SourceURL)

	f.waitUntil("the second item has subtitles", func() bool { return f.getItem(itemID).HasSubtitles })
	assert.Equal(t, api.ItemAudioStatusPending, f.getItem(downloadingID).AudioStatus)
}

func TestLateAudioKeepsLaterStatus(t *testing.T) {
	f := startFixture(t)
	itemID, resume := f.startPausedImport()
	require.NoError(t, f.server.Items.MarkReady(t.Context(), f.client.User.ID, itemID))

	resume()

	imported := f.waitForAudio(itemID)
	assert.Equal(t, api.ItemAudioStatusAvailable, imported.AudioStatus)
	assert.Equal(t, api.ItemStatusReady, imported.Status)
}

func TestFailedAudioKeepsSubtitles(t *testing.T) {
	f := startFixture(t)
	preview := f.preview(f.addSubtitledPage(20))
	f.site.Handle("/video.mp4", http.NotFound)

	imported := f.waitForAudio(f.importLink(preview.URL))

	assert.Equal(t, api.ItemAudioStatusFailed, imported.AudioStatus)
	assert.Equal(t, api.ItemStatusTranscribing, imported.Status)
	assert.True(t, imported.HasSubtitles)
}

func TestSubtitlesInAnotherLanguageLeaveTranscriptionToDevice(t *testing.T) {
	f := startFixture(t)
	request := api.LinkItemRequest{ID: uuid.New(), URL: f.addSubtitledPage(20), SourceLang: new("sv")}

	f.client.Post("/items/link", request).RequireStatus(http.StatusOK)

	imported := f.waitForAudio(request.ID)
	assert.Equal(t, api.ItemStatusTranscribing, imported.Status)
	assert.Equal(t, api.ItemAudioStatusAvailable, imported.AudioStatus)
	assert.False(t, imported.HasSubtitles)
	assert.Equal(t, request.SourceLang, imported.SourceLang)
}

func TestFeedImportsPreviewedEpisode(t *testing.T) {
	f := startFixture(t)
	previewed := linktest.Episode{Title: "Episode 1", URL: f.addMP3()}
	feedURL := f.site.AddFeed(previewed)
	preview := f.preview(feedURL)
	f.site.AddFeed(linktest.Episode{Title: "Episode 2", URL: f.site.AddFile("/2.mp3", linktest.GenerateMP3(t, 2))}, previewed)

	for _, linkURL := range []string{preview.URL, feedURL} {
		imported := f.waitForAudio(f.importLink(linkURL))

		assert.Equal(t, "Episode 1", imported.Title)
		assert.Equal(t, 5, imported.DurationSec)
	}
}

func TestFeedOfOneUserDoesNotDescribeLinkOfAnother(t *testing.T) {
	f := startFixture(t)
	pageURL := f.addSubtitledPage(20)
	feedURL := f.site.AddFeed(linktest.Episode{Title: "Title from the feed", URL: pageURL})
	f.server.NewGuest().Post("/links/preview", api.LinkPreviewRequest{URL: feedURL}).RequireStatus(http.StatusOK)

	imported := f.waitForAudio(f.importLink(pageURL))

	assert.Equal(t, "Coral", imported.Title)
}

func TestMeasuredDurationReplacesStatedOne(t *testing.T) {
	f := startFixture(t)

	itemID := f.importLink(f.site.AddFeed(linktest.Episode{Title: "Episode", URL: f.addMP3(), DurationSec: 600}))

	assert.Equal(t, 5, f.waitForAudio(itemID).DurationSec)
}

func TestUnavailableLinkFailsItemWithReason(t *testing.T) {
	f := startFixture(t)

	failed := f.waitForAudio(f.importLink(f.site.AddPage("/article", "Article", "<p>Text</p>")))

	assert.Equal(t, api.ItemStatusFailed, failed.Status)
	assert.Equal(t, new(api.ErrorCodeLinkUnavailable), failed.ErrorCode)
	assert.Equal(t, new(api.LinkFailureReasonNoMedia), failed.ErrorReason)
	assert.NotContains(t, f.server.GetLogs(), f.site.URL)
}

func TestRepeatedRequestRetriesFailedItem(t *testing.T) {
	f := startFixture(t)
	itemID := f.importLink(f.site.URL + "/talk.mp3")
	require.Equal(t, api.ItemStatusFailed, f.waitForAudio(itemID).Status)

	f.postLink(itemID, f.addMP3())

	imported := f.waitForAudio(itemID)
	assert.Equal(t, api.ItemStatusTranscribing, imported.Status)
	assert.Nil(t, imported.ErrorCode)
}

func TestRepeatedRequestLeavesFinishedItemUnchanged(t *testing.T) {
	f := startFixture(t)
	imported := f.waitForAudio(f.importLink(f.addMP3()))

	assert.Equal(t, imported, f.postLink(imported.ID, *imported.SourceURL))
}

func TestIDOfAnotherUsersItemIsNotFound(t *testing.T) {
	f := startFixture(t)
	itemID := f.server.NewGuest().CreateItem(apptest.NewTranscript())

	f.client.Post("/items/link", api.LinkItemRequest{ID: itemID, URL: f.site.URL}).
		RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestIDOfFileItemIsRefused(t *testing.T) {
	f := startFixture(t)
	itemID := f.client.CreateItem(apptest.NewTranscript())

	f.client.Post("/items/link", api.LinkItemRequest{ID: itemID, URL: f.site.URL}).
		RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestMissingToolsFailOnlyLinks(t *testing.T) {
	t.Setenv("PATH", t.TempDir())
	f := newFixture(t)
	assert.Equal(t, 1, strings.Count(f.server.GetLogs(), "yt-dlp, ffmpeg, ffprobe"))
	f.server.StartWorker()

	f.client.Post("/links/preview", api.LinkPreviewRequest{URL: f.site.URL}).
		RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	assert.Equal(t, new(api.ErrorCodeServiceUnavailable), f.waitForAudio(f.importLink(f.site.URL)).ErrorCode)
	f.client.Get("/readyz").RequireStatus(http.StatusNoContent)
}

func TestProductionRefusesOnlyLinksWithOutdatedYtdlp(t *testing.T) {
	linktest.StubYtdlpVersion(t, "2023.03.04")
	server := apptest.Start(t, func(settings *config.Config, dependencies *app.Dependencies) {
		production, err := app.NewProductionDependencies(t.Context(), *settings, dependencies.Logger)
		require.NoError(t, err)
		*dependencies = production
	})
	assert.Equal(t, 1, strings.Count(server.GetLogs(), "2023.11.14 or later"))
	guest := server.NewGuest()

	guest.Post("/links/preview", api.LinkPreviewRequest{URL: linktest.StartSite(t).URL}).
		RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	guest.Get("/readyz").RequireStatus(http.StatusNoContent)
}
