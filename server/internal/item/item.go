// Package item stores items and their transcripts.
package item

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dogear/server/api"
	"dogear/server/internal/apierror"
)

// Item is one imported recording. An empty string stands for an absent value.
type Item struct {
	ID                uuid.UUID
	UserID            uuid.UUID
	Title             string
	SourceURL         string
	DurationSec       int
	SourceLang        string
	Status            api.ItemStatus
	ErrorCode         api.ErrorCode
	ErrorReason       api.LinkFailureReason
	AudioStatus       api.ItemAudioStatus
	HasSubtitles      bool
	HasThumbnail      bool
	TranscriptVersion int
	CreatedAt         time.Time
}

// IsLink reports whether the server fetches the item's media.
func (i Item) IsLink() bool { return i.SourceURL != "" }

// ChangePublisher tells a user's devices that an item changed.
type ChangePublisher interface {
	PublishItemChange(ctx context.Context, userID, itemID uuid.UUID)
}

// Repository reads and writes the items of one user at a time. Another user's item is not_found.
type Repository struct {
	db        *gorm.DB
	publisher ChangePublisher
	now       func() time.Time
}

// NewRepository returns a Repository that publishes each change after its commit.
func NewRepository(db *gorm.DB, publisher ChangePublisher, now func() time.Time) *Repository {
	return &Repository{db: db, publisher: publisher, now: now}
}

// GetItem returns one of the user's items.
func (r *Repository) GetItem(ctx context.Context, userID, itemID uuid.UUID) (Item, error) {
	return readItem(r.db.WithContext(ctx), userID, itemID)
}

// MarkReady records that an item with a transcript has a summary.
func (r *Repository) MarkReady(ctx context.Context, userID, itemID uuid.UUID) error {
	result := r.db.WithContext(ctx).Model(&Item{}).
		Where("id = ? AND user_id = ? AND status <> ?", itemID, userID, api.ItemStatusReady).
		Updates(map[string]any{"status": api.ItemStatusReady, "error_code": "", "error_reason": ""})
	if result.Error != nil {
		return fmt.Errorf("mark item %s ready: %w", itemID, result.Error)
	}
	if result.RowsAffected > 0 {
		r.publisher.PublishItemChange(ctx, userID, itemID)
	}
	return nil
}

// TransferItems moves the items of one user to another.
func TransferItems(tx *gorm.DB, fromUserID, toUserID uuid.UUID) error {
	if err := tx.Model(&Item{}).Where("user_id = ?", fromUserID).Update("user_id", toUserID).Error; err != nil {
		return fmt.Errorf("transfer items: %w", err)
	}
	return nil
}

// lockItem is readItem with a row lock, which excludes the link job until tx ends.
func lockItem(tx *gorm.DB, userID, itemID uuid.UUID) (Item, error) {
	return readItem(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), userID, itemID)
}

func readItem(db *gorm.DB, userID, itemID uuid.UUID) (Item, error) {
	var item Item
	err := db.Take(&item, "id = ? AND user_id = ?", itemID, userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Item{}, apierror.NewItemNotFound(itemID)
	}
	if err != nil {
		return Item{}, fmt.Errorf("read item %s: %w", itemID, err)
	}
	return item, nil
}
