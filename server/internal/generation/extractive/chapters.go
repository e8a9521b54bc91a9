package extractive

import (
	"math"
	"slices"

	"dogear/server/internal/generation"
)

const (
	// The expected chapter count is chapterCountFactor times the square root of the spoken minutes.
	chapterCountFactor              = 1.3
	minimumExpectedChapterWordCount = 200
	// maximumRelativeLength bounds a chapter's length, as a multiple of the expected one.
	maximumRelativeLength = 4
	// boundariesPerChapter is the number of candidate boundaries in a chapter of the expected length.
	boundariesPerChapter = 16
	// A chapter costs baseChapterCost, plus the mean cue score times cueCostFactor, because cue words say less in speech
	// that is full of them. Chapters shorter than fullCostWordCount offer less evidence and cost less in proportion.
	baseChapterCost   = 5.5
	cueCostFactor     = 2.7
	fullCostWordCount = 550
)

// chapter is the sentences from startIndex up to, but excluding, endIndex.
type chapter struct {
	startIndex, endIndex int
	title                string
	// keyPhrases holds the most distinctive phrases, best first.
	keyPhrases []rankedPhrase
}

// boundary is a sentence at which a chapter can start.
type boundary struct {
	sentenceIndex int
	wordOffset    float64
	cueScore      float64
}

// segmentTopics finds chapters by Bayesian topic segmentation (Eisenstein and Barzilay).
func (document *document) segmentTopics() []chapter {
	if len(document.sentences) == 0 {
		return nil
	}
	expectedCount := chapterCountFactor * math.Sqrt(document.getSpokenMinutes())
	expectedWordCount := max(minimumExpectedChapterWordCount, document.wordCount/expectedCount)
	boundaries := document.listBoundaries(expectedWordCount / boundariesPerChapter)
	candidates := document.listCandidateChapters(boundaries, expectedWordCount)
	sentenceIndexes := selectBoundaries(boundaries, computeBoundaryProbabilities(candidates, len(boundaries)))
	chapters := make([]chapter, len(sentenceIndexes)-1)
	for index := range chapters {
		chapters[index] = chapter{startIndex: sentenceIndexes[index], endIndex: sentenceIndexes[index+1]}
	}
	return chapters
}

// listCandidateChapters scores each possible chapter by its lexical cohesion, the cues at its start and a log-normal
// prior on its length.
func (document *document) listCandidateChapters(boundaries []boundary, expectedWordCount float64) []candidateChapter {
	chapterCost := getChapterCost(boundaries, expectedWordCount)
	model := document.newTopicModel(expectedWordCount)
	var candidates []candidateChapter
	for end := 1; end < len(boundaries); end++ {
		model.reset()
		for start, relativeLength := end-1, 0.0; start >= 0 && relativeLength <= maximumRelativeLength; start-- {
			model.addSentences(document.sentences[boundaries[start].sentenceIndex:boundaries[start+1].sentenceIndex])
			relativeLength = (boundaries[end].wordOffset - boundaries[start].wordOffset) / expectedWordCount
			logLength := math.Log(relativeLength)
			logProbability := model.getScore() + boundaries[start].cueScore - logLength*logLength - chapterCost
			candidates = append(candidates, candidateChapter{start: start, end: end, logProbability: logProbability})
		}
	}
	return candidates
}

// listBoundaries returns the document's start, the best boundary in each block of blockWordCount words, and its end.
// No two boundaries are in one segment, so every chapter has its own start time.
func (document *document) listBoundaries(blockWordCount float64) []boundary {
	boundaries := []boundary{{}}
	for index := 1; index < len(document.sentences); index++ {
		sentence := &document.sentences[index]
		if sentence.segmentIndex == document.sentences[index-1].segmentIndex {
			continue
		}
		next := boundary{sentenceIndex: index, wordOffset: sentence.wordOffset, cueScore: sentence.transitionScore}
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

func getChapterCost(boundaries []boundary, expectedWordCount float64) float64 {
	meanCueScore := 0.0
	for _, boundary := range boundaries {
		meanCueScore += boundary.cueScore / float64(len(boundaries))
	}
	return (baseChapterCost + cueCostFactor*meanCueScore) * min(1, expectedWordCount/fullCostWordCount)
}

// getChapter returns the chapter that contains a sentence.
func (document *document) getChapter(sentenceIndex int) chapter {
	return document.chapters[slices.IndexFunc(document.chapters, func(chapter chapter) bool { return sentenceIndex < chapter.endIndex })]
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
