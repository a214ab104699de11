package httpapi_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

func TestGetAdminSummary_CountsOnlyTheBuiltInBadgesInANewDatabase(t *testing.T) {
	admin := apptest.Start(t).CreateAdmin()

	assert.Equal(t, api.AdminSummary{BadgeCount: 6}, apptest.Decode[api.AdminSummary](admin.Get("/admin/summary")))
}

func TestGetAdminSummary_CountsTheWaitingWork(t *testing.T) {
	env := apptest.Start(t)
	admin, visitor, brewery := env.CreateAdmin(), env.CreateVisitor(), env.CreateBrewery("Pecan Hollow")
	visitor.Post("/stamp-reviews", api.NewStampReview{ID: uuid.New(), BreweryID: brewery.ID, CapturedAt: env.Clock.Now()}).RequireSuccess()
	env.ExecuteSQL(`INSERT INTO support_requests (id, email, topic, message, app_version, status, created_at)
		SELECT gen_random_uuid(), 'rosa@example.com', 'other', 'Hello', '1.0', status, now() FROM unnest('{open,open,closed}'::support_status[]) AS status`)
	env.ExecuteSQL("INSERT INTO prizes (title, cost_points, stock, fulfilment) VALUES ('Cap', 10, 5, 'ship')")
	env.ExecuteSQL(`INSERT INTO prize_orders (id, user_id, prize_id, prize_title, cost_points, status, created_at)
		SELECT gen_random_uuid(), $1, prizes.id, 'Cap', 10, status, now() FROM prizes, unnest('{pending,pickupReady}'::order_status[]) AS status`, visitor.User.ID)

	summary := apptest.Decode[api.AdminSummary](admin.Get("/admin/summary"))

	assert.Equal(t, api.AdminSummary{
		PendingOrderCount: 1, OpenRequestCount: 2, PendingReviewCount: 1, BreweryCount: 1, PrizeCount: 1, BadgeCount: 6,
	}, summary)
}

func TestGetVisitStatistics_StartsAWeekOnMondayInCentralTime(t *testing.T) {
	env := apptest.Start(t)
	brewery := env.CreateBrewery("Pecan Hollow")
	// Daylight saving time starts on the day before.
	mondayMidnight := time.Date(2027, time.March, 15, 5, 0, 0, 0, time.UTC)
	for _, offset := range []time.Duration{-time.Second, 0, time.Hour} {
		env.Clock.Set(mondayMidnight.Add(offset))
		env.CreateVisitor().CheckInAt(brewery)
	}

	weeks := apptest.Decode[api.VisitStatistics](env.CreateAdmin().Get("/admin/visit-statistics")).Weeks

	require.Len(t, weeks, 12)
	assert.Equal(t, []api.WeeklyCheckInCount{
		{StartsAt: time.Date(2027, time.March, 8, 6, 0, 0, 0, time.UTC), CheckInCount: 1},
		{StartsAt: mondayMidnight, CheckInCount: 2},
	}, weeks[10:])
}

func TestGetVisitStatistics_RanksBreweriesOverTheLast30Days(t *testing.T) {
	env := apptest.Start(t)
	quiet, busy := env.CreateBrewery("Quiet"), env.CreateBrewery("Busy")
	env.CreateVisitor().CheckInAt(quiet)
	env.AdvanceClock(31 * 24 * time.Hour)
	env.CreateVisitor().CheckInAt(busy)

	statistics := apptest.Decode[api.VisitStatistics](env.CreateAdmin().Get("/admin/visit-statistics"))

	busyRow := api.BreweryCheckInCount{ID: busy.ID, Name: "Busy", City: "Austin", CheckInCount: 1}
	assert.Equal(t, []api.BreweryCheckInCount{busyRow}, statistics.MostVisited)
	assert.Equal(t, []api.BreweryCheckInCount{{ID: quiet.ID, Name: "Quiet", City: "Austin"}, busyRow}, statistics.LeastVisited)
}
