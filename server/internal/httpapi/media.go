package httpapi

import (
	"context"
	"errors"

	"dogear/server/api"
)

// MediaHandler serves the media operations.
type MediaHandler struct{}

// GetItemAudio implements its operation.
func (h *MediaHandler) GetItemAudio(context.Context, api.GetItemAudioRequestObject) (api.GetItemAudioResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// GetItemThumbnail implements its operation.
func (h *MediaHandler) GetItemThumbnail(context.Context, api.GetItemThumbnailRequestObject) (api.GetItemThumbnailResponseObject, error) {
	return nil, errors.ErrUnsupported
}
