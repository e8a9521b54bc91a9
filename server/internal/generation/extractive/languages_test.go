package extractive

import (
	"encoding/json"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/generation"
	"dogear/server/internal/language"
)

// languageSample is a model-written text on bees. Its second sentence answers CoveredQuestion.
type languageSample struct {
	Sentences        []string
	CoveredQuestion  string
	AbsentQuestion   string
	OverviewQuestion string
}

// runForEachLanguage runs test for the 26 languages, and for Czech as a language without a word list.
func runForEachLanguage(t *testing.T, test func(t *testing.T, source generation.Source, sample languageSample)) {
	t.Helper()
	content, err := os.ReadFile("testdata/languages.json")
	require.NoError(t, err)
	var samples map[string]languageSample
	require.NoError(t, json.Unmarshal(content, &samples))
	for _, code := range append([]string{"cs"}, language.Codes...) {
		t.Run(code, func(t *testing.T) { test(t, newSource(code, samples[code].Sentences...), samples[code]) })
	}
}

func TestKeyPointsAreWholeSentencesInEachLanguage(t *testing.T) {
	runForEachLanguage(t, func(t *testing.T, source generation.Source, sample languageSample) {
		texts := listKeyPointTexts(summarizeSource(t, source, 0))

		assert.GreaterOrEqual(t, len(texts), minimumKeyPointCount)
		assert.Subset(t, sample.Sentences, texts)
	})
}

func TestQuizBlanksPartOfASentenceInEachLanguage(t *testing.T) {
	runForEachLanguage(t, func(t *testing.T, source generation.Source, sample languageSample) {
		questions, err := requestQuiz(t, source, 5, 0)

		require.NoError(t, err)
		for _, question := range questions {
			restored := strings.Replace(question.Prompt, blankText, question.Answer, 1)
			assert.Equal(t, strings.ToLower(sample.Sentences[question.SegmentIndex]), strings.ToLower(restored))
		}
	})
}

func TestQuestionIsAnsweredInEachLanguage(t *testing.T) {
	runForEachLanguage(t, func(t *testing.T, source generation.Source, sample languageSample) {
		assert.Contains(t, askQuestions(t, source, sample.CoveredQuestion).Text, sample.Sentences[1])
	})
}

func TestAbsentTopicIsNotCoveredInEachLanguage(t *testing.T) {
	runForEachLanguage(t, func(t *testing.T, source generation.Source, sample languageSample) {
		assert.False(t, askQuestions(t, source, sample.AbsentQuestion).IsCovered)
	})
}

func TestOverviewQuestionIsAnsweredInEachLanguage(t *testing.T) {
	runForEachLanguage(t, func(t *testing.T, source generation.Source, sample languageSample) {
		// A language without a word list has no words that ask for an overview.
		isExpected := sample.OverviewQuestion != ""

		assert.Equal(t, isExpected, askQuestions(t, source, sample.OverviewQuestion).IsCovered)
	})
}
