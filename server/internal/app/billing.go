package app

import (
	"cmp"
	"fmt"
	"net/mail"
	"net/url"
	"time"

	"dogear/server/internal/billing"
	"dogear/server/internal/httpapi"
	"dogear/server/internal/pages"
)

const subscriptionRefreshInterval = time.Hour

// wireBilling wires receipts and store notifications.
func (a *App) wireBilling() subscriptionService {
	service := &billing.Service{DB: a.DB, Stores: a.dependencies.Stores, Logger: a.dependencies.Logger, Now: a.dependencies.Now}
	a.handlers.BillingHandler = httpapi.NewBillingHandler(service, a.dependencies.Now)
	a.Queue.RegisterPeriodicTask("billing:refresh", subscriptionRefreshInterval, service.RefreshStaleSubscriptions)
	a.Queue.RegisterPeriodicTask("billing:purge", cleanupInterval, service.PurgeSubscriptions)
	return service
}

// registerPages adds the web pages that are outside the OpenAPI file to a.Router. The operator defaults to the host of
// PUBLIC_URL and the address of SMTP_FROM.
func (a *App) registerPages() error {
	publicURL, err := url.Parse(a.Config.Auth.PublicURL)
	if err != nil {
		return fmt.Errorf("parse PUBLIC_URL: %w", err)
	}
	contact, err := mail.ParseAddress(cmp.Or(a.Config.Pages.OperatorEmail, a.Config.Mail.From))
	if err != nil {
		return fmt.Errorf("parse OPERATOR_EMAIL: %w", err)
	}
	pages.RegisterRoutes(a.Router, pages.Config{
		OperatorName:  cmp.Or(a.Config.Pages.OperatorName, "the owner of "+publicURL.Hostname()),
		OperatorEmail: contact.Address,
	})
	return nil
}
