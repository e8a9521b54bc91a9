package extractive

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"dogear/server/internal/generation/extractive/lexicon"
)

// joinTokens returns tokens as they were written.
func joinTokens(tokens []lexicon.Token) string {
	var builder strings.Builder
	for index, token := range tokens {
		if index > 0 && token.HasSpaceBefore {
			builder.WriteByte(' ')
		}
		builder.WriteString(token.Text)
	}
	return builder.String()
}

// formatSentence returns tokens with an initial capital and a final sentence mark.
func (document *document) formatSentence(tokens []lexicon.Token) string {
	return document.endSentence(strings.TrimRight(document.capitalize(joinTokens(tokens)), ",;:，、；،-–— "))
}

// endSentence appends the language's full stop unless text already ends with a sentence mark.
func (document *document) endSentence(text string) string {
	lastCharacter, _ := utf8.DecodeLastRuneInString(strings.TrimRight(text, `"'”’»」)）`))
	switch {
	case unicode.Is(unicode.Sentence_Terminal, lastCharacter), lastCharacter == '…', document.language == "th":
		return text
	case document.language == "zh", document.language == "ja":
		return text + "。"
	case document.language == "hi", document.language == "bn":
		return text + "।"
	default:
		return text + "."
	}
}

// capitalize leaves a word with an inner capital, such as "pH", unchanged.
func (document *document) capitalize(text string) string {
	firstCharacter, byteCount := utf8.DecodeRuneInString(text)
	secondCharacter, _ := utf8.DecodeRuneInString(text[byteCount:])
	switch {
	case !unicode.IsLower(firstCharacter) || unicode.IsUpper(secondCharacter):
		return text
	case document.language == "tr":
		return string(unicode.TurkishCase.ToTitle(firstCharacter)) + text[byteCount:]
	default:
		return string(unicode.ToTitle(firstCharacter)) + text[byteCount:]
	}
}

// joinTexts concatenates texts with a space between them where the script uses one.
func joinTexts(texts ...string) string {
	result := ""
	for _, text := range texts {
		if isSpaceRequired(result, text) {
			result += " "
		}
		result += text
	}
	return result
}

// isSpaceRequired is false next to an empty text, and between two pieces of Chinese or Japanese text.
func isSpaceRequired(left, right string) bool {
	lastCharacter, _ := utf8.DecodeLastRuneInString(left)
	firstCharacter, _ := utf8.DecodeRuneInString(right)
	endsWithFullWidthMark := strings.ContainsRune("。、，！？：；", lastCharacter)
	return left != "" && right != "" && !endsWithFullWidthMark &&
		(!isChineseOrJapanese(lastCharacter) || !isChineseOrJapanese(firstCharacter))
}

func isChineseOrJapanese(character rune) bool {
	return character == 'ー' || unicode.In(character, unicode.Han, unicode.Hiragana, unicode.Katakana)
}

// formatSentences returns the sentences at sentenceIndexes as one paragraph.
func (document *document) formatSentences(sentenceIndexes ...int) string {
	texts := make([]string, len(sentenceIndexes))
	for index, sentenceIndex := range sentenceIndexes {
		texts[index] = document.formatSentence(document.sentences[sentenceIndex].tokens)
	}
	return joinTexts(texts...)
}

// formatList joins items with the language's list separator.
func (document *document) formatList(items []string) string {
	switch document.language {
	case "zh", "ja":
		return strings.Join(items, "、")
	case "ar":
		return strings.Join(items, "، ")
	default:
		return strings.Join(items, ", ")
	}
}
