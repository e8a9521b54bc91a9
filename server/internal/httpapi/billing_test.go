package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/api"
	"dogear/server/internal/app"
	"dogear/server/internal/apptest"
	"dogear/server/internal/billing"
	"dogear/server/internal/config"
)

var receiptExpiry = apptest.NewClock().Now().AddDate(0, 1, 0)

// trustingAppleStore takes a receipt as a subscription's ID, and a notification as the refund of that subscription.
type trustingAppleStore struct{}

func (trustingAppleStore) VerifyTransaction(storeID string) (billing.Purchase, error) {
	return billing.Purchase{StoreID: storeID, ReportedAt: receiptExpiry.AddDate(0, -1, 0), ExpiresAt: receiptExpiry}, nil
}

func (trustingAppleStore) VerifyNotification(storeID string) (billing.Purchase, bool, error) {
	return billing.Purchase{StoreID: storeID, ReportedAt: receiptExpiry, ExpiresAt: receiptExpiry, IsRevoked: true}, true, nil
}

// startWithSubscriber returns a guest who has submitted "subscription-1", and the response to that.
func startWithSubscriber(t *testing.T) (*apptest.Server, *apptest.Client, api.User) {
	server := apptest.Start(t, func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.Stores.Apple = trustingAppleStore{}
	})
	client := server.NewGuest()
	response := client.Post("/billing/receipt", api.Receipt{Platform: "ios", Receipt: "subscription-1"})
	return server, client, apptest.Decode[api.User](response)
}

func TestVerifiedReceiptSetsPlanAndExpiry(t *testing.T) {
	_, _, user := startWithSubscriber(t)

	assert.Equal(t, api.UserPlanPro, user.Plan)
	assert.Equal(t, &receiptExpiry, user.ProExpiresAt)
}

func TestSubscriptionFollowsGuestIntoAccount(t *testing.T) {
	server, client, _ := startWithSubscriber(t)
	server.SignInWithEmail(client, "user@example.org")
	require.Equal(t, api.UserPlanPro, client.User.Plan)

	notification := api.AppleNotification{SignedPayload: "subscription-1"}
	server.NewClient().Post("/billing/apple-notifications", notification).RequireStatus(http.StatusOK)

	assert.Equal(t, api.UserPlanFree, apptest.Decode[api.User](client.Get("/me")).Plan)
}

func TestSubscriptionIsRestoredAfterAccountDeletion(t *testing.T) {
	server, client, _ := startWithSubscriber(t)
	client.Delete("/me").RequireStatus(http.StatusNoContent)

	response := server.NewGuest().Post("/billing/receipt", api.Receipt{Platform: "ios", Receipt: "subscription-1"})

	assert.Equal(t, api.UserPlanPro, apptest.Decode[api.User](response).Plan)
}

func TestProductionStoresRejectDevelopmentReceipt(t *testing.T) {
	client := apptest.Start(t).NewGuest()

	for _, platform := range []api.ReceiptPlatform{"ios", "android"} {
		response := client.Post("/billing/receipt", api.Receipt{Platform: platform, Receipt: "dev-receipt:monthly:1"})

		response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeReceiptInvalid)
	}
}

func TestUnsignedAppleNotificationIsRejected(t *testing.T) {
	response := apptest.Start(t).NewClient().Post("/billing/apple-notifications", api.AppleNotification{SignedPayload: "e30.e30."})

	response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeReceiptInvalid)
}

func TestGoogleReceiptWithoutServiceAccountCanBeResent(t *testing.T) {
	response := apptest.Start(t).NewGuest().Post("/billing/receipt", api.Receipt{Platform: "android", Receipt: "token-1"})

	response.RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}

func TestSignInLandingPageDoesNotConsumeToken(t *testing.T) {
	server := apptest.Start(t)
	token := server.RequestLinkToken("user@example.org")

	server.NewClient().Get("/auth/link?token=" + token).RequireStatus(http.StatusOK)

	server.NewClient().VerifyLinkToken(token).RequireStatus(http.StatusOK)
}
