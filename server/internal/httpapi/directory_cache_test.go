package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

func TestListBreweries_ChangesTheETagWithThePublicURL(t *testing.T) {
	env := apptest.Start(t)
	admin := env.CreateAdmin()
	admin.Patch("/admin/breweries/"+env.CreateBrewery("Pecan Hollow").ID.String(), apptest.JSON{"photoUrl": admin.UploadPhoto()}).RequireSuccess()
	headers := map[string]string{"If-None-Match": admin.Get("/breweries").Header.Get("ETag")}
	env.Options.Settings.PublicURL = "https://moved.example.com"

	response := env.StartInstance().NewClient(admin.Session).SendRequest(http.MethodGet, "/breweries", headers, nil)

	assert.Contains(t, *apptest.DecodeItems[api.Brewery](response)[0].PhotoURL, "https://moved.example.com/")
}
