package prize

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/points"
)

// Cancellation names an order and who cancels it. Only an admin may cancel another user's order.
type Cancellation struct {
	OrderID  uuid.UUID
	CallerID uuid.UUID
	IsAdmin  bool
}

// CancelOrder refunds the price paid and restores the stock. A cancelled order is returned unchanged.
func (s *Service) CancelOrder(ctx context.Context, cancellation Cancellation) (sqlcgen.PrizeOrder, error) {
	return database.QueryInTransaction(ctx, s.DB, func(tx *database.Tx) (sqlcgen.PrizeOrder, error) {
		order, err := lockOwnerAndOrder(ctx, tx, cancellation.OrderID)
		if err != nil {
			return order, err
		}
		isOwner := order.UserID == cancellation.CallerID
		switch {
		case !isOwner && !cancellation.IsAdmin:
			return sqlcgen.PrizeOrder{}, apperror.ErrNotFound
		case order.Status == sqlcgen.OrderStatusCancelled:
			return order, nil
		case order.ClosedAt != nil:
			return order, newOrderClosedError(order)
		}

		if order, err = refundOrder(ctx, tx, order, s.Clock.Now()); err != nil {
			return order, err
		}
		s.publishOrderChange(tx, order.UserID)
		if isOwner {
			return order, nil
		}
		body := fmt.Sprintf("%s was canceled, and the points you paid (%d) are back in your balance.", order.PrizeTitle, order.CostPoints)
		return order, s.notifyOwner(ctx, tx, order, "Your order was canceled", body)
	})
}

// CancelOpenOrders refunds the user's open orders and restores their stock. The caller holds the
// user's row lock. Prizes are locked in ID order, so two concurrent calls cannot deadlock.
func CancelOpenOrders(ctx context.Context, tx *database.Tx, userID uuid.UUID, now time.Time) error {
	orders, err := tx.ListOpenOrdersForUpdate(ctx, userID)
	if err != nil {
		return fmt.Errorf("lock open orders of user_id=%s: %w", userID, err)
	}
	for _, order := range orders {
		if _, err := refundOrder(ctx, tx, order, now); err != nil {
			return err
		}
	}
	return nil
}

// refundOrder cancels an open order. The caller holds the locks of the owner and the order.
func refundOrder(ctx context.Context, tx *database.Tx, order sqlcgen.PrizeOrder, now time.Time) (sqlcgen.PrizeOrder, error) {
	cancelled, err := tx.CloseOrder(ctx, sqlcgen.CloseOrderParams{ID: order.ID, Status: sqlcgen.OrderStatusCancelled, ClosedAt: now})
	if err != nil {
		return order, fmt.Errorf("mark order_id=%s cancelled: %w", order.ID, err)
	}
	if err := tx.AddPrizeStock(ctx, sqlcgen.AddPrizeStockParams{ID: order.PrizeID, Delta: 1}); err != nil {
		return order, fmt.Errorf("restore stock of prize_id=%s: %w", order.PrizeID, err)
	}
	_, err = points.RecordEntry(ctx, tx, points.Entry{
		UserID: order.UserID, Delta: order.CostPoints, Reason: sqlcgen.LedgerReasonRefund, RefID: order.ID, CreatedAt: now,
	})
	return cancelled, err
}
