package geo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"brewerycheck.org/server/internal/geo"
)

func TestComputeDistanceMeters_MeasuresOneDegreeOfLatitude(t *testing.T) {
	assert.Equal(t, 111194.93, geo.ComputeDistanceMeters(geo.Point{Lat: 30, Lng: -97}, geo.Point{Lat: 31, Lng: -97}))
}

func TestGetDefaultRegion_UsesTheNearestReferenceCity(t *testing.T) {
	for expectedRegion, position := range map[string]geo.Point{
		"North Texas":   {Lat: 33.21, Lng: -97.13},
		"Central Texas": {Lat: 30.51, Lng: -97.68},
		"Hill Country":  {Lat: 30.05, Lng: -99.14},
		"Gulf Coast":    {Lat: 29.30, Lng: -94.80},
		"East Texas":    {Lat: 32.50, Lng: -94.74},
		"South Texas":   {Lat: 25.90, Lng: -97.50},
		"West Texas":    {Lat: 30.31, Lng: -104.02},
		"Panhandle":     {Lat: 34.98, Lng: -101.92},
	} {
		assert.Equal(t, expectedRegion, geo.GetDefaultRegion(position))
	}
}

func TestGetDefaultTimeZone_IsMountainOnlyWestOfTheBoundary(t *testing.T) {
	assert.Equal(t, "America/Denver", geo.GetDefaultTimeZone(geo.Point{Lat: 31, Lng: -104.93}))
	assert.Equal(t, "America/Chicago", geo.GetDefaultTimeZone(geo.Point{Lat: 31, Lng: -104.92}))
}
