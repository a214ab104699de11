package brewery

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/geo"
	"brewerycheck.org/server/internal/media"
)

// CreateBrewery adds a member at pin. A retry with the same breweryID updates it instead of adding a second.
func (s *Service) CreateBrewery(ctx context.Context, callerID, breweryID uuid.UUID, pin geo.Point, fields Changes) (sqlcgen.Brewery, error) {
	fields.Lat, fields.Lng = &pin.Lat, &pin.Lng
	return database.QueryInTransaction(ctx, s.DB, func(tx *database.Tx) (sqlcgen.Brewery, error) {
		current, err := lockBrewery(ctx, tx, breweryID)
		if database.IsNoRows(err) {
			current = sqlcgen.Brewery{
				ID: breweryID, Lat: pin.Lat, Lng: pin.Lng, IsMember: true,
				Region: sqlcgen.Region(geo.GetDefaultRegion(pin)), TimeZone: geo.GetDefaultTimeZone(pin),
			}
		} else if err != nil {
			return current, err
		}
		return s.saveChanges(ctx, tx, callerID, current, fields)
	})
}

// UpdateBrewery applies changes. The caller has checked that callerID may edit the brewery.
func (s *Service) UpdateBrewery(ctx context.Context, callerID, breweryID uuid.UUID, changes Changes) (sqlcgen.Brewery, error) {
	return database.QueryInTransaction(ctx, s.DB, func(tx *database.Tx) (sqlcgen.Brewery, error) {
		current, err := lockBrewery(ctx, tx, breweryID)
		if err != nil {
			return current, err
		}
		return s.saveChanges(ctx, tx, callerID, current, changes)
	})
}

// lockBrewery locks the whole directory, because a row lock taken before it could deadlock with an import.
func lockBrewery(ctx context.Context, tx *database.Tx, breweryID uuid.UUID) (sqlcgen.Brewery, error) {
	if err := tx.LockDirectory(ctx); err != nil {
		return sqlcgen.Brewery{}, fmt.Errorf("lock directory: %w", err)
	}
	brewery, err := tx.GetBrewery(ctx, breweryID)
	if err != nil {
		return brewery, fmt.Errorf("get brewery_id=%s: %w", breweryID, err)
	}
	return brewery, nil
}

func (s *Service) saveChanges(ctx context.Context, tx *database.Tx, callerID uuid.UUID, current sqlcgen.Brewery, changes Changes) (sqlcgen.Brewery, error) {
	params, err := mergeChanges(current, changes)
	if err != nil {
		return current, err
	}
	params.PhotoMediaID, err = s.Media.ResolveChange(ctx, tx, media.Change{
		Field: "photoUrl", CallerID: callerID, CurrentID: current.PhotoMediaID, URL: changes.PhotoURL,
	})
	if err != nil {
		return current, err
	}
	saved, err := tx.SaveBrewery(ctx, params)
	if err != nil {
		return current, fmt.Errorf("save brewery_id=%s: %w", current.ID, err)
	}

	// The trail, event and prize lists also have the tag "breweries".
	tx.AfterCommit(func() { s.Realtime.InvalidateForAll("breweries", "deals", "passport") })
	return saved, s.Media.DeleteUnreferenced(ctx, tx, current.PhotoMediaID)
}
