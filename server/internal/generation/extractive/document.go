package extractive

import (
	"math"

	"dogear/server/internal/generation/extractive/lexicon"
	"dogear/server/internal/transcript"
)

const (
	titleTermFactor = 1.2
	// A term is pervasive when it occurs in more than one of pervasiveTermInterval sentences, and at least
	// minimumPervasiveCount times.
	pervasiveTermInterval = 6
	minimumPervasiveCount = 5
	wordsPerMinute        = 140
)

// document is the analysis of one transcript. It is immutable once newDocument returns.
type document struct {
	language  string
	lexicon   *lexicon.Lexicon
	sentences []sentence
	wordCount float64
	terms     []term
	termIDs   map[string]int
	phrases   []*phrase
	chapters  []chapter
}

// term holds the statistics of one stem or character bigram.
type term struct {
	text string
	// sentenceIndexes has one entry for each occurrence, in ascending order.
	sentenceIndexes []int
	isTopical       bool
	isInTitle       bool
	// salience estimates how much the term says about the recording. It is 0 unless isTopical.
	salience float64
}

func newDocument(source transcript.Transcript) *document {
	document := &document{language: source.Language, lexicon: lexicon.Get(source.Language), termIDs: map[string]int{}}
	document.sentences = splitSentences(source.Segments, document.lexicon)
	document.indexTerms()
	document.weighTerms(source.Title)
	document.extractPhrases(document.tagWords())
	for index := range document.sentences {
		document.sentences[index].clarity = document.sentences[index].estimateClarity()
	}
	document.chapters = document.segmentTopics()
	document.assignChapterTitles()
	return document
}

// indexTerms builds the inverted index, and fills each sentence's termIDs, classes and wordOffset.
func (document *document) indexTerms() {
	for sentenceIndex := range document.sentences {
		sentence := &document.sentences[sentenceIndex]
		sentence.wordOffset = document.wordCount
		document.wordCount += sentence.wordCount
		sentence.termIDs = make([]int, 0, len(sentence.tokens)/2)
		for _, token := range sentence.tokens {
			sentence.classes |= token.Class
			if token.Term == "" {
				continue
			}
			termID, isFound := document.termIDs[token.Term]
			if !isFound {
				termID = len(document.terms)
				document.termIDs[token.Term] = termID
				document.terms = append(document.terms, term{text: token.Term})
			}
			term := &document.terms[termID]
			term.sentenceIndexes = append(term.sentenceIndexes, sentenceIndex)
			term.isTopical = term.isTopical || token.IsTopical()
			sentence.termIDs = append(sentence.termIDs, termID)
		}
	}
}

// weighTerms sets each topical term's salience from its frequency (Luhn) and from the title (Edmundson).
func (document *document) weighTerms(title string) {
	for _, token := range document.lexicon.Tokenize(title) {
		if termID, isFound := document.termIDs[token.Term]; isFound {
			document.terms[termID].isInTitle = true
		}
	}
	for termID := range document.terms {
		term := &document.terms[termID]
		if !term.isTopical {
			continue
		}
		term.salience = math.Log1p(float64(len(term.sentenceIndexes)))
		if term.isInTitle {
			term.salience *= titleTermFactor
		}
	}
}

// findTerm returns the zero term when the transcript does not contain text.
func (document *document) findTerm(text string) term {
	if termID, isFound := document.termIDs[text]; isFound {
		return document.terms[termID]
	}
	return term{}
}

func (document *document) isPervasiveTerm(term term) bool {
	count := len(term.sentenceIndexes)
	return count >= minimumPervasiveCount && pervasiveTermInterval*count > len(document.sentences)
}

// getSpokenMinutes estimates the recording's length from its words, so that silence and music do not count.
func (document *document) getSpokenMinutes() float64 {
	return document.wordCount / wordsPerMinute
}

// countWordsBetween returns the word count of the sentences from startIndex up to, but excluding, endIndex.
func (document *document) countWordsBetween(startIndex, endIndex int) float64 {
	last := &document.sentences[endIndex-1]
	return last.wordOffset + last.wordCount - document.sentences[startIndex].wordOffset
}
