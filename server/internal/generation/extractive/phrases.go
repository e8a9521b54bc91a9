package extractive

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"dogear/server/internal/generation/extractive/lexicon"
)

const maximumPhraseWordCount = 3

// phrase is a candidate noun phrase: a word sequence between function words, as in RAKE keyword extraction.
type phrase struct {
	// tokens is the occurrence whose spelling is displayed.
	tokens []lexicon.Token
	// key is the sequence of terms, which the inflections of a phrase share.
	key       string
	isName    bool
	lastWord  string
	wordCount float64
	// isPervasive is true for one word that occurs everywhere, and so fits almost any blank.
	isPervasive bool
	// isDefined is true when any occurrence is a definition.
	isDefined bool
	// baseFormCount counts occurrences that no preposition or noun governs, which are likely to be uninflected.
	baseFormCount int
	// evidence adds up, over all occurrences, the signs that the phrase is a whole noun phrase.
	evidence    float64
	specificity float64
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
				text := sentence.tokens[start].Word
				if end > start+1 {
					text = strings.ToLower(joinTokens(sentence.tokens[start:end]))
				}
				phrase, isFound := phrasesByText[text]
				if !isFound {
					phrase = usage.newPhrase(sentence.tokens[start:end])
					phrase.isPervasive = end == start+1 && document.isPervasiveTerm(document.findTerm(sentence.tokens[start].Term))
					phrasesByText[text] = phrase
					document.phrases = append(document.phrases, phrase)
				}
				occurrence := phrase.addOccurrence(usage, phraseSpan{sentence.tokens, start, end}, sentenceIndex)
				sentence.phrases = append(sentence.phrases, occurrence)
			}
		}
	}
}

// listPhraseEnds returns each end for which tokens[start:end] can be a noun phrase.
func (table usageTable) listPhraseEnds(tokens []lexicon.Token, start int) []int {
	if !isPhraseWord(tokens[start]) || isJoiner(tokens, start-1) {
		return nil
	}
	var ends []int
	hasTopicalWord := false
	for index := start; index < len(tokens); index++ {
		last := tokens[index]
		if (last.Text == "-" && isJoiner(tokens, index)) || (last.Is(lexicon.Linker) && index == start+1) {
			continue
		}
		wordCount := countWords(tokens[start : index+1])
		isSeparateWord := index > start && isPhraseWord(tokens[index-1]) && !table.isCompound(tokens[index-1], last)
		if !isPhraseWord(last) || isSeparateWord || wordCount > maximumPhraseWordCount {
			break
		}
		hasTopicalWord = hasTopicalWord || last.IsTopical()
		if hasTopicalWord && wordCount >= 1 && len(last.Text) > 1 && !isJoiner(tokens, index+1) && !last.Is(lexicon.UsuallyNonNoun) {
			ends = append(ends, index+1)
		}
	}
	return ends
}

func isPhraseWord(token lexicon.Token) bool {
	const excludedClasses = lexicon.Stop | lexicon.Punctuation | lexicon.Number | lexicon.Cue | lexicon.Parenthetical |
		lexicon.Deictic | lexicon.Transition
	return !token.Is(excludedClasses) && (!token.Is(lexicon.Unspaced) || token.IsTopical())
}

func (table usageTable) newPhrase(tokens []lexicon.Token) *phrase {
	key := ""
	for _, token := range tokens {
		if token.Is(lexicon.Unspaced) {
			key += token.Word
		} else if token.Term != "" {
			key += " " + token.Term + " "
		}
	}
	first, last := tokens[0], tokens[len(tokens)-1]
	// A word that is capitalized only because it starts a sentence is displayed in lower case.
	_, initialByteCount := utf8.DecodeRuneInString(first.Text)
	hasInnerCapital := strings.ContainsFunc(first.Text[initialByteCount:], unicode.IsUpper)
	if first.Is(lexicon.Capitalized) && !table.capitalizesNouns && !first.Is(lexicon.UsuallyCapitalized) && !hasInnerCapital {
		tokens = slices.Clone(tokens)
		tokens[0].Text = strings.ToLower(first.Text)
	}
	isName := !table.capitalizesNouns && first.Is(lexicon.UsuallyCapitalized) && last.Is(lexicon.UsuallyCapitalized)
	result := &phrase{tokens: tokens, key: key, isName: isName, lastWord: last.Word, wordCount: countWords(tokens)}
	result.specificity = result.measureSpecificity()
	return result
}

func (phrase *phrase) addOccurrence(usage usageTable, span phraseSpan, sentenceIndex int) phraseOccurrence {
	if first := span.getFirst(); span.start > 0 && first.Is(lexicon.Capitalized) == first.Is(lexicon.UsuallyCapitalized) {
		phrase.tokens = span.tokens[span.start:span.end]
	}
	evidence, isDelimited := usage.weighOccurrence(span)
	isDefinition := isDelimited && span.isDefinition()
	if isDefinition {
		evidence, phrase.isDefined = fullEvidence, true
	}
	previous := span.getPrevious()
	if !previous.Is(lexicon.Preposition) && !previous.IsTopical() {
		phrase.baseFormCount++
	}
	phrase.evidence += evidence
	phrase.sentenceIndexes = append(phrase.sentenceIndexes, sentenceIndex)
	phrase.previousWords = append(phrase.previousWords, previous.Word)
	return phraseOccurrence{phrase: phrase, start: span.start, end: span.end, isDelimited: isDelimited, isDefinition: isDefinition}
}

func (phrase *phrase) isNounPhrase() bool {
	return phrase.evidence >= fullEvidence
}

func (phrase *phrase) getText() string {
	return joinTokens(phrase.tokens)
}

// isDefinedSubject reports whether the sentence starts with the phrase, or with an article and the phrase, and defines it.
func (occurrence phraseOccurrence) isDefinedSubject() bool {
	return occurrence.isDefinition && occurrence.start <= 1
}
