package badge

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/media"
	"brewerycheck.org/server/internal/optional"
)

// Changes keeps each nil field as it is. An empty IconURL removes the icon.
type Changes struct {
	Name        *string
	Description *string
	Threshold   *int
	IconURL     *string
	Archived    *bool
}

// CreateBadge requires Name and Threshold. A retry with the same badgeID updates the badge instead of
// adding a second.
func (s *Service) CreateBadge(ctx context.Context, callerID, badgeID uuid.UUID, fields Changes) (sqlcgen.Badge, error) {
	return database.QueryInTransaction(ctx, s.DB, func(tx *database.Tx) (sqlcgen.Badge, error) {
		current, err := tx.GetBadgeForUpdate(ctx, badgeID)
		if database.IsNoRows(err) {
			current = sqlcgen.Badge{ID: badgeID}
		} else if err != nil {
			return current, fmt.Errorf("find existing badge_id=%s: %w", badgeID, err)
		}
		return s.saveChanges(ctx, tx, callerID, current, fields)
	})
}

// UpdateBadge changes the definition only. Users keep the badge and its points.
func (s *Service) UpdateBadge(ctx context.Context, callerID, badgeID uuid.UUID, changes Changes) (sqlcgen.Badge, error) {
	return database.QueryInTransaction(ctx, s.DB, func(tx *database.Tx) (sqlcgen.Badge, error) {
		current, err := tx.GetBadgeForUpdate(ctx, badgeID)
		if err != nil {
			return current, fmt.Errorf("lock badge_id=%s: %w", badgeID, err)
		}
		return s.saveChanges(ctx, tx, callerID, current, changes)
	})
}

func (s *Service) saveChanges(ctx context.Context, tx *database.Tx, callerID uuid.UUID, current sqlcgen.Badge, changes Changes) (sqlcgen.Badge, error) {
	name := strings.TrimSpace(optional.GetOr(changes.Name, current.Name))
	if name == "" {
		return current, apperror.NewFieldError("name", "Enter the badge’s name")
	}
	iconMediaID, err := s.Media.ResolveChange(ctx, tx, media.Change{
		Field: "iconUrl", CallerID: callerID, CurrentID: current.IconMediaID, URL: changes.IconURL,
	})
	if err != nil {
		return current, err
	}
	saved, err := tx.SaveBadge(ctx, sqlcgen.SaveBadgeParams{
		ID:          current.ID,
		Name:        name,
		Description: strings.TrimSpace(optional.GetOr(changes.Description, current.Description)),
		Threshold:   optional.GetOr(changes.Threshold, current.Threshold),
		IconMediaID: iconMediaID,
		Archived:    optional.GetOr(changes.Archived, current.Archived),
	})
	if err != nil {
		return current, fmt.Errorf("save badge_id=%s: %w", current.ID, err)
	}
	tx.AfterCommit(func() { s.Realtime.InvalidateForAll("badges", "passport") })
	return saved, s.Media.DeleteUnreferenced(ctx, tx, current.IconMediaID)
}
