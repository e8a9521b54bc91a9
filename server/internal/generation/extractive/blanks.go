package extractive

import (
	"cmp"
	"math"
	"slices"

	"dogear/server/internal/generation/extractive/lexicon"
)

const (
	// minimumQuizClarity excludes questions and sentences that cannot stand alone.
	minimumQuizClarity = 0.1
	// maximumPromptSentenceCount bounds the time for a long transcript.
	maximumPromptSentenceCount = 400
	// A prompt keeps at least minimumClueCount topical words. More than maximumClueCount add nothing.
	minimumClueCount = 2
	maximumClueCount = 6
	// A prompt's score falls beyond preferredPromptWordCount words.
	preferredPromptWordCount = 26
	// More than maximumAnswerFrequency occurrences do not make a phrase a better answer.
	maximumAnswerFrequency = 8
	// minimumAnswerEvidence keeps doubtful noun phrases available for a short transcript.
	minimumAnswerEvidence = 0.1
	// maximumListItemLength is the number of tokens between a comma and the "and" that ends a list.
	maximumListItemLength = 4
)

// Each factor multiplies the score of a blank that has the named property.
const (
	definedAnswerFactor   = 3
	pervasiveAnswerFactor = 0.5
	enumerationFactor     = 0.3
	modifierAnswerFactor  = 0.4
	embeddedAnswerFactor  = 0.1
)

// blank is a candidate answer at sentences[sentenceIndex].tokens[start:end]. phrase is nil for a figure.
type blank struct {
	sentenceIndex, start, end int
	phrase                    *phrase
	score                     float64
}

// listBlanks returns the key terms and figures of the sentences that can stand alone as a prompt.
func (document *document) listBlanks() []blank {
	var blanks []blank
	for _, sentenceIndex := range document.listPromptSentences() {
		sentence := &document.sentences[sentenceIndex]
		addBlank := func(start, end int, phrase *phrase, answerScore float64) {
			if score := answerScore * sentence.scorePrompt(start, end); score > 0 {
				blanks = append(blanks, blank{sentenceIndex: sentenceIndex, start: start, end: end, phrase: phrase, score: score})
			}
		}
		for _, occurrence := range sentence.phrases {
			addBlank(occurrence.start, occurrence.end, occurrence.phrase, occurrence.scoreAnswer())
		}
		for index, token := range sentence.tokens {
			if token.Is(lexicon.Number) {
				addBlank(index, index+1, nil, scoreFigure(sentence.tokens, index))
			}
		}
	}
	return blanks
}

// listPromptSentences returns the indexes of the clearest sentences.
func (document *document) listPromptSentences() []int {
	var indexes []int
	for index := range document.sentences {
		if document.sentences[index].clarity >= minimumQuizClarity {
			indexes = append(indexes, index)
		}
	}
	slices.SortFunc(indexes, func(left, right int) int {
		return cmp.Compare(document.sentences[right].clarity, document.sentences[left].clarity)
	})
	return indexes[:min(len(indexes), maximumPromptSentenceCount)]
}

// scoreAnswer favours a phrase that recurs, is not in every other sentence, and is defined here.
func (occurrence phraseOccurrence) scoreAnswer() float64 {
	frequency := float64(min(len(occurrence.sentenceIndexes), maximumAnswerFrequency))
	specificity := occurrence.specificity
	if occurrence.isName {
		specificity = max(specificity, maximumWordSpecificity)
	}
	score := specificity * specificity * math.Log(1+frequency) * min(fullEvidence, minimumAnswerEvidence+occurrence.evidence)
	if !occurrence.isDelimited {
		score *= embeddedAnswerFactor
	}
	if occurrence.isPervasive {
		score *= pervasiveAnswerFactor
	}
	if occurrence.isDefinition {
		score *= definedAnswerFactor
	}
	return score
}

// scorePrompt rates the sentence without tokens[start:end]. It returns 0 when the rest reveals the answer or says too little.
func (sentence *sentence) scorePrompt(start, end int) float64 {
	tokens := sentence.tokens
	clueCount := 0.0
	for index, token := range tokens {
		if index >= start && index < end {
			continue
		}
		if containsTerm(tokens[start:end], token.Term) {
			return 0
		}
		if token.IsTopical() {
			clueCount += countWords(tokens[index : index+1])
		}
	}
	if clueCount < minimumClueCount {
		return 0
	}
	score := sentence.clarity * sentence.clarity * math.Sqrt(min(clueCount, maximumClueCount)) *
		min(1, preferredPromptWordCount/sentence.wordCount)
	if isInEnumeration(tokens, start, end) {
		score *= enumerationFactor
	}
	// Inside a sentence, a content word after the blank is often the head of its noun phrase, as in "_____ principle".
	if next := getToken(tokens, end); start > 0 && !next.Is(lexicon.Stop|lexicon.Punctuation|lexicon.NonNoun) && !tokens[start].Is(lexicon.Number) {
		score *= modifierAnswerFactor
	}
	return score
}

// isInEnumeration reports whether tokens[start:end] is one item of a list, where other items could fit as well.
func isInEnumeration(tokens []lexicon.Token, start, end int) bool {
	previous, next := getToken(tokens, start-1), getToken(tokens, end)
	if previous.Is(lexicon.Determiner) {
		previous = getToken(tokens, start-2)
	}
	nextItem := tokens[min(end+2, len(tokens)):min(end+1+maximumListItemLength, len(tokens))]
	continuesList := isComma(next) && (isComma(previous) || containsClass(nextItem, lexicon.Conjunction))
	return previous.Is(lexicon.Conjunction) || next.Is(lexicon.Conjunction) || continuesList
}
