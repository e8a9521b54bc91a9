package extractive

import (
	"math"
	"strings"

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
	restartFactor  = 0.45
	additiveFactor = 0.7
	deicticFactor  = 0.72
	// namedReferentWeight counts "these algae" as less than a bare "these", since the noun says what is meant.
	namedReferentWeight = 0.4
)

// These factors apply once for each occurrence in densityWordCount words, so that they do not favour short sentences.
const (
	personalFactor   = 0.6
	repairFactor     = 0.82
	disfluencyFactor = 0.95
	densityWordCount = 22
)

// conversationFactors holds the word classes that mark talk rather than a statement. They also apply by density.
var conversationFactors = []struct {
	class  lexicon.Class
	factor float64
}{
	{lexicon.Personal, personalFactor},
	{lexicon.Transition | lexicon.Announcement, 0.75},
	{lexicon.Parenthetical, 0.8},
	{lexicon.Anaphor, 0.96},
	{lexicon.Participant, 0.92},
}

// A sentence reads best within these limits.
const (
	minimumClearWordCount = 11
	maximumClearWordCount = 36
	maximumCommaCount     = 3
)

// repairTokenCount is the distance within which a repeated word pair counts as a repair.
const repairTokenCount = 12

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
		math.Pow(repairFactor, density*countRepeatedPairs(tokens)) *
		math.Pow(disfluencyFactor, density*float64(sentence.disfluencyCount))
	for _, penalty := range conversationFactors {
		if sentence.hasClass(penalty.class) {
			clarity *= math.Pow(penalty.factor, density*countExpressions(tokens, penalty.class))
		}
	}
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
	for index := range tokens {
		previous, token, next := getToken(tokens, index-1), tokens[index], getToken(tokens, index+1)
		if isWordFragment(previous, token, next) || isAbandonedPhrase(token, next) || isInnerSentenceBoundary(previous, token, next) {
			count++
		}
	}
	return count
}

// isWordFragment matches a stray letter, and a word that the next one repeats, as in "I I'm".
func isWordFragment(previous, token, next lexicon.Token) bool {
	if token.Is(lexicon.Number | lexicon.Punctuation | lexicon.Unspaced | lexicon.Repeatable) {
		return false
	}
	isStrayLetter := len(token.Text) == 1 && !token.Is(lexicon.Stop) && (previous.Text == "" || token.Is(lexicon.Common) && next.HasSpaceBefore)
	isStutter := token.Is(lexicon.Stop) && strings.HasPrefix(next.Word, token.Word+"'")
	isDoubled := token.Word == next.Word && !token.Is(lexicon.Capitalized)
	return isStrayLetter || isStutter || isDoubled
}

// isAbandonedPhrase matches an article or preposition whose noun is missing, as in "the if" and "with, we".
func isAbandonedPhrase(token, next lexicon.Token) bool {
	if next.Is(lexicon.Unspaced) {
		return false
	}
	switch token.Class &^ (lexicon.Capitalized | lexicon.Stop | lexicon.Linker) {
	case lexicon.Determiner:
		return isComma(next) || next.Is(lexicon.Preverb|lexicon.Preposition|lexicon.Auxiliary|lexicon.Subordinator|lexicon.Conjunction|lexicon.Interrogative)
	case lexicon.Preposition:
		return isComma(next) || next.Is(lexicon.Auxiliary)
	default:
		return false
	}
}

// isInnerSentenceBoundary matches a full stop or a capitalized function word inside a sentence.
func isInnerSentenceBoundary(previous, token, next lexicon.Token) bool {
	if token.Text == "." {
		return next.HasSpaceBefore && !previous.Is(lexicon.Abbreviation)
	}
	return token.Is(lexicon.Opener|lexicon.Anaphor|lexicon.Determiner|lexicon.Participant) && isCapitalizedFunctionWord(token) &&
		!previous.Is(lexicon.Punctuation|lexicon.Capitalized) && !next.Is(lexicon.Capitalized)
}

// countRepeatedPairs counts the word pairs that occur again, as they do when a speaker rephrases.
func countRepeatedPairs(tokens []lexicon.Token) float64 {
	count := 0.0
	for index := 1; index < len(tokens); index++ {
		if tokens[index].Is(lexicon.Punctuation | lexicon.Unspaced) {
			continue
		}
		for earlier := max(1, index-repairTokenCount); earlier < index; earlier++ {
			if tokens[earlier].Word == tokens[index].Word && tokens[earlier-1].Word == tokens[index-1].Word {
				count++
				break
			}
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
	// A sentence that starts with "is" or "what" is a question without its mark, or a cleft that speakers rarely finish.
	isDependent := tokens[0].Is(lexicon.Auxiliary|lexicon.Interrogative) || (commaCount == 0 && tokens[0].Is(lexicon.Subordinator|lexicon.Preposition|lexicon.Infinitive))
	return hasVerb && !isDependent && commaCount <= maximumCommaCount
}
