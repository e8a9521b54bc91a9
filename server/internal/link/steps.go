package link

import (
	"bytes"
	"context"
	"io"

	"gorm.io/gorm"

	"dogear/server/api"
	"dogear/server/internal/item"
	"dogear/server/internal/storage"
)

// subtitleTranscriptVersion is the version that the API gives a link's own subtitles.
const subtitleTranscriptVersion = 1

// resolveItem stores the link's description. With usable subtitles the item is ready for its device at once.
func (s *Service) resolveItem(ctx context.Context, held lease, queued item.Item) error {
	err := s.changeItem(ctx, queued.ID, func(tx *gorm.DB, linkItem *item.Item) error {
		if linkItem.Status == api.ItemStatusQueued {
			linkItem.Status = api.ItemStatusFetching
		}
		return held.renew(tx)
	})
	if err != nil {
		return err
	}
	media, err := s.resolveMedia(ctx, queued.UserID, queued.SourceURL)
	if err != nil {
		return err
	}
	subtitles, subtitleErr := s.Fetcher.FetchSubtitles(ctx, media, queued.SourceLang)
	hasSubtitles := subtitleErr == nil
	if !hasSubtitles && len(media.Tracks) > 0 {
		s.Logger.InfoContext(ctx, "subtitles are not used", "itemId", queued.ID, "error", subtitleErr)
	}
	hasThumbnail := len(media.Thumbnail) > 0
	if hasThumbnail {
		attributes := storage.Attributes{ContentType: "image/jpeg"}
		if err := s.Store.Put(ctx, getThumbnailKey(queued.ID), bytes.NewReader(media.Thumbnail), attributes); err != nil {
			return err
		}
	}

	return s.finishStep(ctx, held, func(tx *gorm.DB, linkItem *item.Item) error {
		linkItem.SourceURL, linkItem.HasThumbnail = media.URL, hasThumbnail
		if linkItem.TranscriptVersion > 0 {
			return nil
		}
		linkItem.Title, linkItem.DurationSec = media.Title, media.DurationSec
		if !hasSubtitles {
			return nil
		}
		linkItem.Status, linkItem.HasSubtitles = api.ItemStatusTranscribing, true
		linkItem.SourceLang, linkItem.TranscriptVersion = subtitles.Language, subtitleTranscriptVersion
		_, err := item.ReplaceSegments(tx, linkItem.ID, subtitles.Segments)
		return err
	})
}

// downloadAudio stores the audio. Until an item has a transcript, the measured duration replaces the stated one.
func (s *Service) downloadAudio(ctx context.Context, held lease, resolved item.Item) error {
	var measuredDurationSec int
	err := s.Fetcher.DownloadAudio(ctx, resolved.SourceURL, func(audio io.ReadSeeker, durationSec int) error {
		measuredDurationSec = durationSec
		return s.Store.Put(ctx, getAudioKey(resolved.ID), audio, storage.Attributes{ContentType: "audio/mp4"})
	})
	if err != nil {
		return err
	}
	return s.finishStep(ctx, held, func(tx *gorm.DB, linkItem *item.Item) error {
		linkItem.AudioStatus = api.ItemAudioStatusAvailable
		if linkItem.TranscriptVersion == 0 {
			linkItem.Status, linkItem.DurationSec = api.ItemStatusTranscribing, measuredDurationSec
		}
		return tx.Exec("UPDATE link_fetches SET audio_stored_at = ? WHERE item_id = ?", s.Now(), linkItem.ID).Error
	})
}
