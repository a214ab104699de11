package prize

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/optional"
)

// ShipOrder marks a pending order shipped and notifies its owner. For a shipped order it only sets
// trackingNumber, which is nil to keep the present value and blank to remove it.
func (s *Service) ShipOrder(ctx context.Context, orderID uuid.UUID, trackingNumber *string) (sqlcgen.PrizeOrder, error) {
	return database.QueryInTransaction(ctx, s.DB, func(tx *database.Tx) (sqlcgen.PrizeOrder, error) {
		order, err := lockOwnerAndOrder(ctx, tx, orderID)
		switch {
		case err != nil:
			return order, err
		case order.PickupBreweryID != nil:
			return order, apperror.ErrValidationFailed.WithMessage("This order is for pickup, so it can’t be shipped")
		case order.Status == sqlcgen.OrderStatusCancelled:
			return order, newOrderClosedError(order)
		}

		if trackingNumber != nil {
			params := sqlcgen.SetOrderTrackingNumberParams{ID: orderID, TrackingNumber: optional.TrimText(trackingNumber)}
			if order, err = tx.SetOrderTrackingNumber(ctx, params); err != nil {
				return order, fmt.Errorf("set tracking number of order_id=%s: %w", orderID, err)
			}
		}
		s.publishOrderChange(tx, order.UserID)
		if order.Status == sqlcgen.OrderStatusShipped {
			return order, nil
		}
		order, err = tx.CloseOrder(ctx, sqlcgen.CloseOrderParams{ID: orderID, Status: sqlcgen.OrderStatusShipped, ClosedAt: s.Clock.Now()})
		if err != nil {
			return order, fmt.Errorf("mark order_id=%s shipped: %w", orderID, err)
		}
		return order, s.notifyOwner(ctx, tx, order, "Your prize is on its way", order.PrizeTitle+" has shipped.")
	})
}
