package lexicon

import (
	"strings"
	"unicode"

	"github.com/blevesearch/bleve/v2/analysis"
	"github.com/blevesearch/bleve/v2/analysis/lang/ar"
	"github.com/blevesearch/bleve/v2/analysis/lang/da"
	"github.com/blevesearch/bleve/v2/analysis/lang/de"
	"github.com/blevesearch/bleve/v2/analysis/lang/el"
	"github.com/blevesearch/bleve/v2/analysis/lang/en"
	"github.com/blevesearch/bleve/v2/analysis/lang/es"
	"github.com/blevesearch/bleve/v2/analysis/lang/fi"
	"github.com/blevesearch/bleve/v2/analysis/lang/fr"
	"github.com/blevesearch/bleve/v2/analysis/lang/hi"
	"github.com/blevesearch/bleve/v2/analysis/lang/id"
	"github.com/blevesearch/bleve/v2/analysis/lang/it"
	"github.com/blevesearch/bleve/v2/analysis/lang/nl"
	"github.com/blevesearch/bleve/v2/analysis/lang/no"
	"github.com/blevesearch/bleve/v2/analysis/lang/pt"
	"github.com/blevesearch/bleve/v2/analysis/lang/ru"
	"github.com/blevesearch/bleve/v2/analysis/lang/sv"
	"github.com/blevesearch/bleve/v2/analysis/lang/tr"
	"github.com/blevesearch/bleve/v2/analysis/token/truncate"
	"golang.org/x/text/unicode/norm"
)

// truncatedStemLength is the stem length, in characters, for inflected languages without a stemmer.
const truncatedStemLength = 6

var stopWordLists = map[string][]byte{
	"ar": ar.ArabicStopWords, "da": da.DanishStopWords, "de": de.GermanStopWords, "el": el.GreekStopWords,
	"en": en.EnglishStopWords, "es": es.SpanishStopWords, "fi": fi.FinnishStopWords, "fr": fr.FrenchStopWords,
	"hi": hi.HindiStopWords, "id": id.IndonesianStopWords, "it": it.ItalianStopWords, "ms": id.IndonesianStopWords,
	"nl": nl.DutchStopWords, "no": no.NorwegianStopWords, "pt": pt.PortugueseStopWords, "ru": ru.RussianStopWords,
	"sv": sv.SwedishStopWords, "tr": tr.TurkishStopWords,
}

var stemFilters = map[string][]analysis.TokenFilter{
	"ar": {ar.NewArabicNormalizeFilter(), ar.NewArabicStemmerFilter()},
	"da": {da.NewDanishStemmerFilter()},
	"de": {de.NewGermanStemmerFilter()},
	"en": {en.NewEnglishStemmerFilter()},
	"es": {es.NewSpanishStemmerFilter()},
	"fi": {fi.NewFinnishStemmerFilter()},
	"fr": {fr.NewFrenchStemmerFilter()},
	"hi": {hi.NewHindiNormalizeFilter(), hi.NewHindiStemmerFilter()},
	"it": {it.NewItalianStemmerFilter()},
	"nl": {nl.NewDutchStemmerFilter()},
	"no": {no.NewNorwegianStemmerFilter()},
	"pt": {pt.NewPortugueseLightStemmerFilter()},
	"ru": {ru.NewRussianStemmerFilter()},
	"sv": {sv.NewSwedishStemmerFilter()},
	"tr": {tr.NewTurkishStemmerFilter()},
	// These languages have little or no suffix inflection.
	"id": {}, "ms": {}, "vi": {}, "th": {}, "ja": {}, "zh": {},
}

func getStopWords(code string) analysis.TokenMap {
	stopWords := analysis.NewTokenMap()
	for line := range strings.Lines(string(stopWordLists[code])) {
		stopWords.LoadLine(line)
	}
	return stopWords
}

func getStemFilters(code string) []analysis.TokenFilter {
	if filters, isFound := stemFilters[code]; isFound {
		return filters
	}
	return []analysis.TokenFilter{truncate.NewTruncateTokenFilter(truncatedStemLength)}
}

// normalizeWord returns the form under which word lists hold word.
func normalizeWord(word string) string {
	return strings.ReplaceAll(strings.ToLower(norm.NFKC.String(word)), "’", "'")
}

// stemWord returns the stem of a normalized word, without accents so that "cafe" matches "café".
func (lexicon *Lexicon) stemWord(word string) string {
	tokens := analysis.TokenStream{{Term: []byte(word)}}
	for _, filter := range lexicon.filters {
		tokens = filter.Filter(tokens)
	}
	return strings.Map(func(character rune) rune {
		if unicode.Is(combiningAccents, character) {
			return -1
		}
		return character
	}, norm.NFD.String(string(tokens[0].Term)))
}

// combiningAccents is the Combining Diacritical Marks block. It excludes the vowel signs of Indic scripts and Thai.
var combiningAccents = &unicode.RangeTable{R16: []unicode.Range16{{Lo: 0x0300, Hi: 0x036f, Stride: 1}}}
