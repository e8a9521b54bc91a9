package httpapi

import (
	"context"
	"errors"

	"dogear/server/api"
)

// EventHandler serves the event operations.
type EventHandler struct{}

// StreamEvents implements its operation.
func (h *EventHandler) StreamEvents(context.Context, api.StreamEventsRequestObject) (api.StreamEventsResponseObject, error) {
	return nil, errors.ErrUnsupported
}
