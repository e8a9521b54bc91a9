package extractive

import (
	"math"

	"dogear/server/internal/generation/extractive/lexicon"
)

// Each factor multiplies the clarity of a sentence that has the named property.
const (
	questionFactor   = 0.15
	incompleteFactor = 0.3
	fragmentFactor   = 0.6
)

// These factors apply once for each occurrence.
const (
	restartFactor  = 0.6
	additiveFactor = 0.7
	deicticFactor  = 0.72
	// namedReferentWeight counts "these algae" as less than a bare "these", since the noun says what is meant.
	namedReferentWeight = 0.4
)

// These factors apply once for each occurrence in densityWordCount words, so that they do not favour short sentences.
const (
	personalFactor    = 0.75
	participantFactor = 0.92
	disfluencyFactor  = 0.985
	densityWordCount  = 18
)

// A sentence reads best within these limits.
const (
	minimumClearWordCount = 11
	maximumClearWordCount = 36
	maximumCommaCount     = 3
)

// anaphorFactors is indexed by the number of topical words before the first anaphor.
var anaphorFactors = []float64{0.25, 0.7, 0.85}

// estimateClarity returns a value from 0 to 1 for how well the sentence reads to someone who did not watch.
func (sentence *sentence) estimateClarity() float64 {
	tokens := sentence.tokens
	shortness := sentence.wordCount / minimumClearWordCount
	density := min(1, densityWordCount/sentence.wordCount)
	clarity := sentence.boundaryConfidence * getAnaphorFactor(tokens) *
		min(1, shortness*shortness, maximumClearWordCount/sentence.wordCount) *
		math.Pow(restartFactor, countRestarts(tokens)) *
		math.Pow(additiveFactor, countExpressions(tokens, lexicon.Additive)) *
		math.Pow(deicticFactor, countUnresolvedDeictics(tokens)) *
		math.Pow(personalFactor, density*countExpressions(tokens, lexicon.Personal)) *
		math.Pow(participantFactor, density*countExpressions(tokens, lexicon.Participant)) *
		math.Pow(disfluencyFactor, density*float64(sentence.disfluencyCount))
	if sentence.isQuestion() {
		clarity *= questionFactor
	}
	if isIncomplete(tokens) {
		clarity *= incompleteFactor
	}
	if !isMainClause(tokens) {
		clarity *= fragmentFactor
	}
	return clarity
}

// getAnaphorFactor is lowest when a word refers back before the sentence has named anything that it could refer to.
func getAnaphorFactor(tokens []lexicon.Token) float64 {
	topicalCount := 0
	for _, token := range tokens {
		isConjunction := token.Is(lexicon.Subordinator) && topicalCount > 0
		switch {
		case topicalCount == len(anaphorFactors):
			return 1
		case token.Is(lexicon.Anaphor) && !isConjunction:
			return anaphorFactors[topicalCount]
		case token.IsTopical():
			topicalCount++
		}
	}
	return 1
}

func countUnresolvedDeictics(tokens []lexicon.Token) float64 {
	count := 0.0
	for index, token := range tokens {
		next := getToken(tokens, index+1)
		switch {
		case !token.Is(lexicon.Deictic) || next.Is(lexicon.Deictic):
			continue
		case token.Is(lexicon.Anaphor) && next.IsTopical():
			count += namedReferentWeight
		default:
			count++
		}
	}
	return count
}

// countRestarts counts the signs that the speaker abandoned a phrase or was interrupted.
func countRestarts(tokens []lexicon.Token) float64 {
	count := 0.0
	for index, token := range tokens {
		previous, next := getToken(tokens, index-1), getToken(tokens, index+1)
		isStrayLetter := len(token.Text) == 1 && !token.Is(lexicon.Stop|lexicon.Number|lexicon.Punctuation) &&
			(index == 0 || token.Is(lexicon.Common) && next.HasSpaceBefore)
		isArticleWithoutNoun := token.Class&^lexicon.Capitalized == lexicon.Determiner|lexicon.Stop &&
			next.Is(lexicon.Preverb|lexicon.Preposition|lexicon.Auxiliary) && !next.Is(lexicon.Unspaced)
		isInnerSentenceStart := token.Is(lexicon.Opener|lexicon.Anaphor|lexicon.Determiner|lexicon.Participant) &&
			isCapitalizedFunctionWord(token) && !previous.Is(lexicon.Punctuation|lexicon.Capitalized) && !next.Is(lexicon.Capitalized)
		isInnerFullStop := token.Text == "." && next.HasSpaceBefore && !previous.Is(lexicon.Abbreviation)
		if isStrayLetter || isArticleWithoutNoun || isInnerSentenceStart || isInnerFullStop {
			count++
		}
	}
	return count
}

// isIncomplete reports whether the speaker broke off: tokens hold "..." or "--", or end with a dash or an article.
func isIncomplete(tokens []lexicon.Token) bool {
	for index, token := range tokens {
		if token.Text == "…" || (isMark(token, ".-") && token.Text == getToken(tokens, index-1).Text) {
			return true
		}
	}
	last := tokens[len(tokens)-1]
	if isTerminal(last) {
		last = getToken(tokens, len(tokens)-2)
	}
	return isSeparator(last) || (last.Is(lexicon.Determiner|lexicon.Conjunction|lexicon.Subordinator) && !last.Is(lexicon.Unspaced))
}

// isMainClause is false for a dependent clause on its own, a list, and text in which no verb is recognized.
func isMainClause(tokens []lexicon.Token) bool {
	commaCount, hasVerb := 0, false
	for _, token := range tokens {
		if isComma(token) {
			commaCount++
		}
		hasVerb = hasVerb || token.Is(lexicon.Auxiliary|lexicon.Preverb|lexicon.Postposition|lexicon.UsuallyNonNoun)
	}
	const dependentClasses = lexicon.Subordinator | lexicon.Preposition | lexicon.Auxiliary | lexicon.Interrogative
	isDependent := commaCount == 0 && tokens[0].Is(dependentClasses)
	return hasVerb && !isDependent && commaCount <= maximumCommaCount
}
