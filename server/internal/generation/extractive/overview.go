package extractive

import (
	"math"
	"slices"

	"dogear/server/internal/generation/extractive/lexicon"
)

const (
	// An overview has a second sentence when both fit in maximumOverviewWordCount.
	maximumOverviewWordCount = 45
	// A recording of fewer than shortRecordingSentenceCount sentences gets at most one central sentence.
	shortRecordingSentenceCount = 20
	// titleCentralityFactor multiplies the weight of a term that is in the title.
	titleCentralityFactor = 2
	// Speakers state the subject early, so a score gains up to leadBonus in the first leadShare of a recording.
	leadShare = 0.3
	leadBonus = 0.6

	// An introduction lies within both limits.
	maximumIntroductionWordOffset = 500
	maximumIntroductionShare      = 0.2
	// It names a term that occurs minimumSubjectCount times, and is in the title or in one of subjectInterval sentences.
	minimumSubjectCount = 3
	subjectInterval     = 20
)

// selectOverview returns the indexes of one or two sentences: the speaker's introduction, where there is one, and
// those nearest to the centroid of the whole recording.
func (document *document) selectOverview() []int {
	scores := make([]float64, len(document.sentences))
	for index := range document.sentences {
		scores[index] = document.scoreOverviewSentence(&document.sentences[index])
	}
	firstIndex, hasIntroduction := document.findIntroduction()
	if !hasIntroduction {
		firstIndex = slices.Index(scores, slices.Max(scores))
		if len(scores) < shortRecordingSentenceCount {
			return []int{firstIndex}
		}
	}
	// The second sentence keeps the distance that two key points would.
	document.discountRedundancy(scores, firstIndex, maximumKeyPointCount)
	for index := range scores {
		if document.sentences[firstIndex].wordCount+document.sentences[index].wordCount > maximumOverviewWordCount {
			scores[index] = 0
		}
	}
	return append([]int{firstIndex}, document.selectSentences(scores, 1)...)
}

func (document *document) scoreOverviewSentence(sentence *sentence) float64 {
	score := sentence.clarity * document.measureCentrality(sentence)
	if index := slices.IndexFunc(sentence.phrases, phraseOccurrence.isDefinedSubject); index >= 0 {
		// A definition of the title's words is likely to state the subject.
		isInTitle := func(token lexicon.Token) bool { return document.findTerm(token.Term).isInTitle }
		score *= 1 + float64(countMatches(sentence.phrases[index].tokens, isInTitle))
	}
	return score * (1 + leadBonus*max(0, 1-sentence.wordOffset/document.wordCount/leadShare))
}

func (document *document) measureCentrality(sentence *sentence) float64 {
	centrality := minimumSalience
	for _, termID := range sentence.listDistinctTerms() {
		term := document.terms[termID]
		weight := term.salience * term.salience
		if term.isInTitle {
			weight *= titleCentralityFactor
		}
		centrality += weight
	}
	return centrality / math.Sqrt(sentence.wordCount)
}

// findIntroduction returns the early sentence that best announces the subject, such as "Today we look at volcanoes".
func (document *document) findIntroduction() (sentenceIndex int, isFound bool) {
	bestScore := 0.0
	for index := range document.sentences {
		sentence := &document.sentences[index]
		if sentence.wordOffset > min(maximumIntroductionWordOffset, maximumIntroductionShare*document.wordCount) {
			break
		}
		if !sentence.canIntroduce() || !slices.ContainsFunc(sentence.termIDs, document.isSubjectTerm) {
			continue
		}
		score := document.measureCentrality(sentence) * math.Pow(personalFactor, countExpressions(sentence.tokens, lexicon.Personal))
		if score > bestScore {
			sentenceIndex, bestScore = index, score
		}
	}
	return sentenceIndex, bestScore > 0
}

// canIntroduce reports whether the sentence has an introductory phrase and is a whole, fluent statement.
func (sentence *sentence) canIntroduce() bool {
	tokens := sentence.tokens
	// "This lecture ..." refers to nothing earlier.
	isDependent := tokens[0].Is(lexicon.Auxiliary) || (tokens[0].Is(lexicon.Anaphor) && !tokens[0].Is(lexicon.Introduction|lexicon.Deictic))
	return sentence.hasClass(lexicon.Introduction) && sentence.wordCount <= maximumClearWordCount &&
		sentence.boundaryConfidence >= unmarkedEndConfidence && !isDependent && !isIncomplete(tokens) && countRestarts(tokens) == 0
}

func (document *document) isSubjectTerm(termID int) bool {
	term := document.terms[termID]
	count := len(term.sentenceIndexes)
	return term.isTopical && count >= minimumSubjectCount && (term.isInTitle || count*subjectInterval >= len(document.sentences))
}
