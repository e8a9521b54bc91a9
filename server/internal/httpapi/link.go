package httpapi

import (
	"context"
	"errors"

	"dogear/server/api"
)

// LinkHandler serves the link operations.
type LinkHandler struct{}

// PreviewLink implements its operation.
func (h *LinkHandler) PreviewLink(context.Context, api.PreviewLinkRequestObject) (api.PreviewLinkResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// CreateLinkItem implements its operation.
func (h *LinkHandler) CreateLinkItem(context.Context, api.CreateLinkItemRequestObject) (api.CreateLinkItemResponseObject, error) {
	return nil, errors.ErrUnsupported
}
