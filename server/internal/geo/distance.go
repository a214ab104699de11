// Package geo computes distances and assigns Texas regions and time zones.
package geo

import "math"

const earthRadiusMeters = 6_371_000

// Point is a WGS 84 position in degrees.
type Point struct {
	Lat float64
	Lng float64
}

// ComputeDistanceMeters returns the haversine distance, rounded to a centimeter so that
// floating-point error cannot move a position across a limit.
func ComputeDistanceMeters(from, to Point) float64 {
	sinHalfLat := math.Sin(toRadians(to.Lat-from.Lat) / 2)
	sinHalfLng := math.Sin(toRadians(to.Lng-from.Lng) / 2)
	haversine := sinHalfLat*sinHalfLat + math.Cos(toRadians(from.Lat))*math.Cos(toRadians(to.Lat))*sinHalfLng*sinHalfLng
	distanceMeters := 2 * earthRadiusMeters * math.Asin(math.Sqrt(min(haversine, 1)))
	return math.Round(distanceMeters*100) / 100
}

func toRadians(degrees float64) float64 {
	return degrees * math.Pi / 180
}
