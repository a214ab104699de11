// Package checkin validates visits and grants their stamps, badges and referral awards.
package checkin

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/clock"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/geo"
	"brewerycheck.org/server/internal/media"
	"brewerycheck.org/server/internal/notification"
	"brewerycheck.org/server/internal/realtime"
)

// Service runs the check-in operations.
type Service struct {
	DB            *database.DB
	Clock         clock.Clock
	Media         *media.Service
	Notifications *notification.Service
	Realtime      *realtime.Hub
}

// Fix is a position that the phone reported.
type Fix struct {
	Position       geo.Point
	AccuracyMeters float64
	IsMocked       bool
}

// Request is a check-in as the phone sent it. CapturedAt and SentAt are on the phone's clock.
type Request struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	BreweryID  uuid.UUID
	Fix        Fix
	Note       *string
	CapturedAt time.Time
	SentAt     *time.Time
}

// Outcome is what an accepted check-in earned, with the user's totals.
type Outcome struct {
	CheckIn        sqlcgen.CheckIn
	UnlockedBadges []sqlcgen.Badge
	PointsBalance  int
	StampCount     int
}

// CreateCheckIn validates and records request in one transaction. A replay of an accepted request
// returns its first outcome.
func (s *Service) CreateCheckIn(ctx context.Context, request Request) (Outcome, error) {
	now := s.Clock.Now()
	captureTime := resolveCaptureTime(request.CapturedAt, request.SentAt, now)

	return database.QueryInTransaction(ctx, s.DB, func(tx *database.Tx) (Outcome, error) {
		user, err := tx.LockUser(ctx, request.UserID)
		if err != nil {
			return Outcome{}, err
		}
		existing, err := tx.GetCheckIn(ctx, sqlcgen.GetCheckInParams{ID: request.ID, UserID: user.ID})
		if err == nil {
			return loadOutcome(ctx, tx, user, existing)
		}
		if !database.IsNoRows(err) {
			return Outcome{}, fmt.Errorf("get check_in_id=%s: %w", request.ID, err)
		}
		if err := validateRequest(ctx, tx, request, captureTime, now); err != nil {
			return Outcome{}, err
		}
		return s.recordVisit(ctx, tx, user, visit{
			checkInID: request.ID, breweryID: request.BreweryID, fix: &request.Fix, note: request.Note, captureTime: captureTime,
		})
	})
}

// loadOutcome reads the outcome of a stored check-in.
func loadOutcome(ctx context.Context, tx *database.Tx, user sqlcgen.User, checkIn sqlcgen.CheckIn) (Outcome, error) {
	badges, err := tx.ListBadgesUnlockedByCheckIn(ctx, sqlcgen.ListBadgesUnlockedByCheckInParams{UserID: user.ID, CheckInID: checkIn.ID})
	if err != nil {
		return Outcome{}, fmt.Errorf("list badges of check_in_id=%s: %w", checkIn.ID, err)
	}
	stampCount, err := tx.CountStamps(ctx, user.ID)
	if err != nil {
		return Outcome{}, fmt.Errorf("count stamps of user_id=%s: %w", user.ID, err)
	}
	return Outcome{CheckIn: checkIn, UnlockedBadges: badges, PointsBalance: user.PointsBalance, StampCount: stampCount}, nil
}
