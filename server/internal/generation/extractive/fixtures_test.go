package extractive

import (
	"fmt"
	"math/rand/v2"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"dogear/server/internal/generation"
	"dogear/server/internal/transcript"
)

const (
	segmentIntervalMs = 5000
	segmentPauseMs    = 400
)

func newSource(languageCode string, texts ...string) generation.Source {
	source := generation.Source{ItemID: "item", Version: 1, Transcript: transcript.Transcript{Language: languageCode}}
	for index, text := range texts {
		startMs := index * segmentIntervalMs
		source.Segments = append(source.Segments, transcript.Segment{StartMs: startMs, EndMs: startMs + segmentIntervalMs - segmentPauseMs, Text: text})
	}
	return source
}

// readLectureLines returns the sentences of a lecture on volcanoes, glaciers and deserts.
func readLectureLines(t testing.TB) []string {
	t.Helper()
	content, err := os.ReadFile("testdata/lecture.txt")
	require.NoError(t, err)
	return strings.Split(strings.TrimSpace(string(content)), "\n")
}

func newLecture(t testing.TB) generation.Source {
	t.Helper()
	source := newSource("en", readLectureLines(t)...)
	source.Title = "How landscapes form"
	return source
}

// newLongLecture repeats the lecture's sentences at 150 words a minute. It replaces long words with invented ones that
// change every five minutes, so that the vocabulary grows as it does in a real recording.
func newLongLecture(t testing.TB, minuteCount int) generation.Source {
	t.Helper()
	const wordsPerMinute, wordsPerTopic, termsPerTopic = 150, 750, 60
	lines := readLectureLines(t)
	random := rand.New(rand.NewPCG(1, 2))
	source := newSource("en")
	for wordCount := 0; wordCount < minuteCount*wordsPerMinute; {
		words := strings.Fields(lines[random.IntN(len(lines))])
		for index, word := range words[:len(words)-1] {
			if len(word) > 6 && index > 0 {
				words[index] = fmt.Sprintf("topic%dterm%dx", wordCount/wordsPerTopic, random.IntN(1+random.IntN(termsPerTopic)))
			}
		}
		startMs := wordCount * 60_000 / wordsPerMinute
		wordCount += len(words)
		source.Segments = append(source.Segments, transcript.Segment{StartMs: startMs, EndMs: wordCount * 60_000 / wordsPerMinute, Text: strings.Join(words, " ")})
	}
	return source
}

func summarizeSource(t testing.TB, source generation.Source, variant int) generation.Summary {
	t.Helper()
	summary, err := NewEngine().Summarize(t.Context(), generation.SummaryRequest{Source: source, Language: source.Language, Variant: variant})
	require.NoError(t, err)
	return summary
}

func requestQuiz(t testing.TB, source generation.Source, count int, seed uint64) ([]generation.Question, error) {
	t.Helper()
	return NewEngine().CreateQuiz(t.Context(), generation.QuizRequest{Source: source, Language: source.Language, QuestionCount: count, Seed: seed})
}

// askQuestions sends messages in order, as one conversation, and returns the last answer.
func askQuestions(t testing.TB, source generation.Source, messages ...string) generation.Answer {
	t.Helper()
	var history []generation.ChatTurn
	var answer generation.Answer
	for _, message := range messages {
		var err error
		answer, err = NewEngine().AnswerQuestion(t.Context(), generation.ChatRequest{Source: source, Message: message, History: history})
		require.NoError(t, err)
		history = append(history, generation.ChatTurn{IsUser: true, Text: message}, generation.ChatTurn{Text: answer.Text})
	}
	return answer
}

func listKeyPointTexts(summary generation.Summary) []string {
	var texts []string
	for _, keyPoint := range summary.KeyPoints {
		texts = append(texts, keyPoint.Text)
	}
	return texts
}

func listSentenceTexts(source generation.Source) []string {
	document := newDocument(source.Transcript)
	var texts []string
	for index := range document.sentences {
		texts = append(texts, document.formatSentences(index))
	}
	return texts
}
