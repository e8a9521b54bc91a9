package httpapi

import (
	"time"

	"github.com/gin-gonic/gin"

	"dogear/server/internal/ratelimit"
)

const (
	defaultMaxBodyBytes    = 1 << 20
	transcriptMaxBodyBytes = 8 << 20

	// defaultTimeout bounds a handler, so that a dependency that hangs gives service_unavailable.
	defaultTimeout = 10 * time.Second
)

// routePolicy is what an operation needs beyond its OpenAPI description.
type routePolicy struct {
	// addressScope is counted for each client address, and userScope for each user.
	addressScope ratelimit.Scope
	userScope    ratelimit.Scope
	maxBodyBytes int64
	// hasOwnTimeout replaces defaultTimeout for an operation that streams or sets a longer one.
	hasOwnTimeout bool
}

// policyByRoute is keyed by getRoute. Deletions have no rate limit, so they do not depend on Redis.
var policyByRoute = map[string]routePolicy{
	"POST /auth/guest":  {addressScope: ratelimit.GuestSignIn},
	"POST /auth/email":  {addressScope: ratelimit.EmailSender},
	"POST /auth/verify": {addressScope: ratelimit.SignIn},
	"POST /auth/apple":  {addressScope: ratelimit.SignIn},
	"POST /auth/google": {addressScope: ratelimit.SignIn},

	"POST /usage/charge":        {userScope: ratelimit.Write},
	"POST /usage/refund":        {userScope: ratelimit.Write},
	"PUT /items/:id/transcript": {userScope: ratelimit.Write, maxBodyBytes: transcriptMaxBodyBytes},

	"POST /links/preview": {userScope: ratelimit.Link, hasOwnTimeout: true},
	"POST /items/link":    {userScope: ratelimit.Link},

	"POST /items/:id/summary": {userScope: ratelimit.Generation, hasOwnTimeout: true},
	"POST /items/:id/quiz":    {userScope: ratelimit.Generation, hasOwnTimeout: true},
	"POST /items/:id/chat":    {userScope: ratelimit.Generation, hasOwnTimeout: true},
	"POST /translate":         {userScope: ratelimit.Translation, hasOwnTimeout: true},

	"POST /billing/receipt": {userScope: ratelimit.Receipt},

	"GET /items/:id/audio":     {hasOwnTimeout: true},
	"GET /items/:id/thumbnail": {hasOwnTimeout: true},
	"GET /models/:quality":     {hasOwnTimeout: true},
	"GET /events":              {hasOwnTimeout: true},
}

// getRoute returns the request's method and path pattern, such as "GET /items/:id".
func getRoute(c *gin.Context) string { return c.Request.Method + " " + c.FullPath() }
