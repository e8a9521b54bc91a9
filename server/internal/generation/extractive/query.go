package extractive

import (
	"slices"

	"dogear/server/internal/generation/extractive/lexicon"
)

// query is a parsed chat message or search phrase.
type query struct {
	tokens []lexicon.Token
	// terms holds each distinct term once, in the order of the message.
	terms []queryTerm
	// bigrams holds the pairs of adjacent terms that are also adjacent in the transcript (Metzler and Croft, 2005).
	bigrams []queryTerm
	// missingBigramCount is the number of pairs of adjacent topical words that are not adjacent in the transcript.
	missingBigramCount float64
}

type queryTerm struct {
	text string
	// sentenceIndexes has one entry for each occurrence in the transcript, in ascending order.
	sentenceIndexes []int
	// isTopical is false for common words and for words that frame the question, such as "explain".
	isTopical bool
	// isName is true for a word that is capitalized inside the message.
	isName bool
	// isFraming is true for a word that frames the question or names a speaker.
	isFraming bool
	isBigram  bool
}

func (document *document) parseQuery(message string) query {
	parsed := query{tokens: document.lexicon.Tokenize(message)}
	markSpeakerNames(parsed.tokens)
	seenTerms := map[string]bool{"": true}
	for index, token := range parsed.tokens {
		if seenTerms[token.Term] {
			continue
		}
		seenTerms[token.Term] = true
		term := document.findTerm(token.Term)
		isFraming := token.Is(lexicon.Query | lexicon.Overview)
		isFragment := token.Is(lexicon.Unspaced) && token.Is(lexicon.NonNoun)
		isTopical := (token.IsTopical() || term.isInTitle || token.Is(lexicon.Number)) && !isFraming && !isFragment
		parsed.terms = append(parsed.terms, queryTerm{
			text:            token.Term,
			sentenceIndexes: term.sentenceIndexes,
			isTopical:       isTopical,
			isName:          index > 0 && token.Is(lexicon.Capitalized) && !document.lexicon.CapitalizesNouns,
			isFraming:       isFraming,
		})
		next := getToken(parsed.tokens, index+1)
		if isFraming || next.Is(lexicon.Query|lexicon.Overview) {
			continue
		}
		if sentenceIndexes := document.findBigram(token.Term, next.Term); len(sentenceIndexes) > 0 {
			parsed.bigrams = append(parsed.bigrams, queryTerm{sentenceIndexes: sentenceIndexes, isTopical: isTopical || next.IsTopical(), isBigram: true})
		} else if isTopical && next.IsTopical() && !next.Is(lexicon.Unspaced) && (len(term.sentenceIndexes) == 0 || len(document.findTerm(next.Term).sentenceIndexes) == 0 || float64(0) > 0) {
			parsed.missingBigramCount++
		}
	}
	return parsed
}

// markSpeakerNames adds the Query class to the name in "What did <name> say about <topic>?". A transcript has no
// speaker labels, so only the topic can be searched for.
func markSpeakerNames(tokens []lexicon.Token) {
	verbIndex := slices.IndexFunc(tokens, func(token lexicon.Token) bool { return token.Is(lexicon.Query) })
	if verbIndex < 0 || !slices.ContainsFunc(tokens[verbIndex+1:], lexicon.Token.IsTopical) {
		return
	}
	for index := verbIndex - 1; index > 0 && tokens[index].Is(lexicon.Capitalized); index-- {
		tokens[index].Class |= lexicon.Query
	}
}

// findTerm returns the zero term when the transcript does not contain text.
func (document *document) findTerm(text string) term {
	if termID, isFound := document.termIDs[text]; isFound {
		return document.terms[termID]
	}
	return term{}
}

// findBigram returns the sentences in which secondTerm is the next term after firstTerm.
func (document *document) findBigram(firstTerm, secondTerm string) []int {
	firstID, isFirstFound := document.termIDs[firstTerm]
	secondID, isSecondFound := document.termIDs[secondTerm]
	if !isFirstFound || !isSecondFound {
		return nil
	}
	return slices.DeleteFunc(slices.Compact(slices.Clone(document.terms[firstID].sentenceIndexes)), func(sentenceIndex int) bool {
		termIDs := document.sentences[sentenceIndex].termIDs
		for index := 1; index < len(termIDs); index++ {
			if termIDs[index-1] == firstID && termIDs[index] == secondID {
				return false
			}
		}
		return true
	})
}

func (query query) hasTopicalTerm() bool {
	return slices.ContainsFunc(query.terms, func(term queryTerm) bool { return term.isTopical })
}

func (query query) hasClass(class lexicon.Class) bool {
	return countExpressions(query.tokens, class) > 0
}

// isAbout reports whether the query's terms are exactly those of phrase, as in "What is <phrase>?".
func (query query) isAbout(phrase *phrase) bool {
	for _, term := range query.terms {
		if !term.isFraming && !slices.ContainsFunc(phrase.tokens, func(token lexicon.Token) bool { return token.Term == term.text }) {
			return false
		}
	}
	for _, token := range phrase.tokens {
		if token.Term != "" && !slices.ContainsFunc(query.terms, func(term queryTerm) bool { return token.Term == term.text }) {
			return false
		}
	}
	return true
}
