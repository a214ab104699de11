package prize_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

func listNotificationTitles(env *apptest.Environment, order api.PrizeOrder) []string {
	const query = "SELECT array_agg(title) FROM notifications WHERE kind = 'order' AND user_id = $1 AND subject_id = $2"
	return apptest.QueryValue[[]string](env, query, order.UserID, order.ID)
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
