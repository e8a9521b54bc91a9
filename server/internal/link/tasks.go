package link

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"gorm.io/gorm"

	"dogear/server/api"
	"dogear/server/internal/apierror"
	"dogear/server/internal/item"
	"dogear/server/internal/storage"
)

const (
	resolveTaskType  = "link:resolve"
	downloadTaskType = "link:download"

	// maxAttemptCount bounds the runs of one step that end in a crash or in a fault of this server.
	// A failure of the link itself is not retried.
	maxAttemptCount   = 5
	requeueInterval   = 5 * time.Second
	fileSweepInterval = 10 * time.Minute
	cleanupTimeout    = 10 * time.Second
)

// step does one step's work and commits it with finishStep.
type step func(ctx context.Context, held lease, linkItem item.Item) error

func needsResolving(linkItem item.Item) bool {
	return linkItem.AudioStatus == api.ItemAudioStatusPending && linkItem.DurationSec == 0
}

func needsDownloading(linkItem item.Item) bool {
	return linkItem.AudioStatus == api.ItemAudioStatusPending && linkItem.DurationSec > 0
}

// RequeueUnfinishedItems queues the due step of every item that no run holds. It is the retry after a failed run,
// a killed worker, and a task that Redis lost.
func (s *Service) RequeueUnfinishedItems(ctx context.Context) error {
	var unfinished []struct {
		item.Item
		AttemptCount int
	}
	err := s.DB.WithContext(ctx).Raw(`SELECT items.*, attempt_count FROM items JOIN link_fetches ON item_id = id
		WHERE audio_status = 'pending' AND ` + isLeaseFree + ` ORDER BY created_at`).Scan(&unfinished).Error
	if err != nil {
		return fmt.Errorf("list unfinished link items: %w", err)
	}
	for _, row := range unfinished {
		// The ID allows one task for each attempt. That of a killed worker stays in Redis for a minute or two.
		taskID := asynq.TaskID(fmt.Sprintf("%s:%d", row.ID, row.AttemptCount))
		if err := s.enqueueDueStep(ctx, row.Item, taskID); err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
			return err
		}
	}
	return nil
}

// WaitForTasks returns once the tasks that a stopped worker canceled have removed their files and released their leases.
func (s *Service) WaitForTasks() {
	s.runningTasks.Lock()
	defer s.runningTasks.Unlock()
}

// StartFileSweeper removes the temporary files of killed processes, now and periodically. It is no task,
// because every instance has its own disk.
func (s *Service) StartFileSweeper() (stop func()) {
	ctx, stop := context.WithCancel(context.Background())
	go func() {
		for ctx.Err() == nil {
			if err := s.Fetcher.RemoveAbandonedFiles(time.Now()); err != nil {
				s.Logger.Warn("abandoned temporary files were not removed", "error", err)
			}
			select {
			case <-ctx.Done():
			case <-time.After(fileSweepInterval):
			}
		}
	}()
	return stop
}

// enqueueDueStep can duplicate a task, which the lease makes harmless.
func (s *Service) enqueueDueStep(ctx context.Context, linkItem item.Item, options ...asynq.Option) error {
	payload := []byte(linkItem.ID.String())
	options = append(options, asynq.Timeout(s.Fetcher.GetMaxRunTime()))
	switch {
	case needsResolving(linkItem):
		return s.Queue.Enqueue(ctx, asynq.NewTask(resolveTaskType, payload), options...)
	case needsDownloading(linkItem):
		return s.DownloadQueue.Enqueue(ctx, asynq.NewTask(downloadTaskType, payload), options...)
	default:
		return nil
	}
}

func (s *Service) newTaskHandler(isDue func(item.Item) bool, run step) asynq.HandlerFunc {
	return func(ctx context.Context, task *asynq.Task) error {
		s.runningTasks.RLock()
		defer s.runningTasks.RUnlock()
		itemID, err := uuid.ParseBytes(task.Payload())
		if err != nil {
			return fmt.Errorf("parse item ID: %w: %w", err, asynq.SkipRetry)
		}
		err = s.runStepIfDue(ctx, itemID, isDue, run)
		if err == nil || errors.Is(err, errLeaseLost) || isItemMissing(err) {
			return nil
		}
		// RequeueUnfinishedItems retries the step. A task that asynq retried or archived would keep its ID taken.
		return fmt.Errorf("%w: %w", err, asynq.RevokeTask)
	}
}

func (s *Service) runStepIfDue(ctx context.Context, itemID uuid.UUID, isDue func(item.Item) bool, run step) error {
	db := s.DB.WithContext(ctx)
	if linkItem, err := readItem(db, itemID); err != nil || !isDue(linkItem) {
		return err
	}
	held, err := s.acquireLease(ctx, itemID)
	if err != nil {
		return err
	}
	defer s.cleanUpRun(ctx, held)

	// Another run can have finished the step since the first read.
	linkItem, err := readItem(db, itemID)
	if err != nil {
		return err
	}
	if isDue(linkItem) {
		err = s.runWithLease(ctx, held, linkItem, run)
	} else {
		err = held.finish(db)
	}
	if failure, ok := errors.AsType[*apierror.Error](toAPIError(err)); ok && !isItemMissing(err) {
		return s.recordFailure(ctx, held, failure)
	}
	if err != nil {
		return err
	}
	if linkItem, err = readItem(db, itemID); err != nil {
		return err
	}
	return s.enqueueDueStep(ctx, linkItem)
}

func (s *Service) runWithLease(ctx context.Context, held lease, linkItem item.Item, run step) error {
	if held.attemptCount > maxAttemptCount {
		return apierror.New(api.ErrorCodeInternalError, "%d attempts did not finish", maxAttemptCount)
	}
	ctx, cancel := context.WithCancelCause(ctx)
	defer cancel(nil)
	go s.keepLease(ctx, held, cancel)
	err := run(ctx, held, linkItem)
	if err != nil && ctx.Err() != nil {
		// The error of an interrupted run says nothing about the link.
		return context.Cause(ctx)
	}
	return err
}

// recordFailure fails the audio, and the item too unless it already has a transcript.
func (s *Service) recordFailure(ctx context.Context, held lease, failure *apierror.Error) error {
	s.Logger.InfoContext(ctx, "link failed", "itemId", held.itemID, "reason", failure.Reason, "error", failure)
	if held.attemptCount > 1 {
		// An earlier run can have uploaded audio that no row records, and that would never expire.
		if err := s.Store.Delete(ctx, getAudioKey(held.itemID)); err != nil {
			s.Logger.WarnContext(ctx, "audio of a failed item was not deleted", "itemId", held.itemID, "error", err)
		}
	}
	return s.finishStep(ctx, held, func(_ *gorm.DB, linkItem *item.Item) error {
		linkItem.AudioStatus = api.ItemAudioStatusFailed
		if linkItem.TranscriptVersion == 0 {
			linkItem.Status, linkItem.ErrorCode, linkItem.ErrorReason = api.ItemStatusFailed, failure.Code, failure.Reason
		}
		return nil
	})
}

// cleanUpRun ends a lease that the run did not finish. If the item is gone, it deletes what the run uploaded,
// which can be later than the deletion's own cleanup.
func (s *Service) cleanUpRun(ctx context.Context, held lease) {
	endLease := held.delayRetry
	if errors.Is(ctx.Err(), context.Canceled) {
		endLease = held.release
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), cleanupTimeout)
	defer cancel()
	db := s.DB.WithContext(ctx)
	err := endLease(db)
	if errors.Is(err, errLeaseLost) {
		if _, err = readItem(db, held.itemID); isItemMissing(err) {
			err = s.Store.DeletePrefix(ctx, storage.GetItemPrefix(held.itemID))
		}
	}
	if err != nil {
		s.Logger.WarnContext(ctx, "link task did not clean up", "itemId", held.itemID, "error", err)
	}
}
