package extractive

import (
	"cmp"
	"math"
	"math/rand/v2"
	"slices"
	"strings"
	"unicode/utf8"

	"dogear/server/internal/generation"
	"dogear/server/internal/generation/extractive/lexicon"
)

const distractorCount = 3

// listPhraseDistractors returns up to three phrases of the transcript that resemble the answer in form, and that the
// transcript does not connect with the prompt.
func (document *document) listPhraseDistractors(blank blank, earlierQuestions []generation.Question, random *rand.Rand) []string {
	sentence := &document.sentences[blank.sentenceIndex]
	similarities := document.measureSimilarities(blank.sentenceIndex)
	previous := getToken(sentence.tokens, blank.start-1)
	useCounts := map[string]float64{}
	for _, question := range earlierQuestions {
		for _, distractor := range question.Distractors {
			useCounts[strings.ToLower(distractor)]++
		}
	}
	var ranked []rankedPhrase
	for _, candidate := range document.phrases {
		if candidate.evidence < 0.4 || !agreesWithArticle(previous, candidate) || sharesTerm(candidate.tokens, sentence.tokens) {
			continue
		}
		score := measureResemblance(blank.phrase, candidate, previous) + 0.5*random.Float64() - useCounts[strings.ToLower(candidate.getText())]
		association := 0.0
		for _, sentenceIndex := range candidate.sentenceIndexes {
			association = max(association, similarities[sentenceIndex])
		}
		score -= 4 * max(0, association-0.25)
		if document.isPervasive(candidate) {
			score -= 2
		}
		ranked = append(ranked, rankedPhrase{phrase: candidate, score: score})
	}
	slices.SortStableFunc(ranked, func(left, right rankedPhrase) int { return cmp.Compare(right.score, left.score) })
	var distractors []string
	for _, distractor := range selectDistinctPhrases(ranked, distractorCount) {
		distractors = append(distractors, distractor.getText())
	}
	return distractors
}

// measureResemblance scores how well candidate could pass for answer after the word previous.
func measureResemblance(answer, candidate *phrase, previous lexicon.Token) float64 {
	score := 2*min(candidate.evidence, 1) + 0.3*min(candidate.evidence, 3) + 1.5*min(candidate.getSpecificity(), answer.getSpecificity()) -
		1.5*math.Abs(countWords(answer.tokens)-countWords(candidate.tokens))
	if candidate.isName == answer.isName {
		score += 4
	}
	if candidate.isDefined && answer.isDefined {
		score++
	}
	if previous.Is(lexicon.Determiner|lexicon.Preposition) && slices.Contains(candidate.previousWords, previous.Word) {
		score += 1.5
	}
	// Endings carry number, gender and case, and show the kind of an abstract noun, as "-tion" does.
	answerText, candidateText := answer.getText(), candidate.getText()
	if !answer.isName && isPluralForm(answerText) == isPluralForm(candidateText) {
		score += 2
	}
	return score + 0.3*float64(min(3, countSharedSuffixCharacters(answerText, candidateText)))
}

// isPluralForm recognizes the plural "-s" of English and the western Romance languages.
func isPluralForm(text string) bool {
	return strings.HasSuffix(text, "s") && !strings.HasSuffix(text, "ss") && !strings.HasSuffix(text, "is") && !strings.HasSuffix(text, "us")
}

func countSharedSuffixCharacters(left, right string) int {
	count := 0
	for left != "" && right != "" {
		leftCharacter, byteCount := utf8.DecodeLastRuneInString(left)
		if rightCharacter, _ := utf8.DecodeLastRuneInString(right); leftCharacter != rightCharacter {
			break
		}
		left, right, count = left[:len(left)-byteCount], right[:len(right)-byteCount], count+1
	}
	return count
}

// agreesWithArticle keeps "an" or an elided article from revealing that the answer starts with a vowel.
func agreesWithArticle(previous lexicon.Token, candidate *phrase) bool {
	firstCharacter, _ := utf8.DecodeRuneInString(candidate.tokens[0].Word)
	startsWithVowel := strings.ContainsRune("aeiouàâéèêîôh", firstCharacter) && (firstCharacter != 'h' || strings.HasSuffix(previous.Word, "'"))
	switch {
	case previous.Is(lexicon.Determiner) && previous.Word == "an", strings.HasSuffix(previous.Word, "'") && !previous.Is(lexicon.Punctuation):
		return startsWithVowel
	case previous.Is(lexicon.Determiner) && previous.Word == "a":
		return !startsWithVowel
	default:
		return true
	}
}
