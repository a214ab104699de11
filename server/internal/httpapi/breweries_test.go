package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

func TestListBreweries_ListsOnlyActiveMembers(t *testing.T) {
	env := apptest.Start(t)
	env.ExecuteSQL("UPDATE breweries SET archived = true WHERE id = $1", env.CreateBrewery("Archived").ID)
	env.ExecuteSQL("UPDATE breweries SET is_member = false WHERE id = $1", env.CreateBrewery("Lapsed").ID)
	env.CreateBrewery("Active")

	breweries := apptest.DecodeItems[api.Brewery](env.CreateVisitor().Get("/breweries"))

	require.Len(t, breweries, 1)
	assert.Equal(t, "Active", breweries[0].Name)
}

func TestListBreweries_Answers304UntilABreweryChanges(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	headers := map[string]string{"If-None-Match": visitor.Get("/breweries").Header.Get("ETag")}

	assert.Equal(t, http.StatusNotModified, visitor.SendRequest(http.MethodGet, "/breweries", headers, nil).Status)
	env.CreateBrewery("Pecan Hollow")
	assert.Len(t, apptest.DecodeItems[api.Brewery](visitor.SendRequest(http.MethodGet, "/breweries", headers, nil)), 1)
}

func TestListBreweries_SendsGzipWhenAccepted(t *testing.T) {
	env := apptest.Start(t)

	response := env.CreateVisitor().SendRequest(http.MethodGet, "/breweries", map[string]string{"Accept-Encoding": "gzip"}, nil)

	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
}
