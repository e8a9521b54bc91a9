package extractive

import (
	"github.com/clipperhouse/uax29/v2/sentences"

	"dogear/server/internal/generation/extractive/lexicon"
	"dogear/server/internal/transcript"
)

// splitSentences rebuilds sentences across segments and cleans them. It drops those that hold only fillers, unless
// the transcript has no other.
func splitSentences(segments []transcript.Segment, words *lexicon.Lexicon) []sentence {
	joined := joinSegments(segments)
	if cleaned := joined.listSentences(words, (*sentence).removeDisfluencies); len(cleaned) > 0 {
		return cleaned
	}
	return joined.listSentences(words, func(*sentence) {})
}

func (joined timedText) listSentences(words *lexicon.Lexicon, cleanSentence func(*sentence)) []sentence {
	tokens := words.Tokenize(joined.text)
	splitter := newRunOnSplitter(joined, tokens)
	medianPauseMs := joined.getMedianPause()
	var result []sentence
	// carriedScore is the transition evidence from the previous sentence and from dropped ones.
	carriedScore := 0.0
	for _, punctuated := range splitAtPunctuation(joined.text, tokens) {
		for _, next := range splitter.split(punctuated) {
			extraPauseMs := max(0, joined.getPauseBefore(next.tokens[0])-medianPauseMs)
			next.transitionScore = carriedScore + scoreTransition(next.tokens, extraPauseMs)
			carriedScore = scoreClosing(next.tokens)
			cleanSentence(&next)
			if next.wordCount = countWords(next.tokens); next.wordCount == 0 {
				carriedScore = min(carriedScore+next.transitionScore, maximumCarriedScore)
				continue
			}
			next.segmentIndex = joined.getSegmentIndex(next.tokens[0])
			next.lastSegmentIndex = joined.getSegmentIndex(next.tokens[len(next.tokens)-1])
			next.segmentWordCount = float64(joined.wordCounts[next.segmentIndex])
			result = append(result, next)
		}
	}
	return result
}

// splitAtPunctuation groups tokens by the sentence boundaries of Unicode Standard Annex 29, except after abbreviations.
func splitAtPunctuation(text string, tokens []lexicon.Token) [][]lexicon.Token {
	var groups [][]lexicon.Token
	start, end := 0, 0
	for boundaries := sentences.FromString(text); boundaries.Next(); {
		for end < len(tokens) && tokens[end].Offset < boundaries.End() {
			end++
		}
		endsWithAbbreviation := getToken(tokens, end-1).Text == "." && getToken(tokens, end-2).Is(lexicon.Abbreviation)
		if end > start && (end == len(tokens) || !endsWithAbbreviation) {
			groups = append(groups, tokens[start:end])
			start = end
		}
	}
	return groups
}
