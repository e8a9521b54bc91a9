package usage_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dogear/server/api"
	"dogear/server/internal/apptest"
)

const modelTimeZone = "Europe/Berlin"

type modelCharge struct {
	itemID     uuid.UUID
	userID     uuid.UUID
	deviceID   string
	date       string
	minutes    int
	isRefunded bool
}

// usageModel predicts the count from calendar dates alone, while its methods drive the server.
type usageModel struct {
	server   *apptest.Server
	location *time.Location
	clients  []*apptest.Client
	emails   []string
	charges  []*modelCharge
}

func (m *usageModel) getDate() string {
	return m.server.Clock.Now().In(m.location).Format(time.DateOnly)
}

func (m *usageModel) countMinutes(client *apptest.Client) (minutes int) {
	for _, charge := range m.charges {
		isShared := charge.userID == client.User.ID || charge.deviceID == client.DeviceID
		if isShared && charge.date == m.getDate() && !charge.isRefunded {
			minutes += charge.minutes
		}
	}
	return minutes
}

func (m *usageModel) drawClient(t *rapid.T) *apptest.Client {
	return m.clients[rapid.IntRange(0, len(m.clients)-1).Draw(t, "clientIndex")]
}

func (m *usageModel) drawCharge(t *rapid.T) *modelCharge {
	if len(m.charges) == 0 {
		t.Skip("this action needs a charge")
	}
	return m.charges[rapid.IntRange(0, len(m.charges)-1).Draw(t, "chargeIndex")]
}

func (m *usageModel) chargeNewItem(t *rapid.T) {
	client, minutes, itemID := m.drawClient(t), rapid.IntRange(1, 45).Draw(t, "minutes"), uuid.New()
	status := client.Charge(itemID, minutes).Status
	if m.countMinutes(client)+minutes > 60 {
		require.Equal(t, http.StatusPaymentRequired, status)
		return
	}
	require.Equal(t, http.StatusOK, status)
	m.charges = append(m.charges,
		&modelCharge{itemID: itemID, userID: client.User.ID, deviceID: client.DeviceID, date: m.getDate(), minutes: minutes})
}

func (m *usageModel) repeatCharge(t *rapid.T) {
	charge, client := m.drawCharge(t), m.drawClient(t)
	expectedStatus := http.StatusOK
	if charge.userID != client.User.ID {
		expectedStatus = http.StatusNotFound
	} else if charge.isRefunded {
		expectedStatus = http.StatusConflict
	}
	require.Equal(t, expectedStatus, client.Charge(charge.itemID, charge.minutes).Status)
}

func (m *usageModel) refundCharge(t *rapid.T) {
	charge, client := m.drawCharge(t), m.drawClient(t)
	expectedStatus := http.StatusNotFound
	if charge.userID == client.User.ID {
		expectedStatus, charge.isRefunded = http.StatusOK, true
	}
	require.Equal(t, expectedStatus, client.Refund(charge.itemID).Status)
}

func (m *usageModel) signIn(t *rapid.T) {
	client := m.drawClient(t)
	previous := client.User
	m.server.SignInWithEmail(client, m.emails[rapid.IntRange(0, len(m.emails)-1).Draw(t, "emailIndex")])
	for _, charge := range m.charges {
		if previous.IsGuest && charge.userID == previous.ID {
			charge.userID = client.User.ID
		}
	}
}

func (m *usageModel) signOut(t *rapid.T) {
	client := m.drawClient(t)
	client.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)
	client.SignInAsGuest()
}

func (m *usageModel) advanceClock(t *rapid.T) {
	m.server.Clock.Advance(time.Duration(rapid.IntRange(1, 20).Draw(t, "hours")) * time.Hour)
}

func (m *usageModel) checkCounts(t *rapid.T) {
	for _, client := range m.clients {
		require.Equal(t, m.countMinutes(client), apptest.Decode[api.Usage](client.Get("/usage")).MinutesUsed)
	}
}

func TestCountMatchesTheModelAcrossChargesRefundsSignInsAndMidnights(t *testing.T) {
	server := apptest.Start(t)
	location, err := time.LoadLocation(modelTimeZone)
	require.NoError(t, err)
	// Each run starts on the eve of a 23-hour or a 25-hour day.
	startTimes := []time.Time{
		time.Date(2027, time.March, 27, 12, 0, 0, 0, location),
		time.Date(2027, time.October, 30, 12, 0, 0, 0, location),
	}

	rapid.Check(t, func(t *rapid.T) {
		server.Clock.Set(rapid.SampledFrom(startTimes).Draw(t, "startTime"))
		model := &usageModel{server: server, location: location}
		for range 2 {
			client := server.NewClient()
			client.TimeZone = modelTimeZone
			client.SignInAsGuest()
			model.clients = append(model.clients, client)
			model.emails = append(model.emails, uuid.NewString()+"@example.org")
		}
		t.Repeat(map[string]func(*rapid.T){
			"":              model.checkCounts,
			"chargeNewItem": model.chargeNewItem,
			"repeatCharge":  model.repeatCharge,
			"refundCharge":  model.refundCharge,
			"signIn":        model.signIn,
			"signOut":       model.signOut,
			"advanceClock":  model.advanceClock,
		})
	})
}
