package subtitle

import (
	"fmt"
	"html"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"
	"pgregory.net/rapid"

	"dogear/server/internal/transcript"
)

const plainSRT = "1\n00:00:01,000 --> 00:00:03,000\nSalt & light\n\n2\n00:00:03,000 --> 00:00:05,500\nit's a café\n"

func parseText(t require.TestingT, content string) []transcript.Segment {
	segments, err := Parse([]byte(content))
	require.NoError(t, err)
	return segments
}

func getTexts(segments []transcript.Segment) []string {
	texts := make([]string, len(segments))
	for index, segment := range segments {
		texts[index] = segment.Text
	}
	return texts
}

func formatTime(milliseconds int) string {
	return time.UnixMilli(int64(milliseconds)).UTC().Format("15:04:05.000")
}

// buildVTT returns numbered, consecutive cues of two seconds.
func buildVTT(texts ...string) string {
	var content strings.Builder
	content.WriteString("WEBVTT\n")
	for index, text := range texts {
		fmt.Fprintf(&content, "\n%d\n%s --> %s\n%s\n", index+1, formatTime(index*2000), formatTime(index*2000+2000), text)
	}
	return content.String()
}

func TestVariantsGiveSameSegments(t *testing.T) {
	utf16SRT, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(plainSRT)
	require.NoError(t, err)
	expected := []transcript.Segment{
		{StartMs: 1000, EndMs: 3000, Text: "Salt & light"},
		{StartMs: 3000, EndMs: 5500, Text: "it's a café"},
	}
	for name, content := range map[string]string{
		"SRT":                  plainSRT,
		"BOM and CRLF":         "\ufeff" + strings.ReplaceAll(plainSRT, "\n", "\r\n"),
		"UTF-16":               utf16SRT,
		"decomposed accent":    strings.Replace(plainSRT, "é", "e\u0301", 1),
		"NUL":                  strings.Replace(plainSRT, "light", "light\x00", 1),
		"style tags":           strings.Replace(plainSRT, "Salt & light", `{\an8}<i>Salt</i> <b>&amp;</b> <font color="red">light</font>`, 1),
		"character references": strings.Replace(plainSRT, "it's a café", "&gt;&gt; it&#39;s&nbsp;a caf&eacute;", 1),
		"line breaks":          strings.Replace(plainSRT, "Salt & light", "Salt\n&<br>light", 1),
		"overlapping cues":     strings.Replace(plainSRT, "00:00:03,000\nSalt", "00:00:04,200\nSalt", 1),
		"duplicate cue":        plainSRT + "\n3\n00:00:03,000 --> 00:00:05,500\nit's a café\n",
		"sound descriptions":   plainSRT + "\n3\n00:00:06,000 --> 00:00:07,000\n[Music]\n♪♪\n",
		"cues out of order":    "00:00:03,000 --> 00:00:05,500\nit's a café\n\n00:00:01,000 --> 00:00:03,000\nSalt & light",
		"WebVTT without hours": "\ufeffWEBVTT - Talk\r\n\r\nNOTE draft\r\n\r\nintro\r\n00:01.000 --> 00:03.000 align:start\r\n" +
			"<v Speaker One>Salt &amp; <i>light</i></v>\r\n\r\n00:03.000 --> 00:05.500\r\n<c.red>it's</c> <00:04.000>a café\r\n",
	} {
		t.Run(name, func(t *testing.T) { assert.Equal(t, expected, parseText(t, content)) })
	}
}

func TestUnreadableFileIsRejected(t *testing.T) {
	for name, content := range map[string]string{
		"empty":      "",
		"HTML page":  "<!doctype html><p>Not found</p>",
		"Latin-1":    strings.Replace(plainSRT, "é", "\xe9", 1),
		"bad time":   strings.Replace(plainSRT, "00:00:01,000", "soon", 1),
		"only music": buildVTT("[Music]"),
	} {
		_, err := Parse([]byte(content))

		assert.Error(t, err, name)
	}
}

func TestRollingWordsAppearOnce(t *testing.T) {
	assert.Equal(t, []string{"A B C"}, getTexts(parseText(t, buildVTT("A B", "B C"))))
}

func TestRollingLinesKeepTheirTimesAndRepeatedWords(t *testing.T) {
	content := "WEBVTT\nKind: captions\nLanguage: en\n\n" +
		"00:00:00.000 --> 00:00:01.990 align:start position:0%\n \nreefs<00:00:00.500><c> need</c><00:00:01.000><c> the</c>\n\n" +
		"00:00:01.990 --> 00:00:02.000 align:start position:0%\nreefs need the\n \n\n" +
		"00:00:02.000 --> 00:00:03.990 align:start position:0%\nreefs need the\nthe<00:00:02.500><c> light</c>\n\n" +
		"00:00:03.990 --> 00:00:04.000 align:start position:0%\nthe light\n \n"

	assert.Equal(t, []transcript.Segment{
		{StartMs: 0, EndMs: 2000, Text: "reefs need the"},
		{StartMs: 2000, EndMs: 4000, Text: "the light"},
	}, parseText(t, content))
}

func TestRepetitionInOrdinarySubtitlesStays(t *testing.T) {
	texts := []string{"I told him no", "no means no", "and then I left", "the room"}

	assert.Equal(t, texts, getTexts(parseText(t, buildVTT(texts...))))
}

func TestSimultaneousCuesBecomeOneSegment(t *testing.T) {
	content := "WEBVTT\n\n00:01.000 --> 00:02.000\nReady?\n\n00:01.000 --> 00:03.000\nYes.\n"

	assert.Equal(t, []transcript.Segment{{StartMs: 1000, EndMs: 3000, Text: "Ready? Yes."}}, parseText(t, content))
}

func TestLineBreakInJapaneseAddsNoSpace(t *testing.T) {
	assert.Equal(t, []string{"今日は、海の話です"}, getTexts(parseText(t, buildVTT("今日は、\n海の\n話です"))))
}

// drawWords returns distinct words, so that any overlap between cues is intended.
func drawWords(t *rapid.T) []string {
	words := rapid.SliceOfN(rapid.StringMatching(`[a-zéжΩ&<'",.?]{1,8}`), 8, 600).Draw(t, "words")
	for index := range words {
		words[index] += fmt.Sprint(index)
	}
	return words
}

func TestAnyWindowOverWordsYieldsEachWordOnce(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		words := drawWords(t)
		step := rapid.IntRange(1, 4).Draw(t, "step")
		overlapLength := rapid.IntRange(0, 6).Draw(t, "overlapLength")
		var texts []string
		for start := 0; start < len(words); start += step {
			window := words[max(start-overlapLength, 0):min(start+step, len(words))]
			texts = append(texts, html.EscapeString(strings.Join(window, " ")))
		}
		content := strings.ReplaceAll(buildVTT(texts...), "\n", rapid.SampledFrom([]string{"\n", "\r\n", "\r"}).Draw(t, "newline"))

		assert.Equal(t, strings.Join(words, " "), strings.Join(getTexts(parseText(t, content)), " "))
	})
}

func TestAnyCueTimesYieldSortedDisjointSegments(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		content := "WEBVTT\n"
		for range rapid.IntRange(1, 30).Draw(t, "cueCount") {
			startMs := rapid.IntRange(0, 40).Draw(t, "start") * 250
			endMs := startMs + rapid.IntRange(1, 5000).Draw(t, "length")
			text := rapid.StringMatching(`[ab]([ \n][ab]){0,3}`).Draw(t, "text")
			content += fmt.Sprintf("\n%s --> %s\n%s\n", formatTime(startMs), formatTime(endMs), text)
		}

		previousEndMs := 0
		for _, segment := range parseText(t, content) {
			assert.GreaterOrEqual(t, segment.StartMs, previousEndMs)
			assert.Greater(t, segment.EndMs, segment.StartMs)
			assert.NotEmpty(t, segment.Text)
			previousEndMs = segment.EndMs
		}
	})
}
