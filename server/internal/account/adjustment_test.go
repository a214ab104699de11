package account_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

func adjustPoints(admin, visitor *apptest.Client, delta int, note string) *apptest.Response {
	return admin.Post(buildAdminUserPath(visitor)+"/adjustments", api.PointsAdjustment{ID: uuid.New(), Delta: delta, Note: note})
}

func TestAdjustPoints_RecordsTheReasonAndTheAdmin(t *testing.T) {
	env := apptest.Start(t)
	admin := env.CreateAdmin()

	user := apptest.Decode[api.User](adjustPoints(admin, env.CreateVisitor(), 30, " Festival volunteer "))

	assert.Equal(t, 30, user.PointsBalance)
	assert.Equal(t, "Festival volunteer",
		apptest.QueryValue[string](env, "SELECT note FROM points_ledger WHERE reason = 'adjust' AND adjusted_by = $1", admin.User.ID))
}

func TestAdjustPoints_ChangesNoRank(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()

	adjustPoints(env.CreateAdmin(), visitor, 30, "Festival volunteer").RequireSuccess()

	assert.Empty(t, apptest.DecodeItems[apptest.JSON](visitor.Get("/leaderboard?period=all")))
}

func TestAdjustPoints_AppliesARepeatedIDOnce(t *testing.T) {
	env := apptest.Start(t)
	admin, visitor := env.CreateAdmin(), env.CreateVisitor()
	visitor.GrantPoints(50)
	request := api.PointsAdjustment{ID: uuid.New(), Delta: -30, Note: "Duplicate award"}

	responses := apptest.RunConcurrently(6, func(int) *apptest.Response { return admin.Post(buildAdminUserPath(visitor)+"/adjustments", request) })

	assert.Equal(t, map[string]int{"ok": 6}, apptest.CountOutcomes(responses))
	assert.Equal(t, 20, visitor.GetUser().PointsBalance)
}

func TestAdjustPoints_RejectsAZeroDeltaAndAnOverdraft(t *testing.T) {
	env := apptest.Start(t)
	admin, visitor := env.CreateAdmin(), env.CreateVisitor()
	visitor.GrantPoints(10)

	for _, delta := range []int{0, -11} {
		assert.Contains(t, *adjustPoints(admin, visitor, delta, "Correction").DecodeError().Fields, "delta")
	}
}

func TestAdjustPoints_RequiresAReason(t *testing.T) {
	env := apptest.Start(t)

	assert.Contains(t, *adjustPoints(env.CreateAdmin(), env.CreateVisitor(), 5, "  ").DecodeError().Fields, "note")
}
