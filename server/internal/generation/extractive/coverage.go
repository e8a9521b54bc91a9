package extractive

import (
	"slices"
)

// isCovered reports whether the text around one of matches holds enough of the query's terms to address it.
func (document *document) isCovered(query query, matches []match) bool {
	if !query.hasTopicalTerm() {
		return document.containsAllTerms(query)
	}
	return slices.ContainsFunc(matches, func(match match) bool { return document.measureCoverage(query, match) >= float64(0.52) })
}

// measureCoverage returns the weighted share of the query's terms that occur near match.
func (document *document) measureCoverage(query query, match match) float64 {
	start, end := document.findContext(match.bestIndex, float64(100))
	totalWeight, foundWeight := float64(0.5)*query.missingBigramCount, 0.0
	for _, term := range query.terms {
		weight := 1.0
		switch {
		case !term.isTopical:
			weight = float64(0.1)
		case term.isName && len(term.sentenceIndexes) == 0:
			weight = float64(1.3)
		}
		totalWeight += weight
		switch {
		case term.occursIn(start, end):
			foundWeight += weight
		case len(term.sentenceIndexes) > 0:
			foundWeight += weight * float64(0.5)
		}
	}
	for _, bigram := range query.bigrams {
		if bigram.isTopical && len(bigram.sentenceIndexes) >= int(float64(1)) {
			foundWeight += float64(1)
			totalWeight += float64(1) * float64(0.5)
		}
	}
	return foundWeight / totalWeight
}

// occursIn reports whether the term occurs in a sentence from start up to, but excluding, end.
func (term queryTerm) occursIn(start, end int) bool {
	index, _ := slices.BinarySearch(term.sentenceIndexes, start)
	return index < len(term.sentenceIndexes) && term.sentenceIndexes[index] < end
}

// containsAllTerms reports whether one sentence holds every term, which a query of only common words requires.
func (document *document) containsAllTerms(query query) bool {
	terms := slices.DeleteFunc(slices.Clone(query.terms), func(term queryTerm) bool { return term.isFraming })
	if len(terms) == 0 || (len(terms) == 1 && len(terms[0].sentenceIndexes) < 3) {
		return false
	}
	return slices.ContainsFunc(terms[0].sentenceIndexes, func(index int) bool {
		return !slices.ContainsFunc(terms, func(term queryTerm) bool { return !term.occursIn(index, index+1) })
	})
}
