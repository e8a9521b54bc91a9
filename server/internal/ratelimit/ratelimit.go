// Package ratelimit limits request rates across instances, in Redis.
package ratelimit

import (
	"context"
	"fmt"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"dogear/server/api"
	"dogear/server/internal/apierror"
)

// Scope names one limit.
type Scope string

// Scopes that are counted for each client address.
const (
	GuestSignIn Scope = "guest_sign_in"
	SignIn      Scope = "sign_in"
	EmailSender Scope = "email_sender"
)

// EmailRecipient is counted for each email address.
const EmailRecipient Scope = "email_recipient"

// Scopes that are counted for each user.
const (
	Link        Scope = "link"
	Generation  Scope = "generation"
	Translation Scope = "translation"
	Receipt     Scope = "receipt"
	Write       Scope = "write"
)

// Limit allows Count requests at once, and Count more over each Period.
type Limit struct {
	Count  int
	Period time.Duration
}

// Limits holds the limit of every scope.
type Limits map[Scope]Limit

// GetDefaultLimits returns the production limits. The address limits allow for a classroom behind one address.
func GetDefaultLimits() Limits {
	return Limits{
		GuestSignIn:    {Count: 60, Period: time.Hour},
		SignIn:         {Count: 60, Period: 15 * time.Minute},
		EmailSender:    {Count: 40, Period: time.Hour},
		EmailRecipient: {Count: 5, Period: 15 * time.Minute},
		Link:           {Count: 40, Period: 10 * time.Minute},
		Generation:     {Count: 60, Period: 10 * time.Minute},
		// Live captions send one request every 3 seconds.
		Translation: {Count: 60, Period: time.Minute},
		Receipt:     {Count: 30, Period: 10 * time.Minute},
		Write:       {Count: 300, Period: time.Minute},
	}
}

// Multiply returns the limits with each Count multiplied by factor.
func (l Limits) Multiply(factor int) Limits {
	multiplied := make(Limits, len(l))
	for scope, limit := range l {
		multiplied[scope] = Limit{Count: limit.Count * factor, Period: limit.Period}
	}
	return multiplied
}

// Limiter applies Limits.
type Limiter struct {
	limiter   *redis_rate.Limiter
	namespace string
	limits    Limits
}

// NewLimiter returns a Limiter whose Redis keys contain namespace.
func NewLimiter(client redis.UniversalClient, namespace string, limits Limits) *Limiter {
	return &Limiter{limiter: redis_rate.NewLimiter(client), namespace: namespace, limits: limits}
}

// CountRequest counts one request of subject and returns rate_limited past the limit. It fails closed: without Redis
// it returns service_unavailable.
func (l *Limiter) CountRequest(ctx context.Context, scope Scope, subject string) error {
	limit := l.limits[scope]
	key := fmt.Sprintf("%s:%s:%s", l.namespace, scope, subject)
	result, err := l.limiter.Allow(ctx, key, redis_rate.Limit{Rate: limit.Count, Burst: limit.Count, Period: limit.Period})
	if err != nil {
		return apierror.Wrap(err, api.ErrorCodeServiceUnavailable, "the rate limiter is unavailable")
	}
	if result.Allowed > 0 {
		return nil
	}
	refusal := apierror.New(api.ErrorCodeRateLimited, "%s allows %d requests in %s", scope, limit.Count, limit.Period)
	refusal.RetryAfter = result.RetryAfter
	return refusal
}
