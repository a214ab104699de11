package httpapi

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/optional"
	"brewerycheck.org/server/internal/prize"
)

const maxListedClosedOrders = 100

func (s *server) RedeemPrize(ctx context.Context, request api.RedeemPrizeRequestObject) (api.RedeemPrizeResponseObject, error) {
	body := request.Body
	redemption := prize.Redemption{
		OrderID:            body.ID,
		UserID:             getCaller(ctx).UserID,
		PrizeID:            request.ID,
		Variant:            optional.GetOr(body.PrizeVariant, ""),
		ExpectedCostPoints: body.ExpectedCostPoints,
		ShippingName:       optional.GetOr(body.ShippingName, ""),
	}
	if address := body.ShippingAddress; address != nil {
		redemption.ShippingAddress = &prize.Address{
			Line1: address.Line1, Line2: optional.GetOr(address.Line2, ""), City: address.City, State: address.State, Zip: address.Zip,
		}
	}
	row, err := s.Prizes.RedeemPrize(ctx, redemption)
	if err != nil {
		return nil, err
	}
	order, err := s.loadOrderItem(ctx, row)
	return api.RedeemPrize201JSONResponse(order), err
}

func (s *server) ListOrders(ctx context.Context, _ api.ListOrdersRequestObject) (api.ListOrdersResponseObject, error) {
	rows, err := s.DB.ListOwnOrders(ctx, sqlcgen.ListOwnOrdersParams{UserID: getCaller(ctx).UserID, ClosedRowLimit: maxListedClosedOrders})
	if err != nil {
		return nil, err
	}
	items, err := s.loadOrderItems(ctx, rows)
	return api.ListOrders200JSONResponse{Items: items}, err
}

func (s *server) CancelOrder(ctx context.Context, request api.CancelOrderRequestObject) (api.CancelOrderResponseObject, error) {
	caller := getCaller(ctx)
	row, err := s.Prizes.CancelOrder(ctx, prize.Cancellation{
		OrderID: request.ID, CallerID: caller.UserID, IsAdmin: caller.Role == sqlcgen.UserRoleAdmin,
	})
	if err != nil {
		return nil, err
	}
	order, err := s.loadOrderItem(ctx, row)
	return api.CancelOrder200JSONResponse(order), err
}

func (s *server) loadOrderItem(ctx context.Context, row sqlcgen.PrizeOrder) (api.PrizeOrder, error) {
	items, err := s.loadOrderItems(ctx, []sqlcgen.PrizeOrder{row})
	if err != nil {
		return api.PrizeOrder{}, err
	}
	return items[0], nil
}

// loadOrderItems converts rows to API items, with one query each for their breweries and photos.
func (s *server) loadOrderItems(ctx context.Context, rows []sqlcgen.PrizeOrder) ([]api.PrizeOrder, error) {
	breweries, err := s.loadPickupBreweries(ctx, mapItems(rows, func(row sqlcgen.PrizeOrder) *uuid.UUID { return row.PickupBreweryID }))
	if err != nil {
		return nil, err
	}
	photos, err := s.DB.ListPrizePhotos(ctx, mapItems(rows, func(row sqlcgen.PrizeOrder) uuid.UUID { return row.PrizeID }))
	if err != nil {
		return nil, err
	}
	photoURLs := map[uuid.UUID]*string{}
	for _, photo := range photos {
		photoURLs[photo.ID] = s.Media.BuildURL(photo.PhotoMediaID)
	}

	items := make([]api.PrizeOrder, len(rows))
	for index, row := range rows {
		items[index] = api.PrizeOrder{
			ID:             row.ID,
			UserID:         row.UserID,
			PrizeID:        row.PrizeID,
			PrizeTitle:     row.PrizeTitle,
			PrizePhotoURL:  photoURLs[row.PrizeID],
			PrizeVariant:   row.PrizeVariant,
			CostPoints:     row.CostPoints,
			Status:         api.OrderStatus(row.Status),
			ShippingName:   row.ShippingName,
			TrackingNumber: row.TrackingNumber,
			PickupBrewery:  breweries[optional.GetOr(row.PickupBreweryID, uuid.Nil)],
			Code:           row.Code,
			CreatedAt:      row.CreatedAt,
			ClosedAt:       row.ClosedAt,
		}
		if row.ShippingAddress == nil {
			continue
		}
		if err := json.Unmarshal(row.ShippingAddress, &items[index].ShippingAddress); err != nil {
			return nil, fmt.Errorf("decode shipping address of order_id=%s: %w", row.ID, err)
		}
	}
	return items, nil
}
