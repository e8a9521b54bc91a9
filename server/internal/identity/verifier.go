package identity

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

const (
	appleIssuer   = "https://appleid.apple.com"
	appleKeysURL  = appleIssuer + "/auth/keys"
	googleKeysURL = "https://www.googleapis.com/oauth2/v3/certs"

	clockSkewLeeway = time.Minute
)

type tokenClaims struct {
	jwt.RegisteredClaims
	Nonce           string       `json:"nonce"`
	Email           string       `json:"email"`
	IsEmailVerified booleanClaim `json:"email_verified"`
	HostedDomain    string       `json:"hd"`
}

// booleanClaim decodes both true and "true", since Apple sends either.
type booleanClaim bool

func (b *booleanClaim) UnmarshalJSON(data []byte) error {
	*b = strings.Trim(string(data), `"`) == "true"
	return nil
}

type tokenVerifier struct {
	keys                 keySet
	issuers              []string
	audiences            []string
	isEmailAuthoritative func(tokenClaims) bool
}

func newAppleVerifier(ctx context.Context, bundleID, keysURL string) *tokenVerifier {
	return &tokenVerifier{
		keys:                 newKeySet(ctx, keysURL),
		issuers:              []string{appleIssuer},
		audiences:            []string{bundleID},
		isEmailAuthoritative: func(tokenClaims) bool { return true },
	}
}

func newGoogleVerifier(ctx context.Context, clientIDs []string, keysURL string) *tokenVerifier {
	return &tokenVerifier{
		keys:      newKeySet(ctx, keysURL),
		issuers:   []string{"accounts.google.com", "https://accounts.google.com"},
		audiences: clientIDs,
		// Google verifies another provider's address only once, and that mailbox can later change owner.
		isEmailAuthoritative: func(claims tokenClaims) bool {
			return claims.HostedDomain != "" || strings.HasSuffix(strings.ToLower(claims.Email), "@gmail.com")
		},
	}
}

// VerifyToken checks the signature, expiry, issuer, audience and nonce of token.
func (v *tokenVerifier) VerifyToken(ctx context.Context, token, nonce string) (Identity, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(parsed *jwt.Token) (any, error) { return v.keys.findKey(ctx, parsed) },
		jwt.WithValidMethods([]string{jwt.SigningMethodRS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithLeeway(clockSkewLeeway),
	)
	if errors.Is(err, ErrProviderUnavailable) {
		return Identity{}, err
	}
	if err == nil {
		err = v.validateClaims(claims, nonce)
	}
	if err != nil {
		return Identity{}, fmt.Errorf("%w: %w", ErrTokenInvalid, err)
	}

	identity := Identity{Subject: claims.Subject}
	if claims.IsEmailVerified && claims.Email != "" {
		identity.Email = claims.Email
		identity.IsEmailAuthoritative = v.isEmailAuthoritative(claims)
	}
	return identity, nil
}

func (v *tokenVerifier) validateClaims(claims tokenClaims, nonce string) error {
	nonceHash := sha256.Sum256([]byte(nonce))
	isTrustedAudience := func(audience string) bool { return slices.Contains(v.audiences, audience) }
	switch {
	case !slices.Contains(v.issuers, claims.Issuer):
		return fmt.Errorf("issuer %q is not trusted", claims.Issuer)
	case !slices.ContainsFunc(claims.Audience, isTrustedAudience):
		return fmt.Errorf("audience %q is not a configured client ID", claims.Audience)
	case claims.Nonce != hex.EncodeToString(nonceHash[:]):
		return errors.New("nonce claim is not the SHA-256 of the request's nonce")
	case claims.Subject == "":
		return errors.New("subject claim is empty")
	}
	return nil
}
