package httpapi

import (
	"context"
	"errors"
	"strings"

	"github.com/google/uuid"

	"dogear/server/api"
	"dogear/server/internal/apierror"
	"dogear/server/internal/generation"
	"dogear/server/internal/item"
	"dogear/server/internal/usage"
)

var generationErrorCodes = map[error]api.ErrorCode{
	generation.ErrLanguageUnsupported:      api.ErrorCodeInvalidRequest,
	generation.ErrInputTooLarge:            api.ErrorCodeRequestTooLarge,
	generation.ErrTranscriptTooShort:       api.ErrorCodeTranscriptTooShort,
	generation.ErrQuestionLanguageMismatch: api.ErrorCodeQuestionLanguageMismatch,
	generation.ErrTranslationUnavailable:   api.ErrorCodeTranslationUnavailable,
	generation.ErrOutputInvalid:            api.ErrorCodeGenerationFailed,
	context.DeadlineExceeded:               api.ErrorCodeTimeout,
}

// GenerationHandler serves summaries, quizzes, chat and translation.
type GenerationHandler struct {
	service *generation.Service
	items   *item.Repository
	usage   *usage.Service
}

// NewGenerationHandler returns a GenerationHandler.
func NewGenerationHandler(service *generation.Service, items *item.Repository, usages *usage.Service) *GenerationHandler {
	return &GenerationHandler{service: service, items: items, usage: usages}
}

// CreateSummary implements POST /items/{id}/summary.
func (h *GenerationHandler) CreateSummary(ctx context.Context, request api.CreateSummaryRequestObject) (api.CreateSummaryResponseObject, error) {
	source, err := h.readSource(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	result, err := h.service.Summarize(ctx, source, request.Body.Lang, getOrDefault(request.Body.Regenerate, false))
	if err != nil {
		return nil, toGenerationError(err)
	}
	if err := h.items.MarkReady(ctx, getCaller(ctx).User.ID, request.ID); err != nil {
		return nil, err
	}

	response := api.CreateSummary200JSONResponse{
		Lang:      request.Body.Lang,
		Engine:    api.Engine(result.Engine),
		Overview:  result.Content.Overview,
		KeyPoints: []api.KeyPoint{},
		Chapters:  []api.Chapter{},
	}
	for _, keyPoint := range result.Content.KeyPoints {
		response.KeyPoints = append(response.KeyPoints, api.KeyPoint{Text: keyPoint.Text, StartMs: keyPoint.StartMs})
	}
	for _, chapter := range result.Content.Chapters {
		response.Chapters = append(response.Chapters, api.Chapter{Title: chapter.Title, StartMs: chapter.StartMs})
	}
	return response, nil
}

// CreateQuiz implements POST /items/{id}/quiz.
func (h *GenerationHandler) CreateQuiz(ctx context.Context, request api.CreateQuizRequestObject) (api.CreateQuizResponseObject, error) {
	source, err := h.readSource(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	result, err := h.service.CreateQuiz(ctx, source, request.Body.Lang, int(request.Body.Count))
	if err != nil {
		return nil, toGenerationError(err)
	}

	response := api.CreateQuiz200JSONResponse{Engine: api.Engine(result.Engine)}
	for _, question := range result.Content {
		response.Questions = append(response.Questions, api.Question{
			Prompt:        question.Prompt,
			Options:       question.Options,
			CorrectIndex:  question.CorrectIndex,
			SourceStartMs: question.SourceStartMs,
		})
	}
	return response, nil
}

// AnswerQuestion implements POST /items/{id}/chat.
func (h *GenerationHandler) AnswerQuestion(ctx context.Context, request api.AnswerQuestionRequestObject) (api.AnswerQuestionResponseObject, error) {
	message := strings.TrimSpace(request.Body.Message)
	if message == "" {
		return nil, apierror.New(api.ErrorCodeInvalidRequest, "message is blank")
	}
	source, err := h.readSource(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	chat := generation.ChatRequest{Source: source, Message: message}
	for _, turn := range getOrDefault(request.Body.History, nil) {
		chat.History = append(chat.History, generation.ChatTurn{IsUser: turn.Role == api.ChatTurnRoleUser, Text: turn.Text})
	}
	result, err := h.service.AnswerQuestion(ctx, chat)
	if err != nil {
		return nil, toGenerationError(err)
	}
	return api.AnswerQuestion200JSONResponse{
		Engine:      api.Engine(result.Engine),
		Text:        result.Content.Text,
		IsCovered:   result.Content.IsCovered,
		CitationsMs: result.Content.CitationsMs,
	}, nil
}

// TranslateChunks implements POST /translate.
func (h *GenerationHandler) TranslateChunks(ctx context.Context, request api.TranslateChunksRequestObject) (api.TranslateChunksResponseObject, error) {
	if err := h.usage.RequireCaptionTime(ctx, getCaller(ctx)); err != nil {
		return nil, err
	}
	chunks, err := h.service.Translate(ctx, request.Body.Chunks, string(request.Body.TargetLang))
	if err != nil {
		return nil, toGenerationError(err)
	}
	return api.TranslateChunks200JSONResponse{Chunks: chunks}, nil
}

// readSource returns the transcript of one of the caller's items, if a charge covers it.
func (h *GenerationHandler) readSource(ctx context.Context, itemID uuid.UUID) (generation.Source, error) {
	ctx, cancel := context.WithTimeout(ctx, defaultTimeout)
	defer cancel()
	stored, err := h.items.ReadTranscript(ctx, getCaller(ctx).User.ID, itemID)
	if err != nil {
		return generation.Source{}, err
	}
	return generation.Source{Transcript: stored.Transcript, ItemID: itemID.String(), Version: stored.Revision}, nil
}

func toGenerationError(err error) error {
	for knownError, code := range generationErrorCodes {
		if errors.Is(err, knownError) {
			return apierror.Wrap(err, code, knownError.Error())
		}
	}
	return err
}
