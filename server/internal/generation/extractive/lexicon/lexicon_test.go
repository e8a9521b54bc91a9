package lexicon

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/language"
)

func listTerms(code, text string) []string {
	var terms []string
	for _, token := range Get(code).Tokenize(text) {
		if token.Term != "" {
			terms = append(terms, token.Term)
		}
	}
	return terms
}

func TestEveryLanguageHasAConjunction(t *testing.T) {
	for _, code := range language.Codes {
		assert.NotEmpty(t, Get(code).Conjunction, code)
	}
}

func TestWordListsUseOnlyKnownNames(t *testing.T) {
	for _, code := range language.Codes {
		wordList, err := wordLists.ReadFile("words/" + code + ".txt")
		require.NoError(t, err)
		for line := range strings.Lines(string(wordList)) {
			name, _, _ := strings.Cut(line, ":")
			_, isClass := classesByName[name]
			assert.True(t, isClass || name == "synonyms" || name == "suffix" || name == "particle", "%s.txt: %q", code, name)
		}
	}
}

func TestSpellingsOfOneWordShareTheirTerms(t *testing.T) {
	for name, testCase := range map[string]struct{ code, first, second string }{
		"inflection":        {"en", "glaciers", "Glacier"},
		"accent":            {"en", "café", "cafe"},
		"decomposed accent": {"fr", "éruption", "e\u0301ruption"},
		"curly apostrophe":  {"en", "Earth’s", "earth's"},
		"elided article":    {"fr", "l'hiver", "hiver"},
		"Korean particle":   {"ko", "여왕벌은", "여왕벌을"},
		"no stemmer":        {"uk", "стільники", "стільниках"},
	} {
		t.Run(name, func(t *testing.T) {
			require.NotEmpty(t, listTerms(testCase.code, testCase.first))
			assert.Equal(t, listTerms(testCase.code, testCase.first), listTerms(testCase.code, testCase.second))
		})
	}
}

func TestStopWordsHaveNoTerm(t *testing.T) {
	assert.Equal(t, []string{"lava", "crater"}, listTerms("en", "It is the lava in that crater."))
}

func TestChineseIsIndexedAsBigramsBetweenFunctionWords(t *testing.T) {
	assert.Equal(t, []string{"火山", "玄武", "武岩"}, listTerms("zh", "火山的玄武岩"))
}

func TestThaiVowelsStayWithTheirConsonant(t *testing.T) {
	var texts []string
	for _, token := range Get("th").Tokenize("ไฟป่า") {
		texts = append(texts, token.Text)
	}

	assert.Equal(t, []string{"ไฟ", "ป่า"}, texts)
}

func TestInflectedCommonWordIsNotTopical(t *testing.T) {
	assert.False(t, Get("en").Tokenize("happened")[0].IsTopical())
}

func TestShorterWordWithTheStemOfACommonWordIsTopical(t *testing.T) {
	assert.True(t, Get("en").Tokenize("interest")[0].IsTopical(), "interesting is Common")
}

func TestExpressionClassifiesEachOfItsTokens(t *testing.T) {
	for _, token := range Get("en").Tokenize("talk about") {
		assert.True(t, token.Is(Announcement), token.Text)
	}
}
