package extractive

import (
	"errors"
	"flag"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dogear/server/internal/generation"
	"dogear/server/internal/language"
	"dogear/server/internal/transcript"
)

// checkProperty runs property with a fixed seed.
func checkProperty(t *testing.T, property func(*rapid.T)) {
	t.Helper()
	require.NoError(t, flag.Set("rapid.seed", "1"))
	rapid.Check(t, property)
}

// newTextGenerator mixes real sentences with fillers, punctuation, other scripts and arbitrary strings.
func newTextGenerator(t *testing.T) *rapid.Generator[string] {
	pieces := strings.Fields("um so the it 1998 2,300 two - -- ... . , ? [Music] l' you_know, called is 火山 の ผึ้ง เ 벌은 \u0301 😀")
	piece := rapid.OneOf(rapid.SampledFrom(readLectureLines(t)), rapid.SampledFrom(pieces), rapid.StringN(0, 6, -1))
	return rapid.Custom(func(t *rapid.T) string {
		return strings.Join(rapid.SliceOfN(piece, 0, 5).Draw(t, "pieces"), rapid.SampledFrom([]string{" ", ""}).Draw(t, "separator"))
	})
}

func drawSource(t *rapid.T, texts *rapid.Generator[string]) generation.Source {
	source := newSource(rapid.OneOf(rapid.Just("en"), rapid.SampledFrom(append([]string{"cs"}, language.Codes...))).Draw(t, "language"))
	startMs := 0
	for _, text := range rapid.SliceOfN(texts, 0, 40).Draw(t, "texts") {
		startMs += rapid.IntRange(0, 9000).Draw(t, "intervalMs")
		endMs := startMs + rapid.IntRange(0, 6000).Draw(t, "durationMs")
		source.Segments = append(source.Segments, transcript.Segment{StartMs: startMs, EndMs: endMs, Text: text})
	}
	return source
}

func assertSegmentStart(t *rapid.T, source generation.Source, timeMs int) {
	assert.True(t, slices.ContainsFunc(source.Segments, func(segment transcript.Segment) bool { return segment.StartMs == timeMs }))
}

func TestEverySummaryTimeIsASegmentStart(t *testing.T) {
	texts := newTextGenerator(t)
	checkProperty(t, func(t *rapid.T) {
		source := drawSource(t, texts)
		request := generation.SummaryRequest{Source: source, Language: source.Language, Variant: rapid.IntRange(0, 8).Draw(t, "variant")}

		summary, err := NewEngine().Summarize(t.Context(), request)
		if errors.Is(err, generation.ErrTranscriptTooShort) {
			return
		}

		timed, err := generation.ResolveSummary(source, summary)
		require.NoError(t, err)
		assert.NotEmpty(t, timed.Overview)
		assert.NotEmpty(t, timed.KeyPoints)
		assert.LessOrEqual(t, len(timed.KeyPoints), maximumKeyPointCount)
		for _, keyPoint := range timed.KeyPoints {
			assertSegmentStart(t, source, keyPoint.StartMs)
		}
		for _, chapter := range timed.Chapters {
			assertSegmentStart(t, source, chapter.StartMs)
		}
	})
}

func TestEveryQuizTimeIsASegmentStartAndOptionsAreDistinct(t *testing.T) {
	texts := newTextGenerator(t)
	checkProperty(t, func(t *rapid.T) {
		source := drawSource(t, texts)
		request := generation.QuizRequest{Source: source, Language: source.Language, QuestionCount: 3, Seed: rapid.Uint64().Draw(t, "seed")}

		questions, err := NewEngine().CreateQuiz(t.Context(), request)
		if errors.Is(err, generation.ErrTranscriptTooShort) {
			return
		}

		timed, err := generation.ResolveQuiz(source, questions, request.Seed)
		require.NoError(t, err)
		assert.Len(t, timed, request.QuestionCount)
		for _, question := range timed {
			assertSegmentStart(t, source, question.SourceStartMs)
			assert.Len(t, slices.Compact(slices.Sorted(slices.Values(question.Options))), 4)
		}
	})
}

func TestEveryCitationIsASegmentStart(t *testing.T) {
	texts := newTextGenerator(t)
	checkProperty(t, func(t *rapid.T) {
		source := drawSource(t, texts)
		history := []generation.ChatTurn{{IsUser: true, Text: texts.Draw(t, "earlierMessage")}, {Text: texts.Draw(t, "earlierAnswer")}}

		answer, err := NewEngine().AnswerQuestion(t.Context(), generation.ChatRequest{Source: source, Message: texts.Draw(t, "message"), History: history})
		if errors.Is(err, generation.ErrQuestionLanguageMismatch) {
			return
		}

		timed, err := generation.ResolveAnswer(source, answer)
		require.NoError(t, err)
		assert.Equal(t, timed.IsCovered, len(timed.CitationsMs) > 0)
		assert.LessOrEqual(t, len(timed.CitationsMs), maximumCitationCount)
		for _, citationMs := range timed.CitationsMs {
			assertSegmentStart(t, source, citationMs)
		}
	})
}

func TestEveryPassageIsARangeOfSegments(t *testing.T) {
	texts := newTextGenerator(t)
	checkProperty(t, func(t *rapid.T) {
		source := drawSource(t, texts)

		for _, passage := range NewEngine().FindPassages(source, texts.Draw(t, "query"), 5) {
			assert.True(t, 0 <= passage.StartIndex && passage.StartIndex < passage.EndIndex && passage.EndIndex <= len(source.Segments))
		}
	})
}
