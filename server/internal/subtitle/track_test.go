package subtitle

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dogear/server/internal/link/linktest"
)

func TestParseLanguage(t *testing.T) {
	for label, expected := range map[string]string{
		"en": "en", "pt-BR": "pt", "pt-orig": "pt", "en_US": "en", "EN": "en", "zh-Hans": "zh", "swe": "sv", "ger": "de",
		"iw": "he", "nb": "no", "no": "no", "tl": "tl", "": "", "und": "", "null": "", "English": "", "live_chat": "",
	} {
		assert.Equal(t, expected, ParseLanguage(label), label)
	}
}

func TestSelectTracks(t *testing.T) {
	english, german, unlabeled := Track{Language: "en"}, Track{Language: "de"}, Track{}
	automaticGerman := Track{Language: "de", IsAutomatic: true}
	for name, testCase := range map[string]struct {
		tracks                   []Track
		spokenLanguage, pageText string
		expected                 []Track
	}{
		"publisher before automatic":       {tracks: []Track{automaticGerman, english, german}, expected: []Track{german, automaticGerman}},
		"automatic before a translation":   {tracks: []Track{english, automaticGerman}, expected: []Track{automaticGerman}},
		"the only language":                {tracks: []Track{english}, expected: []Track{english}},
		"the only track, without a label":  {tracks: []Track{unlabeled}, expected: []Track{unlabeled}},
		"the stated language":              {tracks: []Track{english, german}, spokenLanguage: "de", expected: []Track{german}},
		"none in the stated language":      {tracks: []Track{english}, spokenLanguage: "sv"},
		"the page's language of several":   {tracks: []Track{english, german}, pageText: linktest.GermanText, expected: []Track{german}},
		"none of several without evidence": {tracks: []Track{english, german}, pageText: "2027"},
	} {
		t.Run(name, func(t *testing.T) {
			selected, _ := SelectTracks(testCase.tracks, testCase.spokenLanguage, testCase.pageText)

			assert.Equal(t, testCase.expected, append([]Track(nil), selected...))
		})
	}
}
