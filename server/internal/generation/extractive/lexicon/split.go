package lexicon

import (
	"iter"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/clipperhouse/uax29/v2/words"
)

const (
	// thaiLeadingVowels are written before their consonant and thaiTrailingVowels after it. Neither starts a syllable
	// or ends one on its own.
	thaiLeadingVowels  = "เแโใไ"
	thaiTrailingVowels = "ะาำๅๆ"
	// minimumParticleRootLength is the character count that must remain when a particle is split from a word.
	minimumParticleRootLength = 2
)

// span is the text of one token and its byte offset.
type span struct {
	text   string
	offset int
}

// splitWords yields the words and punctuation marks of text, following Unicode Standard Annex 29. That standard
// yields single characters for scripts that are written without spaces.
func (lexicon *Lexicon) splitWords(text string) iter.Seq[span] {
	return func(yield func(span) bool) {
		for word := range splitSyllables(text) {
			splitIndex := lexicon.findCliticBoundary(word.text)
			if splitIndex > 0 && !yield(span{word.text[:splitIndex], word.offset}) {
				return
			}
			if !yield(span{word.text[splitIndex:], word.offset + splitIndex}) {
				return
			}
		}
	}
}

// splitSyllables yields the segments of text other than spaces, with each Thai vowel joined to its consonant.
func splitSyllables(text string) iter.Seq[span] {
	return func(yield func(span) bool) {
		start := 0
		for segments := words.FromString(text); segments.Next(); {
			end := segments.End()
			lastCharacter, _ := utf8.DecodeLastRuneInString(text[:end])
			nextCharacter, _ := utf8.DecodeRuneInString(text[end:])
			if isThai(lastCharacter) && isThai(nextCharacter) &&
				(strings.ContainsRune(thaiLeadingVowels, lastCharacter) || strings.ContainsRune(thaiTrailingVowels, nextCharacter)) {
				continue
			}
			if !unicode.IsSpace(lastCharacter) && !yield(span{text[start:end], start}) {
				return
			}
			start = end
		}
	}
}

// findCliticBoundary returns the byte index after an elided word ("l'eau") or before a particle ("물은"), or 0.
func (lexicon *Lexicon) findCliticBoundary(word string) int {
	if index := strings.IndexAny(word, "'’"); index > 0 {
		_, apostropheLength := utf8.DecodeRuneInString(word[index:])
		if end := index + apostropheLength; end < len(word) && lexicon.wordClasses[normalizeWord(word[:end])] != 0 {
			return end
		}
	}
	for _, particle := range lexicon.particles {
		root, hasParticle := strings.CutSuffix(word, particle)
		if hasParticle && utf8.RuneCountInString(root) >= minimumParticleRootLength && lexicon.wordClasses[word] == 0 {
			return len(root)
		}
	}
	return 0
}

func isThai(character rune) bool {
	return character >= 'ก' && character <= '๛'
}

// isUnspaced reports whether character belongs to a script that is written without spaces between words.
func isUnspaced(character rune) bool {
	return character >= 'ก' &&
		unicode.In(character, unicode.Han, unicode.Hiragana, unicode.Katakana, unicode.Thai, unicode.Lao, unicode.Khmer, unicode.Myanmar)
}
