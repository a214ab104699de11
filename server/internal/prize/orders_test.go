package prize_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/prize"
)

func listNotificationTitles(env *apptest.Environment, order api.PrizeOrder) []string {
	const query = "SELECT array_agg(title) FROM notifications WHERE kind = 'order' AND user_id = $1 AND subject_id = $2"
	return apptest.QueryValue[[]string](env, query, order.UserID, order.ID)
}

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

func TestShipOrder_ShowsTheTrackingNumberToTheOwner(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	order := visitor.PlaceOrder(env.CreateShippedPrize(50, 1))

	env.CreateAdmin().ShipOrder(order, api.Shipment{TrackingNumber: new(" 9400 ")}).RequireSuccess()

	listed := apptest.DecodeItems[api.PrizeOrder](visitor.Get("/orders"))[0]
	assert.Equal(t, api.OrderStatusShipped, listed.Status)
	assert.Equal(t, "9400", *listed.TrackingNumber)
}

func TestShipOrder_CorrectsTheTrackingNumberWithoutASecondNotification(t *testing.T) {
	env := apptest.Start(t)
	admin := env.CreateAdmin()
	order := env.CreateVisitor().PlaceOrder(env.CreateShippedPrize(50, 1))
	admin.ShipOrder(order, api.Shipment{TrackingNumber: new("9400")}).RequireSuccess()

	corrected := apptest.Decode[api.PrizeOrder](admin.ShipOrder(order, api.Shipment{TrackingNumber: new("9401")}))

	assert.Equal(t, "9401", *corrected.TrackingNumber)
	assert.Equal(t, []string{"Your prize is on its way"}, listNotificationTitles(env, order))
}

func TestShipOrder_RefusesACancelledOrder(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	order := visitor.PlaceOrder(env.CreateShippedPrize(50, 1))
	visitor.CancelOrder(order).RequireSuccess()

	assert.Equal(t, "order_closed", env.CreateAdmin().ShipOrder(order, api.Shipment{}).GetOutcome())
}

func TestShipOrder_RefusesAPickupOrder(t *testing.T) {
	env := apptest.Start(t)
	order := env.CreateVisitor().PlaceOrder(env.CreatePickupPrize(env.CreateBrewery("Pecan Hollow").ID, 50, 1))

	assert.Equal(t, "validation_failed", env.CreateAdmin().ShipOrder(order, api.Shipment{}).GetOutcome())
}

func TestListOrders_ReturnsOnlyTheCallersOrders(t *testing.T) {
	env := apptest.Start(t)
	env.CreateVisitor().PlaceOrder(env.CreateShippedPrize(50, 1))

	assert.Empty(t, apptest.DecodeItems[api.PrizeOrder](env.CreateVisitor().Get("/orders")))
}

func TestListOrders_KeepsAnOldOpenOrderAheadOfTheClosedOnes(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	openOrder := visitor.PlaceOrder(env.CreateShippedPrize(50, 1))
	env.ExecuteSQL(`INSERT INTO prize_orders (id, user_id, prize_id, prize_title, cost_points, status, created_at, closed_at)
		SELECT gen_random_uuid(), user_id, prize_id, prize_title, cost_points, 'cancelled', $1, $1
		FROM prize_orders, generate_series(1, 120)`, apptest.StartTime.Add(time.Minute))

	orders := apptest.DecodeItems[api.PrizeOrder](visitor.Get("/orders"))

	assert.Len(t, orders, 101)
	assert.Equal(t, openOrder.ID, orders[0].ID)
}

func TestListAdminOrders_PagesOpenOrdersOldestFirst(t *testing.T) {
	env := apptest.Start(t)
	stickers := env.CreateShippedPrize(1, 60)
	admin, visitor := env.CreateAdmin(), env.CreateVisitor()
	var orders []api.PrizeOrder
	for range 51 {
		env.Clock.Advance(time.Second)
		orders = append(orders, visitor.PlaceOrder(stickers))
	}

	firstPage := apptest.Decode[api.AdminOrderList](admin.Get("/admin/orders?status=pending"))
	secondPage := apptest.Decode[api.AdminOrderList](admin.Get("/admin/orders?status=pending&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, orders[0], firstPage.Items[0].Order)
	assert.Equal(t, []api.AdminOrder{{Order: orders[50], OwnerName: new("Rosa"), Flags: []api.ActivityFlag{}}}, secondPage.Items)
}

func TestListAdminOrders_ListsOneClosedStatusNewestFirst(t *testing.T) {
	env := apptest.Start(t)
	stickers := env.CreateShippedPrize(1, 3)
	visitor := env.CreateVisitor()
	visitor.PlaceOrder(stickers)
	visitor.CancelOrder(visitor.PlaceOrder(stickers)).RequireSuccess()
	env.Clock.Advance(time.Second)
	newest := apptest.Decode[api.PrizeOrder](visitor.CancelOrder(visitor.PlaceOrder(stickers)))

	items := apptest.DecodeItems[api.AdminOrder](env.CreateAdmin().Get("/admin/orders?status=cancelled"))

	require.Len(t, items, 2)
	assert.Equal(t, newest, items[0].Order)
}
