package extractive

import (
	"cmp"
	"math"
	"slices"
	"strings"
	"unicode/utf8"

	"dogear/server/internal/generation/extractive/lexicon"
)

// The weight of one occurrence of a phrase.
const (
	definitionWeight = 2.5
	delimitedWeight  = 1
	embeddedWeight   = 0.35
	openingFactor    = 1.5
)

const (
	// openingSentenceCount is the number of sentences in which a speaker usually names a chapter's topic.
	openingSentenceCount = 2
	frequencyExponent    = 0.7
	// relatedPrefixLength is the number of leading characters that two forms of one word share.
	relatedPrefixLength = 6
	singleUseFactor     = 0.45
)

// The specificity of a phrase.
const (
	genericSpecificity          = 0.75
	multiwordSpecificity        = 1.7
	baseWordSpecificity         = 0.4
	specificityPerByte          = 0.08
	maximumWordSpecificity      = 1.4
	specificityPerFollowingWord = 0.7
)

// rankedPhrase is a phrase with its occurrence count and score in some range of sentences.
type rankedPhrase struct {
	*phrase
	count, score float64
}

// rankPhrases sorts the noun phrases of sentences by frequency, specificity, and the share of totalCounts that falls in
// sentences. totalCounts is keyed by phrase.key, and can be nil.
func rankPhrases(sentences []sentence, totalCounts map[string]float64) []rankedPhrase {
	var ranked []rankedPhrase
	indexesByKey := map[string]int{}
	for sentenceIndex := range sentences {
		for _, occurrence := range sentences[sentenceIndex].phrases {
			index, isFound := indexesByKey[occurrence.key]
			if !isFound {
				index, indexesByKey[occurrence.key] = len(ranked), len(ranked)
				ranked = append(ranked, rankedPhrase{phrase: occurrence.phrase})
			}
			entry := &ranked[index]
			if occurrence.isNounPhrase() && (!entry.isNounPhrase() || occurrence.baseFormCount > entry.baseFormCount) {
				entry.phrase = occurrence.phrase
			}
			entry.count++
			entry.score += occurrence.getWeight(sentenceIndex < openingSentenceCount)
		}
	}
	ranked = slices.DeleteFunc(ranked, func(entry rankedPhrase) bool { return !entry.isNounPhrase() })
	for index := range ranked {
		entry := &ranked[index]
		share := entry.count / max(entry.count, totalCounts[entry.key])
		entry.score = math.Pow(entry.score, frequencyExponent) * math.Sqrt(share) * entry.specificity
		if entry.count == 1 {
			entry.score *= singleUseFactor
		}
	}
	sortPhrases(ranked)
	return ranked
}

func (occurrence phraseOccurrence) getWeight(isInOpening bool) float64 {
	weight := embeddedWeight
	if occurrence.isDefinition {
		weight = definitionWeight
	} else if occurrence.isDelimited {
		weight = delimitedWeight
	}
	if isInOpening {
		weight *= openingFactor
	}
	return weight
}

// measureSpecificity favours phrases of several words, and long words, which tend to be rare in general use.
func (phrase *phrase) measureSpecificity() float64 {
	if (!phrase.tokens[0].IsTopical() && !phrase.isName) || phrase.tokens[len(phrase.tokens)-1].Is(lexicon.General) {
		return genericSpecificity
	}
	if phrase.wordCount > 1 {
		return min(multiwordSpecificity, 1+specificityPerFollowingWord*(phrase.wordCount-1))
	}
	return min(maximumWordSpecificity, baseWordSpecificity+specificityPerByte*float64(len(phrase.getText())))
}

func sortPhrases(ranked []rankedPhrase) {
	slices.SortFunc(ranked, func(left, right rankedPhrase) int { return cmp.Compare(right.score, left.score) })
}

// selectDistinctPhrases returns the first limit eligible phrases of ranked that are not related to an earlier selection.
func selectDistinctPhrases(ranked []rankedPhrase, limit int, isEligible func(*phrase) bool) []rankedPhrase {
	var selected []rankedPhrase
	for _, candidate := range ranked {
		if len(selected) == limit {
			break
		}
		isRelated := func(other rankedPhrase) bool { return candidate.isRelated(other.phrase) }
		if isEligible(candidate.phrase) && !slices.ContainsFunc(selected, isRelated) {
			selected = append(selected, candidate)
		}
	}
	return selected
}

// isRelated reports whether two phrases share a term, or one is a compound, derivation or misspelling of the other.
func (phrase *phrase) isRelated(other *phrase) bool {
	startsAlike := countSharedPrefixCharacters(phrase.tokens[0].Word, other.tokens[0].Word) >= relatedPrefixLength
	// Stemmers leave the plural of an acronym unchanged.
	isSameWord := !phrase.tokens[0].Is(lexicon.Unspaced) && strings.TrimSuffix(phrase.lastWord, "s") == strings.TrimSuffix(other.lastWord, "s")
	text, otherText := phrase.getText(), other.getText()
	// Katakana compounds have no boundary between their words.
	isNested := strings.ContainsFunc(text, isChineseOrJapanese) &&
		(strings.Contains(text, otherText) || strings.Contains(otherText, text))
	return startsAlike || isSameWord || isNested || phrase.key == other.key || sharesTerm(phrase.tokens, other.tokens)
}

func listPhraseTexts(phrases []rankedPhrase) []string {
	texts := make([]string, len(phrases))
	for index, phrase := range phrases {
		texts[index] = phrase.getText()
	}
	return texts
}

func countSharedPrefixCharacters(left, right string) int {
	byteCount := 0
	for byteCount < min(len(left), len(right)) && left[byteCount] == right[byteCount] {
		byteCount++
	}
	return utf8.RuneCountInString(left[:byteCount])
}
