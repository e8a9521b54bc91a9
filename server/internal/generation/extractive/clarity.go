package extractive

import (
	"math"
	"slices"
	"strings"

	"dogear/server/internal/generation/extractive/lexicon"
)

// Each factor multiplies the clarity of a sentence that has the named property.
const (
	questionFactor       = 0.15
	incompleteFactor     = 0.3
	leadingAnaphorFactor = 0.25
	fragmentFactor       = 0.6
	// These apply once for each occurrence.
	deicticFactor     = 0.72
	participantFactor = 0.92
	additiveFactor    = 0.65
	personalFactor    = 0.75
	disfluencyFactor  = 0.985
)

// A sentence reads best between these word counts.
const (
	minimumClearWordCount = 11
	maximumClearWordCount = 36
)

const (
	maximumCommaCount = 3
	// additiveTokenCount is the number of leading tokens in which "also" refers to an earlier sentence.
	additiveTokenCount = 5
)

// estimateClarity returns a value from 0 to 1 for how well the sentence reads to someone who did not watch.
func (sentence *sentence) estimateClarity(usage usageTable) float64 {
	tokens := sentence.tokens
	clarity := sentence.boundaryConfidence *
		min(1, sentence.wordCount/minimumClearWordCount, float64(maximumClearWordCount)/sentence.wordCount) *
		math.Pow(deicticFactor, countUnresolvedDeictics(tokens)) *
		math.Pow(float64(personalFactor), countExpressions(tokens, lexicon.Personal)) *
		math.Pow(float64(participantFactor), countExpressions(tokens, lexicon.Participant)) *
		math.Pow(additiveFactor, countExpressions(tokens[:min(len(tokens), additiveTokenCount)], lexicon.Additive)) *
		math.Pow(float64(disfluencyFactor), float64(sentence.disfluencyCount))
	if sentence.isQuestion() {
		clarity *= questionFactor
	}
	if isIncomplete(tokens) {
		clarity *= incompleteFactor
	}
	if hasLeadingAnaphor(tokens) {
		clarity *= leadingAnaphorFactor
	}
	if !isMainClause(tokens, usage) {
		clarity *= fragmentFactor
	}
	return clarity
}

// isMainClause is false for a dependent clause on its own, a list, and text in which no verb is recognized.
func isMainClause(tokens []lexicon.Token, usage usageTable) bool {
	commaCount, hasVerb := 0, false
	for _, token := range tokens {
		if isComma(token) {
			commaCount++
		}
		hasVerb = hasVerb || token.Is(lexicon.Auxiliary|lexicon.Preverb|lexicon.Postposition) || usage.isNonNoun(token)
	}
	isDependent := tokens[0].Is(lexicon.Subordinator|lexicon.Preposition|lexicon.Auxiliary|lexicon.Interrogative) && commaCount == 0
	return hasVerb && !isDependent && commaCount <= maximumCommaCount
}

func (sentence *sentence) isQuestion() bool {
	return slices.ContainsFunc(sentence.tokens, func(token lexicon.Token) bool {
		return token.Is(lexicon.Punctuation) && strings.Contains("?？؟", token.Text)
	})
}

// hasClass reports whether a token of the sentence belongs to class.
func (sentence *sentence) hasClass(class lexicon.Class) bool {
	return slices.ContainsFunc(sentence.tokens, func(token lexicon.Token) bool { return token.Is(class) })
}

// countExpressions counts runs of tokens in class, so that an expression of several tokens counts once.
func countExpressions(tokens []lexicon.Token, class lexicon.Class) float64 {
	count := 0.0
	for index, token := range tokens {
		if token.Is(class) && (index == 0 || !tokens[index-1].Is(class)) {
			count++
		}
	}
	return count
}

// isIncomplete reports whether the speaker broke off: the sentence has an ellipsis or "--", or ends with a dash or an article.
func isIncomplete(tokens []lexicon.Token) bool {
	for index, token := range tokens {
		if token.Text == "…" || (index > 0 && strings.Contains(".-", token.Text) && token.Text == tokens[index-1].Text) {
			return true
		}
	}
	last := tokens[len(tokens)-1]
	if isTerminal(last) && len(tokens) > 1 {
		last = tokens[len(tokens)-2]
	}
	return isDanglingPunctuation(last) || (last.Is(lexicon.Determiner|lexicon.Conjunction|lexicon.Subordinator) && !last.Is(lexicon.Unspaced))
}

// hasLeadingAnaphor reports whether a word refers back before the sentence has named anything it could refer to.
func hasLeadingAnaphor(tokens []lexicon.Token) bool {
	index := slices.IndexFunc(tokens, func(token lexicon.Token) bool { return token.IsTopical() || token.Is(lexicon.Anaphor) })
	return index < 0 || tokens[index].Is(lexicon.Anaphor)
}

// countUnresolvedDeictics counts "these algae" as less than a bare "these", since its noun says what is meant.
func countUnresolvedDeictics(tokens []lexicon.Token) float64 {
	const namedReferentWeight = 0.4
	count := 0.0
	for index, token := range tokens {
		next := getToken(tokens, index+1)
		switch {
		case !token.Is(lexicon.Deictic) || next.Is(lexicon.Deictic):
		case token.Is(lexicon.Anaphor) && next.IsTopical():
			count += namedReferentWeight
		default:
			count++
		}
	}
	return count
}
