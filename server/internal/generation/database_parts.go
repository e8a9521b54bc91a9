package generation

import (
	"context"
	"encoding/json"
	"fmt"

	"gorm.io/gorm"
)

// DatabasePartStore is the PartStore in PostgreSQL. It expects Source.Version to be the ID of a row in transcripts.
type DatabasePartStore struct {
	DB *gorm.DB
}

// LoadPart implements PartStore.
func (s DatabasePartStore) LoadPart(ctx context.Context, source Source, key string, value any) (bool, error) {
	var contents []string
	err := s.DB.WithContext(ctx).Table("generated_parts").
		Where("transcript_id = ? AND key = ?", source.Version, key).Pluck("content", &contents).Error
	if err != nil {
		return false, fmt.Errorf("read part %q: %w", key, err)
	}
	if len(contents) == 0 {
		return false, nil
	}
	return true, json.Unmarshal([]byte(contents[0]), value)
}

// SavePart implements PartStore. It stores nothing if the transcript was replaced or deleted during generation.
func (s DatabasePartStore) SavePart(ctx context.Context, source Source, key string, value any) error {
	content, err := json.Marshal(value)
	if err != nil {
		return fmt.Errorf("encode part %q: %w", key, err)
	}
	err = s.DB.WithContext(ctx).Exec(`INSERT INTO generated_parts (transcript_id, key, content)
		SELECT id, ?, ? FROM transcripts WHERE id = ? FOR KEY SHARE
		ON CONFLICT (transcript_id, key) DO UPDATE SET content = excluded.content`,
		key, string(content), source.Version).Error
	if err != nil {
		return fmt.Errorf("save part %q: %w", key, err)
	}
	return nil
}
