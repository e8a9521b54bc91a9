package extractive

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"dogear/server/internal/transcript"
)

func TestSentencesAreRebuiltAcrossSegments(t *testing.T) {
	for name, testCase := range map[string]struct {
		language string
		segments []string
		expected []string
	}{
		"English":           {"en", []string{"Magma rises through", "the vent. Lava cools", "into basalt."}, []string{"Magma rises through the vent.", "Lava cools into basalt."}},
		"Chinese":           {"zh", []string{"岩浆通过火山口", "上升。熔岩冷却", "成玄武岩。"}, []string{"岩浆通过火山口上升。", "熔岩冷却成玄武岩。"}},
		"Thai":              {"th", []string{"ผึ้งเก็บน้ำหวานจากดอกไม้", "นางพญาวางไข่ในรัง"}, []string{"ผึ้งเก็บน้ำหวานจากดอกไม้", "นางพญาวางไข่ในรัง"}},
		"abbreviation":      {"en", []string{"We met Dr. Example at the crater."}, []string{"We met Dr. Example at the crater."}},
		"missing full stop": {"en", []string{"Lava cools into basalt", "The ash settles."}, []string{"Lava cools into basalt.", "The ash settles."}},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, listSentenceTexts(newSource(testCase.language, testCase.segments...)))
		})
	}
}

func TestUnpunctuatedSegmentsBecomeWholeSentences(t *testing.T) {
	var segments, expected []string
	for _, line := range readLectureLines(t)[16:25] {
		segments = append(segments, strings.ToLower(strings.TrimSuffix(line, ".")))
		expected = append(expected, line)
	}

	assert.Equal(t, expected, listSentenceTexts(newSource("en", segments...)))
}

func TestFixedWidthCaptionsAreCutBeforeMarkedClauses(t *testing.T) {
	const text = "magma collects in a deep chamber below the crater of the volcano so when the gas escapes the pressure drops " +
		"for many years and we measure the slope of the mountain with a laser to predict an eruption now if the ground " +
		"swells the guards close the road to the summit but they keep the trails in the valley open to visitors"
	source := newSource("en")
	for words := range slices.Chunk(strings.Fields(text), 7) {
		startMs := len(source.Segments) * segmentIntervalMs
		source.Segments = append(source.Segments, transcript.Segment{StartMs: startMs, EndMs: startMs + segmentIntervalMs, Text: strings.Join(words, " ")})
	}

	assert.Equal(t, []string{
		"Magma collects in a deep chamber below the crater of the volcano.",
		"When the gas escapes the pressure drops for many years.",
		"We measure the slope of the mountain with a laser to predict an eruption.",
		"If the ground swells the guards close the road to the summit.",
		"They keep the trails in the valley open to visitors.",
	}, listSentenceTexts(source))
}

func TestRunOnSegmentIsCutToReadableLengths(t *testing.T) {
	text := strings.NewReplacer(".", "", ",", "").Replace(strings.ToLower(strings.Join(readLectureLines(t), " ")))

	for _, sentence := range listSentenceTexts(newSource("en", text)) {
		assert.LessOrEqual(t, len(strings.Fields(sentence)), maximumCutWordCount+1, sentence)
	}
}

func TestDisfluenciesAreRemoved(t *testing.T) {
	for spoken, expected := range map[string]string{
		"Um, the lava is, uh, very hot.":          "The lava is very hot.",
		"So, okay, the the lava is hot.":          "The lava is hot.",
		"The lava is, you know, very hot.":        "The lava is very hot.",
		"It flows in the, in the valley.":         "It flows in the valley.",
		"For example, the lava is basically hot.": "The lava is hot.",
		"We must dec decide on the route.":        "We must decide on the route.",
		"The lava is hot, right?":                 "The lava is hot.",
		"[Music] The lava is hot. ♪":              "The lava is hot.",
		">> SPEAKER 1: The lava is hot.":          "The lava is hot.",
	} {
		t.Run(spoken, func(t *testing.T) {
			assert.Equal(t, []string{expected}, listSentenceTexts(newSource("en", spoken)))
		})
	}
}

func TestContentThatResemblesDisfluencyIsKept(t *testing.T) {
	for text, languageCode := range map[string]string{
		"Right triangles have one square corner.":     "en",
		"Cool air sinks into the valley.":             "en",
		"Well-known craters attract visitors.":        "en",
		"The grains are 2 mm wide.":                   "en",
		"She went to the ER at night.":                "en",
		"Bora Bora is an extinct volcano.":            "en",
		"Because ice is heavy, the crust sinks.":      "en",
		"Do you know the value of items[index] here?": "en",
		"Nous nous levons avant le soleil.":           "fr",
		"Um diese Zeit schläft er.":                   "de",
	} {
		t.Run(text, func(t *testing.T) {
			assert.Equal(t, []string{text}, listSentenceTexts(newSource(languageCode, text)))
		})
	}
}
