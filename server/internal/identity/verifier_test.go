package identity

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/sha256"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	testBundleID = "app.dogear.mobile"
	testNonce    = "0123456789abcdef"
)

var (
	getSigningKey = sync.OnceValues(generateRSAKey)
	getOtherKey   = sync.OnceValues(generateRSAKey)
)

func generateRSAKey() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) }

// keyServer publishes one RSA key as a JWKS.
type keyServer struct {
	url          string
	key          *rsa.PrivateKey
	keyID        atomic.Value
	isDown       atomic.Bool
	requestCount atomic.Int32
}

func startKeyServer(t *testing.T) *keyServer {
	key, err := getSigningKey()
	require.NoError(t, err)
	keys := &keyServer{key: key}
	keys.keyID.Store("key-1")
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		keys.requestCount.Add(1)
		if keys.isDown.Load() {
			w.WriteHeader(http.StatusServiceUnavailable)
			return
		}
		assert.NoError(t, json.NewEncoder(w).Encode(map[string]any{"keys": []map[string]any{{
			"kty": "RSA", "alg": "RS256", "use": "sig", "kid": keys.keyID.Load(),
			"n": base64.RawURLEncoding.EncodeToString(key.N.Bytes()), "e": "AQAB",
		}}}))
	}))
	t.Cleanup(server.Close)
	keys.url = server.URL
	return keys
}

func (s *keyServer) signToken(t *testing.T, claims jwt.MapClaims) string {
	return signWithKey(t, jwt.SigningMethodRS256, s.key, s.keyID.Load(), claims)
}

func signWithKey(t *testing.T, method jwt.SigningMethod, key, keyID any, claims jwt.MapClaims) string {
	token := jwt.NewWithClaims(method, claims)
	token.Header["kid"] = keyID
	signed, err := token.SignedString(key)
	require.NoError(t, err)
	return signed
}

// buildClaims returns valid Apple claims. An override with a nil value removes that claim.
func buildClaims(overrides jwt.MapClaims) jwt.MapClaims {
	claims := jwt.MapClaims{
		"iss": appleIssuer, "aud": testBundleID, "sub": "subject-1",
		"exp":   time.Now().Add(time.Hour).Unix(),
		"nonce": fmt.Sprintf("%x", sha256.Sum256([]byte(testNonce))),
		"email": "user@example.org", "email_verified": true,
	}
	maps.Copy(claims, overrides)
	maps.DeleteFunc(claims, func(_ string, value any) bool { return value == nil })
	return claims
}

func buildGoogleClaims(overrides jwt.MapClaims) jwt.MapClaims {
	claims := buildClaims(jwt.MapClaims{"iss": "https://accounts.google.com", "aud": "web-client"})
	maps.Copy(claims, overrides)
	return claims
}

func TestAppleVerifierReadsEmailVerifiedAsBooleanOrString(t *testing.T) {
	keys := startKeyServer(t)
	verifier := newAppleVerifier(t.Context(), testBundleID, keys.url)
	verified := Identity{Subject: "subject-1", Email: "user@example.org", IsEmailAuthoritative: true}
	unverified := Identity{Subject: "subject-1"}

	for claim, expected := range map[any]Identity{true: verified, "true": verified, false: unverified, "false": unverified} {
		token := keys.signToken(t, buildClaims(jwt.MapClaims{"email_verified": claim}))

		identity, err := verifier.VerifyToken(t.Context(), token, testNonce)

		require.NoError(t, err)
		assert.Equal(t, expected, identity, "email_verified %#v", claim)
	}
}

func TestVerifierRejectsInvalidClaims(t *testing.T) {
	keys := startKeyServer(t)
	verifier := newAppleVerifier(t.Context(), testBundleID, keys.url)

	for name, overrides := range map[string]jwt.MapClaims{
		"other issuer":   {"iss": "https://accounts.google.com"},
		"other audience": {"aud": "org.example.other"},
		"no audience":    {"aud": nil},
		"expired":        {"exp": time.Now().Add(-time.Hour).Unix()},
		"no expiry":      {"exp": nil},
		"unhashed nonce": {"nonce": testNonce},
		"no nonce":       {"nonce": nil},
		"no subject":     {"sub": nil},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := verifier.VerifyToken(t.Context(), keys.signToken(t, buildClaims(overrides)), testNonce)

			assert.ErrorIs(t, err, ErrTokenInvalid)
		})
	}
}

func TestVerifierRejectsInvalidSignatures(t *testing.T) {
	keys := startKeyServer(t)
	verifier := newAppleVerifier(t.Context(), testBundleID, keys.url)
	otherKey, err := getOtherKey()
	require.NoError(t, err)
	claims := buildClaims(nil)

	for name, token := range map[string]string{
		"other key":      signWithKey(t, jwt.SigningMethodRS256, otherKey, "key-1", claims),
		"unknown key ID": signWithKey(t, jwt.SigningMethodRS256, otherKey, "key-9", claims),
		"HMAC":           signWithKey(t, jwt.SigningMethodHS256, keys.key.N.Bytes(), "key-1", claims),
		"unsigned":       signWithKey(t, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, "key-1", claims),
		"not a JWT":      "dev-identity:user@example.org",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := verifier.VerifyToken(t.Context(), token, testNonce)

			assert.ErrorIs(t, err, ErrTokenInvalid)
		})
	}
}

func TestGoogleVerifierAcceptsBothIssuersAndEachClientID(t *testing.T) {
	keys := startKeyServer(t)
	verifier := newGoogleVerifier(t.Context(), []string{"web-client", "ios-client"}, keys.url)

	for _, overrides := range []jwt.MapClaims{nil, {"iss": "accounts.google.com"}, {"aud": "ios-client"}} {
		_, err := verifier.VerifyToken(t.Context(), keys.signToken(t, buildGoogleClaims(overrides)), testNonce)

		assert.NoError(t, err, "overrides %v", overrides)
	}
}

func TestGoogleVerifierWithoutClientIDsRejectsEveryToken(t *testing.T) {
	keys := startKeyServer(t)
	verifier := newGoogleVerifier(t.Context(), nil, keys.url)

	_, err := verifier.VerifyToken(t.Context(), keys.signToken(t, buildGoogleClaims(nil)), testNonce)

	assert.ErrorIs(t, err, ErrTokenInvalid)
}

func TestGoogleEmailIsAuthoritativeOnlyForGmailOrHostedDomain(t *testing.T) {
	keys := startKeyServer(t)
	verifier := newGoogleVerifier(t.Context(), []string{"web-client"}, keys.url)

	for name, testCase := range map[string]struct {
		overrides jwt.MapClaims
		expected  bool
	}{
		"gmail":                    {jwt.MapClaims{"email": "example@gmail.com"}, true},
		"hosted domain":            {jwt.MapClaims{"hd": "example.org"}, true},
		"unverified hosted domain": {jwt.MapClaims{"hd": "example.org", "email_verified": false}, false},
		"other mail provider":      {nil, false},
		"gmail as a subdomain":     {jwt.MapClaims{"email": "user@gmail.com.example.org"}, false},
	} {
		t.Run(name, func(t *testing.T) {
			token := keys.signToken(t, buildGoogleClaims(testCase.overrides))

			identity, err := verifier.VerifyToken(t.Context(), token, testNonce)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, identity.IsEmailAuthoritative)
		})
	}
}

func TestCreatingVerifierSendsNoRequest(t *testing.T) {
	keys := startKeyServer(t)

	newAppleVerifier(t.Context(), testBundleID, keys.url)

	assert.Zero(t, keys.requestCount.Load())
}

func TestVerifierReportsJWKSOutageUntilItEnds(t *testing.T) {
	keys := startKeyServer(t)
	keys.isDown.Store(true)
	verifier := newAppleVerifier(t.Context(), testBundleID, keys.url)
	token := keys.signToken(t, buildClaims(nil))

	_, err := verifier.VerifyToken(t.Context(), token, testNonce)
	require.ErrorIs(t, err, ErrProviderUnavailable)
	require.NotErrorIs(t, err, ErrTokenInvalid)

	keys.isDown.Store(false)
	_, err = verifier.VerifyToken(t.Context(), token, testNonce)
	assert.NoError(t, err)
}

func TestVerifierFetchesRotatedKey(t *testing.T) {
	keys := startKeyServer(t)
	verifier := newAppleVerifier(t.Context(), testBundleID, keys.url)
	_, err := verifier.VerifyToken(t.Context(), keys.signToken(t, buildClaims(nil)), testNonce)
	require.NoError(t, err)

	keys.keyID.Store("key-2")
	_, err = verifier.VerifyToken(t.Context(), keys.signToken(t, buildClaims(nil)), testNonce)

	assert.NoError(t, err)
}
