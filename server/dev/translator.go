package main

import (
	"context"
	"fmt"

	textlanguage "golang.org/x/text/language"
	"golang.org/x/text/language/display"

	"dogear/server/internal/generation"
	"dogear/server/internal/generation/extractive"
)

// labellingBackend stands in for an LLM. It returns extractive text with a label such as "[Deutsch] " wherever an LLM
// would translate.
type labellingBackend struct {
	*extractive.Engine
}

func newLabellingBackend() generation.Backend {
	return labellingBackend{extractive.NewEngine()}
}

func (labellingBackend) Name() generation.EngineName {
	return generation.EngineExtractive
}

func (b labellingBackend) Summarize(ctx context.Context, request generation.SummaryRequest) (generation.Summary, error) {
	label := getTranslationLabel(request.Source.Language, request.Language)
	request.Language = request.Source.Language
	original, err := b.Engine.Summarize(ctx, request)
	if err != nil {
		return generation.Summary{}, err
	}
	summary := generation.Summary{Overview: label + original.Overview}
	for _, keyPoint := range original.KeyPoints {
		keyPoint.Text = label + keyPoint.Text
		summary.KeyPoints = append(summary.KeyPoints, keyPoint)
	}
	for _, chapter := range original.Chapters {
		chapter.Title = label + chapter.Title
		summary.Chapters = append(summary.Chapters, chapter)
	}
	return summary, nil
}

func (b labellingBackend) CreateQuiz(ctx context.Context, request generation.QuizRequest) ([]generation.Question, error) {
	label := getTranslationLabel(request.Source.Language, request.Language)
	request.Language = request.Source.Language
	questions, err := b.Engine.CreateQuiz(ctx, request)
	for index := range questions {
		questions[index].Prompt = label + questions[index].Prompt
	}
	return questions, err
}

func (labellingBackend) Translate(_ context.Context, chunks []string, targetLanguage string) ([]string, error) {
	translations := make([]string, len(chunks))
	for index, chunk := range chunks {
		translations[index] = formatLanguageLabel(targetLanguage) + chunk
	}
	return translations, nil
}

func getTranslationLabel(sourceLanguage, targetLanguage string) string {
	if sourceLanguage == targetLanguage {
		return ""
	}
	return formatLanguageLabel(targetLanguage)
}

func formatLanguageLabel(languageCode string) string {
	return fmt.Sprintf("[%s] ", display.Self.Name(textlanguage.Make(languageCode)))
}
