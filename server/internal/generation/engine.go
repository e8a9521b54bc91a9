// Package generation defines what an engine writes from a transcript: summaries, quizzes and chat answers.
//
// An engine cites segments by their index in Transcript.Segments. The caller converts each index to that segment's
// start time, so an engine cannot invent a timestamp.
package generation

import (
	"context"
	"errors"

	"dogear/server/internal/transcript"
)

// NotCoveredText is the answer to a question that the transcript does not address.
const NotCoveredText = "Not covered in this video"

var (
	// ErrTranslationUnavailable means that the engine cannot write in the requested language.
	ErrTranslationUnavailable = errors.New("engine cannot write in the requested language")
	// ErrQuestionLanguageMismatch means that the engine answers only questions in the transcript's language.
	ErrQuestionLanguageMismatch = errors.New("question language differs from the transcript language")
	// ErrTranscriptTooShort means that the transcript supports fewer quiz questions than requested.
	ErrTranscriptTooShort = errors.New("transcript is too short for the requested question count")
)

// Engine writes text that is grounded in one transcript.
type Engine interface {
	Summarize(ctx context.Context, request SummaryRequest) (Summary, error)
	CreateQuiz(ctx context.Context, request QuizRequest) ([]Question, error)
	AnswerQuestion(ctx context.Context, request ChatRequest) (Answer, error)
}

// Source is the transcript that a request refers to.
type Source struct {
	transcript.Transcript
	// ItemID and Version identify the transcript's content, so that an engine can reuse work derived from it.
	ItemID  string
	Version int
}

// SummaryRequest asks for a summary in Language.
type SummaryRequest struct {
	Source   Source
	Language string
	// Variant is 0 for the first summary and increases with each regeneration.
	Variant int
}

// Summary is an overview with key points and chapters, both sorted by SegmentIndex.
type Summary struct {
	Overview  string
	KeyPoints []KeyPoint
	Chapters  []Chapter
}

// KeyPoint is one statement and the segment that supports it.
type KeyPoint struct {
	Text         string
	SegmentIndex int
}

// Chapter is one topic and its first segment.
type Chapter struct {
	Title        string
	SegmentIndex int
}

// QuizRequest asks for QuestionCount questions in Language.
type QuizRequest struct {
	Source        Source
	Language      string
	QuestionCount int
	// Seed varies the selection of questions. The caller shuffles the options.
	Seed uint64
}

// Question is one multiple-choice question. Answer and Distractors are four distinct strings.
type Question struct {
	Prompt       string
	Answer       string
	Distractors  [3]string
	SegmentIndex int
}

// ChatRequest asks for an answer to Message. History holds the earlier turns, oldest first.
type ChatRequest struct {
	Source  Source
	Message string
	History []ChatTurn
}

// ChatTurn is one earlier message.
type ChatTurn struct {
	IsUser bool
	Text   string
}

// Answer is a chat reply. When IsCovered is false, Text is NotCoveredText and SegmentIndexes is empty.
type Answer struct {
	Text      string
	IsCovered bool
	// SegmentIndexes holds at most three citations, the most relevant first.
	SegmentIndexes []int
}
