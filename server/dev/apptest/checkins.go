package apptest

import (
	"context"
	"math"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/points"
)

const metersPerDegreeOfLatitude = 6_371_000 * math.Pi / 180

// CreateBrewery inserts an active member in Austin.
func (e *Environment) CreateBrewery(name string) sqlcgen.Brewery {
	e.T.Helper()
	brewery, err := e.App.DB.SaveBrewery(context.Background(), sqlcgen.SaveBreweryParams{
		ID: uuid.New(), Name: name, Address: "1400 E 5th St", City: "Austin", Zip: "78702", Lat: 30.2626, Lng: -97.7276,
		Region: sqlcgen.RegionCentralTexas, TimeZone: "America/Chicago", IsMember: true,
	})
	require.NoError(e.T, err)
	return brewery
}

// NewCheckIn returns a request captured now, distanceMeters north of the brewery.
func (e *Environment) NewCheckIn(brewery sqlcgen.Brewery, distanceMeters float64) api.NewCheckIn {
	return api.NewCheckIn{
		ID:         uuid.New(),
		BreweryID:  brewery.ID,
		Lat:        brewery.Lat + distanceMeters/metersPerDegreeOfLatitude,
		Lng:        brewery.Lng,
		AccuracyM:  10,
		CapturedAt: e.Clock.Now(),
	}
}

// CheckInAt makes an accepted check-in.
func (c *Client) CheckInAt(brewery sqlcgen.Brewery) api.CheckInOutcome {
	c.environment.T.Helper()
	return Decode[api.CheckInOutcome](c.Post("/checkins", c.environment.NewCheckIn(brewery, 0)))
}

// EarnStamps checks in at stampCount new breweries.
func (c *Client) EarnStamps(stampCount int) {
	c.environment.T.Helper()
	for range stampCount {
		c.CheckInAt(c.environment.CreateBrewery("Brewery " + uuid.NewString()))
	}
}

// GrantPoints raises the balance with an adjustment, which changes no rank.
func (c *Client) GrantPoints(pointCount int) {
	e := c.environment
	e.T.Helper()
	ctx := context.Background()
	require.NoError(e.T, e.App.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		_, err := points.RecordEntry(ctx, tx, points.Entry{
			UserID: c.User.ID, Delta: pointCount, Reason: sqlcgen.LedgerReasonAdjust, RefID: uuid.New(), CreatedAt: e.Clock.Now(),
		})
		return err
	}))
}

// GetPassport returns the client's current GET /passport.
func (c *Client) GetPassport() api.Passport {
	c.environment.T.Helper()
	return Decode[api.Passport](c.Get("/passport"))
}
