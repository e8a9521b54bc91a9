package app

import (
	"time"

	"dogear/server/internal/auth"
	"dogear/server/internal/deletion"
	"dogear/server/internal/httpapi"
	"dogear/server/internal/mailer"
	"dogear/server/internal/ratelimit"
)

const (
	cleanupInterval = time.Minute
	purgeInterval   = time.Hour
)

// subscriptionService is what accounts need from billing.
type subscriptionService interface {
	auth.SubscriptionTransferrer
	httpapi.EntitlementRefresher
}

// wireAccounts wires sign-in, usage, items and deletion.
func (a *App) wireAccounts(subscriptions subscriptionService, limiter *ratelimit.Limiter) error {
	logger, now := a.dependencies.Logger, a.dependencies.Now
	signInMailer, err := mailer.New(a.Config.Mail, logger)
	if err != nil {
		return err
	}
	a.Auth = &auth.Service{
		Config:        a.Config.Auth,
		DB:            a.DB,
		Mailer:        signInMailer,
		Limiter:       limiter,
		Providers:     a.dependencies.Identity,
		Subscriptions: subscriptions,
		Logger:        logger,
		Now:           now,
	}
	a.Deletion = &deletion.Service{
		DB:      a.DB,
		Media:   a.Store,
		Revoker: a.dependencies.Identity.AppleAuthorizer,
		Queue:   a.Queue,
		Logger:  logger,
		Now:     now,
	}

	a.handlers.AuthHandler = httpapi.NewAuthHandler(a.Auth, now)
	a.handlers.UserHandler = httpapi.NewUserHandler(a.DB, subscriptions, a.Deletion, now)
	a.handlers.UsageHandler = httpapi.NewUsageHandler(a.Usage)
	a.handlers.ItemHandler = httpapi.NewItemHandler(a.Items, a.Deletion)

	a.Queue.RegisterPeriodicTask(deletion.CleanupTaskType, cleanupInterval, a.Deletion.RunCleanups)
	a.Queue.RegisterPeriodicTask("usage:purge", purgeInterval, a.Usage.PurgeAnonymizedUsage)
	a.Queue.RegisterPeriodicTask("auth:purge", purgeInterval, a.Auth.PurgeExpiredCredentials)
	return nil
}
