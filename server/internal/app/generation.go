package app

import (
	"context"

	"dogear/server/internal/httpapi"
)

// wireGeneration wires summaries, quizzes, chat and translation.
func (a *App) wireGeneration(context.Context) error {
	a.handlers.GenerationHandler = &httpapi.GenerationHandler{}
	return nil
}
