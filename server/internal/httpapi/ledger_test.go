package httpapi_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

func TestListLedgerEntries_NamesTheBreweryAndTheBadgeNewestFirst(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	visitor.EarnStamps(4)
	visitor.CheckInAt(env.CreateBrewery("Pecan Hollow"))

	entries := apptest.DecodeItems[api.LedgerEntry](visitor.Get("/ledger"))

	require.Len(t, entries, 6)
	assert.Equal(t, "Day Tripper", *entries[0].SubjectName)
	assert.Equal(t, "Pecan Hollow", *entries[1].SubjectName)
}

func TestListLedgerEntries_NamesThePrizeOfARedemptionAndItsRefund(t *testing.T) {
	env := apptest.Start(t)
	visitor, orderID := env.CreateVisitor(), uuid.NewString()
	visitor.GrantPoints(50)
	prize := apptest.Decode[struct{ ID string }](env.CreateAdmin().Post("/admin/prizes", apptest.JSON{
		"title": "Sticker pack", "costPoints": 30, "stock": 1, "active": true,
		"fulfilment": "pickup", "pickupBreweryId": env.CreateBrewery("Pecan Hollow").ID,
	}))
	visitor.Post("/prizes/"+prize.ID+"/redeem", apptest.JSON{"id": orderID}).RequireSuccess()
	visitor.Post("/orders/"+orderID+"/cancel", nil).RequireSuccess()

	entries := apptest.DecodeItems[api.LedgerEntry](visitor.Get("/ledger"))

	require.Len(t, entries, 3)
	assert.Equal(t, []int{30, -30}, []int{entries[0].Delta, entries[1].Delta})
	assert.Equal(t, "Sticker pack", *entries[0].SubjectName)
	assert.Equal(t, "Sticker pack", *entries[1].SubjectName)
}

func TestListLedgerEntries_PagesWithoutRepeatingARow(t *testing.T) {
	visitor := apptest.Start(t).CreateVisitor()
	for index := range 51 {
		visitor.GrantPoints(index + 1)
	}

	firstPage := apptest.Decode[api.LedgerPage](visitor.Get("/ledger"))
	lastPage := apptest.Decode[api.LedgerPage](visitor.Get("/ledger?cursor=" + *firstPage.NextCursor))

	assert.Len(t, firstPage.Items, 50)
	require.Len(t, lastPage.Items, 1)
	assert.Equal(t, 1, lastPage.Items[0].Delta)
}

func TestListLedgerEntries_OmitsOtherUsersEntries(t *testing.T) {
	env := apptest.Start(t)
	env.CreateVisitor().EarnStamps(1)

	assert.Empty(t, apptest.DecodeItems[api.LedgerEntry](env.CreateVisitor().Get("/ledger")))
}
