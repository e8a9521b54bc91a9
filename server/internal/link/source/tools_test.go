package source

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/link/linktest"
)

func TestResolveNamesMissingTools(t *testing.T) {
	t.Setenv("PATH", t.TempDir())

	_, err := NewFetcher(Options{}).Resolve(t.Context(), linktest.StartSite(t).URL)

	require.ErrorIs(t, err, ErrToolUnusable)
	assert.ErrorContains(t, err, "yt-dlp, ffmpeg, ffprobe")
}

func TestDefaultOptionsRequireYtdlpThatKeepsItsProxy(t *testing.T) {
	for version, expected := range map[string]error{
		"2023.10.13":        ErrToolUnusable,
		"unknown":           ErrToolUnusable,
		"2023.11.14":        nil,
		"2026.02.04.232908": nil,
	} {
		linktest.StubYtdlpVersion(t, version)

		assert.ErrorIs(t, NewFetcher(Options{}).CheckTools(t.Context()), expected, version)
	}
}

func TestYtdlpUpgradeNeedsNoRestart(t *testing.T) {
	fetcher := NewFetcher(Options{})
	linktest.StubYtdlpVersion(t, "2023.03.04")
	require.Error(t, fetcher.CheckTools(t.Context()))

	linktest.StubYtdlpVersion(t, "2026.02.04")

	assert.NoError(t, fetcher.CheckTools(t.Context()))
}
