package fakes

import (
	"context"
	"fmt"
	"io"
	"sync"

	"brewerycheck.org/server/internal/mail"
)

// Mail is a mail.Sender that records each message and prints it to Output.
type Mail struct {
	Output io.Writer

	mutex    sync.Mutex
	messages []mail.Message
	failure  error
}

// SendMessage implements mail.Sender.
func (m *Mail) SendMessage(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.failure != nil {
		return m.failure
	}
	m.messages = append(m.messages, message)
	_, err := fmt.Fprintf(m.Output, "Mail to %s: %s\n%s\n", message.To, message.Subject, message.TextBody)
	return err
}

// SetFailure makes SendMessage return failure. Nil restores it.
func (m *Mail) SetFailure(failure error) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.failure = failure
}

// ListMessages returns the messages sent to address, oldest first.
func (m *Mail) ListMessages(address string) []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	matches := []mail.Message{}
	for _, message := range m.messages {
		if message.To == address {
			matches = append(matches, message)
		}
	}
	return matches
}
