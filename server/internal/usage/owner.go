package usage

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// retentionAfterDeletion leaves the purge job one day of the 30 that the privacy policy allows.
const retentionAfterDeletion = 29 * 24 * time.Hour

// linkingColumnByTable names each usage table and its column, besides user_id, that links a row to a user's content.
var linkingColumnByTable = map[string]string{"charges": "item_id", "caption_runs": "run_id"}

// TransferUsage moves the usage of one user to another.
func TransferUsage(tx *gorm.DB, fromUserID, toUserID uuid.UUID) error {
	for table := range linkingColumnByTable {
		if err := tx.Table(table).Where("user_id = ?", fromUserID).Update("user_id", toUserID).Error; err != nil {
			return fmt.Errorf("transfer %s: %w", table, err)
		}
	}
	return nil
}

// DetachFinalCharges removes the ID of a deleted item from its final charges. They still count for their day, but
// cannot cover a new item with that ID. An open charge keeps the ID, so that it can be refunded.
func DetachFinalCharges(tx *gorm.DB, itemID uuid.UUID) error {
	if err := tx.Model(&charge{}).Where("item_id = ? AND state = ?", itemID, stateFinal).Update("item_id", nil).Error; err != nil {
		return fmt.Errorf("detach charges of item %s: %w", itemID, err)
	}
	return nil
}

// AnonymizeUsage leaves the usage of a deleted user under its device hash alone, until PurgeAnonymizedUsage.
func AnonymizeUsage(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	for table, linkingColumn := range linkingColumnByTable {
		values := map[string]any{"user_id": nil, linkingColumn: nil, "purge_at": now.Add(retentionAfterDeletion)}
		if err := tx.Table(table).Where("user_id = ?", userID).Updates(values).Error; err != nil {
			return fmt.Errorf("anonymize %s: %w", table, err)
		}
	}
	return nil
}

// PurgeAnonymizedUsage deletes the usage of deleted users once its retention has ended.
func (s *Service) PurgeAnonymizedUsage(ctx context.Context) error {
	for _, model := range []any{&charge{}, &captionRun{}} {
		if err := s.db.WithContext(ctx).Delete(model, "purge_at <= ?", s.now()).Error; err != nil {
			return fmt.Errorf("purge anonymized usage: %w", err)
		}
	}
	return nil
}
