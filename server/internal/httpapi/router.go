// Package httpapi implements the operations of api/openapi.yaml on Gin.
//
// A request passes through logging, authentication, rate limiting, the body limit and schema validation, in that
// order. A handler returns an error and WriteError turns it into the response.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"

	"dogear/server/api"
	"dogear/server/internal/account"
	"dogear/server/internal/apierror"
	"dogear/server/internal/ratelimit"
)

// Handlers implements api.StrictServerInterface with one handler for each feature.
type Handlers struct {
	*AuthHandler
	*UserHandler
	*UsageHandler
	*ItemHandler
	*HealthHandler
	*LinkHandler
	*MediaHandler
	*ModelHandler
	*EventHandler
	*GenerationHandler
	*BillingHandler
}

// Authenticator resolves a bearer token.
type Authenticator interface {
	AuthenticateToken(ctx context.Context, token string) (account.Caller, error)
}

// RouterOptions holds what the middleware needs.
type RouterOptions struct {
	Authenticator  Authenticator
	Limiter        *ratelimit.Limiter
	Logger         *slog.Logger
	TrustedProxies []string
	// Middleware runs before routing, for unknown paths too.
	Middleware []gin.HandlerFunc
}

// Gin's mode is global, so it is set once and not by each NewRouter call.
func init() { gin.SetMode(gin.ReleaseMode) }

// NewRouter returns the API. Routes added to it later are logged, but not authenticated, limited or validated.
func NewRouter(handlers Handlers, options RouterOptions) (*gin.Engine, error) {
	spec, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI spec: %w", err)
	}
	router := gin.New()
	router.ContextWithFallback = true
	router.RedirectTrailingSlash = false
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(logRequests(options.Logger), recoverPanics(), setSecurityHeaders)
	router.Use(options.Middleware...)
	router.NoRoute(func(c *gin.Context) {
		WriteError(c, apierror.New(api.ErrorCodeNotFound, "no operation has this method and path"))
	})

	operations := router.Group("",
		authenticateRequests(spec, options.Authenticator),
		limitRequestRate(options.Limiter),
		limitRequestBody,
		validateRequests(spec))
	strictHandler := api.NewStrictHandlerWithOptions(handlers, []api.StrictMiddlewareFunc{prepareHandlerContext},
		api.StrictGinServerOptions{
			RequestErrorHandlerFunc:  func(c *gin.Context, err error) { writeValidationError(c, err.Error(), http.StatusBadRequest) },
			HandlerErrorFunc:         WriteError,
			ResponseErrorHandlerFunc: WriteError,
		})
	api.RegisterHandlersWithOptions(operations, strictHandler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, status int) { writeValidationError(c, err.Error(), status) },
	})
	return router, nil
}
