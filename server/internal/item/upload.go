package item

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dogear/server/api"
	"dogear/server/internal/account"
	"dogear/server/internal/apierror"
	"dogear/server/internal/transcript"
	"dogear/server/internal/usage"
)

// maxOverrunSec is how far past the duration a segment may start before it needs more charged minutes. Subtitles
// and container headers are not exact.
const maxOverrunSec = 60

// Upload is a transcript from a device.
type Upload struct {
	transcript.Transcript
	DurationSec int
	Version     int
}

// SaveTranscript stores an upload and creates the item if it does not exist. It requires a charge that covers the
// item and makes it final.
func (r *Repository) SaveTranscript(ctx context.Context, userID, itemID uuid.UUID, upload Upload) (Item, error) {
	upload.Title = removeNUL(upload.Title)
	upload.Segments = normalizeSegments(upload.Segments)
	if len(upload.Segments) == 0 {
		return Item{}, apierror.New(api.ErrorCodeInvalidRequest, "segments has no segment with text")
	}
	var item Item
	err := r.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if item, err = r.lockOrCreateItem(tx, userID, itemID); err != nil {
			return err
		}
		if upload.Version < item.TranscriptVersion {
			return apierror.New(api.ErrorCodeTranscriptOutdated,
				"transcriptVersion=%d is below the stored version %d", upload.Version, item.TranscriptVersion)
		}
		if item.IsLink() && item.DurationSec > 0 {
			upload.DurationSec = item.DurationSec
		}
		if err := validateTextLength(upload); err != nil {
			return err
		}
		if err := useChargeForUpload(tx, item, upload); err != nil {
			return err
		}
		return applyUpload(tx, &item, upload)
	})
	if err != nil {
		return Item{}, fmt.Errorf("save transcript: %w", err)
	}
	r.publisher.PublishItemChange(ctx, userID, itemID)
	return item, nil
}

func (r *Repository) lockOrCreateItem(tx *gorm.DB, userID, itemID uuid.UUID) (Item, error) {
	if _, err := account.LockUser(tx, userID); err != nil {
		return Item{}, err
	}
	err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&Item{
		ID:          itemID,
		UserID:      userID,
		Status:      api.ItemStatusTranscribing,
		AudioStatus: api.ItemAudioStatusNone,
		CreatedAt:   r.now(),
	}).Error
	if err != nil {
		return Item{}, fmt.Errorf("insert item %s: %w", itemID, err)
	}
	return lockItem(tx, userID, itemID)
}

func validateTextLength(upload Upload) error {
	characterCount := transcript.CountCharacters(upload.Segments)
	if limit := transcript.GetCharacterLimit(upload.DurationSec); characterCount > limit {
		return apierror.New(api.ErrorCodeRequestTooLarge,
			"segments has %d characters; the limit for durationSec=%d is %d", characterCount, upload.DurationSec, limit)
	}
	return nil
}

func useChargeForUpload(tx *gorm.DB, item Item, upload Upload) error {
	lastStartSec := upload.Segments[len(upload.Segments)-1].StartMs / 1000
	coveredSec := max(upload.DurationSec, lastStartSec-maxOverrunSec)
	if upload.Version > item.TranscriptVersion {
		return usage.UseLatestCharge(tx, item.UserID, item.ID, coveredSec)
	}
	return usage.UseCharge(tx, item.UserID, item.ID, coveredSec)
}

func applyUpload(tx *gorm.DB, item *Item, upload Upload) error {
	if upload.Language != item.SourceLang {
		// Text derived from the same segments under another language is stale too.
		if err := tx.Exec("DELETE FROM transcripts WHERE item_id = ?", item.ID).Error; err != nil {
			return err
		}
	}
	isChanged, err := ReplaceSegments(tx, item.ID, upload.Segments)
	if err != nil {
		return err
	}
	if isChanged || item.Status != api.ItemStatusReady {
		item.Status, item.ErrorCode, item.ErrorReason = api.ItemStatusSummarizing, "", ""
	}
	item.Title = upload.Title
	item.DurationSec = upload.DurationSec
	item.SourceLang = upload.Language
	item.TranscriptVersion = upload.Version
	return tx.Save(item).Error
}

// normalizeSegments drops blank segments, sorts the rest by start time and ends none before its start.
func normalizeSegments(segments []transcript.Segment) []transcript.Segment {
	normalized := make([]transcript.Segment, 0, len(segments))
	for _, segment := range segments {
		segment.Text = removeNUL(segment.Text)
		segment.EndMs = max(segment.EndMs, segment.StartMs)
		if strings.TrimSpace(segment.Text) != "" {
			normalized = append(normalized, segment)
		}
	}
	slices.SortStableFunc(normalized, func(a, b transcript.Segment) int { return cmp.Compare(a.StartMs, b.StartMs) })
	return normalized
}

// removeNUL removes the one character that PostgreSQL text cannot hold.
func removeNUL(text string) string { return strings.ReplaceAll(text, "\x00", "") }
