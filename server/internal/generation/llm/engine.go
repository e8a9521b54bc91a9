// Package llm implements generation.Backend with a self-hosted, OpenAI-compatible server such as Ollama or llama.cpp.
package llm

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"sync/atomic"

	"golang.org/x/sync/semaphore"

	"dogear/server/internal/generation"
	"dogear/server/internal/generation/extractive"
)

// minContextTokens is the smallest context in which every prompt fits. It is Ollama's default on small GPUs.
const minContextTokens = 4096

// Config holds the LLM server's settings.
type Config struct {
	// BaseURL is the server's address, with or without the /v1 suffix.
	BaseURL       string `env:"LLM_BASE_URL"`
	APIKey        string `env:"LLM_API_KEY"`
	Model         string `env:"LLM_MODEL" envDefault:"qwen3:8b"`
	ContextTokens int    `env:"LLM_CONTEXT_TOKENS" envDefault:"8192"`
	// BackgroundConcurrency limits the requests in flight for summaries and quizzes.
	BackgroundConcurrency int `env:"LLM_BACKGROUND_CONCURRENCY" envDefault:"1"`
	// InteractiveConcurrency limits the requests in flight for chat and captions.
	InteractiveConcurrency int `env:"LLM_INTERACTIVE_CONCURRENCY" envDefault:"3"`
}

// Index selects the parts of a transcript to send. The extractive engine implements it.
type Index interface {
	FindChapters(source generation.Source) []generation.Chapter
	FindPassages(source generation.Source, query string, limit int) []extractive.Passage
	Summarize(ctx context.Context, request generation.SummaryRequest) (generation.Summary, error)
}

// Engine is safe for concurrent use.
type Engine struct {
	config Config
	client *client
	index  Index
	parts  generation.PartStore
	// The two semaphores are separate so that chat and captions never queue behind the parts of a long summary.
	backgroundSlots  *semaphore.Weighted
	interactiveSlots *semaphore.Weighted
	// contextTokens starts at Config.ContextTokens and decreases if the server's context proves smaller.
	contextTokens atomic.Int64
}

// NewEngine validates config and returns an Engine. It opens no connection.
func NewEngine(config Config, index Index, parts generation.PartStore) (*Engine, error) {
	baseURL, err := url.Parse(config.BaseURL)
	switch {
	case err != nil || baseURL.Host == "" || (baseURL.Scheme != "http" && baseURL.Scheme != "https"):
		return nil, errors.New("LLM_BASE_URL must be an http or https URL, such as http://localhost:11434/v1")
	case config.ContextTokens < minContextTokens:
		return nil, fmt.Errorf("LLM_CONTEXT_TOKENS is %d; the minimum is %d", config.ContextTokens, minContextTokens)
	case config.BackgroundConcurrency < 1 || config.InteractiveConcurrency < 1:
		return nil, errors.New("LLM_BACKGROUND_CONCURRENCY and LLM_INTERACTIVE_CONCURRENCY must be at least 1")
	}
	engine := &Engine{
		config:           config,
		client:           newClient(config),
		index:            index,
		parts:            parts,
		backgroundSlots:  semaphore.NewWeighted(int64(config.BackgroundConcurrency)),
		interactiveSlots: semaphore.NewWeighted(int64(config.InteractiveConcurrency)),
	}
	engine.contextTokens.Store(int64(config.ContextTokens))
	return engine, nil
}

// Name implements generation.Backend.
func (e *Engine) Name() generation.EngineName {
	return generation.EngineLLM
}

// runOperation calls run through runWithinContext. If the deadline passes before the server has completed any request,
// for this operation or another, the server counts as unavailable. Otherwise it is only slow, and the error is a timeout.
func runOperation[Result any](ctx context.Context, engine *Engine, run func(tokenBudget) (Result, error)) (Result, error) {
	initialCompletionCount := engine.client.completionCount.Load()
	result, err := runWithinContext(ctx, engine, run)
	if errors.Is(err, context.DeadlineExceeded) && engine.client.completionCount.Load() == initialCompletionCount {
		return result, fmt.Errorf("%w: it completed no request before the deadline", generation.ErrEngineUnavailable)
	}
	return result, err
}

// runWithinContext calls run with the current budget. If the server truncates or refuses a prompt, it halves the
// context and calls run again. Later operations keep the reduced context only if it ended the overflow, since text
// with unusually few tokens looks truncated at every size.
func runWithinContext[Result any](
	ctx context.Context, engine *Engine, run func(tokenBudget) (Result, error),
) (Result, error) {
	initialTokens := engine.contextTokens.Load()
	contextTokens := initialTokens
	result, err := run(newTokenBudget(int(contextTokens)))
	for errors.Is(err, errContextOverflow) {
		if contextTokens == minContextTokens {
			return result, fmt.Errorf("%w: server context is below %d tokens: %w",
				generation.ErrEngineUnavailable, minContextTokens, err)
		}
		contextTokens = max(contextTokens/2, minContextTokens)
		slog.WarnContext(ctx, "LLM server context is smaller than LLM_CONTEXT_TOKENS; reducing prompt size",
			"contextTokens", contextTokens, "error", err)
		result, err = run(newTokenBudget(int(contextTokens)))
	}
	if !errors.Is(err, generation.ErrInputTooLarge) {
		engine.contextTokens.CompareAndSwap(initialTokens, contextTokens)
	}
	return result, err
}
