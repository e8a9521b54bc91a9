package generation

import (
	"context"
	"encoding/json"
	"fmt"
	"sync"
)

// PartStore keeps the text derived from one version of a transcript, as JSON under a key.
type PartStore interface {
	// LoadPart decodes the part into value. isFound is false when source's version has no part under key.
	LoadPart(ctx context.Context, source Source, key string, value any) (isFound bool, err error)
	// SavePart replaces the part under key.
	SavePart(ctx context.Context, source Source, key string, value any) error
}

// MemoryPartStore is a PartStore for commands that run without a database. Its zero value is ready for use.
type MemoryPartStore struct {
	parts sync.Map
}

type memoryPartKey struct {
	itemID  string
	version int
	key     string
}

// LoadPart implements PartStore.
func (s *MemoryPartStore) LoadPart(_ context.Context, source Source, key string, value any) (bool, error) {
	stored, _ := s.parts.Load(memoryPartKey{source.ItemID, source.Version, key})
	content, isFound := stored.([]byte)
	if !isFound {
		return false, nil
	}
	return true, json.Unmarshal(content, value)
}

// SavePart implements PartStore.
func (s *MemoryPartStore) SavePart(_ context.Context, source Source, key string, value any) error {
	content, err := json.Marshal(value)
	if err != nil {
		return fmt.Errorf("encode part %q: %w", key, err)
	}
	s.parts.Store(memoryPartKey{source.ItemID, source.Version, key}, content)
	return nil
}
