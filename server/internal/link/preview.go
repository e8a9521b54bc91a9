package link

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"dogear/server/api"
	"dogear/server/internal/apierror"
	"dogear/server/internal/link/source"
)

const (
	// previewCacheTTL covers the time that a user spends on the import sheet. Subtitle URLs last longer.
	previewCacheTTL = 15 * time.Minute
	// Each preview runs a Python process, so an instance runs a bounded number at once.
	maxConcurrentPreviews = 8
	previewSlotTimeout    = 8 * time.Second
)

// PreviewLink resolves the URL in text. The result is cached, so importing it does not run yt-dlp again.
func (s *Service) PreviewLink(ctx context.Context, userID uuid.UUID, text string) (source.Media, error) {
	linkURL, err := source.FindURL(text)
	if err != nil {
		return source.Media{}, toAPIError(err)
	}
	select {
	case s.previewSlots <- struct{}{}:
		defer func() { <-s.previewSlots }()
	case <-time.After(previewSlotTimeout):
		return source.Media{}, apierror.New(api.ErrorCodeServiceUnavailable, "%d previews are in progress", maxConcurrentPreviews)
	case <-ctx.Done():
		return source.Media{}, ctx.Err()
	}
	media, err := s.Fetcher.Resolve(ctx, linkURL)
	if err != nil {
		return source.Media{}, toAPIError(err)
	}
	if err := s.cacheMedia(ctx, userID, media, linkURL, media.URL); err != nil {
		s.Logger.WarnContext(ctx, "preview was not cached", "error", err)
	}
	return media, nil
}

func (s *Service) cacheMedia(ctx context.Context, userID uuid.UUID, media source.Media, linkURLs ...string) error {
	encoded, err := json.Marshal(media)
	if err != nil {
		return err
	}
	for _, linkURL := range slices.Compact(linkURLs) {
		if err := s.Redis.Set(ctx, s.getCacheKey(userID, linkURL), encoded, previewCacheTTL).Err(); err != nil {
			return err
		}
	}
	return nil
}

// resolveMedia returns the user's recent preview of linkURL, or resolves it.
func (s *Service) resolveMedia(ctx context.Context, userID uuid.UUID, linkURL string) (source.Media, error) {
	var media source.Media
	if encoded, err := s.Redis.Get(ctx, s.getCacheKey(userID, linkURL)).Bytes(); err == nil && json.Unmarshal(encoded, &media) == nil {
		return media, nil
	}
	return s.Fetcher.Resolve(ctx, linkURL)
}

// getCacheKey includes the user, because a feed can give its own title and duration to any URL.
func (s *Service) getCacheKey(userID uuid.UUID, linkURL string) string {
	return fmt.Sprintf("%s:link-preview:%s:%x", s.RedisNamespace, userID, sha256.Sum256([]byte(linkURL)))
}
