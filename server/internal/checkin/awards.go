package checkin

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/notification"
	"brewerycheck.org/server/internal/optional"
	"brewerycheck.org/server/internal/points"
)

// visit is an accepted check-in. captureTime is on the server's clock, and fix may be nil.
type visit struct {
	checkInID   uuid.UUID
	breweryID   uuid.UUID
	fix         *Fix
	note        *string
	captureTime time.Time
}

// recordVisit stores the check-in and grants what it earns. The caller holds user's row lock.
func (s *Service) recordVisit(ctx context.Context, tx *database.Tx, user sqlcgen.User, accepted visit) (Outcome, error) {
	params := sqlcgen.CreateCheckInParams{
		ID:          accepted.checkInID,
		UserID:      user.ID,
		BreweryID:   accepted.breweryID,
		Note:        optional.TrimText(accepted.note),
		CapturedAt:  accepted.captureTime,
		CreatedAt:   s.Clock.Now(),
		StampPoints: points.StampPoints,
	}
	if fix := accepted.fix; fix != nil {
		params.Lat = &fix.Position.Lat
		params.Lng = &fix.Position.Lng
		params.AccuracyM = &fix.AccuracyMeters
		params.IsLocationMocked = fix.IsMocked
	}
	checkIn, err := tx.CreateCheckIn(ctx, params)
	if database.IsConstraintViolation(err, "check_ins_pkey") {
		return Outcome{}, apperror.ErrIDTaken
	}
	if err != nil {
		return Outcome{}, fmt.Errorf("insert check-in for brewery_id=%s: %w", accepted.breweryID, err)
	}
	if !checkIn.IsNewStamp {
		return loadOutcome(ctx, tx, user, checkIn)
	}

	outcome, err := awardStampAndBadges(ctx, tx, checkIn)
	if err != nil {
		return Outcome{}, err
	}
	if outcome.StampCount == 1 && user.ReferredBy != nil {
		return outcome, s.awardReferral(ctx, tx, *user.ReferredBy, checkIn)
	}
	return outcome, nil
}

func awardStampAndBadges(ctx context.Context, tx *database.Tx, checkIn sqlcgen.CheckIn) (Outcome, error) {
	stampCount, err := tx.CountStamps(ctx, checkIn.UserID)
	if err != nil {
		return Outcome{}, fmt.Errorf("count stamps of user_id=%s: %w", checkIn.UserID, err)
	}
	badges, err := tx.UnlockBadges(ctx, sqlcgen.UnlockBadgesParams{
		UserID: checkIn.UserID, CheckInID: checkIn.ID, EarnedAt: checkIn.CreatedAt, StampCount: stampCount,
	})
	if err != nil {
		return Outcome{}, fmt.Errorf("unlock badges at stamp_count=%d: %w", stampCount, err)
	}

	entries := []points.Entry{{Delta: points.StampPoints, Reason: sqlcgen.LedgerReasonStamp, RefID: checkIn.BreweryID}}
	for _, badge := range badges {
		entries = append(entries, points.Entry{Delta: points.BadgePoints, Reason: sqlcgen.LedgerReasonBadge, RefID: badge.ID})
	}
	outcome := Outcome{CheckIn: checkIn, UnlockedBadges: badges, StampCount: stampCount}
	for _, entry := range entries {
		entry.UserID = checkIn.UserID
		entry.CreatedAt = checkIn.CreatedAt
		if outcome.PointsBalance, err = points.RecordEntry(ctx, tx, entry); err != nil {
			return Outcome{}, err
		}
	}
	return outcome, nil
}

// awardReferral pays the referrer for the invited user's first stamp, unless the referrer is deleted.
func (s *Service) awardReferral(ctx context.Context, tx *database.Tx, referrerID uuid.UUID, checkIn sqlcgen.CheckIn) error {
	_, err := tx.LockUser(ctx, referrerID)
	if errors.Is(err, apperror.ErrNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	_, err = points.RecordEntry(ctx, tx, points.Entry{
		UserID: referrerID, Delta: points.ReferralPoints, Reason: sqlcgen.LedgerReasonReferral, RefID: checkIn.UserID, CreatedAt: checkIn.CreatedAt,
	})
	if err != nil {
		return err
	}
	tx.AfterCommit(func() {
		s.Realtime.InvalidateForUser(referrerID, "me", "passport", "ledger", "leaderboard", "referrals")
	})
	return s.Notifications.NotifyUsers(ctx, tx, notification.Content{
		Kind:  sqlcgen.NotificationKindReferral,
		Title: fmt.Sprintf("You earned %d points", points.ReferralPoints),
		Body:  "A friend you invited just got their first stamp.",
	}, referrerID)
}
