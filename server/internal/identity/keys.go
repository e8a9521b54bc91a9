package identity

import (
	"context"
	"fmt"
	"sync"
	"time"

	"github.com/MicahParks/keyfunc/v3"
	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/time/rate"
)

// unknownKeyRefreshInterval limits the JWKS requests that tokens with an unknown key ID cause.
const unknownKeyRefreshInterval = 30 * time.Second

// keySet is a provider's JWKS. It is first fetched on use, so start-up does not depend on the provider.
type keySet struct {
	load func() (keyfunc.Keyfunc, error)
}

func newKeySet(ctx context.Context, url string) keySet {
	return keySet{load: sync.OnceValues(func() (keyfunc.Keyfunc, error) {
		return keyfunc.NewDefaultOverrideCtx(ctx, []string{url}, keyfunc.Override{
			HTTPTimeout:       requestTimeout,
			RateLimitWaitMax:  requestTimeout,
			RefreshUnknownKID: rate.NewLimiter(rate.Every(unknownKeyRefreshInterval), 2),
		})
	})}
}

// findKey returns the key that signed token, or ErrProviderUnavailable while no JWKS request has succeeded.
func (s keySet) findKey(ctx context.Context, token *jwt.Token) (any, error) {
	keys, err := s.load()
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrProviderUnavailable, err)
	}
	key, err := keys.KeyfuncCtx(ctx)(token)
	if err == nil {
		return key, nil
	}
	if cachedKeys, readErr := keys.Storage().KeyReadAll(ctx); readErr != nil || len(cachedKeys) == 0 {
		return nil, fmt.Errorf("%w: JWKS is empty: %w", ErrProviderUnavailable, err)
	}
	return nil, err
}
