package badge_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

var firstStampBadge = api.NewBadge{ID: new(uuid.New()), Name: "First Stop", Threshold: 1}

func TestCreateBadge_IsAwardedWithTheNextStamp(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	visitor.EarnStamps(1)
	env.CreateAdmin().Post("/admin/badges", firstStampBadge).RequireSuccess()

	outcome := visitor.CheckInAt(env.CreateBrewery("Pecan Hollow"))

	require.Len(t, outcome.UnlockedBadges, 1)
	assert.Equal(t, "First Stop", outcome.UnlockedBadges[0].Name)
}

func TestCreateBadge_AddsOneBadgeForARepeatedID(t *testing.T) {
	admin := apptest.Start(t).CreateAdmin()

	responses := apptest.RunConcurrently(4, func(int) *apptest.Response { return admin.Post("/admin/badges", firstStampBadge) })

	assert.Equal(t, map[string]int{"ok": 4}, apptest.CountOutcomes(responses))
	assert.Len(t, apptest.DecodeItems[api.Badge](admin.Get("/admin/badges")), 7)
}

func TestCreateBadge_RejectsABlankName(t *testing.T) {
	response := apptest.Start(t).CreateAdmin().Post("/admin/badges", api.NewBadge{Name: "  ", Threshold: 1})

	assert.Contains(t, *response.DecodeError().Fields, "name")
}

func TestUpdateBadge_TakesNothingFromAUserWhoEarnedIt(t *testing.T) {
	env := apptest.Start(t)
	admin, visitor := env.CreateAdmin(), env.CreateVisitor()
	admin.Post("/admin/badges", firstStampBadge).RequireSuccess()
	visitor.EarnStamps(1)

	admin.Patch("/admin/badges/"+firstStampBadge.ID.String(), apptest.JSON{"threshold": 3, "archived": true}).RequireSuccess()

	passport := visitor.GetPassport()
	assert.NotNil(t, passport.Badges[0].EarnedAt)
	assert.Equal(t, 35, passport.PointsBalance)
}

func TestUpdateBadge_HidesAnArchivedBadgeFromOtherUsers(t *testing.T) {
	env := apptest.Start(t)
	admin := env.CreateAdmin()
	admin.Post("/admin/badges", firstStampBadge).RequireSuccess()

	admin.Patch("/admin/badges/"+firstStampBadge.ID.String(), apptest.JSON{"archived": true}).RequireSuccess()

	assert.Len(t, env.CreateVisitor().GetPassport().Badges, 6)
}
