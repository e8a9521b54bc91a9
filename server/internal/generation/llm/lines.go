package llm

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"dogear/server/internal/generation"
)

const (
	// maxLineTokens lets one line for each question of a quiz request fit in the smallest data budget.
	maxLineTokens = 250
	// maxMergedLineBytes bounds how far a citation can precede the cited words when speech has no punctuation.
	maxMergedLineBytes = 200
)

// line is citable text: transcript text or a note, with the index of the segment where it starts.
type line struct {
	Segment int    `json:"segment"`
	Text    string `json:"text"`
}

// buildLines returns the text of the segments in [startIndex, endIndex). Cues of one sentence share a line, which saves
// tokens and makes a citation point at the start of the sentence.
func buildLines(source generation.Source, startIndex, endIndex int) []line {
	var lines []line
	for index := startIndex; index < endIndex; index++ {
		for _, text := range splitText(source.Segments[index].Text, maxLineTokens) {
			if last := len(lines) - 1; last >= 0 && canMergeText(lines[last].Text, text) {
				lines[last].Text += " " + text
			} else {
				lines = append(lines, line{Segment: index, Text: text})
			}
		}
	}
	return lines
}

func canMergeText(previousText, text string) bool {
	lastCharacter, _ := utf8.DecodeLastRuneInString(previousText)
	return !unicode.Is(unicode.Sentence_Terminal, lastCharacter) &&
		len(previousText)+len(text) < maxMergedLineBytes &&
		countJSONTokens(previousText+text) < maxLineTokens
}

// splitText halves text, at a space where there is one near the middle, until each piece fits in maxTokens.
func splitText(text string, maxTokens int) []string {
	text = strings.TrimSpace(text)
	if text == "" {
		return nil
	}
	if countJSONTokens(text) <= maxTokens {
		return []string{text}
	}
	characters := []rune(text)
	middle := len(characters) / 2
	if offset := slices.IndexFunc(characters[middle:middle+middle/2], unicode.IsSpace); offset >= 0 {
		middle += offset
	}
	return append(splitText(string(characters[:middle]), maxTokens), splitText(string(characters[middle:]), maxTokens)...)
}

// truncateText returns a prefix of text that fits in maxTokens.
func truncateText(text string, maxTokens int) string {
	pieces := splitText(text, maxTokens)
	if len(pieces) == 0 {
		return ""
	}
	return pieces[0]
}

// splitEvenly divides lines into groupCount consecutive groups, or into single lines if there are fewer.
func splitEvenly(lines []line, groupCount int) [][]line {
	groupCount = min(groupCount, len(lines))
	groups := make([][]line, groupCount)
	for index := range groups {
		groups[index] = lines[index*len(lines)/groupCount : (index+1)*len(lines)/groupCount]
	}
	return groups
}

// listSegments returns the distinct segment indexes of lines in ascending order.
func listSegments(lines []line) []int {
	indexes := make([]int, len(lines))
	for index, current := range lines {
		indexes[index] = current.Segment
	}
	slices.Sort(indexes)
	return slices.Compact(indexes)
}

func listTexts(lines []line) []string {
	texts := make([]string, len(lines))
	for index, current := range lines {
		texts[index] = current.Text
	}
	return texts
}

func sortLines(lines []line) {
	slices.SortStableFunc(lines, func(first, second line) int { return first.Segment - second.Segment })
}
