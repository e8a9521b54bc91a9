package extractive

import (
	"strconv"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"

	"dogear/server/internal/generation"
)

func TestSourceIsAnalyzedOnce(t *testing.T) {
	engine := NewEngine()

	assert.Same(t, engine.getDocument(newLecture(t)), engine.getDocument(newLecture(t)))
}

func TestReusedItemIDDoesNotReturnTheEarlierTranscript(t *testing.T) {
	engine := NewEngine()
	engine.getDocument(newSource("en", "The vault code is secret."))

	summary, err := engine.Summarize(t.Context(), generation.SummaryRequest{Source: newSource("en", "Lava cools into basalt."), Language: "en"})

	assert.NoError(t, err)
	assert.Equal(t, "Lava cools into basalt.", summary.Overview)
}

func TestCacheIsBounded(t *testing.T) {
	engine := NewEngine()
	source := newSource("en", "Lava cools into basalt.")

	for index := range 2 * cachedDocumentCount {
		source.ItemID = strconv.Itoa(index)
		engine.getDocument(source)
	}

	assert.Equal(t, cachedDocumentCount, engine.documents.Len())
}

func TestCachedTranscriptExpires(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		engine := NewEngine()
		engine.getDocument(newLecture(t))

		time.Sleep(cacheTTL) // The clock of synctest advances at once.
		synctest.Wait()

		assert.Zero(t, engine.documents.Len())
	})
}

func TestConcurrentRequestsGiveTheSameResults(t *testing.T) {
	engine, source := NewEngine(), newLecture(t)
	expectedSummary := summarizeSource(t, source, 1)
	expectedAnswer := askQuestions(t, source, "What is a fjord?")
	expectedQuiz, _ := requestQuiz(t, source, 10, 0)

	var requests sync.WaitGroup
	for range 8 {
		requests.Go(func() {
			summary, _ := engine.Summarize(t.Context(), generation.SummaryRequest{Source: source, Language: "en", Variant: 1})
			answer, _ := engine.AnswerQuestion(t.Context(), generation.ChatRequest{Source: source, Message: "What is a fjord?"})
			quiz, _ := engine.CreateQuiz(t.Context(), generation.QuizRequest{Source: source, Language: "en", QuestionCount: 10})
			assert.Equal(t, expectedSummary, summary)
			assert.Equal(t, expectedAnswer, answer)
			assert.Equal(t, expectedQuiz, quiz)
		})
	}
	requests.Wait()
}
