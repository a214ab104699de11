package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/media"
	"brewerycheck.org/server/internal/optional"
	"brewerycheck.org/server/internal/points"
)

// ProfileChanges keeps each nil field as it is. An empty AvatarURL removes the avatar.
type ProfileChanges struct {
	DisplayName       *string
	AvatarURL         *string
	ShowOnLeaderboard *bool
}

// UpdateProfile applies the user's own changes and deletes a replaced avatar.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, changes ProfileChanges) (sqlcgen.User, error) {
	return database.QueryInTransaction(ctx, s.DB, func(tx *database.Tx) (sqlcgen.User, error) {
		user, err := tx.LockUser(ctx, userID)
		if err != nil {
			return user, err
		}
		displayName, err := normalizeDisplayName(optional.GetOr(changes.DisplayName, user.DisplayName))
		if err != nil {
			return user, err
		}
		avatarMediaID, err := s.Media.ResolveChange(ctx, tx, media.Change{
			Field: "avatarUrl", CallerID: userID, CurrentID: user.AvatarMediaID, URL: changes.AvatarURL,
		})
		if err != nil {
			return user, err
		}
		updatedUser, err := tx.UpdateOwnProfile(ctx, sqlcgen.UpdateOwnProfileParams{
			ID:                userID,
			DisplayName:       displayName,
			AvatarMediaID:     avatarMediaID,
			ShowOnLeaderboard: optional.GetOr(changes.ShowOnLeaderboard, user.ShowOnLeaderboard),
		})
		if err != nil {
			return user, fmt.Errorf("update profile of user_id=%s: %w", userID, err)
		}
		if err := points.SyncVisibility(ctx, tx, userID); err != nil {
			return user, err
		}
		tx.AfterCommit(func() { s.Realtime.InvalidateForUser(userID, "me", "leaderboard") })
		return updatedUser, s.Media.DeleteUnreferenced(ctx, tx, user.AvatarMediaID)
	})
}
