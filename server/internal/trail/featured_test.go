package trail_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"brewerycheck.org/server/dev/apptest"
)

const adminCollectionPath = "/admin/featured-trails"

func createPublishedTrailPath(env *apptest.Environment, admin *apptest.Client) string {
	path := createTrailPath(admin, adminCollectionPath, createBreweryIDs(env, 2)...)
	admin.Patch(path, apptest.JSON{"isPublished": true}).RequireSuccess()
	return path
}

func TestListFeaturedTrails_ShowsDraftsOnlyInTheAdminList(t *testing.T) {
	env := apptest.Start(t)
	admin := env.CreateAdmin()
	createTrailPath(admin, adminCollectionPath)
	createPublishedTrailPath(env, admin)

	assert.Len(t, listTrails(env.CreateVisitor(), "/featured-trails"), 1)
	assert.Len(t, listTrails(admin, adminCollectionPath), 2)
}

func TestUpdateFeaturedTrail_UnpublishingHidesIt(t *testing.T) {
	env := apptest.Start(t)
	admin := env.CreateAdmin()

	admin.Patch(createPublishedTrailPath(env, admin), apptest.JSON{"isPublished": false}).RequireSuccess()

	assert.Empty(t, listTrails(env.CreateVisitor(), "/featured-trails"))
}

func TestUpdateFeaturedTrail_RefusesToPublishOneStop(t *testing.T) {
	env := apptest.Start(t)
	admin := env.CreateAdmin()
	path := createTrailPath(admin, adminCollectionPath, createBreweryIDs(env, 1)...)

	assert.Equal(t, "too_few_stops", admin.Patch(path, apptest.JSON{"isPublished": true}).GetOutcome())
}

func TestUpdateFeaturedTrail_RefusesToEmptyAPublishedTrail(t *testing.T) {
	env := apptest.Start(t)
	admin := env.CreateAdmin()

	response := admin.Patch(createPublishedTrailPath(env, admin), apptest.JSON{"breweryIds": []string{}})

	assert.Equal(t, "too_few_stops", response.GetOutcome())
}

func TestCreateFeaturedTrail_SharesOneLimitBetweenAdmins(t *testing.T) {
	env := apptest.Start(t)
	admins := []*apptest.Client{env.CreateAdmin(), env.CreateAdmin()}

	responses := apptest.RunConcurrently(32, func(index int) *apptest.Response {
		return admins[index%2].Post(adminCollectionPath, apptest.JSON{"name": "Loop"})
	})

	assert.Equal(t, map[string]int{"ok": 30, "trail_limit_reached": 2}, apptest.CountOutcomes(responses))
}

func TestDeleteFeaturedTrail_RemovesItFromTheList(t *testing.T) {
	env := apptest.Start(t)
	admin := env.CreateAdmin()

	admin.Delete(createPublishedTrailPath(env, admin), nil).RequireSuccess()

	assert.Empty(t, listTrails(admin, adminCollectionPath))
}

func TestFeaturedTrails_CannotBeChangedAsAVisitorsOwn(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	path := strings.Replace(createPublishedTrailPath(env, env.CreateAdmin()), adminCollectionPath, "/trails", 1)

	assert.Equal(t, "not_found", visitor.Patch(path, apptest.JSON{"name": "Mine"}).GetOutcome())
	assert.Equal(t, "not_found", visitor.Delete(path, nil).GetOutcome())
}
