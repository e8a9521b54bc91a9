package extractive

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/generation"
)

// listQuestions returns the questions of several 15-question quizzes on the lecture.
func listQuestions(t *testing.T) []generation.Question {
	t.Helper()
	var questions []generation.Question
	for seed := range uint64(5) {
		quiz, err := requestQuiz(t, newLecture(t), 15, seed)
		require.NoError(t, err)
		require.Len(t, quiz, 15)
		questions = append(questions, quiz...)
	}
	return questions
}

func TestAnswerRestoresTheCitedSentence(t *testing.T) {
	source := newLecture(t)

	for _, question := range listQuestions(t) {
		assert.Equal(t, source.Segments[question.SegmentIndex].Text, strings.Replace(question.Prompt, blankText, question.Answer, 1))
	}
}

func TestNoOptionAppearsInThePrompt(t *testing.T) {
	for _, question := range listQuestions(t) {
		for _, option := range append(question.Distractors[:], question.Answer) {
			assert.NotRegexp(t, `(?i)\b`+option+`\b`, question.Prompt)
		}
	}
}

func TestEachQuestionComesFromAnotherSentence(t *testing.T) {
	questions, err := requestQuiz(t, newLecture(t), 15, 0)

	require.NoError(t, err)
	for index := 1; index < len(questions); index++ {
		assert.Greater(t, questions[index].SegmentIndex, questions[index-1].SegmentIndex)
	}
}

func TestDistractorsHaveTheKindOfTheAnswer(t *testing.T) {
	for name, testCase := range map[string]struct{ answer, expectedPattern string }{
		"year":       {"1883", `^18\d\d$`},
		"percentage": {"70", `^\d0$`},
		"quantity":   {"250", `^\d50$`},
		"name":       {"Norway", `^(Krakatoa|Pinatubo|Etna|Europe|Sahara)$`},
	} {
		t.Run(name, func(t *testing.T) {
			document := newDocument(newLecture(t).Transcript)
			builder := newQuizBuilder(document, 0)
			for _, blank := range document.listBlanks() {
				if joinTokens(document.sentences[blank.sentenceIndex].tokens[blank.start:blank.end]) == testCase.answer {
					require.True(t, builder.addQuestion(blank))
				}
			}

			require.Len(t, builder.questions, 1)
			for _, distractor := range builder.questions[0].Distractors {
				assert.Regexp(t, testCase.expectedPattern, distractor)
			}
		})
	}
}

func TestArticleDoesNotRevealTheAnswer(t *testing.T) {
	checkedCount := 0
	for _, question := range listQuestions(t) {
		if strings.HasPrefix(question.Prompt, "A "+blankText) {
			checkedCount++
			for _, distractor := range question.Distractors {
				assert.Regexp(t, `(?i)^[^aeiou]`, distractor, question.Prompt)
			}
		}
	}
	assert.Positive(t, checkedCount)
}

func TestSeedDeterminesTheQuiz(t *testing.T) {
	first, err := requestQuiz(t, newLecture(t), 5, 1)
	require.NoError(t, err)
	repeated, err := requestQuiz(t, newLecture(t), 5, 1)
	require.NoError(t, err)
	other, err := requestQuiz(t, newLecture(t), 5, 2)
	require.NoError(t, err)

	assert.Equal(t, first, repeated)
	assert.NotEqual(t, first, other)
}

func TestOneSentenceIsTooShortForAQuiz(t *testing.T) {
	_, err := requestQuiz(t, newSource("en", "A glacier is a mass of ice that flows slowly under its own weight."), 5, 0)

	assert.ErrorIs(t, err, generation.ErrTranscriptTooShort)
}

func TestQuizInAnotherLanguageIsRefused(t *testing.T) {
	_, err := NewEngine().CreateQuiz(t.Context(), generation.QuizRequest{Source: newLecture(t), Language: "de", QuestionCount: 5})

	assert.ErrorIs(t, err, generation.ErrTranslationUnavailable)
}
