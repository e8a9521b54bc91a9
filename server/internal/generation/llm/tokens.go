package llm

import (
	"math"
	"unicode"
	"unicode/utf8"
)

const (
	// instructionTokens is reserved for the system message, the retry notice and the server's chat template.
	instructionTokens = 1000
	// chatTemplateTokens covers the role markers that the server adds around the messages.
	chatTemplateTokens = 50
	maxOutputTokens    = 3000
)

// tokenBudget divides the context between instructions, data and output.
type tokenBudget struct {
	contextTokens int
	dataTokens    int
	outputTokens  int
}

func newTokenBudget(contextTokens int) tokenBudget {
	outputTokens := min(contextTokens/3, maxOutputTokens)
	return tokenBudget{
		contextTokens: contextTokens,
		dataTokens:    contextTokens - outputTokens - instructionTokens,
		outputTokens:  outputTokens,
	}
}

// estimateMaxTokens is a high estimate of the tokens in text, since the model's tokenizer is not known.
func estimateMaxTokens(text string) int {
	tokenCount := 0.0
	for _, character := range text {
		tokenCount += estimateMaxRuneTokens(character)
	}
	return int(math.Ceil(tokenCount))
}

// estimateMaxRuneTokens follows byte-level tokenizers, which merge ASCII words well and longer encodings poorly.
func estimateMaxRuneTokens(character rune) float64 {
	switch byteCount := utf8.RuneLen(character); {
	case byteCount == 1 && (unicode.IsLetter(character) || character == ' '):
		return 0.34
	case byteCount <= 2:
		return 1
	case byteCount == 3:
		return 1.5
	default:
		return 3
	}
}

// estimateMinTokens is a low estimate of the tokens in text: one a word, or a fraction a character in scripts that
// are written without spaces.
func estimateMinTokens(text string) int {
	tokenCount := 0.0
	isInWord := false
	for _, character := range text {
		wasInWord := isInWord
		isInWord = false
		switch {
		case unicode.Is(unicode.Han, character):
			tokenCount += 0.45
		case unicode.In(character, unicode.Hiragana, unicode.Katakana, unicode.Thai):
			tokenCount += 0.2
		case unicode.In(character, unicode.Letter, unicode.Mark, unicode.Number):
			isInWord = true
			if !wasInWord {
				tokenCount++
			}
		}
	}
	return int(tokenCount)
}

// countJSONTokens is the high estimate for value as an element of a JSON array.
func countJSONTokens(value any) int {
	return estimateMaxTokens(encodeJSON(value)) + 1
}

// takeWithinBudget returns the longest prefix of values that fits in maxTokens.
func takeWithinBudget[Value any](values []Value, maxTokens int) []Value {
	for index, value := range values {
		maxTokens -= countJSONTokens(value)
		if maxTokens < 0 {
			return values[:index]
		}
	}
	return values
}

// splitByBudget divides values into consecutive groups that fit in maxTokens. A larger value forms its own group.
func splitByBudget[Value any](values []Value, maxTokens int) [][]Value {
	var groups [][]Value
	for len(values) > 0 {
		size := max(len(takeWithinBudget(values, maxTokens)), 1)
		groups = append(groups, values[:size])
		values = values[size:]
	}
	return groups
}
