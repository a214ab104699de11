package prize_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

// getFlagsOfNewOrder places a shipped order as visitor and returns its flags in the queue.
func getFlagsOfNewOrder(env *apptest.Environment, visitor *apptest.Client) []api.ActivityFlag {
	visitor.PlaceOrder(env.CreateShippedPrize(1, 1))
	return apptest.DecodeItems[api.AdminOrder](env.CreateAdmin().Get("/admin/orders"))[0].Flags
}

func createVisitorWithMockedCheckIn(env *apptest.Environment) *apptest.Client {
	visitor := env.CreateVisitor()
	checkIn := env.NewCheckIn(env.CreateBrewery("Pecan Hollow"), 0)
	checkIn.IsLocationMocked = new(true)
	visitor.Post("/checkins", checkIn).RequireSuccess()
	return visitor
}

func TestFindFlags_FlagsAMockedCheckInEvenWhenDeleted(t *testing.T) {
	env := apptest.Start(t)
	visitor := createVisitorWithMockedCheckIn(env)

	env.ExecuteSQL("UPDATE check_ins SET deleted = true")

	assert.Equal(t, []api.ActivityFlag{"mockedLocation"}, getFlagsOfNewOrder(env, visitor))
}

func TestFindFlags_FlagsOnlyImpossibleTravel(t *testing.T) {
	testCases := map[string]struct {
		degreesNorth  float64
		elapsed       time.Duration
		expectedFlags []api.ActivityFlag
	}{
		"280 m at the same instant": {0.0025, 0, []api.ActivityFlag{}},
		"280 km in 2 hours":         {2.5, 2 * time.Hour, []api.ActivityFlag{}},
		"280 km in 1 hour":          {2.5, time.Hour, []api.ActivityFlag{"impossibleTravel"}},
		"1 km at the same instant":  {0.009, 0, []api.ActivityFlag{"impossibleTravel"}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			env := apptest.Start(t)
			visitor := env.CreateVisitor()
			destination := env.CreateBrewery("Destination")
			destination.Lat += testCase.degreesNorth
			env.ExecuteSQL("UPDATE breweries SET lat = $1", destination.Lat)

			visitor.CheckInAt(env.CreateBrewery("Origin"))
			env.AdvanceClock(testCase.elapsed, visitor)
			visitor.CheckInAt(destination)

			assert.Equal(t, testCase.expectedFlags, getFlagsOfNewOrder(env, visitor))
		})
	}
}

func TestFindFlags_FlagsThreePaidReferralsWhoseAccountsWereDeleted(t *testing.T) {
	testCases := map[string]struct {
		paidCount, deletedCount int
		expectedFlags           []api.ActivityFlag
	}{
		"three paid and deleted":  {3, 3, []api.ActivityFlag{"deletedReferrals"}},
		"three paid, two deleted": {3, 2, []api.ActivityFlag{}},
		"two paid, three deleted": {2, 3, []api.ActivityFlag{}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			env := apptest.Start(t)
			referrer := env.CreateVisitor()
			for index := range 3 {
				invited := env.CreateInvitedVisitor(referrer)
				if index < testCase.paidCount {
					invited.EarnStamps(1)
				}
				if index < testCase.deletedCount {
					invited.Delete("/me", apptest.JSON{"password": invited.Password}).RequireSuccess()
				}
			}

			assert.Equal(t, testCase.expectedFlags, getFlagsOfNewOrder(env, referrer))
		})
	}
}

func TestListFlaggedOrders_ReturnsOnlyOpenFlaggedOrdersPickupsIncluded(t *testing.T) {
	env := apptest.Start(t)
	prize := env.CreatePickupPrize(env.CreateBrewery("Grackle & Grain").ID, 1, 3)
	flaggedVisitor := createVisitorWithMockedCheckIn(env)
	openOrder := flaggedVisitor.PlaceOrder(prize)
	flaggedVisitor.CancelOrder(flaggedVisitor.PlaceOrder(prize)).RequireSuccess()
	env.CreateVisitor().PlaceOrder(prize)

	items := apptest.DecodeItems[api.AdminOrder](env.CreateAdmin().Get("/admin/flagged-orders"))

	require.Len(t, items, 1)
	assert.Equal(t, openOrder.ID, items[0].Order.ID)
}
