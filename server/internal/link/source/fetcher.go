// Package source reads an untrusted link with yt-dlp and ffmpeg: its description, subtitles and audio.
// Every connection passes through netguard.
package source

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"math"
	"net/http"
	"os"
	"path/filepath"
	"sync/atomic"
	"time"

	"dogear/server/internal/netguard"
)

const (
	// MaxDurationSec is the longest media that can be imported.
	MaxDurationSec = 4 * 60 * 60
	// encoderPaddingSec is the most that a codec's last frame adds. It must not cost a further minute.
	encoderPaddingSec = 0.1

	// maxPageBytes bounds what yt-dlp reads to describe a link. Old podcast feeds reach tens of megabytes.
	maxPageBytes = 64 << 20
	// Subtitle files, playlists and thumbnails are resources.
	maxResourceBytes = 16 << 20
	resourceTimeout  = 15 * time.Second

	tempDirectoryPattern = "dogear-link-*"
)

// Limits bound the work for one link.
type Limits struct {
	// MaxBytes bounds the download of the media.
	MaxBytes int64
	// ResolveTimeout bounds Resolve, which a client waits for.
	ResolveTimeout time.Duration
	// DownloadTimeout bounds the download of the media, and again its conversion.
	DownloadTimeout time.Duration
}

// DefaultLimits admit four hours of video that has no audio-only format.
var DefaultLimits = Limits{MaxBytes: 4 << 30, ResolveTimeout: 50 * time.Second, DownloadTimeout: 30 * time.Minute}

// Options configure a Fetcher. The zero value is right for production.
type Options struct {
	Policy netguard.Policy
	// Limits defaults to DefaultLimits.
	Limits Limits
	// TempDirectory defaults to os.TempDir().
	TempDirectory string
	// MinYtdlpVersion defaults to the oldest release that cannot bypass Policy.
	MinYtdlpVersion string
}

// Fetcher reads links. It is safe for concurrent use.
type Fetcher struct {
	policy                 netguard.Policy
	limits                 Limits
	tempDirectory          string
	minYtdlpVersion        string
	isYtdlpVersionAccepted atomic.Bool
}

// NewFetcher returns a Fetcher.
func NewFetcher(options Options) *Fetcher {
	return &Fetcher{
		policy:          options.Policy,
		limits:          cmp.Or(options.Limits, DefaultLimits),
		tempDirectory:   cmp.Or(options.TempDirectory, os.TempDir()),
		minYtdlpVersion: cmp.Or(options.MinYtdlpVersion, minSafeYtdlpVersion),
	}
}

// GetMaxRunTime returns an upper bound on the time for which a call keeps a temporary directory.
func (f *Fetcher) GetMaxRunTime() time.Duration {
	// Download, conversion and the caller's upload.
	return 3 * f.limits.DownloadTimeout
}

// RemoveAbandonedFiles deletes the temporary directories that a killed process left.
func (f *Fetcher) RemoveAbandonedFiles(now time.Time) error {
	directories, err := filepath.Glob(filepath.Join(f.tempDirectory, tempDirectoryPattern))
	for _, directory := range directories {
		if stat, statErr := os.Stat(directory); statErr == nil && now.Sub(stat.ModTime()) > f.GetMaxRunTime() {
			err = errors.Join(err, os.RemoveAll(directory))
		}
	}
	return err
}

func (f *Fetcher) runInTempDirectory(ctx context.Context, operation func(directory string) error) error {
	if err := f.CheckTools(ctx); err != nil {
		return err
	}
	directory, err := os.MkdirTemp(f.tempDirectory, tempDirectoryPattern)
	if err != nil {
		return fmt.Errorf("create temporary directory: %w", err)
	}
	// RemoveAbandonedFiles retries a removal that fails.
	defer func() { _ = os.RemoveAll(directory) }()
	return convertGuardError(operation(directory))
}

func (f *Fetcher) runGuarded(
	ctx context.Context, maxBytes int64, timeout time.Duration, operation func(context.Context, *netguard.Guard) error,
) error {
	return convertGuardError(netguard.Run(ctx, f.policy, netguard.Limits{MaxBytes: maxBytes, Timeout: timeout}, operation))
}

// fetchResource returns the body at resourceURL, requested with the headers that yt-dlp would send.
func (f *Fetcher) fetchResource(ctx context.Context, resourceURL string, headers map[string]string) (body []byte, err error) {
	err = f.runGuarded(ctx, maxResourceBytes, resourceTimeout, func(ctx context.Context, guard *netguard.Guard) error {
		request, err := http.NewRequestWithContext(ctx, http.MethodGet, resourceURL, nil)
		if err != nil {
			return newUnavailableError(ReasonInvalidURL, err.Error())
		}
		request.Header.Set("User-Agent", headers["User-Agent"])
		if referer := headers["Referer"]; referer != "" {
			request.Header.Set("Referer", referer)
		}
		response, err := guard.Client.Do(request)
		if err != nil {
			return newUnavailableError(ReasonUnreachable, err.Error())
		}
		defer func() { _ = response.Body.Close() }()
		if response.StatusCode != http.StatusOK {
			return newUnavailableError(ReasonUnreachable, "HTTP status "+response.Status)
		}
		if body, err = io.ReadAll(http.MaxBytesReader(nil, response.Body, maxResourceBytes)); err != nil {
			return newUnavailableError(ReasonUnreachable, err.Error())
		}
		return nil
	})
	return body, err
}

// roundDuration returns whole seconds, rounded up, or the error for a duration that cannot be imported.
func roundDuration(seconds float64) (int, error) {
	switch rounded := math.Ceil(seconds - encoderPaddingSec); {
	case seconds <= 0:
		return 0, newUnavailableError(ReasonNoAudio, "the audio stream is empty")
	case rounded > MaxDurationSec:
		return 0, ErrTooLong
	default:
		return max(int(rounded), 1), nil
	}
}
