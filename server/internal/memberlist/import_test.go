package memberlist_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

const (
	header         = "Name,Address,City,Postal Code,Latitude,Longitude"
	sotolRow       = "Sotol Brewing,310 W El Paso St,Marfa,79843-1197,30.3098,-104.0241"
	pecanHollowRow = "Pecan Hollow,1400 E 5th St,Austin,78702,30.2700,-97.7276"
)

func importLines(admin *apptest.Client, lines ...string) api.ImportReport {
	return apptest.Decode[api.ImportReport](admin.UploadFile("/admin/member-list/import", "members.csv", []byte(strings.Join(lines, "\n"))))
}

func listBreweries(client *apptest.Client) []api.Brewery {
	return apptest.DecodeItems[api.Brewery](client.Get("/breweries"))
}

func TestImport_CreatesABreweryWithAFiveDigitZipAndItsRegion(t *testing.T) {
	admin := apptest.Start(t).CreateAdmin()

	importLines(admin, header, sotolRow)

	brewery := listBreweries(admin)[0]
	assert.Equal(t, api.Brewery{
		ID: brewery.ID, Name: "Sotol Brewing", Address: "310 W El Paso St", City: "Marfa", Zip: "79843",
		Lat: 30.3098, Lng: -104.0241, Region: "West Texas", TimeZone: "America/Chicago", IsMember: true,
	}, brewery)
}

func TestImport_AddsNothingOnASecondRun(t *testing.T) {
	admin := apptest.Start(t).CreateAdmin()
	importLines(admin, header, sotolRow)

	report := importLines(admin, header, sotolRow)

	assert.Equal(t, api.ImportRowOutcomeUnchanged, report.Rows[0].Outcome)
	assert.Len(t, listBreweries(admin), 1)
}

func TestPreview_SavesNothing(t *testing.T) {
	admin := apptest.Start(t).CreateAdmin()

	report := apptest.Decode[api.ImportReport](admin.UploadFile("/admin/member-list/preview", "members.csv", []byte(header+"\n"+sotolRow)))

	assert.Equal(t, api.ImportRowOutcomeNew, report.Rows[0].Outcome)
	assert.Empty(t, listBreweries(admin))
}

func TestImport_ReadsDecimalCommasUnderReorderedHeaders(t *testing.T) {
	admin := apptest.Start(t).CreateAdmin()

	importLines(admin, "LNG;lat;Brewery Name;CITY", "-104,0241;30,3098;Sotol Brewing;Marfa")

	assert.Equal(t, -104.0241, listBreweries(admin)[0].Lng)
}

func TestImport_ReadsEachSpellingOfAWesternLongitude(t *testing.T) {
	admin := apptest.Start(t).CreateAdmin()
	importLines(admin, header, sotolRow)
	for _, longitude := range []string{"−104.0241", "104.0241° W", "(104.0241)", "104.0241-", "-１０４.0241"} {
		report := importLines(admin, header, strings.Replace(sotolRow, "-104.0241", longitude, 1))

		assert.Equal(t, api.ImportRowOutcomeUnchanged, report.Rows[0].Outcome, longitude)
		assert.Empty(t, report.Rows[0].Warnings, longitude)
	}
}

func TestImport_ReadsAZipWithATrailingHyphen(t *testing.T) {
	admin := apptest.Start(t).CreateAdmin()

	importLines(admin, header, strings.Replace(sotolRow, "79843-1197", "79843-", 1))

	assert.Equal(t, "79843", listBreweries(admin)[0].Zip)
}

func TestImport_GivesTheReasonForASkippedRow(t *testing.T) {
	admin := apptest.Start(t).CreateAdmin()
	for expectedReason, row := range map[string]string{
		"Still in planning":     "Yaupon,1 Main St,Waco,76701,31.55,-97.15,planning",
		"Listed as closed":      "Yaupon,1 Main St,Waco,76701,31.55,-97.15,Closed",
		"No coordinates":        "Yaupon,1 Main St,Waco,76701,,,",
		"look swapped":          "Yaupon,1 Main St,Waco,76701,-97.15,31.55,",
		"are outside Texas":     "Yaupon,1 Main St,Waco,76701,35.47,-97.52,",
		"needs a minus sign":    "Yaupon,1 Main St,Waco,76701,31.55,97.15,",
		"aren’t decimal":        "Yaupon,1 Main St,Waco,76701,north,west,",
		"No name":               ",1 Main St,Waco,76701,31.55,-97.15,",
		"comma outside quotes":  "Yaupon, Inc.,1 Main St,Waco,76701,31.55,-97.15,micro",
		"Same brewery as row 2": sotolRow,
	} {
		report := importLines(admin, header+",brewery_type", sotolRow, row)

		assert.Equal(t, 3, report.Rows[1].RowNumber)
		assert.Contains(t, *report.Rows[1].SkipReason, expectedReason)
	}
}

func TestImport_ReturnsADraftForARowWithoutCoordinates(t *testing.T) {
	admin := apptest.Start(t).CreateAdmin()

	report := importLines(admin, header, "Yaupon,1 Main St,Waco,76701,,")

	assert.Equal(t, &api.ImportDraft{Name: "Yaupon", Address: "1 Main St", City: "Waco", Zip: "76701", IsMember: true}, report.Rows[0].Draft)
}

func TestImport_MatchesOnTheIDAndErasesNothingForBlankCells(t *testing.T) {
	env := apptest.Start(t)
	admin, brewery := env.CreateAdmin(), env.CreateBrewery("Pecan Hollow")

	report := importLines(admin, "id,"+header, brewery.ID.String()+",Pecan Bend,,,,,")

	assert.Equal(t, []api.ImportChange{{Column: "Name", OldValue: "Pecan Hollow", NewValue: "Pecan Bend"}}, report.Rows[0].Changes)
	assert.Equal(t, "1400 E 5th St", listBreweries(admin)[0].Address)
}

func TestImport_MovesAPinThatNoAdminCorrected(t *testing.T) {
	env := apptest.Start(t)
	admin := env.CreateAdmin()
	env.CreateBrewery("Pecan Hollow")

	importLines(admin, header, pecanHollowRow)

	assert.Equal(t, 30.27, listBreweries(admin)[0].Lat)
}

func TestImport_KeepsAPinThatAnAdminCorrected(t *testing.T) {
	env := apptest.Start(t)
	admin := env.CreateAdmin()
	env.CreateBrewery("Pecan Hollow")
	env.ExecuteSQL("UPDATE breweries SET is_pin_corrected = true")

	report := importLines(admin, header, pecanHollowRow)

	assert.Equal(t, []string{"An admin corrected this pin, so it stays where it is"}, report.Rows[0].Warnings)
	assert.Equal(t, 30.2626, listBreweries(admin)[0].Lat)
}

func TestImport_PointsOutALikelyDuplicateAndTheMissingMember(t *testing.T) {
	env := apptest.Start(t)
	brewery := env.CreateBrewery("Pecan Hollow")

	report := importLines(env.CreateAdmin(), header, "Pecan Hollow Brewing Co.,1400 East Fifth Street,Austin,78702,30.26,-97.72")

	assert.Equal(t, "Pecan Hollow", *report.Rows[0].SimilarName)
	assert.Equal(t, []api.MissingMember{{ID: brewery.ID, Name: "Pecan Hollow", City: "Austin"}}, report.MissingMembers)
}

func TestImport_LeavesOutALinkThatIsNotHTTP(t *testing.T) {
	admin := apptest.Start(t).CreateAdmin()

	report := importLines(admin, header+",Website", sotolRow+",ftp://example.com")

	assert.Equal(t, []string{"The website isn’t a web link, so “ftp://example.com” was left out"}, report.Rows[0].Warnings)
	assert.Nil(t, listBreweries(admin)[0].WebsiteURL)
}

func TestImport_ReadsHoursAsPeopleTypeThem(t *testing.T) {
	admin := apptest.Start(t).CreateAdmin()

	importLines(admin, header+",Friday", sotolRow+",Noon to 2 PM; 4:30 p.m. – 2am")

	assert.Equal(t, []api.HoursRange{{Open: "12:00", Close: "14:00"}, {Open: "16:30", Close: "02:00"}}, *listBreweries(admin)[0].Hours.Fri)
}

func TestImport_DoesNotGuessHoursWithoutAMOrPM(t *testing.T) {
	admin := apptest.Start(t).CreateAdmin()

	report := importLines(admin, header+",Friday", sotolRow+",4:00-10:00")

	assert.Len(t, report.Rows[0].Warnings, 1)
	assert.Nil(t, listBreweries(admin)[0].Hours)
}

func exportBreweryWithHours(env *apptest.Environment, admin *apptest.Client) string {
	env.CreateBrewery("=Pecan \"Hollow\"")
	env.ExecuteSQL(`UPDATE breweries SET description = E'Two\nlines; más', phone = '+1 512 555 0100', hours = '{"mon": [], "tue": [], "wed": [],
		"thu": [], "fri": [{"open": "11:00", "close": "14:00"}, {"open": "17:00", "close": "02:00"}], "sat": [], "sun": []}'`)
	return string(admin.Get("/admin/exports/breweries").Body)
}

func TestExportBreweries_ImportsBackUnchanged(t *testing.T) {
	env := apptest.Start(t)
	admin := env.CreateAdmin()

	report := importLines(admin, exportBreweryWithHours(env, admin))

	require.Len(t, report.Rows, 1)
	assert.Equal(t, api.ImportRowOutcomeUnchanged, report.Rows[0].Outcome)
	assert.Empty(t, report.Rows[0].Warnings)
}

func TestExportBreweries_RecreatesTheDirectoryInAnEmptyDatabase(t *testing.T) {
	env := apptest.Start(t)
	admin := env.CreateAdmin()
	exported := exportBreweryWithHours(env, admin)
	expectedBreweries := listBreweries(admin)
	env.ExecuteSQL("DELETE FROM breweries")

	importLines(admin, exported)

	assert.Equal(t, expectedBreweries, listBreweries(admin))
}
