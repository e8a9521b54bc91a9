package auth_test

import (
	"encoding/hex"
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/api"
	"dogear/server/internal/apptest"
)

const day = 24 * time.Hour

func requireSignedOut(client *apptest.Client) {
	client.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func refreshSession(client apptest.Client) *apptest.Client {
	client.Session = apptest.Decode[api.Session](client.Post("/auth/refresh", api.RefreshRequest{TimeZone: "UTC"}))
	return &client
}

func TestNewGuestIsFree(t *testing.T) {
	server := apptest.Start(t)
	guest := server.NewGuest()

	user := apptest.Decode[api.User](guest.Get("/me"))

	assert.Equal(t, api.User{ID: guest.User.ID, IsGuest: true, Plan: api.UserPlanFree, CreatedAt: server.Clock.Now()}, user)
}

func TestParallelGuestSignInsOfOneDeviceGiveOneUser(t *testing.T) {
	device := apptest.Start(t).NewClient()

	userIDs := make([]uuid.UUID, 8)
	var group sync.WaitGroup
	for index := range userIDs {
		client := *device
		group.Go(func() {
			client.SignInAsGuest()
			userIDs[index] = client.User.ID
		})
	}
	group.Wait()

	assert.Len(t, slices.Compact(userIDs), 1)
}

func TestGuestSignInNeverReturnsAnAccount(t *testing.T) {
	server := apptest.Start(t)
	client := server.NewGuest()
	server.SignInWithEmail(client, "user@example.org")
	accountID := client.User.ID

	client.SignInAsGuest()

	assert.True(t, client.User.IsGuest)
	assert.NotEqual(t, accountID, client.User.ID)
}

func TestUnknownTimeZoneCountsAsUTC(t *testing.T) {
	client := apptest.Start(t).NewClient()
	for _, timeZone := range []string{"GMT+05:30", "Local", "Europe", "UTC\x00"} {
		client.TimeZone = timeZone
		client.SignInAsGuest()

		assert.Equal(t, time.Date(2027, time.January, 16, 0, 0, 0, 0, time.UTC), client.GetUsage().ResetsAt, timeZone)
	}
}

func TestTokenLasts180Days(t *testing.T) {
	server := apptest.Start(t)
	guest := server.NewGuest()

	server.Clock.Advance(179 * day)
	guest.Get("/me").RequireStatus(http.StatusOK)
	server.Clock.Advance(day)
	requireSignedOut(guest)
}

func TestRefreshedTokenOutlivesTheFirstAndThePurge(t *testing.T) {
	server := apptest.Start(t)
	guest := server.NewGuest()
	server.Clock.Advance(100 * day)
	refreshed := refreshSession(*guest)

	server.Clock.Advance(100 * day)
	require.NoError(t, server.Auth.PurgeExpiredCredentials(t.Context()))

	refreshed.Get("/me").RequireStatus(http.StatusOK)
}

func TestRefreshLeavesTheEarlierTokenValid(t *testing.T) {
	server := apptest.Start(t)
	guest := server.NewGuest()
	server.Clock.Advance(day)

	refreshSession(*guest)

	guest.Get("/me").RequireStatus(http.StatusOK)
}

func TestSignOutRevokesEveryTokenOfTheSession(t *testing.T) {
	server := apptest.Start(t)
	guest := server.NewGuest()
	server.Clock.Advance(day)
	refreshed := refreshSession(*guest)

	refreshed.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	requireSignedOut(refreshed)
	requireSignedOut(guest)
}

func TestSignOutLeavesOtherDevicesSignedIn(t *testing.T) {
	server := apptest.Start(t)
	phone, tablet := server.NewClient(), server.NewClient()
	server.SignInWithEmail(phone, "user@example.org")
	server.SignInWithEmail(tablet, "user@example.org")

	phone.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	tablet.Get("/me").RequireStatus(http.StatusOK)
}

func TestTokenWithoutTheServersSignatureIsRefused(t *testing.T) {
	guest := apptest.Start(t).NewGuest()
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(guest.Token, claims)
	require.NoError(t, err)

	keyByMethod := map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("the secret of another deployment"),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	}
	for method, key := range keyByMethod {
		guest.Token, err = jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)

		requireSignedOut(guest)
	}
}

func TestPurgeDeletesExpiredSessionsAndLinks(t *testing.T) {
	server := apptest.Start(t)
	server.NewGuest()
	server.RequestLinkToken("user@example.org")
	server.Clock.Advance(180 * day)

	require.NoError(t, server.Auth.PurgeExpiredCredentials(t.Context()))

	assert.Empty(t, server.ListRows("sessions"))
	assert.Empty(t, server.ListRows("sign_in_links"))
}

func TestDeviceIDIsStoredOnlyAsAHash(t *testing.T) {
	server := apptest.Start(t)
	guest := server.NewGuest()

	guest.CreateItem(apptest.NewTranscript())

	assert.NotContains(t, server.DumpDatabase(), guest.DeviceID)
	assert.NotContains(t, server.DumpDatabase(), hex.EncodeToString([]byte(guest.DeviceID)))
}
