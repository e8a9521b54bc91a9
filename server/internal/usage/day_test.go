package usage

import (
	"flag"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

// TestMain fixes the seed of the property tests. Flags on the command line still override it.
func TestMain(m *testing.M) {
	for name, value := range map[string]string{"rapid.seed": "1", "rapid.checks": "20", "rapid.nofailfile": "true"} {
		if err := flag.Set(name, value); err != nil {
			panic(err)
		}
	}
	os.Exit(m.Run())
}

var timeZones = []string{
	"UTC", "Europe/Berlin", "America/Santiago", "America/Havana", "Asia/Kathmandu", "Australia/Lord_Howe",
	"Pacific/Kiritimati", "Pacific/Pago_Pago",
}

func loadLocation(t require.TestingT, name string) *time.Location {
	location, err := time.LoadLocation(name)
	require.NoError(t, err)
	return location
}

func TestDayEndsAtLocalMidnight(t *testing.T) {
	testCases := []struct {
		name           string
		timeZone       string
		dayStart       string
		expectedLength time.Duration
	}{
		{"ordinary day", "Asia/Kathmandu", "2027-01-15T00:00:00+05:45", 24 * time.Hour},
		{"daylight saving time starts", "Europe/Berlin", "2027-03-28T00:00:00+01:00", 23 * time.Hour},
		{"daylight saving time ends", "Europe/Berlin", "2027-10-31T00:00:00+02:00", 25 * time.Hour},
		{"the next midnight is skipped", "America/Santiago", "2026-09-05T00:00:00-04:00", 24 * time.Hour},
		{"the day starts at 01:00", "America/Santiago", "2026-09-06T01:00:00-03:00", 23 * time.Hour},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			dayStart, err := time.Parse(time.RFC3339, testCase.dayStart)
			require.NoError(t, err)

			resetsAt := getResetTime(dayStart.Add(time.Hour), dayStart, loadLocation(t, testCase.timeZone))

			assert.Equal(t, testCase.expectedLength, resetsAt.Sub(dayStart))
		})
	}
}

func TestNoSequenceOfTimeZonesShortensADay(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		now := time.Date(2027, time.January, 1, 0, 0, 0, 0, time.UTC).AddDate(0, 0, rapid.IntRange(0, 365).Draw(t, "dayOffset"))
		var lastReset time.Time
		for range 50 {
			now = now.Add(time.Duration(rapid.IntRange(0, 30*60).Draw(t, "minutes")) * time.Minute)

			resetsAt := getResetTime(now, lastReset, loadLocation(t, rapid.SampledFrom(timeZones).Draw(t, "timeZone")))

			require.True(t, resetsAt.After(now))
			require.LessOrEqual(t, resetsAt.Sub(now), 25*time.Hour)
			if !resetsAt.Equal(lastReset) {
				require.GreaterOrEqual(t, resetsAt.Sub(lastReset), minDayLength)
			}
			lastReset = resetsAt
		}
	})
}
