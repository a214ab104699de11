// Package brewery maintains the member directory.
package brewery

import (
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/media"
	"brewerycheck.org/server/internal/realtime"
)

// Service runs the brewery operations.
type Service struct {
	DB       *database.DB
	Media    *media.Service
	Realtime *realtime.Hub
}
