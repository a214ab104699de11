// Package account manages users, their passwords and their sessions.
package account

import (
	"strings"

	"brewerycheck.org/server/internal/clock"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/jobs"
	"brewerycheck.org/server/internal/mail"
	"brewerycheck.org/server/internal/media"
	"brewerycheck.org/server/internal/realtime"
)

// Service runs the account operations.
type Service struct {
	DB         *database.DB
	Clock      clock.Clock
	Jobs       *jobs.Queue
	Mail       mail.Sender
	Media      *media.Service
	Realtime   *realtime.Hub
	JWTSecret  []byte
	BcryptCost int
}

// NormalizeEmail returns the form in which emails are stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}
