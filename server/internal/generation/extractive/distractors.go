package extractive

import (
	"math"
	"slices"
	"strings"
	"unicode/utf8"

	"dogear/server/internal/generation/extractive/lexicon"
)

// The points that a candidate distractor gains for resembling the answer.
const (
	sameNameKindPoints        = 4
	sameAcronymKindPoints     = 1.5
	samePluralityPoints       = 2
	nounPhrasePoints          = 4
	samePreviousPoints        = 1.5
	specificityPoints         = 1.5
	bothDefinedPoints         = 1.5
	randomPoints              = 0.5
	recurrencePoints          = 0.3
	sharedSuffixPoints        = 0.3
	maximumRecurrence         = 3
	maximumSuffixLength       = 3
	wordCountDifferencePoints = -1.5
	earlierUsePoints          = -1
)

// The points that a candidate loses for being a possible second answer.
const (
	pervasivePoints = -3
	// proximityPoints applies in full to a candidate that the speaker uses next to the prompt, where it is likely to be
	// a synonym of the answer, and not at all from proximityWordCount words.
	proximityPoints    = -2
	proximityWordCount = 200
	// associationPoints applies to the similarity, above harmlessSimilarity, between the prompt and a sentence that
	// holds the candidate.
	associationPoints  = -4
	harmlessSimilarity = 0.25
)

// listPhraseDistractors returns up to three phrases of the transcript that resemble the answer in form, and that the
// transcript does not connect with the prompt.
func (builder *quizBuilder) listPhraseDistractors(blank blank) []string {
	tokens := builder.sentences[blank.sentenceIndex].tokens
	previous := getToken(tokens, blank.start-1)
	similarities := builder.measureSimilarities(blank.sentenceIndex)
	ranked := make([]rankedPhrase, 0, len(builder.candidates))
	for _, candidate := range builder.candidates {
		association, proximity := 0.0, 0.0
		for _, sentenceIndex := range candidate.sentenceIndexes {
			association = max(association, similarities[sentenceIndex]-harmlessSimilarity)
			distance := math.Abs(builder.sentences[sentenceIndex].wordOffset - builder.sentences[blank.sentenceIndex].wordOffset)
			proximity = max(proximity, 1-distance/proximityWordCount)
		}
		score := measureResemblance(blank.phrase, candidate, previous) + associationPoints*association + proximityPoints*proximity +
			earlierUsePoints*builder.distractorUseCounts[candidate] + randomPoints*builder.random.Float64()
		if candidate.isPervasive {
			score += pervasivePoints
		}
		ranked = append(ranked, rankedPhrase{phrase: candidate, score: score})
	}
	sortPhrases(ranked)
	synonyms := builder.lexicon.ListSynonyms(tokens[blank.end-1].Term)
	distractors := selectDistinctPhrases(ranked, distractorCount, func(candidate *phrase) bool {
		return agreesWithArticle(previous, candidate) && !candidate.isRelated(blank.phrase) && !sharesTerm(candidate.tokens, tokens) &&
			!slices.ContainsFunc(synonyms, func(synonym string) bool { return containsTerm(candidate.tokens, synonym) })
	})
	for _, distractor := range distractors {
		builder.distractorUseCounts[distractor.phrase]++
	}
	return listPhraseTexts(distractors)
}

// measureResemblance scores how well candidate could pass for answer after the word previous.
func measureResemblance(answer, candidate *phrase, previous lexicon.Token) float64 {
	score := nounPhrasePoints*min(candidate.evidence, fullEvidence) + recurrencePoints*min(candidate.evidence, maximumRecurrence) +
		specificityPoints*min(candidate.specificity, answer.specificity) +
		wordCountDifferencePoints*math.Abs(answer.wordCount-candidate.wordCount) +
		// Endings carry number, gender and case, and show the kind of an abstract noun, as "-tion" does.
		sharedSuffixPoints*float64(min(maximumSuffixLength, countSharedSuffixCharacters(answer.lastWord, candidate.lastWord)))
	if candidate.isName == answer.isName {
		score += sameNameKindPoints
	}
	if answer.isName && isAcronym(answer.tokens[0]) == isAcronym(candidate.tokens[0]) {
		score += sameAcronymKindPoints
	}
	if !answer.isName && isPluralForm(answer.lastWord) == isPluralForm(candidate.lastWord) {
		score += samePluralityPoints
	}
	if previous.Is(lexicon.Determiner|lexicon.Preposition) && slices.Contains(candidate.previousWords, previous.Word) {
		score += samePreviousPoints
	}
	if candidate.isDefined && answer.isDefined {
		score += bothDefinedPoints
	}
	return score
}

func countSharedSuffixCharacters(left, right string) int {
	count := 0
	for left != "" && right != "" {
		leftCharacter, leftByteCount := utf8.DecodeLastRuneInString(left)
		rightCharacter, rightByteCount := utf8.DecodeLastRuneInString(right)
		if leftCharacter != rightCharacter {
			break
		}
		left, right, count = left[:len(left)-leftByteCount], right[:len(right)-rightByteCount], count+1
	}
	return count
}

// agreesWithArticle keeps "an" or an elided word such as "l'" from revealing that the answer starts with a vowel.
func agreesWithArticle(previous lexicon.Token, candidate *phrase) bool {
	firstCharacter, _ := utf8.DecodeRuneInString(candidate.tokens[0].Word)
	startsWithVowel := strings.ContainsRune("aeiouàâéèêîô", firstCharacter)
	switch {
	case previous.Is(lexicon.Stop) && strings.HasSuffix(previous.Word, "'"), previous.Is(lexicon.Determiner) && previous.Word == "an":
		return startsWithVowel
	case previous.Is(lexicon.Determiner) && previous.Word == "a":
		return !startsWithVowel
	default:
		return true
	}
}
