package httpapi

import (
	"context"

	"dogear/server/api"
	"dogear/server/internal/modelfile"
	"dogear/server/internal/storage"
)

// ModelHandler serves the downloadable transcription models.
type ModelHandler struct {
	store *storage.Store
}

// NewModelHandler returns a ModelHandler.
func NewModelHandler(store *storage.Store) *ModelHandler {
	return &ModelHandler{store: store}
}

// ListModels implements GET /models.
func (h *ModelHandler) ListModels(ctx context.Context, _ api.ListModelsRequestObject) (api.ListModelsResponseObject, error) {
	models, err := modelfile.List(ctx, h.store)
	if err != nil {
		return nil, err
	}
	return api.ListModels200JSONResponse{Models: models}, nil
}

// GetModelFile implements GET /models/{quality}.
func (h *ModelHandler) GetModelFile(ctx context.Context, request api.GetModelFileRequestObject) (api.GetModelFileResponseObject, error) {
	file, err := modelfile.Open(ctx, h.store, request.Quality)
	if err != nil {
		return nil, err
	}
	return objectResponse{request: getRequest(ctx), object: file}, nil
}
