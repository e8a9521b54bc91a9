package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/generation"
	"dogear/server/internal/transcript"
)

func TestLabellingBackendLabelsOnlyOtherLanguages(t *testing.T) {
	source := generation.Source{Transcript: transcript.Transcript{
		Language: "en", Segments: []transcript.Segment{{Text: "Warm water makes corals expel their algae."}},
	}}
	backend := newLabellingBackend()

	german, err := backend.Summarize(t.Context(), generation.SummaryRequest{Source: source, Language: "de"})
	require.NoError(t, err)
	english, err := backend.Summarize(t.Context(), generation.SummaryRequest{Source: source, Language: "en"})
	require.NoError(t, err)

	assert.Equal(t, "[Deutsch] "+english.KeyPoints[0].Text, german.KeyPoints[0].Text)
}
