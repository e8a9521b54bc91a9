package usage_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dogear/server/api"
	"dogear/server/internal/apptest"
)

func TestChargeUpToTheLimitSucceeds(t *testing.T) {
	guest := apptest.Start(t).NewGuest()
	guest.Charge(uuid.New(), 48).RequireStatus(http.StatusOK)

	usage := apptest.Decode[api.Usage](guest.Charge(uuid.New(), 12))

	assert.Equal(t, 60, usage.MinutesUsed)
}

func TestChargePastTheLimitIsRefusedAndNotCounted(t *testing.T) {
	guest := apptest.Start(t).NewGuest()
	guest.Charge(uuid.New(), 55).RequireStatus(http.StatusOK)

	guest.Charge(uuid.New(), 10).RequireError(http.StatusPaymentRequired, api.ErrorCodeMinutesExhausted)

	assert.Equal(t, 55, guest.GetUsage().MinutesUsed)
}

func TestRepeatedChargeAppliesOnceEvenAtTheLimit(t *testing.T) {
	guest := apptest.Start(t).NewGuest()
	itemID := uuid.New()
	guest.Charge(itemID, 60).RequireStatus(http.StatusOK)

	usage := apptest.Decode[api.Usage](guest.Charge(itemID, 60))

	assert.Equal(t, 60, usage.MinutesUsed)
}

func TestRepeatedRefundAppliesOnce(t *testing.T) {
	guest := apptest.Start(t).NewGuest()
	itemID := uuid.New()
	guest.Charge(uuid.New(), 20).RequireStatus(http.StatusOK)
	guest.Charge(itemID, 10).RequireStatus(http.StatusOK)
	guest.Refund(itemID).RequireStatus(http.StatusOK)

	usage := apptest.Decode[api.Usage](guest.Refund(itemID))

	assert.Equal(t, 20, usage.MinutesUsed)
}

func TestRefundAfterMidnightLeavesTodayUnchanged(t *testing.T) {
	server := apptest.Start(t)
	guest := server.NewGuest()
	itemID := uuid.New()
	guest.Charge(itemID, 30).RequireStatus(http.StatusOK)
	server.Clock.Advance(13 * time.Hour)
	guest.Charge(uuid.New(), 40).RequireStatus(http.StatusOK)

	usage := apptest.Decode[api.Usage](guest.Refund(itemID))

	assert.Equal(t, 40, usage.MinutesUsed)
}

func TestChargeThatArrivesAfterItsRefundIsRefused(t *testing.T) {
	guest := apptest.Start(t).NewGuest()
	itemID := uuid.New()
	guest.Refund(itemID).RequireStatus(http.StatusOK)

	guest.Charge(itemID, 10).RequireError(http.StatusConflict, api.ErrorCodeChargeRefunded)

	assert.Zero(t, guest.GetUsage().MinutesUsed)
}

func TestNewAttemptAfterARefundIsCharged(t *testing.T) {
	guest := apptest.Start(t).NewGuest()
	itemID := uuid.New()
	guest.Charge(itemID, 10).RequireStatus(http.StatusOK)
	guest.Refund(itemID).RequireStatus(http.StatusOK)

	usage := apptest.Decode[api.Usage](guest.Post("/usage/charge", api.ChargeRequest{ItemID: itemID, Minutes: 10, Attempt: new(2)}))

	assert.Equal(t, 10, usage.MinutesUsed)
}

func TestProHasNoLimit(t *testing.T) {
	server := apptest.Start(t)
	guest := server.NewGuest()
	server.GrantPro(guest, time.Hour)

	usage := apptest.Decode[api.Usage](guest.Charge(uuid.New(), 90))

	assert.Equal(t, 90, usage.MinutesUsed)
}

func TestLimitAppliesAgainWhenProExpires(t *testing.T) {
	server := apptest.Start(t)
	guest := server.NewGuest()
	server.GrantPro(guest, time.Hour)

	server.Clock.Advance(time.Hour)

	guest.Charge(uuid.New(), 90).RequireError(http.StatusPaymentRequired, api.ErrorCodeMinutesExhausted)
}

func TestCountResetsAtLocalMidnight(t *testing.T) {
	server := apptest.Start(t)
	guest := server.NewClient()
	guest.TimeZone = "Asia/Tokyo"
	guest.SignInAsGuest()
	tokyoMidnight := time.Date(2027, time.January, 15, 15, 0, 0, 0, time.UTC)
	assert.Equal(t, tokyoMidnight, apptest.Decode[api.Usage](guest.Charge(uuid.New(), 60)).ResetsAt)

	server.Clock.Set(tokyoMidnight.Add(-time.Second))
	assert.Equal(t, 60, guest.GetUsage().MinutesUsed)
	server.Clock.Set(tokyoMidnight)
	assert.Zero(t, guest.GetUsage().MinutesUsed)
}

func TestParallelChargesOverTwoInstancesStopAtTheLimit(t *testing.T) {
	// Each case returns two clients that share one allowance.
	testCases := map[string]func(server *apptest.Server) (first, second apptest.Client){
		"one guest": func(server *apptest.Server) (first, second apptest.Client) {
			guest := server.NewGuest()
			return *guest, *guest
		},
		"one account on two devices": func(server *apptest.Server) (first, second apptest.Client) {
			first, second = *server.NewClient(), *server.NewClient()
			server.SignInWithEmail(&first, "user@example.org")
			server.SignInWithEmail(&second, "user@example.org")
			return first, second
		},
		"two accounts on one device": func(server *apptest.Server) (first, second apptest.Client) {
			device := server.NewClient()
			first, second = *device, *device
			server.SignInWithEmail(&first, "first@example.org")
			server.SignInWithEmail(&second, "second@example.org")
			return first, second
		},
	}
	for name, createClients := range testCases {
		t.Run(name, func(t *testing.T) {
			server := apptest.Start(t)
			first, second := createClients(server)
			second.BaseURL = server.StartSecondInstance().URL

			statuses := make([]int, 40)
			var group sync.WaitGroup
			for index := range statuses {
				client := []*apptest.Client{&first, &second}[index%2]
				group.Go(func() { statuses[index] = client.Charge(uuid.New(), 5).Status })
			}
			group.Wait()

			countByStatus := map[int]int{}
			for _, status := range statuses {
				countByStatus[status]++
			}
			assert.Equal(t, map[int]int{http.StatusOK: 12, http.StatusPaymentRequired: 28}, countByStatus)
			assert.Equal(t, 60, second.GetUsage().MinutesUsed)
		})
	}
}

func TestParallelRefundAndUploadNeverBothSucceed(t *testing.T) {
	guest := apptest.Start(t).NewGuest()
	for range 15 {
		itemID := uuid.New()
		guest.Charge(itemID, 2).RequireStatus(http.StatusOK)

		var refundStatus, uploadStatus int
		var group sync.WaitGroup
		group.Go(func() { refundStatus = guest.Refund(itemID).Status })
		group.Go(func() { uploadStatus = guest.PutTranscript(itemID, apptest.NewTranscript()).Status })
		group.Wait()

		assert.Contains(t, [][2]int{{200, 402}, {409, 200}}, [2]int{refundStatus, uploadStatus})
	}
}
