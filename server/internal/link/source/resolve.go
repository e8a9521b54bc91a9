package source

import (
	"cmp"
	"context"
	"errors"
	"os"
	"path/filepath"

	"dogear/server/internal/netguard"
	"dogear/server/internal/subtitle"
)

const (
	thumbnailFileName = "thumbnail"
	// Many videos open on a black frame, so a thumbnail is taken a tenth of the way in, and no later than this.
	maxThumbnailStartSec = 5
)

// Media describes the one recording that a link resolves to.
type Media struct {
	// URL resolves to this recording even after the feed or playlist that listed it has changed.
	URL         string `json:"url"`
	Title       string `json:"title"`
	DurationSec int    `json:"durationSec"`
	// Thumbnail is a JPEG, or empty.
	Thumbnail []byte `json:"thumbnail"`
	// Language is the spoken language that the site or the file states, or empty.
	Language string            `json:"language"`
	PageText string            `json:"pageText"`
	Tracks   []subtitle.Track  `json:"tracks"`
	Headers  map[string]string `json:"headers"`
}

// Resolve describes linkURL, a result of FindURL. It fails with an UnavailableError or ErrTooLong if the link cannot be imported.
func (f *Fetcher) Resolve(ctx context.Context, linkURL string) (media Media, err error) {
	ctx, cancel := context.WithTimeoutCause(ctx, f.limits.ResolveTimeout, netguard.ErrTimeout)
	defer cancel()
	err = f.runInTempDirectory(ctx, func(directory string) error {
		media, err = f.resolveInDirectory(ctx, directory, linkURL)
		return err
	})
	return media, err
}

func (f *Fetcher) resolveInDirectory(ctx context.Context, directory, linkURL string) (Media, error) {
	mediaURL, episodeTitle := detachTitle(linkURL)
	extracted, err := f.extractInfo(ctx, directory, mediaURL)
	if err != nil {
		return Media{}, err
	}
	entry, err := extracted.getFirstEntry()
	if err != nil {
		return Media{}, err
	}
	media := Media{
		URL:      linkURL,
		Title:    cleanText(cmp.Or(episodeTitle, entry.getTitle()), maxTitleLength),
		PageText: cleanText(entry.getTitle()+" "+entry.Description, maxPageTextLength),
		Tracks:   entry.getTracks(),
		Headers:  entry.Headers,
	}
	if extracted.isPlaylist() {
		if media.URL, err = getEntryURL(entry, media.Title); err != nil {
			return Media{}, err
		}
	}

	audio := audioProperties{duration: entry.Duration}
	// yt-dlp can state the duration of a bare playlist, but does not check what its segments name.
	if audio.duration <= 0 || entry.isHLS() && entry.ExtractorKey == "Generic" {
		if audio, err = f.measureAudio(ctx, directory, mediaURL, entry); err != nil {
			return Media{}, err
		}
	}
	if media.DurationSec, err = roundDuration(audio.duration); err != nil {
		return Media{}, err
	}
	media.Language = cmp.Or(subtitle.ParseLanguage(entry.Language), subtitle.ParseLanguage(audio.language))
	media.Thumbnail = f.createThumbnail(ctx, directory, entry, media.DurationSec)
	return media, nil
}

// getEntryURL returns the URL of one entry of a feed or playlist.
func getEntryURL(entry info, title string) (string, error) {
	entryURL, err := normalizeURL(entry.WebpageURL)
	if err != nil || !entry.IsDirect {
		return entryURL, err
	}
	return attachTitle(entryURL, title), nil
}

// measureAudio finds the duration of media whose site states none, with as little downloading as its format allows.
func (f *Fetcher) measureAudio(ctx context.Context, directory, mediaURL string, entry info) (audioProperties, error) {
	switch {
	case entry.isHLS():
		playlist, err := f.fetchResource(ctx, entry.URL, entry.Headers)
		if err != nil {
			return audioProperties{}, err
		}
		duration, err := getPlaylistDuration(string(playlist))
		return audioProperties{duration: duration}, err
	case entry.isSingleFile():
		audio, err := f.probeRemoteAudio(ctx, directory, entry)
		// A file that cannot be read in place, such as an MP4 on a server without Range, can still be readable on disk.
		unavailable, isUnavailable := errors.AsType[*UnavailableError](err)
		isUnreadable := isUnavailable && unavailable.Reason == ReasonNoMedia
		isDoubtful := err == nil && (audio.duration == 0 || audio.isDurationEstimated && audio.duration > MaxDurationSec)
		if !isUnreadable && !isDoubtful {
			return audio, err
		}
	}
	return f.measureDownload(ctx, directory, mediaURL)
}

func (f *Fetcher) probeRemoteAudio(ctx context.Context, directory string, entry info) (audio audioProperties, err error) {
	err = f.runGuarded(ctx, f.limits.MaxBytes, f.limits.ResolveTimeout, func(ctx context.Context, guard *netguard.Guard) error {
		audio, err = newRemoteInput(directory, guard, entry).probeAudio(ctx)
		return err
	})
	if err == nil && audio.isRadioStream {
		return audio, newUnavailableError(ReasonLiveStream, "the URL is an internet radio stream")
	}
	return audio, err
}

// measureDownload downloads the media and copies its audio into a container that records the duration.
func (f *Fetcher) measureDownload(ctx context.Context, directory, mediaURL string) (audioProperties, error) {
	download, audio, err := f.openDownload(ctx, directory, mediaURL)
	if err != nil {
		return audioProperties{}, err
	}
	audio.duration, err = download.writeAudio(ctx, "audio.mka", "-c:a", "copy")
	return audio, err
}

// createThumbnail returns the site's picture, else a frame or the cover art of the file, else nil.
func (f *Fetcher) createThumbnail(ctx context.Context, directory string, entry info, durationSec int) []byte {
	if thumbnail, err := f.convertPoster(ctx, directory, entry); err == nil || !entry.isSingleFile() {
		return thumbnail
	}
	startSec := min(durationSec/10, maxThumbnailStartSec)
	if entry.VideoCodec == "none" {
		startSec = 0
	}
	var frame []byte
	err := f.runGuarded(ctx, maxPageBytes, resourceTimeout, func(ctx context.Context, guard *netguard.Guard) (err error) {
		frame, err = newRemoteInput(directory, guard, entry).renderThumbnail(ctx, startSec)
		return err
	})
	if err != nil {
		return nil
	}
	return frame
}

func (f *Fetcher) convertPoster(ctx context.Context, directory string, entry info) ([]byte, error) {
	if !isWebURL(entry.Thumbnail) {
		return nil, errors.New("the site names no thumbnail")
	}
	poster, err := f.fetchResource(ctx, entry.Thumbnail, entry.Headers)
	if err != nil {
		return nil, err
	}
	if err := os.WriteFile(filepath.Join(directory, thumbnailFileName), poster, 0o600); err != nil {
		return nil, err
	}
	return newFileInput(directory, thumbnailFileName, imageFormats).renderThumbnail(ctx, 0)
}
