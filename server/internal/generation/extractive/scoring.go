package extractive

import (
	"math"
	"slices"

	"dogear/server/internal/generation/extractive/lexicon"
)

const (
	// minimumSalience keeps a sentence without topical terms selectable when there is no other.
	minimumSalience = 0.01
	// singleUseSalience is just under the salience of a term that occurs once, so that an aside adds almost nothing.
	singleUseSalience = 0.65
	// A sentence with fewer than informativeTermCount topical terms says little.
	informativeTermCount = 4
	// Above denseTermCount terms, the sum of their weights is divided by their count to the power termCountExponent.
	denseTermCount    = 6
	termCountExponent = 0.4
	// Up to preferredWordCount, a score grows with the word count to the power wordCountExponent.
	preferredWordCount = 24
	wordCountExponent  = 0.2
	// Short turns are usually small talk, so a score falls when the sentences within monologueRadius of it average
	// fewer than monologueWordCount words.
	monologueRadius    = 3
	monologueWordCount = 14
	monologueExponent  = 0.6
	// A segment longer than a caption is an uninterrupted turn. A score grows with its length up to longTurnWordCount.
	captionWordCount  = 20
	longTurnWordCount = 40
)

// Each factor multiplies the score of a sentence that has the named property (Edmundson's cue and heading features).
const (
	keyPhraseFactor    = 1.6
	cueFactor          = 1.25
	figureFactor       = 1.1
	announcementFactor = 0.5
	// A definition adds definitionBonus for each unit of weighDefinition.
	definitionBonus            = 0.3
	maximumDefinedPhraseWeight = 5
)

// scoreSentences returns each sentence's value as a key point: the product of its clarity, content and cues.
func (document *document) scoreSentences() []float64 {
	scores := make([]float64, len(document.sentences))
	for _, chapter := range document.chapters {
		chapterCounts := map[int]float64{}
		for _, sentence := range document.sentences[chapter.startIndex:chapter.endIndex] {
			for _, termID := range sentence.termIDs {
				chapterCounts[termID]++
			}
		}
		for index := chapter.startIndex; index < chapter.endIndex; index++ {
			sentence := &document.sentences[index]
			scores[index] = sentence.clarity * document.scoreContent(sentence, chapterCounts) *
				sentence.getCueFactor(chapter) * document.getMonologueFactor(index)
		}
	}
	return scores
}

// scoreContent adds up TF-IDF weights, with the frequency of each term in the recording and in its chapter.
func (document *document) scoreContent(sentence *sentence, chapterCounts map[int]float64) float64 {
	totalWeight, termCount := minimumSalience, 0.0
	for _, termID := range sentence.listDistinctTerms() {
		if term := document.terms[termID]; term.isTopical {
			frequency := term.salience - singleUseSalience + math.Log(chapterCounts[termID])
			totalWeight += frequency * math.Sqrt(document.getInverseFrequency(len(term.sentenceIndexes)))
			termCount++
		}
	}
	return totalWeight / math.Pow(max(termCount, denseTermCount), termCountExponent) *
		min(1, (termCount+1)/(informativeTermCount+1)) *
		math.Pow(min(sentence.wordCount, preferredWordCount), wordCountExponent)
}

func (document *document) getInverseFrequency(occurrenceCount int) float64 {
	return math.Log1p(float64(len(document.sentences)) / float64(occurrenceCount))
}

func (sentence *sentence) getCueFactor(chapter chapter) float64 {
	factor := 1 + definitionBonus*sentence.weighDefinition()
	if slices.ContainsFunc(chapter.keyPhrases, func(keyPhrase rankedPhrase) bool { return sentence.hasPhrase(keyPhrase.key) }) {
		factor *= keyPhraseFactor
	}
	if sentence.hasClass(lexicon.Cue) {
		factor *= cueFactor
	}
	if containsExactFigure(sentence.tokens) {
		factor *= figureFactor
	}
	if sentence.hasClass(lexicon.Announcement) {
		factor *= announcementFactor
	}
	return factor
}

// weighDefinition grows with how often the recording uses the subject that the sentence defines. It is 0 without one.
func (sentence *sentence) weighDefinition() float64 {
	weight := 0.0
	for _, occurrence := range sentence.phrases {
		if occurrence.isDefinedSubject() {
			frequency := min(maximumDefinedPhraseWeight, float64(len(occurrence.sentenceIndexes))+0.5)
			weight = max(weight, occurrence.specificity*math.Log(frequency))
		}
	}
	return weight
}

// getMonologueFactor favours a sentence in continuous speech over one in an exchange of short turns.
func (document *document) getMonologueFactor(sentenceIndex int) float64 {
	start, end := max(0, sentenceIndex-monologueRadius), min(len(document.sentences), sentenceIndex+monologueRadius+1)
	meanWordCount := document.countWordsBetween(start, end) / float64(end-start)
	turnWordCount := min(max(document.sentences[sentenceIndex].segmentWordCount, captionWordCount), longTurnWordCount)
	return math.Pow(min(1, meanWordCount/monologueWordCount), monologueExponent) * turnWordCount / longTurnWordCount
}
