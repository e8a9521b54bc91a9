package subtitle

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/link/linktest"
)

func TestSubtitlesMayEndBeforeCredits(t *testing.T) {
	built, err := BuildTranscript([]byte(linktest.BuildSubtitles(linktest.EnglishText, 80)), "en", 100)

	require.NoError(t, err)
	assert.Len(t, built.Segments, 40)
}

func TestSegmentsAreCutAtDuration(t *testing.T) {
	built, err := BuildTranscript([]byte(linktest.BuildSubtitles(linktest.EnglishText, 104)), "en", 99)

	require.NoError(t, err)
	assert.Equal(t, 99000, built.Segments[len(built.Segments)-1].EndMs)
}

func TestTrackWithoutLabelGetsLanguageOfItsText(t *testing.T) {
	built, err := BuildTranscript([]byte(linktest.BuildSubtitles(linktest.GermanText, 100)), "", 100)

	require.NoError(t, err)
	assert.Equal(t, "de", built.Language)
}

func TestQuotationInAnotherLanguageIsAccepted(t *testing.T) {
	content := strings.Replace(linktest.BuildSubtitles(linktest.EnglishText, 100), linktest.EnglishText, linktest.GermanText, 10)

	built, err := BuildTranscript([]byte(content), "", 100)

	require.NoError(t, err)
	assert.Equal(t, "en", built.Language)
}

func TestLanguageUnknownToDetectorKeepsItsLabel(t *testing.T) {
	czechText := "Voda je každý rok teplejší, a proto korály postupně ztrácejí svou barvu."

	built, err := BuildTranscript([]byte(linktest.BuildSubtitles(czechText, 100)), "cs", 100)

	require.NoError(t, err)
	assert.Equal(t, "cs", built.Language)
}

func TestUnusableSubtitlesAreRejected(t *testing.T) {
	for name, testCase := range map[string]struct {
		content  string
		expected error
	}{
		"end at 20%":            {linktest.BuildSubtitles(linktest.EnglishText, 20), ErrCoverage},
		"gap in the middle":     {"WEBVTT\n\n00:00.000 --> 00:20.000\nHello\n\n01:20.000 --> 01:40.000\nGoodbye\n", ErrCoverage},
		"only a few signs":      {"WEBVTT\n\n00:25.000 --> 00:26.000\nParis\n\n00:50.000 --> 00:51.000\nExit\n\n01:15.000 --> 01:16.000\nLater\n", ErrCoverage},
		"of a longer cut":       {linktest.BuildSubtitles(linktest.EnglishText, 200), ErrCoverage},
		"another language":      {linktest.BuildSubtitles(linktest.GermanText, 100), ErrLanguage},
		"more text than speech": {linktest.BuildSubtitles(strings.Repeat(linktest.EnglishText, 10), 100), ErrTooLarge},
		"one very large cue":    {"WEBVTT\n\n00:00.000 --> 01:40.000\n" + strings.Repeat("word ", maxSegmentLength), ErrTooLarge},
	} {
		_, err := BuildTranscript([]byte(testCase.content), "en", 100)

		assert.ErrorIs(t, err, testCase.expected, name)
	}
}

func BenchmarkBuildTranscriptOfFourHours(b *testing.B) {
	content := []byte(linktest.BuildSubtitles(linktest.EnglishText, 14400))
	for b.Loop() {
		_, err := BuildTranscript(content, "en", 14400)
		require.NoError(b, err)
	}
}
