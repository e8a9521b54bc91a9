package llm

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"

	"dogear/server/internal/generation"
	"dogear/server/internal/language"
)

const (
	maxPassageCount = 12
	maxTurnTokens   = 400
	// minContextLineTokens is the least room for transcript text with which an answer is attempted.
	minContextLineTokens = 3 * maxLineTokens
)

type conversation struct {
	History  []turn `json:"history"`
	Question string `json:"question"`
}

type turn struct {
	Role string `json:"role"`
	Text string `json:"text"`
}

type chatData struct {
	Lines []line `json:"lines"`
	conversation
}

type chatOutput struct {
	IsCovered bool   `json:"isCovered"`
	Segments  []int  `json:"segments"`
	Text      string `json:"text"`
}

type queryOutput struct {
	Keywords string `json:"keywords"`
}

// AnswerQuestion implements generation.Engine. It sends the whole transcript if that fits, and passages otherwise.
func (e *Engine) AnswerQuestion(ctx context.Context, request generation.ChatRequest) (generation.Answer, error) {
	return runOperation(ctx, e, func(budget tokenBudget) (generation.Answer, error) {
		availableTokens := budget.dataTokens - countJSONTokens(request.Message)
		if availableTokens < minContextLineTokens {
			return generation.Answer{}, fmt.Errorf("%w: message leaves %d tokens for the transcript",
				generation.ErrInputTooLarge, availableTokens)
		}
		data := chatData{conversation: conversation{
			History:  selectRecentTurns(request.History, availableTokens/4),
			Question: request.Message,
		}}
		var err error
		if data.Lines, err = e.selectLines(ctx, request.Source, data.conversation, budget); err != nil {
			return generation.Answer{}, err
		}
		notCovered := generation.Answer{Text: generation.NotCoveredText}
		if len(data.Lines) == 0 {
			return notCovered, nil
		}

		output, err := generateInteractive(ctx, e, budget, task[chatOutput]{
			name:     "chat",
			data:     data,
			validate: func(output chatOutput) error { return validateAnswer(output, request) },
		})
		if err != nil {
			return generation.Answer{}, err
		}
		if !output.hasAnswer() {
			return notCovered, nil
		}
		return generation.Answer{Text: output.Text, IsCovered: true, SegmentIndexes: output.Segments}, nil
	})
}

func (o chatOutput) hasAnswer() bool {
	return o.IsCovered && !strings.EqualFold(strings.Trim(o.Text, " ."), generation.NotCoveredText)
}

// selectRecentTurns returns the latest turns that fit in maxTokens, oldest first.
func selectRecentTurns(history []generation.ChatTurn, maxTokens int) []turn {
	turns := []turn{}
	for _, earlier := range slices.Backward(history) {
		role := "assistant"
		if earlier.IsUser {
			role = "user"
		}
		turns = append(turns, turn{Role: role, Text: truncateText(earlier.Text, min(maxTurnTokens, maxTokens/2))})
	}
	turns = takeWithinBudget(turns, maxTokens)
	slices.Reverse(turns)
	return turns
}

// selectLines returns the transcript text that fits beside current, in order.
func (e *Engine) selectLines(
	ctx context.Context, source generation.Source, current conversation, budget tokenBudget,
) ([]line, error) {
	maxTokens := budget.dataTokens - countJSONTokens(current)
	allLines := buildLines(source, 0, len(source.Segments))
	if len(takeWithinBudget(allLines, maxTokens)) == len(allLines) {
		return allLines, nil
	}

	// The index matches words, so the model first resolves references to the history and translates the question.
	query, err := generateInteractive(ctx, e, budget, task[queryOutput]{
		name:     "query",
		language: source.Language,
		data:     current,
		validate: func(queryOutput) error { return nil },
	})
	if err != nil {
		return nil, err
	}
	// Key sentences answer questions about the whole recording, which match no passage.
	lines, err := e.listKeySentences(ctx, source)
	if err != nil {
		return nil, err
	}
	lines = takeWithinBudget(lines, maxTokens/3)
	for _, passage := range e.index.FindPassages(source, query.Keywords+" "+current.Question, maxPassageCount) {
		for _, candidate := range buildLines(source, passage.StartIndex, passage.EndIndex) {
			if !slices.Contains(lines, candidate) {
				lines = append(lines, candidate)
			}
		}
	}
	lines = takeWithinBudget(lines, maxTokens)
	sortLines(lines)
	return lines, nil
}

func (e *Engine) listKeySentences(ctx context.Context, source generation.Source) ([]line, error) {
	summary, err := e.index.Summarize(ctx, generation.SummaryRequest{Source: source, Language: source.Language})
	if err != nil {
		return nil, fmt.Errorf("select key sentences: %w", err)
	}
	var lines []line
	for _, keyPoint := range summary.KeyPoints {
		lines = append(lines, line{Segment: keyPoint.SegmentIndex, Text: truncateText(keyPoint.Text, maxLineTokens)})
	}
	return lines, nil
}

func validateAnswer(output chatOutput, request generation.ChatRequest) error {
	if !output.hasAnswer() {
		return nil
	}
	if isBlank(output.Text) || len(output.Segments) == 0 {
		return errors.New("a covered answer needs text and at least one segment")
	}
	// A question can ask for any language. Only a lapse into the transcript's language is clearly an error.
	questionLanguage, isQuestionReliable := detectLanguage(request.Message)
	answerLanguage, _ := detectLanguage(output.Text)
	if isQuestionReliable && language.IsSameGroup(answerLanguage, request.Source.Language) {
		return validateTexts(questionLanguage, output.Text)
	}
	return nil
}
