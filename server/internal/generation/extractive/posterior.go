package extractive

import (
	"math"
	"slices"
)

const (
	// A boundary is selected when the probabilities of the boundaries around it add up to minimumBoundaryProbability.
	// Each counts less with distance, and not at all from toleranceWordCount words.
	minimumBoundaryProbability = 0.45
	toleranceWordCount         = 150
	// A less probable boundary than minimumPeakProbability is never selected.
	minimumPeakProbability  = 0.05
	minimumChapterWordCount = 100
)

// candidateChapter runs from boundaries[start] to boundaries[end].
type candidateChapter struct {
	start, end     int
	logProbability float64
}

// computeBoundaryProbabilities returns the probability of each inner boundary over all segmentations, by the
// forward-backward algorithm. candidates must be sorted by end.
func computeBoundaryProbabilities(candidates []candidateChapter, boundaryCount int) []float64 {
	last := boundaryCount - 1
	forward := slices.Repeat([]float64{math.Inf(-1)}, boundaryCount)
	backward := slices.Clone(forward)
	forward[0], backward[last] = 0, 0
	for _, candidate := range candidates {
		forward[candidate.end] = addLogarithms(forward[candidate.end], forward[candidate.start]+candidate.logProbability)
	}
	for _, candidate := range slices.Backward(candidates) {
		backward[candidate.start] = addLogarithms(backward[candidate.start], backward[candidate.end]+candidate.logProbability)
	}
	probabilities := make([]float64, boundaryCount)
	for index := 1; index < last; index++ {
		probabilities[index] = math.Exp(forward[index] + backward[index] - forward[last])
	}
	return probabilities
}

// addLogarithms returns log(exp(left) + exp(right)).
func addLogarithms(left, right float64) float64 {
	larger, smaller := max(left, right), min(left, right)
	return larger + math.Log1p(math.Exp(smaller-larger))
}

// selectBoundaries returns the sorted sentence indexes of the first, the last and the probable boundaries. This varies
// less than the single best segmentation, which one word can change.
func selectBoundaries(boundaries []boundary, probabilities []float64) []int {
	sentenceIndexes := []int{0, boundaries[len(boundaries)-1].sentenceIndex}
	for probability := slices.Max(probabilities); probability >= minimumPeakProbability; probability = slices.Max(probabilities) {
		peak := boundaries[slices.Index(probabilities, probability)]
		nearbyProbability := 0.0
		for index, boundary := range boundaries {
			distance := math.Abs(boundary.wordOffset - peak.wordOffset)
			nearbyProbability += probabilities[index] * max(0, 1-distance/toleranceWordCount)
			if distance < minimumChapterWordCount {
				probabilities[index] = 0
			}
		}
		if nearbyProbability >= minimumBoundaryProbability {
			sentenceIndexes = append(sentenceIndexes, peak.sentenceIndex)
		}
	}
	slices.Sort(sentenceIndexes)
	return sentenceIndexes
}
