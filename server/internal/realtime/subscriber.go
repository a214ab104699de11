package realtime

import (
	"slices"

	"github.com/google/uuid"
)

const (
	// maxSubscribersPerUser applies per instance. One more subscriber closes the user's oldest.
	maxSubscribersPerUser = 5
	subscriberCapacity    = 32
)

// Subscriber receives one user's messages for one socket.
type Subscriber struct {
	userID uuid.UUID
	// Messages is closed when the subscriber is unsubscribed, replaced or too slow.
	Messages chan Message
}

// Subscribe registers a subscriber for userID. The caller must call Unsubscribe.
func (h *Hub) Subscribe(userID uuid.UUID) *Subscriber {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if existing := h.subscribers[userID]; len(existing) >= maxSubscribersPerUser {
		h.removeSubscriber(existing[0])
	}
	subscriber := &Subscriber{userID: userID, Messages: make(chan Message, subscriberCapacity)}
	h.subscribers[userID] = append(h.subscribers[userID], subscriber)
	return subscriber
}

// Unsubscribe removes subscriber. A second call does nothing.
func (h *Hub) Unsubscribe(subscriber *Subscriber) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.removeSubscriber(subscriber)
}

func (h *Hub) deliverLocally(received envelope) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if received.UserID != uuid.Nil {
		h.deliverToUser(received.UserID, received.Message)
		return
	}
	for userID := range h.subscribers {
		h.deliverToUser(userID, received.Message)
	}
}

// deliverToUser requires h.mutex.
func (h *Hub) deliverToUser(userID uuid.UUID, message Message) {
	for _, subscriber := range slices.Clone(h.subscribers[userID]) {
		select {
		case subscriber.Messages <- message:
		default:
			h.removeSubscriber(subscriber)
		}
	}
}

// removeSubscriber requires h.mutex.
func (h *Hub) removeSubscriber(subscriber *Subscriber) {
	existing := h.subscribers[subscriber.userID]
	index := slices.Index(existing, subscriber)
	if index < 0 {
		return
	}
	close(subscriber.Messages)
	if len(existing) == 1 {
		delete(h.subscribers, subscriber.userID)
		return
	}
	h.subscribers[subscriber.userID] = slices.Delete(existing, index, index+1)
}
