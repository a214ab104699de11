package apptest

import (
	"github.com/google/uuid"

	"brewerycheck.org/server/api"
)

// CreatePrize has a new admin create prize.
func (e *Environment) CreatePrize(prize api.NewPrize) api.Prize {
	e.T.Helper()
	return Decode[api.Prize](e.CreateAdmin().Post("/admin/prizes", prize))
}

// CreateShippedPrize creates a prize titled "Sticker pack".
func (e *Environment) CreateShippedPrize(costPoints, stock int) api.Prize {
	e.T.Helper()
	return e.CreatePrize(api.NewPrize{Title: "Sticker pack", CostPoints: costPoints, Stock: stock, Fulfilment: api.FulfilmentShip})
}

// CreatePickupPrize creates a prize titled "Pint glass".
func (e *Environment) CreatePickupPrize(breweryID uuid.UUID, costPoints, stock int) api.Prize {
	e.T.Helper()
	return e.CreatePrize(api.NewPrize{
		Title: "Pint glass", CostPoints: costPoints, Stock: stock, Fulfilment: api.FulfilmentPickup, PickupBreweryID: &breweryID,
	})
}

// NewRedemption returns a request with a new ID that is valid for any prize without variants.
func NewRedemption() api.Redemption {
	return api.Redemption{
		ID:              uuid.New(),
		ShippingName:    new("Rosa Alvarez"),
		ShippingAddress: &api.ShippingAddress{Line1: "12 Pecan St", City: "Austin", State: "TX", Zip: "78701"},
	}
}

// RedeemPrize sends redemption.
func (c *Client) RedeemPrize(prize api.Prize, redemption api.Redemption) *Response {
	return c.Post("/prizes/"+prize.ID.String()+"/redeem", redemption)
}

// PlaceOrder grants the client the prize's cost and redeems it.
func (c *Client) PlaceOrder(prize api.Prize) api.PrizeOrder {
	c.environment.T.Helper()
	c.GrantPoints(prize.CostPoints)
	return Decode[api.PrizeOrder](c.RedeemPrize(prize, NewRedemption()))
}

// CancelOrder sends the cancellation of order.
func (c *Client) CancelOrder(order api.PrizeOrder) *Response {
	return c.Post("/orders/"+order.ID.String()+"/cancel", nil)
}

// ShipOrder sends shipment for order.
func (c *Client) ShipOrder(order api.PrizeOrder, shipment api.Shipment) *Response {
	return c.Post("/admin/orders/"+order.ID.String()+"/ship", shipment)
}

// GetStock returns the prize's current stock.
func (e *Environment) GetStock(prize api.Prize) int {
	e.T.Helper()
	return QueryValue[int](e, "SELECT stock FROM prizes WHERE id = $1", prize.ID)
}
