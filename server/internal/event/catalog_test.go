package event_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

// startWithInput returns an admin and a valid event at a brewery, from one to three hours ahead.
func startWithInput(t *testing.T) (*apptest.Environment, *apptest.Client, api.EventInput) {
	env := apptest.Start(t)
	host := env.CreateBrewery("Grackle & Grain")
	return env, env.CreateAdmin(), api.EventInput{
		Title: "Barrel release", Kind: api.EventKindBrewery, BreweryID: &host.ID, Venue: "The yard", Lat: host.Lat, Lng: host.Lng,
		StartsAt: apptest.StartTime.Add(time.Hour), EndsAt: apptest.StartTime.Add(3 * time.Hour),
	}
}

func createEvent(admin *apptest.Client, input api.EventInput) api.Event {
	return apptest.Decode[api.Event](admin.Post("/admin/events", input))
}

func listTitles(client *apptest.Client, path string) []string {
	var titles []string
	for _, event := range apptest.DecodeItems[api.Event](client.Get(path)) {
		titles = append(titles, event.Title)
	}
	return titles
}

func TestListEvents_SortsByStart(t *testing.T) {
	env, admin, input := startWithInput(t)
	createEvent(admin, input)
	input.Title, input.Kind, input.BreweryID, input.StartsAt = "Winter Fest", api.EventKindFestival, nil, apptest.StartTime
	createEvent(admin, input)

	assert.Equal(t, []string{"Winter Fest", "Barrel release"}, listTitles(env.CreateVisitor(), "/events"))
}

func TestListEvents_KeepsEventUntilItEnds(t *testing.T) {
	env, admin, input := startWithInput(t)
	createEvent(admin, input)

	env.AdvanceClock(3*time.Hour-time.Second, admin)
	assert.Len(t, listTitles(admin, "/events"), 1)

	env.AdvanceClock(time.Second)
	assert.Empty(t, listTitles(admin, "/events"))
}

func TestListEvents_OmitsFormerMembersEvents(t *testing.T) {
	for _, assignment := range []string{"archived = true", "is_member = false"} {
		t.Run(assignment, func(t *testing.T) {
			env, admin, input := startWithInput(t)
			createEvent(admin, input)

			env.ExecuteSQL("UPDATE breweries SET " + assignment)

			assert.Empty(t, listTitles(admin, "/events"))
		})
	}
}

func TestListAdminEvents_PutsPastEventsLast(t *testing.T) {
	_, admin, input := startWithInput(t)
	createEvent(admin, input)
	input.Title, input.StartsAt, input.EndsAt = "Past trivia", apptest.StartTime.Add(-time.Hour), apptest.StartTime
	createEvent(admin, input)

	assert.Equal(t, []string{"Barrel release", "Past trivia"}, listTitles(admin, "/admin/events"))
}

func TestCreateEvent_DerivesRegionAndTimeZoneFromPosition(t *testing.T) {
	_, admin, input := startWithInput(t)
	input.Lat, input.Lng = 31.76, -106.49

	created := createEvent(admin, input)

	assert.Equal(t, api.Region("West Texas"), created.Region)
	assert.Equal(t, api.TimeZone("America/Denver"), created.TimeZone)
}

func TestCreateEvent_KeepsChosenRegionAndTimeZone(t *testing.T) {
	_, admin, input := startWithInput(t)
	input.Region, input.TimeZone = new(api.Region("Panhandle")), new(api.TimeZone("America/Denver"))

	created := createEvent(admin, input)

	assert.Equal(t, api.Region("Panhandle"), created.Region)
	assert.Equal(t, api.TimeZone("America/Denver"), created.TimeZone)
}

func TestCreateEvent_RejectsInvalidField(t *testing.T) {
	changesByField := map[string]func(input *api.EventInput){
		"title":     func(input *api.EventInput) { input.Title = " " },
		"venue":     func(input *api.EventInput) { input.Venue = " " },
		"endsAt":    func(input *api.EventInput) { input.EndsAt = input.StartsAt },
		"breweryId": func(input *api.EventInput) { input.BreweryID = new(uuid.New()) },
		"ticketUrl": func(input *api.EventInput) { input.TicketURL = new("ftp://example.com/tickets") },
		"photoUrl":  func(input *api.EventInput) { input.PhotoURL = new("photo.jpg") },
	}
	_, admin, validInput := startWithInput(t)
	for field, applyChange := range changesByField {
		input := validInput
		applyChange(&input)

		assert.Contains(t, *admin.Post("/admin/events", input).DecodeError().Fields, field)
	}
}

func TestSaveEvent_NotifiesFollowersOnce(t *testing.T) {
	env, admin, input := startWithInput(t)
	follower := env.CreateVisitor()
	follower.Put("/saved-breweries/"+input.BreweryID.String(), nil).RequireSuccess()

	created := createEvent(admin, input)
	admin.Put("/admin/events/"+created.ID.String(), input).RequireSuccess()

	messages := env.Push.ListMessages(follower.User.ID)
	require.Len(t, messages, 1)
	assert.Equal(t, "New event at Grackle & Grain", messages[0].Title)
	assert.Equal(t, &created.ID, messages[0].SubjectID)
	assert.Empty(t, env.Push.ListMessages(admin.User.ID))
}

func TestUpdateEvent_DeletesRemovedPhoto(t *testing.T) {
	env, admin, input := startWithInput(t)
	input.PhotoURL = new(admin.UploadPhoto())
	created := createEvent(admin, input)
	require.Equal(t, input.PhotoURL, created.PhotoURL)

	input.PhotoURL = new("")
	admin.Put("/admin/events/"+created.ID.String(), input).RequireSuccess()

	assert.Empty(t, env.ListMediaFiles())
}

func TestChangeEvent_RejectsUnknownID(t *testing.T) {
	_, admin, input := startWithInput(t)
	path := "/admin/events/" + uuid.NewString()

	assert.Equal(t, "not_found", admin.Put(path, input).GetOutcome())
	assert.Equal(t, "not_found", admin.Patch(path, api.ArchivedState{Archived: true}).GetOutcome())
}

func TestSetEventArchived_HidesAndRestoresEvent(t *testing.T) {
	_, admin, input := startWithInput(t)
	path := "/admin/events/" + createEvent(admin, input).ID.String()

	admin.Patch(path, api.ArchivedState{Archived: true}).RequireSuccess()
	assert.Empty(t, listTitles(admin, "/events"))

	admin.Patch(path, api.ArchivedState{Archived: false}).RequireSuccess()
	assert.Len(t, listTitles(admin, "/events"), 1)
}
