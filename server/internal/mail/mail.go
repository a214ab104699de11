// Package mail sends the programme's email.
package mail

import "context"

// Message is one email with a text and an HTML body.
type Message struct {
	To       string `json:"to"`
	Subject  string `json:"subject"`
	TextBody string `json:"textBody"`
	HTMLBody string `json:"htmlBody"`
}

// Sender is handed in by the entry point.
type Sender interface {
	SendMessage(ctx context.Context, message Message) error
}
