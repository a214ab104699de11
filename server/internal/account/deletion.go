package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/points"
	"brewerycheck.org/server/internal/prize"
)

// DeleteAccount erases the user's personal data and keeps their row, anonymous, for the ledger.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID, password string) error {
	user, err := s.DB.GetUser(ctx, userID)
	if err != nil {
		return fmt.Errorf("get user_id=%s: %w", userID, err)
	}
	return s.runWithPassword(ctx, user, password, func(tx *database.Tx) error { return s.eraseUser(ctx, tx, user) })
}

// DeleteAccountByEmail is DeleteAccount for a caller without a session.
func (s *Service) DeleteAccountByEmail(ctx context.Context, email, password string) error {
	user, err := s.findUserByEmail(ctx, email)
	if err != nil {
		return err
	}
	return s.DeleteAccount(ctx, user.ID, password)
}

func (s *Service) eraseUser(ctx context.Context, tx *database.Tx, user sqlcgen.User) error {
	now := s.Clock.Now()
	if err := RequireAnotherAdmin(ctx, tx, user.ID); err != nil {
		return err
	}
	if err := prize.CancelOpenOrders(ctx, tx, user.ID, now); err != nil {
		return err
	}
	// AnonymizeUser changes a unique key, so it waits for every transaction that has inserted a row for
	// the user. EraseUserRecords then sees those rows.
	if err := tx.AnonymizeUser(ctx, sqlcgen.AnonymizeUserParams{ID: user.ID, DeletedAt: now}); err != nil {
		return fmt.Errorf("anonymize user_id=%s: %w", user.ID, err)
	}
	if err := tx.EraseUserRecords(ctx, sqlcgen.EraseUserRecordsParams{UserID: user.ID, Email: user.Email}); err != nil {
		return fmt.Errorf("erase records of user_id=%s: %w", user.ID, err)
	}
	if err := points.SyncVisibility(ctx, tx, user.ID); err != nil {
		return err
	}
	if err := s.deleteUploads(ctx, tx, user.ID); err != nil {
		return err
	}
	tx.AfterCommit(func() {
		s.Realtime.InvalidateForAll("adminOrders", "adminSummary", "adminUsers", "prizes", "stampReviews", "support")
		// The user's other phones refetch, are refused, and erase their caches.
		s.Realtime.InvalidateForUser(user.ID, "me")
	})
	return nil
}

// deleteUploads keeps, without an owner, the images that a brewery, event, prize or badge shows.
func (s *Service) deleteUploads(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	mediaIDs, err := tx.ClearMediaOwner(ctx, userID)
	if err != nil {
		return fmt.Errorf("clear media owner user_id=%s: %w", userID, err)
	}
	candidateIDs := make([]*uuid.UUID, len(mediaIDs))
	for index := range mediaIDs {
		candidateIDs[index] = &mediaIDs[index]
	}
	return s.Media.DeleteUnreferenced(ctx, tx, candidateIDs...)
}
