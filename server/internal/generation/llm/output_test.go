package llm_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/generation"
	"dogear/server/internal/generation/llm/llmtest"
)

const validNotes = `{"notes": [{"segment": 0, "text": "Coral bleaches."}], "title": "Bleaching"}`

var invalidNotesReplies = map[string]llmtest.Reply{
	"cut off at max_tokens": {Content: validNotes, FinishReason: "length"},
	"incomplete JSON":       {Content: validNotes[:30]},
	"no JSON":               {Content: "I cannot help with that."},
	"unfinished reasoning":  {Content: "<think>The format is {notes"},
	"unknown segment":       {Content: `{"notes": [{"segment": 7, "text": "Coral bleaches."}], "title": "Bleaching"}`},
	"missing property":      {Content: `{"notes": [{"segment": 0, "text": "Coral bleaches."}]}`},
	"blank text":            {Content: `{"notes": [{"segment": 0, "text": " "}], "title": "Bleaching"}`},
	"wrong language":        {Content: `{"notes": [{"segment": 0, "text": "` + germanSentence + `"}], "title": "Bleiche"}`},
}

func TestWrappedOutputIsRepairedWithoutRetry(t *testing.T) {
	for name, content := range map[string]string{
		"reasoning block":          "<think>It needs {notes}.</think>\n" + validNotes,
		"reasoning without opener": "It needs {notes}.</think>" + validNotes,
		"code fence":               "```json\n" + validNotes + "\n```",
		"preamble":                 "Here is the JSON:\n" + validNotes,
	} {
		t.Run(name, func(t *testing.T) {
			engine, server := startEngine(t, llmtest.ReplyInOrder(llmtest.Reply{Content: content}))

			summary, err := summarizeIn(t, engine, buildSource(englishSentence), "en")

			require.NoError(t, err)
			assert.Equal(t, "Bleaching", summary.Chapters[0].Title)
			assert.Len(t, server.ListRequests("notes"), 1)
		})
	}
}

func TestInvalidOutputIsRetriedWithReason(t *testing.T) {
	for name, reply := range invalidNotesReplies {
		t.Run(name, func(t *testing.T) {
			engine, server := startEngine(t, llmtest.ReplyInOrder(reply))

			_, err := summarizeIn(t, engine, buildSource(englishSentence), "en")

			require.NoError(t, err)
			requests := server.ListRequests("notes")
			require.Len(t, requests, 2)
			assert.Contains(t, requests[1].GetData(), "Your previous reply was rejected")
		})
	}
}

func TestSecondInvalidOutputIsAnError(t *testing.T) {
	for name, reply := range invalidNotesReplies {
		t.Run(name, func(t *testing.T) {
			engine, server := startEngine(t, replyToTask("notes", reply))

			_, err := summarizeIn(t, engine, buildSource(englishSentence), "en")

			assert.ErrorIs(t, err, generation.ErrOutputInvalid)
			assert.Len(t, server.ListRequests(), 2)
		})
	}
}

func TestInvalidOutputIsNotStored(t *testing.T) {
	invalid := invalidNotesReplies["wrong language"]
	engine, _ := startEngine(t, llmtest.ReplyInOrder(invalid, invalid, llmtest.Reply{Content: validNotes}))
	_, err := summarizeIn(t, engine, buildSource(englishSentence), "en")
	require.Error(t, err)

	summary, err := summarizeIn(t, engine, buildSource(englishSentence), "en")

	require.NoError(t, err)
	assert.Equal(t, "Bleaching", summary.Chapters[0].Title)
}

func TestLanguageValidation(t *testing.T) {
	for name, testCase := range map[string]struct {
		targetLanguage, text string
		isAccepted           bool
	}{
		"German for German":        {"de", germanSentence, true},
		"English for German":       {"de", englishSentence, false},
		"English for Chinese":      {"zh", englishSentence, false},
		"too short to detect":      {"de", "We try to keep it as simple as possible.", true},
		"Chinese with Latin terms": {"zh", strings.Repeat("先运行 git commit 和 git push origin main，然后创建 pull request。", 3), true},
		"Malay, detected as Indonesian": {
			"ms", "Air yang panas menyebabkan karang mengeluarkan alga yang hidup di dalamnya dan seluruh terumbu menjadi putih dalam beberapa minggu.", true,
		},
	} {
		t.Run(name, func(t *testing.T) {
			content := encodeOutput(t, map[string]any{"translations": []string{testCase.text}})
			engine, _ := startEngine(t, replyToTask("translation", llmtest.Reply{Content: content}))

			_, err := engine.Translate(t.Context(), []string{"text"}, testCase.targetLanguage)

			assert.Equal(t, testCase.isAccepted, err == nil, "error: %v", err)
		})
	}
}
