package trail_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

// createBreweryIDs creates breweries named "Brewery 1", "Brewery 2" and so on.
func createBreweryIDs(env *apptest.Environment, breweryCount int) []uuid.UUID {
	breweryIDs := make([]uuid.UUID, breweryCount)
	for index := range breweryIDs {
		breweryIDs[index] = env.CreateBrewery(fmt.Sprintf("Brewery %d", index+1)).ID
	}
	return breweryIDs
}

// createTrailPath creates a trail named Saturday under collectionPath.
func createTrailPath(client *apptest.Client, collectionPath string, breweryIDs ...uuid.UUID) string {
	body := apptest.JSON{"name": "Saturday", "breweryIds": append([]uuid.UUID{}, breweryIDs...)}
	return collectionPath + "/" + apptest.Decode[api.Trail](client.Post(collectionPath, body)).ID.String()
}

func listTrails(client *apptest.Client, collectionPath string) []api.Trail {
	return apptest.DecodeItems[api.Trail](client.Get(collectionPath))
}

func listStopNames(trail api.Trail) []string {
	var names []string
	for _, stop := range trail.Stops {
		names = append(names, stop.Name)
	}
	return names
}

func TestCreateTrail_KeepsTheStopOrder(t *testing.T) {
	env := apptest.Start(t)
	visitor, ids := env.CreateVisitor(), createBreweryIDs(env, 3)

	createTrailPath(visitor, "/trails", ids[2], ids[0], ids[1])

	assert.Equal(t, []string{"Brewery 3", "Brewery 1", "Brewery 2"}, listStopNames(listTrails(visitor, "/trails")[0]))
}

func TestCreateTrail_RepeatedIDCreatesOneTrail(t *testing.T) {
	visitor, trailID := apptest.Start(t).CreateVisitor(), uuid.New()

	visitor.Post("/trails", apptest.JSON{"id": trailID, "name": "Saturday"}).RequireSuccess()
	visitor.Post("/trails", apptest.JSON{"id": trailID, "name": "Sunday"}).RequireSuccess()

	trails := listTrails(visitor, "/trails")
	require.Len(t, trails, 1)
	assert.Equal(t, "Sunday", trails[0].Name)
}

func TestCreateTrail_AllowsOnly30UnderConcurrentRequests(t *testing.T) {
	visitor := apptest.Start(t).CreateVisitor()

	responses := apptest.RunConcurrently(34, func(int) *apptest.Response {
		return visitor.Post("/trails", apptest.JSON{"name": "Saturday"})
	})

	assert.Equal(t, map[string]int{"ok": 30, "trail_limit_reached": 4}, apptest.CountOutcomes(responses))
}

func TestCreateTrail_CountsTheNameInCodePoints(t *testing.T) {
	visitor := apptest.Start(t).CreateVisitor()

	assert.Equal(t, "ok", visitor.Post("/trails", apptest.JSON{"name": strings.Repeat("🌵", 40)}).GetOutcome())
	assert.Equal(t, "validation_failed", visitor.Post("/trails", apptest.JSON{"name": strings.Repeat("a", 41)}).GetOutcome())
}

func TestCreateTrail_RejectsABlankName(t *testing.T) {
	response := apptest.Start(t).CreateVisitor().Post("/trails", apptest.JSON{"name": " \t"})

	assert.Equal(t, "Give the trail a name", response.DecodeError().Message)
}

func TestListTrails_ReturnsTheNewestFirst(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	createTrailPath(visitor, "/trails")
	env.AdvanceClock(time.Minute)
	visitor.Post("/trails", apptest.JSON{"name": "Sunday"}).RequireSuccess()

	assert.Equal(t, "Sunday", listTrails(visitor, "/trails")[0].Name)
}

func TestUpdateTrail_RenamingKeepsTheStops(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	path := createTrailPath(visitor, "/trails", createBreweryIDs(env, 2)...)

	renamed := apptest.Decode[api.Trail](visitor.Patch(path, apptest.JSON{"name": " Sunday "}))

	assert.Equal(t, "Sunday", renamed.Name)
	assert.Len(t, renamed.Stops, 2)
}

func TestUpdateTrail_Accepts50StopsAndNoMore(t *testing.T) {
	env := apptest.Start(t)
	visitor, ids := env.CreateVisitor(), createBreweryIDs(env, 51)
	path := createTrailPath(visitor, "/trails")

	assert.Equal(t, "ok", visitor.Patch(path, apptest.JSON{"breweryIds": ids[:50]}).GetOutcome())
	assert.Equal(t, "A trail holds up to 50 stops", visitor.Patch(path, apptest.JSON{"breweryIds": ids}).DecodeError().Message)
}

func TestUpdateTrail_InvalidChangesLeaveTheTrailUnchanged(t *testing.T) {
	env := apptest.Start(t)
	visitor, ids := env.CreateVisitor(), createBreweryIDs(env, 2)
	path := createTrailPath(visitor, "/trails", ids...)
	expectedTrails := listTrails(visitor, "/trails")

	for expectedMessage, changes := range map[string]apptest.JSON{
		"That brewery is already on this trail":   {"name": "Sunday", "breweryIds": []uuid.UUID{ids[0], ids[1], ids[0]}},
		"We couldn’t find one of those breweries": {"name": "Sunday", "breweryIds": []uuid.UUID{ids[1], uuid.New()}},
		"Give the trail a name":                   {"name": " "},
		"Only featured trails can be published":   {"isPublished": true},
	} {
		assert.Equal(t, expectedMessage, visitor.Patch(path, changes).DecodeError().Message)
	}

	assert.Equal(t, expectedTrails, listTrails(visitor, "/trails"))
}

func TestUpdateTrail_KeepsAndLabelsAFormerMembersStop(t *testing.T) {
	env := apptest.Start(t)
	visitor, ids := env.CreateVisitor(), createBreweryIDs(env, 3)
	path := createTrailPath(visitor, "/trails", ids...)
	env.ExecuteSQL("UPDATE breweries SET archived = true WHERE id = $1", ids[0])
	env.ExecuteSQL("UPDATE breweries SET is_member = false WHERE id = $1", ids[1])

	stops := apptest.Decode[api.Trail](visitor.Patch(path, apptest.JSON{"breweryIds": []uuid.UUID{ids[2], ids[1], ids[0]}})).Stops

	require.Len(t, stops, 3)
	assert.False(t, stops[0].IsFormerMember)
	assert.True(t, stops[1].IsFormerMember)
	assert.Equal(t, api.TrailStop{BreweryID: ids[0], Name: "Brewery 1", City: "Austin", Lat: 30.2626, Lng: -97.7276, IsFormerMember: true}, stops[2])
}

func TestDeleteTrail_RemovesItFromTheList(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()

	visitor.Delete(createTrailPath(visitor, "/trails", createBreweryIDs(env, 1)...), nil).RequireSuccess()

	assert.Empty(t, listTrails(visitor, "/trails"))
}

func TestTrails_AreInaccessibleToEveryoneButTheOwner(t *testing.T) {
	env := apptest.Start(t)
	owner, otherVisitor, admin := env.CreateVisitor(), env.CreateVisitor(), env.CreateAdmin()
	path := createTrailPath(owner, "/trails")
	expectedTrails := listTrails(owner, "/trails")
	trailID := expectedTrails[0].ID.String()
	changes := apptest.JSON{"name": "Sunday"}

	assert.Empty(t, listTrails(otherVisitor, "/trails"))
	assert.Empty(t, listTrails(admin, "/admin/featured-trails"))
	assert.Equal(t, "not_found", otherVisitor.Patch(path, changes).GetOutcome())
	assert.Equal(t, "not_found", otherVisitor.Delete(path, nil).GetOutcome())
	assert.Equal(t, "validation_failed", otherVisitor.Post("/trails", apptest.JSON{"id": trailID, "name": "Sunday"}).GetOutcome())
	assert.Equal(t, "not_found", admin.Patch("/admin/featured-trails/"+trailID, changes).GetOutcome())
	assert.Equal(t, "not_found", admin.Delete("/admin/featured-trails/"+trailID, nil).GetOutcome())
	assert.Equal(t, expectedTrails, listTrails(owner, "/trails"))
}
