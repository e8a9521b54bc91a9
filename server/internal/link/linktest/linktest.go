// Package linktest serves generated media and pages on loopback for tests of link import.
package linktest

import (
	"bytes"
	"fmt"
	"net"
	"net/http"
	"net/http/httptest"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dogear/server/internal/netguard"
)

// Sentences that are long enough for language detection.
const (
	EnglishText    = "The water is getting warmer every year, and this is the reason that the coral turns white."
	GermanText     = "Das Wasser wird jedes Jahr wärmer, und deshalb werden die Korallen mit der Zeit ganz weiß."
	PortugueseText = "A água está ficando mais quente a cada ano, e é por isso que os corais não conseguem viver."
)

// Site is a web server on loopback.
type Site struct {
	URL string

	mutex           sync.Mutex
	handlers        map[string]http.HandlerFunc
	connectionCount atomic.Int32
}

// StartSite starts a Site that answers 404 until paths are added.
func StartSite(t testing.TB) *Site {
	t.Helper()
	site := &Site{handlers: map[string]http.HandlerFunc{}}
	server := httptest.NewUnstartedServer(http.HandlerFunc(site.serveRequest))
	server.Config.ConnState = func(_ net.Conn, state http.ConnState) {
		if state == http.StateNew {
			site.connectionCount.Add(1)
		}
	}
	server.Start()
	t.Cleanup(func() {
		server.CloseClientConnections()
		server.Close()
	})
	site.URL = server.URL
	return site
}

func (s *Site) serveRequest(writer http.ResponseWriter, request *http.Request) {
	s.mutex.Lock()
	handler, isKnown := s.handlers[request.URL.Path]
	s.mutex.Unlock()
	if !isKnown {
		handler = http.NotFound
	}
	handler(writer, request)
}

// GetPolicy returns a Policy that admits this Site and no other private address.
func (s *Site) GetPolicy() netguard.Policy {
	return netguard.NewPolicy(strings.TrimPrefix(s.URL, "http://"))
}

// GetConnectionCount returns the number of connections accepted so far.
func (s *Site) GetConnectionCount() int {
	return int(s.connectionCount.Load())
}

// Handle sets or replaces the handler of path and returns its URL.
func (s *Site) Handle(path string, handler http.HandlerFunc) string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.handlers[path] = handler
	return s.URL + path
}

// AddFile serves content at path, with Range, and returns its URL.
func (s *Site) AddFile(path string, content []byte) string {
	return s.Handle(path, func(writer http.ResponseWriter, request *http.Request) {
		http.ServeContent(writer, request, path, time.Time{}, bytes.NewReader(content))
	})
}

// AddPausedFile serves the first half of content at path, and the rest only after resume.
// A connection stays open until resume or until the client leaves.
func (s *Site) AddPausedFile(path string, content []byte) (started <-chan struct{}, resume func()) {
	startedChannel, resumed := make(chan struct{}), make(chan struct{})
	signalStart := sync.OnceFunc(func() { close(startedChannel) })
	s.Handle(path, func(writer http.ResponseWriter, request *http.Request) {
		_, _ = writer.Write(content[:len(content)/2])
		signalStart()
		select {
		case <-resumed:
			_, _ = writer.Write(content[len(content)/2:])
		case <-request.Context().Done():
		}
	})
	return startedChannel, func() { close(resumed) }
}

// AddPage serves an HTML page and returns its URL.
func (s *Site) AddPage(path, title, body string) string {
	return s.AddFile(path, fmt.Appendf(nil, "<!doctype html><html><title>%s</title><body>%s</body></html>", title, body))
}

// AddVideoPage serves video in a page's player, with a track for each language in subtitlesByLanguage.
func (s *Site) AddVideoPage(title string, video []byte, subtitlesByLanguage map[string]string) string {
	player := fmt.Sprintf(`<video src="%s">`, s.AddFile("/video.mp4", video))
	for language, subtitles := range subtitlesByLanguage {
		player += fmt.Sprintf(`<track srclang="%s" src="%s">`, language, s.AddFile("/"+language+".vtt", []byte(subtitles)))
	}
	return s.AddPage("/watch", title, player+"</video>")
}

// Episode is an entry of a podcast feed.
type Episode struct {
	Title, URL string
	// DurationSec is omitted from the feed when it is 0.
	DurationSec int
}

// AddFeed serves or replaces the Site's podcast feed and returns its URL.
func (s *Site) AddFeed(episodes ...Episode) string {
	feed := `<?xml version="1.0"?><rss version="2.0" xmlns:itunes="http://www.itunes.com/dtds/podcast-1.0.dtd"><channel><title>Show</title>`
	for _, episode := range episodes {
		feed += fmt.Sprintf(`<item><title>%s</title><guid>%[2]s</guid><enclosure url="%[2]s"/>`, episode.Title, episode.URL)
		if episode.DurationSec > 0 {
			feed += fmt.Sprintf("<itunes:duration>%d</itunes:duration>", episode.DurationSec)
		}
		feed += "</item>"
	}
	return s.AddFile("/feed.xml", []byte(feed+"</channel></rss>"))
}

// GenerateMedia returns the file that ffmpeg writes for arguments. The extension of fileName selects the format.
func GenerateMedia(t testing.TB, fileName, arguments string) []byte {
	t.Helper()
	path := filepath.Join(t.TempDir(), fileName)
	commandLine := append(strings.Fields("-loglevel error "+arguments), path)
	output, err := exec.CommandContext(t.Context(), "ffmpeg", commandLine...).CombinedOutput()
	require.NoError(t, err, "link tests need ffmpeg and yt-dlp on PATH: %s", output)
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	return content
}

// GenerateVideo returns an MP4 with a picture and mono AAC.
func GenerateVideo(t testing.TB, durationSec int) []byte {
	t.Helper()
	return GenerateMedia(t, "video.mp4", fmt.Sprintf(
		"-f lavfi -i testsrc=size=160x90:rate=1 -f lavfi -i anullsrc=r=16000:cl=mono -t %d -c:v mpeg4 -c:a aac", durationSec))
}

// GenerateMP3 returns a stereo tone.
func GenerateMP3(t testing.TB, durationSec int) []byte {
	t.Helper()
	return GenerateMedia(t, "tone.mp3", fmt.Sprintf("-f lavfi -i sine -ac 2 -t %d", durationSec))
}

// BuildSubtitles returns WebVTT with a numbered copy of text every two seconds up to endSec.
func BuildSubtitles(text string, endSec int) string {
	formatTime := func(seconds int) string { return time.Unix(int64(seconds), 0).UTC().Format("15:04:05.000") }
	var subtitles strings.Builder
	subtitles.WriteString("WEBVTT\n")
	for startSec := 0; startSec < endSec; startSec += 2 {
		fmt.Fprintf(&subtitles, "\n%s --> %s\n%d. %s\n", formatTime(startSec), formatTime(startSec+2), startSec/2+1, text)
	}
	return subtitles.String()
}

// StubYtdlpVersion puts a yt-dlp first on PATH that only prints version.
func StubYtdlpVersion(t testing.TB, version string) {
	t.Helper()
	directory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(directory, "yt-dlp"), []byte("#!/bin/sh\necho "+version+"\n"), 0o700))
	t.Setenv("PATH", directory+string(os.PathListSeparator)+os.Getenv("PATH"))
}
