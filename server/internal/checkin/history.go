package checkin

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/media"
)

// AttachPhoto sets the photo of the user's own check-in and deletes the photo that it replaces.
func (s *Service) AttachPhoto(ctx context.Context, userID, checkInID uuid.UUID, photoURL string) (sqlcgen.CheckIn, error) {
	return database.QueryInTransaction(ctx, s.DB, func(tx *database.Tx) (sqlcgen.CheckIn, error) {
		existing, err := tx.GetCheckInForUpdate(ctx, sqlcgen.GetCheckInForUpdateParams{ID: checkInID, UserID: userID})
		if err != nil {
			return existing, fmt.Errorf("lock check_in_id=%s: %w", checkInID, err)
		}
		if existing.Deleted {
			return existing, apperror.ErrNotFound
		}
		mediaID, err := s.Media.ResolveChange(ctx, tx, media.Change{
			Field: "photoUrl", CallerID: userID, CurrentID: existing.PhotoMediaID, URL: &photoURL,
		})
		if err != nil {
			return existing, err
		}
		updated, err := tx.SetCheckInPhoto(ctx, sqlcgen.SetCheckInPhotoParams{ID: checkInID, PhotoMediaID: mediaID})
		if err != nil {
			return existing, fmt.Errorf("set photo of check_in_id=%s: %w", checkInID, err)
		}
		return updated, s.Media.DeleteUnreferenced(ctx, tx, existing.PhotoMediaID)
	})
}

// DeleteCheckIn hides the user's own check-in and deletes its photo and note. The row stays, because
// the stamp refers to it and it still counts toward MinInterval.
func (s *Service) DeleteCheckIn(ctx context.Context, userID, checkInID uuid.UUID) error {
	return s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		existing, err := tx.GetCheckInForUpdate(ctx, sqlcgen.GetCheckInForUpdateParams{ID: checkInID, UserID: userID})
		if err != nil {
			return fmt.Errorf("lock check_in_id=%s: %w", checkInID, err)
		}
		if err := tx.HideCheckIn(ctx, checkInID); err != nil {
			return fmt.Errorf("hide check_in_id=%s: %w", checkInID, err)
		}
		return s.Media.DeleteUnreferenced(ctx, tx, existing.PhotoMediaID)
	})
}
