package httpapi

import (
	"context"
	"encoding/base64"

	"dogear/server/api"
	"dogear/server/internal/link"
)

// LinkHandler previews and imports links.
type LinkHandler struct {
	links *link.Service
}

// NewLinkHandler returns a LinkHandler.
func NewLinkHandler(links *link.Service) *LinkHandler {
	return &LinkHandler{links: links}
}

// PreviewLink implements POST /links/preview.
func (h *LinkHandler) PreviewLink(ctx context.Context, request api.PreviewLinkRequestObject) (api.PreviewLinkResponseObject, error) {
	media, err := h.links.PreviewLink(ctx, getCaller(ctx).User.ID, request.Body.URL)
	if err != nil {
		return nil, err
	}
	preview := api.PreviewLink200JSONResponse{URL: media.URL, Title: media.Title, DurationSec: media.DurationSec}
	if len(media.Thumbnail) > 0 {
		preview.ThumbnailDataURL = new("data:image/jpeg;base64," + base64.StdEncoding.EncodeToString(media.Thumbnail))
	}
	return preview, nil
}

// CreateLinkItem implements POST /items/link.
func (h *LinkHandler) CreateLinkItem(ctx context.Context, request api.CreateLinkItemRequestObject) (api.CreateLinkItemResponseObject, error) {
	body := request.Body
	created, err := h.links.CreateItem(ctx, getCaller(ctx).User.ID, body.ID, body.URL, getOrDefault(body.SourceLang, ""))
	if err != nil {
		return nil, err
	}
	return api.CreateLinkItem200JSONResponse{ItemResponseJSONResponse: toItemResponse(created)}, nil
}
