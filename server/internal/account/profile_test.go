package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

func countLeaderboardEntries(client *apptest.Client) int {
	return len(apptest.DecodeItems[apptest.JSON](client.Get("/leaderboard?period=all")))
}

func TestUpdateMe_ChangesOnlyTheGivenFields(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	avatarURL := visitor.UploadPhoto()
	visitor.Patch("/me", api.ProfileChanges{AvatarURL: &avatarURL, ShowOnLeaderboard: new(false)}).RequireSuccess()

	user := apptest.Decode[api.User](visitor.Patch("/me", api.ProfileChanges{DisplayName: new("  Rosa   M. ")}))

	assert.Equal(t, "Rosa M.", user.DisplayName)
	assert.Equal(t, &avatarURL, user.AvatarURL)
	assert.False(t, user.ShowOnLeaderboard)
}

func TestUpdateMe_IgnoresTheRoleAndTheBalance(t *testing.T) {
	env := apptest.Start(t)

	user := apptest.Decode[api.User](env.CreateVisitor().Patch("/me", apptest.JSON{"role": "admin", "pointsBalance": 500}))

	assert.Equal(t, api.RoleVisitor, user.Role)
	assert.Zero(t, user.PointsBalance)
}

func TestUpdateMe_CountsTheDisplayNameInCodePoints(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()

	assert.Equal(t, "ok", visitor.Patch("/me", api.ProfileChanges{DisplayName: new(strings.Repeat("🌵", 30))}).GetOutcome())
	assert.Equal(t, "validation_failed", visitor.Patch("/me", api.ProfileChanges{DisplayName: new(strings.Repeat("🌵", 31))}).GetOutcome())
	assert.Equal(t, "validation_failed", visitor.Patch("/me", api.ProfileChanges{DisplayName: new("\u00a0\u00a0a")}).GetOutcome())
}

func TestUpdateMe_DeletesARemovedAvatar(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	visitor.Patch("/me", api.ProfileChanges{AvatarURL: new(visitor.UploadPhoto())}).RequireSuccess()

	user := apptest.Decode[api.User](visitor.Patch("/me", api.ProfileChanges{AvatarURL: new("")}))

	assert.Nil(t, user.AvatarURL)
	assert.Empty(t, env.ListMediaFiles())
}

func TestUpdateMe_RefusesAnotherUsersUpload(t *testing.T) {
	env := apptest.Start(t)
	otherUsersURL := env.CreateVisitor().UploadPhoto()

	assert.Equal(t, http.StatusBadRequest, env.CreateVisitor().Patch("/me", api.ProfileChanges{AvatarURL: &otherUsersURL}).Status)
}

func TestUpdateMe_HidesTheUserFromTheLeaderboard(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	visitor.EarnStamps(1)

	visitor.Patch("/me", api.ProfileChanges{ShowOnLeaderboard: new(false)}).RequireSuccess()

	assert.Zero(t, countLeaderboardEntries(visitor))
}

func TestChangePassword_ReplacesThePassword(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()

	visitor.Put("/me/password", api.PasswordChange{CurrentPassword: visitor.Password, NewPassword: replacementPassword}).RequireSuccess()

	assert.Equal(t, "wrong_password", logIn(env, visitor.User.Email, visitor.Password).GetOutcome())
	assert.Equal(t, "ok", logIn(env, visitor.User.Email, replacementPassword).GetOutcome())
}

func TestChangePassword_RevokesOnlyTheOtherSessions(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	otherPhone := env.NewClient(apptest.Decode[api.Session](logIn(env, visitor.User.Email, visitor.Password)))

	visitor.Put("/me/password", api.PasswordChange{CurrentPassword: visitor.Password, NewPassword: replacementPassword}).RequireSuccess()

	assert.Equal(t, "ok", visitor.Get("/me").GetOutcome())
	assert.Equal(t, "invalid_access_token", otherPhone.Get("/me").GetOutcome())
}

func TestChangePassword_RequiresTheCurrentPassword(t *testing.T) {
	env := apptest.Start(t)

	response := env.CreateVisitor().Put("/me/password", api.PasswordChange{CurrentPassword: "incorrect", NewPassword: replacementPassword})

	assert.Equal(t, "wrong_password", response.GetOutcome())
}

func TestGetReferrals_CountsFriendsAndThePointsOfTheirFirstStamps(t *testing.T) {
	env := apptest.Start(t)
	referrer := env.CreateVisitor()
	referrer.EarnStamps(1)
	env.CreateInvitedVisitor(referrer)
	env.CreateInvitedVisitor(referrer).EarnStamps(2)

	summary := apptest.Decode[api.ReferralSummary](referrer.Get("/me/referrals"))

	assert.Equal(t, api.ReferralSummary{
		InviteURL: "https://api.example.com/invite/" + referrer.User.ReferralCode, JoinedCount: 2, StampedCount: 1, PointsEarned: 20, PointsPerReferral: 20,
	}, summary)
}
