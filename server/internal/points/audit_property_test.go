package points_test

import (
	"flag"
	"log"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
	"brewerycheck.org/server/internal/database/sqlcgen"
)

const initialStock = 4

// TestMain fixes rapid's defaults. The -rapid.seed and -rapid.checks flags override them.
func TestMain(m *testing.M) {
	for name, value := range map[string]string{"rapid.seed": "1836", "rapid.checks": "10", "rapid.steps": "60"} {
		if err := flag.Set(name, value); err != nil {
			log.Fatal(err)
		}
	}
	m.Run()
}

func TestRandomOperations_KeepTheAuditCleanAndConserveStock(t *testing.T) {
	env := apptest.Start(t)

	rapid.Check(t, func(t *rapid.T) {
		t.Repeat(rapid.StateMachineActions(newStateMachine(env)))
	})
}

// stateMachine has one exported method per operation. rapid calls Check after each.
type stateMachine struct {
	env          *apptest.Environment
	admin, staff *apptest.Client
	visitors     []*apptest.Client
	// userIDs includes the deleted visitors.
	userIDs   []uuid.UUID
	breweries []sqlcgen.Brewery
	prizes    []api.Prize
	orders    []api.PrizeOrder
}

func newStateMachine(env *apptest.Environment) *stateMachine {
	m := &stateMachine{env: env, admin: env.CreateAdmin()}
	for range 6 {
		m.breweries = append(m.breweries, env.CreateBrewery("Brewery "+uuid.NewString()))
	}
	m.staff = env.CreateStaff(m.breweries[0].ID)
	m.prizes = []api.Prize{env.CreatePickupPrize(m.breweries[0].ID, 10, initialStock), env.CreateShippedPrize(15, initialStock)}

	referrer := env.CreateVisitor()
	// One more stamp unlocks a badge.
	referrer.EarnStamps(4)
	m.visitors = []*apptest.Client{referrer, env.CreateInvitedVisitor(referrer), env.CreateInvitedVisitor(referrer)}
	for _, visitor := range m.visitors {
		m.userIDs = append(m.userIDs, visitor.User.ID)
	}
	m.orders = []api.PrizeOrder{referrer.PlaceOrder(m.prizes[0])}
	return m
}

func (m *stateMachine) Check(t *rapid.T) {
	mismatches, err := m.env.App.DB.ListPointsMismatches(t.Context())
	require.NoError(t, err)
	// The database also holds the users of earlier runs, whose mismatches would defeat shrinking.
	for _, mismatch := range mismatches {
		require.NotContains(t, m.userIDs, mismatch.UserID, "mismatch=%+v", mismatch)
	}
	for _, prize := range m.prizes {
		orderCount := apptest.QueryValue[int](m.env, "SELECT count(*) FROM prize_orders WHERE prize_id = $1 AND status <> 'cancelled'", prize.ID)
		require.Equal(t, initialStock, m.env.GetStock(prize)+orderCount)
	}
}

func (m *stateMachine) CheckIn(t *rapid.T) {
	checkIn := m.env.NewCheckIn(drawItem(t, m.breweries, "brewery"), 0)
	requireOutcome(t, drawItem(t, m.visitors, "visitor").Post("/checkins", checkIn), "ok", "already_checked_in")
}

func (m *stateMachine) RedeemPrize(t *rapid.T) {
	response := drawItem(t, m.visitors, "visitor").RedeemPrize(drawItem(t, m.prizes, "prize"), apptest.NewRedemption())
	requireOutcome(t, response, "ok", "insufficient_points", "out_of_stock")
	if response.GetOutcome() == "ok" {
		m.orders = append(m.orders, apptest.Decode[api.PrizeOrder](response))
	}
}

func (m *stateMachine) CancelOrder(t *rapid.T) {
	caller := drawItem(t, m.listClients(), "caller")
	requireOutcome(t, caller.CancelOrder(drawItem(t, m.orders, "order")), "ok", "order_closed", "not_found")
}

func (m *stateMachine) FulfillOrder(t *rapid.T) {
	order := drawItem(t, m.orders, "order")
	if order.Code == nil {
		requireOutcome(t, m.admin.ShipOrder(order, api.Shipment{}), "ok", "order_closed", "not_found")
		return
	}
	requireOutcome(t, m.staff.Post("/confirm", apptest.JSON{"code": *order.Code}), "ok", "code_already_used", "code_cancelled", "code_unknown")
}

func (m *stateMachine) SetVisibility(t *rapid.T) {
	changes := apptest.JSON{"showOnLeaderboard": rapid.Bool().Draw(t, "isVisible")}
	requireOutcome(t, drawItem(t, m.visitors, "visitor").Patch("/me", changes), "ok")
}

func (m *stateMachine) AdjustPoints(t *rapid.T) {
	path := "/admin/users/" + drawItem(t, m.visitors, "visitor").User.ID.String() + "/adjustments"
	adjustment := apptest.JSON{"id": uuid.New(), "delta": rapid.IntRange(-30, 30).Draw(t, "delta"), "note": "Correction"}
	requireOutcome(t, m.admin.Post(path, adjustment), "ok", "validation_failed")
}

// DeleteAccount replaces a visitor with a new one, whom the next visitor invites.
func (m *stateMachine) DeleteAccount(t *rapid.T) {
	index := rapid.IntRange(0, len(m.visitors)-1).Draw(t, "visitor")
	requireOutcome(t, m.visitors[index].Delete("/me", apptest.JSON{"password": m.visitors[index].Password}), "ok")
	m.visitors[index] = m.env.CreateInvitedVisitor(m.visitors[(index+1)%len(m.visitors)])
	m.userIDs = append(m.userIDs, m.visitors[index].User.ID)
}

func (m *stateMachine) AdvanceClock(t *rapid.T) {
	dayCount := rapid.IntRange(1, 40).Draw(t, "dayCount")
	m.env.AdvanceClock(time.Duration(dayCount)*24*time.Hour, m.listClients()...)
}

func (m *stateMachine) listClients() []*apptest.Client {
	return append([]*apptest.Client{m.admin, m.staff}, m.visitors...)
}

// drawItem draws an index, so that a failure's log holds no random ID.
func drawItem[Item any](t *rapid.T, items []Item, label string) Item {
	return items[rapid.IntRange(0, len(items)-1).Draw(t, label)]
}

func requireOutcome(t *rapid.T, response *apptest.Response, expectedOutcomes ...string) {
	t.Helper()
	require.Contains(t, expectedOutcomes, response.GetOutcome())
}
