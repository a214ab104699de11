package confirmation_test

import (
	"testing"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

// fixture is a brewery with a staff member, and a visitor who holds a live code for its deal.
type fixture struct {
	*apptest.Environment
	staff   *apptest.Client
	visitor *apptest.Client
	deal    api.Deal
	dealUse api.DealUse
}

func startFixture(t *testing.T) fixture {
	env := apptest.Start(t)
	deal := env.CreateDeal(env.NewDealInput(env.CreateBrewery("Grackle & Grain").ID))
	visitor := env.CreateVisitor()
	return fixture{Environment: env, staff: env.CreateStaff(deal.BreweryID), visitor: visitor, deal: deal, dealUse: visitor.IssueDealCode(deal)}
}

// placePickupOrder orders a "Pint glass" that costs 50 points.
func (f fixture) placePickupOrder() api.PrizeOrder {
	return f.visitor.PlaceOrder(f.CreatePickupPrize(f.deal.BreweryID, 50, 1))
}

func (f fixture) createOtherBreweryStaff() *apptest.Client {
	return f.CreateStaff(f.CreateBrewery("Pecan Hollow").ID)
}

func (f fixture) getOrderStatus(order api.PrizeOrder) string {
	return apptest.QueryValue[string](f.Environment, "SELECT status::text FROM prize_orders WHERE id = $1", order.ID)
}
