package source

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/link/linktest"
)

func decodeInfo(t *testing.T, text string) info {
	t.Helper()
	var decoded info
	require.NoError(t, json.Unmarshal([]byte(text), &decoded))
	return decoded
}

func TestOriginalAutomaticTrackIsChosenOverMachineTranslation(t *testing.T) {
	site, fetcher := startSite(t)
	originalURL := site.AddFile("/pt", []byte(linktest.BuildSubtitles(linktest.PortugueseText, 20)))
	translatedURL := site.AddFile("/en", []byte(linktest.BuildSubtitles(linktest.EnglishText, 20))) + "?tlang=en"
	entry := decodeInfo(t, `{
		"subtitles": {"live_chat": [{"ext": "json", "url": "`+site.URL+`/chat"}]},
		"automatic_captions": {
			"en": [{"ext": "vtt", "url": "`+translatedURL+`"}],
			"pt": [{"ext": "vtt", "url": "`+originalURL+`"}],
			"pt-orig": [{"ext": "json3", "url": "`+site.URL+`/json3"}, {"ext": "vtt", "url": "`+originalURL+`"}]
		}}`)

	subtitles, err := fetcher.FetchSubtitles(t.Context(), Media{DurationSec: 20, Tracks: entry.getTracks()}, "")

	require.NoError(t, err)
	assert.Equal(t, "pt", subtitles.Language)
	assert.Equal(t, "1. "+linktest.PortugueseText, subtitles.Segments[0].Text)
}

func TestMachineTranslationIsNeverListed(t *testing.T) {
	entry := decodeInfo(t, `{"automatic_captions": {"en": [{"ext": "vtt", "url": "https://example.org/text?lang=pt&tlang=en"}]}}`)

	assert.Empty(t, entry.getTracks())
}

func TestFinishedLiveStreamIsAccepted(t *testing.T) {
	_, err := decodeInfo(t, `{"live_status": "was_live", "is_live": false, "url": "https://example.org/audio"}`).getFirstEntry()

	assert.NoError(t, err)
}

func TestChannelResolvesToItsFirstVideo(t *testing.T) {
	channel := decodeInfo(t, `{"_type": "playlist", "entries": [{"_type": "playlist", "entries": [
		{"webpage_url": "https://example.org/watch?v=X", "url": "https://example.org/audio"}]}]}`)

	entry, err := channel.getFirstEntry()
	require.NoError(t, err)
	entryURL, err := getEntryURL(entry, "Title")

	require.NoError(t, err)
	assert.Equal(t, "https://example.org/watch?v=X", entryURL)
}
