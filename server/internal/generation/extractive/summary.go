package extractive

import (
	"math"
	"slices"

	"dogear/server/internal/generation"
	"dogear/server/internal/generation/extractive/lexicon"
)

const (
	minimumKeyPointCount = 5
	maximumKeyPointCount = 12
	overviewTopicCount   = 5
	// variantCycleLength is the number of regenerations after which the selections repeat.
	variantCycleLength = 6
)

// summarize selects an overview and key points. Each variant avoids the sentences of the variants before it.
func (document *document) summarize(variant int) generation.Summary {
	scores := document.scoreSentences()
	overviewIndexes := document.selectOverview()
	count := min(max(minimumKeyPointCount, int(math.Round(float64(2.2)*math.Log(1+document.getSpokenMinutes())+2))), maximumKeyPointCount)
	if len(document.sentences) >= minimumKeyPointCount+len(overviewIndexes) {
		for _, index := range overviewIndexes {
			scores[index] = 0
		}
	}
	keyPointIndexes := document.selectSentences(scores, count)
	for range variant % variantCycleLength {
		for _, index := range keyPointIndexes {
			scores[index] *= 0.3
		}
		keyPointIndexes = document.selectSentences(scores, count)
	}
	summary := generation.Summary{Overview: document.formatOverview(overviewIndexes), Chapters: document.listChapters()}
	for _, index := range keyPointIndexes {
		keyPoint := generation.KeyPoint{Text: document.formatSentences(index), SegmentIndex: document.sentences[index].segmentIndex}
		summary.KeyPoints = append(summary.KeyPoints, keyPoint)
	}
	return summary
}

// scoreSentences returns, for each sentence, the product of its clarity and the salience of its terms.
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
			salience := 0.01
			for _, termID := range sentence.listDistinctTerms() {
				if term := document.terms[termID]; term.isTopical {
					rarity := math.Pow(math.Log(1+float64(len(scores))/float64(len(term.sentenceIndexes))), float64(0.5))
					salience += rarity * (term.salience - float64(0.4) + float64(1)*math.Log(chapterCounts[termID]))
				}
			}
			scores[index] = math.Pow(sentence.clarity, float64(1)) * salience / math.Pow(sentence.wordCount, float64(0.35))
			if sentence.hasClass(lexicon.Cue) {
				scores[index] *= float64(1.35)
			}
			if sentence.hasDefinition() {
				scores[index] *= float64(1.4)
			}
			if sentence.hasClass(lexicon.Announcement) {
				scores[index] *= 0.5
			}
		}
	}
	return scores
}

// selectSentences returns the sorted indexes of up to count sentences by maximal marginal relevance (Carbonell and
// Goldstein, 1998): each selection lowers the scores of sentences that repeat its terms or lie near it.
func (document *document) selectSentences(initialScores []float64, count int) []int {
	scores := slices.Clone(initialScores)
	kd := float64(0.7)
	var selected []int
	for len(selected) < count && len(scores) > 0 {
		bestIndex := slices.Index(scores, slices.Max(scores))
		if scores[bestIndex] == 0 {
			break
		}
		selected = append(selected, bestIndex)
		for index, similarity := range document.measureSimilarities(bestIndex) {
			scores[index] *= 1 - similarity
		}
		for index := range scores {
			scores[index] *= 1 - kd*document.measureProximity(bestIndex, index, count)
		}
		scores[bestIndex] = 0
	}
	slices.Sort(selected)
	return selected
}

// measureProximity falls from 1 to 0 as the distance between two sentences grows to that of count evenly spread ones.
func (document *document) measureProximity(leftIndex, rightIndex, count int) float64 {
	distance := math.Abs(document.sentences[leftIndex].wordOffset - document.sentences[rightIndex].wordOffset)
	return max(0, 1-distance*float64(count)/document.wordCount)
}

// measureSimilarities returns the cosine similarity to a sentence of each sentence that shares a term with it.
func (document *document) measureSimilarities(sentenceIndex int) map[int]float64 {
	similarities := map[int]float64{}
	termIDs := document.sentences[sentenceIndex].termIDs
	for _, termID := range termIDs {
		previousIndex := -1
		for _, index := range document.terms[termID].sentenceIndexes {
			if index != previousIndex {
				similarities[index]++
			}
			previousIndex = index
		}
	}
	for index, sharedCount := range similarities {
		if slices.Equal(termIDs, document.sentences[index].termIDs) {
			similarities[index] = 1
		} else {
			similarities[index] = min(0.95, sharedCount/math.Sqrt(float64(len(termIDs)*len(document.sentences[index].termIDs))))
		}
	}
	return similarities
}

// hasDefinition reports whether the sentence defines a phrase that the recording uses again.
func (sentence *sentence) hasDefinition() bool {
	return slices.ContainsFunc(sentence.phrases, func(occurrence phraseOccurrence) bool {
		return occurrence.isDefinition && len(occurrence.sentenceIndexes) > 1
	})
}
