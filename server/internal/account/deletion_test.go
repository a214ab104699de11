package account_test

import (
	"fmt"
	"net/http"
	"path"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/notification"
)

func deleteAccount(client *apptest.Client) *apptest.Response {
	return client.Delete("/me", api.AccountDeletion{Password: client.Password})
}

func TestDeleteMe_LeavesNoPersonalDataInAnyTableOrFile(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	fillAccount(env, visitor)
	passwordHash := apptest.QueryValue[string](env, "SELECT password_hash FROM users WHERE id = $1", visitor.User.ID)
	personalValues := []string{personalMarker, fmt.Sprint(personalLatitude), visitor.User.Email, visitor.User.ReferralCode, passwordHash}
	for _, value := range personalValues {
		require.NotEmpty(t, findTablesContaining(env, value), value)
	}

	deleteAccount(visitor).RequireSuccess()

	for _, value := range personalValues {
		assert.Empty(t, findTablesContaining(env, value), value)
	}
	assert.Empty(t, env.ListMediaFiles())
}

func TestDeleteMe_KeepsRowsOnlyInTheTablesOfTotals(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	fillAccount(env, visitor)
	userID := visitor.User.ID.String()
	require.ElementsMatch(t, listTablesReferringToUsers(env), findTablesContaining(env, userID), "fillAccount must cover every table that refers to users")

	deleteAccount(visitor).RequireSuccess()

	expectedTables := []string{"users", "check_ins", "stamps", "user_badges", "points_ledger", "leaderboard_scores", "prize_orders"}
	assert.ElementsMatch(t, expectedTables, findTablesContaining(env, userID))
}

func TestDeleteMe_LeavesOtherAccountsIntact(t *testing.T) {
	env := apptest.Start(t)
	otherVisitor := env.CreateVisitor()
	fillAccount(env, otherVisitor)
	expectedTables := findTablesContaining(env, personalMarker)

	deleteAccount(env.CreateInvitedVisitor(otherVisitor)).RequireSuccess()

	assert.ElementsMatch(t, expectedTables, findTablesContaining(env, personalMarker))
	assert.ElementsMatch(t, listTablesReferringToUsers(env), findTablesContaining(env, otherVisitor.User.ID.String()))
	assert.Len(t, env.ListMediaFiles(), 6)
}

func TestDeleteMe_ErasesANotificationCommittedDuringTheDeletion(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	responses := make(chan *apptest.Response, 1)

	require.NoError(t, env.App.DB.RunInTransaction(t.Context(), func(tx *database.Tx) error {
		content := notification.Content{Kind: sqlcgen.NotificationKindDeal, Title: personalMarker}
		err := env.App.Deals.Notifications.NotifyUsers(t.Context(), tx, content, visitor.User.ID)
		go func() { responses <- deleteAccount(visitor) }()
		env.WaitForBlockedQuery()
		return err
	}))

	(<-responses).RequireSuccess()
	assert.Empty(t, findTablesContaining(env, personalMarker))
}

func TestDeleteMe_InvalidatesTheAdminQueuesAndTheStock(t *testing.T) {
	env := apptest.Start(t)
	socket := env.CreateAdmin().OpenReadySocket()

	deleteAccount(env.CreateVisitor()).RequireSuccess()

	assert.Subset(t, socket.ReadInvalidatedTags(), []string{"adminOrders", "prizes", "stampReviews", "support"})
}

func TestDeleteMe_KeepsTheLedgerTotal(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	visitor.EarnStamps(2)

	deleteAccount(visitor).RequireSuccess()

	assert.Equal(t, 20, apptest.QueryValue[int](env, "SELECT sum(delta) FROM points_ledger"))
}

func TestDeleteMe_RemovesTheUserFromTheLeaderboard(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	visitor.EarnStamps(1)

	deleteAccount(visitor).RequireSuccess()

	assert.Zero(t, countLeaderboardEntries(env.CreateVisitor()))
}

func TestDeleteMe_CancelsOpenOrdersAndRestoresTheirStock(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	visitor.GrantPoints(10)
	orderPrize(env, visitor)

	deleteAccount(visitor).RequireSuccess()

	assert.Equal(t, "cancelled", apptest.QueryValue[string](env, "SELECT status::text FROM prize_orders"))
	assert.Equal(t, 5, apptest.QueryValue[int](env, "SELECT stock FROM prizes"))
}

func TestDeleteMe_KeepsABreweryPhotoWithoutAnOwner(t *testing.T) {
	env := apptest.Start(t)
	staff := env.CreateStaff(env.CreateBrewery("Pecan Hollow").ID)
	photoURL := staff.UploadPhoto()
	env.ExecuteSQL("UPDATE breweries SET photo_media_id = $1", path.Base(photoURL))

	deleteAccount(staff).RequireSuccess()

	assert.Equal(t, http.StatusOK, env.CreateVisitor().Get(photoURL).Status)
	assert.True(t, apptest.QueryValue[bool](env, "SELECT owner_id IS NULL FROM media"))
}

func TestDeleteMe_EndsTheSession(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()

	assert.Equal(t, http.StatusNoContent, deleteAccount(visitor).Status)

	assert.Equal(t, "invalid_access_token", visitor.Get("/me").GetOutcome())
	assert.Equal(t, "invalid_refresh_token", refreshSession(env, visitor.RefreshToken).GetOutcome())
}

func TestDeleteMe_LetsTheEmailRegisterAgainWithAnEmptyPassport(t *testing.T) {
	env := apptest.Start(t)
	registration := apptest.NewRegistration()
	visitor := env.Register(registration)
	visitor.EarnStamps(1)

	deleteAccount(visitor).RequireSuccess()

	assert.Zero(t, env.Register(registration).GetPassport().StampCount)
}

func TestDeleteMe_RequiresThePassword(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()

	assert.Equal(t, "wrong_password", visitor.Delete("/me", api.AccountDeletion{Password: "incorrect"}).GetOutcome())
	assert.Equal(t, "ok", visitor.Get("/me").GetOutcome())
}

func TestDeleteMe_KeepsTheLastAdminWhenAllLeaveAtOnce(t *testing.T) {
	env := apptest.Start(t)
	admins := []*apptest.Client{env.CreateAdmin(), env.CreateAdmin(), env.CreateAdmin()}

	responses := apptest.RunConcurrently(len(admins), func(index int) *apptest.Response { return deleteAccount(admins[index]) })

	assert.Equal(t, map[string]int{"ok": 2, "last_admin": 1}, apptest.CountOutcomes(responses))
}
