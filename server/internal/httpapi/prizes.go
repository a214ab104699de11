package httpapi

import (
	"context"

	"github.com/google/uuid"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/optional"
	"brewerycheck.org/server/internal/prize"
)

func (s *server) ListPrizes(ctx context.Context, _ api.ListPrizesRequestObject) (api.ListPrizesResponseObject, error) {
	rows, err := s.DB.ListRedeemablePrizes(ctx)
	if err != nil {
		return nil, err
	}
	items, err := s.loadPrizeItems(ctx, rows...)
	return api.ListPrizes200JSONResponse{Items: items}, err
}

func (s *server) ListAdminPrizes(ctx context.Context, _ api.ListAdminPrizesRequestObject) (api.ListAdminPrizesResponseObject, error) {
	rows, err := s.DB.ListPrizes(ctx)
	if err != nil {
		return nil, err
	}
	items, err := s.loadPrizeItems(ctx, rows...)
	return api.ListAdminPrizes200JSONResponse{Items: items}, err
}

func (s *server) CreatePrize(ctx context.Context, request api.CreatePrizeRequestObject) (api.CreatePrizeResponseObject, error) {
	body := request.Body
	row, err := s.Prizes.CreatePrize(ctx, getCaller(ctx).UserID, optional.GetOr(body.ID, uuid.New()), prize.Changes{
		Title:           &body.Title,
		Description:     body.Description,
		CostPoints:      &body.CostPoints,
		Stock:           &body.Stock,
		Fulfilment:      new(sqlcgen.Fulfilment(body.Fulfilment)),
		PickupBreweryID: body.PickupBreweryID,
		Variants:        body.Variants,
		PhotoURL:        body.PhotoURL,
		Active:          body.Active,
	})
	if err != nil {
		return nil, err
	}
	items, err := s.loadPrizeItems(ctx, row)
	if err != nil {
		return nil, err
	}
	return api.CreatePrize201JSONResponse(items[0]), nil
}

func (s *server) UpdatePrize(ctx context.Context, request api.UpdatePrizeRequestObject) (api.UpdatePrizeResponseObject, error) {
	body := request.Body
	row, err := s.Prizes.UpdatePrize(ctx, getCaller(ctx).UserID, request.ID, prize.Changes{
		Title:           body.Title,
		Description:     body.Description,
		CostPoints:      body.CostPoints,
		Stock:           body.Stock,
		ExpectedStock:   body.ExpectedStock,
		Fulfilment:      (*sqlcgen.Fulfilment)(body.Fulfilment),
		PickupBreweryID: body.PickupBreweryID,
		Variants:        body.Variants,
		PhotoURL:        body.PhotoURL,
		Active:          body.Active,
	})
	if err != nil {
		return nil, err
	}
	items, err := s.loadPrizeItems(ctx, row)
	if err != nil {
		return nil, err
	}
	return api.UpdatePrize200JSONResponse(items[0]), nil
}

// loadPrizeItems converts rows to API items, with one query for their breweries.
func (s *server) loadPrizeItems(ctx context.Context, rows ...sqlcgen.Prize) ([]api.Prize, error) {
	breweries, err := s.loadPickupBreweries(ctx, mapItems(rows, func(row sqlcgen.Prize) *uuid.UUID { return row.PickupBreweryID }))
	if err != nil {
		return nil, err
	}
	return mapItems(rows, func(row sqlcgen.Prize) api.Prize {
		return api.Prize{
			ID:              row.ID,
			Title:           row.Title,
			Description:     row.Description,
			CostPoints:      row.CostPoints,
			Stock:           row.Stock,
			Fulfilment:      api.Fulfilment(row.Fulfilment),
			PickupBreweryID: row.PickupBreweryID,
			PickupBrewery:   breweries[optional.GetOr(row.PickupBreweryID, uuid.Nil)],
			Variants:        row.Variants,
			PhotoURL:        s.Media.BuildURL(row.PhotoMediaID),
			Active:          row.Active,
		}
	}), nil
}

// loadPickupBreweries returns the breweries by ID, former members included. Nil IDs are ignored.
func (s *server) loadPickupBreweries(ctx context.Context, breweryIDs []*uuid.UUID) (map[uuid.UUID]*api.PickupBrewery, error) {
	rows, err := s.DB.ListPickupBreweries(ctx, mapItems(breweryIDs, func(id *uuid.UUID) uuid.UUID { return optional.GetOr(id, uuid.Nil) }))
	if err != nil {
		return nil, err
	}
	breweries := map[uuid.UUID]*api.PickupBrewery{}
	for _, row := range rows {
		breweries[row.ID] = &api.PickupBrewery{
			ID: row.ID, Name: row.Name, Address: row.Address, City: row.City, Lat: row.Lat, Lng: row.Lng, IsFormerMember: !row.IsActive,
		}
	}
	return breweries, nil
}
