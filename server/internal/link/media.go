package link

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/api"
	"dogear/server/internal/apierror"
	"dogear/server/internal/item"
	"dogear/server/internal/storage"
)

const (
	expiryInterval = time.Hour
	// audioLifetime leaves room for one missed sweep within the 7 days that the privacy policy states.
	audioLifetime = 7*24*time.Hour - 2*expiryInterval
)

func getAudioKey(itemID uuid.UUID) string {
	return storage.GetItemPrefix(itemID) + "audio.m4a"
}

func getThumbnailKey(itemID uuid.UUID) string {
	return storage.GetItemPrefix(itemID) + "thumbnail.jpg"
}

// OpenAudio returns an item's audio, or not_found unless its AudioStatus is available.
func (s *Service) OpenAudio(ctx context.Context, linkItem item.Item) (*storage.Object, error) {
	notFound := apierror.New(api.ErrorCodeNotFound, "item %s has no stored audio", linkItem.ID)
	if linkItem.AudioStatus != api.ItemAudioStatusAvailable {
		return nil, notFound
	}
	audio, err := s.Store.Open(ctx, getAudioKey(linkItem.ID))
	if !errors.Is(err, storage.ErrNotFound) {
		return audio, err
	}
	// The bucket lost the object, for example to a lifecycle rule. Expired audio can be fetched again.
	if err := s.expireItemAudio(ctx, linkItem.ID, s.Now()); err != nil {
		return nil, err
	}
	return nil, notFound
}

// OpenThumbnail returns an item's thumbnail, or not_found.
func (s *Service) OpenThumbnail(ctx context.Context, linkItem item.Item) (*storage.Object, error) {
	if linkItem.HasThumbnail {
		if thumbnail, err := s.Store.Open(ctx, getThumbnailKey(linkItem.ID)); !errors.Is(err, storage.ErrNotFound) {
			return thumbnail, err
		}
	}
	return nil, apierror.New(api.ErrorCodeNotFound, "item %s has no thumbnail", linkItem.ID)
}

// ExpireAudio deletes the audio that is older than audioLifetime. Calls can overlap.
func (s *Service) ExpireAudio(ctx context.Context) error {
	storedBefore := s.Now().Add(-audioLifetime)
	var itemIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Table("link_fetches").Where("audio_stored_at <= ?", storedBefore).Pluck("item_id", &itemIDs).Error
	if err != nil {
		return fmt.Errorf("list expired audio: %w", err)
	}
	for _, itemID := range itemIDs {
		if expiryErr := s.expireItemAudio(ctx, itemID, storedBefore); !isItemMissing(expiryErr) {
			err = errors.Join(err, expiryErr)
		}
	}
	return err
}

// expireItemAudio deletes the object under the item's row lock, so it cannot delete audio that was fetched again.
func (s *Service) expireItemAudio(ctx context.Context, itemID uuid.UUID, storedBefore time.Time) error {
	return s.changeItem(ctx, itemID, func(tx *gorm.DB, linkItem *item.Item) error {
		result := tx.Exec("UPDATE link_fetches SET audio_stored_at = NULL WHERE item_id = ? AND audio_stored_at <= ?", itemID, storedBefore)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		linkItem.AudioStatus = api.ItemAudioStatusExpired
		return s.Store.Delete(ctx, getAudioKey(itemID))
	})
}
