package extractive

import (
	"slices"

	"dogear/server/internal/generation/extractive/lexicon"
)

const framingClasses = lexicon.Query | lexicon.Overview

// query is a parsed chat message or search phrase.
type query struct {
	tokens []lexicon.Token
	// classes is the union over tokens.
	classes lexicon.Class
	// terms holds each distinct term once, in the order of the message.
	terms []queryTerm
	// bigrams holds the pairs of adjacent terms that are also adjacent in the transcript.
	bigrams []queryTerm
	// missingBigramCount is the number of pairs of adjacent topical words that are not.
	missingBigramCount float64
}

type queryTerm struct {
	text string
	// sentenceIndexes has one entry for each occurrence in the transcript, in ascending order.
	sentenceIndexes []int
	// synonymIndexes holds the same for its synonyms.
	synonymIndexes []int
	// isPervasive is true for a term that occurs throughout the recording, and so does not locate an answer.
	isPervasive bool
	// isTopical is false for common and framing words.
	isTopical bool
	// isFraming is true for a word such as "explain" or "video", and for the name of a speaker.
	isFraming bool
	// isGeneral is true for an abstract word such as "strategy".
	isGeneral bool
	// isName is true for a word that is capitalized inside the message.
	isName   bool
	isBigram bool
}

func (document *document) parseQuery(message string) query {
	parsed := query{tokens: document.lexicon.Tokenize(message)}
	document.correctSpelling(parsed.tokens)
	markSpeakerName(parsed.tokens)
	seenTerms := map[string]bool{"": true}
	for index, token := range parsed.tokens {
		parsed.classes |= token.Class
		if seenTerms[token.Term] {
			continue
		}
		seenTerms[token.Term] = true
		term := document.newQueryTerm(token, index)
		parsed.terms = append(parsed.terms, term)
		next := getToken(parsed.tokens, index+1)
		if term.isFraming || next.Is(framingClasses) {
			continue
		}
		if indexes := document.findBigram(token.Term, next.Term); len(indexes) > 0 {
			bigram := queryTerm{sentenceIndexes: indexes, isTopical: term.isTopical || next.IsTopical(), isBigram: true}
			bigram.isPervasive = term.isPervasive && document.isPervasiveTerm(document.findTerm(next.Term))
			parsed.bigrams = append(parsed.bigrams, bigram)
		} else if term.isTopical && !term.isGeneral && next.IsTopical() && !next.Is(lexicon.Unspaced|lexicon.General) {
			parsed.missingBigramCount++
		}
	}
	return parsed
}

func (document *document) newQueryTerm(token lexicon.Token, tokenIndex int) queryTerm {
	term := document.findTerm(token.Term)
	isFraming := token.Is(framingClasses)
	isIsolatedCharacter := token.Is(lexicon.Unspaced) && token.Is(lexicon.NonNoun)
	return queryTerm{
		text:            token.Term,
		sentenceIndexes: term.sentenceIndexes,
		synonymIndexes:  document.findSynonymOccurrences(token.Term),
		isPervasive:     document.isPervasiveTerm(term),
		isTopical:       (token.IsTopical() || term.isInTitle || token.Is(lexicon.Number)) && !isFraming,
		isFraming:       isFraming,
		isGeneral:       token.Is(lexicon.General) || isIsolatedCharacter,
		isName:          tokenIndex > 0 && token.Is(lexicon.Capitalized) && !document.lexicon.CapitalizesNouns,
	}
}

// markSpeakerName adds the Query class to the name in "What did <name> say about <topic>?". A transcript has no
// speaker labels, so only the topic can be searched for.
func markSpeakerName(tokens []lexicon.Token) {
	verbIndex := slices.IndexFunc(tokens, func(token lexicon.Token) bool { return token.Is(lexicon.Query) })
	if verbIndex < 0 || !slices.ContainsFunc(tokens[verbIndex+1:], lexicon.Token.IsTopical) {
		return
	}
	for index := verbIndex - 1; index > 0 && tokens[index].Is(lexicon.Capitalized); index-- {
		tokens[index].Class |= lexicon.Query
	}
}

// findBigram returns the sentences in which secondTerm is the next term after firstTerm.
func (document *document) findBigram(firstTerm, secondTerm string) []int {
	firstID, isFirstFound := document.termIDs[firstTerm]
	secondID, isSecondFound := document.termIDs[secondTerm]
	if !isFirstFound || !isSecondFound {
		return nil
	}
	candidates := slices.Compact(slices.Clone(document.terms[firstID].sentenceIndexes))
	return slices.DeleteFunc(candidates, func(sentenceIndex int) bool {
		termIDs := document.sentences[sentenceIndex].termIDs
		for index := 1; index < len(termIDs); index++ {
			if termIDs[index-1] == firstID && termIDs[index] == secondID {
				return false
			}
		}
		return true
	})
}

func (query query) hasClass(class lexicon.Class) bool {
	return query.classes&class != 0
}

func (query query) hasTopicalTerm() bool {
	return slices.ContainsFunc(query.terms, func(term queryTerm) bool { return term.isTopical })
}

// listSubjectTerms returns the terms that do not only frame the question.
func (query query) listSubjectTerms() []queryTerm {
	return slices.DeleteFunc(slices.Clone(query.terms), func(term queryTerm) bool { return term.isFraming })
}

// isAbout reports whether the query's terms are those of phrase or its head, as in "What is <phrase>?".
func (query query) isAbout(phrase *phrase) bool {
	isOutsidePhrase := func(term queryTerm) bool { return !term.isFraming && !containsTerm(phrase.tokens, term.text) }
	head := phrase.tokens[len(phrase.tokens)-1]
	return !slices.ContainsFunc(query.terms, isOutsidePhrase) && (head.Term == "" || containsTerm(query.tokens, head.Term))
}

// isOpenEnded reports whether the query refers to the recording and to nothing in it, as in "What do they discuss?".
func (query query) isOpenEnded() bool {
	return query.hasClass(lexicon.Query) && len(query.listSubjectTerms()) == 0
}

// isFactual reports whether the query asks for one statement, as "When did it erupt?" does, and not for a topic, as
// "eruptions" and "What do they say about eruptions?" do.
func (query query) isFactual() bool {
	isQuestion := query.hasClass(lexicon.Interrogative) || slices.ContainsFunc(query.tokens, isQuestionMark)
	return query.hasClass(lexicon.Reason|lexicon.Quantity) || (isQuestion && !query.hasClass(framingClasses))
}
