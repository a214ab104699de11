package geo

import (
	"cmp"
	"slices"
)

// El Paso and Hudspeth counties lie west of this longitude and keep Mountain time.
const mountainTimeLongitude = -104.92

type referenceCity struct {
	region   string
	position Point
}

var referenceCities = []referenceCity{
	{"North Texas", Point{32.78, -96.80}},   // Dallas
	{"North Texas", Point{32.76, -97.33}},   // Fort Worth
	{"North Texas", Point{33.91, -98.49}},   // Wichita Falls
	{"North Texas", Point{33.64, -96.61}},   // Sherman
	{"Central Texas", Point{30.27, -97.74}}, // Austin
	{"Central Texas", Point{31.55, -97.15}}, // Waco
	{"Central Texas", Point{30.63, -96.33}}, // College Station
	{"Central Texas", Point{31.71, -98.99}}, // Brownwood
	{"Hill Country", Point{30.28, -98.87}},  // Fredericksburg
	{"Hill Country", Point{30.19, -98.09}},  // Dripping Springs
	{"Hill Country", Point{29.79, -98.73}},  // Boerne
	{"Hill Country", Point{29.70, -98.12}},  // New Braunfels
	{"Gulf Coast", Point{29.76, -95.37}},    // Houston
	{"Gulf Coast", Point{27.80, -97.40}},    // Corpus Christi
	{"Gulf Coast", Point{30.08, -94.13}},    // Beaumont
	{"Gulf Coast", Point{28.81, -97.00}},    // Victoria
	{"East Texas", Point{32.35, -95.30}},    // Tyler
	{"East Texas", Point{31.34, -94.73}},    // Lufkin
	{"East Texas", Point{33.43, -94.05}},    // Texarkana
	{"South Texas", Point{29.42, -98.49}},   // San Antonio
	{"South Texas", Point{27.53, -99.49}},   // Laredo
	{"South Texas", Point{26.20, -98.23}},   // McAllen
	{"West Texas", Point{31.76, -106.49}},   // El Paso
	{"West Texas", Point{32.00, -102.08}},   // Midland
	{"West Texas", Point{30.36, -103.66}},   // Alpine
	{"West Texas", Point{31.46, -100.44}},   // San Angelo
	{"West Texas", Point{32.45, -99.73}},    // Abilene
	{"Panhandle", Point{35.22, -101.83}},    // Amarillo
	{"Panhandle", Point{33.58, -101.86}},    // Lubbock
}

// GetDefaultRegion returns the region of the reference city nearest to position.
func GetDefaultRegion(position Point) string {
	nearest := slices.MinFunc(referenceCities, func(first, second referenceCity) int {
		return cmp.Compare(ComputeDistanceMeters(position, first.position), ComputeDistanceMeters(position, second.position))
	})
	return nearest.region
}

// GetDefaultTimeZone returns the IANA zone of a position in Texas.
func GetDefaultTimeZone(position Point) string {
	if position.Lng < mountainTimeLongitude {
		return "America/Denver"
	}
	return "America/Chicago"
}

// ResolveRegion returns the region after a pin moves. A default follows the pin, and a chosen one stays.
func ResolveRegion(currentRegion string, from, to Point) string {
	if currentRegion == GetDefaultRegion(from) {
		return GetDefaultRegion(to)
	}
	return currentRegion
}

// ResolveTimeZone is ResolveRegion for the time zone.
func ResolveTimeZone(currentTimeZone string, from, to Point) string {
	if currentTimeZone == GetDefaultTimeZone(from) {
		return GetDefaultTimeZone(to)
	}
	return currentTimeZone
}

// texasOutline follows the state line from a few miles outside it, clockwise from the Panhandle.
var texasOutline = []Point{
	{36.55, -103.10}, {36.55, -99.95}, {34.65, -99.95}, {34.50, -99.20}, {34.25, -98.10}, {34.02, -97.50},
	{34.02, -95.20}, {33.65, -93.99}, {32.02, -93.99}, {31.15, -93.45}, {30.35, -93.64}, {29.60, -93.75},
	{28.10, -96.20}, {27.30, -97.20}, {25.80, -97.05}, {25.78, -97.45}, {26.35, -99.15}, {27.45, -99.60},
	{28.25, -100.38}, {29.35, -101.05}, {29.72, -101.50}, {29.68, -102.60}, {28.90, -103.10}, {29.50, -104.50},
	{30.55, -105.00}, {31.72, -106.52}, {31.85, -106.70}, {32.05, -106.68}, {32.05, -103.10},
}

// IsInTexas reports whether position is in the state or within a few miles of it.
func IsInTexas(position Point) bool {
	// Ray casting: a ray from an inside point crosses the outline an odd number of times.
	isInside := false
	for index, from := range texasOutline {
		to := texasOutline[(index+1)%len(texasOutline)]
		if (from.Lat > position.Lat) == (to.Lat > position.Lat) {
			continue
		}
		crossingLng := from.Lng + (position.Lat-from.Lat)/(to.Lat-from.Lat)*(to.Lng-from.Lng)
		if position.Lng < crossingLng {
			isInside = !isInside
		}
	}
	return isInside
}
