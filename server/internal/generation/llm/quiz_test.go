package llm_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/generation"
	"dogear/server/internal/generation/llm/llmtest"
)

func TestQuizTakesOneQuestionFromEachSection(t *testing.T) {
	engine, _ := startEngine(t, nil)

	questions, err := engine.CreateQuiz(t.Context(), generation.QuizRequest{
		Source: buildLecture(fourHourSegmentCount), Language: "de", QuestionCount: 15, Seed: 1,
	})

	require.NoError(t, err)
	require.Len(t, questions, 15)
	for index, question := range questions {
		assert.Equal(t, index, question.SegmentIndex*15/fourHourSegmentCount)
	}
}

func TestQuizSeedSelectsOtherExcerpts(t *testing.T) {
	engine, server := startEngine(t, nil)

	for seed := range uint64(2) {
		_, err := engine.CreateQuiz(t.Context(), generation.QuizRequest{
			Source: buildLecture(600), Language: "en", QuestionCount: 5, Seed: seed,
		})
		require.NoError(t, err)
	}

	requests := server.ListRequests()
	assert.NotEqual(t, listSentSegments(requests[0]), listSentSegments(requests[1]))
}

func TestQuizOnOneSentenceIsTooShort(t *testing.T) {
	engine, server := startEngine(t, nil)

	_, err := engine.CreateQuiz(t.Context(), generation.QuizRequest{
		Source: buildSource(englishSentence), Language: "en", QuestionCount: 5,
	})

	assert.ErrorIs(t, err, generation.ErrTranscriptTooShort)
	assert.Empty(t, server.ListRequests())
}

func TestQuizWithRepeatedOptionIsRejected(t *testing.T) {
	engine, _ := startEngine(t, func(request llmtest.Request) llmtest.Reply {
		replacer := strings.NewReplacer(`"answer":"1"`, `"answer":"Algae"`, `"distractors":["2"`, `"distractors":["algae."`)
		return llmtest.Reply{Content: replacer.Replace(request.BuildValidOutput())}
	})

	_, err := engine.CreateQuiz(t.Context(), generation.QuizRequest{Source: buildLecture(30), Language: "en", QuestionCount: 5})

	assert.ErrorContains(t, err, "four distinct options")
}
