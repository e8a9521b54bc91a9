// Command evaluate writes an engine's summary, chapters and chat answers for each recording in a directory, as input
// for a scorer. docs/evaluation.md describes both file formats.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"os"

	"github.com/caarlos0/env/v11"

	"dogear/server/internal/generation"
	"dogear/server/internal/generation/extractive"
	"dogear/server/internal/generation/llm"
)

func main() {
	inputDirectory := flag.String("input-directory", "", "directory that is searched recursively for *.json recordings")
	outputDirectory := flag.String("output-directory", "", "directory that receives one <id>.json for each recording")
	engineName := flag.String("engine", "extractive", "extractive, or llm with the server's LLM_* environment variables")
	flag.Parse()
	if err := runEvaluation(context.Background(), *engineName, *inputDirectory, *outputDirectory); err != nil {
		fmt.Fprintln(os.Stderr, "evaluate:", err)
		os.Exit(1)
	}
}

func runEvaluation(ctx context.Context, engineName, inputDirectory, outputDirectory string) error {
	if inputDirectory == "" || outputDirectory == "" {
		return errors.New("-input-directory and -output-directory are required")
	}
	engine, err := newEngine(engineName)
	if err != nil {
		return err
	}
	recordingCount, err := evaluateDirectory(ctx, engine, inputDirectory, outputDirectory)
	if err != nil {
		return err
	}
	fmt.Printf("Wrote %d predictions to %s\n", recordingCount, outputDirectory)
	return nil
}

// newEngine returns the LLM engine without the server's fallback, so that every result comes from the named engine.
func newEngine(name string) (generation.Engine, error) {
	switch name {
	case "extractive":
		return extractive.NewEngine(), nil
	case "llm":
		config, err := env.ParseAs[llm.Config]()
		if err != nil {
			return nil, err
		}
		return llm.NewEngine(config, extractive.NewEngine(), &generation.MemoryPartStore{})
	default:
		return nil, fmt.Errorf("-engine is %q; expected extractive or llm", name)
	}
}
