package extractive

import (
	"slices"
	"strings"
	"unicode/utf8"

	"dogear/server/internal/generation/extractive/lexicon"
)

const wordsPerUnspacedCharacter = 0.5

// getToken returns tokens[index], or an empty Punctuation token outside the sentence.
func getToken(tokens []lexicon.Token, index int) lexicon.Token {
	if index < 0 || index >= len(tokens) {
		return lexicon.Token{Class: lexicon.Punctuation}
	}
	return tokens[index]
}

// countWords converts the characters of scripts without spaces to an equivalent number of words.
func countWords(tokens []lexicon.Token) float64 {
	wordCount := 0.0
	for _, token := range tokens {
		switch {
		case token.Is(lexicon.Unspaced):
			wordCount += wordsPerUnspacedCharacter
		case !token.Is(lexicon.Punctuation):
			wordCount++
		}
	}
	return wordCount
}

// countExpressions counts runs of tokens in class, so that an expression of several tokens counts once.
func countExpressions(tokens []lexicon.Token, class lexicon.Class) float64 {
	count := 0.0
	for index, token := range tokens {
		if token.Is(class) && (index == 0 || !tokens[index-1].Is(class)) {
			count++
		}
	}
	return count
}

func countMatches(tokens []lexicon.Token, isMatch func(lexicon.Token) bool) int {
	count := 0
	for _, token := range tokens {
		if isMatch(token) {
			count++
		}
	}
	return count
}

func containsClass(tokens []lexicon.Token, class lexicon.Class) bool {
	return slices.ContainsFunc(tokens, func(token lexicon.Token) bool { return token.Is(class) })
}

func containsTerm(tokens []lexicon.Token, term string) bool {
	return term != "" && slices.ContainsFunc(tokens, func(token lexicon.Token) bool { return token.Term == term })
}

func sharesTerm(left, right []lexicon.Token) bool {
	return slices.ContainsFunc(left, func(token lexicon.Token) bool { return containsTerm(right, token.Term) })
}

// isMark reports whether token is one of the punctuation characters in marks.
func isMark(token lexicon.Token, marks string) bool {
	return token.Is(lexicon.Punctuation) && token.Text != "" && strings.Contains(marks, token.Text)
}

func isComma(token lexicon.Token) bool {
	return isMark(token, ",，、،")
}

func isTerminal(token lexicon.Token) bool {
	return isMark(token, ".!?。！？؟।…")
}

func isQuestionMark(token lexicon.Token) bool {
	return isMark(token, "?？؟")
}

// isSeparator reports whether token is punctuation that cannot start a sentence.
func isSeparator(token lexicon.Token) bool {
	return isComma(token) || isTerminal(token) || isMark(token, "-–—:;")
}

// isJoiner reports whether tokens[index] joins the words on both of its sides, as in "built-in" or "and/or".
func isJoiner(tokens []lexicon.Token, index int) bool {
	return index > 0 && index+1 < len(tokens) && isMark(tokens[index], "-/.") &&
		!tokens[index].HasSpaceBefore && !tokens[index+1].HasSpaceBefore
}

// isCapitalizedFunctionWord excludes the English pronoun "I", which is always capitalized, and acronyms such as "US".
func isCapitalizedFunctionWord(token lexicon.Token) bool {
	return token.Is(lexicon.Capitalized) && token.Is(lexicon.Stop) && !isAcronym(token) && token.Word != "i" && !strings.HasPrefix(token.Word, "i'")
}

func isAcronym(token lexicon.Token) bool {
	text := strings.TrimSuffix(token.Text, "s")
	return token.Is(lexicon.Capitalized) && utf8.RuneCountInString(text) > 1 && text == strings.ToUpper(text)
}
