package subtitle

import (
	"cmp"
	"slices"
	"strings"

	textlanguage "golang.org/x/text/language"

	"dogear/server/internal/language"
)

// Track is a subtitle file that a site offers: the publisher's own, or recognized from the speech.
type Track struct {
	// Language is an ISO 639 code, or empty when the site's label names no language.
	Language    string `json:"language"`
	IsAutomatic bool   `json:"isAutomatic"`
	URL         string `json:"url"`
	// Content is set instead of URL when the site embeds the file.
	Content string `json:"content,omitempty"`
}

// ParseLanguage returns the ISO 639 code of a label such as "pt-BR", "en_US", "ger" or "iw". It is empty for any other label.
func ParseLanguage(label string) string {
	primarySubtag, _, _ := strings.Cut(strings.ReplaceAll(strings.TrimSpace(label), "_", "-"), "-")
	tag, err := textlanguage.All.Parse(primarySubtag)
	base, confidence := tag.Base()
	if err != nil || confidence != textlanguage.Exact {
		return ""
	}
	switch code := base.String(); code {
	case "mul", "mis", "zxx":
		return ""
	case "fil":
		return "tl"
	case "nb", "nn":
		return "no"
	default:
		return code
	}
}

// SelectTracks returns the tracks that can be in the spoken language, the publisher's first, and that language.
// spokenLanguage is empty when neither the user nor the site states it, and the result can be empty too.
// pageText is the title and description.
func SelectTracks(tracks []Track, spokenLanguage, pageText string) ([]Track, string) {
	if spokenLanguage == "" {
		var isAmbiguous bool
		if spokenLanguage, isAmbiguous = inferSpokenLanguage(tracks, pageText); isAmbiguous {
			return nil, ""
		}
	}
	selected := slices.DeleteFunc(slices.Clone(tracks), func(track Track) bool {
		return track.Language != "" && track.Language != spokenLanguage
	})
	slices.SortStableFunc(selected, func(first, second Track) int { return cmp.Compare(getRank(first), getRank(second)) })
	return selected, spokenLanguage
}

// inferSpokenLanguage prefers the language that the site recognized, then the publisher's only language.
// Of several languages, all but one are translations, and only the page's own language tells which.
func inferSpokenLanguage(tracks []Track, pageText string) (code string, isAmbiguous bool) {
	var automaticCodes, publisherCodes []string
	for _, track := range tracks {
		if track.IsAutomatic {
			automaticCodes = append(automaticCodes, track.Language)
		} else {
			publisherCodes = append(publisherCodes, track.Language)
		}
	}
	if codes := slices.Compact(automaticCodes); len(codes) == 1 {
		return codes[0], false
	}
	if codes := slices.Compact(publisherCodes); len(codes) == 1 && (codes[0] != "" || len(tracks) == 1) {
		return codes[0], false
	}
	code, isReliable := language.Detect(pageText)
	return code, !isReliable
}

func getRank(track Track) int {
	switch {
	case track.IsAutomatic:
		return 2
	case track.Language == "":
		return 1
	default:
		return 0
	}
}
