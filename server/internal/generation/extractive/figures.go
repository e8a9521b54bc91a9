package extractive

import (
	"regexp"
	"slices"
	"strconv"
	"strings"

	"dogear/server/internal/generation/extractive/lexicon"
)

// The value of a figure as a quiz answer, on the scale of scoreAnswer.
const (
	exactFigureScore = 3.4
	smallCountScore  = 1.5
)

// figureWindowLength is the number of neighbouring values from which distractors are drawn.
const figureWindowLength = 6

var (
	yearPattern    = regexp.MustCompile(`^(1[0-9]|20)[0-9]{2}$`)
	numeralPattern = regexp.MustCompile(`^[0-9]+([.,][0-9]+)*$`)
	// yearOffsets is mostly negative, because later years can lie in the future.
	yearOffsets = []int{-19, -14, -11, -7, -4, 0, 2, 3}
)

// scoreFigure rates tokens[index] as a quiz answer. It returns 0 unless the token is a year or a quantity with a unit.
func scoreFigure(tokens []lexicon.Token, index int) float64 {
	token, previous, next := tokens[index], getToken(tokens, index-1), getToken(tokens, index+1)
	if !token.Is(lexicon.Number) || previous.Is(lexicon.Number) || next.Is(lexicon.Number) ||
		isJoiner(tokens, index-1) || isJoiner(tokens, index+1) {
		return 0
	}
	hasUnit := next.Word == "%" || !next.Is(lexicon.Stop|lexicon.Punctuation)
	isLabel := previous.Is(lexicon.Capitalized) && index > 1
	switch {
	case isYear(tokens, index) && previous.Is(lexicon.Stop):
		return exactFigureScore
	case !hasUnit, isLabel:
		return 0
	case numeralPattern.MatchString(token.Word) && len(token.Word) > 1:
		return exactFigureScore
	case previous.Is(lexicon.Determiner):
		// "The two partners" counts things that were just named.
		return 0
	default:
		return smallCountScore
	}
}

func containsExactFigure(tokens []lexicon.Token) bool {
	for index, token := range tokens {
		if token.Is(lexicon.Number) && scoreFigure(tokens, index) == exactFigureScore {
			return true
		}
	}
	return false
}

// isYear is false for a round number before a unit, as in "2000 eggs".
func isYear(tokens []lexicon.Token, index int) bool {
	word, next := tokens[index].Word, getToken(tokens, index+1)
	isBeforeUnit := !next.Is(lexicon.Stop|lexicon.Punctuation) || next.Is(lexicon.Unspaced)
	return yearPattern.MatchString(word) && (!strings.HasSuffix(word, "00") || !isBeforeUnit)
}

// listFigureDistractors returns up to three figures near tokens[index], in its notation and absent from the sentence.
func (builder *quizBuilder) listFigureDistractors(tokens []lexicon.Token, index int) []string {
	series := listFigureSeries(tokens, index, builder.lexicon.NumberWords)
	position := slices.Index(series, tokens[index].Word)
	if position < 0 {
		return nil
	}
	// A window at a random offset keeps the answer from always being a middle value.
	start := max(0, min(position-builder.random.IntN(figureWindowLength), len(series)-figureWindowLength))
	window := slices.Clone(series[start:min(start+figureWindowLength, len(series))])
	distractors := slices.DeleteFunc(window, func(figure string) bool {
		return slices.ContainsFunc(tokens, func(token lexicon.Token) bool { return token.Word == figure })
	})
	builder.random.Shuffle(len(distractors), func(left, right int) {
		distractors[left], distractors[right] = distractors[right], distractors[left]
	})
	return distractors[:min(distractorCount, len(distractors))]
}

// listFigureSeries returns an ascending series that contains tokens[index], if the figure has a known notation.
func listFigureSeries(tokens []lexicon.Token, index int, numberWords []string) []string {
	var series []string
	figure := tokens[index].Word
	leadingDigitIndex := strings.IndexAny(figure, "123456789")
	switch {
	case isYear(tokens, index):
		year, _ := strconv.Atoi(figure) // yearPattern admits only digits.
		for _, offset := range yearOffsets {
			series = append(series, strconv.Itoa(year+offset))
		}
	case figure == "100":
		// A percentage cannot be higher.
		series = []string{"10", "25", "50", "75", "100"}
	case numeralPattern.MatchString(figure) && leadingDigitIndex >= 0:
		for _, digit := range "123456789" {
			series = append(series, figure[:leadingDigitIndex]+string(digit)+figure[leadingDigitIndex+1:])
		}
	default:
		series = numberWords
	}
	return series
}
