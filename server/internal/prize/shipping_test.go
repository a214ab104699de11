package prize_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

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
