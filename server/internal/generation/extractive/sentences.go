package extractive

import (
	"regexp"
	"sort"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/clipperhouse/uax29/v2/sentences"

	"dogear/server/internal/generation/extractive/lexicon"
	"dogear/server/internal/transcript"
)

// sentence is a cleaned sentence, which can span several segments.
type sentence struct {
	tokens []lexicon.Token
	// termIDs holds the term of each token that has one.
	termIDs                        []int
	segmentIndex, lastSegmentIndex int
	wordCount                      float64
	// wordOffset is the number of words before the sentence.
	wordOffset float64
	// transitionScore is the evidence from pauses and cue words that the sentence starts a topic.
	transitionScore float64
	// disfluencyCount is the number of fillers and repetitions that were removed.
	disfluencyCount int
	// boundaryConfidence is 1 between sentence marks, and lower where the sentence was cut from run-on text.
	boundaryConfidence float64
	// clarity estimates, from 0 to 1, how well the sentence reads on its own.
	clarity float64
	phrases []phraseOccurrence
}

// annotationPattern matches caption text that is not speech: sound descriptions, speaker changes and speaker names.
var annotationPattern = regexp.MustCompile(`\[[^\]]*\]|^\([^)]*\)$|[♪♫]|>>+|^- |^(?:>> ?)?\p{Lu}[\p{Lu}\d .'-]{2,30}: `)

// timedText is the text of all segments, joined.
type timedText struct {
	text     string
	segments []transcript.Segment
	// offsets holds the byte offset in text at which each segment starts.
	offsets []int
}

// splitSentences rebuilds sentences across segments and drops those that hold only fillers.
func splitSentences(segments []transcript.Segment, words *lexicon.Lexicon) []sentence {
	joined := joinSegments(segments)
	tokens := words.Tokenize(joined.text)
	splitter := newRunOnSplitter(joined, tokens)
	var result []sentence
	// precedingScore is the transition evidence of the text since the last kept sentence began.
	precedingScore := 0.0
	for _, punctuated := range splitAtPunctuation(joined.text, tokens) {
		for _, next := range splitter.split(punctuated) {
			next.transitionScore = precedingScore + scoreTransition(next.tokens, joined.getPauseBefore(next.tokens[0]))
			closingScore := scoreClosing(next.tokens)
			next.removeDisfluencies()
			if next.wordCount = countWords(next.tokens); next.wordCount == 0 {
				precedingScore = min(next.transitionScore+closingScore, float64(6))
				continue
			}
			precedingScore = closingScore
			next.segmentIndex = joined.getSegmentIndex(next.tokens[0])
			next.lastSegmentIndex = joined.getSegmentIndex(next.tokens[len(next.tokens)-1])
			result = append(result, next)
		}
	}
	return result
}

func joinSegments(segments []transcript.Segment) timedText {
	var builder strings.Builder
	offsets := make([]int, len(segments))
	for index, segment := range segments {
		text := segment.Text
		if strings.ContainsAny(text, "[(♪♫>-:") {
			text = annotationPattern.ReplaceAllString(text, " ")
		}
		text = strings.Join(strings.Fields(text), " ")
		if text != "" && builder.Len() > 0 && isSpaceRequired(builder.String(), text) {
			builder.WriteByte(' ')
		}
		offsets[index] = builder.Len()
		builder.WriteString(text)
	}
	return timedText{text: builder.String(), segments: segments, offsets: offsets}
}

// isSpaceRequired is false between two pieces of Chinese or Japanese text.
func isSpaceRequired(left, right string) bool {
	lastCharacter, _ := utf8.DecodeLastRuneInString(left)
	firstCharacter, _ := utf8.DecodeRuneInString(right)
	isFullWidthPunctuation := strings.ContainsRune("。、，！？：；", lastCharacter)
	return !isFullWidthPunctuation && (!isChineseOrJapanese(lastCharacter) || !isChineseOrJapanese(firstCharacter))
}

func isChineseOrJapanese(character rune) bool {
	return character == 'ー' || unicode.In(character, unicode.Han, unicode.Hiragana, unicode.Katakana)
}

// splitAtPunctuation groups tokens by the sentence boundaries of Unicode Standard Annex 29, except after abbreviations.
func splitAtPunctuation(text string, tokens []lexicon.Token) [][]lexicon.Token {
	var groups [][]lexicon.Token
	start, end := 0, 0
	for boundaries := sentences.FromString(text); boundaries.Next(); {
		for end < len(tokens) && int(tokens[end].Offset) < boundaries.End() {
			end++
		}
		if end > start && (end == len(tokens) || !endsWithAbbreviation(tokens[start:end])) {
			groups = append(groups, tokens[start:end])
			start = end
		}
	}
	return groups
}

func endsWithAbbreviation(tokens []lexicon.Token) bool {
	count := len(tokens)
	return count >= 2 && tokens[count-1].Text == "." && tokens[count-2].Is(lexicon.Abbreviation)
}

func (joined timedText) getSegmentIndex(token lexicon.Token) int {
	return sort.SearchInts(joined.offsets, int(token.Offset)+1) - 1
}

func (joined timedText) isSegmentStart(token lexicon.Token) bool {
	return joined.offsets[joined.getSegmentIndex(token)] == int(token.Offset)
}

// getPauseBefore returns the milliseconds of silence before token, which are known only at the start of a segment.
func (joined timedText) getPauseBefore(token lexicon.Token) int {
	index := joined.getSegmentIndex(token)
	if index == 0 || !joined.isSegmentStart(token) {
		return 0
	}
	return max(0, joined.segments[index].StartMs-joined.segments[index-1].EndMs)
}

// countWords converts the characters of scripts without spaces to an equivalent number of words.
func countWords(tokens []lexicon.Token) float64 {
	const wordsPerUnspacedCharacter = 0.5
	wordCount := 0.0
	for _, token := range tokens {
		switch {
		case token.Is(lexicon.Unspaced):
			wordCount += wordsPerUnspacedCharacter
		case !token.Is(lexicon.Punctuation):
			wordCount++
		}
	}
	return wordCount
}
