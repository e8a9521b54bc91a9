package llm_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/generation"
	"dogear/server/internal/generation/llm/llmtest"
)

func TestTranslationKeepsOrderAndBlankChunks(t *testing.T) {
	engine, _ := startEngine(t, llmtest.ReplyInOrder(llmtest.Reply{Content: `{"translations": ["eins", "zwei"]}`}))

	translations, err := engine.Translate(t.Context(), []string{"", "one", " ", "two"}, "de")

	require.NoError(t, err)
	assert.Equal(t, []string{"", "eins", "", "zwei"}, translations)
}

func TestTranslationWithMissingChunkIsRejected(t *testing.T) {
	engine, _ := startEngine(t, replyToTask("translation", llmtest.Reply{Content: `{"translations": ["eins zwei"]}`}))

	_, err := engine.Translate(t.Context(), []string{"one", "two"}, "de")

	assert.ErrorIs(t, err, generation.ErrOutputInvalid)
}

func TestLargestTranslationRequestIsSplitToFitContext(t *testing.T) {
	engine, _ := startEngine(t, nil)

	translations, err := engine.Translate(t.Context(), slices.Repeat([]string{strings.Repeat("珊", 1000)}, 10), "en")

	require.NoError(t, err)
	assert.Len(t, translations, 10)
}
