package source

import (
	"context"
	"fmt"
	"os/exec"
	"regexp"
	"strings"
	"time"
)

const (
	// minSafeYtdlpVersion is the first release in which a page cannot choose the proxy, and so bypass netguard.
	minSafeYtdlpVersion = "2023.11.14"
	// AnyYtdlpVersion is the Options.MinYtdlpVersion that every release satisfies.
	AnyYtdlpVersion = "0"

	versionTimeout = 30 * time.Second
)

// ytdlpVersionPattern matches a release date. Such versions sort as text.
var ytdlpVersionPattern = regexp.MustCompile(`^\d{4}\.\d\d\.\d\d`)

// CheckTools returns ErrToolUnusable, naming the cause, unless yt-dlp, ffmpeg and ffprobe are on PATH and yt-dlp is
// recent enough. Only an accepted version is cached, so an installation or upgrade needs no restart.
func (f *Fetcher) CheckTools(ctx context.Context) error {
	var missingNames []string
	for _, name := range []string{"yt-dlp", "ffmpeg", "ffprobe"} {
		if _, err := exec.LookPath(name); err != nil {
			missingNames = append(missingNames, name)
		}
	}
	if len(missingNames) > 0 {
		return fmt.Errorf("%w: not on PATH: %s", ErrToolUnusable, strings.Join(missingNames, ", "))
	}
	if f.minYtdlpVersion == AnyYtdlpVersion || f.isYtdlpVersionAccepted.Load() {
		return nil
	}
	err := f.checkYtdlpVersion(ctx)
	f.isYtdlpVersionAccepted.Store(err == nil)
	return err
}

func (f *Fetcher) checkYtdlpVersion(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, versionTimeout)
	defer cancel()
	result, err := command{name: "yt-dlp", arguments: []string{"--ignore-config", "--version"}, directory: f.tempDirectory}.run(ctx)
	if err != nil {
		return fmt.Errorf("read the version of yt-dlp: %w", err)
	}
	if version := ytdlpVersionPattern.Find(result.stdout); string(version) < f.minYtdlpVersion {
		return fmt.Errorf("%w: yt-dlp has version %q, and only %s or later keeps to the address guard",
			ErrToolUnusable, version, f.minYtdlpVersion)
	}
	return nil
}
