// Package identity verifies Apple and Google identity tokens and manages Sign in with Apple authorizations.
package identity

import (
	"context"
	"errors"
	"time"
)

const requestTimeout = 10 * time.Second

var (
	// ErrTokenInvalid means that a token or authorization code was rejected.
	ErrTokenInvalid = errors.New("identity token is invalid")
	// ErrProviderUnavailable means that the provider did not respond, so the same call can succeed later.
	ErrProviderUnavailable = errors.New("identity provider is unavailable")
	// ErrNotConfigured means that the deployment has no Sign in with Apple key.
	ErrNotConfigured = errors.New("APPLE_SIGN_IN_PRIVATE_KEY is not set")
)

// Config holds the providers' settings. Without GoogleClientIDs every Google token is rejected.
type Config struct {
	AppleBundleID string `env:"APPLE_BUNDLE_ID" envDefault:"app.dogear.mobile"`
	AppleTeamID   string `env:"APPLE_TEAM_ID"`
	AppleKeyID    string `env:"APPLE_SIGN_IN_KEY_ID"`
	// ApplePrivateKey is the PEM text of the Sign in with Apple key.
	ApplePrivateKey string   `env:"APPLE_SIGN_IN_PRIVATE_KEY"`
	GoogleClientIDs []string `env:"GOOGLE_CLIENT_IDS"`
}

// Identity is the account that a verified token names.
type Identity struct {
	// Subject is the provider's stable account identifier.
	Subject string
	// Email is empty when the token has no verified address.
	Email string
	// IsEmailAuthoritative reports whether Email proves ownership of the mailbox, so that it can link accounts.
	IsEmailAuthoritative bool
}

// Verifier checks one provider's identity tokens.
type Verifier interface {
	// VerifyToken requires the token's nonce claim to be the lowercase hexadecimal SHA-256 of nonce.
	VerifyToken(ctx context.Context, token, nonce string) (Identity, error)
}

// Authorizer obtains and revokes the refresh token that Apple requires account deletion to revoke.
type Authorizer interface {
	ExchangeCode(ctx context.Context, authorizationCode string) (refreshToken string, err error)
	RevokeToken(ctx context.Context, refreshToken string) error
}

// Providers groups the clients that sign-in and account deletion use.
type Providers struct {
	Apple           Verifier
	Google          Verifier
	AppleAuthorizer Authorizer
}

// NewProviders returns the production clients and opens no connection. Canceling ctx stops the JWKS refresh.
func NewProviders(ctx context.Context, config Config) (Providers, error) {
	authorizer, err := newAppleAuthorizer(config, appleIssuer)
	if err != nil {
		return Providers{}, err
	}
	return Providers{
		Apple:           newAppleVerifier(ctx, config.AppleBundleID, appleKeysURL),
		Google:          newGoogleVerifier(ctx, config.GoogleClientIDs, googleKeysURL),
		AppleAuthorizer: authorizer,
	}, nil
}
