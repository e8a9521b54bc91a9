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
	maximumCutWordCount = 36
	// certainBoundaryScore is the score from which a boundary is taken without looking for a better one.
	certainBoundaryScore = 2.5
	// fullPauseMs is the pause that is full evidence of a boundary in run-on text.
	fullPauseMs = 700
	// longPauseMs is the pause that ends a sentence in punctuated text.
	longPauseMs = 3000
	// maximumSubjectLength is the token count of the longest subject that startsClause recognizes.
	maximumSubjectLength = 4
)

// incompleteClasses holds the words that cannot end a sentence.
const incompleteClasses = lexicon.Determiner | lexicon.Preposition | lexicon.Conjunction | lexicon.Subordinator |
	lexicon.Preverb | lexicon.Auxiliary | lexicon.Opener | lexicon.Interrogative

// runOnSplitter restores the sentence boundaries that punctuation does not mark.
type runOnSplitter struct {
	timedText
	// segmentStartScore is high when segments follow clauses, and low when they were cut at a fixed width.
	segmentStartScore float64
}

func newRunOnSplitter(joined timedText, tokens []lexicon.Token) runOnSplitter {
	// Of segments cut at a fixed width, about this share ends with a word in incompleteClasses.
	const randomIncompleteShare = 0.3
	incompleteCount := 0.0
	for index := 1; index < len(tokens); index++ {
		if tokens[index-1].Is(incompleteClasses) && joined.isSegmentStart(tokens[index]) {
			incompleteCount++
		}
	}
	alignment := max(0, 1-incompleteCount/float64(max(1, len(joined.segments)))/randomIncompleteShare)
	return runOnSplitter{timedText: joined, segmentStartScore: 3 * alignment}
}

func (splitter runOnSplitter) split(tokens []lexicon.Token) []sentence {
	isRunOn := countWords(tokens) > runOnWordCount
	var result []sentence
	startConfidence := 1.0
	for len(tokens) > 0 {
		end, endConfidence := splitter.findUnmarkedEnd(tokens), 1.0
		if isRunOn {
			end, endConfidence = splitter.findRunOnEnd(tokens)
		}
		result = append(result, sentence{tokens: tokens[:end], boundaryConfidence: startConfidence * endConfidence})
		tokens, startConfidence = tokens[end:], endConfidence
	}
	return result
}

// findUnmarkedEnd finds a sentence in punctuated text whose caption lacks only the final mark.
func (splitter runOnSplitter) findUnmarkedEnd(tokens []lexicon.Token) int {
	for index := 1; index < len(tokens); index++ {
		previous, next := tokens[index-1], tokens[index]
		if next.Is(lexicon.Punctuation) || previous.Is(incompleteClasses) || isComma(previous) || !splitter.isSegmentStart(next) {
			continue
		}
		isUncased := strings.ToUpper(next.Text) == next.Text
		if isCapitalizedFunctionWord(next) || previous.Is(lexicon.Unspaced) && next.HasSpaceBefore && next.Is(lexicon.Unspaced) ||
			(splitter.getPauseBefore(next) >= longPauseMs && (isUncased || next.Is(lexicon.Capitalized))) {
			return index
		}
	}
	return len(tokens)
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
	return end, min(max(0.3+0.22*bestScore, 0.3), 0.95)
}

// scoreBoundary adds up the evidence from timing, capitalization and word classes that tokens[index] starts a sentence.
func (splitter runOnSplitter) scoreBoundary(tokens []lexicon.Token, index int) float64 {
	previous, next := tokens[index-1], tokens[index]
	score := 2.5 * min(1, float64(splitter.getPauseBefore(next))/fullPauseMs)
	switch {
	case splitter.isSegmentStart(next):
		score += splitter.segmentStartScore
	case next.Is(lexicon.Unspaced) && next.HasSpaceBefore:
		score++
	case !next.HasSpaceBefore && !previous.Is(lexicon.Punctuation):
		score -= 2
	}
	switch {
	case previous.Text == ".":
		score += 3
	case isComma(previous):
		score -= 0.5
	case previous.Is(incompleteClasses):
		score -= 5
	case previous.Is(lexicon.Stop):
		score -= 0.5
	}
	switch {
	case isCapitalizedFunctionWord(next):
		score += 3
	case startsClause(tokens[index:]):
		score += 2
	case next.Is(lexicon.Auxiliary | lexicon.Preposition | lexicon.Postposition):
		score -= 1.5
	case next.Is(lexicon.Opener|lexicon.Subordinator) && !next.Is(lexicon.Conjunction):
		score += 1
	case next.Is(lexicon.Conjunction):
		score += 0.6
	case next.Is(lexicon.Determiner):
		score += 0.3
	}
	return score
}

// isCapitalizedFunctionWord excludes the English pronoun "I", which is always capitalized.
func isCapitalizedFunctionWord(token lexicon.Token) bool {
	return token.Is(lexicon.Capitalized) && token.Is(lexicon.Stop) && token.Word != "i" && !strings.HasPrefix(token.Word, "i'")
}

// startsClause reports whether tokens begin, after any discourse markers, with a subject and its auxiliary verb.
func startsClause(tokens []lexicon.Token) bool {
	start := 0
	for start < maximumSubjectLength && getToken(tokens, start).Is(lexicon.Opener) {
		start++
	}
	first := getToken(tokens, start)
	if first.Is(lexicon.Participant|lexicon.Personal) && first.Is(lexicon.Preverb) {
		return start > 0 || getToken(tokens, start+1).Is(lexicon.Auxiliary)
	}
	if !first.Is(lexicon.Determiner|lexicon.Anaphor) && (start == 0 || !first.IsTopical()) {
		return false
	}
	for index := start + 1; index <= start+maximumSubjectLength; index++ {
		if token := getToken(tokens, index); token.Is(lexicon.Stop | lexicon.Punctuation) {
			return token.Is(lexicon.Auxiliary) && (index > start+1 || start > 0)
		}
	}
	return false
}
