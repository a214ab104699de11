package demo

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/prize"
)

type demoPrize struct {
	title, description string
	costPoints, stock  int
	fulfilment         sqlcgen.Fulfilment
	variants           []string
}

// Pickup prizes wait at the brewery of the staff login.
var demoPrizes = []demoPrize{
	{"Brass keychain", "Stamped with the outline of Texas. It only looks better with miles on it.", 40, 60, sqlcgen.FulfilmentPickup, nil},
	{"Sticker pack", "Eight weatherproof stickers, one for each region of the state.", 50, 143, sqlcgen.FulfilmentShip, nil},
	{"Passport pint glass", "Etched with this year’s seal. Dishwasher safe.", 150, 7, sqlcgen.FulfilmentPickup, nil},
	{"Trail T-shirt", "Soft cotton in deep teal, with the trail map on the back.", 300, 34, sqlcgen.FulfilmentShip, []string{"S", "M", "L", "XL", "2XL"}},
	{"Letterpress trail map", "An 18 by 24 inch print of every member brewery, numbered by hand.", 400, 0, sqlcgen.FulfilmentShip, nil},
	{"Brewhouse tour for two", "An hour behind the scenes with the head brewer.", 600, 4, sqlcgen.FulfilmentPickup, nil},
}

type demoOrder struct {
	owner         sqlcgen.User
	prizeTitle    string
	variant       string
	recipientName string
	age           time.Duration
	// finalStatus is shipped, cancelled, or empty for an open order.
	finalStatus sqlcgen.OrderStatus
}

func (s *seeder) seedPrizes(ctx context.Context) error {
	for _, demo := range demoPrizes {
		_, err := s.app.Prizes.CreatePrize(ctx, s.accounts["admin"].ID, deriveID(demo.title), prize.Changes{
			Title: &demo.title, Description: &demo.description, CostPoints: &demo.costPoints, Stock: &demo.stock,
			Fulfilment: &demo.fulfilment, PickupBreweryID: &s.breweries[staffBreweryIndex].ID, Variants: &demo.variants,
		})
		if err != nil {
			return fmt.Errorf("create prize title=%q: %w", demo.title, err)
		}
	}

	visitor := s.accounts["visitor"]
	orders := []demoOrder{
		{visitor, "Sticker pack", "", "Rosa Alvarez", 24 * day, sqlcgen.OrderStatusShipped},
		{visitor, "Passport pint glass", "", "", 12 * day, sqlcgen.OrderStatusCancelled},
		{s.otherVisitors[0], "Trail T-shirt", "M", "Marisol Treviño", 4 * day, ""},
		{s.otherVisitors[4], "Sticker pack", "", "June Bellamy", 3 * day, ""},
		{s.otherVisitors[2], "Passport pint glass", "", "", 2 * day, ""},
		{visitor, "Brass keychain", "", "", day, ""},
		{s.otherVisitors[7], "Sticker pack", "", "Linh Tran", day, ""},
		{s.otherVisitors[flaggedVisitorIndex], "Trail T-shirt", "2XL", "Walter Boone", time.Hour, ""},
	}
	for _, order := range orders {
		if err := s.placeOrder(ctx, order); err != nil {
			return fmt.Errorf("order prize title=%q: %w", order.prizeTitle, err)
		}
	}
	return nil
}

func (s *seeder) placeOrder(ctx context.Context, demo demoOrder) error {
	s.clock.Set(s.now.Add(-demo.age))
	city := pickRandom(s.random, cities)
	street := fmt.Sprintf("%d %s", 100+s.random.IntN(3900), pickRandom(s.random, streetNames))
	order, err := s.app.Prizes.RedeemPrize(ctx, prize.Redemption{
		OrderID: uuid.New(), UserID: demo.owner.ID, PrizeID: deriveID(demo.prizeTitle), Variant: demo.variant,
		ShippingName: demo.recipientName, ShippingAddress: &prize.Address{Line1: street, City: city.name, State: "TX", Zip: city.zip},
	})
	if err != nil {
		return err
	}

	s.clock.Advance(day)
	switch demo.finalStatus {
	case sqlcgen.OrderStatusShipped:
		_, err = s.app.Prizes.ShipOrder(ctx, order.ID, new("1Z999AA10123456784"))
	case sqlcgen.OrderStatusCancelled:
		_, err = s.app.Prizes.CancelOrder(ctx, prize.Cancellation{OrderID: order.ID, CallerID: order.UserID})
	}
	return err
}
