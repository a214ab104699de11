package geo_test

import (
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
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

func TestGetDefaultTimeZone_MatchesTheBoundaryThatTheAppReadsFromTheContract(t *testing.T) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	require.NoError(t, err)
	longitude, isNumber := document.Components.Schemas["TimeZone"].Value.Extensions["x-mountain-time-longitude"].(float64)
	require.True(t, isNumber)

	assert.Equal(t, "America/Denver", geo.GetDefaultTimeZone(geo.Point{Lat: 31, Lng: longitude - 0.001}))
	assert.Equal(t, "America/Chicago", geo.GetDefaultTimeZone(geo.Point{Lat: 31, Lng: longitude}))
}

func TestIsInTexas_AcceptsBorderTowns(t *testing.T) {
	for town, position := range map[string]geo.Point{
		"Anthony": {Lat: 31.99, Lng: -106.60}, "Brownsville": {Lat: 25.90, Lng: -97.50}, "Del Rio": {Lat: 29.36, Lng: -100.90},
		"Eagle Pass": {Lat: 28.71, Lng: -100.50}, "Galveston": {Lat: 29.28, Lng: -94.79}, "Laredo": {Lat: 27.50, Lng: -99.51},
		"Orange": {Lat: 30.09, Lng: -93.73}, "Port Aransas": {Lat: 27.83, Lng: -97.06}, "Presidio": {Lat: 29.56, Lng: -104.37},
		"San Elizario": {Lat: 31.58, Lng: -106.27}, "Texarkana": {Lat: 33.43, Lng: -94.05}, "Texline": {Lat: 36.38, Lng: -103.02},
	} {
		assert.True(t, geo.IsInTexas(position), town)
	}
}

func TestIsInTexas_RejectsNeighborsInsideTheBoundingBox(t *testing.T) {
	for city, position := range map[string]geo.Point{
		"Oklahoma City": {Lat: 35.47, Lng: -97.52}, "Roswell": {Lat: 33.39, Lng: -104.52},
		"Shreveport": {Lat: 32.53, Lng: -93.75}, "Chihuahua": {Lat: 28.63, Lng: -106.07},
	} {
		assert.False(t, geo.IsInTexas(position), city)
	}
}
