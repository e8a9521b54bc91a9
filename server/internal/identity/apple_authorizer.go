package identity

import (
	"context"
	"crypto/ecdsa"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

const (
	clientSecretLifetime = 5 * time.Minute
	maxResponseBytes     = 1 << 16
)

type appleAuthorizer struct {
	config     Config
	privateKey *ecdsa.PrivateKey
	baseURL    string
	client     *http.Client
}

type appleResponse struct {
	RefreshToken string `json:"refresh_token"`
	Error        string `json:"error"`
}

func newAppleAuthorizer(config Config, baseURL string) (*appleAuthorizer, error) {
	authorizer := &appleAuthorizer{config: config, baseURL: baseURL, client: &http.Client{Timeout: requestTimeout}}
	if config.ApplePrivateKey == "" {
		return authorizer, nil
	}
	if config.AppleTeamID == "" || config.AppleKeyID == "" {
		return nil, errors.New("APPLE_SIGN_IN_PRIVATE_KEY requires APPLE_TEAM_ID and APPLE_SIGN_IN_KEY_ID")
	}
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(config.ApplePrivateKey))
	if err != nil {
		return nil, fmt.Errorf("parse APPLE_SIGN_IN_PRIVATE_KEY: %w", err)
	}
	authorizer.privateKey = privateKey
	return authorizer, nil
}

// ExchangeCode redeems a single-use authorization code. An expired or used code gives ErrTokenInvalid.
func (a *appleAuthorizer) ExchangeCode(ctx context.Context, authorizationCode string) (string, error) {
	response, err := a.postForm(ctx, "/auth/token", url.Values{
		"grant_type": {"authorization_code"},
		"code":       {authorizationCode},
	})
	if err != nil {
		return "", err
	}
	if response.RefreshToken == "" {
		return "", fmt.Errorf("%w: /auth/token returned no refresh_token", ErrProviderUnavailable)
	}
	return response.RefreshToken, nil
}

// RevokeToken ends the user's authorization of the app. It succeeds for a token that is already invalid.
func (a *appleAuthorizer) RevokeToken(ctx context.Context, refreshToken string) error {
	_, err := a.postForm(ctx, "/auth/revoke", url.Values{
		"token":           {refreshToken},
		"token_type_hint": {"refresh_token"},
	})
	if errors.Is(err, ErrTokenInvalid) {
		return nil
	}
	return err
}

func (a *appleAuthorizer) postForm(ctx context.Context, path string, form url.Values) (appleResponse, error) {
	clientSecret, err := a.signClientSecret()
	if err != nil {
		return appleResponse{}, err
	}
	form.Set("client_id", a.config.AppleBundleID)
	form.Set("client_secret", clientSecret)

	request, err := http.NewRequestWithContext(ctx, http.MethodPost, a.baseURL+path, strings.NewReader(form.Encode()))
	if err != nil {
		return appleResponse{}, fmt.Errorf("create request for %s: %w", path, err)
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := a.client.Do(request)
	if err != nil {
		return appleResponse{}, fmt.Errorf("%w: %w", ErrProviderUnavailable, err)
	}
	defer func() { _ = response.Body.Close() }()

	// A successful revocation has an empty body, which decodes to io.EOF.
	var body appleResponse
	err = json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&body)
	switch {
	case body.Error == "invalid_grant":
		return appleResponse{}, fmt.Errorf("%w: %s returned invalid_grant", ErrTokenInvalid, path)
	case response.StatusCode != http.StatusOK:
		return appleResponse{}, fmt.Errorf("%w: %s returned status %d with error %q",
			ErrProviderUnavailable, path, response.StatusCode, body.Error)
	case err != nil && !errors.Is(err, io.EOF):
		return appleResponse{}, fmt.Errorf("%w: decode response of %s: %w", ErrProviderUnavailable, path, err)
	}
	return body, nil
}

func (a *appleAuthorizer) signClientSecret() (string, error) {
	if a.privateKey == nil {
		return "", ErrNotConfigured
	}
	now := time.Now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": a.config.AppleTeamID,
		"sub": a.config.AppleBundleID,
		"aud": appleIssuer,
		"iat": now.Unix(),
		"exp": now.Add(clientSecretLifetime).Unix(),
	})
	token.Header["kid"] = a.config.AppleKeyID
	return token.SignedString(a.privateKey)
}
