package trail

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/database/sqlcgen"
)

// Trail is a trail with its stops in travel order.
type Trail struct {
	sqlcgen.Trail
	Stops []sqlcgen.ListTrailStopsRow
}

// ListUserTrails returns the user's trails, newest first.
func (s *Service) ListUserTrails(ctx context.Context, userID uuid.UUID) ([]Trail, error) {
	rows, err := s.DB.ListUserTrails(ctx, userID)
	if err != nil {
		return nil, fmt.Errorf("list trails of user_id=%s: %w", userID, err)
	}
	return attachStops(ctx, s.DB.Queries, rows)
}

// ListFeaturedTrails returns the association's trails, newest first.
func (s *Service) ListFeaturedTrails(ctx context.Context, includeDrafts bool) ([]Trail, error) {
	rows, err := s.DB.ListFeaturedTrails(ctx, includeDrafts)
	if err != nil {
		return nil, fmt.Errorf("list featured trails: %w", err)
	}
	return attachStops(ctx, s.DB.Queries, rows)
}

func attachStops(ctx context.Context, queries *sqlcgen.Queries, rows []sqlcgen.Trail) ([]Trail, error) {
	trailIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		trailIDs[index] = row.ID
	}
	stops, err := queries.ListTrailStops(ctx, trailIDs)
	if err != nil {
		return nil, fmt.Errorf("list stops of trail_ids=%v: %w", trailIDs, err)
	}
	stopsByTrailID := map[uuid.UUID][]sqlcgen.ListTrailStopsRow{}
	for _, stop := range stops {
		stopsByTrailID[stop.TrailID] = append(stopsByTrailID[stop.TrailID], stop)
	}
	trails := make([]Trail, len(rows))
	for index, row := range rows {
		trails[index] = Trail{Trail: row, Stops: stopsByTrailID[row.ID]}
	}
	return trails, nil
}
