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
	// A quotation takes in the following sentences until it has quotationWordCount words, and never twice as many.
	quotationWordCount = 30
	openingQuotes      = "\"“„«「"
)

func (document *document) answerQuestion(message string, history []generation.ChatTurn) (generation.Answer, error) {
	if len(document.sentences) == 0 {
		return newNotCoveredAnswer(), nil
	}
	query := document.parseQuery(message)
	matches := document.findMatches(query, maximumCitationCount)
	isCovered := document.isCovered(query, matches)
	chapter, namesChapter := document.findNamedChapter(message)
	subject := document.findPreviousSubject(history)
	switch {
	case namesChapter && (!isCovered || !strings.HasSuffix(chapter.title, "?")):
		return document.answerWithChapter(chapter), nil
	case query.hasClass(lexicon.Overview) && !query.hasTopicalTerm():
		return document.answerWithOverview(), nil
	case !isCovered && document.isInOtherLanguage(message, query):
		return generation.Answer{}, generation.ErrQuestionLanguageMismatch
	case subject != "" && query.isFollowUp() && (isCovered || !query.hasTopicalTerm()):
		return document.answerFollowUp(query, subject, history), nil
	case query.isOpenEnded():
		return document.answerWithOverview(), nil
	case isCovered:
		return document.answerWithMatches(query, matches), nil
	default:
		return newNotCoveredAnswer(), nil
	}
}

// findNamedChapter returns the chapter whose title is message or is quoted in it, as in the app's suggestions.
func (document *document) findNamedChapter(message string) (chapter, bool) {
	message = strings.ToLower(strings.TrimSpace(message))
	for _, chapter := range document.chapters {
		title := strings.ToLower(chapter.title)
		before, _, isFound := strings.Cut(message, title)
		isQuoted := strings.TrimRight(before, openingQuotes) != before
		if isFound && (isQuoted || strings.TrimRight(message, "?") == strings.TrimRight(title, "?")) {
			return chapter, true
		}
	}
	return chapter{}, false
}

func (document *document) answerWithChapter(chapter chapter) generation.Answer {
	scores := document.scoreSentences()
	clear(scores[:chapter.startIndex])
	clear(scores[chapter.endIndex:])
	sentenceIndexes := document.selectSentences(scores, maximumCitationCount)
	return document.newAnswer(document.formatSentences(sentenceIndexes...), sentenceIndexes)
}

func (document *document) answerWithOverview() generation.Answer {
	sentenceIndexes := document.selectOverview()
	return document.newAnswer(document.formatSentences(sentenceIndexes...), sentenceIndexes)
}

func (document *document) answerWithMatches(query query, matches []match) generation.Answer {
	if len(matches) == 0 {
		return newNotCoveredAnswer()
	}
	var citedIndexes []int
	for _, match := range matches {
		if match.score >= citationScoreRatio*matches[0].score {
			citedIndexes = append(citedIndexes, match.bestIndex)
		}
	}
	quotedIndexes := document.listQuotedSentences(matches[0].bestIndex)
	if query.hasClass(lexicon.Quantity) {
		quotedIndexes = document.appendFigureSentence(quotedIndexes)
	}
	return document.newAnswer(document.formatSentences(quotedIndexes...), citedIndexes)
}

// appendFigureSentence adds the next sentence when it states a figure and those at sentenceIndexes do not.
func (document *document) appendFigureSentence(sentenceIndexes []int) []int {
	hasFigure := func(index int) bool { return document.sentences[index].hasClass(lexicon.Number) }
	nextIndex := sentenceIndexes[len(sentenceIndexes)-1] + 1
	if nextIndex < len(document.sentences) && hasFigure(nextIndex) && !slices.ContainsFunc(sentenceIndexes, hasFigure) {
		return append(sentenceIndexes, nextIndex)
	}
	return sentenceIndexes
}

// listQuotedSentences adds the sentence that an anaphor refers to, and those that complete a short statement.
func (document *document) listQuotedSentences(bestIndex int) []int {
	start, chapterEnd := bestIndex, document.getChapter(bestIndex).endIndex
	indexes := []int{bestIndex}
	if bestIndex > 0 && document.sentences[bestIndex].tokens[0].Is(lexicon.Anaphor) {
		start--
		indexes = []int{start, bestIndex}
	}
	for next := bestIndex + 1; next < chapterEnd && document.countWordsBetween(start, next) < quotationWordCount; next++ {
		if document.countWordsBetween(start, next+1) > 2*quotationWordCount || !document.continuesStatement(next) {
			break
		}
		indexes = append(indexes, next)
	}
	// A question that the speaker goes on to answer only repeats the user's.
	if len(indexes) > 1 && start == bestIndex && document.sentences[start].isQuestion() {
		return indexes[1:]
	}
	return indexes
}

// continuesStatement reports whether a sentence answers, completes or elaborates the one before it.
func (document *document) continuesStatement(sentenceIndex int) bool {
	previous, sentence := &document.sentences[sentenceIndex-1], &document.sentences[sentenceIndex]
	refersBack := sentence.tokens[0].Is(lexicon.Anaphor)
	isLinked := previous.isQuestion() || previous.wordCount < minimumClearWordCount || refersBack ||
		slices.ContainsFunc(sentence.termIDs, func(termID int) bool {
			term := document.terms[termID]
			return term.isTopical && !document.isPervasiveTerm(term) && slices.Contains(previous.termIDs, termID)
		})
	return isLinked && !sentence.hasClass(lexicon.Announcement)
}

func (document *document) newAnswer(text string, sentenceIndexes []int) generation.Answer {
	answer := generation.Answer{Text: text, IsCovered: true}
	for _, index := range sentenceIndexes {
		if segmentIndex := document.sentences[index].segmentIndex; !slices.Contains(answer.SegmentIndexes, segmentIndex) {
			answer.SegmentIndexes = append(answer.SegmentIndexes, segmentIndex)
		}
	}
	return answer
}

func newNotCoveredAnswer() generation.Answer {
	return generation.Answer{Text: generation.NotCoveredText}
}
