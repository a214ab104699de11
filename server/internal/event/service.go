// Package event maintains festivals and brewery events.
package event

import (
	"brewerycheck.org/server/internal/clock"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/media"
	"brewerycheck.org/server/internal/notification"
	"brewerycheck.org/server/internal/realtime"
)

// Service runs the event operations.
type Service struct {
	DB            *database.DB
	Clock         clock.Clock
	Media         *media.Service
	Notifications *notification.Service
	Realtime      *realtime.Hub
}
