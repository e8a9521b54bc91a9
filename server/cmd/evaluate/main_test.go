package main

import (
	"encoding/json"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const glacierRecording = `{
	"id": "glaciers", "title": "Glaciers", "language": "en",
	"segments": [
		{"startMs": 1000, "endMs": 5000, "text": "A glacier is a mass of ice that flows slowly under its own weight."},
		{"startMs": 6000, "endMs": 9000, "text": "A moraine is a ridge of debris that the ice leaves at its snout."}
	],
	"questions": [{"text": "What is a moraine?", "relevantSegmentRanges": [[1, 1]]}],
	"absentQuestions": ["What is inflation?", "Was ist ein Gletscher?"]
}`

func writeInputDirectory(t *testing.T, content string) string {
	t.Helper()
	directory := t.TempDir()
	require.NoError(t, os.Mkdir(filepath.Join(directory, "lectures"), 0o750))
	require.NoError(t, os.WriteFile(filepath.Join(directory, "lectures", "recording.json"), []byte(content), 0o600))
	return directory
}

func TestPredictionHoldsTimesAndAnswers(t *testing.T) {
	outputDirectory := filepath.Join(t.TempDir(), "predictions")

	require.NoError(t, runEvaluation(t.Context(), "extractive", writeInputDirectory(t, glacierRecording), outputDirectory))

	content, err := os.ReadFile(filepath.Join(outputDirectory, "glaciers.json"))
	require.NoError(t, err)
	var result prediction
	require.NoError(t, json.Unmarshal(content, &result))
	assert.Contains(t, result.SummaryText, "A glacier is a mass of ice")
	assert.Equal(t, []int{1000, 6000}, result.KeyPointStartMs)
	assert.Equal(t, []int{1000}, result.ChapterStartMs)
	assert.Equal(t, []predictedAnswer{
		{Question: "What is a moraine?", IsCovered: true, CitationsMs: []int{6000}},
		{Question: "What is inflation?", CitationsMs: []int{}},
		{Question: "Was ist ein Gletscher?", CitationsMs: []int{}},
	}, result.Answers)
}

func TestInvalidInputNamesItsCause(t *testing.T) {
	t.Setenv("LLM_BASE_URL", "")
	for name, testCase := range map[string]struct{ engine, inputDirectory, expectedMessage string }{
		"no input directory": {"extractive", "", "-input-directory"},
		"no recording":       {"extractive", t.TempDir(), "contains no .json file"},
		"malformed JSON":     {"extractive", writeInputDirectory(t, "{"), "recording.json"},
		"path in the ID":     {"extractive", writeInputDirectory(t, `{"id": "../a", "segments": [{"text": "Ice."}]}`), "path separators"},
		"unknown engine":     {"other", writeInputDirectory(t, glacierRecording), "expected extractive or llm"},
		"no LLM address":     {"llm", writeInputDirectory(t, glacierRecording), "LLM_BASE_URL"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.ErrorContains(t, runEvaluation(t.Context(), testCase.engine, testCase.inputDirectory, t.TempDir()), testCase.expectedMessage)
		})
	}
}
