// Package httpapi implements the OpenAPI contract, with one file of handlers per resource.
//
// A handler runs after operationGuard has authenticated, authorized and validated the request. It
// reads through the generated queries or calls a domain service, and returns errors unmapped:
// writeError turns an apperror.Error, a missing row and a database outage into their responses.
package httpapi

import (
	"log/slog"
	"net/netip"
	"time"

	"brewerycheck.org/server/internal/account"
	"brewerycheck.org/server/internal/badge"
	"brewerycheck.org/server/internal/brewery"
	"brewerycheck.org/server/internal/checkin"
	"brewerycheck.org/server/internal/clock"
	"brewerycheck.org/server/internal/confirmation"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/deal"
	"brewerycheck.org/server/internal/event"
	"brewerycheck.org/server/internal/media"
	"brewerycheck.org/server/internal/prize"
	"brewerycheck.org/server/internal/realtime"
	"brewerycheck.org/server/internal/support"
	"brewerycheck.org/server/internal/trail"
)

// Dependencies is everything that the handlers use.
type Dependencies struct {
	DB             *database.DB
	Clock          clock.Clock
	Logger         *slog.Logger
	Realtime       *realtime.Hub
	PublicURL      string
	TrustedProxies []netip.Prefix
	// SocketPingInterval is also how long a revoked session can keep its socket.
	SocketPingInterval time.Duration

	Accounts      *account.Service
	Badges        *badge.Service
	Breweries     *brewery.Service
	CheckIns      *checkin.Service
	Confirmations *confirmation.Service
	Deals         *deal.Service
	Events        *event.Service
	Media         *media.Service
	Prizes        *prize.Service
	Support       *support.Service
	Trails        *trail.Service
}

// server implements api.StrictServerInterface.
type server struct {
	Dependencies
	directoryCache directoryCache
	failureLimiter *failureLimiter
}
