// Package lexicon tokenizes text and assigns a stem and word classes to each token.
//
// Stemmers and stop words come from bleve where it has them. The model-written lists in words/ add the classes that no
// library provides. Each line of a list is "name: entries", with "_" for a space inside an entry. The names are the
// keys of classesByName, and these:
//
//	verb      Common words whose inflected forms are NonNoun
//	synonyms  groups of words with a similar meaning, with "/" between the words of a group
//	suffix    word endings that assign NonNoun
//	particle  word endings that become a separate Postposition token, longest first
package lexicon

import (
	"embed"
	"slices"
	"strings"
	"sync"
	"unicode/utf8"

	"github.com/blevesearch/bleve/v2/analysis"

	"dogear/server/internal/language"
)

// maximumInflectionLength is the number of characters by which an inflected form can exceed its Common entry.
const maximumInflectionLength = 3

// minimumRootByteCount keeps short nouns such as "seed" and "table" from matching a suffix.
const minimumRootByteCount = 4

//go:embed words/*.txt
var wordLists embed.FS

// Lexicon holds the words of one language. It is immutable and safe for concurrent use.
type Lexicon struct {
	// Conjunction joins two topics. It is empty for a language without a word list.
	Conjunction string
	// NumberWords is sorted by value.
	NumberWords []string
	// CapitalizesNouns is true where capitalization identifies every noun, not only names.
	CapitalizesNouns bool

	hasWordList bool
	filters     []analysis.TokenFilter
	wordClasses map[string]Class
	// expressions holds the entries of several tokens, keyed by their first token, longest first.
	expressions map[string][]expression
	// commonWords is keyed by stem.
	commonWords     map[string]commonWord
	nonNounSuffixes []string
	particles       []string
	// synonyms maps a stem to the other stems of its groups.
	synonyms map[string][]string
}

type commonWord struct {
	// length is the character count of the entry.
	length int
	isVerb bool
}

type expression struct {
	words []string
	class Class
}

// lexiconLoaders builds each lexicon on first use. The key "" is the lexicon for other languages.
var lexiconLoaders = func() map[string]func() *Lexicon {
	loaders := map[string]func() *Lexicon{}
	for _, code := range append([]string{""}, language.Codes...) {
		loaders[code] = sync.OnceValue(func() *Lexicon { return newLexicon(code) })
	}
	return loaders
}()

// Get returns the lexicon of a language. For a code outside language.Codes, it has no words and stems by truncation.
func Get(code string) *Lexicon {
	if loadLexicon, isFound := lexiconLoaders[code]; isFound {
		return loadLexicon()
	}
	return lexiconLoaders[""]()
}

func newLexicon(code string) *Lexicon {
	lexicon := &Lexicon{
		CapitalizesNouns: code == "de",
		filters:          getStemFilters(code),
		wordClasses:      map[string]Class{},
		expressions:      map[string][]expression{},
		commonWords:      map[string]commonWord{},
		synonyms:         map[string][]string{},
	}
	for word := range getStopWords(code) {
		lexicon.wordClasses[word] = Stop
	}
	if wordList, err := wordLists.ReadFile("words/" + code + ".txt"); err == nil {
		lexicon.hasWordList = true
		for line := range strings.Lines(string(wordList)) {
			name, value, _ := strings.Cut(line, ":")
			lexicon.addLine(name, strings.TrimSpace(value))
		}
	}
	for _, expressions := range lexicon.expressions {
		slices.SortStableFunc(expressions, func(left, right expression) int { return len(right.words) - len(left.words) })
	}
	return lexicon
}

func (lexicon *Lexicon) addLine(name, value string) {
	entries := strings.Fields(value)
	switch name {
	case "synonyms":
		for _, group := range entries {
			lexicon.addSynonyms(strings.Split(group, "/"))
		}
	case "suffix":
		lexicon.nonNounSuffixes = entries
	case "particle":
		lexicon.particles = entries
	case "conjunction":
		lexicon.Conjunction = entries[0]
	case "number":
		lexicon.NumberWords = entries
	}
	class, isClass := classesByName[name]
	if !isClass {
		return
	}
	for _, entry := range entries {
		lexicon.addEntry(normalizeWord(strings.ReplaceAll(entry, "_", " ")), class)
		if name != "common" && name != "verb" {
			continue
		}
		if stem := lexicon.stemWord(entry); lexicon.commonWords[stem].length == 0 {
			lexicon.commonWords[stem] = commonWord{length: utf8.RuneCountInString(entry), isVerb: name == "verb"}
		}
	}
}

func (lexicon *Lexicon) addSynonyms(words []string) {
	stems := make([]string, len(words))
	for index, word := range words {
		stems[index] = lexicon.stemWord(word)
	}
	for _, stem := range stems {
		for _, other := range stems {
			if other != stem && !slices.Contains(lexicon.synonyms[stem], other) {
				lexicon.synonyms[stem] = append(lexicon.synonyms[stem], other)
			}
		}
	}
}

// ListSynonyms returns the terms whose meaning is similar to that of term. The caller must not modify the result.
func (lexicon *Lexicon) ListSynonyms(term string) []string {
	return lexicon.synonyms[term]
}

func (lexicon *Lexicon) addEntry(entry string, class Class) {
	var words []string
	for word := range lexicon.splitWords(entry) {
		words = append(words, word.text)
	}
	// An elided word such as "l'" is one token only when a word follows it.
	if len(words) == 1 || strings.HasSuffix(entry, "'") {
		lexicon.wordClasses[entry] |= class
		return
	}
	expressions := lexicon.expressions[words[0]]
	if index := slices.IndexFunc(expressions, func(other expression) bool { return slices.Equal(other.words, words) }); index >= 0 {
		expressions[index].class |= class
		return
	}
	lexicon.expressions[words[0]] = append(expressions, expression{words: words, class: class})
}

// getInflectionClasses recognizes the inflections of Common entries. It compares lengths as well as stems, so that
// "important" does not make "import" Common. The base form of a verb can also be a noun, as in "climate change".
func (lexicon *Lexicon) getInflectionClasses(word, stem string) Class {
	entry, isFound := lexicon.commonWords[stem]
	lengthDifference := utf8.RuneCountInString(word) - entry.length
	switch {
	case !isFound || lengthDifference < -1 || lengthDifference > maximumInflectionLength:
		return 0
	case entry.isVerb && lengthDifference > 0:
		return Common | NonNoun
	default:
		return Common
	}
}

func (lexicon *Lexicon) hasNonNounSuffix(word string) bool {
	return slices.ContainsFunc(lexicon.nonNounSuffixes, func(suffix string) bool {
		root, hasSuffix := strings.CutSuffix(word, suffix)
		return hasSuffix && len(root) >= minimumRootByteCount
	})
}
