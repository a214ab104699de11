// Package deal manages deals and issues their codes.
package deal

import (
	"brewerycheck.org/server/internal/clock"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/notification"
	"brewerycheck.org/server/internal/realtime"
)

// Service runs the deal operations.
type Service struct {
	DB            *database.DB
	Clock         clock.Clock
	Notifications *notification.Service
	Realtime      *realtime.Hub
}
