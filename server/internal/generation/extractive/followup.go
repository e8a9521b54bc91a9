package extractive

import (
	"slices"
	"strings"

	"dogear/server/internal/generation"
	"dogear/server/internal/generation/extractive/lexicon"
)

const (
	// followUpCandidateCount is the number of sentences among which a follow-up looks for one that was not quoted yet.
	followUpCandidateCount = 8
	// In a query of up to shortQueryTermCount terms, any pronoun refers to an earlier turn.
	shortQueryTermCount = 2
)

// isFollowUp reports whether the query depends on an earlier turn: "Why?", "Tell me more" or "How is it measured?".
func (query query) isFollowUp() bool {
	if !query.hasTopicalTerm() {
		isBareQuestionWord := len(query.terms) == 0 && query.hasClass(lexicon.Reason|lexicon.Quantity|lexicon.Interrogative)
		return isBareQuestionWord || query.hasClass(lexicon.Anaphor|lexicon.Continuation)
	}
	firstTopicalIndex := slices.IndexFunc(query.tokens, lexicon.Token.IsTopical)
	for index, token := range query.tokens {
		// "This video" refers to the recording.
		isPronoun := token.Is(lexicon.Anaphor) && !getToken(query.tokens, index+1).Is(lexicon.Query)
		if isPronoun && (index < firstTopicalIndex || len(query.terms) <= shortQueryTermCount) {
			return true
		}
	}
	return false
}

// findPreviousSubject returns the latest user message that is no follow-up or, if it names no topic, the answer to it.
// It returns "" when history is empty or the subject was not covered.
func (document *document) findPreviousSubject(history []generation.ChatTurn) string {
	answer := ""
	for _, turn := range slices.Backward(history) {
		if !turn.IsUser {
			answer = turn.Text
			continue
		}
		query := document.parseQuery(turn.Text)
		switch {
		case query.isFollowUp() && !query.hasClass(lexicon.Overview):
			continue
		case answer == generation.NotCoveredText:
			return ""
		case query.hasTopicalTerm():
			return turn.Text
		default:
			return answer
		}
	}
	return ""
}

// answerFollowUp searches for message together with its subject. A request for more or for a reason skips the sentences
// that an earlier answer quoted.
func (document *document) answerFollowUp(message query, subject string, history []generation.ChatTurn) generation.Answer {
	query := document.parseQuery(joinTokens(message.tokens) + " " + subject)
	candidates := document.rankSentences(query)
	isNew := func(candidate match) bool {
		text := document.formatSentences(candidate.bestIndex)
		return !slices.ContainsFunc(history, func(turn generation.ChatTurn) bool { return strings.Contains(turn.Text, text) })
	}
	if message.hasTopicalTerm() {
		// The new terms are the question, so a sentence must hold one of them.
		candidates = slices.DeleteFunc(candidates, func(candidate match) bool {
			return !slices.ContainsFunc(message.terms, func(term queryTerm) bool {
				return term.isTopical && term.occursBetween(candidate.bestIndex, candidate.bestIndex+1)
			})
		})
	} else if message.hasClass(lexicon.Continuation | lexicon.Reason) {
		newIndex := slices.IndexFunc(candidates[:min(len(candidates), followUpCandidateCount)], isNew)
		candidates = candidates[max(0, newIndex):]
	}
	return document.answerWithMatches(query, document.selectPassages(candidates, maximumCitationCount))
}
