package app

import (
	"dogear/server/internal/generation"
	"dogear/server/internal/generation/extractive"
	"dogear/server/internal/generation/llm"
	"dogear/server/internal/httpapi"
)

// wireGeneration wires summaries, quizzes, chat and translation.
func (a *App) wireGeneration() error {
	parts := generation.DatabasePartStore{DB: a.DB}
	extractiveEngine := extractive.NewEngine()
	backend := a.dependencies.GenerationBackend
	if backend == nil {
		llmEngine, err := llm.NewEngine(a.Config.LLM, extractiveEngine, parts)
		if err != nil {
			return err
		}
		backend = llmEngine
	}
	service := generation.NewService(backend, extractiveEngine, parts, a.dependencies.Logger)
	a.handlers.GenerationHandler = httpapi.NewGenerationHandler(service, a.Items, a.Usage)
	return nil
}
