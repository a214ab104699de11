package httpapi_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"brewerycheck.org/server/dev/apptest"
)

// The bodies are untyped, so that renaming a field or requiring an added one in the contract fails here.
func TestAdminCreation_ReturnsEachCoreFieldAsSent(t *testing.T) {
	env := apptest.Start(t)
	admin, breweryID := env.CreateAdmin(), env.CreateBrewery("Pecan Hollow").ID.String()
	const startsAt, endsAt = "2027-02-01T18:00:00Z", "2027-02-02T02:00:00Z"
	bodiesByPath := map[string]apptest.JSON{
		"/admin/breweries": {
			"name": "Sun Pass", "address": "900 N Mesa St", "city": "El Paso", "zip": "79902", "lat": 31.7651, "lng": -106.4919,
			"hours":       apptest.JSON{"fri": []any{apptest.JSON{"open": "16:00", "close": "02:00"}}},
			"description": "Lagers", "photoUrl": nil, "isMember": true, "archived": false,
		},
		"/admin/badges": {"name": "First Round", "threshold": 3.0, "iconUrl": admin.UploadPhoto()},
		"/admin/prizes": {"title": "Hat", "costPoints": 50.0, "stock": 4.0, "fulfilment": "ship", "pickupBreweryId": nil, "active": true},
		"/admin/deals":  {"breweryId": breweryID, "title": "Tour", "terms": "Saturdays", "startsAt": startsAt, "endsAt": endsAt, "perUserLimit": 1.0},
		"/admin/events": {
			"title": "Lager Fest", "kind": "festival", "breweryId": nil, "venue": "Fair Park", "lat": 32.78, "lng": -96.76,
			"startsAt": startsAt, "endsAt": endsAt, "ticketUrl": nil, "region": "North Texas",
		},
	}

	for path, body := range bodiesByPath {
		body["id"] = uuid.NewString()

		created := apptest.Decode[apptest.JSON](admin.Post(path, body))

		for field, expectedValue := range body {
			assert.Equal(t, expectedValue, created[field], "path=%s field=%s", path, field)
		}
	}
}
