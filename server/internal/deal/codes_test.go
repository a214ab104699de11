package deal_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

func startWithDeal(t *testing.T, perUserLimit int) (*apptest.Environment, *apptest.Client, api.Deal) {
	env := apptest.Start(t)
	input := env.NewDealInput(env.CreateBrewery("Grackle & Grain").ID)
	input.PerUserLimit = perUserLimit
	return env, env.CreateVisitor(), env.CreateDeal(input)
}

func confirmUse(env *apptest.Environment, visitor *apptest.Client, deal api.Deal) {
	env.CreateStaff(deal.BreweryID).ConfirmCode(visitor.IssueDealCode(deal).Code).RequireSuccess()
}

func TestIssueCode_ReturnsSixUnambiguousCharacters(t *testing.T) {
	_, visitor, deal := startWithDeal(t, 1)

	assert.Regexp(t, `^[2-9A-HJKMNP-Z]{6}$`, visitor.IssueDealCode(deal).Code)
}

func TestIssueCode_ExpiresAfterTenMinutes(t *testing.T) {
	env, visitor, deal := startWithDeal(t, 1)
	dealUse := visitor.IssueDealCode(deal)

	env.AdvanceClock(10*time.Minute - time.Second)
	assert.Equal(t, api.DealUseStatusIssued, visitor.GetDealUseStatus(dealUse))

	env.AdvanceClock(time.Second)
	assert.Equal(t, api.DealUseStatusExpired, visitor.GetDealUseStatus(dealUse))
}

func TestIssueCode_ReturnsLiveCodeAgain(t *testing.T) {
	env, visitor, deal := startWithDeal(t, 3)
	firstUse := visitor.IssueDealCode(deal)
	env.AdvanceClock(4 * time.Minute)

	secondUse := visitor.IssueDealCode(deal)

	assert.Equal(t, firstUse.Code, secondUse.Code)
	assert.Equal(t, 6*time.Minute, secondUse.ExpiresAt.Sub(secondUse.ServerTime))
}

func TestIssueCode_DoesNotCountExpiredCode(t *testing.T) {
	env, visitor, deal := startWithDeal(t, 1)
	expiredUse := visitor.IssueDealCode(deal)
	env.AdvanceClock(10 * time.Minute)

	assert.NotEqual(t, expiredUse.Code, visitor.IssueDealCode(deal).Code)
}

func TestIssueCode_RejectsUseBeyondLimit(t *testing.T) {
	env, visitor, deal := startWithDeal(t, 2)
	confirmUse(env, visitor, deal)
	confirmUse(env, visitor, deal)

	assert.Equal(t, "deal_limit_reached", visitor.RequestDealCode(deal).GetOutcome())
}

func TestIssueCode_AppliesLimitPerUser(t *testing.T) {
	env, visitor, deal := startWithDeal(t, 1)
	confirmUse(env, visitor, deal)

	assert.Equal(t, "ok", env.CreateVisitor().RequestDealCode(deal).GetOutcome())
}

func TestIssueCode_GivesParallelRequestsOneCode(t *testing.T) {
	env, visitor, deal := startWithDeal(t, 1)

	responses := apptest.RunConcurrently(20, func(int) *apptest.Response { return visitor.RequestDealCode(deal) })

	assert.Equal(t, map[string]int{"ok": 20}, apptest.CountOutcomes(responses))
	assert.Equal(t, 1, apptest.QueryValue[int](env, "SELECT count(*) FROM deal_uses"))
}

func TestIssueCode_KeepsLimitDuringConfirmation(t *testing.T) {
	env, visitor, deal := startWithDeal(t, 1)
	staff := env.CreateStaff(deal.BreweryID)
	code := visitor.IssueDealCode(deal).Code

	responses := apptest.RunConcurrently(20, func(index int) *apptest.Response {
		if index == 0 {
			return staff.ConfirmCode(code)
		}
		return visitor.RequestDealCode(deal)
	})

	responses[0].RequireSuccess()
	assert.Equal(t, 1, apptest.QueryValue[int](env, "SELECT count(*) FROM deal_uses"))
}

func TestInactiveDeal_IsNeitherListedNorUsable(t *testing.T) {
	statementsByName := map[string]string{
		"archived deal":      "UPDATE deals SET archived = true",
		"not started":        "UPDATE deals SET starts_at = starts_at + interval '1 second'",
		"ended":              "UPDATE deals SET ends_at = starts_at, starts_at = starts_at - interval '1 day'",
		"archived brewery":   "UPDATE breweries SET archived = true",
		"non-member brewery": "UPDATE breweries SET is_member = false",
	}
	for name, statement := range statementsByName {
		t.Run(name, func(t *testing.T) {
			env, visitor, deal := startWithDeal(t, 1)

			env.ExecuteSQL(statement)

			assert.Empty(t, visitor.ListDeals())
			assert.Equal(t, "deal_unavailable", visitor.RequestDealCode(deal).GetOutcome())
		})
	}
}

func TestListDeals_ReportsUsesLeftAndLiveCode(t *testing.T) {
	env, visitor, deal := startWithDeal(t, 3)
	confirmUse(env, visitor, deal)
	liveUse := visitor.IssueDealCode(deal)

	deals := visitor.ListDeals()

	require.Len(t, deals, 1)
	assert.Equal(t, 2, deals[0].UsesLeft)
	assert.Equal(t, &liveUse, deals[0].LiveUse)
}

func TestDealUse_IsHiddenFromOtherUsers(t *testing.T) {
	env, visitor, deal := startWithDeal(t, 1)
	dealUse := visitor.IssueDealCode(deal)
	otherVisitor := env.CreateVisitor()

	assert.Nil(t, otherVisitor.ListDeals()[0].LiveUse)
	assert.Equal(t, "not_found", otherVisitor.Get("/deal-uses/"+dealUse.ID.String()).GetOutcome())
}
