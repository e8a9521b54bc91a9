package source

import (
	"bytes"
	"fmt"
	"image/jpeg"
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/link/linktest"
)

// startSite returns a site and a Fetcher that admits it. The test fails if the Fetcher leaves a temporary file.
func startSite(t *testing.T) (*linktest.Site, *Fetcher) {
	t.Helper()
	t.Parallel()
	site, directory := linktest.StartSite(t), t.TempDir()
	t.Cleanup(func() {
		entries, err := os.ReadDir(directory)
		assert.NoError(t, err)
		assert.Empty(t, entries, "temporary files")
	})
	// The result must not depend on how long yt-dlp takes on a loaded machine.
	limits := DefaultLimits
	limits.ResolveTimeout = 5 * time.Minute
	return site, NewFetcher(Options{Policy: site.GetPolicy(), Limits: limits, TempDirectory: directory, MinYtdlpVersion: AnyYtdlpVersion})
}

func resolveLink(t *testing.T, fetcher *Fetcher, linkURL string) Media {
	t.Helper()
	media, err := fetcher.Resolve(t.Context(), linkURL)
	require.NoError(t, err)
	return media
}

func getImageSize(t *testing.T, image []byte) string {
	t.Helper()
	config, err := jpeg.DecodeConfig(bytes.NewReader(image))
	require.NoError(t, err)
	return fmt.Sprintf("%dx%d", config.Width, config.Height)
}

func addHLS(t *testing.T, site *linktest.Site, lastLine string) string {
	t.Helper()
	site.AddFile("/0.ts", linktest.GenerateMedia(t, "0.ts", "-f lavfi -i sine -t 3 -c:a aac"))
	return site.AddFile("/talk.m3u8", []byte("#EXTM3U\n#EXT-X-TARGETDURATION:3\n#EXTINF:3.0,\n0.ts\n"+lastLine))
}

func TestResolvePageWithPlayer(t *testing.T) {
	site, fetcher := startSite(t)
	pageURL := site.AddVideoPage("Tides &amp; currents", linktest.GenerateVideo(t, 20), nil)

	media := resolveLink(t, fetcher, pageURL)

	assert.Equal(t, pageURL, media.URL)
	assert.Equal(t, "Tides & currents", media.Title)
	assert.Equal(t, 20, media.DurationSec)
	assert.Equal(t, "160x90", getImageSize(t, media.Thumbnail))
}

func TestResolveScalesPosterToJPEG(t *testing.T) {
	site, fetcher := startSite(t)
	site.AddFile("/video.mp4", linktest.GenerateVideo(t, 2))
	site.AddFile("/poster.png", linktest.GenerateMedia(t, "poster.png", "-f lavfi -i color=size=1280x720 -frames:v 1"))

	media := resolveLink(t, fetcher, site.AddPage("/watch", "Talk", `<video src="video.mp4" poster="poster.png"></video>`))

	assert.Equal(t, "640x360", getImageSize(t, media.Thumbnail))
}

func TestResolveDirectMP3BehindShortLink(t *testing.T) {
	site, fetcher := startSite(t)
	fileURL := site.AddFile("/interview.mp3", linktest.GenerateMP3(t, 5))

	media := resolveLink(t, fetcher, site.Handle("/s/1", http.RedirectHandler(fileURL, http.StatusFound).ServeHTTP))

	assert.Equal(t, "interview", media.Title)
	assert.Equal(t, 5, media.DurationSec)
	assert.Empty(t, media.Thumbnail)
}

func TestResolveMP4OnServerWithoutRange(t *testing.T) {
	site, fetcher := startSite(t)
	video := linktest.GenerateVideo(t, 90)

	media := resolveLink(t, fetcher, site.Handle("/talk.mp4", func(writer http.ResponseWriter, _ *http.Request) {
		_, _ = writer.Write(video)
	}))

	assert.Equal(t, 90, media.DurationSec)
}

func TestResolveMeasuresWebMWithoutDurationHeader(t *testing.T) {
	site, fetcher := startSite(t)
	recording := linktest.GenerateMedia(t, "recording.webm", "-f lavfi -i sine -t 4 -c:a libopus -live 1")

	assert.Equal(t, 4, resolveLink(t, fetcher, site.AddFile("/recording.webm", recording)).DurationSec)
}

func TestResolveFinishedHLS(t *testing.T) {
	site, fetcher := startSite(t)

	assert.Equal(t, 3, resolveLink(t, fetcher, addHLS(t, site, "#EXT-X-ENDLIST\n")).DurationSec)
}

func TestFeedEpisodeURLOutlivesNewerEpisode(t *testing.T) {
	site, fetcher := startSite(t)
	previewed := linktest.Episode{Title: "#12: Café, 100% explained...", URL: site.AddFile("/12.mp3", linktest.GenerateMP3(t, 3))}
	episodeURL, err := FindURL(resolveLink(t, fetcher, site.AddFeed(previewed)).URL)
	require.NoError(t, err)
	site.AddFeed(linktest.Episode{Title: "Newer", URL: site.AddFile("/13.mp3", linktest.GenerateMP3(t, 1))}, previewed)

	media := resolveLink(t, fetcher, episodeURL)

	assert.True(t, strings.HasPrefix(media.URL, previewed.URL), media.URL)
	assert.Equal(t, previewed.Title, media.Title)
	assert.Equal(t, 3, media.DurationSec)
}

func TestFeedEpisodeURLIsNotItsSignedRedirectTarget(t *testing.T) {
	site, fetcher := startSite(t)
	signedURL := site.AddFile("/cdn/1.mp3", linktest.GenerateMP3(t, 1)) + "?expires=1"
	enclosureURL := site.Handle("/1.mp3", http.RedirectHandler(signedURL, http.StatusFound).ServeHTTP)

	media := resolveLink(t, fetcher, site.AddFeed(linktest.Episode{Title: "First", URL: enclosureURL}))

	assert.Equal(t, attachTitle(enclosureURL, "First"), media.URL)
}

func TestResolveRefusesMediaOverFourHours(t *testing.T) {
	site, fetcher := startSite(t)
	episode := linktest.Episode{Title: "Long", URL: site.AddFile("/1.mp3", linktest.GenerateMP3(t, 1)), DurationSec: MaxDurationSec + 1}

	_, err := fetcher.Resolve(t.Context(), site.AddFeed(episode))

	assert.ErrorIs(t, err, ErrTooLong)
}

func TestRoundDurationIgnoresEncoderPadding(t *testing.T) {
	for seconds, expected := range map[float64]int{0.05: 1, 60: 60, 60.05: 60, 60.2: 61, 14400.04: 14400} {
		rounded, err := roundDuration(seconds)

		require.NoError(t, err)
		assert.Equal(t, expected, rounded, seconds)
	}
}
