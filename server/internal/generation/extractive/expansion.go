package extractive

import (
	"slices"
	"unicode/utf8"

	"dogear/server/internal/generation/extractive/lexicon"
)

// minimumMisspelledLength keeps short words, which often differ in one letter, from matching each other.
const minimumMisspelledLength = 7

// findSynonymOccurrences returns the sorted indexes of the sentences that hold a synonym of text.
func (document *document) findSynonymOccurrences(text string) []int {
	var sentenceIndexes []int
	for _, synonym := range document.lexicon.ListSynonyms(text) {
		sentenceIndexes = append(sentenceIndexes, document.findTerm(synonym).sentenceIndexes...)
	}
	slices.Sort(sentenceIndexes)
	return sentenceIndexes
}

// correctSpelling replaces each topical term of tokens that the transcript lacks with the first one that differs from
// it by one edit. Users mistype words, and so does speech recognition.
func (document *document) correctSpelling(tokens []lexicon.Token) {
	for index, token := range tokens {
		_, isFound := document.termIDs[token.Term]
		if isFound || !token.IsTopical() || utf8.RuneCountInString(token.Term) < minimumMisspelledLength {
			continue
		}
		if termID := slices.IndexFunc(document.terms, func(term term) bool { return isWithinOneEdit(token.Term, term.text) }); termID >= 0 {
			tokens[index].Term = document.terms[termID].text
		}
	}
}

// isWithinOneEdit reports whether one insertion, deletion, substitution or transposition after the first character
// turns left into right.
func isWithinOneEdit(left, right string) bool {
	prefixLength := countSharedPrefixCharacters(left, right)
	if lengthDifference := len(left) - len(right); prefixLength == 0 || max(lengthDifference, -lengthDifference) > utf8.UTFMax {
		return false
	}
	left, right = string([]rune(left)[prefixLength:]), string([]rune(right)[prefixLength:])
	suffixLength := countSharedSuffixCharacters(left, right)
	leftRest, rightRest := []rune(left), []rune(right)
	leftRest, rightRest = leftRest[:len(leftRest)-suffixLength], rightRest[:len(rightRest)-suffixLength]
	isTransposition := len(leftRest) == 2 && slices.Equal(rightRest, []rune{leftRest[1], leftRest[0]})
	return isTransposition || max(len(leftRest), len(rightRest)) <= 1
}
