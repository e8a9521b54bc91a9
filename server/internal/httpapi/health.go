package httpapi

import (
	"context"
	"time"

	"golang.org/x/sync/errgroup"

	"dogear/server/api"
	"dogear/server/internal/apierror"
)

const readinessTimeout = 3 * time.Second

// HealthHandler serves /healthz and /readyz.
type HealthHandler struct {
	pingByName map[string]func(context.Context) error
}

// NewHealthHandler returns a HealthHandler that is ready while every ping succeeds.
func NewHealthHandler(pingByName map[string]func(context.Context) error) *HealthHandler {
	return &HealthHandler{pingByName: pingByName}
}

// CheckLiveness implements GET /healthz.
func (h *HealthHandler) CheckLiveness(context.Context, api.CheckLivenessRequestObject) (api.CheckLivenessResponseObject, error) {
	return api.CheckLiveness204Response{}, nil
}

// CheckReadiness implements GET /readyz.
func (h *HealthHandler) CheckReadiness(ctx context.Context, _ api.CheckReadinessRequestObject) (api.CheckReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	var group errgroup.Group
	for name, ping := range h.pingByName {
		group.Go(func() error {
			if err := ping(ctx); err != nil {
				return apierror.Wrap(err, api.ErrorCodeServiceUnavailable, name+" does not respond")
			}
			return nil
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	return api.CheckReadiness204Response{}, nil
}
