package trail

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/optional"
)

// The API contract and a check constraint enforce the maximum stop count.
const (
	maxTrailsPerOwner     = 30
	minPublishedStopCount = 2
)

var (
	errTrailLimitReached = apperror.New(apperror.KindRefused, "trail_limit_reached",
		fmt.Sprintf("You can keep up to %d trails. Delete one to make room", maxTrailsPerOwner))
	errTooFewStops = apperror.New(apperror.KindRefused, "too_few_stops",
		fmt.Sprintf("A published trail needs at least %d stops", minPublishedStopCount))
	errBlankName      = apperror.NewFieldError("name", "Give the trail a name")
	errNotFeatured    = apperror.NewFieldError("isPublished", "Only featured trails can be published")
	errDuplicateStop  = apperror.NewFieldError("breweryIds", "That brewery is already on this trail")
	errUnknownBrewery = apperror.NewFieldError("breweryIds", "We couldn’t find one of those breweries")
)

// Changes holds a trail's new values. A nil field keeps the current value.
type Changes struct {
	Name        *string
	Description *string
	// BreweryIDs replaces every stop. It may hold former members, so that their stops can be kept.
	BreweryIDs  *[]uuid.UUID
	IsPublished *bool
}

// CreateTrail requires changes.Name. When owner already has trailID it updates that trail, so a
// retry creates no duplicate.
func (s *Service) CreateTrail(ctx context.Context, owner Owner, trailID uuid.UUID, changes Changes) (Trail, error) {
	name := optional.TrimText(changes.Name)
	if name == nil {
		return Trail{}, errBlankName
	}
	return database.QueryInTransaction(ctx, s.DB, func(tx *database.Tx) (Trail, error) {
		if err := s.beginChange(ctx, tx, owner); err != nil {
			return Trail{}, err
		}
		params := sqlcgen.InsertTrailIfAbsentParams{ID: trailID, UserID: owner.userID, Name: *name, CreatedAt: s.Clock.Now()}
		if err := tx.InsertTrailIfAbsent(ctx, params); err != nil {
			return Trail{}, fmt.Errorf("insert trail_id=%s: %w", trailID, err)
		}
		trailCount, err := tx.CountOwnedTrails(ctx, owner.userID)
		if err != nil {
			return Trail{}, fmt.Errorf("count trails of the owner of trail_id=%s: %w", trailID, err)
		}
		if trailCount > maxTrailsPerOwner {
			return Trail{}, errTrailLimitReached
		}
		created, err := s.applyChanges(ctx, tx, owner, trailID, changes)
		if database.IsNoRows(err) {
			return Trail{}, apperror.ErrIDTaken
		}
		return created, err
	})
}

// UpdateTrail applies all of changes or none.
func (s *Service) UpdateTrail(ctx context.Context, owner Owner, trailID uuid.UUID, changes Changes) (Trail, error) {
	if changes.Name != nil && optional.TrimText(changes.Name) == nil {
		return Trail{}, errBlankName
	}
	return database.QueryInTransaction(ctx, s.DB, func(tx *database.Tx) (Trail, error) {
		if err := s.beginChange(ctx, tx, owner); err != nil {
			return Trail{}, err
		}
		return s.applyChanges(ctx, tx, owner, trailID, changes)
	})
}

// DeleteTrail deletes a trail and its stops.
func (s *Service) DeleteTrail(ctx context.Context, owner Owner, trailID uuid.UUID) error {
	return s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		if err := s.beginChange(ctx, tx, owner); err != nil {
			return err
		}
		rowCount, err := tx.DeleteOwnedTrail(ctx, sqlcgen.DeleteOwnedTrailParams{ID: trailID, UserID: owner.userID})
		if err != nil {
			return fmt.Errorf("delete trail_id=%s: %w", trailID, err)
		}
		if rowCount == 0 {
			return apperror.ErrNotFound
		}
		return nil
	})
}

func (s *Service) applyChanges(ctx context.Context, tx *database.Tx, owner Owner, trailID uuid.UUID, changes Changes) (Trail, error) {
	if owner != Association && optional.GetOr(changes.IsPublished, false) {
		return Trail{}, errNotFeatured
	}
	if changes.Description != nil {
		changes.Description = new(strings.TrimSpace(*changes.Description))
	}
	row, err := tx.UpdateOwnedTrail(ctx, sqlcgen.UpdateOwnedTrailParams{
		ID:          trailID,
		UserID:      owner.userID,
		Name:        optional.TrimText(changes.Name),
		Description: changes.Description,
		IsPublished: changes.IsPublished,
		UpdatedAt:   s.Clock.Now(),
	})
	if err != nil {
		return Trail{}, fmt.Errorf("update trail_id=%s: %w", trailID, err)
	}
	if changes.BreweryIDs != nil {
		if err := replaceStops(ctx, tx, trailID, *changes.BreweryIDs); err != nil {
			return Trail{}, err
		}
	}
	trails, err := attachStops(ctx, tx.Queries, []sqlcgen.Trail{row})
	if err != nil {
		return Trail{}, err
	}
	if row.IsPublished && len(trails[0].Stops) < minPublishedStopCount {
		return Trail{}, errTooFewStops
	}
	return trails[0], nil
}

func replaceStops(ctx context.Context, tx *database.Tx, trailID uuid.UUID, breweryIDs []uuid.UUID) error {
	for index, breweryID := range breweryIDs {
		if slices.Contains(breweryIDs[:index], breweryID) {
			return errDuplicateStop
		}
	}
	if err := tx.DeleteTrailStops(ctx, trailID); err != nil {
		return fmt.Errorf("delete stops of trail_id=%s: %w", trailID, err)
	}
	rowCount, err := tx.InsertTrailStops(ctx, sqlcgen.InsertTrailStopsParams{TrailID: trailID, BreweryIds: breweryIDs})
	if err != nil {
		return fmt.Errorf("insert stops of trail_id=%s: %w", trailID, err)
	}
	if int(rowCount) != len(breweryIDs) {
		return errUnknownBrewery
	}
	return nil
}
