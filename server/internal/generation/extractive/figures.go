package extractive

import (
	"math/rand/v2"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"dogear/server/internal/generation/extractive/lexicon"
)

var (
	yearPattern    = regexp.MustCompile(`^(1[0-9]|20)[0-9]{2}$`)
	numeralPattern = regexp.MustCompile(`^[0-9]+([.,][0-9]+)*$`)
)

// scoreFigure rates tokens[index] as a quiz answer. It returns 0 unless the token is a year or a quantity with a unit.
func scoreFigure(tokens []lexicon.Token, index int) float64 {
	token, previous, next := tokens[index], getToken(tokens, index-1), getToken(tokens, index+1)
	if !token.Is(lexicon.Number) || isAttached(tokens, index-1) || isAttached(tokens, index+1) || previous.Is(lexicon.Number) || next.Is(lexicon.Number) {
		return 0
	}
	hasUnit := next.Text == "%" || !next.Is(lexicon.Stop|lexicon.Punctuation)
	switch {
	case yearPattern.MatchString(token.Text) && previous.Is(lexicon.Stop):
		return 2.8
	case !hasUnit || previous.Is(lexicon.Capitalized) && index > 1:
		return 0
	case numeralPattern.MatchString(token.Text) && len(token.Text) > 1:
		return 2.9
	case previous.Is(lexicon.Determiner):
		// "The two partners" counts things that were just named.
		return 0
	default:
		return 1.5
	}
}

// listFigureDistractors returns up to three figures near tokens[index], in its notation and absent from the sentence.
func (document *document) listFigureDistractors(tokens []lexicon.Token, index int, random *rand.Rand) []string {
	figure := tokens[index]
	alternatives, position := listAlternativeFigures(figure.Word, document.lexicon.NumberWords)
	if position < 0 {
		return nil
	}
	// A window at a random offset keeps the answer from always being a middle value.
	const windowLength = 6
	start := max(0, min(position-random.IntN(windowLength), len(alternatives)-windowLength))
	distractors := slices.DeleteFunc(slices.Clone(alternatives[start:min(start+windowLength, len(alternatives))]), func(alternative string) bool {
		return slices.ContainsFunc(tokens, func(token lexicon.Token) bool { return token.Word == alternative })
	})
	random.Shuffle(len(distractors), func(left, right int) { distractors[left], distractors[right] = distractors[right], distractors[left] })
	return distractors[:min(distractorCount, len(distractors))]
}

// listAlternativeFigures returns an ascending series that contains figure, and figure's position in it or -1.
func listAlternativeFigures(figure string, numberWords []string) (alternatives []string, position int) {
	leadingDigitIndex := strings.IndexAny(figure, "123456789")
	switch {
	case yearPattern.MatchString(figure):
		year, _ := strconv.Atoi(figure) // yearPattern admits only digits.
		// Later years could lie in the future, so most alternatives are earlier.
		for _, offset := range []int{-19, -14, -11, -7, -4, 0, 2, 3} {
			alternatives = append(alternatives, strconv.Itoa(year+offset))
		}
	case figure == "100":
		// A percentage cannot be higher.
		alternatives = []string{"10", "25", "50", "75", "100"}
	case numeralPattern.MatchString(figure) && leadingDigitIndex >= 0:
		for _, digit := range "123456789" {
			alternatives = append(alternatives, figure[:leadingDigitIndex]+string(digit)+figure[leadingDigitIndex+1:])
		}
	default:
		alternatives = numberWords
	}
	return alternatives, slices.Index(alternatives, figure)
}
