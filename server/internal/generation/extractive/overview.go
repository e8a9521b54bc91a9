package extractive

import (
	"math"
	"slices"

	"dogear/server/internal/generation/extractive/lexicon"
)

const (
	overviewSentenceCount         = 2
	maximumIntroductionWordOffset = 500
	minimumSalience               = 0.01
)

// selectOverview returns the sorted indexes of the speaker's statement of the subject, where there is one, and of the
// sentences nearest to the centroid of the whole recording (Radev et al., 2004).
func (document *document) selectOverview() []int {
	scores := make([]float64, len(document.sentences))
	for index := range document.sentences {
		sentence := &document.sentences[index]
		scores[index] = sentence.clarity * document.measureCentrality(sentence)
		if slices.ContainsFunc(sentence.phrases, document.definesTitlePhrase) {
			scores[index] *= float64(1.5)
		}
		// Speakers state the subject at the start and sum it up at the end.
		if position := sentence.wordOffset / document.wordCount; position < 0.1 || position > 0.9 {
			scores[index] *= float64(1.25)
		}
	}
	count := overviewSentenceCount
	introductionIndex, hasIntroduction := document.findIntroduction()
	if len(scores) < 20 {
		count--
	}
	if !hasIntroduction {
		return document.selectSentences(scores, count)
	}
	scores[introductionIndex] = 0
	indexes := append([]int{introductionIndex}, document.selectSentences(scores, count)...)
	if document.sumWordCounts(indexes) > 55 && count > 1 {
		indexes = append([]int{introductionIndex}, document.selectSentences(scores, count-1)...)
	}
	return indexes
}

func (document *document) measureCentrality(sentence *sentence) float64 {
	centrality := minimumSalience
	for _, termID := range sentence.listDistinctTerms() {
		centrality += math.Pow(document.terms[termID].salience, float64(2))
	}
	return centrality / math.Pow(sentence.wordCount, float64(0.5))
}

// findIntroduction returns the early sentence that best announces the subject, such as "Today we look at volcanoes".
func (document *document) findIntroduction() (sentenceIndex int, isFound bool) {
	bestScore := 0.0
	for index := range document.sentences {
		sentence := &document.sentences[index]
		if sentence.wordOffset > min(maximumIntroductionWordOffset, document.wordCount/5) {
			break
		}
		isUsable := sentence.hasClass(lexicon.Introduction) && !isIncomplete(sentence.tokens) && sentence.boundaryConfidence > 0.7 &&
			sentence.wordCount <= maximumClearWordCount && slices.ContainsFunc(sentence.termIDs, document.isSubjectTerm)
		score := document.measureCentrality(sentence) * math.Pow(personalFactor, countExpressions(sentence.tokens, lexicon.Personal))
		if isUsable && score > bestScore {
			sentenceIndex, bestScore = index, score
		}
	}
	return sentenceIndex, bestScore > 0
}

// isSubjectTerm reports whether a term is topical and either in the title or in one sentence out of twenty.
func (document *document) isSubjectTerm(termID int) bool {
	term := document.terms[termID]
	count := len(term.sentenceIndexes)
	return term.isTopical && count > 2 && (term.isInTitle || count*20 >= len(document.sentences))
}

// formatOverview returns the overview sentences, followed by a list of the main topics where there are enough.
func (document *document) formatOverview(sentenceIndexes []int) string {
	overview := document.formatSentences(sentenceIndexes...)
	ranked := slices.DeleteFunc(rankPhrases(document.sentences, nil), func(ranked rankedPhrase) bool { return len(ranked.sentenceIndexes) < 2 })
	var topics []string
	for _, phrase := range selectDistinctPhrases(ranked, overviewTopicCount) {
		topics = append(topics, phrase.getText())
	}
	if len(topics) < 3 || document.lexicon.TopicsLabel == "" {
		return overview
	}
	return joinTexts(overview, document.endSentence(joinTexts(document.lexicon.TopicsLabel, document.formatList(topics))))
}

func (document *document) definesTitlePhrase(occurrence phraseOccurrence) bool {
	return occurrence.isDefinition && occurrence.start <= 1 && !slices.ContainsFunc(occurrence.tokens, func(token lexicon.Token) bool {
		return token.Term != "" && !document.findTerm(token.Term).isInTitle
	})
}

func (document *document) sumWordCounts(sentenceIndexes []int) float64 {
	wordCount := 0.0
	for _, index := range sentenceIndexes {
		wordCount += document.sentences[index].wordCount
	}
	return wordCount
}
