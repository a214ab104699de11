package fakes

import (
	"sync"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/push"
)

// Push records what is sent through a push.Service.
type Push struct {
	mutex          sync.Mutex
	messagesByUser map[uuid.UUID][]push.Message
}

type recordingService struct {
	recorder *Push
	next     push.Service
}

// Wrap returns a push.Service that records each message and forwards it to next.
func (p *Push) Wrap(next push.Service) push.Service {
	return recordingService{recorder: p, next: next}
}

// ListMessages returns the messages sent to the user, oldest first.
func (p *Push) ListMessages(userID uuid.UUID) []push.Message {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return append([]push.Message{}, p.messagesByUser[userID]...)
}

func (s recordingService) SendMessage(userID uuid.UUID, message push.Message) {
	s.recorder.mutex.Lock()
	defer s.recorder.mutex.Unlock()
	if s.recorder.messagesByUser == nil {
		s.recorder.messagesByUser = map[uuid.UUID][]push.Message{}
	}
	s.recorder.messagesByUser[userID] = append(s.recorder.messagesByUser[userID], message)
	s.next.SendMessage(userID, message)
}
