package extractive

import "math"

const (
	// concentrationFactor is the strength of the Dirichlet prior, as a multiple of a chapter's expected term count.
	concentrationFactor = 2
	// cohesionWeight balances lexical cohesion against the cue scores in transitions.go.
	cohesionWeight = 4
)

// topicModel measures lexical cohesion: how much more probable a chapter's terms are under a Dirichlet-multinomial
// distribution of their own than under the distribution of the whole document.
type topicModel struct {
	// gains[termID][count] is the log-likelihood ratio of one more occurrence of a term that was seen count times.
	gains         [][]float64
	concentration float64
	// scale makes scores comparable between documents whose chapters differ in length.
	scale float64

	counts     []int32
	totalCount float64
	totalGain  float64
}

func (document *document) newTopicModel(expectedChapterWordCount float64) *topicModel {
	model := &topicModel{gains: make([][]float64, len(document.terms)), counts: make([]int32, len(document.terms))}
	occurrenceCount := 0.0
	for _, term := range document.terms {
		if term.isTopical {
			occurrenceCount += float64(len(term.sentenceIndexes))
		}
	}
	expectedCount := max(1, occurrenceCount*expectedChapterWordCount/document.wordCount)
	model.concentration = concentrationFactor * expectedCount
	model.scale = cohesionWeight / math.Sqrt(expectedCount)
	for termID, term := range document.terms {
		if !term.isTopical {
			continue
		}
		priorCount := model.concentration * float64(len(term.sentenceIndexes)) / occurrenceCount
		model.gains[termID] = make([]float64, len(term.sentenceIndexes))
		for count := range model.gains[termID] {
			model.gains[termID][count] = math.Log1p(float64(count) / priorCount)
		}
	}
	return model
}

func (model *topicModel) reset() {
	clear(model.counts)
	model.totalCount, model.totalGain = 0, 0
}

func (model *topicModel) addSentences(sentences []sentence) {
	for index := range sentences {
		for _, termID := range sentences[index].termIDs {
			if gains := model.gains[termID]; gains != nil {
				model.totalGain += gains[model.counts[termID]]
				model.counts[termID]++
				model.totalCount++
			}
		}
	}
}

// getScore returns the scaled log-likelihood ratio of the sentences added since reset.
func (model *topicModel) getScore() float64 {
	upper, _ := math.Lgamma(model.concentration + model.totalCount)
	lower, _ := math.Lgamma(model.concentration)
	return model.scale * (model.totalGain - (upper - lower - model.totalCount*math.Log(model.concentration)))
}
