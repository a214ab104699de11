// Package fakes holds the test doubles that the development server and the tests inject.
package fakes

import (
	"sync/atomic"
	"time"

	"brewerycheck.org/server/internal/clock"
)

// Clock is a clock.Clock that can be moved.
type Clock struct {
	getBaseTime func() time.Time
	offset      atomic.Int64
}

// NewRunningClock returns a Clock that follows the system clock.
func NewRunningClock() *Clock {
	return &Clock{getBaseTime: clock.System{}.Now}
}

// NewFrozenClock returns a Clock that stays at start until it is moved.
func NewFrozenClock(start time.Time) *Clock {
	return &Clock{getBaseTime: start.UTC}
}

// Now implements clock.Clock.
func (c *Clock) Now() time.Time {
	return c.getBaseTime().Add(time.Duration(c.offset.Load()))
}

// Advance moves the clock by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}

// Set moves the clock to instant.
func (c *Clock) Set(instant time.Time) {
	c.offset.Store(int64(instant.Sub(c.getBaseTime())))
}

// Reset undoes every Advance and Set.
func (c *Clock) Reset() {
	c.offset.Store(0)
}
