package generation

import (
	"fmt"
	"math/rand/v2"
	"slices"
)

// TimedSummary is a Summary whose citations are start times.
type TimedSummary struct {
	Overview  string          `json:"overview"`
	KeyPoints []TimedKeyPoint `json:"keyPoints"`
	Chapters  []TimedChapter  `json:"chapters"`
}

// TimedKeyPoint is a KeyPoint with the start time of its segment.
type TimedKeyPoint struct {
	Text    string `json:"text"`
	StartMs int    `json:"startMs"`
}

// TimedChapter is a Chapter with the start time of its first segment.
type TimedChapter struct {
	Title   string `json:"title"`
	StartMs int    `json:"startMs"`
}

// TimedQuestion is a Question with shuffled options and the start time of its segment.
type TimedQuestion struct {
	Prompt        string   `json:"prompt"`
	Options       []string `json:"options"`
	CorrectIndex  int      `json:"correctIndex"`
	SourceStartMs int      `json:"sourceStartMs"`
}

// TimedAnswer is an Answer whose citations are distinct start times.
type TimedAnswer struct {
	Text        string `json:"text"`
	IsCovered   bool   `json:"isCovered"`
	CitationsMs []int  `json:"citationsMs"`
}

// ResolveSummary converts the segment indexes of summary to start times.
func ResolveSummary(source Source, summary Summary) (TimedSummary, error) {
	timed := TimedSummary{Overview: summary.Overview, KeyPoints: []TimedKeyPoint{}, Chapters: []TimedChapter{}}
	for _, keyPoint := range summary.KeyPoints {
		startMs, err := getStartMs(source, keyPoint.SegmentIndex)
		if err != nil {
			return TimedSummary{}, err
		}
		timed.KeyPoints = append(timed.KeyPoints, TimedKeyPoint{Text: keyPoint.Text, StartMs: startMs})
	}
	for _, chapter := range summary.Chapters {
		startMs, err := getStartMs(source, chapter.SegmentIndex)
		if err != nil {
			return TimedSummary{}, err
		}
		timed.Chapters = append(timed.Chapters, TimedChapter{Title: chapter.Title, StartMs: startMs})
	}
	return timed, nil
}

// ResolveQuiz converts the segment indexes of questions to start times and shuffles their options with seed.
func ResolveQuiz(source Source, questions []Question, seed uint64) ([]TimedQuestion, error) {
	random := rand.New(rand.NewPCG(seed, uint64(len(questions))))
	timed := make([]TimedQuestion, 0, len(questions))
	for _, question := range questions {
		startMs, err := getStartMs(source, question.SegmentIndex)
		if err != nil {
			return nil, err
		}
		options := append([]string{question.Answer}, question.Distractors[:]...)
		random.Shuffle(len(options), func(i, j int) { options[i], options[j] = options[j], options[i] })
		timed = append(timed, TimedQuestion{
			Prompt:        question.Prompt,
			Options:       options,
			CorrectIndex:  slices.Index(options, question.Answer),
			SourceStartMs: startMs,
		})
	}
	return timed, nil
}

// ResolveAnswer converts the segment indexes of answer to start times.
func ResolveAnswer(source Source, answer Answer) (TimedAnswer, error) {
	timed := TimedAnswer{Text: answer.Text, IsCovered: answer.IsCovered, CitationsMs: []int{}}
	for _, segmentIndex := range answer.SegmentIndexes {
		startMs, err := getStartMs(source, segmentIndex)
		if err != nil {
			return TimedAnswer{}, err
		}
		if !slices.Contains(timed.CitationsMs, startMs) {
			timed.CitationsMs = append(timed.CitationsMs, startMs)
		}
	}
	return timed, nil
}

func getStartMs(source Source, segmentIndex int) (int, error) {
	if segmentIndex < 0 || segmentIndex >= len(source.Segments) {
		return 0, fmt.Errorf("%w: segment index %d is outside [0, %d)", ErrOutputInvalid, segmentIndex, len(source.Segments))
	}
	return source.Segments[segmentIndex].StartMs, nil
}
