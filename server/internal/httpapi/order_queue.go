package httpapi

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/optional"
	"brewerycheck.org/server/internal/prize"
)

func (s *server) ListAdminOrders(ctx context.Context, request api.ListAdminOrdersRequestObject) (api.ListAdminOrdersResponseObject, error) {
	status := sqlcgen.OrderStatus(optional.GetOr(request.Params.Status, api.OrderStatusPending))
	rows, err := s.listOrdersByStatus(ctx, status, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	rows, nextCursor := splitPage(rows, func(row sqlcgen.PrizeOrder) cursor { return cursor{Time: row.CreatedAt, ID: row.ID} })
	flags, err := s.Prizes.FindFlags(ctx, rows)
	if err != nil {
		return nil, err
	}
	items, err := s.loadAdminOrderItems(ctx, rows, flags)
	return api.ListAdminOrders200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (s *server) ListFlaggedOrders(ctx context.Context, _ api.ListFlaggedOrdersRequestObject) (api.ListFlaggedOrdersResponseObject, error) {
	rows, err := s.DB.ListAllOpenOrders(ctx)
	if err != nil {
		return nil, err
	}
	flags, err := s.Prizes.FindFlags(ctx, rows)
	if err != nil {
		return nil, err
	}
	rows = slices.DeleteFunc(rows, func(row sqlcgen.PrizeOrder) bool { return len(flags[row.ID]) == 0 })
	items, err := s.loadAdminOrderItems(ctx, rows, flags)
	return api.ListFlaggedOrders200JSONResponse{Items: items}, err
}

func (s *server) ShipOrder(ctx context.Context, request api.ShipOrderRequestObject) (api.ShipOrderResponseObject, error) {
	row, err := s.Prizes.ShipOrder(ctx, request.ID, request.Body.TrackingNumber)
	if err != nil {
		return nil, err
	}
	order, err := s.loadOrderItem(ctx, row)
	return api.ShipOrder200JSONResponse(order), err
}

func (s *server) listOrdersByStatus(ctx context.Context, status sqlcgen.OrderStatus, encodedCursor *string) ([]sqlcgen.PrizeOrder, error) {
	isOpen := status == sqlcgen.OrderStatusPending || status == sqlcgen.OrderStatusPickupReady
	start := newestFirstStart
	if isOpen {
		start = oldestFirstStart
	}
	start, err := parseCursor(encodedCursor, start)
	if err != nil {
		return nil, err
	}
	params := sqlcgen.ListOrdersOldestFirstParams{Status: status, CursorTime: start.Time, CursorID: start.ID, RowLimit: pageRowLimit}
	if isOpen {
		return s.DB.ListOrdersOldestFirst(ctx, params)
	}
	return s.DB.ListOrdersNewestFirst(ctx, sqlcgen.ListOrdersNewestFirstParams(params))
}

func (s *server) loadAdminOrderItems(ctx context.Context, rows []sqlcgen.PrizeOrder, flags map[uuid.UUID][]prize.Flag) ([]api.AdminOrder, error) {
	orders, err := s.loadOrderItems(ctx, rows)
	if err != nil {
		return nil, err
	}
	owners, err := s.DB.ListOrderOwnerNames(ctx, mapItems(rows, func(row sqlcgen.PrizeOrder) uuid.UUID { return row.UserID }))
	if err != nil {
		return nil, err
	}
	ownerNames := map[uuid.UUID]*string{}
	for _, owner := range owners {
		ownerNames[owner.ID] = &owner.DisplayName
	}
	return mapItems(orders, func(order api.PrizeOrder) api.AdminOrder {
		return api.AdminOrder{
			Order:     order,
			OwnerName: ownerNames[order.UserID],
			Flags:     mapItems(flags[order.ID], func(flag prize.Flag) api.ActivityFlag { return api.ActivityFlag(flag) }),
		}
	}), nil
}
