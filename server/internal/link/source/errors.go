package source

import (
	"errors"
	"fmt"
	"regexp"

	"dogear/server/internal/netguard"
)

// Reason is the cause of an UnavailableError. Its values are the API's LinkFailureReason.
type Reason string

// The reasons that a link is unavailable.
const (
	ReasonInvalidURL     Reason = "invalid_url"
	ReasonBlockedAddress Reason = "blocked_address"
	ReasonUnreachable    Reason = "unreachable"
	ReasonNotFound       Reason = "not_found"
	ReasonPrivate        Reason = "private"
	ReasonSignInRequired Reason = "sign_in_required"
	ReasonLiveStream     Reason = "live_stream"
	ReasonNoMedia        Reason = "no_media"
	ReasonNoAudio        Reason = "no_audio"
	ReasonTooLarge       Reason = "too_large"
	ReasonTimeout        Reason = "timeout"
)

var (
	// ErrTooLong is returned for media longer than MaxDurationSec.
	ErrTooLong = fmt.Errorf("media is longer than %d seconds", MaxDurationSec)
	// ErrToolUnusable is returned when yt-dlp, ffmpeg or ffprobe is not on PATH, or yt-dlp is too old.
	ErrToolUnusable = errors.New("link import is disabled")
)

// UnavailableError is a failure of the link itself, as opposed to one of this server.
type UnavailableError struct {
	Reason Reason
	// Detail is technical text without URLs, which can hold credentials.
	Detail string
}

func (e *UnavailableError) Error() string {
	return fmt.Sprintf("link is unavailable (%s): %s", e.Reason, e.Detail)
}

var urlPattern = regexp.MustCompile(`(?i)\b[a-z]+://\S+`)

func newUnavailableError(reason Reason, detail string) error {
	return &UnavailableError{Reason: reason, Detail: urlPattern.ReplaceAllString(detail, "<url>")}
}

// convertGuardError turns an intervention of the guard into an UnavailableError, and returns any other error unchanged.
func convertGuardError(err error) error {
	switch {
	case errors.Is(err, netguard.ErrBlockedAddress):
		return newUnavailableError(ReasonBlockedAddress, netguard.ErrBlockedAddress.Error())
	case errors.Is(err, netguard.ErrByteLimit):
		return newUnavailableError(ReasonTooLarge, err.Error())
	case errors.Is(err, netguard.ErrTimeout):
		return newUnavailableError(ReasonTimeout, err.Error())
	default:
		return err
	}
}

// ytdlpErrorLine captures a message without its "[extractor] id: " prefix, since the ID comes from the URL.
var ytdlpErrorLine = regexp.MustCompile(`(?m)^ERROR: (?:\[[^\]]+\] (?:[^:\n]*: )?)?(.*)$`)

// signInPage matches the page without media to which a sign-in wall redirects.
var signInPage = regexp.MustCompile(`(?i)^Unsupported URL: [^?]*[/.](log|sign)[-_]?in\b`)

// failurePatterns are tried in order: YouTube's message for a private video also says "Sign in".
var failurePatterns = []struct {
	pattern *regexp.Regexp
	reason  Reason
}{
	{regexp.MustCompile(`(?i)URLs are (explicitly )?disabled|unsupported url scheme|unknown url type`), ReasonBlockedAddress},
	{regexp.MustCompile(`(?i)unsupported url|no (video|media|formats)|format is not available`), ReasonNoMedia},
	{regexp.MustCompile(`(?i)\bprivate\b|HTTP Error (403|451)|\bDRM\b|your (country|location)|geo.?restrict`), ReasonPrivate},
	{regexp.MustCompile(`(?i)\b(sign|log)(ged)?[ -]?in\b|HTTP Error 401|members|subscriber|registered users|password`), ReasonSignInRequired},
	{regexp.MustCompile(`(?i)live (event|stream)|livestream|premieres? (in|will)`), ReasonLiveStream},
	{regexp.MustCompile(`(?i)HTTP Error (404|410)|video (is )?unavailable|not found|removed|deleted|does not exist`), ReasonNotFound},
	{regexp.MustCompile(`(?i)timed out`), ReasonTimeout},
}

// classifyYtdlpFailure returns the UnavailableError for the standard error of a failed yt-dlp run.
func classifyYtdlpFailure(stderr string) error {
	message := "yt-dlp failed without an error message"
	if match := ytdlpErrorLine.FindStringSubmatch(stderr); match != nil {
		message = match[1]
	}
	if signInPage.MatchString(message) {
		return newUnavailableError(ReasonSignInRequired, message)
	}
	withoutURLs := urlPattern.ReplaceAllString(message, "")
	for _, failure := range failurePatterns {
		if failure.pattern.MatchString(withoutURLs) {
			return newUnavailableError(failure.reason, message)
		}
	}
	return newUnavailableError(ReasonUnreachable, message)
}
