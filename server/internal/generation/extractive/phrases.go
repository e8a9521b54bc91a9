package extractive

import (
	"slices"
	"strings"

	"dogear/server/internal/generation/extractive/lexicon"
)

const (
	maximumPhraseWordCount = 3
	// minimumPhraseEvidence is the evidence from which a phrase counts as a noun phrase.
	minimumPhraseEvidence = 1
)

// phrase is a candidate noun phrase: a word sequence between function words, as in RAKE (Rose et al., 2010).
type phrase struct {
	// tokens is the occurrence whose spelling is displayed.
	tokens []lexicon.Token
	// key is the sequence of terms, which the inflections of a phrase share.
	key    string
	isName bool
	// isDefined is true when any occurrence is a definition.
	isDefined bool
	// baseFormCount counts occurrences that no preposition or noun governs, which are likely to be uninflected.
	baseFormCount int
	// evidence adds up, over all occurrences, the signs that the phrase is a whole noun phrase.
	evidence float64
	// sentenceIndexes has one entry for each occurrence, in ascending order.
	sentenceIndexes []int
	// previousWords holds the word before each occurrence.
	previousWords []string
}

// phraseOccurrence is a phrase at sentence.tokens[start:end].
type phraseOccurrence struct {
	*phrase
	start, end int
	// isDelimited is true when no neighbouring word can belong to the same noun phrase.
	isDelimited bool
	// isDefinition is true when the sentence defines the phrase.
	isDefinition bool
}

// extractPhrases fills document.phrases and each sentence's phrases.
func (document *document) extractPhrases(usage usageTable) {
	phrasesByText := map[string]*phrase{}
	for sentenceIndex := range document.sentences {
		sentence := &document.sentences[sentenceIndex]
		for start := range sentence.tokens {
			for _, end := range usage.listPhraseEnds(sentence.tokens, start) {
				tokens := sentence.tokens[start:end]
				text := strings.ToLower(joinTokens(tokens))
				found, isFound := phrasesByText[text]
				if !isFound {
					found = usage.newPhrase(tokens)
					phrasesByText[text] = found
					document.phrases = append(document.phrases, found)
				}
				sentence.phrases = append(sentence.phrases, found.addOccurrence(usage, sentence.tokens, sentenceIndex, start, end))
			}
		}
	}
}

func (table usageTable) newPhrase(tokens []lexicon.Token) *phrase {
	first, last := tokens[0], tokens[len(tokens)-1]
	key := ""
	for _, token := range tokens {
		if token.Is(lexicon.Unspaced) {
			key += token.Word
		} else if token.Term != "" {
			key += " " + token.Term + " "
		}
	}
	isName := !table.capitalizesNouns && table.isCapitalized(first) && table.isCapitalized(last)
	if first.Is(lexicon.Capitalized) && !table.capitalizesNouns && !table.isCapitalized(first) && strings.ToLower(first.Text[1:]) == first.Text[1:] {
		tokens = slices.Clone(tokens)
		tokens[0].Text = first.Word
	}
	return &phrase{tokens: tokens, key: key, isName: isName}
}

// listPhraseEnds returns each end for which tokens[start:end] can be a noun phrase.
func (table usageTable) listPhraseEnds(tokens []lexicon.Token, start int) []int {
	if !isPhraseWord(tokens[start]) || isAttached(tokens, start-1) {
		return nil
	}
	var ends []int
	hasTopicalWord := false
	for end := start + 1; end <= len(tokens); end++ {
		last := tokens[end-1]
		if isHyphen(tokens, end-1) || (last.Is(lexicon.Linker) && end == start+2) {
			continue
		}
		wordCount := countWords(tokens[start:end])
		isSeparated := end > start+1 && last.Is(lexicon.Unspaced) && last.HasSpaceBefore
		if !isPhraseWord(last) || wordCount > maximumPhraseWordCount || isSeparated {
			break
		}
		hasTopicalWord = hasTopicalWord || last.IsTopical()
		if hasTopicalWord && wordCount >= 1 && len(last.Text) > 1 && !isAttached(tokens, end) && !table.isNonNoun(last) {
			ends = append(ends, end)
		}
	}
	return ends
}

func isPhraseWord(token lexicon.Token) bool {
	return !token.Is(lexicon.Stop|lexicon.Punctuation|lexicon.Number|lexicon.Cue|lexicon.Parenthetical|lexicon.Deictic|lexicon.Transition) &&
		(!token.Is(lexicon.Unspaced) || token.IsTopical())
}

// isAttached reports whether tokens[index] is a mark that joins two words into one, as in "built-in" or "and/or".
func isAttached(tokens []lexicon.Token, index int) bool {
	token := getToken(tokens, index)
	return len(token.Text) == 1 && strings.Contains("-/.", token.Text) && index+1 < len(tokens) &&
		!token.HasSpaceBefore && !tokens[index+1].HasSpaceBefore
}

// weighOccurrence returns the evidence that tokens[start:end] is a whole noun phrase, from its two neighbours.
func (table usageTable) weighOccurrence(tokens []lexicon.Token, start, end int) (evidence float64, isDelimited bool) {
	previous, first, last, next := getToken(tokens, start-1), tokens[start], tokens[end-1], getToken(tokens, end)
	isWord := func(token lexicon.Token) bool { return isPhraseWord(token) && !table.isNonNoun(token) }
	isDelimited = !(previous.IsTopical() && isWord(previous)) && !isWord(next)
	isSingleWord := end-start == 1 || first.Is(lexicon.Unspaced)
	isName := table.isCapitalized(first) && table.isCapitalized(last)
	followsMarker := previous.Is(lexicon.Determiner | lexicon.Preposition)
	switch {
	case !isDelimited:
		return 0.1, false
	case isName:
		return 1, true
	case previous.Is(lexicon.Number):
		// A unit of measurement.
		return 0, true
	case previous.Is(lexicon.Preverb) && !previous.Is(lexicon.Preposition), next.Is(lexicon.Determiner) && !next.Is(lexicon.Unspaced):
		return 0, false
	case !isSingleWord && table.isEnglish && (isPluralForm(tokens[end-2].Word) || previous.Is(lexicon.Preposition) && strings.HasSuffix(first.Word, "ing")):
		// English modifiers are singular, so "curves cross" is a clause, as is "from smothering corals".
		return 0.1, false
	case !isSingleWord && (!first.IsTopical() || (table.isNonNoun(first) && !previous.Is(lexicon.Determiner))):
		return 0.25, true
	case !isSingleWord && (!last.IsTopical() || end-start > 2):
		return 0.5, true
	case !isSingleWord && table.byWord[last.Word].nounCount == 0 && table.byWord[first.Word].nounCount > 2:
		// A frequent noun and a word that never stands alone as one can be a subject and its verb.
		return 0.5, true
	case followsMarker, next.Is(lexicon.Postposition | lexicon.Auxiliary), previous.Is(lexicon.Cue):
		return 1, true
	default:
		return 0.4, true
	}
}

func (phrase *phrase) isNounPhrase() bool {
	return phrase.evidence >= minimumPhraseEvidence
}

func (phrase *phrase) getText() string {
	return joinTokens(phrase.tokens)
}

// overlaps reports whether two phrases share a term.
func (phrase *phrase) overlaps(other *phrase) bool {
	return phrase.key == other.key || sharesTerm(phrase.tokens, other.tokens)
}

func sharesTerm(left, right []lexicon.Token) bool {
	return slices.ContainsFunc(left, func(leftToken lexicon.Token) bool {
		return leftToken.Term != "" && slices.ContainsFunc(right, func(rightToken lexicon.Token) bool { return leftToken.Term == rightToken.Term })
	})
}

func (phrase *phrase) addOccurrence(usage usageTable, tokens []lexicon.Token, sentenceIndex, start, end int) phraseOccurrence {
	previous := getToken(tokens, start-1)
	if start > 0 && tokens[start].Is(lexicon.Capitalized) == usage.isCapitalized(tokens[start]) {
		phrase.tokens = tokens[start:end]
	}
	evidence, isDelimited := usage.weighOccurrence(tokens, start, end)
	isDefinition := isDelimited && isDefinition(tokens, start, end)
	if isDefinition {
		evidence, phrase.isDefined = 1, true
	}
	if !previous.Is(lexicon.Preposition) && !previous.IsTopical() {
		phrase.baseFormCount++
	}
	phrase.evidence += evidence
	phrase.sentenceIndexes = append(phrase.sentenceIndexes, sentenceIndex)
	phrase.previousWords = append(phrase.previousWords, previous.Word)
	return phraseOccurrence{phrase: phrase, start: start, end: end, isDelimited: isDelimited, isDefinition: isDefinition}
}

// isDefinition matches "X is a ...", "X are <plural noun> ..." and "... called X" (Hearst, 1992).
func isDefinition(tokens []lexicon.Token, start, end int) bool {
	previous := getToken(tokens, start-1)
	if previous.Is(lexicon.Naming) || (previous.Is(lexicon.Determiner) && getToken(tokens, start-2).Is(lexicon.Naming)) {
		return true
	}
	isSubject := start == 0 || (start == 1 && previous.Is(lexicon.Determiner) && !previous.Is(lexicon.Anaphor|lexicon.Participant|lexicon.Personal))
	complement := getToken(tokens, end+1)
	isNominalComplement := complement.Is(lexicon.Determiner) || (start == 0 && complement.IsTopical() && !complement.Is(lexicon.NonNoun))
	return isSubject && tokens[start].IsTopical() && getToken(tokens, end).Is(lexicon.Copula) && isNominalComplement
}
