// Package points is the only writer of the ledger, the balances and the leaderboard scores.
package points

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/clock"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
)

const (
	StampPoints    = 10
	BadgePoints    = 25
	ReferralPoints = 20

	// AllTimePeriod is the leaderboard period that never ends.
	AllTimePeriod = 0
)

// Entry is one change to a user's points.
type Entry struct {
	UserID uuid.UUID
	Delta  int
	Reason sqlcgen.LedgerReason
	// RefID identifies the cause. The ledger holds one entry per user, reason and cause.
	RefID uuid.UUID
	// Note and AdjustedBy are set for an adjustment.
	Note       *string
	AdjustedBy *uuid.UUID
	// CreatedAt is the server's time and decides the leaderboard month.
	CreatedAt time.Time
}

// RecordEntry writes entry and returns the new balance. The caller holds the user's row lock and
// has checked that the balance covers a negative Delta.
func RecordEntry(ctx context.Context, tx *database.Tx, entry Entry) (int, error) {
	balance, err := tx.RecordLedgerEntry(ctx, sqlcgen.RecordLedgerEntryParams{
		EntryID:      uuid.Must(uuid.NewV7()),
		UserID:       entry.UserID,
		Delta:        entry.Delta,
		Reason:       entry.Reason,
		RefID:        entry.RefID,
		Note:         entry.Note,
		AdjustedBy:   entry.AdjustedBy,
		CreatedAt:    entry.CreatedAt,
		EarnedPoints: getEarnedPoints(entry),
		MonthPeriod:  GetMonthPeriod(entry.CreatedAt),
	})
	if err != nil {
		return 0, fmt.Errorf("record %s entry for user_id=%s: %w", entry.Reason, entry.UserID, err)
	}
	return balance, nil
}

// SyncVisibility copies the user's leaderboard setting, exclusion and deletion to their scores.
// Call it in the transaction that changes one of them.
func SyncVisibility(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	if err := tx.SyncScoreVisibility(ctx, userID); err != nil {
		return fmt.Errorf("sync score visibility for user_id=%s: %w", userID, err)
	}
	return nil
}

// GetMonthPeriod returns the leaderboard month that contains instant, as YYYYMM.
func GetMonthPeriod(instant time.Time) int {
	year, month, _ := instant.In(clock.CentralTime).Date()
	return year*100 + int(month)
}

// getEarnedPoints returns the part of entry that counts toward ranks and the lifetime total.
func getEarnedPoints(entry Entry) int {
	switch entry.Reason {
	case sqlcgen.LedgerReasonStamp, sqlcgen.LedgerReasonBadge, sqlcgen.LedgerReasonReferral:
		return entry.Delta
	default:
		return 0
	}
}
