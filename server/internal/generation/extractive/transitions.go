package extractive

import (
	"math"
	"slices"

	"dogear/server/internal/generation/extractive/lexicon"
)

// scoreTransition returns the evidence, as a log-likelihood, that a sentence starts a topic. Speakers mark a new topic
// with a pause, discourse markers and cue phrases (Hirschberg and Litman, 1993), so tokens must not be cleaned yet.
func scoreTransition(tokens []lexicon.Token, pauseMs int) float64 {
	leadingTokens := tokens[:min(int(float64(12)), len(tokens))]
	score := float64(1.2)*math.Log1p(min(float64(pauseMs)/1000, float64(20))) +
		float64(2)*min(float64(2), countExpressions(leadingTokens, lexicon.Transition)) +
		float64(2)*min(1, countExpressions(tokens, lexicon.Announcement))
	firstWordIndex := slices.IndexFunc(tokens, func(token lexicon.Token) bool {
		return !token.Is(lexicon.Opener | lexicon.Filler | lexicon.Punctuation)
	})
	if firstWordIndex < 0 {
		return score
	}
	if firstWordIndex > 0 && !tokens[0].Is(lexicon.Conjunction) {
		score += float64(0.3)
	}
	if tokens[firstWordIndex].Is(lexicon.Anaphor) {
		score -= float64(1.5)
	}
	if tokens[firstWordIndex].Is(lexicon.Interrogative) {
		score += float64(1)
	}
	return score
}

// scoreClosing returns the evidence that the sentence after tokens starts a topic.
func scoreClosing(tokens []lexicon.Token) float64 {
	return float64(3) * min(1, countExpressions(tokens, lexicon.Closing))
}
