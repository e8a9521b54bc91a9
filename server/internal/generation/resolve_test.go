package generation_test

import (
	"context"
	"errors"
	"flag"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dogear/server/internal/generation"
	"dogear/server/internal/generation/extractive"
	"dogear/server/internal/generation/llm"
	"dogear/server/internal/generation/llm/llmtest"
	"dogear/server/internal/transcript"
)

func TestCitationOutsideTranscriptIsRejected(t *testing.T) {
	for _, segmentIndex := range []int{-1, 1} {
		_, err := generation.ResolveAnswer(czechSource, generation.Answer{SegmentIndexes: []int{segmentIndex}})

		assert.ErrorIs(t, err, generation.ErrOutputInvalid)
	}
}

func TestRepeatedCitationAppearsOnce(t *testing.T) {
	answer, err := generation.ResolveAnswer(czechSource, generation.Answer{SegmentIndexes: []int{0, 0}})

	require.NoError(t, err)
	assert.Equal(t, []int{400}, answer.CitationsMs)
}

func TestShuffledAnswerTakesEveryPosition(t *testing.T) {
	question := generation.Question{Answer: "right", Distractors: [3]string{"a", "b", "c"}}

	questions, err := generation.ResolveQuiz(czechSource, slices.Repeat([]generation.Question{question}, 400), 1)

	require.NoError(t, err)
	var countByPosition [4]int
	for _, shuffled := range questions {
		require.ElementsMatch(t, []string{"right", "a", "b", "c"}, shuffled.Options)
		require.Equal(t, "right", shuffled.Options[shuffled.CorrectIndex])
		countByPosition[shuffled.CorrectIndex]++
	}
	assert.InDeltaSlice(t, []int{100, 100, 100, 100}, countByPosition[:], 30)
}

var vocabulary = strings.Fields(`the a is of and because um so coral algae reef ocean temperature sunlight bleaching
	polyp nutrient current survey scientist Australia Fiji 1998 2016 30 percent degrees provides expels measured
	recovers 珊瑚 ปะการัง , . . ? !`)

func drawSource(t *rapid.T) generation.Source {
	source := generation.Source{ItemID: "item-1", Version: 1}
	source.Language = "en"
	startMs := 0
	for range rapid.IntRange(1, 60).Draw(t, "segmentCount") {
		startMs += rapid.IntRange(0, 60_000).Draw(t, "gapMs")
		words := rapid.SliceOfN(rapid.SampledFrom(vocabulary), 1, 20).Draw(t, "words")
		source.Segments = append(source.Segments, transcript.Segment{
			StartMs: startMs, EndMs: startMs + rapid.IntRange(0, 9000).Draw(t, "lengthMs"), Text: strings.Join(words, " "),
		})
	}
	return source
}

// listReturnedTimes returns every time in a summary, a quiz and a chat answer for source.
func listReturnedTimes(t *rapid.T, service *generation.Service, source generation.Source) []int {
	summary, err := service.Summarize(t.Context(), source, "en", false)
	if !errors.Is(err, generation.ErrTranscriptTooShort) {
		require.NoError(t, err)
		require.NotEmpty(t, summary.Content.KeyPoints)
	}
	quiz, err := service.CreateQuiz(t.Context(), source, "en", 5)
	if !errors.Is(err, generation.ErrTranscriptTooShort) {
		require.NoError(t, err)
	}
	answer, err := service.AnswerQuestion(t.Context(), generation.ChatRequest{Source: source, Message: "What is coral bleaching?"})
	require.NoError(t, err)

	times := answer.Content.CitationsMs
	for _, keyPoint := range summary.Content.KeyPoints {
		times = append(times, keyPoint.StartMs)
	}
	for _, chapter := range summary.Content.Chapters {
		times = append(times, chapter.StartMs)
	}
	for _, question := range quiz.Content {
		times = append(times, question.SourceStartMs)
	}
	return times
}

func TestEveryReturnedTimeIsStartOfSegment(t *testing.T) {
	require.NoError(t, flag.Set("rapid.seed", "1"))
	server := llmtest.StartServer(t, nil)

	rapid.Check(t, func(t *rapid.T) {
		source := drawSource(t)
		parts, extractiveEngine := &generation.MemoryPartStore{}, extractive.NewEngine()
		var backend generation.Backend = &fakeEngine{fail: func(context.Context) error { return generation.ErrEngineUnavailable }}
		if rapid.Bool().Draw(t, "isLLMAvailable") {
			llmEngine, err := llm.NewEngine(server.GetConfig(), extractiveEngine, parts)
			require.NoError(t, err)
			backend = llmEngine
		}

		times := listReturnedTimes(t, generation.NewService(backend, extractiveEngine, parts, discardLogger), source)

		var startTimes []int
		for _, segment := range source.Segments {
			startTimes = append(startTimes, segment.StartMs)
		}
		assert.Subset(t, startTimes, times)
	})
}
