package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/optional"
	"brewerycheck.org/server/internal/points"
)

// maxAdjustedBalance keeps points_balance far from the limit of its integer column.
const maxAdjustedBalance = 10_000_000

// Adjustment is an admin's correction of a balance. ID is chosen by the client.
type Adjustment struct {
	ID      uuid.UUID
	UserID  uuid.UUID
	AdminID uuid.UUID
	Delta   int
	Note    string
}

// AdjustPoints records adjustment once per ID and returns the user with the current balance.
func (s *Service) AdjustPoints(ctx context.Context, adjustment Adjustment) (sqlcgen.User, error) {
	return database.QueryInTransaction(ctx, s.DB, func(tx *database.Tx) (sqlcgen.User, error) {
		user, err := tx.LockUser(ctx, adjustment.UserID)
		if err != nil {
			return user, err
		}
		isReplay, err := tx.HasPointsAdjustment(ctx, sqlcgen.HasPointsAdjustmentParams{UserID: user.ID, AdjustmentID: adjustment.ID})
		if err != nil {
			return user, fmt.Errorf("find adjustment_id=%s: %w", adjustment.ID, err)
		}
		if isReplay {
			return user, nil
		}
		if err := validateAdjustment(adjustment, user.PointsBalance); err != nil {
			return user, err
		}
		tx.AfterCommit(func() { s.Realtime.InvalidateForUser(user.ID, "me", "passport", "ledger") })
		user.PointsBalance, err = points.RecordEntry(ctx, tx, points.Entry{
			UserID:     user.ID,
			Delta:      adjustment.Delta,
			Reason:     sqlcgen.LedgerReasonAdjust,
			RefID:      adjustment.ID,
			Note:       optional.TrimText(&adjustment.Note),
			AdjustedBy: &adjustment.AdminID,
			CreatedAt:  s.Clock.Now(),
		})
		return user, err
	})
}

func validateAdjustment(adjustment Adjustment, balance int) error {
	switch {
	case adjustment.Delta == 0:
		return apperror.NewFieldError("delta", "Enter at least 1 point")
	case balance+adjustment.Delta < 0:
		return apperror.NewFieldError("delta", fmt.Sprintf("Their balance is only %d", balance))
	case adjustment.Delta > 0 && balance+adjustment.Delta > maxAdjustedBalance:
		return apperror.NewFieldError("delta", "Their balance can’t go that high")
	case optional.TrimText(&adjustment.Note) == nil:
		return apperror.NewFieldError("note", "Give a reason")
	}
	return nil
}
