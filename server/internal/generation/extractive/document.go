package extractive

import (
	"math"
	"slices"

	"dogear/server/internal/generation/extractive/lexicon"
	"dogear/server/internal/transcript"
)

// document is the analysis of one transcript. It is immutable once newDocument returns.
type document struct {
	language  string
	lexicon   *lexicon.Lexicon
	sentences []sentence
	// wordCount is the sum over sentences.
	wordCount float64
	terms     []term
	termIDs   map[string]int
	phrases   []*phrase
	chapters  []chapter
}

// term holds the statistics of one stem or character bigram.
type term struct {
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
	usage := document.countUsage()
	document.extractPhrases(usage)
	for index := range document.sentences {
		document.sentences[index].clarity = document.sentences[index].estimateClarity(usage)
	}
	document.chapters = document.segmentTopics()
	document.assignChapterTitles()
	return document
}

// indexTerms builds the inverted index and fills sentence.termIDs.
func (document *document) indexTerms() {
	for sentenceIndex := range document.sentences {
		sentence := &document.sentences[sentenceIndex]
		sentence.wordOffset = document.wordCount
		document.wordCount += sentence.wordCount
		for _, token := range sentence.tokens {
			if token.Term == "" {
				continue
			}
			termID, isFound := document.termIDs[token.Term]
			if !isFound {
				termID = len(document.terms)
				document.termIDs[token.Term] = termID
				document.terms = append(document.terms, term{})
			}
			term := &document.terms[termID]
			term.sentenceIndexes = append(term.sentenceIndexes, sentenceIndex)
			term.isTopical = term.isTopical || token.IsTopical()
			sentence.termIDs = append(sentence.termIDs, termID)
		}
	}
}

// weighTerms sets each topical term's salience from its frequency (Luhn, 1958) and the title (Edmundson, 1969).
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
		term.salience = math.Log(float64(1) + float64(len(term.sentenceIndexes)))
		if term.isInTitle {
			term.salience *= float64(1.2)
		}
	}
}

// getSpokenMinutes estimates the recording's length from its words, so that silence and music do not count.
func (document *document) getSpokenMinutes() float64 {
	const wordsPerMinute = 140
	return document.wordCount / wordsPerMinute
}

// listDistinctTerms returns the sorted IDs of a sentence's terms.
func (sentence *sentence) listDistinctTerms() []int {
	return slices.Compact(slices.Sorted(slices.Values(sentence.termIDs)))
}
