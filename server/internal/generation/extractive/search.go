package extractive

import (
	"cmp"

	"slices"
	"sort"

	"dogear/server/internal/generation/extractive/lexicon"
)

// contextScales lists the contexts in which a sentence is scored: itself, its passage and the minutes around it.
var contextScales = []struct{ wordCount, weight float64 }{{0, 0.6}, {60, 1}, {300, 1}}

const (
	// lookaheadShare is the length of the context after a sentence, as a share of that before it. A sentence that
	// follows other mentions of a term is inside the discussion, while one that precedes them only announces it.
	lookaheadShare = 0.3
	// synonymShare is what an occurrence of a synonym counts, as a share of an occurrence of the query term.
	synonymShare = 0.5
	// frequencySaturation is the k1 parameter of BM25.
	frequencySaturation = 1.6
	// A passage extends passageWordCount words to each side, or passageShare of a short recording.
	passageWordCount = 100
	passageShare     = 1.0 / 30
)

// Each factor multiplies the weight of a query term of the named kind.
const (
	commonTermFactor  = 0.8
	bigramFactor      = 0.3
	framingTermFactor = 0.2
)

// Each factor multiplies the score of a sentence that has the named property.
const (
	previewFactor = 0.85
	// Sentences in the first agendaShare of a recording usually list its topics.
	agendaShare = 0.03
	// unclearAnswerPenalty is the share of its score that a sentence with a clarity of 0 loses.
	unclearAnswerPenalty = 0.04
)

// match is a passage of the sentences from startIndex up to, but excluding, endIndex.
type match struct {
	startIndex, endIndex int
	// bestIndex is the sentence of the passage that best matches the query.
	bestIndex int
	score     float64
	// termWeight is the total weight of the query's terms in the sentence at bestIndex.
	termWeight float64
}

// findMatches returns at most limit passages that do not overlap, best first.
func (document *document) findMatches(query query, limit int) []match {
	return document.selectPassages(document.rankSentences(query), limit)
}

// rankSentences returns the sentences that share a term with query, by the score of their contexts. For a factual
// query, the sentence that best states the answer comes first.
func (document *document) rankSentences(query query) []match {
	scores := make([]float64, len(document.sentences))
	for _, term := range slices.Concat(query.terms, query.bigrams) {
		for _, scale := range contextScales {
			document.addTermScores(scores, term, scale.wordCount, scale.weight)
		}
	}
	var candidates []match
	for index, termWeight := range document.weighContainedTerms(query) {
		if termWeight > 0 {
			score := scores[index] * document.weighPosition(&document.sentences[index])
			candidates = append(candidates, match{bestIndex: index, score: score, termWeight: termWeight})
		}
	}
	slices.SortStableFunc(candidates, func(left, right match) int { return cmp.Compare(right.score, left.score) })
	if query.isFactual() && len(candidates) > 0 {
		statement := document.selectStatement(query, candidates)
		statement.score = candidates[0].score
		candidates = slices.Insert(candidates, 0, statement)
	}
	return candidates
}

// weighContainedTerms returns, for each sentence, the total weight of the query's terms that it holds.
func (document *document) weighContainedTerms(query query) []float64 {
	weights := make([]float64, len(document.sentences))
	for _, term := range query.terms {
		weight := document.weighQueryTerm(term)
		if term.isPervasive {
			weight *= pervasiveTermWeight
		}
		for index := range weights {
			if containsIndexBetween(term.sentenceIndexes, index, index+1) {
				weights[index] += weight
			} else if containsIndexBetween(term.synonymIndexes, index, index+1) {
				weights[index] += synonymShare * weight
			}
		}
	}
	return weights
}

// addTermScores adds to each sentence's score the BM25 score of term in the contextWordCount words before it.
func (document *document) addTermScores(scores []float64, term queryTerm, contextWordCount, contextWeight float64) {
	// changes[index] is the difference between the term's frequency at a sentence and at the one before it.
	changes := make([]float64, len(scores)+1)
	addOccurrences := func(sentenceIndexes []int, frequency float64) {
		for _, sentenceIndex := range sentenceIndexes {
			start, end := document.findContext(sentenceIndex, lookaheadShare*contextWordCount, contextWordCount)
			changes[start] += frequency
			changes[end] -= frequency
		}
	}
	addOccurrences(term.sentenceIndexes, 1)
	addOccurrences(term.synonymIndexes, synonymShare)
	weight, frequency := contextWeight*document.weighQueryTerm(term), 0.0
	for index := range scores {
		frequency += changes[index]
		scores[index] += weight * frequency / (frequency + frequencySaturation)
	}
}

func (document *document) weighQueryTerm(term queryTerm) float64 {
	weight := document.getInverseFrequency(len(term.sentenceIndexes) + int(synonymShare*float64(len(term.synonymIndexes))) + 1)
	if !term.isTopical {
		weight *= commonTermFactor
	}
	if term.isFraming {
		weight *= framingTermFactor
	}
	if term.isBigram {
		weight *= bigramFactor
	}
	return weight
}

// weighPosition favours the discussion of a topic over an agenda or an announcement of it.
func (document *document) weighPosition(sentence *sentence) float64 {
	weight := 1 - unclearAnswerPenalty*(1-sentence.clarity)
	if sentence.wordOffset < agendaShare*document.wordCount || sentence.hasClass(lexicon.Announcement) {
		weight *= previewFactor
	}
	return weight
}

// selectPassages widens each candidate to a passage, and skips one that overlaps a better passage.
func (document *document) selectPassages(candidates []match, limit int) []match {
	var matches []match
	radius := min(passageWordCount, passageShare*document.wordCount)
	for _, candidate := range candidates {
		if len(matches) >= limit {
			break
		}
		candidate.startIndex, candidate.endIndex = document.findContext(candidate.bestIndex, radius, radius)
		if !slices.ContainsFunc(matches, func(other match) bool {
			return candidate.startIndex < other.endIndex && other.startIndex < candidate.endIndex
		}) {
			matches = append(matches, candidate)
		}
	}
	return matches
}

// findContext returns the range of the sentences that start within the given word counts of a sentence's start.
func (document *document) findContext(sentenceIndex int, wordCountBefore, wordCountAfter float64) (start, end int) {
	findSentence := func(wordOffset float64) int {
		return sort.Search(len(document.sentences), func(index int) bool { return document.sentences[index].wordOffset >= wordOffset })
	}
	wordOffset := document.sentences[sentenceIndex].wordOffset
	return findSentence(wordOffset - wordCountBefore), max(findSentence(wordOffset+wordCountAfter), sentenceIndex+1)
}
