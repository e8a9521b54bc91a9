package source

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

func TestFindURL(t *testing.T) {
	for text, expected := range map[string]string{
		"Watch this! https://example.org/v/1 via App":        "https://example.org/v/1",
		"Seen on example.com: https://example.org/v/1.":      "https://example.org/v/1",
		"- (https://example.org/v/1)":                        "https://example.org/v/1",
		"看这个 https://example.org/v/1，很好":                     "https://example.org/v/1",
		"  https://example.org/v/1\n":                        "https://example.org/v/1",
		"HTTPS://example.org/V/1":                            "https://example.org/V/1",
		"example.org/v/1":                                    "https://example.org/v/1",
		"example.org:8443/v/1":                               "https://example.org:8443/v/1",
		"www.example.org/@name/shorts/X":                     "https://www.example.org/@name/shorts/X",
		"http://localhost:8080/samples/":                     "http://localhost:8080/samples/",
		"https://example.org/watch?v=a-b_&list=Y-":           "https://example.org/watch?v=a-b_&list=Y-",
		"https://example.org/live/X_":                        "https://example.org/live/X_",
		"https://example.org/v#__youtubedl_smuggle=%7B%7D":   "https://example.org/v",
		"https://example.org/v#%5F_youtubedl_smuggle=%7B%7D": "https://example.org/v",
	} {
		found, err := FindURL(text)

		require.NoError(t, err, text)
		assert.Equal(t, expected, found)
	}
}

func TestFindURLRefusesOtherText(t *testing.T) {
	for _, text := range []string{
		"", "just words", "https://", "file:///tmp/talk.mp4", "file:talk.mov", "ftp://example.org/a.mp3", "rtmp://example.org/live",
		"ytsearch:coral", "name@example.org", "--version", "-o example.org/v",
	} {
		t.Run(text, func(t *testing.T) {
			_, err := FindURL(text)

			assertReason(t, ReasonInvalidURL, err)
		})
	}
}

func TestAnyTitleSurvivesInEpisodeURL(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		title := rapid.StringN(0, maxTitleLength, -1).Draw(t, "title")

		found, err := FindURL(attachTitle("https://example.org/1.mp3?key=a", title))
		require.NoError(t, err)
		mediaURL, detachedTitle := detachTitle(found)

		assert.Equal(t, "https://example.org/1.mp3?key=a", mediaURL)
		assert.Equal(t, title, detachedTitle)
	})
}

func TestEpisodeURLIsTakenWhole(t *testing.T) {
	for _, query := range []string{"name=part one", "range=[1", "note=(a", "key=a|b"} {
		episodeURL := attachTitle("https://example.org/1.mp3?"+query, "Episode")

		found, err := FindURL(episodeURL)

		require.NoError(t, err)
		assert.Equal(t, episodeURL, found)
	}
}
