package checkin_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

func createCheckInPath(env *apptest.Environment, visitor *apptest.Client) string {
	return "/checkins/" + visitor.CheckInAt(env.CreateBrewery("Pecan Hollow")).CheckIn.ID.String()
}

func TestListCheckIns_PagesWithoutRepeatingARow(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	visitor.EarnStamps(51)

	firstPage := apptest.Decode[api.ListCheckIns200JSONResponse](visitor.Get("/checkins"))
	lastPage := apptest.Decode[api.ListCheckIns200JSONResponse](visitor.Get("/checkins?cursor=" + *firstPage.NextCursor))

	assert.Len(t, firstPage.Items, 50)
	require.Len(t, lastPage.Items, 1)
	assert.NotContains(t, firstPage.Items, lastPage.Items[0])
	assert.Nil(t, lastPage.NextCursor)
}

func TestDeleteCheckIn_KeepsTheStampAndPoints(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()

	visitor.Delete(createCheckInPath(env, visitor), nil).RequireSuccess()

	assert.Empty(t, apptest.DecodeItems[api.CheckIn](visitor.Get("/checkins")))
	assert.Equal(t, 1, visitor.GetPassport().StampCount)
	assert.Equal(t, 10, visitor.GetPassport().PointsBalance)
}

func TestDeleteCheckIn_StillCountsTowardThe24Hours(t *testing.T) {
	env := apptest.Start(t)
	visitor, brewery := env.CreateVisitor(), env.CreateBrewery("Pecan Hollow")
	visitor.Delete("/checkins/"+visitor.CheckInAt(brewery).CheckIn.ID.String(), nil).RequireSuccess()

	assert.Equal(t, "already_checked_in", visitor.Post("/checkins", env.NewCheckIn(brewery, 0)).GetOutcome())
}

func TestDeleteCheckIn_DeletesThePhotoAndNote(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	checkInPath := createCheckInPath(env, visitor)
	visitor.Patch(checkInPath, api.CheckInPhoto{PhotoURL: visitor.UploadPhoto()}).RequireSuccess()
	env.ExecuteSQL("UPDATE check_ins SET note = 'Great patio'")

	visitor.Delete(checkInPath, nil).RequireSuccess()

	assert.Empty(t, env.ListMediaFiles())
	assert.Nil(t, apptest.QueryValue[*string](env, "SELECT note FROM check_ins"))
}

func TestDeleteCheckIn_RefusesAnotherUsersCheckIn(t *testing.T) {
	env := apptest.Start(t)
	checkInPath := createCheckInPath(env, env.CreateVisitor())

	assert.Equal(t, "not_found", env.CreateVisitor().Delete(checkInPath, nil).GetOutcome())
}

func TestAttachCheckInPhoto_RefusesAnotherUsersUpload(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()

	response := visitor.Patch(createCheckInPath(env, visitor), api.CheckInPhoto{PhotoURL: env.CreateVisitor().UploadPhoto()})

	assert.Contains(t, *response.DecodeError().Fields, "photoUrl")
}

func TestAttachCheckInPhoto_KeepsThePhotoOnARetry(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	checkInPath, photoURL := createCheckInPath(env, visitor), visitor.UploadPhoto()
	visitor.Patch(checkInPath, api.CheckInPhoto{PhotoURL: photoURL}).RequireSuccess()

	checkIn := apptest.Decode[api.CheckIn](visitor.Patch(checkInPath, api.CheckInPhoto{PhotoURL: photoURL}))

	assert.Equal(t, photoURL, *checkIn.PhotoURL)
	assert.Equal(t, "ok", visitor.Get(photoURL).GetOutcome())
}
