package identity

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"encoding/pem"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// startAppleServer returns an authorizer whose requests get a fixed response, and a channel of those requests.
func startAppleServer(t *testing.T, status int, body string) (*appleAuthorizer, <-chan *http.Request) {
	requests := make(chan *http.Request, 1)
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, request *http.Request) {
		assert.NoError(t, request.ParseForm())
		requests <- request
		w.WriteHeader(status)
		_, _ = io.WriteString(w, body)
	}))
	t.Cleanup(server.Close)

	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	keyBytes, err := x509.MarshalPKCS8PrivateKey(key)
	require.NoError(t, err)
	authorizer, err := newAppleAuthorizer(Config{
		AppleBundleID:   testBundleID,
		AppleTeamID:     "TEAM",
		AppleKeyID:      "KEY",
		ApplePrivateKey: string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: keyBytes})),
	}, server.URL)
	require.NoError(t, err)
	return authorizer, requests
}

func TestExchangeCodeReturnsRefreshToken(t *testing.T) {
	authorizer, requests := startAppleServer(t, http.StatusOK, `{"refresh_token":"refresh-1"}`)

	refreshToken, err := authorizer.ExchangeCode(t.Context(), "code&1")

	require.NoError(t, err)
	assert.Equal(t, "refresh-1", refreshToken)
	request := <-requests
	assert.Equal(t, "/auth/token", request.URL.Path)
	assert.Equal(t, "code&1", request.PostForm.Get("code"))
	assert.Equal(t, "authorization_code", request.PostForm.Get("grant_type"))
	assert.Equal(t, testBundleID, request.PostForm.Get("client_id"))
}

func TestClientSecretIsSignedByTeamKey(t *testing.T) {
	authorizer, requests := startAppleServer(t, http.StatusOK, "")
	require.NoError(t, authorizer.RevokeToken(t.Context(), "refresh-1"))

	token, err := jwt.Parse((<-requests).PostForm.Get("client_secret"),
		func(*jwt.Token) (any, error) { return &authorizer.privateKey.PublicKey, nil },
		jwt.WithIssuer("TEAM"), jwt.WithSubject(testBundleID), jwt.WithAudience(appleIssuer), jwt.WithExpirationRequired())

	require.NoError(t, err)
	assert.Equal(t, "KEY", token.Header["kid"])
}

func TestExchangeCodeRejectsUsedCode(t *testing.T) {
	authorizer, _ := startAppleServer(t, http.StatusBadRequest, `{"error":"invalid_grant"}`)

	_, err := authorizer.ExchangeCode(t.Context(), "code-1")

	assert.ErrorIs(t, err, ErrTokenInvalid)
}

func TestRevokeTokenPostsRefreshToken(t *testing.T) {
	authorizer, requests := startAppleServer(t, http.StatusOK, "")

	require.NoError(t, authorizer.RevokeToken(t.Context(), "refresh-1"))

	request := <-requests
	assert.Equal(t, "/auth/revoke", request.URL.Path)
	assert.Equal(t, "refresh-1", request.PostForm.Get("token"))
	assert.Equal(t, "refresh_token", request.PostForm.Get("token_type_hint"))
}

func TestRevokeTokenSucceedsForInvalidToken(t *testing.T) {
	authorizer, _ := startAppleServer(t, http.StatusBadRequest, `{"error":"invalid_grant"}`)

	assert.NoError(t, authorizer.RevokeToken(t.Context(), "refresh-1"))
}

func TestRevokeTokenReportsOutage(t *testing.T) {
	authorizer, _ := startAppleServer(t, http.StatusBadGateway, "<html>")

	assert.ErrorIs(t, authorizer.RevokeToken(t.Context(), "refresh-1"), ErrProviderUnavailable)
}

func TestExchangeCodeWithoutKeyReportsMissingConfiguration(t *testing.T) {
	authorizer, _ := startAppleServer(t, http.StatusOK, "")
	authorizer.privateKey = nil

	_, err := authorizer.ExchangeCode(t.Context(), "code-1")

	assert.ErrorIs(t, err, ErrNotConfigured)
}

func TestNewProvidersRejectsMalformedPrivateKey(t *testing.T) {
	_, err := NewProviders(t.Context(), Config{AppleTeamID: "TEAM", AppleKeyID: "KEY", ApplePrivateKey: "text"})

	assert.ErrorContains(t, err, "APPLE_SIGN_IN_PRIVATE_KEY")
}
