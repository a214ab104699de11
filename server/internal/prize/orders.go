package prize

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/notification"
)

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
