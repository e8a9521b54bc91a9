package extractive

import (
	"math"
	"slices"

	"dogear/server/internal/generation/extractive/lexicon"
)

// The evidence that a sentence starts a topic, in the log-likelihood units of topicModel.getScore.
const (
	pauseScore         = 1.2
	transitionScore    = 2
	announcementScore  = 2
	closingScore       = 3
	interrogativeScore = 1
	openerScore        = 0.3
	anaphorScore       = -1.5
	// maximumCarriedScore bounds the evidence from a series of sentences such as "Okay. Now. So."
	maximumCarriedScore = 6
)

const (
	maximumPauseSeconds    = 20
	maximumTransitionCount = 2
	// transitionTokenCount is the number of leading tokens in which a transition word counts.
	transitionTokenCount = 12
)

// scoreTransition returns the evidence that a sentence starts a topic. Speakers mark a new topic with a pause,
// discourse markers and cue phrases, so tokens must not be cleaned yet.
func scoreTransition(tokens []lexicon.Token, pauseMs int) float64 {
	leadingTokens := tokens[:min(transitionTokenCount, len(tokens))]
	score := pauseScore*math.Log1p(min(float64(pauseMs)/1000, maximumPauseSeconds)) +
		transitionScore*min(maximumTransitionCount, countExpressions(leadingTokens, lexicon.Transition))
	if containsClass(tokens, lexicon.Announcement) {
		score += announcementScore
	}
	firstWordIndex := slices.IndexFunc(tokens, func(token lexicon.Token) bool {
		return !token.Is(lexicon.Opener | lexicon.Filler | lexicon.Punctuation)
	})
	if firstWordIndex > 0 && !tokens[0].Is(lexicon.Conjunction) {
		score += openerScore
	}
	switch firstWord := getToken(tokens, firstWordIndex); {
	case firstWord.Is(lexicon.Anaphor):
		score += anaphorScore
	case firstWord.Is(lexicon.Interrogative):
		score += interrogativeScore
	}
	return score
}

// scoreClosing returns the evidence that the sentence after tokens starts a topic.
func scoreClosing(tokens []lexicon.Token) float64 {
	if containsClass(tokens, lexicon.Closing) {
		return closingScore
	}
	return 0
}
