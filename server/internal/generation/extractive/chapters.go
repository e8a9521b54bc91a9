package extractive

import (
	"math"
	"slices"

	"dogear/server/internal/generation"
)

// chapter is the sentences from startIndex up to, but excluding, endIndex.
type chapter struct {
	startIndex, endIndex int
	title                string
}

// boundary is a sentence at which a chapter can start.
type boundary struct {
	sentenceIndex int
	// wordOffset is the number of words before the sentence.
	wordOffset float64
	// cueScore is the evidence from pauses and transition words, as a log-likelihood.
	cueScore float64
}

// segmentTopics finds the most probable chapters by dynamic programming (Utiyama and Isahara, 2001). Each chapter has
// its own Dirichlet-smoothed term distribution, and cue words favour boundaries (Eisenstein and Barzilay, 2008).
func (document *document) segmentTopics() []chapter {
	if len(document.sentences) == 0 {
		return nil
	}
	expectedWordCount := document.wordCount / max(1, float64(1.3)*math.Sqrt(document.getSpokenMinutes()))
	boundaries := document.listBoundaries(expectedWordCount / float64(16))
	model := document.newTopicModel(expectedWordCount)
	meanCueScore := 0.0
	for _, boundary := range boundaries {
		meanCueScore += boundary.cueScore / float64(len(boundaries))
	}
	penalty := float64(5) + float64(2)*meanCueScore
	bestScores := make([]float64, len(boundaries))
	bestStarts := make([]int, len(boundaries))
	for end := 1; end < len(boundaries); end++ {
		bestScores[end] = math.Inf(-1)
		model.reset()
		for start := end - 1; start >= 0; start-- {
			model.addSentences(document.sentences[boundaries[start].sentenceIndex:boundaries[start+1].sentenceIndex])
			relativeLength := (boundaries[end].wordOffset - boundaries[start].wordOffset) / expectedWordCount
			lengthScore := -float64(1)*math.Pow(math.Log(relativeLength), 2) - penalty
			score := bestScores[start] + model.getScore() + lengthScore + boundaries[start].cueScore
			if score > bestScores[end] {
				bestScores[end], bestStarts[end] = score, start
			}
			if relativeLength > float64(4) {
				break
			}
		}
	}
	var chapters []chapter
	for end := len(boundaries) - 1; end > 0; end = bestStarts[end] {
		chapters = append(chapters, chapter{startIndex: boundaries[bestStarts[end]].sentenceIndex, endIndex: boundaries[end].sentenceIndex})
	}
	slices.Reverse(chapters)
	return chapters
}

// listBoundaries returns the document's start, the best boundary in each block of blockWordCount words, and its end.
func (document *document) listBoundaries(blockWordCount float64) []boundary {
	boundaries := []boundary{{}}
	wordOffset := 0.0
	for index := 1; index < len(document.sentences); index++ {
		wordOffset += document.sentences[index-1].wordCount
		if document.sentences[index].segmentIndex == document.sentences[index-1].segmentIndex {
			continue
		}
		next := boundary{sentenceIndex: index, wordOffset: wordOffset, cueScore: document.sentences[index].transitionScore}
		last := &boundaries[len(boundaries)-1]
		switch {
		case int(next.wordOffset/blockWordCount) > int(last.wordOffset/blockWordCount):
			boundaries = append(boundaries, next)
		case next.cueScore > last.cueScore && last.sentenceIndex > 0:
			*last = next
		}
	}
	return append(boundaries, boundary{sentenceIndex: len(document.sentences), wordOffset: document.wordCount})
}

func (document *document) listChapters() []generation.Chapter {
	chapters := make([]generation.Chapter, len(document.chapters))
	for index, chapter := range document.chapters {
		chapters[index].Title = chapter.title
		if index > 0 {
			chapters[index].SegmentIndex = document.sentences[chapter.startIndex].segmentIndex
		}
	}
	return chapters
}
