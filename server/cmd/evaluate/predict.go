package main

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"dogear/server/internal/generation"
	"dogear/server/internal/transcript"
)

// recording holds the only fields of an input file that are read, so that no reference label reaches the engine.
type recording struct {
	ID        string               `json:"id"`
	Title     string               `json:"title"`
	Language  string               `json:"language"`
	Segments  []transcript.Segment `json:"segments"`
	Questions []struct {
		Text string `json:"text"`
	} `json:"questions"`
	AbsentQuestions []string `json:"absentQuestions"`
}

// prediction is the content of one output file.
type prediction struct {
	SummaryText      string            `json:"summaryText"`
	KeyPointStartMs  []int             `json:"keyPointStartMs"`
	ChapterStartMs   []int             `json:"chapterStartMs"`
	SummaryElapsedMs float64           `json:"summaryElapsedMs"`
	Answers          []predictedAnswer `json:"answers"`
}

type predictedAnswer struct {
	Question    string `json:"question"`
	IsCovered   bool   `json:"isCovered"`
	CitationsMs []int  `json:"citationsMs"`
}

func predictRecording(ctx context.Context, engine generation.Engine, input recording) (prediction, error) {
	source := generation.Source{
		ItemID:     input.ID,
		Version:    1,
		Transcript: transcript.Transcript{Title: input.Title, Language: input.Language, Segments: input.Segments},
	}
	result, err := predictSummary(ctx, engine, source)
	if err != nil {
		return prediction{}, fmt.Errorf("summarize: %w", err)
	}
	var questions []string
	for _, question := range input.Questions {
		questions = append(questions, question.Text)
	}
	for _, question := range append(questions, input.AbsentQuestions...) {
		answer, err := predictAnswer(ctx, engine, source, question)
		if err != nil {
			return prediction{}, fmt.Errorf("answer question %q: %w", question, err)
		}
		result.Answers = append(result.Answers, answer)
	}
	return result, nil
}

func predictSummary(ctx context.Context, engine generation.Engine, source generation.Source) (prediction, error) {
	startTime := time.Now()
	summary, err := engine.Summarize(ctx, generation.SummaryRequest{Source: source, Language: source.Language})
	if err != nil {
		return prediction{}, err
	}
	timed, err := generation.ResolveSummary(source, summary)
	if err != nil {
		return prediction{}, err
	}
	result := prediction{
		KeyPointStartMs:  []int{},
		ChapterStartMs:   []int{},
		SummaryElapsedMs: float64(time.Since(startTime)) / float64(time.Millisecond),
		Answers:          []predictedAnswer{},
	}
	lines := []string{timed.Overview}
	for _, keyPoint := range timed.KeyPoints {
		lines = append(lines, keyPoint.Text)
		result.KeyPointStartMs = append(result.KeyPointStartMs, keyPoint.StartMs)
	}
	for _, chapter := range timed.Chapters {
		result.ChapterStartMs = append(result.ChapterStartMs, chapter.StartMs)
	}
	result.SummaryText = strings.Join(lines, "\n")
	return result, nil
}

// predictAnswer records a question that the engine refuses for its language as not covered.
func predictAnswer(ctx context.Context, engine generation.Engine, source generation.Source, question string) (predictedAnswer, error) {
	answer, err := engine.AnswerQuestion(ctx, generation.ChatRequest{Source: source, Message: question})
	if err != nil && !errors.Is(err, generation.ErrQuestionLanguageMismatch) {
		return predictedAnswer{}, err
	}
	timed, err := generation.ResolveAnswer(source, answer)
	if err != nil {
		return predictedAnswer{}, err
	}
	return predictedAnswer{Question: question, IsCovered: timed.IsCovered, CitationsMs: timed.CitationsMs}, nil
}
