package countercode_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/dev/apptest"
)

func TestIssueCode_ReservesDealAndPrizeCodesInOneNamespace(t *testing.T) {
	env := apptest.Start(t)
	visitor, breweryID := env.CreateVisitor(), env.CreateBrewery("Pecan Hollow").ID
	dealCode := visitor.IssueDealCode(env.CreateDeal(env.NewDealInput(breweryID))).Code
	prizeCode := *visitor.PlaceOrder(env.CreatePickupPrize(breweryID, 10, 1)).Code

	for _, code := range []string{dealCode, prizeCode} {
		reservedCount, err := env.App.DB.ReserveCounterCode(t.Context(), code)

		require.NoError(t, err)
		assert.Zero(t, reservedCount)
	}
}
