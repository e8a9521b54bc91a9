package extractive

import (
	"cmp"
	"math"
	"slices"

	"dogear/server/internal/generation/extractive/lexicon"
)

const (
	// maximumTitleWordCount bounds a title that quotes the speaker.
	maximumTitleWordCount = 9
	// openingSentenceCount is the number of sentences in which a speaker usually names a chapter's topic.
	openingSentenceCount = 2
	// secondPhraseScoreRatio is the share of the best phrase's score from which a second phrase joins the title.
	secondPhraseScoreRatio = 0.4
)

// rankedPhrase is a phrase and its score in some range of sentences.
type rankedPhrase struct {
	*phrase
	score float64
}

// assignChapterTitles quotes the speaker's announcement of each chapter, or else names its most distinctive phrases.
func (document *document) assignChapterTitles() {
	totalCounts := map[string]float64{}
	for _, phrase := range document.phrases {
		totalCounts[phrase.key] += float64(len(phrase.sentenceIndexes))
	}
	usedKeys := map[string]bool{}
	for index := range document.chapters {
		chapter := &document.chapters[index]
		sentences := document.sentences[chapter.startIndex:chapter.endIndex]
		ranked := slices.DeleteFunc(rankPhrases(sentences, totalCounts), func(ranked rankedPhrase) bool { return usedKeys[ranked.key] })
		title := findAnnouncedTitle(sentences)
		if title == "" {
			selected := selectDistinctPhrases(ranked, 2)
			if len(selected) == 2 && selected[1].score < secondPhraseScoreRatio*selected[0].score {
				selected = selected[:1]
			}
			for _, phrase := range selected {
				usedKeys[phrase.key] = true
			}
			title = document.formatTitle(selected, sentences[0])
		}
		chapter.title = document.capitalize(title)
	}
}

// findAnnouncedTitle returns a short opening question, the words after "let's talk about", or "".
func findAnnouncedTitle(sentences []sentence) string {
	for _, sentence := range sentences[:min(openingSentenceCount, len(sentences))] {
		tokens := cutAnnouncedTopic(sentence)
		if isReadableTitle(tokens) && (isTopicRepeated(tokens, sentences) || (sentence.hasClass(lexicon.Announcement) && countWords(tokens) <= 4 && len(tokens) > 2)) {
			return joinTokens(tokens)
		}
	}
	return ""
}

func cutAnnouncedTopic(sentence sentence) []lexicon.Token {
	tokens := sentence.tokens
	for index, token := range slices.Backward(tokens) {
		if token.Text == ":" && sentence.isQuestion() {
			return tokens[index+1:]
		}
		if token.Is(lexicon.Announcement) {
			return slices.DeleteFunc(slices.Clone(tokens[index+1:]), isTerminal)
		}
	}
	if sentence.isQuestion() && tokens[0].Is(lexicon.Interrogative) {
		return tokens
	}
	return nil
}

// isTopicRepeated reports whether a topical term of tokens occurs in at least three of sentences.
func isTopicRepeated(tokens []lexicon.Token, sentences []sentence) bool {
	const minimumSentenceCount = 3
	topicalTokens := slices.DeleteFunc(slices.Clone(tokens), func(token lexicon.Token) bool { return !token.IsTopical() })
	count := 0
	for _, sentence := range sentences {
		if sharesTerm(topicalTokens, sentence.tokens) {
			count++
		}
	}
	return count >= minimumSentenceCount
}

func isReadableTitle(tokens []lexicon.Token) bool {
	if len(tokens) == 0 || countWords(tokens) > maximumTitleWordCount || isIncomplete(tokens) {
		return false
	}
	for index, token := range tokens {
		isUnresolved := token.Is(lexicon.Anaphor|lexicon.Deictic) && (index == 0 || !getToken(tokens, index+1).IsTopical())
		if isUnresolved || isComma(token) || token.Is(lexicon.Personal|lexicon.Participant|lexicon.Additive) {
			return false
		}
	}
	return tokens[0].Is(lexicon.Interrogative|lexicon.Determiner|lexicon.Punctuation) || tokens[0].IsTopical()
}

// rankPhrases sorts the noun phrases of sentences by frequency, length, and the share of totalCounts that falls there.
func rankPhrases(sentences []sentence, totalCounts map[string]float64) []rankedPhrase {
	var ranked []rankedPhrase
	indexesByKey := map[string]int{}
	counts := map[string]float64{}
	for sentenceIndex, sentence := range sentences {
		for _, occurrence := range sentence.phrases {
			index, isFound := indexesByKey[occurrence.key]
			if !isFound {
				index, indexesByKey[occurrence.key] = len(ranked), len(ranked)
				ranked = append(ranked, rankedPhrase{phrase: occurrence.phrase})
			}
			if occurrence.isNounPhrase() && (!ranked[index].isNounPhrase() || occurrence.baseFormCount > ranked[index].baseFormCount) {
				ranked[index].phrase = occurrence.phrase
			}
			counts[occurrence.key]++
			weight := 0.35
			if occurrence.isDefinition {
				weight = 2.5
			} else if occurrence.isDelimited {
				weight = 1
			}
			if sentenceIndex < openingSentenceCount {
				weight *= 1.5
			}
			ranked[index].score += weight
		}
	}
	ranked = slices.DeleteFunc(ranked, func(ranked rankedPhrase) bool { return !ranked.isNounPhrase() })
	for index := range ranked {
		phrase := &ranked[index]
		share := counts[phrase.key] / max(counts[phrase.key], totalCounts[phrase.key])
		phrase.score = math.Pow(phrase.score, 0.7) * math.Sqrt(share) * phrase.getSpecificity()
		if counts[phrase.key] == 1 {
			phrase.score *= 0.45
		}
	}
	slices.SortStableFunc(ranked, func(left, right rankedPhrase) int { return cmp.Compare(right.score, left.score) })
	return ranked
}

// getSpecificity favours phrases of several words, and long words, which tend to be rare in general use (Zipf, 1935).
func (phrase *phrase) getSpecificity() float64 {
	if wordCount := countWords(phrase.tokens); wordCount > 1 {
		return min(1.7, 1+0.7*(wordCount-1))
	}
	return min(1.4, 0.4+0.08*float64(len(phrase.getText())))
}

// selectDistinctPhrases returns the first limit phrases of ranked that share no term with an earlier selection.
func selectDistinctPhrases(ranked []rankedPhrase, limit int) []rankedPhrase {
	var selected []rankedPhrase
	for _, candidate := range ranked {
		if len(selected) == limit {
			break
		}
		if !slices.ContainsFunc(selected, func(other rankedPhrase) bool { return candidate.overlaps(other.phrase) }) {
			selected = append(selected, candidate)
		}
	}
	return selected
}

// formatTitle joins one or two phrases. Without any, it returns the first words of firstSentence.
func (document *document) formatTitle(phrases []rankedPhrase, firstSentence sentence) string {
	switch {
	case len(phrases) == 0 && len(firstSentence.tokens) > maximumTitleWordCount:
		return joinTokens(firstSentence.tokens[:maximumTitleWordCount]) + "…"
	case len(phrases) == 0:
		return joinTokens(firstSentence.tokens)
	case len(phrases) == 1:
		return phrases[0].getText()
	case document.lexicon.Conjunction == "":
		return document.formatList([]string{phrases[0].getText(), phrases[1].getText()})
	default:
		return joinTexts(phrases[0].getText(), document.lexicon.Conjunction, phrases[1].getText())
	}
}
