package prize_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

func updatePrize(env *apptest.Environment, prize api.Prize, changes apptest.JSON) *apptest.Response {
	return env.CreateAdmin().Patch("/admin/prizes/"+prize.ID.String(), changes)
}

func listVisitorPrizes(env *apptest.Environment) []api.Prize {
	return apptest.DecodeItems[api.Prize](env.CreateVisitor().Get("/prizes"))
}

func TestListPrizes_SortsByCost(t *testing.T) {
	env := apptest.Start(t)
	expensive, cheap := env.CreateShippedPrize(300, 0), env.CreateShippedPrize(50, 1)

	assert.Equal(t, []api.Prize{cheap, expensive}, listVisitorPrizes(env))
}

func TestListPrizes_OmitsAPickupAtAFormerMember(t *testing.T) {
	env := apptest.Start(t)
	env.CreatePickupPrize(env.CreateBrewery("Pecan Hollow").ID, 50, 1)

	env.ExecuteSQL("UPDATE breweries SET archived = true")

	assert.Empty(t, listVisitorPrizes(env))
}

func TestCreatePrize_NamesTheInvalidField(t *testing.T) {
	admin := apptest.Start(t).CreateAdmin()
	testCases := []struct {
		expectedField string
		prize         api.NewPrize
	}{
		{"title", api.NewPrize{Title: " ", CostPoints: 1, Fulfilment: "ship"}},
		{"costPoints", api.NewPrize{Title: "Mug", Fulfilment: "ship"}},
		{"stock", api.NewPrize{Title: "Mug", CostPoints: 1, Stock: -1, Fulfilment: "ship"}},
		{"pickupBreweryId", api.NewPrize{Title: "Mug", CostPoints: 1, Fulfilment: "pickup"}},
		{"pickupBreweryId", api.NewPrize{Title: "Mug", CostPoints: 1, Fulfilment: "pickup", PickupBreweryID: new(uuid.New())}},
	}

	for _, testCase := range testCases {
		assert.Contains(t, *admin.Post("/admin/prizes", testCase.prize).DecodeError().Fields, testCase.expectedField)
	}
}

func TestCreatePrize_DropsBlankAndDuplicateVariants(t *testing.T) {
	env := apptest.Start(t)

	prize := env.CreatePrize(api.NewPrize{Title: "Shirt", CostPoints: 1, Fulfilment: "ship", Variants: &[]string{" S", "", "M", "s"}})

	assert.Equal(t, []string{"S", "M"}, prize.Variants)
}

func TestCreatePrize_AppliesARetryToTheSamePrize(t *testing.T) {
	env := apptest.Start(t)
	body := api.NewPrize{ID: new(uuid.New()), Title: "Mug", CostPoints: 1, Fulfilment: "ship"}
	expected := env.CreatePrize(body)
	body.Title, expected.Title = "Stein", "Stein"

	env.CreatePrize(body)

	assert.Equal(t, []api.Prize{expected}, listVisitorPrizes(env))
}

func TestCreatePrize_KeepsTheStockWhenARetryFollowsAnOrder(t *testing.T) {
	env := apptest.Start(t)
	body := api.NewPrize{ID: new(uuid.New()), Title: "Mug", CostPoints: 1, Stock: 5, Fulfilment: "ship"}
	env.CreateVisitor().PlaceOrder(env.CreatePrize(body))

	assert.Equal(t, 4, env.CreatePrize(body).Stock)
}

func TestUpdatePrize_ShowsAnArchivedPrizeOnlyToAdmins(t *testing.T) {
	env := apptest.Start(t)

	updatePrize(env, env.CreateShippedPrize(50, 1), apptest.JSON{"active": false}).RequireSuccess()

	assert.Empty(t, listVisitorPrizes(env))
	assert.Len(t, apptest.DecodeItems[api.Prize](env.CreateAdmin().Get("/admin/prizes")), 1)
}

func TestUpdatePrize_RestoresAPrizeUnchanged(t *testing.T) {
	env := apptest.Start(t)
	prize := env.CreatePickupPrize(env.CreateBrewery("Pecan Hollow").ID, 50, 1)
	updatePrize(env, prize, apptest.JSON{"active": false}).RequireSuccess()

	updatePrize(env, prize, apptest.JSON{"active": true}).RequireSuccess()

	assert.Equal(t, []api.Prize{prize}, listVisitorPrizes(env))
}

func TestUpdatePrize_NeverOverwritesStockThatChanged(t *testing.T) {
	testCases := map[string]struct {
		changes         apptest.JSON
		expectedOutcome string
		expectedStock   int
	}{
		"stale and unedited": {apptest.JSON{"stock": 10, "expectedStock": 10}, "ok", 9},
		"stale and edited":   {apptest.JSON{"stock": 20, "expectedStock": 10}, "stock_changed", 9},
		"current and edited": {apptest.JSON{"stock": 20, "expectedStock": 9}, "ok", 20},
		"no expectedStock":   {apptest.JSON{"stock": 20}, "validation_failed", 9},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			env := apptest.Start(t)
			prize := env.CreateShippedPrize(50, 10)
			env.CreateVisitor().PlaceOrder(prize)

			response := updatePrize(env, prize, testCase.changes)

			assert.Equal(t, testCase.expectedOutcome, response.GetOutcome())
			assert.Equal(t, testCase.expectedStock, env.GetStock(prize))
		})
	}
}

func TestUpdatePrize_ChangesNoExistingOrder(t *testing.T) {
	env := apptest.Start(t)
	prize := env.CreatePickupPrize(env.CreateBrewery("Pecan Hollow").ID, 50, 1)
	visitor := env.CreateVisitor()
	order := visitor.PlaceOrder(prize)

	updatePrize(env, prize, apptest.JSON{"title": "Mug", "costPoints": 5, "fulfilment": "ship"}).RequireSuccess()

	assert.Equal(t, []api.PrizeOrder{order}, apptest.DecodeItems[api.PrizeOrder](visitor.Get("/orders")))
}

func TestUpdatePrize_DeletesARemovedPhoto(t *testing.T) {
	env := apptest.Start(t)
	admin := env.CreateAdmin()
	body := api.NewPrize{Title: "Mug", CostPoints: 1, Fulfilment: "ship", PhotoURL: new(admin.UploadPhoto())}
	prize := apptest.Decode[api.Prize](admin.Post("/admin/prizes", body))

	updatePrize(env, prize, apptest.JSON{"photoUrl": ""}).RequireSuccess()

	assert.Empty(t, env.ListMediaFiles())
}
