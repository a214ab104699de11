package confirmation_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

func TestLookUpCode_ShowsPrizeAndVariant(t *testing.T) {
	f := startFixture(t)
	code := *f.placePickupOrder().Code
	f.ExecuteSQL("UPDATE prize_orders SET prize_variant = 'Tulip'")

	details := apptest.Decode[api.CodeDetails](f.staff.LookUpCode(code))

	assert.Equal(t, api.CodeDetails{
		Kind: "prize", Code: code, Title: "Pint glass", PrizeVariant: new("Tulip"), VisitorName: "Rosa", ServerTime: apptest.StartTime,
	}, details)
}

func TestConfirmCode_MarksOrderCollected(t *testing.T) {
	f := startFixture(t)
	order := f.placePickupOrder()

	f.staff.ConfirmCode(*order.Code).RequireSuccess()

	assert.Equal(t, "collected", f.getOrderStatus(order))
}

func TestConfirmCode_ReplaysCollection(t *testing.T) {
	f := startFixture(t)
	request := api.CodeConfirmation{Code: *f.placePickupOrder().Code, ID: new(uuid.New())}
	f.staff.Post("/confirm", request).RequireSuccess()

	assert.Equal(t, "Pint glass", apptest.Decode[api.CodeDetails](f.staff.Post("/confirm", request)).Title)
}

func TestConfirmCode_RejectsCancelledOrder(t *testing.T) {
	f := startFixture(t)
	order := f.placePickupOrder()
	f.visitor.CancelOrder(order).RequireSuccess()

	assert.Equal(t, "code_cancelled", f.staff.ConfirmCode(*order.Code).GetOutcome())
}

func TestConfirmCode_ExcludesConcurrentCancellation(t *testing.T) {
	type raceResult struct {
		isConfirmed, isCancelled bool
		status                   string
		refundedPoints           int
	}
	expectedResults := []raceResult{
		{isConfirmed: true, status: "collected"},
		{isCancelled: true, status: "cancelled", refundedPoints: 50},
	}
	f := startFixture(t)
	for range 10 {
		order := f.placePickupOrder()
		initialBalance := f.visitor.GetUser().PointsBalance

		responses := apptest.RunConcurrently(2, func(index int) *apptest.Response {
			if index == 0 {
				return f.staff.ConfirmCode(*order.Code)
			}
			return f.visitor.CancelOrder(order)
		})

		assert.Contains(t, expectedResults, raceResult{
			isConfirmed:    responses[0].GetOutcome() == "ok",
			isCancelled:    responses[1].GetOutcome() == "ok",
			status:         f.getOrderStatus(order),
			refundedPoints: f.visitor.GetUser().PointsBalance - initialBalance,
		})
	}
}
