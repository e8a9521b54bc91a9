package extractive

import (
	"slices"
	"strings"

	"dogear/server/internal/generation/extractive/lexicon"
)

// maximumRepetitionLength is the token count of the longest repeated sequence that is collapsed.
const maximumRepetitionLength = 4

// removeDisfluencies removes fillers, repetitions and leading discourse markers. It reuses the memory of tokens.
func (sentence *sentence) removeDisfluencies() {
	tokens := sentence.tokens
	kept := tokens[:0]
	for index := 0; index < len(tokens); index++ {
		token := tokens[index]
		if fillerLength := measureFiller(kept, tokens[index:]); fillerLength > 0 {
			sentence.disfluencyCount++
			index += fillerLength - 1
			kept = removeFillerComma(kept, tokens[index+1:])
			continue
		}
		if isComma(token) && (len(kept) == 0 || isComma(kept[len(kept)-1])) {
			continue
		}
		kept = append(kept, token)
		if repetitionLength := measureRepetition(kept); repetitionLength > 0 {
			sentence.disfluencyCount++
			kept = kept[:len(kept)-repetitionLength]
		}
	}
	for len(kept) > 0 && (kept[0].Is(lexicon.Opener) || isDanglingPunctuation(kept[0])) && !startsCompound(kept) {
		kept = kept[1:]
	}
	sentence.tokens = kept
}

// measureFiller returns the token count of the filler that starts remaining, with its trailing comma, or 0.
func measureFiller(kept, remaining []lexicon.Token) int {
	class := lexicon.Filler
	if !remaining[0].Is(lexicon.Filler) {
		if len(kept) > 0 && !isComma(kept[len(kept)-1]) {
			return 0
		}
		class = lexicon.Parenthetical
	}
	length := slices.IndexFunc(remaining, func(token lexicon.Token) bool { return !token.Is(class) })
	switch {
	case length < 0:
		return len(remaining)
	case length > 0 && isComma(remaining[length]):
		return length + 1
	case class == lexicon.Filler || isTerminal(remaining[length]):
		return length
	default:
		return 0
	}
}

// removeFillerComma removes the comma that opened a filler, unless it also separates two clauses.
func removeFillerComma(kept, remaining []lexicon.Token) []lexicon.Token {
	count := len(kept)
	if count < 2 || !isComma(kept[count-1]) {
		return kept
	}
	if len(remaining) == 0 || isTerminal(remaining[0]) || kept[count-2].Is(lexicon.Stop|lexicon.Common) {
		return kept[:count-1]
	}
	return kept
}

// measureRepetition returns the token count of the sequence at the end of tokens that repeats the one before it, with
// any comma between the two, or 0. Numbers and the characters of unspaced scripts repeat legitimately.
func measureRepetition(tokens []lexicon.Token) int {
	count := len(tokens)
	if tokens[count-1].Is(lexicon.Punctuation | lexicon.Number | lexicon.Unspaced) {
		return 0
	}
	hasSameWord := func(left, right lexicon.Token) bool { return left.Word == right.Word }
	for length := 1; length <= maximumRepetitionLength && 2*length <= count; length++ {
		firstEnd := count - length
		if isComma(tokens[firstEnd-1]) && firstEnd > length && tokens[firstEnd].Is(lexicon.Stop) {
			firstEnd--
		}
		if slices.EqualFunc(tokens[firstEnd-length:firstEnd], tokens[count-length:], hasSameWord) {
			return count - firstEnd
		}
	}
	return 0
}

func isComma(token lexicon.Token) bool {
	return token.Is(lexicon.Punctuation) && strings.Contains(",，、،", token.Text)
}

func isTerminal(token lexicon.Token) bool {
	return token.Is(lexicon.Punctuation) && strings.Contains(".!?。！？؟।…", token.Text)
}

func isDanglingPunctuation(token lexicon.Token) bool {
	return isComma(token) || isTerminal(token) || strings.Contains("-–—:;", token.Text)
}

// startsCompound reports whether the first token is part of a hyphenated word, as in "well-known".
func startsCompound(tokens []lexicon.Token) bool {
	return len(tokens) > 2 && isHyphen(tokens, 1)
}

// isHyphen reports whether tokens[index] joins the words on both of its sides.
func isHyphen(tokens []lexicon.Token, index int) bool {
	return index > 0 && index+1 < len(tokens) && tokens[index].Text == "-" &&
		!tokens[index].HasSpaceBefore && !tokens[index+1].HasSpaceBefore
}
