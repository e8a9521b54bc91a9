// Package llmtest provides a scripted OpenAI-compatible server on loopback.
package llmtest

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"dogear/server/internal/generation/llm"
)

// Request is one received chat completion request.
type Request struct {
	Model           string  `json:"model"`
	MaxTokens       int     `json:"max_tokens"`
	Temperature     float64 `json:"temperature"`
	ReasoningEffort string  `json:"reasoning_effort"`
	Messages        []struct {
		Role    string `json:"role"`
		Content string `json:"content"`
	} `json:"messages"`
	ResponseFormat struct {
		Type       string `json:"type"`
		JSONSchema struct {
			Name   string `json:"name"`
			Schema schema `json:"schema"`
		} `json:"json_schema"`
	} `json:"response_format"`
	Authorization string `json:"-"`
}

// Reply is the response to one Request. Its zero value is a valid completion.
type Reply struct {
	// Content defaults to Request.BuildValidOutput.
	Content      string
	FinishReason string
	// PromptTokens defaults to Request.CountPromptTokens.
	PromptTokens int
	// A non-zero Status sends an error of ErrorType instead of a completion.
	Status    int
	ErrorType string
	// ErrorMessage defaults to the text of Status.
	ErrorMessage string
}

// Script chooses the reply to a request. It can block.
type Script func(Request) Reply

// Server records its requests.
type Server struct {
	*httptest.Server
	mutex    sync.Mutex
	requests []Request
}

// StartServer starts a server that stops with the test. A nil script answers every request validly.
func StartServer(t testing.TB, script Script) *Server {
	server := &Server{}
	mux := http.NewServeMux()
	mux.HandleFunc("POST /v1/chat/completions", func(w http.ResponseWriter, httpRequest *http.Request) {
		request := Request{Authorization: httpRequest.Header.Get("Authorization")}
		if !assert.NoError(t, json.NewDecoder(httpRequest.Body).Decode(&request)) {
			return
		}
		server.mutex.Lock()
		server.requests = append(server.requests, request)
		server.mutex.Unlock()
		var reply Reply
		if script != nil {
			reply = script(request)
		}
		writeReply(w, request, reply)
	})
	server.Server = httptest.NewServer(mux)
	t.Cleanup(server.Close)
	return server
}

// ReplyInOrder returns a script that sends replies one after another, and valid completions after the last.
func ReplyInOrder(replies ...Reply) Script {
	queue := make(chan Reply, len(replies))
	for _, reply := range replies {
		queue <- reply
	}
	close(queue)
	return func(Request) Reply { return <-queue }
}

// GetConfig returns engine settings with an 8k context that address this server.
func (s *Server) GetConfig() llm.Config {
	return llm.Config{
		BaseURL: s.URL + "/v1", Model: "scripted", ContextTokens: 8192, BackgroundConcurrency: 1, InteractiveConcurrency: 3,
	}
}

// ListRequests returns the requests so far. With taskNames, it returns only those of these tasks.
func (s *Server) ListRequests(taskNames ...string) []Request {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(s.requests), func(request Request) bool {
		return len(taskNames) > 0 && !slices.Contains(taskNames, request.GetTaskName())
	})
}

// GetTaskName returns the schema's name: notes, summary, quiz, query, chat or translation.
func (r Request) GetTaskName() string { return r.ResponseFormat.JSONSchema.Name }

// GetInstructions returns the system message.
func (r Request) GetInstructions() string { return r.Messages[0].Content }

// GetData returns the user message.
func (r Request) GetData() string { return r.Messages[1].Content }

// CountPromptTokens imitates a tokenizer that averages three bytes a token.
func (r Request) CountPromptTokens() int {
	return (len(r.GetInstructions()) + len(r.GetData())) / 3
}
