// Package events tells every server instance, through Redis pub/sub, that an item changed.
// An event holds IDs only. The receiver reads the item, so a late event never reports a stale status.
package events

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	channelName            = "dogear:item-changes"
	subscriptionBufferSize = 64
)

type itemChange struct {
	UserID uuid.UUID `json:"userId"`
	ItemID uuid.UUID `json:"itemId"`
}

// Publisher sends events.
type Publisher struct {
	client redis.UniversalClient
	logger *slog.Logger
}

// NewPublisher returns a Publisher on client.
func NewPublisher(client redis.UniversalClient, logger *slog.Logger) *Publisher {
	return &Publisher{client: client, logger: logger}
}

// PublishItemChange is called after the change is committed. A failure is only logged, since clients also poll.
func (p *Publisher) PublishItemChange(ctx context.Context, userID, itemID uuid.UUID) {
	payload, err := json.Marshal(itemChange{UserID: userID, ItemID: itemID})
	if err == nil {
		err = p.client.Publish(ctx, channelName, payload).Err()
	}
	if err != nil {
		p.logger.WarnContext(ctx, "item change was not published", "itemId", itemID, "error", err)
	}
}

// Hub distributes the events of one Redis subscription to this instance's subscribers.
type Hub struct {
	pubsub *redis.PubSub

	mutex       sync.Mutex
	subscribers map[uuid.UUID]map[chan uuid.UUID]struct{}
}

// NewHub returns once Redis has confirmed the subscription. The caller must Close the Hub.
func NewHub(ctx context.Context, client redis.UniversalClient) (*Hub, error) {
	pubsub := client.Subscribe(ctx, channelName)
	if _, err := pubsub.Receive(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("subscribe to %s: %w", channelName, err), pubsub.Close())
	}
	hub := &Hub{pubsub: pubsub, subscribers: map[uuid.UUID]map[chan uuid.UUID]struct{}{}}
	go hub.dispatchMessages()
	return hub, nil
}

// Subscribe returns the IDs of the user's items as they change. The channel is closed by unsubscribe,
// by Close, and when the subscriber falls subscriptionBufferSize events behind.
func (h *Hub) Subscribe(userID uuid.UUID) (itemIDs <-chan uuid.UUID, unsubscribe func()) {
	subscriber := make(chan uuid.UUID, subscriptionBufferSize)
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.subscribers[userID] == nil {
		h.subscribers[userID] = map[chan uuid.UUID]struct{}{}
	}
	h.subscribers[userID][subscriber] = struct{}{}
	return subscriber, func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		h.removeSubscriber(userID, subscriber)
	}
}

// Close ends the Redis subscription and closes every subscriber's channel.
func (h *Hub) Close() error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for userID, subscribers := range h.subscribers {
		for subscriber := range subscribers {
			h.removeSubscriber(userID, subscriber)
		}
	}
	return h.pubsub.Close()
}

func (h *Hub) dispatchMessages() {
	for message := range h.pubsub.Channel() {
		var change itemChange
		if json.Unmarshal([]byte(message.Payload), &change) == nil {
			h.dispatchChange(change)
		}
	}
}

func (h *Hub) dispatchChange(change itemChange) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscriber := range h.subscribers[change.UserID] {
		select {
		case subscriber <- change.ItemID:
		default:
			h.removeSubscriber(change.UserID, subscriber)
		}
	}
}

// removeSubscriber requires h.mutex to be held.
func (h *Hub) removeSubscriber(userID uuid.UUID, subscriber chan uuid.UUID) {
	if _, isSubscribed := h.subscribers[userID][subscriber]; !isSubscribed {
		return
	}
	close(subscriber)
	delete(h.subscribers[userID], subscriber)
	if len(h.subscribers[userID]) == 0 {
		delete(h.subscribers, userID)
	}
}
