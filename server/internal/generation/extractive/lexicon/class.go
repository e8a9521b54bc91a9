package lexicon

// Class is a set of word classes. A word can belong to several.
type Class uint64

// The classes that the word lists in words/ assign.
const (
	// Stop is a function word. It has no term.
	Stop Class = 1 << iota
	// Common is general vocabulary that names no topic, such as "make" or "example".
	Common
	// Filler is a hesitation sound, such as "um".
	Filler
	// Parenthetical is a filler when commas enclose it, such as "you know".
	Parenthetical
	// Repeatable is a word that grammar can double, as in "nous nous".
	Repeatable
	// Opener is a discourse marker that can be removed from the start of a sentence, such as "so".
	Opener
	// Anaphor refers to earlier text, such as "it".
	Anaphor
	// Deictic refers to something that only a viewer can see, such as "here".
	Deictic
	// Personal marks conversation rather than content, such as "I" or "maybe".
	Personal
	// Participant names the speaker's group or the audience, such as "we" or "your".
	Participant
	// Additive continues an earlier statement, such as "also".
	Additive
	// Copula follows a term that is being defined, such as "is".
	Copula
	// Naming precedes a term that is being defined, such as "called".
	Naming
	// Closing ends a topic, such as "thank you".
	Closing
	// Reason asks for a cause or states one, such as "why" or "because".
	Reason
	// Quantity asks for a figure, such as "how many".
	Quantity
	// Continuation asks for more on the same subject, such as "more".
	Continuation
	// Cue marks a definition, reason or conclusion, such as "is called".
	Cue
	// Introduction announces the subject of a recording, such as "today".
	Introduction
	// Transition announces a new topic, such as "move on".
	Transition
	// Announcement precedes the name of a topic, such as "talk about".
	Announcement
	// Interrogative starts an open question, such as "why".
	Interrogative
	// Determiner precedes a noun phrase.
	Determiner
	// Preposition precedes a noun phrase.
	Preposition
	// Postposition follows a noun phrase.
	Postposition
	// Preverb precedes a verb, such as "we" or "can".
	Preverb
	// Infinitive introduces a verb without a subject, such as "to".
	Infinitive
	// Auxiliary follows the subject of a clause, such as "is".
	Auxiliary
	// Conjunction joins the items of an enumeration.
	Conjunction
	// Subordinator starts a dependent clause, such as "if".
	Subordinator
	// Linker can occur inside a noun phrase, such as "of".
	Linker
	// Number is a numeral or a number word.
	Number
	// Abbreviation is followed by a period that does not end the sentence.
	Abbreviation
	// Overview asks for a summary, such as "main points".
	Overview
	// General is an abstract word that a question uses where the speaker used another, such as "strategy".
	General
	// Query frames a question without naming its topic, such as "explain" or "video".
	Query

	// The tokenizer derives these classes from a token's characters.

	// Punctuation has no letter or digit.
	Punctuation
	// Capitalized starts with an upper-case letter.
	Capitalized
	// Unspaced is one character of a script that is written without spaces.
	Unspaced
	// NonNoun ends with a suffix of verbs, adjectives or adverbs.
	NonNoun

	// The caller assigns the remaining classes from the contexts of a word in a whole transcript.

	// UsuallyCapitalized is capitalized inside sentences: a name, or in German any noun.
	UsuallyCapitalized
	// UsuallyNonNoun is probably a verb, adjective or adverb.
	UsuallyNonNoun
)

// classesByName maps each line name of a word list to the classes that it assigns.
var classesByName = map[string]Class{
	"stop":          Stop,
	"common":        Common,
	"verb":          Common,
	"filler":        Filler | Stop,
	"parenthetical": Parenthetical | Common,
	"repeatable":    Repeatable,
	"opener":        Opener | Stop,
	"anaphor":       Anaphor | Stop,
	"deictic":       Deictic | Common,
	"personal":      Personal | Stop,
	"participant":   Participant | Stop,
	"additive":      Additive | Stop,
	"copula":        Copula | Auxiliary | Stop,
	"naming":        Naming | Cue | Common,
	"closing":       Closing | Personal | Common,
	"reason":        Reason | Common,
	"quantity":      Quantity | Stop,
	"continuation":  Continuation | Common,
	"cue":           Cue | Common,
	"introduction":  Introduction | Common,
	"transition":    Transition | Common,
	"announcement":  Announcement | Common,
	"interrogative": Interrogative | Stop,
	"determiner":    Determiner | Stop,
	"preposition":   Preposition | Stop,
	"postposition":  Postposition | Stop,
	"preverb":       Preverb | Stop,
	"infinitive":    Infinitive | Stop,
	"auxiliary":     Auxiliary | Stop,
	"conjunction":   Conjunction | Stop,
	"subordinator":  Subordinator | Stop,
	"linker":        Linker | Stop,
	"number":        Number | Common,
	"abbreviation":  Abbreviation | Common,
	"overview":      Overview,
	"general":       General,
	"query":         Query,
}
