package usage_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dogear/server/api"
	"dogear/server/internal/apptest"
)

func reportCaptions(client *apptest.Client, runID uuid.UUID, seconds int) apptest.Response {
	return client.Post("/usage/captions", api.CaptionReport{RunID: runID, Seconds: seconds})
}

func TestNoAccountChangeGivesASecondAllowance(t *testing.T) {
	testCases := map[string]func(server *apptest.Server, client *apptest.Client){
		"reinstalling": func(_ *apptest.Server, client *apptest.Client) { client.SignInAsGuest() },
		"signing in": func(server *apptest.Server, client *apptest.Client) {
			server.SignInWithEmail(client, "user@example.org")
		},
		"signing in without the guest's token": func(server *apptest.Server, client *apptest.Client) {
			client.Token = ""
			server.SignInWithEmail(client, "user@example.org")
		},
		"signing in and out": func(server *apptest.Server, client *apptest.Client) {
			server.SignInWithEmail(client, "user@example.org")
			client.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)
			client.SignInAsGuest()
		},
		"using the account on another device": func(server *apptest.Server, client *apptest.Client) {
			server.SignInWithEmail(client, "user@example.org")
			*client = *server.NewClient()
			server.SignInWithEmail(client, "user@example.org")
		},
		"deleting the account": func(_ *apptest.Server, client *apptest.Client) {
			client.Delete("/me").RequireStatus(http.StatusNoContent)
			client.SignInAsGuest()
		},
		"moving to a time zone where it is tomorrow": func(_ *apptest.Server, client *apptest.Client) {
			client.TimeZone = "Pacific/Kiritimati"
			client.SignInAsGuest()
		},
		"passing the midnight of another time zone": func(server *apptest.Server, client *apptest.Client) {
			client.Post("/auth/refresh", api.RefreshRequest{TimeZone: "Asia/Tokyo"}).RequireStatus(http.StatusOK)
			server.Clock.Advance(4 * time.Hour)
		},
	}
	for name, change := range testCases {
		t.Run(name, func(t *testing.T) {
			server := apptest.Start(t)
			client := server.NewGuest()
			client.Charge(uuid.New(), 60).RequireStatus(http.StatusOK)
			reportCaptions(client, uuid.New(), 200).RequireStatus(http.StatusOK)
			expected := client.GetUsage()

			change(server, client)

			assert.Equal(t, expected, client.GetUsage())
			client.Charge(uuid.New(), 1).RequireError(http.StatusPaymentRequired, api.ErrorCodeMinutesExhausted)
		})
	}
}

func TestTimeZoneChangeAfterAResetCannotShortenTheNextDay(t *testing.T) {
	server := apptest.Start(t)
	guest := server.NewGuest()
	firstReset := apptest.Decode[api.Usage](guest.Charge(uuid.New(), 60)).ResetsAt
	server.Clock.Set(firstReset)
	guest.Post("/auth/refresh", api.RefreshRequest{TimeZone: "Atlantic/Cape_Verde"}).RequireStatus(http.StatusOK)

	usage := apptest.Decode[api.Usage](guest.Charge(uuid.New(), 60))

	assert.Equal(t, 23*time.Hour, usage.ResetsAt.Sub(firstReset))
}

func TestCaptionReportsCountTheLargestValueOfEachRun(t *testing.T) {
	guest := apptest.Start(t).NewGuest()
	firstRun, secondRun := uuid.New(), uuid.New()

	for _, seconds := range []int{30, 60, 60, 45} {
		reportCaptions(guest, firstRun, seconds).RequireStatus(http.StatusOK)
	}
	usage := apptest.Decode[api.Usage](reportCaptions(guest, secondRun, 10))

	assert.Equal(t, 70, usage.CaptionTrialSecondsUsed)
}

func TestCaptionReportThatReachesTheLimitIsRecordedAndRefused(t *testing.T) {
	guest := apptest.Start(t).NewGuest()
	reportCaptions(guest, uuid.New(), 299).RequireStatus(http.StatusOK)

	reportCaptions(guest, uuid.New(), 50).RequireError(http.StatusPaymentRequired, api.ErrorCodeCaptionTrialExhausted)

	assert.Equal(t, 300, guest.GetUsage().CaptionTrialSecondsUsed)
}

func TestCaptionTrialDoesNotResetAtMidnight(t *testing.T) {
	server := apptest.Start(t)
	guest := server.NewGuest()
	reportCaptions(guest, uuid.New(), 120).RequireStatus(http.StatusOK)

	server.Clock.Advance(72 * time.Hour)

	assert.Equal(t, 120, guest.GetUsage().CaptionTrialSecondsUsed)
}

func TestProCaptionsUseNoneOfTheTrial(t *testing.T) {
	server := apptest.Start(t)
	guest := server.NewGuest()
	server.GrantPro(guest, time.Hour)

	usage := apptest.Decode[api.Usage](reportCaptions(guest, uuid.New(), 900))

	assert.Zero(t, usage.CaptionTrialSecondsUsed)
}
