package extractive

import (
	"math"
	"slices"

	"dogear/server/internal/generation/extractive/lexicon"
)

const (
	// centralSentenceCount is the number of central sentences in an overview, if they fit in maximumOverviewWordCount.
	centralSentenceCount     = 2
	maximumOverviewWordCount = 55
	// A recording of fewer than shortRecordingSentenceCount sentences gets one central sentence.
	shortRecordingSentenceCount = 20
	titleDefinitionFactor       = 1.5
	// Speakers state the subject in the first edgeShare of a recording, and sum it up in the last.
	edgeShare  = 0.1
	edgeFactor = 1.25

	minimumTopicCount = 3
	maximumTopicCount = 5

	// An introduction lies within both limits.
	maximumIntroductionWordOffset = 500
	maximumIntroductionShare      = 0.2
	// It names a term that occurs minimumSubjectCount times, and is in the title or in one of subjectInterval sentences.
	minimumSubjectCount = 3
	subjectInterval     = 20
)

// selectOverview returns the index of the speaker's introduction, where there is one, and then those of the sentences
// nearest to the centroid of the whole recording.
func (document *document) selectOverview() []int {
	scores := make([]float64, len(document.sentences))
	for index := range document.sentences {
		scores[index] = document.scoreOverviewSentence(&document.sentences[index])
	}
	var introduction []int
	if index, isFound := document.findIntroduction(); isFound && len(scores) > 1 {
		introduction, scores[index] = []int{index}, 0
	}
	indexes := slices.Concat(introduction, document.selectSentences(scores, centralSentenceCount))
	wordCount := 0.0
	for _, index := range indexes {
		wordCount += document.sentences[index].wordCount
	}
	if len(scores) < shortRecordingSentenceCount || (len(introduction) > 0 && wordCount > maximumOverviewWordCount) {
		return slices.Concat(introduction, document.selectSentences(scores, 1))
	}
	return indexes
}

func (document *document) scoreOverviewSentence(sentence *sentence) float64 {
	score := sentence.clarity * document.measureCentrality(sentence)
	if slices.ContainsFunc(sentence.phrases, document.definesTitlePhrase) {
		score *= titleDefinitionFactor
	}
	if position := sentence.wordOffset / document.wordCount; position < edgeShare || position > 1-edgeShare {
		score *= edgeFactor
	}
	return score
}

func (document *document) measureCentrality(sentence *sentence) float64 {
	centrality := minimumSalience
	for _, termID := range sentence.listDistinctTerms() {
		salience := document.terms[termID].salience
		centrality += salience * salience
	}
	return centrality / math.Sqrt(sentence.wordCount)
}

func (document *document) definesTitlePhrase(occurrence phraseOccurrence) bool {
	return occurrence.isDefinedSubject() && !slices.ContainsFunc(occurrence.tokens, func(token lexicon.Token) bool {
		return token.Term != "" && !document.findTerm(token.Term).isInTitle
	})
}

// findIntroduction returns the early sentence that best announces the subject, such as "Today we look at volcanoes".
func (document *document) findIntroduction() (sentenceIndex int, isFound bool) {
	bestScore := 0.0
	for index := range document.sentences {
		sentence := &document.sentences[index]
		if sentence.wordOffset > min(maximumIntroductionWordOffset, maximumIntroductionShare*document.wordCount) {
			break
		}
		isReadable := sentence.wordCount <= maximumClearWordCount && sentence.boundaryConfidence >= unmarkedEndConfidence &&
			!isIncomplete(sentence.tokens)
		if !isReadable || !sentence.hasClass(lexicon.Introduction) || !slices.ContainsFunc(sentence.termIDs, document.isSubjectTerm) {
			continue
		}
		score := document.measureCentrality(sentence) * math.Pow(personalFactor, countExpressions(sentence.tokens, lexicon.Personal))
		if score > bestScore {
			sentenceIndex, bestScore = index, score
		}
	}
	return sentenceIndex, bestScore > 0
}

func (document *document) isSubjectTerm(termID int) bool {
	term := document.terms[termID]
	count := len(term.sentenceIndexes)
	return term.isTopical && count >= minimumSubjectCount && (term.isInTitle || count*subjectInterval >= len(document.sentences))
}

// formatOverview returns the overview sentences, followed by a list of the main topics where there are enough.
func (document *document) formatOverview(sentenceIndexes []int) string {
	overview := document.formatSentences(sentenceIndexes...)
	isRepeated := func(phrase *phrase) bool { return len(phrase.sentenceIndexes) > 1 }
	topics := listPhraseTexts(selectDistinctPhrases(rankPhrases(document.sentences, nil), maximumTopicCount, isRepeated))
	if len(topics) < minimumTopicCount || document.lexicon.TopicsLabel == "" {
		return overview
	}
	return joinTexts(overview, document.endSentence(joinTexts(document.lexicon.TopicsLabel, document.formatList(topics))))
}
