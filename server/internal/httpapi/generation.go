package httpapi

import (
	"context"
	"errors"

	"dogear/server/api"
)

// GenerationHandler serves the generation operations.
type GenerationHandler struct{}

// CreateSummary implements its operation.
func (h *GenerationHandler) CreateSummary(context.Context, api.CreateSummaryRequestObject) (api.CreateSummaryResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// CreateQuiz implements its operation.
func (h *GenerationHandler) CreateQuiz(context.Context, api.CreateQuizRequestObject) (api.CreateQuizResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// AnswerQuestion implements its operation.
func (h *GenerationHandler) AnswerQuestion(context.Context, api.AnswerQuestionRequestObject) (api.AnswerQuestionResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// TranslateChunks implements its operation.
func (h *GenerationHandler) TranslateChunks(context.Context, api.TranslateChunksRequestObject) (api.TranslateChunksResponseObject, error) {
	return nil, errors.ErrUnsupported
}
