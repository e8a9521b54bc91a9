package source

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

// A service manager or a terminal signals the subprocesses together with the server.
func TestSignaledProgramIsNoFailureOfTheLink(t *testing.T) {
	for name, script := range map[string]string{
		"ffmpeg on SIGINT or SIGTERM": "exit 255",
		"yt-dlp on SIGINT":            "printf '\\nERROR: Interrupted by user\\n' >&2; exit 1",
		"yt-dlp on SIGTERM":           "kill $$",
	} {
		_, err := command{name: "sh", arguments: []string{"-c", script}}.run(t.Context())

		assert.Error(t, err, name)
	}
}
