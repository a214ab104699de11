package httpapi_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

func TestSearchUsers_MatchesPartOfANameOrEmailAsLiteralText(t *testing.T) {
	env := apptest.Start(t)
	admin := env.CreateAdmin()
	registration := apptest.NewRegistration()
	registration.DisplayName, registration.Email = "Marisol Vega", "m_vega@example.org"
	env.Register(registration)

	for searchText, expectedCount := range map[string]int{"": 2, "ISOL v": 1, " Example.ORG ": 1, "_": 1, "%": 0, `\`: 0} {
		users := apptest.DecodeItems[api.User](admin.Get("/admin/users?search=" + url.QueryEscape(searchText)))

		assert.Len(t, users, expectedCount, "search=%q", searchText)
	}
}

func TestSearchUsers_FiltersByRole(t *testing.T) {
	env := apptest.Start(t)
	staff := env.CreateStaff(env.CreateBrewery("Pecan Hollow").ID)

	users := apptest.DecodeItems[api.User](env.CreateAdmin().Get("/admin/users?role=staff"))

	assert.Equal(t, []api.User{staff.GetUser()}, users)
}

func TestSearchUsers_OmitsDeletedAccounts(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	visitor.Delete("/me", apptest.JSON{"password": visitor.Password}).RequireSuccess()

	assert.Empty(t, apptest.DecodeItems[api.User](env.CreateAdmin().Get("/admin/users?role=visitor")))
}

func TestSearchUsers_PagesThroughUsersWithOneCreationTime(t *testing.T) {
	env := apptest.Start(t)
	admin := env.CreateAdmin()
	for range 51 {
		env.CreateVisitor()
	}

	firstPage := apptest.Decode[api.SearchUsers200JSONResponse](admin.Get("/admin/users"))

	require.Len(t, firstPage.Items, 50)
	assert.Len(t, apptest.DecodeItems[api.User](admin.Get("/admin/users?cursor="+*firstPage.NextCursor)), 2)
}

func TestGetUserRecord_ShowsThatUsersStampsAndLedger(t *testing.T) {
	env := apptest.Start(t)
	admin, visitor := env.CreateAdmin(), env.CreateVisitor()
	visitor.EarnStamps(2)
	userPath := "/admin/users/" + visitor.User.ID.String()

	assert.Len(t, apptest.Decode[api.UserRecord](admin.Get(userPath)).Stamps, 2)
	assert.Len(t, apptest.DecodeItems[api.LedgerEntry](admin.Get(userPath+"/ledger")), 2)
}
