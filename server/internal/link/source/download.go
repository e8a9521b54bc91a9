package source

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"

	"dogear/server/internal/netguard"
	"dogear/server/internal/subtitle"
	"dogear/server/internal/transcript"
)

const (
	audioFileName = "audio.m4a"
	// maxTrackAttemptCount bounds the subtitle files that are tried for one link.
	maxTrackAttemptCount = 4
)

// ErrNoSubtitles is returned when no track can replace speech recognition.
var ErrNoSubtitles = errors.New("no usable subtitles")

// FetchSubtitles returns the first of media's tracks that is in the spoken language and covers the media.
// spokenLanguage is the user's choice, or empty. Every failure wraps ErrNoSubtitles.
func (f *Fetcher) FetchSubtitles(ctx context.Context, media Media, spokenLanguage string) (transcript.Transcript, error) {
	spokenLanguage = cmp.Or(subtitle.ParseLanguage(spokenLanguage), media.Language)
	tracks, spokenLanguage := subtitle.SelectTracks(media.Tracks, spokenLanguage, media.PageText)
	failures := []error{ErrNoSubtitles}
	for _, track := range tracks[:min(len(tracks), maxTrackAttemptCount)] {
		content := []byte(track.Content)
		var err error
		if len(content) == 0 {
			if content, err = f.fetchResource(ctx, track.URL, media.Headers); err != nil {
				failures = append(failures, err)
				continue
			}
		}
		subtitles, err := subtitle.BuildTranscript(content, spokenLanguage, media.DurationSec)
		if err == nil {
			return subtitles, nil
		}
		failures = append(failures, err)
	}
	return transcript.Transcript{}, errors.Join(failures...)
}

// DownloadAudio calls consume with the audio of linkURL, as AAC in MP4 with its index first, and its measured
// duration. The file is deleted when consume returns.
func (f *Fetcher) DownloadAudio(ctx context.Context, linkURL string, consume func(audio io.ReadSeeker, durationSec int) error) error {
	return f.runInTempDirectory(ctx, func(directory string) error {
		mediaURL, _ := detachTitle(linkURL)
		download, properties, err := f.openDownload(ctx, directory, mediaURL)
		if err != nil {
			return err
		}
		durationSec, err := f.convertAudio(ctx, download, properties)
		if err != nil {
			return err
		}
		audio, err := os.Open(filepath.Join(directory, audioFileName))
		if err != nil {
			return fmt.Errorf("open converted audio: %w", err)
		}
		defer func() { _ = audio.Close() }()
		return consume(audio, durationSec)
	})
}

func (f *Fetcher) openDownload(ctx context.Context, directory, mediaURL string) (input, audioProperties, error) {
	if err := f.downloadMedia(ctx, directory, mediaURL); err != nil {
		return input{}, audioProperties{}, err
	}
	download := newFileInput(directory, downloadFileName, mediaFormats)
	properties, err := download.probeAudio(ctx)
	return download, properties, err
}

// convertAudio copies mono or stereo AAC, which takes a moment. It encodes anything else as mono at a rate for speech.
func (f *Fetcher) convertAudio(ctx context.Context, download input, properties audioProperties) (durationSec int, err error) {
	ctx, cancel := context.WithTimeoutCause(ctx, f.limits.DownloadTimeout, netguard.ErrTimeout)
	defer cancel()
	options := []string{"-c:a", "aac", "-aac_coder", "fast", "-ac", "1", "-ar", "24000", "-b:a", "48k"}
	if properties.codec == "aac" && properties.channelCount <= 2 {
		options = []string{"-c:a", "copy"}
	}
	duration, err := download.writeAudio(ctx, audioFileName, append(options, "-movflags", "+faststart")...)
	if err != nil {
		return 0, err
	}
	return roundDuration(duration)
}
