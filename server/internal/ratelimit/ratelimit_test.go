package ratelimit_test

import (
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/api"
	"dogear/server/internal/app"
	"dogear/server/internal/apptest"
	"dogear/server/internal/config"
	"dogear/server/internal/ratelimit"
)

func allowOneRequest(scope ratelimit.Scope) apptest.Option {
	return func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.RateLimits[scope] = ratelimit.Limit{Count: 1, Period: time.Hour}
	}
}

func trustLoopbackProxy(settings *config.Config, _ *app.Dependencies) {
	settings.TrustedProxies = []string{"127.0.0.1"}
}

// signInFrom returns the status of a guest sign-in with an X-Forwarded-For header.
func signInFrom(server *apptest.Server, forwardedFor string) int {
	client := server.NewClient()
	client.Header.Set("X-Forwarded-For", forwardedFor)
	client.Header.Set("X-Real-IP", forwardedFor)
	return client.Post("/auth/guest", api.Device{DeviceID: client.DeviceID, TimeZone: "UTC"}).Status
}

func TestEachCostlyOperationIsLimited(t *testing.T) {
	itemPath := apptest.GetItemPath(uuid.New())
	pathsByScope := map[ratelimit.Scope][]string{
		ratelimit.SignIn:      {"/auth/verify", "/auth/apple", "/auth/google"},
		ratelimit.EmailSender: {"/auth/email"},
		ratelimit.Link:        {"/links/preview", "/items/link"},
		ratelimit.Generation:  {itemPath + "/summary", itemPath + "/quiz", itemPath + "/chat"},
		ratelimit.Translation: {"/translate"},
		ratelimit.Receipt:     {"/billing/receipt"},
		ratelimit.Write:       {"/usage/charge", "/usage/refund"},
	}
	for scope, paths := range pathsByScope {
		t.Run(string(scope), func(t *testing.T) {
			guest := apptest.Start(t, allowOneRequest(scope)).NewGuest()
			guest.Post(paths[0], nil).RequireStatus(http.StatusBadRequest)

			for _, path := range paths {
				guest.Post(path, nil).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
			}
		})
	}
}

func TestRefusalSaysWhenToRetry(t *testing.T) {
	guest := apptest.Start(t, allowOneRequest(ratelimit.GuestSignIn)).NewGuest()

	retryAfterSec, err := strconv.Atoi(guest.Post("/auth/guest", nil).Header.Get("Retry-After"))

	require.NoError(t, err)
	assert.InDelta(t, 3600, retryAfterSec, 600)
}

func TestInstancesShareALimit(t *testing.T) {
	server := apptest.Start(t, allowOneRequest(ratelimit.GuestSignIn))
	server.NewGuest()

	assert.Equal(t, http.StatusTooManyRequests, signInFrom(server.StartSecondInstance(), ""))
}

func TestUsersHaveSeparateLimits(t *testing.T) {
	server := apptest.Start(t, allowOneRequest(ratelimit.Write))
	server.NewGuest().Charge(uuid.New(), 1).RequireStatus(http.StatusOK)

	server.NewGuest().Charge(uuid.New(), 1).RequireStatus(http.StatusOK)
}

func TestSpellingsOfARecipientShareALimit(t *testing.T) {
	server := apptest.Start(t, allowOneRequest(ratelimit.EmailRecipient))
	server.RequestLinkToken("user@example.org")

	response := server.NewClient().Post("/auth/email", api.SignInLinkRequest{Email: " USER@example.org"})

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Len(t, server.Inbox.ListMessages(""), 1)
}

func TestForwardedAddressIsIgnoredWithoutATrustedProxy(t *testing.T) {
	server := apptest.Start(t, allowOneRequest(ratelimit.GuestSignIn))

	assert.Equal(t, http.StatusOK, signInFrom(server, "192.0.2.1"))
	assert.Equal(t, http.StatusTooManyRequests, signInFrom(server, "192.0.2.2"))
}

func TestForwardedAddressCountsBehindATrustedProxy(t *testing.T) {
	server := apptest.Start(t, allowOneRequest(ratelimit.GuestSignIn), trustLoopbackProxy)

	assert.Equal(t, http.StatusOK, signInFrom(server, "192.0.2.1"))
	assert.Equal(t, http.StatusOK, signInFrom(server, "192.0.2.2"))
}

func TestAddressThatTheClientPrependsIsIgnored(t *testing.T) {
	server := apptest.Start(t, allowOneRequest(ratelimit.GuestSignIn), trustLoopbackProxy)

	assert.Equal(t, http.StatusOK, signInFrom(server, "198.51.100.1, 192.0.2.1"))
	assert.Equal(t, http.StatusTooManyRequests, signInFrom(server, "198.51.100.2, 192.0.2.1"))
}

func TestIPv6AddressesOfOneSubscriberShareALimit(t *testing.T) {
	server := apptest.Start(t, allowOneRequest(ratelimit.GuestSignIn), trustLoopbackProxy)

	assert.Equal(t, http.StatusOK, signInFrom(server, "2001:db8:0:1::1"))
	assert.Equal(t, http.StatusTooManyRequests, signInFrom(server, "2001:db8:0:1::2"))
}
