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
}

// usageTable holds the usage of each word as written, and of each term over all its inflections.
type usageTable struct {
	byWord, byTerm   map[string]wordUsage
	capitalizesNouns bool
	isEnglish        bool
	// hasOpenCompounds is true where two adjacent content words usually form one term.
	hasOpenCompounds bool
	// pairCounts counts adjacent terms.
	pairCounts map[[2]string]int
}

func (document *document) countUsage() usageTable {
	table := usageTable{
		byWord:           map[string]wordUsage{},
		byTerm:           map[string]wordUsage{},
		pairCounts:       map[[2]string]int{},
		capitalizesNouns: document.lexicon.CapitalizesNouns,
		isEnglish:        document.language == "en",
		hasOpenCompounds: document.language == "en" || document.language == "vi",
	}
	for _, sentence := range document.sentences {
		for index, token := range sentence.tokens {
			if token.Is(lexicon.Stop | lexicon.Punctuation | lexicon.Unspaced) {
				continue
			}
			table.byWord[token.Word] = table.byWord[token.Word].addOccurrence(sentence.tokens, index)
			table.byTerm[token.Term] = table.byTerm[token.Term].addOccurrence(sentence.tokens, index)
			if next := getToken(sentence.tokens, index+1); next.Term != "" && !table.hasOpenCompounds {
				table.pairCounts[[2]string{token.Term, next.Term}]++
			}
		}
	}
	return table
}

func (usage wordUsage) addOccurrence(tokens []lexicon.Token, index int) wordUsage {
	previous, next := getToken(tokens, index-1), getToken(tokens, index+1)
	switch {
	case previous.Is(lexicon.Determiner), next.Is(lexicon.Postposition):
		usage.nounCount++
	case previous.Is(lexicon.Preverb), next.Is(lexicon.Determiner) && !next.Is(lexicon.Unspaced|lexicon.Preposition):
		usage.verbCount++
	case previous.Is(lexicon.Preposition), next.Is(lexicon.Auxiliary):
		usage.nounCount++
	}
	switch {
	case index == 0:
	case tokens[index].Is(lexicon.Capitalized):
		usage.capitalizedCount++
	default:
		usage.lowerCaseCount++
	}
	return usage
}

// isCapitalized reports whether token is usually capitalized inside a sentence.
func (table usageTable) isCapitalized(token lexicon.Token) bool {
	usage := table.byWord[token.Word]
	return usage.capitalizedCount > usage.lowerCaseCount
}

// isNonNoun reports whether token is probably a verb, adjective or adverb.
func (table usageTable) isNonNoun(token lexicon.Token) bool {
	usage := table.byWord[token.Word]
	switch {
	case token.Is(lexicon.Unspaced), table.isCapitalized(token):
		return false
	case table.capitalizesNouns:
		return usage.lowerCaseCount > 0
	case token.Is(lexicon.NonNoun):
		return true
	case usage.nounCount == 0 && usage.verbCount == 0:
		usage = table.byTerm[token.Term]
	}
	return usage.verbCount > usage.nounCount
}

func (table usageTable) isPossibleNoun(token lexicon.Token) bool {
	return isPhraseWord(token) && !table.isNonNoun(token)
}

// isCompound reports whether two adjacent words can belong to one noun phrase. Without open compounds, a pair that
// occurs once is as likely to be a noun and its verb.
func (table usageTable) isCompound(left, right lexicon.Token) bool {
	if left.Is(lexicon.Unspaced) || right.Is(lexicon.Unspaced) {
		return !right.Is(lexicon.Unspaced) || !left.Is(lexicon.Unspaced) || !right.HasSpaceBefore
	}
	if left.Word == right.Word {
		return false
	}
	return table.hasOpenCompounds || table.pairCounts[[2]string{left.Term, right.Term}] > 1 ||
		(!table.capitalizesNouns && table.isCapitalized(left) && table.isCapitalized(right))
}
