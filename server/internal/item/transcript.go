package item

import (
	"context"
	"encoding/json"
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
	Item     Item `gorm:"embedded"`
	Revision int
	Segments []transcript.Segment `gorm:"serializer:json"`
}

// ReadTranscript returns the item's transcript. It requires a charge that covers the item and makes it final.
func (r *Repository) ReadTranscript(ctx context.Context, userID, itemID uuid.UUID) (StoredTranscript, error) {
	db := r.db.WithContext(ctx)
	var row transcriptRow
	result := db.Raw(`SELECT items.*, transcripts.id AS revision, segments
		FROM items JOIN transcripts ON transcripts.item_id = items.id
		WHERE items.id = ? AND user_id = ?`, itemID, userID).Scan(&row)
	if result.Error != nil {
		return StoredTranscript{}, fmt.Errorf("read transcript of item %s: %w", itemID, result.Error)
	}
	if result.RowsAffected == 0 {
		return StoredTranscript{}, apierror.New(api.ErrorCodeNotFound, "item %s does not exist or has no transcript", itemID)
	}
	if err := useChargeForRead(db, row.Item); err != nil {
		return StoredTranscript{}, err
	}
	return StoredTranscript{
		Transcript: transcript.Transcript{Title: row.Item.Title, Language: row.Item.SourceLang, Segments: row.Segments},
		Revision:   row.Revision,
		Item:       row.Item,
	}, nil
}

// useChargeForRead takes no lock when the charge is final already, which holds for every read after an item's first.
func useChargeForRead(db *gorm.DB, item Item) error {
	if isFinal, err := usage.HasFinalCharge(db, item.UserID, item.ID, item.DurationSec); isFinal || err != nil {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error {
		if _, err := account.LockUser(tx, item.UserID); err != nil {
			return err
		}
		return usage.UseCharge(tx, item.UserID, item.ID, item.DurationSec)
	})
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
