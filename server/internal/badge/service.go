// Package badge maintains the badge definitions.
package badge

import (
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/media"
	"brewerycheck.org/server/internal/realtime"
)

// Service runs the badge operations.
type Service struct {
	DB       *database.DB
	Media    *media.Service
	Realtime *realtime.Hub
}
