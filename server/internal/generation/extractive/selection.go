package extractive

import (
	"math"
	"slices"
)

const (
	// proximityPenalty is the share of its score that a sentence loses next to a selected one.
	proximityPenalty = 0.5
	// sameChapterFactor multiplies the scores in the chapter of a selected sentence.
	sameChapterFactor = 0.8
	// Beyond minimumKeyPointCount, selection stops below weakScoreRatio of the score at referenceRank, counted from 0.
	weakScoreRatio = 0.45
	referenceRank  = 2
	// pervasiveTermWeight is what a term that occurs everywhere adds to the overlap of two sentences.
	pervasiveTermWeight = 0.3
	// maximumSimilarity applies to sentences that differ. Only an exact repetition has a similarity of 1.
	maximumSimilarity = 0.95
)

// selectSentences returns the sorted indexes of up to count sentences with a positive score, by maximal marginal
// relevance: each selection lowers the scores of sentences that repeat its terms or lie near it.
func (document *document) selectSentences(initialScores []float64, count int) []int {
	scores := slices.Clone(initialScores)
	var selected []int
	referenceScore := 0.0
	for len(selected) < count {
		bestScore := slices.Max(scores)
		if len(selected) == referenceRank {
			referenceScore = bestScore
		}
		if bestScore == 0 || (len(selected) >= minimumKeyPointCount && bestScore < weakScoreRatio*referenceScore) {
			break
		}
		bestIndex := slices.Index(scores, bestScore)
		selected = append(selected, bestIndex)
		document.discountRedundancy(scores, bestIndex, count)
	}
	slices.Sort(selected)
	return selected
}

func (document *document) discountRedundancy(scores []float64, selectedIndex, count int) {
	chapter := document.getChapter(selectedIndex)
	for index, similarity := range document.measureSimilarities(selectedIndex) {
		scores[index] *= (1 - similarity) * (1 - proximityPenalty*document.measureProximity(selectedIndex, index, count))
		if chapter.startIndex <= index && index < chapter.endIndex {
			scores[index] *= sameChapterFactor
		}
	}
}

// measureProximity falls from 1 to 0 as the distance between two sentences grows to that of count evenly spread ones.
func (document *document) measureProximity(leftIndex, rightIndex, count int) float64 {
	distance := math.Abs(document.sentences[leftIndex].wordOffset - document.sentences[rightIndex].wordOffset)
	return max(0, 1-distance*float64(count)/document.wordCount)
}

// measureSimilarities returns the cosine similarity of every sentence to the one at sentenceIndex.
func (document *document) measureSimilarities(sentenceIndex int) []float64 {
	similarities := make([]float64, len(document.sentences))
	sentence := &document.sentences[sentenceIndex]
	for _, termID := range sentence.listDistinctTerms() {
		term, weight := document.terms[termID], 1.0
		if document.isPervasiveTerm(term) {
			weight = pervasiveTermWeight
		}
		for position, index := range term.sentenceIndexes {
			if position == 0 || index != term.sentenceIndexes[position-1] {
				similarities[index] += weight
			}
		}
	}
	for index, overlap := range similarities {
		otherTermIDs := document.sentences[index].termIDs
		if slices.Equal(sentence.termIDs, otherTermIDs) {
			similarities[index] = 1
		} else if overlap > 0 {
			similarities[index] = min(maximumSimilarity, overlap/math.Sqrt(float64(len(sentence.termIDs)*len(otherTermIDs))))
		}
	}
	return similarities
}
