// Package link imports link items in two background steps. Resolving stores the title, duration, thumbnail and
// subtitles. Downloading stores the audio. PostgreSQL says which step is due, so a task can be repeated or lost.
package link

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dogear/server/api"
	"dogear/server/internal/account"
	"dogear/server/internal/apierror"
	"dogear/server/internal/item"
	"dogear/server/internal/link/source"
	"dogear/server/internal/queue"
	"dogear/server/internal/storage"
)

// Config holds the operator's settings for link import.
type Config struct {
	// DownloadConcurrency is the number of audio downloads that one worker runs at a time.
	DownloadConcurrency int `env:"LINK_DOWNLOAD_CONCURRENCY" envDefault:"4"`
	// TempDirectory holds downloads in progress. It defaults to the system's temporary directory.
	TempDirectory string `env:"LINK_TEMP_DIRECTORY"`
}

// Options holds what a Service needs.
type Options struct {
	DB             *gorm.DB
	Redis          redis.UniversalClient
	RedisNamespace string
	Store          *storage.Store
	Fetcher        *source.Fetcher
	Publisher      item.ChangePublisher
	// Queue runs the short tasks. DownloadQueue has its own workers, so subtitles never wait for a download.
	Queue         *queue.Queue
	DownloadQueue *queue.Queue
	Logger        *slog.Logger
	Now           func() time.Time
}

// Service previews links, creates link items and runs their tasks.
type Service struct {
	Options
	previewSlots chan struct{}
	// runningTasks is read-locked by each task, so that WaitForTasks can wait for all of them.
	runningTasks sync.RWMutex
}

// NewService returns a Service and registers its tasks on both queues.
func NewService(options Options) *Service {
	s := &Service{Options: options, previewSlots: make(chan struct{}, maxConcurrentPreviews)}
	s.Queue.RegisterHandler(resolveTaskType, s.newTaskHandler(needsResolving, s.resolveItem))
	s.DownloadQueue.RegisterHandler(downloadTaskType, s.newTaskHandler(needsDownloading, s.downloadAudio))
	s.Queue.RegisterPeriodicTask("link:requeue", requeueInterval, s.RequeueUnfinishedItems)
	s.Queue.RegisterPeriodicTask("link:expire-audio", expiryInterval, s.ExpireAudio)
	return s
}

// CreateItem creates a link item and queues its first step. For an existing item it restarts what failed or
// expired, and otherwise changes nothing. sourceLang is empty when the user did not choose one.
func (s *Service) CreateItem(ctx context.Context, userID, itemID uuid.UUID, text, sourceLang string) (item.Item, error) {
	linkURL, err := source.FindURL(text)
	if err != nil {
		return item.Item{}, toAPIError(err)
	}
	linkItem := item.Item{
		ID:          itemID,
		UserID:      userID,
		SourceURL:   linkURL,
		SourceLang:  sourceLang,
		Status:      api.ItemStatusQueued,
		AudioStatus: api.ItemAudioStatusPending,
		CreatedAt:   s.Now(),
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if _, err := account.LockUser(tx, userID); err != nil {
			return err
		}
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&linkItem).Error; err != nil {
			return err
		}
		if linkItem, err = lockItem(tx, itemID); err != nil {
			return err
		}
		if linkItem.UserID != userID {
			return apierror.NewItemNotFound(itemID)
		}
		if !linkItem.IsLink() {
			return apierror.New(api.ErrorCodeInvalidRequest, "id %s belongs to an item that is not a link", itemID)
		}
		if err := tx.Exec("INSERT INTO link_fetches (item_id) VALUES (?) ON CONFLICT DO NOTHING", itemID).Error; err != nil {
			return err
		}
		return restartIfEnded(tx, &linkItem, sourceLang)
	})
	if err != nil {
		return item.Item{}, fmt.Errorf("create link item: %w", err)
	}
	s.Publisher.PublishItemChange(ctx, userID, itemID)
	return linkItem, s.enqueueDueStep(ctx, linkItem)
}

func restartIfEnded(tx *gorm.DB, linkItem *item.Item, sourceLang string) error {
	if linkItem.AudioStatus != api.ItemAudioStatusFailed && linkItem.AudioStatus != api.ItemAudioStatusExpired {
		return nil
	}
	linkItem.AudioStatus = api.ItemAudioStatusPending
	switch {
	case linkItem.Status == api.ItemStatusFailed:
		linkItem.Status, linkItem.ErrorCode, linkItem.ErrorReason = api.ItemStatusQueued, "", ""
		linkItem.DurationSec, linkItem.SourceLang = 0, sourceLang
	case linkItem.TranscriptVersion == 0:
		linkItem.Status = api.ItemStatusFetching
	}
	return tx.Save(linkItem).Error
}

// lockItem reads an item of any user, since signing in can move it while a task runs.
func lockItem(tx *gorm.DB, itemID uuid.UUID) (item.Item, error) {
	return readItem(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), itemID)
}

func readItem(db *gorm.DB, itemID uuid.UUID) (item.Item, error) {
	var linkItem item.Item
	err := db.Take(&linkItem, "id = ?", itemID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return item.Item{}, apierror.NewItemNotFound(itemID)
	}
	if err != nil {
		return item.Item{}, fmt.Errorf("read item %s: %w", itemID, err)
	}
	return linkItem, nil
}

// toAPIError gives a failure of package source its API code, and returns any other error unchanged.
func toAPIError(err error) error {
	if unavailable, ok := errors.AsType[*source.UnavailableError](err); ok {
		return &apierror.Error{
			Code: api.ErrorCodeLinkUnavailable, Message: unavailable.Detail, Reason: api.LinkFailureReason(unavailable.Reason),
		}
	}
	switch {
	case errors.Is(err, source.ErrTooLong):
		return apierror.New(api.ErrorCodeMediaTooLong, "%s", source.ErrTooLong)
	case errors.Is(err, source.ErrToolUnusable):
		return apierror.New(api.ErrorCodeServiceUnavailable, "%s", err)
	default:
		return err
	}
}
