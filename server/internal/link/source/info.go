package source

import (
	"maps"
	"slices"
	"strings"
	"unicode"

	"dogear/server/internal/subtitle"
)

const (
	maxTitleLength    = 300
	maxPageTextLength = 2000
)

// info is the part of yt-dlp's JSON that an import uses. URL, Protocol, the codecs and Language
// describe the selected format.
type info struct {
	Type    string  `json:"_type"`
	Entries []*info `json:"entries"`

	ExtractorKey      string                      `json:"extractor_key"`
	WebpageURL        string                      `json:"webpage_url"`
	IsDirect          bool                        `json:"direct"`
	Title             string                      `json:"title"`
	Description       string                      `json:"description"`
	Thumbnail         string                      `json:"thumbnail"`
	Duration          float64                     `json:"duration"`
	IsLive            bool                        `json:"is_live"`
	LiveStatus        string                      `json:"live_status"`
	Subtitles         map[string][]subtitleFormat `json:"subtitles"`
	AutomaticCaptions map[string][]subtitleFormat `json:"automatic_captions"`

	URL        string            `json:"url"`
	Protocol   string            `json:"protocol"`
	AudioCodec string            `json:"acodec"`
	VideoCodec string            `json:"vcodec"`
	Language   string            `json:"language"`
	Headers    map[string]string `json:"http_headers"`
}

type subtitleFormat struct {
	Extension string `json:"ext"`
	URL       string `json:"url"`
	Data      string `json:"data"`
	Protocol  string `json:"protocol"`
}

func (i info) isPlaylist() bool {
	return i.Type == "playlist" || i.Type == "multi_video"
}

func (i info) isHLS() bool {
	return strings.HasPrefix(i.Protocol, "m3u8")
}

// isSingleFile is false for the segmented formats, HLS and DASH.
func (i info) isSingleFile() bool {
	return i.Protocol == "http" || i.Protocol == "https"
}

// getFirstEntry returns i itself, or the first recording of a feed, playlist or channel.
func (i info) getFirstEntry() (info, error) {
	for i.isPlaylist() {
		if len(i.Entries) == 0 || i.Entries[0] == nil {
			return info{}, newUnavailableError(ReasonNoMedia, "the feed or playlist is empty")
		}
		i = *i.Entries[0]
	}
	switch {
	case i.IsLive || i.LiveStatus == "is_live" || i.LiveStatus == "is_upcoming":
		return info{}, newUnavailableError(ReasonLiveStream, "the stream has not ended")
	case i.AudioCodec == "none":
		return info{}, newUnavailableError(ReasonNoAudio, "no format has audio")
	case !isWebURL(i.URL):
		return info{}, newUnavailableError(ReasonBlockedAddress, "the media URL is not http or https")
	default:
		return i, nil
	}
}

func (i info) getTitle() string {
	if i.ExtractorKey == "HTML5MediaEmbed" {
		// This extractor appends the player's index to the page title.
		return strings.TrimSuffix(i.Title, " (1)")
	}
	return i.Title
}

// getTracks lists the publisher's tracks and the site's recognized ones, without machine translations.
func (i info) getTracks() []subtitle.Track {
	automaticCaptions := maps.Clone(i.AutomaticCaptions)
	isOriginal := func(label string) bool { return strings.HasSuffix(label, "-orig") }
	if slices.ContainsFunc(slices.Collect(maps.Keys(automaticCaptions)), isOriginal) {
		maps.DeleteFunc(automaticCaptions, func(label string, _ []subtitleFormat) bool { return !isOriginal(label) })
	}
	return slices.Concat(listTracks(i.Subtitles, false), listTracks(automaticCaptions, true))
}

func listTracks(formatsByLabel map[string][]subtitleFormat, isAutomatic bool) []subtitle.Track {
	var tracks []subtitle.Track
	for _, label := range slices.Sorted(maps.Keys(formatsByLabel)) {
		for _, format := range formatsByLabel[label] {
			if format.isUsable() {
				tracks = append(tracks, subtitle.Track{
					Language: subtitle.ParseLanguage(label), IsAutomatic: isAutomatic, URL: format.URL, Content: format.Data,
				})
			}
		}
	}
	return tracks
}

// unsupportedSubtitleExtensions lists what to exclude, because yt-dlp guesses the extension of a page's track from its URL.
var unsupportedSubtitleExtensions = []string{"json", "json3", "srv1", "srv2", "srv3", "ttml", "dfxp", "xml", "ass", "ssa", "scc"}

func (s subtitleFormat) isUsable() bool {
	isMachineTranslation := strings.Contains(s.URL, "tlang=")
	isSingleFile := s.Data != "" || isWebURL(s.URL) && !strings.HasPrefix(s.Protocol, "m3u8")
	return !isMachineTranslation && isSingleFile && !slices.Contains(unsupportedSubtitleExtensions, s.Extension)
}

// cleanText returns at most maxLength characters of text on one line.
func cleanText(text string, maxLength int) string {
	words := strings.FieldsFunc(text, func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character)
	})
	characters := []rune(strings.Join(words, " "))
	return string(characters[:min(len(characters), maxLength)])
}
