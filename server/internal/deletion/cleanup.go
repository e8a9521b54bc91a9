package deletion

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dogear/server/internal/identity"
	"dogear/server/internal/storage"
)

const (
	kindItemMedia  = "item_media"
	kindAppleToken = "apple_token"

	cleanupBatchSize = 100
	// cleanupRetryDelay keeps a failing cleanup from delaying the ones behind it.
	cleanupRetryDelay = 5 * time.Minute
)

type cleanup struct {
	ID     int64
	Kind   string
	Target string
	DueAt  time.Time
}

// RunCleanups performs every cleanup that is due. A cleanup that fails is logged and postponed. Cleanups are
// idempotent, so calls can overlap.
func (s *Service) RunCleanups(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	startedAt := s.Now()
	for {
		var due []cleanup
		if err := db.Order("due_at").Limit(cleanupBatchSize).Find(&due, "due_at <= ?", startedAt).Error; err != nil {
			return fmt.Errorf("list due cleanups: %w", err)
		}
		if len(due) == 0 {
			return nil
		}
		for _, pending := range due {
			if err := s.attemptCleanup(ctx, pending); err != nil {
				return fmt.Errorf("update cleanup %d: %w", pending.ID, err)
			}
		}
	}
}

func (s *Service) attemptCleanup(ctx context.Context, pending cleanup) error {
	perform := s.deleteItemMedia
	if pending.Kind == kindAppleToken {
		perform = s.revokeAppleToken
	}
	if err := perform(ctx, pending.Target); err != nil {
		s.Logger.ErrorContext(ctx, "cleanup failed", "cleanupId", pending.ID, "kind", pending.Kind, "error", err)
		return s.DB.WithContext(ctx).Model(&pending).Update("due_at", s.Now().Add(cleanupRetryDelay)).Error
	}
	return s.DB.WithContext(ctx).Delete(&pending).Error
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

func (s *Service) revokeAppleToken(ctx context.Context, refreshToken string) error {
	err := s.Revoker.RevokeToken(ctx, refreshToken)
	if errors.Is(err, identity.ErrTokenInvalid) {
		// Apple no longer accepts the token, so there is nothing to revoke.
		return nil
	}
	return err
}
