package httpapi

import (
	"context"

	"github.com/google/uuid"

	"brewerycheck.org/server/api"
)

func (s *server) ListSavedBreweries(ctx context.Context, _ api.ListSavedBreweriesRequestObject) (api.ListSavedBreweriesResponseObject, error) {
	breweryIDs, err := s.DB.ListSavedBreweryIDs(ctx, getCaller(ctx).UserID)
	if err != nil {
		return nil, err
	}
	toSavedBrewery := func(breweryID uuid.UUID) api.SavedBrewery { return api.SavedBrewery{BreweryID: breweryID} }
	return api.ListSavedBreweries200JSONResponse{Items: mapItems(breweryIDs, toSavedBrewery)}, nil
}

func (s *server) AddSavedBrewery(ctx context.Context, request api.AddSavedBreweryRequestObject) (api.AddSavedBreweryResponseObject, error) {
	return api.AddSavedBrewery204Response{}, s.Breweries.AddSavedBrewery(ctx, getCaller(ctx).UserID, request.ID)
}

func (s *server) RemoveSavedBrewery(ctx context.Context, request api.RemoveSavedBreweryRequestObject) (api.RemoveSavedBreweryResponseObject, error) {
	return api.RemoveSavedBrewery204Response{}, s.Breweries.RemoveSavedBrewery(ctx, getCaller(ctx).UserID, request.ID)
}
