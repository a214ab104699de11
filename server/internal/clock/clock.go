// Package clock supplies the current time and the programme's time zone.
package clock

import (
	"time"
	// The binary must not depend on the host's time zone database.
	_ "time/tzdata"
)

// Clock is injected by the entry point, so that tests control time.
type Clock interface {
	Now() time.Time
}

// System is the real clock.
type System struct{}

// Now returns UTC at PostgreSQL's microsecond precision.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}

// CentralTime is the zone of leaderboard months and weekly reports.
var CentralTime = mustLoadLocation("America/Chicago")

func mustLoadLocation(name string) *time.Location {
	location, err := time.LoadLocation(name)
	if err != nil {
		panic(err)
	}
	return location
}
