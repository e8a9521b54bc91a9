// Package subtitle chooses a link's subtitle track and turns it into transcript segments.
package subtitle

import (
	"bytes"
	"errors"
	"fmt"
	"html"
	"regexp"
	"strings"
	"unicode"

	"github.com/asticode/go-astisub"
	"golang.org/x/text/encoding"
	textunicode "golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"

	"dogear/server/internal/transcript"
)

// ErrNoCues is returned for a file without any spoken text.
var ErrNoCues = errors.New("subtitles have no cues with speech")

// cue is a timed block of cleaned, non-empty lines.
type cue struct {
	startMs, endMs int
	lines          []string
}

// sourceRepairs rewrite forms from which astisub would drop text or spaces.
// Each pattern starts with a literal, which lets regexp skip the text between matches.
var sourceRepairs = []struct {
	pattern     *regexp.Regexp
	replacement string
}{
	// A CRLF that spans two of its reads counts as two line breaks.
	{regexp.MustCompile(`\r(\r*\n)?`), "\n"},
	// YouTube starts a cue with a line of one space, which astisub takes for the end of the cue.
	{regexp.MustCompile(`(-->.*\n)[ \t]+\n`), "$1"},
	{regexp.MustCompile(`<[bB][rR] */?>`), " "},
	{regexp.MustCompile(`>[ \t]+<`), ">&nbsp;<"},
}

var (
	characterReference = regexp.MustCompile(`&#?\w+;`)
	speakerChangeMark  = regexp.MustCompile(`(^| )>>+`)
	soundDescription   = regexp.MustCompile(`^(\[[^\]]*\] ?)+$`)
)

// Parse returns the speech of a WebVTT or SRT file as sorted, non-overlapping segments of plain text.
// The file is UTF-8, or UTF-16 with a byte order mark.
func Parse(content []byte) ([]transcript.Segment, error) {
	cues, err := readCues(content)
	if err != nil {
		return nil, err
	}
	segments := buildSegments(removeRollingText(cues))
	if len(segments) == 0 {
		return nil, ErrNoCues
	}
	return segments, nil
}

func readCues(content []byte) ([]cue, error) {
	source, _, err := transform.Bytes(textunicode.BOMOverride(encoding.UTF8Validator), content)
	if err != nil {
		return nil, fmt.Errorf("decode subtitles: %w", err)
	}
	for _, repair := range sourceRepairs {
		source = repair.pattern.ReplaceAll(source, []byte(repair.replacement))
	}
	read := astisub.ReadFromSRT
	if bytes.HasPrefix(bytes.TrimSpace(source), []byte("WEBVTT")) {
		read = astisub.ReadFromWebVTT
	}
	subtitles, err := read(bytes.NewReader(source))
	if err != nil {
		return nil, fmt.Errorf("parse subtitles: %w", err)
	}
	subtitles.Order()

	var cues []cue
	for _, item := range subtitles.Items {
		parsed := cue{startMs: int(item.StartAt.Milliseconds()), endMs: int(item.EndAt.Milliseconds())}
		for _, line := range item.Lines {
			if text := cleanLine(line.String()); isSpeech(text) {
				parsed.lines = append(parsed.lines, text)
			}
		}
		if len(parsed.lines) > 0 && parsed.startMs >= 0 && parsed.endMs > parsed.startMs {
			cues = append(cues, parsed)
		}
	}
	return cues, nil
}

func cleanLine(line string) string {
	// astisub decodes only &amp;, &lt; and &nbsp;.
	line = characterReference.ReplaceAllStringFunc(line, html.UnescapeString)
	if strings.Contains(line, ">>") {
		line = speakerChangeMark.ReplaceAllString(line, " ")
	}
	words := strings.FieldsFunc(line, func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character)
	})
	return norm.NFC.String(strings.Join(words, " "))
}

// isSpeech is false for lines such as "[Music]" and "♪♪".
func isSpeech(line string) bool {
	hasWord := strings.ContainsFunc(line, func(character rune) bool {
		return unicode.IsLetter(character) || unicode.IsNumber(character)
	})
	return hasWord && !soundDescription.MatchString(line)
}
