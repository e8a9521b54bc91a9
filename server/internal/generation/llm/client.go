package llm

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"sync/atomic"
	"time"

	"dogear/server/internal/generation"
)

const (
	dialTimeout      = 5 * time.Second
	maxResponseBytes = 1 << 20
)

// errContextOverflow means that the server refused or truncated a prompt that exceeded its context.
var errContextOverflow = errors.New("prompt exceeds the server's context")

type client struct {
	endpoint   string
	apiKey     string
	httpClient *http.Client
	// completionCount counts the server's completions for all requests, which shows whether it is working.
	completionCount atomic.Int64
}

// completionRequest has no seed: with a fixed one, a retry would reproduce the same invalid output.
type completionRequest struct {
	Model           string         `json:"model"`
	Messages        []message      `json:"messages"`
	MaxTokens       int            `json:"max_tokens"`
	Temperature     float64        `json:"temperature"`
	ReasoningEffort string         `json:"reasoning_effort"`
	ResponseFormat  responseFormat `json:"response_format"`
}

type message struct {
	Role    string `json:"role"`
	Content string `json:"content"`
}

type responseFormat struct {
	Type       string      `json:"type"`
	JSONSchema namedSchema `json:"json_schema"`
}

type namedSchema struct {
	Name   string          `json:"name"`
	Schema json.RawMessage `json:"schema"`
}

type completionResponse struct {
	Choices []choice `json:"choices"`
	Usage   struct {
		PromptTokens int `json:"prompt_tokens"`
	} `json:"usage"`
	// Error omits the server's message, which can quote the prompt or the output and would be logged.
	Error struct {
		Type string `json:"type"`
	} `json:"error"`
}

type choice struct {
	Message      message `json:"message"`
	FinishReason string  `json:"finish_reason"`
}

func newClient(config Config) *client {
	baseURL := strings.TrimSuffix(strings.TrimRight(config.BaseURL, "/"), "/v1")
	transport := &http.Transport{
		DialContext:         (&net.Dialer{Timeout: dialTimeout}).DialContext,
		TLSHandshakeTimeout: dialTimeout,
		MaxIdleConnsPerHost: config.BackgroundConcurrency + config.InteractiveConcurrency,
		IdleConnTimeout:     time.Minute,
	}
	return &client{
		endpoint:   baseURL + "/v1/chat/completions",
		apiKey:     config.APIKey,
		httpClient: &http.Client{Transport: transport},
	}
}

// createCompletion sends one request. Its error is ctx's, errContextOverflow or generation.ErrEngineUnavailable.
func (c *client) createCompletion(ctx context.Context, request completionRequest) (choice, error) {
	status, response, err := c.postRequest(ctx, request)
	switch {
	case err != nil && ctx.Err() != nil:
		return choice{}, ctx.Err()
	case err != nil:
		return choice{}, fmt.Errorf("%w: %w", generation.ErrEngineUnavailable, err)
	case response.Error.Type == "exceed_context_size_error":
		return choice{}, errContextOverflow
	case status != http.StatusOK || len(response.Choices) == 0:
		return choice{}, fmt.Errorf("%w: status %d, error type %q", generation.ErrEngineUnavailable, status, response.Error.Type)
	}
	c.completionCount.Add(1)

	// Ollama truncates an oversized prompt and returns 200. The only evidence is a low token count.
	minPromptTokens := 0
	for _, sent := range request.Messages {
		minPromptTokens += estimateMinTokens(sent.Content)
	}
	if reported := response.Usage.PromptTokens; reported > 0 && reported < minPromptTokens {
		return choice{}, fmt.Errorf("%w: server read %d of at least %d tokens", errContextOverflow, reported, minPromptTokens)
	}
	return response.Choices[0], nil
}

func (c *client) postRequest(ctx context.Context, request completionRequest) (int, completionResponse, error) {
	body, err := json.Marshal(request)
	if err != nil {
		return 0, completionResponse{}, fmt.Errorf("encode request: %w", err)
	}
	httpRequest, err := http.NewRequestWithContext(ctx, http.MethodPost, c.endpoint, bytes.NewReader(body))
	if err != nil {
		return 0, completionResponse{}, fmt.Errorf("create request: %w", err)
	}
	httpRequest.Header.Set("Content-Type", "application/json")
	if c.apiKey != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+c.apiKey)
	}
	httpResponse, err := c.httpClient.Do(httpRequest)
	if err != nil {
		return 0, completionResponse{}, err
	}
	defer func() { _ = httpResponse.Body.Close() }()

	var response completionResponse
	if err := json.NewDecoder(io.LimitReader(httpResponse.Body, maxResponseBytes)).Decode(&response); err != nil {
		return 0, completionResponse{}, fmt.Errorf("decode response with status %d: %w", httpResponse.StatusCode, err)
	}
	return httpResponse.StatusCode, response, nil
}
