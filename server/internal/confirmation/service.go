// Package confirmation looks up and confirms deal and prize codes for brewery staff.
package confirmation

import (
	"brewerycheck.org/server/internal/clock"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/realtime"
)

// Service runs the confirmation operations.
type Service struct {
	DB       *database.DB
	Clock    clock.Clock
	Realtime *realtime.Hub
}
