package llm

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/santhosh-tekuri/jsonschema/v6"

	"dogear/server/internal/generation"
)

const (
	// partTimeout bounds a part that continues after its HTTP request has timed out.
	partTimeout       = 3 * time.Minute
	maxFeedbackTokens = 120
)

// generateInteractive runs a chat or caption task. Its output is not stored.
func generateInteractive[Output any](
	ctx context.Context, engine *Engine, budget tokenBudget, current task[Output],
) (output Output, err error) {
	request, err := current.buildRequest(engine.config.Model, budget)
	if err != nil {
		return output, err
	}
	if err := engine.interactiveSlots.Acquire(ctx, 1); err != nil {
		return output, err
	}
	defer engine.interactiveSlots.Release(1)
	return generateWithRetry(ctx, engine, budget, request, current.validate)
}

// generatePart returns the stored output of a summary or quiz task, or generates and stores it. A part that has started
// continues after ctx ends, so repeated requests make progress even when one part takes longer than their timeout.
func generatePart[Output any](
	ctx context.Context, engine *Engine, budget tokenBudget, source generation.Source, current task[Output],
) (output Output, err error) {
	request, err := current.buildRequest(engine.config.Model, budget)
	if err != nil {
		return output, err
	}
	key := fmt.Sprintf("llm:%x:%d", sha256.Sum256([]byte(encodeJSON(request))), current.variant)
	if isFound, err := engine.parts.LoadPart(ctx, source, key, &output); isFound || err != nil {
		return output, err
	}
	if err := engine.backgroundSlots.Acquire(ctx, 1); err != nil {
		return output, err
	}

	return runDetached(ctx, func(ctx context.Context) (output Output, err error) {
		defer engine.backgroundSlots.Release(1)
		// The previous holder of the slot can have been an earlier request for the same part.
		if isFound, err := engine.parts.LoadPart(ctx, source, key, &output); isFound || err != nil {
			return output, err
		}
		if output, err = generateWithRetry(ctx, engine, budget, request, current.validate); err != nil {
			return output, err
		}
		return output, engine.parts.SavePart(ctx, source, key, output)
	})
}

// runDetached waits for run until ctx ends. run continues for up to partTimeout regardless.
func runDetached[Output any](ctx context.Context, run func(context.Context) (Output, error)) (Output, error) {
	var output Output
	done := make(chan error, 1)
	go func() {
		detachedCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), partTimeout)
		defer cancel()
		var err error
		output, err = run(detachedCtx)
		done <- err
	}()
	select {
	case err := <-done:
		return output, err
	case <-ctx.Done():
		var zero Output
		return zero, ctx.Err()
	}
}

// generateWithRetry sends request, and once more with the reason if the first output is invalid.
func generateWithRetry[Output any](
	ctx context.Context, engine *Engine, budget tokenBudget, request completionRequest, validate func(Output) error,
) (Output, error) {
	output, err := generateOnce(ctx, engine, budget, request, validate)
	if !errors.Is(err, generation.ErrOutputInvalid) {
		return output, err
	}
	notice, err := renderTemplate("retry", truncateText(err.Error(), maxFeedbackTokens))
	if err != nil {
		return output, err
	}
	instructions, data := request.Messages[0], request.Messages[1]
	data.Content += "\n\n" + notice
	request.Messages = []message{instructions, data}
	output, err = generateOnce(ctx, engine, budget, request, validate)
	if _, isSchemaError := errors.AsType[*jsonschema.ValidationError](err); isSchemaError {
		// A schema error quotes the output, which must stay out of logs.
		return output, fmt.Errorf("%w: it does not match schema %q", generation.ErrOutputInvalid, request.ResponseFormat.JSONSchema.Name)
	}
	return output, err
}

func generateOnce[Output any](
	ctx context.Context, engine *Engine, budget tokenBudget, request completionRequest, validate func(Output) error,
) (output Output, err error) {
	tokenCount := chatTemplateTokens + request.MaxTokens
	for _, sent := range request.Messages {
		tokenCount += estimateMaxTokens(sent.Content)
	}
	if tokenCount > budget.contextTokens {
		return output, fmt.Errorf("%w: request needs %d of %d tokens",
			generation.ErrInputTooLarge, tokenCount, budget.contextTokens)
	}

	completion, err := engine.client.createCompletion(ctx, request)
	if err != nil {
		return output, err
	}
	if err = decodeOutput(completion, request.ResponseFormat.JSONSchema.Schema, &output); err == nil {
		err = validate(output)
	}
	if err != nil {
		return output, fmt.Errorf("%w: %w", generation.ErrOutputInvalid, err)
	}
	return output, nil
}
