// Package language lists the languages that Dogear writes in and detects the language of a text.
package language

import (
	"strings"
	"unicode"

	"github.com/abadojack/whatlanggo"
	textlanguage "golang.org/x/text/language"
	"golang.org/x/text/language/display"
)

// Codes holds the ISO 639-1 codes of the 26 summary languages.
var Codes = []string{
	"en", "es", "de", "fr", "it", "pt", "nl", "pl", "tr", "ru", "uk", "ar", "hi",
	"bn", "id", "ms", "vi", "th", "ja", "ko", "zh", "sv", "da", "no", "fi", "el",
}

// detectionOptions limits detection to Codes. whatlanggo has no profile for Malay.
var detectionOptions = whatlanggo.Options{Whitelist: map[whatlanggo.Lang]bool{
	whatlanggo.Eng: true, whatlanggo.Spa: true, whatlanggo.Deu: true, whatlanggo.Fra: true, whatlanggo.Ita: true,
	whatlanggo.Por: true, whatlanggo.Nld: true, whatlanggo.Pol: true, whatlanggo.Tur: true, whatlanggo.Rus: true,
	whatlanggo.Ukr: true, whatlanggo.Arb: true, whatlanggo.Hin: true, whatlanggo.Ben: true, whatlanggo.Ind: true,
	whatlanggo.Vie: true, whatlanggo.Tha: true, whatlanggo.Jpn: true, whatlanggo.Kor: true, whatlanggo.Cmn: true,
	whatlanggo.Swe: true, whatlanggo.Dan: true, whatlanggo.Nob: true, whatlanggo.Fin: true, whatlanggo.Ell: true,
}}

// GetEnglishName returns the English name of code, such as "German" for "de". It returns code itself if it is unknown.
func GetEnglishName(code string) string {
	// The display package names "no" after its main written standard, Bokmål.
	if code == "no" {
		return "Norwegian"
	}
	base, err := textlanguage.ParseBase(code)
	if err != nil {
		return code
	}
	if name := display.English.Languages().Name(base); name != "" {
		return name
	}
	return code
}

// Detect returns the most probable language of text. isReliable is false when text is too short or ambiguous.
// Malay is reported as Indonesian, so compare the result with IsSameGroup.
func Detect(text string) (code string, isReliable bool) {
	info := whatlanggo.DetectWithOptions(text, detectionOptions)
	code = info.Lang.Iso6391()
	switch {
	case info.Lang == whatlanggo.Nob:
		code = "no"
	case info.Lang == whatlanggo.Cmn && containsKana(text):
		// whatlanggo selects the most frequent script, which is Han in much Japanese text.
		code = "ja"
	}
	return code, code != "" && info.IsReliable()
}

// IsSameGroup reports whether two codes are equal, or name languages too similar for Detect to separate.
func IsSameGroup(firstCode, secondCode string) bool {
	return getGroupCode(firstCode) == getGroupCode(secondCode)
}

func getGroupCode(code string) string {
	switch code {
	case "ms":
		return "id"
	case "da", "nb", "nn":
		return "no"
	default:
		return code
	}
}

func containsKana(text string) bool {
	return strings.ContainsFunc(text, func(character rune) bool {
		return unicode.In(character, unicode.Hiragana, unicode.Katakana)
	})
}
