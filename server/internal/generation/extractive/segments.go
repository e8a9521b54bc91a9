package extractive

import (
	"regexp"
	"slices"
	"sort"
	"strings"

	"dogear/server/internal/generation/extractive/lexicon"
	"dogear/server/internal/transcript"
)

// annotationPattern matches caption text that is not speech: sound descriptions, speaker changes and speaker names.
var annotationPattern = regexp.MustCompile(`(^|\s)\[[^\]\d]+\]|^\([^)]*\)$|[♪♫]|^(>> ?)?\p{Lu}[\p{Lu}\d .'-]{2,30}: |>>+|^- `)

// timedText is the speech of all segments as one string.
type timedText struct {
	text     string
	segments []transcript.Segment
	// offsets holds the byte offset in text at which each segment starts.
	offsets []int
	// wordCounts holds the number of space-separated words in each segment.
	wordCounts []int
}

func joinSegments(segments []transcript.Segment) timedText {
	var builder strings.Builder
	offsets, wordCounts := make([]int, len(segments)), make([]int, len(segments))
	for index, segment := range segments {
		text := segment.Text
		// The pattern is slow, and most segments have none of its characters.
		if strings.ContainsAny(text, "[(♪♫>:") || strings.HasPrefix(text, "-") {
			text = annotationPattern.ReplaceAllString(text, " ")
		}
		words := strings.Fields(text)
		text, wordCounts[index] = strings.Join(words, " "), len(words)
		if isSpaceRequired(builder.String(), text) {
			builder.WriteByte(' ')
		}
		offsets[index] = builder.Len()
		builder.WriteString(text)
	}
	return timedText{text: builder.String(), segments: segments, offsets: offsets, wordCounts: wordCounts}
}

func (joined timedText) getSegmentIndex(token lexicon.Token) int {
	return sort.SearchInts(joined.offsets, token.Offset+1) - 1
}

func (joined timedText) isSegmentStart(token lexicon.Token) bool {
	return joined.offsets[joined.getSegmentIndex(token)] == token.Offset
}

// getPauseBefore returns the milliseconds of silence before token, which are known only at the start of a segment.
func (joined timedText) getPauseBefore(token lexicon.Token) int {
	if !joined.isSegmentStart(token) {
		return 0
	}
	return joined.getSegmentPause(joined.getSegmentIndex(token))
}

func (joined timedText) getSegmentPause(index int) int {
	if index == 0 {
		return 0
	}
	return max(0, joined.segments[index].StartMs-joined.segments[index-1].EndMs)
}

// getMedianPause returns the usual milliseconds between two segments.
func (joined timedText) getMedianPause() int {
	pausesMs := []int{0}
	for index := 1; index < len(joined.segments); index++ {
		pausesMs = append(pausesMs, joined.getSegmentPause(index))
	}
	slices.Sort(pausesMs)
	return pausesMs[len(pausesMs)/2]
}
