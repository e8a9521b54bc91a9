package link_test

import (
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/api"
	"dogear/server/internal/apptest"
	"dogear/server/internal/link/linktest"
)

// createAbandonedItem leaves the rows as a worker does that was killed mid-download, with no task in Redis.
func (f *fixture) createAbandonedItem(attemptCount int) uuid.UUID {
	itemID := uuid.New()
	require.NoError(f.t, f.server.DB.Exec(`INSERT INTO items (id, user_id, source_url, duration_sec, status, audio_status, created_at)
		VALUES (?, ?, ?, 5, 'fetching', 'pending', now())`, itemID, f.client.User.ID, f.addMP3()).Error)
	require.NoError(f.t, f.server.DB.Exec(`INSERT INTO link_fetches (item_id, run_id, lease_ends_at, attempt_count)
		VALUES (?, ?, now() + interval '1 second', ?)`, itemID, uuid.New(), attemptCount).Error)
	return itemID
}

func TestStartUpResumesItemOfKilledWorker(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	itemID := f.createAbandonedItem(1)

	f.server.StartWorker()

	assert.Equal(t, api.ItemAudioStatusAvailable, f.waitForAudio(itemID).AudioStatus)
}

func TestItemThatKeepsKillingWorkersFails(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	itemID := f.createAbandonedItem(5)

	f.server.StartWorker()

	assert.Equal(t, new(api.ErrorCodeInternalError), f.waitForAudio(itemID).ErrorCode)
}

func TestAnotherWorkerFinishesInterruptedDownload(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	interrupted := f.server.StartSecondInstance()
	interrupted.StartWorker()
	itemID, resume := f.startPausedImport()

	interrupted.Close()
	require.Zero(t, f.countTempFiles())
	resume()
	f.server.StartWorker()

	assert.Equal(t, api.ItemAudioStatusAvailable, f.waitForAudio(itemID).AudioStatus)
}

func TestGracefulShutdownUsesNoAttempt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	interrupted := f.server.StartSecondInstance()
	interrupted.StartWorker()
	f.startPausedImport()

	interrupted.Close()

	var attemptCount int
	require.NoError(t, f.server.DB.Raw("SELECT attempt_count FROM link_fetches").Scan(&attemptCount).Error)
	assert.Zero(t, attemptCount)
}

func TestRepeatedRequeuingAddsOneTask(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.importLink(f.site.URL)

	for range 3 {
		require.NoError(t, f.server.Links.RequeueUnfinishedItems(t.Context()))
	}

	tasks, err := asynq.NewInspectorFromRedisClient(f.server.Redis).ListPendingTasks(f.server.Config.RedisNamespace)
	require.NoError(t, err)
	assert.Len(t, tasks, 2, "one task from the import and one from requeuing")
}

func TestDuplicateTaskDoesNotDownloadAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	audio := linktest.GenerateMP3(t, 5)
	var requestCount atomic.Int32
	linkURL := f.site.Handle("/talk.mp3", func(writer http.ResponseWriter, _ *http.Request) {
		requestCount.Add(1)
		_, _ = writer.Write(audio)
	})
	preview := f.preview(linkURL)
	requestCount.Store(0)
	itemID := f.importLink(preview.URL)

	// Each worker queues the unfinished item again when it starts.
	second := f.server.StartSecondInstance()
	second.StartWorker()
	f.server.StartWorker()

	f.waitForAudio(itemID)
	second.Links.WaitForTasks()
	f.server.Links.WaitForTasks()
	assert.Equal(t, int32(2), requestCount.Load(), "yt-dlp makes one request to identify the file and one to download it")
}

func TestDeletionMidDownloadLeavesNothing(t *testing.T) {
	for name, getPath := range map[string]func(uuid.UUID) string{
		"item":    apptest.GetItemPath,
		"account": func(uuid.UUID) string { return "/me" },
	} {
		t.Run(name, func(t *testing.T) {
			f := startFixture(t)
			itemID, _ := f.startPausedImport()
			require.Equal(t, []string{"thumbnail.jpg"}, f.listObjects(itemID))

			f.client.Delete(getPath(itemID)).RequireStatus(http.StatusNoContent)

			f.waitUntil("the files are deleted", func() bool { return f.countTempFiles() == 0 && len(f.listObjects(itemID)) == 0 })
		})
	}
}

func TestTaskDeletesItsOwnUploadsWhenItemIsGone(t *testing.T) {
	f := startFixture(t)
	itemID, resume := f.startPausedImport()

	// Without the API's cleanup, as when the upload comes after it.
	require.NoError(t, f.server.DB.Exec("DELETE FROM items").Error)
	resume()

	f.server.Links.WaitForTasks()
	assert.Empty(t, f.listObjects(itemID))
}

func TestSignInMidDownloadMovesItemToAccount(t *testing.T) {
	f := startFixture(t)
	f.server.SignInWithEmail(f.server.NewClient(), "reader@example.org")
	itemID, resume := f.startPausedImport()

	f.server.SignInWithEmail(f.client, "reader@example.org")
	resume()

	assert.Equal(t, api.ItemAudioStatusAvailable, f.waitForAudio(itemID).AudioStatus)
}
