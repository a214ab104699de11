package brewery

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
)

const savedBreweriesTag = "savedBreweries"

// AddSavedBrewery is idempotent. It fails with a no-rows error unless breweryID is an active member.
func (s *Service) AddSavedBrewery(ctx context.Context, userID, breweryID uuid.UUID) error {
	return s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		if _, err := tx.LockUser(ctx, userID); err != nil {
			return err
		}
		if _, err := tx.GetActiveBreweryPosition(ctx, breweryID); err != nil {
			return fmt.Errorf("read active brewery_id=%s: %w", breweryID, err)
		}
		if err := tx.AddSavedBrewery(ctx, sqlcgen.AddSavedBreweryParams{UserID: userID, BreweryID: breweryID}); err != nil {
			return fmt.Errorf("insert saved brewery_id=%s: %w", breweryID, err)
		}
		tx.AfterCommit(func() { s.Realtime.InvalidateForUser(userID, savedBreweriesTag) })
		return nil
	})
}

// RemoveSavedBrewery is idempotent. It fails with a no-rows error for an unknown breweryID.
func (s *Service) RemoveSavedBrewery(ctx context.Context, userID, breweryID uuid.UUID) error {
	if _, err := s.DB.GetBrewery(ctx, breweryID); err != nil {
		return fmt.Errorf("read brewery_id=%s: %w", breweryID, err)
	}
	if err := s.DB.RemoveSavedBrewery(ctx, sqlcgen.RemoveSavedBreweryParams{UserID: userID, BreweryID: breweryID}); err != nil {
		return fmt.Errorf("delete saved brewery_id=%s: %w", breweryID, err)
	}
	s.Realtime.InvalidateForUser(userID, savedBreweriesTag)
	return nil
}
