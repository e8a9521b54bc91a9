package transcript

import "unicode/utf8"

// These bound the memory and time that generation spends on each charged minute. Fast speech has about 25 characters
// a second, and baseCharacterLimit leaves room for edits to a short recording.
const (
	maxCharactersPerSec = 50
	baseCharacterLimit  = 20_000
)

// GetCharacterLimit returns the most text that a transcript of durationSec can have.
func GetCharacterLimit(durationSec int) int {
	return baseCharacterLimit + maxCharactersPerSec*durationSec
}

// CountCharacters returns the total length of the segments' text.
func CountCharacters(segments []Segment) int {
	characterCount := 0
	for _, segment := range segments {
		characterCount += utf8.RuneCountInString(segment.Text)
	}
	return characterCount
}
