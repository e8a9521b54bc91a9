// Command publish-model uploads a transcription model, with its SHA-256, to the bucket that the S3_* variables name.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"

	"github.com/caarlos0/env/v11"

	"dogear/server/api"
	"dogear/server/internal/modelfile"
	"dogear/server/internal/storage"
)

func main() {
	if err := publishModel(context.Background(), os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func publishModel(ctx context.Context, arguments []string) error {
	if len(arguments) != 2 {
		return errors.New("usage: publish-model balanced|accurate FILE")
	}
	config, err := env.ParseAs[storage.Config]()
	if err != nil {
		return err
	}
	file, err := os.Open(arguments[1])
	if err != nil {
		return err
	}
	defer func() { _ = file.Close() }()
	model, err := modelfile.Publish(ctx, storage.New(config), api.DownloadableQuality(arguments[0]), file)
	if err != nil {
		return err
	}
	fmt.Printf("Published %s: %d bytes, SHA-256 %s\n", model.Quality, model.Bytes, model.Sha256)
	return nil
}
