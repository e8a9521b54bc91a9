package llm_test

import (
	"encoding/json"
	"fmt"
	"regexp"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"dogear/server/internal/generation"
	"dogear/server/internal/generation/extractive"
	"dogear/server/internal/generation/llm"
	"dogear/server/internal/generation/llm/llmtest"
	"dogear/server/internal/transcript"
)

const (
	fourHourSegmentCount = 2880
	englishSentence      = "The warm water makes the coral expel the algae that live inside it, and then the whole reef turns white within a few weeks."
	germanSentence       = "Das warme Wasser bringt die Koralle dazu, die Algen abzustoßen, und danach wird das ganze Riff in wenigen Wochen weiß."
)

var sharedIndex = extractive.NewEngine()

// fixedChapterIndex is the extractive index with a chapter every chapterLength segments.
type fixedChapterIndex struct {
	*extractive.Engine
	chapterLength int
}

func (i fixedChapterIndex) FindChapters(source generation.Source) []generation.Chapter {
	var chapters []generation.Chapter
	for index := 0; index < len(source.Segments); index += i.chapterLength {
		chapters = append(chapters, generation.Chapter{SegmentIndex: index})
	}
	return chapters
}

func newEngine(t require.TestingT, config llm.Config, chapterLength int) *llm.Engine {
	engine, err := llm.NewEngine(config, fixedChapterIndex{sharedIndex, chapterLength}, &generation.MemoryPartStore{})
	require.NoError(t, err)
	return engine
}

// startEngine returns an engine with an 8k context and chapters of 240 segments (20 minutes), and its server.
func startEngine(t *testing.T, script llmtest.Script) (*llm.Engine, *llmtest.Server) {
	server := llmtest.StartServer(t, script)
	return newEngine(t, server.GetConfig(), 240), server
}

func buildSource(texts ...string) generation.Source {
	source := generation.Source{ItemID: fmt.Sprint("item-", len(texts)), Version: 1}
	source.Language = "en"
	for index, text := range texts {
		source.Segments = append(source.Segments, transcript.Segment{StartMs: index * 5000, EndMs: index*5000 + 5000, Text: text})
	}
	return source
}

func buildLecture(segmentCount int) generation.Source {
	texts := make([]string, segmentCount)
	for index := range texts {
		texts[index] = fmt.Sprintf("The survey of reef %d found that warm water had bleached much of the coral there.", index)
	}
	return buildSource(texts...)
}

func summarizeIn(t *testing.T, engine *llm.Engine, source generation.Source, languageCode string) (generation.Summary, error) {
	return engine.Summarize(t.Context(), generation.SummaryRequest{Source: source, Language: languageCode})
}

func encodeOutput(t *testing.T, output any) string {
	encoded, err := json.Marshal(output)
	require.NoError(t, err)
	return string(encoded)
}

var segmentPattern = regexp.MustCompile(`"segment":(\d+)`)

func listSentSegments(requests ...llmtest.Request) map[int]bool {
	segments := map[int]bool{}
	for _, request := range requests {
		for _, match := range segmentPattern.FindAllStringSubmatch(request.GetData(), -1) {
			index, _ := strconv.Atoi(match[1])
			segments[index] = true
		}
	}
	return segments
}

// replyToTask sends reply to every request of taskName and a valid completion to all others.
func replyToTask(taskName string, reply llmtest.Reply) llmtest.Script {
	return func(request llmtest.Request) llmtest.Reply {
		if request.GetTaskName() == taskName {
			return reply
		}
		return llmtest.Reply{}
	}
}
