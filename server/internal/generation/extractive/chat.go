package extractive

import (
	"slices"
	"strings"

	"dogear/server/internal/generation"
	"dogear/server/internal/generation/extractive/lexicon"
)

const (
	maximumCitationCount = 3
	// citationScoreRatio is the share of the best match's score that a further citation must reach.
	citationScoreRatio = 0.35
	// A quotation is extended with its neighbours up to quotationWordCount words, and never beyond twice that.
	quotationWordCount = 30
	// followUpMatchCount is the number of matches among which a follow-up looks for one that was not quoted yet.
	followUpMatchCount = 8
)

func (document *document) answerQuestion(message string, history []generation.ChatTurn) (generation.Answer, error) {
	query := document.parseQuery(message)
	if !query.hasTopicalTerm() {
		if chapter, isFound := document.findNamedChapter(message); isFound {
			return document.answerWithMatches([]match{{bestIndex: chapter.startIndex}}), nil
		}
		if query.hasClass(lexicon.Overview) {
			return document.answerWithOverview(), nil
		}
	}
	matches := document.findMatches(query, maximumCitationCount)
	isCovered := document.isCovered(query, matches)
	if !isCovered && document.isInOtherLanguage(message, query) {
		return generation.Answer{}, generation.ErrQuestionLanguageMismatch
	}
	if subject := document.findPreviousSubject(history); subject != "" && query.isFollowUp() && (isCovered || !query.hasTopicalTerm()) {
		return document.answerFollowUp(document.parseQuery(message+" "+subject), history), nil
	}
	switch {
	case query.isOpenEnded():
		return document.answerWithOverview(), nil
	case isCovered:
		return document.answerWithMatches(matches), nil
	default:
		return generation.Answer{Text: generation.NotCoveredText}, nil
	}
}

// isFollowUp reports whether the query depends on an earlier turn: "Why?", "Tell me more" or "How is it measured?".
func (query query) isFollowUp() bool {
	firstTopicalIndex := slices.IndexFunc(query.tokens, lexicon.Token.IsTopical)
	if !query.hasTopicalTerm() {
		return query.hasClass(lexicon.Anaphor|lexicon.Continuation) || query.hasClass(lexicon.Reason|lexicon.Quantity|lexicon.Interrogative) && len(query.terms) == 0
	}
	for index, token := range query.tokens {
		isPronoun := token.Is(lexicon.Anaphor) && !getToken(query.tokens, index+1).Is(lexicon.Query|lexicon.Common)
		if isPronoun && (index < firstTopicalIndex || len(query.terms) <= 2) {
			return true
		}
	}
	return false
}

// isOpenEnded reports whether the query refers to the recording and to nothing in it, as in "What do they discuss?".
func (query query) isOpenEnded() bool {
	return query.hasClass(lexicon.Query) && !slices.ContainsFunc(query.terms, func(term queryTerm) bool { return !term.isFraming })
}

// findPreviousSubject returns the latest user message that names a topic, or "". A follow-up to a question that was
// not covered has no subject.
func (document *document) findPreviousSubject(history []generation.ChatTurn) string {
	for _, turn := range slices.Backward(history) {
		if !turn.IsUser && turn.Text == generation.NotCoveredText {
			return ""
		}
		if !turn.IsUser {
			continue
		}
		if query := document.parseQuery(turn.Text); query.hasTopicalTerm() && !query.isFollowUp() {
			return turn.Text
		}
	}
	// After an overview, the subject is the answer itself.
	if count := len(history); count > 0 && !history[count-1].IsUser {
		return history[count-1].Text
	}
	return ""
}

// answerFollowUp prefers passages that no earlier answer quoted.
func (document *document) answerFollowUp(query query, history []generation.ChatTurn) generation.Answer {
	isQuoted := func(sentenceIndex int) bool {
		text := document.formatSentences(sentenceIndex)
		return slices.ContainsFunc(history, func(turn generation.ChatTurn) bool { return strings.Contains(turn.Text, text) })
	}
	candidates := document.rankSentences(query)
	if index := slices.IndexFunc(candidates[:min(len(candidates), followUpMatchCount)], func(match match) bool { return !isQuoted(match.bestIndex) }); index > 0 {
		candidates = candidates[index:]
	}
	return document.answerWithMatches(document.selectPassages(candidates, maximumCitationCount))
}

func (document *document) answerWithMatches(matches []match) generation.Answer {
	if len(matches) == 0 {
		return generation.Answer{Text: generation.NotCoveredText}
	}
	var citedIndexes []int
	for _, match := range matches {
		if match.score >= float64(citationScoreRatio)*matches[0].score {
			citedIndexes = append(citedIndexes, match.bestIndex)
		}
	}
	return document.newAnswer(document.formatSentences(document.listQuotedSentences(matches[0].bestIndex)...), citedIndexes)
}

// listQuotedSentences adds the sentence that an anaphor refers to, and those that complete a short statement.
func (document *document) listQuotedSentences(bestIndex int) []int {
	indexes := []int{bestIndex}
	wordCount := document.sentences[bestIndex].wordCount
	if bestIndex > 0 && document.sentences[bestIndex].tokens[0].Is(lexicon.Anaphor) {
		indexes = []int{bestIndex - 1, bestIndex}
		wordCount += document.sentences[bestIndex-1].wordCount
	}
	for index := bestIndex + 1; index < len(document.sentences) && wordCount < quotationWordCount; index++ {
		next := &document.sentences[index]
		startsChapter := slices.ContainsFunc(document.chapters, func(chapter chapter) bool { return chapter.startIndex == index })
		if wordCount += next.wordCount; wordCount > 2*quotationWordCount || startsChapter || next.hasClass(lexicon.Announcement) {
			break
		}
		indexes = append(indexes, index)
	}
	return indexes
}

func (document *document) answerWithOverview() generation.Answer {
	sentenceIndexes := document.selectOverview()
	return document.newAnswer(document.formatOverview(sentenceIndexes), sentenceIndexes)
}

// findNamedChapter returns the chapter whose title message contains. The app suggests such messages, and a title such
// as "What can be done" has no term to search for.
func (document *document) findNamedChapter(message string) (chapter, bool) {
	for _, chapter := range document.chapters {
		if strings.Contains(chapter.title, " ") && strings.Contains(strings.ToLower(message), strings.ToLower(chapter.title)) {
			return chapter, true
		}
	}
	return chapter{}, false
}

func (document *document) newAnswer(text string, sentenceIndexes []int) generation.Answer {
	if len(sentenceIndexes) == 0 {
		return generation.Answer{Text: generation.NotCoveredText}
	}
	answer := generation.Answer{Text: text, IsCovered: true}
	for _, index := range sentenceIndexes {
		if segmentIndex := document.sentences[index].segmentIndex; !slices.Contains(answer.SegmentIndexes, segmentIndex) {
			answer.SegmentIndexes = append(answer.SegmentIndexes, segmentIndex)
		}
	}
	return answer
}
