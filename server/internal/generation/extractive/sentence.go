package extractive

import (
	"slices"

	"dogear/server/internal/generation/extractive/lexicon"
)

// sentence is a cleaned sentence, which can span several segments. It has at least one word.
type sentence struct {
	tokens []lexicon.Token
	// classes is the union over tokens.
	classes lexicon.Class
	// termIDs holds the term of each token that has one.
	termIDs                        []int
	phrases                        []phraseOccurrence
	segmentIndex, lastSegmentIndex int
	wordCount                      float64
	// segmentWordCount is the length of the segment in which the sentence starts.
	segmentWordCount float64
	// wordOffset is the number of words before the sentence.
	wordOffset float64
	// transitionScore is the evidence from pauses and cue words that the sentence starts a topic.
	transitionScore float64
	// disfluencyCount is the number of fillers and repetitions that were removed.
	disfluencyCount int
	// boundaryConfidence is 1 between sentence marks, and lower where a boundary was inferred.
	boundaryConfidence float64
	// clarity estimates, from 0 to 1, how well the sentence reads on its own.
	clarity float64
}

// listDistinctTerms returns the sorted IDs of the sentence's terms.
func (sentence *sentence) listDistinctTerms() []int {
	termIDs := slices.Clone(sentence.termIDs)
	slices.Sort(termIDs)
	return slices.Compact(termIDs)
}

func (sentence *sentence) hasClass(class lexicon.Class) bool {
	return sentence.classes&class != 0
}

func (sentence *sentence) hasPhrase(key string) bool {
	return slices.ContainsFunc(sentence.phrases, func(occurrence phraseOccurrence) bool { return occurrence.key == key })
}

func (sentence *sentence) isQuestion() bool {
	// Greek writes its question mark as a semicolon.
	return sentence.tokens[len(sentence.tokens)-1].Word == ";" || slices.ContainsFunc(sentence.tokens, isQuestionMark)
}
