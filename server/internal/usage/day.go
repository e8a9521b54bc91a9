package usage

import "time"

// minDayLength is the length of the day on which daylight saving time starts.
const minDayLength = 23 * time.Hour

// getResetTime returns the end of the usage day that contains now. lastReset is the latest reset time among the
// caller's charges, or zero.
//
// A day that has a charge keeps its end whatever the time zone becomes. The next day ends at local midnight, but no
// sooner than minDayLength after lastReset, so moving between time zones cannot shorten it.
func getResetTime(now, lastReset time.Time, location *time.Location) time.Time {
	if lastReset.After(now) {
		return lastReset
	}
	midnight := getNextMidnight(now, location)
	if earliest := lastReset.Add(minDayLength); earliest.After(midnight) {
		return earliest
	}
	return midnight
}

// getNextMidnight returns the first instant of the local date that follows now.
func getNextMidnight(now time.Time, location *time.Location) time.Time {
	year, month, day := now.In(location).Date()
	midnight := time.Date(year, month, day+1, 0, 0, 0, 0, location)
	if midnight.Day() == day {
		// Daylight saving time skips 00:00, so the next date starts at the transition.
		_, midnight = midnight.ZoneBounds()
	}
	return midnight
}
