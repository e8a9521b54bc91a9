package language

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestCodesHolds26DistinctLanguages(t *testing.T) {
	assert.Len(t, slices.Compact(slices.Sorted(slices.Values(Codes))), 26)
}

func TestGetEnglishName(t *testing.T) {
	for code, expected := range map[string]string{"de": "German", "no": "Norwegian", "zh": "Chinese", "cs": "Czech", "??": "??"} {
		assert.Equal(t, expected, GetEnglishName(code))
	}
}

func TestDetectRecognizesASentence(t *testing.T) {
	for expected, text := range map[string]string{
		"en": "The glacier retreats because the summer melts more ice than the snow of the winter can replace.",
		"de": "Der Gletscher zieht sich zurück, weil im Sommer mehr Eis schmilzt, als der Schnee im Winter ersetzen kann.",
		"no": "Isbreen trekker seg tilbake fordi sommeren smelter mer is enn snøen om vinteren kan erstatte.",
		"uk": "Льодовик відступає, тому що влітку тане більше льоду, ніж може відновити зимовий сніг.",
		"zh": "冰川正在后退，因为夏季融化的冰多于冬季的降雪。",
		"ja": "氷河後退の主要原因は夏季気温上昇。",
	} {
		code, _ := Detect(text)

		assert.Equal(t, expected, code)
	}
}

func TestDetectIsUnreliableWithoutLetters(t *testing.T) {
	_, isReliable := Detect("1234 ?")

	assert.False(t, isReliable)
}

func TestIsSameGroupJoinsOnlySimilarLanguages(t *testing.T) {
	assert.True(t, IsSameGroup("ms", "id"))
	assert.True(t, IsSameGroup("da", "no"))
	assert.False(t, IsSameGroup("de", "nl"))
}
