package checkin

import (
	"context"
	"fmt"
	"math"
	"time"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/geo"
)

// A value exactly at a limit passes.
const (
	MaxDistanceMeters = 150
	MaxAccuracyMeters = 100
	MaxQueueAge       = 12 * time.Hour
	// MinInterval separates two capture times of one user at one brewery.
	MinInterval = 24 * time.Hour
)

var (
	errBreweryUnavailable = apperror.New(apperror.KindRefused, "brewery_unavailable", "This brewery isn’t taking check-ins")
	errLowAccuracy        = apperror.New(apperror.KindRefused, "low_accuracy", "Your location isn’t precise enough")
	errDistanceExceeded   = apperror.New(apperror.KindRefused, "distance_exceeded", "Move closer to the brewery")
	errAlreadyCheckedIn   = apperror.New(apperror.KindConflict, "already_checked_in", "Already checked in today")
	errExpired            = apperror.New(apperror.KindRefused, "check_in_expired", "This check-in is more than 12 hours old")
)

// resolveCaptureTime converts the phone's capturedAt to the server's clock. The phone's clock
// error cancels out of sentAt − capturedAt. The result is never later than now.
func resolveCaptureTime(capturedAt time.Time, sentAt *time.Time, now time.Time) time.Time {
	if sentAt != nil {
		return now.Add(-max(sentAt.Sub(capturedAt), 0))
	}
	if capturedAt.After(now) {
		return now
	}
	return capturedAt
}

// validateRequest checks the age last, so a late replay of a refused request gets the same refusal.
func validateRequest(ctx context.Context, tx *database.Tx, request Request, captureTime, now time.Time) error {
	if err := validatePosition(ctx, tx, request); err != nil {
		return err
	}
	if err := validateInterval(ctx, tx, request, captureTime); err != nil {
		return err
	}
	if now.Sub(captureTime) > MaxQueueAge {
		return errExpired
	}
	return nil
}

func validatePosition(ctx context.Context, tx *database.Tx, request Request) error {
	pin, err := tx.GetActiveBreweryPosition(ctx, request.BreweryID)
	if database.IsNoRows(err) {
		return errBreweryUnavailable
	}
	if err != nil {
		return fmt.Errorf("get position of brewery_id=%s: %w", request.BreweryID, err)
	}
	if request.Fix.AccuracyMeters > MaxAccuracyMeters {
		return errLowAccuracy
	}
	distanceMeters := geo.ComputeDistanceMeters(request.Fix.Position, geo.Point(pin))
	if distanceMeters > MaxDistanceMeters {
		return errDistanceExceeded.WithDetail("distanceM", int(math.Ceil(distanceMeters)))
	}
	return nil
}

func validateInterval(ctx context.Context, tx *database.Tx, request Request, captureTime time.Time) error {
	conflictingTime, err := tx.GetLatestCaptureTimeBetween(ctx, sqlcgen.GetLatestCaptureTimeBetweenParams{
		UserID:    request.UserID,
		BreweryID: request.BreweryID,
		After:     captureTime.Add(-MinInterval),
		Before:    captureTime.Add(MinInterval),
	})
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("find recent check-in at brewery_id=%s: %w", request.BreweryID, err)
	}
	return errAlreadyCheckedIn.WithDetail("nextCheckInAt", conflictingTime.Add(MinInterval))
}
