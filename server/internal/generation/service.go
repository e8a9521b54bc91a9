package generation

import (
	"context"
	"errors"
	"fmt"
	"hash/fnv"
	"log/slog"
	"slices"
	"time"

	"dogear/server/internal/language"
)

// requestTimeout is below the app's 60 s, so the app receives an error response and not a dropped connection.
const requestTimeout = 55 * time.Second

const quizCountsKey = "quiz-counts"

// Service answers with the backend, or with the extractive engine while the backend is unavailable.
type Service struct {
	backend  Backend
	fallback Engine
	parts    PartStore
	logger   *slog.Logger
}

// Result is generated content and the engine that wrote it.
type Result[Content any] struct {
	Engine  EngineName `json:"engine"`
	Content Content    `json:"content"`
}

type storedSummary struct {
	Result[TimedSummary]
	// VariantByEngine holds the last variant that each engine wrote. A summary by the fallback leaves the backend's
	// next variant unchanged, so the parts that a slow backend finishes later are still used.
	VariantByEngine map[EngineName]int `json:"variantByEngine"`
}

// NewService returns a Service. fallback is the extractive engine.
func NewService(backend Backend, fallback Engine, parts PartStore, logger *slog.Logger) *Service {
	return &Service{backend: backend, fallback: fallback, parts: parts, logger: logger}
}

// Summarize returns the stored summary in languageCode, or writes one. A failed regeneration keeps the stored one.
func (s *Service) Summarize(
	ctx context.Context, source Source, languageCode string, shouldRegenerate bool,
) (Result[TimedSummary], error) {
	if err := validateLanguage(source, languageCode); err != nil {
		return Result[TimedSummary]{}, err
	}
	key := "summary:" + languageCode
	stored := storedSummary{VariantByEngine: map[EngineName]int{}}
	isStored, err := s.parts.LoadPart(ctx, source, key, &stored)
	if err != nil {
		return Result[TimedSummary]{}, err
	}
	// A summary that the fallback wrote during an outage is replaced once the backend responds again.
	if isStored && !shouldRegenerate && stored.Engine == s.backend.Name() {
		return stored.Result, nil
	}

	stored.Result, err = runWithFallback(ctx, s, func(ctx context.Context, engine Engine, name EngineName) (TimedSummary, error) {
		variant, hasVariant := stored.VariantByEngine[name]
		if hasVariant && shouldRegenerate {
			variant++
		}
		summary, err := engine.Summarize(ctx, SummaryRequest{Source: source, Language: languageCode, Variant: variant})
		if err != nil {
			return TimedSummary{}, err
		}
		if len(summary.KeyPoints) == 0 {
			return TimedSummary{}, fmt.Errorf("%w: it has no sentence to summarize", ErrTranscriptTooShort)
		}
		stored.VariantByEngine[name] = variant
		return ResolveSummary(source, summary)
	})
	if err != nil {
		return Result[TimedSummary]{}, err
	}
	return stored.Result, s.parts.SavePart(ctx, source, key, stored)
}

// CreateQuiz writes a new quiz. An engine's seed changes only after that engine succeeds, so a retry reuses its
// finished parts.
func (s *Service) CreateQuiz(
	ctx context.Context, source Source, languageCode string, questionCount int,
) (Result[[]TimedQuestion], error) {
	if err := validateLanguage(source, languageCode); err != nil {
		return Result[[]TimedQuestion]{}, err
	}
	quizCountByEngine := map[EngineName]int{}
	if _, err := s.parts.LoadPart(ctx, source, quizCountsKey, &quizCountByEngine); err != nil {
		return Result[[]TimedQuestion]{}, err
	}

	result, err := runWithFallback(ctx, s, func(ctx context.Context, engine Engine, name EngineName) ([]TimedQuestion, error) {
		seed := deriveQuizSeed(source, quizCountByEngine[name])
		questions, err := engine.CreateQuiz(ctx, QuizRequest{
			Source: source, Language: languageCode, QuestionCount: questionCount, Seed: seed,
		})
		if err != nil {
			return nil, err
		}
		return ResolveQuiz(source, questions, seed)
	})
	if err != nil {
		return Result[[]TimedQuestion]{}, err
	}
	quizCountByEngine[result.Engine]++
	return result, s.parts.SavePart(ctx, source, quizCountsKey, quizCountByEngine)
}

// AnswerQuestion answers a chat message. Neither the message nor the answer is stored.
func (s *Service) AnswerQuestion(ctx context.Context, request ChatRequest) (Result[TimedAnswer], error) {
	return runWithFallback(ctx, s, func(ctx context.Context, engine Engine, _ EngineName) (TimedAnswer, error) {
		answer, err := engine.AnswerQuestion(ctx, request)
		if err != nil {
			return TimedAnswer{}, err
		}
		return ResolveAnswer(request.Source, answer)
	})
}

// Translate translates caption chunks. It has no fallback, since the extractive engine cannot translate.
func (s *Service) Translate(ctx context.Context, chunks []string, targetLanguage string) ([]string, error) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	translations, err := s.backend.Translate(ctx, chunks, targetLanguage)
	if errors.Is(err, ErrEngineUnavailable) {
		s.logger.WarnContext(ctx, "generation backend is unavailable for translation", "error", err)
		return nil, ErrTranslationUnavailable
	}
	return translations, err
}

func runWithFallback[Content any](
	ctx context.Context, service *Service, generate func(context.Context, Engine, EngineName) (Content, error),
) (Result[Content], error) {
	backendCtx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	content, err := generate(backendCtx, service.backend, service.backend.Name())
	if !errors.Is(err, ErrEngineUnavailable) {
		return Result[Content]{Engine: service.backend.Name(), Content: content}, err
	}
	service.logger.WarnContext(ctx, "generation backend is unavailable; using the extractive engine", "error", err)
	content, err = generate(ctx, service.fallback, EngineExtractive)
	return Result[Content]{Engine: EngineExtractive, Content: content}, err
}

func validateLanguage(source Source, languageCode string) error {
	if languageCode != source.Language && !slices.Contains(language.Codes, languageCode) {
		return fmt.Errorf("%w: %q is neither a summary language nor %q", ErrLanguageUnsupported, languageCode, source.Language)
	}
	return nil
}

func deriveQuizSeed(source Source, quizCount int) uint64 {
	hash := fnv.New64a()
	hash.Write(fmt.Appendf(nil, "%s/%d/%d", source.ItemID, source.Version, quizCount))
	return hash.Sum64()
}
