package extractive

import (
	"cmp"
	"math/rand/v2"
	"slices"

	"dogear/server/internal/generation"
	"dogear/server/internal/generation/extractive/lexicon"
)

const (
	blankText       = "_____"
	distractorCount = 3
	// seedVariation is the largest share by which the seed lowers a blank's score.
	seedVariation = 0.35
	// repeatedFigureFactor multiplies the scores of the other figures each time one is selected.
	repeatedFigureFactor = 0.8
	// maximumCandidateCount bounds the phrases from which the distractors are selected.
	maximumCandidateCount = 600
	// maximumFailureCount bounds the blanks that are tried in vain, for lack of distractors.
	maximumFailureCount = 50
)

// quizBuilder holds the state of one quiz under construction.
type quizBuilder struct {
	*document
	random    *rand.Rand
	questions []generation.Question
	// candidates holds the possible distractors: the phrases that are most certainly noun phrases.
	candidates []*phrase
	// distractorUseCounts counts the questions in which each phrase is a distractor.
	distractorUseCounts map[*phrase]float64
}

func newQuizBuilder(document *document, seed uint64) *quizBuilder {
	candidates := slices.DeleteFunc(slices.Clone(document.phrases), func(phrase *phrase) bool { return phrase.evidence == 0 })
	slices.SortFunc(candidates, func(left, right *phrase) int {
		return cmp.Compare(right.evidence*right.specificity, left.evidence*left.specificity)
	})
	return &quizBuilder{
		document:            document,
		random:              rand.New(rand.NewPCG(seed, 0)),
		candidates:          candidates[:min(len(candidates), maximumCandidateCount)],
		distractorUseCounts: map[*phrase]float64{},
	}
}

// createQuiz returns count cloze questions, each from a different sentence and about a different phrase.
func (document *document) createQuiz(count int, seed uint64) ([]generation.Question, error) {
	builder := newQuizBuilder(document, seed)
	blanks := document.listBlanks()
	for index := range blanks {
		blanks[index].score *= 1 - seedVariation*builder.random.Float64()
	}
	for failureCount := 0; len(builder.questions) < count; {
		if len(blanks) == 0 || failureCount == maximumFailureCount {
			return nil, generation.ErrTranscriptTooShort
		}
		best := slices.MaxFunc(blanks, func(left, right blank) int { return cmp.Compare(left.score, right.score) })
		if builder.addQuestion(best) {
			blanks = document.discountBlanks(blanks, best, count)
		} else {
			blanks = slices.DeleteFunc(blanks, func(other blank) bool { return other == best })
			failureCount++
		}
	}
	slices.SortStableFunc(builder.questions, func(left, right generation.Question) int { return left.SegmentIndex - right.SegmentIndex })
	return builder.questions, nil
}

// discountBlanks removes the blanks that would repeat selected, and lowers the scores of those near it or of its kind.
func (document *document) discountBlanks(blanks []blank, selected blank, questionCount int) []blank {
	selectedTermIDs := document.sentences[selected.sentenceIndex].termIDs
	blanks = slices.DeleteFunc(blanks, func(other blank) bool {
		return slices.Equal(selectedTermIDs, document.sentences[other.sentenceIndex].termIDs) ||
			(selected.phrase != nil && other.phrase != nil && selected.phrase.key == other.phrase.key)
	})
	for index := range blanks {
		other := &blanks[index]
		other.score *= 1 - proximityPenalty*document.measureProximity(selected.sentenceIndex, other.sentenceIndex, questionCount)
		if selected.phrase == nil && other.phrase == nil {
			other.score *= repeatedFigureFactor
		}
	}
	return blanks
}

// addQuestion reports whether blank has enough distractors for a question.
func (builder *quizBuilder) addQuestion(blank blank) bool {
	sentence := &builder.sentences[blank.sentenceIndex]
	var options []string
	if blank.phrase == nil {
		options = append([]string{sentence.tokens[blank.start].Text}, builder.listFigureDistractors(sentence.tokens, blank.start)...)
	} else {
		options = append([]string{blank.phrase.getText()}, builder.listPhraseDistractors(blank)...)
	}
	if blank.start == 0 {
		for index := range options {
			options[index] = builder.capitalize(options[index])
		}
	}
	if len(slices.Compact(slices.Sorted(slices.Values(options)))) <= distractorCount {
		return false
	}
	blankToken := lexicon.Token{Text: blankText, HasSpaceBefore: sentence.tokens[blank.start].HasSpaceBefore}
	builder.questions = append(builder.questions, generation.Question{
		Prompt:       builder.formatSentence(slices.Replace(slices.Clone(sentence.tokens), blank.start, blank.end, blankToken)),
		Answer:       options[0],
		Distractors:  [distractorCount]string(options[1:]),
		SegmentIndex: sentence.segmentIndex,
	})
	return true
}
