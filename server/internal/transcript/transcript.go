// Package transcript defines the timed text that links, items and generation exchange.
package transcript

// Segment is one timed span of speech.
type Segment struct {
	StartMs int    `json:"startMs"`
	EndMs   int    `json:"endMs"`
	Text    string `json:"text"`
}

// Transcript is the text of one recording. Segments are sorted by StartMs.
type Transcript struct {
	Title string
	// Language is the ISO 639-1 code of the speech. It can be outside the 26 summary languages.
	Language string
	Segments []Segment
}
