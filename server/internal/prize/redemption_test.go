package prize_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

func createVisitorWithPoints(env *apptest.Environment, pointCount int) *apptest.Client {
	visitor := env.CreateVisitor()
	visitor.GrantPoints(pointCount)
	return visitor
}

func createShirt(env *apptest.Environment) api.Prize {
	return env.CreatePrize(api.NewPrize{Title: "Shirt", CostPoints: 50, Stock: 5, Fulfilment: "ship", Variants: &[]string{"M", "XL"}})
}

func TestRedeemPrize_DebitsTheCostAndDecrementsTheStock(t *testing.T) {
	env := apptest.Start(t)
	prize := env.CreateShippedPrize(50, 3)
	visitor := createVisitorWithPoints(env, 50)

	order := apptest.Decode[api.PrizeOrder](visitor.RedeemPrize(prize, apptest.NewRedemption()))

	assert.Equal(t, api.OrderStatusPending, order.Status)
	assert.Equal(t, 0, visitor.GetUser().PointsBalance)
	assert.Equal(t, 2, env.GetStock(prize))
	assert.Equal(t, -50, apptest.QueryValue[int](env, "SELECT delta FROM points_ledger WHERE reason = 'redeem' AND ref_id = $1", order.ID))
}

func TestRedeemPrize_GivesAPickupOrderACodeAndNoAddress(t *testing.T) {
	env := apptest.Start(t)
	prize := env.CreatePickupPrize(env.CreateBrewery("Pecan Hollow").ID, 50, 1)

	order := env.CreateVisitor().PlaceOrder(prize)

	assert.Equal(t, api.OrderStatusPickupReady, order.Status)
	assert.Regexp(t, "^[2-9A-HJKMNP-Z]{6}$", *order.Code)
	assert.Equal(t, "Pecan Hollow", order.PickupBrewery.Name)
	assert.Nil(t, order.ShippingAddress)
}

func TestRedeemPrize_RefusesWithoutChangingTheBalance(t *testing.T) {
	testCases := map[string]struct{ statement, expectedCode string }{
		"no stock":        {"UPDATE prizes SET stock = 0", "out_of_stock"},
		"archived prize":  {"UPDATE prizes SET active = false", "prize_unavailable"},
		"former member":   {"UPDATE breweries SET is_member = false", "prize_unavailable"},
		"one point short": {"UPDATE prizes SET cost_points = 51", "insufficient_points"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			env := apptest.Start(t)
			prize := env.CreatePickupPrize(env.CreateBrewery("Pecan Hollow").ID, 50, 1)
			visitor := createVisitorWithPoints(env, 50)
			env.ExecuteSQL(testCase.statement)

			response := visitor.RedeemPrize(prize, apptest.NewRedemption())

			assert.Equal(t, testCase.expectedCode, response.GetOutcome())
			assert.Equal(t, 50, visitor.GetUser().PointsBalance)
		})
	}
}

func TestRedeemPrize_RefusesACostThatTheUserDidNotConfirm(t *testing.T) {
	env := apptest.Start(t)
	redemption := apptest.NewRedemption()
	redemption.ExpectedCostPoints = new(40)

	response := createVisitorWithPoints(env, 100).RedeemPrize(env.CreateShippedPrize(50, 1), redemption)

	assert.Equal(t, "cost_changed", response.GetOutcome())
}

func TestRedeemPrize_RefusesAnUnknownPrize(t *testing.T) {
	env := apptest.Start(t)

	response := env.CreateVisitor().RedeemPrize(api.Prize{ID: uuid.New()}, apptest.NewRedemption())

	assert.Equal(t, "not_found", response.GetOutcome())
}

func TestRedeemPrize_RecordsTheVariant(t *testing.T) {
	env := apptest.Start(t)
	redemption := apptest.NewRedemption()
	redemption.PrizeVariant = new("xl")

	order := apptest.Decode[api.PrizeOrder](createVisitorWithPoints(env, 50).RedeemPrize(createShirt(env), redemption))

	assert.Equal(t, "XL", *order.PrizeVariant)
}

func TestRedeemPrize_NamesTheInvalidField(t *testing.T) {
	env := apptest.Start(t)
	shirt := createShirt(env)
	visitor := createVisitorWithPoints(env, 50)
	changesByField := map[string]func(*api.Redemption){
		"prizeVariant":          func(r *api.Redemption) { r.PrizeVariant = new("XS") },
		"shippingName":          func(r *api.Redemption) { r.ShippingName = new(" ") },
		"shippingAddress":       func(r *api.Redemption) { r.ShippingAddress = nil },
		"shippingAddress.line1": func(r *api.Redemption) { r.ShippingAddress.Line1 = " " },
		"shippingAddress.city":  func(r *api.Redemption) { r.ShippingAddress.City = "\n" },
		"shippingAddress.state": func(r *api.Redemption) { r.ShippingAddress.State = "Ontario" },
		"shippingAddress.zip":   func(r *api.Redemption) { r.ShippingAddress.Zip = "7870" },
	}

	for field, applyChange := range changesByField {
		redemption := apptest.NewRedemption()
		redemption.PrizeVariant = new("M")
		applyChange(&redemption)

		assert.Contains(t, *visitor.RedeemPrize(shirt, redemption).DecodeError().Fields, field)
	}
}

func TestRedeemPrize_NormalizesTheStateAndZip(t *testing.T) {
	env := apptest.Start(t)
	prize := env.CreateShippedPrize(1, 10)
	visitor := createVisitorWithPoints(env, 10)
	testCases := []struct{ state, zip, expected string }{
		{"tx", "78701 ", "TX 78701"},
		{"Texas ", "78701-1234", "TX 78701-1234"},
		{"new  mexico", "875011234", "NM 87501-1234"},
		{"N.Y.", "10001 1234", "NY 10001-1234"},
		{"Washington, D.C.", "20001-", "DC 20001"},
		{"Puerto Rico", "00901", "PR 00901"},
	}

	for _, testCase := range testCases {
		redemption := apptest.NewRedemption()
		redemption.ShippingAddress.State, redemption.ShippingAddress.Zip = testCase.state, testCase.zip

		address := apptest.Decode[api.PrizeOrder](visitor.RedeemPrize(prize, redemption)).ShippingAddress

		assert.Equal(t, testCase.expected, address.State+" "+address.Zip)
	}
}

func TestRedeemPrize_MatchesAReplayBeforeAnyOtherRule(t *testing.T) {
	env := apptest.Start(t)
	prize := env.CreateShippedPrize(50, 1)
	visitor := env.CreateVisitor()
	order := visitor.PlaceOrder(prize)
	env.ExecuteSQL("UPDATE prizes SET active = false")

	replayed := apptest.Decode[api.PrizeOrder](visitor.RedeemPrize(prize, api.Redemption{ID: order.ID}))

	assert.Equal(t, order, replayed)
}

func TestRedeemPrize_DoesNotReplayAnotherUsersOrder(t *testing.T) {
	env := apptest.Start(t)
	prize := env.CreateShippedPrize(50, 2)
	redemption := apptest.NewRedemption()
	redemption.ID = env.CreateVisitor().PlaceOrder(prize).ID

	response := createVisitorWithPoints(env, 50).RedeemPrize(prize, redemption)

	assert.Contains(t, *response.DecodeError().Fields, "id")
}

func TestRedeemPrize_ChargesConcurrentReplaysOnce(t *testing.T) {
	env := apptest.Start(t)
	prize := env.CreateShippedPrize(50, 10)
	visitor := createVisitorWithPoints(env, 500)
	redemption := apptest.NewRedemption()

	responses := apptest.RunConcurrently(8, func(int) *apptest.Response { return visitor.RedeemPrize(prize, redemption) })

	assert.Equal(t, map[string]int{"ok": 8}, apptest.CountOutcomes(responses))
	assert.Equal(t, 450, visitor.GetUser().PointsBalance)
}

func TestRedeemPrize_GivesTheLastPrizeToOneOfFiftyUsers(t *testing.T) {
	env := apptest.Start(t)
	prize := env.CreateShippedPrize(10, 1)
	var visitors []*apptest.Client
	for range 50 {
		visitors = append(visitors, createVisitorWithPoints(env, 10))
	}

	responses := apptest.RunConcurrently(50, func(index int) *apptest.Response {
		return visitors[index].RedeemPrize(prize, apptest.NewRedemption())
	})

	assert.Equal(t, map[string]int{"ok": 1, "out_of_stock": 49}, apptest.CountOutcomes(responses))
	assert.Equal(t, 490, apptest.QueryValue[int](env, "SELECT sum(points_balance) FROM users"))
}

func TestRedeemPrize_SpendsOneBalanceOnce(t *testing.T) {
	env := apptest.Start(t)
	prizes := []api.Prize{env.CreateShippedPrize(50, 10), env.CreateShippedPrize(50, 10)}
	visitor := createVisitorWithPoints(env, 50)

	responses := apptest.RunConcurrently(8, func(index int) *apptest.Response {
		return visitor.RedeemPrize(prizes[index%2], apptest.NewRedemption())
	})

	assert.Equal(t, map[string]int{"ok": 1, "insufficient_points": 7}, apptest.CountOutcomes(responses))
	assert.Equal(t, 19, env.GetStock(prizes[0])+env.GetStock(prizes[1]))
}
