package llm

import (
	"context"
	"slices"
)

// translationGrowthFactor allows for a translation that needs more tokens than its source, as English to Bengali does.
const translationGrowthFactor = 4

type translationData struct {
	Texts []string `json:"texts"`
}

type translationOutput struct {
	Translations []string `json:"translations"`
}

// Translate implements generation.Translator.
func (e *Engine) Translate(ctx context.Context, chunks []string, targetLanguage string) ([]string, error) {
	return runOperation(ctx, e, func(budget tokenBudget) ([]string, error) {
		return translateInBatches(chunks, targetLanguage, budget,
			func(batch task[translationOutput]) (translationOutput, error) {
				return generateInteractive(ctx, e, budget, batch)
			})
	})
}

// translateInBatches returns one translation for each text. A blank text is not sent and stays blank.
func translateInBatches(
	texts []string, targetLanguage string, budget tokenBudget,
	generate func(task[translationOutput]) (translationOutput, error),
) ([]string, error) {
	var translations []string
	nonBlankTexts := slices.DeleteFunc(slices.Clone(texts), isBlank)
	for _, batch := range splitByBudget(nonBlankTexts, budget.outputTokens/translationGrowthFactor) {
		output, err := generate(task[translationOutput]{
			name:     "translation",
			language: targetLanguage,
			data:     translationData{Texts: batch},
			validate: func(output translationOutput) error { return validateTexts(targetLanguage, output.Translations...) },
		})
		if err != nil {
			return nil, err
		}
		translations = append(translations, output.Translations...)
	}
	for index, text := range texts {
		if isBlank(text) {
			translations = slices.Insert(translations, index, "")
		}
	}
	return translations, nil
}
