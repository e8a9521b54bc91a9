// Package modelfile stores the downloadable transcription models in the bucket.
package modelfile

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"

	"dogear/server/api"
	"dogear/server/internal/apierror"
	"dogear/server/internal/storage"
)

const (
	// Magic starts every whisper.cpp model: "ggml" as a little-endian integer.
	Magic = "lmgg"
	// The digest is object metadata, so one write replaces a file and its digest together.
	sha256MetadataKey = "sha256"
)

// Qualities lists the models that a device downloads.
var Qualities = []api.DownloadableQuality{api.DownloadableQualityBalanced, api.DownloadableQualityAccurate}

func getKey(quality api.DownloadableQuality) string {
	return "models/" + string(quality) + ".bin"
}

// Publish stores file as the model for quality, replacing the current one.
func Publish(ctx context.Context, store *storage.Store, quality api.DownloadableQuality, file io.ReadSeeker) (api.ModelFile, error) {
	if !quality.Valid() {
		return api.ModelFile{}, fmt.Errorf("quality %q is not one of %v", quality, Qualities)
	}
	header := make([]byte, len(Magic))
	if _, err := io.ReadFull(file, header); err != nil || string(header) != Magic {
		return api.ModelFile{}, errors.New("the file is not a ggml model: convert the checkpoint as docs/models.md describes")
	}
	digest := sha256.New()
	digest.Write(header)
	remainingBytes, err := io.Copy(digest, file)
	if err != nil {
		return api.ModelFile{}, fmt.Errorf("read model file: %w", err)
	}
	if _, err := file.Seek(0, io.SeekStart); err != nil {
		return api.ModelFile{}, fmt.Errorf("rewind model file: %w", err)
	}
	model := api.ModelFile{Quality: quality, Bytes: int64(len(header)) + remainingBytes, Sha256: hex.EncodeToString(digest.Sum(nil))}
	return model, store.Put(ctx, getKey(quality), file, storage.Attributes{
		ContentType: "application/octet-stream",
		Metadata:    map[string]string{sha256MetadataKey: model.Sha256},
	})
}

// List returns the published models. An object without a digest is left out, since a device could not verify it.
func List(ctx context.Context, store *storage.Store) ([]api.ModelFile, error) {
	models := []api.ModelFile{}
	for _, quality := range Qualities {
		info, err := store.Stat(ctx, getKey(quality))
		if err != nil && !errors.Is(err, storage.ErrNotFound) {
			return nil, err
		}
		if digest := info.Metadata[sha256MetadataKey]; digest != "" {
			models = append(models, api.ModelFile{Quality: quality, Bytes: info.Size, Sha256: digest})
		}
	}
	return models, nil
}

// Open returns the model for quality, or not_found.
func Open(ctx context.Context, store *storage.Store, quality api.DownloadableQuality) (*storage.Object, error) {
	file, err := store.Open(ctx, getKey(quality))
	if errors.Is(err, storage.ErrNotFound) {
		return nil, apierror.New(api.ErrorCodeNotFound, "the %s model is not published", quality)
	}
	return file, err
}
