package llm

import (
	"context"
	"fmt"
	"slices"

	"golang.org/x/sync/errgroup"

	"dogear/server/internal/generation"
	"dogear/server/internal/language"
)

const (
	maxNotesPerRequest = 5
	// The schema requires key points from each of summarySectionCount sections, so they span the whole recording.
	summarySectionCount    = 3
	minKeyPointsPerSection = 2
	maxKeyPointsPerSection = 4
	maxTitleTokens         = 100
)

type notesData struct {
	MaxNotes int    `json:"maxNotes"`
	Lines    []line `json:"lines"`
}

type notesOutput struct {
	Notes []line `json:"notes"`
	Title string `json:"title"`
}

type summaryData struct {
	Sections []summarySection `json:"sections"`
}

type summarySection struct {
	ID           string `json:"id"`
	MinKeyPoints int    `json:"minKeyPoints"`
	MaxKeyPoints int    `json:"maxKeyPoints"`
	Notes        []line `json:"notes"`
}

type summaryOutput struct {
	KeyPoints map[string][]line `json:"keyPoints"`
	Overview  string            `json:"overview"`
}

// listKeyPoints returns the key points in order, without repetitions.
func (o summaryOutput) listKeyPoints() []line {
	var keyPoints []line
	for _, sectionKeyPoints := range o.KeyPoints {
		keyPoints = append(keyPoints, sectionKeyPoints...)
	}
	sortLines(keyPoints)
	return slices.Compact(keyPoints)
}

// summarizer maps each chapter to notes and reduces the notes to a summary. Notes do not depend on the requested
// language or variant, so another language or a regeneration reuses them.
type summarizer struct {
	engine        *Engine
	budget        tokenBudget
	request       generation.SummaryRequest
	notesLanguage string
}

// Summarize implements generation.Engine.
func (e *Engine) Summarize(ctx context.Context, request generation.SummaryRequest) (generation.Summary, error) {
	notesLanguage := request.Source.Language
	if !slices.Contains(language.Codes, notesLanguage) {
		notesLanguage = "en"
	}
	return runOperation(ctx, e, func(budget tokenBudget) (generation.Summary, error) {
		return summarizer{engine: e, budget: budget, request: request, notesLanguage: notesLanguage}.summarize(ctx)
	})
}

func (s summarizer) summarize(ctx context.Context) (generation.Summary, error) {
	chapters, notes, err := s.mapChapters(ctx)
	if err != nil {
		return generation.Summary{}, err
	}
	if len(notes) == 0 {
		return generation.Summary{}, fmt.Errorf("%w: every segment is blank", generation.ErrTranscriptTooShort)
	}
	if notes, err = s.condenseToBudget(ctx, notes); err != nil {
		return generation.Summary{}, err
	}
	output, err := s.writeSummary(ctx, notes)
	if err != nil {
		return generation.Summary{}, err
	}
	if err := s.translateTitles(ctx, chapters); err != nil {
		return generation.Summary{}, err
	}

	summary := generation.Summary{Overview: output.Overview, Chapters: chapters}
	for _, keyPoint := range output.listKeyPoints() {
		summary.KeyPoints = append(summary.KeyPoints, generation.KeyPoint{Text: keyPoint.Text, SegmentIndex: keyPoint.Segment})
	}
	return summary, nil
}

// mapChapters returns the titled chapters and all their notes, in order. A chapter without text is omitted.
func (s summarizer) mapChapters(ctx context.Context) ([]generation.Chapter, []line, error) {
	source := s.request.Source
	boundaries := s.engine.index.FindChapters(source)
	outputs := make([]notesOutput, len(boundaries))
	group, groupCtx := errgroup.WithContext(ctx)
	// The limit keeps this summary's remaining chapters out of the queue, so other requests get a slot in between.
	group.SetLimit(s.engine.config.BackgroundConcurrency)
	for index, boundary := range boundaries {
		endIndex := len(source.Segments)
		if index+1 < len(boundaries) {
			endIndex = boundaries[index+1].SegmentIndex
		}
		group.Go(func() error {
			lines, err := s.condenseToBudget(groupCtx, buildLines(source, boundary.SegmentIndex, endIndex))
			if err == nil && len(lines) > 0 {
				outputs[index], err = s.writeNotes(groupCtx, lines)
			}
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return nil, nil, err
	}

	var chapters []generation.Chapter
	var notes []line
	for index, output := range outputs {
		if len(output.Notes) > 0 {
			chapters = append(chapters, generation.Chapter{Title: output.Title, SegmentIndex: boundaries[index].SegmentIndex})
			notes = append(notes, output.Notes...)
		}
	}
	return chapters, notes, nil
}

// condenseToBudget replaces lines with notes on them until they fit in one request.
func (s summarizer) condenseToBudget(ctx context.Context, lines []line) ([]line, error) {
	for {
		windows := splitByBudget(lines, s.budget.dataTokens)
		if len(windows) <= 1 {
			return lines, nil
		}
		lines = nil
		for _, window := range windows {
			output, err := s.writeNotes(ctx, window)
			if err != nil {
				return nil, err
			}
			lines = append(lines, output.Notes...)
		}
	}
}

// writeNotes returns a title and at most half as many notes as there are lines, rounded up.
func (s summarizer) writeNotes(ctx context.Context, lines []line) (notesOutput, error) {
	output, err := generatePart(ctx, s.engine, s.budget, s.request.Source, task[notesOutput]{
		name:     "notes",
		language: s.notesLanguage,
		data:     notesData{MaxNotes: min(maxNotesPerRequest, (len(lines)+1)/2), Lines: lines},
		validate: func(output notesOutput) error {
			return validateTexts(s.notesLanguage, append(listTexts(output.Notes), output.Title)...)
		},
	})
	if err != nil {
		return notesOutput{}, err
	}
	output.Title = truncateText(output.Title, maxTitleTokens)
	for index, note := range output.Notes {
		// At least three notes fit in a window, so each pass of condenseToBudget shrinks its input.
		output.Notes[index].Text = truncateText(note.Text, s.budget.dataTokens/4)
	}
	sortLines(output.Notes)
	return output, nil
}

func (s summarizer) writeSummary(ctx context.Context, notes []line) (summaryOutput, error) {
	var data summaryData
	for index, sectionNotes := range splitEvenly(notes, summarySectionCount) {
		data.Sections = append(data.Sections, summarySection{
			ID:           fmt.Sprintf("section%d", index+1),
			MinKeyPoints: min(minKeyPointsPerSection, len(sectionNotes)),
			MaxKeyPoints: min(maxKeyPointsPerSection, len(sectionNotes)),
			Notes:        sectionNotes,
		})
	}
	return generatePart(ctx, s.engine, s.budget, s.request.Source, task[summaryOutput]{
		name:     "summary",
		language: s.request.Language,
		data:     data,
		variant:  uint64(s.request.Variant),
		validate: func(output summaryOutput) error {
			return validateTexts(s.request.Language, append(listTexts(output.listKeyPoints()), output.Overview)...)
		},
	})
}

func (s summarizer) translateTitles(ctx context.Context, chapters []generation.Chapter) error {
	if s.request.Language == s.notesLanguage {
		return nil
	}
	titles := make([]string, len(chapters))
	for index, chapter := range chapters {
		titles[index] = chapter.Title
	}
	translations, err := translateInBatches(titles, s.request.Language, s.budget,
		func(batch task[translationOutput]) (translationOutput, error) {
			return generatePart(ctx, s.engine, s.budget, s.request.Source, batch)
		})
	for index, translation := range translations {
		chapters[index].Title = translation
	}
	return err
}
