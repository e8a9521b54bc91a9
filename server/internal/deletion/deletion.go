// Package deletion deletes items and accounts.
//
// The request's transaction deletes the rows and records what remains outside PostgreSQL in the cleanups table. A job
// retries each cleanup until it succeeds, so a deletion is accepted, and never lost, while Redis, S3 or Apple is down.
package deletion

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"gorm.io/gorm"

	"dogear/server/internal/account"
	"dogear/server/internal/apierror"
	"dogear/server/internal/usage"
)

// CleanupTaskType is the task that calls RunCleanups.
const CleanupTaskType = "deletion:cleanup"

// secondPassDelay exceeds the longest link job. A job that was running at the deletion can still upload media and
// then crash, so each item's media is deleted again after this delay.
const secondPassDelay = 6 * time.Hour

// insertBatchSize keeps a statement below PostgreSQL's limit on parameters.
const insertBatchSize = 1000

// MediaStore deletes stored objects.
type MediaStore interface {
	DeletePrefix(ctx context.Context, prefix string) error
}

// TokenRevoker revokes a Sign in with Apple refresh token. Revoking one twice is not an error.
type TokenRevoker interface {
	RevokeToken(ctx context.Context, refreshToken string) error
}

// Enqueuer adds a background task.
type Enqueuer interface {
	Enqueue(ctx context.Context, task *asynq.Task, options ...asynq.Option) error
}

// Service deletes items and accounts.
type Service struct {
	DB      *gorm.DB
	Media   MediaStore
	Revoker TokenRevoker
	Queue   Enqueuer
	Logger  *slog.Logger
	Now     func() time.Time
}

// DeleteItem deletes one of the user's items. Its charges stay, since they count for the day.
func (s *Service) DeleteItem(ctx context.Context, userID, itemID uuid.UUID) error {
	return s.runDeletion(ctx, userID, func(tx *gorm.DB, _ account.User) error {
		itemCount, err := s.deleteItems(tx, "user_id = ? AND id = ?", userID, itemID)
		if err != nil {
			return err
		}
		if itemCount == 0 {
			return apierror.NewItemNotFound(itemID)
		}
		return usage.DetachFinalCharges(tx, itemID)
	})
}

// DeleteAccount deletes the user with every session and item. Usage stays under the device hash until it is purged.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	return s.runDeletion(ctx, userID, func(tx *gorm.DB, user account.User) error {
		if _, err := s.deleteItems(tx, "user_id = ?", userID); err != nil {
			return err
		}
		if err := usage.AnonymizeUsage(tx, userID, s.Now()); err != nil {
			return err
		}
		err := tx.Exec(`INSERT INTO cleanups (kind, target, due_at)
			SELECT ?, refresh_token, ? FROM identities WHERE user_id = ? AND refresh_token IS NOT NULL`,
			kindAppleToken, s.Now(), userID).Error
		if err != nil {
			return fmt.Errorf("record token revocation: %w", err)
		}
		if err := tx.Exec("DELETE FROM sign_in_links WHERE email = ?", user.Email).Error; err != nil {
			return fmt.Errorf("delete sign-in links: %w", err)
		}
		return tx.Delete(&user).Error
	})
}

func (s *Service) runDeletion(ctx context.Context, userID uuid.UUID, deleteRows func(*gorm.DB, account.User) error) error {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := account.LockUser(tx, userID)
		if err != nil {
			return err
		}
		return deleteRows(tx, user)
	})
	if err != nil {
		return fmt.Errorf("delete data of user %s: %w", userID, err)
	}
	if err := s.Queue.Enqueue(ctx, asynq.NewTask(CleanupTaskType, nil)); err != nil {
		s.Logger.WarnContext(ctx, "cleanup is left to the periodic task", "error", err)
	}
	return nil
}

// deleteItems deletes the items that match condition and records both passes over their media.
func (s *Service) deleteItems(tx *gorm.DB, condition string, arguments ...any) (itemCount int, err error) {
	var itemIDs []string
	if err := tx.Raw("DELETE FROM items WHERE "+condition+" RETURNING id", arguments...).Scan(&itemIDs).Error; err != nil {
		return 0, fmt.Errorf("delete items: %w", err)
	}
	now := s.Now()
	var cleanups []cleanup
	for _, itemID := range itemIDs {
		cleanups = append(cleanups,
			cleanup{Kind: kindItemMedia, Target: itemID, DueAt: now},
			cleanup{Kind: kindItemMedia, Target: itemID, DueAt: now.Add(secondPassDelay)})
	}
	if err := tx.CreateInBatches(cleanups, insertBatchSize).Error; err != nil {
		return 0, fmt.Errorf("record media cleanups: %w", err)
	}
	return len(itemIDs), nil
}
