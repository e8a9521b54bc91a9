package main

import (
	"net/http"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/api"
	"dogear/server/internal/app"
	"dogear/server/internal/apptest"
	"dogear/server/internal/config"
	"dogear/server/internal/mailer/mailertest"
)

func startWithTestRoutes(t *testing.T) *apptest.Server {
	server := apptest.Start(t, func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.Middleware = []gin.HandlerFunc{allowLoopbackOrigins()}
	})
	registerTestRoutes(server.App, server.Inbox)
	return server
}

func TestUsageRouteReplacesTheCounts(t *testing.T) {
	guest := startWithTestRoutes(t).NewGuest()
	guest.Charge(uuid.New(), 30).RequireStatus(http.StatusOK)
	expected := guest.GetUsage()
	expected.MinutesUsed, expected.CaptionTrialSecondsUsed = 5, 290

	guest.Post("/dev/usage", usageRequest{MinutesUsed: new(5), CaptionTrialSecondsUsed: new(290)}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, expected, guest.GetUsage())
}

func TestUsageRouteKeepsItemsCharged(t *testing.T) {
	guest := startWithTestRoutes(t).NewGuest()
	itemID := guest.CreateItem(apptest.NewTranscript())

	guest.Post("/dev/usage", usageRequest{MinutesUsed: new(0)}).RequireStatus(http.StatusNoContent)

	guest.Get(apptest.GetItemPath(itemID) + "/transcript").RequireStatus(http.StatusOK)
}

func TestPlanRouteSwitchesThePlan(t *testing.T) {
	server := startWithTestRoutes(t)
	server.Clock.Set(time.Now())
	guest := server.NewGuest()

	for _, plan := range []api.UserPlan{api.UserPlanPro, api.UserPlanFree} {
		guest.Post("/dev/plan", planRequest{Plan: plan}).RequireStatus(http.StatusNoContent)

		assert.Equal(t, plan, apptest.Decode[api.User](guest.Get("/me")).Plan)
	}
}

func TestInboxRouteListsOneRecipientsMessagesNewestFirst(t *testing.T) {
	server := startWithTestRoutes(t)
	server.RequestLinkToken("user@example.org")
	newestToken := server.RequestLinkToken("user@example.org")
	server.RequestLinkToken("other@example.org")

	messages := apptest.Decode[[]mailertest.Message](server.NewClient().Get("/dev/inbox?to=user@example.org"))

	require.Len(t, messages, 2)
	assert.Contains(t, messages[0].Link, newestToken)
}

func TestOnlyLoopbackOriginsPassThePreflight(t *testing.T) {
	client := startWithTestRoutes(t).NewClient()
	expectedStatusByOrigin := map[string]int{
		"http://localhost:8082": http.StatusNoContent,
		"http://127.0.0.1:3000": http.StatusNoContent,
		"https://example.org":   http.StatusForbidden,
	}
	for origin, expectedStatus := range expectedStatusByOrigin {
		client.Header.Set("Origin", origin)

		assert.Equal(t, expectedStatus, client.Send(http.MethodOptions, "/usage", nil).Status, origin)
	}
}
