package prize

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/notification"
	"brewerycheck.org/server/internal/optional"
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

func lockOwnerAndOrder(ctx context.Context, tx *database.Tx, orderID uuid.UUID) (sqlcgen.PrizeOrder, error) {
	ownerID, err := tx.GetOrderOwnerID(ctx, orderID)
	if err != nil {
		return sqlcgen.PrizeOrder{}, fmt.Errorf("get owner of order_id=%s: %w", orderID, err)
	}
	if _, err := tx.LockUser(ctx, ownerID); err != nil {
		return sqlcgen.PrizeOrder{}, err
	}
	order, err := tx.GetOrderForUpdate(ctx, orderID)
	if err != nil {
		return order, fmt.Errorf("lock order_id=%s: %w", orderID, err)
	}
	return order, nil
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

func newOrderClosedError(order sqlcgen.PrizeOrder) error {
	messages := map[sqlcgen.OrderStatus]string{
		sqlcgen.OrderStatusShipped:   "This order has already shipped",
		sqlcgen.OrderStatusCollected: "This order was already picked up",
		sqlcgen.OrderStatusCancelled: "This order was canceled",
	}
	return apperror.New(apperror.KindConflict, "order_closed", messages[order.Status])
}

func (s *Service) notifyOwner(ctx context.Context, tx *database.Tx, order sqlcgen.PrizeOrder, title, body string) error {
	content := notification.Content{Kind: sqlcgen.NotificationKindOrder, Title: title, Body: body, SubjectID: &order.ID}
	return s.Notifications.NotifyUsers(ctx, tx, content, order.UserID)
}

func (s *Service) publishOrderChange(tx *database.Tx, ownerID uuid.UUID) {
	tx.AfterCommit(func() {
		s.Realtime.InvalidateForUser(ownerID, "orders", "me", "passport", "ledger")
		s.Realtime.InvalidateForAll("prizes", "adminOrders", "adminSummary")
	})
}
