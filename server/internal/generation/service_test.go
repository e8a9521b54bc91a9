package generation_test

import (
	"context"
	"fmt"
	"log/slog"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/generation"
	"dogear/server/internal/transcript"
)

// fakeEngine echoes each request's variant or seed. fail, if set, decides the error of each call.
type fakeEngine struct {
	fail      func(context.Context) error
	callCount int
	lastSeed  uint64
}

func (e *fakeEngine) failWith(err error) { e.fail = func(context.Context) error { return err } }

func (e *fakeEngine) recordCall(ctx context.Context) error {
	e.callCount++
	if e.fail == nil {
		return nil
	}
	return e.fail(ctx)
}

func (e *fakeEngine) Name() generation.EngineName { return generation.EngineLLM }

func (e *fakeEngine) Summarize(ctx context.Context, request generation.SummaryRequest) (generation.Summary, error) {
	overview := fmt.Sprint(request.Language, " variant ", request.Variant)
	return generation.Summary{Overview: overview, KeyPoints: []generation.KeyPoint{{Text: overview}}}, e.recordCall(ctx)
}

func (e *fakeEngine) CreateQuiz(ctx context.Context, request generation.QuizRequest) ([]generation.Question, error) {
	e.lastSeed = request.Seed
	return nil, e.recordCall(ctx)
}

func (e *fakeEngine) AnswerQuestion(ctx context.Context, _ generation.ChatRequest) (generation.Answer, error) {
	return generation.Answer{}, e.recordCall(ctx)
}

func (e *fakeEngine) Translate(ctx context.Context, chunks []string, _ string) ([]string, error) {
	return chunks, e.recordCall(ctx)
}

var discardLogger = slog.New(slog.DiscardHandler)

var czechSource = generation.Source{
	ItemID: "item-1", Version: 1,
	Transcript: transcript.Transcript{Language: "cs", Segments: []transcript.Segment{{StartMs: 400, Text: "Ahoj."}}},
}

func newService() (*generation.Service, *fakeEngine) {
	backend := &fakeEngine{}
	return generation.NewService(backend, &fakeEngine{}, &generation.MemoryPartStore{}, discardLogger), backend
}

func requireSummary(t *testing.T, service *generation.Service, languageCode string, shouldRegenerate bool) string {
	result, err := service.Summarize(t.Context(), czechSource, languageCode, shouldRegenerate)
	require.NoError(t, err)
	return fmt.Sprintf("%s: %s", result.Engine, result.Content.Overview)
}

func TestSummaryIsStoredForEachLanguage(t *testing.T) {
	service, backend := newService()
	requireSummary(t, service, "en", false)

	assert.Equal(t, "llm: de variant 0", requireSummary(t, service, "de", false))
	assert.Equal(t, "llm: en variant 0", requireSummary(t, service, "en", false))
	assert.Equal(t, 2, backend.callCount)
}

func TestRegenerationReplacesStoredSummary(t *testing.T) {
	service, _ := newService()
	requireSummary(t, service, "en", false)

	requireSummary(t, service, "en", true)
	requireSummary(t, service, "en", true)

	assert.Equal(t, "llm: en variant 2", requireSummary(t, service, "en", false))
}

func TestFailedRegenerationKeepsStoredSummary(t *testing.T) {
	service, backend := newService()
	requireSummary(t, service, "en", false)
	backend.failWith(generation.ErrOutputInvalid)

	_, err := service.Summarize(t.Context(), czechSource, "en", true)

	assert.ErrorIs(t, err, generation.ErrOutputInvalid)
	assert.Equal(t, "llm: en variant 0", requireSummary(t, service, "en", false))
}

func TestFallbackSummaryIsReplacedAfterOutage(t *testing.T) {
	service, backend := newService()
	backend.failWith(generation.ErrEngineUnavailable)
	require.Equal(t, "extractive: cs variant 0", requireSummary(t, service, "cs", false))

	backend.failWith(nil)

	assert.Equal(t, "llm: cs variant 0", requireSummary(t, service, "cs", false))
}

func TestRegenerationByFallbackDoesNotSkipBackendVariant(t *testing.T) {
	service, backend := newService()
	requireSummary(t, service, "cs", false)
	backend.failWith(generation.ErrEngineUnavailable)
	requireSummary(t, service, "cs", true)

	backend.failWith(nil)

	assert.Equal(t, "llm: cs variant 1", requireSummary(t, service, "cs", true))
}

func TestRegenerationDuringOutageChangesFallbackSummary(t *testing.T) {
	service, backend := newService()
	backend.failWith(generation.ErrEngineUnavailable)
	requireSummary(t, service, "cs", false)

	assert.Equal(t, "extractive: cs variant 1", requireSummary(t, service, "cs", true))
}

func TestUnlistedLanguageIsRefusedUnlessSpoken(t *testing.T) {
	service, _ := newService()

	_, err := service.Summarize(t.Context(), czechSource, "hu", false)

	assert.ErrorIs(t, err, generation.ErrLanguageUnsupported)
}

func TestQuizSeedChangesOnlyAfterSuccess(t *testing.T) {
	service, backend := newService()
	var seeds []uint64

	for _, outcome := range []error{context.DeadlineExceeded, nil, nil} {
		backend.failWith(outcome)
		_, err := service.CreateQuiz(t.Context(), czechSource, "en", 5)
		require.ErrorIs(t, err, outcome)
		seeds = append(seeds, backend.lastSeed)
	}

	assert.Equal(t, seeds[0], seeds[1])
	assert.NotEqual(t, seeds[1], seeds[2])
}

func TestQuizByFallbackDoesNotChangeBackendSeed(t *testing.T) {
	service, backend := newService()
	backend.failWith(generation.ErrEngineUnavailable)
	var seeds []uint64

	for range 2 {
		_, err := service.CreateQuiz(t.Context(), czechSource, "cs", 5)
		require.NoError(t, err)
		seeds = append(seeds, backend.lastSeed)
	}

	assert.Equal(t, seeds[0], seeds[1])
}

func TestFallbackGetsLiveContextAfterBackendUsedAllTime(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		backend := &fakeEngine{fail: func(ctx context.Context) error {
			<-ctx.Done()
			return generation.ErrEngineUnavailable
		}}
		fallback := &fakeEngine{fail: context.Context.Err}
		service := generation.NewService(backend, fallback, &generation.MemoryPartStore{}, discardLogger)

		assert.Equal(t, "extractive: cs variant 0", requireSummary(t, service, "cs", false))
	})
}

func TestSlowBackendTimesOutBeforeAppDoes(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		service, backend := newService()
		backend.fail = func(ctx context.Context) error {
			<-ctx.Done()
			return ctx.Err()
		}
		startedAt := time.Now()

		_, err := service.AnswerQuestion(t.Context(), generation.ChatRequest{Source: czechSource})

		assert.ErrorIs(t, err, context.DeadlineExceeded)
		assert.Equal(t, 55*time.Second, time.Since(startedAt), "elapsed time on the fake clock")
	})
}
