// Package push sends stored notifications to users' phones.
package push

import (
	"time"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/realtime"
)

// Message is the Notification schema of the OpenAPI document.
type Message struct {
	ID        uuid.UUID  `json:"id"`
	Kind      string     `json:"kind"`
	Title     string     `json:"title"`
	Body      string     `json:"body"`
	SubjectID *uuid.UUID `json:"subjectId,omitempty"`
	CreatedAt time.Time  `json:"createdAt"`
}

// Service is the server's side of the app's PushService. SendMessage must not block.
type Service interface {
	SendMessage(userID uuid.UUID, message Message)
}

// SocketService delivers over the user's open websockets.
type SocketService struct {
	Hub *realtime.Hub
}

// SendMessage implements Service.
func (s SocketService) SendMessage(userID uuid.UUID, message Message) {
	s.Hub.Publish(userID, realtime.Message{Type: "notification", Notification: message})
}
