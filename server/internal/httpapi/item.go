package httpapi

import (
	"context"

	"dogear/server/api"
	"dogear/server/internal/deletion"
	"dogear/server/internal/item"
	"dogear/server/internal/transcript"
)

const defaultTranscriptVersion = 1

// ItemHandler serves an item and its transcript.
type ItemHandler struct {
	items    *item.Repository
	deletion *deletion.Service
}

// NewItemHandler returns an ItemHandler.
func NewItemHandler(items *item.Repository, deletions *deletion.Service) *ItemHandler {
	return &ItemHandler{items: items, deletion: deletions}
}

// GetItem implements GET /items/{id}.
func (h *ItemHandler) GetItem(ctx context.Context, request api.GetItemRequestObject) (api.GetItemResponseObject, error) {
	found, err := h.items.GetItem(ctx, getCaller(ctx).User.ID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetItem200JSONResponse{ItemResponseJSONResponse: toItemResponse(found)}, nil
}

// DeleteItem implements DELETE /items/{id}.
func (h *ItemHandler) DeleteItem(ctx context.Context, request api.DeleteItemRequestObject) (api.DeleteItemResponseObject, error) {
	if err := h.deletion.DeleteItem(ctx, getCaller(ctx).User.ID, request.ID); err != nil {
		return nil, err
	}
	return api.DeleteItem204Response{}, nil
}

// GetTranscript implements GET /items/{id}/transcript.
func (h *ItemHandler) GetTranscript(ctx context.Context, request api.GetTranscriptRequestObject) (api.GetTranscriptResponseObject, error) {
	stored, err := h.items.ReadTranscript(ctx, getCaller(ctx).User.ID, request.ID)
	if err != nil {
		return nil, err
	}
	segments := make([]api.Segment, len(stored.Segments))
	for index, segment := range stored.Segments {
		segments[index] = api.Segment{StartMs: segment.StartMs, EndMs: segment.EndMs, Text: segment.Text}
	}
	return api.GetTranscript200JSONResponse{
		Title:             stored.Title,
		DurationSec:       stored.Item.DurationSec,
		SourceLang:        stored.Language,
		TranscriptVersion: &stored.Item.TranscriptVersion,
		Segments:          segments,
	}, nil
}

// PutTranscript implements PUT /items/{id}/transcript.
func (h *ItemHandler) PutTranscript(ctx context.Context, request api.PutTranscriptRequestObject) (api.PutTranscriptResponseObject, error) {
	body := request.Body
	segments := make([]transcript.Segment, len(body.Segments))
	for index, segment := range body.Segments {
		segments[index] = transcript.Segment{StartMs: segment.StartMs, EndMs: segment.EndMs, Text: segment.Text}
	}
	saved, err := h.items.SaveTranscript(ctx, getCaller(ctx).User.ID, request.ID, item.Upload{
		Transcript:  transcript.Transcript{Title: body.Title, Language: body.SourceLang, Segments: segments},
		DurationSec: body.DurationSec,
		Version:     getOrDefault(body.TranscriptVersion, defaultTranscriptVersion),
	})
	if err != nil {
		return nil, err
	}
	return api.PutTranscript200JSONResponse{ItemResponseJSONResponse: toItemResponse(saved)}, nil
}

func toItemResponse(source item.Item) api.ItemResponseJSONResponse {
	return api.ItemResponseJSONResponse{
		ID:                source.ID,
		Title:             source.Title,
		SourceURL:         toOptional(source.SourceURL),
		DurationSec:       source.DurationSec,
		SourceLang:        toOptional(source.SourceLang),
		Status:            source.Status,
		ErrorCode:         toOptional(source.ErrorCode),
		ErrorReason:       toOptional(source.ErrorReason),
		AudioStatus:       source.AudioStatus,
		HasSubtitles:      source.HasSubtitles,
		HasThumbnail:      source.HasThumbnail,
		TranscriptVersion: source.TranscriptVersion,
		CreatedAt:         source.CreatedAt.UTC(),
	}
}
