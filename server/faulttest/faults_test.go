//go:build faults

package faulttest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/api"
	"dogear/server/internal/apptest"
	"dogear/server/internal/link/linktest"
)

const linkDurationSec = 20

// linkImports is one user's two link items: one is downloading, and the other waits in Redis behind it.
type linkImports struct {
	t               *testing.T
	client          *apptest.Client
	itemIDs         []uuid.UUID
	resumeDownloads func()
}

func (d *deployment) startPausedImports() linkImports {
	imports := linkImports{t: d.t, client: d.newProUser(), itemIDs: []uuid.UUID{uuid.New(), uuid.New()}}
	video := linktest.GenerateVideo(d.t, linkDurationSec)
	pageURL := d.site.AddVideoPage("Coral", video, map[string]string{"en": linktest.BuildSubtitles(linktest.EnglishText, linkDurationSec)})
	imports.client.Post("/links/preview", api.LinkPreviewRequest{URL: pageURL}).RequireStatus(http.StatusOK)
	started, resume := d.site.AddPausedFile("/video.mp4", video)
	imports.resumeDownloads = resume

	for _, itemID := range imports.itemIDs {
		imports.client.Post("/items/link", api.LinkItemRequest{ID: itemID, URL: pageURL}).RequireStatus(http.StatusOK)
		waitUntil(d.t, "the item has subtitles", func() bool { return imports.getItem(itemID).HasSubtitles })
		imports.client.Charge(itemID, 1).RequireStatus(http.StatusOK)
	}
	waitUntil(d.t, "a download starts", func() bool {
		select {
		case <-started:
			return true
		default:
			return false
		}
	})
	return imports
}

func (i linkImports) getItem(itemID uuid.UUID) api.Item {
	return apptest.Decode[api.Item](i.client.Get(apptest.GetItemPath(itemID)))
}

// assertCompleted waits without repeating a request, and checks that each item is whole and was charged once.
func (i linkImports) assertCompleted() {
	for _, itemID := range i.itemIDs {
		waitUntil(i.t, "the audio is not pending", func() bool { return i.getItem(itemID).AudioStatus != api.ItemAudioStatusPending })

		require.Equal(i.t, api.ItemAudioStatusAvailable, i.getItem(itemID).AudioStatus)
		i.client.Get(apptest.GetItemPath(itemID) + "/audio").RequireStatus(http.StatusOK)
		transcript := apptest.Decode[api.Transcript](i.client.Get(apptest.GetItemPath(itemID) + "/transcript"))
		assert.Len(i.t, transcript.Segments, linkDurationSec/2)
	}
	assert.Equal(i.t, len(i.itemIDs), i.client.GetUsage().MinutesUsed)
}

func TestServerRecoversFromServiceRestart(t *testing.T) {
	t.Parallel()
	for _, serviceName := range []string{"PostgreSQL", "Redis", "S3"} {
		t.Run(serviceName, func(t *testing.T) {
			t.Parallel()
			d := startDeployment(t)
			worker := d.startWorker()
			imports := d.startPausedImports()
			load := d.startLoad()

			d.serviceByName[serviceName].kill()
			load.waitForFailures()
			imports.resumeDownloads()
			waitUntil(t, "the download ends during the outage", func() bool { return !worker.isDownloading() })
			d.serviceByName[serviceName].start()

			load.waitForProgress()
			load.assertMinutesAreExact()
			imports.assertCompleted()
		})
	}
}

func TestRunningWorkerTakesOverFromKilledWorker(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	killedWorker := d.startWorker()
	imports := d.startPausedImports()
	d.startWorker()
	load := d.startLoad()

	killedWorker.kill()
	imports.resumeDownloads()

	load.waitForProgress()
	load.assertMinutesAreExact()
	assert.Zero(t, load.unavailableCount.Load())
	imports.assertCompleted()
}
