package extractive

import (
	"slices"

	"dogear/server/internal/generation/extractive/lexicon"
	"dogear/server/internal/language"
)

// minimumForeignWordCount keeps one word that is also a foreign function word, such as "war", from deciding.
const minimumForeignWordCount = 2

// isInOtherLanguage reports whether message is not in the transcript's language. Trigram detection is unreliable on a
// few words, so the function words of each language are counted first.
func (document *document) isInOtherLanguage(message string, query query) bool {
	knownCount := 0
	for _, token := range query.tokens {
		if _, isInTranscript := document.termIDs[token.Term]; token.Is(lexicon.Stop|lexicon.Common|lexicon.Query|lexicon.Overview) || isInTranscript {
			knownCount++
		}
	}
	if document.lexicon.TopicsLabel != "" {
		hasMoreFunctionWords := func(code string) bool {
			count := countListedWords(lexicon.Get(code).Tokenize(message))
			return !language.IsSameGroup(code, document.language) && count >= minimumForeignWordCount && count > knownCount
		}
		if slices.ContainsFunc(language.Codes, hasMoreFunctionWords) {
			return true
		}
	}
	code, isReliable := language.Detect(message)
	return isReliable && !language.IsSameGroup(code, document.language) && 2*knownCount < len(query.tokens)-1
}

func countListedWords(tokens []lexicon.Token) int {
	count := 0
	for _, token := range tokens {
		if token.Is(lexicon.Stop | lexicon.Query | lexicon.Overview) {
			count++
		}
	}
	return count
}
