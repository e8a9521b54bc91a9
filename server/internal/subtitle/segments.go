package subtitle

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"dogear/server/internal/transcript"
)

const (
	// maxRollingGapMs is the longest pause across which a cue can continue the previous one.
	maxRollingGapMs = 1000
	// maxOverlapLength bounds the comparison of two cues, in lines or words.
	maxOverlapLength = 100
	// minRollingWordCount is the size to which captions that roll word by word are regrouped.
	minRollingWordCount = 8
)

// removeRollingText drops the text that each cue of rolling captions repeats from the previous cue.
// Rolling is a property of the whole file, so a speaker's repetition in ordinary subtitles stays.
func removeRollingText(cues []cue) []cue {
	wordCues := make([]cue, len(cues))
	for index, original := range cues {
		words := strings.Fields(strings.Join(original.lines, " "))
		wordCues[index] = cue{startMs: original.startMs, endMs: original.endMs, lines: words}
	}
	withoutLines, lineOverlapCount := removeOverlaps(cues)
	withoutWords, wordOverlapCount := removeOverlaps(wordCues)
	switch pairCount := len(cues) - 1; {
	case 2*wordOverlapCount <= pairCount:
		return cues
	case 10*lineOverlapCount >= 9*wordOverlapCount:
		// Whole lines roll, so the few other overlaps are words that the speaker said twice.
		return withoutLines
	default:
		return groupWords(withoutWords)
	}
}

// removeOverlaps drops the leading lines of each cue that end the previous cue, and counts the cues that had any.
func removeOverlaps(cues []cue) (result []cue, overlapCount int) {
	for index, current := range cues {
		overlapLength := 0
		if index > 0 && current.startMs-cues[index-1].endMs <= maxRollingGapMs {
			overlapLength = getOverlapLength(cues[index-1].lines, current.lines)
		}
		if overlapLength > 0 {
			overlapCount++
		}
		current.lines = current.lines[overlapLength:]
		if len(current.lines) > 0 {
			result = append(result, current)
		} else {
			last := &result[len(result)-1]
			last.endMs = max(last.endMs, current.endMs)
		}
	}
	return result, overlapCount
}

// getOverlapLength returns the length of the longest suffix of previous that is a prefix of current.
func getOverlapLength(previous, current []string) int {
	for length := min(len(previous), len(current), maxOverlapLength); length > 0; length-- {
		if slices.Equal(previous[len(previous)-length:], current[:length]) {
			return length
		}
	}
	return 0
}

// groupWords joins consecutive cues, whose lines are single words, into cues of one readable line.
func groupWords(cues []cue) []cue {
	var groups []cue
	for _, current := range cues {
		if len(groups) > 0 {
			last := &groups[len(groups)-1]
			if len(last.lines) < minRollingWordCount && current.startMs-last.endMs <= maxRollingGapMs {
				last.lines, last.endMs = slices.Concat(last.lines, current.lines), max(last.endMs, current.endMs)
				continue
			}
		}
		groups = append(groups, current)
	}
	for index := range groups {
		groups[index].lines = []string{strings.Join(groups[index].lines, " ")}
	}
	return groups
}

// buildSegments drops duplicate cues, joins cues that start together and ends each cue where the next starts.
func buildSegments(cues []cue) []transcript.Segment {
	var merged []cue
	for _, current := range cues {
		if len(merged) == 0 {
			merged = append(merged, current)
			continue
		}
		switch last := &merged[len(merged)-1]; {
		case current.startMs < last.endMs && slices.Equal(current.lines, last.lines):
			last.endMs = max(last.endMs, current.endMs)
		case current.startMs == last.startMs:
			last.lines, last.endMs = append(last.lines, current.lines...), max(last.endMs, current.endMs)
		default:
			last.endMs = min(last.endMs, current.startMs)
			merged = append(merged, current)
		}
	}
	segments := make([]transcript.Segment, len(merged))
	for index, current := range merged {
		segments[index] = transcript.Segment{StartMs: current.startMs, EndMs: current.endMs, Text: joinLines(current.lines)}
	}
	return segments
}

// joinLines puts a space at each line break, except inside Chinese or Japanese text.
func joinLines(lines []string) string {
	var text strings.Builder
	for _, line := range lines {
		lastCharacter, _ := utf8.DecodeLastRuneInString(text.String())
		firstCharacter, _ := utf8.DecodeRuneInString(line)
		if text.Len() > 0 && (!isWrittenWithoutSpaces(lastCharacter) || !isWrittenWithoutSpaces(firstCharacter)) {
			text.WriteByte(' ')
		}
		text.WriteString(line)
	}
	return text.String()
}

func isWrittenWithoutSpaces(character rune) bool {
	return unicode.In(character, unicode.Han, unicode.Hiragana, unicode.Katakana) ||
		strings.ContainsRune("ー、。，！？", character)
}
