package httpapi

import (
	"context"
	"errors"

	"dogear/server/api"
)

// ModelHandler serves the model operations.
type ModelHandler struct{}

// ListModels implements its operation.
func (h *ModelHandler) ListModels(context.Context, api.ListModelsRequestObject) (api.ListModelsResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// GetModelFile implements its operation.
func (h *ModelHandler) GetModelFile(context.Context, api.GetModelFileRequestObject) (api.GetModelFileResponseObject, error) {
	return nil, errors.ErrUnsupported
}
