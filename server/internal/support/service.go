// Package support manages support requests and their replies.
package support

import (
	"brewerycheck.org/server/internal/clock"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/jobs"
	"brewerycheck.org/server/internal/mail"
	"brewerycheck.org/server/internal/notification"
	"brewerycheck.org/server/internal/realtime"
)

// Service runs the support operations.
type Service struct {
	DB            *database.DB
	Clock         clock.Clock
	Jobs          *jobs.Queue
	Mail          mail.Sender
	Notifications *notification.Service
	Realtime      *realtime.Hub
}
