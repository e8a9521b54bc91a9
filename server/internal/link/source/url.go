package source

import (
	"net/url"
	"regexp"
	"strings"

	"mvdan.cc/xurls/v2"
)

const (
	maxURLLength = 4096
	// titleFragment precedes a feed episode's title in its URL. The media file itself has no title, and a
	// fragment is never sent to its host.
	titleFragment = "#dogear-title="
	// ytdlpDataFragment is how yt-dlp's extractors pass options, such as request headers, to one another.
	ytdlpDataFragment = "#__youtubedl_smuggle"
)

var (
	// fullWidthPunctuation ends a URL in Chinese and Japanese text, which has no space after it.
	fullWidthPunctuation = regexp.MustCompile(`[，。、！？；「」【】]`)
	webURLPattern        = regexp.MustCompile(`(?i)^https?://`)
	// episodeURLPattern matches a result of attachTitle. A feed can name a URL with spaces or unbalanced brackets.
	episodeURLPattern = regexp.MustCompile(`^https?://.*` + titleFragment + `\S*$`)
	schemePattern     = regexp.MustCompile(`(?i)^[a-z][a-z0-9+-]*:\D`)
)

// FindURL returns the http(s) URL in pasted or shared text. A URL without a scheme gets https.
func FindURL(text string) (string, error) {
	text = strings.TrimSpace(text)
	if episodeURLPattern.MatchString(text) {
		return normalizeURL(text)
	}
	candidates := xurls.Relaxed().FindAllString(fullWidthPunctuation.ReplaceAllString(text, " "), -1)
	for _, candidate := range candidates {
		if webURLPattern.MatchString(candidate) {
			return normalizeURL(candidate)
		}
	}
	if len(candidates) == 0 || strings.HasPrefix(text, "-") {
		return "", newUnavailableError(ReasonInvalidURL, "url contains no http or https URL")
	}
	host, _, _ := strings.Cut(candidates[0], "/")
	if schemePattern.MatchString(candidates[0]) || strings.Contains(host, "@") {
		return "", newUnavailableError(ReasonInvalidURL, "url must have the scheme http or https")
	}
	return normalizeURL("https://" + candidates[0])
}

func normalizeURL(rawURL string) (string, error) {
	rawURL, _, _ = strings.Cut(rawURL, ytdlpDataFragment)
	parsed, err := url.Parse(rawURL)
	if err != nil || !isWebURL(rawURL) || parsed.Hostname() == "" {
		return "", newUnavailableError(ReasonInvalidURL, "url is malformed")
	}
	if strings.Contains(parsed.Fragment, ytdlpDataFragment[1:]) {
		parsed.Fragment = ""
	}
	return parsed.String(), nil
}

func isWebURL(rawURL string) bool {
	return webURLPattern.MatchString(rawURL)
}

// attachTitle returns a URL that still resolves to title after the feed has changed.
func attachTitle(mediaURL, title string) string {
	titledURL := strings.SplitN(mediaURL, "#", 2)[0] + titleFragment + url.QueryEscape(title)
	if len(titledURL) > maxURLLength {
		return mediaURL
	}
	return titledURL
}

// detachTitle reverses attachTitle. title is empty for any other URL.
func detachTitle(titledURL string) (mediaURL, title string) {
	mediaURL, escapedTitle, _ := strings.Cut(titledURL, titleFragment)
	title, _ = url.QueryUnescape(escapedTitle)
	return mediaURL, title
}
