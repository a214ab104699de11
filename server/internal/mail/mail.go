// Package mail sends the programme's email.
package mail

import (
	"context"
	netmail "net/mail"
	"strings"

	"brewerycheck.org/server/internal/apperror"
)

// Message is one email with a text and an HTML body.
type Message struct {
	To       string `json:"to"`
	Subject  string `json:"subject"`
	TextBody string `json:"textBody"`
	HTMLBody string `json:"htmlBody"`
}

// Sender is injected by the entry point.
type Sender interface {
	SendMessage(ctx context.Context, message Message) error
}

// ValidateAddress returns an error of the field "email" unless email is a bare RFC 5322 address.
// Like the API's Email schema, which sign-in enforces, it requires a dot in the domain.
func ValidateAddress(email string) error {
	address, err := netmail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || address.Address != email || !strings.Contains(domain, ".") {
		return apperror.NewFieldError("email", "Enter an email address like name@example.com")
	}
	return nil
}
