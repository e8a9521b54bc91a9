package apptest

import (
	"context"
	"slices"
	"sync"

	"dogear/server/api"
	"dogear/server/internal/app"
	"dogear/server/internal/config"
	"dogear/server/internal/identity"
)

// IdentityProvider stands in for both Apple and Google.
type IdentityProvider struct {
	// IdentityByToken holds the tokens that verify.
	IdentityByToken map[string]identity.Identity

	mutex         sync.Mutex
	isUnavailable bool
	revokedTokens []string
}

// Install is the Option that selects p.
func (p *IdentityProvider) Install(_ *config.Config, dependencies *app.Dependencies) {
	dependencies.Identity = identity.Providers{Apple: p, Google: p, AppleAuthorizer: p}
}

// SetUnavailable starts or ends an outage.
func (p *IdentityProvider) SetUnavailable(isUnavailable bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isUnavailable = isUnavailable
}

// ListRevokedTokens returns the refresh tokens that were revoked.
func (p *IdentityProvider) ListRevokedTokens() []string {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return slices.Clone(p.revokedTokens)
}

// VerifyToken implements identity.Verifier.
func (p *IdentityProvider) VerifyToken(_ context.Context, token, _ string) (identity.Identity, error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isUnavailable {
		return identity.Identity{}, identity.ErrProviderUnavailable
	}
	verified, ok := p.IdentityByToken[token]
	if !ok {
		return identity.Identity{}, identity.ErrTokenInvalid
	}
	return verified, nil
}

// ExchangeCode returns "refresh:<code>", and refuses the code "expired".
func (p *IdentityProvider) ExchangeCode(_ context.Context, authorizationCode string) (string, error) {
	if authorizationCode == "expired" {
		return "", identity.ErrTokenInvalid
	}
	return "refresh:" + authorizationCode, nil
}

// RevokeToken implements identity.Authorizer.
func (p *IdentityProvider) RevokeToken(_ context.Context, refreshToken string) error {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isUnavailable {
		return identity.ErrProviderUnavailable
	}
	p.revokedTokens = append(p.revokedTokens, refreshToken)
	return nil
}

// PostIdentityToken posts to /auth/apple or /auth/google and leaves the client's session as it is.
func (c *Client) PostIdentityToken(provider, token, authorizationCode string) Response {
	return c.Post("/auth/"+provider, api.IdentitySignInRequest{
		IdentityToken:     token,
		Nonce:             "0123456789abcdef",
		AuthorizationCode: &authorizationCode,
		DeviceID:          c.DeviceID,
		TimeZone:          c.TimeZone,
	})
}
