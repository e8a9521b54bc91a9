package generation

import (
	"context"
	"errors"
)

// EngineName tells the app whether text is quoted from the transcript or written by a model.
type EngineName string

// The engine names of the API.
const (
	EngineExtractive EngineName = "extractive"
	EngineLLM        EngineName = "llm"
)

var (
	// ErrEngineUnavailable means that an engine's server is down or hangs, so another engine may answer.
	ErrEngineUnavailable = errors.New("engine is unavailable")
	// ErrOutputInvalid means that an engine's output failed validation.
	ErrOutputInvalid = errors.New("engine output is invalid")
	// ErrInputTooLarge means that a chat message or caption chunk does not fit in the model's context.
	ErrInputTooLarge = errors.New("input exceeds the model's context")
	// ErrLanguageUnsupported means that a language is neither a summary language nor the transcript's.
	ErrLanguageUnsupported = errors.New("language is not supported")
)

// Translator translates short texts that belong to no transcript.
type Translator interface {
	// Translate returns one translation for each chunk, in order.
	Translate(ctx context.Context, chunks []string, targetLanguage string) ([]string, error)
}

// Backend is the preferred engine, which can write in every summary language.
type Backend interface {
	Engine
	Translator
	Name() EngineName
}
