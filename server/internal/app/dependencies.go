package app

import (
	"context"
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"

	"dogear/server/internal/billing"
	"dogear/server/internal/config"
	"dogear/server/internal/generation"
	"dogear/server/internal/identity"
	"dogear/server/internal/netguard"
	"dogear/server/internal/ratelimit"
)

// Dependencies holds the adapters and policies that differ between entry points.
type Dependencies struct {
	Logger     *slog.Logger
	Now        func() time.Time
	RateLimits ratelimit.Limits
	Identity   identity.Providers
	Stores     billing.Stores
	// LinkPolicy's zero value admits public addresses only.
	LinkPolicy netguard.Policy
	// MinYtdlpVersion's zero value refuses the releases that can bypass LinkPolicy.
	MinYtdlpVersion string
	// GenerationBackend replaces the LLM server of Config.LLM when it is not nil.
	GenerationBackend generation.Backend
	// Middleware runs before routing.
	Middleware []gin.HandlerFunc
}

// NewProductionDependencies returns the real adapters. It opens no connection.
func NewProductionDependencies(ctx context.Context, settings config.Config, logger *slog.Logger) (Dependencies, error) {
	providers, err := identity.NewProviders(ctx, settings.Identity)
	if err != nil {
		return Dependencies{}, err
	}
	stores, err := billing.NewStores(settings.Billing)
	if err != nil {
		return Dependencies{}, err
	}
	return Dependencies{
		Logger:     logger,
		Now:        time.Now,
		RateLimits: ratelimit.GetDefaultLimits(),
		Identity:   providers,
		Stores:     stores,
	}, nil
}
