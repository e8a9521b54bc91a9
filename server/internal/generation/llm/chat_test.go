package llm_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/generation"
	"dogear/server/internal/generation/llm/llmtest"
)

func answerWithReply(t *testing.T, message, content string) (generation.Answer, error) {
	engine, _ := startEngine(t, replyToTask("chat", llmtest.Reply{Content: content}))
	return engine.AnswerQuestion(t.Context(), generation.ChatRequest{Source: buildLecture(3), Message: message})
}

func TestChatReturnsCitedAnswer(t *testing.T) {
	answer, err := answerWithReply(t, "Why?", `{"isCovered": true, "segments": [2, 0], "text": "Warm water."}`)

	require.NoError(t, err)
	assert.Equal(t, generation.Answer{Text: "Warm water.", IsCovered: true, SegmentIndexes: []int{2, 0}}, answer)
}

func TestUncoveredAnswerHasFixedTextAndNoCitation(t *testing.T) {
	for _, content := range []string{
		`{"isCovered": false, "segments": [1], "text": "It is Paris."}`,
		`{"isCovered": true, "segments": [], "text": "Not covered in this video."}`,
	} {
		answer, err := answerWithReply(t, "What is the capital of France?", content)

		require.NoError(t, err)
		assert.Equal(t, generation.Answer{Text: generation.NotCoveredText}, answer)
	}
}

func TestAnswerWithoutSentCitationIsRejected(t *testing.T) {
	for _, segments := range []string{"[]", "[3]"} {
		_, err := answerWithReply(t, "Why?", `{"isCovered": true, "segments": `+segments+`, "text": "Warm water."}`)

		assert.ErrorIs(t, err, generation.ErrOutputInvalid, "segments %s", segments)
	}
}

func TestAnswerInTranscriptLanguageToGermanQuestionIsRejected(t *testing.T) {
	_, err := answerWithReply(t, "Stimmt das? "+germanSentence, `{"isCovered": true, "segments": [0], "text": "`+englishSentence+`"}`)

	assert.ErrorIs(t, err, generation.ErrOutputInvalid)
}

func TestShortTranscriptIsSentWholeInOneRequest(t *testing.T) {
	engine, server := startEngine(t, nil)

	_, err := engine.AnswerQuestion(t.Context(), generation.ChatRequest{Source: buildLecture(40), Message: "Summarize it"})

	require.NoError(t, err)
	require.Len(t, server.ListRequests(), 1)
	assert.Len(t, listSentSegments(server.ListRequests()...), 40)
}

func TestFollowUpRetrievesPassagesWithRewrittenQuery(t *testing.T) {
	engine, server := startEngine(t, replyToTask("query", llmtest.Reply{Content: `{"keywords": "parrotfish"}`}))
	source := buildLecture(901)
	source.Segments[700].Text = "The parrotfish grazes on seaweed."

	_, err := engine.AnswerQuestion(t.Context(), generation.ChatRequest{
		Source:  source,
		Message: "Was frisst er?",
		History: []generation.ChatTurn{{IsUser: true, Text: "Wer ist der Papageifisch?"}},
	})

	require.NoError(t, err)
	assert.Contains(t, server.ListRequests("query")[0].GetData(), "Papageifisch")
	assert.Contains(t, server.ListRequests("chat")[0].GetData(), "The parrotfish grazes on seaweed.")
}

func TestQuestionAboutWholeRecordingGetsKeySentences(t *testing.T) {
	engine, _ := startEngine(t, replyToTask("query", llmtest.Reply{Content: `{"keywords": ""}`}))

	answer, err := engine.AnswerQuestion(t.Context(), generation.ChatRequest{
		Source: buildLecture(900), Message: "What is this about?",
	})

	require.NoError(t, err)
	assert.True(t, answer.IsCovered)
}

func TestLongHistoryKeepsLatestTurns(t *testing.T) {
	engine, server := startEngine(t, nil)
	var history []generation.ChatTurn
	for index := range 20 {
		history = append(history, generation.ChatTurn{Text: fmt.Sprintf("turn-%d %s", index, strings.Repeat("word ", 1500))})
	}

	_, err := engine.AnswerQuestion(t.Context(), generation.ChatRequest{Source: buildLecture(3), Message: "Why?", History: history})

	require.NoError(t, err)
	assert.Regexp(t, "turn-18 .*turn-19 ", server.ListRequests()[0].GetData())
	assert.NotContains(t, server.ListRequests()[0].GetData(), "turn-0 ")
}

func TestMessageThatFillsContextIsRefused(t *testing.T) {
	engine, server := startEngine(t, nil)

	_, err := engine.AnswerQuestion(t.Context(), generation.ChatRequest{Source: buildLecture(3), Message: strings.Repeat("🪸", 2000)})

	assert.ErrorIs(t, err, generation.ErrInputTooLarge)
	assert.Empty(t, server.ListRequests())
}
