package extractive

import (
	"math"
	"slices"

	"dogear/server/internal/generation"
)

const (
	minimumKeyPointCount = 5
	maximumKeyPointCount = 12
	// The key point count grows from baseKeyPointCount with the logarithm of the spoken minutes.
	baseKeyPointCount   = 3
	keyPointCountFactor = 2.2
	// usedSentenceFactor multiplies the score of a sentence for each earlier variant that showed it.
	usedSentenceFactor = 0.3
	// variantCycleLength is the number of regenerations after which the selections repeat.
	variantCycleLength = 6
)

// summarize selects an overview and key points. Each variant avoids the key points of the variants before it.
func (document *document) summarize(variant int) (generation.Summary, error) {
	if len(document.sentences) == 0 {
		return generation.Summary{}, generation.ErrTranscriptTooShort
	}
	scores := document.scoreSentences()
	overviewIndexes := document.selectOverview()
	// The key points repeat the overview only when there are too few other sentences.
	if len(scores) >= minimumKeyPointCount+len(overviewIndexes) {
		for _, index := range overviewIndexes {
			scores[index] *= minimumSalience
		}
	}
	count := int(math.Round(baseKeyPointCount + keyPointCountFactor*math.Log1p(document.getSpokenMinutes())))
	count = min(max(count, minimumKeyPointCount), maximumKeyPointCount)
	keyPointIndexes := document.selectSentences(scores, count)
	for range variant % variantCycleLength {
		keyPointIndexes = document.selectOtherSentences(scores, keyPointIndexes, count)
	}
	summary := generation.Summary{Overview: document.formatSentences(overviewIndexes...), Chapters: document.listChapters()}
	for _, index := range keyPointIndexes {
		summary.KeyPoints = append(summary.KeyPoints, generation.KeyPoint{
			Text:         document.formatSentences(index),
			SegmentIndex: document.sentences[index].segmentIndex,
		})
	}
	return summary, nil
}

// selectOtherSentences lowers the scores at previousIndexes until the selection changes, where it can.
func (document *document) selectOtherSentences(scores []float64, previousIndexes []int, count int) []int {
	const maximumAttemptCount = 8
	indexes := previousIndexes
	for attempt := 0; attempt < maximumAttemptCount && slices.Equal(indexes, previousIndexes); attempt++ {
		for _, index := range previousIndexes {
			scores[index] *= usedSentenceFactor
		}
		indexes = document.selectSentences(scores, count)
	}
	return indexes
}
