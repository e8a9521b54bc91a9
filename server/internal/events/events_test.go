package events

import (
	"log/slog"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func startHub(t *testing.T) (*Publisher, *Hub) {
	t.Helper()
	client := redis.NewClient(&redis.Options{Addr: miniredis.RunT(t).Addr()})
	hub, err := NewHub(t.Context(), client)
	require.NoError(t, err)
	t.Cleanup(func() { _ = hub.Close() })
	return NewPublisher(client, slog.New(slog.DiscardHandler)), hub
}

func TestSubscriberReceivesOnlyItsUsersChanges(t *testing.T) {
	publisher, hub := startHub(t)
	userID, itemID := uuid.New(), uuid.New()
	itemIDs, unsubscribe := hub.Subscribe(userID)
	defer unsubscribe()

	publisher.PublishItemChange(t.Context(), uuid.New(), uuid.New())
	publisher.PublishItemChange(t.Context(), userID, itemID)

	assert.Equal(t, itemID, <-itemIDs)
}

func TestSlowSubscriberIsDisconnected(t *testing.T) {
	_, hub := startHub(t)
	userID := uuid.New()
	itemIDs, unsubscribe := hub.Subscribe(userID)
	defer unsubscribe()

	for range subscriptionBufferSize + 1 {
		hub.dispatchChange(itemChange{UserID: userID, ItemID: uuid.New()})
	}

	eventCount := 0
	for range itemIDs {
		eventCount++
	}
	assert.Equal(t, subscriptionBufferSize, eventCount)
}

func TestCloseEndsSubscriptions(t *testing.T) {
	_, hub := startHub(t)
	itemIDs, _ := hub.Subscribe(uuid.New())

	require.NoError(t, hub.Close())

	_, isOpen := <-itemIDs
	assert.False(t, isOpen)
}
