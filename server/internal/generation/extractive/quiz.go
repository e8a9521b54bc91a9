package extractive

import (
	"cmp"
	"math"
	"math/rand/v2"
	"slices"

	"dogear/server/internal/generation"
	"dogear/server/internal/generation/extractive/lexicon"
)

const (
	blankText = "_____"
	// minimumClueCount is the number of topical terms that a prompt must keep.
	minimumClueCount = 2
	// minimumQuizClarity excludes questions and broken-off sentences.
	minimumQuizClarity = 0.16
	// seedVariation is the largest share by which the seed lowers a blank's score.
	seedVariation = 0.35
)

// blank is a candidate answer at sentences[sentenceIndex].tokens[start:end]. phrase is nil for a figure.
type blank struct {
	sentenceIndex, start, end int
	phrase                    *phrase
	score                     float64
}

// createQuiz returns count cloze questions, each from a different sentence and with a different answer.
func (document *document) createQuiz(count int, seed uint64) ([]generation.Question, error) {
	random := rand.New(rand.NewPCG(seed, 0)) //nolint:gosec // The seed only varies the selection.
	blanks := document.listBlanks()
	for index := range blanks {
		blanks[index].score *= 1 - seedVariation*random.Float64()
	}
	var questions []generation.Question
	for len(questions) < count {
		if len(blanks) == 0 {
			return nil, generation.ErrTranscriptTooShort
		}
		best := slices.MaxFunc(blanks, func(left, right blank) int { return cmp.Compare(left.score, right.score) })
		question, isCreated := document.createQuestion(best, questions, random)
		if isCreated {
			questions = append(questions, question)
			blanks = document.discountBlanks(blanks, best, count)
		} else {
			blanks = slices.DeleteFunc(blanks, func(other blank) bool { return other == best || (best.phrase != nil && other.phrase == best.phrase) })
		}
	}
	slices.SortStableFunc(questions, func(left, right generation.Question) int { return left.SegmentIndex - right.SegmentIndex })
	return questions, nil
}

// discountBlanks removes the blanks that would repeat selected, and lowers the scores of those near it or of its kind.
func (document *document) discountBlanks(blanks []blank, selected blank, questionCount int) []blank {
	selectedTerms := document.sentences[selected.sentenceIndex].termIDs
	blanks = slices.DeleteFunc(blanks, func(other blank) bool {
		return slices.Equal(selectedTerms, document.sentences[other.sentenceIndex].termIDs) ||
			(selected.phrase != nil && other.phrase != nil && selected.phrase.key == other.phrase.key)
	})
	for index := range blanks {
		other := &blanks[index]
		other.score *= 1 - 0.5*document.measureProximity(selected.sentenceIndex, other.sentenceIndex, questionCount)
		if selected.phrase == nil && other.phrase == nil {
			other.score *= 0.8
		}
	}
	return blanks
}

func (document *document) createQuestion(blank blank, earlierQuestions []generation.Question, random *rand.Rand) (question generation.Question, isCreated bool) {
	sentence := &document.sentences[blank.sentenceIndex]
	var options []string
	if blank.phrase == nil {
		options = append([]string{sentence.tokens[blank.start].Text}, document.listFigureDistractors(sentence.tokens, blank.start, random)...)
	} else {
		options = append([]string{blank.phrase.getText()}, document.listPhraseDistractors(blank, earlierQuestions, random)...)
	}
	if len(options) <= len(question.Distractors) {
		return question, false
	}
	if blank.start == 0 {
		for index := range options {
			options[index] = document.capitalize(options[index])
		}
	}
	blankToken := lexicon.Token{Text: blankText, HasSpaceBefore: sentence.tokens[blank.start].HasSpaceBefore}
	return generation.Question{
		Prompt:       document.formatSentence(slices.Replace(slices.Clone(sentence.tokens), blank.start, blank.end, blankToken)),
		Answer:       options[0],
		Distractors:  [3]string(options[1:]),
		SegmentIndex: sentence.segmentIndex,
	}, true
}

// listBlanks returns the key terms and figures of all sentences that can stand alone as a prompt.
func (document *document) listBlanks() []blank {
	var blanks []blank
	for sentenceIndex := range document.sentences {
		sentence := &document.sentences[sentenceIndex]
		if sentence.clarity < minimumQuizClarity {
			continue
		}
		addBlank := func(start, end int, phrase *phrase, answerScore float64) {
			if clueCount := countClues(sentence.tokens, start, end); answerScore > 0 && clueCount >= minimumClueCount {
				score := answerScore * sentence.clarity * sentence.clarity * math.Sqrt(min(clueCount, 6)) * min(1, 26/sentence.wordCount)
				if isInEnumeration(sentence.tokens, start, end) {
					score *= 0.3
				}
				blanks = append(blanks, blank{sentenceIndex: sentenceIndex, start: start, end: end, phrase: phrase, score: score})
			}
		}
		for _, occurrence := range sentence.phrases {
			addBlank(occurrence.start, occurrence.end, occurrence.phrase, document.scoreAnswer(occurrence))
		}
		for index := range sentence.tokens {
			addBlank(index, index+1, nil, scoreFigure(sentence.tokens, index))
		}
	}
	return blanks
}

// scoreAnswer favours a phrase that recurs, is not in every other sentence, and is defined here.
func (document *document) scoreAnswer(occurrence phraseOccurrence) float64 {
	count := float64(len(occurrence.sentenceIndexes))
	score := occurrence.getSpecificity() * math.Log(2+min(count, 8)) * min(1, 0.1+occurrence.evidence)
	if !occurrence.isDelimited {
		score *= 0.1
	}
	if document.isPervasive(occurrence.phrase) {
		score *= 0.5
	}
	if occurrence.isDefinition {
		score *= 2.2
	}
	return score
}

// isPervasive reports whether phrase is a single word from more than one sentence in six, and so is easy to guess.
func (document *document) isPervasive(phrase *phrase) bool {
	return len(phrase.tokens) == 1 && 6*len(document.findTerm(phrase.tokens[0].Term).sentenceIndexes) > len(document.sentences)
}

// countClues returns the number of topical words outside tokens[start:end], or 0 when one of them reveals the answer.
func countClues(tokens []lexicon.Token, start, end int) float64 {
	clueCount := 0.0
	for index, token := range tokens {
		if index >= start && index < end {
			continue
		}
		if sharesTerm(tokens[index:index+1], tokens[start:end]) {
			return 0
		}
		if token.IsTopical() {
			clueCount += countWords(tokens[index : index+1])
		}
	}
	return clueCount
}

// isInEnumeration reports whether tokens[start:end] is one item of a list, where other items could fit as well.
func isInEnumeration(tokens []lexicon.Token, start, end int) bool {
	previous, next := getToken(tokens, start-1), getToken(tokens, end)
	if previous.Is(lexicon.Determiner) {
		previous = getToken(tokens, start-2)
	}
	const maximumItemLength = 4
	continuesList := isComma(next) && (isComma(previous) || countExpressions(tokens[min(end+2, len(tokens)):min(end+maximumItemLength+1, len(tokens))], lexicon.Conjunction) > 0)
	return previous.Is(lexicon.Conjunction) || next.Is(lexicon.Conjunction) || continuesList
}
