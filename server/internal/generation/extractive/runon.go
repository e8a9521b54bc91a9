package extractive

import (
	"math"
	"strings"

	"dogear/server/internal/generation/extractive/lexicon"
)

const (
	// runOnWordCount is the length above which text between two sentence marks is cut into several sentences.
	runOnWordCount = 60
	// minimumCutWordCount and maximumCutWordCount bound the sentences that are cut from run-on text.
	minimumCutWordCount = 6
	maximumCutWordCount = 30
	// certainBoundaryScore is the score from which a boundary is taken without looking for a better one.
	certainBoundaryScore = 2.5
	// The confidence in a cut grows from minimumCutConfidence by confidencePerScore for each point of its score.
	minimumCutConfidence = 0.25
	maximumCutConfidence = 0.95
	confidencePerScore   = 0.2

	// longPauseMs is the pause that ends a sentence in punctuated text.
	longPauseMs = 3000
	// Chinese and Japanese captions often omit full stops, so text longer than unspacedRunOnWordCount ends at any pause.
	unspacedRunOnWordCount = 25
	unmarkedEndConfidence  = 0.75

	// Of segments that were cut at a fixed width, about randomIncompleteShare end with a word in incompleteClasses.
	randomIncompleteShare = 0.3
)

// runOnSplitter restores the sentence boundaries that punctuation does not mark.
type runOnSplitter struct {
	timedText
	// segmentAlignment is 1 when segments follow clauses, and 0 when they were cut at a fixed width.
	segmentAlignment float64
}

func newRunOnSplitter(joined timedText, tokens []lexicon.Token) runOnSplitter {
	incompleteCount := 0.0
	for index := 1; index < len(tokens); index++ {
		if tokens[index-1].Is(incompleteClasses) && joined.isSegmentStart(tokens[index]) {
			incompleteCount++
		}
	}
	incompleteShare := incompleteCount / float64(max(1, len(joined.segments)))
	return runOnSplitter{timedText: joined, segmentAlignment: max(0, 1-incompleteShare/randomIncompleteShare)}
}

// split returns the sentences in tokens, which is the text between two sentence marks.
func (splitter runOnSplitter) split(tokens []lexicon.Token) []sentence {
	wordCount := countWords(tokens)
	var result []sentence
	startConfidence := 1.0
	for len(tokens) > 0 {
		var end int
		var confidence float64
		if wordCount > runOnWordCount {
			var endConfidence float64
			end, endConfidence = splitter.findRunOnEnd(tokens)
			confidence, startConfidence = startConfidence*endConfidence, endConfidence
		} else {
			end, confidence = splitter.findUnmarkedEnd(tokens, wordCount > unspacedRunOnWordCount)
		}
		result = append(result, sentence{tokens: tokens[:end], boundaryConfidence: confidence})
		tokens = tokens[end:]
	}
	return result
}

// findUnmarkedEnd finds the end of a sentence in punctuated text whose final mark is missing, because the caption
// omits it or another speaker interrupts.
func (splitter runOnSplitter) findUnmarkedEnd(tokens []lexicon.Token, isLong bool) (end int, confidence float64) {
	for index := 1; index < len(tokens); index++ {
		previous, next := tokens[index-1], tokens[index]
		if next.Is(lexicon.Punctuation) || !splitter.isSegmentStart(next) {
			continue
		}
		if isCapitalizedFunctionWord(next) {
			return index, unmarkedEndConfidence
		}
		pauseMs := splitter.getPauseBefore(next)
		isCapitalizedOrUncased := next.Is(lexicon.Capitalized) || strings.ToUpper(next.Text) == next.Text
		// Thai separates sentences with a space.
		endsUnspacedText := previous.Is(lexicon.Unspaced) &&
			((next.Is(lexicon.Unspaced) && next.HasSpaceBefore) || (isLong && pauseMs >= fullPauseMs))
		canEnd := !isComma(previous) && !previous.Is(incompleteClasses)
		if canEnd && (endsUnspacedText || (pauseMs >= longPauseMs && isCapitalizedOrUncased)) {
			return index, unmarkedEndConfidence
		}
	}
	return len(tokens), 1
}

// findRunOnEnd returns the first certain boundary, or else the best one, and a confidence from 0 to 1.
func (splitter runOnSplitter) findRunOnEnd(tokens []lexicon.Token) (end int, confidence float64) {
	bestScore, wordCount := math.Inf(-1), 0.0
	for index := 1; index < len(tokens) && wordCount <= maximumCutWordCount && bestScore < certainBoundaryScore; index++ {
		wordCount += countWords(tokens[index-1 : index])
		if tokens[index].Is(lexicon.Punctuation) {
			continue
		}
		score := splitter.scoreBoundary(tokens, index)
		if score > bestScore && (wordCount >= minimumCutWordCount || score >= 2*certainBoundaryScore) {
			end, bestScore = index, score
		}
	}
	if end == 0 || (bestScore < certainBoundaryScore && wordCount <= maximumCutWordCount) {
		return len(tokens), 1
	}
	return end, min(minimumCutConfidence+confidencePerScore*max(0, bestScore), maximumCutConfidence)
}
