package llm_test

import (
	"context"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dogear/server/internal/generation"
	"dogear/server/internal/generation/llm"
	"dogear/server/internal/generation/llm/llmtest"
)

func TestRequestConstrainsOutputAndDisablesReasoning(t *testing.T) {
	server := llmtest.StartServer(t, nil)
	config := server.GetConfig()
	config.APIKey = "secret"

	_, err := newEngine(t, config, 240).Translate(t.Context(), []string{"Hello"}, "de")

	require.NoError(t, err)
	request := server.ListRequests()[0]
	assert.Equal(t, "json_schema", request.ResponseFormat.Type)
	assert.Equal(t, "none", request.ReasoningEffort)
	assert.Equal(t, "scripted", request.Model)
	assert.Equal(t, "Bearer secret", request.Authorization)
}

func TestBaseURLWorksWithAndWithoutVersionSuffix(t *testing.T) {
	server := llmtest.StartServer(t, nil)
	config := server.GetConfig()

	for _, suffix := range []string{"", "/", "/v1", "/v1/"} {
		config.BaseURL = server.URL + suffix
		_, err := newEngine(t, config, 240).Translate(t.Context(), []string{"Hello"}, "de")

		assert.NoError(t, err, "suffix %q", suffix)
	}
}

func TestNewEngineNamesInvalidSetting(t *testing.T) {
	for variable, config := range map[string]llm.Config{
		"LLM_BASE_URL":               {BaseURL: "localhost:11434"},
		"LLM_CONTEXT_TOKENS":         {BaseURL: "http://llm.example.org", ContextTokens: 2048},
		"LLM_BACKGROUND_CONCURRENCY": {BaseURL: "http://llm.example.org", ContextTokens: 8192},
	} {
		_, err := llm.NewEngine(config, sharedIndex, &generation.MemoryPartStore{})

		assert.ErrorContains(t, err, variable)
	}
}

func TestServerErrorsMeanUnavailable(t *testing.T) {
	for name, reply := range map[string]llmtest.Reply{
		"Ollama lacks the model":     {Status: http.StatusNotFound, ErrorType: "not_found_error"},
		"Ollama's queue is full":     {Status: http.StatusServiceUnavailable, ErrorType: "api_error"},
		"Ollama failed to load":      {Status: http.StatusInternalServerError, ErrorType: "api_error"},
		"llama.cpp is still loading": {Status: http.StatusServiceUnavailable, ErrorType: "unavailable_error"},
	} {
		t.Run(name, func(t *testing.T) {
			engine, _ := startEngine(t, llmtest.ReplyInOrder(reply))

			_, err := summarizeIn(t, engine, buildLecture(3), "en")

			assert.ErrorIs(t, err, generation.ErrEngineUnavailable)
		})
	}
}

func TestDroppedConnectionMeansUnavailable(t *testing.T) {
	engine, _ := startEngine(t, func(llmtest.Request) llmtest.Reply { panic(http.ErrAbortHandler) })

	_, err := summarizeIn(t, engine, buildLecture(3), "en")

	assert.ErrorIs(t, err, generation.ErrEngineUnavailable)
}

// manualDeadline is a context whose deadline passes when a test calls expire.
type manualDeadline struct {
	context.Context
	done   chan struct{}
	expire func()
}

func newManualDeadline() manualDeadline {
	done := make(chan struct{})
	return manualDeadline{Context: context.Background(), done: done, expire: sync.OnceFunc(func() { close(done) })}
}

func (d manualDeadline) Done() <-chan struct{} { return d.done }

func (d manualDeadline) Err() error {
	select {
	case <-d.done:
		return context.DeadlineExceeded
	default:
		return nil
	}
}

// summarizeUntilDeadline lets the deadline pass while the server holds the request of blockedTaskName.
func summarizeUntilDeadline(t *testing.T, blockedTaskName string) error {
	deadline := newManualDeadline()
	engine, _ := startEngine(t, func(request llmtest.Request) llmtest.Reply {
		if request.GetTaskName() == blockedTaskName {
			deadline.expire()
			<-t.Context().Done()
		}
		return llmtest.Reply{}
	})
	_, err := engine.Summarize(deadline, generation.SummaryRequest{Source: buildLecture(3), Language: "en"})
	return err
}

func TestNoCompletionBeforeDeadlineMeansUnavailable(t *testing.T) {
	assert.ErrorIs(t, summarizeUntilDeadline(t, "notes"), generation.ErrEngineUnavailable)
}

func TestDeadlineAfterACompletionIsATimeout(t *testing.T) {
	err := summarizeUntilDeadline(t, "summary")

	assert.ErrorIs(t, err, context.DeadlineExceeded)
	assert.NotErrorIs(t, err, generation.ErrEngineUnavailable)
}

func TestSmallerServerContextIsDetectedAndNoSegmentIsLost(t *testing.T) {
	const serverContextTokens = 3500
	for name, overflowReply := range map[string]llmtest.Reply{
		"Ollama truncates silently": {PromptTokens: serverContextTokens / 2},
		"llama.cpp refuses":         {Status: http.StatusBadRequest, ErrorType: "exceed_context_size_error"},
	} {
		t.Run(name, func(t *testing.T) {
			server := llmtest.StartServer(t, func(request llmtest.Request) llmtest.Reply {
				if request.CountPromptTokens() > serverContextTokens {
					return overflowReply
				}
				return llmtest.Reply{}
			})
			config := server.GetConfig()
			config.ContextTokens = 16384

			_, err := summarizeIn(t, newEngine(t, config, 400), buildLecture(400), "en")

			require.NoError(t, err)
			var intactRequests []llmtest.Request
			for _, request := range server.ListRequests("notes") {
				if request.CountPromptTokens() <= serverContextTokens {
					intactRequests = append(intactRequests, request)
				}
			}
			assert.Len(t, listSentSegments(intactRequests...), 400)
		})
	}
}

func TestServerContextBelowMinimumMeansUnavailable(t *testing.T) {
	engine, _ := startEngine(t, replyToTask("notes", llmtest.Reply{PromptTokens: 10}))

	_, err := summarizeIn(t, engine, buildLecture(30), "en")

	assert.ErrorIs(t, err, generation.ErrEngineUnavailable)
}

func TestSmallerServerContextIsRemembered(t *testing.T) {
	engine, server := startEngine(t, llmtest.ReplyInOrder(llmtest.Reply{PromptTokens: 10}))

	for range 2 {
		_, err := engine.Translate(t.Context(), []string{"Hello"}, "de")
		require.NoError(t, err)
	}

	requests := server.ListRequests()
	assert.Less(t, requests[2].MaxTokens, requests[0].MaxTokens)
}

func TestTextWithUnusuallyFewTokensDoesNotReduceContextForOthers(t *testing.T) {
	engine, server := startEngine(t, replyToTask("chat", llmtest.Reply{PromptTokens: 10}))
	_, err := engine.AnswerQuestion(t.Context(), generation.ChatRequest{Source: buildLecture(3), Message: strings.Repeat("哈", 100)})
	require.Error(t, err)

	_, err = engine.Translate(t.Context(), []string{"Hello"}, "de")

	require.NoError(t, err)
	assert.Equal(t, server.ListRequests("chat")[0].MaxTokens, server.ListRequests("translation")[0].MaxTokens)
}

// blockNotes returns a script that holds every notes request until the returned function is called.
func blockNotes(started chan<- struct{}) (llmtest.Script, func()) {
	released, release := context.WithCancel(context.Background())
	return func(request llmtest.Request) llmtest.Reply {
		if request.GetTaskName() == "notes" && released.Err() == nil {
			started <- struct{}{}
			<-released.Done()
		}
		return llmtest.Reply{}
	}, release
}

func TestCaptionsAndChatPassQueuedSummaries(t *testing.T) {
	const summaryCount = 4
	started := make(chan struct{}, summaryCount)
	script, release := blockNotes(started)
	defer release()
	engine, server := startEngine(t, script)
	summaryErrors := make(chan error, summaryCount)
	for index := range summaryCount {
		go func() {
			_, err := summarizeIn(t, engine, buildLecture(300+index), "en")
			summaryErrors <- err
		}()
	}
	<-started

	_, translationErr := engine.Translate(t.Context(), []string{"Hello"}, "de")
	_, chatErr := engine.AnswerQuestion(t.Context(), generation.ChatRequest{Source: buildLecture(3), Message: "Why?"})

	assert.NoError(t, translationErr)
	assert.NoError(t, chatErr)
	assert.Len(t, server.ListRequests("notes"), 1)
	release()
	for range summaryCount {
		assert.NoError(t, <-summaryErrors)
	}
}

// The engine refuses to send a request that exceeds the context, so success shows that every prompt fitted, including
// the retry that the script forces.
func TestAnyTranscriptFitsSmallestContext(t *testing.T) {
	server := llmtest.StartServer(t, func(request llmtest.Request) llmtest.Reply {
		if strings.Contains(request.GetData(), "Your previous reply") {
			return llmtest.Reply{}
		}
		return llmtest.Reply{Content: `{"` + strings.Repeat("<", 900) + `": 1}`}
	})
	config := server.GetConfig()
	config.ContextTokens = 4096
	segmentText := rapid.Custom(func(t *rapid.T) string {
		unit := rapid.SampledFrom([]string{"reef ", "珊瑚礁", "ปะการัง", "প্রবাল ", "<a>", "🪸a", "\"a\n", "7. "}).Draw(t, "unit")
		return strings.Repeat(unit, rapid.IntRange(40, 200).Draw(t, "repeatCount"))
	})
	buildInput := rapid.SliceOfN(segmentText, 5, 9)

	for seed := range 12 {
		source := buildSource(buildInput.Example(seed)...)
		history := []generation.ChatTurn{{IsUser: true, Text: source.Segments[0].Text}, {Text: source.Segments[1].Text}}
		engine := newEngine(t, config, 3)

		_, summaryErr := summarizeIn(t, engine, source, "bn")
		_, quizErr := engine.CreateQuiz(t.Context(), generation.QuizRequest{Source: source, Language: "id", QuestionCount: 5})
		_, chatErr := engine.AnswerQuestion(t.Context(), generation.ChatRequest{Source: source, Message: "reef", History: history})

		assert.NoError(t, summaryErr, "seed %d", seed)
		assert.NoError(t, quizErr, "seed %d", seed)
		assert.NoError(t, chatErr, "seed %d", seed)
	}
}
