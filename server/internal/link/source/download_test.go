package source

import (
	"bytes"
	"compress/gzip"
	"io"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/link/linktest"
	"dogear/server/internal/subtitle"
)

type downloadedAudio struct {
	audioProperties
	content     []byte
	durationSec int
}

func downloadAudio(t *testing.T, fetcher *Fetcher, linkURL string) downloadedAudio {
	t.Helper()
	var audio downloadedAudio
	err := fetcher.DownloadAudio(t.Context(), linkURL, func(file io.ReadSeeker, durationSec int) (err error) {
		audio.durationSec = durationSec
		audio.content, err = io.ReadAll(file)
		return err
	})
	require.NoError(t, err)
	directory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(directory, "audio"), audio.content, 0o600))
	audio.audioProperties, err = newFileInput(directory, "audio", "mov").probeAudio(t.Context())
	require.NoError(t, err)
	return audio
}

func TestMP3BecomesMonoAACWithIndexFirst(t *testing.T) {
	site, fetcher := startSite(t)

	audio := downloadAudio(t, fetcher, site.AddFile("/talk.mp3", linktest.GenerateMP3(t, 5)))

	assert.Equal(t, "aac", audio.codec)
	assert.Equal(t, 1, audio.channelCount)
	assert.Equal(t, 5, audio.durationSec)
	assert.Less(t, bytes.Index(audio.content, []byte("moov")), bytes.Index(audio.content, []byte("mdat")))
}

func TestAACIsCopiedWithoutEncoding(t *testing.T) {
	site, fetcher := startSite(t)
	original := linktest.GenerateMedia(t, "talk.m4a", "-f lavfi -i sine -ac 2 -t 2 -movflags +faststart")
	_, originalFrames, _ := bytes.Cut(original, []byte("mdat"))

	audio := downloadAudio(t, fetcher, site.AddFile("/talk.m4a", original))

	assert.True(t, bytes.HasSuffix(audio.content, originalFrames))
}

func TestSurroundAACIsMixedToMono(t *testing.T) {
	site, fetcher := startSite(t)
	surround := linktest.GenerateMedia(t, "film.m4a", "-f lavfi -i sine -ac 6 -t 1")

	assert.Equal(t, 1, downloadAudio(t, fetcher, site.AddFile("/film.m4a", surround)).channelCount)
}

func TestHLSIsDownloaded(t *testing.T) {
	site, fetcher := startSite(t)

	assert.Equal(t, 3, downloadAudio(t, fetcher, addHLS(t, site, "#EXT-X-ENDLIST\n")).durationSec)
}

func TestDownloadMeasuresVariableBitrateMP3WithoutHeader(t *testing.T) {
	site, fetcher := startSite(t)
	audio := linktest.GenerateMedia(t, "talk.mp3", "-f lavfi -i anoisesrc=seed=1 -af adelay=10s -t 20 -q:a 0 -write_xing 0")

	assert.Equal(t, 20, downloadAudio(t, fetcher, site.AddFile("/talk.mp3", audio)).durationSec)
}

func TestRemoveAbandonedFilesKeepsRecentDirectories(t *testing.T) {
	fetcher := NewFetcher(Options{TempDirectory: t.TempDir()})
	directory, err := os.MkdirTemp(fetcher.tempDirectory, tempDirectoryPattern)
	require.NoError(t, err)

	require.NoError(t, fetcher.RemoveAbandonedFiles(time.Now()))
	assert.DirExists(t, directory)

	require.NoError(t, fetcher.RemoveAbandonedFiles(time.Now().Add(fetcher.GetMaxRunTime()+time.Minute)))
	assert.NoDirExists(t, directory)
}

func TestFetchSubtitlesTakesSpokenLanguage(t *testing.T) {
	site, fetcher := startSite(t)
	media := resolveLink(t, fetcher, site.AddVideoPage("Talk", linktest.GenerateVideo(t, 20), map[string]string{
		"en":    linktest.BuildSubtitles(linktest.EnglishText, 20),
		"de-DE": linktest.BuildSubtitles(linktest.GermanText, 20),
	}))

	subtitles, err := fetcher.FetchSubtitles(t.Context(), media, "de")

	require.NoError(t, err)
	assert.Equal(t, "de", subtitles.Language)
	assert.Equal(t, "1. "+linktest.GermanText, subtitles.Segments[0].Text)
}

func TestFetchSubtitlesReadsTrackStoredAsGzip(t *testing.T) {
	site, fetcher := startSite(t)
	trackURL := site.Handle("/en.vtt", func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Encoding", "gzip")
		compressor := gzip.NewWriter(writer)
		_, _ = io.WriteString(compressor, linktest.BuildSubtitles(linktest.EnglishText, 20))
		_ = compressor.Close()
	})
	media := Media{DurationSec: 20, Tracks: []subtitle.Track{{Language: "en", URL: trackURL}}}

	subtitles, err := fetcher.FetchSubtitles(t.Context(), media, "")

	require.NoError(t, err)
	assert.Len(t, subtitles.Segments, 10)
}

func TestFetchSubtitlesRejectsTrackThatEndsEarly(t *testing.T) {
	site, fetcher := startSite(t)
	media := resolveLink(t, fetcher, site.AddVideoPage("Talk", linktest.GenerateVideo(t, 20), map[string]string{
		"en": linktest.BuildSubtitles(linktest.EnglishText, 4),
	}))

	_, err := fetcher.FetchSubtitles(t.Context(), media, "")

	assert.ErrorIs(t, err, subtitle.ErrCoverage)
}

func TestFetchSubtitlesRejectsTranslationOfTaggedAudio(t *testing.T) {
	site, fetcher := startSite(t)
	swedishAudio := linktest.GenerateMedia(t, "talk.mp4", "-f lavfi -i sine -t 4 -metadata:s:a language=swe")
	media := resolveLink(t, fetcher, site.AddVideoPage("Talk", swedishAudio, map[string]string{
		"en": linktest.BuildSubtitles(linktest.EnglishText, 4),
	}))

	_, err := fetcher.FetchSubtitles(t.Context(), media, "")

	assert.ErrorIs(t, err, ErrNoSubtitles)
}
