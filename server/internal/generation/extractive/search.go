package extractive

import (
	"cmp"
	"math"
	"slices"

	"dogear/server/internal/generation/extractive/lexicon"
)

// match is a passage of the sentences from startIndex up to, but excluding, endIndex.
type match struct {
	startIndex, endIndex int
	// bestIndex is the sentence of the passage that best matches the query.
	bestIndex int
	score     float64
}

// findMatches returns at most limit passages that do not overlap, best first.
func (document *document) findMatches(query query, limit int) []match {
	return document.selectPassages(document.rankSentences(query), limit)
}

// rankSentences returns the sentences that share a term with query, best first. Each is scored with BM25 at three
// scales: by itself, with its neighbours, and with the minutes around it.
func (document *document) rankSentences(query query) []match {
	sentenceScores := document.scoreContexts(query, 0)
	passageScores := document.scoreContexts(query, float64(60))
	regionScores := document.scoreContexts(query, float64(300))
	var candidates []match
	for index, sentenceScore := range sentenceScores {
		if sentenceScore == 0 {
			continue
		}
		score := float64(0.6)*sentenceScore + passageScores[index] + float64(0.7)*regionScores[index]
		score *= document.weighAnswer(&document.sentences[index], query)
		candidates = append(candidates, match{bestIndex: index, score: score})
	}
	slices.SortStableFunc(candidates, func(left, right match) int { return cmp.Compare(right.score, left.score) })
	return candidates
}

// selectPassages widens each candidate to a passage, and skips one that overlaps a better passage.
func (document *document) selectPassages(candidates []match, limit int) []match {
	var matches []match
	radius := min(float64(100), document.wordCount/float64(30))
	for _, candidate := range candidates {
		if len(matches) >= limit {
			break
		}
		candidate.startIndex, candidate.endIndex = document.findContext(candidate.bestIndex, radius)
		overlaps := func(other match) bool {
			return candidate.startIndex < other.endIndex && other.startIndex < candidate.endIndex
		}
		if !slices.ContainsFunc(matches, overlaps) {
			matches = append(matches, candidate)
		}
	}
	return matches
}

// scoreContexts returns the BM25 score (Robertson and Zaragoza, 2009) of the text within radius words of each sentence.
func (document *document) scoreContexts(query query, radius float64) []float64 {
	saturation := float64(1.2)
	scores := make([]float64, len(document.sentences))
	frequencies := make([]float64, len(document.sentences))
	for _, queryTerm := range slices.Concat(query.terms, query.bigrams) {
		clear(frequencies)
		for _, sentenceIndex := range queryTerm.sentenceIndexes {
			start, end := document.findContext(sentenceIndex, radius)
			for index := start; index < end; index++ {
				frequencies[index]++
			}
		}
		weight := document.weighQueryTerm(queryTerm)
		for index, frequency := range frequencies {
			scores[index] += weight * frequency / (frequency + saturation)
		}
	}
	return scores
}

// weighQueryTerm returns the inverse sentence frequency of a term, reduced for a word that names no topic.
func (document *document) weighQueryTerm(queryTerm queryTerm) float64 {
	count := float64(len(queryTerm.sentenceIndexes))
	weight := math.Log(1 + float64(len(document.sentences))/(count+float64(1))*float64(0.3))
	if !queryTerm.isTopical {
		weight *= float64(0.8)
	}
	if queryTerm.isFraming {
		weight *= float64(0.2)
	}
	if queryTerm.isBigram {
		weight *= float64(0.3)
	}
	return weight
}

// weighAnswer favours a definition of the query's subject over a passing mention, a question or an agenda.
func (document *document) weighAnswer(sentence *sentence, query query) float64 {
	weight := 1 - float64(0.08)*(1-sentence.clarity)
	if sentence.wordOffset < float64(0.03)*document.wordCount {
		weight *= float64(0.8)
	}
	if slices.ContainsFunc(sentence.phrases, func(occurrence phraseOccurrence) bool {
		return occurrence.isDefinition && !query.hasClass(lexicon.Reason|lexicon.Quantity) && query.isAbout(occurrence.phrase)
	}) {
		weight *= float64(1.5)
	}
	if query.hasClass(lexicon.Reason) && sentence.hasClass(lexicon.Reason) || query.hasClass(lexicon.Quantity) && sentence.hasClass(lexicon.Number) {
		weight *= float64(1.15)
	}
	if sentence.isQuestion() {
		weight *= float64(0.9)
	}
	return weight
}

// findContext returns the range of the sentences that start within radius words of a sentence's start.
func (document *document) findContext(sentenceIndex int, radius float64) (start, end int) {
	center := document.sentences[sentenceIndex].wordOffset
	compareOffset := func(sentence sentence, offset float64) int { return cmp.Compare(sentence.wordOffset, offset) }
	start, _ = slices.BinarySearchFunc(document.sentences, center-radius, compareOffset)
	end, _ = slices.BinarySearchFunc(document.sentences, center+radius, compareOffset)
	return start, max(end, sentenceIndex+1)
}
