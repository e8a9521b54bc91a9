package apptest

import (
	"sync"
	"time"
)

// Clock is a time source that moves only when a test moves it.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

// NewClock returns a Clock at noon UTC on 15 January 2027.
func NewClock() *Clock {
	return &Clock{now: time.Date(2027, time.January, 15, 12, 0, 0, 0, time.UTC)}
}

// Now returns the current time.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Set moves the clock to now.
func (c *Clock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = now
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) { c.Set(c.Now().Add(duration)) }
