package confirmation_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

func listTitles(staff *apptest.Client, path string) []string {
	var titles []string
	for _, entry := range apptest.DecodeItems[api.CounterEntry](staff.Get(path)) {
		titles = append(titles, entry.Title)
	}
	return titles
}

func TestListTodaysConfirmations_ListsBothKindsNewestFirst(t *testing.T) {
	f := startFixture(t)
	f.staff.ConfirmCode(f.dealUse.Code).RequireSuccess()
	f.AdvanceClock(time.Minute)
	f.staff.ConfirmCode(*f.placePickupOrder().Code).RequireSuccess()

	assert.Equal(t, []string{"Pint glass", "20% off merch"}, listTitles(f.staff, "/staff/confirmations"))
}

func TestListTodaysConfirmations_ResetsAtBreweryMidnight(t *testing.T) {
	f := startFixture(t)
	f.ExecuteSQL("UPDATE breweries SET time_zone = 'America/Denver'")
	f.staff.ConfirmCode(f.dealUse.Code).RequireSuccess()

	f.AdvanceClock(13*time.Hour-time.Second, f.staff)
	assert.Len(t, listTitles(f.staff, "/staff/confirmations"), 1)

	f.AdvanceClock(time.Second)
	assert.Empty(t, listTitles(f.staff, "/staff/confirmations"))
}

func TestCounterLists_OmitOtherBreweries(t *testing.T) {
	f := startFixture(t)
	f.staff.ConfirmCode(f.dealUse.Code).RequireSuccess()
	f.placePickupOrder()
	otherStaff := f.createOtherBreweryStaff()

	assert.Empty(t, listTitles(otherStaff, "/staff/confirmations"))
	assert.Empty(t, listTitles(otherStaff, "/staff/pickups"))
}

func TestListWaitingPickups_ListsOnlyOpenOrders(t *testing.T) {
	f := startFixture(t)
	f.placePickupOrder()
	f.visitor.CancelOrder(f.placePickupOrder()).RequireSuccess()
	f.staff.ConfirmCode(*f.placePickupOrder().Code).RequireSuccess()

	assert.Equal(t, []string{"Pint glass"}, listTitles(f.staff, "/staff/pickups"))
}

func TestListWaitingPickups_ContinuesOnNextPage(t *testing.T) {
	f := startFixture(t)
	prize := f.CreatePickupPrize(f.deal.BreweryID, 1, 51)
	for range 51 {
		f.visitor.PlaceOrder(prize)
	}

	firstPage := apptest.Decode[api.CounterEntryPage](f.staff.Get("/staff/pickups"))

	require.Len(t, firstPage.Items, 50)
	assert.Len(t, listTitles(f.staff, "/staff/pickups?cursor="+*firstPage.NextCursor), 1)
}
