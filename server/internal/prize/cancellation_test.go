package prize_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/prize"
)

func TestCancelOrder_RefundsThePricePaidAndRestoresTheStock(t *testing.T) {
	env := apptest.Start(t)
	stickers := env.CreateShippedPrize(50, 3)
	visitor := env.CreateVisitor()
	order := visitor.PlaceOrder(stickers)
	env.ExecuteSQL("UPDATE prizes SET cost_points = 80")

	cancelled := apptest.Decode[api.PrizeOrder](visitor.CancelOrder(order))

	assert.Equal(t, api.OrderStatusCancelled, cancelled.Status)
	assert.Equal(t, 50, visitor.GetUser().PointsBalance)
	assert.Equal(t, 3, env.GetStock(stickers))
}

func TestCancelOrder_RefundsConcurrentCancellationsOnce(t *testing.T) {
	env := apptest.Start(t)
	stickers := env.CreateShippedPrize(50, 1)
	callers := []*apptest.Client{env.CreateVisitor(), env.CreateAdmin()}
	order := callers[0].PlaceOrder(stickers)

	responses := apptest.RunConcurrently(8, func(index int) *apptest.Response { return callers[index%2].CancelOrder(order) })

	assert.Equal(t, map[string]int{"ok": 8}, apptest.CountOutcomes(responses))
	assert.Equal(t, 50, callers[0].GetUser().PointsBalance)
	assert.Equal(t, 1, env.GetStock(stickers))
}

func TestCancelOrder_HidesTheOrderFromOtherVisitorsAndStaff(t *testing.T) {
	env := apptest.Start(t)
	brewery := env.CreateBrewery("Pecan Hollow")
	order := env.CreateVisitor().PlaceOrder(env.CreatePickupPrize(brewery.ID, 50, 1))

	assert.Equal(t, "not_found", env.CreateVisitor().CancelOrder(order).GetOutcome())
	assert.Equal(t, "not_found", env.CreateStaff(brewery.ID).CancelOrder(order).GetOutcome())
}

func TestCancelOrder_NotifiesTheOwnerOnlyWhenAnAdminCancels(t *testing.T) {
	env := apptest.Start(t)
	stickers := env.CreateShippedPrize(50, 2)
	visitor := env.CreateVisitor()
	cancelledByOwner, cancelledByAdmin := visitor.PlaceOrder(stickers), visitor.PlaceOrder(stickers)

	visitor.CancelOrder(cancelledByOwner).RequireSuccess()
	env.CreateAdmin().CancelOrder(cancelledByAdmin).RequireSuccess()

	assert.Empty(t, listNotificationTitles(env, cancelledByOwner))
	assert.Equal(t, []string{"Your order was canceled"}, listNotificationTitles(env, cancelledByAdmin))
}

func TestCancelOrder_RefusesAShippedOrder(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	order := visitor.PlaceOrder(env.CreateShippedPrize(50, 1))
	env.CreateAdmin().ShipOrder(order, api.Shipment{}).RequireSuccess()

	assert.Equal(t, "order_closed", visitor.CancelOrder(order).GetOutcome())
	assert.Equal(t, 0, visitor.GetUser().PointsBalance)
}

func TestCancelOpenOrders_LeavesShippedOrdersAndOtherUsersAlone(t *testing.T) {
	env := apptest.Start(t)
	stickers := env.CreateShippedPrize(50, 4)
	visitor := env.CreateVisitor()
	visitor.PlaceOrder(stickers)
	visitor.PlaceOrder(stickers)
	env.CreateAdmin().ShipOrder(visitor.PlaceOrder(stickers), api.Shipment{}).RequireSuccess()
	env.CreateVisitor().PlaceOrder(stickers)

	err := env.App.DB.RunInTransaction(context.Background(), func(tx *database.Tx) error {
		return prize.CancelOpenOrders(context.Background(), tx, visitor.User.ID, env.Clock.Now())
	})

	require.NoError(t, err)
	assert.Equal(t, 100, visitor.GetUser().PointsBalance)
	assert.Equal(t, 2, env.GetStock(stickers))
}
