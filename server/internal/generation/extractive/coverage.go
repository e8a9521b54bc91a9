package extractive

import (
	"slices"
)

const (
	// minimumCoverage is just above one half, so that one of two topical words is not enough.
	minimumCoverage = 0.52
	// coverageWordCount is the distance from a match within which a term counts in full.
	coverageWordCount = 100
	// distantTermShare is the share of its weight that a term from elsewhere in the transcript counts.
	distantTermShare = 0.6
	// maximumQueryWeight keeps a long question from needing more evidence than any passage can give.
	maximumQueryWeight = 7
	// minimumCommonWordCount is the number of occurrences from which a single common word is a topic.
	minimumCommonWordCount = 3
)

// The weight of each part of a query. A topical term weighs 1.
const (
	commonTermWeight    = 0.1
	generalTermWeight   = 0.4
	missingNameWeight   = 1.3
	bigramWeight        = 0.5
	foundBigramEvidence = 1
)

// isCovered reports whether the text around one of matches holds enough of the query's terms to address it.
func (document *document) isCovered(query query, matches []match) bool {
	if !query.hasTopicalTerm() {
		return query.isContainedInSentence()
	}
	return slices.ContainsFunc(matches, func(match match) bool { return document.measureCoverage(query, match) >= minimumCoverage })
}

// measureCoverage returns the weighted share of the query's terms and word pairs that occur near match.
func (document *document) measureCoverage(query query, match match) float64 {
	start, end := document.findContext(match.bestIndex, coverageWordCount, coverageWordCount)
	totalWeight, foundWeight := bigramWeight*query.missingBigramCount, 0.0
	for _, term := range query.terms {
		weight := term.getCoverageWeight()
		totalWeight += weight
		if term.occursIn(start, end) {
			foundWeight += weight
		} else if len(term.sentenceIndexes) > 0 {
			foundWeight += distantTermShare * weight
		}
	}
	for _, bigram := range query.bigrams {
		if bigram.isTopical {
			totalWeight += bigramWeight
			foundWeight += foundBigramEvidence
		}
	}
	return foundWeight / min(totalWeight, maximumQueryWeight)
}

func (term queryTerm) getCoverageWeight() float64 {
	switch {
	case !term.isTopical:
		return commonTermWeight
	case term.isGeneral:
		return generalTermWeight
	case term.isName && len(term.sentenceIndexes) == 0:
		return missingNameWeight
	default:
		return 1
	}
}

// isContainedInSentence reports whether one sentence holds every term, which a query of only common words requires.
func (query query) isContainedInSentence() bool {
	terms := query.listSubjectTerms()
	if len(terms) == 0 || (len(terms) == 1 && len(terms[0].sentenceIndexes) < minimumCommonWordCount) {
		return false
	}
	return slices.ContainsFunc(terms[0].sentenceIndexes, func(index int) bool {
		return !slices.ContainsFunc(terms, func(term queryTerm) bool { return !term.occursIn(index, index+1) })
	})
}

// occursIn reports whether the term occurs in a sentence from start up to, but excluding, end.
func (term queryTerm) occursIn(start, end int) bool {
	index, _ := slices.BinarySearch(term.sentenceIndexes, start)
	return index < len(term.sentenceIndexes) && term.sentenceIndexes[index] < end
}
