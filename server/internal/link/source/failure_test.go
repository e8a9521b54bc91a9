package source

import (
	"io"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/link/linktest"
)

func assertReason(t *testing.T, expected Reason, err error) {
	t.Helper()
	var unavailable *UnavailableError
	require.ErrorAs(t, err, &unavailable)
	assert.Equal(t, expected, unavailable.Reason, unavailable.Detail)
}

func respondWithStatus(status int) func(*testing.T, *linktest.Site) string {
	return func(_ *testing.T, site *linktest.Site) string {
		return site.Handle("/private-video", func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(status) })
	}
}

func discardAudio(io.ReadSeeker, int) error { return nil }

func TestResolveNamesCauseOfFailure(t *testing.T) {
	for name, testCase := range map[string]struct {
		addLink  func(*testing.T, *linktest.Site) string
		expected Reason
	}{
		"status 401": {respondWithStatus(http.StatusUnauthorized), ReasonSignInRequired},
		"status 403": {respondWithStatus(http.StatusForbidden), ReasonPrivate},
		"status 404": {respondWithStatus(http.StatusNotFound), ReasonNotFound},
		"status 500": {respondWithStatus(http.StatusInternalServerError), ReasonUnreachable},
		"redirect to a sign-in page": {func(_ *testing.T, site *linktest.Site) string {
			signInURL := site.AddPage("/accounts/login", "Sign in", "<form></form>")
			return site.Handle("/watch", http.RedirectHandler(signInURL+"?next=/watch", http.StatusFound).ServeHTTP)
		}, ReasonSignInRequired},
		"page without media": {func(_ *testing.T, site *linktest.Site) string {
			return site.AddPage("/private-notes", "Article", "<p>Text</p>")
		}, ReasonNoMedia},
		"player whose file is missing": {func(_ *testing.T, site *linktest.Site) string {
			return site.AddPage("/watch", "Talk", `<video src="missing.mp4"></video>`)
		}, ReasonNotFound},
		"PDF": {func(_ *testing.T, site *linktest.Site) string {
			return site.AddFile("/paper.pdf", []byte("%PDF-1.7\n"))
		}, ReasonNoMedia},
		"empty feed": {func(_ *testing.T, site *linktest.Site) string { return site.AddFeed() }, ReasonNoMedia},
		"video without sound": {func(t *testing.T, site *linktest.Site) string {
			return site.AddFile("/silent.mp4", linktest.GenerateMedia(t, "silent.mp4", "-f lavfi -i testsrc -t 1 -c:v mpeg4"))
		}, ReasonNoAudio},
		"running live stream": {func(t *testing.T, site *linktest.Site) string { return addHLS(t, site, "") }, ReasonLiveStream},
		"internet radio": {func(t *testing.T, site *linktest.Site) string {
			audio := linktest.GenerateMedia(t, "radio.mp3", "-f lavfi -i sine -t 10 -write_xing 0")
			return site.Handle("/radio.mp3", func(writer http.ResponseWriter, _ *http.Request) {
				writer.Header().Set("icy-name", "Radio")
				writeEndlessly(writer, audio)
			})
		}, ReasonLiveStream},
	} {
		t.Run(name, func(t *testing.T) {
			site, fetcher := startSite(t)

			_, err := fetcher.Resolve(t.Context(), testCase.addLink(t, site))

			assertReason(t, testCase.expected, err)
		})
	}
}

func TestClassifyMessagesOfVideoSites(t *testing.T) {
	for message, expected := range map[string]Reason{
		"Private video. Sign in if you've been granted access to this video":           ReasonPrivate,
		"Video unavailable. The uploader has not made this available in your country":  ReasonPrivate,
		"Sign in to confirm your age. This video may be inappropriate for some users.": ReasonSignInRequired,
		"Sign in to confirm you’re not a bot. Use --cookies for the authentication.":   ReasonSignInRequired,
		"Video unavailable":                     ReasonNotFound,
		"This live event will begin in 2 hours": ReasonLiveStream,
	} {
		assertReason(t, expected, classifyYtdlpFailure("ERROR: [youtube] abc: "+message+"\n"))
	}
}

func TestFailureDetailOmitsURLs(t *testing.T) {
	assert.NotContains(t, classifyYtdlpFailure("ERROR: Unsupported URL: https://example.org/?token=secret").Error(), "secret")
}

func writeEndlessly(writer io.Writer, chunk []byte) {
	for err := error(nil); err == nil; {
		_, err = writer.Write(chunk)
	}
}

func TestEndlessDownloadStopsAtByteLimit(t *testing.T) {
	site, fetcher := startSite(t)
	fetcher.limits.MaxBytes = 32 << 20
	audio := linktest.GenerateMP3(t, 5)
	endlessURL := site.Handle("/endless.mp3", func(writer http.ResponseWriter, _ *http.Request) { writeEndlessly(writer, audio) })

	assertReason(t, ReasonTooLarge, fetcher.DownloadAudio(t.Context(), endlessURL, discardAudio))
}

func addStalledFile(site *linktest.Site) string {
	return site.Handle("/stalled.mp3", func(writer http.ResponseWriter, request *http.Request) {
		_, _ = writer.Write(make([]byte, 8192))
		<-request.Context().Done()
	})
}

func TestStalledLinkStopsAtResolveTimeout(t *testing.T) {
	site, fetcher := startSite(t)
	fetcher.limits.ResolveTimeout = 2 * time.Second

	_, err := fetcher.Resolve(t.Context(), addStalledFile(site))

	assertReason(t, ReasonTimeout, err)
}

func TestStalledDownloadStopsAtTimeout(t *testing.T) {
	site, fetcher := startSite(t)
	fetcher.limits.DownloadTimeout = 2 * time.Second

	assertReason(t, ReasonTimeout, fetcher.DownloadAudio(t.Context(), addStalledFile(site), discardAudio))
}

func TestNonPublicAddressGetsNoConnection(t *testing.T) {
	redirectTo := func(site *linktest.Site, targetURL string) string {
		return site.Handle("/watch", http.RedirectHandler(targetURL, http.StatusFound).ServeHTTP)
	}
	for name, addLink := range map[string]func(site *linktest.Site, blockedURL string) string{
		"as the link":   func(_ *linktest.Site, blockedURL string) string { return blockedURL },
		"as a redirect": redirectTo,
		"as a redirect to https": func(site *linktest.Site, blockedURL string) string {
			return redirectTo(site, strings.Replace(blockedURL, "http:", "https:", 1))
		},
		"as a redirect to ftp": func(site *linktest.Site, blockedURL string) string {
			return redirectTo(site, strings.Replace(blockedURL, "http:", "ftp:", 1))
		},
		"as a player's source": func(site *linktest.Site, blockedURL string) string {
			return site.AddPage("/watch", "Talk", `<video src="`+blockedURL+`"></video>`)
		},
		"as a player's https source": func(site *linktest.Site, blockedURL string) string {
			return site.AddPage("/watch", "Talk", `<video src="`+strings.Replace(blockedURL, "http:", "https:", 1)+`"></video>`)
		},
	} {
		t.Run(name, func(t *testing.T) {
			site, fetcher := startSite(t)
			blocked := linktest.StartSite(t)

			_, err := fetcher.Resolve(t.Context(), addLink(site, blocked.URL+"/video.mp4"))

			assertReason(t, ReasonBlockedAddress, err)
			assert.Zero(t, blocked.GetConnectionCount())
		})
	}
}

func TestNonPublicPosterAndTrackGetNoConnection(t *testing.T) {
	site, fetcher := startSite(t)
	blocked := linktest.StartSite(t)
	site.AddFile("/video.mp4", linktest.GenerateVideo(t, 2))
	player := `<video src="video.mp4" poster="` + blocked.URL + `/a.jpg"><track srclang="en" src="` + blocked.URL + `/a.vtt"></video>`
	media := resolveLink(t, fetcher, site.AddPage("/watch", "Talk", player))

	_, err := fetcher.FetchSubtitles(t.Context(), media, "")

	assertReason(t, ReasonBlockedAddress, err)
	assert.Zero(t, blocked.GetConnectionCount())
}

func TestNonPublicPlaylistSegmentGetsNoConnection(t *testing.T) {
	for name, tag := range map[string]string{
		"plain playlist":                        "",
		"playlist that yt-dlp leaves to ffmpeg": "#EXT-X-KEY:METHOD=SAMPLE-AES,URI=\"key\"\n",
	} {
		t.Run(name, func(t *testing.T) {
			site, fetcher := startSite(t)
			blocked := linktest.StartSite(t)
			playlistURL := addHLS(t, site, tag+"#EXTINF:3.0,\n"+blocked.URL+"/1.ts\n#EXT-X-ENDLIST\n")

			err := fetcher.DownloadAudio(t.Context(), playlistURL, discardAudio)

			var unavailable *UnavailableError
			require.ErrorAs(t, err, &unavailable)
			assert.Zero(t, blocked.GetConnectionCount())
		})
	}
}

func TestPlaylistNamingLocalFileIsRefused(t *testing.T) {
	localPath := filepath.Join(t.TempDir(), "local.mp3")
	require.NoError(t, os.WriteFile(localPath, linktest.GenerateMP3(t, 3), 0o600))
	hls := "#EXTM3U\n#EXT-X-TARGETDURATION:3\n#EXTINF:3.0,\nfile://" + localPath + "\n#EXT-X-ENDLIST\n"
	for name, testCase := range map[string]struct {
		path, content string
		expected      Reason
	}{
		"HLS":               {"/list.m3u8", hls, ReasonBlockedAddress},
		"HLS named as MP4":  {"/list.mp4", hls, ReasonNoMedia},
		"ffconcat as video": {"/list.mp4", "ffconcat version 1.0\nfile '" + localPath + "'\n", ReasonNoMedia},
	} {
		t.Run(name, func(t *testing.T) {
			site, fetcher := startSite(t)
			playlistURL := site.AddFile(testCase.path, []byte(testCase.content))

			_, resolveErr := fetcher.Resolve(t.Context(), playlistURL)
			downloadErr := fetcher.DownloadAudio(t.Context(), playlistURL, discardAudio)

			assertReason(t, testCase.expected, resolveErr)
			assertReason(t, testCase.expected, downloadErr)
		})
	}
}

func TestInheritedNoProxyDoesNotBypassGuard(t *testing.T) {
	t.Setenv("no_proxy", "*")
	blocked := linktest.StartSite(t)

	_, err := NewFetcher(Options{TempDirectory: t.TempDir(), MinYtdlpVersion: AnyYtdlpVersion}).Resolve(t.Context(), blocked.URL)

	assertReason(t, ReasonBlockedAddress, err)
	assert.Zero(t, blocked.GetConnectionCount())
}
