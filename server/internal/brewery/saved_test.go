package brewery_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

func buildSavedBreweryPath(breweryID uuid.UUID) string {
	return "/saved-breweries/" + breweryID.String()
}

func listSavedBreweries(client *apptest.Client) []api.SavedBrewery {
	return apptest.DecodeItems[api.SavedBrewery](client.Get("/saved-breweries"))
}

func createVisitorWithSavedBrewery(env *apptest.Environment) (*apptest.Client, uuid.UUID) {
	visitor, breweryID := env.CreateVisitor(), env.CreateBrewery("Pecan Hollow").ID
	visitor.Put(buildSavedBreweryPath(breweryID), nil).RequireSuccess()
	return visitor, breweryID
}

func TestAddSavedBrewery_IsIdempotent(t *testing.T) {
	visitor, breweryID := createVisitorWithSavedBrewery(apptest.Start(t))

	visitor.Put(buildSavedBreweryPath(breweryID), nil).RequireSuccess()

	assert.Equal(t, []api.SavedBrewery{{BreweryID: breweryID}}, listSavedBreweries(visitor))
}

func TestAddSavedBrewery_RejectsUnknownBrewery(t *testing.T) {
	visitor := apptest.Start(t).CreateVisitor()

	assert.Equal(t, "not_found", visitor.Put(buildSavedBreweryPath(uuid.New()), nil).GetOutcome())
}

func TestAddSavedBrewery_RejectsFormerMember(t *testing.T) {
	env := apptest.Start(t)
	breweryID := env.CreateBrewery("Lapsed").ID
	env.ExecuteSQL("UPDATE breweries SET is_member = false WHERE id = $1", breweryID)

	assert.Equal(t, "not_found", env.CreateVisitor().Put(buildSavedBreweryPath(breweryID), nil).GetOutcome())
}

func TestRemoveSavedBrewery_IsIdempotent(t *testing.T) {
	visitor, breweryID := createVisitorWithSavedBrewery(apptest.Start(t))

	visitor.Delete(buildSavedBreweryPath(breweryID), nil).RequireSuccess()
	visitor.Delete(buildSavedBreweryPath(breweryID), nil).RequireSuccess()

	assert.Empty(t, listSavedBreweries(visitor))
}

func TestRemoveSavedBrewery_KeepsOtherUsersEntries(t *testing.T) {
	env := apptest.Start(t)
	visitor, breweryID := createVisitorWithSavedBrewery(env)

	env.CreateVisitor().Delete(buildSavedBreweryPath(breweryID), nil).RequireSuccess()

	assert.Len(t, listSavedBreweries(visitor), 1)
}

func TestListSavedBreweries_OmitsOtherUsersEntries(t *testing.T) {
	env := apptest.Start(t)
	createVisitorWithSavedBrewery(env)

	assert.Empty(t, listSavedBreweries(env.CreateVisitor()))
}

func TestListSavedBreweries_OmitsArchivedBrewery(t *testing.T) {
	env := apptest.Start(t)
	visitor, breweryID := createVisitorWithSavedBrewery(env)

	env.ExecuteSQL("UPDATE breweries SET archived = true WHERE id = $1", breweryID)

	assert.Empty(t, listSavedBreweries(visitor))
}
