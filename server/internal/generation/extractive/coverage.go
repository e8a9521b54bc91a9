package extractive

import "slices"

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
	commonTermWeight         = 0.1
	generalTermWeight        = 0.3
	pervasiveQueryTermWeight = 0.4
	missingNameWeight        = 1.3
	bigramWeight             = 0.5
	foundBigramEvidence      = 1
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
		switch {
		case term.occursBetween(start, end):
			foundWeight += weight
		case len(term.sentenceIndexes) > 0:
			foundWeight += distantTermShare * weight
		}
	}
	for _, bigram := range query.bigrams {
		if bigram.isTopical && !bigram.isPervasive {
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
	case term.isPervasive:
		return pervasiveQueryTermWeight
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
		return !slices.ContainsFunc(terms, func(term queryTerm) bool { return !term.occursBetween(index, index+1) })
	})
}

// occursBetween reports whether the term or a synonym occurs in a sentence from start up to, but excluding, end.
func (term queryTerm) occursBetween(start, end int) bool {
	return containsIndexBetween(term.sentenceIndexes, start, end) || containsIndexBetween(term.synonymIndexes, start, end)
}

// containsIndexBetween reports whether sortedIndexes has an element from start up to, but excluding, end.
func containsIndexBetween(sortedIndexes []int, start, end int) bool {
	position, _ := slices.BinarySearch(sortedIndexes, start)
	return position < len(sortedIndexes) && sortedIndexes[position] < end
}
