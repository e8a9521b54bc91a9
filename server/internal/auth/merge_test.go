package auth_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dogear/server/api"
	"dogear/server/internal/apptest"
)

func TestGuestKeepsItsItemsAfterSigningIn(t *testing.T) {
	server := apptest.Start(t)
	client := server.NewGuest()
	itemID := client.CreateItem(apptest.NewTranscript())

	server.SignInWithEmail(client, "user@example.org")

	client.Get(apptest.GetItemPath(itemID) + "/transcript").RequireStatus(http.StatusOK)
}

func TestGuestsMinutesAreAddedToAnExistingAccount(t *testing.T) {
	server := apptest.Start(t)
	tablet, phone := server.NewClient(), server.NewGuest()
	server.SignInWithEmail(tablet, "user@example.org")
	tablet.Charge(uuid.New(), 20).RequireStatus(http.StatusOK)
	phone.Charge(uuid.New(), 15).RequireStatus(http.StatusOK)

	server.SignInWithEmail(phone, "user@example.org")

	assert.Equal(t, 35, tablet.GetUsage().MinutesUsed)
}

func TestAccountKeepsTheLaterProExpiry(t *testing.T) {
	server := apptest.Start(t)
	tablet, phone := server.NewClient(), server.NewGuest()
	server.SignInWithEmail(tablet, "user@example.org")
	server.GrantPro(tablet, day)
	server.GrantPro(phone, 30*day)

	server.SignInWithEmail(phone, "user@example.org")

	assert.Equal(t, api.UserPlanPro, phone.User.Plan)
	assert.Equal(t, new(server.Clock.Now().Add(30*day)), phone.User.ProExpiresAt)
}

func TestSigningInRevokesTheGuestsTokens(t *testing.T) {
	server := apptest.Start(t)
	client := server.NewGuest()
	guest := *client

	server.SignInWithEmail(client, "user@example.org")

	requireSignedOut(&guest)
}

func TestFailedSignInLeavesTheGuestAsItWas(t *testing.T) {
	guest := apptest.Start(t).NewGuest()
	itemID := guest.CreateItem(apptest.NewTranscript())

	guest.VerifyLinkToken("unknown").RequireError(http.StatusGone, api.ErrorCodeSignInLinkExpired)

	guest.Get(apptest.GetItemPath(itemID)).RequireStatus(http.StatusOK)
}

func TestSwitchingAccountsMovesNothing(t *testing.T) {
	server := apptest.Start(t)
	client := server.NewClient()
	server.SignInWithEmail(client, "first@example.org")
	itemID := client.CreateItem(apptest.NewTranscript())

	server.SignInWithEmail(client, "second@example.org")

	client.Get(apptest.GetItemPath(itemID)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestRevokedTokenDoesNotPreventASignIn(t *testing.T) {
	server := apptest.Start(t)
	client := server.NewGuest()
	client.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	client.VerifyLinkToken(server.RequestLinkToken("user@example.org")).RequireStatus(http.StatusOK)
}

func TestLinkRequestedByAnotherUserCannotTakeAGuestsItems(t *testing.T) {
	server := apptest.Start(t)
	guest := server.NewGuest()
	itemID := guest.CreateItem(apptest.NewTranscript())

	for _, requester := range []*apptest.Client{server.NewClient(), server.NewGuest()} {
		response := guest.VerifyLinkToken(server.RequestLinkTokenAs(requester, "other@example.org"))

		response.RequireError(http.StatusGone, api.ErrorCodeSignInLinkExpired)
		guest.Get(apptest.GetItemPath(itemID)).RequireStatus(http.StatusOK)
	}
}

func TestLinkRefusedOnAnotherGuestsDeviceStillWorksForItsRequester(t *testing.T) {
	server := apptest.Start(t)
	requester := server.NewGuest()
	token := server.RequestLinkTokenAs(requester, "user@example.org")

	server.NewGuest().VerifyLinkToken(token).RequireStatus(http.StatusGone)

	requester.VerifyLinkToken(token).RequireStatus(http.StatusOK)
}
