package item

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/api"
	"dogear/server/internal/account"
	"dogear/server/internal/apierror"
	"dogear/server/internal/transcript"
	"dogear/server/internal/usage"
)

// StoredTranscript is an item's current transcript.
type StoredTranscript struct {
	transcript.Transcript
	// Revision is the ID of the row in transcripts. It changes with the content and is never reused.
	Revision int
	Item     Item
}

type transcriptRow struct {
	ID       int
	Segments []transcript.Segment `gorm:"serializer:json"`
}

// ReadTranscript returns the item's transcript. It requires a charge that covers the item and makes it final.
func (r *Repository) ReadTranscript(ctx context.Context, userID, itemID uuid.UUID) (StoredTranscript, error) {
	var item Item
	var row transcriptRow
	err := r.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if _, err := account.LockUser(tx, userID); err != nil {
			return err
		}
		if item, err = lockItem(tx, userID, itemID); err != nil {
			return err
		}
		err = tx.Table("transcripts").Take(&row, "item_id = ?", itemID).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return apierror.New(api.ErrorCodeNotFound, "item %s has no transcript", itemID)
		}
		if err != nil {
			return err
		}
		return usage.UseCharge(tx, userID, itemID, item.DurationSec)
	})
	if err != nil {
		return StoredTranscript{}, fmt.Errorf("read transcript: %w", err)
	}
	return StoredTranscript{
		Transcript: transcript.Transcript{Title: item.Title, Language: item.SourceLang, Segments: row.Segments},
		Revision:   row.ID,
		Item:       item,
	}, nil
}

// ReplaceSegments stores an item's segments and reports whether they differ from the stored ones. Equal segments
// keep their revision. The caller sets the item's TranscriptVersion in the same transaction.
func ReplaceSegments(tx *gorm.DB, itemID uuid.UUID, segments []transcript.Segment) (isChanged bool, err error) {
	encoded, err := json.Marshal(segments)
	if err != nil {
		return false, fmt.Errorf("encode segments: %w", err)
	}
	err = tx.Exec("DELETE FROM transcripts WHERE item_id = ? AND segments::text <> ?", itemID, string(encoded)).Error
	if err != nil {
		return false, fmt.Errorf("delete transcript of item %s: %w", itemID, err)
	}
	result := tx.Exec("INSERT INTO transcripts (item_id, segments) VALUES (?, ?) ON CONFLICT DO NOTHING", itemID, string(encoded))
	if result.Error != nil {
		return false, fmt.Errorf("insert transcript of item %s: %w", itemID, result.Error)
	}
	return result.RowsAffected > 0, nil
}
