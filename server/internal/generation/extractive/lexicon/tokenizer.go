package lexicon

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

// maximumUnlistedStopWordLength is the length up to which a word counts as Stop in a language without a word list.
const maximumUnlistedStopWordLength = 3

// Token is one word, punctuation mark, or character of a script that is written without spaces.
type Token struct {
	// Text is the token as written, and Word is its lower-case form.
	Text, Word string
	// Term is the unit of matching: a stem, or for an Unspaced token the bigram that it starts. It is empty for Stop
	// and Punctuation tokens, and for the last character of a longer Unspaced run.
	Term string
	// Offset is the byte offset of Text in the tokenized string.
	Offset         int
	Class          Class
	HasSpaceBefore bool
}

// Is reports whether token belongs to any of classes.
func (token Token) Is(classes Class) bool {
	return token.Class&classes != 0
}

// IsTopical reports whether token can name a topic.
func (token Token) IsTopical() bool {
	return !token.Is(Stop | Common | Punctuation | Number)
}

// Tokenize splits text into classified tokens.
func (lexicon *Lexicon) Tokenize(text string) []Token {
	const expectedBytesPerToken = 4
	tokens := make([]Token, 0, len(text)/expectedBytesPerToken)
	tokensByText := map[string]Token{}
	previousEnd := 0
	for word := range lexicon.splitWords(text) {
		token, isFound := tokensByText[word.text]
		if !isFound {
			token = lexicon.classifyWord(word.text)
			tokensByText[word.text] = token
		}
		token.Offset, token.HasSpaceBefore = word.offset, word.offset > previousEnd
		if !token.HasSpaceBefore && previousEnd > 0 && slices.Contains(lexicon.particles, word.text) {
			token.Class = Postposition | Stop
		}
		previousEnd = word.offset + len(word.text)
		tokens = append(tokens, token)
	}
	lexicon.classifyExpressions(tokens)
	assignTerms(text, tokens)
	return tokens
}

func (lexicon *Lexicon) classifyWord(text string) Token {
	word := normalizeWord(text)
	token := Token{Text: text, Word: word, Class: lexicon.wordClasses[word]}
	firstCharacter, _ := utf8.DecodeRuneInString(text)
	switch {
	case unicode.IsDigit(firstCharacter):
		token.Class, token.Term = Number, word
	case !strings.ContainsFunc(text, unicode.IsLetter):
		token.Class = Punctuation
	case unicode.Is(unicode.Hiragana, firstCharacter):
		// Japanese writes particles and inflections in hiragana.
		token.Class |= Unspaced | Stop
	case isUnspaced(firstCharacter) && !unicode.Is(unicode.Katakana, firstCharacter):
		token.Class |= Unspaced
	default:
		token.Term = lexicon.stemWord(word)
		token.Class |= lexicon.getSpellingClasses(token)
	}
	return token
}

func (lexicon *Lexicon) getSpellingClasses(token Token) Class {
	class := lexicon.getInflectionClasses(token.Word, token.Term)
	firstCharacter, byteCount := utf8.DecodeRuneInString(token.Text)
	if unicode.IsUpper(firstCharacter) {
		class |= Capitalized
	}
	isSingleLetter := byteCount == len(token.Text) && unicode.IsLower(firstCharacter)
	if !lexicon.hasWordList && utf8.RuneCountInString(token.Word) <= maximumUnlistedStopWordLength {
		class |= Stop
	}
	if isSingleLetter {
		class |= Common
	}
	if lexicon.hasNonNounSuffix(token.Word) {
		class |= NonNoun
	}
	return class
}

// classifyExpressions adds the class of the longest expression at each position to the tokens that it spans.
func (lexicon *Lexicon) classifyExpressions(tokens []Token) {
	for index := 0; index < len(tokens); index++ {
		for _, expression := range lexicon.expressions[tokens[index].Word] {
			spanned := tokens[index:min(index+len(expression.words), len(tokens))]
			if !slices.EqualFunc(spanned, expression.words, func(token Token, word string) bool { return token.Word == word }) {
				continue
			}
			for offset := range spanned {
				if spanned[offset].Is(Unspaced) {
					// The classes of a single character do not apply inside a longer word.
					spanned[offset].Class = Unspaced | spanned[offset].Class&Stop
				}
				spanned[offset].Class |= expression.class
			}
			if spanned[0].Is(Unspaced) {
				index += len(spanned) - 1
			}
			break
		}
	}
}

// assignTerms removes the terms of Stop tokens and indexes Unspaced text as overlapping character bigrams.
func assignTerms(text string, tokens []Token) {
	// A change in runClasses marks the edge of a listed word.
	const runClasses = Unspaced | Stop | Common | Query | Overview
	continuesRun := func(index int) bool {
		return index > 0 && index < len(tokens) && !tokens[index].HasSpaceBefore &&
			tokens[index].Class&runClasses == tokens[index-1].Class&runClasses
	}
	for index := range tokens {
		token := &tokens[index]
		switch {
		case token.Is(Stop):
			token.Term = ""
		case !token.Is(Unspaced):
		case continuesRun(index + 1):
			next := tokens[index+1]
			token.Term = text[token.Offset : next.Offset+len(next.Text)]
		case !continuesRun(index):
			// An isolated character is usually a verb stem or a fragment.
			token.Term = token.Word
			token.Class |= NonNoun
		}
	}
}
