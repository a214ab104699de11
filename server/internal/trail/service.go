// Package trail manages users' trails and the association's featured trails.
package trail

import (
	"brewerycheck.org/server/internal/clock"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/realtime"
)

// Service runs the trail operations.
type Service struct {
	DB       *database.DB
	Clock    clock.Clock
	Realtime *realtime.Hub
}
