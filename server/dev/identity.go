package main

import (
	"context"
	"fmt"
	"strings"

	"dogear/server/internal/identity"
)

const identityTokenPrefix = "dev-identity:"

// identityStandIn signs in any "dev-identity:<email>" token without contacting Apple or Google.
type identityStandIn struct{}

func newIdentityProviders() identity.Providers {
	return identity.Providers{Apple: identityStandIn{}, Google: identityStandIn{}, AppleAuthorizer: identityStandIn{}}
}

func (identityStandIn) VerifyToken(_ context.Context, token, _ string) (identity.Identity, error) {
	email, hasPrefix := strings.CutPrefix(token, identityTokenPrefix)
	if !hasPrefix || email == "" {
		return identity.Identity{}, fmt.Errorf("%w: expected %s<email>", identity.ErrTokenInvalid, identityTokenPrefix)
	}
	return identity.Identity{Subject: email, Email: email, IsEmailAuthoritative: true}, nil
}

func (identityStandIn) ExchangeCode(_ context.Context, authorizationCode string) (string, error) {
	return "dev-refresh-token:" + authorizationCode, nil
}

func (identityStandIn) RevokeToken(context.Context, string) error {
	return nil
}
