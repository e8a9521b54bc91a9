package deletion

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dogear/server/internal/storage"
)

const (
	kindItemMedia  = "item_media"
	kindAppleToken = "apple_token"

	cleanupTimeout    = 30 * time.Second
	cleanupRetryDelay = 5 * time.Minute
)

type cleanup struct {
	ID     int64
	Kind   string
	Target string
	DueAt  time.Time
}

// RunCleanups performs every cleanup that is due. One that fails is logged and is due again after cleanupRetryDelay.
func (s *Service) RunCleanups(ctx context.Context) error {
	startedAt := s.Now()
	for {
		// Postponing the row claims it, so overlapping calls take different rows and a crash loses none.
		var claimed cleanup
		result := s.DB.WithContext(ctx).Raw(`UPDATE cleanups SET due_at = ?
			WHERE id = (SELECT id FROM cleanups WHERE due_at <= ? ORDER BY due_at LIMIT 1 FOR UPDATE SKIP LOCKED)
			RETURNING *`, s.Now().Add(cleanupRetryDelay), startedAt).Scan(&claimed)
		if result.Error != nil {
			return fmt.Errorf("claim a due cleanup: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return nil
		}
		if err := s.performCleanup(ctx, claimed); err != nil {
			s.Logger.ErrorContext(ctx, "cleanup failed", "cleanupId", claimed.ID, "kind", claimed.Kind, "error", err)
		}
	}
}

func (s *Service) performCleanup(ctx context.Context, claimed cleanup) error {
	ctx, cancel := context.WithTimeout(ctx, cleanupTimeout)
	defer cancel()
	perform := s.deleteItemMedia
	if claimed.Kind == kindAppleToken {
		perform = s.Revoker.RevokeToken
	}
	if err := perform(ctx, claimed.Target); err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Delete(&claimed).Error
}

func (s *Service) deleteItemMedia(ctx context.Context, target string) error {
	itemID, err := uuid.Parse(target)
	if err != nil {
		return fmt.Errorf("parse item ID: %w", err)
	}
	// The ID can belong to a new item by now, whose own deletion will remove the prefix.
	var isInUse bool
	if err := s.DB.WithContext(ctx).Raw("SELECT EXISTS (SELECT FROM items WHERE id = ?)", itemID).Scan(&isInUse).Error; err != nil {
		return fmt.Errorf("look up item %s: %w", itemID, err)
	}
	if isInUse {
		return nil
	}
	return s.Media.DeletePrefix(ctx, storage.GetItemPrefix(itemID))
}
