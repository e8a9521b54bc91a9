package extractive

import (
	"slices"

	"dogear/server/internal/generation/extractive/lexicon"
)

const (
	// maximumTitleWordCount bounds a title that quotes the speaker.
	maximumTitleWordCount = 9
	// A quoted title names a term from minimumTopicSentenceCount sentences of its chapter, unless it is a short
	// announcement such as "the historical record".
	minimumTopicSentenceCount     = 3
	minimumAnnouncementTokenCount = 3
	maximumAnnouncementTokenCount = 4
	keyPhraseCount                = 2
	// secondPhraseScoreRatio is the share of the best phrase's score from which a second phrase joins the title.
	secondPhraseScoreRatio = 0.4
)

// assignChapterTitles quotes the speaker's announcement of each chapter, or else names its most distinctive phrases.
func (document *document) assignChapterTitles() {
	totalCounts := map[string]float64{}
	for _, phrase := range document.phrases {
		totalCounts[phrase.key] += float64(len(phrase.sentenceIndexes))
	}
	usedKeys, usedTitles := map[string]bool{}, map[string]bool{"": true}
	isUnused := func(phrase *phrase) bool { return !usedKeys[phrase.key] }
	for index := range document.chapters {
		chapter := &document.chapters[index]
		sentences := document.sentences[chapter.startIndex:chapter.endIndex]
		chapter.keyPhrases = selectDistinctPhrases(rankPhrases(sentences, totalCounts), keyPhraseCount, isUnused)
		title := findAnnouncedTitle(sentences)
		if usedTitles[title] {
			titlePhrases := slices.DeleteFunc(slices.Clone(chapter.keyPhrases), func(ranked rankedPhrase) bool {
				return ranked.score < secondPhraseScoreRatio*chapter.keyPhrases[0].score
			})
			for _, phrase := range titlePhrases {
				usedKeys[phrase.key] = true
			}
			title = document.formatTitle(listPhraseTexts(titlePhrases), sentences[0].tokens)
		}
		usedTitles[title] = true
		chapter.title = document.capitalize(title)
	}
}

// findAnnouncedTitle returns a short opening question, the words after "let's talk about", or "".
func findAnnouncedTitle(sentences []sentence) string {
	for _, sentence := range sentences[:min(openingSentenceCount, len(sentences))] {
		tokens := sentence.cutAnnouncedTopic()
		isShortAnnouncement := sentence.hasClass(lexicon.Announcement) &&
			len(tokens) >= minimumAnnouncementTokenCount && len(tokens) <= maximumAnnouncementTokenCount
		if isReadableTitle(tokens) && (isShortAnnouncement || isTopicRepeated(tokens, sentences)) {
			return joinTokens(tokens)
		}
	}
	return ""
}

func (sentence *sentence) cutAnnouncedTopic() []lexicon.Token {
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
	return tokens[0].Is(lexicon.Interrogative|lexicon.Determiner) || tokens[0].IsTopical()
}

func isTopicRepeated(tokens []lexicon.Token, sentences []sentence) bool {
	topicalTokens := slices.DeleteFunc(slices.Clone(tokens), func(token lexicon.Token) bool { return !token.IsTopical() })
	sentenceCount := 0
	for index := range sentences {
		if sharesTerm(topicalTokens, sentences[index].tokens) {
			sentenceCount++
		}
	}
	return sentenceCount >= minimumTopicSentenceCount
}

// formatTitle joins one or two phrases. Without any, it returns the first words of firstSentence.
func (document *document) formatTitle(phrases []string, firstSentence []lexicon.Token) string {
	switch {
	case len(phrases) == 0 && len(firstSentence) > maximumTitleWordCount:
		return joinTokens(firstSentence[:maximumTitleWordCount]) + "…"
	case len(phrases) == 0:
		return joinTokens(firstSentence)
	case len(phrases) == 1 || document.lexicon.Conjunction == "":
		return document.formatList(phrases)
	default:
		return joinTexts(phrases[0], document.lexicon.Conjunction, phrases[1])
	}
}
