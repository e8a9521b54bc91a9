package extractive

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/generation"
)

func TestKeyPointsQuoteTheSegmentTheyCite(t *testing.T) {
	source := newLecture(t)

	summary := summarizeSource(t, source, 0)

	require.GreaterOrEqual(t, len(summary.KeyPoints), minimumKeyPointCount)
	for _, keyPoint := range summary.KeyPoints {
		assert.Equal(t, source.Segments[keyPoint.SegmentIndex].Text, keyPoint.Text)
	}
}

func TestKeyPointsExcludeSentencesThatNeedContext(t *testing.T) {
	texts := listKeyPointTexts(summarizeSource(t, newLecture(t), 0))

	assert.NotContains(t, texts, "They can be hidden by a thin bridge of snow.")
	assert.NotContains(t, texts, "It is really quite something to see.")
	assert.NotContains(t, texts, "Next, let's talk about the work of glaciers.")
}

func TestKeyPointsDoNotRepeatTheOverview(t *testing.T) {
	summary := summarizeSource(t, newLecture(t), 0)

	for _, text := range listKeyPointTexts(summary) {
		assert.NotContains(t, summary.Overview, text)
	}
}

func TestRepeatedSentenceIsOneKeyPoint(t *testing.T) {
	const text = "A glacier is a mass of ice that flows slowly under its own weight."

	summary := summarizeSource(t, newSource("en", slices.Repeat([]string{text}, 30)...), 0)

	assert.Equal(t, []string{text}, listKeyPointTexts(summary))
}

func TestKeyPointsCoverEveryHourOfFour(t *testing.T) {
	const hourMs = 3_600_000
	source := newLongLecture(t, 240)

	summary := summarizeSource(t, source, 0)

	var hours []int
	for _, keyPoint := range summary.KeyPoints {
		hours = append(hours, source.Segments[keyPoint.SegmentIndex].StartMs/hourMs)
	}
	assert.Equal(t, []int{0, 1, 2, 3}, slices.Compact(hours))
}

func TestOverviewStartsWithTheSpeakersIntroduction(t *testing.T) {
	summary := summarizeSource(t, newLecture(t), 0)

	assert.Regexp(t, `^Today we look at how volcanoes, glaciers and wind form landscapes\. `, summary.Overview)
}

func TestKeyPointFromALongTurnScoresHigher(t *testing.T) {
	const text = "Sticky magma traps the gas until the volcano explodes."
	turn := text + strings.Repeat(" Glaciers carve deep valleys into the bedrock.", 5)

	alone := newDocument(newSource("en", strings.SplitAfter(turn, ".")...).Transcript).scoreSentences()
	inTurn := newDocument(newSource("en", turn).Transcript).scoreSentences()

	assert.Greater(t, inTurn[0], alone[0])
}

func TestOverviewIsShort(t *testing.T) {
	summary := summarizeSource(t, newLecture(t), 0)

	assert.LessOrEqual(t, len(strings.Fields(summary.Overview)), maximumOverviewWordCount)
}

func TestRephrasedSentenceIsLessClear(t *testing.T) {
	const clearText = "The lava of a shield volcano spreads over the wide slopes below the crater."
	for _, text := range []string{
		"The lava of a shield volcano spreads over the, over a wide slope below the crater.",
		"The lava of a shield volcano spreads over wide slopes over wide hills below the crater.",
		"The lava lava of a shield volcano spreads over the wide slopes below the crater.",
		"Maybe the lava of my shield volcano spreads over the wide slopes below the crater.",
	} {
		t.Run(text, func(t *testing.T) {
			sentences := newDocument(newSource("en", clearText, text).Transcript).sentences

			assert.Less(t, sentences[1].clarity, sentences[0].clarity)
		})
	}
}

func TestEachRegenerationSelectsOtherKeyPoints(t *testing.T) {
	source := newLecture(t)

	for variant := range 2 * variantCycleLength {
		assert.NotEqual(t, summarizeSource(t, source, variant).KeyPoints, summarizeSource(t, source, variant+1).KeyPoints, "variant %d", variant)
	}
}

func TestOneSentenceIsItsOwnSummary(t *testing.T) {
	const text = "The meeting moves to Friday."

	summary := summarizeSource(t, newSource("en", text), 0)

	assert.Equal(t, text, summary.Overview)
	assert.Equal(t, []string{text}, listKeyPointTexts(summary))
}

func TestTranscriptOfOnlyFillersIsQuoted(t *testing.T) {
	summary := summarizeSource(t, newSource("en", "Okay."), 0)

	assert.Equal(t, "Okay.", summary.Overview)
	assert.Equal(t, []string{"Okay."}, listKeyPointTexts(summary))
}

func TestTranscriptWithoutSpeechIsTooShortToSummarize(t *testing.T) {
	_, err := NewEngine().Summarize(t.Context(), generation.SummaryRequest{Source: newSource("en", "[Music]"), Language: "en"})

	assert.ErrorIs(t, err, generation.ErrTranscriptTooShort)
}

func TestSummaryInAnotherLanguageIsRefused(t *testing.T) {
	_, err := NewEngine().Summarize(t.Context(), generation.SummaryRequest{Source: newLecture(t), Language: "de"})

	assert.ErrorIs(t, err, generation.ErrTranslationUnavailable)
}

func TestChaptersStartAtAnnouncedTopics(t *testing.T) {
	chapters := NewEngine().FindChapters(newLecture(t))

	require.Len(t, chapters, 3)
	assert.Equal(t, []generation.Chapter{
		{Title: "The work of glaciers", SegmentIndex: 15},
		{Title: "The shapes of the desert", SegmentIndex: 29},
	}, chapters[1:])
}

func TestChaptersFollowVocabularyWithoutAnnouncements(t *testing.T) {
	lines := readLectureLines(t)
	volcanoLines, glacierLines := lines[2:15], lines[16:29]

	chapters := NewEngine().FindChapters(newSource("en", slices.Concat(volcanoLines, glacierLines)...))

	require.Len(t, chapters, 2)
	assert.Equal(t, len(volcanoLines), chapters[1].SegmentIndex)
	assert.Regexp(t, `(?i)glacier`, chapters[1].Title)
}
