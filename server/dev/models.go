package main

import (
	"bytes"
	"context"
	"slices"

	"dogear/server/api"
	"dogear/server/internal/modelfile"
	"dogear/server/internal/storage"
)

var standInModelBytes = map[api.DownloadableQuality]int{
	api.DownloadableQualityBalanced: 3 << 20,
	api.DownloadableQualityAccurate: 8 << 20,
}

// publishStandInModels publishes a small file for each model that the bucket lacks. Whisper cannot load these files.
func publishStandInModels(ctx context.Context, store *storage.Store) error {
	published, err := modelfile.List(ctx, store)
	if err != nil {
		return err
	}
	for quality, byteCount := range standInModelBytes {
		if slices.ContainsFunc(published, func(model api.ModelFile) bool { return model.Quality == quality }) {
			continue
		}
		content := make([]byte, byteCount)
		copy(content, modelfile.Magic+" stand-in for the "+string(quality)+" model")
		if _, err := modelfile.Publish(ctx, store, quality, bytes.NewReader(content)); err != nil {
			return err
		}
	}
	return nil
}
