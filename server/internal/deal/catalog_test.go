package deal_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

func startWithFollower(t *testing.T) (*apptest.Environment, *apptest.Client, api.DealInput) {
	env := apptest.Start(t)
	brewery := env.CreateBrewery("Grackle & Grain")
	follower := env.CreateVisitor()
	follower.Put("/saved-breweries/"+brewery.ID.String(), nil).RequireSuccess()
	return env, follower, env.NewDealInput(brewery.ID)
}

func TestCreateDeal_RejectsInvalidField(t *testing.T) {
	changesByField := map[string]func(input *api.DealInput){
		"title":        func(input *api.DealInput) { input.Title = " \t" },
		"endsAt":       func(input *api.DealInput) { input.EndsAt = input.StartsAt.Add(time.Nanosecond) },
		"breweryId":    func(input *api.DealInput) { input.BreweryID = uuid.New() },
		"perUserLimit": func(input *api.DealInput) { input.PerUserLimit = 0 },
	}
	env := apptest.Start(t)
	admin, brewery := env.CreateAdmin(), env.CreateBrewery("Grackle & Grain")
	for field, applyChange := range changesByField {
		input := env.NewDealInput(brewery.ID)
		applyChange(&input)

		assert.Contains(t, *admin.Post("/admin/deals", input).DecodeError().Fields, field)
	}
}

func TestCreateDeal_IsIdempotentByID(t *testing.T) {
	env, follower, input := startWithFollower(t)
	input.ID = new(uuid.New())

	env.CreateDeal(input)
	env.CreateDeal(input)

	assert.Len(t, follower.ListDeals(), 1)
}

func TestCreateDeal_NotifiesOnlyFollowers(t *testing.T) {
	env, follower, input := startWithFollower(t)
	otherVisitor := env.CreateVisitor()

	env.CreateDeal(input)

	messages := env.Push.ListMessages(follower.User.ID)
	require.Len(t, messages, 1)
	assert.Equal(t, "New deal at Grackle & Grain", messages[0].Title)
	assert.Equal(t, &input.BreweryID, messages[0].SubjectID)
	assert.Empty(t, env.Push.ListMessages(otherVisitor.User.ID))
}

func TestAnnounceStartedDeals_NotifiesOnceAtStart(t *testing.T) {
	env, follower, input := startWithFollower(t)
	input.StartsAt = input.StartsAt.Add(time.Hour)
	env.CreateDeal(input)
	require.Empty(t, env.Push.ListMessages(follower.User.ID))

	env.AdvanceClock(time.Hour)
	require.NoError(t, env.App.Deals.AnnounceStartedDeals(t.Context()))
	require.NoError(t, env.App.Deals.AnnounceStartedDeals(t.Context()))

	assert.Len(t, env.Push.ListMessages(follower.User.ID), 1)
}

func TestUpdateDeal_ChangesDealWithoutSecondNotification(t *testing.T) {
	env, follower, input := startWithFollower(t)
	deal := env.CreateDeal(input)
	input.Title = " Free pretzel "

	env.CreateAdmin().Put("/admin/deals/"+deal.ID.String(), input).RequireSuccess()

	assert.Equal(t, "Free pretzel", follower.ListDeals()[0].Title)
	assert.Len(t, env.Push.ListMessages(follower.User.ID), 1)
}

func TestChangeDeal_RejectsUnknownID(t *testing.T) {
	env, _, input := startWithFollower(t)
	admin, path := env.CreateAdmin(), "/admin/deals/"+uuid.NewString()

	assert.Equal(t, "not_found", admin.Put(path, input).GetOutcome())
	assert.Equal(t, "not_found", admin.Patch(path, api.ArchivedState{Archived: true}).GetOutcome())
}

func TestSetDealArchived_HidesAndRestoresDeal(t *testing.T) {
	env, visitor, deal := startWithDeal(t, 1)
	admin, path := env.CreateAdmin(), "/admin/deals/"+deal.ID.String()

	admin.Patch(path, api.ArchivedState{Archived: true}).RequireSuccess()
	assert.Empty(t, visitor.ListDeals())

	admin.Patch(path, api.ArchivedState{Archived: false}).RequireSuccess()
	assert.Len(t, visitor.ListDeals(), 1)
}

func TestListAdminDeals_CountsOnlyConfirmedUses(t *testing.T) {
	env, visitor, deal := startWithDeal(t, 2)
	confirmUse(env, visitor, deal)
	visitor.IssueDealCode(deal)

	deals := apptest.DecodeItems[api.Deal](env.CreateAdmin().Get("/admin/deals"))

	require.Len(t, deals, 1)
	assert.Equal(t, 1, deals[0].ConfirmedUseCount)
}
