package source

import (
	"regexp"
	"strconv"
	"strings"
)

var segmentDurationTag = regexp.MustCompile(`^#EXTINF: *([0-9.]+)`)

// getPlaylistDuration sums the segments of an HLS media playlist, in seconds.
// ffprobe could do this only by opening the URLs in the playlist, which is not allowed.
func getPlaylistDuration(playlist string) (float64, error) {
	var duration float64
	for line := range strings.Lines(playlist) {
		line = strings.TrimSpace(line)
		if match := segmentDurationTag.FindStringSubmatch(line); match != nil {
			seconds, _ := strconv.ParseFloat(match[1], 64)
			duration += seconds
		} else if schemePattern.MatchString(line) && !isWebURL(line) {
			return 0, newUnavailableError(ReasonBlockedAddress, "a playlist segment is not http or https")
		}
	}
	switch {
	case duration == 0:
		return 0, newUnavailableError(ReasonNoMedia, "the playlist has no segments")
	case !strings.Contains(playlist, "#EXT-X-ENDLIST") && !strings.Contains(playlist, "#EXT-X-PLAYLIST-TYPE:VOD"):
		return 0, newUnavailableError(ReasonLiveStream, "the playlist has no end")
	default:
		return duration, nil
	}
}
