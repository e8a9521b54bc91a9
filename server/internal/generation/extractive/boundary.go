package extractive

import "dogear/server/internal/generation/extractive/lexicon"

// The points that each sign adds to the evidence for a sentence boundary in run-on text.
const (
	fullPausePoints      = 2.5
	alignedSegmentPoints = 3
	unspacedGapPoints    = 1
	insideWordPoints     = -2

	afterFullStopPoints   = 3
	afterCommaPoints      = -0.5
	afterIncompletePoints = -5

	beforeCapitalPoints      = 3
	beforeMarkedClausePoints = 3
	beforeClausePoints       = 2
	beforeMarkerPoints       = 1.8
	beforeConjunctionPoints  = 0.6
	beforeDeterminerPoints   = 0.3
	beforeContinuationPoints = -1.5
)

const (
	// fullPauseMs is the pause that earns fullPausePoints.
	fullPauseMs = 700
	// maximumSubjectLength is the token count of the longest subject that startsClause recognizes.
	maximumSubjectLength = 4
)

// incompleteClasses holds the words that cannot end a sentence.
const incompleteClasses = lexicon.Determiner | lexicon.Preposition | lexicon.Conjunction | lexicon.Subordinator |
	lexicon.Preverb | lexicon.Auxiliary | lexicon.Opener | lexicon.Interrogative

// clauseStartClasses holds the words that start a clause when they follow a discourse marker, as in "so if".
const clauseStartClasses = lexicon.Opener | lexicon.Subordinator | lexicon.Interrogative | lexicon.Anaphor |
	lexicon.Personal | lexicon.Participant

// scoreBoundary adds up the evidence from timing, capitalization and word classes that tokens[index] starts a sentence.
func (splitter runOnSplitter) scoreBoundary(tokens []lexicon.Token, index int) float64 {
	previous, next := tokens[index-1], tokens[index]
	score := fullPausePoints * min(1, float64(splitter.getPauseBefore(next))/fullPauseMs)
	switch {
	case splitter.isSegmentStart(next):
		score += alignedSegmentPoints * splitter.segmentAlignment
	case next.Is(lexicon.Unspaced) && next.HasSpaceBefore:
		score += unspacedGapPoints
	case !next.HasSpaceBefore && !previous.Is(lexicon.Punctuation):
		score += insideWordPoints
	}
	return score + scoreSentenceEnd(previous) + scoreSentenceStart(tokens[index:])
}

func scoreSentenceEnd(last lexicon.Token) float64 {
	switch {
	case last.Text == ".":
		return afterFullStopPoints
	case isComma(last):
		return afterCommaPoints
	case last.Is(incompleteClasses):
		return afterIncompletePoints
	default:
		return 0
	}
}

func scoreSentenceStart(tokens []lexicon.Token) float64 {
	switch first := tokens[0]; {
	case isCapitalizedFunctionWord(first):
		return beforeCapitalPoints
	case first.Is(lexicon.Opener) && (startsClause(tokens) || getToken(tokens, 1).Is(clauseStartClasses)):
		return beforeMarkedClausePoints
	case startsClause(tokens):
		return beforeClausePoints
	case first.Is(lexicon.Auxiliary | lexicon.Preposition | lexicon.Postposition | lexicon.Infinitive | lexicon.Additive):
		return beforeContinuationPoints
	case first.Is(lexicon.Conjunction | lexicon.Subordinator):
		return beforeConjunctionPoints
	case first.Is(lexicon.Opener):
		return beforeMarkerPoints
	case first.Is(lexicon.Determiner):
		return beforeDeterminerPoints
	default:
		return 0
	}
}

// startsClause reports whether tokens begin, after any discourse markers, with a subject and its auxiliary verb.
func startsClause(tokens []lexicon.Token) bool {
	start := 0
	for start < maximumSubjectLength && getToken(tokens, start).Is(lexicon.Opener) {
		start++
	}
	hasMarker, first := start > 0, getToken(tokens, start)
	if isSubjectPronoun := first.Is(lexicon.Participant|lexicon.Personal) && first.Is(lexicon.Preverb); isSubjectPronoun {
		return hasMarker || getToken(tokens, start+1).Is(lexicon.Auxiliary)
	}
	if !first.Is(lexicon.Determiner|lexicon.Anaphor) && (!hasMarker || !first.IsTopical()) {
		return false
	}
	for index := start + 1; index <= start+maximumSubjectLength; index++ {
		if token := getToken(tokens, index); token.Is(lexicon.Stop | lexicon.Punctuation) {
			return token.Is(lexicon.Auxiliary) && (hasMarker || index > start+1)
		}
	}
	return false
}
