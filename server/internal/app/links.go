package app

import (
	"context"

	"dogear/server/internal/httpapi"
)

// wireLinks wires link import, stored media, model files and status events.
func (a *App) wireLinks(context.Context) error {
	a.handlers.LinkHandler = &httpapi.LinkHandler{}
	a.handlers.MediaHandler = &httpapi.MediaHandler{}
	a.handlers.ModelHandler = &httpapi.ModelHandler{}
	a.handlers.EventHandler = &httpapi.EventHandler{}
	return nil
}
