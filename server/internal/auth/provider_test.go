package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"dogear/server/api"
	"dogear/server/internal/apptest"
	"dogear/server/internal/identity"
)

func newProvider() *apptest.IdentityProvider {
	return &apptest.IdentityProvider{IdentityByToken: map[string]identity.Identity{
		"authoritative":     {Subject: "1", Email: "User@Example.org", IsEmailAuthoritative: true},
		"changed-email":     {Subject: "1", Email: "changed@example.org", IsEmailAuthoritative: true},
		"not-authoritative": {Subject: "2", Email: "user@example.org"},
		"no-email":          {Subject: "3"},
	}}
}

func signInWithToken(server *apptest.Server, provider, token string) api.User {
	return apptest.Decode[api.Session](server.NewClient().PostIdentityToken(provider, token, "")).User
}

func TestAuthoritativeEmailLinksEverySignInMethod(t *testing.T) {
	server := apptest.Start(t, newProvider().Install)
	client := server.NewClient()

	server.SignInWithEmail(client, "user@example.org")

	assert.Equal(t, client.User.ID, signInWithToken(server, "apple", "authoritative").ID)
	assert.Equal(t, client.User.ID, signInWithToken(server, "google", "authoritative").ID)
}

func TestEmailThatIsNotAuthoritativeLinksNoAccount(t *testing.T) {
	server := apptest.Start(t, newProvider().Install)
	client := server.NewClient()
	googleUser := signInWithToken(server, "google", "not-authoritative")

	server.SignInWithEmail(client, "user@example.org")

	assert.NotEqual(t, googleUser.ID, client.User.ID)
}

func TestIdentityKeepsItsAccountWhenItsEmailChanges(t *testing.T) {
	server := apptest.Start(t, newProvider().Install)

	first, second := signInWithToken(server, "google", "authoritative"), signInWithToken(server, "google", "changed-email")

	assert.Equal(t, first.ID, second.ID)
}

func TestEqualSubjectsOfTwoProvidersAreTwoAccounts(t *testing.T) {
	server := apptest.Start(t, newProvider().Install)

	appleUser, googleUser := signInWithToken(server, "apple", "no-email"), signInWithToken(server, "google", "no-email")

	assert.NotEqual(t, appleUser.ID, googleUser.ID)
}

func TestGuestKeepsItsItemsAfterSigningInWithAProvider(t *testing.T) {
	server := apptest.Start(t, newProvider().Install)
	for _, provider := range []string{"apple", "google"} {
		client := server.NewGuest()
		itemID := client.CreateItem(apptest.NewTranscript())

		client.Session = apptest.Decode[api.Session](client.PostIdentityToken(provider, "no-email", ""))

		assert.False(t, client.User.IsGuest)
		client.Get(apptest.GetItemPath(itemID)).RequireStatus(http.StatusOK)
	}
}

func TestRejectedIdentityTokenIsRefused(t *testing.T) {
	client := apptest.Start(t, newProvider().Install).NewClient()

	client.PostIdentityToken("apple", "unknown", "").RequireError(http.StatusUnprocessableEntity, api.ErrorCodeIdentityTokenInvalid)
}

func TestProviderOutageIsReported(t *testing.T) {
	provider := newProvider()
	client := apptest.Start(t, provider.Install).NewClient()

	provider.SetUnavailable(true)

	client.PostIdentityToken("google", "authoritative", "").RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}

func TestFailedCodeExchangeDoesNotPreventAnAppleSignIn(t *testing.T) {
	client := apptest.Start(t, newProvider().Install).NewClient()

	client.PostIdentityToken("apple", "authoritative", "expired").RequireStatus(http.StatusOK)
}
