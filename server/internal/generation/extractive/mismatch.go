package extractive

import (
	"slices"

	"dogear/server/internal/generation/extractive/lexicon"
	"dogear/server/internal/language"
)

// minimumForeignWordCount keeps one word that is also a foreign function word, such as "war", from deciding.
// One question word is enough.
const minimumForeignWordCount = 2

// isInOtherLanguage reports whether message is not in the transcript's language. Trigram detection is unreliable on a
// few words, so the function words of each language are counted first.
func (document *document) isInOtherLanguage(message string, query query) bool {
	knownWordCount := countMatches(query.tokens, func(token lexicon.Token) bool {
		return isFunctionWord(token) || token.Is(lexicon.Common) || len(document.findTerm(token.Term).sentenceIndexes) > 0
	})
	isBetterMatch := func(code string) bool {
		tokens := lexicon.Get(code).Tokenize(message)
		count := countMatches(tokens, isFunctionWord)
		isEnough := count >= minimumForeignWordCount || containsClass(tokens, lexicon.Interrogative|lexicon.Reason|lexicon.Quantity)
		return !language.IsSameGroup(code, document.language) && isEnough && count > knownWordCount
	}
	if slices.Contains(language.Codes, document.language) && slices.ContainsFunc(language.Codes, isBetterMatch) {
		return true
	}
	code, isReliable := language.Detect(message)
	transcriptCode := document.language
	// Detect names the nearest of language.Codes, so a transcript in another language needs the same mapping.
	if !slices.Contains(language.Codes, transcriptCode) {
		transcriptCode, _ = language.Detect(document.formatSentences(document.selectOverview()...))
	}
	wordCount := countMatches(query.tokens, func(token lexicon.Token) bool { return !token.Is(lexicon.Punctuation) })
	return isReliable && !language.IsSameGroup(code, transcriptCode) && 2*knownWordCount < wordCount
}

func isFunctionWord(token lexicon.Token) bool {
	return token.Is(lexicon.Stop|framingClasses|lexicon.Reason) && !token.Is(lexicon.Punctuation)
}
