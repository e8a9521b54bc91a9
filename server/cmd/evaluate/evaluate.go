package main

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"dogear/server/internal/generation"
)

// evaluateDirectory writes <id>.json to outputDirectory for each *.json file under inputDirectory, and returns their count.
func evaluateDirectory(ctx context.Context, engine generation.Engine, inputDirectory, outputDirectory string) (int, error) {
	inputPaths, err := listRecordingPaths(inputDirectory)
	if err != nil {
		return 0, err
	}
	if err := os.MkdirAll(outputDirectory, 0o750); err != nil {
		return 0, err
	}
	for _, inputPath := range inputPaths {
		if err := evaluateFile(ctx, engine, inputPath, outputDirectory); err != nil {
			return 0, fmt.Errorf("%s: %w", inputPath, err)
		}
	}
	return len(inputPaths), nil
}

func listRecordingPaths(inputDirectory string) ([]string, error) {
	var paths []string
	err := fs.WalkDir(os.DirFS(inputDirectory), ".", func(path string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() && filepath.Ext(path) == ".json" {
			paths = append(paths, filepath.Join(inputDirectory, path))
		}
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("read input directory %s: %w", inputDirectory, err)
	}
	if len(paths) == 0 {
		return nil, fmt.Errorf("input directory %s contains no .json file", inputDirectory)
	}
	return paths, nil
}

func evaluateFile(ctx context.Context, engine generation.Engine, inputPath, outputDirectory string) error {
	content, err := os.ReadFile(filepath.Clean(inputPath))
	if err != nil {
		return err
	}
	var input recording
	if err := json.Unmarshal(content, &input); err != nil {
		return err
	}
	if input.ID != filepath.Base(input.ID) || len(input.Segments) == 0 {
		return errors.New("a recording requires an id without path separators and at least one segment")
	}
	result, err := predictRecording(ctx, engine, input)
	if err != nil {
		return err
	}
	output, err := json.MarshalIndent(result, "", "  ")
	if err != nil {
		return err
	}
	return os.WriteFile(filepath.Join(outputDirectory, input.ID+".json"), output, 0o600)
}
