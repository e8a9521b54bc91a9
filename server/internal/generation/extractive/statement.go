package extractive

import (
	"math"
	"slices"

	"dogear/server/internal/generation/extractive/lexicon"
)

// tieBreakExponent lets a sentence's context and clarity decide only between sentences with similar terms.
const tieBreakExponent = 0.1

// sharedPairBonus applies to each pair of a topical word and its qualifier that a sentence shares with the query. It
// separates "above sea level" from "below sea level", which have the same terms.
const sharedPairBonus = 0.2

// Each factor multiplies the score of a sentence that has the named property.
const (
	definitionAnswerFactor = 2
	answerTypeFactor       = 1.5
	repeatedQuestionFactor = 0.6
)

// selectStatement returns the candidate most likely to answer a factual query. Unlike a search for a topic, it relies
// more on the words of the sentence than on its context.
func (document *document) selectStatement(query query, candidates []match) match {
	queryPairs := map[[2]string]bool{}
	for index := 1; index < len(query.tokens); index++ {
		if left, right := query.tokens[index-1], query.tokens[index]; left.IsTopical() != right.IsTopical() && !left.Is(lexicon.Determiner) {
			queryPairs[[2]string{left.Word, right.Word}] = true
		}
	}
	best, bestScore := candidates[0], 0.0
	for _, candidate := range candidates {
		sentence := &document.sentences[candidate.bestIndex]
		score := candidate.termWeight * math.Pow(candidate.score*sentence.clarity, tieBreakExponent) *
			sentence.weighAnswerType(query) * (1 + sharedPairBonus*countSharedPairs(sentence.tokens, queryPairs))
		if score > bestScore {
			best, bestScore = candidate, score
		}
	}
	return best
}

func countSharedPairs(tokens []lexicon.Token, pairs map[[2]string]bool) float64 {
	count := 0.0
	for index := 1; index < len(tokens); index++ {
		if pairs[[2]string{tokens[index-1].Word, tokens[index].Word}] {
			count++
		}
	}
	return count
}

// weighAnswerType favours the kind of sentence that query asks for: a reason, a figure or a definition.
func (sentence *sentence) weighAnswerType(query query) float64 {
	definesSubject := func(occurrence phraseOccurrence) bool {
		return occurrence.isDefinition && query.isAbout(occurrence.phrase)
	}
	switch {
	case sentence.isQuestion():
		return repeatedQuestionFactor
	case query.hasClass(lexicon.Quantity) && sentence.hasClass(lexicon.Number),
		query.hasClass(lexicon.Reason) && sentence.hasClass(lexicon.Reason):
		return answerTypeFactor
	case !query.hasClass(lexicon.Quantity|lexicon.Reason) && slices.ContainsFunc(sentence.phrases, definesSubject):
		return definitionAnswerFactor
	default:
		return 1
	}
}
