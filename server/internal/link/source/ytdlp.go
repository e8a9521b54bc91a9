package source

import (
	"context"
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"
	"slices"

	"dogear/server/internal/netguard"
)

const downloadFileName = "download"

// proxiedProtocols limits formats to HTTP, HLS and DASH. RTMP and RTSP would not use the proxy.
const proxiedProtocols = `[protocol~='^(http|m3u8)']`

var ytdlpArguments = []string{
	"--ignore-config", "--no-cache-dir", "--no-warnings", "--no-progress",
	"--no-playlist", "--playlist-items", "1",
	"--socket-timeout", "20", "--retries", "2", "--fragment-retries", "2", "--extractor-retries", "1",
	// An audio-only format in the original language if there is one, preferably AAC, else a small video.
	"--format", "bestaudio" + proxiedProtocols + "/best" + proxiedProtocols,
	"--format-sort", "lang,res:360,acodec:aac",
	// yt-dlp would hand some playlists to ffmpeg, which can open the URLs in them without the proxy.
	// A location that does not exist is yt-dlp's way to run without ffmpeg.
	"--downloader", "native", "--fixup", "never", "--ffmpeg-location", "no-ffmpeg",
}

func runYtdlp(ctx context.Context, guard *netguard.Guard, directory, mediaURL string, arguments ...string) ([]byte, error) {
	result, err := command{
		name:             "yt-dlp",
		arguments:        slices.Concat(ytdlpArguments, arguments, []string{"--", mediaURL}),
		directory:        directory,
		proxyEnvironment: guard.ProxyEnvironment(),
	}.run(ctx)
	if err != nil {
		return nil, err
	}
	if result.hasFailed {
		return nil, classifyYtdlpFailure(result.stderr)
	}
	return result.stdout, nil
}

// extractInfo returns yt-dlp's description of mediaURL, which can be a playlist.
func (f *Fetcher) extractInfo(ctx context.Context, directory, mediaURL string) (info, error) {
	var extracted info
	err := f.runGuarded(ctx, maxPageBytes, f.limits.ResolveTimeout, func(ctx context.Context, guard *netguard.Guard) error {
		stdout, err := runYtdlp(ctx, guard, directory, mediaURL, "--dump-single-json")
		if err != nil {
			return err
		}
		if err := json.Unmarshal(stdout, &extracted); err != nil {
			return newUnavailableError(ReasonNoMedia, fmt.Sprintf("decode the output of yt-dlp: %v", err))
		}
		return nil
	})
	return extracted, err
}

// downloadMedia saves the selected format as downloadFileName in directory. It extracts mediaURL again,
// because sites sign format URLs for one client address and a few hours.
func (f *Fetcher) downloadMedia(ctx context.Context, directory, mediaURL string) error {
	return f.runGuarded(ctx, f.limits.MaxBytes, f.limits.DownloadTimeout, func(ctx context.Context, guard *netguard.Guard) error {
		_, err := runYtdlp(ctx, guard, directory, mediaURL,
			"--output", downloadFileName, "--no-skip-unavailable-fragments", "--concurrent-fragments", "4")
		if err != nil {
			return err
		}
		if _, err := os.Stat(filepath.Join(directory, downloadFileName)); err != nil {
			return newUnavailableError(ReasonNoMedia, "yt-dlp downloaded no file")
		}
		return nil
	})
}
