package httpapi

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"dogear/server/api"
	"dogear/server/internal/item"
	"dogear/server/internal/link"
	"dogear/server/internal/storage"
)

// MediaHandler serves a link item's audio and thumbnail.
type MediaHandler struct {
	items *item.Repository
	links *link.Service
}

// NewMediaHandler returns a MediaHandler.
func NewMediaHandler(items *item.Repository, links *link.Service) *MediaHandler {
	return &MediaHandler{items: items, links: links}
}

// GetItemAudio implements GET /items/{id}/audio.
func (h *MediaHandler) GetItemAudio(ctx context.Context, request api.GetItemAudioRequestObject) (api.GetItemAudioResponseObject, error) {
	return h.openMedia(ctx, request.ID, h.links.OpenAudio)
}

// GetItemThumbnail implements GET /items/{id}/thumbnail.
func (h *MediaHandler) GetItemThumbnail(
	ctx context.Context, request api.GetItemThumbnailRequestObject,
) (api.GetItemThumbnailResponseObject, error) {
	return h.openMedia(ctx, request.ID, h.links.OpenThumbnail)
}

func (h *MediaHandler) openMedia(
	ctx context.Context, itemID uuid.UUID, open func(context.Context, item.Item) (*storage.Object, error),
) (objectResponse, error) {
	lookupContext, cancel := context.WithTimeout(ctx, defaultTimeout)
	defer cancel()
	found, err := h.items.GetItem(lookupContext, getCaller(ctx).User.ID, itemID)
	if err != nil {
		return objectResponse{}, err
	}
	object, err := open(ctx, found)
	return objectResponse{request: getRequest(ctx), object: object}, err
}

// objectResponse streams a stored object. It replaces the generated responses, which know nothing of Range and If-Range.
type objectResponse struct {
	request *http.Request
	object  *storage.Object
}

func (r objectResponse) VisitGetItemAudioResponse(writer http.ResponseWriter) error {
	return r.writeObject(writer)
}

func (r objectResponse) VisitGetItemThumbnailResponse(writer http.ResponseWriter) error {
	return r.writeObject(writer)
}

func (r objectResponse) VisitGetModelFileResponse(writer http.ResponseWriter) error {
	return r.writeObject(writer)
}

func (r objectResponse) writeObject(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", r.object.ContentType)
	writer.Header().Set("ETag", r.object.ETag)
	http.ServeContent(writer, r.request, "", r.object.ModifiedAt, r.object)
	return r.object.Close()
}
