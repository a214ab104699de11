package account_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"brewerycheck.org/server/dev/apptest"
)

func buildAdminUserPath(client *apptest.Client) string {
	return "/admin/users/" + client.User.ID.String()
}

func TestUpdateUser_AppliesARoleToTheNextRequest(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()

	env.CreateAdmin().Patch(buildAdminUserPath(visitor), apptest.JSON{"role": "admin"}).RequireSuccess()

	assert.Equal(t, "ok", visitor.Get("/admin/summary").GetOutcome())
}

func TestUpdateUser_RequiresAKnownBreweryForStaff(t *testing.T) {
	env := apptest.Start(t)
	admin, visitor := env.CreateAdmin(), env.CreateVisitor()

	for _, breweryID := range []*uuid.UUID{nil, new(uuid.New())} {
		response := admin.Patch(buildAdminUserPath(visitor), apptest.JSON{"role": "staff", "staffBreweryId": breweryID})

		assert.Contains(t, *response.DecodeError().Fields, "staffBreweryId")
	}
}

func TestUpdateUser_ClearsTheBreweryOfFormerStaff(t *testing.T) {
	env := apptest.Start(t)
	staff := env.CreateStaff(env.CreateBrewery("Pecan Hollow").ID)

	env.CreateAdmin().Patch(buildAdminUserPath(staff), apptest.JSON{"role": "visitor"}).RequireSuccess()

	assert.Nil(t, staff.GetUser().StaffBreweryID)
}

func TestUpdateUser_KeepsOneAdminWhenTwoDemoteThemselves(t *testing.T) {
	env := apptest.Start(t)
	admins := []*apptest.Client{env.CreateAdmin(), env.CreateAdmin()}

	responses := apptest.RunConcurrently(2, func(index int) *apptest.Response {
		return admins[index].Patch(buildAdminUserPath(admins[index]), apptest.JSON{"role": "visitor"})
	})

	assert.Equal(t, map[string]int{"ok": 1, "last_admin": 1}, apptest.CountOutcomes(responses))
}

func TestUpdateUser_ResetsTheDisplayName(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()

	env.CreateAdmin().Patch(buildAdminUserPath(visitor), apptest.JSON{"shouldResetDisplayName": true}).RequireSuccess()

	assert.Equal(t, "Visitor", visitor.GetUser().DisplayName)
}

func TestUpdateUser_DeletesAResetAvatar(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	visitor.Patch("/me", apptest.JSON{"avatarUrl": visitor.UploadPhoto()}).RequireSuccess()

	env.CreateAdmin().Patch(buildAdminUserPath(visitor), apptest.JSON{"shouldResetAvatar": true}).RequireSuccess()

	assert.Nil(t, visitor.GetUser().AvatarURL)
	assert.Empty(t, env.ListMediaFiles())
}

func TestUpdateUser_ExcludesFromTheLeaderboardDespiteTheUsersSetting(t *testing.T) {
	env := apptest.Start(t)
	admin, visitor := env.CreateAdmin(), env.CreateVisitor()
	visitor.EarnStamps(1)

	admin.Patch(buildAdminUserPath(visitor), apptest.JSON{"isExcludedFromLeaderboard": true}).RequireSuccess()

	assert.True(t, visitor.GetUser().ShowOnLeaderboard)
	assert.Empty(t, apptest.DecodeItems[apptest.JSON](admin.Get("/leaderboard?period=all")))
}
