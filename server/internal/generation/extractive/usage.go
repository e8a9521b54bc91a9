package extractive

import "dogear/server/internal/generation/extractive/lexicon"

// wordUsage counts the contexts of one word. It replaces a part-of-speech tagger, which would need a model.
type wordUsage struct {
	// nounCount counts occurrences after a determiner or preposition, or before a postposition or auxiliary.
	nounCount int
	// verbCount counts occurrences after a pronoun or modal, or before a determiner.
	verbCount int
	// The case counts exclude the first word of a sentence.
	capitalizedCount, lowerCaseCount int
	// termUsage adds up all inflections of the word.
	termUsage *wordUsage
}

// usageTable holds the usage of each content word.
type usageTable struct {
	byWord map[string]*wordUsage
	// pairCounts counts adjacent terms.
	pairCounts       map[[2]string]int
	capitalizesNouns bool
	isEnglish        bool
	// hasOpenCompounds is true where two adjacent content words usually form one term.
	hasOpenCompounds bool
}

// tagWords counts the contexts of each word, and adds the UsuallyCapitalized and UsuallyNonNoun classes to its tokens.
func (document *document) tagWords() usageTable {
	table := usageTable{
		byWord:           map[string]*wordUsage{},
		pairCounts:       map[[2]string]int{},
		capitalizesNouns: document.lexicon.CapitalizesNouns,
		isEnglish:        document.language == "en",
		hasOpenCompounds: document.language == "en" || document.language == "vi",
	}
	termUsages := make([]wordUsage, len(document.terms))
	for _, sentence := range document.sentences {
		for index := range sentence.tokens {
			token := &sentence.tokens[index]
			if token.Is(lexicon.Stop | lexicon.Punctuation | lexicon.Unspaced) {
				continue
			}
			usage, isFound := table.byWord[token.Word]
			if !isFound {
				usage = &wordUsage{termUsage: &termUsages[document.termIDs[token.Term]]}
				table.byWord[token.Word] = usage
			}
			usage.addOccurrence(sentence.tokens, index)
			usage.termUsage.addOccurrence(sentence.tokens, index)
			if next := getToken(sentence.tokens, index+1); next.Term != "" && !table.hasOpenCompounds {
				table.pairCounts[[2]string{token.Term, next.Term}]++
			}
		}
	}
	for _, sentence := range document.sentences {
		for index := range sentence.tokens {
			sentence.tokens[index].Class |= table.getUsageClass(&sentence.tokens[index])
		}
	}
	return table
}

func (usage *wordUsage) addOccurrence(tokens []lexicon.Token, index int) {
	previous, next := getToken(tokens, index-1), getToken(tokens, index+1)
	switch {
	case previous.Is(lexicon.Determiner), next.Is(lexicon.Postposition):
		usage.nounCount++
	case previous.Is(lexicon.Preverb), next.Is(lexicon.Determiner) && !next.Is(lexicon.Unspaced|lexicon.Preposition):
		usage.verbCount++
	case previous.Is(lexicon.Preposition), next.Is(lexicon.Auxiliary):
		usage.nounCount++
	}
	if index > 0 && tokens[index].Is(lexicon.Capitalized) {
		usage.capitalizedCount++
	} else if index > 0 {
		usage.lowerCaseCount++
	}
}

func (table usageTable) getUsageClass(token *lexicon.Token) lexicon.Class {
	if token.Is(lexicon.Stop | lexicon.Punctuation | lexicon.Unspaced) {
		return 0
	}
	usage := table.byWord[token.Word]
	if usage.capitalizedCount > usage.lowerCaseCount {
		return lexicon.UsuallyCapitalized
	}
	isNonNoun := usage.lowerCaseCount > 0
	if !table.capitalizesNouns {
		if usage.nounCount == 0 && usage.verbCount == 0 {
			usage = usage.termUsage
		}
		isNonNoun = token.Is(lexicon.NonNoun) || usage.verbCount > usage.nounCount
	}
	if isNonNoun {
		return lexicon.UsuallyNonNoun
	}
	return 0
}

// getNounCount returns the number of times that the word of token occurs in the context of a noun.
func (table usageTable) getNounCount(token lexicon.Token) int {
	if usage, isFound := table.byWord[token.Word]; isFound {
		return usage.nounCount
	}
	return 0
}

// isCompound reports whether two adjacent words can belong to one noun phrase. Without open compounds, a pair that
// occurs once is as likely to be a noun and its verb.
func (table usageTable) isCompound(left, right lexicon.Token) bool {
	if left.Is(lexicon.Unspaced) || right.Is(lexicon.Unspaced) {
		return !right.Is(lexicon.Unspaced) || !left.Is(lexicon.Unspaced) || !right.HasSpaceBefore
	}
	isName := !table.capitalizesNouns && left.Is(lexicon.UsuallyCapitalized) && right.Is(lexicon.UsuallyCapitalized)
	return left.Word != right.Word && (table.hasOpenCompounds || isName || table.pairCounts[[2]string{left.Term, right.Term}] > 1)
}

func isPossibleNoun(token lexicon.Token) bool {
	return isPhraseWord(token) && !token.Is(lexicon.UsuallyNonNoun)
}
