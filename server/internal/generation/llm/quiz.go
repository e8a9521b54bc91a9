package llm

import (
	"context"
	"fmt"
	"math/rand/v2"
	"slices"
	"strings"

	"dogear/server/internal/generation"
)

const (
	questionsPerRequest = 5
	// minTokensPerQuestion is about one full sentence, by estimateMinTokens.
	minTokensPerQuestion = 12
	maxExcerptTokens     = 700
)

type quizData struct {
	Excerpts []excerpt `json:"excerpts"`
}

type excerpt struct {
	ID    string `json:"id"`
	Lines []line `json:"lines"`
}

// quizOutput maps an excerpt's ID to its question.
type quizOutput map[string]questionOutput

type questionOutput struct {
	Segment     int       `json:"segment"`
	Question    string    `json:"question"`
	Answer      string    `json:"answer"`
	Distractors [3]string `json:"distractors"`
}

// CreateQuiz implements generation.Engine. It asks for one question on each of QuestionCount evenly spread excerpts.
func (e *Engine) CreateQuiz(ctx context.Context, request generation.QuizRequest) ([]generation.Question, error) {
	lines := buildLines(request.Source, 0, len(request.Source.Segments))
	if len(lines) < request.QuestionCount || !hasMinTokens(lines, request.QuestionCount*minTokensPerQuestion) {
		return nil, fmt.Errorf("%w: %d lines for %d questions",
			generation.ErrTranscriptTooShort, len(lines), request.QuestionCount)
	}

	return runOperation(ctx, e, func(budget tokenBudget) ([]generation.Question, error) {
		var questions []generation.Question
		for batch := range slices.Chunk(selectExcerpts(lines, request, budget), questionsPerRequest) {
			output, err := generatePart(ctx, e, budget, request.Source, task[quizOutput]{
				name:     "quiz",
				language: request.Language,
				data:     quizData{Excerpts: batch},
				variant:  request.Seed,
				validate: func(output quizOutput) error { return validateQuiz(output, request.Language) },
			})
			if err != nil {
				return nil, err
			}
			for _, current := range batch {
				written := output[current.ID]
				questions = append(questions, generation.Question{
					Prompt:       written.Question,
					Answer:       written.Answer,
					Distractors:  written.Distractors,
					SegmentIndex: written.Segment,
				})
			}
		}
		return questions, nil
	})
}

func hasMinTokens(lines []line, minTokens int) bool {
	tokenCount := 0
	for _, current := range lines {
		if tokenCount += estimateMinTokens(current.Text); tokenCount >= minTokens {
			return true
		}
	}
	return false
}

// selectExcerpts divides lines into one section a question and takes a window of each, chosen by the request's seed.
func selectExcerpts(lines []line, request generation.QuizRequest, budget tokenBudget) []excerpt {
	random := rand.New(rand.NewPCG(request.Seed, 0))
	excerptTokens := min(maxExcerptTokens, budget.dataTokens/questionsPerRequest)
	var excerpts []excerpt
	for index, section := range splitEvenly(lines, request.QuestionCount) {
		windowSize := len(takeWithinBudget(section, excerptTokens))
		startIndex := random.IntN(len(section) - windowSize + 1)
		excerpts = append(excerpts, excerpt{
			ID:    fmt.Sprintf("excerpt%d", index+1),
			Lines: takeWithinBudget(section[startIndex:], excerptTokens),
		})
	}
	return excerpts
}

func validateQuiz(output quizOutput, languageCode string) error {
	var prompts []string
	for excerptID, question := range output {
		options := append([]string{question.Answer}, question.Distractors[:]...)
		if slices.ContainsFunc(options, isBlank) || containsDuplicate(options) {
			return fmt.Errorf("%s does not have four distinct options", excerptID)
		}
		prompts = append(prompts, question.Question)
	}
	// Options are often names or figures, so only the prompts show the language.
	return validateTexts(languageCode, prompts...)
}

func containsDuplicate(texts []string) bool {
	normalized := map[string]bool{}
	for _, text := range texts {
		normalized[strings.ToLower(strings.TrimRight(strings.TrimSpace(text), ".。"))] = true
	}
	return len(normalized) < len(texts)
}
