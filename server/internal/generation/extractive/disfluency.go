package extractive

import (
	"slices"
	"strings"

	"dogear/server/internal/generation/extractive/lexicon"
)

const (
	// maximumRepetitionLength is the token count of the longest repeated sequence that is collapsed.
	maximumRepetitionLength = 4
	maximumFalseStartLength = 4
)

// removeDisfluencies removes fillers, repetitions and leading discourse markers. It reuses the memory of tokens.
func (sentence *sentence) removeDisfluencies() {
	tokens := sentence.tokens
	kept := tokens[:0]
	for index := 0; index < len(tokens); index++ {
		token := tokens[index]
		previous := getToken(kept, len(kept)-1)
		if fillerLength := measureFiller(previous, tokens[index:]); fillerLength > 0 {
			sentence.disfluencyCount++
			index += fillerLength - 1
			kept = removeFillerComma(kept, tokens[index+1:])
			continue
		}
		if isFalseStart(token, getToken(tokens, index+1)) {
			sentence.disfluencyCount++
			continue
		}
		if isComma(token) && isComma(previous) {
			continue
		}
		kept = append(kept, token)
		if repetitionLength := measureRepetition(kept); repetitionLength > 0 {
			sentence.disfluencyCount++
			kept = kept[:len(kept)-repetitionLength]
		}
	}
	// A marker before a joiner is part of a word, as in "well-known".
	for len(kept) > 0 && (isSeparator(kept[0]) || kept[0].Is(lexicon.Opener) && !isJoiner(kept, 1)) {
		kept = kept[1:]
	}
	sentence.tokens = kept
}

// measureFiller returns the token count of the filler that starts remaining, with its trailing comma, or 0.
func measureFiller(previous lexicon.Token, remaining []lexicon.Token) int {
	// "5 mm" and "the ER" are not hesitations.
	first := remaining[0]
	isHesitation := first.Is(lexicon.Filler) && !previous.Is(lexicon.Number) &&
		(!first.Is(lexicon.Capitalized) || previous.Is(lexicon.Punctuation))
	class := lexicon.Filler
	if !isHesitation {
		if previous.Text != "" && !isComma(previous) {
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
	case isHesitation || isTerminal(remaining[length]):
		return length
	default:
		return 0
	}
}

// removeFillerComma removes the comma that opened a filler, unless it can also separate two clauses or list items.
func removeFillerComma(kept, remaining []lexicon.Token) []lexicon.Token {
	count := len(kept)
	if !isComma(getToken(kept, count-1)) {
		return kept
	}
	if len(remaining) == 0 || isTerminal(remaining[0]) || !getToken(kept, count-2).IsTopical() {
		return kept[:count-1]
	}
	return kept
}

// isFalseStart reports whether token is the broken-off beginning of next, as in "dec decide". A word that a list knows
// is no false start, nor is one that shares the stem of next, as in "heat heats".
func isFalseStart(token, next lexicon.Token) bool {
	isUnlisted := token.Class == 0 || (token.Class&^lexicon.Capitalized == lexicon.Common && len(token.Word) == 1)
	return isUnlisted && len(token.Word) <= maximumFalseStartLength && next.HasSpaceBefore && token.Term != next.Term &&
		len(next.Word) > len(token.Word) && strings.HasPrefix(next.Text, token.Word)
}

// measureRepetition returns the token count of the sequence at the end of tokens that repeats the one before it, with
// any comma between the two, or 0. Only a sequence with a function word is a stutter: "Bora Bora" is a name.
func measureRepetition(tokens []lexicon.Token) int {
	count := len(tokens)
	if tokens[count-1].Is(lexicon.Punctuation | lexicon.Number | lexicon.Unspaced | lexicon.Repeatable) {
		return 0
	}
	hasSameWord := func(left, right lexicon.Token) bool { return left.Word == right.Word }
	for length := 1; length <= maximumRepetitionLength && 2*length <= count; length++ {
		repetition := tokens[count-length:]
		firstEnd := count - length
		if isComma(tokens[firstEnd-1]) && firstEnd > length && repetition[0].Is(lexicon.Stop) {
			firstEnd--
		}
		if slices.EqualFunc(tokens[firstEnd-length:firstEnd], repetition, hasSameWord) && containsClass(repetition, lexicon.Stop) {
			return count - firstEnd
		}
	}
	return 0
}
