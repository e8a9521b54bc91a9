package app

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/httpapi"
)

// wireBilling wires receipts and store notifications.
func (a *App) wireBilling(context.Context) (subscriptionService, error) {
	a.handlers.BillingHandler = &httpapi.BillingHandler{}
	return noSubscriptions{}, nil
}

// registerPages adds the web pages that are outside the OpenAPI file to a.Router.
func (a *App) registerPages() error {
	return nil
}

type noSubscriptions struct{}

func (noSubscriptions) TransferSubscriptions(*gorm.DB, uuid.UUID, uuid.UUID) error { return nil }
func (noSubscriptions) RefreshEntitlement(context.Context, uuid.UUID) error        { return nil }
