// Package mail sends the programme's email.
package mail

import (
	"context"
	netmail "net/mail"

	"brewerycheck.org/server/internal/apperror"
)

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

// ValidateAddress returns an error of the field "email" unless email is a bare RFC 5322 address.
func ValidateAddress(email string) error {
	if address, err := netmail.ParseAddress(email); err != nil || address.Address != email {
		return apperror.NewFieldError("email", "Enter an email address like name@example.com")
	}
	return nil
}
