package deal

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/countercode"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
)

const codeLifetime = 10 * time.Minute

var (
	errUnavailable  = apperror.New(apperror.KindRefused, "deal_unavailable", "This deal isn’t available right now")
	errLimitReached = apperror.New(apperror.KindRefused, "deal_limit_reached", "You have no uses left of this deal")
)

// IssueCode returns the user's live code for the deal, or else a new one. A user never holds two
// live codes for one deal, so confirming a code cannot exceed the limit.
func (s *Service) IssueCode(ctx context.Context, userID, dealID uuid.UUID) (sqlcgen.DealUse, error) {
	return database.QueryInTransaction(ctx, s.DB, func(tx *database.Tx) (sqlcgen.DealUse, error) {
		if _, err := tx.LockUser(ctx, userID); err != nil {
			return sqlcgen.DealUse{}, err
		}
		// The time is read under the lock, so a code that has expired here cannot still be confirmed.
		now := s.Clock.Now()
		liveUse, err := tx.GetLiveDealUse(ctx, sqlcgen.GetLiveDealUseParams{UserID: userID, DealID: dealID, Now: now})
		if !database.IsNoRows(err) {
			return liveUse, err
		}
		if err := validateNewUse(ctx, tx, userID, dealID, now); err != nil {
			return sqlcgen.DealUse{}, err
		}
		code, err := countercode.IssueCode(ctx, tx)
		if err != nil {
			return sqlcgen.DealUse{}, err
		}
		return tx.CreateDealUse(ctx, sqlcgen.CreateDealUseParams{
			DealID: dealID, UserID: userID, Code: code, IssuedAt: now, ExpiresAt: now.Add(codeLifetime),
		})
	})
}

func validateNewUse(ctx context.Context, tx *database.Tx, userID, dealID uuid.UUID, now time.Time) error {
	activeDeal, err := tx.GetActiveDeal(ctx, sqlcgen.GetActiveDealParams{ID: dealID, Now: now})
	if database.IsNoRows(err) {
		return errUnavailable
	}
	if err != nil {
		return fmt.Errorf("get deal_id=%s: %w", dealID, err)
	}
	confirmedCount, err := tx.CountConfirmedDealUses(ctx, sqlcgen.CountConfirmedDealUsesParams{UserID: userID, DealID: dealID})
	if err != nil {
		return fmt.Errorf("count uses of deal_id=%s: %w", dealID, err)
	}
	if confirmedCount >= activeDeal.PerUserLimit {
		return errLimitReached
	}
	return nil
}
