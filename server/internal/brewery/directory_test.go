package brewery_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

var elPasoPin = apptest.JSON{"lat": 31.7651, "lng": -106.4919}

func updateBrewery(admin *apptest.Client, breweryID uuid.UUID, changes apptest.JSON) api.Brewery {
	return apptest.Decode[api.Brewery](admin.Patch("/admin/breweries/"+breweryID.String(), changes))
}

func TestCreateBrewery_DefaultsTheRegionAndTimeZoneFromThePin(t *testing.T) {
	env := apptest.Start(t)

	env.CreateAdmin().Post("/admin/breweries", api.NewBrewery{Name: "Sun Pass", City: "El Paso", Lat: 31.7651, Lng: -106.4919}).RequireSuccess()

	breweries := apptest.DecodeItems[api.Brewery](env.CreateVisitor().Get("/breweries"))
	require.Len(t, breweries, 1)
	assert.EqualValues(t, "West Texas", breweries[0].Region)
	assert.EqualValues(t, "America/Denver", breweries[0].TimeZone)
}

func TestCreateBrewery_AddsOneBreweryForARepeatedID(t *testing.T) {
	admin := apptest.Start(t).CreateAdmin()
	request := api.NewBrewery{ID: new(uuid.New()), Name: "Sun Pass", City: "El Paso", Lat: 31.7651, Lng: -106.4919}

	responses := apptest.RunConcurrently(4, func(int) *apptest.Response { return admin.Post("/admin/breweries", request) })

	assert.Equal(t, map[string]int{"ok": 4}, apptest.CountOutcomes(responses))
	assert.Len(t, apptest.DecodeItems[api.Brewery](admin.Get("/admin/breweries")), 1)
}

func TestCreateBrewery_NamesTheInvalidField(t *testing.T) {
	admin := apptest.Start(t).CreateAdmin()
	invalidValues := apptest.JSON{"name": "  ", "city": " ", "zip": "787", "lat": 91, "websiteUrl": "ftp://example.com", "photoUrl": "photo.png"}

	for field, value := range invalidValues {
		request := apptest.JSON{"name": "Sun Pass", "city": "El Paso", "lat": 31.7651, "lng": -106.4919}
		request[field] = value

		assert.Contains(t, *admin.Post("/admin/breweries", request).DecodeError().Fields, field)
	}
}

func TestUpdateBrewery_KeepsOmittedFields(t *testing.T) {
	env := apptest.Start(t)
	admin, breweryID := env.CreateAdmin(), env.CreateBrewery("Pecan Hollow").ID
	expectedBrewery := updateBrewery(admin, breweryID, apptest.JSON{
		"phone": "5125550100", "photoUrl": admin.UploadPhoto(), "hours": apptest.JSON{"fri": []api.HoursRange{{Open: "16:00", Close: "01:00"}}},
	})
	expectedBrewery.Name = "Pecan Grove"

	assert.Equal(t, expectedBrewery, updateBrewery(admin, breweryID, apptest.JSON{"name": " Pecan Grove "}))
}

func TestUpdateBrewery_InvalidatesThePassportsThatShowItsCity(t *testing.T) {
	env := apptest.Start(t)
	socket := env.CreateVisitor().OpenReadySocket()

	updateBrewery(env.CreateAdmin(), env.CreateBrewery("Pecan Hollow").ID, apptest.JSON{"city": "Manor"})

	assert.Contains(t, socket.ReadInvalidatedTags(), "passport")
}

func TestUpdateBrewery_MarksOnlyAMovedPinAsCorrected(t *testing.T) {
	env := apptest.Start(t)
	admin, unmoved, moved := env.CreateAdmin(), env.CreateBrewery("Unmoved"), env.CreateBrewery("Moved")

	updateBrewery(admin, unmoved.ID, apptest.JSON{"lat": unmoved.Lat, "lng": unmoved.Lng})
	updateBrewery(admin, moved.ID, elPasoPin)

	assert.Equal(t, []string{"Moved"}, apptest.QueryValue[[]string](env, "SELECT array_agg(name) FROM breweries WHERE is_pin_corrected"))
}

func TestUpdateBrewery_LetsADefaultTimeZoneFollowThePin(t *testing.T) {
	env := apptest.Start(t)

	brewery := updateBrewery(env.CreateAdmin(), env.CreateBrewery("Pecan Hollow").ID, elPasoPin)

	assert.EqualValues(t, "America/Denver", brewery.TimeZone)
}

func TestUpdateBrewery_KeepsAChosenRegionWhenThePinMoves(t *testing.T) {
	env := apptest.Start(t)
	admin, breweryID := env.CreateAdmin(), env.CreateBrewery("Pecan Hollow").ID
	updateBrewery(admin, breweryID, apptest.JSON{"region": "Hill Country"})

	assert.EqualValues(t, "Hill Country", updateBrewery(admin, breweryID, elPasoPin).Region)
}

func TestUpdateBrewery_StoresHoursWithoutDaysAsUnknown(t *testing.T) {
	env := apptest.Start(t)
	admin, breweryID := env.CreateAdmin(), env.CreateBrewery("Pecan Hollow").ID
	require.NotNil(t, updateBrewery(admin, breweryID, apptest.JSON{"hours": apptest.JSON{"mon": []api.HoursRange{}}}).Hours)

	updateBrewery(admin, breweryID, apptest.JSON{"hours": apptest.JSON{}})

	assert.True(t, apptest.QueryValue[bool](env, "SELECT hours IS NULL FROM breweries"))
}

func TestUpdateBrewery_DeletesARemovedPhoto(t *testing.T) {
	env := apptest.Start(t)
	admin, breweryID := env.CreateAdmin(), env.CreateBrewery("Pecan Hollow").ID
	updateBrewery(admin, breweryID, apptest.JSON{"photoUrl": admin.UploadPhoto()})

	updateBrewery(admin, breweryID, apptest.JSON{"photoUrl": ""})

	assert.Empty(t, env.ListMediaFiles())
}

func TestUpdateBrewery_HidesAnArchivedBreweryUntilItIsRestored(t *testing.T) {
	env := apptest.Start(t)
	admin, visitor, breweryID := env.CreateAdmin(), env.CreateVisitor(), env.CreateBrewery("Pecan Hollow").ID

	updateBrewery(admin, breweryID, apptest.JSON{"archived": true})
	assert.Empty(t, apptest.DecodeItems[api.Brewery](visitor.Get("/breweries")))

	updateBrewery(admin, breweryID, apptest.JSON{"archived": false})
	assert.Len(t, apptest.DecodeItems[api.Brewery](visitor.Get("/breweries")), 1)
}

func TestUpdateBrewery_ReportsAnUnknownBrewery(t *testing.T) {
	admin := apptest.Start(t).CreateAdmin()

	assert.Equal(t, "not_found", admin.Patch("/admin/breweries/"+uuid.NewString(), elPasoPin).GetOutcome())
}

func TestUpdateStaffBrewery_EditsOnlyTheCallersBrewery(t *testing.T) {
	env := apptest.Start(t)
	env.CreateBrewery("Other")
	staff := env.CreateStaff(env.CreateBrewery("Own").ID)

	staff.Patch("/staff/brewery", apptest.JSON{"description": "New patio."}).RequireSuccess()

	assert.Equal(t, []string{"Own"}, apptest.QueryValue[[]string](env, "SELECT array_agg(name) FROM breweries WHERE description = 'New patio.'"))
}

func TestUpdateStaffBrewery_RejectsAPinChange(t *testing.T) {
	env := apptest.Start(t)
	staff := env.CreateStaff(env.CreateBrewery("Pecan Hollow").ID)

	assert.Equal(t, "validation_failed", staff.Patch("/staff/brewery", elPasoPin).GetOutcome())
}
