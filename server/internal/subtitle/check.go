package subtitle

import (
	"errors"
	"fmt"
	"slices"
	"strings"
	"unicode/utf8"

	"dogear/server/internal/language"
	"dogear/server/internal/transcript"
)

const (
	// The API's limits on a transcript.
	maxSegmentCount  = 30000
	maxSegmentLength = 5000

	// Intros, credits and interludes have no subtitles, but a partial track has a longer gap than this share of the media.
	maxGapShare = 1.0 / 3
	// A track of only signs or foreign phrases is on screen for less than this share of the media.
	minCueShare = 0.1
	// A track that runs past the media by more than this share and overrunToleranceMs belongs to another cut.
	maxOverrunShare    = 0.1
	overrunToleranceMs = 5000

	passageCount     = 15
	minPassageLength = 200
)

// Reasons that subtitles cannot replace speech recognition.
var (
	ErrCoverage = errors.New("subtitles do not cover the media")
	ErrLanguage = errors.New("subtitles are not in the spoken language")
	ErrTooLarge = errors.New("subtitles exceed the transcript limits")
)

// BuildTranscript parses content and checks that it can replace speech recognition of durationSec of media.
// With an empty spokenLanguage, the language of the text is taken.
func BuildTranscript(content []byte, spokenLanguage string, durationSec int) (transcript.Transcript, error) {
	segments, err := Parse(content)
	if err != nil {
		return transcript.Transcript{}, err
	}
	isTooLong := func(segment transcript.Segment) bool { return utf8.RuneCountInString(segment.Text) > maxSegmentLength }
	if len(segments) > maxSegmentCount || slices.ContainsFunc(segments, isTooLong) {
		return transcript.Transcript{}, ErrTooLarge
	}
	segments, err = fitToDuration(segments, durationSec*1000)
	if err != nil {
		return transcript.Transcript{}, err
	}
	if transcript.CountCharacters(segments) > transcript.GetCharacterLimit(durationSec) {
		return transcript.Transcript{}, ErrTooLarge
	}
	code, err := confirmLanguage(segments, spokenLanguage)
	if err != nil {
		return transcript.Transcript{}, err
	}
	return transcript.Transcript{Language: code, Segments: segments}, nil
}

// fitToDuration cuts segments at durationMs and checks their coverage.
func fitToDuration(segments []transcript.Segment, durationMs int) ([]transcript.Segment, error) {
	overrunMs := segments[len(segments)-1].StartMs - durationMs
	if float64(overrunMs) > max(maxOverrunShare*float64(durationMs), overrunToleranceMs) {
		return nil, fmt.Errorf("%w: the last cue starts %d ms after the end", ErrCoverage, overrunMs)
	}
	var fitted []transcript.Segment
	var cueMs, longestGapMs, previousEndMs int
	for _, segment := range segments {
		if segment.StartMs >= durationMs {
			break
		}
		segment.EndMs = min(segment.EndMs, durationMs)
		fitted = append(fitted, segment)
		cueMs += segment.EndMs - segment.StartMs
		longestGapMs = max(longestGapMs, segment.StartMs-previousEndMs)
		previousEndMs = segment.EndMs
	}
	longestGapMs = max(longestGapMs, durationMs-previousEndMs)
	if float64(longestGapMs) > maxGapShare*float64(durationMs) || float64(cueMs) <= minCueShare*float64(durationMs) {
		return nil, fmt.Errorf("%w: %d ms of cues and a gap of %d ms in %d ms", ErrCoverage, cueMs, longestGapMs, durationMs)
	}
	return fitted, nil
}

// confirmLanguage rejects text whose label is wrong. A language that Detect does not know is taken on trust.
func confirmLanguage(segments []transcript.Segment, spokenLanguage string) (string, error) {
	detected, isReliable := detectLanguage(segments)
	switch {
	case spokenLanguage == "" && isReliable:
		return detected, nil
	case spokenLanguage == "":
		return "", fmt.Errorf("%w: the track has no language label and detection is unreliable", ErrLanguage)
	case isReliable && slices.Contains(language.Codes, spokenLanguage) && !language.IsSameGroup(detected, spokenLanguage):
		return "", fmt.Errorf("%w: detected %q, expected %q", ErrLanguage, detected, spokenLanguage)
	default:
		return spokenLanguage, nil
	}
}

// detectLanguage takes a vote of passages from the whole track. Detect's own confidence is low for most long texts.
func detectLanguage(segments []transcript.Segment) (code string, isReliable bool) {
	passages := []string{""}
	for _, segment := range segments {
		if len(passages[len(passages)-1]) >= minPassageLength {
			passages = append(passages, "")
		}
		passages[len(passages)-1] += segment.Text + " "
	}
	if len(passages) < 3 {
		return language.Detect(strings.Join(passages, ""))
	}
	voteCounts, totalCount := map[string]int{}, 0
	for index := 0; index < len(passages); index += len(passages)/passageCount + 1 {
		vote, _ := language.Detect(passages[index])
		voteCounts[vote]++
		totalCount++
		if voteCounts[vote] > voteCounts[code] {
			code = vote
		}
	}
	return code, code != "" && 3*voteCounts[code] >= 2*totalCount
}
