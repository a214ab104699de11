// Package realtime fans messages out through Redis to the sockets of every server instance.
// Delivery is best effort: a client refetches its data when it reconnects.
package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const outboxCapacity = 32768

// Message is the LiveMessage schema of the OpenAPI document.
type Message struct {
	Type         string   `json:"type"`
	Tags         []string `json:"tags,omitempty"`
	Notification any      `json:"notification,omitempty"`
}

// envelope is the Redis payload. uuid.Nil as UserID addresses every user.
type envelope struct {
	UserID  uuid.UUID `json:"userId"`
	Message Message   `json:"message"`
}

// Hub connects this instance's subscribers to the Redis channel.
type Hub struct {
	redisClient *redis.Client
	channelName string
	logger      *slog.Logger
	outbox      chan envelope

	mutex       sync.Mutex
	subscribers map[uuid.UUID][]*Subscriber
}

// NewHub returns a Hub that delivers nothing until Run is called.
func NewHub(redisClient *redis.Client, namespace string, logger *slog.Logger) *Hub {
	return &Hub{
		redisClient: redisClient,
		channelName: namespace + ":live",
		logger:      logger,
		outbox:      make(chan envelope, outboxCapacity),
		subscribers: map[uuid.UUID][]*Subscriber{},
	}
}

// Publish queues message for the user's sockets and never blocks. Call it after the commit.
func (h *Hub) Publish(userID uuid.UUID, message Message) {
	select {
	case h.outbox <- envelope{UserID: userID, Message: message}:
	default:
		h.logger.Warn("drop live message: outbox is full", "type", message.Type)
	}
}

// InvalidateForUser makes the user's apps refetch the data with the given OpenAPI tags.
func (h *Hub) InvalidateForUser(userID uuid.UUID, tags ...string) {
	h.Publish(userID, Message{Type: "invalidate", Tags: tags})
}

// InvalidateForUsers is InvalidateForUser for each of userIDs.
func (h *Hub) InvalidateForUsers(userIDs []uuid.UUID, tags ...string) {
	for _, userID := range userIDs {
		h.InvalidateForUser(userID, tags...)
	}
}

// InvalidateForAll makes every connected app refetch the data with the given OpenAPI tags.
func (h *Hub) InvalidateForAll(tags ...string) {
	h.InvalidateForUser(uuid.Nil, tags...)
}

// Run relays messages to and from Redis until ctx ends. The Redis client reconnects by itself.
func (h *Hub) Run(ctx context.Context) {
	var publisher sync.WaitGroup
	defer publisher.Wait()
	subscription := h.redisClient.Subscribe(ctx, h.channelName)
	defer subscription.Close()
	publisher.Go(func() { h.drainOutbox(ctx) })

	redisMessages := subscription.Channel()
	for {
		select {
		case <-ctx.Done():
			return
		case redisMessage := <-redisMessages:
			var received envelope
			if err := json.Unmarshal([]byte(redisMessage.Payload), &received); err != nil {
				h.logger.Error("decode live message", "error", err)
				continue
			}
			h.deliverLocally(received)
		}
	}
}

func (h *Hub) drainOutbox(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case pending := <-h.outbox:
			payload, err := json.Marshal(pending)
			if err == nil {
				err = h.redisClient.Publish(ctx, h.channelName, payload).Err()
			}
			if err != nil && ctx.Err() == nil {
				h.logger.Warn("publish live message", "type", pending.Message.Type, "error", err)
			}
		}
	}
}
