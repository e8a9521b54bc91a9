// Package extractive implements generation.Engine without a model, by selecting text from the transcript.
package extractive

import (
	"cmp"
	"context"
	"slices"
	"strings"
	"unicode"

	"dogear/server/internal/generation"
)

// Engine is safe for concurrent use.
type Engine struct{}

// Passage is a range of segments. EndIndex is exclusive.
type Passage struct{ StartIndex, EndIndex int }

// NewEngine returns an Engine.
func NewEngine() *Engine { return &Engine{} }

func splitWords(text string) []string {
	words := strings.FieldsFunc(strings.ToLower(text), func(character rune) bool { return !unicode.IsLetter(character) })
	return slices.DeleteFunc(words, func(word string) bool { return len(word) < 5 })
}

// listLongestSegments returns the index of the longest segment in each of count equal parts.
func listLongestSegments(source generation.Source, count int) []int {
	var indexes []int
	count = min(count, len(source.Segments))
	for part := range count {
		best := part * len(source.Segments) / count
		for index := best; index < (part+1)*len(source.Segments)/count; index++ {
			if len(source.Segments[index].Text) > len(source.Segments[best].Text) {
				best = index
			}
		}
		indexes = append(indexes, best)
	}
	return indexes
}

// Summarize selects key points from the whole transcript.
func (engine *Engine) Summarize(_ context.Context, request generation.SummaryRequest) (generation.Summary, error) {
	if request.Language != request.Source.Language {
		return generation.Summary{}, generation.ErrTranslationUnavailable
	}
	summary := generation.Summary{Chapters: engine.FindChapters(request.Source)}
	for _, index := range listLongestSegments(request.Source, 5+request.Variant%3) {
		summary.Overview = cmp.Or(summary.Overview, request.Source.Segments[index].Text)
		summary.KeyPoints = append(summary.KeyPoints, generation.KeyPoint{Text: request.Source.Segments[index].Text, SegmentIndex: index})
	}
	return summary, nil
}

// CreateQuiz blanks one word in each of QuestionCount segments.
func (engine *Engine) CreateQuiz(_ context.Context, request generation.QuizRequest) ([]generation.Question, error) {
	if request.Language != request.Source.Language {
		return nil, generation.ErrTranslationUnavailable
	}
	var questions []generation.Question
	for _, index := range listLongestSegments(request.Source, len(request.Source.Segments)) {
		text := request.Source.Segments[index].Text
		for _, word := range splitWords(text) {
			if strings.Contains(text, word) && !slices.ContainsFunc(questions, func(question generation.Question) bool { return question.Answer == word }) {
				questions = append(questions, generation.Question{Prompt: strings.ReplaceAll(text, word, "_____"), Answer: word, SegmentIndex: index})
				break
			}
		}
	}
	if len(questions) < max(request.QuestionCount, 4) {
		return nil, generation.ErrTranscriptTooShort
	}
	for index := range questions {
		for offset := range 3 {
			questions[index].Distractors[offset] = questions[(index+offset+1)%len(questions)].Answer
		}
	}
	return questions[:request.QuestionCount], nil
}

// AnswerQuestion quotes the best-matching segment.
func (engine *Engine) AnswerQuestion(_ context.Context, request generation.ChatRequest) (generation.Answer, error) {
	passages := engine.FindPassages(request.Source, request.Message, 1)
	if len(passages) == 0 {
		return generation.Answer{Text: generation.NotCoveredText}, nil
	}
	index := passages[0].StartIndex
	return generation.Answer{Text: request.Source.Segments[index].Text, IsCovered: true, SegmentIndexes: []int{index}}, nil
}

// FindPassages returns at most limit passages that match query, best first.
func (engine *Engine) FindPassages(source generation.Source, query string, limit int) []Passage {
	var passages []Passage
	queryWords := splitWords(query)
	scores := make([]int, len(source.Segments))
	for index, segment := range source.Segments {
		for _, word := range splitWords(segment.Text) {
			if slices.Contains(queryWords, word) {
				scores[index]++
			}
		}
		if scores[index] > 0 {
			passages = append(passages, Passage{StartIndex: index, EndIndex: index + 1})
		}
	}
	slices.SortStableFunc(passages, func(left, right Passage) int { return scores[right.StartIndex] - scores[left.StartIndex] })
	return passages[:min(limit, len(passages))]
}

// FindChapters returns the chapters of source, sorted by SegmentIndex. The first starts at segment 0.
func (engine *Engine) FindChapters(source generation.Source) []generation.Chapter {
	var chapters []generation.Chapter
	for index, segment := range source.Segments {
		if index == 0 || segment.StartMs-source.Segments[chapters[len(chapters)-1].SegmentIndex].StartMs >= 300_000 {
			chapters = append(chapters, generation.Chapter{Title: segment.Text, SegmentIndex: index})
		}
	}
	return chapters
}
