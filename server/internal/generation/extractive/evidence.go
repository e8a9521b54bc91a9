package extractive

import (
	"strings"

	"dogear/server/internal/generation/extractive/lexicon"
)

// The evidence that one occurrence gives for a noun phrase. A phrase counts as one from a sum of fullEvidence.
const (
	fullEvidence     = 1
	halfEvidence     = 0.5
	neutralEvidence  = 0.4
	modifierEvidence = 0.25
	weakEvidence     = 0.2
	clauseEvidence   = 0.1
)

const (
	// frequentNounCount is the number of noun contexts from which a word is certainly a noun.
	frequentNounCount = 3
	// maximumUnspacedWordLength is the character count above which unspaced text is probably several words.
	maximumUnspacedWordLength = 3
)

// phraseSpan is tokens[start:end] in the tokens of a sentence.
type phraseSpan struct {
	tokens     []lexicon.Token
	start, end int
}

func (span phraseSpan) getPrevious() lexicon.Token { return getToken(span.tokens, span.start-1) }
func (span phraseSpan) getFirst() lexicon.Token    { return span.tokens[span.start] }
func (span phraseSpan) getLast() lexicon.Token     { return span.tokens[span.end-1] }
func (span phraseSpan) getNext() lexicon.Token     { return getToken(span.tokens, span.end) }

// weighOccurrence returns the evidence, from its two neighbours, that span is a whole noun phrase.
func (table usageTable) weighOccurrence(span phraseSpan) (evidence float64, isDelimited bool) {
	previous, first, last, next := span.getPrevious(), span.getFirst(), span.getLast(), span.getNext()
	continuesLeft := previous.IsTopical() && isPossibleNoun(previous) && table.isCompound(previous, first)
	continuesRight := isPossibleNoun(next) && table.isCompound(last, next)
	endsWithVerbStem := last.Is(lexicon.Unspaced) && last.Is(lexicon.NonNoun) && !next.Is(lexicon.Postposition|lexicon.Punctuation)
	isInVerbPosition := previous.Is(lexicon.Preverb) && !previous.Is(lexicon.Preposition) ||
		next.Is(lexicon.Determiner) && !next.Is(lexicon.Unspaced)
	isMultiword := span.end-span.start > 1 && !first.Is(lexicon.Unspaced)
	switch {
	case (continuesLeft || continuesRight) && first.Is(lexicon.Unspaced):
		// Word boundaries are unknown, so only repetition can show a word.
		return weakEvidence, false
	case continuesLeft, continuesRight, endsWithVerbStem:
		return 0, false
	case first.Is(lexicon.UsuallyCapitalized) && last.Is(lexicon.UsuallyCapitalized):
		return fullEvidence, true
	case previous.Is(lexicon.Number):
		// A unit of measurement is no topic.
		return 0, true
	case isInVerbPosition:
		return 0, false
	case isMultiword && table.isEnglish && span.isEnglishClause():
		return clauseEvidence, false
	case table.isEnglish && strings.HasSuffix(last.Word, "ing") && !next.Is(lexicon.Stop|lexicon.Punctuation):
		// A participle before a content word is a modifier, as in "the rising cost".
		return 0, false
	case isMultiword:
		return table.weighMultiwordSpan(span), true
	case first.Is(lexicon.Unspaced) && span.end-span.start > maximumUnspacedWordLength:
		return halfEvidence, true
	default:
		return span.weighNounMarkers(), true
	}
}

func (table usageTable) weighMultiwordSpan(span phraseSpan) float64 {
	first, last := span.getFirst(), span.getLast()
	hasThreeWords := span.end-span.start > 2 && !span.tokens[span.start+1].Is(lexicon.Linker)
	// A frequent noun and a word that never stands alone as one can be a subject and its verb.
	canBeClause := table.getNounCount(first) >= frequentNounCount && table.getNounCount(last) == 0
	switch {
	case !first.IsTopical(), first.Is(lexicon.UsuallyNonNoun) && !span.getPrevious().Is(lexicon.Determiner):
		return modifierEvidence
	case !last.IsTopical(), hasThreeWords, canBeClause:
		return halfEvidence
	default:
		return span.weighNounMarkers()
	}
}

// weighNounMarkers looks for the function words that introduce or follow a noun phrase.
func (span phraseSpan) weighNounMarkers() float64 {
	previous, next := span.getPrevious(), span.getNext()
	switch {
	case previous.Is(lexicon.Determiner | lexicon.Preposition):
		return fullEvidence
	case isPossibleNoun(previous), isPossibleNoun(next):
		return weakEvidence
	case next.Is(lexicon.Postposition | lexicon.Auxiliary), previous.Is(lexicon.Cue):
		return fullEvidence
	default:
		return neutralEvidence
	}
}

// isEnglishClause recognizes "curves cross", since English modifiers are singular, and "from smothering corals".
func (span phraseSpan) isEnglishClause() bool {
	return isPluralForm(span.tokens[span.end-2].Word) ||
		(span.getPrevious().Is(lexicon.Preposition) && strings.HasSuffix(span.getFirst().Word, "ing"))
}

// isDefinition matches the patterns "... called X", "X is a ...", "X are <noun> ..." and "X refers to ...".
func (span phraseSpan) isDefinition() bool {
	previous := span.getPrevious()
	if previous.Is(lexicon.Naming) || (previous.Is(lexicon.Determiner) && getToken(span.tokens, span.start-2).Is(lexicon.Naming)) {
		return true
	}
	followsArticle := previous.Is(lexicon.Determiner) && !previous.Is(lexicon.Anaphor|lexicon.Participant|lexicon.Personal)
	isSubject := span.getFirst().IsTopical() && (span.start == 0 || (span.start == 1 && followsArticle))
	complement := getToken(span.tokens, span.end+1)
	isDefiningComplement := complement.Is(lexicon.Determiner) ||
		(complement.Is(lexicon.Copula) && !complement.Is(lexicon.Unspaced)) ||
		(span.start == 0 && (complement.IsTopical() || isJoiner(span.tokens, span.end+2)) && !complement.Is(lexicon.NonNoun))
	return isSubject && span.getNext().Is(lexicon.Copula) && isDefiningComplement
}

// isPluralForm recognizes the plural "-s" of English and the western Romance languages, and the Latin "-ae".
func isPluralForm(word string) bool {
	isSingular := strings.HasSuffix(word, "ss") || strings.HasSuffix(word, "is") || strings.HasSuffix(word, "us")
	return strings.HasSuffix(word, "ae") || (strings.HasSuffix(word, "s") && !isSingular)
}
